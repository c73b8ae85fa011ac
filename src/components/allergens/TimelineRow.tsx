import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { memoByValue } from '@/components/ui/memoByValue';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import type { AllergenDays } from '@/domain/planning/allergenDays';
import { openAllergenStep } from '@/lib/navigation';
import type { AllergenState } from '@/lib/types';
import type { DateFormatter } from '@/utils/formatDate';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';
import { AllergenDayDots } from './AllergenDayDots';
import { formatAllergenDays } from './allergenDaysText';
import { AllergenStateBadge } from './AllergenStateBadge';
import { formatEntryStatus, formatLastOffer } from './allergenText';
import { AllergenTile } from './AllergenTile';

const markerClasses: Record<AllergenState, string> = {
  not_started: 'bg-track',
  in_progress: 'bg-blue',
  introduced: 'bg-green',
  paused: 'bg-yellow',
  avoid: 'bg-red',
};

function formatCaption(entry: TimelineEntry, status: string | null): string {
  if (status === null) return formatLastOffer(entry);
  return entry.daysSinceOffered === null ? status : `${status} · ${formatLastOffer(entry)}`;
}

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Present for an introduced allergen without a caution. */
  days: AllergenDays | undefined;
  isNextStep: boolean;
  dateFormatter: DateFormatter;
}

export const TimelineRow = memoByValue(function TimelineRow({
  entry,
  days,
  isNextStep,
  dateFormatter,
}: TimelineRowProps): ReactElement {
  const { allergen, state } = entry;
  const caption = formatCaption(entry, formatEntryStatus(entry, isNextStep, dateFormatter));
  const labels = [
    allergen.name,
    ALLERGEN_STATE_LABELS[state],
    caption,
    days && formatAllergenDays(days),
  ];
  const borderClass = state === 'in_progress' ? 'border-blue' : 'border-transparent';

  return (
    <View className="flex-row items-center gap-1.5">
      <View className="rounded-full bg-background p-1">
        <View className={`h-2.5 w-2.5 rounded-full ${markerClasses[state]}`} />
      </View>
      <Card
        padding="none"
        accessibilityLabel={labels.filter(Boolean).join(', ')}
        onPress={() => openAllergenStep(allergen.id)}
        className={`flex-1 flex-row items-center gap-2.5 border-2 px-2.5 py-2 ${borderClass}`}
      >
        <AllergenTile entry={entry} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="item">{allergen.name}</AppText>
            <AllergenStateBadge state={state} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pr-1">
            <AppText variant="caption" color="muted" className="shrink">
              {caption}
            </AppText>
            {days && <AllergenDayDots days={days} />}
          </View>
        </View>
      </Card>
    </View>
  );
});
