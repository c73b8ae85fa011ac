import { openDatabase } from '@/db/openDatabase';
import { selectBabies } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { buildBaby } from '@tests/support/factories';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

const BABY_CHANGES = { babies: [buildBaby()] };

describe('QueuedDatabase', () => {
  it('hides a transaction that is rolled back from a read issued during it', async () => {
    const database = await openDatabase(createSqlJsDatabaseStore(), 'user');
    let concurrentRead: Promise<unknown> | undefined;

    const transactionResult = database.runTransaction(async (transaction) => {
      await writeLocalChanges(transaction, BABY_CHANGES);
      concurrentRead = selectBabies(database);
      throw new Error('Interrupted');
    });

    await expect(transactionResult).rejects.toThrow('Interrupted');
    expect(await concurrentRead).toEqual([]);
  });

  it('runs a transaction that was queued behind a failing one', async () => {
    const database = await openDatabase(createSqlJsDatabaseStore(), 'user');

    await Promise.allSettled([
      database.runTransaction(() => Promise.reject(new Error('Interrupted'))),
      database.runTransaction((transaction) => writeLocalChanges(transaction, BABY_CHANGES)),
    ]);

    expect(await selectBabies(database)).toEqual([buildBaby()]);
  });
});

describe('openDatabase', () => {
  it('reopens a user’s data, and shows none of it to another user', async () => {
    const store = createSqlJsDatabaseStore();
    const database = await openDatabase(store, 'first');
    await database.runTransaction((transaction) => writeLocalChanges(transaction, BABY_CHANGES));
    await database.close();

    expect(await selectBabies(await openDatabase(store, 'first'))).toEqual([buildBaby()]);
    expect(await selectBabies(await openDatabase(store, 'second'))).toEqual([]);
  });

  it('migrates a database whose first migration was interrupted', async () => {
    const store = createSqlJsDatabaseStore();
    let statementCount = 0;
    store.onStatement = () => {
      if (++statementCount === 5) throw new Error('Interrupted');
    };
    await expect(openDatabase(store, 'user')).rejects.toThrow('Interrupted');

    expect(await selectBabies(await openDatabase(store, 'user'))).toEqual([]);
  });
});
