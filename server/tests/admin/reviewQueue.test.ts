import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import {
  buildAllergen,
  buildArticle,
  buildFood,
  buildHoney,
  buildRecipe,
  buildTip,
} from '../support/contentFactories.js';
import {
  getFieldValue,
  getItemId,
  listTexts,
  signInEditor,
  type AdminPage,
} from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const QUEUE_PATH = '/admin/review/dietitian';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);
const reviewer = await signInEditor(server);

const tips = ['a', 'b', 'c'].map((id, dayIndex) => buildTip({ id, dayIndex }));

beforeEach(async () => {
  await server.pool.query('DELETE FROM content_items');
  await publishItems(server, { tips });
});

function skipItem(page: AdminPage): Promise<AdminPage> {
  return reviewer.open(String(page.$('.page-header a:contains("Skip")').attr('href')));
}

async function requestChange(comment: string): Promise<AdminPage> {
  return reviewer.pressButton(await reviewer.open(QUEUE_PATH), 'Needs a change', { comment });
}

describe('a queue', () => {
  it('holds the role’s unarchived items, highest risk first', async () => {
    const yogurt = buildFood({ id: 'yogurt', allergenIds: ['milk'] });
    const guide = buildAllergen({ id: 'egg', conditionCode: 'Z91.012' });
    await publishItems(server, {
      allergens: [{ ...guide, reviewerRole: 'dietitian' }],
      articles: [
        buildArticle({ id: 'first-aid', topic: 'gagging_choking' }),
        buildArticle({ reviewerRole: 'allergist' }),
      ],
      foods: [
        yogurt,
        buildHoney({ id: 'honey' }),
        buildFood({ id: 'grape', chokingNote: 'A whole one can seal the airway.' }),
      ],
      recipes: [buildRecipe([yogurt], { id: 'lassi' })],
    });
    await editor.edit('/admin/tips/b', { intent: 'archive' });

    const ids = [];
    let page = await reviewer.open(QUEUE_PATH);
    for (; page.$('#preview').length > 0; page = await skipItem(page)) ids.push(getItemId(page));

    expect(ids).toEqual(['egg', 'first-aid', 'grape', 'yogurt', 'honey', 'lassi', 'a', 'c']);
  });

  it('starts with a tip on choking that never uses the word', async () => {
    await editor.edit('/admin/tips/c', {
      body: 'Round foods can block the airway.',
      intent: 'save',
    });

    expect(getItemId(await reviewer.open(QUEUE_PATH))).toBe('c');
  });

  it('returns to a skipped item only after its end', async () => {
    const secondPage = await skipItem(await reviewer.open(QUEUE_PATH));
    const thirdPage = await reviewer.pressButton(secondPage, 'Approve and next');

    const endPage = await reviewer.pressButton(thirdPage, 'Approve and next');

    expect(listTexts(endPage, '.progress strong, .empty-state a')).toEqual([
      '2 of 3 approved',
      'Start from the top',
    ]);
    expect(getItemId(await reviewer.open(QUEUE_PATH))).toBe('a');
  });
});

describe('an approval', () => {
  it('reaches phones and opens the next item', async () => {
    const { cursor } = await pullContent(parent, 'tips');

    const page = await reviewer.edit(QUEUE_PATH, { decision: 'approve' });

    expect(getItemId(page)).toBe('b');
    expect((await pullContent(parent, 'tips', cursor)).items).toMatchObject([
      { id: 'a', reviewedAt: '2027-01-09T12:00:00.000Z' },
    ]);
  });

  it('can be undone', async () => {
    await reviewer.edit(QUEUE_PATH, { decision: 'approve' });

    await reviewer.pressButton(await reviewer.open('/admin/review/tips/a'), 'Undo approval');

    expect(await pullItem(parent, 'tips', 'a')).toMatchObject({ reviewedAt: null });
  });

  it('is refused for a version that changed while it was read', async () => {
    const readPage = await reviewer.open(QUEUE_PATH);
    await editor.edit('/admin/tips/a', { body: 'Offer it twice.', intent: 'save' });

    const page = await reviewer.pressButton(readPage, 'Approve and next', { comment: 'Clear.' });

    expect([page.status, listTexts(page, '[role=alert] ins')]).toEqual([409, ['twice']]);
    expect(getFieldValue(page, 'comment')).toBe('Clear.');
    expect(await pullItem(parent, 'tips', 'a')).toMatchObject({ reviewedAt: null });
  });

  it('is the base of the changes that the reviewer sees after later edits', async () => {
    await reviewer.edit(QUEUE_PATH, { decision: 'approve' });
    await publishItems(server, { tips: [buildTip({ id: 'a', body: 'Serve it again.' })] });
    await editor.edit('/admin/tips/a', { body: 'Serve it twice.', intent: 'save' });

    const page = await reviewer.open(QUEUE_PATH);

    expect(listTexts(page, '#changes :is(h2, del, ins)')).toEqual([
      'Since the last approval',
      ...['Offer', 'Serve', 'again', 'twice'],
    ]);
  });

  it('leaves a starter item open to corrections by seed', async () => {
    await reviewer.edit(QUEUE_PATH, { decision: 'approve' });

    await publishItems(server, { tips: [buildTip({ id: 'a', body: 'Corrected' })] });

    const tip = await pullItem(parent, 'tips', 'a');
    expect(tip).toMatchObject({ body: 'Corrected', reviewedAt: null });
  });
});

describe('a change request', () => {
  it('needs a comment', async () => {
    const page = await requestChange('  ');

    expect(listTexts(page, '.field-error')).toEqual(['Tell the editors what to change.']);
  });

  it('moves the item from the queue to the editors’ lists', async () => {
    await requestChange('Say how often.');

    const requests = await editor.open('/admin/requests');

    expect(listTexts(requests, '.item .comment')).toEqual(['Say how often.']);
    expect((await editor.open('/admin/tips?review=requested')).$('.item')).toHaveLength(1);
    expect(getItemId(await reviewer.open(QUEUE_PATH))).toBe('b');
  });

  it('keeps the comments of two reviewers who read the item at once', async () => {
    const readPage = await editor.open(QUEUE_PATH);
    await requestChange('Say how often.');

    const page = await editor.pressButton(readPage, 'Needs a change', { comment: 'Name a food.' });
    await editor.pressButton(page, 'Needs a change');

    const requests = await editor.open('/admin/requests');
    expect(listTexts(requests, '.comment')).toEqual(['Say how often.\n\nName a food.']);
  });

  it('stays open through a plain save', async () => {
    await requestChange('Say how often.');

    const page = await editor.edit('/admin/tips/a', { body: 'Offer it twice.', intent: 'save' });

    expect(listTexts(page, '.comment')).toEqual(['Say how often.']);
  });

  it('returns to the reviewer with every change made since', async () => {
    await requestChange('Say how often.');
    const form = await editor.edit('/admin/tips/a', { body: 'Offer it twice.', intent: 'save' });
    await editor.pressButton(form, 'send back to review', { body: 'Serve it twice.' });

    const page = await reviewer.open(QUEUE_PATH);

    expect(page.$('#changes .comment').text()).toContain('Say how often.');
    expect(listTexts(page, '#changes ins')).toEqual(['Serve', 'twice']);
    expect((await editor.open('/admin/requests')).$('.item')).toHaveLength(0);
  });
});

describe('a recipe’s review', () => {
  const butter = buildFood({ id: 'butter', name: 'Butter', allergenIds: ['milk'] });
  const spread = buildFood({ id: 'spread', name: 'Spread' });
  const substitution = {
    replacedFoodId: 'butter',
    foodId: 'spread',
    name: 'Spread',
    qty: 5,
    unit: 'g',
    gramsPerCup: null,
    replacedTerm: 'butter',
    term: 'spread',
    extraStep: null,
  };
  const steps = ['Melt the butter.'];
  const recipe = buildRecipe([butter], { id: 'sauce', steps, substitutions: [substitution] });
  const reviewPath = '/admin/review/recipes/sauce';

  beforeEach(async () => {
    await publishItems(server, { foods: [butter, spread], recipes: [recipe] });
  });

  function addSoy(foodId: string) {
    return editor.edit(`/admin/foods/${foodId}`, { allergenIds: ['milk', 'soy'], intent: 'save' });
  }

  it.each([
    ['an ingredient', () => addSoy('butter')],
    ['a substitute', () => addSoy('spread')],
    [
      'a substitute, by seed',
      () =>
        publishItems(server, { foods: [{ ...spread, allergenIds: ['soy'] }], recipes: [recipe] }),
    ],
  ])('is cleared on phones by a change to the allergens of %s', async (_, changeAllergens) => {
    await reviewer.edit(reviewPath, { decision: 'approve' });
    const { cursor } = await pullContent(parent, 'recipes');

    await changeAllergens();

    const { items } = await pullContent(parent, 'recipes', cursor);
    expect(items).toMatchObject([{ id: 'sauce', reviewedAt: null }]);
  });

  it('survives another change to its food', async () => {
    await reviewer.edit(reviewPath, { decision: 'approve' });

    await editor.edit('/admin/foods/butter', { chokingNote: 'Melt it.', intent: 'save' });

    expect((await pullItem(parent, 'recipes', 'sauce'))?.reviewedAt).toBe(
      '2027-01-09T12:00:00.000Z',
    );
  });

  it('is refused, with the reason, if the allergens changed while it was read', async () => {
    const readPage = await reviewer.open(reviewPath);
    await addSoy('butter');

    const page = await reviewer.pressButton(readPage, 'Approve and next');

    expect(page.status).toBe(409);
    expect(page.$('[role=alert]').text()).toContain(
      'The allergens of Butter are now: Milk, Soy (before: Milk).',
    );
  });
});
