import { randomUUID } from 'node:crypto';
import { buildFoodLog, buildProgress } from '@tests/support/factories';
import { createAccount, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { inviteCaregiver, setDisplayName } from '../support/households';

test('two parents’ merged histories show the union and both pauses on both phones', async ({
  phone,
  secondPhone,
}) => {
  const babyId = randomUUID();
  const eatenAt = getPastInstant({ days: 2 });
  const ownerEmail = await createAccount({
    foodLogs: [buildFoodLog({ eatenAt })],
    progress: [
      buildProgress({ allergenId: 'egg', state: 'introduced' }),
      buildProgress({ allergenId: 'wheat', state: 'paused' }),
    ],
  });
  const partnerEmail = await createAccount({
    baby: { id: babyId, name: 'Lea' },
    foodLogs: [buildFoodLog({ babyId, eatenAt, foodId: 'egg', reaction: 'moderate' })],
    progress: [
      buildProgress({ babyId, allergenId: 'wheat', state: 'introduced', updatedAt: eatenAt }),
    ],
  });
  await setDisplayName(ownerEmail, 'Camille');
  await inviteCaregiver(ownerEmail, partnerEmail);
  await phone.signIn(ownerEmail);
  await phone.goOffline();

  await secondPhone.signIn(partnerEmail);
  await secondPhone.tapButton(/^You’re invited/);
  await expect(secondPhone.getByText('Camille will see Lea')).toBeVisible();
  await secondPhone.fillField('Your name', 'Sam');
  await secondPhone.tapButton('Continue');
  await secondPhone.tapButton('Merge and join');
  await expect(secondPhone.getByText('Welcome to the family')).toBeVisible();
  await phone.goOnline();

  await expect(phone.getByText('Another history of Léa was added')).toBeVisible();
  for (const parentPhone of [phone, secondPhone]) {
    await expect(parentPhone.getByRole('button', '2 Tried')).toBeVisible();
    await parentPhone.tap('tab', 'Allergens');
    await expect(parentPhone.getByRole('button', /^Egg.*Paused/)).toBeVisible();
    await expect(parentPhone.getByRole('button', /^Wheat.*Paused/)).toBeVisible();
  }
});
