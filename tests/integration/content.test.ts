import { checkLabel } from '@/domain/labels/labelCheck';
import { isOfflineError } from '@/lib/apiClient';
import { listContent } from '@/services/contentService';
import { getHealthInfo } from '@/services/healthInfoService';
import { getLabelIndex } from '@/services/labelService';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { respondWithError } from '@tests/support/testNetwork';
import { createDevice, createDeviceWithBaby, signInAgain } from './devices';

const CONDITION_CODE = 'Z91.018';

describe('a full sync', () => {
  it('keeps the identity of a content list that did not change', async () => {
    const device = await createDevice().signIn();
    const foods = await listContent(device.session, 'foods');

    await device.sync('full');

    expect(foods).toContainEqual(expect.objectContaining({ id: 'banana' }));
    expect(await listContent(device.session, 'foods')).toBe(foods);
  });

  it('delivers the terms of the label check', async () => {
    const { session } = await createDevice().signIn();

    expect(checkLabel(await getLabelIndex(session), 'whey')).toMatchObject({
      allergenIds: ['milk'],
    });
  });

  it('reports no data change when nothing changed', async () => {
    const device = await createDeviceWithBaby();
    await getHealthInfo(device.session, CONDITION_CODE);
    const listener = jest.fn();
    device.session.changes.subscribe(listener);

    await device.sync('full');

    expect(listener.mock.calls).toEqual([['syncStatus'], ['syncStatus']]);
  });

  it('sends logs although content fails', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    device.network.intercept('GET /content/tips', respondWithError(500));

    await expect(device.sync('full')).rejects.toMatchObject({ status: 500 });

    const { session } = await signInAgain(device);
    expect(await listStoredRecords(session, 'foodLogs')).toHaveLength(1);
  });
});

describe('health information', () => {
  it('is available offline once viewed', async () => {
    const { session, network } = await createDevice().signIn();
    const viewedInfo = await getHealthInfo(session, CONDITION_CODE);

    network.setOnline(false);

    expect(viewedInfo.url).toMatch(/^https:/);
    expect(await getHealthInfo(session, CONDITION_CODE)).toEqual(viewedInfo);
  });

  it('fails as offline when it was never viewed', async () => {
    const { session, network } = await createDevice().signIn();

    network.setOnline(false);

    expect(await getHealthInfo(session, CONDITION_CODE).catch(isOfflineError)).toBe(true);
  });

  it('leaves the cache once the server has withdrawn it', async () => {
    const device = await createDevice().signIn();
    await getHealthInfo(device.session, CONDITION_CODE);
    device.network.intercept(`GET /health/${CONDITION_CODE}`, respondWithError(404));

    await device.sync('full');
    device.network.setOnline(false);

    await expect(getHealthInfo(device.session, CONDITION_CODE)).rejects.toThrow('Network Error');
  });
});
