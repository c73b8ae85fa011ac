import { isDeepStrictEqual } from 'node:util';
import { z } from '@hono/zod-openapi';

function isRecord(value: unknown): value is Record<string, unknown> {
  return value instanceof Object && !Array.isArray(value);
}

function fillDefaults(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === undefined && schema instanceof z.ZodDefault) return schema.def.defaultValue;
  if (typeof value !== 'object') return value;
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return fillDefaults(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((element) => fillDefaults(schema.element, element));
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    const entries = Object.entries<z.ZodType>(schema.shape)
      .map(([name, fieldSchema]) => [name, fillDefaults(fieldSchema, value[name])] as const)
      .filter(([, fieldValue]) => fieldValue !== undefined);
    return { ...value, ...Object.fromEntries(entries) };
  }
  return value;
}

/**
 * Gives each field that `stored` lacks its schema's default, at any depth. Unlike `parse`, it does
 * not validate, so an item that another release stored is still served and can be corrected.
 */
export function fillFromDefaults<Data>(stored: Data, schema: z.ZodType): Data {
  return fillDefaults(schema, stored) as Data;
}

function fillSourceValues(stored: unknown, source: unknown): unknown {
  if (Array.isArray(stored) && Array.isArray(source)) {
    const isCompletionOf = (row: unknown, sourceRow: unknown): boolean =>
      isDeepStrictEqual(fillSourceValues(row, sourceRow), sourceRow);
    return stored.map(
      (row): unknown => source.find((sourceRow) => isCompletionOf(row, sourceRow)) ?? row,
    );
  }
  if (isRecord(stored) && isRecord(source)) {
    const entries = Object.entries(stored).map(
      ([name, value]) => [name, fillSourceValues(value, source[name])] as const,
    );
    return { ...source, ...Object.fromEntries(entries) };
  }
  return stored;
}

/**
 * Copies the fields that `stored` lacks from `source`. A list row, such as a serving, is filled
 * only from a row that is otherwise equal, since the new field may describe the row's text.
 */
export function fillFromSource<Data>(stored: Data, source: Data): Data {
  return fillSourceValues(stored, source) as Data;
}
