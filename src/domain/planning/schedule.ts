import { getBabyAge, type BabyAge } from '@/domain/babies/age';
import { isFoodReported } from '@/domain/foods/feedingHistory';
import type { PlanSlot } from '@/lib/types';
import {
  addCalendarDays,
  getLatestIsoValue,
  getPeriodStart,
  listDates,
  parseIsoDate,
  type IsoDate,
} from '@/utils/dates';
import { getPlanBaby, type PlanBaby, type PlanContext } from './planContext';
import { MEAL_SLOTS, PLAN_DAY_COUNT } from './plannedMeals';

const FIRST_WEEKS_DAY_COUNT = 14;
const THREE_MEALS_MONTHS = 9;
const SNACKS_MONTHS = 12;

/** The order in which slots join the day as the meal count grows. */
const SLOT_PRIORITIES: Record<'alone' | 'withFamily', PlanSlot[]> = {
  alone: ['lunch', 'breakfast', 'dinner', 'afternoon_snack', 'morning_snack'],
  withFamily: ['lunch', 'dinner', 'breakfast', 'afternoon_snack', 'morning_snack'],
};

/** What keeps the planner from planning for a baby. The parent can answer the last two. */
export type PlanPrecondition = 'too_young' | 'confirm_readiness' | 'report_tried_foods';

/** What one baby's day must have, and may have. */
export type DaySchedule = {
  date: IsoDate;
  age: BabyAge;
  /** In the order of the day. */
  slots: PlanSlot[];
  isDaycareDay: boolean;
  /** The day is in the first two weeks of solids. */
  isInFirstWeeks: boolean;
  newFoodLimit: number;
  needsIron: boolean;
};

export function findPrecondition(baby: PlanBaby): PlanPrecondition | null {
  const { profile, preferences, firstLogDate } = baby;
  const { phase, feedingMonths } = profile.age;
  if (phase === 'not_ready') return 'too_young';
  if (phase === 'early') return preferences.isReadinessConfirmed ? null : 'confirm_readiness';
  const hasHistory = firstLogDate !== null || hasReportedFoods(baby) || preferences.isNewToSolids;
  return feedingMonths >= THREE_MEALS_MONTHS && !hasHistory ? 'report_tried_foods' : null;
}

export function getDaySchedule(baby: PlanBaby, date: IsoDate): DaySchedule {
  const { profile, preferences, firstLogDate } = baby;
  const age = getBabyAge(profile.baby, date);
  const isReady = age.phase === 'ready';
  const isDaycareDay = preferences.daycareWeekdays.includes(parseIsoDate(date).getDay());
  const isInFirstWeeks =
    age.feedingMonths < THREE_MEALS_MONTHS &&
    (firstLogDate ?? date) >= getPeriodStart(date, FIRST_WEEKS_DAY_COUNT) &&
    !hasReportedFoods(baby);

  const mealCount = isReady ? (preferences.mealCount ?? getMealCount(age, isInFirstWeeks)) : 1;
  const priorities = SLOT_PRIORITIES[preferences.adultCount > 0 ? 'withFamily' : 'alone'];
  const slots = MEAL_SLOTS.filter(
    (slot) => priorities.indexOf(slot) < mealCount && !(isDaycareDay && slot === 'lunch'),
  );
  const newFoodLimit = isInFirstWeeks ? 1 : 2;
  return { date, age, slots, isDaycareDay, isInFirstWeeks, newFoodLimit, needsIron: isReady };
}

/** Returns the seven days that were planned last, or null once they have passed. */
export function findPlannedDates(context: PlanContext, babyId: string): IsoDate[] | null {
  const records = context.meals.filter((meal) => meal.babyId === babyId);
  const lastDate = getLatestIsoValue(records.flatMap((meal) => (meal.isChosen ? [] : meal.date)));
  if (lastDate === null || lastDate < context.today) return null;

  // The last days of a plan can have only meals that a parent chose, or only a daycare lunch.
  const firstOpenDate = listDates(context.today, PLAN_DAY_COUNT).find(
    (date) =>
      date > lastDate &&
      getDaySchedule(getPlanBaby(context, babyId), date).slots.some(
        (slot) => !records.some((meal) => meal.date === date && meal.slot === slot),
      ),
  );
  const startDate = firstOpenDate ? addCalendarDays(firstOpenDate, -PLAN_DAY_COUNT) : context.today;
  return listDates(startDate, PLAN_DAY_COUNT);
}

function getMealCount({ feedingMonths }: BabyAge, isInFirstWeeks: boolean): number {
  if (isInFirstWeeks) return 1;
  if (feedingMonths < THREE_MEALS_MONTHS) return 2;
  return feedingMonths < SNACKS_MONTHS ? 3 : MEAL_SLOTS.length;
}

function hasReportedFoods({ profile }: PlanBaby): boolean {
  return profile.recordedFoods.some(({ id }) => isFoodReported(profile, id));
}
