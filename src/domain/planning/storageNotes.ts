import type { PlannedMeal } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import { addCalendarDays, type IsoDate } from '@/utils/dates';
import type { CheckedMeal } from './mealProblems';
import { summarizeMeal } from './mealSummary';
import type { PlanContext } from './planContext';
import { getBatchKey } from './plannedMeals';

export type StorageNote = {
  type: 'freeze' | 'thaw';
  /** The title of the recipe. */
  title: string;
  portionCount: number;
  /** The days on which the portions are served. */
  dates: IsoDate[];
};

/** Returns what to freeze on `date`, and what to thaw for the next day, for `checkedMeals`. */
export function listStorageNotes(
  context: PlanContext,
  checkedMeals: CheckedMeal[],
  date: IsoDate,
): StorageNote[] {
  function listNotes(type: StorageNote['type'], meals: PlannedMeal[]): StorageNote[] {
    return [...groupBy(meals, getBatchKey).values()].map((portions) => ({
      type,
      title: summarizeMeal(context, portions[0]).mainTitle,
      portionCount: portions.length,
      dates: removeDuplicates(portions.map((meal) => meal.date)),
    }));
  }

  const nextDate = addCalendarDays(date, 1);
  const frozenMeals = checkedMeals
    .filter(({ meal, problem }) => meal.storage === 'freezer' && !problem)
    .map(({ meal }) => meal);
  const mealsToFreeze = frozenMeals.filter((meal) => meal.cookingDate === date);
  const mealsToThaw = frozenMeals.filter((meal) => meal.date === nextDate);
  return [...listNotes('freeze', mealsToFreeze), ...listNotes('thaw', mealsToThaw)];
}
