import { createAccount, createDemoAccount, generateEmail, getPastDate } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: a new account gets Baby Setup, which rejects a future birth date', async ({
  phone,
}) => {
  await phone.signIn(generateEmail());

  await phone.fillField('Name', 'Léa');
  await phone.tapButton(/^Birth date/);
  await phone.answerPicker('date', getPastDate({ days: -2 }));
  await phone.tapButton('Save');

  await expect(phone.getByText('Birth date can’t be in the future.')).toBeVisible();
  await expect(phone.getByRole('heading', 'Meet your baby')).toBeVisible();
});

test('acceptance check 2: at 6 months 2 weeks the Dashboard shows stage 1, a tip and zero counts', async ({
  phone,
}) => {
  await phone.signIn(generateEmail());

  await phone.fillField('Name', 'Léa');
  await phone.tapButton(/^Birth date/);
  await phone.answerPicker('date', getPastDate({ months: 6, days: 17 }));
  await phone.tapButton('Save');

  await expect(phone.getByText('6 months, 2 weeks')).toBeVisible();
  await expect(phone.getByText('Stage 1 · First tastes')).toBeVisible();
  await expect(phone.getByRole('heading', 'Today’s tip')).toBeVisible();
  await expect(phone.getByRole('button', /^0 (Tried|Liked|To Retry)$/)).toHaveCount(3);
});

test('an address typed with capitals and spaces opens the existing account', async ({ phone }) => {
  const email = await createAccount();

  await phone.signIn(` ${email.toUpperCase()} `);

  await expect(phone.getByRole('button', 'Switch baby, now Léa')).toBeVisible();
});

test('a cold start renders the whole Dashboard with no request completed', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.page.route(`${getServerUrl()}/**`, () => {});

  await phone.launchApp();

  for (const text of [
    /^(Today’s tip|A tip for you)$/,
    'Try next',
    'Allergen step',
    'Recipes for Léa',
    'min read',
  ]) {
    await expect(phone.getByText(text)).toBeVisible();
  }
});
