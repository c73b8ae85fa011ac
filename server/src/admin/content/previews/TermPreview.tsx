import type { JSX } from 'hono/jsx/jsx-runtime';
import { DIET_LABELS, TERM_GROUP_LABELS } from '../../../content/labels.js';
import type { FoodInput } from '../../../content/schemas.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import type { ItemDrafts } from '../definition.js';
import { PreviewCaption, PreviewText } from './PreviewParts.js';

interface TermPreviewProps {
  term: ItemDrafts['terms'];
  food: FoodInput | undefined;
}

export function TermPreview({ term, food }: TermPreviewProps): JSX.Element {
  const allergenIds = new Set([...term.allergenIds, ...(food?.allergenIds ?? [])]);
  const valuesByLabel = {
    Contains: <AllergenBadges allergenIds={[...allergenIds]} />,
    'May contain': <AllergenBadges allergenIds={term.possibleAllergenIds} />,
    'Made from': food?.name,
  };
  return (
    <>
      <h3>{term.name || 'Unnamed term'}</h3>
      <PreviewCaption
        parts={[
          term.group && TERM_GROUP_LABELS[term.group],
          term.diet && DIET_LABELS[term.diet],
          term.isSpecies && 'One species',
          term.isLowInAllergenProtein && 'Low in allergen protein',
        ]}
      />
      <Facts valuesByLabel={valuesByLabel} />
      <PreviewText title="Also matches" text={term.aliases.join(', ')} />
    </>
  );
}
