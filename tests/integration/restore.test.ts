import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { listContent } from '@/services/contentService';
import { getSyncStatus } from '@/services/syncStatusService';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { dropDatabase, executeSql, getDatabaseUrl } from '@tests/support/postgres';
import {
  SERVER_DIRECTORY,
  startServerProcess,
  type ServerProcess,
} from '@tests/support/serverProcess';
import { listStoredRecords } from '@tests/support/storedRecords';
import { TestDevice } from '@tests/support/testDevice';

// A restore affects every account, so this file has a server of its own.
let server: ServerProcess;
let backupName: string;

beforeAll(async () => {
  server = await startServerProcess();
  backupName = `${server.databaseName}_backup`;
});

afterEach(() => dropDatabase(backupName));
afterAll(() => server.stop());

async function createBackup(): Promise<void> {
  await executeSql(
    'postgres',
    `SELECT pg_terminate_backend(pid)
     FROM pg_stat_activity
     WHERE datname = $1`,
    [server.databaseName],
  );
  await executeSql('postgres', `CREATE DATABASE ${backupName} TEMPLATE ${server.databaseName}`);
}

async function restoreBackupAndExpireCursors(): Promise<void> {
  await dropDatabase(server.databaseName);
  await executeSql('postgres', `ALTER DATABASE ${backupName} RENAME TO ${server.databaseName}`);
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/expireCursors.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: getDatabaseUrl(server.databaseName) },
    },
  );
}

/** Returns two synced devices of one account. The backup holds their baby and `log`. */
async function createBackedUpPair() {
  const first = await new TestDevice(server.url).signIn();
  const log = buildFoodLog();
  await first.save({ babies: [buildBaby()], foodLogs: [log] });
  await first.sync();
  const second = await new TestDevice(server.url, first.email).signIn();
  await createBackup();
  return { first, second, log };
}

describe('after a restore from backup', () => {
  it('recovers a lost baby with its synced and its queued log', async () => {
    const { first, second } = await createBackedUpPair();
    const twin = buildBaby({ id: randomUUID() });
    await first.save({ babies: [twin], foodLogs: [buildFoodLog({ babyId: twin.id })] });
    await first.sync();
    await first.save({ foodLogs: [buildFoodLog({ babyId: twin.id })] });

    await restoreBackupAndExpireCursors();
    for (const device of [first, second]) await device.sync();

    expect(await listStoredRecords(second.session, 'babies')).toHaveLength(2);
    expect(await listStoredRecords(second.session, 'foodLogs')).toHaveLength(3);
    expect(await getSyncStatus(first.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });

  it('recovers a lost reaction although a stale device edits the log later', async () => {
    const { first, second, log } = await createBackedUpPair();
    await first.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await first.sync();
    await second.save({
      foodLogs: [{ ...log, note: 'Stale', updatedAt: '2027-01-09T12:00:00.000Z' }],
    });

    await restoreBackupAndExpireCursors();
    for (const device of [first, second]) await device.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { reaction: 'severe', note: 'Stale' },
    ]);
  });

  it('downloads the content again', async () => {
    const { first } = await createBackedUpPair();
    const cachedAllergens = await listContent(first.session, 'allergens');

    await restoreBackupAndExpireCursors();
    await first.sync('full');

    const allergens = await listContent(first.session, 'allergens');
    expect(allergens).not.toBe(cachedAllergens);
    expect(allergens).toEqual(cachedAllergens);
  });
});
