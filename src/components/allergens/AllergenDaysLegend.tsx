import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import type { AllergenDays } from '@/domain/planning/allergenDays';
import { DayDot } from './AllergenDayDots';

const LEGEND_LABELS = { eaten: 'Eaten', planned: 'Planned' };

function LegendItem({ type }: { type: keyof typeof LEGEND_LABELS }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <DayDot type={type} />
      <AppText variant="caption" color="muted">
        {LEGEND_LABELS[type]}
      </AppText>
    </View>
  );
}

interface AllergenDaysLegendProps {
  allergenDays: AllergenDays[];
  note?: string;
}

export function AllergenDaysLegend({ allergenDays, note }: AllergenDaysLegendProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2.5">
      <View className="shrink flex-row flex-wrap gap-x-3">
        <LegendItem type="eaten" />
        {allergenDays.some(({ plannedDates }) => plannedDates.length > 0) && (
          <LegendItem type="planned" />
        )}
      </View>
      {note !== undefined && (
        <AppText variant="caption" color="muted" className="shrink">
          {note}
        </AppText>
      )}
    </View>
  );
}
