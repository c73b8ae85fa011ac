import { createAccount, fetchCredentials } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  addMember,
  createClientFor,
  inviteCaregiver,
  setDisplayName,
  openCaregivers,
} from '../support/households';
import { logFood } from '../support/logSheet';
import { captureScreen } from '../support/screenshots';

async function createOwner(): Promise<string> {
  const email = await createAccount();
  await setDisplayName(email, 'Camille');
  return email;
}

test('owner', async ({ phone }) => {
  const email = await createOwner();
  await addMember(email, 'Marie-Charlotte Anne Joséphine');
  await inviteCaregiver(email, 'grandpa.henri@spoonlet.test');
  await phone.signIn(email);
  await openCaregivers(phone);
  await expect(phone.getByRole('heading', 'Invited')).toBeVisible();
  await captureScreen(phone, 'caregivers');

  await phone.goOffline();
  await phone.tapButton('Back');
  await phone.tapButton(/^Caregivers/);
  await expect(phone.getByText('Invitations didn’t load')).toBeVisible();
  await captureScreen(phone, 'caregivers-offline');

  await phone.goOnline();
  await phone.tapButton('Invite a caregiver');
  await captureScreen(phone, 'caregivers-invite');
  await phone.fillField('Email address', 'nanny');
  await phone.tapButton('Send invitation');
  await expect(phone.getByText('Enter an email address like')).toBeVisible();
  await captureScreen(phone, 'caregivers-invite-error');
});

test('member', async ({ phone }) => {
  const ownerEmail = await createOwner();
  const { user } = await fetchCredentials(await addMember(ownerEmail, 'Sam'));
  await phone.signIn(user.email);
  await phone.goOffline();
  await logFood(phone, { foodName: 'Banana' });
  await openCaregivers(phone);
  await captureScreen(phone, 'caregivers-member');

  await phone.tapButton('Leave this family');
  await captureScreen(phone, 'caregivers-leave');
  await phone.tapButton('Stay');

  const ownerApi = await createClientFor(ownerEmail);
  await ownerApi.delete('/household/members/{userId}', { path: { userId: user.id } });
  await phone.goOnline();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getByText('You’re no longer in this family')).toBeVisible();
  await captureScreen(phone, 'caregivers-removed');
});
