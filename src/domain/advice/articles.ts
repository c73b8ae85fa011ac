import type { Article, ArticleTopic, Stage } from '@/lib/types';
import { groupBy, rotateItems, sortByKeys } from '@/utils/collections';
import { buildSearchIndex, searchItems, type SearchIndex } from '@/utils/search';
import type { BabyAge } from '@/domain/babies/age';
import { getEpochDay, type IsoDate } from '@/utils/dates';
import { isContentLocked } from '@/domain/subscription/premium';

const NOT_READY_ARTICLE_COUNT = 4;

const TOPIC_RANKS: Record<ArticleTopic, number> = {
  starting_solids: 0,
  gagging_choking: 1,
  allergens: 2,
  nutrition: 3,
  picky_eating: 4,
  french_american: 5,
  everyday_feeding: 6,
};

export type ArticleListing = { article: Article; isLocked: boolean };

export type ArticleSection = { topic: ArticleTopic; listings: ArticleListing[] };

export type ArticleFilter = { stage: Stage; query: string };

export function buildArticleListing(article: Article, isPremium: boolean): ArticleListing {
  return { article, isLocked: isContentLocked(article, isPremium) };
}

export function buildArticleIndex(listings: ArticleListing[]): SearchIndex<ArticleListing> {
  const sortedListings = sortByKeys(listings, ({ article }) => getSortKeys(article));
  return buildSearchIndex(sortedListings, ({ article }) => [article.title, article.summary]);
}

/** Returns the stage's articles by topic. A query searches every stage. */
export function groupArticles(
  index: SearchIndex<ArticleListing>,
  { stage, query }: ArticleFilter,
): ArticleSection[] {
  const hasQuery = query.trim() !== '';
  const matches = searchArticles(index, query).filter(
    ({ article }) => hasQuery || article.stage === stage,
  );
  const groups = groupBy(matches, ({ article }) => article.topic);
  return [...groups].map(([topic, listings]) => ({ topic, listings }));
}

/** Returns the day's unlocked article for the stage or, under 4 months, a short reading list. */
export function listDashboardArticles(
  articles: Article[],
  age: BabyAge,
  today: IsoDate,
  isPremium: boolean,
): Article[] {
  const candidates = articles.filter(
    (article) => article.stage === age.stage && !isContentLocked(article, isPremium),
  );
  if (age.phase === 'not_ready') {
    return sortByKeys(candidates, getSortKeys).slice(0, NOT_READY_ARTICLE_COUNT);
  }
  return rotateItems(candidates, getEpochDay(today)).slice(0, 1);
}

/** Falls back to the unlocked bodies when no title or summary matches. */
function searchArticles(index: SearchIndex<ArticleListing>, query: string): ArticleListing[] {
  const matches = searchItems(index, query);
  if (matches.length > 0) return matches;
  const unlockedListings = index.map(({ item }) => item).filter(({ isLocked }) => !isLocked);
  const bodyIndex = buildSearchIndex(unlockedListings, ({ article }) => [article.body ?? '']);
  return searchItems(bodyIndex, query);
}

function getSortKeys(article: Article): number[] {
  return [TOPIC_RANKS[article.topic], Number(article.premium)];
}
