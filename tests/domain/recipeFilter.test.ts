import {
  EMPTY_RECIPE_FILTER,
  hasDefaultExclusions,
  restoreExclusions,
  type RecipeFilter,
} from '@/domain/recipes/recipeFilter';
import { buildFood } from '@tests/support/factories';

const defaultFilter: RecipeFilter = {
  ...EMPTY_RECIPE_FILTER,
  excludedAllergenIds: ['milk'],
  excludedFoods: [buildFood({ id: 'oats' })],
};

describe('hasDefaultExclusions', () => {
  it.each<[Partial<RecipeFilter>, boolean]>([
    [{ excludedAllergenIds: ['egg', 'milk'] }, true],
    [{ excludedAllergenIds: ['egg'] }, false],
    [{ excludedFoods: [] }, false],
  ])('with %j is %s', (overrides, expected) => {
    expect(hasDefaultExclusions({ ...defaultFilter, ...overrides }, defaultFilter)).toBe(expected);
  });
});

describe('restoreExclusions', () => {
  it('keeps the parent’s other choices', () => {
    const filter: RecipeFilter = {
      ...EMPTY_RECIPE_FILTER,
      texture: 'finger',
      excludedAllergenIds: ['egg'],
    };

    expect(restoreExclusions(filter, defaultFilter)).toMatchObject({
      texture: 'finger',
      excludedAllergenIds: ['milk', 'egg'],
      excludedFoods: [{ id: 'oats' }],
    });
  });
});
