import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { findBest, fitsSlot, isTastingDay, scoreCompanions } from './dayScores';
import { countNewFoods, getDayState, isAllowed, type DayState } from './dayState';
import type { FoodOption } from './options';
import type { DraftDay, WeekDraft } from './weekDraft';

type FoodPredicate = (option: FoodOption) => boolean;

/** Leafy greens and seeds count as iron-rich, but a baby eats too little of them to rely on. */
const isIronStaple: FoodPredicate = ({ food }) =>
  food.isIronRich && food.group !== 'vegetable' && !food.isTopping && food.allergenIds.length === 0;
const isVegetable: FoodPredicate = ({ role, food }) =>
  role === 'vegetable' || food.group === 'vegetable';
const isFruit: FoodPredicate = ({ role, food }) => role === 'fruit' && !food.isTopping;

/** The order of a baby's first foods, which then repeats. */
const FIRST_FOODS = [
  isIronStaple,
  isVegetable,
  isIronStaple,
  isVegetable,
  isVegetable,
  isIronStaple,
  isFruit,
  isVegetable,
  isVegetable,
  isFruit,
];

/** Easy to prepare, as a purée or as a piece to hold. */
const CLASSIC_FOOD_IDS = ['avocado', 'sweet-potato', 'broccoli', 'carrot', 'banana', 'chicken'];

const FIRST_FOOD_WEIGHTS = {
  classic: 3,
  ironCompanion: 4,
  coating: -8,
  /** The library permits only the mildest foods before 6 months. */
  mild: 3,
  common: 10,
  infantCereal: 3,
  /** A second lentil or a second meat adds less than another kind of iron-rich food. */
  similarIronFood: -6,
};

/**
 * Keeps room among the day's new foods for those that the week needs: iron, a slot or an
 * allergen for which the baby has no food yet, and the next of a baby's first foods.
 */
export function reserveNewFoods(draft: WeekDraft, day: DraftDay): void {
  let state = getDayState(draft, day);
  const knownFoods = day.menu.foods.filter(
    (option) => countNewFoods(state, option) === 0 && isAllowed(state, option),
  );

  function reserveFood(predicate: FoodPredicate): void {
    const options = day.menu.foods.filter(
      (option) => predicate(option) && countNewFoods(state, option) > 0 && isAllowed(state, option),
    );
    const companionIds = isTastingDay(day) ? listIronCompanionIds(state, knownFoods) : [];
    const best = findBest(
      options,
      (option) =>
        option.baseScore +
        scoreCompanions(state, option) +
        (companionIds.includes(option.id) ? FIRST_FOOD_WEIGHTS.ironCompanion : 0) +
        (isTastingDay(day) ? scoreFirstFood(knownFoods, option) : 0),
    );
    if (!best) return;
    day.reservedIds.push(best.id);
    knownFoods.push(best);
    state = getDayState(draft, day);
  }

  const isIronRich: FoodPredicate = ({ composition }) => composition.isIronRich;
  for (const predicate of [isIronStaple, isIronRich]) {
    if (state.lacksIron && !knownFoods.some(predicate)) reserveFood(predicate);
  }
  for (const slot of day.openSlots) {
    const suitsSlot: FoodPredicate = (option) =>
      !option.food.isTopping && fitsSlot(day, slot, option);
    if (!isTastingDay(day) && !knownFoods.some(suitsSlot)) reserveFood(suitsSlot);
  }
  for (const allergenId of [...state.urgencyByAllergenId.keys()]) {
    const hasAllergen: FoodPredicate = ({ composition }) =>
      composition.exposureIds.includes(allergenId);
    if (!knownFoods.some(hasAllergen)) reserveFood(hasAllergen);
  }
  if (isTastingDay(day) && day.reservedIds.length === 0)
    reserveFood(getNextFirstFood(day, knownFoods));
}

function scoreFirstFood(knownFoods: FoodOption[], option: FoodOption): number {
  const { minAgeMonths, isCommon, aisle } = option.food;
  const score =
    (minAgeMonths < SOLIDS_START_MONTHS ? FIRST_FOOD_WEIGHTS.mild : 0) +
    (CLASSIC_FOOD_IDS.includes(option.id) ? FIRST_FOOD_WEIGHTS.classic : 0) +
    (option.isCoating ? FIRST_FOOD_WEIGHTS.coating : 0) +
    (isCommon ? FIRST_FOOD_WEIGHTS.common : 0);
  if (!isIronStaple(option)) return score;
  return (
    score +
    (aisle === 'baby' ? FIRST_FOOD_WEIGHTS.infantCereal : 0) +
    (hasSimilarFood(knownFoods, option) ? FIRST_FOOD_WEIGHTS.similarIronFood : 0)
  );
}

function hasSimilarFood(knownFoods: FoodOption[], { food: { group, diet } }: FoodOption): boolean {
  return knownFoods.some(({ food }) => food.group === group && food.diet === diet);
}

/** Returns the foods that another kind of iron-rich food needs, such as the zucchini in chicken fingers. */
function listIronCompanionIds(state: DayState, knownFoods: FoodOption[]): string[] {
  const options = state.day.menu.foods.filter(
    (option) => isIronStaple(option) && option.food.isCommon && !hasSimilarFood(knownFoods, option),
  );
  const isAnyServable = options.some((option) => scoreCompanions(state, option) === 0);
  return isAnyServable ? [] : options.flatMap(({ companionIds }) => companionIds);
}

/** Fruit waits until the baby has an iron-rich food that goes with it. */
function getNextFirstFood({ needsIron }: DraftDay, knownFoods: FoodOption[]): FoodPredicate {
  const predicate = FIRST_FOODS[knownFoods.length % FIRST_FOODS.length] ?? isVegetable;
  if (!needsIron) return predicate === isIronStaple ? isVegetable : predicate;
  const canPairFruit = knownFoods.some(
    (option) => isIronStaple(option) && option.food.flavor !== 'savory',
  );
  return predicate === isFruit && !canPairFruit ? isVegetable : predicate;
}
