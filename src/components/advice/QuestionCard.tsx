import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Card } from '@/components/ui/layout/Card';
import { toIsoDate } from '@/utils/dates';
import { getLatestActivityTime, type LocalQuestion } from '@/domain/advice/questions';
import type { DateFormatter } from '@/utils/formatDate';
import { FailedQuestionActions } from './FailedQuestionActions';
import { formatQuestionStatus } from './questionStatus';

const PREVIEW_LINE_COUNT = 2;

/** A blank line would count toward PREVIEW_LINE_COUNT. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

interface QuestionCardProps {
  question: LocalQuestion;
  dateFormatter: DateFormatter;
}

export function QuestionCard({ question, dateFormatter }: QuestionCardProps): ReactElement {
  const { tone, icon, label } = formatQuestionStatus(question);

  return (
    <Card padding="none">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/questions/${question.id}`)}
        className="gap-1.5 p-3.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Badge tone={tone} icon={icon} label={label} />
          <AppText variant="caption" color="muted">
            {dateFormatter.formatRelativeDate(toIsoDate(getLatestActivityTime(question)))}
          </AppText>
        </View>
        <AppText variant="label" numberOfLines={PREVIEW_LINE_COUNT}>
          {collapseWhitespace(question.text)}
        </AppText>
        {question.answer !== null && (
          <AppText color="muted" numberOfLines={PREVIEW_LINE_COUNT}>
            {collapseWhitespace(question.answer)}
          </AppText>
        )}
      </Pressable>
      {question.status === 'failed' && (
        <View className="mx-3.5 border-t border-border">
          <FailedQuestionActions questionId={question.id} />
        </View>
      )}
    </Card>
  );
}
