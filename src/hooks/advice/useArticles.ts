import type { ArticleListing } from '@/domain/advice/articles';
import type { LinkedItemGroups } from '@/domain/advice/linkedItems';
import { getArticle, getLinkedItems, listArticles } from '@/services/adviceService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useArticleListings(): Query<ArticleListing[] | null> {
  const today = useToday();
  return useSessionQuery(['articleListings', today], (session) =>
    listArticles(session, new Date()),
  );
}

export function useArticle(articleId: string): Query<ArticleListing | null> {
  const today = useToday();
  return useSessionQuery(['article', articleId, today], (session) =>
    getArticle(session, articleId, new Date()),
  );
}

export function useLinkedItems(babyId: string, articleId: string): Query<LinkedItemGroups | null> {
  const today = useToday();
  return useSessionQuery(['linkedItems', babyId, articleId, today], (session) =>
    getLinkedItems(session, babyId, articleId, new Date()),
  );
}
