import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmergencyIconButton } from '@/components/emergency/EmergencyIconButton';
import { ProfileButton } from '@/components/navigation/ProfileButton';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useMembershipNotices, type MembershipNotices } from '@/hooks/caregivers/useMembership';
import { EndedMembershipScreen } from './EndedMembershipScreen';
import { InvitationView } from './InvitationView';

function renderNotice({
  endedMembership,
  invitations: [invitation],
}: MembershipNotices): ReactNode {
  if (endedMembership) return <EndedMembershipScreen membership={endedMembership} />;
  if (!invitation) return null;

  return (
    <Screen>
      <View className="self-end">
        <HeaderBar>
          <EmergencyIconButton />
          <ProfileButton />
        </HeaderBar>
      </View>
      <InvitationView invitation={invitation} />
    </Screen>
  );
}

interface MembershipGateProps {
  children: ReactNode;
}

/** Shows an ended membership, then each invitation, and only then `children`. */
export function MembershipGate({ children }: MembershipGateProps): ReactElement {
  const query = useMembershipNotices();

  function renderContent(notices: MembershipNotices): ReactElement {
    const notice = renderNotice(notices);

    return (
      <>
        {notice}
        {/* Hidden, not unmounted, so that a form keeps its input when an invitation arrives. */}
        <View className={`flex-1 ${notice ? 'hidden' : 'flex'}`}>{children}</View>
      </>
    );
  }

  return (
    <View className="flex-1 bg-background">
      <QueryView query={query}>{renderContent}</QueryView>
    </View>
  );
}
