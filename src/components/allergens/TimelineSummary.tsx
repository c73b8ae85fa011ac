import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { AllergenTimeline } from '@/services/allergenService';
import { NextStepButton } from './NextStepButton';
import { ProgressRing } from './ProgressRing';

interface TimelineSummaryProps {
  timeline: AllergenTimeline;
}

export function TimelineSummary({ timeline }: TimelineSummaryProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const advice = (
    <AppText variant="caption">
      Start small, at home, when you can watch for two hours. Then keep it on the menu.
    </AppText>
  );

  return (
    <GradientPanel gradient="bluePurple" className="gap-3 rounded-card p-3.5">
      <View className="flex-row items-center gap-3.5">
        <ProgressRing count={timeline.introducedCount} total={timeline.entries.length} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="section">
            One at a time
          </AppText>
          {!isCompact && advice}
        </View>
      </View>
      {isCompact && advice}
      {timeline.nextStep && <NextStepButton entry={timeline.nextStep} />}
    </GradientPanel>
  );
}
