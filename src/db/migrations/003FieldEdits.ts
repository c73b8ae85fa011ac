import { RESET_CURSOR_SQL } from './resetCursor';

const LOG_DEFAULTS = `
  '$.reactionDurationMinutes', NULL, '$.treatments', json('[]'), '$.reactionNote', NULL,
  '$.isRuledOut', json('false'), '$.reportedByUserId', NULL`;

export const fieldEditsMigration = `
  -- The entry's local writes, oldest first, each with an id and the fields that it changed.
  ALTER TABLE outbox ADD COLUMN edits TEXT NOT NULL DEFAULT '[]';
  -- True while server_row waits to be returned to a restored server.
  ALTER TABLE outbox ADD COLUMN is_return_pending INTEGER NOT NULL DEFAULT FALSE;

  UPDATE outbox SET edits = json_array(json_object('id', hex(randomblob(8)), 'fields', NULL));

  UPDATE food_logs SET data = json_insert(data, ${LOG_DEFAULTS});
  UPDATE outbox
  SET server_row = json_insert(server_row, ${LOG_DEFAULTS})
  WHERE record_type = 'foodLogs';

  UPDATE food_states SET data = json_insert(data, '$.avoidReason', NULL);
  UPDATE outbox
  SET server_row = json_insert(server_row, '$.avoidReason', NULL)
  WHERE record_type = 'foodStates';

  ${RESET_CURSOR_SQL}
`;
