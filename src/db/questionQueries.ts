import { selectJson, type Queryable } from '@/db/database';
import type { LocalQuestion } from '@/domain/advice/questions';

/** Returns the newest question first. */
export function selectQuestions(database: Queryable): Promise<LocalQuestion[]> {
  return selectJson(
    database,
    `SELECT data
     FROM questions
     ORDER BY created_at DESC, id`,
  );
}

export async function upsertQuestions(
  database: Queryable,
  questions: LocalQuestion[],
): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO questions (id, data)
     SELECT value ->> 'id', value
     FROM json_each(?)`,
    [JSON.stringify(questions)],
  );
}

export async function requeueFailedQuestion(database: Queryable, id: string): Promise<void> {
  await database.runAsync(
    `UPDATE questions
     SET data = json_set(data, '$.status', 'sending')
     WHERE id = ? AND status = 'failed'`,
    [id],
  );
}

export async function deleteFailedQuestion(database: Queryable, id: string): Promise<void> {
  await database.runAsync(
    `DELETE FROM questions
     WHERE id = ? AND status = 'failed'`,
    [id],
  );
}

export async function eraseBabySummaries(database: Queryable, babyId: string): Promise<void> {
  await database.runAsync(
    `UPDATE questions
     SET data = json_remove(data, '$.babySummary')
     WHERE data ->> 'babyId' = ?`,
    [babyId],
  );
}
