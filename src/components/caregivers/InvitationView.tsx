import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { Avatar } from '@/components/ui/display/Avatar';
import { Banner } from '@/components/ui/feedback/Banner';
import { ListRow } from '@/components/ui/layout/ListRow';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { toIsoDate } from '@/utils/dates';
import { useCaregiverNameForm, useJoinPreview } from '@/hooks/caregivers/useInvitations';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { ReceivedInvitation } from '@/lib/types';
import { formatInviterName } from '@/utils/formatMember';
import { InvitationActions } from './InvitationActions';
import { JoinDetails } from './JoinDetails';

interface InvitationViewProps {
  invitation: ReceivedInvitation;
}

/** The content and footer of a screen that answers an invitation. */
export function InvitationView({ invitation }: InvitationViewProps): ReactElement {
  const previewQuery = useJoinPreview(invitation.id);
  const nameForm = useCaregiverNameForm();
  const scrollRef = useRef<ScrollView>(null);
  const { formatDate } = useDateFormatter();
  const inviterName = formatInviterName(invitation);
  const expiryDate = formatDate(toIsoDate(new Date(invitation.expiresAt)), 'monthDay');

  return (
    <>
      <ScreenContent ref={scrollRef} className="gap-4 pb-6">
        <Banner
          picture={<Illustration id="party_popper" size={52} />}
          title="You’re invited"
          message={`There’s a seat for you at the family table. Join by ${expiryDate}.`}
        />
        <RowGroup>
          <ListRow
            title={`From ${inviterName}`}
            subtitle={invitation.inviterName === null ? undefined : invitation.inviterEmail}
            leading={<Avatar name={inviterName} />}
          />
        </RowGroup>
        <JoinDetails previewQuery={previewQuery} inviterName={inviterName} nameForm={nameForm} />
      </ScreenContent>
      <InvitationActions
        invitation={invitation}
        previewQuery={previewQuery}
        nameForm={nameForm}
        onInvalidName={() => scrollRef.current?.scrollToEnd()}
      />
    </>
  );
}
