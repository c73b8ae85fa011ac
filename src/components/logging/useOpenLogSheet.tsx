import { useBabies } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMealActions } from '@/hooks/logging/useMealActions';
import type { MealSource } from '@/services/mealService';
import { LogSheet } from './LogSheet';

export function useOpenLogSheet(): (source: MealSource) => void {
  const { babies } = useBabies();
  const { openMealDraft } = useMealActions();
  const openOverlay = useOpenOverlay();

  const openLogSheet = useAsyncAction(async (source: MealSource) => {
    const draft = await openMealDraft(source);
    const baby = babies.find(({ id }) => draft.babyIds.includes(id));
    if (!baby) throw new Error(`babyIds must name a baby, received [${draft.babyIds.join()}]`);
    openOverlay(<LogSheet baby={baby} initialDraft={draft} />);
  });
  return openLogSheet.run;
}
