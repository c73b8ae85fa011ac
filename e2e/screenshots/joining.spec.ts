import { randomUUID } from 'node:crypto';
import { BABY_ID, buildBaby } from '@tests/support/factories';
import { createAccount, fetchCredentials, generateEmail, getPastDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember, createClientFor, inviteCaregiver, setDisplayName } from '../support/households';
import { captureElement, captureScreen } from '../support/screenshots';

const birthDate = getPastDate({ months: 7, days: 17 });

async function createOwner(otherNames: string[] = []) {
  const otherBabies = otherNames.map((name) => buildBaby({ id: randomUUID(), name, birthDate }));
  const email = await createAccount({ babies: [buildBaby({ birthDate }), ...otherBabies] });
  await setDisplayName(email, 'Camille');
  return { email, otherBabies };
}

test('invitation on Baby Setup', async ({ phone }) => {
  const email = generateEmail('sam');
  await phone.signIn(email);
  await captureScreen(phone, 'joining-baby-setup');
  await phone.tapButton(/^Joining a partner/);
  await captureScreen(phone, 'joining-partner-address');

  await phone.goOffline();
  await inviteCaregiver((await createOwner()).email, email);
  await phone.goOnline();
  await expect(phone.getByText('From Camille')).toBeVisible();
  await captureScreen(phone, 'invitation');
});

test('invitation for a parent who has a baby', async ({ phone }) => {
  const owner = await createOwner(['Noé']);
  await addMember(owner.email, 'Grandpa Henri');
  const email = await createAccount({ baby: { id: randomUUID() } });
  await inviteCaregiver(owner.email, email);
  await phone.signIn(email);
  await captureScreen(phone, 'dashboard-invitation');

  await phone.goOffline();
  await phone.tapButton(/^You’re invited/);
  await expect(phone.getByText('The details didn’t load')).toBeVisible();
  await captureScreen(phone, 'invitation-offline');

  await phone.goOnline();
  await phone.tapButton('Try again');
  await expect(phone.getByText('will see Léa')).toBeVisible();
  await captureScreen(phone, 'invitation-with-baby');
  await phone.fillField('Your name', 'Sam');
  await phone.tapButton('Continue');
  await captureScreen(phone, 'invitation-baby-choices');
});

test('an owner who has caregivers and a duplicate', async ({ phone }) => {
  const { email } = await createOwner(['Léa-Marie Joséphine Charlotte']);
  await addMember(email, 'Grandpa Henri');
  const inviterEmail = await createAccount();
  await setDisplayName(inviterEmail, 'Sam');
  await inviteCaregiver(inviterEmail, email);
  await phone.signIn(email);
  await phone.tapButton('Profile');
  await captureScreen(phone, 'profile-invitation');
  await phone.tapButton(/^You’re invited/);
  await expect(phone.getByText('one family at a time')).toBeVisible();
  await captureScreen(phone, 'invitation-with-caregivers');

  await phone.tapButton('Back');
  await phone.tapButton('Add a baby');
  await captureScreen(phone, 'baby-new-shared');
  await phone.tapButton('Back');
  await phone.tapButton(/^Léa-Marie/);
  await captureElement(phone, 'baby-edit-duplicate', phone.getByRole('button', /^Delete/));
  await phone.tapButton('Merge with a duplicate');
  await phone.tap('radio', /^Léa/);
  await captureScreen(phone, 'baby-merge');
  await phone.tapButton('Merge');
  await captureScreen(phone, 'baby-merge-confirmation');

  await phone.tapButton('Merge for good');
  await expect(phone.getByRole('button', 'Add a baby')).toBeVisible();
  await expect(phone.getByRole('button', /^Léa-Marie/)).toBeHidden();
});

test('notices', async ({ phone }) => {
  const { email, otherBabies } = await createOwner(['Bean', 'Noé']);
  const { user } = await fetchCredentials(await addMember(email, 'Sam'));
  await phone.signIn(user.email);
  await phone.goOffline();

  const api = await createClientFor(email);
  const items = otherBabies.map(({ id, name, updatedAt }) => ({
    id,
    mergedIntoBabyId: name === 'Bean' ? BABY_ID : undefined,
    updatedAt,
    deleted: true as const,
    baseRevision: null,
  }));
  await api.put('/babies', { body: { householdId: user.householdId, items } });
  await api.delete('/account', { query: { successorUserId: user.id } });
  await phone.goOnline();

  await expect(phone.getByText('You’re now the family’s owner')).toBeVisible();
  await captureScreen(phone, 'dashboard-household-notices');
});
