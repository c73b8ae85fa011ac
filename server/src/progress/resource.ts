import { loadSymptomCompletion } from '../acknowledgements/missingSymptoms.js';
import { mayHaveChanged, type Side } from '../records/merge.js';
import { getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { progressKeySchema, progressSchema, type AllergenProgress } from './schemas.js';

/** When both sides changed the state, introduced outranks in progress, and keeps its dates. */
function keepIntroduction(
  merged: AllergenProgress,
  stored: Side<AllergenProgress>,
  pushed: Side<AllergenProgress>,
): AllergenProgress {
  const changedRecords = [stored, pushed]
    .filter((side) => mayHaveChanged(side, 'state'))
    .map((side) => side.record);
  const introduced = changedRecords.find(({ state }) => state === 'introduced');
  if (!introduced || !changedRecords.some(({ state }) => state === 'in_progress')) return merged;

  const { state, startedAt, introducedAt } = introduced;
  return { ...merged, state, startedAt, introducedAt };
}

export const progressResource: SyncedResource<AllergenProgress> = {
  name: 'AllergenProgress',
  path: '/progress',
  table: 'allergen_progress',
  keySchema: progressKeySchema,
  schema: progressSchema,
  columns: {
    babyId: ['baby_id', 'uuid'],
    allergenId: ['allergen_id', 'text'],
    state: ['state', 'text'],
    startedAt: ['started_at', 'timestamptz'],
    introducedAt: ['introduced_at', 'timestamptz'],
    acknowledgedReactions: ['acknowledged_reactions', 'jsonb'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: (progress) => progress.babyId,
  mergeRules: {
    cautiousFields: { acknowledgedReactions: getUnion },
    applyRecordRules: keepIntroduction,
  },
  loadCompletion: loadSymptomCompletion,
};
