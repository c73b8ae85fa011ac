import { selectLogsWithIngredients } from '@/db/customFoodQueries';
import type { Queryable } from '@/db/database';
import { selectLogsById, selectLogsSince, selectMealLogs } from '@/db/foodLogQueries';
import { selectCustomFoods } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { getLogDate, getPeriodStart, toIsoDate, type IsoDate } from '@/utils/dates';
import { getBabyAge } from '@/domain/babies/age';
import { listNewFoodsToStore } from '@/domain/dishes/newFoods';
import { addItem, listPrefillItems } from '@/domain/logging/draftItems';
import { getDefaultTexture } from '@/domain/logging/foodValues';
import {
  createEditDraft,
  createMealDraft,
  isEditDraft,
  listOriginalMealLogs,
  type MealDraft,
  type MealPrefill,
} from '@/domain/logging/mealDraft';
import { buildDeletedLog, buildMealLogs, listSuspectLogs } from '@/domain/logging/mealLogs';
import { findRecipe } from '@/domain/logging/mealItems';
import { buildMealOptions, type MealOptions } from '@/domain/logging/mealOptions';
import {
  buildLogEntries,
  groupIntoMeals,
  includesLog,
  type LogEntry,
} from '@/domain/logging/meals';
import { validateMealDraft } from '@/domain/logging/mealValidation';
import { summarizeSave, type SavedMeal } from '@/domain/logging/savedMeal';
import { getEndedPauses, hasPauses, type Pauses } from '@/domain/reactions/pauses';
import { hasReaction } from '@/domain/reactions/reactions';
import { assertValid } from '@/utils/validation';
import type { FoodLog, Recipe } from '@/lib/types';
import { listBabies, requireBaby } from '@/services/babyService';
import { loadCatalog } from '@/services/catalogService';
import { listContent } from '@/services/contentService';
import {
  loadFeedingHistory,
  loadFeedingProfile,
  loadHouseholdProfiles,
} from '@/services/feedingProfileService';
import { writePhotoEdits } from '@/services/photoService';
import { runRecordTransaction, updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { removeDuplicates } from '@/utils/collections';

const RECENT_MEAL_DAY_COUNT = 7;

/** What opens the Log sheet: a new meal, optionally prefilled, or the logs of one meal to edit. */
export type MealSource = ({ babyId: string } & MealPrefill) | { logIds: string[] };

/** Asks the parent whether to go on with a change that ends `pauses`. */
export type ConfirmPauseEnd = (pauses: Pauses) => Promise<boolean>;

type PreparedSave = { foodLogs: FoodLog[]; suspectLogs: FoodLog[]; savedMeal: SavedMeal };

export async function getMealOptions(
  session: Session,
  activeBabyId: string,
  today: IsoDate,
): Promise<MealOptions> {
  const activeProfile = await loadFeedingProfile(session, activeBabyId, today);
  const profiles = await loadHouseholdProfiles(session, today);
  const startDate = getPeriodStart(today, RECENT_MEAL_DAY_COUNT);
  const recentLogs = await selectLogsSince(session.database, activeBabyId, startDate);
  const recipes = await listRecipes(session);
  const recentMeals = groupIntoMeals(buildLogEntries(recentLogs, activeProfile.catalog, recipes));
  return buildMealOptions(activeProfile, profiles, recipes, recentMeals);
}

export async function openMealDraft(
  session: Session,
  source: MealSource,
  now: Date,
): Promise<MealDraft> {
  if ('logIds' in source) return openEditDraft(session.database, source.logIds);

  const baby = await requireBaby(session.database, source.babyId);
  const recipes = await listRecipes(session);
  const recipe = findRecipe(recipes, source);
  const age = getBabyAge(baby, source.time ? getLogDate(source.time) : toIsoDate(now));
  const texture = getDefaultTexture(baby.feedingStyle, age, recipe?.textures ?? []);
  const draft = createMealDraft(session.generateId(), baby.id, texture, { ...source, foodIds: [] });
  return listPrefillItems({ catalog: await loadCatalog(session), recipes }, source).reduce(
    addItem,
    draft,
  );
}

/**
 * Saves a new or edited meal with its reaction. Returns null, and writes nothing, if the parent
 * declines to end a pause.
 */
export async function saveMeal(
  session: Session,
  draft: MealDraft,
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<SavedMeal | null> {
  assertValid(validateMealDraft(draft, await listBabies(session), now));
  if (isEditDraft(draft)) {
    const { foodLogs } = await prepareSave(session, session.database, draft, now);
    if (!(await confirmEndedPauses(session, foodLogs, confirmPauseEnd))) return null;
  }

  // An edit's logs are built again, because a pull or another save can commit before the transaction.
  return runRecordTransaction(session, async (transaction) => {
    const { foodLogs, suspectLogs, savedMeal } = await prepareSave(
      session,
      transaction,
      draft,
      now,
    );
    await writePhotoEdits(transaction, suspectLogs, draft, now);
    const customFoods = listNewFoodsToStore(draft, await selectCustomFoods(transaction), now);
    await writeLocalChanges(transaction, { customFoods, foodLogs });
    return savedMeal;
  });
}

/** Returns false, and deletes nothing, if the parent declines. `restoreLogs` is the undo. */
export async function deleteLogs(
  session: Session,
  logIds: string[],
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<boolean> {
  const tombstones = await prepareDeletion(session.database, logIds, now);
  if (!(await confirmEndedPauses(session, tombstones, confirmPauseEnd))) return false;
  await updateRecords(session, async (transaction) => ({
    foodLogs: await prepareDeletion(transaction, logIds, now),
  }));
  return true;
}

export function restoreLogs(session: Session, logIds: string[], now: Date): Promise<void> {
  const updatedAt = now.toISOString();
  return updateRecords(session, async (transaction) => {
    const logs = await selectLogsWithIngredients(transaction, logIds);
    return { foodLogs: logs.map((log) => ({ ...log, deleted: false, updatedAt })) };
  });
}

/** Adds the food and the recipe to each log. */
export async function loadLogEntries(session: Session, logs: FoodLog[]): Promise<LogEntry[]> {
  return buildLogEntries(logs, await loadCatalog(session), await listRecipes(session));
}

async function listRecipes(session: Session): Promise<Recipe[]> {
  return (await listContent(session, 'recipes')) ?? [];
}

async function openEditDraft(database: Queryable, logIds: string[]): Promise<MealDraft> {
  const [firstLog, ...otherLogs] = await selectLogsWithIngredients(database, logIds);
  if (!firstLog) throw new Error(`logIds must name a stored log, received [${logIds.join()}]`);
  const siblingLogs = (await selectMealLogs(database, firstLog.mealId)).filter(
    (log) => log.eatenAt === firstLog.eatenAt && !includesLog([firstLog, ...otherLogs], log),
  );
  return createEditDraft([firstLog, ...otherLogs], siblingLogs);
}

async function prepareSave(
  { user, generateId }: Session,
  database: Queryable,
  draft: MealDraft,
  now: Date,
): Promise<PreparedSave> {
  for (const babyId of draft.babyIds) await requireBaby(database, babyId);
  const originalIds = listOriginalMealLogs(draft).map((log) => log.id);
  const mealLogs = await selectMealLogs(database, draft.mealId);
  const storedLogs = [
    ...(await selectLogsById(database, originalIds)),
    ...mealLogs.filter((log) => !originalIds.includes(log.id)),
  ];
  const foodLogs = buildMealLogs(draft, storedLogs, { now, userId: user.id, generateId });
  return {
    foodLogs,
    suspectLogs: listSuspectLogs(draft, storedLogs, foodLogs),
    savedMeal: summarizeSave(draft, storedLogs, foodLogs),
  };
}

async function prepareDeletion(
  database: Queryable,
  logIds: string[],
  now: Date,
): Promise<FoodLog[]> {
  const tombstones: FoodLog[] = [];
  for (const log of await selectLogsWithIngredients(database, logIds)) {
    tombstones.push(buildDeletedLog(log, await selectMealLogs(database, log.mealId), now));
  }
  return tombstones;
}

/** Takes the babies from the stored logs, because a log that moves ends its former baby's pause. */
async function confirmEndedPauses(
  session: Session,
  changedLogs: FoodLog[],
  confirmPauseEnd: ConfirmPauseEnd,
): Promise<boolean> {
  const logIds = changedLogs.map((log) => log.id);
  const reactionLogs = (await selectLogsById(session.database, logIds)).filter(hasReaction);
  for (const babyId of removeDuplicates(reactionLogs.map((log) => log.babyId))) {
    const endedPauses = getEndedPauses(await loadFeedingHistory(session, babyId), changedLogs);
    if (hasPauses(endedPauses) && !(await confirmPauseEnd(endedPauses))) return false;
  }
  return true;
}
