import { expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import { buildArticle, buildFood, buildRecipe } from '../support/contentFactories.js';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

it('previews and sends the food and the recipe that an editor links by name', async () => {
  const food = buildFood();
  const recipe = buildRecipe([food]);
  const article = buildArticle();
  await publishItems(server, { foods: [food], recipes: [recipe], articles: [article] });

  const page = await editor.edit(`/admin/articles/${article.id}`, {
    foodIds: '1',
    'foodIds.0': food.name,
    recipeIds: '1',
    'recipeIds.0': recipe.title,
    intent: 'save',
  });

  expect(listTexts(page, '#preview li')).toEqual([food.name, recipe.title]);
  expect(await pullItem(parent, 'articles', article.id)).toMatchObject({
    foodIds: [food.id],
    recipeIds: [recipe.id],
  });
});
