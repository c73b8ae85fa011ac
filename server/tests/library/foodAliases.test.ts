import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { normalizeText } from '../../src/shared/words.js';

it.each([
  ['dahi', 'yogurt'],
  ['atta', 'wheat-flour'],
  ['camote', 'sweet-potato'],
  ['doufu', 'tofu'],
  ['dodo', 'plantain'],
  ['bamia', 'okra'],
])('resolves %s to %s alone', (alias, foodId) => {
  const matches = starterLibrary.foods.filter(({ name, aliases }) =>
    [name, ...aliases].map(normalizeText).includes(alias),
  );

  expect(matches).toMatchObject([{ id: foodId }]);
});
