import { getLastUpdated } from '../sync/merge.js';
import type { SyncedResource } from '../sync/resource.js';
import { findFoodLogs, upsertFoodLogs } from './queries.js';
import {
  foodLogKeySchema,
  foodLogSchema,
  reactionSchema,
  type FoodLog,
  type FoodLogKey,
} from './schemas.js';

function getSeverity(log: FoodLog): number {
  return reactionSchema.options.indexOf(log.reaction);
}

/** Positive when `first` has the worse reaction: a higher severity, or else more symptoms. */
function compareReactions(first: FoodLog, second: FoodLog): number {
  return getSeverity(first) - getSeverity(second) || first.symptoms.length - second.symptoms.length;
}

/**
 * The later edit wins, except that the side with the worse reaction supplies every field that
 * could hide that reaction.
 */
function mergeFoodLogs(stored: FoodLog, pushed: FoodLog): FoodLog {
  const later = getLastUpdated(stored, pushed);
  const comparison = compareReactions(pushed, stored);
  if (comparison === 0) return later;

  const worse = comparison > 0 ? pushed : stored;
  const { reaction, symptoms, reactionOnsetAt, babyId, foodId, deleted } = worse;
  return { ...later, reaction, symptoms, reactionOnsetAt, babyId, foodId, deleted };
}

export const foodLogResource: SyncedResource<FoodLogKey, FoodLog> = {
  name: 'FoodLog',
  path: '/foodlogs',
  keySchema: foodLogKeySchema,
  schema: foodLogSchema,
  formatKey: (key) => key.id,
  findRows: findFoodLogs,
  upsertRows: upsertFoodLogs,
  merge: mergeFoodLogs,
  getBabyId: (log) => log.babyId,
  getServerFields: ({ stored, user }) => ({
    createdByUserId: stored ? stored.createdByUserId : user.id,
  }),
};
