import { randomUUID } from 'node:crypto';
import type { Entitlement } from '../../src/entitlement/schemas.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import type { User } from '../../src/user.js';
import type { ApiClient, ApiResponse } from './apiClient.js';
import type { TestServer } from './testServer.js';

export interface Account {
  user: User;
  token: string;
  /** A client with this account's session. */
  api: ApiClient;
}

export type SignInServer = Pick<TestServer, 'api' | 'mailer'>;

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function requestCode(server: SignInServer, email: string): Promise<string> {
  const { status } = await server.api.post('/auth/code', { email });
  const code = server.mailer.findLatestCode(email);
  if (!code) throw new Error(`POST /auth/code returned ${status} and mailed no code to ${email}`);
  return code;
}

/** Signs in by emailed code. Without `email`, creates a new account. */
export async function signIn(server: SignInServer, email = generateEmail()): Promise<Account> {
  const code = await requestCode(server, email);
  const { body } = await server.api.post<Omit<Account, 'api'>>('/auth/verify', { email, code });
  return { ...body, api: server.api.withHeaders({ Authorization: `Bearer ${body.token}` }) };
}

/** Adds the header that tells later releases from 1.0. The household must have had no restore. */
export function asCurrentRelease(account: Account): Account {
  return { ...account, api: account.api.withHeaders({ 'Spoonlet-Epoch': '0' }) };
}

/** Submits a fake receipt that expires `dayCount` days after the server's current time. */
export function subscribe(
  server: TestServer,
  account: Account,
  {
    transactionId = randomUUID(),
    dayCount = 30,
  }: { transactionId?: string; dayCount?: number } = {},
): Promise<ApiResponse<Entitlement>> {
  const expiresAt = addMilliseconds(server.clock.now(), dayCount * DAY_MS);
  const receipt = JSON.stringify({ store: 'fake', transactionId, planId: 'monthly', expiresAt });
  return account.api.post('/entitlement', { receipt });
}
