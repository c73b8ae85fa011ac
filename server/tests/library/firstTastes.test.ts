import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';

const FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5 };
const MAX_INCREASE_FACTOR = 3;

function getItem<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`id must name a starter item, received "${id}"`);
  return item;
}

function parseTeaspoons(text: string): number[] {
  return [...text.matchAll(/(?=[\d¼½])(\d*)([¼½]?) (tsp|teaspoon|tbsp|tablespoon)/g)].map(
    ([, integer, fraction = '', unit]) =>
      (Number(integer) + (FRACTIONS[fraction] ?? 0)) *
      (unit === 'tbsp' || unit === 'tablespoon' ? 3 : 1),
  );
}

// The last column is the allergen in one full serving, at 5 g per teaspoon.
describe.each([
  ['first-egg-with-avocado', 'egg', 5],
  ['first-peanut-with-banana', 'peanut', 2],
  ['first-yogurt-with-peach', 'milk', 12],
  ['first-wheat-with-apple', 'wheat', 12],
  ['first-sesame-with-sweet-potato', 'sesame', 1.5],
  ['first-almond-with-pear', 'treenut', 1.5],
  ['first-tofu-with-mango', 'soy', 6],
  ['first-fish-with-potato', 'fish', 4],
  ['first-shrimp-with-carrot', 'shellfish', 3],
])('%s', (recipeId, allergenId, servingTeaspoons) => {
  const recipe = getItem(starterLibrary.recipes, recipeId);
  const measuringIndex = recipe.steps.findIndex((step) => step.startsWith('Measure'));
  const amounts = parseTeaspoons(recipe.steps[measuringIndex] ?? '');

  it('starts with the four amounts of its guide', () => {
    const { startAmount, stepAmounts } = getItem(starterLibrary.allergens, allergenId);

    expect(amounts.slice(0, 3)).toEqual([0.25, 0.5, 1]);
    expect(parseTeaspoons(startAmount)).toEqual(amounts.slice(0, 4));
    expect(parseTeaspoons(stepAmounts)).toEqual(amounts.slice(0, 4));
  });

  it('gives the same amounts in its stage 1 serving note', () => {
    expect(parseTeaspoons(recipe.servingNoteByStage[1] ?? '')).toEqual(amounts);
  });

  it('at most triples each amount, up to the full serving', () => {
    const factors = amounts.map(
      (amount, index) => (amounts[index + 1] ?? servingTeaspoons) / amount,
    );

    expect(Math.max(...factors)).toBeLessThanOrEqual(MAX_INCREASE_FACTOR);
  });

  it('has no mealTypes and no substitutions', () => {
    expect(recipe).toMatchObject({ mealTypes: [], substitutions: [] });
  });
});

it.each([
  ['first-egg-with-avocado', /egg.*the water/],
  ['first-peanut-with-banana', /peanut butter/],
  ['first-sesame-with-sweet-potato', /tahini/],
  ['first-almond-with-pear', /almond butter/],
  ['first-fish-with-potato', /cod.*water/],
  ['first-shrimp-with-carrot', /shrimp.*water/],
])('%s measures the allergen before thinning it', (recipeId, dilutionPattern) => {
  const text = getItem(starterLibrary.recipes, recipeId).steps.join('\n');
  const [earlierSteps, laterSteps] = text.split(/^Measure/m);

  expect(earlierSteps).not.toMatch(dilutionPattern);
  expect(laterSteps).toMatch(/Thin .* water/);
});

describe('the advice after a reaction', () => {
  const texts = [
    ...['treenut', 'fish', 'shellfish'].map((id) => [
      id,
      getItem(starterLibrary.allergens, id).howTo,
    ]),
    ...['Z91.0120', 'Z91.013', 'Z91.018'].map((id) => [
      id,
      getItem(starterLibrary.health, id).summary,
    ]),
  ];

  it.each(texts)('in %s stops new foods and refers tolerated ones to the doctor', (_, text) => {
    expect(text).toContain('no new');
    expect(text).toContain('already eats');
    expect(text).toMatch(/ask the doctor promptly/i);
  });
});
