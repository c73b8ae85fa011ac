import { beforeEach, describe, expect, it } from 'vitest';
import { generateEmail } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import { setUpTestServer, type TestServer } from '../support/testServer.js';

const LIMITS = {
  CODE_LIMIT_PER_EMAIL: '1',
  CODE_LIMIT_PER_CLIENT: '2',
  VERIFY_LIMIT_PER_CLIENT: '1',
};
const server = await setUpTestServer(LIMITS);
const proxiedServer = await setUpTestServer({ ...LIMITS, TRUSTED_PROXY_COUNT: '1' });

/** Requests a code for a new email address with each X-Forwarded-For value, in order. */
async function requestCodes({ api }: TestServer, forwardedHeaders: string[]): Promise<number[]> {
  const statuses = [];
  for (const header of forwardedHeaders) {
    const client = api.withHeaders({ 'X-Forwarded-For': header });
    const response = await client.post('/auth/code', { email: generateEmail() });
    statuses.push(response.status);
  }
  return statuses;
}

beforeEach(async () => {
  await server.pool.query('DELETE FROM rate_limits');
  await proxiedServer.pool.query('DELETE FROM rate_limits');
});

describe('the limit per email address', () => {
  it('rejects a further code, mails nothing and says when to retry', async () => {
    const email = generateEmail();
    await server.api.post('/auth/code', { email });

    const response = await server.api.post('/auth/code', { email: email.toUpperCase() });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
    expect(server.mailer.listMails(email)).toHaveLength(1);
  });

  it('stores no address', async () => {
    const email = generateEmail();

    await server.api.post('/auth/code', { email });

    expect(await findTablesContaining(server.pool, email)).toEqual(['sign_in_codes']);
  });
});

describe('the limits per client address', () => {
  it('ignore X-Forwarded-For by default', async () => {
    const statuses = await requestCodes(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(statuses).toEqual([204, 204, 429]);
  });

  it('count each client of a trusted proxy separately', async () => {
    const statuses = await requestCodes(proxiedServer, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(statuses).toEqual([204, 204, 204]);
  });

  it('count the addresses of one IPv6 /64 network together', async () => {
    const addresses = ['2001:db8::1', '2001:db8::a:2', '2001:db8:0:1::1', '2001:db8:0:0:b::3'];

    expect(await requestCodes(proxiedServer, addresses)).toEqual([204, 204, 204, 429]);
  });

  it('count IPv4-mapped addresses separately', async () => {
    const addresses = ['::ffff:192.0.2.1', '::ffff:192.0.2.2', '::ffff:192.0.2.3'];

    expect(await requestCodes(proxiedServer, addresses)).toEqual([204, 204, 204]);
  });

  it('ignore the entries that a client sent to the trusted proxy', async () => {
    const headers = ['a, 192.0.2.1', 'b, 192.0.2.1', 'c, 192.0.2.1'];

    expect(await requestCodes(proxiedServer, headers)).toEqual([204, 204, 429]);
  });

  it('count verifications across email addresses', async () => {
    await server.api.post('/auth/verify', { email: generateEmail(), code: '123456' });

    const response = await server.api.post('/auth/verify', {
      email: generateEmail(),
      code: '123456',
    });

    expect(response.status).toBe(429);
  });
});
