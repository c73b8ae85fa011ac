import { starterLibrary } from '../../content/index.js';
import { seedContent } from '../content/seed.js';
import { assertMigrated } from '../db/migrationStatus.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  await assertMigrated(pool);
  const addedCount = await seedContent(pool, starterLibrary, new Date());
  return `Starter items added: ${addedCount}.`;
});
