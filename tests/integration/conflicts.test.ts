import type { RecordChanges } from '@/db/recordTypes';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { performAllergenAction } from '@/services/allergenActionService';
import { getAllergenStep } from '@/services/allergenService';
import { deleteBaby, listBabies } from '@/services/babyService';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { getSyncStatus } from '@/services/syncStatusService';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { createDevicePair } from './devices';

const EARLIER = '2027-01-02T12:00:00.000Z';
const LATER = '2027-01-03T12:00:00.000Z';

const confirmAlways = () => Promise.resolve(true);

/** Saves each set of changes on its own device, and returns the first device's synced session. */
async function syncConflictingChanges(firstChanges: RecordChanges, secondChanges: RecordChanges) {
  const { first, second } = await createDevicePair();
  await first.save(firstChanges);
  await second.save(secondChanges);
  for (const device of [first, second, first]) await device.sync();
  return first.session;
}

async function editLog(device: TestDevice, logId: string, edit: Partial<MealDraft>, now: Date) {
  const draft = await openMealDraft(device.session, { logIds: [logId] }, now);
  await saveMeal(device.session, { ...draft, ...edit }, confirmAlways, now);
}

describe('edits on two devices', () => {
  it('accepts an edit of the current revision from a clock that is a year behind', async () => {
    const { first, second, log } = await createDevicePair();
    const editedLog = { ...log, note: 'Slow clock', updatedAt: '2026-01-01T12:00:00.000Z' };
    await second.save({ foodLogs: [editedLog] });

    await second.sync();
    await first.sync();

    expect(await listStoredRecords(first.session, 'foodLogs')).toEqual([editedLog]);
  });

  it('keeps the later name and the allergies of both sides', async () => {
    const session = await syncConflictingChanges(
      { babies: [buildBaby({ name: 'Lea', knownAllergenIds: ['egg'], updatedAt: LATER })] },
      { babies: [buildBaby({ name: 'Leah', knownAllergenIds: ['milk'], updatedAt: EARLIER })] },
    );

    expect(await listBabies(session)).toMatchObject([
      { name: 'Lea', knownAllergenIds: ['egg', 'milk'] },
    ]);
  });

  it('makes one food of a custom food that both sides added', async () => {
    const session = await syncConflictingChanges(
      { customFoods: [buildCustomFood({ allergenIds: ['wheat'] })] },
      { customFoods: [buildCustomFood({ allergenIds: ['sesame'] })] },
    );

    expect(await listStoredRecords(session, 'customFoods')).toMatchObject([
      { allergenIds: ['wheat', 'sesame'] },
    ]);
  });

  it('keeps a food avoided when the later edit does not avoid it', async () => {
    const session = await syncConflictingChanges(
      { foodStates: [buildFoodState({ updatedAt: LATER })] },
      { foodStates: [buildFoodState({ isAvoided: true, updatedAt: EARLIER })] },
    );

    expect(await listStoredRecords(session, 'foodStates')).toMatchObject([{ isAvoided: true }]);
  });

  it('pauses egg on both after the offline one marks it introduced and edits the note', async () => {
    const { first, second } = await createDevicePair();
    const earlierLog = buildFoodLog({ foodId: 'egg', eatenAt: '2027-01-06T12:00:00.000Z' });
    const log = buildFoodLog({ foodId: 'egg', eatenAt: '2027-01-07T12:00:00.000Z' });
    await first.save({ foodLogs: [earlierLog, log], progress: [buildProgress()] });
    for (const device of [first, second]) await device.sync();

    await editLog(first, log.id, { reaction: 'severe', symptoms: ['wheeze'] }, NOW);
    await first.sync();
    const laterTime = new Date(NOW.getTime() + 60_000);
    const request = { babyId: BABY_ID, allergenId: 'egg', action: 'introduce' } as const;
    await performAllergenAction(second.session, request, confirmAlways, laterTime);
    await editLog(second, log.id, { note: 'Ate it all' }, laterTime);
    const offlineStep = await getAllergenStep(second.session, BABY_ID, 'egg', TODAY);
    for (const device of [second, first]) await device.sync();

    expect(offlineStep?.state).toBe('introduced');
    for (const { session } of [first, second]) {
      expect(await getAllergenStep(session, BABY_ID, 'egg', TODAY)).toMatchObject({
        state: 'paused',
      });
      expect(await listStoredRecords(session, 'foodLogs')).toContainEqual(
        expect.objectContaining({ reaction: 'severe', symptoms: ['wheeze'], note: 'Ate it all' }),
      );
    }
  });
});

describe('deleting a baby', () => {
  it('leaves only a tombstone without a name on every device', async () => {
    const { first, second } = await createDevicePair();
    await first.save({ foodStates: [buildFoodState()], progress: [buildProgress()] });
    for (const device of [first, second]) await device.sync();

    await deleteBaby(first.session, BABY_ID, new Date(LATER));
    for (const device of [first, second]) await device.sync();

    for (const { session } of [first, second]) {
      expect(await listStoredRecords(session, 'babies')).toEqual([
        { id: BABY_ID, updatedAt: LATER, deleted: true },
      ]);
      expect(await listStoredRecords(session, 'foodLogs')).toEqual([]);
      expect(await listStoredRecords(session, 'foodStates')).toEqual([]);
      expect(await listStoredRecords(session, 'progress')).toEqual([]);
    }
  });

  it('is final, also for a device with later writes queued', async () => {
    const { first, second } = await createDevicePair();
    await deleteBaby(first.session, BABY_ID, new Date(EARLIER));
    await second.save({ babies: [buildBaby({ updatedAt: LATER })], foodLogs: [buildFoodLog()] });

    for (const device of [first, second]) await device.sync();

    expect(await listBabies(second.session)).toEqual([]);
    expect(await getSyncStatus(second.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });
});
