import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { isCaution } from '@/domain/foods/verdict';
import type { MealPrefill } from '@/domain/logging/mealDraft';
import type { PlanSlot, PlannedMeal } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { getLatestIsoValue, getPeriodStart, listDates, type IsoDate } from '@/utils/dates';
import { listAllergenDays, type AllergenDays } from './allergenDays';
import { countBatchServings } from './batchServings';
import { getMealComposition } from './mealComposition';
import { checkPlan, type CheckedMeal } from './mealProblems';
import { summarizeMeal, type MealSummary, type MealTag } from './mealSummary';
import { hasTooManyNewFoods } from './newFoodLimit';
import { getPlanBaby, type PlanContext } from './planContext';
import { listUpcomingMeals } from './planEdits';
import { getBatchKey, MEAL_SLOTS, PLAN_DAY_COUNT } from './plannedMeals';
import { createPlannedPrefill } from './plannedPrefill';
import { findPlannedDates, getDaySchedule } from './schedule';
import { listSharingSiblings } from './slotRecords';
import { listStorageNotes, type StorageNote } from './storageNotes';

/** With this many days left, the parent is offered the next ones. */
const ENDING_DAY_COUNT = 2;

/** A sibling who has the same meal, apart from `omittedSides`. */
export type SiblingShare = { name: string; omittedSides: FoodSummary[] };

export type MenuMeal = CheckedMeal & {
  summary: MealSummary;
  siblingShares: SiblingShare[];
  prefill: MealPrefill;
  /** How many servings of its recipe to make. */
  servings: number | null;
  /** A parent chose it, and it has a new food on a day with more than the planner would give. */
  isOverNewFoodLimit: boolean;
};

export type PlanDay = {
  date: IsoDate;
  meals: MenuMeal[];
  notes: StorageNote[];
  /** The slots without a meal, those of the baby's schedule first. */
  freeSlots: PlanSlot[];
  isDaycareDay: boolean;
  isIronRich: boolean;
  /** The food that stands for the day. */
  leadFood: FoodSummary | null;
};

/** One baby's plan, checked against today's data. */
export type CheckedWeek = {
  babyId: string;
  dates: IsoDate[];
  /** Of every baby. */
  checkedMeals: CheckedMeal[];
  /** False if the plan has only meals that a parent added. */
  isGenerated: boolean;
  /** The plan is about to end, or was never generated. */
  isExtendable: boolean;
  problemCount: number;
  allergenDays: AllergenDays[];
};

/**
 * Returns null if the baby has no meal from today on. The seven days are those planned last, shifted
 * to include a meal that was added after them.
 */
export function checkWeek(context: PlanContext, babyId: string): CheckedWeek | null {
  const { today, allergens } = context;
  const upcomingMeals = listUpcomingMeals(context, babyId);
  if (upcomingMeals.length === 0) return null;

  const isGenerated = upcomingMeals.some(({ isChosen }) => !isChosen);
  const plannedDates = isGenerated ? findPlannedDates(context, babyId) : null;
  const endDate = getLatestIsoValue([
    ...(plannedDates ?? listDates(today, PLAN_DAY_COUNT)),
    ...upcomingMeals.map(({ date }) => date),
  ]);
  // A phone in a later time zone can plan from this phone's tomorrow.
  const periodStart = getPeriodStart(endDate ?? today, PLAN_DAY_COUNT);
  const dates = listDates(periodStart < today ? periodStart : today, PLAN_DAY_COUNT);
  const checkedMeals = checkPlan(context, dates[0]);
  return {
    babyId,
    dates,
    checkedMeals,
    isGenerated,
    isExtendable: !isGenerated || dates.filter((date) => date >= today).length <= ENDING_DAY_COUNT,
    problemCount: checkedMeals.filter(({ meal, problem }) => problem && meal.babyId === babyId)
      .length,
    allergenDays: listAllergenDays(getPlanBaby(context, babyId), allergens, checkedMeals, dates),
  };
}

export function buildPlanDay(
  context: PlanContext,
  { babyId, checkedMeals }: CheckedWeek,
  date: IsoDate,
): PlanDay {
  const { slots, isDaycareDay } = getDaySchedule(getPlanBaby(context, babyId), date);
  const ownMeals = checkedMeals.filter(({ meal }) => meal.babyId === babyId);
  const meals = ownMeals
    .filter(({ meal }) => meal.date === date)
    .map((checkedMeal) => buildMenuMeal(context, checkedMeal, checkedMeals));
  // The notes count a sibling's portions of a batch that this baby will still eat from.
  const openMeals = ownMeals.filter(
    ({ meal, problem, loggedMeal }) => meal.date >= date && !problem && !loggedMeal,
  );
  const batchKeys = new Set(openMeals.map(({ meal }) => getBatchKey(meal)));
  const portions = checkedMeals.filter(({ meal }) => batchKeys.has(getBatchKey(meal)));
  const freeSlots = MEAL_SLOTS.filter((slot) => meals.every(({ meal }) => meal.slot !== slot));
  return {
    date,
    meals,
    notes: date < context.today ? [] : listStorageNotes(context, portions, date),
    freeSlots: sortByKeys(freeSlots, (slot) => [Number(!slots.includes(slot))]),
    isDaycareDay,
    isIronRich: meals.some(
      ({ meal, problem }) => !problem && getMealComposition(context, meal).isIronRich,
    ),
    leadFood: findLeadFood(context, meals),
  };
}

/** A logged or past meal has no `problem`, even after a reaction to it. */
export function isMealServable({ problem, verdict }: MenuMeal): boolean {
  return !problem && !isCaution(verdict.level);
}

/** Returns the tag with the allergen step's amount, unless the meal must not be served. */
export function findServableStep(menuMeal: MenuMeal): MealTag | null {
  if (!isMealServable(menuMeal)) return null;
  return menuMeal.summary.tags.find(({ type }) => type === 'allergen_step') ?? null;
}

function buildMenuMeal(
  context: PlanContext,
  checkedMeal: CheckedMeal,
  checkedMeals: CheckedMeal[],
): MenuMeal {
  const { meal, recipe } = checkedMeal;
  const summary = summarizeMeal(context, meal);
  const hasNewFood = meal.date >= context.today && summary.tags.some(({ type }) => type === 'new');
  return {
    ...checkedMeal,
    summary,
    siblingShares: listSiblingShares(context, meal, checkedMeals),
    prefill: createPlannedPrefill(meal, checkedMeals, context.today),
    servings: recipe && countBatchServings(context, checkedMeals, meal, recipe),
    isOverNewFoodLimit: meal.isChosen && hasNewFood && hasTooManyNewFoods(context, meal),
  };
}

/** Leaves out a sibling whose meal has a problem. */
function listSiblingShares(
  context: PlanContext,
  meal: PlannedMeal,
  checkedMeals: CheckedMeal[],
): SiblingShare[] {
  const slotMeals = checkedMeals
    .filter(({ problem }) => !problem)
    .map((checkedMeal) => checkedMeal.meal)
    .filter(({ date, slot }) => date === meal.date && slot === meal.slot);
  return listSharingSiblings(context, meal).flatMap(({ id, name }) => {
    const siblingMeal = slotMeals.find(({ babyId }) => babyId === id);
    if (!siblingMeal) return [];
    const omittedIds = meal.foodIds.filter((foodId) => !siblingMeal.foodIds.includes(foodId));
    return { name, omittedSides: omittedIds.map((foodId) => getFood(context.catalog, foodId)) };
  });
}

/** Prefers an allergen step, then dinner, then lunch. */
function findLeadFood({ catalog }: PlanContext, meals: MenuMeal[]): FoodSummary | null {
  const [leadMeal] = sortByKeys(meals, ({ meal }) =>
    [!meal.allergenStep, meal.slot !== 'dinner', meal.slot !== 'lunch'].map(Number),
  );
  const foodId = leadMeal?.meal.allergenStep?.foodId ?? leadMeal?.recipe?.featuredFoodIds[0];
  return foodId ? getFood(catalog, foodId) : (leadMeal?.summary.leadFood ?? null);
}
