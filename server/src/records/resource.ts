import type { z } from '@hono/zod-openapi';
import type { Queryable } from '../db/pool.js';
import type { ErrorBody } from '../http/errors.js';
import type { User } from '../user.js';
import type { ChangeHistory } from './changeHistory.js';
import type { MergeRules } from './merge.js';
import type { FieldOf } from './record.js';
import type { PushFields } from './schemas.js';
import type { TransferRules } from './transferRules.js';

export type Column = readonly [name: string, sqlType: string];

/** The part of a resource that its SQL is built from. */
export interface RecordTable {
  table: string;
  /** The fields that, with the household, form the primary key. */
  keySchema: z.ZodObject;
  /** By field name. Every table also has household_id, revision and change_history. */
  columns: Record<string, Column>;
  /** A push also reads the rows that share this field with a pushed record. */
  groupField?: string;
  /** Set if a deleted row's JSON omits its null columns. Names the field that only it has. */
  tombstoneField?: string;
}

export interface Row<Item> {
  record: Item;
  revision: number;
  history: ChangeHistory;
}

/** A pushed record, and the row that it would replace. */
export interface Write<Item> extends PushFields {
  pushed: Item;
  stored: Item | undefined;
  /** The record to store: the pushed one, or the result of a merge. */
  resolved: Item;
  /** True unless the item's `baseRevision` is the stored row's revision. */
  isConflict: boolean;
  /** The records that shared its `groupField` before the batch. */
  storedGroup: Item[];
  user: User;
  /** The ids of the household's users. Read only for a batch with a returned row. */
  memberIds: string[];
}

/** A row of a group after a batch, with the batch's write to it, if any. */
export interface GroupRow<Item> extends Row<Item> {
  write: Write<Item> | undefined;
}

export type CompleteRecord<Item> = (pushed: Item, stored: Item | undefined) => Item;

/** What the sync protocol needs to know about one type of household record. */
export interface SyncedResource<Item> extends RecordTable {
  /** The stem of the resource's OpenAPI component names. */
  name: string;
  path: `/${string}`;
  /** A field that an earlier release lacks must have a default. */
  schema: z.ZodType<Item>;
  columns: Record<FieldOf<Item>, Column>;
  groupField?: FieldOf<Item>;
  /** Null unless the records belong to a baby, who must exist and whose deletion deletes them. */
  getBabyId: ((item: Item) => string) | null;
  mergeRules: MergeRules<Item>;
  transferRules: TransferRules<Item>;
  /** Prepares to fill in the values that an earlier release omits and that have no fixed default. */
  loadCompletion?: (
    client: Queryable,
    householdId: string,
    pushedRecords: Item[],
  ) => Promise<CompleteRecord<Item>>;
  findRejection?: (write: Write<Item>) => ErrorBody | undefined;
  /** Returns `write.resolved` without the changes that the user may not return after a restore. */
  restrictReturnedRow?: (write: Write<Item>) => Item;
  /** Returns the fields that the server sets, whatever was pushed. */
  getServerFields?: (write: Write<Item>) => Partial<Item>;
  /** Returns the records of a group that must change because of the batch. */
  reconcileGroup?: (rows: GroupRow<Item>[]) => Item[];
}
