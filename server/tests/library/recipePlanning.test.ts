import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';

const { recipes } = starterLibrary;

it('states refrigeratorDays, and no other number of days, in the storage note', () => {
  const inconsistentRecipes = recipes.filter(({ storageNote, refrigeratorDays }) => {
    const dayCounts = storageNote.match(/\d+(?= days?\b)/g) ?? ['0'];
    return dayCounts.some((dayCount) => Number(dayCount) !== refrigeratorDays);
  });

  expect(inconsistentRecipes.map(({ id }) => id)).toEqual([]);
});

it('states the freezer limit of 1 month exactly where isFreezable is set', () => {
  const inconsistentRecipes = recipes.filter(
    ({ storageNote, isFreezable }) => /\b(1|a|one) month/.test(storageNote) !== isFreezable,
  );

  expect(inconsistentRecipes.map(({ id }) => id)).toEqual([]);
});

it('sets needsCooking on every recipe whose steps use heat', () => {
  const mislabeledRecipes = recipes.filter(
    ({ needsCooking, steps }) =>
      !needsCooking && /\b(boil|simmer|steam|bake|roast|fry|toast the)\b/i.test(steps.join('\n')),
  );

  expect(mislabeledRecipes.map(({ id }) => id)).toEqual([]);
});

it('sets gramsPerCup only on amounts in grams', () => {
  const rows = recipes.flatMap(({ ingredients, substitutions }) => [
    ...ingredients,
    ...substitutions,
  ]);

  expect(rows.filter(({ unit, gramsPerCup }) => gramsPerCup !== null && unit !== 'g')).toEqual([]);
});
