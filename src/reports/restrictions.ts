import type { DaycareSheet } from '@/domain/reports/reports';
import type { RestrictedFood, Restriction } from '@/domain/foods/restrictions';
import { ALLERGEN_LABELS } from '@/utils/labels';
import { html, type Html } from './html';

const REASON_LABELS: Record<Restriction, string> = {
  avoided: 'avoided',
  paused: 'paused',
  doctor_check: 'after a mild reaction',
};

export function renderRestrictions(
  allergens: DaycareSheet['restrictedAllergens'],
  foods: RestrictedFood[],
): Html {
  const allergenItems = allergens.map(({ allergenId, reason }) => ({
    name: `Anything with ${ALLERGEN_LABELS[allergenId].toLowerCase()}`,
    reasonLabel: reason === 'avoided' ? 'known allergy' : REASON_LABELS[reason],
  }));
  const foodItems = foods.map(({ food, reason }) => ({
    name: food.name,
    reasonLabel: REASON_LABELS[reason],
  }));
  const items = [...allergenItems, ...foodItems].map(
    ({ name, reasonLabel }) =>
      html`<li>
        <b><bdi>${name}</bdi></b> (${reasonLabel})
      </li>`,
  );

  return items.length > 0
    ? html`<ul>
        ${items}
      </ul>`
    : html`<p>None recorded.</p>`;
}
