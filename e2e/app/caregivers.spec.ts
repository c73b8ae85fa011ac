import { createAccount, generateEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember, inviteCaregiver, openCaregivers } from '../support/households';
import { logFood } from '../support/logSheet';

test('a caregiver’s severe reaction pauses the allergen on the owner’s phone', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  const caregiverEmail = generateEmail('nanny');
  await phone.signIn(ownerEmail);
  await openCaregivers(phone);
  await phone.tapButton('Invite a caregiver');
  await phone.fillField('Email address', caregiverEmail);
  await phone.tapButton('Send invitation');
  await expect(phone.getByRole('heading', 'Invited')).toBeVisible();
  await phone.goOffline();

  await secondPhone.signIn(caregiverEmail);
  await expect(secondPhone.getByText(`From ${ownerEmail}`)).toBeVisible();
  await secondPhone.fillField('Your name', 'Sam');
  await secondPhone.tapButton('Join the family');
  const pushResponse = secondPhone.page.waitForResponse('**/foodlogs', { timeout: 0 });
  await logFood(secondPhone, { foodName: 'Egg', reaction: 'severe' });
  await pushResponse;

  await phone.goOnline();
  await expect(phone.getByRole('heading', 'Léa’s reaction is severe')).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tap('tab', 'Allergens');
  await expect(phone.getByRole('button', /^Egg.*Paused/)).toBeVisible();
});

test('a removed caregiver’s phone delivers its log, clears and says what happened', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  await secondPhone.signIn(await addMember(ownerEmail, 'Sam'));
  await secondPhone.goOffline();
  await logFood(secondPhone, { foodName: 'Banana' });

  await phone.signIn(ownerEmail);
  await openCaregivers(phone);
  await phone.tapButton('Remove Sam');
  await phone.tapButton('Remove');
  await expect(phone.getByText(/^Sam$/)).toBeHidden();
  await secondPhone.goOnline();

  await expect(secondPhone.getByRole('heading', 'You’re no longer in this family')).toBeVisible();
  await secondPhone.tapButton('Continue');
  await expect(secondPhone.getByRole('heading', 'Meet your baby')).toBeVisible();
  await phone.launchApp();
  await expect(phone.getByRole('button', '1 Tried')).toBeVisible();
});

test('a caregiver who leaves returns to Baby Setup', async ({ phone }) => {
  await phone.signIn(await addMember(await createAccount(), 'Sam'));
  await openCaregivers(phone);

  await phone.tapButton('Leave this family');
  await phone.tapButton('Leave');

  await expect(phone.getByRole('heading', 'Meet your baby')).toBeVisible();
});

test('a declined invitation is followed by Baby Setup', async ({ phone }) => {
  const { email } = await inviteCaregiver(await createAccount(), generateEmail());
  await phone.signIn(email);

  await phone.tapButton('Decline');
  await phone.tapButton('Decline invitation');

  await expect(phone.getByRole('heading', 'Meet your baby')).toBeVisible();
});

test('a withdrawn invitation cannot be accepted', async ({ phone, secondPhone }) => {
  const ownerEmail = await createAccount();
  const { email } = await inviteCaregiver(ownerEmail, generateEmail());
  await secondPhone.signIn(email);
  await secondPhone.fillField('Your name', 'Sam');
  // Otherwise a periodic sync could remove the invitation before the tap.
  await secondPhone.page.route('**/changes?*', (route) => route.abort());
  await phone.signIn(ownerEmail);
  await openCaregivers(phone);
  await phone.tapButton(`Withdraw the invitation to ${email}`);
  await phone.tapButton('Withdraw');
  await expect(phone.getByText(/^Invited$/)).toBeHidden();

  await secondPhone.page.unroute('**/changes?*');
  await secondPhone.tapButton('Join the family');

  await expect(secondPhone.getByText('This invitation is no longer open')).toBeVisible();
  await expect(secondPhone.getByRole('heading', 'Meet your baby')).toBeVisible();
});
