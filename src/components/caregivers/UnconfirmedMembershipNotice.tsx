import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useMembershipActions } from '@/hooks/caregivers/useMembership';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

export function UnconfirmedMembershipNotice(): ReactNode {
  const { data: syncStatus } = useSyncStatus();
  const membershipActions = useMembershipActions();
  const requestConfirmation = useConfirm();

  const startOwnHousehold = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Continue on your own?',
      message:
        'The babies and logs on this phone become a family of your own, and you can invite others to it. Your former family won’t get what you logged.',
      confirmLabel: 'Start my own family',
      cancelLabel: 'Keep waiting',
    });
    if (isConfirmed) await membershipActions.startOwnHousehold();
  });

  if (syncStatus?.lastFailure?.kind !== 'unconfirmedMembership') return null;
  return (
    <View className="gap-1">
      <Notice
        tone="yellow"
        icon="alert-circle"
        title="Waiting to rejoin your family"
        message="A problem on our side disconnected you. Ask the family’s owner to open Spoonlet or invite you again. Your logs are safe on this phone, but nobody else sees new ones yet."
      />
      <Button
        variant="link"
        label="Continue on my own"
        isLoading={startOwnHousehold.isRunning}
        onPress={startOwnHousehold.run}
      />
    </View>
  );
}
