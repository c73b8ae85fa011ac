import type { Queryable } from '@/db/database';
import { selectQuestions, upsertQuestions } from '@/db/questionQueries';
import type { LocalQuestion } from '@/domain/advice/questions';
import { catchPermanentError } from '@/lib/apiClient';
import type { Question } from '@/lib/types';
import { writeAndEmitChange } from '@/sync/changeDetection';
import type { SyncContext } from '@/sync/syncContext';

/** Pulls first, so that answers arrive even while the rate limit blocks new questions. */
export async function syncQuestions(context: SyncContext): Promise<void> {
  const { items } = await context.api.get('/questions');
  await writeAndEmitChange(context, 'personal', {
    read: selectQuestions,
    write: (transaction) => storeServerQuestions(transaction, items),
  });
  await pushMissingQuestions(context, new Set(items.map((question) => question.id)));
}

/** An answer that the server lost in a restore stays on the phone. */
async function storeServerQuestions(transaction: Queryable, questions: Question[]): Promise<void> {
  const localQuestions = await selectQuestions(transaction);
  const answeredIds = new Set(
    localQuestions.filter(({ status }) => status === 'answered').map(({ id }) => id),
  );
  const updates = questions.filter(({ id, status }) => status !== 'open' || !answeredIds.has(id));
  await upsertQuestions(transaction, updates.map(toLocalQuestion));
}

/** Sends new questions and those that a restore lost, the oldest first. */
async function pushMissingQuestions(
  { api, database, changes }: SyncContext,
  serverIds: Set<string>,
): Promise<void> {
  const questions = await selectQuestions(database);
  const missing = questions.filter(({ id, status }) => status !== 'failed' && !serverIds.has(id));

  for (const question of missing.reverse()) {
    const { babySummary, ...sentQuestion } = question;
    const { id, babyId, text } = question;
    const rejection = await catchPermanentError(
      api.post('/questions', { body: { id, babyId, text, babySummary } }),
    );
    if (question.status === 'answered') continue;

    await upsertQuestions(database, [
      rejection ? { ...question, status: 'failed' } : { ...sentQuestion, status: 'waiting' },
    ]);
    changes.emit('personal');
  }
}

function toLocalQuestion(question: Question): LocalQuestion {
  return { ...question, status: question.status === 'open' ? 'waiting' : 'answered' };
}
