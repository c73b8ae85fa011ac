import { expect, it } from 'vitest';
import type { ContentItem } from '../../src/content/contentTypes.js';
import { withContentRevision } from '../../src/content/counter.js';
import { findEditableItem } from '../../src/content/queries.js';
import { saveItem } from '../../src/content/saveItem.js';
import type { Overview } from '../../src/overview/schemas.js';
import { DAY_MS } from '../../src/time.js';
import { signIn, subscribe } from '../support/accounts.js';
import { pullContent } from '../support/content.js';
import { buildTip } from '../support/contentFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);

async function fetchCursors(account = parent) {
  return (await account.api.get<Overview>('/overview')).body.contentCursors;
}

async function saveTip(data: ContentItem['data'], status: ContentItem['status']) {
  const { outcome } = await withContentRevision(server.pool, async (client) => {
    const stored = await findEditableItem(client, { type: 'tips', id: data.id });
    const authorship = { updatedAt: server.clock.now(), updatedBy: 'editor@example.com' };
    return saveItem(client, { type: 'tips', data, status, stored, ...authorship });
  });
  expect(outcome).toBe('saved');
}

it('moves only the cursor of the published type, to the one that its pull returns', async () => {
  const cursors = await fetchCursors();

  await saveTip(buildTip(), 'published');

  const { items, cursor } = await pullContent(parent, 'tips', cursors.tips);
  expect(items).toHaveLength(1);
  expect(await fetchCursors()).toEqual({ ...cursors, tips: cursor });
});

it('moves no cursor when a new draft is saved', async () => {
  const cursors = await fetchCursors();

  await saveTip(buildTip(), 'draft');

  expect(await fetchCursors()).toEqual(cursors);
});

it('withdraws an unpublished item once, and sends it when it is published again', async () => {
  const tip = buildTip();
  await saveTip(tip, 'published');
  const { tips: since } = await fetchCursors();

  await saveTip(tip, 'draft');
  const withdrawal = await pullContent(parent, 'tips', since);
  await saveTip({ ...tip, body: 'A second draft.' }, 'draft');
  const { tips: draftCursor } = await fetchCursors();
  await saveTip(tip, 'published');

  expect(withdrawal).toEqual({ items: [], removedIds: [tip.id], cursor: draftCursor });
  expect((await pullContent(parent, 'tips', draftCursor)).items).toMatchObject([tip]);
});

it('moves the cursors when a subscription expires', async () => {
  const account = await signIn(server);
  await subscribe(server, account, { dayCount: 1 });
  const { recipes: premiumCursor } = await fetchCursors(account);

  server.clock.advance(DAY_MS);

  expect((await fetchCursors(account)).recipes).not.toBe(premiumCursor);
});
