import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { applyBabyChoice, listSuggestedChoices } from '@/domain/households/babyChoices';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { BabyChoice, JoiningBaby } from '@/lib/types';
import { BabyChoiceField } from './BabyChoiceField';
import { getInvitationErrorMessage } from './invitationErrors';

interface BabyChoicesSheetProps {
  babies: JoiningBaby[];
  onJoin: (choices: BabyChoice[]) => Promise<void>;
}

export function BabyChoicesSheet({ babies, onJoin }: BabyChoicesSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [choices, setChoices] = useState(() => listSuggestedChoices(babies));
  const [error, setError] = useState<unknown>(null);
  const hasMerge = choices.some(({ mergeIntoBabyId }) => mergeIntoBabyId !== null);

  const submitChoices = useAsyncAction(async () => {
    setError(null);
    await onJoin(choices);
    close();
  }, setError);

  return (
    <Sheet
      title="Is it the same child?"
      footer={
        <Button
          label={hasMerge ? 'Merge and join' : 'Join the family'}
          isLoading={submitChoices.isRunning}
          onPress={submitChoices.run}
        />
      }
    >
      {babies
        .filter(({ candidates }) => candidates.length > 0)
        .map((baby) => (
          <BabyChoiceField
            key={baby.id}
            baby={baby}
            value={choices.find(({ babyId }) => babyId === baby.id)?.mergeIntoBabyId ?? null}
            onChange={(mergeIntoBabyId) =>
              setChoices(applyBabyChoice(choices, { babyId: baby.id, mergeIntoBabyId }))
            }
          />
        ))}
      <Notice
        tone="blue"
        icon="git-merge"
        message="Merging keeps every meal, photo, allergy and pause from both of you, under the name and birth date that they entered. It can’t be undone."
      />
      {error !== null && <ErrorNotice message={getInvitationErrorMessage(error)} />}
    </Sheet>
  );
}
