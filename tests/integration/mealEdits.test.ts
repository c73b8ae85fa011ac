import { updateFood } from '@/domain/logging/foodValues';
import type { FoodLog } from '@/lib/types';
import { deleteLogs, restoreLogs } from '@/services/mealService';
import { listReactions } from '@/services/reactionService';
import { saveRecords } from '@/services/recordService';
import { getSyncStatus } from '@/services/syncStatusService';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import { createDevicePair } from './devices';

/** Returns two synced devices with a meal of banana, egg and pear. */
async function createSharedMeal() {
  const { first, second, log } = await createDevicePair();
  const { mealId, eatenAt } = log;
  const logs: FoodLog[] = [
    log,
    ...['egg', 'pear'].map((foodId) => buildFoodLog({ mealId, eatenAt, foodId })),
  ];
  await first.save({ foodLogs: logs });

  async function syncDevices() {
    for (const device of [first, second, first]) await device.sync();
  }

  await syncDevices();
  return { first: first.session, second: second.session, logs, syncDevices };
}

it('keeps an edit, a removal and a third food’s offline edit', async () => {
  const { first, second, logs, syncDevices } = await createSharedMeal();

  await editLogs(first, logs, (draft) => ({
    ...updateFood(draft, 'banana', { amount: 'lots' }),
    foodIds: ['banana', 'pear'],
  }));
  await editLogs(second, logs, (draft) => updateFood(draft, 'pear', { liking: 'loved' }));
  await syncDevices();

  expect(await listLogs(first)).toMatchObject([
    { foodId: 'banana', amount: 'lots' },
    { foodId: 'pear', liking: 'loved' },
  ]);
});

it('suspects a food that was corrected offline while the other phone reported hives', async () => {
  const { first, second, logs, syncDevices } = await createSharedMeal();

  await editLogs(first, logs, { foodIds: ['banana', 'egg', 'peanut-butter'] });
  await editLogs(second, logs, { symptoms: ['localized_urticaria'] });
  await syncDevices();

  expect(await listLogs(first)).toContainEqual(
    expect.objectContaining({ foodId: 'peanut-butter', reaction: 'moderate' }),
  );
});

it('keeps a food ruled out through a later symptom and an added food', async () => {
  const { first, second, logs, syncDevices } = await createSharedMeal();
  await editLogs(first, logs, { symptoms: ['pruritic_rash'], ruledOutFoodIds: ['pear'] });
  await syncDevices();

  await editLogs(second, logs, {
    symptoms: ['pruritic_rash', 'eyelid_swelling'],
    foodIds: ['banana', 'egg', 'pear', 'oats'],
  });
  await syncDevices();

  expect(await listReactions(first, BABY_ID)).toMatchObject([
    { reaction: 'moderate', otherEntries: [{ log: { foodId: 'pear', isRuledOut: true } }] },
  ]);
});

it('syncs a log that moves alone with a merged note of more than 500 characters', async () => {
  const { first, second, logs, syncDevices } = await createSharedMeal();
  await editLogs(first, logs, { note: 'a'.repeat(400) });
  await editLogs(second, logs, { note: 'b'.repeat(400) });
  await syncDevices();

  const time = { eatenAt: '2027-01-02T12:00:00.000Z', utcOffsetMinutes: 0 };
  await editLogs(first, logs.slice(0, 1), { time });
  await syncDevices();

  expect(await getSyncStatus(first)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
});

it('suspects no further food when the deletion of a 1.0 reaction’s meal is undone', async () => {
  const { first, logs, syncDevices } = await createSharedMeal();
  const logIds = logs.map((log) => log.id);
  const eggLogs = logs.filter((log) => log.foodId === 'egg');
  await saveRecords(first, { foodLogs: eggLogs.map((log) => ({ ...log, reaction: 'mild' })) });
  await syncDevices();
  await deleteLogs(first, logIds, acceptConfirmation, NOW);
  await syncDevices();

  await restoreLogs(first, logIds, NOW);
  await syncDevices();

  expect(await listReactions(first, BABY_ID)).toMatchObject([
    { entries: [{ log: { foodId: 'egg' } }] },
  ]);
});
