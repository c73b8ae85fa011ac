import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArticleView } from '@/components/advice/ArticleView';
import { DetailScreen } from '@/components/content/DetailScreen';
import { MissingContent } from '@/components/content/MissingContent';
import { useArticle } from '@/hooks/advice/useArticles';

export default function ArticleScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const articleQuery = useArticle(articleId);

  return (
    <DetailScreen query={articleQuery} missingState={<MissingContent noun="article" />}>
      {(listing) => <ArticleView listing={listing} />}
    </DetailScreen>
  );
}
