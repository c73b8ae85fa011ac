import { createAccount, createDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureElement, captureScreen } from '../support/screenshots';

test('diary and reports', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tapButton('Diary');
  await phone.tapButton('Previous week');
  await captureScreen(phone, 'diary');

  await phone
    .getByRole('button', /^Edit or delete/)
    .first()
    .click();
  await captureScreen(phone, 'diary-meal-actions');
  await phone.tapButton('Close');

  await phone.tap('radio', 'Whole week');
  await captureScreen(phone, 'diary-week');

  await captureElement(phone, 'diary-week-allergens', phone.getByText('Shellfish'));

  await phone.tapButton('Reports');
  await expect(phone.getByText('For the doctor')).toBeVisible();
  await captureScreen(phone, 'reports');
});

test('empty diary', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton('Diary');
  await expect(phone.getByText('No meals logged')).toBeVisible();
  await captureScreen(phone, 'diary-empty');

  await phone.tap('radio', 'Whole week');
  await captureScreen(phone, 'diary-week-empty');
});
