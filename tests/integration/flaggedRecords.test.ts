import { listBabies } from '@/services/babyService';
import {
  discardFlaggedRecord,
  listFlaggedRecords,
  retryFlaggedRecord,
} from '@/services/flaggedRecordService';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { respondWithError } from '@tests/support/testNetwork';
import { createDevicePair, createDeviceWithBaby, createMember } from './devices';

const OVERLONG_NOTE = 'x'.repeat(10_001);

async function getFlaggedEntryId(device: TestDevice): Promise<number> {
  return getOnlyItem(await listFlaggedRecords(device.session)).entryId;
}

/** Returns a device pair whose first device has a note edit that a 400 flagged. */
async function createPairWithFlaggedEdit() {
  const { first, second, log } = await createDevicePair();
  await first.save({ foodLogs: [{ ...log, note: 'Flagged' }] });
  first.network.intercept('PUT /foodlogs', respondWithError(400));
  await first.sync();
  return { first, second, log, entryId: await getFlaggedEntryId(first) };
}

describe('flagged records', () => {
  it('flags a rejected log with its error, and syncs the rest of its batch', async () => {
    const { first, second } = await createDevicePair();
    const invalidLog = buildFoodLog({ note: OVERLONG_NOTE });
    await first.save({ foodLogs: [invalidLog, buildFoodLog()] });

    await first.sync();
    await second.sync();

    expect(await listFlaggedRecords(first.session)).toMatchObject([
      { type: 'foodLogs', record: invalidLog, serverRow: null, error: { code: 'invalid_request' } },
    ]);
    expect(await listStoredRecords(first.session, 'foodLogs')).toHaveLength(3);
    expect(await listStoredRecords(second.session, 'foodLogs')).toHaveLength(2);
  });

  it('does not send a flagged record again', async () => {
    const { first } = await createPairWithFlaggedEdit();

    expect(await first.network.recordRoutes(() => first.sync())).toEqual(['GET /changes']);
    expect(await getSyncStatus(first.session)).toMatchObject({ pendingCount: 0, flaggedCount: 1 });
  });

  it('sends it on Retry', async () => {
    const { first, second, entryId } = await createPairWithFlaggedEdit();

    await retryFlaggedRecord(first.session, entryId);
    await first.sync();
    await second.sync();

    expect(await listStoredRecords(second.session, 'foodLogs')).toMatchObject([
      { note: 'Flagged' },
    ]);
  });

  it('queues it on Edit, after which Discard has no effect', async () => {
    const { first, log, entryId } = await createPairWithFlaggedEdit();

    await first.save({ foodLogs: [{ ...log, note: 'Edited' }] });
    await discardFlaggedRecord(first.session, entryId);

    expect(await getSyncStatus(first.session)).toMatchObject({ pendingCount: 1, flaggedCount: 0 });
    expect(await listStoredRecords(first.session, 'foodLogs')).toMatchObject([{ note: 'Edited' }]);
  });

  it('restores the server’s row on Discard, without a connection', async () => {
    const { first, log, entryId } = await createPairWithFlaggedEdit();
    first.network.setOnline(false);

    await discardFlaggedRecord(first.session, entryId);

    expect(await listStoredRecords(first.session, 'foodLogs')).toEqual([log]);
    expect(await listFlaggedRecords(first.session)).toEqual([]);
  });

  it('restores a row that was pulled while the record was flagged', async () => {
    const { first, second, log, entryId } = await createPairWithFlaggedEdit();
    await second.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await second.sync();
    await first.sync();

    await discardFlaggedRecord(first.session, entryId);

    expect(await listStoredRecords(first.session, 'foodLogs')).toEqual([
      { ...log, reaction: 'severe', reportedByUserId: first.session.user.id },
    ]);
  });

  it('removes a record that the server never stored on Discard', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog({ note: OVERLONG_NOTE })] });
    await device.sync();

    await discardFlaggedRecord(device.session, await getFlaggedEntryId(device));

    expect(await listStoredRecords(device.session, 'foodLogs')).toEqual([]);
  });

  it('restores a baby with its logs when a member discards a rejected deletion', async () => {
    const { first: owner, log } = await createDevicePair();
    const member = await createMember(owner);
    await member.save({ babies: [{ id: BABY_ID, updatedAt: NOW.toISOString(), deleted: true }] });
    await member.sync();

    await discardFlaggedRecord(member.session, await getFlaggedEntryId(member));

    expect(await listBabies(member.session)).toMatchObject([{ id: BABY_ID }]);
    expect(await listStoredRecords(member.session, 'foodLogs')).toEqual([log]);
  });
});
