import type { JSX } from 'hono/jsx/jsx-runtime';
import { DIET_LABELS, formatAllergens } from '../../content/labels.js';
import { Facts } from '../components/Facts.js';
import {
  ECZEMA_LABELS,
  FEEDING_STYLE_LABELS,
  formatAgeInMonths,
  groupExclusions,
} from './babyProfile.js';
import type { BabyProfile, InboxQuestion } from './queries.js';

function NameList({ names }: { names: string[] }): JSX.Element {
  return names.length === 0 ? <>None</> : <strong>{names.join(', ')}</strong>;
}

function ProfileFacts({ baby }: { baby: BabyProfile }): JSX.Element {
  const allergens = formatAllergens(baby.knownAllergenIds).toLowerCase();
  const valuesByLabel = {
    'Age when asked': formatAgeInMonths(baby),
    'Feeding style': FEEDING_STYLE_LABELS[baby.feedingStyle],
    Allergies: allergens ? `At least ${allergens}` : 'Not known',
  };
  return (
    <>
      <Facts valuesByLabel={valuesByLabel} />
      <p class="caption">
        The parent’s app didn’t send the baby’s allergies, pauses or avoided foods. Don’t assume
        that there are none.
      </p>
    </>
  );
}

export function BabyFacts({ baby }: Pick<InboxQuestion, 'baby'>): JSX.Element {
  if (!baby) return <p class="muted">No baby is attached to this question.</p>;
  if (!('exclusions' in baby)) return <ProfileFacts baby={baby} />;
  const exclusionFacts = groupExclusions(baby).map(
    ([label, names]) => [label, <NameList names={names} />] as const,
  );
  const valuesByLabel = {
    'Age when asked': formatAgeInMonths(baby),
    'Feeding style': FEEDING_STYLE_LABELS[baby.feedingStyle],
    ...Object.fromEntries(exclusionFacts),
    Eczema: ECZEMA_LABELS[baby.eczemaSeverity],
    Diet: DIET_LABELS[baby.diet],
  };
  return <Facts valuesByLabel={valuesByLabel} />;
}
