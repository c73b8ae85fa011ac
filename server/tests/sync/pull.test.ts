import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/households.js';
import { buildCustomFood, buildFoodLog, buildFoodLogs, buildProgress } from '../support/records.js';
import { pullPage, pushRecords, requestPull, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('GET /changes', () => {
  it('returns only what changed after the cursor', async () => {
    const owner = await createOwner(server);
    await storeRecord(owner, '/foodlogs', buildFoodLog());
    const { cursor } = await pullPage(owner);
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog());

    const changes = await pullPage(owner, cursor);

    expect(changes).toMatchObject({ babies: [], foodLogs: [log], members: null, hasMore: false });
  });

  it('returns the same cursor when nothing changed', async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);

    expect(await pullPage(owner, cursor)).toEqual({
      babies: [],
      contacts: [],
      customFoods: [],
      doctorVisits: [],
      foodLogs: [],
      foodStates: [],
      plannedMeals: [],
      planSettings: [],
      progress: [],
      reactionPhotos: [],
      shoppingItems: [],
      members: null,
      invitationIds: [],
      cursor,
      hasMore: false,
    });
  });

  it('splits the rows of all kinds into pages of 1,000', async () => {
    const owner = await createOwner(server);
    await pushRecords(owner, '/foodlogs', buildFoodLogs(500));
    await pushRecords(owner, '/foodlogs', buildFoodLogs(498));
    const lastRow = await storeRecord(owner, '/progress', buildProgress());
    const overflowRow = await storeRecord(owner, '/customfoods', buildCustomFood());

    const first = await pullPage(owner);
    const second = await pullPage(owner, first.cursor);

    expect(first.foodLogs).toHaveLength(998);
    expect(first).toMatchObject({ progress: [lastRow], customFoods: [], hasMore: true });
    expect(second).toMatchObject({
      foodLogs: [],
      progress: [],
      customFoods: [overflowRow],
      hasMore: false,
    });
  });

  it('returns the members again after one is renamed', async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);

    await owner.api.patch('/account', { displayName: 'Camille' });

    const { members } = await pullPage(owner, cursor);
    expect(members).toEqual([
      { userId: owner.user.id, email: owner.user.email, displayName: 'Camille', role: 'owner' },
    ]);
  });

  it('compresses a large page', async () => {
    const owner = await createOwner(server);
    await pushRecords(owner, '/foodlogs', buildFoodLogs(20));

    const response = await requestPull(owner);

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it('forbids caching', async () => {
    const response = await requestPull(await createOwner(server));

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it("refuses a householdId that is not the user's", async () => {
    const [owner, nonMember] = [await createOwner(server), await createOwner(server)];

    const response = await requestPull({ ...nonMember, user: owner.user });

    expect(response).toMatchObject({ status: 409, body: { code: 'household_changed' } });
  });

  it('refuses a malformed cursor', async () => {
    const response = await requestPull(await createOwner(server), 'yesterday');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});
