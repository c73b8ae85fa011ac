import { executeSql } from '../support/postgres';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';

/** A device treats any other food as unknown, so add each one that a test logs. */
const FOOD_IDS = [
  'apple',
  'banana',
  'carrot',
  'egg',
  'kiwi',
  'mango',
  'oats',
  'parsnip',
  'peanut-butter',
  'pear',
  'rice',
];

/**
 * Starts a server with a small part of the starter library, since every sign-in and every restore
 * downloads all of it. It keeps FOOD_IDS, the label term for whey, all allergens and health
 * summaries, and the first free and the first premium item of each type.
 */
export async function startSmallServer(): Promise<ServerProcess> {
  const server = await startServerProcess();
  await executeSql(
    server.databaseName,
    `DELETE FROM content_items
     WHERE type NOT IN ('allergens', 'health')
       AND NOT (type = 'foods' AND id = ANY($1))
       AND NOT (type = 'terms' AND id = 'whey')
       AND (type, id) NOT IN (SELECT type, min(id) FROM content_items GROUP BY type, premium)`,
    [FOOD_IDS],
  );
  return server;
}
