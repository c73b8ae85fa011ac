import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import {
  buildAllergen,
  buildArticle,
  buildFood,
  buildHealthInfo,
  buildHoney,
  buildRecipe,
  buildTip,
} from '../support/contentFactories.js';
import {
  getItemId,
  listTexts,
  signInEditor,
  type AdminPage,
  type FormChanges,
} from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

const oats = buildFood({ id: 'sample', name: 'Oats' });
const pear = buildFood({ name: 'Pear' });
await publishItems(server, {
  foods: [oats, pear, buildHoney({ id: 'honey' })],
  tips: [buildTip({ id: 'sample' })],
  articles: [buildArticle({ id: 'sample' })],
  recipes: [buildRecipe([oats, pear], { id: 'sample' })],
  health: [buildHealthInfo('Z91.012')],
  allergens: [buildAllergen({ id: 'egg', conditionCode: 'Z91.012' })],
});

/** Submits a new item's form with the values of the type's sample item and `changes`. */
async function createItem(type: string, changes: FormChanges): Promise<AdminPage> {
  const page = await editor.open(`/admin/${type}/${type === 'health' ? 'Z91.012' : 'sample'}`);
  return editor.submit({ ...page, path: `/admin/${type}/new` }, { ...changes, itemId: [] });
}

describe('a draft', () => {
  it.each(['tips', 'articles', 'recipes', 'foods'] as const)(
    'of %s never reaches the API, even once reviewed and archived',
    async (type) => {
      const draft = await createItem(type, { intent: 'save' });
      expect(listTexts(draft, '.status-card .badge')).toEqual(['Draft']);

      for (const intent of ['save', 'review', 'archive']) {
        await editor.edit(draft.path, { intent });
        expect(JSON.stringify(await pullContent(parent, type))).not.toContain(getItemId(draft));
      }
    },
  );

  it('of a health summary is not served', async () => {
    await createItem('health', { id: 'L50.0', intent: 'save' });

    expect((await parent.api.get('/health/L50.0')).status).toBe(404);
  });

  it('of a health summary is served once published', async () => {
    const draft = await createItem('health', { id: 'L50.1', intent: 'save' });

    await editor.submit(draft, { intent: 'publish' });

    expect((await parent.api.get('/health/L50.1')).status).toBe(200);
  });

  it('may break a publishing rule', async () => {
    const page = await createItem('recipes', { 'ingredients.1.foodId': 'honey', intent: 'save' });

    expect(listTexts(page, '[role=status]')).toEqual(['Draft saved. Parents can’t see it yet.']);
  });
});

describe('publishing', () => {
  it('sends the item to phones', async () => {
    await createItem('recipes', { title: 'Pear oats', intent: 'publish' });

    const { items } = await pullContent(parent, 'recipes');
    expect(items.map(({ title }) => title)).toContain('Pear oats');
  });

  it('is undone by archiving', async () => {
    const page = await createItem('recipes', { intent: 'publish' });
    const { cursor } = await pullContent(parent, 'recipes');

    await editor.submit(page, { intent: 'archive' });

    const changes = await pullContent(parent, 'recipes', cursor);
    expect(changes).toMatchObject({ items: [], removedIds: [getItemId(page)] });
  });

  it.each<[string, FormChanges, string]>([
    [
      'recipes',
      { 'ingredients.1.foodId': '' },
      'Ingredient 2 › Linked food: Link “Pear” to a food, so that its allergens are counted. Only water needs no link.',
    ],
    [
      'recipes',
      { 'ingredients.1.foodId': 'honey' },
      'Ingredient 2 › Linked food: Honey must wait until 12 months, so it can’t be in a stage 2 recipe.',
    ],
    [
      'articles',
      { topic: 'gagging_choking', premium: 'on' },
      'Premium: Articles on choking, allergies and reactions are always free.',
    ],
    [
      'recipes',
      {
        ingredients: '1',
        'ingredients.0.foodId': '',
        featuredFoodIds: '0',
        'featuredFoodIds.0': [],
        'ingredients.1.foodId': [],
      },
      'Ingredient 1 › Linked food: Link “Oats” to a food, so that its allergens are counted. Only water needs no link.',
    ],
    [
      'foods',
      { name: 'pear' },
      'Name: Pear is already in the catalog under this name. Edit that food, or choose another name.',
    ],
    ['health', { id: 'Z91.012' }, 'Condition code: Another item already has this code.'],
  ])('rejects %s with %o, naming the field', async (type, changes, expectedError) => {
    const page = await createItem(type, { ...changes, intent: 'publish' });

    expect([page.status, listTexts(page, '[role=alert] li')]).toEqual([422, [expectedError]]);
  });
});

describe('the form of a new item, submitted again', () => {
  async function publishTip(body: string): Promise<AdminPage> {
    const form = await editor.open('/admin/tips/new');
    await editor.pressButton(form, 'Publish', { body, stage: '2' });
    return form;
  }

  async function pullTipTexts(prefix: string) {
    const { items } = await pullContent(parent, 'tips');
    return items.map(({ body }) => body).filter((body) => body?.startsWith(prefix));
  }

  it('corrects the item that it created', async () => {
    const form = await publishTip('Sit uprihgt.');

    await editor.pressButton(form, 'Publish', { body: 'Sit upright.', stage: '2' });

    expect(await pullTipTexts('Sit')).toEqual(['Sit upright.']);
  });

  it('sends parents nothing through "Save draft"', async () => {
    const form = await publishTip('Stay close.');

    const page = await editor.pressButton(form, 'Save draft', { body: 'Stay (TODO)', stage: '2' });

    expect([page.status, await pullTipTexts('Stay')]).toEqual([409, ['Stay close.']]);
  });
});

describe('unpublishing', () => {
  it('removes the item from phones and makes it a draft', async () => {
    const published = await createItem('articles', { intent: 'publish' });
    const { cursor } = await pullContent(parent, 'articles');

    const page = await editor.pressButton(published, 'Unpublish article');

    expect(listTexts(page, '.status-card .badge')).toEqual(['Draft']);
    expect((await pullContent(parent, 'articles', cursor)).removedIds).toEqual([getItemId(page)]);
  });

  it.each(['foods/honey', 'allergens/egg', 'health/Z91.012'])(
    'is rejected for %s',
    async (path) => {
      const page = await editor.edit(`/admin/${path}`, { intent: 'unpublish' });

      expect([page.status, listTexts(page, '.status-card .badge')]).toEqual([422, ['Published']]);
    },
  );
});

describe('a published item', () => {
  it('says that parents will see a saved change', async () => {
    const page = await editor.edit('/admin/tips/sample', { intent: 'save' });

    expect(listTexts(page, '[role=status]')).toEqual([
      'Saved. Parents will see the change the next time their app syncs.',
    ]);
  });

  it('stays subject to the publishing rules', async () => {
    const changes = { 'ingredients.1.foodId': 'honey', intent: 'save' };

    const page = await editor.edit('/admin/recipes/sample', changes);

    expect(page.status).toBe(422);
    expect((await pullItem(parent, 'recipes', 'sample'))?.foodIds).toEqual([oats.id, pear.id]);
  });
});

describe('archiving', () => {
  it('is rejected for an allergen', async () => {
    const page = await editor.edit('/admin/allergens/egg', { intent: 'archive' });

    expect(page.status).toBe(422);
    expect(await pullItem(parent, 'allergens', 'egg')).toMatchObject({ name: 'Egg' });
  });

  it('is rejected for a health summary that an allergen links to', async () => {
    const page = await editor.edit('/admin/health/Z91.012', { intent: 'archive' });

    expect(listTexts(page, '[role=alert] li')).toEqual([
      'The allergen Egg links to this summary. Choose another one there first.',
    ]);
  });
});

describe('a review', () => {
  async function createReviewedArticle(): Promise<AdminPage> {
    return editor.submit(await createItem('articles', { intent: 'publish' }), { intent: 'review' });
  }

  it('records the editor and the time', async () => {
    const page = await createReviewedArticle();

    expect(page.$('.review-panel').text()).toContain(`By ${editor.email} on Jan 9, 2027`);
  });

  it('can be undone', async () => {
    const page = await editor.pressButton(await createReviewedArticle(), 'Undo review');

    expect(await pullItem(parent, 'articles', getItemId(page))).toMatchObject({ reviewedAt: null });
  });

  it('reaches phones as a time without the editor', async () => {
    const page = await createReviewedArticle();

    const article = await pullItem(parent, 'articles', getItemId(page));
    expect(article?.reviewedAt).toBe('2027-01-09T12:00:00.000Z');
    expect(JSON.stringify(article)).not.toContain(editor.email);
  });

  it.each<[FormChanges, string | null]>([
    [{ body: 'New advice.' }, null],
    [{ reviewerRole: 'allergist' }, null],
    [{ body: '## Sources\r\n\r\nLentils and beef.' }, '2027-01-09T12:00:00.000Z'],
    [{ premium: 'on', illustrationId: 'books' }, '2027-01-09T12:00:00.000Z'],
  ])('after saving %o is %s', async (changes, reviewedAt) => {
    const page = await editor.submit(await createReviewedArticle(), { ...changes, intent: 'save' });

    expect(page.status).toBe(200);
    expect(await pullItem(parent, 'articles', getItemId(page))).toMatchObject({ reviewedAt });
  });
});
