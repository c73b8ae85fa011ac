import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createSessionLoader } from '../../src/auth/sessions.js';
import { DAY_MS } from '../../src/time.js';
import { signIn } from '../support/accounts.js';
import { findTablesContaining } from '../support/databaseState.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('a session', () => {
  it('has a token of 256 bits', async () => {
    const { token } = await signIn(server);

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('is stored without its token', async () => {
    const { token } = await signIn(server);

    expect(await findTablesContaining(server.pool, token)).toEqual([]);
  });

  it.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
    'is not opened by the header "%s"',
    async (header) => {
      const response = await server.api.withHeaders({ Authorization: header }).get('/account');

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );

  it('gets responses that no cache may store', async () => {
    const { api } = await signIn(server);

    const { headers } = await api.get('/account');

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('expires after 90 days without a request', async () => {
    const { api } = await signIn(server);

    server.clock.advance(90 * DAY_MS);

    expect(await api.get('/account')).toMatchObject({ status: 401 });
  });

  it('is extended by a request', async () => {
    const { api } = await signIn(server);
    server.clock.advance(89 * DAY_MS);
    await api.get('/account');

    server.clock.advance(89 * DAY_MS);

    expect(await api.get('/account')).toMatchObject({ status: 200 });
  });

  it('ends on sign-out', async () => {
    const { api } = await signIn(server);

    await api.post('/auth/signout');

    expect(await api.get('/account')).toMatchObject({ status: 401 });
  });

  it("stays valid when the user's other session signs out", async () => {
    const first = await signIn(server);
    const second = await signIn(server, first.user.email);

    await first.api.post('/auth/signout');

    expect(await second.api.get('/account')).toMatchObject({ status: 200 });
  });
});

describe('simultaneous session lookups', () => {
  const loadSession = createSessionLoader(server.pool, server.clock);

  it("each return their own token's user", async () => {
    const first = await signIn(server);
    const second = await signIn(server);
    const tokens = [second.token, 'unknown', first.token, second.token];

    const sessions = await Promise.all(tokens.map(loadSession));

    expect(sessions).toMatchObject([
      { user: second.user },
      null,
      { user: first.user },
      { user: second.user },
    ]);
  });

  it('share one statement', async () => {
    const query = vi.spyOn(server.pool, 'query');

    await Promise.all(['first', 'second'].map(loadSession));

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('do not share a statement that has started', async () => {
    const query = vi.spyOn(server.pool, 'query');

    await Promise.all([loadSession('token'), setImmediate('token').then(loadSession)]);

    expect(query).toHaveBeenCalledTimes(2);
  });

  it('fail together, without affecting a later one', async () => {
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

    const results = await Promise.allSettled(['first', 'second'].map(loadSession));

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
    expect(await loadSession('third')).toBeNull();
  });
});
