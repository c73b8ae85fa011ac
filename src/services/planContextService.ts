import type { Queryable } from '@/db/database';
import { selectLogsSince } from '@/db/foodLogQueries';
import {
  selectFirstLogDate,
  selectLatestLogs,
  selectPlannedMeals,
  selectPlanSettings,
} from '@/db/planQueries';
import { listExposureLogs } from '@/domain/allergens/allergenActions';
import { findAllergenInProgress, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isFoodToRetry } from '@/domain/foods/foodStatus';
import type { PlanBaby, PlanContext, PlanLibrary } from '@/domain/planning/planContext';
import { PLAN_DAY_COUNT } from '@/domain/planning/plannedMeals';
import { getPlanPreferences } from '@/domain/planning/planSettings';
import { selectCatalog } from '@/services/catalogService';
import { listContent } from '@/services/contentService';
import { hasPremium } from '@/services/entitlementService';
import { listFavoriteRecipeIds } from '@/services/favoriteService';
import { selectAllergenLogs, selectHouseholdProfiles } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import { getItemsById, indexBy, removeDuplicates } from '@/utils/collections';
import { getLogDate, getPeriodStart, toIsoDate, type IsoDate } from '@/utils/dates';

/** Returns null until foods, recipes and allergens have been downloaded once. */
export async function loadPlanContext(session: Session, now: Date): Promise<PlanContext | null> {
  const library = await loadPlanLibrary(session, now);
  if (!library) return null;
  return session.database.readSnapshot((snapshot) => selectPlanContext(snapshot, library, now));
}

/** Returns null until foods, recipes and allergens have been downloaded once. */
export async function loadPlanLibrary(session: Session, now: Date): Promise<PlanLibrary | null> {
  const foods = await listContent(session, 'foods');
  const recipes = await listContent(session, 'recipes');
  const allergens = await listContent(session, 'allergens');
  if (!foods || !recipes || !allergens) return null;
  return {
    foodsById: getItemsById(foods),
    recipesById: getItemsById(recipes),
    allergens,
    isPremium: await hasPremium(session, now),
    favoriteRecipeIds: await listFavoriteRecipeIds(session),
  };
}

/** A write calls this inside its transaction, so that it plans from the records as they are. */
export async function selectPlanContext(
  database: Queryable,
  library: PlanLibrary,
  now: Date,
): Promise<PlanContext> {
  const today = toIsoDate(now);
  const catalog = await selectCatalog(database, library.foodsById);
  const babies: PlanBaby[] = [];
  for (const profile of await selectHouseholdProfiles(database, catalog, today)) {
    babies.push(await selectPlanBaby(database, profile));
  }
  const meals = await selectPlannedMeals(database, getPeriodStart(today, 2 * PLAN_DAY_COUNT));
  // A page of a pull can bring a meal before its baby.
  const babyIds = babies.map(({ profile }) => profile.baby.id);
  return {
    ...library,
    today,
    catalog,
    babies,
    meals: meals.filter(({ babyId }) => babyIds.includes(babyId)),
  };
}

async function selectPlanBaby(database: Queryable, profile: FeedingProfile): Promise<PlanBaby> {
  const { baby, today, recordedFoods } = profile;
  const drinkIds = recordedFoods.filter(({ isStapleDrink }) => isStapleDrink).map(({ id }) => id);
  const retryIds = recordedFoods.filter((food) => isFoodToRetry(profile, food)).map(({ id }) => id);
  return {
    profile,
    preferences: getPlanPreferences(await selectPlanSettings(database, baby.id)),
    firstLogDate: await selectFirstLogDate(database, baby.id, drinkIds),
    recentLogs: await selectLogsSince(database, baby.id, getPeriodStart(today, PLAN_DAY_COUNT)),
    retryLogs: indexBy(
      await selectLatestLogs(database, baby.id, retryIds.sort()),
      ({ foodId }) => foodId,
    ),
    exposureDates: await selectExposureDates(database, profile),
  };
}

async function selectExposureDates(
  database: Queryable,
  profile: FeedingProfile,
): Promise<IsoDate[]> {
  const allergenId = findAllergenInProgress(profile)?.allergenId;
  if (!allergenId) return [];
  const logs = await selectAllergenLogs(database, profile, allergenId);
  return removeDuplicates(listExposureLogs(profile, allergenId, logs).map(getLogDate));
}
