import { buildLargeExport } from '@tests/support/imports';
import { createAccount, getPastDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { captureElement, captureScreen, captureSection } from '../support/screenshots';

const CSV = `Date;Food;Reaction;Weather
${getPastDate({ days: 40 })};Pumpkin purée;loved it;
${getPastDate({ days: 31 })};avacado, Nonna’s cheese risotto;no;
${getPastDate({ days: 22 })};Scrambled eggs;Red spots on chin and neck;
${getPastDate({ days: 9 })};;no;Sunny
${getPastDate({ days: 0 })};pear, sweet potato;;`;

const NOTE_REACTION_CSV = `Date;Food;Notes
${getPastDate({ days: 12 })};Yogurt;Ate it all, but had hives on her chin an hour later`;

test.beforeEach(async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.launchApp('/import');
  await expect(phone.getByText('Files that work')).toBeVisible();
});

test('an import', async ({ phone }) => {
  await captureScreen(phone, 'import-start');
  await chooseImportFile(phone, CSV);
  await phone.tapButton(/^Avacado/);
  await captureScreen(phone, 'import-match');
  await phone.tapButton(/^Avocado/);
  await captureScreen(phone, 'import-preview');
  await captureSection(phone, 'import-preview-end', 'Names to check');
  await phone.tapButton('Import 4 meals');
  await expect(phone.getByText('6 logs added')).toBeVisible();
  await captureScreen(phone, 'import-done');

  await phone.launchApp('/diary');
  await captureElement(phone, 'diary-imported-meal', phone.getByText('Time not recorded'));
});

test('a question, a refusal and a large file', async ({ phone }) => {
  await chooseImportFile(phone, CSV);
  await phone.tapButton('Import 4 meals');
  await phone.tapButton('Undo, or import another file');
  await chooseImportFile(phone, 'PK\x03\x04');
  await expect(phone.getByText('The import stopped')).toBeVisible();
  await captureScreen(phone, 'import-refused');

  await chooseImportFile(phone, 'Date,Food\n05/11/2026,pear');
  await expect(phone.getByText('Choose one')).toBeVisible();
  await captureScreen(phone, 'import-question');
  await phone.tapButton('Choose another file');

  await chooseImportFile(phone, `${CSV}\nlast week;Kiwi;rash;`);
  await expect(phone.getByText('Nothing new to add')).toBeVisible();
  await captureScreen(phone, 'import-nothing-new');
  await phone.tapButton('Choose another file');

  await chooseImportFile(phone, NOTE_REACTION_CSV);
  await captureSection(phone, 'import-note-reaction', 'Reactions');
  await phone.tapButton('Choose another file');

  await chooseImportFile(phone, buildLargeExport(30_000, new Date()));
  await phone.tapButton('Import 30000 meals');
  await captureScreen(phone, 'import-progress');
});
