import type { PlannedMeal } from '@/lib/types';
import type { PlanOptions } from './generator/fillSlots';
import { getPlanBaby, listBabyMeals, type PlanContext } from './planContext';
import { createPlannedMeal } from './plannedMeals';
import { planWeek } from './planWeek';
import { findPrecondition } from './schedule';
import { findRecord, hasSameFoods } from './slotRecords';

/** Returns the records to save. */
export type PlanEdit = (context: PlanContext, options: PlanOptions) => PlannedMeal[];

/** `before` is null for a slot that had no record. */
export type SlotChange = { before: PlannedMeal | null; after: PlannedMeal };

/**
 * Plans the slots of the next seven days that have no meal, for the baby and the siblings. Plans
 * nothing while the baby has a precondition.
 */
export function fillOpenSlots(
  context: PlanContext,
  babyId: string,
  options: PlanOptions,
): PlannedMeal[] {
  if (findPrecondition(getPlanBaby(context, babyId))) return [];
  const plannedIds = listPlannedBabyIds(context);
  // An emptied slot stays empty only as part of a plan.
  const meals = context.meals
    .filter((meal) => !meal.deleted || plannedIds.includes(meal.babyId))
    .map((meal) => (meal.deleted ? meal : { ...meal, isChosen: true }));
  const records = planWeek({ ...context, meals }, listBabyIds(context), options);
  return records.every(({ deleted }) => deleted) ? [] : records;
}

/** Replaces the generated meals of every baby who has a plan. */
export function replanWeek(context: PlanContext, options: PlanOptions): PlannedMeal[] {
  return planWeek(context, listPlannedBabyIds(context), options);
}

/** Also forgets the slots that a parent emptied, so that the next plan is complete. */
export function clearPlan(
  { meals, today }: PlanContext,
  babyId: string,
  { now }: PlanOptions,
): PlannedMeal[] {
  return meals
    .filter((meal) => meal.babyId === babyId && meal.date >= today)
    .map((meal) => createPlannedMeal(meal, null, { isChosen: false, now }));
}

/** Leaves a slot that has received another meal since. */
export function revertChanges(
  context: PlanContext,
  changes: SlotChange[],
  { now }: PlanOptions,
): PlannedMeal[] {
  return changes.flatMap(({ before, after }) => {
    const record = findRecord(context, after);
    if (!record || !hasSameFoods(record, after)) return [];
    const content = before?.deleted ? null : before;
    return createPlannedMeal(after, content, { isChosen: before?.isChosen ?? false, now });
  });
}

export function listUpcomingMeals(context: PlanContext, babyId: string): PlannedMeal[] {
  return listBabyMeals(context, babyId).filter(({ date }) => date >= context.today);
}

export function listPlannedBabyIds(context: PlanContext): string[] {
  return listBabyIds(context).filter((id) => listUpcomingMeals(context, id).length > 0);
}

function listBabyIds({ babies }: PlanContext): string[] {
  return babies.map(({ profile }) => profile.baby.id);
}
