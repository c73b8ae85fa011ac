import { mergeCustomFood, setCustomFoodStatus } from '@/services/customFoodService';
import { saveRecords } from '@/services/recordService';
import { acceptConfirmation } from '@tests/support/confirmations';
import { addDish, editDish, getCustomFood, loadVerdict, logFoods } from '@tests/support/dishes';
import { buildFoodState, NOW } from '@tests/support/factories';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import { createDeviceWithBaby, signInAgain } from './devices';

/** Returns the sessions of two devices that have both synced a custom food. */
async function createSharedFood(labelText = '') {
  const first = await createDeviceWithBaby();
  const second = await signInAgain(first);

  async function syncDevices() {
    for (const device of [first, second, first, second, first]) await device.sync();
  }

  const foodId = await addDish(first.session, 'Supper', labelText);
  await syncDevices();
  const mergeFood = () =>
    mergeCustomFood(first.session, { sourceId: foodId, targetId: 'pear' }, acceptConfirmation, NOW);
  return { first: first.session, second: second.session, foodId, mergeFood, syncDevices };
}

it('moves a log that the other phone had queued for a merged food', async () => {
  const { first, second, foodId, mergeFood, syncDevices } = await createSharedFood();

  await mergeFood();
  await logFoods(second, [foodId], { reaction: 'moderate' });
  await syncDevices();

  expect(await listLogs(first)).toMatchObject([{ foodId: 'pear', reaction: 'moderate' }]);
  expect(await listLogs(second)).toEqual(await listLogs(first));
});

it('moves an allergy that the other phone had queued for a merged food', async () => {
  const { first, second, foodId, mergeFood, syncDevices } = await createSharedFood();

  await mergeFood();
  await saveRecords(second, {
    foodStates: [buildFoodState({ foodId, isAvoided: true, avoidReason: 'allergy' })],
  });
  await syncDevices();

  expect((await loadVerdict(first, 'pear')).reasons[0]).toMatchObject({
    restriction: 'avoided',
    avoidReason: 'allergy',
  });
});

it('keeps a reaction that the other phone added to a log during its merge', async () => {
  const { first, second, foodId, mergeFood, syncDevices } = await createSharedFood();
  await logFoods(first, [foodId]);
  await syncDevices();

  await mergeFood();
  await editLogs(second, await listLogs(second), { reaction: 'moderate' });
  await syncDevices();

  expect(await listLogs(first)).toMatchObject([{ foodId: 'pear', reaction: 'moderate' }]);
});

it('restores a deleted food that the other phone had just logged', async () => {
  const { first, second, foodId, syncDevices } = await createSharedFood('whey');

  await setCustomFoodStatus(first, foodId, 'deleted', NOW);
  await logFoods(second, [foodId]);
  await syncDevices();

  expect(await getCustomFood(first, foodId)).toMatchObject({
    status: 'active',
    allergenIds: ['milk'],
  });
});

it('keeps the allergen of an ingredient that a concurrent edit retains', async () => {
  const { first, second, foodId, syncDevices } = await createSharedFood('rice, egg');

  await editDish(first, foodId, { removedAllergenIds: ['egg'] });
  await editDish(second, foodId, { labelText: 'carrot' });
  await syncDevices();

  expect(await getCustomFood(first, foodId)).toMatchObject({
    ingredients: [{ foodId: 'rice' }, { foodId: 'egg' }, { foodId: 'carrot' }],
    allergenIds: ['egg'],
  });
});
