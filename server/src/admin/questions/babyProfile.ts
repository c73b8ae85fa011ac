import { formatAllergens, formatNounCount } from '../../content/labels.js';
import type { BabyProfile } from './queries.js';

export const FEEDING_STYLE_LABELS: Record<BabyProfile['feedingStyle'], string> = {
  puree: 'Purées',
  blw: 'Baby-led',
  mix: 'Purées and baby-led',
};

export function formatAge({ ageMonths, correctedAgeMonths }: BabyProfile): string {
  const age = formatNounCount(ageMonths, 'month');
  return correctedAgeMonths === null ? age : `${age} (${correctedAgeMonths} corrected)`;
}

export function summarizeBaby(baby: BabyProfile | null): string {
  if (!baby) return 'No baby details';
  const allergies = formatAllergens(baby.knownAllergenIds).toLowerCase();
  const allergyText = allergies ? `Allergic to ${allergies}` : 'No known allergies';
  return `${formatAge(baby)} · ${FEEDING_STYLE_LABELS[baby.feedingStyle]} · ${allergyText}`;
}
