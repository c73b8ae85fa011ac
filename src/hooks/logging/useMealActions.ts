import { useBabies } from '@/contexts/BabiesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Catalog } from '@/domain/foods/catalog';
import type { MealDraft } from '@/domain/logging/mealDraft';
import type { SavedMeal } from '@/domain/logging/savedMeal';
import type { Baby } from '@/lib/types';
import { loadCatalog } from '@/services/catalogService';
import {
  deleteLogs,
  openMealDraft,
  restoreLogs,
  saveMeal,
  type ConfirmPauseEnd,
  type MealSource,
} from '@/services/mealService';

interface MealActions {
  openMeal: (source: MealSource) => Promise<{ baby: Baby; initialDraft: MealDraft }>;
  saveMeal: (draft: MealDraft, confirmPauseEnd: ConfirmPauseEnd) => Promise<SavedMeal | null>;
  deleteLogs: (logIds: string[], confirmPauseEnd: ConfirmPauseEnd) => Promise<boolean>;
  restoreLogs: (logIds: string[]) => Promise<void>;
  loadCatalog: () => Promise<Catalog>;
}

export function useMealActions(): MealActions {
  const session = useSession();
  const { babies } = useBabies();

  return {
    async openMeal(source) {
      const initialDraft = await openMealDraft(session, source, new Date());
      const { babyIds } = initialDraft;
      const baby = babies.find(({ id }) => babyIds.includes(id));
      if (!baby) throw new Error(`babyIds must name a baby, received [${babyIds.join()}]`);
      return { baby, initialDraft };
    },
    saveMeal: (draft, confirmPauseEnd) => saveMeal(session, draft, confirmPauseEnd, new Date()),
    deleteLogs: (logIds, confirmPauseEnd) =>
      deleteLogs(session, logIds, confirmPauseEnd, new Date()),
    restoreLogs: (logIds) => restoreLogs(session, logIds, new Date()),
    loadCatalog: () => loadCatalog(session),
  };
}
