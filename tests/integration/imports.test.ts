import { randomUUID } from 'node:crypto';
import type { Reaction } from '@/lib/types';
import { mergeBabies } from '@/services/babyService';
import { saveRecords } from '@/services/recordService';
import { findSevereAlert } from '@/services/severeAlertService';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildBaby, NOW, TODAY } from '@tests/support/factories';
import { importCsv, readImportFixture, undoLatestImport } from '@tests/support/imports';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import type { TestDevice } from '@tests/support/testDevice';
import { createDeviceWithBaby, createStarterDevice, signInAgain } from './devices';
import {
  DUPLICATE_ID,
  DUPLICATE_MERGE,
  getAllergenState,
  joinHousehold,
  MERGE_CHOICE,
  syncInOrder,
} from './joinedDevices';

const CSV = readImportFixture('huckleberry');
const LATER_TIME = new Date(NOW.getTime() + 60_000);

async function createSessions() {
  const first = await createDeviceWithBaby(createStarterDevice());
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

describe('a file that two parents imported into their own babies', () => {
  async function createImporters(partnerSeverity: Reaction = 'moderate') {
    const owner = await createDeviceWithBaby(createStarterDevice());
    const partner = await createStarterDevice().signIn();
    await partner.save({ babies: [buildBaby({ id: DUPLICATE_ID })] });
    await importCsv(owner.session, CSV);
    await importCsv(partner.session, CSV, {
      babyId: DUPLICATE_ID,
      now: NOW,
      getChoices: ({ meals }) => ({
        severitiesByMealKey: Object.fromEntries(meals.map(({ key }) => [key, partnerSeverity])),
      }),
    });
    return { owner, partner };
  }

  async function listReactions({ session }: TestDevice) {
    return (await listLogs(session)).map((log) => log.reaction).join();
  }

  it('is in the diary once after a join, with the higher severity', async () => {
    const { owner, partner } = await createImporters('severe');

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    expect(await listReactions(owner)).toBe('none,none,severe,severe,none,none,none');
    expect(await listLogs(partner.session)).toEqual(await listLogs(owner.session));
    expect(await importCsv(partner.session, CSV, { now: LATER_TIME })).toBe(0);
  });

  it('keeps the edited copy of a meal', async () => {
    const { owner, partner } = await createImporters();
    await editLogs(owner.session, (await listLogs(owner.session)).slice(-1), { note: 'First' });

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    const logs = await listLogs(partner.session);
    expect([logs.length, logs.at(-1)?.note]).toEqual([7, 'First']);
  });

  it('keeps a pause that only one parent had corrected away', async () => {
    const { owner, partner } = await createImporters();
    const reactionLogs = (await listLogs(owner.session)).filter((log) => log.reaction !== 'none');
    await editLogs(owner.session, reactionLogs, { reaction: 'mild' });

    await joinHousehold(owner, partner, [MERGE_CHOICE]);

    expect(await getAllergenState(owner, 'peanut')).toBe('paused');
  });

  it('keeps the reaction through an undo that had not seen the join', async () => {
    const { owner, partner } = await createImporters();
    await owner.sync();
    const offlineDevice = await signInAgain(owner);
    await undoLatestImport(offlineDevice.session);

    await joinHousehold(owner, partner, [MERGE_CHOICE]);
    await syncInOrder(offlineDevice, partner);

    expect(await listReactions(partner)).toBe('moderate,moderate');
  });

  it('is in the diary once when a copy is pushed after the merge', async () => {
    const { owner: offlineDevice, partner } = await createImporters();
    await joinHousehold(await signInAgain(offlineDevice), partner, [MERGE_CHOICE]);

    await syncInOrder(offlineDevice, partner);

    expect(await listReactions(partner)).toBe('none,none,moderate,moderate,none,none,none');
    expect(await listLogs(offlineDevice.session)).toEqual(await listLogs(partner.session));
  });

  it('is in the diary once after the owner merges the babies', async () => {
    const { owner, partner } = await createImporters();
    await joinHousehold(owner, partner, [{ babyId: DUPLICATE_ID, mergeIntoBabyId: null }]);

    await mergeBabies(owner.session, DUPLICATE_MERGE, NOW);

    expect(await listReactions(owner)).toBe('none,none,moderate,moderate,none,none,none');
  });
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
