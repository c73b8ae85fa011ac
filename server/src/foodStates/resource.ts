import { getLastUpdated } from '../sync/merge.js';
import type { SyncedResource } from '../sync/resource.js';
import { findFoodStates, upsertFoodStates } from './queries.js';
import {
  foodStateKeySchema,
  foodStateSchema,
  type FoodState,
  type FoodStateKey,
} from './schemas.js';

/** The later edit wins, and the food is avoided if either side avoids it. */
function mergeFoodStates(stored: FoodState, pushed: FoodState): FoodState {
  return { ...getLastUpdated(stored, pushed), isAvoided: stored.isAvoided || pushed.isAvoided };
}

export const foodStateResource: SyncedResource<FoodStateKey, FoodState> = {
  name: 'FoodState',
  path: '/foodstates',
  keySchema: foodStateKeySchema,
  schema: foodStateSchema,
  formatKey: (key) => `${key.babyId}/${key.foodId}`,
  findRows: findFoodStates,
  upsertRows: upsertFoodStates,
  merge: mergeFoodStates,
  getBabyId: (state) => state.babyId,
};
