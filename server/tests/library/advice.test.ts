import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { computeRecipeFields } from '../../src/content/computedFields.js';
import { STAGE_AGE_RANGES } from '../../src/content/stages.js';
import { getWordStem, normalizeText } from '../../src/shared/words.js';
import { getStarterFood } from '../support/starterFoods.js';

const { articles, tips, foods, recipes } = starterLibrary;
const foodsById = new Map(foods.map((food) => [food.id, food]));

function getStarterArticle(id: string) {
  const article = articles.find((candidate) => candidate.id === id);
  if (!article) throw new Error(`id must name a starter article, received "${id}"`);
  return article;
}

function filterByBody(pattern: RegExp) {
  return [...articles, ...tips].filter(({ body }) => pattern.test(body));
}

/** The spaces at both ends make `includes` match whole words. */
function joinWordStems(text: string): string {
  const words = normalizeText(text).match(/[a-z]+/g) ?? [];
  return ` ${words.map(getWordStem).join(' ')} `;
}

describe.each(articles)('$id', ({ stage, body, foodIds, recipeIds }) => {
  const namedRecipes = recipes.filter(({ title }) =>
    body.replace(/[.,]”/g, '”').includes(`“${title}”`),
  );

  it('links only starter foods that it names', () => {
    const bodyStems = joinWordStems(body);

    const unnamedFoods = foodIds
      .map(getStarterFood)
      .filter(({ name, aliases }) =>
        [name.replace(/\(.*\)/, ''), ...aliases].every(
          (term) => !bodyStems.includes(joinWordStems(term)),
        ),
      );

    expect(unnamedFoods.map(({ id }) => id)).toEqual([]);
  });

  it('links exactly the recipes that it names, and none of a later stage', () => {
    expect(recipeIds.toSorted()).toEqual(namedRecipes.map(({ id }) => id).toSorted());
    expect(namedRecipes.filter((recipe) => recipe.stage > stage)).toEqual([]);
  });
});

it('suggests for the first week only foods and recipes that the start of stage 1 allows', () => {
  const { foodIds, recipeIds } = getStarterArticle('first-week-of-solids');
  const linkedRecipes = recipes.filter(({ id }) => recipeIds.includes(id));

  const minAges = [
    ...foodIds.map(getStarterFood),
    ...linkedRecipes.map((recipe) => computeRecipeFields(recipe, foodsById)),
  ].map(({ minAgeMonths }) => minAgeMonths);

  expect(foodIds).toEqual(['sweet-potato', 'avocado', 'red-lentils', 'infant-oat-cereal']);
  expect(Math.max(...minAges)).toBe(STAGE_AGE_RANGES[1].firstMonth);
});

it.each(
  Object.entries({
    'vitamins B12 and D': /vitamin (B12|D)\b/i,
    'storage times': /within (a|an|\d+) (\w+ ){0,2}(hour|day|month)|sat out|reheat/i,
    'milk and water amounts': /fl oz|cups? a day|feeds a day/i,
    'salt limits': /mg of sodium/,
    'cooking temperatures': /\b1[46]\d °F/,
    'contaminants and infections': /arsenic|mercury|botulism|listeria|pasteurized/i,
  }),
)('keeps all advice on %s free', (_, pattern) => {
  const items = filterByBody(pattern);

  expect(items).not.toEqual([]);
  expect(items.filter(({ premium }) => premium).map(({ id }) => id)).toEqual([]);
});

it('keeps every tip free that names the doctor, an emergency, choking or an allergy', () => {
  const safetyTips = tips.filter(({ body }) => /doctor|emergency|chok|allerg/i.test(body));

  expect(safetyTips.filter(({ premium }) => premium)).toEqual([]);
});

it.each(filterByBody(/UK.*fl oz|fl oz.*UK|formula.*\d ml/))(
  'gives the US amount of formula beside the UK one in $id',
  ({ body }) => {
    expect(body).toContain('24–32 fl oz');
  },
);

it.each(filterByBody(/whole milk|keep it whole/))(
  'says that US advice changes at 2 in $id',
  ({ body }) => {
    expect(body).toContain('1% or skim');
  },
);

it.each(filterByBody(/raw-milk.*France/i))(
  'names the cheeses that France exempts in $id',
  ({ body }) => {
    expect(body).toContain('Comté, Gruyère and Emmental');
  },
);

it.each([
  'nuts-fish-and-shellfish-one-by-one',
  'toddler-life-with-a-food-allergy',
  'living-with-egg-allergy',
  'living-with-milk-allergy',
])('keeps tolerated nuts and baked forms in the diet in %s', (id) => {
  expect(getStarterArticle(id).body).toMatch(/already eats.*usually (stay|continue)/);
});
