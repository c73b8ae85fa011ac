import { buildFoodLog, buildProgress } from '@tests/support/factories';
import { createAccount, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureElement, captureScreen } from '../support/screenshots';

function buildReactionMeal(foodIds: string[]) {
  const log = buildFoodLog({
    eatenAt: getPastInstant({ days: 3 }),
    reaction: 'moderate',
    symptoms: ['localized_urticaria'],
  });
  return foodIds.map((foodId) => ({ ...log, id: buildFoodLog().id, foodId }));
}

async function chooseAnswer(phone: Phone, subject: string, answer: string) {
  await phone.getByRole('radiogroup', subject).getByRole('radio', { name: answer }).click();
}

test('a doctor’s visit', async ({ phone }) => {
  const foodLogs = buildReactionMeal(['egg', 'yogurt', 'banana', 'cashew']);
  const progress = [
    buildProgress({ state: 'introduced', introducedAt: getPastInstant({ days: 20 }) }),
  ];
  await phone.signIn(await createAccount({ foodLogs, progress }));
  await captureElement(
    phone,
    'dashboard-doctor-reminder',
    phone.getByRole('button', /^Talk to your doctor/),
  );
  await phone.tap('tab', 'Allergens');
  await phone.tapButton(/^Doctor’s visits/);
  await expect(phone.getByText('No visits recorded')).toBeVisible();
  await captureScreen(phone, 'visits-empty');

  await phone.tapButton('Record a visit');
  await chooseAnswer(phone, 'Egg', 'Cleared');
  await chooseAnswer(phone, 'Milk', 'Cleared');
  await captureScreen(phone, 'visit-form');
  await chooseAnswer(phone, 'Banana', 'Cleared');
  await chooseAnswer(phone, 'Cashew', 'Confirmed allergy');
  await phone.fillField('Note for the report', 'Skin test for the other nuts on the 24th.');
  await captureScreen(phone, 'visit-form-end');
  await phone.tapButton('Save');
  await expect(phone.getByText('Did your doctor agree?')).toBeVisible();
  await captureScreen(phone, 'visit-confirmation');
  await phone.tapButton('Yes, our doctor agreed');
  await expect(phone.getByText('Egg, Milk and Banana')).toBeVisible();
  await captureScreen(phone, 'visits');
});
