import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AlreadyTriedButton } from '@/components/triedFoods/AlreadyTriedButton';
import type { AllergenDays } from '@/domain/planning/allergenDays';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { AllergenTimeline } from '@/services/allergenService';
import { AllergenDaysLegend } from './AllergenDaysLegend';
import { TimelineRow } from './TimelineRow';
import { TimelineSummary } from './TimelineSummary';

interface TimelineProps {
  timeline: AllergenTimeline;
  allergenDays: AllergenDays[];
}

export function Timeline({ timeline, allergenDays }: TimelineProps): ReactElement {
  const dateFormatter = useDateFormatter();

  return (
    <>
      <TimelineSummary timeline={timeline} />
      <AlreadyTriedButton label="Already eats some of these?" />
      <View className="gap-2">
        <View className="absolute bottom-8 left-2 top-0 w-0.5 bg-border" />
        {timeline.entries.map((entry) => (
          <TimelineRow
            key={entry.allergenId}
            entry={entry}
            days={allergenDays.find(({ allergenId }) => allergenId === entry.allergenId)}
            isNextStep={entry === timeline.nextStep}
            dateFormatter={dateFormatter}
          />
        ))}
      </View>
      {allergenDays.length > 0 && (
        <AllergenDaysLegend allergenDays={allergenDays} note="A dot is a day this week" />
      )}
    </>
  );
}
