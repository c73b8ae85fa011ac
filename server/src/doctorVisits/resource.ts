import { getHigherRanked } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId, replaceFoodId, type IdResolver } from '../records/transferRules.js';
import { mergeTexts } from '../shared/notes.js';
import {
  doctorVisitKeySchema,
  doctorVisitSchema,
  visitAnswerSchema,
  type DoctorVisit,
  type VisitOutcome,
} from './schemas.js';

/** A correction changes only answers, so both lists have the same subjects in the same order. */
function mergeOutcomes(stored: VisitOutcome[], pushed: VisitOutcome[]): VisitOutcome[] {
  return stored.map((outcome, index) => {
    const pushedOutcome = pushed[index] ?? outcome;
    const answer = getHigherRanked(visitAnswerSchema.options, outcome.answer, pushedOutcome.answer);
    return answer === outcome.answer ? outcome : pushedOutcome;
  });
}

function replaceVisitIds(visit: DoctorVisit, ids: IdResolver): DoctorVisit {
  const outcomes = visit.outcomes.map((outcome) => ({
    ...(outcome.type === 'food' ? replaceFoodId(outcome, ids) : outcome),
    reactions: outcome.reactions.map((reaction) => replaceFoodId(reaction, ids)),
  }));
  return { ...replaceBabyId(visit, ids), outcomes };
}

export const doctorVisitResource: SyncedResource<DoctorVisit> = {
  name: 'DoctorVisit',
  path: '/doctorvisits',
  table: 'doctor_visits',
  keySchema: doctorVisitKeySchema,
  schema: doctorVisitSchema,
  columns: {
    id: ['id', 'uuid'],
    babyId: ['baby_id', 'uuid'],
    date: ['visit_date', 'date'],
    outcomes: ['outcomes', 'jsonb'],
    note: ['note', 'text'],
    createdAt: ['created_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  getBabyId: (visit) => visit.babyId,
  mergeRules: { cautiousFields: { outcomes: mergeOutcomes, note: mergeTexts } },
  transferRules: { replaceIds: replaceVisitIds, combineRecords: null },
};
