import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QuestionCard } from '@/components/advice/QuestionCard';
import { ContentList } from '@/components/content/ContentList';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useQuestions } from '@/hooks/advice/useQuestions';
import { openQuestionForm } from '@/lib/navigation';

function NoQuestions(): ReactElement {
  return (
    <EmptyState
      pictureId="speech_balloon"
      tone="purple"
      title="No questions yet"
      message="Ask us anything about feeding your baby."
    />
  );
}

export default function QuestionsScreen(): ReactElement {
  const questionsQuery = useQuestions();
  const dateFormatter = useDateFormatter();

  return (
    <Screen>
      <ScreenHeader title="Your questions" />
      <QueryView query={questionsQuery}>
        {(questions) => (
          <ContentList
            data={questions}
            keyExtractor={(question) => question.id}
            renderItem={({ item }) => (
              <View className="px-1.5 py-1">
                <QuestionCard question={item} dateFormatter={dateFormatter} />
              </View>
            )}
            ListEmptyComponent={NoQuestions}
          />
        )}
      </QueryView>
      <ActionFooter>
        <Button label="Ask a question" onPress={openQuestionForm} />
      </ActionFooter>
    </Screen>
  );
}
