import { buildDefaultsSql } from './fieldDefaults';
import { RESET_CURSOR_SQL } from './resetCursor';

const TOLERANCE_DEFAULT = `'$.toleranceReportedAt', NULL`;

export const triedReportsMigration = `
  ${buildDefaultsSql('food_states', 'foodStates', `'$.triedReportedAt', NULL, ${TOLERANCE_DEFAULT}`)}
  ${buildDefaultsSql('allergen_progress', 'progress', TOLERANCE_DEFAULT)}
  ${RESET_CURSOR_SQL}
`;
