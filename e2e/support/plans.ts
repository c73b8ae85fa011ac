import { expect } from '@playwright/test';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { buildFoodLog, buildProgress } from '@tests/support/factories';
import { STARTER_FOODS } from '../../scripts/starterContent';
import { createAccount, getPastDate, getPastInstant } from './accounts';
import { addSubscription } from './households';
import type { Phone } from './phone';

/** Starts on Today. */
export async function planWeekFromToday(phone: Phone): Promise<void> {
  await phone.tapButton('Plan my week');
  await expect(phone.getByRole('button', 'This week')).toBeVisible();
}

export async function selectPlanDay(phone: Phone, dayIndex: number): Promise<void> {
  await phone.getByRole('radiogroup', 'Day').getByRole('radio').nth(dayIndex).click();
}

/** A premium toddler with sesame in progress and every other allergen introduced has the fullest plan. */
export async function createToddlerAccount(): Promise<string> {
  const eatenAt = getPastInstant({ days: 10 });
  const email = await createAccount({
    baby: { name: 'Marie-Charlotte Anne Joséphine', birthDate: getPastDate({ months: 18 }) },
    foodLogs: STARTER_FOODS.filter(
      ({ isCommon, allergenIds }) => isCommon && !allergenIds.includes('sesame'),
    ).map(({ id }) => buildFoodLog({ foodId: id, eatenAt })),
    progress: ALLERGEN_IDS.map((allergenId) =>
      buildProgress({ allergenId, state: allergenId === 'sesame' ? 'in_progress' : 'introduced' }),
    ),
  });
  await addSubscription(email, new Date(getPastInstant({ days: -30 })));
  return email;
}
