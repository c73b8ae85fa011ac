import type { ReactElement } from 'react';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { EndedMembership } from '@/db/stateTables';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useMembershipActions } from '@/hooks/caregivers/useMembership';
import { formatCount } from '@/utils/formatText';

const ENDED_MEMBERSHIP_TEXT = {
  title: 'You’re no longer in this family',
  message:
    'Its owner removed you or closed the family, or you left it. Its babies and logs have been cleared from this phone. Your account is still yours.',
};

const DELETED_ACCOUNT_TEXT = {
  title: 'Your earlier account was deleted',
  message:
    'Its babies, logs, favorites and questions have been cleared from this phone. You now have a new account with the same email.',
};

interface EndedMembershipScreenProps {
  membership: EndedMembership;
}

export function EndedMembershipScreen({
  membership: { lostRecordCount, isAccountDeleted },
}: EndedMembershipScreenProps): ReactElement {
  const { dismissEndedMembership } = useMembershipActions();
  const dismissScreen = useAsyncAction(dismissEndedMembership);

  return (
    <Screen>
      <HeaderBar />
      <ScreenContent>
        <EmptyState
          pictureId="house"
          tone="purple"
          {...(isAccountDeleted ? DELETED_ACCOUNT_TEXT : ENDED_MEMBERSHIP_TEXT)}
        />
        {lostRecordCount > 0 && (
          <Notice
            tone="yellow"
            icon="alert-circle"
            title={`${formatCount(lostRecordCount, 'change')} didn’t reach the family`}
            message="If you logged a reaction lately, please tell the baby’s parent yourself."
          />
        )}
      </ScreenContent>
      <ActionFooter>
        <Button label="Continue" onPress={dismissScreen.run} />
        <EmergencyHelpLink />
      </ActionFooter>
    </Screen>
  );
}
