import type { ReactElement } from 'react';
import { AdviceBrowser } from '@/components/advice/AdviceBrowser';
import { TabContent } from '@/components/navigation/TabContent';
import { TabHeader } from '@/components/navigation/TabHeader';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { useArticleListings } from '@/hooks/advice/useArticles';
import { useQuestions } from '@/hooks/advice/useQuestions';
import { useToday } from '@/hooks/ui/useToday';

export default function AdviceScreen(): ReactElement {
  const { stage } = getBabyAge(useActiveBaby(), useToday());
  const articleListingsQuery = useArticleListings();
  const questionsQuery = useQuestions();

  return (
    <Screen>
      <TabHeader title="Advice" />
      <TabContent>
        <QueryView query={articleListingsQuery}>
          {(articleListings) => (
            <QueryView query={questionsQuery}>
              {(questions) => (
                <AdviceBrowser
                  key={stage}
                  articleListings={articleListings}
                  questions={questions}
                  initialStage={stage}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      </TabContent>
    </Screen>
  );
}
