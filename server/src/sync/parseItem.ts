import { z } from '@hono/zod-openapi';
import type { ErrorBody } from '../http/errors.js';
import { createValidationErrorBody } from '../http/validation.js';
import { formatKey, type RecordKey } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { SyncedResource } from '../records/resource.js';
import { pushFieldsSchema, type PushFields } from '../records/schemas.js';
import type { IdResolver } from '../records/transferRules.js';

const compiledPushFieldsSchema = z.compile(pushFieldsSchema);

export interface ValidItem<Item> {
  isValid: true;
  record: Item;
  /** The fields of `record` that hold their default because the input lacks them. */
  omittedFields: string[];
  pushFields: PushFields;
  /** True if `record` was pushed under another key, which a merge or a transfer has replaced. */
  isRekeyed: boolean;
}

interface InvalidItem {
  isValid: false;
  error: ErrorBody;
}

/** An invalid item keeps its key where that is valid, so that its result can hold the stored row. */
export type ParsedItem<Item> = (ValidItem<Item> | InvalidItem) & { key: RecordKey | undefined };

export function parseItem<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  input: unknown,
): ParsedItem<Item> {
  function createInvalidItem(error: z.ZodError): ParsedItem<Item> {
    const key = resource.keySchema.safeParse(input).data;
    return { isValid: false, key, error: createValidationErrorBody(error, input) };
  }

  const record = resource.schema.safeParse(input);
  if (!record.success) return createInvalidItem(record.error);
  const pushFields = compiledPushFieldsSchema.safeParse(input);
  if (!pushFields.success) return createInvalidItem(pushFields.error);

  return {
    isValid: true,
    key: record.data,
    record: record.data,
    omittedFields: Object.keys(record.data).filter((field) => !(field in (input as object))),
    pushFields: pushFields.data,
    isRekeyed: false,
  };
}

export function listItemKeys(items: ParsedItem<unknown>[]): RecordKey[] {
  return items.map((item) => item.key).filter((key) => key !== undefined);
}

export function replaceItemIds<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  item: ParsedItem<Item>,
  ids: IdResolver,
): ParsedItem<Item> {
  if (!item.isValid) return item;
  const record = resource.transferRules.replaceIds(item.record, ids);
  const hasNewKey = formatKey(resource, record) !== formatKey(resource, item.record);
  return { ...item, key: record, record, isRekeyed: item.isRekeyed || hasNewKey };
}
