import { beforeEach, describe, expect, it } from 'vitest';
import { diffText } from '../../src/admin/history/textDiff.js';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import { buildFood, buildHoney, buildRecipe } from '../support/contentFactories.js';
import { getFieldValue, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const pear = buildFood({ id: 'pear', name: 'Pear', chokingNote: 'Serve it soft.' });
const plum = buildFood({ id: 'plum', name: 'Plum' });

beforeEach(async () => {
  await server.pool.query('DELETE FROM content_items');
  await publishItems(server, { foods: [pear, plum] });
});

async function restoreVersion(itemPath: string, version: number) {
  return editor.pressButton(await editor.open(`${itemPath}/history`), `Restore version ${version}`);
}

describe('the history', () => {
  it('lists who did what and when, seed included', async () => {
    await publishItems(server, { foods: [{ ...pear, isIronRich: true }] });
    await editor.edit('/admin/foods/pear', { intent: 'review' });
    await editor.edit('/admin/foods/pear', { chokingNote: 'Cook it.', intent: 'archive' });

    const page = await editor.open('/admin/foods/pear/history');

    const texts = listTexts(page, '.history-entry :is(.caption, .badge)');
    expect(texts.map((text) => text.replace(/ · Jan 9, 2027, 12:00\sPM UTC/, ':'))).toEqual([
      ...[`${editor.email}:`, 'Edited', 'Archived', 'Review cleared'],
      ...[`${editor.email}:`, 'Approved'],
      ...['Starter library:', 'Edited'],
      ...['Starter library:', 'Created', 'Published'],
    ]);
  });

  it('shows only the changed fields, in the form’s words', async () => {
    await editor.edit('/admin/foods/pear', {
      allergenIds: 'treenut',
      chokingNote: 'Serve it ripe.',
      color: pear.color.toLowerCase(),
      'servingByStage.2.0.text': 'Mash with a spoon.',
      intent: 'save',
    });

    const page = await editor.open('/admin/foods/pear/history');

    expect(listTexts(page, '.changes dt')).toEqual([
      'Allergens',
      'Choking note',
      'Servings › Stage 2 · 7–8 mo',
    ]);
    expect(listTexts(page, 'del')).toEqual(['soft', 'fork']);
    expect(listTexts(page, 'ins')).toEqual(['Tree nuts', 'ripe', 'spoon']);
  });

  it('compares across the end of a page', async () => {
    for (let version = 2; version <= 27; version += 1) {
      await publishItems(server, { foods: [{ ...pear, chokingNote: `v${version}` }] });
    }

    const firstPage = await editor.open('/admin/foods/pear/history');
    const secondPage = await editor.open('/admin/foods/pear/history?page=2');

    expect(listTexts(firstPage, '.history-entry:last-child :is(del, ins)')).toEqual(['v2', 'v3']);
    expect(secondPage.$('.history-entry')).toHaveLength(2);
  });
});

it('compares text by whole numbers and words, and omits unchanged lines', () => {
  expect(diffText('Wash.\nGive 0.25 tsp.', 'Wash.\nGive 0.5 tsp.')).toEqual([
    [
      { kind: 'kept', text: 'Give' },
      { kind: 'removed', text: ' 0.25' },
      { kind: 'added', text: ' 0.5' },
      { kind: 'kept', text: ' tsp.' },
    ],
  ]);
});

describe('Restore', () => {
  it('sends the earlier version to phones, and can itself be undone', async () => {
    await editor.edit('/admin/foods/pear', { chokingNote: 'Cook it.', intent: 'save' });

    await restoreVersion('/admin/foods/pear', 1);
    const restoredFood = await pullItem(parent, 'foods', 'pear');
    await restoreVersion('/admin/foods/pear', 2);

    expect(restoredFood).toMatchObject(pear);
    expect(await pullItem(parent, 'foods', 'pear')).toMatchObject({ chokingNote: 'Cook it.' });
  });

  it('clears the review of the text that it replaces', async () => {
    await editor.edit('/admin/foods/pear', { chokingNote: 'Cook it.', intent: 'review' });

    await restoreVersion('/admin/foods/pear', 1);

    expect(await pullItem(parent, 'foods', 'pear')).toMatchObject({ reviewedAt: null });
  });

  it('is subject to the publishing rules', async () => {
    await publishItems(server, { recipes: [buildRecipe([pear, plum], { id: 'compote' })] });
    await editor.edit('/admin/recipes/compote', { ingredients: '1', intent: 'save' });
    await editor.edit('/admin/foods/plum', { intent: 'archive' });

    const page = await restoreVersion('/admin/recipes/compote', 1);

    expect([page.status, getFieldValue(page, 'ingredients.1.foodId')]).toEqual([422, 'Plum']);
    expect(await pullItem(parent, 'recipes', 'compote')).toMatchObject({ foodIds: ['pear'] });
  });

  it('asks before it unpublishes a recipe', async () => {
    await publishItems(server, { foods: [buildHoney({ id: 'plum', name: 'Plum' })] });
    await publishItems(server, { foods: [plum], recipes: [buildRecipe([plum])] });

    const page = await restoreVersion('/admin/foods/plum', 2);
    const unconfirmedFood = await pullItem(parent, 'foods', 'plum');
    await editor.pressButton(page, 'Continue and unpublish 1 recipe');

    expect(unconfirmedFood).toMatchObject({ minAgeMonths: 6 });
    expect(await pullItem(parent, 'foods', 'plum')).toMatchObject({ minAgeMonths: 12 });
  });

  it('keeps an allergen that was added after the history was opened', async () => {
    await editor.edit('/admin/foods/pear', { chokingNote: 'Cook it.', intent: 'save' });
    const history = await editor.open('/admin/foods/pear/history');
    await editor.edit('/admin/foods/pear', { allergenIds: 'soy', intent: 'save' });

    const page = await editor.pressButton(history, 'Restore version 1');
    await editor.pressButton(page, 'Save changes');

    expect(page.status).toBe(409);
    expect(await pullItem(parent, 'foods', 'pear')).toMatchObject({
      chokingNote: 'Serve it soft.',
      allergenIds: ['soy'],
    });
  });
});
