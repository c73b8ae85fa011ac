import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { isFoodEaten } from '@/domain/foods/feedingHistory';
import { findBest, isTastingDay } from './dayScores';
import { countNewFoods, getDayState, isAllowed, type DayState } from './dayState';
import type { FoodOption } from './options';
import type { DraftDay, WeekDraft } from './weekDraft';

type FoodPredicate = (option: FoodOption) => boolean;

/** Leafy greens and seeds count as iron-rich, but a baby eats too little of them to rely on. */
const isIronStaple: FoodPredicate = ({ food }) =>
  food.isIronRich && food.group !== 'vegetable' && !food.isTopping && food.allergenIds.length === 0;
const isVegetable: FoodPredicate = ({ food }) => food.group === 'vegetable';
const isFruit: FoodPredicate = ({ food }) => food.group === 'fruit' && !food.isTopping;

/** The order of a baby's first foods, which then repeats. */
const FIRST_FOODS = [
  isIronStaple,
  isVegetable,
  isVegetable,
  isIronStaple,
  isVegetable,
  isVegetable,
  isFruit,
];

/** The library permits only the mildest foods before 6 months. */
const MILD_FOOD_SCORE = 3;

/**
 * Keeps room among the day's new foods for those that the week needs: iron or an allergen of which
 * the baby has no food yet, and the next of a baby's first foods.
 */
export function reserveNewFoods(draft: WeekDraft, day: DraftDay): void {
  let state = getDayState(draft, day);

  function hasKnownFood(predicate: FoodPredicate): boolean {
    return day.menu.foods.some(
      (option) =>
        predicate(option) && countNewFoods(state, option) === 0 && isAllowed(state, option),
    );
  }

  function reserveFood(predicate: FoodPredicate): void {
    const options = day.menu.foods.filter(
      (option) => predicate(option) && countNewFoods(state, option) > 0 && isAllowed(state, option),
    );
    const best = findBest(options, ({ baseScore, food }) =>
      isTastingDay(day) && food.minAgeMonths < SOLIDS_START_MONTHS
        ? baseScore + MILD_FOOD_SCORE
        : baseScore,
    );
    if (!best) return;
    day.reservedIds.push(best.id);
    state = getDayState(draft, day);
  }

  const isIronRich: FoodPredicate = ({ composition }) => composition.isIronRich;
  for (const predicate of [isIronStaple, isIronRich]) {
    if (state.lacksIron && !hasKnownFood(predicate)) reserveFood(predicate);
  }
  for (const allergenId of [...state.urgencyByAllergenId.keys()]) {
    const hasAllergen: FoodPredicate = ({ composition }) =>
      composition.exposureIds.includes(allergenId);
    if (!hasKnownFood(hasAllergen)) reserveFood(hasAllergen);
  }
  if (isTastingDay(day) && day.reservedIds.length === 0) reserveFood(getNextFirstFood(state));
}

function getNextFirstFood({ draft, day, dayIndexesByFoodId }: DayState): FoodPredicate {
  const knownCount = day.menu.foods.filter(
    ({ id }) => isFoodEaten(draft.baby.profile, id) || dayIndexesByFoodId.has(id),
  ).length;
  const predicate = FIRST_FOODS[knownCount % FIRST_FOODS.length];
  return predicate && (day.needsIron || predicate !== isIronStaple) ? predicate : isVegetable;
}
