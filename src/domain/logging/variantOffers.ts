import { isRecipeSuitable } from '@/domain/recipes/recipeListing';
import {
  applySubstitutions,
  getVariantForBabies,
  inferSubstitutions,
  type RecipeVariant,
} from '@/domain/recipes/recipeVariants';
import { addItem, listDraftItems, removeItem, updateItem } from './draftItems';
import { getFoodValues } from './foodValues';
import { isEditDraft, type MealDraft } from './mealDraft';
import { findRecipe, type MealItem } from './mealItems';
import type { MealOptions } from './mealOptions';

/** A variant of the recipe of `item` that every baby of the meal can have. */
export type VariantOffer = { item: MealItem; variant: RecipeVariant };

/** Never applied unasked: a baby who ate the original by accident must have it in the diary. */
export function listVariantOffers(options: MealOptions, draft: MealDraft): VariantOffer[] {
  const profiles = options.profiles.filter(({ baby }) => draft.babyIds.includes(baby.id));
  const [profile, ...siblings] = profiles;
  if (!profile || isEditDraft(draft)) return [];

  return listDraftItems(options, draft).flatMap((item) => {
    const recipe = findRecipe(options.recipes, item.origin);
    if (!recipe) return [];
    const substitutions = inferSubstitutions(recipe, item.foodIds);
    const draftVariant = applySubstitutions(options.catalog, recipe, substitutions);
    if (isRecipeSuitable(profiles, draftVariant)) return [];
    const variant = getVariantForBabies([profile, ...siblings], recipe);
    return isRecipeSuitable(profiles, variant) ? { item, variant } : [];
  });
}

/** Keeps the item's texture, amount and liking. */
export function applyVariantOffer(draft: MealDraft, { item, variant }: VariantOffer): MealDraft {
  const variantItem = { ...item, foodIds: variant.foodIds };
  const values = getFoodValues(draft, item.foodIds[0] ?? item.key);
  return updateItem(addItem(removeItem(draft, item), variantItem), variantItem, values);
}
