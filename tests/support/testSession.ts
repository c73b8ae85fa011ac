import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import type { ContentByType, ContentType } from '@/db/contentCache';
import type { DatabaseStore } from '@/db/database';
import { getDatabaseName, openDatabase } from '@/db/openDatabase';
import type { User } from '@/lib/types';
import { openSession, type Session } from '@/services/session';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';
import { dropRequest } from '@tests/support/testNetwork';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'parent@spoonlet.test',
  displayName: null,
  householdId: '00000000-0000-4000-8000-0000000000b1',
  role: 'owner',
  tipNotifications: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

interface TestSessionOptions {
  user?: Partial<User>;
  adapter?: AxiosAdapter;
  databaseStore?: DatabaseStore;
}

let migratedFile: Promise<Uint8Array> | undefined;

async function createMigratedFile(): Promise<Uint8Array> {
  const store = createSqlJsDatabaseStore();
  await openDatabase(store, TEST_USER.id);
  return store.exportFile(getDatabaseName(TEST_USER.id));
}

/** Property tests open hundreds of sessions, so the migrations run once per test file. */
async function createMigratedStore(userId: string): Promise<DatabaseStore> {
  migratedFile ??= createMigratedFile();
  const store = createSqlJsDatabaseStore();
  await store.importFile(getDatabaseName(userId), await migratedFile);
  return store;
}

/** Opens a real session on an empty in-memory database. By default it has no connection. */
export async function createTestSession({
  user: userOverrides,
  adapter = dropRequest,
  databaseStore,
}: TestSessionOptions = {}): Promise<Session> {
  const user = { ...TEST_USER, ...userOverrides };
  databaseStore ??= await createMigratedStore(user.id);
  return openSession(
    { httpConfig: { adapter }, databaseStore, generateId: randomUUID, deleteExports: () => {} },
    { token: 'test-token', user },
  );
}

/** Fills the content cache as a download would. */
export async function seedContent<Type extends ContentType>(
  session: Session,
  type: Type,
  items: ContentByType[Type][],
): Promise<void> {
  await session.content.storeChanges(type, {
    items,
    removedIds: [],
    cursor: '1',
    isWholeList: true,
  });
}
