import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import {
  formatCaution,
  formatLastOffer,
  formatNextAction,
  formatDayProgress,
} from './allergenText';
import { DayProgress } from './DayProgress';

function getTitle(entry: TimelineEntry): string {
  if (entry.exposure) return formatDayProgress(entry.exposure);
  if (formatCaution(entry)) return 'Hold off for now';
  return entry.isReofferDue ? 'Time to offer again' : 'Keep it on the menu';
}

interface AllergenProgressCardProps {
  /** In progress or introduced. */
  entry: TimelineEntry;
  onLog: () => void;
}

export function AllergenProgressCard({ entry, onLog }: AllergenProgressCardProps): ReactElement {
  const { allergen, exposure } = entry;
  const canPrompt = formatCaution(entry) === null;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="item">{getTitle(entry)}</AppText>
        <AppText variant="caption" color="muted">
          {entry.isReported && entry.daysSinceOffered === null
            ? 'No logs yet'
            : formatLastOffer(entry)}
        </AppText>
      </View>
      {exposure && <DayProgress dayCount={exposure.dayCount} />}
      {exposure && canPrompt && <AppText color="muted">{formatNextAction(entry)}.</AppText>}
      {canPrompt && (
        <Button
          variant="tinted"
          icon="add"
          label={`Log ${allergen.name.toLowerCase()}`}
          onPress={onLog}
        />
      )}
    </Card>
  );
}
