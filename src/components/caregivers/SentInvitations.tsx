import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useSentInvitations } from '@/hooks/caregivers/useInvitations';
import { getErrorMessage } from '@/lib/errorMessages';
import { SentInvitationRow } from './SentInvitationRow';
import { LoadFailureNotice } from './LoadFailureNotice';

export function SentInvitations(): ReactNode {
  const { data: invitations, error, reload } = useSentInvitations();
  const dateFormatter = useDateFormatter();

  if (error) {
    return (
      <LoadFailureNotice
        title="Invitations didn’t load"
        message={getErrorMessage(error)}
        onRetry={reload}
      />
    );
  }
  if (!invitations) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading invitations"
        className="h-16 rounded-card bg-gray-tint"
      />
    );
  }
  if (invitations.length === 0) return null;
  return (
    <Section title="Invited">
      <RowGroup>
        {invitations.map((invitation) => (
          <SentInvitationRow
            key={invitation.id}
            invitation={invitation}
            dateFormatter={dateFormatter}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
