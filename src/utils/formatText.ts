import type { AllergenId, FoodLog, ReviewerRole } from '@/lib/types';
import {
  getAllergenLabel,
  AMOUNT_LABELS,
  LIKING_LABELS,
  REVIEWER_ROLE_LABELS,
  TEXTURE_LABELS,
} from './labels';
import { capitalizeText } from './text';

export { splitLines } from '@shared/lines';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns at most `maxEntryCount` entries, of which the last counts the rest: "a, b and 3 more". */
export function formatTruncatedList(items: readonly string[], maxEntryCount: number): string {
  if (items.length <= maxEntryCount) return formatList(items);
  const listedItems = items.slice(0, maxEntryCount - 1);
  return formatList([...listedItems, `${items.length - listedItems.length} more`]);
}

/** Returns lower-case names for use inside a sentence. */
export function formatAllergenList(allergenIds: readonly AllergenId[]): string {
  return formatList(allergenIds.map((allergenId) => getAllergenLabel(allergenId).toLowerCase()));
}

export type ReviewedItem = { reviewerRole: ReviewerRole; reviewedAt: string | null };

export function formatReviewStatus({ reviewerRole, reviewedAt }: ReviewedItem): string {
  const role = REVIEWER_ROLE_LABELS[reviewerRole];
  return reviewedAt === null ? `${role.title} review pending` : `Reviewed by ${role.withArticle}`;
}

export function formatLogSummary({
  liking,
  form,
  amount,
}: { [Field in 'liking' | 'form' | 'amount']: FoodLog[Field] | null }): string {
  const entries = Object.entries({
    liking: liking && LIKING_LABELS[liking],
    texture: form && TEXTURE_LABELS[form],
    amount: amount && AMOUNT_LABELS[amount],
  });
  const labels = entries.flatMap(([, label]) => label ?? []);
  const missingNames = entries.filter(([, label]) => label === null).map(([name]) => name);
  if (missingNames.length > 0)
    labels.push(`${capitalizeText(formatList(missingNames))} not recorded`);
  return labels.join(' · ');
}
