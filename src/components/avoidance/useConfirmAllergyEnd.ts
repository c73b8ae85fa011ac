import { useConfirm } from '@/components/ui/overlays/useConfirm';
import type { FoodSummary } from '@/domain/foods/catalog';
import { formatFoodName } from '@/domain/foods/verdictText';
import { formatList } from '@/utils/formatText';

/** Returns a function that resolves to true at once when `foods` is empty. */
export function useConfirmAllergyEnd(babyName: string): (foods: FoodSummary[]) => Promise<boolean> {
  const requestConfirmation = useConfirm();

  return async (foods) => {
    if (foods.length === 0) return true;
    return requestConfirmation({
      title: 'Sure it’s not an allergy?',
      message: `Nobody will be warned of an allergy to ${formatList(foods.map(formatFoodName))}. If it is one, or FPIES, talk to ${babyName}’s doctor first.`,
      confirmLabel: 'It’s not an allergy',
      cancelLabel: 'Keep the warning',
    });
  };
}
