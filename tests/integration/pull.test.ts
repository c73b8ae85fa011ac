import { openMealDraft, saveMeal } from '@/services/mealService';
import type { ChangeScope } from '@/sync/syncContext';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { dropRequest, runInFlight, sendRequest } from '@tests/support/testNetwork';
import { createDevicePair, createDeviceWithBaby } from './devices';

describe('pull', () => {
  it('is the only request, and reports no data change, when there is nothing to do', async () => {
    const device = await createDeviceWithBaby();
    const scopes = new Set<ChangeScope>();
    device.session.changes.subscribe((scope) => scopes.add(scope));

    expect(await device.network.recordRoutes(() => device.sync())).toEqual(['GET /changes']);
    expect(scopes).toEqual(new Set(['syncStatus']));
  });

  it('reports a household change when a record arrives', async () => {
    const { first, second } = await createDevicePair();
    const listener = jest.fn();
    second.session.changes.subscribe(listener);
    await first.save({ foodLogs: [buildFoodLog()] });

    await first.sync();
    await second.sync();

    expect(listener).toHaveBeenCalledWith('household');
  });

  it('reports one household change for many pages', async () => {
    const { first, second } = await createDevicePair();
    await first.save({ foodLogs: Array.from({ length: 1_499 }, () => buildFoodLog()) });
    await first.sync();
    const scopes: ChangeScope[] = [];
    second.session.changes.subscribe((scope) => scopes.push(scope));

    await second.sync();

    expect(scopes.filter((scope) => scope === 'household')).toHaveLength(1);
  });

  it('reports no data change when the server returns a saved meal', async () => {
    const device = await createDeviceWithBaby();
    const draft = await openMealDraft(
      device.session,
      { babyId: BABY_ID, foodIds: ['banana'] },
      NOW,
    );
    await saveMeal(device.session, draft, async () => true, NOW);
    const scopes = new Set<ChangeScope>();
    device.session.changes.subscribe((scope) => scopes.add(scope));

    const routes = await device.network.recordRoutes(() => device.sync());

    expect(routes).toEqual(['PUT /foodlogs', 'GET /changes']);
    expect(scopes).toEqual(new Set(['syncStatus']));
  });

  it('reports a household change when the server merges a pushed log', async () => {
    const { first, second, log } = await createDevicePair();
    await first.save({ foodLogs: [{ ...log, reaction: 'moderate' }] });
    await first.sync();
    await second.save({ foodLogs: [{ ...log, note: 'Held the spoon' }] });
    const listener = jest.fn();
    second.session.changes.subscribe(listener);

    await second.sync();

    expect(listener).toHaveBeenCalledWith('household');
  });

  it('resumes after the last stored page', async () => {
    const { first, second } = await createDevicePair();
    await first.save({ foodLogs: Array.from({ length: 1_499 }, () => buildFoodLog()) });
    await first.sync();
    second.network.intercept('GET /changes', sendRequest, dropRequest);
    await expect(second.sync()).rejects.toMatchObject({ code: 'network_error' });

    expect(await second.network.recordRoutes(() => second.sync())).toEqual(['GET /changes']);
    expect(await listStoredRecords(second.session, 'foodLogs')).toHaveLength(1_500);
  });

  it('never overwrites a record that has a pending write', async () => {
    const { first, second, log } = await createDevicePair();
    await first.save({ foodLogs: [{ ...log, note: 'Remote' }] });
    await first.sync();
    second.network.intercept(
      'GET /changes',
      runInFlight(() => second.save({ foodLogs: [{ ...log, note: 'Local' }] })),
    );

    await second.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([{ note: 'Local' }]);
  });
});
