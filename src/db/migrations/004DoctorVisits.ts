import { RESET_CURSOR_SQL } from './resetCursor';

/** An acknowledgement without symptoms covers those that its log has now. */
function buildSymptomUpdate(table: string, column: string): string {
  return `
    UPDATE ${table}
    SET ${column} = json_set(${column}, '$.acknowledgedReactions', json((
      SELECT json_group_array(
        json_insert(entry.value, '$.symptoms', json(coalesce(log.data -> 'symptoms', '[]')))
      )
      FROM json_each(${table}.${column}, '$.acknowledgedReactions') AS entry
      LEFT JOIN food_logs AS log ON log.record_key = entry.value ->> 'logId'
    )))
    WHERE json_array_length(${column}, '$.acknowledgedReactions') > 0;`;
}

export const doctorVisitsMigration = `
  CREATE TABLE doctor_visits (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    deleted INTEGER AS (data ->> 'deleted') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE contacts (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    deleted INTEGER AS (data ->> 'deleted') STORED,
    data TEXT NOT NULL
  );

  ${buildSymptomUpdate('allergen_progress', 'data')}
  ${buildSymptomUpdate('food_states', 'data')}
  ${buildSymptomUpdate('outbox', 'server_row')}
  ${RESET_CURSOR_SQL}
`;
