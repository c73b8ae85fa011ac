import type { z } from '@hono/zod-openapi';
import type { ErrorBody } from './errors.js';

const MAX_REPORTED_ISSUES = 20;
const MAX_QUOTED_LENGTH = 60;

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  let value = input;
  for (const key of path) {
    if (typeof value !== 'object' || value === null) return undefined;
    value = Reflect.get(value, key);
  }
  return value;
}

function formatValue(value: unknown): string {
  if (value === undefined) return 'missing';
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value === 'string' && value.length > MAX_QUOTED_LENGTH) {
    return `a string of length ${value.length}`;
  }
  return JSON.stringify(value);
}

/** Describes why `input` failed validation, naming each invalid field and its value. */
export function createValidationErrorBody(error: z.ZodError, input: unknown): ErrorBody {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
    field: issue.path.join('.') || 'input',
    value: formatValue(getValueAtPath(input, issue.path)),
    reason: issue.message,
  }));
  return {
    code: 'invalid_request',
    message: issues
      .map(({ field, value, reason }) => `${field} is ${value} (${reason})`)
      .join('; '),
    fieldErrors: Object.fromEntries(issues.map(({ field, reason }) => [field, reason])),
  };
}
