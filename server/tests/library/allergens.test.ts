import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listFoodIds } from '../../src/content/computedFields.js';
import { allergenIdSchema, type AllergenId } from '../../src/content/vocabulary.js';
import { getStarterFood, listStarterFoods } from '../support/starterFoods.js';

const SOURCE_FOOD_IDS: Record<AllergenId, string> = {
  egg: 'egg egg-noodles mayonnaise pancake',
  peanut: 'peanut-butter peanut-puffs whole-nuts',
  milk: 'butter ghee creme-fraiche goat-cheese yogurt kefir pesto pancake chocolate',
  wheat: `couscous semolina bulgur pasta breadcrumbs bread baguette pita flour-tortilla wheat-flour
    infant-wheat-cereal egg-noodles soy-sauce pancake fish-sticks`,
  sesame: 'tahini hummus sesame-oil',
  treenut: 'almond cashew hazelnut pecan pine-nut pistachio walnut pesto whole-nuts',
  soy: 'tofu edamame tempeh soy-sauce soy-milk soy-yogurt',
  fish: `salmon cod haddock pollock sole tilapia trout sardines atlantic-mackerel canned-light-tuna
    albacore-tuna smoked-salmon swordfish fish-sticks`,
  shellfish: 'shrimp crab mussels scallops',
};

/** Words in a recipe that imply the allergen. */
const SOURCE_PATTERNS: Record<AllergenId, RegExp> = {
  egg: /\b(eggs?|yolks?|mayonnaise)\b/i,
  peanut: /\bpeanuts?\b/i,
  milk: /\b(butter|ghee|cheese|yogurt|milk|crème|cheddar|gruyère|parmesan|ricotta|paneer)\b/i,
  wheat: /\b(wheat|couscous|semolina|bulgur|pasta|breadcrumbs|bread|pita)\b/i,
  sesame: /\b(sesame|tahini|hummus)\b/i,
  treenut: /\b(almond|cashew|hazelnut|pecan|pine nut|pistachio|walnut)s?\b/i,
  soy: /\b(soy|tofu|edamame|tempeh|miso)\b/i,
  fish: /\b(salmon|cod|haddock|sole|tilapia|trout|sardines?|mackerel|tuna|anchov\w+)\b/i,
  shellfish: /\b(shrimp|crab|mussels?|scallops?)\b/i,
};

/** Phrases that contain a source's name but add none of it. */
const HARMLESS_PATTERNS = [
  /(?<=(peanut|nut|almond|cashew|seed) )butter|butter(?= lettuce)/gi,
  /(?<=(coconut|breast|soy) )(milk|yogurt)/gi,
  /egg-free|egg allergy|without wheat, milk or soy/gi,
];

function removeHarmlessPhrases(text: string): string {
  return HARMLESS_PATTERNS.reduce((result, pattern) => result.replace(pattern, ''), text);
}

describe.each(allergenIdSchema.options)('%s', (allergenId) => {
  it.each(listStarterFoods(SOURCE_FOOD_IDS[allergenId]))('is tagged on $id', (food) => {
    expect(food.allergenIds).toContain(allergenId);
  });

  it('is tagged on every recipe whose ingredients or steps name a source of it', () => {
    const recipesWithSource = starterLibrary.recipes.filter(({ ingredients, steps }) => {
      const text = [...ingredients.map(({ name }) => name), ...steps].join('\n');
      return SOURCE_PATTERNS[allergenId].test(removeHarmlessPhrases(text));
    });
    const untaggedRecipes = recipesWithSource.filter((recipe) =>
      listFoodIds(recipe).every((id) => !getStarterFood(id).allergenIds.includes(allergenId)),
    );

    expect(recipesWithSource).not.toEqual([]);
    expect(untaggedRecipes.map(({ id }) => id)).toEqual([]);
  });
});

it.each(
  listStarterFoods(`coconut coconut-milk nutmeg butternut-squash eggplant buckwheat quinoa rice corn
    millet oats barley chickpeas sunflower-seed-butter`),
)('$id has none of the nine allergens', (food) => {
  expect(food.allergenIds).toEqual([]);
});

it('tags every dairy food with milk, or with soy for a substitute', () => {
  const untaggedFoods = starterLibrary.foods
    .filter(({ group }) => group === 'dairy')
    .filter(({ allergenIds }) => !allergenIds.includes('milk') && !allergenIds.includes('soy'));

  expect(untaggedFoods).toEqual([]);
});

it.each([
  ['egg', 'vegan'],
  ['milk', 'vegan'],
  ['fish', 'vegan'],
  ['fish', 'vegetarian'],
  ['shellfish', 'vegan'],
  ['shellfish', 'vegetarian'],
] as const)('calls no food with %s %s', (allergenId, diet) => {
  const foods = starterLibrary.foods.filter((food) => food.allergenIds.includes(allergenId));

  expect(foods.map((food) => food.diet)).not.toContain(diet);
});
