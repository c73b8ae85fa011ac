import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SearchableList } from '@/components/content/SearchableList';
import { Section } from '@/components/ui/layout/Section';
import type { ArticleListing, ArticleSection } from '@/domain/advice/articles';
import { ArticleCard } from './ArticleCard';
import { ARTICLE_TOPICS } from './articleTopics';

interface ArticleRowProps extends ArticleListing {
  isFirstOfTopic: boolean;
  showsStage: boolean;
}

const ArticleRow = memo(function ArticleRow({
  article,
  isLocked,
  isFirstOfTopic,
  showsStage,
}: ArticleRowProps): ReactElement {
  return (
    <View className={`gap-2 px-1.5 ${isFirstOfTopic ? 'pt-3' : 'pt-2'}`}>
      {isFirstOfTopic && <Section title={ARTICLE_TOPICS[article.topic].label} />}
      <ArticleCard article={article} isLocked={isLocked} showsStage={showsStage} />
    </View>
  );
});

interface ArticleListProps {
  sections: ArticleSection[];
  showsStage: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ArticleList({
  sections,
  showsStage,
  header,
  emptyState,
}: ArticleListProps): ReactElement {
  const rows = sections.flatMap(({ listings }) =>
    listings.map((listing, index) => ({ ...listing, isFirstOfTopic: index === 0 })),
  );

  return (
    <SearchableList
      rows={rows}
      getRowKey={({ article }) => article.id}
      renderRow={(row) => <ArticleRow {...row} showsStage={showsStage} />}
      header={header}
      emptyState={emptyState}
    />
  );
}
