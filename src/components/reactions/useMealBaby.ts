import { getSurvivorId } from '@shared/babyMerges';
import { useCloseOnBabyRemoval } from '@/components/babies/useCloseOnBabyRemoval';
import { useBabies } from '@/contexts/BabiesContext';
import { getMergeChanges, type MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import type { Baby } from '@/lib/types';

/** Returns the baby of a meal's sheet. When a sync merges `initialBaby`, the draft follows. */
export function useMealBaby(initialBaby: Baby, form: DraftForm<MealDraft>): Baby {
  const { babies, tombstones } = useBabies();
  const survivorId = getSurvivorId(tombstones, initialBaby.id);
  const baby = babies.find(({ id }) => id === survivorId) ?? initialBaby;
  useCloseOnBabyRemoval(baby);

  const mergeChanges = getMergeChanges(form.draft, tombstones);
  if (mergeChanges) form.update(mergeChanges);
  return baby;
}
