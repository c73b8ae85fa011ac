import {
  deleteSentQuestions,
  selectPendingQuestions,
  upsertQuestions,
  type LocalQuestion,
} from '@/db/questionQueries';
import { catchRefusal } from '@/lib/apiClient';
import type { Question } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';

/** Pulls first, so that answers arrive even while the rate limit holds back new questions. */
export async function syncQuestions(context: SyncContext): Promise<void> {
  await pullQuestions(context);
  await pushQuestions(context);
}

async function pullQuestions({ api, database, changes }: SyncContext): Promise<void> {
  const { items } = await api.get<{ items: Question[] }>('/questions');
  await database.runTransaction(async (transaction) => {
    await deleteSentQuestions(transaction);
    await upsertQuestions(transaction, items.map(toLocalQuestion));
  });
  changes.emit('personal');
}

async function pushQuestions({ api, database, changes }: SyncContext): Promise<void> {
  for (const question of await selectPendingQuestions(database)) {
    const { id, babyId, text } = question;
    const refusal = await catchRefusal(api.post('/questions', { id, babyId, text }));
    await upsertQuestions(database, [{ ...question, status: refusal ? 'failed' : 'waiting' }]);
    changes.emit('personal');
  }
}

function toLocalQuestion(question: Question): LocalQuestion {
  return { ...question, status: question.status === 'open' ? 'waiting' : 'answered' };
}
