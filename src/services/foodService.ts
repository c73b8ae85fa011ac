import { selectLogsOfFoods } from '@/db/foodLogQueries';
import type { BabyAge } from '@/domain/babies/age';
import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { getAvoidance, type Avoidance } from '@/domain/foods/avoidance';
import { getFood } from '@/domain/foods/catalog';
import { toIsoDate, type IsoDate } from '@/utils/dates';
import { getFoodReactionLogs, isFoodPaused } from '@/domain/foods/feedingHistory';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import { getFoodStatus, type FoodStatus } from '@/domain/foods/foodStatus';
import type { LogEntry } from '@/domain/logging/meals';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { buildTracker, type Tracker } from '@/domain/tracker/tracker';
import { buildFoodGuide, type FoodGuide } from '@/domain/foods/servings';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { findContentItem, listContent } from '@/services/contentService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadLogEntries } from '@/services/mealService';
import { listReactionsOfLogs } from '@/services/reactionService';
import type { Session } from '@/services/session';
import { listRecipesWithFood } from '@/services/recipeService';
import { memoizeByIdentity } from '@/utils/memoize';

export type FoodTracker = Tracker & {
  /** True until the food catalog has been downloaded once. */
  isContentMissing: boolean;
};

export type FoodDetail = FoodStatus &
  Avoidance & {
    /** Servings and notes. Null for a custom or unknown food. */
    content: FoodGuide | null;
    /** The recipes with the food that the baby can have, best first. */
    recipes: RecipeListing[];
    age: BabyAge;
    allergenStatuses: AllergenStatus[];
    /** Whether a reaction has paused the food itself, until a doctor's visit answers for it. */
    isPaused: boolean;
    reactions: ReactionEvent[];
    /** Newest first. */
    entries: LogEntry[];
  };

const getProfileTracker = memoizeByIdentity(buildTracker);

export async function getTracker(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<FoodTracker> {
  const profile = await loadFeedingProfile(session, babyId, today);
  const foods = await listContent(session, 'foods');
  return { ...getProfileTracker(profile), isContentMissing: foods === null };
}

/** Returns null for an id that is neither in the catalog nor in the baby's records. */
export async function getFoodDetail(
  session: Session,
  babyId: string,
  foodId: string,
  now: Date,
): Promise<FoodDetail | null> {
  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  const { catalog, logAggregates, foodStates } = profile;
  if (!catalog.has(foodId) && !logAggregates.has(foodId) && !foodStates.has(foodId)) return null;

  const food = getFood(catalog, foodId);
  const logs = await selectLogsOfFoods(session.database, babyId, [foodId]);
  const content = await findContentItem(session, 'foods', foodId);
  return {
    ...getFoodStatus(profile, food),
    content: content && buildFoodGuide(profile, content),
    recipes: await listRecipesWithFood(session, profile, foodId, now),
    age: profile.age,
    allergenStatuses: food.allergenIds.map((allergenId) => getAllergenStatus(profile, allergenId)),
    ...getAvoidance(foodStates.get(foodId)),
    isPaused: isFoodPaused(profile, foodId),
    reactions: await listReactionsOfLogs(session, babyId, getFoodReactionLogs(profile, foodId)),
    entries: await loadLogEntries(session, logs),
  };
}
