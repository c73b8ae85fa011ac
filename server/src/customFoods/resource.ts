import { getUnion, getLastUpdated } from '../sync/merge.js';
import type { SyncedResource } from '../sync/resource.js';
import { findCustomFoods, upsertCustomFoods } from './queries.js';
import {
  customFoodKeySchema,
  customFoodSchema,
  type CustomFood,
  type CustomFoodKey,
} from './schemas.js';

/** The later edit wins, and keeps the allergens of both. */
function mergeCustomFoods(stored: CustomFood, pushed: CustomFood): CustomFood {
  return {
    ...getLastUpdated(stored, pushed),
    allergenIds: getUnion(stored.allergenIds, pushed.allergenIds),
  };
}

export const customFoodResource: SyncedResource<CustomFoodKey, CustomFood> = {
  name: 'CustomFood',
  path: '/customfoods',
  keySchema: customFoodKeySchema,
  schema: customFoodSchema,
  formatKey: (key) => key.id,
  findRows: findCustomFoods,
  upsertRows: upsertCustomFoods,
  merge: mergeCustomFoods,
};
