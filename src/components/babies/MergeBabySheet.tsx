import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { RadioCard } from '@/components/ui/forms/RadioCard';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';
import { showSuccessToast } from '@/lib/toast';
import type { Baby } from '@/lib/types';
import { toIsoDate } from '@/utils/dates';

function getMergeErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'baby_deleted')) {
    return 'That profile was just deleted or merged on another phone, so nothing was changed.';
  }
  return getErrorMessage(error);
}

interface MergeBabySheetProps {
  duplicate: Baby;
  onMerged: () => void;
}

export function MergeBabySheet({ duplicate, onMerged }: MergeBabySheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const { mergeBabies } = useBabyActions();
  const { formatDate } = useDateFormatter();
  const requestConfirmation = useConfirm();
  const otherBabies = useBabies().babies.filter(({ id }) => id !== duplicate.id);
  const [survivorId, setSurvivorId] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const survivor = otherBabies.find(({ id }) => id === survivorId);

  const submitMerge = useAsyncAction(async ({ id, name, birthDate }: Baby) => {
    const isConfirmed = await requestConfirmation({
      title: `Merge ${duplicate.name} into ${name}?`,
      message: `One profile remains, on every phone: ${name}, born ${formatDate(birthDate)}. It keeps every meal, reaction, photo, doctor’s visit, allergy and pause from both. This can’t be undone.`,
      confirmLabel: 'Merge for good',
    });
    if (!isConfirmed) return;
    setError(null);
    await mergeBabies({ duplicateId: duplicate.id, survivorId: id });
    close();
    onMerged();
    showSuccessToast('Profiles merged');
  }, setError);

  return (
    <Sheet
      title="Merge with a duplicate"
      footer={
        <Button
          label="Merge"
          isDisabled={!survivor}
          isLoading={submitMerge.isRunning}
          onPress={() => survivor && submitMerge.run(survivor)}
        />
      }
    >
      <AppText color="muted">
        If {duplicate.name} was added twice, choose the profile to keep. Twins each need their own.
      </AppText>
      <View role="radiogroup" aria-label="Profile to keep" className="gap-2.5">
        {otherBabies.map(({ id, name, birthDate, createdAt }) => (
          <RadioCard
            key={id}
            title={name}
            subtitle={`Born ${formatDate(birthDate)} · Added ${formatDate(toIsoDate(new Date(createdAt)), 'monthDay')}`}
            isSelected={id === survivorId}
            onPress={() => setSurvivorId(id)}
          />
        ))}
      </View>
      {error !== null && <ErrorNotice message={getMergeErrorMessage(error)} />}
    </Sheet>
  );
}
