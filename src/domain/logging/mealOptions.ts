import { normalizeText } from '@shared/words';
import { hasReaction } from '@/domain/reactions/reactions';
import type { Baby, CustomFood, Recipe } from '@/lib/types';
import { mapFirstMatches, removeDuplicates, sortByKeys } from '@/utils/collections';
import { listExactMatches, type SearchIndex } from '@/utils/search';
import { EARLIEST_SOLIDS_MONTHS } from '@/domain/babies/age';
import {
  addCustomFoods,
  getFood,
  isSelectableFood,
  listCustomFoods,
  listSelectableFoods,
  type Catalog,
  type FoodSummary,
} from '@/domain/foods/catalog';
import { findCustomFoodByName } from '@/domain/foods/customFood';
import { isFoodTried, listTriedFoods } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { searchFoodIndex, type SearchResults } from '@/domain/foods/foodSearch';
import type { MealDraft } from './mealDraft';
import type { Meal } from './meals';
import { listMealShortcuts, type MealShortcut } from './mealShortcuts';
import {
  getFoodVerdict,
  getVerdict,
  isRecommendable,
  listFirstTastes,
  omitUnknownIngredients,
  type Verdict,
} from '@/domain/foods/verdict';
import { VERDICT_LEVELS } from '@/domain/foods/verdictReasons';

const SHORTCUT_FOOD_COUNT = 12;

/** What the Log sheet offers. Search and warnings read it synchronously, with no query. */
export type MealOptions = {
  catalog: Catalog;
  recipes: Recipe[];
  mealShortcuts: MealShortcut[];
  foodIndex: SearchIndex<FoodSummary>;
  /** Recently offered foods, followed by common first foods while the history is short. */
  shortcutFoods: FoodSummary[];
  /** One for each baby of the household. */
  profiles: FeedingProfile[];
};

export type FoodSearchResults = SearchResults<FoodSummary> & {
  /** The name for the "Add" row, or null when the query is blank or names a known single food. */
  newFoodName: string | null;
};

/** `food` is null for a warning about the meal as a whole. */
type MealWarning = { baby: Baby; food: FoodSummary | null; verdict: Verdict };

export function buildMealOptions(
  activeProfile: FeedingProfile,
  profiles: FeedingProfile[],
  recipes: Recipe[],
  recentMeals: Meal[],
): MealOptions {
  const { catalog } = activeProfile;
  return {
    catalog,
    recipes,
    mealShortcuts: listMealShortcuts(activeProfile, recipes, recentMeals),
    foodIndex: buildFoodIndex(catalog),
    shortcutFoods: listShortcutFoods(activeProfile),
    profiles,
  };
}

/** Makes the foods that are not stored yet known to the chips and the warnings. */
export function addNewFoods(options: MealOptions, newFoods: CustomFood[]): MealOptions {
  if (newFoods.length === 0) return options;
  const catalog = addCustomFoods(options.catalog, newFoods);
  return {
    ...options,
    catalog,
    profiles: options.profiles.map((profile) => ({ ...profile, catalog })),
  };
}

/** A custom food that is archived or not stored yet is found by its whole name only. */
export function searchFoods(options: MealOptions, query: string): FoodSearchResults {
  const { catalog, foodIndex } = options;
  const results = searchFoodIndex(foodIndex, query, (food) => food.allergenIds);
  const matches = rankFamiliarFoods(options, results.matches, query);
  const customFood = findCustomFoodByName(listCustomFoods(catalog), query);
  if (customFood) {
    const otherMatches = matches.filter(({ id }) => id !== customFood.id);
    return {
      matches: [getFood(catalog, customFood.id), ...otherMatches],
      nearMatches: [],
      newFoodName: null,
    };
  }
  return { ...results, matches, newFoodName: getNewFoodName(catalog, foodIndex, query.trim()) };
}

/** The sheet shows few matches, so an unfinished name leads to tried foods, then common ones. */
function rankFamiliarFoods(
  { foodIndex, profiles }: MealOptions,
  matches: FoodSummary[],
  query: string,
): FoodSummary[] {
  const exactMatches = listExactMatches(foodIndex, query);
  const namePrefix = normalizeText(query);
  return sortByKeys(matches, (food) => {
    if (exactMatches.includes(food)) return [0];
    if (!normalizeText(food.name).startsWith(namePrefix)) return [2];
    const isTried = profiles.some((profile) => isFoodTried(profile, food.id));
    return [1, Number(!isTried), Number(!food.isCommon)];
  });
}

/** A family's pizza can have other allergens than the library's, so it gets a name of its own. */
function getNewFoodName(
  catalog: Catalog,
  foodIndex: SearchIndex<FoodSummary>,
  query: string,
): string | null {
  if (normalizeText(query) === '') return null;
  const namedFoods = listExactMatches(foodIndex, query);
  if (namedFoods.length === 0) return query;

  const name = `Our ${query.toLowerCase()}`;
  const isDish = namedFoods.every(
    (food) => food.sourceFoodIds.length > 1 && !food.isSeasoning && !food.custom,
  );
  return isDish && !findCustomFoodByName(listCustomFoods(catalog), name) ? name : null;
}

/**
 * Warnings never block saving, because an accident must be recorded. A suspect of the edited meal's
 * own reaction gets none, since the sheet shows that reaction.
 */
export function getMealWarnings(
  { catalog, profiles }: MealOptions,
  { babyIds, foodIds, originalLogs }: Pick<MealDraft, 'babyIds' | 'foodIds' | 'originalLogs'>,
): MealWarning[] {
  const allFoods = foodIds.map((foodId) => getFood(catalog, foodId));
  // A dish's warning covers its ingredients.
  const ingredientIds = allFoods.flatMap((food) => (food.custom ? food.sourceFoodIds : []));
  const foods = allFoods.filter((food) => food.custom || !ingredientIds.includes(food.id));
  const suspectLogs = originalLogs.filter(hasReaction);
  return profiles
    .filter(({ baby }) => babyIds.includes(baby.id))
    .flatMap((profile) => listBabyWarnings(profile, foods))
    .filter(
      ({ baby, food }) =>
        !suspectLogs.some((log) => log.babyId === baby.id && log.foodId === food?.id),
    )
    .flatMap(omitRepeatedUnknownIngredients);
}

/** Returns the most serious of the food's verdicts for the babies of a meal. */
export function getStrictestVerdict(
  { profiles }: MealOptions,
  babyIds: string[],
  food: FoodSummary,
): Verdict | undefined {
  const verdicts = profiles
    .filter(({ baby }) => babyIds.includes(baby.id))
    .map((profile) => getFoodVerdict(profile, food));
  return sortByKeys(verdicts, ({ level }) => [VERDICT_LEVELS.indexOf(level)])[0];
}

function omitRepeatedUnknownIngredients(
  warning: MealWarning,
  index: number,
  warnings: MealWarning[],
): MealWarning[] {
  const isRepeated = warnings.slice(index + 1).some(({ food }) => food && food === warning.food);
  if (!isRepeated) return [warning];
  const verdict = omitUnknownIngredients(warning.verdict);
  return isRecommendable(verdict) ? [] : [{ ...warning, verdict }];
}

function listBabyWarnings(profile: FeedingProfile, foods: FoodSummary[]): MealWarning[] {
  const { baby } = profile;
  const warnings = foods
    .map((food) => ({ baby, food, verdict: getFoodVerdict(profile, food) }))
    .filter(({ verdict }) => !isRecommendable(verdict));
  const otherFoods = foods.filter((food) => warnings.every((warning) => warning.food !== food));
  const verdict = getVerdict(profile, { foods: otherFoods });
  return listFirstTastes(verdict).length > 1
    ? [...warnings, { baby, food: null, verdict }]
    : warnings;
}

function listShortcutFoods(profile: FeedingProfile): FoodSummary[] {
  const firstFoods = listSelectableFoods(profile.catalog).filter(
    (food) =>
      food.status === 'published' &&
      food.minAgeMonths === EARLIEST_SOLIDS_MONTHS &&
      !food.isStapleDrink,
  );
  const foods = removeDuplicates([...listTriedFoods(profile), ...firstFoods])
    .filter((food) => !food.isSeasoning && !food.custom?.record.ingredients.length)
    .filter(isSelectableFood);
  return mapFirstMatches(foods, SHORTCUT_FOOD_COUNT, (food) =>
    getFoodVerdict(profile, food).level === 'dont_give' ? null : food,
  );
}
