import type { ReactElement } from 'react';
import { NotForEmergenciesNotice } from '@/components/advice/NotForEmergenciesNotice';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { TextField } from '@/components/ui/forms/TextField';
import { useUnsavedChangesGuard } from '@/components/ui/forms/useUnsavedChangesGuard';
import { useActiveBaby } from '@/contexts/BabiesContext';
import {
  MAX_QUESTION_LENGTH,
  validateQuestion,
  type QuestionDraft,
} from '@/domain/advice/questions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { useQuestionActions } from '@/hooks/advice/useQuestions';
import { showSuccessToast } from '@/lib/toast';

export default function NewQuestionScreen(): ReactElement {
  const baby = useActiveBaby();
  const form = useDraftForm<QuestionDraft>({ babyId: baby.id, text: '' }, validateQuestion);
  const { askQuestion } = useQuestionActions();
  const leaveScreen = useUnsavedChangesGuard(form.hasChanges);

  const sendQuestion = useAsyncAction(() =>
    form.submit(async (draft) => {
      await askQuestion(draft);
      showSuccessToast('Got it. The reply will appear in Advice.');
      leaveScreen();
    }),
  );

  return (
    <Screen>
      <ScreenHeader title="Ask a question" />
      <ScreenContent className="gap-4 pb-6">
        <TextField
          label="Your question"
          hint={`We send ${baby.name}’s age, feeding style, diet, eczema, allergies and paused or avoided foods with it, but no name or email address.`}
          placeholder="Is it okay to eat only two spoonfuls?"
          multiline
          value={form.draft.text}
          onChangeText={(text) => form.update({ text })}
          error={form.errors.text}
          characterLimit={MAX_QUESTION_LENGTH}
        />
        <NotForEmergenciesNotice />
      </ScreenContent>
      <ActionFooter>
        <Button
          icon="paper-plane-outline"
          label="Send question"
          isLoading={sendQuestion.isRunning}
          onPress={sendQuestion.run}
        />
      </ActionFooter>
    </Screen>
  );
}
