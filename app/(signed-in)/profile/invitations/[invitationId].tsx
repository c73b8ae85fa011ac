import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { InvitationView } from '@/components/caregivers/InvitationView';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useReceivedInvitations } from '@/hooks/caregivers/useInvitations';
import { navigateBack } from '@/lib/navigation';

export default function InvitationScreen(): ReactElement {
  const { invitationId } = useLocalSearchParams<{ invitationId: string }>();
  const query = useReceivedInvitations();
  const isFocused = useIsFocused();
  const invitation = query.data?.find(({ id }) => id === invitationId);
  const isClosed = query.data !== undefined && !invitation;

  useEffect(() => {
    if (isClosed && isFocused) navigateBack();
  }, [isClosed, isFocused]);

  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query}>
        {() => invitation && <InvitationView invitation={invitation} />}
      </QueryView>
    </Screen>
  );
}
