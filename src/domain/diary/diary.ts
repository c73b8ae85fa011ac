import { daysInWeek } from 'date-fns/constants';
import type { AllergenId, FoodGroup, Reaction } from '@/lib/types';
import { groupBy, indexBy, sortByKeys } from '@/utils/collections';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { hasAllergenAt, MAIN_FOOD_GROUPS, type FoodSummary } from '@/domain/foods/catalog';
import { getWeekEnd, listDates, type IsoDate } from '@/utils/dates';
import { groupIntoMeals, isLogEaten, type LogEntry, type Meal } from '@/domain/logging/meals';
import { getWorstReaction } from '@/domain/reactions/reactions';

/** `isIronRich` and `allergenIds` describe what was eaten, so they skip the amount none. */
export type DiaryDay = {
  date: IsoDate;
  /** Earliest first. */
  meals: Meal[];
  worstReaction: Reaction;
  isIronRich: boolean;
  allergenIds: AllergenId[];
  /** True when `allergenIds` may be incomplete. */
  hasUnknownFood: boolean;
};

export type DiaryWeek = {
  startDate: IsoDate;
  endDate: IsoDate;
  days: DiaryDay[];
  /** The different foods offered in each main group. */
  variety: { group: FoodGroup; foods: FoodSummary[] }[];
  ironRichDayCount: number;
};

/** `entries` are the logs of the 7 days from `startDate`. */
export function buildDiaryWeek(startDate: IsoDate, entries: LogEntry[]): DiaryWeek {
  const meals = sortByKeys(groupIntoMeals(entries), (meal) => [Date.parse(meal.eatenAt)]);
  const mealsByDate = groupBy(meals, (meal) => meal.date);
  const days = listDates(startDate, daysInWeek).map((date) =>
    buildDay(date, mealsByDate.get(date) ?? []),
  );
  const foodsById = indexBy(
    entries.map((entry) => entry.food),
    (food) => food.id,
  );
  const foodsByGroup = groupBy([...foodsById.values()], (food) => food.group);
  return {
    startDate,
    endDate: getWeekEnd(startDate),
    days,
    variety: MAIN_FOOD_GROUPS.map((group) => ({ group, foods: foodsByGroup.get(group) ?? [] })),
    ironRichDayCount: days.filter((day) => day.isIronRich).length,
  };
}

function buildDay(date: IsoDate, meals: Meal[]): DiaryDay {
  const eatenEntries = meals.flatMap((meal) => meal.entries).filter(({ log }) => isLogEaten(log));
  const eatenFoods = eatenEntries.map((entry) => entry.food);
  return {
    date,
    meals,
    worstReaction: getWorstReaction(meals.map((meal) => meal.worstReaction)),
    isIronRich: eatenFoods.some((food) => food.isIronRich),
    allergenIds: ALLERGEN_IDS.filter((id) =>
      eatenEntries.some(({ food, log }) => hasAllergenAt(food, id, log.eatenAt)),
    ),
    hasUnknownFood: eatenFoods.some((food) => food.status === 'unknown'),
  };
}
