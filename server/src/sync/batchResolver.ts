import { isDeepStrictEqual } from 'node:util';
import type { User } from '../account/schemas.js';
import type { ErrorBody } from '../http/errors.js';
import type { ParsedItem, ValidItem } from './parseItem.js';
import type { Stored, SyncedRecord, SyncedResource, Write } from './resource.js';
import type { PushStatus } from './schemas.js';

export interface PushResult<Item> {
  status: PushStatus;
  item: Stored<Item> | null;
  error?: ErrorBody;
}

type Outcome = Omit<PushResult<unknown>, 'item'>;

/** The state that a batch applies to, as read under the household's lock. */
interface BatchState<Item> {
  user: User;
  revision: number;
  storedRows: Stored<Item>[];
  errorsByBabyId: Map<string, ErrorBody>;
}

/**
 * Applies the items of one batch in memory, in order. A repeated key therefore sees the row of its
 * earlier occurrence, and yields one row to write.
 */
export class BatchResolver<Key, Item extends Key & SyncedRecord> {
  readonly #resource: SyncedResource<Key, Item>;
  readonly #state: BatchState<Item>;
  readonly #rowsByKey: Map<string, Stored<Item>>;
  #revision: number;

  constructor(resource: SyncedResource<Key, Item>, state: BatchState<Item>) {
    this.#resource = resource;
    this.#state = state;
    this.#rowsByKey = new Map(state.storedRows.map((row) => [resource.formatKey(row), row]));
    this.#revision = state.revision;
  }

  resolveItem(item: ParsedItem<Key, Item>): PushResult<Item> {
    const { status, error }: Outcome = item.isValid
      ? this.#applyItem(item)
      : { status: 'rejected', error: item.error };
    const row = item.key === undefined ? undefined : this.#findRow(item.key);
    return { status, item: row ?? null, error };
  }

  /** Returns the rows that the items changed, and the last revision issued to them. */
  getChanges(): { rows: Stored<Item>[]; revision: number } {
    const rows = [...this.#rowsByKey.values()].filter((row) => row.revision > this.#state.revision);
    return { rows, revision: this.#revision };
  }

  #applyItem({ record: pushed, baseRevision }: ValidItem<Item>): Outcome {
    const stored = this.#findRow(pushed);
    const isConflict = stored !== undefined && stored.revision !== baseRevision;
    const resolved = isConflict ? this.#resource.merge(stored, pushed) : pushed;
    const write = { pushed, stored, resolved, user: this.#state.user };

    const error = this.#findRejection(write);
    if (error) return { status: 'rejected', error };

    this.#setRow({ ...resolved, ...this.#resource.getServerFields?.(write) });
    return { status: isConflict ? 'merged' : 'accepted' };
  }

  #findRejection(write: Write<Item>): ErrorBody | undefined {
    const { getBabyId, findRejection } = this.#resource;
    const babyError = getBabyId && this.#state.errorsByBabyId.get(getBabyId(write.pushed));
    return babyError ?? findRejection?.(write);
  }

  #findRow(key: Key): Stored<Item> | undefined {
    return this.#rowsByKey.get(this.#resource.formatKey(key));
  }

  /** An unchanged row keeps its revision, so that a retried push causes no conflict elsewhere. */
  #setRow(record: Item): void {
    const stored = this.#findRow(record);
    if (stored && isDeepStrictEqual(stored, { ...record, revision: stored.revision })) return;

    this.#revision += 1;
    this.#rowsByKey.set(this.#resource.formatKey(record), { ...record, revision: this.#revision });
  }
}
