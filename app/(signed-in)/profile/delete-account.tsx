import type { ReactElement } from 'react';
import { DeleteAccountForm } from '@/components/profile/DeleteAccountForm';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useMembers } from '@/hooks/caregivers/useMembers';

export default function DeleteAccountScreen(): ReactElement {
  const membersQuery = useMembers();

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <QueryView query={membersQuery}>
        {(members) => <DeleteAccountForm members={members} />}
      </QueryView>
    </Screen>
  );
}
