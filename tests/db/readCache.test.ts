import { openDatabase } from '@/db/openDatabase';
import { TRIGGERED_TABLES } from '@/db/readCache';
import { selectBabies } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

const ALLERGIC_BABY = buildBaby({ knownAllergenIds: ['milk'] });

async function createDatabase() {
  const store = createSqlJsDatabaseStore();
  const database = await openDatabase(store, 'user');
  await writeLocalChanges(database, { babies: [buildBaby()] });
  return { store, database, cachedBabies: await selectBabies(database) };
}

describe('a cached read', () => {
  it('runs no statement after a write to another table', async () => {
    const { store, database } = await createDatabase();
    await writeLocalChanges(database, { foodLogs: [buildFoodLog()] });
    store.onStatement = jest.fn();

    expect(await selectBabies(database)).toEqual([buildBaby()]);
    expect(store.onStatement).not.toHaveBeenCalled();
  });

  it('follows a write inside its transaction', async () => {
    const { database } = await createDatabase();

    const babies = await database.runTransaction(async (transaction) => {
      await writeLocalChanges(transaction, { babies: [ALLERGIC_BABY] });
      return selectBabies(transaction);
    });

    expect(babies).toEqual([ALLERGIC_BABY]);
  });

  it.each([
    'DELETE FROM babies',
    'delete from "babies"',
    'DELETE FROM main.babies',
    'WITH unused AS (SELECT 1) DELETE FROM babies',
    `UPDATE OR IGNORE babies SET data = json_set(data, '$.deleted', 1)`,
  ])('follows the write %s', async (sql) => {
    const { database } = await createDatabase();

    await database.runAsync(sql, []);

    expect(await selectBabies(database)).toEqual([]);
  });

  it('follows a write that was issued while it was pending', async () => {
    const { database } = await createDatabase();
    await writeLocalChanges(database, { babies: [ALLERGIC_BABY] });

    await database.runTransaction((transaction) =>
      Promise.all([selectBabies(transaction), transaction.runAsync('DELETE FROM babies', [])]),
    );

    expect(await selectBabies(database)).toEqual([]);
  });

  it('keeps the identity of an unchanged row when another is added', async () => {
    const { database, cachedBabies } = await createDatabase();

    await writeLocalChanges(database, { babies: [buildBaby({ id: 'twin' })] });

    expect(await selectBabies(database)).toContain(cachedBabies[0]);
  });

  it('keeps its identity after a write that changes none of its values', async () => {
    const { database, cachedBabies } = await createDatabase();

    await database.runAsync('UPDATE babies SET base_revision = 2', []);

    expect(await selectBabies(database)).toBe(cachedBabies);
  });

  it('keeps no row of a transaction that was rolled back', async () => {
    const { database } = await createDatabase();

    const transactionResult = database.runTransaction(async (transaction) => {
      await writeLocalChanges(transaction, { babies: [ALLERGIC_BABY] });
      await selectBabies(transaction);
      throw new Error('Interrupted');
    });

    await expect(transactionResult).rejects.toThrow('Interrupted');
    expect(await selectBabies(database)).toEqual([buildBaby()]);
  });

  it('runs again after it failed', async () => {
    const { store, database } = await createDatabase();
    await writeLocalChanges(database, { babies: [ALLERGIC_BABY] });
    store.onStatement = jest.fn().mockImplementationOnce(() => {
      throw new Error('SQLITE_IOERR');
    });

    await expect(selectBabies(database)).rejects.toThrow('SQLITE_IOERR');
    expect(await selectBabies(database)).toEqual([ALLERGIC_BABY]);
  });
});

describe('the schema', () => {
  async function listDefinitions() {
    const { database } = await createDatabase();
    return database.getAllAsync<{ type: string; tbl_name: string; sql: string }>(
      'SELECT type, tbl_name, sql FROM sqlite_schema WHERE sql IS NOT NULL',
      [],
    );
  }

  it('has no view or foreign key, whose tables a statement would not name', async () => {
    const definitions = await listDefinitions();

    expect(
      definitions.filter(({ type, sql }) => type === 'view' || /REFERENCES\s/.test(sql)),
    ).toEqual([]);
  });

  it('has no trigger that TRIGGERED_TABLES omits', async () => {
    const definitions = await listDefinitions();
    const tableNames = definitions
      .filter(({ type }) => type === 'table')
      .map((table) => table.tbl_name);

    for (const trigger of definitions.filter(({ type }) => type === 'trigger')) {
      const otherTables = tableNames.filter(
        (name) => name !== trigger.tbl_name && trigger.sql.includes(name),
      );
      expect(TRIGGERED_TABLES[trigger.tbl_name]).toEqual(expect.arrayContaining(otherTables));
    }
  });
});
