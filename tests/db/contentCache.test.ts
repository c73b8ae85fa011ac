import { createContentCache } from '@/db/contentCache';
import { listContent } from '@/services/contentService';
import { buildFood, buildRecipe, buildTip } from '@tests/support/factories';
import { createReleaseDevice, RELEASE_DATABASE_NAME } from '@tests/support/releaseFixture';
import { createTestSession, seedContent } from '@tests/support/testSession';

async function createColdCache() {
  const session = await createTestSession();
  await seedContent(
    session,
    'tips',
    ['c', 'b'].map((id) => buildTip({ id })),
  );
  await seedContent(
    session,
    'tips',
    ['c', 'a'].map((id) => buildTip({ id })),
  );
  await seedContent(session, 'articles', []);
  return { database: session.database, cache: createContentCache(session.database) };
}

async function upgradeCachedLists(lists: Record<string, object[]>) {
  const device = await createReleaseDevice();
  const releaseDatabase = await device.databaseStore.open(RELEASE_DATABASE_NAME);
  for (const [type, items] of Object.entries(lists)) {
    const data = JSON.stringify({ items, cursor: '0.1' });
    await releaseDatabase.runAsync('UPDATE content_lists SET data = ? WHERE key = ?', [data, type]);
  }
  await device.restart();
  return device.session;
}

describe('after a restart', () => {
  it('returns the stored items ordered by id', async () => {
    const { cache } = await createColdCache();

    expect(await cache.getItems('tips')).toEqual([buildTip({ id: 'a' }), buildTip({ id: 'c' })]);
  });

  it('distinguishes an empty list from one that was never downloaded', async () => {
    const { cache } = await createColdCache();

    expect(await cache.getItems('articles')).toEqual([]);
    expect(await cache.getItems('foods')).toBeNull();
  });

  it('reads a list once for concurrent callers', async () => {
    const { cache, database } = await createColdCache();
    const readRow = jest.spyOn(database, 'getFirstAsync');

    await Promise.all([cache.getItems('tips'), cache.getItems('tips')]);

    expect(readRow).toHaveBeenCalledTimes(1);
  });

  it('reads a list again after a failed read', async () => {
    const { cache, database } = await createColdCache();
    jest.spyOn(database, 'getFirstAsync').mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(cache.getItems('tips')).rejects.toThrow('disk I/O error');
    expect(await cache.getItems('tips')).toHaveLength(2);
  });
});

describe('content that an earlier release cached', () => {
  it('gets the defaults of the fields added since', async () => {
    const session = await upgradeCachedLists({
      foods: [
        { id: 'pear', servingByStage: { 1: [{ text: 'Mash.' }, { text: 'Grate.' }], 2: [] } },
      ],
      recipes: [
        { id: 'free', ingredients: [{ name: 'oats' }] },
        { id: 'locked', ingredients: null },
      ],
      articles: [{ id: 'iron' }],
      allergens: [{ id: 'egg' }],
    });

    expect(await listContent(session, 'foods')).toMatchObject([
      {
        sourceFoodIds: [],
        isSpecies: false,
        needsCooking: true,
        portion: null,
        servingByStage: {
          1: [
            { text: 'Mash.', foodIds: [] },
            { text: 'Grate.', foodIds: [] },
          ],
          2: [],
        },
      },
    ]);
    expect(await listContent(session, 'recipes')).toMatchObject([
      { substitutions: [], ingredients: [{ name: 'oats', gramsPerCup: null }] },
      { refrigeratorDays: 0, ingredients: null },
    ]);
    expect(await listContent(session, 'articles')).toEqual([
      { id: 'iron', foodIds: [], recipeIds: [] },
    ]);
    expect(await listContent(session, 'allergens')).toEqual([
      { id: 'egg', stepFoodIds: [], stepAmounts: '¼ tsp' },
    ]);
  });

  it('keeps its own values of those fields', async () => {
    const foods = [
      buildFood({ name: 'Crème "fraîche"', sourceFoodIds: ['milk'], needsCooking: false }),
    ];
    const recipes = [buildRecipe({ refrigeratorDays: 2 })];

    const session = await upgradeCachedLists({ foods, recipes });

    expect(await listContent(session, 'foods')).toEqual(foods);
    expect(await listContent(session, 'recipes')).toEqual(recipes);
  });
});
