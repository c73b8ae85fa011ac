import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listChangedFields } from '../../src/content/changedFields.js';
import { computeRecipeFields } from '../../src/content/computedFields.js';
import { withContentRevision } from '../../src/content/counter.js';
import { pickOrderFields } from '../../src/content/ordering.js';
import { findItem, listItems } from '../../src/content/queries.js';
import { storeItems } from '../../src/content/writes.js';
import { buildStarterItem } from '../../src/content/starterItems.js';
import { publishItems } from '../support/content.js';
import { buildRecipe } from '../support/contentFactories.js';
import { setUpUpgradedServer } from '../support/releaseFixture.js';
import { getStarterFood } from '../support/starterFoods.js';
import { starterContext } from '../support/starterRules.js';

const pear = getStarterFood('pear');
const editorRecipes = [
  buildRecipe([{ ...pear, name: 'Ripe fruit' }], { id: 'harmless', steps: ['Serve with banana.'] }),
  buildRecipe([{ ...pear, name: 'Cashew butter' }], { id: 'mislinked' }),
];

const { server } = await setUpUpgradedServer();
await withContentRevision(server.pool, (client) =>
  storeItems(
    client,
    editorRecipes.map((recipe) => ({
      ...buildStarterItem('recipes', recipe, server.clock.now()),
      computedFields: computeRecipeFields(recipe, starterContext.foods),
      isEdited: true,
    })),
  ),
);
const result = await publishItems(server, starterLibrary);

it.each(['tips', 'articles', 'recipes', 'foods', 'allergens', 'health', 'terms'] as const)(
  'gives a 1.0 server all starter %s that no editor changed',
  async (type) => {
    const itemsById = new Map((await listItems(server.pool, type)).map((item) => [item.id, item]));

    const outdatedItems = starterLibrary[type].filter((starter) => {
      const item = itemsById.get(starter.id);
      if (!item) return true;
      const expected = { ...starter, ...pickOrderFields(item.data) };
      return !item.isEdited && listChangedFields(item.data, expected).length > 0;
    });

    expect(outdatedItems.map(({ id }) => id)).toEqual([]);
  },
);

it('keeps an editor’s harmless recipe published, and reports the rules that it breaks', async () => {
  expect(await findItem(server.pool, 'recipes', 'harmless')).toMatchObject({ status: 'published' });
  expect(result.itemIssues.filter(({ id }) => id === 'harmless')).toMatchObject([
    { path: 'ingredients.0.name' },
    { path: 'steps.0' },
  ]);
});

it('unpublishes only an untagged allergen, and the recipes of the food that an editor archived', () => {
  const peachRecipeIds = starterLibrary.recipes
    .filter(({ ingredients }) => ingredients.some(({ foodId }) => foodId === 'peach'))
    .map(({ id }) => id);

  expect(result.unpublishedRecipeIds.filter((id) => !peachRecipeIds.includes(id))).toEqual([
    'mislinked',
  ]);
});
