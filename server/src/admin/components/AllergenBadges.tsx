import type { JSX } from 'hono/jsx/jsx-runtime';
import { ALLERGEN_LABELS } from '../../content/labels.js';
import type { AllergenId } from '../../content/vocabulary.js';
import { Badge } from './Badge.js';

interface AllergenBadgesProps {
  allergenIds: AllergenId[];
}

export function AllergenBadges({ allergenIds }: AllergenBadgesProps): JSX.Element {
  if (allergenIds.length === 0) return <>None</>;
  return (
    <span class="cluster">
      {allergenIds.map((allergenId) => (
        <Badge tone="yellow">{ALLERGEN_LABELS[allergenId]}</Badge>
      ))}
    </span>
  );
}
