import { setDisplayName } from '@/services/accountService';
import { setFavorite } from '@/services/favoriteService';
import { getHealthInfo } from '@/services/healthInfoService';
import { askQuestion } from '@/services/questionService';
import { NOW } from '@tests/support/factories';
import type { TestDevice } from '@tests/support/testDevice';
import { countWrittenRows } from '@tests/support/writtenRows';
import { createDevicePair, createDeviceWithBaby } from './devices';

describe('a foreground sync with nothing new', () => {
  let device: TestDevice;

  beforeAll(async () => {
    device = await createDeviceWithBaby();
    for (const conditionCode of ['Z91.010', 'Z91.018', 'K52.21']) {
      await getHealthInfo(device.session, conditionCode);
      await askQuestion(device.session, { babyId: null, text: `What is ${conditionCode}?` }, NOW);
    }
    await setFavorite(device.session, 'porridge', true, NOW);
    await device.sync('full');
    await device.restart();
  });

  it('writes only the time of the sync, and reports no data change', async () => {
    const listener = jest.fn();
    device.session.changes.subscribe(listener);

    expect(await countWrittenRows(device.session, () => device.sync('full'))).toBe(1);
    expect(listener.mock.calls).toEqual([['syncStatus'], ['syncStatus']]);
  });

  it('makes three requests', async () => {
    expect(await device.network.recordRoutes(() => device.sync('full'))).toEqual([
      'GET /changes',
      'POST /account/reconcile',
      'GET /overview',
    ]);
  });
});

it('receives the account settings that another phone changed', async () => {
  const { first, second } = await createDevicePair();
  await setDisplayName(first.session, 'Sam');

  for (const device of [first, second]) await device.sync('full');

  expect(second.session.user.displayName).toBe('Sam');
});
