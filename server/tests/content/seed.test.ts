import { describe, expect, it } from 'vitest';
import { findItem } from '../../src/content/queries.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildFood, buildRecipe, buildTip } from '../support/contentFactories.js';
import { signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

describe('seedContent', () => {
  it('adds and sends only the missing items', async () => {
    const [storedTip, missingTip] = [buildTip(), buildTip()];
    await publishItems(server, { tips: [storedTip] });
    const { cursor } = await pullContent(parent, 'tips');

    const { addedCount } = await publishItems(server, { tips: [storedTip, missingTip] });

    expect(addedCount).toBe(1);
    expect((await pullContent(parent, 'tips', cursor)).items).toMatchObject([missingTip]);
  });

  it('keeps an editor’s text', async () => {
    const tip = buildTip();
    await publishItems(server, { tips: [tip] });
    await editor.edit(`/admin/tips/${tip.id}`, { body: 'Edited', intent: 'save' });

    await publishItems(server, { tips: [tip] });

    expect(await pullItem(parent, 'tips', tip.id)).toMatchObject({ body: 'Edited' });
  });

  it('does not publish an archived item again', async () => {
    const tip = buildTip();
    await publishItems(server, { tips: [tip] });
    await editor.edit(`/admin/tips/${tip.id}`, { intent: 'archive' });

    await publishItems(server, { tips: [tip] });

    expect(await pullItem(parent, 'tips', tip.id)).toBeUndefined();
  });

  it('computes a new recipe’s allergens from the food as an editor corrected it', async () => {
    const food = buildFood();
    const recipe = buildRecipe([food]);
    await publishItems(server, { foods: [food] });
    await editor.edit(`/admin/foods/${food.id}`, { allergenIds: 'soy', intent: 'save' });

    await publishItems(server, { foods: [food], recipes: [recipe] });

    expect(await pullItem(parent, 'recipes', recipe.id)).toMatchObject({ allergenIds: ['soy'] });
  });

  it('adds a recipe as a draft when an editor archived its food', async () => {
    const food = buildFood();
    const recipe = buildRecipe([food]);
    await publishItems(server, { foods: [food] });
    await editor.edit(`/admin/foods/${food.id}`, { intent: 'archive' });

    await publishItems(server, { foods: [food], recipes: [recipe] });

    expect(await findItem(server.pool, 'recipes', recipe.id)).toMatchObject({ status: 'draft' });
  });

  it('adds nothing when one item fails its schema', async () => {
    const food = buildFood();

    const seeding = publishItems(server, {
      foods: [food],
      recipes: [buildRecipe([food], { title: '' })],
    });

    await expect(seeding).rejects.toThrow('title');
    expect(await pullItem(parent, 'foods', food.id)).toBeUndefined();
  });
});
