import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { moveToNewHousehold } from '../../src/households/members.js';
import { findTablesContaining, interleaveRequest } from '../support/databaseState.js';
import { createSharedHousehold, refreshAccount } from '../support/households.js';
import { buildBaby, buildBabyTombstone, buildFoodLog, LATER_INSTANT } from '../support/records.js';
import { pullPage, pushRecords, requestPull, requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const allergicBaby = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk'] });

describe('a member', () => {
  it('cannot delete a baby', async () => {
    const { member } = await createSharedHousehold(server);

    const [result] = await pushRecords(member, '/babies', [buildBabyTombstone()]);

    expect(result).toMatchObject({
      status: 'rejected',
      error: { code: 'owner_required' },
      item: { deleted: false },
    });
  });

  it('cannot remove a known allergy, which the owner can', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { revision } = await storeRecord(owner, '/babies', allergicBaby);
    const edit = { ...allergicBaby, knownAllergenIds: [], baseRevision: revision };

    const [memberResult] = await pushRecords(member, '/babies', [edit]);
    const [ownerResult] = await pushRecords(owner, '/babies', [edit]);

    expect(memberResult).toMatchObject({ status: 'rejected', error: { code: 'owner_required' } });
    expect(ownerResult).toMatchObject({ status: 'accepted', item: { knownAllergenIds: [] } });
  });

  it('can add a known allergy', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { revision } = await storeRecord(owner, '/babies', allergicBaby);
    const edit = { ...allergicBaby, knownAllergenIds: ['milk', 'egg'], baseRevision: revision };

    expect(await pushRecords(member, '/babies', [edit])).toMatchObject([{ status: 'accepted' }]);
  });

  it('can rename a baby without having pulled a new allergy', async () => {
    const { owner, member } = await createSharedHousehold(server);
    await storeRecord(owner, '/babies', allergicBaby);
    const edit = buildBaby({ id: allergicBaby.id, name: 'Noé', updatedAt: LATER_INSTANT });

    const [result] = await pushRecords(member, '/babies', [edit]);

    expect(result).toMatchObject({
      status: 'merged',
      item: { name: 'Noé', knownAllergenIds: ['milk'] },
    });
  });
});

describe.each(['owner', 'member'] as const)("a member's removal by the %s", (actor) => {
  it('ends their access on the next request', async () => {
    const household = await createSharedHousehold(server);
    const { member } = household;

    await household[actor].api.delete(`/household/members/${member.user.id}`);

    expect(await requestPull(member)).toMatchObject({
      status: 409,
      body: { code: 'household_changed' },
    });
  });

  it('makes them the owner of an empty household', async () => {
    const household = await createSharedHousehold(server);
    const { member } = household;

    await household[actor].api.delete(`/household/members/${member.user.id}`);

    const changes = await pullPage(await refreshAccount(member));
    expect(changes).toMatchObject({
      babies: [],
      members: [{ userId: member.user.id, role: 'owner' }],
    });
  });
});

describe("a removed member's log", () => {
  it('stays in the household when it was stored before', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const { cursor } = await pullPage(owner);
    const log = await storeRecord(member, '/foodlogs', buildFoodLog());

    await owner.api.delete(`/household/members/${member.user.id}`);

    expect(await pullPage(owner, cursor)).toMatchObject({
      foodLogs: [log],
      members: [{ userId: owner.user.id }],
    });
  });

  it('is stored in no household when it was queued', async () => {
    const { owner, member } = await createSharedHousehold(server);
    const log = buildFoodLog();
    await owner.api.delete(`/household/members/${member.user.id}`);

    const response = await requestPush(member, '/foodlogs', [log]);

    expect(response).toMatchObject({ status: 409, body: { code: 'household_changed' } });
    expect(await findTablesContaining(server.pool, log.id)).toEqual([]);
  });

  it("is refused when its push was waiting for the removal's lock", async () => {
    const { member } = await createSharedHousehold(server);

    const response = await interleaveRequest(server.pool, member.user.householdId, {
      sendRequest: () => requestPush(member, '/foodlogs', [buildFoodLog()]),
      whileBlocked: (client) => moveToNewHousehold(client, member.user),
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'household_changed' } });
  });
});
