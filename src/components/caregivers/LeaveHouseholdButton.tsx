import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useCountUnsyncedChanges } from '@/hooks/session/useCountUnsyncedChanges';
import { useMembershipActions } from '@/hooks/caregivers/useMembership';
import { openDashboard } from '@/lib/navigation';
import { showSuccessToast } from '@/lib/toast';
import { formatCount } from '@/utils/formatText';

function formatLeaveWarning(unsyncedCount: number): string {
  const message =
    'Its babies and logs leave this phone and stay with the family. You’d need a new invitation to come back.';
  if (unsyncedCount === 0) return message;
  return `This phone has ${formatCount(unsyncedCount, 'change')} not synced yet. We’ll sync first, and anything that can’t be sent will be lost. ${message}`;
}

export function LeaveHouseholdButton(): ReactElement {
  const membershipActions = useMembershipActions();
  const countUnsyncedChanges = useCountUnsyncedChanges();
  const requestConfirmation = useConfirm();

  const leaveHousehold = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this family?',
      message: formatLeaveWarning(await countUnsyncedChanges()),
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await membershipActions.leaveHousehold();
    showSuccessToast('You left the family');
    openDashboard();
  });

  return (
    <Button
      variant="destructiveLink"
      icon="exit-outline"
      label="Leave this family"
      isLoading={leaveHousehold.isRunning}
      onPress={leaveHousehold.run}
    />
  );
}
