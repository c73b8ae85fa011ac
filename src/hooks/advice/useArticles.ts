import type { ArticleListing } from '@/domain/advice/articles';
import { getArticle, getArticleIndex } from '@/services/adviceService';
import type { SearchIndex } from '@/utils/search';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useArticleIndex(): Query<SearchIndex<ArticleListing> | null> {
  const today = useToday();
  return useSessionQuery(['articleIndex', today], (session) =>
    getArticleIndex(session, new Date()),
  );
}

export function useArticle(articleId: string): Query<ArticleListing | null> {
  const today = useToday();
  return useSessionQuery(['article', articleId, today], (session) =>
    getArticle(session, articleId, new Date()),
  );
}
