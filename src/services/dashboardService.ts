import type { BabyAge } from '@/domain/babies/age';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { listDashboardArticles } from '@/domain/advice/articles';
import { toIsoDate } from '@/utils/dates';
import { listNamesToLeaveOut } from '@/domain/feedingSummary/feedingSummary';
import { isFoodLiked, listTriedFoods } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isFoodToRetry } from '@/domain/foods/foodStatus';
import { getPauses, type Pauses } from '@/domain/reactions/pauses';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { recommendRecipes } from '@/domain/recipes/recipeRanking';
import type { FoodSuggestion } from '@/domain/dashboard/suggestion';
import { getDailyTip, type DailyTip } from '@/domain/dashboard/tips';
import type { TrackerCounts } from '@/domain/tracker/tracker';
import type { Article } from '@/lib/types';
import { loadTimeline } from '@/services/allergenService';
import { listContent } from '@/services/contentService';
import { getDayMenu, type DayMenu } from '@/services/dayMenuService';
import { hasPremium } from '@/services/entitlementService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadRecipeListings } from '@/services/recipeService';
import type { Session } from '@/services/session';
import { loadSuggestion } from '@/services/suggestionService';

/** The prompts to offer food. All are empty under 4 months. */
type FeedingPrompts = {
  suggestion: FoodSuggestion | null;
  nextAllergenStep: TimelineEntry | null;
  /** The allergens that share the re-offer card. */
  reofferReminders: TimelineEntry[];
  recipes: RecipeListing[];
};

export type Dashboard = FeedingPrompts & {
  age: BabyAge;
  counts: Omit<TrackerCounts, 'all' | 'notYet'>;
  /** While any exist, the Dashboard reminds the parent to talk to the doctor. */
  pauses: Pauses;
  namesToLeaveOut: string[];
  /** Null under 4 months. */
  menu: DayMenu | null;
  dailyTip: DailyTip;
  articles: Article[];
  /** True until every type of content has been downloaded once. */
  isContentMissing: boolean;
};

const NO_PROMPTS: FeedingPrompts = {
  suggestion: null,
  nextAllergenStep: null,
  reofferReminders: [],
  recipes: [],
};

export async function getDashboard(
  session: Session,
  babyId: string,
  now: Date,
): Promise<Dashboard> {
  const today = toIsoDate(now);
  const profile = await loadFeedingProfile(session, babyId, today);
  const { baby, age } = profile;
  const isPremium = await hasPremium(session, now);
  const tips = await listContent(session, 'tips');
  const articles = await listContent(session, 'articles');
  const prompts = age.phase === 'not_ready' ? NO_PROMPTS : await loadPrompts(session, profile, now);
  const triedFoods = listTriedFoods(profile);
  return {
    ...(prompts ?? NO_PROMPTS),
    age,
    counts: {
      tried: triedFoods.length,
      liked: triedFoods.filter(({ id }) => isFoodLiked(profile, id)).length,
      toRetry: triedFoods.filter((food) => isFoodToRetry(profile, food)).length,
    },
    pauses: getPauses(profile, profile.allergenStatuses),
    namesToLeaveOut: listNamesToLeaveOut(profile),
    menu: await getDayMenu(session, babyId, now),
    dailyTip: getDailyTip(tips ?? [], baby, today, isPremium),
    articles: listDashboardArticles(articles ?? [], age, today, isPremium),
    isContentMissing: !prompts || !tips || !articles,
  };
}

/** Returns null until the content that the prompts depend on has been downloaded. */
async function loadPrompts(
  session: Session,
  profile: FeedingProfile,
  now: Date,
): Promise<FeedingPrompts | null> {
  const foods = await listContent(session, 'foods');
  const allergens = await listContent(session, 'allergens');
  const recipes = await listContent(session, 'recipes');
  if (!foods || !allergens || !recipes) return null;

  const timeline = await loadTimeline(session, profile, allergens);
  return {
    suggestion: await loadSuggestion(session, profile, foods),
    nextAllergenStep: timeline.nextStep,
    reofferReminders: timeline.entries.filter((entry) => entry.isReofferDue),
    recipes: recommendRecipes(profile, await loadRecipeListings(session, profile, recipes, now)),
  };
}
