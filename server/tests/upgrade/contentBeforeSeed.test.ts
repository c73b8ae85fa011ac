import { describe, expect, it } from 'vitest';
import { listItems } from '../../src/content/queries.js';
import {
  allergenSchema,
  articleSchema,
  foodSchema,
  recipeSchema,
  tipSchema,
} from '../../src/content/wireSchemas.js';
import { signInEditor } from '../support/editorClient.js';
import { setUpUpgradedServer } from '../support/releaseFixture.js';

const { server, ownerApi } = await setUpUpgradedServer();
const editor = await signInEditor(server);

describe.each([
  { type: 'tips', schema: tipSchema },
  { type: 'articles', schema: articleSchema },
  { type: 'recipes', schema: recipeSchema },
  { type: 'foods', schema: foodSchema },
  { type: 'allergens', schema: allergenSchema },
] as const)('the 1.0 $type between migrate and seed', ({ type, schema }) => {
  it('are served with every current field', async () => {
    const { body } = await ownerApi.get<{ items: unknown[] }>(`/content/${type}?since=0`);

    expect(body.items).toEqual(schema.array().nonempty().parse(body.items));
  });

  it('can be saved from their forms without a change', async () => {
    const items = await listItems(server.pool, type);

    for (const { data } of items)
      await editor.edit(`/admin/${type}/${data.id}`, { intent: 'save' });

    expect(await listItems(server.pool, type)).toMatchObject(
      items.map(({ version, isEdited, review }) => ({ version: version + 1, isEdited, review })),
    );
  });
});
