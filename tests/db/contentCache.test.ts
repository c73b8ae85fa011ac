import { createContentCache } from '@/db/contentCache';
import { defineKeyValueTable } from '@/db/keyValueTable';
import { createTestSession } from '@tests/support/testSession';

it('adds defaults to a food that release 1.0 cached', async () => {
  const { database } = await createTestSession();
  const food = { id: 'pear', servingByStage: { 1: [{ text: 'Mash.' }], 2: [], 3: [], 4: [] } };
  const table = defineKeyValueTable<{ foods: object }>('content_lists');
  await table.set(database, 'foods', { items: [food], cursor: '1' });

  const list = await createContentCache(database).get('foods');

  expect(list?.items).toMatchObject([
    {
      sourceFoodIds: [],
      isSpecies: false,
      servingByStage: { 1: [{ text: 'Mash.', foodIds: [] }] },
    },
  ]);
});
