import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { findItem } from '../../src/content/queries.js';
import { publishItems } from '../support/content.js';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { setUpUpgradedServer } from '../support/releaseFixture.js';

const { server } = await setUpUpgradedServer();
const editor = await signInEditor(server);

/** A save requires a link for each food that the 1.0 servings name. */
const BANANA_SERVING_LINKS = {
  'servingByStage.2.1.foodIds': '1',
  'servingByStage.2.1.foodIds.0': 'Oats',
  'servingByStage.3.0.foodIds': '1',
  'servingByStage.3.0.foodIds.0': 'Oats',
  'servingByStage.4.1.foodIds': '1',
  'servingByStage.4.1.foodIds.0': 'Bread',
};

it('starts the history of a 1.0 item with its last save', async () => {
  const page = await editor.open('/admin/tips/first-meals-are-tiny/history');

  expect(listTexts(page, '.history-entry .badge')).toEqual(['Earliest version on record']);
});

it('undoes the first edit of a 1.0 item, and keeps the fields that seed added', async () => {
  const releasedBanana = await findItem(server.pool, 'foods', 'banana');
  await publishItems(server, { foods: starterLibrary.foods, terms: starterLibrary.terms });
  await editor.edit('/admin/foods/banana', {
    ...BANANA_SERVING_LINKS,
    chokingNote: 'A mistake.',
    intent: 'save',
  });

  const history = await editor.open('/admin/foods/banana/history');
  await editor.pressButton(history, `Restore version ${releasedBanana?.version}`);

  expect((await findItem(server.pool, 'foods', 'banana'))?.data).toMatchObject({
    chokingNote: 'Our editor says: serve it very ripe.',
    aisle: 'produce',
  });
});
