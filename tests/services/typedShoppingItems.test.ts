import {
  addTypedItems,
  deleteTypedItems,
  renameTypedItem,
  restoreTypedItems,
} from '@/services/shoppingService';
import { buildBaby, buildCustomFood, NOW } from '@tests/support/factories';
import type { SessionSeed } from '@tests/support/seededSession';
import { findLine, listLineTexts, toggleLine } from '@tests/support/shopping';
import { createStarterSession } from '@tests/support/starterSession';

async function createList(text: string, seed: SessionSeed = {}) {
  const session = await createStarterSession(seed);
  await addTypedItems(session, text, NOW);
  return session;
}

it('adds each entry of a pasted list', async () => {
  const session = await createList('- wipes\n1,5 l  milk, , 2% yogurt');

  expect(await listLineTexts(session)).toEqual(['1,5 l milk', '2% yogurt', 'Wipes']);
});

it('unticks an item that is typed again in another spelling', async () => {
  const session = await createList('creme fraiche');
  await toggleLine(session, 'Creme fraiche');

  await addTypedItems(session, ' Crème  fraîche ', NOW);

  expect(await listLineTexts(session)).toEqual(['Crème fraîche']);
});

it.each([
  [' - , ', 'Enter what to buy.'],
  [`soap, ${'x'.repeat(101)}`, 'An item can have up to 100 characters.'],
  ['x,'.repeat(1001), 'Add up to 2000 characters at a time.'],
])('refuses text %#, and adds none of it', async (text, message) => {
  const session = await createStarterSession();

  await expect(addTypedItems(session, text, NOW)).rejects.toMatchObject({
    fieldErrors: { text: message },
  });
  expect(await listLineTexts(session)).toEqual([]);
});

it('renames an item with its tick, and undoes that', async () => {
  const session = await createList('wipse');
  await toggleLine(session, 'Wipse');

  const undo = await renameTypedItem(session, 'text:wipse', 'Wipes', NOW);
  expect(await listLineTexts(session)).toEqual(['✓ Wipes']);

  await restoreTypedItems(session, undo, NOW);
  expect(await listLineTexts(session)).toEqual(['✓ Wipse']);
});

it('keeps an open item open when a ticked one is renamed to it', async () => {
  const session = await createList('wipse, wipes');
  await toggleLine(session, 'Wipse');

  await renameTypedItem(session, 'text:wipse', 'wipes', NOW);

  expect(await listLineTexts(session)).toEqual(['Wipes']);
});

it('restores deleted items as they were', async () => {
  const session = await createList('soap, wipes');
  await toggleLine(session, 'Soap');

  const undo = await deleteTypedItems(session, ['text:soap', 'text:wipes'], NOW);
  expect(await listLineTexts(session)).toEqual([]);

  await restoreTypedItems(session, undo, NOW);
  expect(await listLineTexts(session)).toEqual(['✓ Soap', 'Wipes']);
});

it('works before the content is downloaded', async () => {
  expect(await listLineTexts(await createList('wipes', { isContentMissing: true }))).toEqual([
    'Wipes',
  ]);
});

it.each([
  ['6 bananas', 'produce', []],
  ['Frozen mango', 'frozen', []],
  ['Olive oil', 'pantry', []],
  ['Diapers', 'other', []],
  ['Hummus', 'produce', ['Not for Léa: sesame']],
  ['Sesame bagels for Sam', 'other', ['Not for Léa: sesame', 'Too early for Tom']],
  ['Nana’s bars', 'other', ['Not for Léa: sesame']],
  ['Honey', 'pantry', ['Too early for Tom']],
])('puts %j under %s, with the notes %j', async (text, sectionId, expectedTexts) => {
  const session = await createList(text, {
    babies: [
      buildBaby({ birthDate: '2025-01-01', knownAllergenIds: ['sesame'] }),
      buildBaby({ id: 'sibling', name: 'Tom', birthDate: '2026-03-01' }),
    ],
    customFoods: [
      buildCustomFood({ id: 'custom:nanas bars', name: 'Nana’s bars', allergenIds: ['sesame'] }),
    ],
  });

  const line = await findLine(session, text);

  expect([line.sectionId, line.cautions.map((caution) => caution.text)]).toEqual([
    sectionId,
    expectedTexts,
  ]);
});

it('does not call an ordinary food too early for a newborn', async () => {
  const session = await createList('Bananas', { baby: { birthDate: '2026-12-01' } });

  expect((await findLine(session, 'Bananas')).cautions).toEqual([]);
});
