import { router } from 'expo-router';
import { openContent } from './navigation';
import type { PlannedSubstitution } from './types';

const ORIGINAL_VARIANT = 'original';

interface RecipeLinkOptions {
  /** An empty list is the recipe as written. Without it, the variant is the one for the baby. */
  substitutions?: PlannedSubstitution[];
  /** Defaults to the active baby. */
  babyId?: string;
  /** Defaults to the recipe's own. */
  servings?: number | null;
  isLocked?: boolean;
}

/** A locked recipe opens the Paywall first. */
export function openRecipe(
  recipeId: string,
  { substitutions, babyId, servings, isLocked = false }: RecipeLinkOptions = {},
): void {
  if (isLocked) return openContent(`/recipes/${recipeId}`, isLocked);
  router.navigate({
    pathname: '/recipes/[recipeId]',
    params: {
      recipeId,
      ...(substitutions && { variant: formatVariantParameter(substitutions) }),
      ...(babyId && { babyId }),
      ...(servings && { servings }),
    },
  });
}

/** Changes the variant of the open recipe. */
export function showRecipeVariant(substitutions: PlannedSubstitution[]): void {
  router.setParams({ variant: formatVariantParameter(substitutions) });
}

/** Returns `replacedFoodId_foodId` pairs, separated by dots. Water has an empty `foodId`. */
function formatVariantParameter(substitutions: PlannedSubstitution[]): string {
  const pairs = substitutions.map(
    ({ replacedFoodId, foodId }) => `${replacedFoodId}_${foodId ?? ''}`,
  );
  return pairs.join('.') || ORIGINAL_VARIANT;
}

export function parseVariantParameter(parameter: string): PlannedSubstitution[] {
  if (parameter === ORIGINAL_VARIANT) return [];
  return parameter.split('.').map((pair) => {
    const [replacedFoodId = '', foodId] = pair.split('_');
    return { replacedFoodId, foodId: foodId || null };
  });
}

export function parseServingsParameter(parameter = ''): number | null {
  return /^[1-9]\d?$/.test(parameter) ? Number(parameter) : null;
}
