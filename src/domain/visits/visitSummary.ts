import type { Catalog } from '@/domain/foods/catalog';
import type { DoctorVisit, VisitAnswer } from '@/lib/types';
import { getOutcomeName } from './visitOutcomes';

const ANSWER_ORDER: VisitAnswer[] = ['allergy', 'cleared', 'waiting'];

export type VisitSummary = Pick<DoctorVisit, 'id' | 'date' | 'note'> & {
  /** Only the answers that were given. */
  answers: { answer: VisitAnswer; names: string[] }[];
};

export function summarizeVisit(catalog: Catalog, visit: DoctorVisit): VisitSummary {
  const { id, date, note, outcomes } = visit;
  const answers = ANSWER_ORDER.map((answer) => ({
    answer,
    names: outcomes
      .filter((outcome) => outcome.answer === answer)
      .map((outcome) => getOutcomeName(catalog, outcome)),
  }));
  return { id, date, note, answers: answers.filter(({ names }) => names.length > 0) };
}
