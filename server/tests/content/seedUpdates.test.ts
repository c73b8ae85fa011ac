import { beforeEach, describe, expect, it } from 'vitest';
import { findItem } from '../../src/content/queries.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildFood, buildHoney, buildRecipe, buildTip } from '../support/contentFactories.js';
import { signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const food = buildFood({ id: 'pesto', allergenIds: ['treenut', 'milk'] });
const correctedFood = { ...food, chokingNote: 'Corrected' };
const recipe = buildRecipe([food], { id: 'pasta' });

beforeEach(async () => {
  await server.pool.query('DELETE FROM content_items');
  await publishItems(server, { foods: [food], recipes: [recipe] });
});

describe('an unedited starter item', () => {
  it('reaches a phone with its correction', async () => {
    const { cursor } = await pullContent(parent, 'foods');

    await publishItems(server, { foods: [correctedFood] });

    expect((await pullContent(parent, 'foods', cursor)).items).toMatchObject([correctedFood]);
  });

  it('takes the correction and loses its review after a browser marked it reviewed', async () => {
    await editor.edit('/admin/foods/pesto', { color: food.color.toLowerCase(), intent: 'review' });

    await publishItems(server, { foods: [correctedFood] });

    expect(await pullItem(parent, 'foods', 'pesto')).toMatchObject({
      chokingNote: 'Corrected',
      reviewedAt: null,
    });
  });

  it('keeps its review when only its picture changes', async () => {
    await editor.edit('/admin/foods/pesto', { intent: 'review' });

    await publishItems(server, { foods: [{ ...food, illustrationId: 'pesto' }] });

    expect(await pullItem(parent, 'foods', 'pesto')).toMatchObject({
      illustrationId: 'pesto',
      reviewedAt: '2027-01-09T12:00:00.000Z',
    });
  });

  it('stays archived', async () => {
    await editor.edit('/admin/recipes/pasta', { intent: 'archive' });

    await publishItems(server, { recipes: [{ ...recipe, title: 'Corrected' }] });

    expect(await findItem(server.pool, 'recipes', 'pasta')).toMatchObject({
      title: 'Corrected',
      status: 'archived',
    });
  });

  it('keeps its stored position', async () => {
    const tip = buildTip({ dayIndex: 5 });
    await publishItems(server, { tips: [tip] });

    await publishItems(server, { tips: [{ ...tip, dayIndex: 0, body: 'Corrected' }] });

    expect(await pullItem(parent, 'tips', tip.id)).toMatchObject({
      dayIndex: 5,
      body: 'Corrected',
    });
  });

  it('takes a second correction', async () => {
    await publishItems(server, { foods: [correctedFood] });

    const result = await publishItems(server, { foods: [{ ...food, chokingNote: 'Again' }] });

    expect(result).toMatchObject({ updatedCount: 1, skippedItems: [] });
  });
});

describe('an edited starter item', () => {
  beforeEach(async () => {
    await editor.edit('/admin/foods/pesto', { chokingNote: 'Edited', intent: 'save' });
  });

  it('is listed with the fields that differ', async () => {
    const { skippedItems } = await publishItems(server, { foods: [{ ...food, group: 'fat' }] });

    expect(skippedItems).toEqual([
      { type: 'foods', id: 'pesto', fields: ['group', 'chokingNote'] },
    ]);
  });

  it('keeps the edit after a later review', async () => {
    await editor.edit('/admin/foods/pesto', { intent: 'review' });

    await publishItems(server, { foods: [correctedFood] });

    expect(await pullItem(parent, 'foods', 'pesto')).toMatchObject({ chokingNote: 'Edited' });
  });

  it('reaches a phone with the starter value of a field that it lacked', async () => {
    await server.pool.query("UPDATE content_items SET data = data - 'aliases'");
    const { cursor } = await pullContent(parent, 'foods');

    await publishItems(server, { foods: [{ ...food, aliases: ['Pistou'] }] });

    expect((await pullContent(parent, 'foods', cursor)).items).toMatchObject([
      { chokingNote: 'Edited', aliases: ['Pistou'] },
    ]);
  });

  it('takes corrections again once it equals the starter item', async () => {
    await editor.edit('/admin/foods/pesto', { chokingNote: food.chokingNote, intent: 'save' });
    await publishItems(server, { foods: [food] });

    await publishItems(server, { foods: [correctedFood] });

    expect(await pullItem(parent, 'foods', 'pesto')).toMatchObject({ chokingNote: 'Corrected' });
  });
});

describe('an edited recipe of a corrected food', () => {
  beforeEach(async () => {
    await editor.edit('/admin/recipes/pasta', { title: 'Edited', intent: 'save' });
  });

  it('reaches a phone with the food’s new allergen', async () => {
    const { cursor } = await pullContent(parent, 'recipes');

    await publishItems(server, { foods: [{ ...food, allergenIds: ['soy'] }], recipes: [recipe] });

    expect((await pullContent(parent, 'recipes', cursor)).items).toMatchObject([
      { title: 'Edited', allergenIds: ['soy'] },
    ]);
  });

  it('is unpublished when the food’s minimum age passes the recipe’s stage', async () => {
    const result = await publishItems(server, { foods: [buildHoney({ id: 'pesto' })] });

    expect(result.unpublishedRecipeIds).toEqual(['pasta']);
    expect(await pullItem(parent, 'recipes', 'pasta')).toBeUndefined();
  });
});

it('keeps a recipe published when its own correction removes the delayed food', async () => {
  const pear = buildFood();

  await publishItems(server, {
    foods: [buildHoney({ id: 'pesto' }), pear],
    recipes: [buildRecipe([pear], { id: 'pasta' })],
  });

  expect(await pullItem(parent, 'recipes', 'pasta')).toMatchObject({ foodIds: [pear.id] });
});

it('keeps an edit that a 1.0 process saved after the migration', async () => {
  await server.pool.query(
    `UPDATE content_items
     SET data = data || '{"chokingNote": "Edited"}', version = version + 1
     WHERE id = 'pesto'`,
  );

  await publishItems(server, { foods: [correctedFood] });

  expect(await pullItem(parent, 'foods', 'pesto')).toMatchObject({ chokingNote: 'Edited' });
});

it('changes no row on a second run', async () => {
  const library = { foods: [correctedFood], recipes: [recipe] };
  const query = 'SELECT item, counter FROM content_items AS item, content_counter AS counter';
  await editor.edit('/admin/recipes/pasta', { title: 'Edited', intent: 'save' });
  await publishItems(server, library);
  const { rows } = await server.pool.query(query);

  await publishItems(server, library);

  expect((await server.pool.query(query)).rows).toEqual(rows);
});
