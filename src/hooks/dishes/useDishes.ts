import { useSession } from '@/contexts/SessionContext';
import type { FoodMerge } from '@/domain/dishes/foodMerge';
import type { CustomFoodDraft } from '@/domain/foods/customFood';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import type { CustomFood } from '@/lib/types';
import { saveCustomFood } from '@/services/catalogService';
import {
  isFoodUsed,
  mergeCustomFood,
  setCustomFoodStatus,
  updateCustomFood,
} from '@/services/customFoodService';
import { getDishOptions, saveMealAsDish, type DishOptions } from '@/services/dishService';
import type { ConfirmPauseEnd } from '@/services/mealService';

interface DishActions {
  /** Resolves to the food's id. */
  saveCustomFood: (draft: CustomFoodDraft) => Promise<string>;
  saveMealAsDish: (logIds: string[], dish: CustomFood) => Promise<void>;
  updateCustomFood: (
    original: CustomFood,
    draft: CustomFoodDraft,
    confirmPauseEnd: ConfirmPauseEnd,
  ) => Promise<boolean>;
  mergeCustomFood: (merge: FoodMerge, confirmPauseEnd: ConfirmPauseEnd) => Promise<boolean>;
  setCustomFoodStatus: (foodId: string, status: CustomFood['status']) => Promise<void>;
}

export function useDishOptions(): Query<DishOptions> {
  const today = useToday();
  return useSessionQuery(['dishOptions', today], (session) => getDishOptions(session, today));
}

export function useIsFoodUsed(foodId: string): Query<boolean> {
  return useSessionQuery(['isFoodUsed', foodId], (session) => isFoodUsed(session, foodId));
}

export function useDishActions(): DishActions {
  const session = useSession();
  return {
    saveCustomFood: (draft) => saveCustomFood(session, draft, new Date()),
    saveMealAsDish: (logIds, dish) => saveMealAsDish(session, logIds, dish, new Date()),
    updateCustomFood: (original, draft, confirmPauseEnd) =>
      updateCustomFood(session, original, draft, confirmPauseEnd, new Date()),
    mergeCustomFood: (merge, confirmPauseEnd) =>
      mergeCustomFood(session, merge, confirmPauseEnd, new Date()),
    setCustomFoodStatus: (foodId, status) =>
      setCustomFoodStatus(session, foodId, status, new Date()),
  };
}
