import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listRecipeTexts, listUnlinkedFoodIds } from '../support/recipeTexts.js';

it('detects a food that is not an ingredient', () => {
  const ingredient = {
    name: 'Black beans',
    qty: 70,
    unit: 'g',
    gramsPerCup: 170,
    foodId: 'black-beans',
  };
  const text = 'Mash the beans with the butter and serve on toast.';

  expect(listUnlinkedFoodIds({ title: 'Bean mash', ingredients: [ingredient] }, text)).toEqual([
    'butter',
    'bread',
  ]);
});

it.each(starterLibrary.recipes)('$id names only its ingredients in steps and notes', (recipe) => {
  const missingLinks = listRecipeTexts(recipe).flatMap((text) =>
    listUnlinkedFoodIds(recipe, text).map((foodId) => `${foodId} in "${text}"`),
  );

  expect(missingLinks).toEqual([]);
});
