import { getHigherRanked, getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceFoodId, type Combination, type IdResolver } from '../records/transferRules.js';
import { listContainedAllergenIds } from '../shared/ingredients.js';
import { customFoodKeySchema, customFoodSchema, type CustomFood } from './schemas.js';

/** In ascending precedence. */
const COMBINED_STATUSES = ['deleted', 'archived', 'active'] as const;

/** A merge can keep an ingredient whose allergen one side removed. Release 1.0 reads only `allergenIds`. */
function addIngredientAllergens(food: CustomFood): CustomFood {
  return {
    ...food,
    allergenIds: getUnion(food.allergenIds, listContainedAllergenIds(food.ingredients)),
  };
}

/** A food that one family deleted or archived is still in use by the other. */
function keepFoodListed(combination: Combination<CustomFood>): CustomFood {
  const { merged, stored, incoming, isDuplicate } = combination;
  if (!isDuplicate) return merged;
  const status = getHigherRanked(COMBINED_STATUSES, stored.status, incoming.status);
  return { ...merged, status };
}

export function replaceDishIds(food: CustomFood, ids: IdResolver): CustomFood {
  return {
    ...food,
    id: ids.getFoodId(food.id),
    ingredients: food.ingredients.map((ingredient) => replaceFoodId(ingredient, ids)),
  };
}

export const customFoodResource: SyncedResource<CustomFood> = {
  name: 'CustomFood',
  path: '/customfoods',
  table: 'custom_foods',
  keySchema: customFoodKeySchema,
  schema: customFoodSchema,
  columns: {
    id: ['id', 'text'],
    name: ['name', 'text'],
    group: ['food_group', 'text'],
    allergenIds: ['allergen_ids', 'text[]'],
    manualAllergenIds: ['manual_allergen_ids', 'text[]'],
    ingredients: ['ingredients', 'jsonb'],
    isProduct: ['is_product', 'boolean'],
    status: ['status', 'text'],
    mergedIntoFoodId: ['merged_into_food_id', 'text'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: null,
  mergeRules: {
    cautiousFields: { allergenIds: getUnion, manualAllergenIds: getUnion, ingredients: getUnion },
    applyRecordRules: addIngredientAllergens,
  },
  transferRules: { replaceIds: replaceDishIds, combineRecords: keepFoodListed },
};
