import type { Queryable } from '../db/pool.js';
import type { Stored } from '../sync/resource.js';
import type { AllergenProgress, ProgressKey } from './schemas.js';

export const PROGRESS_COLUMNS = `
  baby_id AS "babyId", allergen_id AS "allergenId", state,
  format_instant(started_at) AS "startedAt", format_instant(introduced_at) AS "introducedAt",
  acknowledged_reactions AS "acknowledgedReactions", format_instant(updated_at) AS "updatedAt",
  revision`;

export async function findProgress(
  client: Queryable,
  householdId: string,
  keys: ProgressKey[],
): Promise<Stored<AllergenProgress>[]> {
  const { rows } = await client.query<Stored<AllergenProgress>>(
    `SELECT ${PROGRESS_COLUMNS}
     FROM allergen_progress
     WHERE household_id = $1
       AND (baby_id, allergen_id) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))`,
    [householdId, keys.map((key) => key.babyId), keys.map((key) => key.allergenId)],
  );
  return rows;
}

export async function upsertProgress(
  client: Queryable,
  householdId: string,
  progress: Stored<AllergenProgress>[],
): Promise<void> {
  await client.query(
    `INSERT INTO allergen_progress (
       household_id, baby_id, allergen_id, state, started_at, introduced_at,
       acknowledged_reactions, updated_at, revision
     )
     SELECT $1, item.*
     FROM json_to_recordset($2) AS item (
       "babyId" uuid, "allergenId" text, state text, "startedAt" timestamptz,
       "introducedAt" timestamptz, "acknowledgedReactions" jsonb, "updatedAt" timestamptz,
       revision bigint
     )
     ON CONFLICT (household_id, baby_id, allergen_id) DO UPDATE
     SET state = excluded.state,
         started_at = excluded.started_at,
         introduced_at = excluded.introduced_at,
         acknowledged_reactions = excluded.acknowledged_reactions,
         updated_at = excluded.updated_at,
         revision = excluded.revision`,
    [householdId, JSON.stringify(progress)],
  );
}
