import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuestionDetail } from '@/components/advice/QuestionDetail';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import { useQuestions } from '@/hooks/advice/useQuestions';

export default function QuestionScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const questionsQuery = useQuestions();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <ScreenHeader title="Your question" />
      <QueryView query={questionsQuery}>
        {(questions) => (
          <ScreenContent refreshControl={refreshControl}>
            <QuestionDetail question={questions.find(({ id }) => id === questionId)} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
