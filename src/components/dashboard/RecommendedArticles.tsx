import type { ReactNode } from 'react';
import { ArticleCard } from '@/components/advice/ArticleCard';
import { Section } from '@/components/ui/layout/Section';
import { memoByValue } from '@/components/ui/memoByValue';
import type { FeedingPhase } from '@/domain/babies/age';
import type { Article } from '@/lib/types';

interface RecommendedArticlesProps {
  articles: Article[];
  phase: FeedingPhase;
}

export const RecommendedArticles = memoByValue(function RecommendedArticles({
  articles,
  phase,
}: RecommendedArticlesProps): ReactNode {
  if (articles.length === 0) return null;
  return (
    <Section title={phase === 'not_ready' ? 'To read while you wait' : 'A read for this stage'}>
      {articles.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
    </Section>
  );
});
