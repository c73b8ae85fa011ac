import { randomUUID } from 'node:crypto';
import { getSyncStatus } from '@/services/syncStatusService';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
} from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  runInFlight,
} from '@tests/support/testNetwork';
import { createDevice, createDevicePair, createDeviceWithBaby, signInAgain } from './devices';

describe('push', () => {
  it('sends babies, then custom foods, then the rest', async () => {
    const device = await createDevice().signIn();
    await device.save({ progress: [buildProgress()], foodStates: [buildFoodState()] });
    await device.save({ foodLogs: [buildFoodLog()] });
    await device.save({ customFoods: [buildCustomFood()] });
    await device.save({ babies: [buildBaby()] });

    expect(await device.network.recordRoutes(() => device.sync())).toEqual([
      'PUT /babies',
      'PUT /customfoods',
      'PUT /foodlogs',
      'PUT /foodstates',
      'PUT /progress',
      'GET /changes',
    ]);
    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });

  it('sends a baby saved during the push before its log', async () => {
    const device = await createDeviceWithBaby();
    const twin = buildBaby({ id: randomUUID() });
    const twinRecords = { babies: [twin], foodLogs: [buildFoodLog({ babyId: twin.id })] };
    await device.save({ foodLogs: [buildFoodLog()] });
    device.network.intercept(
      'PUT /foodlogs',
      runInFlight(() => device.save(twinRecords)),
    );

    expect(await device.network.recordRoutes(() => device.sync())).toEqual([
      'PUT /foodlogs',
      'PUT /babies',
      'PUT /foodlogs',
      'GET /changes',
    ]);
  });

  it('splits 501 logs into two batches', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: Array.from({ length: 501 }, () => buildFoodLog()) });

    const routes = await device.network.recordRoutes(() => device.sync());

    expect(routes).toEqual(['PUT /foodlogs', 'PUT /foodlogs', 'GET /changes']);
    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });

  it('keeps text in any script unchanged', async () => {
    const { first, second, log } = await createDevicePair();
    const note = '"إنجيرا" 🥑\n\\u0041 \'; DROP TABLE food_logs; --';
    await first.save({ foodLogs: [{ ...log, note }] });

    await first.sync();
    await second.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toEqual([{ ...log, note }]);
  });

  it.each([
    ['a lost request', 'offline', dropRequest],
    ['a lost response', 'offline', dropResponse],
    ['a 408', 'server', respondWithError(408)],
    ['a 429', 'server', respondWithError(429)],
    ['a 500', 'server', respondWithError(500)],
    ['a 503', 'server', respondWithError(503)],
  ])('keeps a log queued after %s and then stores it once', async (_fault, kind, adapter) => {
    const device = await createDeviceWithBaby();
    const log = buildFoodLog();
    await device.save({ foodLogs: [log] });
    device.network.intercept('PUT /foodlogs', adapter);

    await expect(device.sync()).rejects.toMatchObject({ name: 'ApiError' });
    const status = await getSyncStatus(device.session);
    await device.sync();

    const second = await signInAgain(device);
    expect(status).toMatchObject({ pendingCount: 1, flaggedCount: 0, lastFailure: { kind } });
    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([{ id: log.id }]);
  });
});

describe('an edit made while its record is in flight', () => {
  it('builds on an accepted result, so it can lower the reaction', async () => {
    const { first, second, log } = await createDevicePair();
    await first.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    first.network.intercept(
      'PUT /foodlogs',
      runInFlight(() => first.save({ foodLogs: [{ ...log, reaction: 'mild' }] })),
    );

    await first.sync();
    await second.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { reaction: 'mild' },
    ]);
  });

  it('is merged again after a merged result, so it keeps the reaction it never saw', async () => {
    const { first, second, log } = await createDevicePair();
    await first.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await first.sync();
    const laterEdit = { ...log, note: 'Second note', updatedAt: '2027-01-09T12:00:00.000Z' };
    await second.save({ foodLogs: [{ ...log, note: 'First note' }] });
    second.network.intercept(
      'PUT /foodlogs',
      runInFlight(() => second.save({ foodLogs: [laterEdit] })),
    );

    await second.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { reaction: 'severe', note: 'Second note' },
    ]);
  });

  it('is not flagged by the rejection of the version before it', async () => {
    const { first, log } = await createDevicePair();
    await first.save({ foodLogs: [{ ...log, note: 'x'.repeat(10_001) }] });
    first.network.intercept(
      'PUT /foodlogs',
      runInFlight(() => first.save({ foodLogs: [{ ...log, note: 'Shorter' }] })),
    );

    await first.sync();

    expect(await getSyncStatus(first.session)).toMatchObject({ pendingCount: 0, flaggedCount: 0 });
  });
});
