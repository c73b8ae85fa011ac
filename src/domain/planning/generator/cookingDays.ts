import { sortByKeys } from '@/utils/collections';
import type { DraftDay, WeekDraft } from './weekDraft';

/** Day indexes. The first 2, and the first 4, leave each batch days on which to be eaten. */
const COOKING_DAY_ORDER = [0, 3, 1, 5, 4, 2, 6];

/**
 * Marks the days on which kept meals are cooked, and then days of `candidateDays` up to the parent's
 * limit. A day with an allergen taste comes last, since few recipes have nothing new.
 */
export function chooseCookingDays(
  { days, baby, pastMeals }: WeekDraft,
  candidateDays: DraftDay[],
): void {
  for (const day of days) {
    day.isCookingDay = day.meals.some(({ content }) => content.cookingDate === day.date);
  }
  const pastDates = new Set(
    pastMeals.flatMap(({ date, cookingDate }) => (cookingDate === date ? date : [])),
  );
  const usedCount = pastDates.size + days.filter(({ isCookingDay }) => isCookingDay).length;
  const rankedDays = sortByKeys(
    candidateDays.filter(({ isCookingDay }) => !isCookingDay),
    ({ date, index, siblingMeals, hasAllergenTaste }) => [
      Number(!siblingMeals.some(({ cookingDate }) => cookingDate === date)),
      Number(hasAllergenTaste),
      COOKING_DAY_ORDER.indexOf(index),
    ],
  );
  const remainingCount = Math.max(0, baby.preferences.cookingDayCount - usedCount);
  for (const day of rankedDays.slice(0, remainingCount)) day.isCookingDay = true;
}
