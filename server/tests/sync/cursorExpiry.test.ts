import { describe, expect, it } from 'vitest';
import { expireCursors } from '../../src/sync/expireCursors.js';
import { SECOND_MS } from '../../src/time.js';
import { createOwner } from '../support/households.js';
import { BABY_ID, buildFoodLog, buildFoodLogs, LATER_INSTANT } from '../support/records.js';
import { pullPage, pushRecords, requestPull, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function expireAllCursors(): Promise<void> {
  server.clock.advance(SECOND_MS);
  return expireCursors(server.pool, server.clock.now());
}

/** Undoes a household's only log, as restoring a backup from before it would. */
async function restoreStateBeforeLog(householdId: string): Promise<void> {
  await server.pool.query('DELETE FROM food_logs WHERE household_id = $1', [householdId]);
  await server.pool.query('UPDATE households SET revision = revision - 1 WHERE id = $1', [
    householdId,
  ]);
}

describe('expiring the cursors', () => {
  it('makes an earlier household cursor fail with 410', async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);

    await expireAllCursors();

    expect(await requestPull(owner, cursor)).toMatchObject({
      status: 410,
      body: { code: 'cursor_expired' },
    });
  });

  it('makes an earlier content cursor fail with 410', async () => {
    const { api } = await createOwner(server);
    const { body } = await api.get<{ cursor: string }>('/content/tips?since=0');

    await expireAllCursors();

    expect(await api.get(`/content/tips?since=${body.cursor}`)).toMatchObject({ status: 410 });
  });

  it('lets a device page through the earlier rows from the start', async () => {
    const owner = await createOwner(server);
    await pushRecords(owner, '/foodlogs', buildFoodLogs(500));
    await pushRecords(owner, '/foodlogs', buildFoodLogs(500));
    await expireAllCursors();

    const first = await pullPage(owner);
    const second = await pullPage(owner, first.cursor);

    expect(first).toMatchObject({ babies: [{ id: BABY_ID }], hasMore: true });
    expect([first.foodLogs.length, second.foodLogs.length]).toEqual([999, 1]);
  });

  it('keeps a revision that a restore lost from matching a new row', async () => {
    const owner = await createOwner(server);
    const lostLog = await storeRecord(owner, '/foodlogs', buildFoodLog());
    await restoreStateBeforeLog(owner.user.householdId);
    await expireAllCursors();
    const staleItem = { ...lostLog, baseRevision: lostLog.revision };
    await storeRecord(owner, '/foodlogs', {
      ...staleItem,
      reaction: 'severe',
      updatedAt: LATER_INSTANT,
    });

    const results = await pushRecords(owner, '/foodlogs', [staleItem]);

    expect(results).toMatchObject([{ status: 'merged', item: { reaction: 'severe' } }]);
  });
});

describe('a restore without expiring the cursors', () => {
  it("makes a cursor ahead of the household's counter fail with 410", async () => {
    const owner = await createOwner(server);
    await storeRecord(owner, '/foodlogs', buildFoodLog());
    const { cursor } = await pullPage(owner);

    await restoreStateBeforeLog(owner.user.householdId);

    expect(await requestPull(owner, cursor)).toMatchObject({ status: 410 });
  });
});
