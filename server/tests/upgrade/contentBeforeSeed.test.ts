import { describe, expect, it } from 'vitest';
import type { ContentType } from '../../src/content/contentTypes.js';
import { listItems } from '../../src/content/queries.js';
import {
  allergenSchema,
  articleSchema,
  foodSchema,
  recipeSchema,
  tipSchema,
} from '../../src/content/wireSchemas.js';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { setUpUpgradedServer } from '../support/releaseFixture.js';

const { server, ownerApi } = await setUpUpgradedServer();
const editor = await signInEditor(server);

/** Release 1.0 had no links for the other foods that these foods' servings name. */
const UNLINKED_FOOD_IDS = ['egg', '5e1b448f-3089-4473-923b-44ce36a3eb3f'];

async function listValidItems(type: ContentType) {
  const items = await listItems(server.pool, type);
  return items.filter(({ data }) => !UNLINKED_FOOD_IDS.includes(data.id));
}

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
    const items = await listValidItems(type);

    for (const { data } of items)
      await editor.edit(`/admin/${type}/${data.id}`, { intent: 'save' });

    expect(await listValidItems(type)).toMatchObject(
      items.map(({ version, isEdited, review }) => ({ version: version + 1, isEdited, review })),
    );
  });
});

it.each(UNLINKED_FOOD_IDS)('asks for the links that the 1.0 food %s lacks', async (id) => {
  const page = await editor.edit(`/admin/foods/${id}`, { intent: 'save' });

  expect(listTexts(page, '[role=alert] li')[0]).toContain('Add it under “Other foods it names”');
});
