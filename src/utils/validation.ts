import { ValidationError } from '@/lib/validationError';

/** Messages for the parent, keyed by form field. Empty when the form is valid. */
export type FieldErrors<Form> = Partial<Record<keyof Form, string>>;

/** Drops the fields whose check returned no message. */
export function collectFieldErrors<Form>(messages: FieldErrors<Form>): FieldErrors<Form> {
  const errors: FieldErrors<Form> = {};
  for (const field in messages) {
    if (messages[field] !== undefined) errors[field] = messages[field];
  }
  return errors;
}

export function assertValid(fieldErrors: Partial<Record<string, string>>): void {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}
