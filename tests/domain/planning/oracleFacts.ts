import type { AllergenId, Food, PlannedMeal, Texture } from '@/lib/types';
import { TODAY } from '@tests/support/factories';
import { STARTER_RECIPES_BY_ID } from '@tests/support/starterPlans';
import { addDays, FAMILY_DISHES, getStarterFood, type BabyScenario } from './scenarios';

// The oracle imports no rule of the app: it derives every answer from the scenario and the content.

const DIETS = ['vegan', 'vegetarian', 'pescatarian', 'omnivore'];
const MIN_IRON_AMOUNTS: Record<string, number> = { g: 5, ml: 5, tsp: 1, tbsp: 1 / 3, '': 0.25 };
const SPECIES_ALLERGEN_IDS = ['treenut', 'fish', 'shellfish'];

/** By feeding style, for the stages 1 to 4. */
const TEXTURES: Record<string, string[]> = {
  puree: ['puree mashed', 'puree mashed', 'puree mashed mixed', 'mashed mixed finger'],
  blw: ['finger', 'finger', 'finger mixed', 'finger mixed'],
  mix: [...Array(3).fill('puree mashed mixed finger'), 'mashed mixed finger'],
};

export const DATES = Array.from({ length: 7 }, (_, index) => addDays(TODAY, index));

/** No date of the week is at the end of a month. */
export function getMonths({ baby }: BabyScenario, date: string): number {
  const [birth, day] = [new Date(baby.birthDate), new Date(date)];
  const yearCount = day.getUTCFullYear() - birth.getUTCFullYear();
  const monthCount = yearCount * 12 + day.getUTCMonth() - birth.getUTCMonth();
  return day.getUTCDate() < birth.getUTCDate() ? monthCount - 1 : monthCount;
}

export function getStage(scenario: BabyScenario, date: string) {
  const months = getMonths(scenario, date);
  return (1 + [7, 9, 12].filter((start) => months >= start).length) as 1 | 2 | 3 | 4;
}

export function isPlanExpected(scenario: BabyScenario): boolean {
  const { settings, loggedIds, reportedIds } = scenario;
  const months = getMonths(scenario, TODAY);
  if (months < 6) return settings.isReadinessConfirmed === true;
  return months < 9 || loggedIds.length + reportedIds.length > 0 || settings.isNewToSolids === true;
}

export function isInFirstWeeks(scenario: BabyScenario, date: string): boolean {
  if (getMonths(scenario, date) >= 9 || scenario.reportedIds.length > 0) return false;
  return scenario.loggedIds.length === 0 || date < addDays(TODAY, 14 - scenario.historyDayCount);
}

export function isDaycareDay({ settings }: BabyScenario, date: string): boolean {
  return settings.daycareWeekdays?.includes(new Date(date).getUTCDay()) ?? false;
}

export function getExpectedMealCount(scenario: BabyScenario, date: string): number {
  const months = getMonths(scenario, date);
  let count = isInFirstWeeks(scenario, date) ? 1 : 2;
  if (months >= 9) count = months >= 12 ? 5 : 3;
  count = months < 6 ? 1 : (scenario.settings.mealCount ?? count);
  return count - Number(isDaycareDay(scenario, date));
}

export function getExpectedSnackCount(scenario: BabyScenario, date: string): number {
  const mainMealCount = isDaycareDay(scenario, date) ? 2 : 3;
  return Math.max(0, getExpectedMealCount(scenario, date) - mainMealCount);
}

export function hasEaten({ loggedIds, reportedIds }: BabyScenario, food: Food): boolean {
  return loggedIds.includes(food.id) || reportedIds.includes(food.id);
}

/** Two foods can list each other as a source. */
export function listWithSources(food: Food): Food[] {
  const foods = new Set([food]);
  for (const { sourceFoodIds } of foods) {
    for (const id of sourceFoodIds) foods.add(getStarterFood(id));
  }
  return [...foods];
}

export function isAllergenBlocked(scenario: BabyScenario, allergenId: AllergenId): boolean {
  const { baby, allergenStates, reaction } = scenario;
  return (
    baby.knownAllergenIds.includes(allergenId) ||
    allergenStates[allergenId] === 'paused' ||
    (reaction !== null && getStarterFood(reaction.foodId).allergenIds.includes(allergenId))
  );
}

export function fitsDiet({ baby }: BabyScenario, { diet }: Pick<Food, 'diet'>): boolean {
  return DIETS.indexOf(diet) <= DIETS.indexOf(baby.diet);
}

export function isExposure(food: Food, allergenId: AllergenId): boolean {
  return food.allergenIds.includes(allergenId) && !food.isLowInAllergenProtein;
}

function hasPeanutRisk({ baby, allergenStates, loggedIds, reaction }: BabyScenario): boolean {
  const isTolerated =
    allergenStates.peanut === 'introduced' ||
    loggedIds.some((foodId) => isExposure(getStarterFood(foodId), 'peanut'));
  const hasEggReaction =
    reaction?.severity === 'moderate' &&
    getStarterFood(reaction.foodId).allergenIds.includes('egg');
  const isAtRisk = baby.eczemaSeverity === 'severe' || baby.knownAllergenIds.includes('egg');
  return !isTolerated && (isAtRisk || hasEggReaction);
}

/** The baby cannot have the food, or should see the doctor first. */
export function isForbidden(scenario: BabyScenario, food: Food, date: string): boolean {
  const { avoidedIds, reaction } = scenario;
  return (
    food.minAgeMonths > getMonths(scenario, date) ||
    !fitsDiet(scenario, food) ||
    food.allergenIds.some((allergenId) => isAllergenBlocked(scenario, allergenId)) ||
    (food.allergenIds.includes('peanut') && hasPeanutRisk(scenario)) ||
    listWithSources(food).some(({ id }) => avoidedIds.includes(id) || id === reaction?.foodId)
  );
}

export function listEatenSpeciesIds({ loggedIds }: BabyScenario): string[] {
  return loggedIds
    .map(getStarterFood)
    .flatMap((food) => (food.isLowInAllergenProtein ? [] : listWithSources(food)))
    .flatMap((food) => (food.isSpecies ? food.id : []));
}

/** Returns the food's allergens that are not introduced, or of which it is a new species. */
export function listNewAllergenIds(scenario: BabyScenario, food: Food): AllergenId[] {
  return food.allergenIds.filter((allergenId) => {
    if (scenario.allergenStates[allergenId] !== 'introduced') return true;
    if (!SPECIES_ALLERGEN_IDS.includes(allergenId) || hasEaten(scenario, food)) return false;
    const species = listWithSources(food).filter(
      (source) => source.isSpecies && source.allergenIds.includes(allergenId),
    );
    const eatenIds = listEatenSpeciesIds(scenario);
    return species.length === 0 || species.some(({ id }) => !eatenIds.includes(id));
  });
}

export function fitsTexture(scenario: BabyScenario, textures: Texture[], date: string): boolean {
  if (getMonths(scenario, date) < 6) return textures.includes('puree');
  const permitted = TEXTURES[scenario.baby.feedingStyle]?.[getStage(scenario, date) - 1];
  return textures.some((texture) => permitted?.includes(texture));
}

export function listServings(scenario: BabyScenario, food: Food, date: string) {
  return food.servingByStage[getStage(scenario, date)]
    .filter(({ texture }) => food.isTopping || fitsTexture(scenario, [texture], date))
    .filter(({ foodIds }) =>
      foodIds.every((id) => isPermitted(scenario, getStarterFood(id), date)),
    );
}

export function isPermitted(scenario: BabyScenario, food: Food, date: string): boolean {
  return !isForbidden(scenario, food, date) && listNewAllergenIds(scenario, food).length === 0;
}

function listIngredientRows({ recipeId, substitutions }: PlannedMeal) {
  const recipe = STARTER_RECIPES_BY_ID.get(recipeId ?? '');
  if (!recipe) return [];
  const substitutes = recipe.substitutions.filter((row) =>
    substitutions.some(
      ({ replacedFoodId, foodId }) =>
        row.replacedFoodId === replacedFoodId && row.foodId === foodId,
    ),
  );
  return recipe.ingredients.map(
    (row) => substitutes.find(({ replacedFoodId }) => replacedFoodId === row.foodId) ?? row,
  );
}

/** Reads the ingredients from the recipe or dish, and not from the meal's `foodIds`. */
export function listIngredients(meal: PlannedMeal): Food[] {
  if (meal.dishId) return (FAMILY_DISHES[meal.dishId] ?? []).map(getStarterFood);
  return listIngredientRows(meal).flatMap(({ foodId }) => (foodId ? getStarterFood(foodId) : []));
}

export function listSingleFoods(meal: PlannedMeal): Food[] {
  return ((meal.recipeId ?? meal.dishId) ? meal.sideFoodIds : meal.foodIds).map(getStarterFood);
}

export function listFoods(meals: PlannedMeal[]): Food[] {
  return [
    ...new Set(meals.flatMap((meal) => [...listIngredients(meal), ...listSingleFoods(meal)])),
  ];
}

export function isIronRich(food: Food): boolean {
  return food.isIronRich && !food.isSeasoning;
}

/** A baby's portion of a family recipe is a third of an adult's. */
export function hasIron(meal: PlannedMeal): boolean {
  const recipe = STARTER_RECIPES_BY_ID.get(meal.recipeId ?? '');
  if (!recipe) return listFoods([meal]).some(isIronRich);
  const portionCount = recipe.baseServings * (recipe.audience === 'family' ? 3 : 1);
  const mainFoods = listIngredientRows(meal)
    .filter(({ qty, unit }) => qty >= portionCount * (MIN_IRON_AMOUNTS[unit] ?? 0))
    .flatMap(({ foodId }) => (foodId ? getStarterFood(foodId) : []));
  return [...mainFoods, ...listSingleFoods(meal)].some(isIronRich);
}
