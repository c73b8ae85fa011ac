import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { findRecipeIssues } from '../../src/content/publishingRules.js';
import { STAGE_AGE_RANGES } from '../../src/content/stages.js';
import type { AllergenId } from '../../src/content/vocabulary.js';
import { listRecipeTexts, listUnlinkedFoodIds } from '../support/recipeTexts.js';
import { getStarterFood } from '../support/starterFoods.js';

const ALLERGEN_NAME_PATTERNS: Record<AllergenId, RegExp> = {
  egg: /\beggs?\b/i,
  peanut: /\bpeanuts?\b/i,
  milk: /\b(dairy|cheese)\b/i,
  wheat: /\bwheat\b/i,
  sesame: /\bsesame\b/i,
  treenut: /\bnuts?\b/i,
  soy: /\bsoy\b/i,
  fish: /\bfish\b/i,
  shellfish: /\bshellfish\b/i,
};

const foodsById = new Map(starterLibrary.foods.map((food) => [food.id, food]));
const cases = starterLibrary.recipes.flatMap((recipe) =>
  recipe.substitutions.map((substitution) => ({ recipe, substitution })),
);

describe.each(cases)('$recipe.id with $substitution.term', ({ recipe, substitution }) => {
  const { replacedFoodId, replacedTerm, foodId, extraStep } = substitution;
  const termPattern = new RegExp(`(?<!\\p{L})${replacedTerm}(?!\\p{L})`, 'giu');
  const removeTerm = (text: string): string => text.replace(termPattern, '');
  const ingredients = recipe.ingredients.map((row) =>
    row.foodId === replacedFoodId ? substitution : row,
  );
  const title = removeTerm(recipe.title);
  const texts = [title, extraStep ?? '', ...listRecipeTexts(recipe).map(removeTerm)];

  it('replaces exactly one ingredient, which the steps call by replacedTerm', () => {
    expect(recipe.ingredients.filter((row) => row.foodId === replacedFoodId)).toHaveLength(1);
    expect(recipe.steps.map(removeTerm)).not.toEqual(recipe.steps);
  });

  it('is water, or a food that suits the first month of the stage', () => {
    const ageMonths = Math.max(STAGE_AGE_RANGES[recipe.stage].firstMonth, 6);

    expect(
      findRecipeIssues(
        { ...recipe, ingredients, featuredFoodIds: [], substitutions: [] },
        foodsById,
      ),
    ).toEqual([]);
    expect(getStarterFood(foodId ?? 'water').minAgeMonths).toBeLessThanOrEqual(ageMonths);
  });

  it('names no food that the variant lacks', () => {
    expect(texts.flatMap((text) => listUnlinkedFoodIds({ title, ingredients }, text))).toEqual([]);
  });

  it('names no allergen that it removes', () => {
    const remainingIds = ingredients.flatMap(
      (row) => getStarterFood(row.foodId ?? 'water').allergenIds,
    );
    const removedIds = getStarterFood(replacedFoodId).allergenIds.filter(
      (id) => !remainingIds.includes(id),
    );

    expect(
      texts.filter((text) => removedIds.some((id) => ALLERGEN_NAME_PATTERNS[id].test(text))),
    ).toEqual([]);
  });
});
