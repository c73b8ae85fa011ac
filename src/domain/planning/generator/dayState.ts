import type { AllergenId } from '@/lib/types';
import { getTargetDayCount, MAX_FISH_DAY_COUNT } from '../allergenDays';
import { isNewFood } from '../allergenSteps';
import type { Option } from './options';
import { hasOnDay, type DraftDay, type WeekDraft } from './weekDraft';

const ALLERGEN_INTERVAL_DAYS = 3;
const MAX_RETRY_COUNT = 3;

/** What the week so far permits and needs on one day. It is outdated once a meal changes. */
export type DayState = {
  draft: WeekDraft;
  day: DraftDay;
  /** By food id, the day index of each meal that has the food, in ascending order. */
  dayIndexesByFoodId: Map<string, number[]>;
  /** How many more new foods the day can have. Negative if it has too many. */
  newFoodAllowance: number;
  isFishAllowed: boolean;
  lacksIron: boolean;
  /** The week has room for a To Retry food, and none is on this day or an adjacent one. */
  isRetryDue: boolean;
  /** For each allergen that the week needs and the day lacks: 1 when it is due, more when overdue. */
  urgencyByAllergenId: Map<AllergenId, number>;
};

export function getDayState(draft: WeekDraft, day: DraftDay): DayState {
  const dayIndexesByFoodId = new Map<string, number[]>();
  const newIds = new Set([...day.firstEatenIds, ...day.reservedIds]);
  for (const { index, meals } of draft.days) {
    for (const meal of meals) {
      for (const food of meal.composition.foods) {
        const dayIndexes = dayIndexesByFoodId.get(food.id);
        if (dayIndexes) dayIndexes.push(index);
        else dayIndexesByFoodId.set(food.id, [index]);
        const isFirstUse = !dayIndexes && index === day.index && !food.isSeasoning;
        if (isFirstUse && isNewFood(draft.baby.profile, food)) newIds.add(food.id);
      }
    }
  }
  const fishDays = draft.days.filter((other) => hasOnDay(other, ({ hasFish }) => hasFish));
  const retryDayIndexes = [...draft.baby.retryLogs.keys()].flatMap(
    (id) => dayIndexesByFoodId.get(id) ?? [],
  );
  return {
    draft,
    day,
    dayIndexesByFoodId,
    newFoodAllowance: day.newFoodLimit - newIds.size,
    isFishAllowed:
      fishDays.includes(day) || draft.pastFishDayCount + fishDays.length < MAX_FISH_DAY_COUNT,
    lacksIron: day.needsIron && !hasOnDay(day, ({ isIronRich }) => isIronRich),
    isRetryDue:
      retryDayIndexes.length < MAX_RETRY_COUNT &&
      retryDayIndexes.every((index) => Math.abs(index - day.index) > 1),
    urgencyByAllergenId: getUrgencies(draft, day),
  };
}

/** Applies the limits that depend on the rest of the week.  */
export function isAllowed(state: DayState, option: Option): boolean {
  if (option.composition.hasFish && !state.isFishAllowed) return false;
  if (option.newFoods.length === 0) return true;
  if (state.day.hasAllergenTaste) return false;
  const newCount = countNewFoods(state, option);
  return newCount === 0 || newCount <= state.newFoodAllowance;
}

/** A food counts as new on the first day that has it. */
export function countNewFoods(state: DayState, { newFoods }: Option): number {
  let count = 0;
  for (const food of newFoods) if (!food.isSeasoning && !isPlannedByDay(state, food.id)) count += 1;
  return count;
}

/** Reports whether the food is planned or reserved on or before the day. */
export function isPlannedByDay({ day, dayIndexesByFoodId }: DayState, id: string): boolean {
  return (dayIndexesByFoodId.get(id)?.[0] ?? Infinity) <= day.index || day.reservedIds.includes(id);
}

/** Each To Retry food is offered once a week. */
export function canRetry({ isRetryDue, dayIndexesByFoodId }: DayState, id: string): boolean {
  return isRetryDue && !dayIndexesByFoodId.has(id);
}

/** The allergens fall due on different days, and again ALLERGEN_INTERVAL_DAYS later. */
function getUrgencies({ days, allergenIds }: WeekDraft, day: DraftDay): Map<AllergenId, number> {
  const exposuresByDay = days.map(({ eaten, meals }) =>
    eaten.exposureIds.concat(...meals.map((meal) => meal.composition.exposureIds)),
  );
  const urgencies = new Map<AllergenId, number>();
  allergenIds.forEach((id, allergenIndex) => {
    if (exposuresByDay[day.index]?.includes(id)) return;
    const dayCount = exposuresByDay.filter((exposureIds) => exposureIds.includes(id)).length;
    if (dayCount >= getTargetDayCount(id)) return;
    const dueIndex = (allergenIndex % ALLERGEN_INTERVAL_DAYS) + dayCount * ALLERGEN_INTERVAL_DAYS;
    urgencies.set(id, day.isBeforeShopping ? 0 : Math.max(0, day.index - dueIndex + 1));
  });
  return urgencies;
}
