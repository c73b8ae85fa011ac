import { getRecordTable, RECORD_TYPES } from '@/db/recordTypes';
import { executeServerSql } from '@tests/integration/devices';

/** Both databases give a record type's table the same name. */
const TABLES = RECORD_TYPES.map(getRecordTable);

/**
 * Copies one household's records, since other tests share the server. Returns a function that
 * restores them and starts a new epoch, as `cursors:expire` does.
 */
export async function backUpHousehold(householdId: string): Promise<() => Promise<void>> {
  const schema = `"backup_${householdId}"`;
  const copyStatements = TABLES.map(
    (table) =>
      `CREATE TABLE ${schema}.${table} AS SELECT * FROM ${table} WHERE household_id = '${householdId}';`,
  );
  await executeServerSql(`CREATE SCHEMA ${schema}; ${copyStatements.join('\n')}`, []);

  return () => {
    const epoch = Date.now() * 1000;
    return executeServerSql(
      `${TABLES.map((table) => `DELETE FROM ${table} WHERE household_id = '${householdId}';`).join('\n')}
       ${TABLES.map((table) => `INSERT INTO ${table} SELECT * FROM ${schema}.${table};`).join('\n')}
       UPDATE households SET cursor_epoch = ${epoch}, revision = ${epoch} WHERE id = '${householdId}';
       DROP SCHEMA ${schema} CASCADE;`,
      [],
    );
  };
}
