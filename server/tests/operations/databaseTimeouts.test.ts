import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { createPool } from '../../src/db/pool.js';
import { withTransaction } from '../../src/db/transaction.js';
import { lockHouseholds } from '../../src/households/queries.js';
import { toApiError } from '../../src/http/errorHandler.js';
import { startListener } from '../../src/http/listener.js';
import { ApiClient } from '../support/apiClient.js';
import { WAIT_OPTIONS } from '../support/databaseState.js';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { pullPage, requestPush, storeRecord } from '../support/sync.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { setUpTestServer } from '../support/testServer.js';

const STATEMENT_TIMEOUT_MS = 2000;
const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

const server = await setUpTestServer();

/** Starts a second server, which has timeouts and reaches the same database through a proxy. */
async function startProxiedServer() {
  const proxy = await startTcpProxy(server.config.databaseUrl);
  const pool = createPool(proxy.url, server.logger, STATEMENT_TIMEOUT_MS);
  const app = createApp({ ...server, pool });
  const listener = await startListener(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await listener.close();
    await pool.end();
  });
  const url = `http://127.0.0.1:${listener.port}`;
  return { ...server, pool, app, url, api: new ApiClient(url), proxy };
}

describe('a silent database', () => {
  it('gives a 503 on an open connection and on a new one, until it answers again', async () => {
    const proxiedServer = await startProxiedServer();
    const { api } = await createOwner(proxiedServer);

    proxiedServer.proxy.setSilent(true);
    const responses = await Promise.all([api.get('/account'), api.get('/account')]);
    proxiedServer.proxy.setSilent(false);

    expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    expect(responses[0].headers.has('Spoonlet-Api')).toBe(true);
    await expect.poll(() => api.get('/account'), WAIT_OPTIONS).toMatchObject({ status: 200 });
  });

  it('leaves the server live but not ready', async () => {
    const { api, proxy } = await startProxiedServer();
    await api.get('/readyz');

    proxy.setSilent(true);

    expect(await api.get('/readyz')).toMatchObject(UNAVAILABLE);
    expect(await api.get('/livez')).toMatchObject({ status: 200 });
  });

  it('ends a transaction by closing its connection', async () => {
    const { pool, proxy } = await startProxiedServer();

    const transaction = withTransaction(pool, (client) => {
      proxy.setSilent(true);
      return client.query('SELECT 1');
    });

    expect(await transaction.catch(toApiError)).toMatchObject(UNAVAILABLE);
    expect(pool.totalCount).toBe(0);
  });

  it('gives an editor a 503 page that keeps their text', async () => {
    const proxiedServer = await startProxiedServer();
    const editor = await signInEditor(proxiedServer);
    const form = await editor.open('/admin/tips/new');

    proxiedServer.proxy.setSilent(true);
    const [errorPage, retryPage] = await Promise.all([
      editor.open('/admin'),
      editor.pressButton(form, 'Publish', { body: 'Offer water in a cup.', stage: '2' }),
    ]);
    proxiedServer.proxy.setSilent(false);
    const savedPage = await editor.pressButton(retryPage, 'Save again');

    expect([errorPage.status, retryPage.status]).toEqual([503, 503]);
    expect(listTexts(errorPage, 'h1')).toEqual(['Spoonlet isn’t available']);
    expect(listTexts(retryPage, 'textarea')).toEqual(['Offer water in a cup.']);
    expect(listTexts(savedPage, '.status-card .badge')).toEqual(['Published']);
  });
});

describe('a busy database', () => {
  it('gives a 503 while a lock stays held, and stores nothing afterwards', async () => {
    const owner = await createOwner(await startProxiedServer());

    const response = await withTransaction(server.pool, async (client) => {
      await lockHouseholds(client, [owner.user.householdId]);
      return requestPush(owner, '/foodlogs', [buildFoodLog()]);
    });

    expect(response).toMatchObject(UNAVAILABLE);
    expect(await pullPage(owner)).toMatchObject({ foodLogs: [] });
  });

  it('gives a 503 while the pool has no free connection', async () => {
    const proxiedServer = await startProxiedServer();
    const { pool } = proxiedServer;
    const { api } = await createOwner(proxiedServer);
    const clients = [];
    while (clients.length < pool.options.max) clients.push(await pool.connect());

    const response = await api.get('/account');
    for (const client of clients) client.release();

    expect(response).toMatchObject(UNAVAILABLE);
  });

  it('cancels a slow statement', async () => {
    const { pool } = await startProxiedServer();

    const error = await pool.query('SELECT pg_sleep(60)').catch(toApiError);

    expect(error).toMatchObject(UNAVAILABLE);
  });

  it('releases the lock of a transaction whose server has stopped responding', async () => {
    const { pool } = await startProxiedServer();
    const owner = await createOwner(server);

    const transaction = withTransaction(pool, async (client) => {
      await lockHouseholds(client, [owner.user.householdId]);
      await storeRecord(owner, '/foodlogs', buildFoodLog());
    });

    expect(await transaction.catch(toApiError)).toMatchObject(UNAVAILABLE);
    expect((await pullPage(owner)).foodLogs).toHaveLength(1);
  });
});

describe('the pool of a command', () => {
  it('has no statement or lock timeout', async () => {
    const { rows } = await server.pool.query(
      "SELECT current_setting('statement_timeout') AS statement, current_setting('lock_timeout') AS lock",
    );

    expect(rows).toEqual([{ statement: '0', lock: '0' }]);
  });
});
