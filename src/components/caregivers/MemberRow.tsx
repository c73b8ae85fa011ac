import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/display/Avatar';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMembershipActions } from '@/hooks/caregivers/useMembership';
import type { Member } from '@/lib/types';
import { formatMemberName } from '@/utils/formatMember';

const ROLE_LABELS: Record<Member['role'], string> = { owner: 'Family owner', member: 'Caregiver' };

interface MemberRowProps {
  member: Member;
}

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const user = useSignedInUser();
  const membershipActions = useMembershipActions();
  const requestConfirmation = useConfirm();
  const isCurrentUser = member.userId === user.id;
  const name = formatMemberName(isCurrentUser ? user : member);
  const isRemovable = user.role === 'owner' && !isCurrentUser;
  const role = isCurrentUser ? `You · ${ROLE_LABELS[member.role]}` : ROLE_LABELS[member.role];

  const removeMember = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message:
        'They lose access right away. Their logs stay with your family. Any that are still on their phone will arrive if it connects within 14 days.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await membershipActions.removeMember(member.userId);
  });

  return (
    <ListRow
      title={name}
      subtitle={name === member.email ? role : `${role}\n${member.email}`}
      leading={<Avatar name={name} />}
      trailing={
        isRemovable && (
          <IconButton
            variant="plain"
            icon="person-remove-outline"
            color="muted"
            label={`Remove ${name}`}
            isDisabled={removeMember.isRunning}
            onPress={removeMember.run}
          />
        )
      }
    />
  );
}
