import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { IconTile } from '@/components/ui/display/IconTile';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { toIsoDate } from '@/utils/dates';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useInvitationActions } from '@/hooks/caregivers/useInvitations';
import type { SentInvitation } from '@/lib/types';
import type { DateFormatter } from '@/utils/formatDate';
import { showInvitationError } from './invitationErrors';

interface SentInvitationRowProps {
  invitation: SentInvitation;
  dateFormatter: DateFormatter;
}

export function SentInvitationRow({
  invitation,
  dateFormatter,
}: SentInvitationRowProps): ReactElement {
  const invitationActions = useInvitationActions();
  const requestConfirmation = useConfirm();
  const expiryDate = toIsoDate(new Date(invitation.expiresAt));

  const withdrawInvitation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this invitation?',
      message: `${invitation.email} won’t be able to join unless you invite them again.`,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await invitationActions.withdrawInvitation(invitation.id);
  }, showInvitationError);

  return (
    <ListRow
      title={invitation.email}
      subtitle={`Expires ${dateFormatter.formatDate(expiryDate, 'monthDay')}`}
      leading={<IconTile icon="mail-outline" tone="blue" />}
      trailing={
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          color="muted"
          label={`Withdraw the invitation to ${invitation.email}`}
          isDisabled={withdrawInvitation.isRunning}
          onPress={withdrawInvitation.run}
        />
      }
    />
  );
}
