import { selectNextBatch } from '@/db/outboxQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { requeueAllRecords } from '@/db/resetQueries';
import { storeServerRows } from '@/db/serverRowWrites';
import type { FoodLog } from '@/lib/types';
import { buildFoodLog } from '@tests/support/factories';
import { createTestSession } from '@tests/support/testSession';

/** Returns the operations on one log that is synced at revision 5. */
async function createSyncedLog(values: Partial<FoodLog> = {}) {
  const { database } = await createTestSession();
  const log = buildFoodLog(values);
  const pullLog = (changes: Partial<FoodLog>, revision: number) =>
    storeServerRows(database, 'foodLogs', [{ ...log, ...changes, revision }]);
  await pullLog({}, 5);

  return {
    database,
    pullLog,
    editLog: (changes: Partial<FoodLog>) =>
      writeLocalChanges(database, { foodLogs: [{ ...log, ...changes }] }),
    findEntry: async () => (await selectNextBatch(database, 500))?.entries[0],
  };
}

describe('a local edit', () => {
  it('names the fields that it changed', async () => {
    const { editLog, findEntry } = await createSyncedLog();

    await editLog({ liking: 'loved', note: 'More!', updatedAt: '2027-01-09T12:00:00.000Z' });

    expect((await findEntry())?.edits).toMatchObject([{ fields: ['liking', 'note'] }]);
  });

  it('still names a field that is back at its old value', async () => {
    const { editLog, findEntry } = await createSyncedLog();

    await editLog({ liking: 'loved' });
    await editLog({ liking: 'liked' });

    expect((await findEntry())?.edits).toMatchObject([
      { fields: ['liking'] },
      { fields: ['liking'] },
    ]);
  });

  it('is not queued when it changes only updatedAt', async () => {
    const { editLog, findEntry } = await createSyncedLog();

    await editLog({ updatedAt: '2027-01-09T12:00:00.000Z' });

    expect(await findEntry()).toBeUndefined();
  });
});

describe('a pulled row of a queued log', () => {
  it("adds the partner's reaction to the local edit", async () => {
    const { editLog, pullLog, findEntry } = await createSyncedLog();
    await editLog({ liking: 'loved' });

    await pullLog({ reaction: 'severe' }, 6);

    expect((await findEntry())?.record).toMatchObject({ liking: 'loved', reaction: 'severe' });
  });

  it("does not hide a queued reaction behind the partner's deletion", async () => {
    const { editLog, pullLog, findEntry } = await createSyncedLog();
    await editLog({ reaction: 'severe' });

    await pullLog({ deleted: true }, 6);

    expect((await findEntry())?.record).toMatchObject({ reaction: 'severe', deleted: false });
  });

  it('does not replace a row that waits to be returned after a restore', async () => {
    const { database, pullLog, findEntry } = await createSyncedLog({ reaction: 'severe' });
    await requeueAllRecords(database);

    await pullLog({ reaction: 'none' }, 2);

    expect((await findEntry())?.returnedRow).toMatchObject({ reaction: 'severe', revision: 5 });
  });
});

describe('the first batch after a restore', () => {
  it('holds the rows to return, and no new record', async () => {
    const { database } = await createSyncedLog();
    await writeLocalChanges(database, { foodLogs: [buildFoodLog()] });

    await requeueAllRecords(database);

    expect((await selectNextBatch(database, 500))?.entries).toMatchObject([
      { returnedRow: { revision: 5 } },
    ]);
  });
});
