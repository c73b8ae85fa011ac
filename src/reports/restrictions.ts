import type { AllergenStatus } from '@/domain/allergens/allergenState';
import {
  formatContainingFoods,
  type DetailedExclusion,
} from '@/domain/feedingSummary/containingFoods';
import type { ExclusionCause } from '@/domain/feedingSummary/exclusions';
import { formatAllergenList, formatList } from '@/utils/formatText';
import { html, type Html } from './html';
import { NONE_RECORDED } from './reportLayout';

/** A long list gives fewer examples for each exclusion, to leave room for the emergency plan. */
const EXAMPLE_COUNTS = { shortList: 8, longList: 4 };
const MAX_SHORT_LIST_LENGTH = 10;

const CAUSE_LABELS: Record<ExclusionCause, string> = {
  allergy: 'known allergy',
  fpies: 'FPIES',
  intolerance: 'intolerance',
  family_choice: 'family choice',
  avoided: 'avoided',
  paused: 'paused',
  doctor_check: 'after a mild reaction',
};

function renderExclusion(exclusion: DetailedExclusion, exampleCount: number): Html {
  const { subject, name, cause } = exclusion;
  const title = subject.type === 'allergen' ? `Anything with ${name.toLowerCase()}` : name;
  const containingFoods = formatContainingFoods(exclusion, exampleCount);

  return html`<li>
    <b><bdi>${title}</bdi></b> (${CAUSE_LABELS[cause]})
    ${containingFoods && html`<small>${containingFoods}</small>`}
  </li>`;
}

export function renderRestrictions(exclusions: DetailedExclusion[]): Html {
  if (exclusions.length === 0) return NONE_RECORDED;
  const exampleCount =
    exclusions.length > MAX_SHORT_LIST_LENGTH ? EXAMPLE_COUNTS.longList : EXAMPLE_COUNTS.shortList;
  return html`<ul>
    ${exclusions.map((exclusion) => renderExclusion(exclusion, exampleCount))}
  </ul>`;
}

export function formatKnownAllergies(
  allergens: AllergenStatus[],
  foodExclusions: DetailedExclusion[],
): string {
  const avoidedAllergens = allergens.map(({ allergenId, avoidReason }) => ({
    name: formatAllergenList([allergenId]),
    cause: avoidReason,
  }));
  const names = [
    ...avoidedAllergens,
    ...foodExclusions.filter(({ subject }) => subject.type === 'food'),
  ]
    .filter(({ cause }) => cause === 'allergy' || cause === 'fpies')
    .map(({ name, cause }) => name.toLowerCase() + (cause === 'fpies' ? ' (FPIES)' : ''));
  return formatList(names) || 'None recorded';
}
