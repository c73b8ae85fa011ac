import { describe, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../src/cleanup.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';
import { generateEmail, requestCode, signIn } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function cleanUpAfter(elapsedMs: number): Promise<void> {
  return deleteExpiredRows(server.pool, addMilliseconds(server.clock.now(), elapsedMs));
}

describe('the cleanup', () => {
  it.each([
    { dayCount: 6, expectedTables: ['invitations', 'sessions', 'users'] },
    { dayCount: 7, expectedTables: ['sessions', 'users'] },
    { dayCount: 90, expectedTables: ['users'] },
  ])(
    "keeps a user's $expectedTables after $dayCount days",
    async ({ dayCount, expectedTables }) => {
      const { api, user } = await signIn(server);
      await api.post('/household/invitations', { email: generateEmail() });

      await cleanUpAfter(dayCount * DAY_MS);

      expect(await findTablesContaining(server.pool, user.id)).toEqual(expectedTables);
    },
  );

  it.each([
    { minuteCount: 9, expectedTables: ['sign_in_codes'] },
    { minuteCount: 10, expectedTables: [] },
  ])(
    'keeps a code in $expectedTables after $minuteCount minutes',
    async ({ minuteCount, expectedTables }) => {
      const email = generateEmail();
      await requestCode(server, email);

      await cleanUpAfter(minuteCount * MINUTE_MS);

      expect(await findTablesContaining(server.pool, email)).toEqual(expectedTables);
    },
  );

  it('deletes rate limit counters after their window, which follows the system clock', async () => {
    await requestCode(server, generateEmail());

    await deleteExpiredRows(server.pool, addMilliseconds(new Date(), DAY_MS));

    expect(await findTablesContaining(server.pool, 'codesPerEmail')).toEqual([]);
  });
});
