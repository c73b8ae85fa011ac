import { ROLE_LABELS } from '@shared/labels';
import type { AllergenId, FoodLog, ReviewerRole } from '@/lib/types';
import { AMOUNT_LABELS, getAllergenLabel, getLabel, LIKING_LABELS, TEXTURE_LABELS } from './labels';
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
  return reviewedAt === null
    ? `${getLabel(ROLE_LABELS, reviewerRole)} review pending`
    : `Reviewed by ${formatRoleWithArticle(reviewerRole)}`;
}

/** Returns "a dietitian" or "an allergist". */
export function formatRoleWithArticle(role: ReviewerRole): string {
  const name = getLabel(ROLE_LABELS, role).toLowerCase();
  return `${/^[aeiou]/.test(name) ? 'an' : 'a'} ${name}`;
}

export function formatLogSummary({
  liking,
  form,
  amount,
}: { [Field in 'liking' | 'form' | 'amount']: FoodLog[Field] | null }): string {
  const entries = Object.entries({
    liking: liking && LIKING_LABELS[liking],
    texture: form && getLabel(TEXTURE_LABELS, form),
    amount: amount && AMOUNT_LABELS[amount],
  });
  const labels = entries.flatMap(([, label]) => label ?? []);
  const missingNames = entries.filter(([, label]) => label === null).map(([name]) => name);
  if (missingNames.length > 0)
    labels.push(`${capitalizeText(formatList(missingNames))} not recorded`);
  return labels.join(' · ');
}
