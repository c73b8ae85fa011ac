import type { LocalQuestion } from '@/db/questionQueries';
import { sortByKeys } from '@/utils/collections';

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
