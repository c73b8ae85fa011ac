import { getLastUpdated } from '../sync/merge.js';
import type { SyncedResource } from '../sync/resource.js';
import { findProgress, upsertProgress } from './queries.js';
import {
  progressKeySchema,
  progressSchema,
  type AllergenProgress,
  type ProgressKey,
} from './schemas.js';

export const progressResource: SyncedResource<ProgressKey, AllergenProgress> = {
  name: 'AllergenProgress',
  path: '/progress',
  keySchema: progressKeySchema,
  schema: progressSchema,
  formatKey: (key) => `${key.babyId}/${key.allergenId}`,
  findRows: findProgress,
  upsertRows: upsertProgress,
  // No field is a safety field: the app derives a reaction's pause from the logs.
  merge: getLastUpdated,
  getBabyId: (progress) => progress.babyId,
};
