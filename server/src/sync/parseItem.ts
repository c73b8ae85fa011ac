import type { z } from '@hono/zod-openapi';
import type { ErrorBody } from '../http/errors.js';
import { createValidationErrorBody } from '../http/validation.js';
import { pushFieldsSchema, type SyncedRecord, type SyncedResource } from './resource.js';

export interface ValidItem<Item> {
  isValid: true;
  record: Item;
  baseRevision: number | null;
}

interface InvalidItem {
  isValid: false;
  error: ErrorBody;
}

/** An invalid item keeps its key where that is valid, so that its result can hold the stored row. */
export type ParsedItem<Key, Item> = (ValidItem<Item> | InvalidItem) & { key: Key | undefined };

export function parseItem<Key, Item extends Key & SyncedRecord>(
  resource: SyncedResource<Key, Item>,
  input: unknown,
): ParsedItem<Key, Item> {
  function createInvalidItem(error: z.ZodError): ParsedItem<Key, Item> {
    const key = resource.keySchema.safeParse(input).data;
    return { isValid: false, key, error: createValidationErrorBody(error, input) };
  }

  const record = resource.schema.safeParse(input);
  if (!record.success) return createInvalidItem(record.error);
  const pushFields = pushFieldsSchema.safeParse(input);
  if (!pushFields.success) return createInvalidItem(pushFields.error);
  return { isValid: true, key: record.data, record: record.data, ...pushFields.data };
}
