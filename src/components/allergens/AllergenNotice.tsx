import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { VerdictNotice } from '@/components/foods/VerdictNotice';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { ALLERGEN_AVOID_REASON_LABELS } from '@/domain/allergens/allergenAvoidance';
import type { TimelineEntry } from '@/domain/allergens/allergenTimeline';
import { ALLERGEN_STATE_STYLES } from './allergenStyles';
import { formatEarliestStart } from './allergenText';

/** The conditions are in order of priority. */
function getNoticeProps(
  entry: TimelineEntry,
  babyName: string,
): ComponentProps<typeof Notice> | null {
  const allergenName = entry.allergen.name.toLowerCase();
  if (entry.avoidReason) {
    return {
      ...ALLERGEN_STATE_STYLES.avoid,
      title: ALLERGEN_AVOID_REASON_LABELS[entry.avoidReason],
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
  if (entry.pauseCause === 'manual') {
    return {
      ...ALLERGEN_STATE_STYLES.paused,
      title: 'Taking a break',
      message: 'It stays out of suggestions and recipes until you resume.',
    };
  }
  const startAge = formatEarliestStart(entry);
  if (entry.state === 'not_started' && startAge !== null) {
    return {
      tone: 'blue',
      icon: 'time',
      title: startAge,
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
  if (entry.verdict.level === 'ask_doctor') {
    return <VerdictNotice verdict={entry.verdict} babyName={baby.name} />;
  }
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
