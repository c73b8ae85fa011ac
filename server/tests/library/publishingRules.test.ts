import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { findPublishingIssues } from '../support/starterRules.js';

it.each(starterLibrary.foods)(
  '$id links each food that its servings name, and agrees with its name, aliases and sources',
  (food) => {
    expect(findPublishingIssues('foods', food)).toEqual([]);
  },
);

it.each(starterLibrary.recipes)(
  '$id links each food that it names, as written and with each substitute',
  (recipe) => {
    expect(findPublishingIssues('recipes', recipe)).toEqual([]);
  },
);

describe.each(['tips', 'articles', 'allergens', 'health', 'terms'] as const)('the %s', (type) => {
  it('pass the publishing rules', () => {
    for (const data of starterLibrary[type]) {
      expect.soft(findPublishingIssues(type, data), data.id).toEqual([]);
    }
  });
});
