import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { CONTENT_DEFINITIONS } from '../../src/admin/content/definitions/index.js';
import { parseFields, toFormValues } from '../../src/admin/forms/formValues.js';
import { listChangedFields } from '../../src/content/changedFields.js';
import { listItems } from '../../src/content/queries.js';
import { signIn, subscribe } from '../support/accounts.js';
import { publishItems, pullContent } from '../support/content.js';
import { setUpTestServer } from '../support/testServer.js';

const PULLED_TYPES = ['tips', 'articles', 'recipes', 'foods', 'allergens', 'terms'] as const;
/** After gzip. */
const MAX_BYTES_PER_ITEM = {
  tips: 100,
  articles: 1500,
  recipes: 500,
  foods: 500,
  allergens: 600,
  terms: 60,
};

const server = await setUpTestServer();
const subscriber = await signIn(server);
await subscribe(server, subscriber);
await publishItems(server, starterLibrary);

/** Bypasses fetch, which would decompress the body. */
async function downloadContent(path: string): Promise<{ body: ArrayBuffer; byteCount: number }> {
  const headers = { ...subscriber.api.headers, 'Accept-Encoding': 'gzip' };
  const response = await server.app.request(path, { headers });
  const body = await response.arrayBuffer();
  return { body, byteCount: body.byteLength + [...response.headers].join('\r\n').length };
}

describe.each(CONTENT_DEFINITIONS)('the seeded $type', (definition) => {
  const { type } = definition;

  it('are all published, and none is marked reviewed', async () => {
    const items = await listItems(server.pool, type);

    expect(items.map(({ status, review }) => ({ status, review }))).toEqual(
      starterLibrary[type].map(() => ({ status: 'published', review: null })),
    );
  });

  it('pass through their form unchanged', async () => {
    const fields = await definition.loadFields({ client: server.pool, stored: null });

    for (const input of starterLibrary[type]) {
      const parsedFields = parseFields(fields, toFormValues(fields, input));
      expect.soft(listChangedFields(input, parsedFields), input.id).toEqual([]);
    }
  });
});

it.each(PULLED_TYPES)('downloads all %s within their size limit per item', async (type) => {
  const itemCount = starterLibrary[type].length;

  const { body, byteCount } = await downloadContent(`/content/${type}?since=0`);

  expect(JSON.parse(gunzipSync(body).toString())).toHaveProperty('items.length', itemCount);
  expect(byteCount / itemCount).toBeLessThan(MAX_BYTES_PER_ITEM[type]);
});

it.each(PULLED_TYPES)('answers for unchanged %s in under 1 KB', async (type) => {
  const { cursor } = await pullContent(subscriber, type);

  const { byteCount } = await downloadContent(`/content/${type}?since=${cursor}`);

  expect(byteCount).toBeLessThan(1000);
  expect(await pullContent(subscriber, type, cursor)).toEqual({
    items: [],
    removedIds: [],
    cursor,
  });
});
