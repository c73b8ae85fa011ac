import { memo, type ReactElement } from 'react';
import { HouseholdNotices } from './HouseholdNotices';
import { ReceivedInvitations } from './ReceivedInvitations';

/** The open invitations and undismissed notices, for the top of Today. Usually renders nothing. */
export const HouseholdUpdates = memo(function HouseholdUpdates(): ReactElement {
  return (
    <>
      <ReceivedInvitations />
      <HouseholdNotices />
    </>
  );
});
