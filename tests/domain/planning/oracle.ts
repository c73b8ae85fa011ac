import type { Food, PlannedMeal } from '@/lib/types';
import { TODAY } from '@tests/support/factories';
import {
  STARTER_ALLERGENS,
  STARTER_FOODS_BY_ID,
  STARTER_RECIPES_BY_ID,
} from '@tests/support/starterPlans';
import * as facts from './oracleFacts';
import { getStarterFood, type BabyScenario } from './scenarios';

const { DATES, listFoods } = facts;
const SINGLE_FOODS = [...STARTER_FOODS_BY_ID.values()].filter((food) => food.mealTypes.length > 0);
const FIRST_STEP_AMOUNTS = ['¼ tsp', '½ tsp', '1 tsp'];

/** One baby's meals, without the empty slots. */
export type Week = { scenario: BabyScenario; meals: PlannedMeal[]; isPremium: boolean };

/** Returns the descriptions whose condition is true. */
function listFailures(subject: string, conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).flatMap((name) => (conditions[name] ? `${subject}: ${name}` : []));
}

function formatMeal({ date, slot, recipeId, foodIds }: PlannedMeal): string {
  return `${date} ${slot} ${recipeId ?? ''} [${foodIds.join()}]`;
}

function listMealsOn({ meals }: Week, date: string): PlannedMeal[] {
  return meals.filter((meal) => meal.date === date);
}

function listDatesWith(week: Week, predicate: (food: Food) => boolean): string[] {
  return DATES.filter((date) => listFoods(listMealsOn(week, date)).some(predicate));
}

function listFishDates(week: Week): string[] {
  return listDatesWith(week, (food) => food.allergenIds.includes('fish'));
}

function getNewFoodAllowance(week: Week, date: string): number {
  const earlierFoods = listFoods(week.meals.filter((meal) => meal.date < date));
  const newFoods = listFoods(listMealsOn(week, date)).filter(
    (food) =>
      !food.isSeasoning && !facts.hasEaten(week.scenario, food) && !earlierFoods.includes(food),
  );
  return (facts.isInFirstWeeks(week.scenario, date) ? 1 : 2) - newFoods.length;
}

function checkFoods({ scenario }: Week, meal: PlannedMeal): string[] {
  const foods = listFoods([meal]);
  const isOrdinary = (food: Food) => food.id !== meal.allergenStep?.foodId;
  const servedIds = foods.map(({ id }) => id).concat(meal.dishId ?? []);
  return listFailures(formatMeal(meal), {
    'foodIds differ from what is served':
      servedIds.sort().join() !== [...meal.foodIds].sort().join(),
    'has a forbidden food': foods.some((food) => facts.isForbidden(scenario, food, meal.date)),
    'starts an allergen': foods
      .filter(isOrdinary)
      .some((food) => facts.listNewAllergenIds(scenario, food).length > 0),
    'has a food of the wrong texture': facts
      .listSingleFoods(meal)
      .filter(isOrdinary)
      .some((food) => facts.listServings(scenario, food, meal.date).length === 0),
    'has only toppings': foods.every((food) => food.isTopping || food.isSeasoning),
    'is an untried family dish before 9 months':
      meal.dishId !== null && facts.getMonths(scenario, meal.date) < 9,
    'has more than 2 sides': meal.sideFoodIds.length > 2,
    'is a daycare lunch': meal.slot === 'lunch' && facts.isDaycareDay(scenario, meal.date),
  });
}

function checkRecipe({ scenario, isPremium }: Week, meal: PlannedMeal): string[] {
  const recipe = STARTER_RECIPES_BY_ID.get(meal.recipeId ?? '');
  if (!recipe) return [];
  const stage = facts.getStage(scenario, meal.date);
  return listFailures(formatMeal(meal), {
    'is locked': recipe.premium && !isPremium,
    'is for a later stage': recipe.stage > stage,
    'has the wrong texture': !facts.fitsTexture(scenario, recipe.textures, meal.date),
    'is a purée for a toddler': stage === 4 && /purée/i.test(recipe.title),
    'has an unlisted substitution': meal.substitutions.some(({ replacedFoodId, foodId }) =>
      recipe.substitutions.every(
        (row) => row.replacedFoodId !== replacedFoodId || row.foodId !== foodId,
      ),
    ),
  });
}

function checkStep(week: Week, meal: PlannedMeal): string[] {
  if (!meal.allergenStep) return [];
  const { scenario, meals } = week;
  const { allergenId, foodId, dayNumber, amount } = meal.allergenStep;
  const food = getStarterFood(foodId);
  const isAnyInProgress = STARTER_ALLERGENS.some(
    ({ id }) =>
      scenario.allergenStates[id] === 'in_progress' && !facts.isAllergenBlocked(scenario, id),
  );
  const steps = meals.filter((other) => other.allergenStep);
  const isNewSpecies = food.isSpecies && !facts.listEatenSpeciesIds(scenario).includes(foodId);
  const exposureDays = scenario.loggedIds.flatMap((id, index) =>
    !isNewSpecies && facts.isExposure(getStarterFood(id), allergenId)
      ? Math.max(2, scenario.historyDayCount - index)
      : [],
  );
  const earlierDayCount =
    new Set(exposureDays).size + steps.filter(({ date }) => date < meal.date).length;
  const guideAmounts = STARTER_ALLERGENS.find(({ id }) => id === allergenId)?.stepAmounts.split(
    '\n',
  );
  const expectedAmount =
    FIRST_STEP_AMOUNTS[earlierDayCount] ?? guideAmounts?.[earlierDayCount] ?? guideAmounts?.at(-1);
  return listFailures(formatMeal(meal), {
    'is not the allergen in progress':
      scenario.allergenStates[allergenId] !== (isAnyInProgress ? 'in_progress' : 'introduced'),
    'introduces another allergen': facts.listNewAllergenIds(scenario, food).join() !== allergenId,
    'is a second introduction': steps.some((other) => other.allergenStep?.foodId !== foodId),
    'is not early in the day': meal.slot !== 'breakfast' && meal.slot !== 'lunch',
    'is on a daycare day': facts.isDaycareDay(scenario, meal.date),
    'is an ordinary dish': (meal.recipeId ?? meal.dishId) !== null,
    'has no carrier': meal.foodIds.length - meal.sideFoodIds.length < 2,
    'has the wrong day number': dayNumber !== earlierDayCount + 1,
    'has the wrong amount': amount !== expectedAmount,
    'is a second step on its day': steps.some(
      (other) => other !== meal && other.date === meal.date,
    ),
    'shares its day with an uneaten food': listFoods(listMealsOn(week, meal.date)).some(
      (other) => other !== food && !facts.hasEaten(scenario, other),
    ),
  });
}

function checkLeftover({ meals }: Week, meal: PlannedMeal): string[] {
  const dishId = meal.recipeId ?? meal.dishId;
  if (!dishId) return [];
  const recipe = STARTER_RECIPES_BY_ID.get(dishId);
  const servings = meals.filter((other) => (other.recipeId ?? other.dishId) === dishId);
  const ingredients = facts.listIngredients(meal);
  const isPerishable = ingredients
    .flatMap(facts.listWithSources)
    .some(
      (food) =>
        ['omnivore', 'pescatarian'].includes(food.diet) ||
        food.allergenIds.includes('egg') ||
        food.id === 'rice',
    );
  const maxDayCount = Math.min(recipe?.refrigeratorDays ?? 2, isPerishable ? 1 : 2);
  const dayCount = DATES.indexOf(meal.date) - DATES.indexOf(meal.cookingDate ?? '');
  const source = servings.find(
    ({ date, storage }) => date === meal.cookingDate && storage === 'none',
  );
  return listFailures(formatMeal(meal), {
    'is never cooked': !source || dayCount < 0,
    'differs from what was cooked':
      JSON.stringify(source?.substitutions) !== JSON.stringify(meal.substitutions),
    'has the wrong storage': (dayCount === 0) !== (meal.storage === 'none'),
    'is kept too long': meal.storage === 'refrigerator' && dayCount > maxDayCount,
    'does not freeze': meal.storage === 'freezer' && !recipe?.isFreezable,
    'appears more than 3 times': servings.length > 3,
  });
}

/** The parent cooks for all babies, so their cooking days count together. */
export function listHouseholdViolations(weeks: Week[]): string[] {
  const dates = weeks.flatMap(({ meals }) => meals.flatMap(({ cookingDate }) => cookingDate ?? []));
  const limits = weeks.map(({ scenario }) => scenario.settings.cookingDayCount ?? 4);
  return listFailures('the household', {
    'has too many cooking days': new Set(dates).size > Math.max(...limits),
  });
}

export function listThawDates({ meals }: Week): string[] {
  return DATES.filter((_, index) =>
    meals.some(({ date, storage }) => storage === 'freezer' && date === DATES[index + 1]),
  );
}

function canPlanStep(week: Week, date: string): boolean {
  const { scenario } = week;
  const hasStepFood = STARTER_ALLERGENS.some(
    ({ id, stepFoodIds }) =>
      scenario.allergenStates[id] === 'in_progress' &&
      stepFoodIds
        .map(getStarterFood)
        .some(
          (food) =>
            !facts.isForbidden(scenario, food, TODAY) &&
            facts.listNewAllergenIds(scenario, food).join() === id,
        ),
  );
  const isCarrier = (food: Food) => !food.isTopping && facts.hasEaten(scenario, food);
  return (
    hasStepFood &&
    !facts.isDaycareDay(scenario, date) &&
    listAvailableFoods(week, date, isCarrier).length > 0
  );
}

function listNutIds(foods: Food[]): string[] {
  const nuts = foods
    .filter((food) => facts.isExposure(food, 'treenut'))
    .flatMap(facts.listWithSources);
  return [...new Set(nuts.flatMap((food) => (food.isSpecies ? food.id : [])))];
}

/** Checks what a new plan must contain, which a planner could omit without breaking another rule. */
export function listOmissions(week: Week): string[] {
  const { scenario, meals } = week;
  const eatenNuts = SINGLE_FOODS.filter(
    (food) =>
      food.isSpecies &&
      facts.hasEaten(scenario, food) &&
      facts.isPermitted(scenario, food, TODAY) &&
      facts.listServings(scenario, food, TODAY).length > 0,
  );
  const nutSideCount = meals.filter(
    (meal) => listNutIds(facts.listSingleFoods(meal)).length > 0,
  ).length;
  return listFailures('the week', {
    'has no step of the allergen in progress':
      !meals.some((meal) => meal.allergenStep) && DATES.some((date) => canPlanStep(week, date)),
    'does not rotate nuts':
      nutSideCount > 1 &&
      listNutIds(listFoods(meals)).length === 1 &&
      listNutIds(eatenNuts).length > 1,
  });
}

/** Checks the rules that always hold. */
export function listViolations(week: Week): string[] {
  const { scenario, meals } = week;
  const cookingDates = new Set(meals.flatMap(({ cookingDate }) => cookingDate ?? []));
  return [
    ...[checkFoods, checkRecipe, checkStep, checkLeftover].flatMap((check) =>
      meals.flatMap((meal) => check(week, meal)),
    ),
    ...DATES.flatMap((date) =>
      listFailures(date, {
        'has too many new foods': getNewFoodAllowance(week, date) < 0,
        'has a snack in place of a meal':
          listMealsOn(week, date).filter(({ slot }) => slot.endsWith('snack')).length >
          facts.getExpectedSnackCount(scenario, date),
        'has too many meals':
          listMealsOn(week, date).length > facts.getExpectedMealCount(scenario, date),
      }),
    ),
    ...listFailures('the week', {
      'has too many cooking days': cookingDates.size > (scenario.settings.cookingDayCount ?? 4),
      'has fish on more than 3 days': listFishDates(week).length > 3,
    }),
  ];
}

/** Returns the foods that could be served by themselves on `date`, apart from the new-food limit. */
function listAvailableFoods(week: Week, date: string, predicate: (food: Food) => boolean): Food[] {
  const { scenario } = week;
  const isStepDay = listMealsOn(week, date).some((meal) => meal.allergenStep);
  const isFishAllowed = listFishDates(week).filter((other) => other !== date).length < 3;
  return SINGLE_FOODS.filter(predicate)
    .filter((food) => facts.isPermitted(scenario, food, date))
    .filter((food) => facts.listServings(scenario, food, date).length > 0)
    .filter((food) => !isStepDay || facts.hasEaten(scenario, food))
    .filter((food) => isFishAllowed || !food.allergenIds.includes('fish'));
}

function canAddSide(week: Week, date: string, predicate: (food: Food) => boolean): boolean {
  const isRequired = (food: Food) => facts.isIronRich(food) || food.allergenIds.length > 0;
  const isFull = (meal: PlannedMeal) =>
    meal.sideFoodIds.map(getStarterFood).filter(isRequired).length === 2;
  if (listMealsOn(week, date).every(isFull)) return false;
  const plannedFoods = listFoods(week.meals.filter((meal) => meal.date <= date));
  return listAvailableFoods(week, date, predicate).some(
    (food) =>
      facts.hasEaten(week.scenario, food) ||
      plannedFoods.includes(food) ||
      getNewFoodAllowance(week, date) > 0,
  );
}

/** Returns what the week lacks, and whether a permitted food or side could have supplied it. */
export function listGaps(week: Week): { name: string; isAvoidable: boolean }[] {
  const { scenario } = week;
  const ironDates = week.meals.filter(facts.hasIron).map(({ date }) => date);
  const gaps = [];
  for (const date of DATES) {
    const mealCount = listMealsOn(week, date).length;
    for (let count = mealCount; count < facts.getExpectedMealCount(scenario, date); count += 1) {
      const foods = listAvailableFoods(week, date, (food) => !food.isTopping);
      gaps.push({ name: `slot ${date}`, isAvoidable: foods.length > 0 });
    }
    if (mealCount > 0 && facts.getMonths(scenario, date) >= 6 && !ironDates.includes(date)) {
      const foods = listAvailableFoods(week, date, facts.isIronRich);
      gaps.push({ name: `iron ${date}`, isAvoidable: foods.length > 0 });
    }
  }
  for (const allergen of STARTER_ALLERGENS) {
    const { id } = allergen;
    const isDue =
      scenario.allergenStates[id] === 'introduced' &&
      !facts.isAllergenBlocked(scenario, id) &&
      facts.fitsDiet(scenario, allergen) &&
      facts.getMonths(scenario, TODAY) >= allergen.minAgeMonths;
    const hasAllergen = (food: Food) => facts.isExposure(food, id);
    const dates = listDatesWith(week, hasAllergen);
    if (!isDue || dates.length >= (id === 'shellfish' ? 1 : 2)) continue;
    const isAvoidable = DATES.some(
      (date) => !dates.includes(date) && canAddSide(week, date, hasAllergen),
    );
    gaps.push({ name: `allergen ${id}`, isAvoidable });
  }
  return gaps;
}
