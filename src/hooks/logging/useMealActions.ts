import { useSession } from '@/contexts/SessionContext';
import type { CustomFoodDraft } from '@/domain/foods/customFood';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { saveCustomFood } from '@/services/catalogService';
import {
  deleteLogs,
  openMealDraft,
  restoreLogs,
  saveMeal,
  type ConfirmPauseEnd,
  type MealSource,
  type SavedMeal,
} from '@/services/mealService';

interface MealActions {
  openMealDraft: (source: MealSource) => Promise<MealDraft>;
  saveMeal: (draft: MealDraft, confirmPauseEnd: ConfirmPauseEnd) => Promise<SavedMeal | null>;
  deleteLogs: (logIds: string[], confirmPauseEnd: ConfirmPauseEnd) => Promise<boolean>;
  restoreLogs: (logIds: string[]) => Promise<void>;
  /** Resolves to the food's id. */
  saveCustomFood: (draft: CustomFoodDraft) => Promise<string>;
}

export function useMealActions(): MealActions {
  const session = useSession();

  return {
    openMealDraft: (source) => openMealDraft(session, source),
    saveMeal: (draft, confirmPauseEnd) => saveMeal(session, draft, confirmPauseEnd, new Date()),
    deleteLogs: (logIds, confirmPauseEnd) =>
      deleteLogs(session, logIds, confirmPauseEnd, new Date()),
    restoreLogs: (logIds) => restoreLogs(session, logIds, new Date()),
    saveCustomFood: (draft) => saveCustomFood(session, draft, new Date()),
  };
}
