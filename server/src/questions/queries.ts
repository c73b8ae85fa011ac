import type { Queryable } from '../db/pool.js';
import type { Question, QuestionRequest } from './schemas.js';

const QUESTION_COLUMNS = `
  id, baby_id AS "babyId", text,
  CASE WHEN answer IS NULL THEN 'open' ELSE 'answered' END AS status,
  answer, answered_by_role AS "answeredByRole", format_instant(answered_at) AS "answeredAt",
  format_instant(created_at) AS "createdAt"`;

export async function listQuestions(client: Queryable, userId: string): Promise<Question[]> {
  const { rows } = await client.query<Question>(
    `SELECT ${QUESTION_COLUMNS}
     FROM questions
     WHERE user_id = $1
     ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows;
}

/** `babyIds` holds the new id of each baby, by its former id. */
export async function replaceQuestionBabyIds(
  client: Queryable,
  householdId: string,
  babyIds: Record<string, string>,
): Promise<void> {
  await client.query(
    `UPDATE questions
     SET baby_id = new_id.value::uuid
     FROM users, json_each_text($2) AS new_id
     WHERE users.id = user_id AND household_id = $1 AND baby_id = new_id.key::uuid`,
    [householdId, babyIds],
  );
}

/** Erases the summaries of babies that are deleted, or are in another household than the author. */
export async function eraseDetachedBabySummaries(
  client: Queryable,
  householdId: string,
): Promise<void> {
  await client.query(
    `UPDATE questions
     SET baby_summary = NULL
     FROM users
     WHERE users.id = user_id AND users.household_id = $1 AND baby_summary IS NOT NULL
       AND baby_id NOT IN (SELECT id FROM babies WHERE household_id = $1 AND NOT deleted)`,
    [householdId],
  );
}

/** For an id in use, returns the user's stored question unchanged, or null if it is not theirs. */
export async function createQuestion(
  client: Queryable,
  userId: string,
  request: QuestionRequest,
  now: Date,
): Promise<Question | null> {
  const { rows } = await client.query<Question>(
    `INSERT INTO questions (id, user_id, baby_id, text, created_at, baby_summary)
     VALUES ($1, $2, $3, $4, $5, (
       SELECT $6::jsonb
       FROM babies
       JOIN users USING (household_id)
       WHERE users.id = $2 AND babies.id = $3 AND NOT deleted
       FOR SHARE OF babies
     ))
     ON CONFLICT (id) DO UPDATE
     SET created_at = questions.created_at
     WHERE questions.user_id = $2
     RETURNING ${QUESTION_COLUMNS}`,
    [request.id, userId, request.babyId, request.text, now, request.babySummary],
  );
  return rows[0] ?? null;
}
