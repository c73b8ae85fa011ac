import { randomUUID } from 'node:crypto';
import { AxiosError, type AxiosAdapter } from 'axios';
import type { ContentByType, ContentType } from '@/db/contentCache';
import type { User } from '@/lib/types';
import { openSession, type Session } from '@/services/session';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'parent@spoonlet.test',
  displayName: null,
  householdId: '00000000-0000-4000-8000-0000000000b1',
  role: 'owner',
  tipNotifications: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const failAsOffline: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

interface TestSessionOptions {
  user?: Partial<User>;
  adapter?: AxiosAdapter;
}

/** Opens a real session on an empty in-memory database. By default it has no connection. */
export function createTestSession({
  user,
  adapter = failAsOffline,
}: TestSessionOptions = {}): Promise<Session> {
  return openSession(
    { httpConfig: { adapter }, databaseStore: createSqlJsDatabaseStore(), generateId: randomUUID },
    { token: 'test-token', user: { ...TEST_USER, ...user } },
  );
}

/** Fills the content cache as a download would. */
export function seedContent<Type extends ContentType>(
  session: Session,
  type: Type,
  items: ContentByType[Type][],
): Promise<void> {
  return session.content.set(type, { items, cursor: '1', entitlement: 'free' });
}
