import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useActiveBaby } from '@/contexts/BabiesContext';
import type { TimelineEntry } from '@/domain/allergenTimeline';
import { DOCTOR_CHECK_TEXT } from './allergenText';

type NoticeCandidate = { isApplicable: boolean; notice: ComponentProps<typeof Notice> };

/** In order of priority. */
function listCandidates(entry: TimelineEntry, babyName: string): NoticeCandidate[] {
  const allergenName = entry.allergen.name.toLowerCase();
  return [
    {
      isApplicable: entry.state === 'avoid',
      notice: {
        tone: 'red',
        icon: 'ban',
        title: 'Known allergy',
        message: `Keep every food with ${allergenName} off ${babyName}’s plate, and follow your doctor’s plan.`,
      },
    },
    {
      isApplicable: entry.pauseCause === 'reaction',
      notice: {
        tone: 'yellow',
        icon: 'pause-circle',
        title: 'Paused after a reaction',
        message: `Don’t offer foods with ${allergenName} until you’ve talked to ${babyName}’s doctor.`,
      },
    },
    {
      isApplicable: entry.isHighRisk,
      notice: {
        tone: 'yellow',
        icon: 'alert-circle',
        title: DOCTOR_CHECK_TEXT,
        message:
          'Babies with severe eczema, an egg allergy or a reaction to egg should see the doctor before any peanut.',
      },
    },
    {
      isApplicable: entry.needsDoctorCheck,
      notice: {
        tone: 'yellow',
        icon: 'alert-circle',
        title: DOCTOR_CHECK_TEXT,
        message: `${babyName} had a mild reaction. Get medical advice before offering ${allergenName} again.`,
      },
    },
    {
      isApplicable: entry.pauseCause === 'manual',
      notice: {
        tone: 'yellow',
        icon: 'pause-circle',
        title: 'Taking a break',
        message: 'It stays out of suggestions and recipes until you resume.',
      },
    },
    {
      isApplicable: entry.state === 'not_started' && entry.isBelowMinAge,
      notice: {
        tone: 'blue',
        icon: 'time',
        title: `From about ${entry.allergen.minAgeMonths} months`,
        message: 'Start earlier only if your doctor advises it.',
      },
    },
  ];
}

interface AllergenNoticeProps {
  entry: TimelineEntry;
}

/** Shows the most serious reason not to offer the allergen, if there is one. */
export function AllergenNotice({ entry }: AllergenNoticeProps): ReactNode {
  const baby = useActiveBaby();
  const candidate = listCandidates(entry, baby.name).find(({ isApplicable }) => isApplicable);

  if (!candidate) return null;
  return (
    <Notice {...candidate.notice}>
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
