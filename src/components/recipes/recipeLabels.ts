import { WARNING_STYLES } from '@/components/foods/warningStyles';
import type { BadgeProps } from '@/components/ui/display/Badge';
import { hasExclusion, type FeedingWarning } from '@/domain/foods/warnings';
import type { Audience } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatList } from '@/utils/formatText';
import { ALLERGEN_LABELS } from '@/utils/labels';

export const AUDIENCE_LABELS: Record<Audience, string> = { baby: 'Baby', family: 'Family' };

export function formatAgeBadge(months: number): string {
  return `${months} mo+`;
}

/** Lists the allergens and foods that `warnings` are about. */
function formatWarningSubjects(warnings: FeedingWarning[]): string {
  const names = warnings.flatMap((warning) => {
    if (warning.type === 'age') return [];
    return warning.type === 'food' ? warning.food.name : ALLERGEN_LABELS[warning.allergenId];
  });
  return formatList(removeDuplicates(names)).toLowerCase();
}

/** Summarizes `warnings`, which are ordered most serious first, for a recipe card. */
export function getWarningBadge(warnings: FeedingWarning[]): BadgeProps | null {
  const [mainWarning] = warnings;
  if (!mainWarning) return null;

  const badge = WARNING_STYLES[mainWarning.reason];
  const exclusions = warnings.filter((warning) => hasExclusion([warning]));
  if (exclusions.length === 0) return badge;
  return { ...badge, label: `Contains ${formatWarningSubjects(exclusions)}` };
}
