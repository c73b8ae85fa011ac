import { starterLibrary } from '../../content/index.js';
import { seedContent, type ItemIssue, type SkippedItem } from '../content/seed.js';
import { assertMigrated } from '../db/migrationStatus.js';
import { runCommand } from './runCommand.js';

function formatSkippedItem({ type, id, fields }: SkippedItem): string {
  return `Kept an editor's version of /admin/${type}/${id}, which differs in: ${fields.join(', ')}`;
}

function formatUnpublishedRecipe(id: string): string {
  return `Made /admin/recipes/${id} a draft, because it breaks a publishing rule`;
}

function formatItemIssue({ type, id, path, message }: ItemIssue): string {
  return `Ask an editor to correct ${path} of /admin/${type}/${id}, which stays published: ${message}`;
}

await runCommand(async (pool) => {
  await assertMigrated(pool);
  const result = await seedContent(pool, starterLibrary, new Date());
  return [
    `Starter items added: ${result.addedCount}. Updated: ${result.updatedCount}.`,
    ...result.skippedItems.map(formatSkippedItem),
    ...result.unpublishedRecipeIds.map(formatUnpublishedRecipe),
    ...result.itemIssues.map(formatItemIssue),
  ].join('\n');
});
