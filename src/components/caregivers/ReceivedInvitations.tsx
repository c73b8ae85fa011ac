import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Illustration } from '@/components/illustrations/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tile } from '@/components/ui/Tile';
import { useReceivedInvitations } from '@/hooks/useInvitations';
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
          leading={
            <Tile tone="purple" size="small">
              <Illustration id="party_popper" size={28} />
            </Tile>
          }
          onPress={() => router.navigate(`/profile/invitations/${invitation.id}`)}
        />
      ))}
    </RowGroup>
  );
}
