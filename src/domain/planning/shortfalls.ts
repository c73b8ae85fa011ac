import type { AllergenId } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { getTargetDayCount, listMaintainedAllergenIds } from './allergenDays';
import { getComposition } from './composition';
import { groupEatenFoods } from './loggedMeals';
import { getMealComposition } from './mealComposition';
import { getPlanBaby, listBabyMeals, type PlanContext } from './planContext';
import { formatSlotKey, type SlotKey } from './plannedMeals';
import { findPlannedDates, getDaySchedule } from './schedule';

export type Shortfall =
  | { type: 'empty_slots'; slots: SlotKey[] }
  | { type: 'iron'; dates: IsoDate[] }
  | { type: 'allergen'; allergenId: AllergenId; dayCount: number; targetDayCount: number };

/**
 * Returns what the baby's current plan lacks. A past meal counts whether or not it was logged, and a
 * slot that a parent emptied is not missing.
 */
export function listShortfalls(context: PlanContext, babyId: string): Shortfall[] {
  const dates = findPlannedDates(context, babyId);
  if (!dates) return [];

  const baby = getPlanBaby(context, babyId);
  const meals = listBabyMeals(context, babyId);
  const eatenFoodsByDate = groupEatenFoods(baby);
  const days = dates.map((date) => {
    const planned = meals
      .filter((meal) => meal.date === date)
      .map((meal) => getMealComposition(context, meal));
    const compositions = [...planned, getComposition(eatenFoodsByDate.get(date) ?? [])];
    return {
      ...getDaySchedule(baby, date),
      hasMeals: planned.length > 0,
      isIronRich: compositions.some(({ isIronRich }) => isIronRich),
      exposureIds: compositions.flatMap(({ exposureIds }) => exposureIds),
    };
  });
  const upcomingDays = days.filter(({ date }) => date >= context.today);

  const settledKeys = new Set(
    context.meals.filter(({ deleted, isChosen }) => !deleted || isChosen).map(formatSlotKey),
  );
  const emptySlots = upcomingDays
    .flatMap(({ date, slots }) => slots.map((slot) => ({ babyId, date, slot })))
    .filter((key) => !settledKeys.has(formatSlotKey(key)));
  const datesWithoutIron = upcomingDays
    .filter(({ needsIron, hasMeals, isIronRich }) => needsIron && hasMeals && !isIronRich)
    .map(({ date }) => date);

  const shortfalls: Shortfall[] = [];
  if (emptySlots.length > 0) shortfalls.push({ type: 'empty_slots', slots: emptySlots });
  if (datesWithoutIron.length > 0) shortfalls.push({ type: 'iron', dates: datesWithoutIron });
  for (const allergenId of listMaintainedAllergenIds(baby.profile, context.allergens)) {
    const dayCount = days.filter(({ exposureIds }) => exposureIds.includes(allergenId)).length;
    const targetDayCount = getTargetDayCount(allergenId);
    if (dayCount < targetDayCount) {
      shortfalls.push({ type: 'allergen', allergenId, dayCount, targetDayCount });
    }
  }
  return shortfalls;
}
