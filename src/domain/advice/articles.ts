import type { Article, ArticleTopic, Stage } from '@/lib/types';
import { groupBy, rotateItems, sortByKeys } from '@/utils/collections';
import type { BabyAge } from '@/domain/babies/age';
import { getEpochDay, type IsoDate } from '@/utils/dates';
import { isContentLocked } from '@/domain/subscription/premium';
import { searchArticles } from './articleSearch';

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

/** Returns the stage's articles by topic. A query searches every stage, best match first. */
export function groupArticles(
  listings: ArticleListing[],
  { stage, query }: ArticleFilter,
): ArticleSection[] {
  const matches =
    query.trim() === ''
      ? listStageArticles(listings, stage)
      : searchArticles(listings, query, stage);
  const groups = groupBy(matches, ({ article }) => article.topic);
  return [...groups].map(([topic, topicListings]) => ({ topic, listings: topicListings }));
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

function listStageArticles(listings: ArticleListing[], stage: Stage): ArticleListing[] {
  const stageListings = listings.filter(({ article }) => article.stage === stage);
  return sortByKeys(stageListings, ({ article }) => getSortKeys(article));
}

function getSortKeys(article: Article): number[] {
  return [TOPIC_RANKS[article.topic], Number(article.premium)];
}
