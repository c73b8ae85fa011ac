import { buildArticleListing, type ArticleListing } from '@/domain/advice/articles';
import { groupLinkedItems, type LinkedItemGroups } from '@/domain/advice/linkedItems';
import { getBabyAge } from '@/domain/babies/age';
import { toIsoDate } from '@/utils/dates';
import { isPremiumAt } from '@/domain/subscription/premium';
import { getDailyTip, type DailyTip } from '@/domain/dashboard/tips';
import { listBabies, requireBaby } from '@/services/babyService';
import { findContentItem, listContent } from '@/services/contentService';
import { hasPremium, loadEntitlement } from '@/services/entitlementService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadRecipeListings } from '@/services/recipeService';
import type { Session } from '@/services/session';

/** Returns null until the articles have been downloaded once. */
export async function listArticles(session: Session, now: Date): Promise<ArticleListing[] | null> {
  const articles = await listContent(session, 'articles');
  if (!articles) return null;
  const isPremium = await hasPremium(session, now);
  return articles.map((article) => buildArticleListing(article, isPremium));
}

/** Returns null for an article that was withdrawn or is not downloaded yet. */
export async function getArticle(
  session: Session,
  articleId: string,
  now: Date,
): Promise<ArticleListing | null> {
  const article = await findContentItem(session, 'articles', articleId);
  if (!article) return null;
  const isPremium = await hasPremium(session, now);
  return buildArticleListing(article, isPremium);
}

/** Returns null for an article that is locked, withdrawn or not downloaded yet. */
export async function getLinkedItems(
  session: Session,
  babyId: string,
  articleId: string,
  now: Date,
): Promise<LinkedItemGroups | null> {
  const listing = await getArticle(session, articleId, now);
  if (!listing || listing.isLocked) return null;

  const { foodIds, recipeIds } = listing.article;
  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  const allRecipes = (await listContent(session, 'recipes')) ?? [];
  const recipes = allRecipes.filter(({ id }) => recipeIds.includes(id));
  const recipeListings = await loadRecipeListings(session, profile, recipes, now);
  return groupLinkedItems(profile, foodIds, recipeListings);
}

/**
 * Returns the tip for each notification time, under the stage and entitlement of that time. On a day
 * when the active baby is under 4 months, an older sibling's tip takes its place.
 */
export async function listDailyTips(
  session: Session,
  activeBabyId: string,
  times: Date[],
): Promise<DailyTip[]> {
  const activeBaby = await requireBaby(session.database, activeBabyId);
  const babies = await listBabies(session);
  const tips = await listContent(session, 'tips');
  const entitlement = await loadEntitlement(session);
  return times.map((time) => {
    const date = toIsoDate(time);
    const baby = [activeBaby, ...babies].find(
      (candidate) => getBabyAge(candidate, date).phase !== 'not_ready',
    );
    return getDailyTip(tips ?? [], baby ?? activeBaby, date, isPremiumAt(entitlement, time));
  });
}
