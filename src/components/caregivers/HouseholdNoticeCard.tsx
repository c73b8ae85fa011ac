import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useBabies } from '@/contexts/BabiesContext';
import type { HouseholdNotice } from '@/domain/households/notices';
import { useDismissHouseholdNotice } from '@/hooks/caregivers/useHouseholdNotices';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { Baby } from '@/lib/types';

function formatMergeTitle(babyName: string | null, survivorName = 'your baby'): string {
  if (babyName === null) return `Another history of ${survivorName} was added`;
  return babyName === survivorName
    ? `${survivorName}’s two profiles are now one`
    : `${babyName} was merged into ${survivorName}`;
}

function getNoticeProps(notice: HouseholdNotice, babies: Baby[]): ComponentProps<typeof Notice> {
  switch (notice.type) {
    case 'ownership':
      return {
        tone: 'blue',
        icon: 'key',
        title: 'You’re now the family’s owner',
        message:
          'The previous owner handed it over to you. You can invite or remove caregivers, merge or delete babies, and remove a known allergy.',
      };
    case 'babyDeleted':
      return {
        tone: 'yellow',
        icon: 'alert-circle',
        title: `${notice.babyName}’s profile was deleted`,
        message:
          'It was deleted on another phone, with its meals, reactions and allergies. If you didn’t expect this, ask your family.',
      };
    case 'babyMerged':
      return {
        tone: 'blue',
        icon: 'git-merge',
        title: formatMergeTitle(
          notice.babyName,
          babies.find(({ id }) => id === notice.survivorId)?.name,
        ),
        message:
          'Every meal, reaction, allergy and pause from both was kept. Have a look at Allergens before the next meal.',
      };
  }
}

interface HouseholdNoticeCardProps {
  notice: HouseholdNotice;
}

export function HouseholdNoticeCard({ notice }: HouseholdNoticeCardProps): ReactElement {
  const noticeProps = getNoticeProps(notice, useBabies().babies);
  const dismissNotice = useAsyncAction(useDismissHouseholdNotice());

  return (
    <Notice {...noticeProps}>
      <Button
        variant="link"
        label="Got it"
        accessibilityLabel={`Got it: ${noticeProps.title}`}
        className="self-start"
        onPress={() => dismissNotice.run(notice.id)}
      />
    </Notice>
  );
}
