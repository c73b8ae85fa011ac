import { selectQuestions, upsertQuestions } from '@/db/questionQueries';
import type { LocalQuestion } from '@/domain/advice/questions';
import { isPermanentError, type ApiClient } from '@/lib/apiClient';
import type { Question } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';
import { hasSameJson, indexBy } from '@/utils/collections';

/** An answer that the server lost in a restore stays on the phone. */
export async function storeQuestions(
  { database, changes }: SyncContext,
  serverQuestions: Question[],
): Promise<void> {
  const storedQuestions = indexBy(await selectQuestions(database), ({ id }) => id);
  const updates = serverQuestions.map(toLocalQuestion).filter((question) => {
    const stored = storedQuestions.get(question.id);
    const isAnswerLost = stored?.status === 'answered' && question.status !== 'answered';
    return !isAnswerLost && !hasSameJson(stored, question);
  });
  if (updates.length === 0) return;

  await upsertQuestions(database, updates);
  changes.emit('personal');
}

/** Sends new questions and those that a restore lost, the oldest first. */
export async function pushMissingQuestions(
  { api, database, changes }: SyncContext,
  serverQuestions: Question[],
): Promise<void> {
  const serverIds = new Set(serverQuestions.map(({ id }) => id));
  const questions = await selectQuestions(database);
  const missing = questions.filter(({ id, status }) => status !== 'failed' && !serverIds.has(id));

  for (const question of missing.reverse()) {
    const sentQuestion = await sendQuestion(api, question);
    if (question.status === 'answered') continue;

    await upsertQuestions(database, [sentQuestion]);
    changes.emit('personal');
  }
}

async function sendQuestion(api: ApiClient, question: LocalQuestion): Promise<LocalQuestion> {
  const { id, babyId, text, babySummary } = question;
  try {
    return toLocalQuestion(
      await api.post('/questions', { body: { id, babyId, text, babySummary } }),
    );
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return { ...question, status: 'failed' };
  }
}

function toLocalQuestion(question: Question): LocalQuestion {
  return { ...question, status: question.status === 'open' ? 'waiting' : 'answered' };
}
