import { selectLogsSince, selectMealLogs, selectReactionMealLogs } from '@/db/foodLogQueries';
import { getPeriodStart, type IsoDate } from '@/utils/dates';
import { groupIntoMeals, type Meal } from '@/domain/logging/meals';
import { getMealPauses, type Pauses } from '@/domain/reactions/pauses';
import { buildReactionEvents, type ReactionEvent } from '@/domain/reactions/reactionHistory';
import type { Baby, FoodLog } from '@/lib/types';
import { listBabies } from '@/services/babyService';
import { listContent } from '@/services/contentService';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import { loadLogEntries } from '@/services/mealService';
import type { Session } from '@/services/session';

/** Today, and the 3 days that a delayed reaction can take. */
const RECENT_MEAL_DAY_COUNT = 4;

/** What the Urgent Notice and the moderate reaction screen say about one baby. */
export type MealReaction = { baby: Baby; events: ReactionEvent[]; pauses: Pauses };

/** Returns the meals that "Report a reaction" lists, newest first. */
export async function listRecentMeals(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<Meal[]> {
  const startDate = getPeriodStart(today, RECENT_MEAL_DAY_COUNT);
  const logs = await selectLogsSince(session.database, babyId, startDate);
  return groupIntoMeals(await loadLogEntries(session, logs));
}

/** Returns every reaction of the baby, to any food, newest first. */
export async function listReactions(session: Session, babyId: string): Promise<ReactionEvent[]> {
  return loadReactionEvents(session, await selectReactionMealLogs(session.database, babyId));
}

/** Returns the baby's reactions that involve any of `logs`, newest first. */
export async function listReactionsOfLogs(
  session: Session,
  babyId: string,
  logs: FoodLog[],
): Promise<ReactionEvent[]> {
  const logIds = new Set(logs.map((log) => log.id));
  const events = await listReactions(session, babyId);
  return events.filter((event) => event.logIds.some((logId) => logIds.has(logId)));
}

/** Returns one item for each baby who reacted to the meal. */
export async function listMealReactions(session: Session, mealId: string): Promise<MealReaction[]> {
  const mealEvents = await loadReactionEvents(
    session,
    await selectMealLogs(session.database, mealId),
  );
  const mealReactions: MealReaction[] = [];
  for (const baby of await listBabies(session)) {
    const events = mealEvents.filter((event) => event.babyId === baby.id);
    if (events.length === 0) continue;
    const pauses = getMealPauses(await loadFeedingHistory(session, baby.id), mealId);
    mealReactions.push({ baby, events, pauses });
  }
  return mealReactions;
}

async function loadReactionEvents(session: Session, mealLogs: FoodLog[]): Promise<ReactionEvent[]> {
  const allergens = await listContent(session, 'allergens');
  return buildReactionEvents(await loadLogEntries(session, mealLogs), allergens ?? []);
}
