import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BabyPill } from '@/components/babies/BabyPill';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { ProfileButton } from './ProfileButton';

interface TabHeaderProps {
  title: string;
  greeting?: string;
}

export function TabHeader({ title, greeting }: TabHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <View className="grow">
        {greeting !== undefined && !isCompact && (
          <AppText variant="caption" color="muted">
            {greeting}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          color="heading"
          maxFontSizeMultiplier={2}
        >
          {title}
        </AppText>
      </View>
      <BabyPill />
      <ProfileButton />
    </HeaderBar>
  );
}
