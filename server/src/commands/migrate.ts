import { applyMigrations } from '../db/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  const names = await applyMigrations(pool);
  return names.length === 0 ? 'No pending migrations.' : `Applied ${names.join(', ')}.`;
});
