import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function SharingIntro(): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <GradientPanel gradient="purpleCoral" className="flex-row items-center gap-3 rounded-card p-4">
      {!isCompact && <Illustration id="house" size={60} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="section">Feed as a team</AppText>
        <AppText variant="caption">
          A partner, grandparent or nanny sees the same meals, reactions and allergies on their own
          phone.
        </AppText>
      </View>
    </GradientPanel>
  );
}
