import { getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { listContainedAllergenIds } from '../shared/ingredients.js';
import { customFoodKeySchema, customFoodSchema, type CustomFood } from './schemas.js';

/** A merge can keep an ingredient whose allergen one side removed. Release 1.0 reads only `allergenIds`. */
function addIngredientAllergens(food: CustomFood): CustomFood {
  return {
    ...food,
    allergenIds: getUnion(food.allergenIds, listContainedAllergenIds(food.ingredients)),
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
    status: ['status', 'text'],
    mergedIntoFoodId: ['merged_into_food_id', 'text'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: null,
  mergeRules: {
    cautiousFields: { allergenIds: getUnion, manualAllergenIds: getUnion, ingredients: getUnion },
    applyRecordRules: addIngredientAllergens,
  },
};
