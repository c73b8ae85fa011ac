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
];

export function getDatabaseName(userId: string): string {
  return `spoonlet-${userId}.db`;
}

/** Opens the user's own SQLite file, creating and migrating it as needed. */
export async function openDatabase(store: DatabaseStore, userId: string): Promise<QueuedDatabase> {
  const database = await store.open(getDatabaseName(userId));
  try {
    await database.execAsync('PRAGMA journal_mode = WAL');
    // By default, SQLite leaves the bytes of a deleted row in the file.
    await database.execAsync('PRAGMA secure_delete = ON');
    await applyMigrations(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return createQueuedDatabase(database);
}

async function applyMigrations(database: Database): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;

  await database.withTransactionAsync(async () => {
    for (const migration of pendingMigrations) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
