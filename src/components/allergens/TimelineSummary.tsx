import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import type { AllergenTimeline } from '@/services/allergenService';
import { ProgressRing } from './ProgressRing';

interface TimelineSummaryProps {
  timeline: AllergenTimeline;
}

export function TimelineSummary({ timeline }: TimelineSummaryProps): ReactElement {
  return (
    <GradientPanel
      gradient="bluePurple"
      className="flex-row items-center gap-3.5 rounded-card p-3.5"
    >
      <ProgressRing count={timeline.introducedCount} total={timeline.entries.length} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="section">
          One at a time
        </AppText>
        <AppText variant="caption">
          Start small, at home, when you can watch for two hours. Then keep it on the menu.
        </AppText>
      </View>
    </GradientPanel>
  );
}
