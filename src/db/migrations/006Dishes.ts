import { buildDefaultsSql } from './fieldDefaults';
import { RESET_CURSOR_SQL } from './resetCursor';

const FOOD_DEFAULTS = `
  '$.manualAllergenIds', json('[]'), '$.ingredients', json('[]'), '$.status', 'active',
  '$.mergedIntoFoodId', NULL`;

export const dishesMigration = `
  ${buildDefaultsSql('custom_foods', 'customFoods', FOOD_DEFAULTS)}
  ${buildDefaultsSql('food_logs', 'foodLogs', `'$.dishId', NULL`)}
  ${RESET_CURSOR_SQL}
`;
