import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { parseItem } from '../../src/sync/parseItem.js';
import { storeItems } from '../../src/sync/pushBatch.js';
import { RESOURCES } from '../../src/sync/resources.js';
import { interleaveRequest } from '../support/databaseState.js';
import { createOwner } from '../support/households.js';
import { buildBabyTombstone, buildFoodLog } from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('the statement count', () => {
  it('is 2 for a push of new records', async () => {
    const owner = await createOwner(server);
    const query = vi.spyOn(pg.Client.prototype, 'query');

    await storeRecord(owner, '/foodlogs', buildFoodLog());

    expect(query).toHaveBeenCalledTimes(2);
  });

  it('is 1 for a pull without changes', async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);
    const query = vi.spyOn(pg.Client.prototype, 'query');

    await pullPage(owner, cursor);

    expect(query).toHaveBeenCalledTimes(1);
  });
});

describe('a write between the read and the write of a new log', () => {
  it("gives the log its meal's reaction and a later revision", async () => {
    const owner = await createOwner(server);
    const log = buildFoodLog();
    const reactionLog = buildFoodLog({ mealId: log.mealId, foodId: 'egg', reaction: 'severe' });
    const item = parseItem(RESOURCES.foodLogs, { ...reactionLog, baseRevision: null });

    await interleaveRequest(server.pool, owner.user.householdId, {
      sendRequest: () => pushRecords(owner, '/foodlogs', [log]),
      whileBlocked: (client) => storeItems(client, owner.user, RESOURCES.foodLogs, [item]),
    });

    expect((await pullPage(owner)).foodLogs).toMatchObject([
      { id: reactionLog.id, revision: 3 },
      { id: log.id, revision: 5, reaction: 'severe' },
    ]);
  });

  it('rejects the log if it deleted the baby', async () => {
    const owner = await createOwner(server);
    const item = parseItem(RESOURCES.babies, { ...buildBabyTombstone(), baseRevision: 2 });

    const results = await interleaveRequest(server.pool, owner.user.householdId, {
      sendRequest: () => pushRecords(owner, '/foodlogs', [buildFoodLog()]),
      whileBlocked: (client) => storeItems(client, owner.user, RESOURCES.babies, [item]),
    });

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'baby_deleted' } }]);
    expect(await pullPage(owner)).toMatchObject({ foodLogs: [] });
  });
});
