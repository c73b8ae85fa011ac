import { describe, expect, it, vi } from 'vitest';
import { signIn, subscribe } from '../support/accounts.js';
import { publishItems, pullContent, pullItem } from '../support/content.js';
import { buildTip } from '../support/contentFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);

describe('a full download', () => {
  it('is built once, until an item is published', async () => {
    await publishItems(server, { tips: [buildTip()] });
    const query = vi.spyOn(server.pool, 'query');
    const first = await pullContent(parent, 'tips');
    const firstStatementCount = query.mock.calls.length;
    query.mockClear();

    expect(await pullContent(parent, 'tips')).toEqual(first);
    expect(query.mock.calls.length).toBeLessThan(firstStatementCount);

    await publishItems(server, { tips: [buildTip()] });

    expect((await pullContent(parent, 'tips')).items).toHaveLength(first.items.length + 1);
  });

  it("never gives a free parent a subscriber's response", async () => {
    const tip = buildTip({ premium: true });
    await publishItems(server, { tips: [tip] });
    const subscriber = await signIn(server);
    await subscribe(server, subscriber);

    expect(await pullItem(subscriber, 'tips', tip.id)).toMatchObject({ body: tip.body });
    expect(await pullItem(parent, 'tips', tip.id)).toMatchObject({ body: null });
  });
});
