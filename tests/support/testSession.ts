import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import type { ContentByType, ContentType } from '@/db/contentCache';
import type { DatabaseStore } from '@/db/database';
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

/** Opens a real session on an empty in-memory database. By default it has no connection. */
export function createTestSession({
  user,
  adapter = dropRequest,
  databaseStore = createSqlJsDatabaseStore(),
}: TestSessionOptions = {}): Promise<Session> {
  return openSession(
    { httpConfig: { adapter }, databaseStore, generateId: randomUUID, deleteExports: () => {} },
    { token: 'test-token', user: { ...TEST_USER, ...user } },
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
