import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { findItem } from '../../src/content/queries.js';
import { publishItems } from '../support/content.js';
import { buildArticle, buildFood, buildRecipe } from '../support/contentFactories.js';
import {
  listTexts,
  signInEditor,
  type AdminPage,
  type FormChanges,
} from '../support/editorClient.js';
import { listStarterFoods } from '../support/starterFoods.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);
await publishItems(server, {
  ...starterLibrary,
  tips: [],
  articles: [buildArticle({ id: 'iron', premium: true })],
  foods: [
    ...starterLibrary.foods,
    buildFood({ id: 'party-dip', name: 'Party dip', allergenIds: ['sesame'] }),
    buildFood({ id: 'untagged-dip', name: 'Cashew dip' }),
  ],
  recipes: [
    buildRecipe(listStarterFoods('pear avocado'), { id: 'mash' }),
    buildRecipe(listStarterFoods('applesauce'), { id: 'sauce' }),
    buildRecipe([buildFood({ id: 'party-dip', name: 'Party dip' })], { id: 'dip', title: 'Dip' }),
  ],
});

function saveChanges(path: string, changes: FormChanges): Promise<AdminPage> {
  return editor.edit(`/admin/${path}`, { intent: 'save', ...changes });
}

function getAlertText(page: AdminPage): string {
  return listTexts(page, '[role=alert]').join('\n');
}

it.each<[string, FormChanges, string]>([
  ['recipes/mash', { 'ingredients.0.name': 'Honey' }, '“honey” must wait until 12 months'],
  ['recipes/mash', { 'ingredients.1.name': 'Cashew butter' }, 'means Tree nuts'],
  ['foods/honey', { minAgeMonths: '6' }, 'Enter at least 12.'],
  ['foods/peanut-butter', { allergenIds: [] }, 'Tick Peanut, as the name “Peanut butter” says'],
  ['foods/pear', { name: 'Pear with tahini' }, 'Tick Sesame'],
  ['foods/hummus', { allergenIds: [] }, 'Tahini has an allergen that isn’t ticked'],
  ['terms/peanut', { intent: 'archive' }, 'A label that says “Peanut” must warn of Peanut'],
  ['terms/honey', { intent: 'unpublish' }, 'must warn of Honey'],
  ['terms/yogurt', { allergenIds: [] }, 'must warn of Milk'],
  ['terms/yogurt', { name: 'Cultured cup' }, 'must warn of Milk'],
  ['terms/honey', { foodId: 'pear' }, 'Keep Honey.'],
  ['terms/sago', { aliases: 'cashew sauce' }, '“cashew sauce” names an allergen'],
  ['articles/iron', { title: 'When a baby chokes' }, 'always free'],
  ['articles/iron', { body: 'Give five back blows.' }, 'always free'],
  ['health/K52.21', { intent: 'archive' }, 'The app opens this summary'],
  ['health/K52.21', { intent: 'unpublish' }, 'The app opens this summary'],
  ['health/Z91.010', { intent: 'unpublish' }, 'The allergen Peanut links to this summary'],
  ['allergens/milk', { 'stepFoodIds.0': 'butter' }, 'doesn’t count as a taste'],
])('refuses %s with %o', async (path, changes, message) => {
  const page = await saveChanges(path, changes);

  expect(page.status).toBe(422);
  expect(getAlertText(page)).toContain(message);
});

it('refuses to untick the allergen of an archived food', async () => {
  await saveChanges('foods/brazil-nut', { intent: 'archive' });

  const page = await saveChanges('foods/brazil-nut', { allergenIds: [] });

  expect(getAlertText(page)).toContain('Tick Tree nuts');
  expect(await findItem(server.pool, 'foods', 'brazil-nut')).toMatchObject({
    status: 'archived',
    data: { allergenIds: ['treenut'] },
  });
});

it('refuses to restore a version whose name contradicts its allergens', async () => {
  await saveChanges('foods/untagged-dip', { allergenIds: 'treenut' });

  await editor.pressButton(await editor.open('/admin/foods/untagged-dip/history'), 'Restore');

  expect(await findItem(server.pool, 'foods', 'untagged-dip')).toMatchObject({
    data: { allergenIds: ['treenut'] },
  });
});

describe('a confirmation', () => {
  it('states the effect of removing an allergen that the name does not imply', async () => {
    const page = await saveChanges('foods/party-dip', { allergenIds: [] });
    const unconfirmedRecipe = await findItem(server.pool, 'recipes', 'dip');
    await editor.pressButton(page, 'Continue and remove Sesame');

    expect(getAlertText(page)).toContain('that pause will end. 1 recipe will lose the Sesame tag.');
    expect(unconfirmedRecipe?.computedFields?.allergenIds).toEqual(['sesame']);
    expect(await findItem(server.pool, 'recipes', 'dip')).toMatchObject({
      computedFields: { allergenIds: [] },
    });
  });

  it('passes a new allergen on to derived foods and their recipes', async () => {
    const page = await saveChanges('foods/apple', { allergenIds: 'soy' });
    await editor.pressButton(page, 'Continue and update 1 food');

    expect(await findItem(server.pool, 'foods', 'applesauce')).toMatchObject({
      data: { allergenIds: ['soy'] },
    });
    expect(await findItem(server.pool, 'recipes', 'sauce')).toMatchObject({
      computedFields: { allergenIds: ['soy'] },
    });
  });

  it('names the warning that a longer term would hide', async () => {
    const page = await saveChanges('terms/sago', { aliases: 'sago milk' });

    expect(getAlertText(page)).toContain('will no longer find Milk in “sago milk”');
  });
});

it('accepts a condition code with a seventh character', async () => {
  await saveChanges('health/new', {
    id: 'T78.01XA',
    title: 'Anaphylaxis to peanut',
    summary: 'Call an ambulance.',
    sourceName: 'Example',
    url: 'https://example.com',
    intent: 'publish',
  });

  expect(await findItem(server.pool, 'health', 'T78.01XA')).toMatchObject({ status: 'published' });
});

it('pictures the new ingredient when a pictured one is swapped', async () => {
  await saveChanges('recipes/mash', {
    'ingredients.0.name': 'Mango',
    'ingredients.0.foodId': 'mango',
  });

  expect(await findItem(server.pool, 'recipes', 'mash')).toMatchObject({
    data: { featuredFoodIds: ['mango'] },
  });
});
