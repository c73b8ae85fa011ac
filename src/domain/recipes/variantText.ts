import { formatFoodName } from '@/domain/foods/verdictText';
import type { Substitution } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatAllergenList, formatList } from '@/utils/formatText';
import type { RecipeListing } from './recipeListing';

/** Returns "oat drink instead of milk", for use after "with". */
export function formatSubstitutions(substitutions: Substitution[]): string {
  const phrases = substitutions.map(
    ({ term, replacedTerm }) => `${term} instead of ${replacedTerm}`,
  );
  return formatList(phrases) || 'the original ingredients';
}

/**
 * Returns "Without milk and beef": each allergen that the variant no longer has, or else the
 * replaced food. Returns null for a recipe as written.
 */
export function formatVariantLabel({ replacedFoods, allergenIds }: RecipeListing): string | null {
  if (replacedFoods.length === 0) return null;
  const names = replacedFoods.flatMap((food) => {
    const removedIds = food.allergenIds.filter((id) => !allergenIds.includes(id));
    if (removedIds.length === 0) return formatFoodName(food);
    return removedIds.map((id) => formatAllergenList([id]));
  });
  return `Without ${formatList(removeDuplicates(names))}`;
}
