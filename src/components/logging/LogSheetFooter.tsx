import { useState, type ReactElement } from 'react';
import { SevereReactionCall } from '@/components/reactions/SevereReactionCall';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import type { MealDraft } from '@/domain/mealDraft';
import type { FieldErrors } from '@/domain/validation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useSaveMeal } from './useSaveMeal';

interface LogSheetFooterProps {
  form: DraftForm<MealDraft>;
  onInvalid: (errors: FieldErrors<MealDraft>) => void;
}

export function LogSheetFooter({ form, onInvalid }: LogSheetFooterProps): ReactElement {
  const { reaction } = form.draft;
  const saveMeal = useSaveMeal();
  const [hasFailed, setHasFailed] = useState(false);

  const submitForm = useAsyncAction(
    () => {
      setHasFailed(false);
      return form.submit(saveMeal, onInvalid);
    },
    () => setHasFailed(true),
  );

  return (
    <>
      {hasFailed && (
        <ErrorNotice message="That didn’t save. Everything is still here, so please try again." />
      )}
      <SevereReactionCall reaction={reaction} />
      <Button
        label="Save"
        variant={reaction === 'severe' ? 'outline' : 'primary'}
        isLoading={submitForm.isRunning}
        onPress={submitForm.run}
      />
    </>
  );
}
