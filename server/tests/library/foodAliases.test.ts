import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';

function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

const entries = starterLibrary.foods.flatMap((food) =>
  [food.name, ...food.aliases].map((name) => ({
    name: normalizeName(name),
    foodId: food.id,
    allergenKey: food.allergenIds.toSorted().join(),
  })),
);

it('shares no name or alias between foods with different allergens', () => {
  const allergenKeysByName = new Map(entries.map(({ name, allergenKey }) => [name, allergenKey]));

  expect(
    entries.filter(({ name, allergenKey }) => allergenKeysByName.get(name) !== allergenKey),
  ).toEqual([]);
});

it('gives no food an alias that means another allergen on a label', () => {
  const termsByName = new Map(
    starterLibrary.terms.flatMap((term) =>
      [term.name, ...term.aliases].map((name) => [normalizeName(name), term] as const),
    ),
  );

  const conflicts = entries.filter(({ name, allergenKey }) =>
    termsByName.get(name)?.allergenIds.some((id) => !allergenKey.split(',').includes(id)),
  );

  expect(conflicts).toEqual([]);
});

it.each([
  ['dahi', 'yogurt'],
  ['atta', 'wheat-flour'],
  ['camote', 'sweet-potato'],
  ['doufu', 'tofu'],
  ['dodo', 'plantain'],
  ['bamia', 'okra'],
])('resolves %s to %s alone', (alias, foodId) => {
  expect(entries.filter(({ name }) => name === alias)).toMatchObject([{ foodId }]);
});
