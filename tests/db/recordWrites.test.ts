import { openDatabase } from '@/db/openDatabase';
import { selectNextBatch } from '@/db/outboxQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { storeServerRows } from '@/db/serverRowWrites';
import { BABY_ID, buildBaby, buildFoodLog } from '@tests/support/factories';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

const createDatabase = (store = createSqlJsDatabaseStore()) => openDatabase(store, 'user');

describe('writeLocalChanges', () => {
  it('queues the latest of several edits once, with the revision that was edited', async () => {
    const database = await createDatabase();
    const log = buildFoodLog();
    await storeServerRows(database, 'foodLogs', [{ ...log, revision: 1_799_452_800_000_001 }]);

    await writeLocalChanges(database, { foodLogs: [{ ...log, note: 'First' }] });
    await writeLocalChanges(database, { foodLogs: [{ ...log, note: 'Second' }] });

    expect((await selectNextBatch(database, 500))?.entries).toMatchObject([
      { record: { ...log, note: 'Second' }, baseRevision: 1_799_452_800_000_001 },
    ]);
  });

  it.each([
    ['2027-01-05T02:50:00.000Z', -300, '2027-01-04'],
    ['2027-01-04T18:15:00.000Z', 345, '2027-01-05'],
    ['2027-01-04T23:59:59.999Z', 0, '2027-01-04'],
  ])('stores %s at offset %d on the local day %s', async (eatenAt, utcOffsetMinutes, expected) => {
    const database = await createDatabase();

    await writeLocalChanges(database, { foodLogs: [buildFoodLog({ eatenAt, utcOffsetMinutes })] });

    expect(await database.getAllAsync('SELECT local_date FROM food_logs', [])).toEqual([
      { local_date: expected },
    ]);
  });
});

describe('storeServerRows', () => {
  it('compares and stores a page of 1,000 logs in one statement each', async () => {
    const store = createSqlJsDatabaseStore();
    const database = await createDatabase(store);
    const rows = Array.from({ length: 1000 }, (_, revision) => ({ ...buildFoodLog(), revision }));
    store.onStatement = jest.fn();

    await storeServerRows(database, 'foodLogs', rows);

    expect(store.onStatement).toHaveBeenCalledTimes(2);
    expect(await database.getAllAsync('SELECT 1 FROM food_logs', [])).toHaveLength(1000);
  });

  it('removes the queued writes of a deleted baby, and of no other baby', async () => {
    const database = await createDatabase();
    const twinLog = buildFoodLog({ babyId: 'twin' });
    await writeLocalChanges(database, {
      babies: [buildBaby()],
      foodLogs: [buildFoodLog(), twinLog],
    });

    await storeServerRows(database, 'babies', [
      { id: BABY_ID, updatedAt: '2027-01-02T00:00:00.000Z', deleted: true, revision: 2 },
    ]);

    expect((await selectNextBatch(database, 500))?.entries).toMatchObject([{ record: twinLog }]);
  });
});
