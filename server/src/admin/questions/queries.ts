import { CORRECTION_END_MONTHS, PRETERM_THRESHOLD_DAYS } from '../../babies/correctedAge.js';
import type { AllergenId, ReviewerRole } from '../../content/vocabulary.js';
import { countRows, type Queryable } from '../../db/pool.js';
import type { BabySummary } from '../../questions/schemas.js';

export type InboxTab = 'open' | 'answered';

/** What the server itself knows. Only the app derives pauses and diagnosed allergies. */
export interface BabyProfile {
  /** When the question was asked. */
  ageMonths: number;
  /** Null unless the baby was born over 3 weeks early and is under 24 months. */
  correctedAgeMonths: number | null;
  feedingStyle: 'puree' | 'blw' | 'mix';
  knownAllergenIds: AllergenId[];
}

/** Holds nothing that identifies the parent or the baby. */
export interface InboxQuestion {
  id: string;
  text: string;
  createdAt: string;
  answer: string | null;
  answeredByRole: ReviewerRole | null;
  baby: BabySummary | BabyProfile | null;
}

const SELECT_QUESTIONS = `
  SELECT questions.id, text, format_instant(questions.created_at) AS "createdAt", answer,
    answered_by_role AS "answeredByRole",
    CASE WHEN babies.id IS NOT NULL THEN coalesce(baby_summary, jsonb_build_object(
      'ageMonths', count_completed_months(birth_date, questions.created_at),
      'correctedAgeMonths', CASE
        WHEN due_date > birth_date + ${PRETERM_THRESHOLD_DAYS}
          AND count_completed_months(birth_date, questions.created_at) < ${CORRECTION_END_MONTHS}
        THEN count_completed_months(due_date, questions.created_at)
      END,
      'feedingStyle', feeding_style,
      'knownAllergenIds', known_allergen_ids
    )) END AS baby
  FROM questions
  JOIN users ON users.id = user_id
  LEFT JOIN babies
    ON babies.household_id = users.household_id AND babies.id = baby_id AND NOT deleted`;

const TAB_CLAUSES: Record<InboxTab, { condition: string; order: string }> = {
  open: { condition: 'answer IS NULL', order: 'questions.created_at' },
  answered: { condition: 'answer IS NOT NULL', order: 'answered_at DESC' },
};

/** Counts up to `limit`, or every question without one. */
export function countQuestions(
  client: Queryable,
  tab: InboxTab,
  limit: number | null = null,
): Promise<number> {
  return countRows(client, `FROM questions WHERE ${TAB_CLAUSES[tab].condition} LIMIT $1`, [limit]);
}

export async function listInboxQuestions(
  client: Queryable,
  tab: InboxTab,
  { limit, offset }: { limit: number; offset: number },
): Promise<InboxQuestion[]> {
  const { condition, order } = TAB_CLAUSES[tab];
  const { rows } = await client.query<InboxQuestion>(
    `${SELECT_QUESTIONS}
     WHERE ${condition}
     ORDER BY ${order}, questions.id
     LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  return rows;
}

export async function findQuestion(client: Queryable, id: string): Promise<InboxQuestion | null> {
  const { rows } = await client.query<InboxQuestion>(
    `${SELECT_QUESTIONS}
     WHERE questions.id = $1`,
    [id],
  );
  return rows[0] ?? null;
}

interface Answer {
  questionId: string;
  answer: string;
  answeredByRole: ReviewerRole;
  /** The answer that the editor opened, or '' for an open question. */
  baselineAnswer: string;
}

/** Returns false, and stores nothing, when another editor has changed the answer meanwhile. */
export async function storeAnswer(client: Queryable, change: Answer, now: Date): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE questions
     SET answer = $2, answered_by_role = $3, answered_at = $4
     WHERE id = $1 AND coalesce(answer, '') = $5`,
    [change.questionId, change.answer, change.answeredByRole, now, change.baselineAnswer],
  );
  return rowCount === 1;
}
