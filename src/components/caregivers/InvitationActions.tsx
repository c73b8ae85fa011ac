import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { listSuggestedChoices } from '@/domain/households/babyChoices';
import type { Query } from '@/hooks/session/useSessionQuery';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useInvitationActions } from '@/hooks/caregivers/useInvitations';
import { showSuccessToast } from '@/lib/toast';
import type { BabyChoice, JoinPreview, ReceivedInvitation } from '@/lib/types';
import { formatInviterName } from '@/utils/formatMember';
import { BabyChoicesSheet } from './BabyChoicesSheet';
import { showInvitationError } from './invitationErrors';

interface InvitationActionsProps {
  invitation: ReceivedInvitation;
  previewQuery: Query<JoinPreview>;
  nameForm: DraftForm<{ displayName: string }>;
  onInvalidName: () => void;
}

export function InvitationActions({
  invitation,
  previewQuery: { data: preview, reload: reloadPreview },
  nameForm,
  onInvalidName,
}: InvitationActionsProps): ReactElement {
  const invitationActions = useInvitationActions();
  const requestConfirmation = useConfirm();
  const openOverlay = useOpenOverlay();
  const babies = preview?.babies ?? [];
  const needsChoices = babies.some(({ candidates }) => candidates.length > 0);

  async function joinHousehold(choices: BabyChoice[]): Promise<void> {
    try {
      await invitationActions.acceptInvitation(invitation.id, { ...nameForm.draft, choices });
    } catch (error) {
      // The inviting household's babies may have changed, which no sync reports.
      reloadPreview();
      throw error;
    }
    showSuccessToast('Welcome to the family');
  }

  const acceptInvitation = useAsyncAction(
    () =>
      nameForm.submit(async () => {
        if (needsChoices) openOverlay(<BabyChoicesSheet babies={babies} onJoin={joinHousehold} />);
        else await joinHousehold(listSuggestedChoices(babies));
      }, onInvalidName),
    showInvitationError,
  );

  const declineInvitation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this invitation?',
      message: `To join later, you’d need a new one from ${formatInviterName(invitation)}.`,
      confirmLabel: 'Decline invitation',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await invitationActions.declineInvitation(invitation.id);
  }, showInvitationError);

  return (
    <ActionFooter>
      {preview?.obstacle ? (
        <Button label="Open Caregivers" onPress={() => router.navigate('/profile/caregivers')} />
      ) : (
        <Button
          label={needsChoices ? 'Continue' : 'Join the family'}
          isLoading={acceptInvitation.isRunning}
          isDisabled={!preview || declineInvitation.isRunning}
          onPress={acceptInvitation.run}
        />
      )}
      <Button
        variant="link"
        label="Decline"
        isLoading={declineInvitation.isRunning}
        isDisabled={acceptInvitation.isRunning}
        onPress={declineInvitation.run}
      />
    </ActionFooter>
  );
}
