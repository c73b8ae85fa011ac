import { randomUUID } from 'node:crypto';
import { BABY_ID, buildBaby } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Marie-Charlotte Anne Joséphine';

const BABIES_BY_STATE = {
  'not-ready': { birthDate: getPastDate({ months: 3 }) },
  early: { birthDate: getPastDate({ months: 4, weeks: 3 }) },
  preterm: { birthDate: getPastDate({ months: 8 }), dueDate: getPastDate({ months: 6, weeks: 2 }) },
  toddler: { name: LONG_NAME, birthDate: getPastDate({ months: 37, weeks: 2 }) },
};

test('dashboard with history', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await expect(phone.getByText('Try next')).toBeVisible();
  await captureScreen(phone, 'dashboard');
});

for (const [state, baby] of Object.entries(BABIES_BY_STATE)) {
  test(`dashboard, ${state}`, async ({ phone }) => {
    await phone.signIn(await createAccount({ baby }));
    await expect(phone.getByRole('button', 'Emergency help')).toBeVisible();
    await captureScreen(phone, `dashboard-${state}`);
  });
}

test('twins', async ({ phone }) => {
  const birthDate = getPastDate({ months: 7 });
  const twin = buildBaby({ id: randomUUID(), name: LONG_NAME, birthDate });
  const babies = [buildBaby({ birthDate, knownAllergenIds: ['milk', 'sesame'] }), twin];
  await phone.signIn(await createAccount({ babies }));

  await expect(phone.getByText('Try next')).toBeVisible();
  await phone.tapButton(/^Switch baby/);
  await captureScreen(phone, 'baby-picker');

  await phone.tapButton('Add a baby');
  await phone.fillField('Name', 'Noé');
  await phone.tapButton('Back');
  await captureScreen(phone, 'baby-new-discard');

  await phone.launchApp(`/babies/${BABY_ID}`);
  await expect(phone.getByRole('heading', 'Baby details')).toBeVisible();
  await captureScreen(phone, 'baby-edit');

  await phone.tapButton('Delete Léa');
  await captureScreen(phone, 'baby-delete');
});
