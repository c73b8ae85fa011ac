import { getRecordKey, RECORD_TYPES } from '@/db/recordTypes';
import type { Session } from '@/services/session';
import { hasSameJson } from '@/utils/collections';
import { listStoredRecords } from '@tests/support/storedRecords';

export type Values = Record<string, unknown>;

/** Every record of a device, by `type/key`. */
export type Snapshot = Record<string, Values>;

/** What one save did to one record. */
export interface Change {
  saveId: number;
  deviceIndex: number;
  action: string;
  key: string;
  /** Empty for a new record. */
  before: Values;
  after: Values;
  /** The saves that could have reached the device by then, its own included. */
  possibleSaveIds: number[];
  /** The saves that the device's last complete sync covered. */
  syncedSaveIds: number[];
}

/** The two bounds of the saves that a device or the server holds. A failed sync may have delivered. */
type Knowledge = Pick<Change, 'possibleSaveIds' | 'syncedSaveIds'>;

const NO_KNOWLEDGE: Knowledge = { possibleSaveIds: [], syncedSaveIds: [] };

function getUnion(...lists: number[][]): number[] {
  return [...new Set(lists.flat())];
}

export async function takeSnapshot(session: Session): Promise<Snapshot> {
  const snapshot: Snapshot = {};
  for (const type of RECORD_TYPES) {
    for (const record of await listStoredRecords(session, type)) {
      snapshot[`${type}/${getRecordKey(type, record)}`] = record;
    }
  }
  return snapshot;
}

/** Records what the parents saved, and what each had seen, without reading any sync metadata. */
export class SaveHistory {
  readonly changes: Change[] = [];
  hasRestore = false;
  private saveCount = 0;
  private readonly devices: Knowledge[] = [];
  private server = NO_KNOWLEDGE;
  private backup = NO_KNOWLEDGE;

  recordSave(deviceIndex: number, action: string, before: Snapshot, after: Snapshot): void {
    const saveId = this.saveCount++;
    const device = this.devices[deviceIndex] ?? NO_KNOWLEDGE;
    for (const [key, record] of Object.entries(after)) {
      if (hasSameJson(before[key], record)) continue;
      this.changes.push({
        ...device,
        saveId,
        deviceIndex,
        action,
        key,
        before: before[key] ?? {},
        after: record,
      });
    }
    this.devices[deviceIndex] = { ...device, possibleSaveIds: [...device.possibleSaveIds, saveId] };
  }

  recordRequest(deviceIndex: number): void {
    const device = this.devices[deviceIndex] ?? NO_KNOWLEDGE;
    const possibleSaveIds = getUnion(device.possibleSaveIds, this.server.possibleSaveIds);
    this.devices[deviceIndex] = { ...device, possibleSaveIds };
    this.server = { ...this.server, possibleSaveIds };
  }

  /** Returns a function to call if the sync succeeds and leaves nothing queued. */
  startSync(deviceIndex: number): () => void {
    const serverSaveIds = this.server.syncedSaveIds;
    return () => {
      const device = this.devices[deviceIndex] ?? NO_KNOWLEDGE;
      const ownChanges = this.changes.filter((change) => change.deviceIndex === deviceIndex);
      const ownSaveIds = ownChanges.map((change) => change.saveId);
      const syncedSaveIds = getUnion(device.syncedSaveIds, ownSaveIds, serverSaveIds);
      this.devices[deviceIndex] = { ...device, syncedSaveIds };
      this.server = {
        ...this.server,
        syncedSaveIds: getUnion(this.server.syncedSaveIds, syncedSaveIds),
      };
    };
  }

  recordBackup(): void {
    this.backup = this.server;
  }

  recordRestore(): void {
    this.server = this.backup;
    this.hasRestore = true;
  }
}
