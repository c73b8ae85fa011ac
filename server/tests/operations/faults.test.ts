import { describe, expect, it, vi } from 'vitest';
import { generateEmail } from '../support/accounts.js';
import { findTablesContaining, interleaveRequest, WAIT_OPTIONS } from '../support/databaseState.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { startProductionServer } from '../support/serverProcess.js';
import { REJECTED_EMAIL, setUpSmtpServer } from '../support/smtpServer.js';
import { pullPage, pushRecords, requestPush } from '../support/sync.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl, pool } = await setUpTestDatabase();
const smtp = await setUpSmtpServer();

describe('a database outage', () => {
  it('leaves the server live but not ready, and signs no one out', async () => {
    const proxy = await startTcpProxy(databaseUrl);
    const { api } = await createOwner(await startProductionServer(proxy.url, smtp));

    proxy.stop();

    expect(await api.get('/readyz')).toMatchObject({ status: 503 });
    expect(await api.get('/account')).toMatchObject({ status: 503 });
    expect(await api.get('/livez')).toMatchObject({ status: 200 });
  });

  it('ends a request after DATABASE_TIMEOUT_SECONDS when the database is silent', async () => {
    const proxy = await startTcpProxy(databaseUrl);
    const server = await startProductionServer(proxy.url, smtp, { DATABASE_TIMEOUT_SECONDS: '3' });
    const { api } = await createOwner(server);

    proxy.setSilent(true);
    const response = await api.get('/account');
    server.child.kill('SIGTERM');

    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    expect(await server.exitCode).toBe(0);
  });

  it('fails a push in mid-write, whose retry succeeds once the database is back', async () => {
    const proxy = await startTcpProxy(databaseUrl);
    const owner = await createOwner(await startProductionServer(proxy.url, smtp));
    const log = buildFoodLog();

    const interruptedPush = await interleaveRequest(pool, owner.user.householdId, {
      sendRequest: () => requestPush(owner, '/foodlogs', [log]),
      whileBlocked: () => proxy.stop(),
    });
    await proxy.restart();
    const [retryResult] = await pushRecords(owner, '/foodlogs', [log]);

    expect(interruptedPush.status).toBe(503);
    // PostgreSQL may complete the statement of a lost connection, so the row may already exist.
    expect(['accepted', 'merged']).toContain(retryResult?.status);
    expect(await pullPage(owner)).toMatchObject({ foodLogs: [{ id: log.id }] });
  });
});

describe('an SMTP failure', () => {
  it('is a 503, logged with the setting to check, when the mail server is down', async () => {
    const proxy = await startTcpProxy(smtp.url);
    const server = await startProductionServer(databaseUrl, { ...smtp, url: proxy.url });
    proxy.stop();

    const response = await server.api.post('/auth/code', { email: generateEmail() });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    await expect.poll(server.getOutput, WAIT_OPTIONS).toContain('Check SMTP_URL');
  });

  it("is logged without the recipient's address", async () => {
    const server = await startProductionServer(databaseUrl, smtp);

    await server.api.post('/auth/code', { email: REJECTED_EMAIL });

    await expect.poll(server.getOutput, WAIT_OPTIONS).toContain('RCPT TO');
    expect(server.getOutput()).not.toContain(REJECTED_EMAIL);
  });
});

describe('a heap of 192 MB', () => {
  it.each([
    { objectCount: 1_300_000, expectedStatus: 413 },
    { objectCount: 120_000, expectedStatus: 200 },
  ])('outlasts four pushes of $objectCount objects', async ({ objectCount, expectedStatus }) => {
    const settings = { NODE_OPTIONS: '--max-old-space-size=192' };
    const owner = await createOwner(await startProductionServer(databaseUrl, smtp, settings));
    const log = { ...buildFoodLog(), symptoms: new Array<object>(objectCount).fill({}) };

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => requestPush(owner, '/foodlogs', [log])),
    );

    expect(responses.map(({ status }) => status)).toEqual(new Array(4).fill(expectedStatus));
    expect(await owner.api.get('/readyz')).toMatchObject({ status: 200 });
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish, then exits with 0', async () => {
    const server = await startProductionServer(databaseUrl, smtp);
    const owner = await createOwner(server);
    const log = buildFoodLog();

    const response = await interleaveRequest(pool, owner.user.householdId, {
      sendRequest: () => requestPush(owner, '/foodlogs', [log]),
      whileBlocked: async () => {
        server.child.kill('SIGTERM');
        await vi.waitUntil(() => server.getOutput().includes('Draining'), WAIT_OPTIONS);
      },
    });

    expect(response.body).toMatchObject({ results: [{ status: 'accepted' }] });
    expect(await server.exitCode).toBe(0);
    expect(await findTablesContaining(pool, log.id)).toEqual(['food_logs']);
  });
});
