import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { computeRecipeFields } from '../../src/content/computedFields.js';
import { allergenIdSchema, foodGroupSchema } from '../../src/content/vocabulary.js';

const { foods, tips, articles, allergens } = starterLibrary;
const foodsById = new Map(foods.map((food) => [food.id, food]));
const recipes = starterLibrary.recipes.map((recipe) => ({
  ...recipe,
  ...computeRecipeFields(recipe, foodsById),
}));
const freeRecipes = recipes.filter((recipe) => !recipe.premium);

const CORE_TOPICS = ['starting_solids', 'gagging_choking', 'picky_eating', 'french_american'];

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the starter library', () => {
  it.each([
    ['foods', 450],
    ['recipes', 300],
    ['tips', 320],
    ['articles', 60],
  ] as const)('has enough %s (%i)', (type, minimumCount) => {
    expect(starterLibrary[type].length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has foods in every group', () => {
    expect(new Set(foods.map(({ group }) => group))).toEqual(new Set(foodGroupSchema.options));
  });

  it('has the nine allergens in the order of introduction', () => {
    const orderedIds = allergens.toSorted((a, b) => a.order - b.order).map(({ id }) => id);

    expect(orderedIds.join(' ')).toBe('egg peanut milk wheat sesame treenut soy fish shellfish');
  });

  it('has articles of 300 to 600 words', () => {
    const wordCounts = articles.map(({ body }) => body.match(/[\p{L}\d]\S*/gu)?.length ?? 0);

    expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(300);
    expect(Math.max(...wordCounts)).toBeLessThanOrEqual(600);
  });

  it('makes at least half of the recipes free', () => {
    expect(freeRecipes.length / recipes.length).toBeGreaterThanOrEqual(1 / 2);
  });

  it('makes about half of the tips free', () => {
    expect(tips.filter((tip) => !tip.premium).length / tips.length).toBeCloseTo(1 / 2, 1);
  });

  it.each(allergenIdSchema.options)('has a free stage 1 recipe that introduces only %s', (id) => {
    const firstRecipes = freeRecipes.filter(({ stage }) => stage === 1);

    expect(firstRecipes.map(({ allergenIds }) => allergenIds)).toContainEqual([id]);
  });

  it.each(Object.entries(starterLibrary))('repeats no id among %s', (_, items) => {
    expect(listDuplicates(items.map(({ id }) => id))).toEqual([]);
  });

  it.each(
    Object.entries({
      'food name': foods.map(({ name }) => name),
      'choking note': foods.map(({ chokingNote }) => chokingNote),
      'serving text': foods
        .flatMap(({ servingByStage }) => Object.values(servingByStage).flat())
        .map(({ text }) => text),
      'recipe title': recipes.map(({ title }) => title),
      'set of ingredients': recipes.map(({ foodIds }) => foodIds.toSorted().join()),
      tip: tips.map(({ body }) => body),
    }),
  )('repeats no %s', (_, texts) => {
    expect(listDuplicates(texts)).toEqual([]);
  });
});

describe.each([
  { stage: 1, tipCount: 35 },
  { stage: 2, tipCount: 45 },
  { stage: 3, tipCount: 50 },
  { stage: 4, tipCount: 190 },
])('stage $stage', ({ stage, tipCount }) => {
  const isInStage = (item: { stage: number }): boolean => item.stage === stage;
  const stageTips = tips.filter(isInStage).toSorted((a, b) => a.dayIndex - b.dayIndex);
  const freeStageRecipes = freeRecipes.filter(isInStage);

  it(`has ${tipCount} tips on consecutive days`, () => {
    expect(stageTips.length).toBeGreaterThanOrEqual(tipCount);
    expect(stageTips.map(({ dayIndex }) => dayIndex)).toEqual([...stageTips.keys()]);
  });

  it('starts with a free tip', () => {
    expect(stageTips[0]).toMatchObject({ premium: false });
  });

  it('has 30 recipes', () => {
    expect(recipes.filter(isInStage).length).toBeGreaterThanOrEqual(30);
  });

  it('has 12 free recipes without milk and egg', () => {
    const matches = freeStageRecipes.filter(
      ({ allergenIds }) => !allergenIds.includes('milk') && !allergenIds.includes('egg'),
    );

    expect(matches.length).toBeGreaterThanOrEqual(12);
  });

  it('has 8 free vegan recipes', () => {
    const matches = freeStageRecipes.filter(({ diet }) => diet === 'vegan');

    expect(matches.length).toBeGreaterThanOrEqual(8);
  });

  it('has 8 free finger food recipes', () => {
    const matches = freeStageRecipes.filter(({ textures }) => textures.includes('finger'));

    expect(matches.length).toBeGreaterThanOrEqual(8);
  });

  it.each(CORE_TOPICS)('has an article on %s', (topic) => {
    expect(articles.filter(isInStage).map((article) => article.topic)).toContain(topic);
  });
});
