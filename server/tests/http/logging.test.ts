import { describe, expect, it, onTestFinished } from 'vitest';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('the log', () => {
  it("has a request's route pattern in place of its path", async () => {
    const { api, user } = await createOwner(server);

    await api.delete(`/household/members/${user.id}`);

    expect(server.logLines.at(-1)).toContain(
      '"method":"DELETE","route":"/household/members/:userId","status":409',
    );
  });

  it('has no code, token, address, name or note', async () => {
    const owner = await createOwner(server);
    await storeRecord(owner, '/foodlogs', buildFoodLog({ note: 'Rash on her chin' }));
    await owner.api.post('/household/invitations', { email: owner.user.email });

    const log = server.logLines.join('');

    expect(log).toContain('/foodlogs');
    expect(log).not.toMatch(new RegExp(`\\b${server.mailer.findLatestCode(owner.user.email)}\\b`));
    for (const secret of [owner.token, owner.user.email, 'Léa', 'Rash']) {
      expect(log).not.toContain(secret);
    }
  });

  it('has the cause of a 500, without the row that PostgreSQL quotes', async () => {
    const owner = await createOwner(server);
    await server.pool.query('ALTER TABLE food_logs ADD CONSTRAINT fault CHECK (false) NOT VALID');
    onTestFinished(async () => {
      await server.pool.query('ALTER TABLE food_logs DROP CONSTRAINT fault');
    });

    const response = await requestPush(owner, '/foodlogs', [buildFoodLog({ note: 'Hives' })]);

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(server.logLines.join('')).toContain('violates check constraint');
    expect(server.logLines.join('')).not.toContain('Hives');
  });
});
