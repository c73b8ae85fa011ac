import { describe, expect, it } from 'vitest';
import { signIn } from '../support/accounts.js';
import { publishItems, pullItem } from '../support/content.js';
import { buildFood } from '../support/contentFactories.js';
import {
  getFieldValue,
  getItemId,
  listTexts,
  signInEditor,
  type AdminPage,
  type FormChanges,
} from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const parent = await signIn(server);
const firstEditor = await signInEditor(server);
const secondEditor = await signInEditor(server);

async function openFood(): Promise<AdminPage> {
  const food = buildFood();
  await publishItems(server, { foods: [food] });
  return secondEditor.open(`/admin/foods/${food.id}`);
}

/** Returns the page that the second editor gets. */
async function saveFromSameVersion(first: FormChanges, second: FormChanges): Promise<AdminPage> {
  const page = await openFood();
  await firstEditor.submit(page, { intent: 'save', ...first });
  return secondEditor.submit(page, { intent: 'save', ...second });
}

describe('the second of two editors', () => {
  describe('who changed the same field', () => {
    function saveConflictingNotes() {
      return saveFromSameVersion({ chokingNote: 'First' }, { chokingNote: 'Second' });
    }

    it('is told who saved first', async () => {
      const page = await saveConflictingNotes();

      expect(page.status).toBe(409);
      expect(page.$('[role=alert]').text()).toContain(`${firstEditor.email} saved this`);
    });

    it('keeps their text in the form', async () => {
      expect(getFieldValue(await saveConflictingNotes(), 'chokingNote')).toBe('Second');
    });

    it('sees the first editor’s text', async () => {
      expect(listTexts(await saveConflictingNotes(), '.conflicts dd')).toEqual(['First']);
    });

    it('does not overwrite the stored text', async () => {
      const page = await saveConflictingNotes();

      expect((await pullItem(parent, 'foods', getItemId(page)))?.chokingNote).toBe('First');
    });
  });

  it('keeps the changes of both by saving again', async () => {
    const page = await saveFromSameVersion(
      { allergenIds: 'sesame', 'servingByStage.1.0.text': 'Thin it.' },
      { chokingNote: 'Second' },
    );

    await secondEditor.submit(page, { intent: 'save' });

    expect(await pullItem(parent, 'foods', getItemId(page))).toMatchObject({
      allergenIds: ['sesame'],
      servingByStage: { 1: [{ text: 'Thin it.' }] },
      chokingNote: 'Second',
    });
  });

  it.each<[string, FormChanges, FormChanges, object]>([
    [
      'different stages',
      { 'servingByStage.1.0.text': 'First' },
      { 'servingByStage.4.0.text': 'Second' },
      { servingByStage: { 1: [{ text: 'First' }], 4: [{ text: 'Second' }] } },
    ],
    [
      'different parts of one serving',
      { 'servingByStage.1.0.text': 'First' },
      { 'servingByStage.1.0.texture': 'puree' },
      { servingByStage: { 1: [{ text: 'First', texture: 'puree' }] } },
    ],
    [
      'different allergens',
      { allergenIds: 'soy' },
      { allergenIds: 'egg' },
      { allergenIds: ['egg', 'soy'] },
    ],
    [
      'different aliases',
      { aliases: 'Nashi' },
      { aliases: 'Bosc' },
      { aliases: ['Nashi', 'Bosc'] },
    ],
  ])('keeps both edits of %s', async (_, first, second, expectedFood) => {
    const page = await saveFromSameVersion(first, second);

    await secondEditor.submit(page, { intent: 'save' });

    expect(listTexts(page, '.conflicts')).toEqual([]);
    expect(await pullItem(parent, 'foods', getItemId(page))).toMatchObject(expectedFood);
  });

  it('sees what the first editor changed', async () => {
    const page = await saveFromSameVersion({ allergenIds: 'soy' }, {});

    expect(listTexts(page, '[role=alert] :is(dt, ins)')).toEqual(['Allergens', 'Soy']);
  });

  it('saves at once if the first only reviewed the item', async () => {
    const page = await saveFromSameVersion({ intent: 'review' }, { chokingNote: 'Second' });

    const food = await pullItem(parent, 'foods', getItemId(page));
    expect(food).toMatchObject({ chokingNote: 'Second', reviewedAt: null });
  });

  it('cannot mark as reviewed a text that they have not seen', async () => {
    const page = await saveFromSameVersion({ chokingNote: 'Unseen' }, { intent: 'review' });

    expect(getFieldValue(page, 'chokingNote')).toBe('Unseen');
    expect(await pullItem(parent, 'foods', getItemId(page))).toMatchObject({ reviewedAt: null });
  });

  it('is detected when both save at the same moment', async () => {
    const page = await openFood();

    const results = await Promise.all([
      firstEditor.submit(page, { chokingNote: 'First', intent: 'save' }),
      secondEditor.submit(page, { chokingNote: 'Second', intent: 'save' }),
    ]);

    expect(results.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });
});
