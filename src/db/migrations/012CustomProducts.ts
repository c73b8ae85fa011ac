import { buildDefaultsSql } from './fieldDefaults';
import { RESET_CURSOR_SQL } from './resetCursor';

export const customProductsMigration = `
  ${buildDefaultsSql('custom_foods', 'customFoods', `'$.isProduct', json('false')`)}
  ${RESET_CURSOR_SQL}
`;
