import { expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildFood, buildTerm } from '../support/contentFactories.js';
import { getItemId, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const NEW_TERM = { name: 'Kashk', diet: 'vegetarian', allergenIds: ['milk'], intent: 'publish' };

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);
await publishItems(server, {
  foods: [buildFood({ id: 'sample' })],
  terms: [
    buildTerm({ id: 'whey' }),
    buildTerm({ name: 'Anchovy', aliases: ['pâte d’anchois'], allergenIds: ['fish'] }),
  ],
});
const sampleFoodPage = await editor.open('/admin/foods/sample');
await editor.submit(
  { ...sampleFoodPage, path: '/admin/foods/new' },
  { itemId: [], name: 'Curd', intent: 'save' },
);

it('sends an editor’s new term to phones', async () => {
  const page = await editor.edit('/admin/terms/new', {
    ...NEW_TERM,
    name: 'Kaymak',
    aliases: 'kajmak\nqaymaq',
  });

  expect(await pullItem(parent, 'terms', getItemId(page))).toMatchObject({
    name: 'Kaymak',
    aliases: ['kajmak', 'qaymaq'],
    allergenIds: ['milk'],
  });
});

it('removes an archived term from phones', async () => {
  const { cursor } = await pullContent(parent, 'terms');

  const page = await editor.edit('/admin/terms/whey', { intent: 'archive' });
  await editor.pressButton(page, 'Continue and drop');

  expect((await pullContent(parent, 'terms', cursor)).removedIds).toEqual(['whey']);
});

it.each([
  [{ name: 'ANCHOVIES' }, '“ANCHOVIES” already belongs to the term Anchovy.'],
  [{ aliases: "pate d'anchois" }, "“pate d'anchois” already belongs to the term Anchovy."],
  [{ aliases: 'kishk, qurut' }, 'Write “kishk, qurut” as one name'],
  [{ group: 'descriptor' }, 'A harmless word can’t have an allergen or a linked food.'],
  [{ foodId: 'missing' }, '“missing” isn’t in the library.'],
  [{ foodId: 'curd' }, 'Publish this food first, or choose another.'],
])('refuses to publish a term with %j', async (changes, message) => {
  const page = await editor.edit('/admin/terms/new', { ...NEW_TERM, ...changes });

  expect(page.status).toBe(422);
  expect(page.$('main').text()).toContain(message);
});
