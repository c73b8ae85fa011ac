import { formatFoodName } from '@/domain/foods/verdictText';
import type { Substitution } from '@/lib/types';
import { formatList } from '@/utils/formatText';
import type { RecipeListing } from './recipeListing';

/** Returns "oat drink instead of milk", for use after "with". */
export function formatSubstitutions(substitutions: Substitution[]): string {
  const phrases = substitutions.map(
    ({ term, replacedTerm }) => `${term} instead of ${replacedTerm}`,
  );
  return formatList(phrases) || 'the original ingredients';
}

/** Returns "Without egg and butter", or null for a recipe as written. */
export function formatVariantLabel({ replacedFoods }: RecipeListing): string | null {
  if (replacedFoods.length === 0) return null;
  return `Without ${formatList(replacedFoods.map(formatFoodName))}`;
}
