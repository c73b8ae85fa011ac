import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useOtherMembers } from '@/hooks/caregivers/useMembers';
import type { JoinObstacle } from '@/lib/types';
import { formatMemberName } from '@/utils/formatMember';
import { formatList } from '@/utils/formatText';

interface JoinRequirementNoticeProps {
  obstacle: JoinObstacle;
  inviterName: string;
}

export function JoinRequirementNotice({
  obstacle,
  inviterName,
}: JoinRequirementNoticeProps): ReactElement {
  const memberNames = formatList(useOtherMembers()?.map(formatMemberName) ?? []);
  const messages: Record<JoinObstacle, string> = {
    household_has_members: `Your babies can come with you, but only ${inviterName} can let other people in. To join, first remove ${memberNames || 'your caregivers'} from your family. ${inviterName} can invite them afterward.`,
    household_not_empty:
      'To join, first leave your current family. Its babies and logs stay with its owner.',
  };

  return (
    <Notice
      tone="yellow"
      icon="information-circle"
      title="You can be in one family at a time"
      message={messages[obstacle]}
    />
  );
}
