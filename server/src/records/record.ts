import { isDeepStrictEqual } from 'node:util';

export interface SyncedRecord {
  [field: string]: unknown;
  updatedAt: string;
}

export type Stored<Item> = Item & { revision: number };

/** Unlike `keyof`, includes the fields that only some members of a union have. */
export type FieldOf<Item> = Item extends unknown ? keyof Item & string : never;

/** Returns the fields of `record`, other than `updatedAt`, that have another value in `other`. */
export function listDifferingFields(record: SyncedRecord, other: SyncedRecord): string[] {
  return Object.keys(record).filter(
    (field) => field !== 'updatedAt' && !isDeepStrictEqual(record[field], other[field]),
  );
}
