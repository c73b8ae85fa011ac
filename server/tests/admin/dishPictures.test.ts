import { expect, it } from 'vitest';
import { buildDishPicture } from '../../src/shared/dishes/dishPicture.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent } from '../support/content.js';
import { buildFood, buildRecipe } from '../support/contentFactories.js';
import { EditorClient, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);

const foods = [
  buildFood({ id: 'carrot', name: 'Carrot', group: 'vegetable', servingColor: '#F58A34' }),
  buildFood({ id: 'peas', name: 'Peas', group: 'vegetable', servingColor: '#8CC152' }),
  buildFood({ id: 'beet', name: 'Beet', group: 'vegetable', servingColor: '#B02A5B' }),
];
const recipe = buildRecipe(foods, { dishShape: 'soup' });
await publishItems(server, { foods, recipes: [recipe] });

it.each([
  ['list', '/admin/recipes', 'img[src*="dish-pictures"]'],
  ['preview', `/admin/recipes/${recipe.id}`, '.preview-dish img'],
  ['picker', `/admin/recipes/${recipe.id}`, '.picker-selection img'],
])('shows the app’s picture in the %s', async (_name, path, selector) => {
  const { $ } = await editor.open(path);

  const response = await editor.send(String($(selector).attr('src')));

  expect(await response.text()).toBe(buildDishPicture(recipe, foods));
});

it('ignores an invalid color and invalid food ids', async () => {
  const plainResponse = await editor.send('/admin/dish-pictures/soup');

  const response = await editor.send(
    '/admin/dish-pictures/soup?color=%22%3E%3Cscript%3E&foodIds=%00,Half+typed,missing',
  );

  expect(response.status).toBe(200);
  expect(await response.text()).toBe(await plainResponse.text());
});

it('answers 404 for an unknown shape', async () => {
  const response = await editor.send('/admin/dish-pictures/tagine');

  expect(response.status).toBe(404);
});

it('sends a shape that release 1.0 draws beside the specific one', async () => {
  const { items } = await pullContent(await signIn(server), 'recipes');

  expect(items).toMatchObject([{ dishShape: 'stew_pot', specificDishShape: 'soup' }]);
});

it('serves the logo’s bowl without a session', async () => {
  const visitor = new EditorClient(server);
  const { $ } = await visitor.open('/admin/sign-in');

  const response = await visitor.send(String($('.brand img').attr('src')));

  expect(response.headers.get('Content-Type')).toBe('image/svg+xml');
});
