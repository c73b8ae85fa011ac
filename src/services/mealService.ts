import type { Queryable } from '@/db/database';
import { selectLogsById, selectMealLogs } from '@/db/foodLogQueries';
import type { IsoDate } from '@/utils/dates';
import {
  createMealDraft,
  validateMealDraft,
  type MealDraft,
  type MealPrefill,
} from '@/domain/logging/mealDraft';
import { buildMealLogs, createEditDraft, setLogDeleted } from '@/domain/logging/mealLogs';
import { buildMealOptions, type MealOptions } from '@/domain/logging/mealOptions';
import { buildLogEntries, type LogEntry } from '@/domain/logging/meals';
import { getEndedPauses, hasPauses, type Pauses } from '@/domain/reactions/pauses';
import { getReactionNotice, type ReactionNotice } from '@/domain/reactions/reactions';
import { assertValid } from '@/utils/validation';
import type { FoodLog } from '@/lib/types';
import { listBabies, requireBaby } from '@/services/babyService';
import { loadCatalog } from '@/services/catalogService';
import { loadFeedingHistory, loadFeedingProfile } from '@/services/feedingProfileService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { removeDuplicates } from '@/utils/collections';

/** What opens the Log sheet: a new meal, optionally prefilled, or the logs of one meal to edit. */
export type MealSource = ({ babyId: string } & MealPrefill) | { logIds: string[] };

/** Asks the parent whether to go on with a change that ends `pauses`. */
export type ConfirmPauseEnd = (pauses: Pauses) => Promise<boolean>;

export type SavedMeal = { mealId: string; notice: ReactionNotice | null };

export async function getMealOptions(
  session: Session,
  activeBabyId: string,
  today: IsoDate,
): Promise<MealOptions> {
  const activeProfile = await loadFeedingProfile(session, activeBabyId, today);
  const babies = await listBabies(session);
  const profiles = await Promise.all(
    babies.map(({ id }) =>
      id === activeBabyId ? activeProfile : loadFeedingProfile(session, id, today),
    ),
  );
  return buildMealOptions(activeProfile, profiles);
}

export async function openMealDraft(session: Session, source: MealSource): Promise<MealDraft> {
  if ('babyId' in source) {
    const baby = await requireBaby(session.database, source.babyId);
    return createMealDraft(session.generateId(), baby, source);
  }
  const [firstLog, ...otherLogs] = await selectLogsById(session.database, source.logIds);
  if (!firstLog) {
    throw new Error(`logIds must name a stored log, received [${source.logIds.join()}]`);
  }
  return createEditDraft([firstLog, ...otherLogs]);
}

/** Saves a new or edited meal. Returns null, and writes nothing, if the parent declines. */
export async function saveMeal(
  session: Session,
  draft: MealDraft,
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<SavedMeal | null> {
  assertValid(validateMealDraft(draft, now));
  const changedLogs = await prepareMealLogs(session, session.database, draft, now);
  const isEdit = draft.originalLogs !== null;
  if (isEdit && !(await confirmEndedPauses(session, changedLogs, confirmPauseEnd))) return null;

  // The logs are built again, because a pull or another save can commit before the transaction.
  await updateRecords(session, async (transaction) => ({
    foodLogs: await prepareMealLogs(session, transaction, draft, now),
  }));
  const reactions = changedLogs.filter((log) => !log.deleted).map((log) => log.reaction);
  return { mealId: draft.mealId, notice: getReactionNotice(reactions) };
}

/** Returns false, and deletes nothing, if the parent declines. `restoreLogs` is the undo. */
export async function deleteLogs(
  session: Session,
  logIds: string[],
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<boolean> {
  const logs = await selectLogsById(session.database, logIds);
  const tombstones = logs.map((log) => setLogDeleted(log, true, now));
  if (!(await confirmEndedPauses(session, tombstones, confirmPauseEnd))) return false;
  await setLogsDeleted(session, logIds, true, now);
  return true;
}

export function restoreLogs(session: Session, logIds: string[], now: Date): Promise<void> {
  return setLogsDeleted(session, logIds, false, now);
}

/** Adds the food to each log. */
export async function loadLogEntries(session: Session, logs: FoodLog[]): Promise<LogEntry[]> {
  return buildLogEntries(logs, await loadCatalog(session));
}

async function prepareMealLogs(
  { user, generateId }: Session,
  database: Queryable,
  draft: MealDraft,
  now: Date,
): Promise<FoodLog[]> {
  for (const babyId of draft.babyIds) await requireBaby(database, babyId);
  const storedLogs = await selectMealLogs(database, draft.mealId);
  return buildMealLogs(draft, storedLogs, { now, userId: user.id, generateId });
}

function setLogsDeleted(
  session: Session,
  logIds: string[],
  deleted: boolean,
  now: Date,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    const logs = await selectLogsById(transaction, logIds);
    return { foodLogs: logs.map((log) => setLogDeleted(log, deleted, now)) };
  });
}

async function confirmEndedPauses(
  session: Session,
  changedLogs: FoodLog[],
  confirmPauseEnd: ConfirmPauseEnd,
): Promise<boolean> {
  for (const babyId of removeDuplicates(changedLogs.map((log) => log.babyId))) {
    const endedPauses = getEndedPauses(await loadFeedingHistory(session, babyId), changedLogs);
    if (hasPauses(endedPauses) && !(await confirmPauseEnd(endedPauses))) return false;
  }
  return true;
}
