import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useInvitationActions } from '@/hooks/caregivers/useInvitations';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import type { ReceivedInvitation } from '@/lib/types';
import { formatInviterName } from '@/utils/formatMember';
import { HOUSEHOLD_NOT_EMPTY_MESSAGE, showInvitationError } from './invitationErrors';

interface InvitationActionsProps {
  invitation: ReceivedInvitation;
  canJoin: boolean;
}

export function InvitationActions({ invitation, canJoin }: InvitationActionsProps): ReactElement {
  const invitationActions = useInvitationActions();
  const requestConfirmation = useConfirm();

  const acceptInvitation = useAsyncAction(async () => {
    const result = await invitationActions.acceptInvitation(invitation.id);
    if (result === 'joined') showSuccessToast('Welcome to the family');
    else showErrorToast(HOUSEHOLD_NOT_EMPTY_MESSAGE);
  }, showInvitationError);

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
      {canJoin ? (
        <Button
          label="Join the family"
          isLoading={acceptInvitation.isRunning}
          isDisabled={declineInvitation.isRunning}
          onPress={acceptInvitation.run}
        />
      ) : (
        <Button
          label="Export your logs"
          icon="share-outline"
          onPress={() => router.navigate('/reports')}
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
