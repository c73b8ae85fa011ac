import { createVisitDraft, type VisitDraft, type VisitSnapshot } from '@/domain/visits/visitDraft';
import type { VisitAnswer, VisitOutcome } from '@/lib/types';
import type { Session } from '@/services/session';
import { openVisit, saveVisit } from '@/services/visitService';
import { BABY_ID, NOW } from '@tests/support/factories';

/** By allergen id or food id. */
export type Answers = Partial<Record<string, VisitAnswer>>;

export function getSubjectId(outcome: VisitOutcome): string {
  return outcome.type === 'allergen' ? outcome.allergenId : outcome.foodId;
}

export function buildAnsweredDraft({ visit }: VisitSnapshot, answers: Answers): VisitDraft {
  const outcomes = visit.outcomes.map((outcome) => ({
    ...outcome,
    answer: answers[getSubjectId(outcome)] ?? outcome.answer,
  }));
  return { ...createVisitDraft(visit), outcomes };
}

/** Saves a new visit, or corrects that of `visitId`, and returns its id. */
export async function recordVisit(
  session: Session,
  answers: Answers,
  visitId?: string,
): Promise<string> {
  const snapshot = await openVisit(session, { babyId: BABY_ID, visitId }, NOW);
  await saveVisit(session, snapshot, buildAnsweredDraft(snapshot, answers), NOW);
  return snapshot.visit.id;
}
