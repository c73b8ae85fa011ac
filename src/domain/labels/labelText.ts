import { formatAllergenList, formatList } from '@/utils/formatText';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { MAX_LABEL_LENGTH, type LabelFindings } from './labelCheck';

export const LABEL_TOO_LONG_MESSAGE = `An ingredient list can have up to ${MAX_LABEL_LENGTH} characters. Paste only the list.`;

/** Says what a check without findings looked for. */
export function formatCheckScope(babyName: string): string {
  return `We looked for the foods ${babyName} avoids or is too young for, and for ${formatAllergenList(ALLERGEN_IDS)}. Read the package’s allergen statement too.`;
}

export function formatSaltAndSugarNote({ hasSalt, hasSugar }: LabelFindings): string | null {
  const names = [...(hasSalt ? ['salt'] : []), ...(hasSugar ? ['sugar'] : [])];
  return names.length > 0 ? `Has added ${formatList(names)}, which babies don’t need.` : null;
}
