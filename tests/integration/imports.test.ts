import { randomUUID } from 'node:crypto';
import { mergeBabies } from '@/services/babyService';
import { saveRecords } from '@/services/recordService';
import { findSevereAlert } from '@/services/severeAlertService';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildBaby, NOW, TODAY } from '@tests/support/factories';
import { importCsv, readImportFixture, undoLatestImport } from '@tests/support/imports';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import { createDeviceWithBaby, signInAgain } from './devices';

const CSV = readImportFixture('huckleberry');
const LATER_TIME = new Date(NOW.getTime() + 60_000);

async function createSessions() {
  const first = await createDeviceWithBaby();
  const second = await signInAgain(first);

  async function syncDevices() {
    for (const device of [first, second, first]) await device.sync();
  }

  return { first: first.session, second: second.session, syncDevices };
}

it('stores a file once when two phones import it, and keeps an edit made in between', async () => {
  const { first, second, syncDevices } = await createSessions();
  await importCsv(first, CSV);
  const reactionLogs = (await listLogs(first)).filter((log) => log.reaction === 'moderate');
  await editLogs(first, reactionLogs, { reaction: 'mild' });
  await importCsv(second, CSV, { now: LATER_TIME });

  await syncDevices();

  const logs = await listLogs(first);
  expect(logs.map((log) => log.reaction).join()).toBe('none,none,mild,mild,none,none,none');
  expect(await listLogs(second)).toEqual(logs);
  expect(await getSyncStatus(second)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
});

it('undoes an import from the other phone, spares an unsynced edit, and imports again', async () => {
  const { first, second, syncDevices } = await createSessions();
  await importCsv(first, CSV);
  await syncDevices();

  await editLogs(first, (await listLogs(first)).slice(-1), { note: 'First spoonful' });
  await undoLatestImport(second);
  await syncDevices();
  expect(await listLogs(second)).toMatchObject([{ foodId: 'parsnip', note: 'First spoonful' }]);

  expect(await importCsv(first, CSV, { now: LATER_TIME })).toBe(6);
  await syncDevices();
  expect(await listLogs(second)).toHaveLength(7);
});

it('adds nothing after its baby is merged into another, and can still be undone', async () => {
  const { first, second, syncDevices } = await createSessions();
  const duplicateId = randomUUID();
  await saveRecords(first, { babies: [buildBaby({ id: duplicateId })] });
  await importCsv(first, CSV, { babyId: duplicateId });

  await mergeBabies(first, { duplicateId, survivorId: BABY_ID }, NOW);
  await syncDevices();

  expect(await importCsv(second, CSV, { now: LATER_TIME })).toBe(0);
  await undoLatestImport(second);
  expect(await listLogs(second)).toEqual([]);
});

it('raises no emergency alert for an old severe reaction', async () => {
  const { first, second, syncDevices } = await createSessions();

  await importCsv(first, readImportFixture('nara'), {
    getChoices: ({ meals }) => ({
      severitiesByMealKey: Object.fromEntries(meals.map(({ key }) => [key, 'severe'] as const)),
    }),
  });
  await syncDevices();

  expect((await listLogs(second)).map((log) => log.reaction)).toEqual(['none', 'severe', 'none']);
  expect(await findSevereAlert(second, TODAY)).toBeNull();
});
