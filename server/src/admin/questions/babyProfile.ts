import { formatAllergens, formatNounCount } from '../../content/labels.js';
import type { BabySummary } from '../../questions/schemas.js';
import type { BabyProfile, InboxQuestion } from './queries.js';

type ExclusionCause = BabySummary['exclusions'][number]['cause'];

const GROUP_LABELS = ['Allergies', 'Paused', 'Ask doctor first', 'Avoids'] as const;

type GroupLabel = (typeof GROUP_LABELS)[number];

const CAUSES: Record<ExclusionCause, { group: GroupLabel; qualifier?: string }> = {
  allergy: { group: 'Allergies' },
  fpies: { group: 'Allergies', qualifier: 'FPIES' },
  paused: { group: 'Paused' },
  doctor_check: { group: 'Ask doctor first' },
  intolerance: { group: 'Avoids', qualifier: 'intolerance' },
  family_choice: { group: 'Avoids', qualifier: 'family choice' },
  avoided: { group: 'Avoids' },
};

export const ECZEMA_LABELS: Record<BabySummary['eczemaSeverity'], string> = {
  none: 'None',
  mild: 'Mild or moderate',
  severe: 'Severe',
};

export const FEEDING_STYLE_LABELS: Record<BabyProfile['feedingStyle'], string> = {
  puree: 'Purées',
  blw: 'Baby-led',
  mix: 'Purées and baby-led',
};

export function formatAgeInMonths({
  ageMonths,
  correctedAgeMonths,
}: BabyProfile | BabySummary): string {
  const age = formatNounCount(ageMonths, 'month');
  return correctedAgeMonths === null ? age : `${age} (${correctedAgeMonths} corrected)`;
}

export function groupExclusions({ exclusions }: BabySummary): [GroupLabel, names: string[]][] {
  return GROUP_LABELS.map((label) => [
    label,
    exclusions.flatMap(({ name, cause }) => {
      const { group, qualifier } = CAUSES[cause];
      if (group !== label) return [];
      return qualifier ? `${name} (${qualifier})` : name;
    }),
  ]);
}

function listRestrictionTexts(baby: BabyProfile | BabySummary): string[] {
  if (!('exclusions' in baby)) {
    const allergens = formatAllergens(baby.knownAllergenIds).toLowerCase();
    return [allergens ? `Allergic to at least ${allergens}` : 'Allergies not sent'];
  }
  if (baby.exclusions.length === 0) return ['No known allergies'];
  return groupExclusions(baby)
    .filter(([, names]) => names.length > 0)
    .map(([label, names]) => `${label}: ${names.join(', ')}`);
}

export function summarizeBaby(baby: InboxQuestion['baby']): string {
  if (!baby) return 'No baby details';
  return [
    formatAgeInMonths(baby),
    FEEDING_STYLE_LABELS[baby.feedingStyle],
    ...listRestrictionTexts(baby),
  ].join(' · ');
}
