import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullContent } from '../support/content.js';
import { buildAllergen, buildTip } from '../support/contentFactories.js';
import { signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const editor = await signInEditor(server);

beforeEach(async () => {
  await server.pool.query('DELETE FROM content_items');
  const tips = ['a', 'b', 'c'].map((id, dayIndex) => buildTip({ id, body: id, dayIndex }));
  await publishItems(server, { tips: [...tips, buildTip({ id: 'z', body: 'z', stage: 2 })] });
});

/** Returns each changed tip's text followed by its dayIndex. */
async function pullTipOrder(since?: string): Promise<string> {
  const { items } = await pullContent(parent, 'tips', since);
  return items.map(({ body, dayIndex }) => `${body}${dayIndex}`).join(' ');
}

it.each([
  ['b', 'up', 'b0 a1'],
  ['b', 'down', 'c1 b2'],
  ['a', 'up', ''],
  ['c', 'down', ''],
  ['c', '1', 'c0 a1 b2'],
  ['a', '99', 'b0 c1 a2'],
])('moving tip %s to %s sends phones "%s"', async (id, destination, expectedOrder) => {
  const { cursor } = await pullContent(parent, 'tips');

  const page = await editor.post(`/admin/tips/${id}/move`, { destination });

  expect([page.status, await pullTipOrder(cursor)]).toEqual([200, expectedOrder]);
});

it('puts a new tip last in its stage', async () => {
  await editor.edit('/admin/tips/new', { body: 'd', stage: '1', intent: 'publish' });

  expect(await pullTipOrder()).toBe('a0 b1 c2 d3 z0');
});

it('puts a tip last in the stage that it changes to', async () => {
  await editor.edit('/admin/tips/c', { stage: '2', intent: 'save' });

  expect(await pullTipOrder()).toBe('a0 b1 z0 c1');
});

it('keeps a move when a form opened before it is saved', async () => {
  const page = await editor.open('/admin/tips/c');
  await editor.post('/admin/tips/c/move', { destination: '1' });

  await editor.submit(page, { body: 'C', intent: 'save' });

  expect(await pullTipOrder()).toBe('C0 a1 b2 z0');
});

it('numbers moved allergens from 1', async () => {
  const allergenIds = ['egg', 'peanut'] as const;
  const allergens = allergenIds.map((id) => buildAllergen({ id, conditionCode: 'Z91.010' }));
  await publishItems(server, { allergens });

  await editor.post('/admin/allergens/peanut/move', { destination: 'up' });

  expect((await pullContent(parent, 'allergens')).items).toMatchObject([
    { id: 'peanut', order: 1 },
    { id: 'egg', order: 2 },
  ]);
});
