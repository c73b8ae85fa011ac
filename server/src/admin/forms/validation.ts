import type { z } from '@hono/zod-openapi';
import { formatCount } from '../../content/labels.js';
import type { FieldIssue } from '../../content/rules/issues.js';

export type Validation<Data> =
  { isValid: true; data: Data } | { isValid: false; issues: FieldIssue[] };

const CHOICE_REQUIRED_MESSAGE = 'Choose one.';

function formatMinimumIssue(issue: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string {
  if (issue.origin === 'string') return 'Fill in this field.';
  if (issue.origin === 'array') return 'At least one is needed.';
  return `Enter ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}.`;
}

function formatMaximumIssue(issue: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string {
  const maximum = formatCount(issue.maximum);
  if (typeof issue.input !== 'string') return `Enter no more than ${maximum}.`;
  return `Shorten this to ${maximum} characters. It has ${formatCount(issue.input.length)}.`;
}

/** Returns an issue's message for editors. A message declared in the schema takes precedence. */
function formatIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return formatMinimumIssue(issue);
    case 'too_big':
      return formatMaximumIssue(issue);
    case 'invalid_type':
      return issue.expected === 'number' ? 'Enter a whole number.' : CHOICE_REQUIRED_MESSAGE;
    case 'invalid_format':
      return issue.format === 'email'
        ? 'Enter an email address, such as name@example.com.'
        : CHOICE_REQUIRED_MESSAGE;
    default:
      return CHOICE_REQUIRED_MESSAGE;
  }
}

export function validateInput<Data>(schema: z.ZodType<Data>, input: unknown): Validation<Data> {
  const result = schema.safeParse(input, { error: formatIssue });
  if (result.success) return { isValid: true, data: result.data };
  const issues = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  return { isValid: false, issues };
}
