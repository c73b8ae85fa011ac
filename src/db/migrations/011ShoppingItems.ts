import { RESET_CURSOR_SQL } from './resetCursor';

export const shoppingItemsMigration = `
  CREATE TABLE shopping_items (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    data TEXT NOT NULL
  );

  ${RESET_CURSOR_SQL}
`;
