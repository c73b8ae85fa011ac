import type { ErrorBody } from '../http/errors.js';
import { formatKey, type RecordKey } from '../records/queries.js';
import { listDifferingFields, type Stored, type SyncedRecord } from '../records/record.js';
import type { CompleteRecord, GroupRow, Row, SyncedResource } from '../records/resource.js';
import { updateRow } from '../records/updateRow.js';
import { applyItem, type ItemContext } from './applyItem.js';
import type { ParsedItem } from './parseItem.js';
import type { PushStatus } from './schemas.js';

export interface PushResult<Item> {
  status: PushStatus;
  item: Stored<Item> | null;
  error?: ErrorBody;
}

export interface Resolution<Item> {
  /** One per item, each with the row as it is after the whole batch. */
  results: PushResult<Item>[];
  /** The rows that the items changed. */
  rows: Row<Item>[];
  /** The last revision issued. */
  revision: number;
}

/** The state that a batch applies to. */
interface BatchState<Item> extends Pick<ItemContext<Item>, 'user' | 'memberIds' | 'babies'> {
  revision: number;
  storedRows: Row<Item>[];
  completeRecord: CompleteRecord<Item> | undefined;
}

/** An item's result before the groups are reconciled. */
interface Outcome extends Omit<PushResult<unknown>, 'item'> {
  key: RecordKey | undefined;
}

/**
 * Applies the items of one batch in memory, in order. A repeated key therefore sees the row of its
 * earlier occurrence, and yields one row to write.
 */
export class BatchResolver<Item extends SyncedRecord> {
  readonly #resource: SyncedResource<Item>;
  readonly #state: BatchState<Item>;
  readonly #storedGroups: Map<unknown, Row<Item>[]>;
  readonly #rowsByKey = new Map<string, GroupRow<Item>>();
  #revision: number;

  constructor(resource: SyncedResource<Item>, state: BatchState<Item>) {
    this.#resource = resource;
    this.#state = state;
    this.#storedGroups = this.#groupRows(state.storedRows);
    this.#revision = state.revision;
    for (const row of state.storedRows) this.#setRow({ write: undefined, ...row });
  }

  resolveItems(items: ParsedItem<Item>[]): Resolution<Item> {
    const outcomes = items.map((item) => this.#applyItem(item));
    const lastItemRevision = this.#revision;
    this.#reconcileGroups();
    return {
      results: outcomes.map((outcome) => this.#buildResult(outcome, lastItemRevision)),
      rows: [...this.#rowsByKey.values()].filter((row) => row.revision > this.#state.revision),
      revision: this.#revision,
    };
  }

  #applyItem(item: ParsedItem<Item>): Outcome {
    const { key } = item;
    if (!item.isValid) return { key, status: 'rejected', error: item.error };

    const { user, memberIds, babies, revision, completeRecord } = this.#state;
    const storedRow = this.#findRow(item.record);
    const groupRows = this.#storedGroups.get(this.#getGroupId(item.record)) ?? [];
    const record = completeRecord?.(item.record, storedRow?.record) ?? item.record;
    const completedItem = { ...item, record };
    const { error, change } = applyItem(completedItem, {
      resource: this.#resource,
      user,
      memberIds,
      babies,
      storedRow,
      storedGroup: groupRows.map((row) => row.record),
      firstRevision: revision + 1,
      nextRevision: this.#revision + 1,
    });
    if (error) return { key, status: 'rejected', error };

    if (change) this.#setRow({ write: change.write, ...change.row });
    const isMerged = storedRow && storedRow.revision !== item.pushFields.baseRevision;
    return { key, status: isMerged ? 'merged' : 'accepted' };
  }

  #reconcileGroups(): void {
    const { reconcileGroup } = this.#resource;
    if (!reconcileGroup) return;

    const groups = this.#groupRows([...this.#rowsByKey.values()]);
    for (const record of [...groups.values()].flatMap(reconcileGroup)) {
      const row = this.#findRow(record);
      if (!row || listDifferingFields(record, row.record).length === 0) continue;
      this.#setRow({ ...row, ...updateRow(row, record, this.#revision + 1) });
    }
  }

  /** An accepted row that its group changed afterwards no longer equals what the phone pushed. */
  #buildResult({ key, status, error }: Outcome, lastItemRevision: number): PushResult<Item> {
    const row = key && this.#findRow(key);
    if (!row) return { status, item: null, error };

    const hasChangedAgain = status === 'accepted' && row.revision > lastItemRevision;
    const item = { revision: row.revision, ...row.record };
    return { status: hasChangedAgain ? 'merged' : status, item, error };
  }

  #groupRows<GroupedRow extends Row<Item>>(rows: GroupedRow[]): Map<unknown, GroupedRow[]> {
    const groups = new Map<unknown, GroupedRow[]>();
    if (!this.#resource.groupField) return groups;

    for (const row of rows) {
      const groupId = this.#getGroupId(row.record);
      const group = groups.get(groupId);
      if (group) group.push(row);
      else groups.set(groupId, [row]);
    }
    return groups;
  }

  #getGroupId(record: SyncedRecord): unknown {
    return this.#resource.groupField && record[this.#resource.groupField];
  }

  #findRow(key: RecordKey): GroupRow<Item> | undefined {
    return this.#rowsByKey.get(formatKey(this.#resource, key));
  }

  #setRow(row: GroupRow<Item>): void {
    this.#rowsByKey.set(formatKey(this.#resource, row.record), row);
    this.#revision = Math.max(this.#revision, row.revision);
  }
}
