import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { findItem } from '../../src/content/queries.js';
import { publishItems } from '../support/content.js';
import { setUpUpgradedServer } from '../support/releaseFixture.js';

const correctedLibrary = {
  ...starterLibrary,
  foods: starterLibrary.foods.map((food) => ({ ...food, name: 'Corrected' })),
  recipes: starterLibrary.recipes.map((recipe) => ({ ...recipe, title: 'Corrected' })),
  tips: starterLibrary.tips.map((tip) => ({ ...tip, body: 'Corrected' })),
  articles: starterLibrary.articles.map((article) => ({ ...article, title: 'Corrected' })),
  allergens: starterLibrary.allergens.map((allergen) => ({ ...allergen, name: 'Corrected' })),
  health: starterLibrary.health.map((summary) => ({ ...summary, title: 'Corrected' })),
};

const { server, ownerApi } = await setUpUpgradedServer();
const result = await publishItems(server, correctedLibrary);

describe('seeding a 1.0 database', () => {
  it.each([
    ['foods', 'avocado', 'untouched'],
    ['foods', 'egg', 'reviewed, which lowercased its colors'],
    ['foods', 'pesto', 'reviewed, which reordered its allergens'],
    ['recipes', 'first-egg-with-avocado', 'reviewed'],
    ['recipes', 'first-peanut-with-banana', 'recomputed'],
    ['tips', 'watch-for-readiness', 'reviewed'],
    ['tips', 'pick-a-calm-moment', 'moved'],
    ['articles', 'gagging-or-choking', 'reviewed'],
    ['allergens', 'peanut', 'reviewed'],
    ['health', 'Z91.0120', 'reviewed'],
  ] as const)('corrects %s/%s, which was %s', async (...[type, id]) => {
    expect(await findItem(server.pool, type, id)).toMatchObject({
      title: 'Corrected',
      status: 'published',
      review: null,
    });
  });

  it.each([
    ['foods', 'peach', 'archived'],
    ['tips', 'wait-for-an-open-mouth', 'archived'],
    ['recipes', 'first-yogurt-with-peach', 'draft'],
  ] as const)('corrects %s/%s and keeps its status %s', async (type, id, status) => {
    expect(await findItem(server.pool, type, id)).toMatchObject({ title: 'Corrected', status });
  });

  it('skips exactly the items that an editor changed', () => {
    expect(result.skippedItems.map(({ type, id }) => `${type}/${id}`).toSorted()).toEqual([
      'allergens/egg',
      'articles/signs-of-readiness',
      'foods/banana',
      'foods/peanut-butter',
      'health/Z91.010',
      'recipes/poached-pear-puree',
      'tips/first-meals-are-tiny',
    ]);
  });

  it('keeps an editor’s text', async () => {
    expect(await findItem(server.pool, 'foods', 'banana')).toMatchObject({
      data: { name: 'Banana', chokingNote: 'Our editor says: serve it very ripe.' },
    });
  });

  it('keeps an allergen that an editor added to a food on the corrected recipe', async () => {
    expect(await findItem(server.pool, 'recipes', 'first-peanut-with-banana')).toMatchObject({
      computedFields: { allergenIds: ['peanut', 'soy'] },
    });
  });

  it('sends a correction to a phone that holds a 1.0 cursor', async () => {
    const { body } = await ownerApi.get<{ items: object[] }>('/content/foods?since=0.20-premium');

    expect(body.items).toContainEqual(expect.objectContaining({ id: 'egg', name: 'Corrected' }));
  });

  it('stores nothing on a second run', async () => {
    expect(await publishItems(server, correctedLibrary)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unpublishedRecipeIds: [],
    });
  });
});
