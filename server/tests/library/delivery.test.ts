import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { CONTENT_DEFINITIONS } from '../../src/admin/content/definitions/index.js';
import { parseFields, toFormValues } from '../../src/admin/forms/formValues.js';
import { listChangedFields } from '../../src/content/changedFields.js';
import { findItemIssues } from '../../src/content/itemChecks.js';
import { listItems } from '../../src/content/queries.js';
import { signIn, subscribe } from '../support/accounts.js';
import { publishItems, pullContent } from '../support/content.js';
import { setUpTestServer } from '../support/testServer.js';

const PULLED_TYPES = ['tips', 'articles', 'recipes', 'foods', 'allergens', 'terms'] as const;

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

  it('pass the publishing rules', async () => {
    for (const item of await listItems(server.pool, type)) {
      expect.soft(await findItemIssues(server.pool, item), item.data.id).toEqual([]);
    }
  });

  it('pass through their form unchanged', async () => {
    const fields = await definition.loadFields({ client: server.pool, stored: null });

    for (const input of starterLibrary[type]) {
      const parsedFields = parseFields(fields, toFormValues(fields, input));
      expect.soft(listChangedFields(input, parsedFields), input.id).toEqual([]);
    }
  });
});

it('downloads in full in under 300 KB', async () => {
  let totalByteCount = 0;
  for (const type of PULLED_TYPES) {
    const { body, byteCount } = await downloadContent(`/content/${type}?since=0`);
    const changes: unknown = JSON.parse(gunzipSync(body).toString());
    expect(changes).toHaveProperty('items.length', starterLibrary[type].length);
    totalByteCount += byteCount;
  }

  expect(totalByteCount).toBeLessThan(300_000);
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
