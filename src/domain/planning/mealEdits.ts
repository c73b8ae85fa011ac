import { getFood } from '@/domain/foods/catalog';
import { isCaution } from '@/domain/foods/verdict';
import { explainLevel } from '@/domain/foods/verdictText';
import type { PlanSlot, PlannedMeal } from '@/lib/types';
import { ValidationError } from '@/lib/validationError';
import { applyRecords } from './batchRepair';
import { refillSlots, type PlanOptions } from './generator/fillSlots';
import { matchLoggedMeals } from './loggedMeals';
import { getContentVerdict, isMealLocked } from './mealChoices';
import { findLeftoverProblem } from './mealProblems';
import { exceedsNewFoodLimit } from './newFoodLimit';
import { getPlanBaby, type PlanContext } from './planContext';
import {
  addSide,
  createFoodsContent,
  createPlannedMeal,
  formatSlotKey,
  type MealContent,
  type SlotKey,
} from './plannedMeals';
import { MEAL_PROBLEM_TEXTS } from './planText';
import { findPrecondition, getDaySchedule } from './schedule';
import { findSlotMeal, listSlotKeys, type SlotTarget } from './slotRecords';

const EARLY_SLOTS: PlanSlot[] = ['breakfast', 'morning_snack', 'lunch'];

export type SlotPosition = Omit<SlotKey, 'babyId'>;

/**
 * Puts `content` in the slots, or empties them if it is null. The generated meals that depended on the
 * old one are planned anew: its leftovers, and those that now exceed the limit on new foods.
 */
export function setMeal(
  context: PlanContext,
  target: SlotTarget,
  content: MealContent | null,
  options: PlanOptions,
): PlannedMeal[] {
  const records = listSlotKeys(target).map((key) => {
    if (content) assertPermitted(context, key, content);
    return createChosenMeal(key, content, options);
  });
  const editedContext = applyRecords(context, records);
  const loggedMeals = matchLoggedMeals(editedContext);
  const dependentMeals = editedContext.meals
    .filter(({ isChosen, date }) => !isChosen && date >= context.today)
    .filter((meal) => !loggedMeals.has(formatSlotKey(meal)))
    .filter((meal) =>
      [findLeftoverProblem, exceedsNewFoodLimit].some(
        (hasProblem) => hasProblem(editedContext, meal) && !hasProblem(context, meal),
      ),
    );
  return [...records, ...refillSlots(editedContext, dependentMeals, options)];
}

/** A meal that is at `destination` takes the vacated slot. */
export function moveMeal(
  context: PlanContext,
  source: SlotTarget,
  destination: SlotPosition,
  options: PlanOptions,
): PlannedMeal[] {
  const message = findMoveRefusal(context, source, destination);
  if (message) throw new ValidationError({ slot: message });
  return listMoves(context, source, destination).map(({ key, meal }) =>
    createChosenMeal(key, meal, options),
  );
}

/** A caution that a meal has already does not prevent its move. */
export function findMoveRefusal(
  context: PlanContext,
  source: SlotTarget,
  destination: SlotPosition,
): string | undefined {
  return listMoves(context, source, destination)
    .map(({ key, meal }) =>
      meal && !findRefusal(context, meal, meal) ? findRefusal(context, key, meal) : undefined,
    )
    .find(Boolean);
}

export function addMealSide(
  context: PlanContext,
  target: SlotTarget,
  foodId: string,
  options: PlanOptions,
): PlannedMeal[] {
  return listTargetMeals(context, target)
    .filter(({ foodIds }) => !foodIds.includes(foodId))
    .map((meal) => {
      assertPermitted(context, meal, createFoodsContent([foodId]));
      return createChosenMeal(meal, addSide(meal, foodId), options);
    });
}

export function removeMealFood(
  context: PlanContext,
  target: SlotTarget,
  foodId: string,
  options: PlanOptions,
): PlannedMeal[] {
  return listTargetMeals(context, target)
    .filter((meal) => listRemovableFoodIds(context, meal).includes(foodId))
    .map((meal) => {
      const foodIds = meal.foodIds.filter((id) => id !== foodId);
      const sideFoodIds = meal.sideFoodIds.filter((id) => id !== foodId);
      return createChosenMeal(meal, { ...meal, foodIds, sideFoodIds }, options);
    });
}

/** Returns the sides, and those single foods without which more than a topping remains. */
export function listRemovableFoodIds({ catalog }: PlanContext, meal: MealContent): string[] {
  const { foodIds, sideFoodIds } = meal;
  if (meal.cookingDate !== null || meal.allergenStep) return sideFoodIds;
  const baseIds = foodIds.filter(
    (id) => !sideFoodIds.includes(id) && !getFood(catalog, id).isTopping,
  );
  return foodIds.filter((id) => sideFoodIds.includes(id) || baseIds.some((other) => other !== id));
}

/** Returns the message for the parent if `content` cannot be planned in the slot. */
export function findRefusal(
  context: PlanContext,
  key: SlotKey,
  content: MealContent,
): string | undefined {
  const baby = getPlanBaby(context, key.babyId);
  const { name } = baby.profile.baby;
  const verdict = getContentVerdict(context, key, content);
  if (key.date < context.today) return 'That day has passed.';
  if (isCaution(verdict.level)) return explainLevel(verdict, name);
  if (isMealLocked(context, content)) return MEAL_PROBLEM_TEXTS.recipe_locked;
  if (findPrecondition(baby) === 'confirm_readiness') {
    return `Under 6 months, first confirm the signs of readiness in ${name}’s week.`;
  }
  if (!content.allergenStep) return undefined;
  return EARLY_SLOTS.includes(key.slot) && !getDaySchedule(baby, key.date).isDaycareDay
    ? undefined
    : 'An allergen taste belongs early in the day, on a day at home.';
}

function assertPermitted(context: PlanContext, key: SlotKey, content: MealContent): void {
  const message = findRefusal(context, key, content);
  if (message) throw new ValidationError({ meal: message });
}

function listMoves(
  context: PlanContext,
  source: SlotTarget,
  { date, slot }: SlotPosition,
): { key: SlotKey; meal: PlannedMeal | null }[] {
  return listTargetMeals(context, source).flatMap((meal) => {
    const key = { babyId: meal.babyId, date, slot };
    return [
      { key, meal },
      { key: meal, meal: findSlotMeal(context, key) },
    ];
  });
}

function listTargetMeals(context: PlanContext, target: SlotTarget): PlannedMeal[] {
  return listSlotKeys(target).flatMap((key) => findSlotMeal(context, key) ?? []);
}

function createChosenMeal(
  key: SlotKey,
  content: MealContent | null,
  { now }: PlanOptions,
): PlannedMeal {
  return createPlannedMeal(key, content, { isChosen: true, now });
}
