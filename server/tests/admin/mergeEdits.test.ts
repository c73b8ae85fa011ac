import { describe, expect, it } from 'vitest';
import type { Fields } from '../../src/admin/forms/fields.js';
import { parseFields, toFormValues } from '../../src/admin/forms/formValues.js';
import { mergeEdits } from '../../src/admin/forms/mergeEdits.js';

const FIELDS: Fields = {
  steps: { kind: 'list', label: 'Steps', row: { kind: 'text', label: 'Step' }, maxRowCount: 5 },
  amount: { kind: 'quantity', label: 'Amount' },
  summary: { kind: 'select', label: 'Summary', options: { a: 'Allergy', b: 'Allergy' } },
  tags: { kind: 'checkboxes', label: 'Tags', options: { egg: 'Egg', soy: 'Soy' } },
};

function mergeData(baseline: object, stored: object, submitted: object) {
  const { values, conflicts } = mergeEdits(FIELDS, {
    baseline: toFormValues(FIELDS, baseline),
    stored: toFormValues(FIELDS, stored),
    submitted: toFormValues(FIELDS, submitted),
  });
  return { ...parseFields(FIELDS, values), conflicts };
}

describe('the rows abc', () => {
  function mergeSteps(stored: string, submitted: string) {
    return mergeData({ steps: [...'abc'] }, { steps: [...stored] }, { steps: [...submitted] });
  }

  it.each([
    ['Abc', 'aBc', 'ABc'],
    ['xabc', 'abC', 'xabC'],
    ['bc', 'aBc', 'Bc'],
    ['abcx', 'abcy', 'abcxy'],
    ['Abcx', 'abcx', 'Abcx'],
    ['bac', 'abC', 'baC'],
    ['ab', 'bc', 'b'],
  ])('changed to %s and to %s merge into %s', (stored, submitted, expected) => {
    expect(mergeSteps(stored, submitted)).toMatchObject({ steps: [...expected], conflicts: [] });
  });

  it.each([
    ['xaBc', 'aYc', 'xaYc', { path: 'steps.2', storedText: 'B' }],
    ['ac', 'aBc', 'aBc', { path: 'steps', storedText: 'a\nc' }],
    ['abcvw', 'abcx', 'abcx', { path: 'steps', storedText: 'a\nb\nc\nv\nw' }],
  ])('changed to %s and to %s give %s and a conflict', (stored, submitted, expected, conflict) => {
    expect(mergeSteps(stored, submitted)).toMatchObject({
      steps: [...expected],
      conflicts: [conflict],
    });
  });
});

it('keeps a removal beside an addition', () => {
  expect(mergeData({ tags: ['egg'] }, { tags: [] }, { tags: ['egg', 'soy'] })).toMatchObject({
    tags: ['soy'],
  });
});

it('takes a retyped amount as unchanged', () => {
  expect(mergeData({ amount: 0.5 }, { amount: 2 }, { amount: '½' })).toMatchObject({
    amount: 2,
    conflicts: [],
  });
});

it('keeps a change between two options with one label', () => {
  expect(mergeData({ summary: 'a' }, { summary: 'a' }, { summary: 'b' })).toMatchObject({
    summary: 'b',
  });
});
