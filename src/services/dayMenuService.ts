import { selectLogsSince } from '@/db/foodLogQueries';
import { hasUpcomingMeals } from '@/db/planQueries';
import { getDailyAmounts, type DailyAmounts } from '@/domain/dashboard/dailyAmounts';
import { listTasteWatches, type TasteWatch } from '@/domain/dashboard/tasteWatch';
import { buildLogEntries, groupIntoMeals, type Meal } from '@/domain/logging/meals';
import { listAllergenDays, type AllergenDays } from '@/domain/planning/allergenDays';
import { PLAN_DAY_COUNT } from '@/domain/planning/plannedMeals';
import {
  buildPlanDay,
  checkWeek,
  type CheckedWeek,
  type PlanDay,
} from '@/domain/planning/weekView';
import { listContent } from '@/services/contentService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadPlanContext } from '@/services/planContextService';
import type { Session } from '@/services/session';
import { getLogDate, getPeriodStart, listDates, toIsoDate } from '@/utils/dates';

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

/** Returns null under 4 months. */
export async function getDayMenu(
  session: Session,
  babyId: string,
  now: Date,
): Promise<DayMenu | null> {
  const today = toIsoDate(now);
  const hasPlan = await hasUpcomingMeals(session.database, babyId, today);
  const context = hasPlan ? await loadPlanContext(session, now) : null;
  const profile = await loadFeedingProfile(session, babyId, today);
  if (profile.age.phase === 'not_ready') return null;

  const week = context && checkWeek(context, babyId);
  const plan = week && {
    ...buildPlanDay(context, week, today),
    problemCount: week.problemCount,
    isExtendable: week.isExtendable,
  };

  const startDate = getPeriodStart(today, PLAN_DAY_COUNT);
  const recentLogs = await selectLogsSince(session.database, babyId, startDate);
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
    unplannedMeals: groupIntoMeals(
      buildLogEntries(unplannedLogs, profile.catalog, recipes),
    ).reverse(),
    allergenDays,
    dailyAmounts: getDailyAmounts(profile),
    tasteWatches: listTasteWatches(profile, recentLogs, now),
  };
}
