import { formatFoodName } from '@/domain/foods/verdictText';
import { isWholeDish } from '@/domain/logging/mealItems';
import { listMealItems, type Meal } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { MEAL_SLOT_NAMES, NEW_FOOD_LIMIT_NOTE } from '@/domain/planning/planText';
import { findServableStep, type MenuMeal, type SiblingShare } from '@/domain/planning/weekView';
import type { RecipeVariant } from '@/domain/recipes/recipeVariants';
import { formatSubstitutions } from '@/domain/recipes/variantText';
import type { PlanSlot } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatList } from '@/utils/formatText';
import { LIKING_LABELS } from '@/utils/labels';
import { capitalizeText } from '@/utils/text';

/** Returns the name for use inside a sentence. */
export function formatSlotName(slot: PlanSlot): string {
  return MEAL_SLOT_NAMES[slot].toLowerCase();
}

/** Returns "With Noah", or "Noah has it without egg", since a side can be a sibling's allergen. */
export function listSiblingTexts(shares: SiblingShare[]): string[] {
  return shares.map(({ name, omittedSides }) =>
    omittedSides.length === 0
      ? `With ${name}`
      : `${name} has it without ${formatList(omittedSides.map(formatFoodName))}`,
  );
}

/** Returns null for a recipe as written. A variant's title can equal the original's. */
export function formatVariantNote(recipe: RecipeVariant | null): string | null {
  if (!recipe || recipe.appliedSubstitutions.length === 0) return null;
  return `With ${formatSubstitutions(recipe.appliedSubstitutions)}.`;
}

export function formatMealNote(menuMeal: MenuMeal): string | null {
  const sentences = [
    findServableStep(menuMeal)?.advice ?? formatVariantNote(menuMeal.recipe),
    menuMeal.isOverNewFoodLimit && NEW_FOOD_LIMIT_NOTE,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

export function formatLoggedTitle(meal: Meal): string {
  const names = listMealItems(meal).map((item) => {
    const food = meal.entries.find((entry) => entry.food.id === item.key)?.food;
    return food && !food.custom && !isWholeDish(item) ? formatFoodName(food) : item.name;
  });
  return capitalizeText(formatList(names));
}

/** Returns the liking if all foods of `meal` have the same. */
export function formatLoggedStatus({ entries }: Meal): string {
  const [liking, ...otherLikings] = removeDuplicates(
    entries.map(({ log }) => readFoodValues(log).liking),
  );
  return liking && otherLikings.length === 0 ? LIKING_LABELS[liking] : 'Logged';
}
