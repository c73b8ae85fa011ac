import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import {
  listChildNodes,
  type ChoiceField,
  type FieldNode,
  type Fields,
  type FormValues,
} from './fields.js';
import { parseQuantity } from './quantity.js';

type FormEntry = [path: string, text: string];

/** Normalizes line breaks and drops NUL characters, which PostgreSQL cannot store. */
export function decodeFormValues(encodedValues: string): FormValues {
  const entries = [...new URLSearchParams(encodedValues)];
  return new URLSearchParams(
    entries.map(([path, text]): FormEntry => [path, text.replace(/[\r\0]/g, '')]),
  );
}

/** Refuses other content types, since the CSRF middleware checks only those of forms. */
export async function readFormValues(request: HonoRequest): Promise<FormValues> {
  const contentType = request.header('Content-Type');
  if (!contentType?.startsWith('application/x-www-form-urlencoded')) throw new HTTPException(415);
  return decodeFormValues(await request.text());
}

export function readQueryValues(request: Pick<HonoRequest, 'url'>): FormValues {
  return decodeFormValues(new URL(request.url).search);
}

export function getText(values: FormValues, path: string): string {
  return values.get(path) ?? '';
}

export function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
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
  if (text === '') return null;
  return field.isNumeric ? Number(text) : text;
}

function parseField(node: FieldNode, values: FormValues): unknown {
  const { path, field } = node;
  const text = getText(values, path).trim();
  switch (field.kind) {
    case 'group':
      return parseFields(field.fields, values, `${path}.`);
    case 'list':
      return listChildNodes(node, values).map((row) => parseField(row, values));
    case 'text':
      return field.isNullable && text === '' ? null : text;
    case 'lines':
      return splitLines(text);
    case 'integer':
      return /^\d{1,9}$/.test(text) ? Number(text) : text;
    case 'quantity':
      return parseQuantity(text) ?? text;
    case 'select':
    case 'radios':
      return parseChoice(field, text);
    case 'checkboxes':
      return [...new Set(values.getAll(path))];
    case 'toggle':
      return values.has(path);
    case 'color':
    case 'picture':
      return text;
  }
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
