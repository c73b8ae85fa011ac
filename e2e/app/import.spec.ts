import { buildLargeExport } from '@tests/support/imports';
import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';

test('a long export imports once, with progress, and can be undone after a restart', async ({
  phone,
}) => {
  const csv = buildLargeExport(300, new Date());
  await phone.signIn(await createAccount());
  await phone.launchApp('/reports');
  await phone.tapButton(/^Import a history/);

  await chooseImportFile(phone, csv);
  const progressBar = phone.page.waitForFunction(() =>
    document.querySelector('[role=progressbar][aria-label="Adding the meals"]'),
  );
  await phone.tapButton('Import 300 meals');
  await progressBar;
  await expect(phone.getByText('420 logs added')).toBeVisible();
  await expect(phone.getByText(/^Paused after a reaction: egg, wheat and bread$/)).toBeVisible();

  await phone.launchApp('/import');
  await chooseImportFile(phone, csv);
  await expect(phone.getByText('Nothing new to add')).toBeVisible();
  await phone.tapButton('Choose another file');

  await phone.tapButton(/^Undo the import of/);
  await phone.tapButton('Undo the import');
  await phone.tapButton('Undo and end the pause');
  await expect(phone.getByText('Import undone')).toBeVisible();
  await phone.launchApp();
  await expect(phone.getByRole('button', '0 Tried')).toBeVisible();
});
