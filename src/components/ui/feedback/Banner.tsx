import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { AppText } from '@/components/ui/display/AppText';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';

interface BannerProps {
  picture: ReactNode;
  title: string;
  message: string;
  trailing?: ReactNode;
}

/** A compact layout omits `picture`. */
export function Banner({ picture, title, message, trailing }: BannerProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <GradientPanel gradient="purpleCoral" className="flex-row items-center gap-3 rounded-card p-4">
      {!isCompact && picture}
      <View className="flex-1 gap-0.5">
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      {trailing}
    </GradientPanel>
  );
}
