import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { buildArticle, buildTip } from '../support/contentFactories.js';
import { getStarterFood } from '../support/starterFoods.js';
import { findPublishingIssues } from '../support/starterRules.js';

const SUGGESTION = 'Sweeten it with a little honey.';

describe('a stage 3 tip', () => {
  it.each([
    SUGGESTION,
    'A spoon of honey in porridge soothes a cough.',
    'Honey helps with teething.',
    'Stir in 0.5 tsp honey.',
    'Add .5 tsp honey.',
    'Use no sugar. Afterwards offer pear with honey.',
  ])('"%s" is refused', (body) => {
    expect(findPublishingIssues('tips', buildTip({ stage: 3, body }))).toMatchObject([
      { path: 'body' },
    ]);
  });

  it.each([
    'Never give honey for a cough.',
    'Give no honey, not even in baking.',
    'Even a little honey can cause botulism.',
    'Some crackers contain honey.',
    'Offer honey only after the first birthday.',
    'Offer a wedge of ripe honeydew.',
  ])('"%s" passes', (body) => {
    expect(findPublishingIssues('tips', buildTip({ stage: 3, body }))).toEqual([]);
  });
});

it('allows honey in a stage 4 tip', () => {
  expect(findPublishingIssues('tips', buildTip({ stage: 4, body: SUGGESTION }))).toEqual([]);
});

it('refuses suggested honey in an article, a food’s note and an allergen guide', () => {
  const issues = [
    ...findPublishingIssues(
      'articles',
      buildArticle({ stage: 1, body: `## Ideas\n\n- ${SUGGESTION}` }),
    ),
    ...findPublishingIssues('foods', { ...getStarterFood('apple'), generalNote: SUGGESTION }),
    ...starterLibrary.allergens
      .slice(0, 1)
      .flatMap((guide) => findPublishingIssues('allergens', { ...guide, howTo: SUGGESTION })),
  ];

  expect(issues.map(({ path }) => path)).toEqual(['body', 'generalNote', 'howTo']);
});
