import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import type { JoinPreview } from '@/lib/types';
import { formatCount, formatList } from '@/utils/formatText';

function formatAudience(inviterName: string, caregiverNames: (string | null)[]): string {
  const names = caregiverNames.filter((name) => name !== null);
  const unnamedCount = caregiverNames.length - names.length;
  if (unnamedCount > 0) names.push(formatCount(unnamedCount, 'other caregiver'));
  return formatList([inviterName, ...names]);
}

interface JoinAudienceNoticeProps {
  preview: JoinPreview;
  inviterName: string;
}

export function JoinAudienceNotice({
  preview: { babies, caregiverNames },
  inviterName,
}: JoinAudienceNoticeProps): ReactNode {
  if (babies.length === 0) return null;
  const babyNames = formatList(babies.map((baby) => baby.name));

  return (
    <Notice
      tone="blue"
      icon="people"
      title={`${formatAudience(inviterName, caregiverNames)} will see ${babyNames}`}
      message="That includes every meal, reaction, photo and allergy. They stay with this family if you leave it later."
    />
  );
}
