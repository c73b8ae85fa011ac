import { formatAllergens, formatNounCount } from '../../content/labels.js';
import type { BabySummary } from '../../questions/schemas.js';
import type { BabyProfile, InboxQuestion } from './queries.js';

type ExclusionCause = BabySummary['exclusions'][number]['cause'];
type ExclusionGroup = 'allergies' | 'paused' | 'doctorChecks' | 'avoided';

const CAUSES: Record<ExclusionCause, { group: ExclusionGroup; qualifier?: string }> = {
  allergy: { group: 'allergies' },
  fpies: { group: 'allergies', qualifier: 'FPIES' },
  paused: { group: 'paused' },
  doctor_check: { group: 'doctorChecks' },
  intolerance: { group: 'avoided', qualifier: 'intolerance' },
  family_choice: { group: 'avoided', qualifier: 'family choice' },
  avoided: { group: 'avoided' },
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

export function groupExclusions({ exclusions }: BabySummary): Record<ExclusionGroup, string[]> {
  const names: Record<ExclusionGroup, string[]> = {
    allergies: [],
    paused: [],
    doctorChecks: [],
    avoided: [],
  };
  for (const { name, cause } of exclusions) {
    const { group, qualifier } = CAUSES[cause];
    names[group].push(qualifier ? `${name} (${qualifier})` : name);
  }
  return names;
}

function listRestrictionTexts(baby: BabyProfile | BabySummary): string[] {
  if (!('exclusions' in baby)) {
    const allergens = formatAllergens(baby.knownAllergenIds).toLowerCase();
    return [allergens ? `Allergic to at least ${allergens}` : 'Allergies not sent'];
  }
  if (baby.exclusions.length === 0) return ['No known allergies'];
  const { allergies, paused, doctorChecks, avoided } = groupExclusions(baby);
  return Object.entries({
    Allergies: allergies,
    Paused: paused,
    'Ask doctor first': doctorChecks,
    Avoids: avoided,
  })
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
