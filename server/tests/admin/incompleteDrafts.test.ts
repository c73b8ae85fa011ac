import { randomBytes } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildFood, buildRecipe, buildTip } from '../support/contentFactories.js';
import { getFieldValue, getItemId, listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

describe.each(['tips', 'articles', 'recipes', 'foods', 'terms'] as const)(
  'an empty form of %s',
  (type) => {
    it('saves as a draft, and is listed', async () => {
      const draft = await editor.edit(`/admin/${type}/new`, { intent: 'save' });

      const list = await editor.open(`/admin/${type}`);

      expect(listTexts(list, `a[href="${draft.path}"]`)).toEqual(['Untitled']);
      for (const path of ['/admin', '/admin/review', `${draft.path}/history`]) {
        expect((await editor.open(path)).status, path).toBe(200);
      }
    });

    it('reaches no phone, whichever button is pressed', async () => {
      const draft = await editor.edit(`/admin/${type}/new`, { intent: 'save' });

      const statuses = [];
      for (const intent of ['publish', 'review', 'archive', 'publish']) {
        statuses.push((await editor.edit(draft.path, { intent })).status);
        expect(JSON.stringify(await pullContent(parent, type))).not.toContain(getItemId(draft));
      }

      expect(statuses).toEqual([422, 422, 200, 422]);
    });
  },
);

it('keeps the text of a health summary whose code is stored, without adding a draft', async () => {
  const values = {
    id: 'T78.05XA',
    title: 'First',
    summary: 'Text.',
    url: 'https://example.org',
    sourceName: 'Source',
    intent: 'save',
  };
  await editor.edit('/admin/health/new', values);
  onTestFinished(async () => {
    await server.pool.query(`DELETE FROM content_items WHERE id = 'T78.05XA'`);
  });

  const page = await editor.edit('/admin/health/new', { ...values, title: 'Second' });

  expect([page.status, getFieldValue(page, 'title')]).toEqual([422, 'Second']);
});

describe('a half-filled draft', () => {
  it('reopens as typed', async () => {
    const typedValues = {
      title: randomBytes(5000).toString('hex'),
      baseServings: 'two',
      'ingredients.0.qty': 'a pinch',
      'ingredients.1.foodId': 'Sumac?',
      'steps.0': 'Toast "gently"\n& stir',
      storageNote: '',
    };
    const changes = { ...typedValues, ingredients: '2', intent: 'save' };
    const { path } = await editor.edit('/admin/recipes/new', changes);

    const page = await editor.open(path);

    const values = Object.keys(typedValues).map((name) => [name, getFieldValue(page, name)]);
    expect(Object.fromEntries(values)).toEqual(typedValues);
  });

  it('says what is left to do, and is published once that is done', async () => {
    const draft = await editor.edit('/admin/tips/new', { body: 'Eat together.', intent: 'save' });

    await editor.pressButton(draft, 'Publish', { stage: '3' });

    expect(listTexts(draft, '.review-panel p')).toEqual(['Still to do: Stage.']);
    expect(await pullItem(parent, 'tips', getItemId(draft))).toMatchObject({
      body: 'Eat together.',
      stage: 3,
      dayIndex: 0,
    });
  });

  it('of a health summary takes its code later, and keeps its history', async () => {
    const draft = await editor.edit('/admin/health/new', {
      id: 'L5',
      title: 'Hives',
      intent: 'save',
    });

    await editor.pressButton(draft, 'Publish', {
      id: 'L50.0',
      summary: 'Raised, itchy welts.',
      sourceName: 'Example',
      url: 'https://example.com/hives',
    });

    expect(getFieldValue(draft, 'id')).toBe('L5');
    expect((await parent.api.get('/health/L50.0')).body).toMatchObject({ title: 'Hives' });
    expect(listTexts(await editor.open('/admin/health'), '.item a')).toEqual(['Hives']);
    expect((await editor.open('/admin/health/L50.0/history')).$('.history-entry')).toHaveLength(2);
  });

  it('is in no review queue', async () => {
    await editor.edit('/admin/tips/new', { reviewerRole: 'feeding_therapist', intent: 'save' });

    const page = await editor.open('/admin/review/feeding_therapist');

    expect(listTexts(page, '.empty-state-title')).toEqual(['Nothing left to read']);
  });
});

describe('a starter item that was unpublished and emptied', () => {
  async function createEmptiedTip() {
    const tip = buildTip();
    await publishItems(server, { tips: [tip] });
    const { cursor } = await pullContent(parent, 'tips');
    const draft = await editor.edit(`/admin/tips/${tip.id}`, { intent: 'unpublish' });
    await editor.pressButton(draft, 'Save draft', { body: '' });
    return { tip, cursor };
  }

  it('leaves a phone that had it', async () => {
    const { tip, cursor } = await createEmptiedTip();

    const changes = await pullContent(parent, 'tips', cursor);

    expect(changes).toMatchObject({ items: [], removedIds: [tip.id] });
  });

  it('is skipped by seed', async () => {
    const { tip } = await createEmptiedTip();

    expect(await publishItems(server, { tips: [tip] })).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      skippedItems: [{ id: tip.id, fields: ['body'] }],
    });
  });
});

it('seeds and saves around a draft recipe whose food became half-filled', async () => {
  const pear = buildFood({ id: 'pear' });
  const recipe = buildRecipe([pear, pear], { id: 'compote' });
  await publishItems(server, { foods: [pear], recipes: [recipe] });
  const newFoodForm = { ...(await editor.open('/admin/foods/pear')), path: '/admin/foods/new' };
  const quince = await editor.submit(newFoodForm, { itemId: [], name: 'Quince', intent: 'save' });
  const recipePath = '/admin/recipes/compote';
  await editor.edit(recipePath, { 'ingredients.1.foodId': 'Quince', intent: 'unpublish' });
  await editor.pressButton(quince, 'Save draft', { minAgeMonths: 'six' });

  const seedResult = await publishItems(server, { foods: [pear], recipes: [recipe] });
  const foodPage = await editor.edit('/admin/foods/pear', { allergenIds: 'soy', intent: 'save' });
  const recipePage = await editor.edit(recipePath, { intent: 'publish' });

  expect(seedResult.skippedItems).toMatchObject([{ id: 'compote' }]);
  expect([foodPage.status, recipePage.status]).toEqual([200, 422]);
});
