import { describe, expect, it } from 'vitest';
import { computeRecipeFields } from '../../src/content/computedFields.js';
import { findArticleIssues } from '../../src/content/rules/adviceRules.js';
import { findFoodIssues } from '../../src/content/rules/foodRules.js';
import { findRecipeIssues } from '../../src/content/rules/recipeRules.js';
import { buildRuleContext } from '../../src/content/rules/ruleContext.js';
import type { RecipeInput } from '../../src/content/schemas.js';
import {
  buildArticle,
  buildFood,
  buildHoney,
  buildRecipe,
  SERVINGS,
} from '../support/contentFactories.js';

const oats = buildFood({ id: 'oats' });
const honey = buildHoney({ id: 'honey', diet: 'vegetarian' });
const cod = buildFood({ id: 'cod', allergenIds: ['fish'], diet: 'pescatarian' });
const noodles = buildFood({ id: 'noodles', allergenIds: ['wheat', 'egg'], diet: 'vegetarian' });
const foodsById = new Map([oats, honey, cod, noodles].map((food) => [food.id, food]));
const context = buildRuleContext({
  foods: new Map([...foodsById].map(([id, food]) => [id, { ...food, status: 'published' }])),
  terms: [],
  allergens: [],
  publishedConditionCodes: [],
});

function buildRecipeWithUnlinkedIngredient(name: string): RecipeInput {
  const recipe = buildRecipe([oats]);
  const ingredient = { name, qty: 1, unit: 'ml', gramsPerCup: null, foodId: null };
  return { ...recipe, ingredients: [...recipe.ingredients, ingredient] };
}

describe('findRecipeIssues', () => {
  it.each(['Water', 'Warm water', 'water, to thin'])('accepts unlinked "%s"', (name) => {
    expect(findRecipeIssues(context, buildRecipeWithUnlinkedIngredient(name))).toEqual([]);
  });

  it.each(['Butter', 'Watermelon', 'Water chestnut', 'Coconut water', 'Water or milk'])(
    'rejects unlinked "%s"',
    (name) => {
      const issues = findRecipeIssues(context, buildRecipeWithUnlinkedIngredient(name));

      expect(issues).toMatchObject([{ path: 'ingredients.1.foodId' }]);
    },
  );

  it('rejects honey in stage 2', () => {
    expect(findRecipeIssues(context, buildRecipe([oats, honey]))).toEqual([
      {
        path: 'ingredients.1.foodId',
        message: 'Honey must wait until 12 months, so it can’t be in a stage 2 recipe.',
      },
    ]);
  });

  it('accepts honey in stage 4', () => {
    const servingNoteByStage = { 1: null, 2: null, 3: null, 4: 'Offer a spoon.' };
    const recipe = buildRecipe([honey], { stage: 4, servingNoteByStage });

    expect(findRecipeIssues(context, recipe)).toEqual([]);
  });

  it('rejects a linked food that is not published', () => {
    const issues = findRecipeIssues(context, buildRecipe([buildFood()]));

    expect(issues).toMatchObject([{ path: 'ingredients.0.foodId' }]);
  });

  it('requires serving notes for exactly the stages from the earliest one', () => {
    const servingNoteByStage = { 1: 'Blend it.', 2: 'Mash it.', 3: null, 4: 'Chop it.' };

    expect(findRecipeIssues(context, buildRecipe([oats], { servingNoteByStage }))).toMatchObject([
      { path: 'servingNoteByStage.1' },
      { path: 'servingNoteByStage.3' },
    ]);
  });

  it('rejects a featured food that is not an ingredient', () => {
    const recipe = buildRecipe([oats], { featuredFoodIds: ['oats', 'cod'] });

    expect(findRecipeIssues(context, recipe)).toMatchObject([{ path: 'featuredFoodIds.1' }]);
  });
});

describe('findFoodIssues', () => {
  it('requires a reason for a minimum age over 6 months', () => {
    const issues = findFoodIssues(context, {
      data: buildHoney({ id: 'honey', minAgeReason: null }),
      status: 'published',
    });

    expect(issues).toMatchObject([{ path: 'minAgeReason' }]);
  });

  it('requires servings for exactly the stages from the minimum age', () => {
    const food = buildHoney({ id: 'honey', servingByStage: { 1: [], 2: [], 3: SERVINGS, 4: [] } });

    expect(findFoodIssues(context, { data: food, status: 'published' })).toMatchObject([
      { path: 'servingByStage.3' },
      { path: 'servingByStage.4' },
    ]);
  });

  it('rejects a texture twice in one stage', () => {
    const servingByStage = { 1: [], 2: [], 3: [], 4: [...SERVINGS, ...SERVINGS] };

    expect(
      findFoodIssues(context, {
        data: buildHoney({ id: 'honey', servingByStage }),
        status: 'published',
      }),
    ).toEqual([{ path: 'servingByStage.4', message: 'Use each texture only once in a stage.' }]);
  });
});

describe('findArticleIssues', () => {
  it('rejects a premium article on choking that never uses the word', () => {
    const summary = 'What to do when your baby cannot breathe.';
    const article = buildArticle({ topic: 'picky_eating', summary, premium: true });

    expect(findArticleIssues(article)).toMatchObject([{ path: 'premium' }]);
  });

  it.each(['gagging_choking', 'allergens'] as const)('rejects a premium article on %s', (topic) => {
    const issues = findArticleIssues(buildArticle({ topic, premium: true }));

    expect(issues).toMatchObject([{ path: 'premium' }]);
  });

  it('accepts a premium article on another topic', () => {
    expect(findArticleIssues(buildArticle({ topic: 'picky_eating', premium: true }))).toEqual([]);
  });
});

describe('computeRecipeFields', () => {
  it('takes every allergen, the least restrictive diet and the highest age', () => {
    const recipe = buildRecipe([noodles, cod, honey, cod]);

    expect(computeRecipeFields(recipe, foodsById)).toEqual({
      foodIds: ['noodles', 'cod', 'honey'],
      allergenIds: ['egg', 'wheat', 'fish'],
      diet: 'pescatarian',
      minAgeMonths: 12,
    });
  });

  it('gives no age below the first month of the stage', () => {
    expect(computeRecipeFields(buildRecipe([oats], { stage: 3 }), foodsById).minAgeMonths).toBe(9);
  });

  it('throws on an unknown food instead of dropping its allergens', () => {
    const recipe = buildRecipe([buildFood({ id: 'pesto' })]);

    expect(() => computeRecipeFields(recipe, foodsById)).toThrow('received "pesto"');
  });
});
