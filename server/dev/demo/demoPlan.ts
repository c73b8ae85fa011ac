import { starterRecipes } from '../../content/recipes/index.js';
import type { PlannedMeal } from '../../src/plannedMeals/schemas.js';
import { getDemoDate, TODAY_INDEX } from './calendar.js';
import { DEMO_DISH_FOOD_IDS, DEMO_DISH_ID } from './demoDish.js';

const FIRST_DAY_INDEX = TODAY_INDEX - 1;
const SLOTS = ['breakfast', 'lunch', 'dinner'] as const;

type MenuEntry = Partial<
  Pick<PlannedMeal, 'recipeId' | 'dishId' | 'foodIds' | 'sideFoodIds' | 'storage' | 'allergenStep'>
> & {
  /** For a leftover: the index in MENU of the day on which it is cooked. */
  cookingIndex?: number;
};

const DAL = { dishId: DEMO_DISH_ID, foodIds: DEMO_DISH_FOOD_IDS };
const PORRIDGE = { recipeId: 'pear-blueberry-porridge' };
const PANCAKES = { recipeId: 'little-banana-pancakes' };
const CHICKEN_MASH = { recipeId: 'chicken-sweet-potato-mash' };
const MACARONI = { recipeId: 'butternut-mac-and-cheese' };

function createFishStep(dayNumber: number, amount: string, carrierId: string): MenuEntry {
  return {
    foodIds: ['salmon', carrierId],
    allergenStep: { allergenId: 'fish', foodId: 'salmon', dayNumber, amount },
  };
}

/** Starts yesterday. The first four meals are those of the demo logs. */
const MENU: Record<(typeof SLOTS)[number], MenuEntry>[] = [
  {
    breakfast: { foodIds: ['bread', 'peach'] },
    lunch: { foodIds: ['ground-beef', 'avocado'] },
    dinner: DAL,
  },
  {
    breakfast: { foodIds: ['oats', 'mango'] },
    lunch: createFishStep(2, '½ tsp', 'avocado'),
    dinner: { ...DAL, cookingIndex: 0, storage: 'refrigerator' },
  },
  {
    breakfast: { ...PANCAKES, sideFoodIds: ['yogurt'] },
    lunch: { recipeId: 'peanut-raspberry-toast' },
    dinner: { ...CHICKEN_MASH, sideFoodIds: ['cauliflower'] },
  },
  {
    breakfast: PORRIDGE,
    lunch: createFishStep(3, '1 tsp', 'peas'),
    dinner: { foodIds: ['pasta', 'ground-beef', 'broccoli'] },
  },
  {
    breakfast: { ...PORRIDGE, cookingIndex: 3, storage: 'refrigerator' },
    lunch: { foodIds: ['egg', 'zucchini'] },
    dinner: MACARONI,
  },
  {
    breakfast: { foodIds: ['banana', 'oats'], sideFoodIds: ['peanut-butter'] },
    lunch: { ...MACARONI, cookingIndex: 4, storage: 'refrigerator' },
    dinner: { foodIds: ['ground-beef', 'potato', 'spinach'] },
  },
  {
    breakfast: { ...PANCAKES, sideFoodIds: ['plum'], cookingIndex: 2, storage: 'freezer' },
    lunch: { ...CHICKEN_MASH, cookingIndex: 2, storage: 'freezer' },
    dinner: { foodIds: ['pumpkin', 'quinoa', 'red-lentils'] },
  },
];

function listRecipeFoodIds(recipeId: string): string[] {
  const recipe = starterRecipes.find(({ id }) => id === recipeId);
  if (!recipe) throw new Error(`recipeId must be a starter recipe, received ${recipeId}`);
  return recipe.ingredients.flatMap(({ foodId }) => foodId ?? []);
}

export function buildDemoPlan(babyId: string, now: Date): PlannedMeal[] {
  return MENU.flatMap((day, index) =>
    SLOTS.map((slot): PlannedMeal => {
      const { cookingIndex = index, ...entry } = day[slot];
      const { recipeId = null, dishId = null, foodIds = [], sideFoodIds = [] } = entry;
      const mainFoodIds = recipeId === null ? foodIds : listRecipeFoodIds(recipeId);
      return {
        babyId,
        date: getDemoDate(now, FIRST_DAY_INDEX + index),
        slot,
        recipeId,
        dishId,
        foodIds: [...new Set([...mainFoodIds, ...sideFoodIds])],
        sideFoodIds,
        substitutions: [],
        cookingDate: (recipeId ?? dishId) ? getDemoDate(now, FIRST_DAY_INDEX + cookingIndex) : null,
        storage: entry.storage ?? 'none',
        allergenStep: entry.allergenStep ?? null,
        isChosen: false,
        updatedAt: now.toISOString(),
        deleted: false,
      };
    }),
  );
}
