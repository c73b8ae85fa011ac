import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/display/Avatar';
import { CheckList } from '@/components/ui/display/CheckList';
import { ListRow } from '@/components/ui/layout/ListRow';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useBabies } from '@/contexts/BabiesContext';
import { toIsoDate } from '@/utils/dates';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { ReceivedInvitation } from '@/lib/types';
import { formatInviterName } from '@/utils/formatMember';
import { InvitationActions } from './InvitationActions';
import { JoinRequirementNotice } from './JoinRequirementNotice';

const BENEFITS = [
  'See the same babies, meals and allergies',
  'Log foods and reactions from your phone',
  'Your favorites and questions stay private',
];

interface InvitationViewProps {
  invitation: ReceivedInvitation;
}

/** The content and footer of a screen that answers an invitation. */
export function InvitationView({ invitation }: InvitationViewProps): ReactElement {
  const { babies } = useBabies();
  const { formatDate } = useDateFormatter();
  const inviterName = formatInviterName(invitation);
  const expiryDate = formatDate(toIsoDate(new Date(invitation.expiresAt)), 'monthDay');
  const canJoin = babies.length === 0;

  return (
    <>
      <ScreenContent className="gap-4 pb-6">
        <PageIntro
          pictureId="party_popper"
          tone="purple"
          title="You’re invited"
          message={`There’s a seat for you at the family table. This invitation is open until ${expiryDate}.`}
        />
        <RowGroup>
          <ListRow
            title={`From ${inviterName}`}
            subtitle={invitation.inviterName === null ? undefined : invitation.inviterEmail}
            leading={<Avatar name={inviterName} />}
          />
        </RowGroup>
        {canJoin ? <CheckList items={BENEFITS} /> : <JoinRequirementNotice babies={babies} />}
      </ScreenContent>
      <InvitationActions invitation={invitation} canJoin={canJoin} />
    </>
  );
}
