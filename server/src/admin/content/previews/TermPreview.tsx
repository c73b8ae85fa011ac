import type { JSX } from 'hono/jsx/jsx-runtime';
import { allergenIdSchema, type AllergenId } from '../../../content/vocabulary.js';
import { AllergenBadges } from '../../components/AllergenBadges.js';
import { Facts } from '../../components/Facts.js';
import type { FormValues } from '../../forms/fields.js';

interface TermPreviewProps {
  values: FormValues;
}

function readAllergenIds(values: FormValues, path: string): AllergenId[] {
  return allergenIdSchema.options.filter((id) => values.has(path, id));
}

export function TermPreview({ values }: TermPreviewProps): JSX.Element {
  const valuesByLabel = {
    Contains: <AllergenBadges allergenIds={readAllergenIds(values, 'allergenIds')} />,
    'May contain': <AllergenBadges allergenIds={readAllergenIds(values, 'possibleAllergenIds')} />,
  };
  return (
    <>
      <h3>{values.get('name') || 'Unnamed term'}</h3>
      <Facts valuesByLabel={valuesByLabel} />
    </>
  );
}
