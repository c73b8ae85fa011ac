import type { PlannedMeal } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import type { DraftDay, WeekDraft } from './weekDraft';

/** Day indexes. The first 2, and the first 4, follow the shopping and leave days for leftovers. */
const COOKING_DAY_ORDER = [1, 4, 2, 5, 3, 0, 6];

/**
 * Marks the days on which kept meals are cooked, and then days of `candidateDays` up to the parent's
 * limit, toward which the siblings' cooking days count. A day with an allergen taste comes last,
 * since few recipes have nothing new.
 */
export function chooseCookingDays(
  { days, baby, pastMeals }: WeekDraft,
  candidateDays: DraftDay[],
): void {
  for (const day of days) {
    day.isCookingDay = day.meals.some(({ content }) => content.cookingDate === day.date);
  }
  const { cookingDayCount } = baby.preferences;
  const ownDates = new Set([
    ...listCookingDates(pastMeals),
    ...days.flatMap(({ date, isCookingDay }) => (isCookingDay ? date : [])),
  ]);
  const siblingDates = listCookingDates(days.flatMap(({ siblingMeals }) => siblingMeals));
  const rankedDays = sortByKeys(
    candidateDays.filter(({ isCookingDay }) => !isCookingDay),
    ({ date, index, hasAllergenTaste }) => [
      Number(!siblingDates.includes(date)),
      Number(hasAllergenTaste),
      COOKING_DAY_ORDER.indexOf(index),
    ],
  );
  for (const day of rankedDays) {
    const usedDates = siblingDates.includes(day.date)
      ? ownDates
      : new Set([...ownDates, ...siblingDates]);
    if (usedDates.size >= cookingDayCount) return;
    day.isCookingDay = true;
    ownDates.add(day.date);
  }
}

function listCookingDates(meals: PlannedMeal[]): IsoDate[] {
  return meals.flatMap(({ date, cookingDate }) => (cookingDate === date ? date : []));
}
