import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useOtherMembers } from '@/hooks/caregivers/useMembers';
import { formatMemberName } from '@/utils/formatMember';
import { formatList } from '@/utils/formatText';

/** Says who will see a baby that the user is about to add to a shared household. */
export function BabyAudienceNotice(): ReactNode {
  const otherMembers = useOtherMembers();

  if (!otherMembers?.length) return null;
  return (
    <Notice
      tone="blue"
      icon="people"
      message={`${formatList(otherMembers.map(formatMemberName))} will see this baby, with every meal, reaction and photo. You can delete a baby that you add.`}
    />
  );
}
