import type { Food, FoodGroup, FoodLog, Serving } from '@/lib/types';
import { groupBy, mapFirstMatches, rotateItems, sortByKeys } from '@/utils/collections';
import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { getEpochDay } from '@/utils/dates';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import { isAllergenNotStarted, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { getStageServings } from '@/domain/foods/servings';
import { listStyleTextures } from '@/domain/foods/textures';
import {
  getFoodVerdict,
  isRecommendable,
  listFirstTastes,
  type Verdict,
} from '@/domain/foods/verdict';

export type FoodSuggestion = {
  food: FoodSummary;
  verdict: Verdict;
  /** How to serve it at the baby's stage, in the baby's feeding style where possible. */
  serving: Serving;
  /** False when a group with fewer offers in the last 7 days had no candidate. */
  isLeastOfferedGroup: boolean;
};

/** The order breaks ties, so that a baby starts with a vegetable and then with sources of iron. */
const SUGGESTED_GROUPS: FoodGroup[] = ['vegetable', 'protein', 'grain', 'fruit', 'dairy'];

/**
 * Returns the candidates for the next food, best first. The groups alternate, starting with the one
 * that has the fewest offers in `weekLogs` (the last 7 days).
 */
export function rankSuggestions(
  profile: FeedingProfile,
  foods: Food[],
  weekLogs: FoodLog[],
  maxCountPerGroup = Infinity,
): FoodSuggestion[] {
  const logsByGroup = groupBy(weekLogs, (log) => getFood(profile.catalog, log.foodId).group);
  const countOffers = (group: FoodGroup): number => logsByGroup.get(group)?.length ?? 0;
  const minOfferCount = Math.min(...SUGGESTED_GROUPS.map(countOffers));
  const mealFoods = listMealFoods(foods);
  const rankedSuggestions = sortByKeys(SUGGESTED_GROUPS, (group) => [countOffers(group)]).flatMap(
    (group) =>
      mapFirstMatches(rankCandidates(profile, mealFoods, group), maxCountPerGroup, (food) =>
        buildSuggestion(profile, food, countOffers(group) === minOfferCount),
      ).map((suggestion, rank) => ({ suggestion, rank })),
  );
  return sortByKeys(rankedSuggestions, ({ rank }) => [rank]).map(({ suggestion }) => suggestion);
}

/** "Show another" appends to `skippedFoodIds`. Once all are skipped, the candidates repeat. */
export function getSuggestedFood(
  suggestions: FoodSuggestion[],
  skippedFoodIds: string[],
): FoodSuggestion | null {
  const unskipped = suggestions.find(({ food }) => !skippedFoodIds.includes(food.id));
  return unskipped ?? suggestions[skippedFoodIds.length % suggestions.length] ?? null;
}

/** Omits ingredients and treats. Content from release 1.0 has no `mealTypes`, so it is kept whole. */
function listMealFoods(foods: Food[]): Food[] {
  const mealFoods = foods.filter(({ mealTypes }) => mealTypes.length > 0);
  return mealFoods.length > 0 ? mealFoods : foods;
}

function buildSuggestion(
  profile: FeedingProfile,
  food: Food,
  isLeastOfferedGroup: boolean,
): FoodSuggestion | null {
  const serving = findServing(profile, food);
  const verdict = getFoodVerdict(profile, food);
  return serving && isRecommendable(verdict)
    ? { food, verdict, serving, isLeastOfferedGroup }
    : null;
}

/** Ranks common foods first, then iron-rich ones, then the simplest. Ties rotate daily. */
function rankCandidates(profile: FeedingProfile, foods: Food[], group: FoodGroup): Food[] {
  const candidates = foods.filter((food) => food.group === group && isCandidate(profile, food));
  return sortByKeys(rotateItems(candidates, getEpochDay(profile.today)), (food) => [
    food.isCommon ? 0 : 1,
    food.isIronRich ? 0 : 1,
    food.minAgeMonths,
  ]);
}

/** A food with a `minAgeReason`, such as bacon or juice, is never suggested, even once allowed. */
function isCandidate(profile: FeedingProfile, food: Food): boolean {
  return (
    food.status === 'published' &&
    food.minAgeReason === null &&
    !isFoodTried(profile, food.id) &&
    !food.allergenIds.some((allergenId) => isAllergenNotStarted(profile, allergenId))
  );
}

function findServing(profile: FeedingProfile, food: Food): Serving | undefined {
  const servings = getStageServings(profile, food, profile.age.stage).servings.filter(
    ({ verdict }) => listFirstTastes(verdict).length === 0,
  );
  const styleTextures = listStyleTextures(profile.baby.feedingStyle);
  return servings.find(({ texture }) => styleTextures.includes(texture)) ?? servings[0];
}
