import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Badge } from '@/components/ui/display/Badge';
import { Card } from '@/components/ui/layout/Card';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import type { LocalQuestion } from '@/domain/advice/questions';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { navigateBack } from '@/lib/navigation';
import { FailedQuestionActions } from './FailedQuestionActions';
import { NotForEmergenciesNotice } from './NotForEmergenciesNotice';
import { formatQuestionStatus } from './questionStatus';

interface QuestionDetailProps {
  question: LocalQuestion | undefined;
}

export function QuestionDetail({ question }: QuestionDetailProps): ReactElement {
  const { formatInstant } = useDateFormatter();

  if (!question) {
    return (
      <EmptyState
        pictureId="speech_balloon"
        tone="purple"
        title="We can’t find this question"
        message="It may have been discarded."
      />
    );
  }

  const { tone, icon, label, explanation } = formatQuestionStatus(question);
  return (
    <>
      <Card className="gap-1.5">
        <AppText variant="caption" color="muted">
          {formatInstant(question.createdAt)}
        </AppText>
        <AppText variant="label" selectable>
          {question.text}
        </AppText>
      </Card>
      {question.answer === null ? (
        <>
          <Notice tone={tone} icon={icon} title={label} message={explanation} />
          {question.status === 'failed' && (
            <FailedQuestionActions questionId={question.id} onDiscarded={navigateBack} />
          )}
          <NotForEmergenciesNotice />
        </>
      ) : (
        <>
          <Card className="items-start gap-3">
            <Badge tone={tone} icon={icon} label={label} />
            <AppText selectable className="max-w-full">
              {question.answer}
            </AppText>
          </Card>
          <AppText variant="caption" color="muted">
            {explanation}
          </AppText>
        </>
      )}
    </>
  );
}
