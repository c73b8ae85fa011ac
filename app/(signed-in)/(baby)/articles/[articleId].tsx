import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArticleView } from '@/components/advice/ArticleView';
import { ContentScreen } from '@/components/content/ContentScreen';
import { useArticle } from '@/hooks/useArticles';

export default function ArticleScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const articleQuery = useArticle(articleId);

  return (
    <ContentScreen noun="article" query={articleQuery}>
      {(listing) => <ArticleView listing={listing} />}
    </ContentScreen>
  );
}
