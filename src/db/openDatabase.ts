import {
  createQueuedDatabase,
  type Database,
  type DatabaseStore,
  type QueuedDatabase,
} from '@/db/database';
import { householdRecordsMigration } from '@/db/migrations/001HouseholdRecords';
import { accountDataMigration } from '@/db/migrations/002AccountData';
import { fieldEditsMigration } from '@/db/migrations/003FieldEdits';
import { doctorVisitsMigration } from '@/db/migrations/004DoctorVisits';
import { reactionPhotosMigration } from '@/db/migrations/005ReactionPhotos';
import { dishesMigration } from '@/db/migrations/006Dishes';
import { triedReportsMigration } from '@/db/migrations/007TriedReports';
import { mealPlansMigration } from '@/db/migrations/008MealPlans';
import { importedLogsMigration } from '@/db/migrations/009ImportedLogs';
import { babyCreatorsMigration } from '@/db/migrations/010BabyCreators';
import { shoppingItemsMigration } from '@/db/migrations/011ShoppingItems';
import { customProductsMigration } from '@/db/migrations/012CustomProducts';
import { contentItemsMigration } from '@/db/migrations/013ContentItems';

/** Append only. SQLite's `user_version` holds the number of migrations applied. */
const MIGRATIONS = [
  householdRecordsMigration,
  accountDataMigration,
  fieldEditsMigration,
  doctorVisitsMigration,
  reactionPhotosMigration,
  dishesMigration,
  triedReportsMigration,
  mealPlansMigration,
  importedLogsMigration,
  babyCreatorsMigration,
  shoppingItemsMigration,
  customProductsMigration,
  contentItemsMigration,
];

export function getDatabaseName(userId: string): string {
  return `spoonlet-${userId}.db`;
}

export class MissingDatabaseError extends Error {
  override name = 'MissingDatabaseError';
}

/**
 * Opens the user's own SQLite file, creating and migrating it as needed. With `mustExist`, a file
 * that has no schema rejects with MissingDatabaseError. An unreadable file gives SQLite's own error.
 */
export async function openDatabase(
  store: DatabaseStore,
  userId: string,
  { mustExist = false }: { mustExist?: boolean } = {},
): Promise<QueuedDatabase> {
  const name = getDatabaseName(userId);
  const database = await store.open(name);
  try {
    await database.execAsync('PRAGMA journal_mode = WAL');
    // By default, SQLite leaves the bytes of a deleted row in the file.
    await database.execAsync('PRAGMA secure_delete = ON');
    const schemaVersion = await selectSchemaVersion(database);
    if (mustExist && schemaVersion === 0) throw new MissingDatabaseError(`${name} has no schema`);
    await applyMigrations(database, schemaVersion);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return createQueuedDatabase(database);
}

async function selectSchemaVersion(database: Database): Promise<number> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
}

async function applyMigrations(database: Database, schemaVersion: number): Promise<void> {
  const pendingMigrations = MIGRATIONS.slice(schemaVersion);
  if (pendingMigrations.length === 0) return;

  await database.withTransactionAsync(async () => {
    for (const migration of pendingMigrations) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
