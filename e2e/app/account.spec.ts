import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';
import type { Phone } from '../support/phone';

async function openAccountDeletion(phone: Phone): Promise<void> {
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
}

async function confirmAccountDeletion(phone: Phone): Promise<void> {
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');
  await expect(phone.getByText('Your account was deleted')).toBeVisible();
}

test('signing out returns to Welcome, and signing in restores the baby', async ({ phone }) => {
  const email = await createAccount();
  await phone.signIn(email);
  await phone.tapButton('Profile');

  const signOutResponse = phone.page.waitForResponse('**/auth/signout');
  await phone.tapButton('Sign out');
  await phone.tapButton('Yes, sign out');
  await expect(phone.getByRole('button', 'Continue with email')).toBeVisible();
  await signOutResponse;

  await phone.signIn(email);
  await expect(phone.getByRole('button', 'Switch baby, now Léa')).toBeVisible();
});

test('deleting the account erases its baby', async ({ phone }) => {
  const email = await createAccount();
  await phone.signIn(email);

  await openAccountDeletion(phone);
  await confirmAccountDeletion(phone);

  await phone.signIn(email);
  await expect(phone.getByRole('heading', 'Meet your baby')).toBeVisible();
});

test('an owner who deletes their account can hand the household over', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  const memberEmail = await addMember(ownerEmail, 'Sam');
  await phone.signIn(ownerEmail);

  await openAccountDeletion(phone);
  await phone.tap('radio', /^Hand it over to Sam/);
  await confirmAccountDeletion(phone);

  await secondPhone.signIn(memberEmail);
  await secondPhone.tapButton('Profile');
  await secondPhone.tapButton(/^Léa/);
  await expect(secondPhone.getByRole('button', 'Delete Léa')).toBeVisible();
});

test('an owner who deletes their account can delete the household', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  await secondPhone.signIn(await addMember(ownerEmail, 'Sam'));
  await phone.signIn(ownerEmail);

  await openAccountDeletion(phone);
  await phone.tap('radio', /^Delete it for everyone/);
  await confirmAccountDeletion(phone);

  await secondPhone.launchApp();
  await expect(secondPhone.getByRole('heading', 'You’re no longer in this family')).toBeVisible();
});
