import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useQuestionActions } from '@/hooks/advice/useQuestions';

interface FailedQuestionActionsProps {
  questionId: string;
  onDiscarded?: () => void;
}

export function FailedQuestionActions({
  questionId,
  onDiscarded,
}: FailedQuestionActionsProps): ReactElement {
  const { retryQuestion, discardQuestion } = useQuestionActions();
  const requestConfirmation = useConfirm();

  const retryAction = useAsyncAction(() => retryQuestion(questionId));
  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this question?',
      message: 'It hasn’t been sent, and will be removed from this phone.',
      confirmLabel: 'Discard question',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardQuestion(questionId);
    onDiscarded?.();
  });

  return (
    <View className="flex-row flex-wrap justify-around gap-x-4">
      <Button variant="link" icon="refresh" label="Send again" onPress={retryAction.run} />
      <Button
        variant="destructiveLink"
        icon="trash-outline"
        label="Discard"
        onPress={discardAction.run}
      />
    </View>
  );
}
