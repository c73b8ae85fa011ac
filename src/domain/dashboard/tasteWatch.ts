import { addHours } from 'date-fns/addHours';
import { getFood } from '@/domain/foods/catalog';
import { buildFeedingProfile, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict, listFirstTastes } from '@/domain/foods/verdict';
import { formatVerdictSummary } from '@/domain/foods/verdictText';
import { isLogEaten } from '@/domain/logging/meals';
import type { FoodLog } from '@/lib/types';
import { groupBy } from '@/utils/collections';
import { hasTimeOfDay } from '@/utils/dates';

const WATCH_HOURS = 2;

/** The period after a meal with a first taste of an allergen or of a species. */
export type TasteWatch = {
  /** "First taste of egg". */
  title: string;
  endsAt: string;
};

/** Returns the watches that are running at `now`. `recentLogs` covers at least the last 2 hours. */
export function listTasteWatches(
  profile: FeedingProfile,
  recentLogs: FoodLog[],
  now: Date,
): TasteWatch[] {
  const startInstant = addHours(now, -WATCH_HOURS).toISOString();
  const logs = recentLogs
    .filter((log) => log.eatenAt > startInstant && isLogEaten(log) && hasTimeOfDay(log))
    .filter((log) => getFood(profile.catalog, log.foodId).allergenIds.length > 0);
  return [...groupBy(logs, (log) => log.eatenAt)].flatMap(([eatenAt, mealLogs]) => {
    const laterLogs = logs.filter((log) => log.eatenAt >= eatenAt);
    const foods = mealLogs.map((log) => getFood(profile.catalog, log.foodId));
    const reasons = listFirstTastes(getVerdict(subtractLogs(profile, laterLogs), { foods }));
    if (reasons.length === 0) return [];
    return {
      title: formatVerdictSummary({ level: 'first_allergen', reasons }),
      endsAt: addHours(eatenAt, WATCH_HOURS).toISOString(),
    };
  });
}

/** Returns the profile in which `eatenLogs` do not count as eaten. */
function subtractLogs(profile: FeedingProfile, eatenLogs: FoodLog[]): FeedingProfile {
  const logAggregates = new Map(profile.logAggregates);
  for (const { foodId } of eatenLogs) {
    const aggregate = logAggregates.get(foodId);
    if (!aggregate) continue;
    logAggregates.set(foodId, { ...aggregate, eatenCount: aggregate.eatenCount - 1 });
  }
  return buildFeedingProfile({ ...profile, logAggregates }, profile.today);
}
