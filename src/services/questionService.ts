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
import { assertValid } from '@/utils/validation';
import { publishLocalChange, type Session } from '@/services/session';
import { sanitizeText } from '@/utils/text';

/** Returns the newest question first. */
export function listQuestions(session: Session): Promise<LocalQuestion[]> {
  return selectQuestions(session.database);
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
