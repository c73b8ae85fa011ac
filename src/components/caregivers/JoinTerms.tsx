import type { ReactElement } from 'react';
import { CheckList } from '@/components/ui/display/CheckList';
import { useSentInvitations } from '@/hooks/caregivers/useInvitations';
import { useSubscription } from '@/hooks/subscription/useSubscription';
import { formatList } from '@/utils/formatText';

interface JoinTermsProps {
  inviterName: string;
}

/** What joining changes for the user. */
export function JoinTerms({ inviterName }: JoinTermsProps): ReactElement {
  const { data: subscription } = useSubscription();
  const invitedEmails = useSentInvitations().data?.map(({ email }) => email) ?? [];

  const terms = [
    'You’ll share the same babies, meals, dishes and phone numbers',
    `Only ${inviterName} can remove a known allergy or manage caregivers`,
    'Your favorites and questions stay private',
  ];
  if (subscription?.isPremium && subscription.isPurchaser) {
    terms.push('Your subscription stays yours, and covers the whole family');
  }
  if (invitedEmails.length > 0) {
    terms.push(`Your own invitation to ${formatList(invitedEmails)} will be withdrawn`);
  }
  return <CheckList items={terms} />;
}
