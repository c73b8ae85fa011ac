import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { EARLIEST_SOLIDS_MONTHS } from '@/domain/babies/age';
import { REQUIRED_EXPOSURE_DAYS, type AllergenRejection } from '@/domain/allergens/allergenActions';
import { openAllergenStep } from '@/lib/navigation';
import type { Allergen } from '@/lib/types';
import { formatAllergenList, formatCount } from '@/utils/formatText';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';

function formatRejection(
  rejection: AllergenRejection,
  allergen: Allergen,
): { title: string; message: string } {
  const allergenName = allergen.name.toLowerCase();
  switch (rejection.reason) {
    case 'another_in_progress':
      return {
        title: `You’re introducing ${formatAllergenList([rejection.allergenId])}`,
        message: `Before ${allergenName}, finish or pause the current one first.`,
      };
    case 'more_days_needed':
      return {
        title: `${formatCount(rejection.remainingDayCount, 'more day')} needed`,
        message: `Log ${allergenName} as eaten on ${REQUIRED_EXPOSURE_DAYS} separate days, with no more than a mild reaction. A stronger reaction restarts the count.`,
      };
    case 'not_ready':
      return {
        title: 'It’s too early',
        message: `No solid food before ${EARLIEST_SOLIDS_MONTHS} months. Most babies start ${allergenName} at about ${allergen.minAgeMonths} months.`,
      };
    case 'doctor_visit_needed':
      return {
        title: 'A reaction was just added',
        message: `Keep ${allergenName} paused until a doctor has cleared it.`,
      };
    case 'wrong_state':
      return {
        title: 'This just changed',
        message: `It’s now marked “${ALLERGEN_STATE_LABELS[rejection.state]}”. Take another look before going on.`,
      };
  }
}

interface RejectionNoticeProps {
  rejection: AllergenRejection;
  allergen: Allergen;
}

/** Scrolls at large text sizes, so that the footer's buttons stay on screen. */
export function RejectionNotice({ rejection, allergen }: RejectionNoticeProps): ReactElement {
  const { title, message } = formatRejection(rejection, allergen);

  return (
    <ScrollView alwaysBounceVertical={false} className="max-h-72">
      <Announcement message={`${title}. ${message}`}>
        <Notice tone="yellow" icon="hand-left" title={title} message={message}>
          {rejection.reason === 'another_in_progress' && (
            <Button
              variant="link"
              label={`Go to ${formatAllergenList([rejection.allergenId])}`}
              className="-mb-2 self-start"
              onPress={() => openAllergenStep(rejection.allergenId)}
            />
          )}
        </Notice>
      </Announcement>
    </ScrollView>
  );
}
