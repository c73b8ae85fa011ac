import {
  deleteSentQuestions,
  selectPendingQuestions,
  selectQuestions,
  upsertQuestions,
} from '@/db/questionQueries';
import type { LocalQuestion } from '@/domain/advice/questions';
import { catchPermanentError } from '@/lib/apiClient';
import type { Question } from '@/lib/types';
import { writeAndEmitChange } from '@/sync/changeDetection';
import type { SyncContext } from '@/sync/syncContext';

/** Pulls first, so that answers arrive even while the rate limit blocks new questions. */
export async function syncQuestions(context: SyncContext): Promise<void> {
  await pullQuestions(context);
  await pushQuestions(context);
}

async function pullQuestions(context: SyncContext): Promise<void> {
  const { items } = await context.api.get('/questions');
  await writeAndEmitChange(context, 'personal', {
    read: selectQuestions,
    write: async (transaction) => {
      await deleteSentQuestions(transaction);
      await upsertQuestions(transaction, items.map(toLocalQuestion));
    },
  });
}

async function pushQuestions({ api, database, changes }: SyncContext): Promise<void> {
  for (const question of await selectPendingQuestions(database)) {
    const { id, babyId, text } = question;
    const rejection = await catchPermanentError(
      api.post('/questions', { body: { id, babyId, text } }),
    );
    await upsertQuestions(database, [{ ...question, status: rejection ? 'failed' : 'waiting' }]);
    changes.emit('personal');
  }
}

function toLocalQuestion(question: Question): LocalQuestion {
  return { ...question, status: question.status === 'open' ? 'waiting' : 'answered' };
}
