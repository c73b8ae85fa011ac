import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { STAGE_OPTIONS } from '@/components/content/stageOptions';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { HorizontalList } from '@/components/ui/layout/HorizontalList';
import { RadioChips } from '@/components/ui/forms/RadioChips';
import { SearchField } from '@/components/ui/forms/SearchField';
import { groupArticles, type ArticleListing } from '@/domain/advice/articles';
import type { LocalQuestion } from '@/domain/advice/questions';
import { openQuestionForm } from '@/lib/navigation';
import type { Stage } from '@/lib/types';
import { ArticleList } from './ArticleList';
import { AskQuestionCard } from './AskQuestionCard';
import { RecentQuestions } from './RecentQuestions';

function NoArticles(): ReactElement {
  return (
    <EmptyState
      pictureId="magnifying_glass"
      tone="purple"
      title="No articles found"
      message="Try another word, or ask us directly."
    >
      <Button variant="tinted" label="Ask a question" onPress={openQuestionForm} />
    </EmptyState>
  );
}

interface AdviceBrowserProps {
  /** Null until the articles have been downloaded once. */
  articleListings: ArticleListing[] | null;
  questions: LocalQuestion[];
  initialStage: Stage;
}

export function AdviceBrowser({
  articleListings,
  questions,
  initialStage,
}: AdviceBrowserProps): ReactElement {
  const [query, setQuery] = useState('');
  const [stage, setStage] = useState(initialStage);
  const isSearching = query.trim() !== '';

  const header = (
    <View className="gap-3 px-1.5 pt-1">
      <SearchField label="Search advice" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <>
          <AskQuestionCard />
          <RecentQuestions questions={questions} />
          <HorizontalList>
            <RadioChips
              isSingleLine
              label="Stage"
              options={STAGE_OPTIONS}
              value={stage}
              onChange={setStage}
            />
          </HorizontalList>
        </>
      )}
    </View>
  );

  return (
    <ArticleList
      sections={groupArticles(articleListings ?? [], { stage, query })}
      showsStage={isSearching}
      header={header}
      emptyState={
        articleListings ? <NoArticles /> : <DownloadRetry title="Advice isn’t on this phone yet" />
      }
    />
  );
}
