import { listFoodIds } from './computedFields.js';
import type { FoodChange } from './foodChanges.js';
import { ALLERGEN_LABELS, DIET_LABELS, formatAllergens, formatNounCount } from './labels.js';
import { listFoods } from './rules/ruleContext.js';
import type { SaveEffect } from './saveEffects.js';
import type { AllergenId } from './vocabulary.js';

function formatInvalidationReason({ food, previousFood }: FoodChange): string {
  if (food.status === 'archived') return 'A published recipe can’t use an archived food.';
  if (food.minAgeMonths !== previousFood?.minAgeMonths)
    return 'The food’s new minimum age is past their stage.';
  return 'Their ingredients would no longer agree with the linked foods.';
}

function listInvalidationEffects(change: FoodChange): SaveEffect[] {
  const { invalidatedRecipes } = change;
  if (invalidatedRecipes.length === 0) return [];
  return [
    {
      description: `${formatInvalidationReason(change)} If you continue, these recipes leave parents’ phones and wait in your drafts.`,
      actionLabel: `unpublish ${formatNounCount(invalidatedRecipes.length, 'recipe')}`,
      items: invalidatedRecipes,
    },
  ];
}

function createRemovalEffect(
  { food, recipes, context }: FoodChange,
  allergenId: AllergenId,
): SaveEffect {
  const label = ALLERGEN_LABELS[allergenId];
  const items = recipes.filter(
    ({ data, status, computedFields }) =>
      status === 'published' &&
      computedFields?.allergenIds.includes(allergenId) &&
      listFoods(context, listFoodIds(data)).every(
        ({ allergenIds }) => !allergenIds.includes(allergenId),
      ),
  );
  const recipeCount = items.length === 0 ? 'No recipe' : formatNounCount(items.length, 'recipe');
  return {
    description: `${food.name} will no longer warn of ${label}, even for a baby with that allergy. Where a reaction to ${food.name} paused ${label}, that pause will end. ${recipeCount} will lose the ${label} tag.`,
    actionLabel: `remove ${label}`,
    items,
  };
}

function listAllergenEffects(change: FoodChange): SaveEffect[] {
  const { food, previousFood } = change;
  if (!previousFood || previousFood.status === 'draft') return [];
  return previousFood.allergenIds
    .filter((allergenId) => !food.allergenIds.includes(allergenId))
    .map((allergenId) => createRemovalEffect(change, allergenId));
}

function listDerivedFoodEffects({ food, derivedChanges }: FoodChange): SaveEffect[] {
  if (derivedChanges.length === 0) return [];
  const allergens = formatAllergens(food.allergenIds) || 'none';
  return [
    {
      description: `These foods are made from ${food.name}, so they take on its allergens (${allergens}) and can’t be in a stricter diet than ${DIET_LABELS[food.diet]}.`,
      actionLabel: `update ${formatNounCount(derivedChanges.length, 'food')}`,
      items: derivedChanges.map(({ stored }) => stored),
    },
  ];
}

export function listFoodEffects(change: FoodChange): SaveEffect[] {
  return [
    ...listAllergenEffects(change),
    ...listDerivedFoodEffects(change),
    ...listInvalidationEffects(change),
  ];
}
