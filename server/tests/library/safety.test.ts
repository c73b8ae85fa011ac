import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listFoodIds } from '../../src/content/computedFields.js';
import type { FoodInput } from '../../src/content/schemas.js';
import { STAGE_AGE_RANGES } from '../../src/content/stages.js';
import { getStarterFood, listStarterFoods } from '../support/starterFoods.js';

const { recipes } = starterLibrary;

/** The cuts that leave no firm piece, whatever the food. */
const SOFT_CUTS =
  'puree spoon_tip mash minced minced_spoonful thin_spread drizzle sprinkle patty stirred_in blended_in narrow_spread log bar';

function listServings(food: FoodInput): FoodInput['servingByStage'][1] {
  return Object.values(food.servingByStage).flat();
}

describe.each([
  ['botulism', 12, 'honey graham-crackers granola'],
  ['drinks that displace breast milk or formula', 12, 'milk-drink soy-milk fruit-juice'],
  ['salt', 12, 'salt ham bacon hot-dog soy-sauce'],
  ['added sugar', 24, 'added-sugar maple-syrup sweetened-yogurt chocolate cake cookies jam kheer'],
  ['caffeine', 24, 'caffeinated-drinks'],
  ['mercury', 37, 'swordfish king-mackerel marlin shark fresh-tuna'],
  ['infection from raw food', 37, 'raw-milk-cheese raw-sprouts smoked-salmon'],
  ['choking with no safe form', 48, 'popcorn marshmallow hard-candy mochi pretzels potato-chips'],
  ['choking on whole nuts', 60, 'whole-nuts'],
  ['arsenic', 60, 'rice-drink'],
])('the age limit for %s, %i months,', (_, minAgeMonths, foodIds) => {
  it.each(listStarterFoods(foodIds))('applies to $id', (food) => {
    expect(food.minAgeMonths).toBeGreaterThanOrEqual(minAgeMonths);
  });
});

it.each(listStarterFoods('egg peanut-butter yogurt whole-milk cheddar tahini tofu salmon shrimp'))(
  'does not delay $id past 6 months',
  (food) => {
    expect(food.minAgeMonths).toBe(6);
  },
);

it.each(['bigeye tuna', 'king mackerel', 'marlin', 'orange roughy', 'shark', 'tilefish'])(
  'finds %s only as a food to avoid',
  (fishName) => {
    const matches = starterLibrary.foods.filter(({ name, aliases }) =>
      [name, ...aliases].some((text) => text.toLowerCase().includes(fishName)),
    );

    expect(matches.map(({ minAgeMonths }) => minAgeMonths > 36)).toEqual([true]);
  },
);

describe.each([
  {
    hazard: 'round fruit',
    foodIds: 'grape cherry-tomato cherry blueberry olives',
    safeCuts: 'quartered peeled_quarters flattened diced dusted_spear',
    preparation: /quarter|flat|squash|crush|mash|minc|blend|pit/i,
  },
  {
    hazard: 'hard produce',
    foodIds: 'apple carrot celery',
    safeCuts: 'wedge spear diced grated thin_slice',
    preparation: /cook|steam|simmer|boil|bake|roast|poach/i,
  },
  {
    hazard: 'kernels and beans',
    foodIds: 'corn peas chickpeas edamame black-beans kidney-beans white-beans',
    safeCuts: 'flattened narrow_strip filled_strip',
    preparation: /mash|purée|blend|process|flat|squash|crush/i,
  },
  {
    hazard: 'dried fruit',
    foodIds: 'raisins date',
    safeCuts: '',
    preparation: /minc|blend|purée/i,
  },
  {
    hazard: 'nuts and nut butters',
    foodIds:
      'almond cashew hazelnut pecan pistachio walnut pine-nut macadamia brazil-nut peanut-butter',
    safeCuts: 'dusted_spear dusted_wedge dusted_slice dusted_pieces coated_spear coated_pieces',
    preparation: /grind|ground|powder|flour|thin|smooth/i,
  },
  { hazard: 'sausage', foodIds: 'hot-dog', safeCuts: 'narrow_strip', preparation: /lengthwise/i },
  {
    hazard: 'firm cheese',
    foodIds: 'cheddar gruyere mozzarella',
    safeCuts: 'grated shredded narrow_strip',
    preparation: /grat|shred|narrow|threads/i,
  },
  { hazard: 'shrimp', foodIds: 'shrimp', safeCuts: '', preparation: /minc|blend|purée/i },
])('the choking hazard of $hazard', ({ foodIds, safeCuts, preparation }) => {
  const foods = listStarterFoods(foodIds);

  it.each(foods)('is absent from every cut picture of $id', (food) => {
    const allowedCuts = `${SOFT_CUTS} ${safeCuts}`.split(' ');

    expect(listServings(food).filter(({ cut }) => !allowedCuts.includes(cut))).toEqual([]);
  });

  it.each(foods)('still has its precaution for a toddler in $id', (food) => {
    const texts = [food.chokingNote, ...food.servingByStage[4].map(({ text }) => text)];

    expect(texts.join('\n')).toMatch(preparation);
  });

  it.each(foods)('is removed in every recipe with $id', (food) => {
    const unsafeRecipes = recipes
      .filter((recipe) => listFoodIds(recipe).includes(food.id))
      .filter(({ ingredients, steps, servingNoteByStage }) => {
        const ingredient = ingredients.find(({ foodId }) => foodId === food.id);
        return !preparation.test([ingredient?.name, ...steps, servingNoteByStage[4]].join('\n'));
      });

    expect(unsafeRecipes.map(({ id }) => id)).toEqual([]);
  });
});

it.each(listStarterFoods('salmon cod haddock sole tilapia trout sardines atlantic-mackerel'))(
  'warns of bones in $id',
  (food) => {
    expect(food.chokingNote).toMatch(/bone/i);
  },
);

describe('starter recipes', () => {
  it('use only foods and substitutes that suit the first month of their stage, or 6 months in stage 1', () => {
    const unsuitableRecipes = recipes.filter((recipe) => {
      const ageMonths = Math.max(STAGE_AGE_RANGES[recipe.stage].firstMonth, 6);
      const ingredients = [...recipe.ingredients, ...recipe.substitutions];
      return listFoodIds({ ingredients }).some((id) => getStarterFood(id).minAgeMonths > ageMonths);
    });

    expect(unsuitableRecipes.map(({ id }) => id)).toEqual([]);
  });

  it('add no salt, sugar, honey or stock cube', () => {
    const names = recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name));

    expect(names.filter((name) => /^(salt|sugar|honey)\b|stock cube/i.test(name))).toEqual([]);
  });

  it('give every temperature in °F and °C', () => {
    const steps = recipes.flatMap((recipe) => recipe.steps);

    expect(steps.filter((step) => step.includes('°F') !== step.includes('°C'))).toEqual([]);
  });
});
