import { z } from '@hono/zod-openapi';

/** PostgreSQL refuses a whole statement that contains a NUL or a lone surrogate. */
function isStorableText(text: string): boolean {
  return !/[\0\p{Surrogate}]/u.test(text);
}

/** PostgreSQL has no year 0000. */
function hasStorableYear(isoValue: string): boolean {
  return !isoValue.startsWith('0000');
}

/** Devices send the normalized form, and a Date round trip would dominate a batch's validation. */
function normalizeInstant(instant: string): string {
  const isNormalized = instant.length === 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
  return isNormalized ? instant : new Date(instant).toISOString();
}

export const textSchema = z
  .string()
  .refine(isStorableText, 'Invalid text: contains a NUL character or a lone surrogate');

/** Lower-cased as PostgreSQL returns it, so that ids can be compared as strings. */
export const uuidSchema = z.guid().toLowerCase();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());

export const dateSchema = z.iso.date().refine(hasStorableYear, 'Invalid year: 0000');

/** Normalized to the form of toISOString(), so that instants can be compared as strings. */
export const instantSchema = z.iso
  .datetime({ abort: true })
  .refine(hasStorableYear, 'Invalid year: 0000')
  .overwrite(normalizeInstant);

/**
 * Unlike z.array().max(), refuses an oversized array before it validates any element, and stops at
 * the first invalid element, since nested arrays would multiply the issues.
 */
export function createArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess((input, context) => {
    if (!Array.isArray(input)) return input;
    const elements: unknown[] = input;
    if (elements.length > maxLength) {
      context.addIssue({ code: 'too_big', origin: 'array', maximum: maxLength, inclusive: true });
      return elements;
    }
    const invalidIndex = elements
      .slice(0, -1)
      .findIndex((element) => !z.validate(itemSchema, element));
    return invalidIndex === -1 ? elements : elements.slice(0, invalidIndex + 1);
  }, z.array(itemSchema).max(maxLength));
}
