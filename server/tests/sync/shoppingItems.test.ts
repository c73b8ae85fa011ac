import { describe, expect, it } from 'vitest';
import type { ShoppingRecord } from '../../src/shoppingItems/schemas.js';
import { ARRIVAL_ORDERS, pushConcurrentEdits, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { createParents, joinWithChoices } from '../support/joining.js';
import { buildShoppingRecord, ONION_STOCK } from '../support/planRecords.js';
import { LATER_INSTANT } from '../support/records.js';
import { pullPage, pushRecords } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const PATH = '/shoppingitems';

it('stores a typed item and the ticks of a planned food', async () => {
  const owner = await createOwner(server);
  const records = [
    buildShoppingRecord({ id: 'food:onion', text: null, stock: ONION_STOCK }),
    buildShoppingRecord(),
  ];

  await pushRecords(owner, PATH, records);

  expect((await pullPage(owner)).shoppingItems).toMatchObject(records);
});

describe.each(ARRIVAL_ORDERS)('when the earlier edit arrives $order', ({ orderItems }) => {
  it('keeps an item that was typed again while another phone cleared it', async () => {
    const edits: Partial<ShoppingRecord>[] = [
      { status: 'open' },
      { status: 'deleted', updatedAt: LATER_INSTANT },
    ];
    const record = buildShoppingRecord({ status: 'checked' });

    const row = await pushConcurrentEdits(
      await createOwner(server),
      PATH,
      record,
      orderItems(edits),
    );

    expect(row.status).toBe('open');
  });

  it('counts the same tick on two phones once', async () => {
    const tick = buildShoppingRecord({ id: 'food:onion', text: null, stock: ONION_STOCK });
    const ticks = orderItems([tick, { ...tick, updatedAt: LATER_INSTANT }]);

    const row = await pushInOrder(await createOwner(server), PATH, ticks);

    expect(row.stock).toEqual(ONION_STOCK);
  });
});

it('keeps an item open that a joining family still has to buy', async () => {
  const { owner, partner } = await createParents(server);
  await pushRecords(owner, PATH, [
    buildShoppingRecord({ status: 'deleted', updatedAt: LATER_INSTANT }),
  ]);
  await pushRecords(partner, PATH, [buildShoppingRecord()]);

  await joinWithChoices(owner, partner);

  expect((await pullPage(owner)).shoppingItems).toMatchObject([{ text: 'Wipes', status: 'open' }]);
});
