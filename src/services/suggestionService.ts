import { daysInWeek } from 'date-fns/constants';
import { selectLogsSince } from '@/db/foodLogQueries';
import { getPeriodStart, type IsoDate } from '@/utils/dates';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import {
  rankSuggestions,
  getSuggestedFood,
  type FoodSuggestion,
} from '@/domain/dashboard/suggestion';
import type { Food } from '@/lib/types';
import { getPreference, setPreference } from '@/services/preferenceService';
import type { Session } from '@/services/session';

export async function loadSuggestion(
  session: Session,
  profile: FeedingProfile,
  foods: Food[],
): Promise<FoodSuggestion | null> {
  const { baby, today } = profile;
  const weekLogs = await selectLogsSince(
    session.database,
    baby.id,
    getPeriodStart(today, daysInWeek),
  );
  const skippedFoodIds = await listSkippedFoodIds(session, baby.id, today);
  const suggestions = rankSuggestions(profile, foods, weekLogs, skippedFoodIds.length + 1);
  return getSuggestedFood(suggestions, skippedFoodIds);
}

/** "Show another": skips `foodId` for the rest of the day, on this device. */
export async function skipSuggestion(
  session: Session,
  babyId: string,
  foodId: string,
  today: IsoDate,
): Promise<void> {
  const foodIds = [...(await listSkippedFoodIds(session, babyId, today)), foodId];
  const skipsByBabyId = await getPreference(session, 'skippedSuggestions');
  await setPreference(session, 'skippedSuggestions', {
    ...skipsByBabyId,
    [babyId]: { date: today, foodIds },
  });
}

async function listSkippedFoodIds(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<string[]> {
  const skips = (await getPreference(session, 'skippedSuggestions'))[babyId];
  return skips?.date === today ? skips.foodIds : [];
}
