import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { splitLines } from '../../shared/lines.js';
import { PICTURE_IDS } from '../pictures.js';
import {
  listChildNodes,
  type ChoiceField,
  type FieldNode,
  type Fields,
  type FormEntry,
  type FormValues,
} from './fields.js';
import { findTargetId } from './linkTargets.js';
import { parseQuantity } from './quantity.js';

export type FormRequest = Pick<HonoRequest, 'header' | 'text'>;

/** Normalizes line breaks and drops NUL characters, which PostgreSQL cannot store. */
function decodeFormValues(encodedValues: string): FormValues {
  const entries = [...new URLSearchParams(encodedValues)];
  return new URLSearchParams(
    entries.map(([path, text]): FormEntry => [path, text.replace(/[\r\0]/g, '')]),
  );
}

export function hasFormBody(request: FormRequest): boolean {
  return request.header('Content-Type')?.startsWith('application/x-www-form-urlencoded') ?? false;
}

/** Refuses other content types, since the CSRF middleware checks only those of forms. */
export async function readFormValues(request: FormRequest): Promise<FormValues> {
  if (!hasFormBody(request)) throw new HTTPException(415);
  return decodeFormValues(await request.text());
}

export function readQueryValues(request: Pick<HonoRequest, 'url'>): FormValues {
  return decodeFormValues(new URL(request.url).search);
}

export function getText(values: FormValues, path: string): string {
  return values.get(path) ?? '';
}

function serializeArray({ path, field }: FieldNode, elements: unknown[]): FormEntry[] {
  if (field.kind === 'lines') return [[path, elements.join('\n')]];
  if (field.kind !== 'list') return elements.map((element) => [path, String(element)]);
  const rowEntries = elements.flatMap((element, index) =>
    serializeField({ path: `${path}.${index}`, field: field.row }, element),
  );
  return [[path, String(elements.length)], ...rowEntries];
}

function serializeField(node: FieldNode, value: unknown): FormEntry[] {
  const { path, field } = node;
  if (Array.isArray(value)) return serializeArray(node, value);
  if (field.kind === 'group' && value instanceof Object) {
    return serializeFields(field.fields, value, `${path}.`);
  }
  if (typeof value === 'string' || typeof value === 'number') return [[path, String(value)]];
  return value === true ? [[path, 'on']] : [];
}

function serializeFields(fields: Fields, data: object, pathPrefix: string): FormEntry[] {
  return Object.entries(data).flatMap(([name, value]) => {
    const field = fields[name];
    return field ? serializeField({ path: pathPrefix + name, field }, value) : [];
  });
}

export function toFormValues(fields: Fields, data: object): FormValues {
  return new URLSearchParams(serializeFields(fields, data, ''));
}

function parseChoice(field: ChoiceField, text: string): string | number | null {
  if (!Object.hasOwn(field.options, text)) return null;
  return field.isNumeric ? Number(text) : text;
}

function isBlank(node: FieldNode, values: FormValues): boolean {
  const isEmpty = getText(values, node.path).trim() === '';
  return isEmpty && listChildNodes(node, values).every((child) => isBlank(child, values));
}

/** Equal values parse to the same JSON, however they were typed or ordered. */
function parseField(node: FieldNode, values: FormValues): unknown {
  const { path, field } = node;
  if (field.isNullable && isBlank(node, values)) return null;
  const text = getText(values, path).trim();
  switch (field.kind) {
    case 'group':
      return parseFields(field.fields, values, `${path}.`);
    case 'list':
      return listChildNodes(node, values).map((row) => parseField(row, values));
    case 'text':
      return text;
    case 'lines':
      return splitLines(text);
    case 'link':
      return findTargetId(field.targets, text) ?? text;
    case 'integer':
      return /^\d{1,9}$/.test(text) ? Number(text) : text;
    case 'quantity':
      return parseQuantity(text) ?? text;
    case 'select':
    case 'radios':
      return parseChoice(field, text);
    case 'checkboxes':
      return Object.keys(field.options).filter((value) => values.has(path, value));
    case 'toggle':
      return values.has(path);
    case 'color':
      return text.toUpperCase();
    case 'picture':
      return PICTURE_IDS[field.pictureSet].find((id) => id === text) ?? null;
  }
}

/** Returns a string that is equal for equal values of the field. */
export function getValueKey(node: FieldNode, values: FormValues): string {
  return JSON.stringify(parseField(node, values));
}

/** Text that does not convert to its field's type stays text, for the schema to refuse. */
export function parseFields(
  fields: Fields,
  values: FormValues,
  pathPrefix = '',
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      parseField({ path: pathPrefix + name, field }, values),
    ]),
  );
}
