import {
  deleteFailedQuestion,
  requeueFailedQuestion,
  selectQuestions,
  upsertQuestions,
  type LocalQuestion,
} from '@/db/questionQueries';
import { assertValid, type FieldErrors } from '@/domain/validation';
import type { Session } from '@/services/session';

const MIN_QUESTION_LENGTH = 10;
export const MAX_QUESTION_LENGTH = 1000;

export type QuestionDraft = Pick<LocalQuestion, 'babyId' | 'text'>;

export function validateQuestion(text: string): FieldErrors<QuestionDraft> {
  const { length } = text.trim();
  if (length < MIN_QUESTION_LENGTH) {
    return { text: `Your question needs at least ${MIN_QUESTION_LENGTH} characters.` };
  }
  if (length > MAX_QUESTION_LENGTH) {
    return { text: `Your question can have up to ${MAX_QUESTION_LENGTH} characters.` };
  }
  return {};
}

/** Returns the newest question first. */
export function listQuestions(session: Session): Promise<LocalQuestion[]> {
  return selectQuestions(session.database);
}

export async function askQuestion(
  session: Session,
  draft: QuestionDraft,
  now: Date,
): Promise<void> {
  assertValid(validateQuestion(draft.text));
  const question: LocalQuestion = {
    id: session.generateId(),
    babyId: draft.babyId,
    text: draft.text.trim(),
    status: 'sending',
    answer: null,
    answeredByRole: null,
    answeredAt: null,
    createdAt: now.toISOString(),
  };
  await upsertQuestions(session.database, [question]);
  session.changes.emit('personal');
  void session.sync.request('personal');
}

export async function retryQuestion(session: Session, questionId: string): Promise<void> {
  await requeueFailedQuestion(session.database, questionId);
  session.changes.emit('personal');
  void session.sync.request('personal');
}

/** Removes a failed question. */
export async function discardQuestion(session: Session, questionId: string): Promise<void> {
  await deleteFailedQuestion(session.database, questionId);
  session.changes.emit('personal');
}
