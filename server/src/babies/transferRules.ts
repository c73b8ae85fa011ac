import { dietSchema } from '../content/vocabulary.js';
import { getHigherRanked } from '../records/mergeValues.js';
import type { Combination, IdResolver, TransferRules } from '../records/transferRules.js';
import { combineRiskFactors } from '../shared/babyMerges.js';
import type { BabyRecord } from './schemas.js';

const DIETS_BY_STRICTNESS = dietSchema.options.toReversed();

/** A tombstone keeps its id, so that deleting a duplicate never deletes its survivor. */
function replaceIds(baby: BabyRecord, ids: IdResolver): BabyRecord {
  if (!baby.deleted) return { ...baby, id: ids.getBabyId(baby.id) };
  if (!baby.mergedIntoBabyId) return baby;
  return { ...baby, mergedIntoBabyId: ids.getBabyId(baby.mergedIntoBabyId) };
}

function combineRecords(combination: Combination<BabyRecord>): BabyRecord {
  const { merged, stored, incoming, isDuplicate } = combination;
  if (stored.deleted) return stored;
  // A deletion loses to a history that it had not seen.
  if (incoming.deleted) return incoming.mergedIntoBabyId ? merged : stored;
  if (!isDuplicate) return merged;

  return {
    ...stored,
    ...combineRiskFactors(stored, incoming),
    diet: getHigherRanked(DIETS_BY_STRICTNESS, stored.diet, incoming.diet),
    dueDate: stored.dueDate ?? (stored.birthDate === incoming.birthDate ? incoming.dueDate : null),
    createdByUserId: null,
  };
}

export const babyTransferRules: TransferRules<BabyRecord> = { replaceIds, combineRecords };
