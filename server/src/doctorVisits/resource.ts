import { getHigherRanked } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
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
};
