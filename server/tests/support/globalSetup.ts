import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase, withPool } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrations.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database for this run, which each test file clones. */
export default async function setUpTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateUrl = await createTemporaryDatabase();
  await withPool(templateUrl, applyMigrations);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
