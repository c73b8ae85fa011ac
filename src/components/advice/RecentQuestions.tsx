import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import type { LocalQuestion } from '@/domain/advice/questions';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { QuestionCard } from './QuestionCard';

/** A higher count pushes the articles out of the viewport. */
const RECENT_QUESTION_COUNT = 2;

interface RecentQuestionsProps {
  questions: LocalQuestion[];
}

export function RecentQuestions({ questions }: RecentQuestionsProps): ReactNode {
  const dateFormatter = useDateFormatter();

  if (questions.length === 0) return null;
  return (
    <View className="gap-2">
      {questions.slice(0, RECENT_QUESTION_COUNT).map((question) => (
        <QuestionCard key={question.id} question={question} dateFormatter={dateFormatter} />
      ))}
      {questions.length > RECENT_QUESTION_COUNT && (
        <Button
          variant="link"
          label={`See all ${questions.length} questions`}
          onPress={() => router.navigate('/questions')}
          className="-mb-2 -mt-1"
        />
      )}
    </View>
  );
}
