import type { ReactNode } from 'react';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { checkLabel } from '@/domain/labels/labelCheck';
import { getLabelVerdict } from '@/domain/labels/labelVerdict';
import { useDishOptions } from '@/hooks/dishes/useDishes';

interface NameCheckNoticeProps {
  profile: FeedingProfile;
  name: string;
}

/** Warns of what the label terms find in a name outside the library, such as milk in "ice cream". */
export function NameCheckNotice({ profile, name }: NameCheckNoticeProps): ReactNode {
  const { data: options } = useDishOptions();
  const nameCheck = checkLabel(options?.labelIndex ?? null, name);
  if (nameCheck.status !== 'checked') return null;

  const verdict = getLabelVerdict(profile, { ...nameCheck, unknownWords: [] });
  return <VerdictNotice verdict={verdict} babyName={profile.baby.name} />;
}
