import { buildDefaultsSql } from './fieldDefaults';
import { RESET_CURSOR_SQL } from './resetCursor';

const LOG_DEFAULTS = `'$.unrecordedFields', json('[]'), '$.importMetadata', NULL`;

export const importedLogsMigration = `
  ${buildDefaultsSql('food_logs', 'foodLogs', LOG_DEFAULTS)}

  ALTER TABLE food_logs
    ADD COLUMN has_liking INTEGER AS (ifnull(instr(data -> 'unrecordedFields', '"liking"'), 0) = 0);
  -- The time of the import whose undo removes the log. Null once a parent has changed the log.
  ALTER TABLE food_logs
    ADD COLUMN imported_at TEXT AS (
      iif(data ->> '$.importMetadata.importedAt' = data ->> 'updatedAt', data ->> 'updatedAt', NULL)
    );

  CREATE INDEX food_logs_with_liking
    ON food_logs (baby_id, food_id, eaten_at DESC, liking)
    WHERE NOT deleted AND has_liking;
  CREATE INDEX food_logs_by_import
    ON food_logs (baby_id, imported_at)
    WHERE NOT deleted AND imported_at IS NOT NULL;
  ${RESET_CURSOR_SQL}
`;
