import { beforeEach, expect, it } from 'vitest';
import { withContentRevision } from '../../src/content/counter.js';
import { loadRuleContext } from '../../src/content/loadRuleContext.js';
import { publishItems } from '../support/content.js';
import { buildAllergen, buildFood, buildTip } from '../support/contentFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function loadContext() {
  return withContentRevision(server.pool, loadRuleContext);
}

beforeEach(async () => {
  await server.pool.query('DELETE FROM content_items');
  await publishItems(server, { foods: [buildFood({ id: 'pear', name: 'Pear' })] });
});

it('reuses the context after a change to an item that no rule reads', async () => {
  const context = await loadContext();

  await publishItems(server, { tips: [buildTip({ id: 'calm' })] });

  expect(await loadContext()).toBe(context);
});

it.each([
  [`UPDATE content_items SET data = data || '{"name": "Nashi"}'`, [{ name: 'Nashi' }]],
  [`UPDATE content_items SET status = 'draft'`, [{ status: 'draft' }]],
  ['DELETE FROM content_items', []],
])('reads the foods again after another process runs %s', async (statement, expectedFoods) => {
  await loadContext();

  await server.pool.query(statement);

  expect([...(await loadContext()).foods.values()]).toMatchObject(expectedFoods);
});

it('reuses a food after a change to another', async () => {
  const { foods } = await loadContext();

  await publishItems(server, { foods: [buildFood({ id: 'quince', name: 'Quince' })] });

  expect((await loadContext()).foods.get('pear')).toBe(foods.get('pear'));
});

it('reuses the index after a change to a field that it lacks', async () => {
  const { index } = await loadContext();

  await server.pool.query(`UPDATE content_items SET data = data || '{"generalNote": "Peel it."}'`);

  expect((await loadContext()).index).toBe(index);
});

it("indexes a food's changed allergens", async () => {
  await loadContext();

  await server.pool.query(`UPDATE content_items SET data = data || '{"allergenIds": ["egg"]}'`);

  expect((await loadContext()).index.phrases.get('pear')).toMatchObject({ allergenIds: ['egg'] });
});

it('reads an added allergen', async () => {
  await loadContext();

  await publishItems(server, {
    allergens: [buildAllergen({ id: 'egg', conditionCode: 'Z91.010' })],
  });

  expect((await loadContext()).allergens).toMatchObject([{ id: 'egg' }]);
});
