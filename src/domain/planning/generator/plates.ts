import { MAIN_FOOD_GROUPS } from '@/domain/foods/catalog';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import type { FoodGroup, MealSlot, MealType } from '@/lib/types';
import { createFoodsContent, MEAL_TYPES_BY_SLOT } from '../plannedMeals';
import { findBest, fitsSlot, isTastingDay, scoreFood, scoreNeeds } from './dayScores';
import { countNewFoods, isAllowed, type DayState } from './dayState';
import type { Candidate } from './dishCandidates';
import type { FoodOption } from './options';
import { isGoodPair } from './pairings';
import type { DraftDay } from './weekDraft';

/** A plate takes one food for each row, from one of the row's groups. */
type Template = FoodGroup[][];

const MAIN_COURSE: Template = [['protein'], ['vegetable'], ['grain']];

const TEMPLATES: Record<MealType | 'tasting', Template> = {
  tasting: [MAIN_FOOD_GROUPS, MAIN_FOOD_GROUPS],
  breakfast: [['grain', 'dairy', 'protein'], ['fruit']],
  lunch: MAIN_COURSE,
  dinner: MAIN_COURSE,
  snack: [
    ['fruit', 'vegetable'],
    ['dairy', 'grain', 'protein'],
  ],
};

const THREE_FOODS_STAGE = 3;

const WEIGHTS = { retryWithLikedFood: 3, secondRetryFood: -10, missingFood: -4 };

/** Returns the best meal of single foods for the slot, or null if no food suits it. */
export function composePlate(
  state: DayState,
  slot: MealSlot,
  excludedIds: string[] = [],
): Candidate | null {
  const { day } = state;
  const options = day.menu.foods.filter(
    (option) =>
      !option.food.isTopping && fitsSlot(day, slot, option) && !excludedIds.includes(option.id),
  );
  const template = getTemplate(day, slot);
  const plate: FoodOption[] = [];
  let plateState = state;
  let needsScore = 0;
  let foodsScore = 0;
  let usedAllowance = 0;
  for (const groups of template) {
    const best = findBest(options, (option) =>
      groups.includes(option.food.group) &&
      isAllowed(state, option, usedAllowance) &&
      plate.every(({ food }) => isGoodPair(food, option.food))
        ? scoreFood(state, slot, option) +
          scoreNeeds(plateState, option) +
          scoreRetry(state, plate, option)
        : -Infinity,
    );
    if (!best) continue;
    plate.push(best);
    needsScore += scoreNeeds(plateState, best);
    foodsScore += scoreFood(state, slot, best);
    usedAllowance += countNewFoods(state, best);
    if (best.composition.isIronRich) plateState = { ...state, lacksIron: false };
  }
  if (plate.length === 0) return null;

  const missingScore = WEIGHTS.missingFood * (template.length - plate.length);
  return {
    content: createFoodsContent(plate.map(({ id }) => id)),
    score: needsScore + foodsScore / plate.length + missingScore,
  };
}

/** Returns any one food that the day permits, for a slot that nothing suits. */
export function findFallbackPlate(state: DayState, slot: MealSlot): Candidate | null {
  const options = state.day.menu.foods.filter(
    (option) => !option.food.isTopping && isAllowed(state, option),
  );
  const best = findBest(options, (option) => scoreFood(state, slot, option));
  return best ? { content: createFoodsContent([best.id]), score: 0 } : null;
}

function getTemplate(day: DraftDay, slot: MealSlot): Template {
  const template = TEMPLATES[isTastingDay(day) ? 'tasting' : MEAL_TYPES_BY_SLOT[slot]];
  return day.age.stage < THREE_FOODS_STAGE ? template.slice(0, 2) : template;
}

/** A To Retry food belongs beside a liked one, and not beside another. */
function scoreRetry({ draft }: DayState, plate: FoodOption[], { id }: FoodOption): number {
  const { profile, retryLogs } = draft.baby;
  if (retryLogs.size === 0) return 0;
  const hasRetryFood = plate.some((other) => retryLogs.has(other.id));
  if (!retryLogs.has(id))
    return hasRetryFood && isFoodLiked(profile, id) ? WEIGHTS.retryWithLikedFood : 0;
  if (hasRetryFood) return WEIGHTS.secondRetryFood;
  return plate.some((other) => isFoodLiked(profile, other.id)) ? WEIGHTS.retryWithLikedFood : 0;
}
