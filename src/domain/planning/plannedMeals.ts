import type { PlanSlot, MealOccasion, PlannedMeal } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { getEpochDay } from '@/utils/dates';

export const PLAN_DAY_COUNT = 7;

/** In the order of the day. */
export const MEAL_SLOTS: PlanSlot[] = [
  'breakfast',
  'morning_snack',
  'lunch',
  'afternoon_snack',
  'dinner',
];

export const MEAL_TYPES_BY_SLOT: Record<PlanSlot, MealOccasion> = {
  breakfast: 'breakfast',
  morning_snack: 'snack',
  lunch: 'lunch',
  afternoon_snack: 'snack',
  dinner: 'dinner',
};

export type SlotKey = Pick<PlannedMeal, 'babyId' | 'date' | 'slot'>;

/** What is served, wherever in the plan it is. */
export type MealContent = Omit<PlannedMeal, keyof SlotKey | 'isChosen' | 'updatedAt' | 'deleted'>;

export function formatSlotKey({ babyId, date, slot }: SlotKey): string {
  return `${babyId}/${date}/${slot}`;
}

/** Returns a meal of single foods. */
export function createFoodsContent(foodIds: string[]): MealContent {
  return {
    recipeId: null,
    dishId: null,
    foodIds,
    sideFoodIds: [],
    substitutions: [],
    cookingDate: null,
    storage: 'none',
    allergenStep: null,
  };
}

export function addSide(content: MealContent, foodId: string): MealContent {
  const { foodIds, sideFoodIds } = content;
  return { ...content, foodIds: [...foodIds, foodId], sideFoodIds: [...sideFoodIds, foodId] };
}

export function removeSides<Content extends MealContent>(content: Content): Content {
  const foodIds = content.foodIds.filter((foodId) => !content.sideFoodIds.includes(foodId));
  return { ...content, foodIds, sideFoodIds: [] };
}

/** Returns the foods that are not part of the meal's recipe or dish. */
export function listSingleFoodIds({ cookingDate, foodIds, sideFoodIds }: MealContent): string[] {
  return cookingDate === null ? foodIds : sideFoodIds;
}

/** A null `content` empties the slot. */
export function createPlannedMeal(
  { babyId, date, slot }: SlotKey,
  content: MealContent | null,
  { isChosen, now }: { isChosen: boolean; now: Date },
): PlannedMeal {
  return {
    ...(content ?? createFoodsContent([])),
    babyId,
    date,
    slot,
    isChosen,
    updatedAt: now.toISOString(),
    deleted: content === null,
  };
}

/** Meals with the same key are cooked together, whichever baby has them. Null for single foods. */
export function getBatchKey(content: MealContent): string | null {
  const { recipeId, dishId, substitutions, cookingDate } = content;
  if (cookingDate === null) return null;
  const replacements = substitutions.map((row) => `${row.replacedFoodId}>${row.foodId}`).sort();
  return [cookingDate, recipeId ?? dishId, ...replacements].join('/');
}

export function sortBySlot<Key extends Omit<SlotKey, 'babyId'>>(keys: Key[]): Key[] {
  return sortByKeys(keys, ({ date, slot }) => [getEpochDay(date), MEAL_SLOTS.indexOf(slot)]);
}
