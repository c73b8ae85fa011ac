import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatNextAction, formatDayProgress } from '@/components/allergens/allergenText';
import { AllergenTile } from '@/components/allergens/AllergenTile';
import { memoByValue } from '@/components/ui/memoByValue';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { openAllergenStep } from '@/lib/navigation';
import { PromptCard } from './PromptCard';

interface AllergenStepCardProps {
  entry: TimelineEntry;
}

export const AllergenStepCard = memoByValue(function AllergenStepCard({
  entry,
}: AllergenStepCardProps): ReactElement {
  return (
    <PromptCard
      overline="Allergen step"
      tile={<AllergenTile entry={entry} />}
      title={entry.allergen.name}
      subtitle={entry.exposure ? formatDayProgress(entry.exposure) : 'Up next'}
      message={formatNextAction(entry)}
      onPress={() => openAllergenStep(entry.allergenId)}
      actionLabel="See timeline"
      onAction={() => router.navigate('/allergens')}
    />
  );
});
