import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { useReceivedInvitations } from '@/hooks/caregivers/useInvitations';
import { formatInviterName } from '@/utils/formatMember';

export function ReceivedInvitations(): ReactNode {
  const { data: invitations } = useReceivedInvitations();

  if (!invitations?.length) return null;
  return (
    <RowGroup>
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          title="You’re invited to join a family"
          subtitle={`From ${formatInviterName(invitation)}`}
          leading={<PictureTile pictureId="party_popper" tone="purple" size="small" />}
          onPress={() => router.navigate(`/profile/invitations/${invitation.id}`)}
        />
      ))}
    </RowGroup>
  );
}
