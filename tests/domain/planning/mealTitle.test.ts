import { summarizeMeal } from '@/domain/planning/mealSummary';
import { buildBaby, buildRecipe, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { buildEater, loadContext } from './planHelpers';

it.each<[string, string[], string[]]>([
  ['Toast with crushed blueberries', ['blueberry', 'bread'], []],
  ['Oatmeal with strawberries and peanut butter', ['oats', 'strawberry'], ['peanut-butter']],
  ['Pasta with chickpeas and tomato', ['chickpeas', 'tomato', 'pasta'], []],
  ['Chicken with corn and rice', ['chicken', 'corn', 'rice'], []],
  ['Rice with black beans and egg', ['black-beans', 'rice'], ['egg']],
  ['Banana and avocado', ['banana', 'avocado'], []],
  ['Hummus', ['hummus'], []],
])('titles a plate "%s"', async (expected, mainFoodIds, sideFoodIds) => {
  const meal = buildPlannedMeal({ foodIds: [...mainFoodIds, ...sideFoodIds], sideFoodIds });

  expect(summarizeMeal(await loadContext(buildEater()), meal).title).toBe(expected);
});

it.each([
  ['Green lentil fingers with broccoli', 'blw', 'green-lentils'],
  ['Green lentils with broccoli', 'puree', 'green-lentils'],
  ['Bread with broccoli', 'puree', 'bread'],
] as const)('titles a first meal "%s" for the style %s', async (expected, feedingStyle, foodId) => {
  const context = await loadContext({
    babies: [buildBaby({ birthDate: '2026-07-09', feedingStyle })],
  });
  const meal = buildPlannedMeal({ foodIds: ['broccoli', foodId] });

  expect(summarizeMeal(context, meal).title).toBe(expected);
});

it.each([
  ['Oats with pear, and tahini on top', 'tahini'],
  ['Oats with pear, and yogurt on the side', 'yogurt'],
])('titles a recipe and its side "%s"', async (expected, sideId) => {
  const recipe = buildRecipe({ title: 'Oats with pear' });
  const context = {
    ...(await loadContext(buildEater())),
    recipesById: new Map([[recipe.id, recipe]]),
  };
  const meal = buildPlannedMeal({
    recipeId: recipe.id,
    cookingDate: TODAY,
    foodIds: ['oats', sideId],
    sideFoodIds: [sideId],
  });

  expect(summarizeMeal(context, meal).title).toBe(expected);
});
