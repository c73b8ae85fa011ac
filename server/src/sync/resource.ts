import { z } from '@hono/zod-openapi';
import type { User } from '../account/schemas.js';
import type { Queryable } from '../db/pool.js';
import type { ErrorBody } from '../http/errors.js';

export interface SyncedRecord {
  updatedAt: string;
}

export type Stored<Item> = Item & { revision: number };

/** A pushed record, and the row that it would replace. */
export interface Write<Item> {
  pushed: Item;
  stored: Item | undefined;
  /** The record to store: the pushed one, or the result of a merge. */
  resolved: Item;
  user: User;
}

/** What the sync protocol needs to know about one kind of household record. */
export interface SyncedResource<Key, Item extends Key & SyncedRecord> {
  /** The stem of the resource's OpenAPI component names. */
  name: string;
  path: `/${string}`;
  keySchema: z.ZodType<Key>;
  schema: z.ZodType<Item>;
  formatKey: (key: Key) => string;
  findRows: (client: Queryable, householdId: string, keys: Key[]) => Promise<Stored<Item>[]>;
  upsertRows: (client: Queryable, householdId: string, rows: Stored<Item>[]) => Promise<void>;
  /** Resolves concurrent edits of one record. */
  merge: (stored: Item, pushed: Item) => Item;
  /** Set for records that belong to a baby, who must exist and not be deleted. */
  getBabyId?: (item: Item) => string;
  findRejection?: (write: Write<Item>) => ErrorBody | undefined;
  /** Returns the fields that the server sets, whatever was pushed. */
  getServerFields?: (write: Write<Item>) => Partial<Item>;
}

const revisionSchema = z.int().nonnegative();

export const pushFieldsSchema = z.object({
  baseRevision: revisionSchema
    .nullable()
    .describe('The revision that the device edited, or null for a new record.'),
});

export function createStoredSchema<Item>(resource: {
  name: string;
  schema: z.ZodType<Item>;
}): z.ZodType<Stored<Item>> {
  const storedFieldsSchema = z.object({ revision: revisionSchema });
  return resource.schema.and(storedFieldsSchema).openapi(`Stored${resource.name}`);
}
