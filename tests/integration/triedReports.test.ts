import { buildFoodState, buildProgress } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { respondWithError } from '@tests/support/testNetwork';
import { editTriedReport } from '@tests/support/triedReports';
import { createDevicePair } from './devices';

/** `second` has paused egg and avoided oats, and `first` has reported both later. Neither has synced. */
async function createConflictingDevices() {
  const { first, second } = await createDevicePair();
  await second.save({
    progress: [buildProgress({ state: 'paused' })],
    foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' })],
  });
  await editTriedReport(first.session, { foodIds: ['oats'], allergenIds: ['egg'] });
  return { first, second };
}

describe('a report made without seeing a pause and an allergy', () => {
  it.each([
    ['first', 'second'],
    ['second', 'first'],
  ] as const)('keeps both when %s syncs before %s', async (earlier, later) => {
    const devices = await createConflictingDevices();

    for (const name of [earlier, later, earlier]) await devices[name].sync();

    for (const { session } of Object.values(devices)) {
      expect(await listStoredRecords(session, 'progress')).toMatchObject([
        { state: 'paused', toleranceReportedAt: expect.any(String) },
      ]);
      expect(await listStoredRecords(session, 'foodStates')).toMatchObject([
        { isAvoided: true, avoidReason: 'fpies', triedReportedAt: expect.any(String) },
      ]);
    }
  });

  it('does not hide them while its push fails', async () => {
    const { first, second } = await createConflictingDevices();
    await second.sync();
    first.network.intercept('PUT /foodstates', respondWithError(500));

    await expect(first.sync()).rejects.toThrow();

    expect(await listStoredRecords(first.session, 'progress')).toMatchObject([{ state: 'paused' }]);
    expect(await listStoredRecords(first.session, 'foodStates')).toMatchObject([
      { isAvoided: true },
    ]);
  });
});
