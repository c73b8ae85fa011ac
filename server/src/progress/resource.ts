import { loadSymptomCompletion } from '../acknowledgements/missingSymptoms.js';
import { mayHaveChanged, type Side } from '../records/merge.js';
import { getHigherRanked, getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId, type Combination } from '../records/transferRules.js';
import { progressKeySchema, progressSchema, type AllergenProgress } from './schemas.js';

/** In ascending precedence. */
const COMBINED_STATES = ['not_started', 'in_progress', 'introduced', 'paused', 'avoid'] as const;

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

/**
 * A report creates its record as not started. Unless a side is known to have set that state, it
 * loses to the other side's, as null does.
 */
function keepStartedState(
  merged: AllergenProgress,
  stored: Side<AllergenProgress>,
  pushed: Side<AllergenProgress>,
): AllergenProgress {
  const sides = [stored, pushed];
  if (merged.state !== 'not_started') return merged;
  if (sides.some((side) => side.changedFields.includes('state'))) return merged;

  const started = sides.find(
    (side) => side.hasUnknownChanges && side.record.state !== 'not_started',
  );
  return started ? { ...merged, state: started.record.state } : merged;
}

function getEarlierInstant(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return first < second ? first : second;
}

/** A pause holds against another history's introduction, whichever is the later. */
function combineProgress(combination: Combination<AllergenProgress>): AllergenProgress {
  const { merged, stored, incoming } = combination;
  return {
    ...merged,
    state: getHigherRanked(COMBINED_STATES, stored.state, incoming.state),
    startedAt: getEarlierInstant(stored.startedAt, incoming.startedAt),
    introducedAt: getEarlierInstant(stored.introducedAt, incoming.introducedAt),
  };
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
    toleranceReportedAt: ['tolerance_reported_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: (progress) => progress.babyId,
  mergeRules: {
    cautiousFields: { acknowledgedReactions: getUnion },
    applyRecordRules: (merged, stored, pushed) =>
      keepIntroduction(keepStartedState(merged, stored, pushed), stored, pushed),
  },
  transferRules: { replaceIds: replaceBabyId, combineRecords: combineProgress },
  loadCompletion: loadSymptomCompletion,
};
