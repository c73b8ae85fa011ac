import type { Baby, PlannedMeal } from '@/lib/types';
import type { PlanContext } from './planContext';
import { removeSides, type MealContent, type SlotKey } from './plannedMeals';

/** One slot in the plan of one or more babies. */
export type SlotTarget = Omit<SlotKey, 'babyId'> & { babyIds: string[] };

export function listSlotKeys({ babyIds, date, slot }: SlotTarget): SlotKey[] {
  return babyIds.map((babyId) => ({ babyId, date, slot }));
}

/** The record can be that of an emptied slot. */
export function findRecord(
  { meals }: PlanContext,
  { babyId, date, slot }: SlotKey,
): PlannedMeal | null {
  return (
    meals.find((meal) => meal.date === date && meal.slot === slot && meal.babyId === babyId) ?? null
  );
}

export function findSlotMeal(context: PlanContext, key: SlotKey): PlannedMeal | null {
  const record = findRecord(context, key);
  return record?.deleted ? null : record;
}

export function hasSameFoods(first: MealContent, second: MealContent): boolean {
  return (
    first.recipeId === second.recipeId &&
    first.foodIds.length === second.foodIds.length &&
    first.foodIds.every((foodId) => second.foodIds.includes(foodId))
  );
}

/** Leaves out a sibling who is too young for solids. */
export function listSiblings({ babies }: PlanContext, babyId: string): Baby[] {
  return babies
    .filter(({ profile }) => profile.baby.id !== babyId && profile.age.phase !== 'not_ready')
    .map(({ profile }) => profile.baby);
}

/** Returns the siblings whose slot has the same meal apart from its sides, or is empty too. */
export function listSharingSiblings(context: PlanContext, key: SlotKey): Baby[] {
  const meal = findSlotMeal(context, key);
  return listSiblings(context, key.babyId).filter(({ id }) => {
    const other = findSlotMeal(context, { ...key, babyId: id });
    return meal && other ? hasSameFoods(removeSides(meal), removeSides(other)) : meal === other;
  });
}
