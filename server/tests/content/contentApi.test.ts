import { describe, expect, it } from 'vitest';
import { expireContentCursors, getContentCounter } from '../../src/content/counter.js';
import { formatCursor } from '../../src/http/cursors.js';
import { DAY_MS } from '../../src/time.js';
import { signIn, subscribe } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import {
  buildArticle,
  buildFood,
  buildHealthInfo,
  buildRecipe,
  buildTip,
} from '../support/contentFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);

const yogurt = buildFood({ allergenIds: ['milk'] });
await publishItems(server, {
  foods: [yogurt],
  tips: [buildTip({ id: 'premium', premium: true, body: 'Premium tip' })],
  articles: [buildArticle({ id: 'premium', premium: true, body: 'Premium article' })],
  recipes: [buildRecipe([yogurt], { id: 'premium', premium: true, steps: ['Premium step'] })],
  health: [buildHealthInfo('Z91.012')],
});

describe.each([
  { type: 'tips', locked: { body: null }, unlocked: { body: 'Premium tip' } },
  {
    type: 'articles',
    locked: { body: null, summary: 'Why it matters.', readingMinutes: 1 },
    unlocked: { body: 'Premium article' },
  },
  {
    type: 'recipes',
    locked: {
      ingredients: null,
      steps: null,
      servingNoteByStage: null,
      storageNote: null,
      allergenIds: ['milk'],
    },
    unlocked: { steps: ['Premium step'] },
  },
] as const)('premium $type', ({ type, locked, unlocked }) => {
  it('reach a free account as previews', async () => {
    expect(await pullItem(parent, type, 'premium')).toMatchObject(locked);
  });

  it('stay locked for a free account that sends a subscriber’s cursor', async () => {
    const subscriber = await signIn(server);
    await subscribe(server, subscriber);
    const { cursor } = await pullContent(subscriber, type);

    expect((await pullContent(parent, type, cursor)).items).toMatchObject([locked]);
  });

  it('arrive in full after a purchase, from the earlier cursor', async () => {
    const account = await signIn(server);
    const { cursor } = await pullContent(account, type);

    await subscribe(server, account);

    expect((await pullContent(account, type, cursor)).items).toMatchObject([unlocked]);
  });

  it('lock again when the subscription expires', async () => {
    const account = await signIn(server);
    await subscribe(server, account, { dayCount: 1 });
    const { cursor } = await pullContent(account, type);

    server.clock.advance(DAY_MS);

    expect((await pullContent(account, type, cursor)).items).toMatchObject([locked]);
    expect(await pullItem(account, type, 'premium')).toMatchObject(locked);
  });
});

describe('content cursors', () => {
  it('select only the items published since', async () => {
    const { cursor } = await pullContent(parent, 'tips');
    const tip = buildTip();

    await publishItems(server, { tips: [tip] });

    const { items } = await pullContent(parent, 'tips', cursor);
    expect(items).toEqual([{ ...tip, reviewedAt: null }]);
  });

  it('stay valid when an earlier release issued them from the shared counter', async () => {
    await publishItems(server, { tips: [buildTip()] });
    const cursor = formatCursor(await getContentCounter(server.pool));
    const article = buildArticle();
    const { items: itemsBefore } = await pullContent(parent, 'articles', cursor);

    await publishItems(server, { articles: [article] });

    expect(itemsBefore).toEqual([]);
    expect((await pullContent(parent, 'articles', cursor)).items).toMatchObject([article]);
  });

  it('skip no item while writers run concurrently', async () => {
    let { cursor } = await pullContent(parent, 'tips');
    const tips = Array.from({ length: 40 }, () => buildTip());
    const pendingTips = [...tips];
    const pulledIds = new Set<string>();
    async function pullNewTips(): Promise<void> {
      const changes = await pullContent(parent, 'tips', cursor);
      for (const { id } of changes.items) pulledIds.add(id);
      cursor = changes.cursor;
    }

    const writers = Array.from({ length: 4 }, async () => {
      while (pendingTips.length > 0) await publishItems(server, { tips: pendingTips.splice(0, 1) });
    });
    while (pendingTips.length > 0) await pullNewTips();
    await Promise.all(writers);
    await pullNewTips();

    expect(pulledIds).toEqual(new Set(tips.map(({ id }) => id)));
  });

  it('expire with their epoch, after which a full pull works', async () => {
    const { cursor } = await pullContent(parent, 'foods');

    await expireContentCursors(server.pool, 1_800_000_000_000_000);

    const response = await parent.api.get(`/content/foods?since=${cursor}`);
    expect(response).toMatchObject({ status: 410, body: { code: 'cursor_expired' } });
    expect((await pullContent(parent, 'foods')).items).toHaveLength(1);
  });

  it('are rejected when malformed', async () => {
    const response = await parent.api.get('/content/foods?since=yesterday');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('GET /health/{conditionCode}', () => {
  it('returns the summary without its code', async () => {
    expect((await parent.api.get('/health/Z91.012')).body).toEqual({
      title: 'Food allergy',
      summary: 'An immune reaction to a food.',
      sourceName: 'Example',
      url: 'https://example.com/allergy',
      reviewerRole: 'allergist',
      reviewedAt: null,
      revision: 1,
    });
  });

  it('returns 404 for a code without a summary', async () => {
    expect((await parent.api.get('/health/A00.0')).status).toBe(404);
  });
});
