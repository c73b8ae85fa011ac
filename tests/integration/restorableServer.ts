import { Pool } from 'pg';
import { dropDatabase, executeSql, getDatabaseUrl } from '@tests/support/postgres';
import { STARTUP_TIMEOUT_MS, type ServerProcess } from '@tests/support/serverProcess';
import { TestDevice } from '@tests/support/testDevice';
import { expireCursors } from '../../server/src/sync/expireCursors';
import { startSmallServer } from './smallServer';

/** Gives a test file a server of its own, since a restore affects every account. */
export function setUpRestorableServer() {
  let server: ServerProcess;
  const backupNames = new Set<string>();

  beforeAll(async () => {
    server = await startSmallServer();
  }, STARTUP_TIMEOUT_MS);
  afterAll(async () => {
    await Promise.all([...backupNames].map(dropDatabase));
    await server.stop();
  });

  function closeConnections(): Promise<void> {
    return executeSql(
      'postgres',
      `SELECT pg_terminate_backend(pid, 5000)
       FROM pg_stat_activity
       WHERE datname = $1`,
      [server.databaseName],
    );
  }

  async function createBackup(label = 'backup'): Promise<void> {
    const backupName = `${server.databaseName}_${label}`;
    backupNames.add(backupName);
    await dropDatabase(backupName);
    await closeConnections();
    await executeSql('postgres', `CREATE DATABASE ${backupName} TEMPLATE ${server.databaseName}`);
  }

  /** Also expires the cursors, as the deployment guide prescribes. */
  async function restoreBackup(label = 'backup'): Promise<void> {
    const { databaseName } = server;
    await dropDatabase(databaseName);
    await executeSql(
      'postgres',
      `ALTER DATABASE ${databaseName}_${label} RENAME TO ${databaseName}`,
    );
    const pool = new Pool({ connectionString: getDatabaseUrl(databaseName) });
    await expireCursors(pool, new Date()).finally(() => pool.end());
  }

  async function setReadOnly(isReadOnly: boolean): Promise<void> {
    await executeSql(
      'postgres',
      `ALTER DATABASE ${server.databaseName} SET default_transaction_read_only = ${isReadOnly}`,
    );
    await closeConnections();
  }

  return {
    createDevice: (email?: string) => new TestDevice(server.url, email),
    executeSql: (sql: string) => executeSql(server.databaseName, sql),
    createBackup,
    restoreBackup,
    setReadOnly,
  };
}
