import { useState, type ReactElement } from 'react';
import { useConfirmAllergyEnd } from '@/components/avoidance/useConfirmAllergyEnd';
import { Button } from '@/components/ui/buttons/Button';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useUnsavedChangesGuard } from '@/components/ui/forms/useUnsavedChangesGuard';
import { useBabies } from '@/contexts/BabiesContext';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { getRemovedAllergenIds, type BabyFormDraft } from '@/domain/babies/babyDraft';
import { listEndedAllergies } from '@/domain/foods/avoidance';
import { canDeleteBaby } from '@/domain/households/permissions';
import { useAvoidanceOptions } from '@/hooks/babies/useAvoidanceOptions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useBabyActions } from '@/hooks/babies/useBabyActions';
import { useBabyForm } from '@/hooks/babies/useBabyForm';
import { showErrorToast } from '@/lib/toast';
import type { Baby } from '@/lib/types';
import { formatAllergenList } from '@/utils/formatText';
import { BabyForm } from './BabyForm';
import { MergeBabySheet } from './MergeBabySheet';

interface BabyEditorProps {
  baby: Baby;
}

export function BabyEditor({ baby }: BabyEditorProps): ReactElement {
  const user = useSignedInUser();
  const canMerge = useBabies().babies.length > 1 && user.role === 'owner';
  const openOverlay = useOpenOverlay();
  // Saving applies only the differences from this snapshot, so an edit that syncs meanwhile stays.
  const [originalBaby] = useState(baby);
  const form = useBabyForm(originalBaby);
  const babyActions = useBabyActions();
  const requestConfirmation = useConfirm();
  const avoidedFoods = useAvoidanceOptions(baby.id).data?.avoidedFoods ?? [];
  const confirmAllergyEnd = useConfirmAllergyEnd(baby.name);
  const leaveScreen = useUnsavedChangesGuard(form.hasChanges);

  async function confirmAllergyRemoval(draft: BabyFormDraft): Promise<boolean> {
    const removedAllergenIds = getRemovedAllergenIds(originalBaby, draft);
    if (removedAllergenIds.length === 0) return true;
    return requestConfirmation({
      title: 'Remove a known allergy?',
      message: `${baby.name} may be shown foods and recipes with ${formatAllergenList(removedAllergenIds)} again. Talk to your doctor first.`,
      confirmLabel: 'Remove and save',
    });
  }

  async function saveBaby(draft: BabyFormDraft): Promise<void> {
    if (!(await confirmAllergyRemoval(draft))) return;
    const endedAllergies = listEndedAllergies(avoidedFoods, draft.avoidanceChanges);
    if (!(await confirmAllergyEnd(endedAllergies))) return;
    await babyActions.updateBaby(originalBaby, draft);
    leaveScreen();
  }

  function openMergeSheet(): void {
    if (form.hasChanges) showErrorToast('Save your changes first, so that the merge keeps them.');
    else openOverlay(<MergeBabySheet duplicate={baby} onMerged={leaveScreen} />);
  }

  const deleteBaby = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${baby.name}?`,
      message:
        'This removes every food log, reaction and allergen step, on every phone. It can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await babyActions.deleteBaby(baby.id);
    leaveScreen();
  });

  return (
    <BabyForm form={form} babyId={baby.id} onSave={saveBaby}>
      {canMerge && (
        <Button
          variant="link"
          icon="git-merge-outline"
          label="Merge with a duplicate"
          className="self-start"
          onPress={openMergeSheet}
        />
      )}
      {canDeleteBaby(user, baby) && (
        <Button
          variant="destructiveLink"
          icon="trash-outline"
          label={`Delete ${baby.name}`}
          className="self-start"
          onPress={deleteBaby.run}
        />
      )}
    </BabyForm>
  );
}
