import {
  buildArticleIndex,
  buildArticleListing,
  type ArticleListing,
} from '@/domain/advice/articles';
import { toIsoDate } from '@/utils/dates';
import { isPremiumAt } from '@/domain/subscription/premium';
import { getDailyTip, type DailyTip } from '@/domain/dashboard/tips';
import { requireBaby } from '@/services/babyService';
import { findContentItem, listContent } from '@/services/contentService';
import { hasPremium, loadEntitlement } from '@/services/entitlementService';
import type { Session } from '@/services/session';
import type { SearchIndex } from '@/utils/search';

/** Returns null until the articles have been downloaded once. */
export async function getArticleIndex(
  session: Session,
  now: Date,
): Promise<SearchIndex<ArticleListing> | null> {
  const articles = await listContent(session, 'articles');
  if (!articles) return null;
  const isPremium = await hasPremium(session, now);
  return buildArticleIndex(articles.map((article) => buildArticleListing(article, isPremium)));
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

/** Returns the tip for each notification time, under the stage and entitlement of that time. */
export async function listDailyTips(
  session: Session,
  babyId: string,
  times: Date[],
): Promise<DailyTip[]> {
  const baby = await requireBaby(session.database, babyId);
  const tips = await listContent(session, 'tips');
  const entitlement = await loadEntitlement(session);
  return times.map((time) =>
    getDailyTip(tips ?? [], baby, toIsoDate(time), isPremiumAt(entitlement, time)),
  );
}
