import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { BabyPill } from '@/components/babies/BabyPill';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { ProfileButton } from './ProfileButton';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export const TabHeader = memo(function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <View className="grow">
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          color="heading"
          maxFontSizeMultiplier={2}
        >
          {title}
        </AppText>
      </View>
      <BabyPill showsAge={!action} />
      {action}
      <ProfileButton />
    </HeaderBar>
  );
});
