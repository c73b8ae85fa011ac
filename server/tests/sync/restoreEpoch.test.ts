import { describe, expect, it } from 'vitest';
import { expireCursors } from '../../src/sync/expireCursors.js';
import { signIn } from '../support/accounts.js';
import { createOwner } from '../support/households.js';
import { buildBaby, buildFoodLog } from '../support/records.js';
import { requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const owner = await createOwner(server);
await expireCursors(server.pool, new Date('2027-01-09T12:00:00.000Z'));

describe('after a restore', () => {
  it('refuses a push from the former epoch', async () => {
    const api = owner.api.withHeaders({ 'Spoonlet-Epoch': '0' });

    const response = await requestPush({ ...owner, api }, '/foodlogs', [buildFoodLog()]);

    expect(response).toMatchObject({ status: 410, body: { code: 'server_restored' } });
  });

  it('refuses an epoch that is not a number', async () => {
    const api = owner.api.withHeaders({ 'Spoonlet-Epoch': 'latest' });

    expect(await api.get('/favorites')).toMatchObject({ status: 400 });
  });

  it("starts a new household's revisions above the epoch", async () => {
    const { revision } = await storeRecord(await signIn(server), '/babies', buildBaby());

    expect(revision).toBeGreaterThan(1_799_496_000_000_000);
  });
});
