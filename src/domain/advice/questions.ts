import type { Question, QuestionBabySummary } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { countCharacters } from '@/utils/text';
import type { FieldErrors } from '@/utils/validation';

const MIN_QUESTION_LENGTH = 10;
export const MAX_QUESTION_LENGTH = 1000;

/** `sending` and `failed` questions exist only on this phone. */
export type LocalQuestionStatus = 'sending' | 'failed' | 'waiting' | 'answered';

export interface LocalQuestion extends Omit<Question, 'status'> {
  status: LocalQuestionStatus;
  /** As it was when the parent asked. The phone keeps it only until the question is sent. */
  babySummary?: QuestionBabySummary;
}

export type QuestionDraft = Pick<LocalQuestion, 'babyId' | 'text'>;

export function validateQuestion(draft: QuestionDraft): FieldErrors<QuestionDraft> {
  const characterCount = countCharacters(draft.text);
  if (characterCount < MIN_QUESTION_LENGTH) {
    return { text: `Your question needs at least ${MIN_QUESTION_LENGTH} characters.` };
  }
  if (characterCount > MAX_QUESTION_LENGTH) {
    return { text: `Your question can have up to ${MAX_QUESTION_LENGTH} characters.` };
  }
  return {};
}

/** Failed questions come first. A new answer moves its question up, however old the question is. */
export function sortQuestionsByActivity(questions: LocalQuestion[]): LocalQuestion[] {
  return sortByKeys(questions, (question) => [
    Number(question.status !== 'failed'),
    -getLatestActivityTime(question).getTime(),
  ]);
}

export function getLatestActivityTime({ answeredAt, createdAt }: LocalQuestion): Date {
  return new Date(answeredAt ?? createdAt);
}
