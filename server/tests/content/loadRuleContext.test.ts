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

it('reads an added allergen', async () => {
  await loadContext();

  await publishItems(server, {
    allergens: [buildAllergen({ id: 'egg', conditionCode: 'Z91.010' })],
  });

  expect((await loadContext()).allergens).toMatchObject([{ id: 'egg' }]);
});
