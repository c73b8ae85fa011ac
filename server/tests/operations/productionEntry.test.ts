import { describe, expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { DEMO_EMAIL } from '../../dev/seedDevData.js';
import { signIn } from '../support/accounts.js';
import { findTablesContaining, WAIT_OPTIONS } from '../support/databaseState.js';
import {
  buildProductionSettings,
  spawnEntry,
  startProductionServer,
} from '../support/serverProcess.js';
import { setUpSmtpServer } from '../support/smtpServer.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createUnmigratedDatabase, setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl, pool } = await setUpTestDatabase();
const smtp = await setUpSmtpServer();

describe('the production entry', () => {
  it('signs a parent in with a code that it sends over SMTP, as text and HTML', async () => {
    const server = await startProductionServer(databaseUrl, smtp);

    const { api } = await signIn(server, 'camille@example.com');

    const [mail] = smtp.inbox.listMails('camille@example.com');
    expect(mail?.html).toContain(`>${smtp.inbox.findLatestCode('camille@example.com')}</p>`);
    expect(await api.get('/account')).toMatchObject({ body: { email: 'camille@example.com' } });
  });

  it('rejects a receipt that the fake verifier accepts', async () => {
    const { api } = await signIn(await startProductionServer(databaseUrl, smtp));
    const receipt = JSON.stringify({
      store: 'fake',
      transactionId: '1',
      planId: 'yearly',
      expiresAt: '2999-01-01T00:00:00.000Z',
    });

    const response = await api.post('/entitlement', { receipt });

    expect(await fakeReceiptVerifier.verifyReceipt(receipt)).not.toBeNull();
    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  it('has no demo data and no dev routes', async () => {
    const { api } = await signIn(await startProductionServer(databaseUrl, smtp), DEMO_EMAIL);

    expect(await api.get('/babies')).toMatchObject({ body: { items: [] } });
    expect(await api.get(`/dev/codes/${DEMO_EMAIL}`)).toMatchObject({ status: 404 });
  });

  it('deletes expired rows at startup', async () => {
    await pool.query(
      `INSERT INTO sign_in_codes (email, purpose, code_hash, expires_at)
       VALUES ('expired@example.com', 'parent', '', '2020-01-01')`,
    );

    await startProductionServer(databaseUrl, smtp);

    await expect
      .poll(() => findTablesContaining(pool, 'expired@example.com'), WAIT_OPTIONS)
      .toEqual([]);
  });

  it('exits with one line that names the missing settings', async () => {
    const entry = spawnEntry('src/main.ts', {});

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toBe(
      'Invalid settings. DATABASE_URL: required but not set; PUBLIC_URL: required but not set; ' +
        'SMTP_URL: required but not set; MAIL_FROM: required but not set\n',
    );
  });

  it('listens on HOST, and names it when the address is taken', async () => {
    const { api } = await startProductionServer(databaseUrl, smtp, { HOST: '127.0.0.1' });
    const { port } = new URL(api.baseUrl);
    const settings = buildProductionSettings(databaseUrl, smtp.url);

    const entry = spawnEntry('src/main.ts', { ...settings, HOST: '127.0.0.1', PORT: port });

    expect(await api.get('/livez')).toMatchObject({ status: 200 });
    await expect(fetch(`http://[::1]:${port}/livez`)).rejects.toThrow('fetch failed');
    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toBe(
      `Cannot listen on port ${port} of 127.0.0.1 (EADDRINUSE). Check HOST and PORT.\n`,
    );
  });

  it('does not start while migrations are pending', async () => {
    const settings = buildProductionSettings(await createUnmigratedDatabase(), smtp.url);

    const entry = spawnEntry('src/main.ts', settings);

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toContain('Run npm run migrate.');
  });

  it("exits with one line that names an unreachable database's address and setting", async () => {
    const proxy = await startTcpProxy(databaseUrl);
    proxy.stop();
    const { host, pathname } = new URL(proxy.url);

    const entry = spawnEntry('src/main.ts', buildProductionSettings(proxy.url, smtp.url));

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toBe(
      `Cannot connect to PostgreSQL at ${host}${pathname} (connect ECONNREFUSED ${host}). Check DATABASE_URL.\n`,
    );
  });
});
