import { saveRecords } from '@/services/recordService';
import { getSyncStatus } from '@/services/syncStatusService';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { createTestSession } from '@tests/support/testSession';

const CHANGES = { babies: [buildBaby()], foodLogs: [buildFoodLog()] };

describe('saveRecords', () => {
  it('queues each record, reports one change and requests a sync', async () => {
    const session = await createTestSession();
    const listener = jest.fn();
    session.changes.subscribe(listener);
    const requestSync = jest.spyOn(session.sync, 'requestSync');

    await saveRecords(session, CHANGES);

    expect(await getSyncStatus(session)).toMatchObject({ pendingCount: 2, lastSyncedAt: null });
    expect(listener.mock.calls).toEqual([['household']]);
    expect(requestSync.mock.calls).toEqual([['household']]);
  });

  it('stores neither records nor outbox entries if one statement fails', async () => {
    const session = await createTestSession();
    await session.database.runAsync(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON food_logs
       BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
      [],
    );

    await expect(saveRecords(session, CHANGES)).rejects.toThrow('disk is full');
    expect(await listStoredRecords(session, 'babies')).toEqual([]);
    expect(await getSyncStatus(session)).toMatchObject({ pendingCount: 0 });
  });
});
