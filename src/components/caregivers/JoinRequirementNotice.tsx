import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useSignedInUser } from '@/contexts/SessionContext';
import type { Baby } from '@/lib/types';
import { formatList } from '@/utils/formatText';

interface JoinRequirementNoticeProps {
  babies: Baby[];
}

/** Explains why a user who has babies cannot join, since joining never deletes or merges data. */
export function JoinRequirementNotice({ babies }: JoinRequirementNoticeProps): ReactElement {
  const { role } = useSignedInUser();
  const babyNames = formatList(babies.map((baby) => baby.name));
  const requirement =
    role === 'owner'
      ? `first remove ${babyNames} from your account in Profile`
      : 'first leave your current family under Caregivers in Profile';

  return (
    <Notice
      tone="yellow"
      icon="information-circle"
      title="You can be in one family at a time"
      message={`To join, ${requirement}. Logs don’t move between families, so export a copy before you do.`}
    />
  );
}
