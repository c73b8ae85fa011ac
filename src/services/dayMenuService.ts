import { selectLogsSince } from '@/db/foodLogQueries';
import { getDailyAmounts, type DailyAmounts } from '@/domain/dashboard/dailyAmounts';
import { listTasteWatches, type TasteWatch } from '@/domain/dashboard/tasteWatch';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildLogEntries, groupIntoMeals, type Meal } from '@/domain/logging/meals';
import { listAllergenDays, type AllergenDays } from '@/domain/planning/allergenDays';
import type { PlanContext } from '@/domain/planning/planContext';
import { PLAN_DAY_COUNT } from '@/domain/planning/plannedMeals';
import {
  buildPlanDay,
  checkWeek,
  type CheckedWeek,
  type PlanDay,
} from '@/domain/planning/weekView';
import { listContent } from '@/services/contentService';
import type { Session } from '@/services/session';
import { getLogDate, getPeriodStart, listDates } from '@/utils/dates';

export type DayMenu = {
  /** Null if the baby has no planned meal from today on. */
  plan: (PlanDay & Pick<CheckedWeek, 'problemCount' | 'isExtendable'>) | null;
  /** Today's logged meals that match no planned one, earliest first. */
  unplannedMeals: Meal[];
  /** In the week of the plan or, without one, in the last seven days. */
  allergenDays: AllergenDays[];
  dailyAmounts: DailyAmounts;
  tasteWatches: TasteWatch[];
};

/** `context` is null for a baby who has no plan. */
export async function loadDayMenu(
  session: Session,
  profile: FeedingProfile,
  context: PlanContext | null,
  now: Date,
): Promise<DayMenu> {
  const { baby, today, catalog } = profile;
  const week = context && checkWeek(context, baby.id);
  const plan = week && {
    ...buildPlanDay(context, week, today),
    problemCount: week.problemCount,
    isExtendable: week.isExtendable,
  };

  const startDate = getPeriodStart(today, PLAN_DAY_COUNT);
  const recentLogs = await selectLogsSince(session.database, baby.id, startDate);
  const plannedLogIds = new Set(plan?.meals.flatMap(({ loggedMeal }) => loggedMeal?.logIds ?? []));
  const unplannedLogs = recentLogs.filter(
    (log) => getLogDate(log) === today && !plannedLogIds.has(log.id),
  );
  const recipes = (await listContent(session, 'recipes')) ?? [];
  const allergens = (await listContent(session, 'allergens')) ?? [];
  const dates = listDates(startDate, PLAN_DAY_COUNT);
  const allergenDays =
    week?.allergenDays ?? listAllergenDays({ profile, recentLogs }, allergens, [], dates);
  return {
    plan,
    unplannedMeals: groupIntoMeals(buildLogEntries(unplannedLogs, catalog, recipes)).reverse(),
    allergenDays,
    dailyAmounts: getDailyAmounts(profile),
    tasteWatches: listTasteWatches(profile, recentLogs, now),
  };
}
