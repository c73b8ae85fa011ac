import { performAllergenAction } from '@/services/allergenActionService';
import { listBabies, updateBaby } from '@/services/babyService';
import { saveCustomFood } from '@/services/catalogService';
import { setFoodToRetry } from '@/services/foodStateService';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildBaby, NOW } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { LATER_RECORDS } from '@tests/support/laterRelease';
import { editLogs } from '@tests/support/mealEdits';
import type { TestDevice } from '@tests/support/testDevice';
import { dropRequest, respondWithJson } from '@tests/support/testNetwork';
import { createDevice } from './devices';

/** This release's server refuses unknown ids, so the pull and the push are both intercepted. */
async function createDeviceWithLaterRecords() {
  const device = await createDevice().signIn();
  await device.sync('full');
  const rowLists = Object.entries(LATER_RECORDS).map(([type, records]) => [
    type,
    records.map((record) => ({ ...record, revision: 1 })),
  ]);
  const page = {
    ...Object.fromEntries(rowLists),
    members: null,
    invitationIds: [],
    cursor: '1',
    hasMore: false,
  };
  device.network.intercept('GET /changes', respondWithJson(page));
  await device.sync();
  return device;
}

async function capturePushedItems(device: TestDevice, route: string) {
  const adapter = jest.fn(dropRequest);
  device.network.intercept(route, adapter);
  await expect(device.sync()).rejects.toThrow();
  return JSON.parse(adapter.mock.lastCall?.[0].data).items;
}

describe('an edit of a record from a later release', () => {
  it('keeps a baby’s unknown allergy and field', async () => {
    const device = await createDeviceWithLaterRecords();
    const baby = getOnlyItem(await listBabies(device.session));
    const draft = buildBaby({ knownAllergenIds: [...baby.knownAllergenIds, 'egg'] });

    await updateBaby(device.session, baby, draft, NOW);

    expect(await capturePushedItems(device, 'PUT /babies')).toMatchObject([
      { knownAllergenIds: ['mustard', 'egg'], unknownField: 'kept' },
    ]);
  });

  it('keeps a custom food’s unknown group, allergens and field', async () => {
    const device = await createDeviceWithLaterRecords();

    await saveCustomFood(
      device.session,
      { name: 'Injera', group: 'other', allergenIds: ['wheat'] },
      NOW,
    );

    expect(await capturePushedItems(device, 'PUT /customfoods')).toMatchObject([
      { group: 'legume', allergenIds: ['mustard', 'celery', 'wheat'], unknownField: 'kept' },
    ]);
  });

  it('keeps a food state’s unknown reason and field', async () => {
    const device = await createDeviceWithLaterRecords();

    await setFoodToRetry(device.session, { babyId: BABY_ID, foodId: 'oats' }, false, NOW);

    expect(await capturePushedItems(device, 'PUT /foodstates')).toMatchObject([
      { retryOverride: 'done', avoidReason: 'celiac', unknownField: 'kept' },
    ]);
  });

  it('keeps the unknown field of an allergen’s progress', async () => {
    const device = await createDeviceWithLaterRecords();
    const request = { babyId: BABY_ID, allergenId: 'egg', action: 'pause' } as const;

    await performAllergenAction(device.session, request, acceptConfirmation, NOW);

    expect(await capturePushedItems(device, 'PUT /progress')).toMatchObject([
      { state: 'paused', unknownField: 'kept' },
    ]);
  });

  it('keeps a log’s unknown symptom, treatment and field', async () => {
    const device = await createDeviceWithLaterRecords();

    await editLogs(device.session, LATER_RECORDS.foodLogs, ({ symptoms, treatments }) => ({
      symptoms: [...symptoms, 'pruritic_rash'],
      treatments: [...treatments, 'observation'],
    }));

    expect(await capturePushedItems(device, 'PUT /foodlogs')).toMatchObject([
      {
        symptoms: ['hiccups', 'pruritic_rash'],
        treatments: ['inhaler', 'observation'],
        unknownField: 'kept',
      },
    ]);
  });
});
