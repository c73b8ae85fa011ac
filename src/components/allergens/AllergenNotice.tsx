import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { DOCTOR_CHECK_TEXT } from '@/components/foods/foodText';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import { ALLERGEN_STATE_STYLES } from './allergenStyles';

const DOCTOR_CHECK_PROPS = {
  tone: 'yellow',
  icon: 'alert-circle',
  title: DOCTOR_CHECK_TEXT,
} as const;

/** The conditions are in order of priority. */
function getNoticeProps(
  entry: TimelineEntry,
  babyName: string,
): ComponentProps<typeof Notice> | null {
  const allergenName = entry.allergen.name.toLowerCase();
  if (entry.state === 'avoid') {
    return {
      ...ALLERGEN_STATE_STYLES.avoid,
      title: 'Known allergy',
      message: `Keep every food with ${allergenName} off ${babyName}’s plate, and follow your doctor’s plan.`,
    };
  }
  if (entry.pauseCause === 'reaction') {
    return {
      ...ALLERGEN_STATE_STYLES.paused,
      title: 'Paused after a reaction',
      message: `Don’t offer foods with ${allergenName} until you’ve talked to ${babyName}’s doctor.`,
    };
  }
  if (entry.isHighRisk) {
    return {
      ...DOCTOR_CHECK_PROPS,
      message:
        'Babies with severe eczema, an egg allergy or a reaction to egg should see the doctor before any peanut.',
    };
  }
  if (entry.needsDoctorCheck) {
    return {
      ...DOCTOR_CHECK_PROPS,
      message: `${babyName} had a mild reaction. Get medical advice before offering ${allergenName} again.`,
    };
  }
  if (entry.pauseCause === 'manual') {
    return {
      ...ALLERGEN_STATE_STYLES.paused,
      title: 'Taking a break',
      message: 'It stays out of suggestions and recipes until you resume.',
    };
  }
  if (entry.state === 'not_started' && entry.isBelowMinAge) {
    return {
      tone: 'blue',
      icon: 'time',
      title: `From about ${formatMinimumAge(entry.allergen.minAgeMonths)}`,
      message: 'Start earlier only if your doctor advises it.',
    };
  }
  return null;
}

interface AllergenNoticeProps {
  entry: TimelineEntry;
}

/** Shows the most serious reason not to offer the allergen, if there is one. */
export function AllergenNotice({ entry }: AllergenNoticeProps): ReactNode {
  const baby = useActiveBaby();
  const noticeProps = getNoticeProps(entry, baby.name);
  if (!noticeProps) return null;
  return (
    <Notice {...noticeProps}>
      {entry.state === 'avoid' && (
        <Button
          variant="destructiveLink"
          icon="create-outline"
          label="Edit known allergies"
          className="-mb-2 self-start"
          onPress={() => router.navigate(`/babies/${baby.id}`)}
        />
      )}
    </Notice>
  );
}
