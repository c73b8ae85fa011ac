import {
  EMPTY_RECIPE_FILTER,
  filterRecipes,
  type RecipeFilter,
} from '@/domain/recipes/recipeFilter';
import type { Recipe } from '@/lib/types';
import { getRecipeCatalog } from '@/services/recipeService';
import { BABY_ID, buildFood, buildRecipe, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const foods = [
  buildFood({ id: 'bread', name: 'Bread', aliases: ['dinner roll'], isIronRich: false }),
  buildFood({ id: 'lentils', name: 'Lentils', isIronRich: true }),
  buildFood({ id: 'egg', name: 'Egg', isIronRich: true }),
];

function buildRecipeOf(
  id: string,
  foodId: string,
  qty: number,
  unit: string,
  overrides: Partial<Recipe>,
) {
  const ingredients = [{ name: foodId, qty, unit, gramsPerCup: null, foodId }];
  return buildRecipe({
    id,
    title: id,
    ingredients,
    foodIds: [foodId],
    featuredFoodIds: [],
    ...overrides,
  });
}

const recipes = [
  buildRecipeOf('dal', 'lentils', 60, 'g', { mealTypes: ['lunch', 'dinner'], isFreezable: true }),
  buildRecipeOf('muffins', 'egg', 1, '', {
    mealTypes: ['snack'],
    textures: ['finger'],
    baseServings: 8,
    isFreezable: true,
  }),
  buildRecipeOf('omelet', 'egg', 1, '', { mealTypes: ['lunch'], textures: ['finger'] }),
  buildRecipeOf('sandwich', 'bread', 1, '', { mealTypes: ['breakfast'], needsCooking: false }),
];

async function listIds(query: string, overrides: Partial<RecipeFilter> = {}, library = recipes) {
  const session = await createSeededSession({ foods, recipes: library });
  const catalog = await getRecipeCatalog(session, BABY_ID, NOW);
  if (!catalog) throw new Error('The session has no recipes');
  return filterRecipes(catalog.index, { ...EMPTY_RECIPE_FILTER, ...overrides }, query)
    .map(({ recipe }) => recipe.id)
    .sort();
}

it.each([
  ['lunch', ['dal', 'omelet']],
  ['lun', ['dal', 'omelet']],
  [' Snacks? ', ['muffins']],
  ['dinner', ['dal']],
  ['supper ideas', ['dal']],
  ['finger food', ['muffins', 'omelet']],
  ['finger-foods for lunch', ['omelet']],
  ['lunch with lentils', ['dal']],
  ['egg snack', ['muffins']],
  ['lentls lunch', ['dal']],
  ['brekfast', ['sandwich']],
  ['lentil breakfast', []],
  ['iron-rich', ['dal', 'omelet']],
  ['freezer snacks', ['muffins']],
  ['No-cook', ['sandwich']],
])('finds %j', async (query, expectedIds) => {
  expect(await listIds(query)).toEqual(expectedIds);
});

it.each<[Partial<RecipeFilter>, string[]]>([
  [{ mealType: 'lunch' }, ['dal', 'omelet']],
  [{ features: ['freezable'] }, ['dal', 'muffins']],
  [{ features: ['noCooking'] }, ['sandwich']],
  [{ features: ['ironRich'] }, ['dal', 'omelet']],
  [{ features: ['ironRich', 'freezable'] }, ['dal']],
])('filters by %j', async (filter, expectedIds) => {
  expect(await listIds('', filter)).toEqual(expectedIds);
});

it('counts a preview without amounts as iron-rich by its main ingredients', async () => {
  const previews = [
    buildRecipe({ id: 'cake', ingredients: null, foodIds: ['egg'], featuredFoodIds: [] }),
    buildRecipe({ id: 'frittata', ingredients: null, foodIds: ['egg'], featuredFoodIds: ['egg'] }),
  ];

  expect(await listIds('', { features: ['ironRich'] }, previews)).toEqual(['frittata']);
});
