import fc from 'fast-check';

const EDGE_VALUES = [
  '',
  ' ',
  '\0',
  'custom:\0 and more text',
  '\ud800',
  'custom:\udc00 and more text',
  "'; DROP TABLE users; --",
  '%',
  '\\',
  '__proto__',
  'constructor',
  'a'.repeat(1500),
  '🥑'.repeat(150),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999Z',
  '2027-02-29',
  '+275760-09-13T00:00:00.000Z',
  '9999999999999999.9999999999999999',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  'a\0@example.com',
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  null,
  undefined,
  [],
  [[]],
  [null],
  {},
];

export const malformedValue: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...EDGE_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates copies of `record` in which one value, at any depth, is malformed. */
export function corruptRecord(record: object): fc.Arbitrary<Record<string, unknown>> {
  const variants = Object.entries(record).map(([key, value]) =>
    corruptValue(value).map((corrupted) => ({ ...record, [key]: corrupted })),
  );
  return fc.oneof(...variants);
}

/** Generates malformed replacements of `value`, most of which keep its structure. */
export function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return malformedValue;
  if (Object.keys(value).length === 0) return malformedValue;

  const records = corruptRecord(value);
  const arbitrary: fc.Arbitrary<unknown> = Array.isArray(value)
    ? records.map(Object.values)
    : records;
  return fc.oneof({ weight: 9, arbitrary }, malformedValue);
}
