import { contentCursorsTable } from '@/db/contentQueries';
import { checkLabel } from '@/domain/labels/labelCheck';
import { isOfflineError } from '@/lib/apiClient';
import { listContent } from '@/services/contentService';
import { getHealthInfo } from '@/services/healthInfoService';
import { getLabelIndex } from '@/services/labelService';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { respondWithError } from '@tests/support/testNetwork';
import { createDevice, createDeviceWithBaby, executeServerSql, signInAgain } from './devices';

const CONDITION_CODE = 'Z91.018';

/** Publishes a summary that no other test reads, and returns a device that has viewed it. */
async function createDeviceWithHealthInfo(conditionCode: string) {
  await executeServerSql(
    `INSERT INTO content_items (type, id, status, revision, updated_at, data)
     SELECT type, $2, status, revision, updated_at, data
     FROM content_items
     WHERE type = 'health' AND id = $1`,
    [CONDITION_CODE, conditionCode],
  );
  const device = await createDevice().signIn();
  await getHealthInfo(device.session, conditionCode);
  return device;
}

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

  it('sends logs although content fails', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    await contentCursorsTable.delete(device.session.database, 'tips');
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

  it('is downloaded again only for the summary that changed', async () => {
    const device = await createDeviceWithHealthInfo('Z99.1');
    await getHealthInfo(device.session, CONDITION_CODE);
    await executeServerSql(
      `UPDATE content_items
       SET data = data || '{"title": "Corrected"}', revision = revision + 1
       WHERE id = $1`,
      ['Z99.1'],
    );

    const routes = await device.network.recordRoutes(() => device.sync('full'));

    expect(routes.filter((route) => route.includes('/health/'))).toEqual(['GET /health/Z99.1']);
    expect(await getHealthInfo(device.session, 'Z99.1')).toMatchObject({ title: 'Corrected' });
  });

  it('leaves the cache once the server has withdrawn it', async () => {
    const device = await createDeviceWithHealthInfo('Z99.2');
    await executeServerSql(`UPDATE content_items SET status = 'archived' WHERE id = $1`, ['Z99.2']);

    await device.sync('full');
    device.network.setOnline(false);

    await expect(getHealthInfo(device.session, 'Z99.2')).rejects.toThrow('Network Error');
  });
});
