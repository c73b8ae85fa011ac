import { randomUUID } from 'node:crypto';
import { listContent } from '@/services/contentService';
import { getSyncStatus } from '@/services/syncStatusService';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { setUpRestorableServer } from './restorableServer';

const server = setUpRestorableServer();

/** Returns two synced devices of one account. The backup holds their baby and `log`. */
async function createBackedUpPair() {
  const first = await server.createDevice().signIn();
  const log = buildFoodLog();
  await first.save({ babies: [buildBaby()], foodLogs: [log] });
  await first.sync();
  const second = await server.createDevice(first.email).signIn();
  await server.createBackup();
  return { first, second, log };
}

describe('after a restore from backup', () => {
  it('recovers a lost baby with its synced and its queued log', async () => {
    const { first, second } = await createBackedUpPair();
    const twin = buildBaby({ id: randomUUID() });
    await first.save({ babies: [twin], foodLogs: [buildFoodLog({ babyId: twin.id })] });
    await first.sync();
    await first.save({ foodLogs: [buildFoodLog({ babyId: twin.id })] });

    await server.restoreBackup();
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

    await server.restoreBackup();
    for (const device of [first, second]) await device.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { reaction: 'severe', note: 'Stale' },
    ]);
  });

  it('keeps a lowered reaction and a removed allergy, although a stale device returns them first', async () => {
    const { first, second, log } = await createBackedUpPair();
    await first.save({
      babies: [buildBaby({ knownAllergenIds: ['milk'] })],
      foodLogs: [{ ...log, reaction: 'severe' }],
    });
    for (const device of [first, second]) await device.sync();
    await server.createBackup();
    await first.save({ babies: [buildBaby()], foodLogs: [{ ...log, reaction: 'mild' }] });
    await first.sync();

    await server.restoreBackup();
    for (const device of [second, first, second]) await device.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { reaction: 'mild' },
    ]);
    expect(await listStoredRecords(second.session, 'babies')).toMatchObject([
      { knownAllergenIds: [] },
    ]);
  });

  it('downloads the content again, and keeps what is unchanged', async () => {
    const { first } = await createBackedUpPair();
    const cachedAllergens = await listContent(first.session, 'allergens');

    await server.restoreBackup();
    const routes = await first.network.recordRoutes(() => first.sync('full'));

    expect(routes).toContain('GET /content/allergens');
    expect(await listContent(first.session, 'allergens')).toBe(cachedAllergens);
  });
});

describe('while the database is read-only', () => {
  afterEach(() => server.setReadOnly(false));

  it('delivers a reaction to a phone with a queued log and a session due for extension', async () => {
    const { first, second, log } = await createBackedUpPair();
    await first.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await first.sync();
    await second.save({ foodLogs: [buildFoodLog()] });
    await server.executeSql("UPDATE sessions SET expires_at = now() + '1 day'");
    await server.setReadOnly(true);

    await expect(second.sync('full')).rejects.toThrow();

    expect(await listStoredRecords(second.session, 'foodLogs')).toContainEqual(
      expect.objectContaining({ id: log.id, reaction: 'severe' }),
    );
  });
});
