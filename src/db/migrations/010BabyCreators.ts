import { buildDefaultsSql } from './fieldDefaults';
import { RESET_CURSOR_SQL } from './resetCursor';

export const babyCreatorsMigration = `
  ${buildDefaultsSql('babies', 'babies', `'$.createdByUserId', NULL`)}
  ${RESET_CURSOR_SQL}
`;
