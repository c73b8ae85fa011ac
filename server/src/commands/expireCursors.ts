import { assertMigrated } from '../db/migrationStatus.js';
import { expireCursors } from '../sync/expireCursors.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  await assertMigrated(pool);
  await expireCursors(pool, new Date());
  return 'Expired all cursors. Each phone will push its records again and pull from the start.';
});
