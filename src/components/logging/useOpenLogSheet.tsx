import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMealActions } from '@/hooks/logging/useMealActions';
import type { MealSource } from '@/services/mealService';
import { LogSheet } from './LogSheet';

export function useOpenLogSheet(): (source: MealSource) => void {
  const { openMeal } = useMealActions();
  const openOverlay = useOpenOverlay();

  const openLogSheet = useAsyncAction(async (source: MealSource) => {
    openOverlay(<LogSheet {...await openMeal(source)} />);
  });
  return openLogSheet.run;
}
