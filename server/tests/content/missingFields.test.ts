import { z } from '@hono/zod-openapi';
import { describe, expect, it } from 'vitest';
import { fillFromDefaults, fillFromSource } from '../../src/content/missingFields.js';

const schema: z.ZodType<object> = z.object({
  name: z.string().max(4),
  terms: z.array(z.string()).default([]),
  rows: z.array(z.object({ isLinked: z.boolean().default(false) })).nullable(),
});

describe('fillFromDefaults', () => {
  it('fills a missing field', () => {
    const data = fillFromDefaults({ name: 'Egg', rows: null }, schema);

    expect(data).toStrictEqual({ name: 'Egg', terms: [], rows: null });
  });

  it('fills a missing field of a list row', () => {
    const data = fillFromDefaults({ rows: [{}, { isLinked: true }] }, schema);

    expect(data).toMatchObject({ rows: [{ isLinked: false }, { isLinked: true }] });
  });

  it('keeps values that the schema rejects or does not know', () => {
    const data = fillFromDefaults({ name: 'Too long', laterField: 1 }, schema);

    expect(data).toStrictEqual({ name: 'Too long', laterField: 1, terms: [] });
  });
});

describe('fillFromSource', () => {
  const starter = {
    name: 'Oats',
    terms: ['avena'],
    servings: { 1: [{ text: 'With milk', foodIds: ['milk'] }] },
  };

  it('copies only the missing fields', () => {
    const data = fillFromSource<object>({ name: 'Rolled oats' }, starter);

    expect(data).toMatchObject({ name: 'Rolled oats', terms: ['avena'] });
  });

  it('keeps a list that an editor emptied', () => {
    expect(fillFromSource<object>({ terms: [] }, starter)).toHaveProperty('terms', []);
  });

  it('fills an unchanged row at any index, and no other row', () => {
    const stored = { servings: { 1: [{ text: 'With water' }, { text: 'With milk' }] } };

    expect(fillFromSource<object>(stored, starter)).toHaveProperty('servings.1', [
      { text: 'With water' },
      { text: 'With milk', foodIds: ['milk'] },
    ]);
  });
});
