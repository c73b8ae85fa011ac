import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { Reaction } from '@/lib/types';
import { SevereReactionCall } from './SevereReactionCall';

interface ReactionFormFooterProps {
  reaction: Reaction;
  onSave: () => Promise<void>;
}

/** Shows a failure inline, because a toast could cover the call button. */
export function ReactionFormFooter({ reaction, onSave }: ReactionFormFooterProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  const saveForm = useAsyncAction(
    () => {
      setHasFailed(false);
      return onSave();
    },
    () => setHasFailed(true),
  );

  return (
    <>
      {hasFailed && (
        <ErrorNotice message="That didn’t save. Everything is still here, so please try again." />
      )}
      {reaction === 'severe' && <SevereReactionCall />}
      <Button
        label="Save"
        variant={reaction === 'severe' ? 'outline' : 'primary'}
        isLoading={saveForm.isRunning}
        onPress={saveForm.run}
      />
    </>
  );
}
