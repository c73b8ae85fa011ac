import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { logFood } from '../support/logSheet';
import type { Phone } from '../support/phone';

async function openAllergenStep(phone: Phone, name: string): Promise<void> {
  await phone.tap('tab', 'Allergens');
  await phone.tapButton(new RegExp(`^${name}, `));
}

async function returnToDashboard(phone: Phone): Promise<void> {
  await phone.tapButton('Back');
  await phone.tap('tab', 'Today');
}

async function startEgg(phone: Phone): Promise<void> {
  await openAllergenStep(phone, 'Egg');
  await phone.tapButton('Start');
  await expect(phone.getByRole('button', 'Mark introduced')).toBeVisible();
  await returnToDashboard(phone);
}

test.beforeEach(async ({ phone }) => {
  await phone.signIn(await createAccount());
  await expect(phone.getByText('Allergen step')).toBeVisible();
});

test('acceptance check 5: egg in progress blocks Start on peanut', async ({ phone }) => {
  await startEgg(phone);

  await openAllergenStep(phone, 'Peanut');
  await phone.tapButton('Start');

  await expect(phone.getByText('finish or pause the current one first')).toBeInViewport();
  await phone.tapButton('Back');
  await expect(phone.getByRole('button', /^Peanut, Not started/)).toBeVisible();
  await expect(phone.getByRole('button', /^Egg, In progress/)).toBeVisible();
});

test('acceptance check 6: Mark introduced needs clean logs on two days', async ({ phone }) => {
  await startEgg(phone);
  await logFood(phone, { foodName: 'Egg', isYesterday: true });
  await openAllergenStep(phone, 'Egg');
  await phone.tapButton('Mark introduced');
  await expect(phone.getByText('1 more day needed')).toBeInViewport();

  await returnToDashboard(phone);
  await logFood(phone, { foodName: 'Egg' });
  await openAllergenStep(phone, 'Egg');
  await phone.tapButton('Mark introduced');

  await phone.tapButton('Back');
  await expect(phone.getByRole('button', /^Egg, Introduced/)).toBeVisible();
});

test('acceptance check 7: a severe reaction opens the Urgent Notice and pauses egg', async ({
  phone,
}) => {
  await logFood(phone, { foodName: 'Egg', reaction: 'severe' });

  await expect(phone.getByRole('heading', 'Call emergency services now if you see')).toBeVisible();
  await expect(phone.getByRole('button', 'Call 911')).toBeInViewport();
  await expect(phone.getByText(/^Egg is paused$/)).toBeVisible();
  await phone.tapButton('Close');
  await phone.tap('tab', 'Allergens');
  await expect(phone.getByRole('button', /^Egg, Paused/)).toBeVisible();
});

test('acceptance check 12: uncached Health Info needs a connection', async ({ phone }) => {
  await openAllergenStep(phone, 'Egg');
  await phone.goOffline();

  await phone.tapButton('About reactions to egg');

  await expect(phone.getByText('Health information needs a connection.')).toBeVisible();
});

test('Health Info that was viewed before opens offline after a restart', async ({ phone }) => {
  await openAllergenStep(phone, 'Egg');
  await phone.tapButton('About reactions to egg');
  await expect(phone.getByRole('heading', 'About egg allergy')).toBeVisible();

  await phone.goOffline();
  await phone.page.reload();

  await expect(phone.getByRole('heading', 'About egg allergy')).toBeVisible();
});

test('the emergency call is in view on a short phone', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 360, height: 560 });

  await phone.tapButton('Emergency help');

  await expect(phone.getByRole('button', 'Call 911')).toBeInViewport({ ratio: 1 });
});
