import {
  deleteFailedQuestion,
  requeueFailedQuestion,
  selectQuestions,
  upsertQuestions,
} from '@/db/questionQueries';
import {
  validateQuestion,
  type LocalQuestion,
  type QuestionDraft,
} from '@/domain/advice/questions';
import { buildQuestionBabySummary } from '@/domain/advice/babySummary';
import type { QuestionBabySummary } from '@/lib/types';
import { listContent } from '@/services/contentService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { toIsoDate } from '@/utils/dates';
import { assertValid } from '@/utils/validation';
import { publishLocalChange, type Session } from '@/services/session';
import { sanitizeText } from '@/utils/text';

/** Returns the newest question first. */
export function listQuestions(session: Session): Promise<LocalQuestion[]> {
  return selectQuestions(session.database);
}

/** Returns none before the foods are downloaded, since pauses derive from their allergens. */
async function loadBabySummary(
  session: Session,
  babyId: string | null,
  now: Date,
): Promise<QuestionBabySummary | undefined> {
  if (babyId === null || (await listContent(session, 'foods')) === null) return undefined;
  return buildQuestionBabySummary(await loadFeedingProfile(session, babyId, toIsoDate(now)));
}

export async function askQuestion(
  session: Session,
  draft: QuestionDraft,
  now: Date,
): Promise<void> {
  assertValid(validateQuestion(draft));
  const question: LocalQuestion = {
    id: session.generateId(),
    babyId: draft.babyId,
    text: sanitizeText(draft.text),
    babySummary: await loadBabySummary(session, draft.babyId, now),
    status: 'sending',
    answer: null,
    answeredByRole: null,
    answeredAt: null,
    createdAt: now.toISOString(),
  };
  await upsertQuestions(session.database, [question]);
  publishLocalChange(session, 'personal');
}

export async function retryQuestion(session: Session, questionId: string): Promise<void> {
  await requeueFailedQuestion(session.database, questionId);
  publishLocalChange(session, 'personal');
}

/** Removes a failed question. */
export async function discardQuestion(session: Session, questionId: string): Promise<void> {
  await deleteFailedQuestion(session.database, questionId);
  session.changes.emit('personal');
}
