import { expect, type Locator } from '@playwright/test';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { createAccount, getPastDate, type AccountSeed } from './accounts';
import type { Phone } from './phone';

export function getLine(phone: Phone, name: string): Locator {
  return phone.getByRole('checkbox', new RegExp(`^${name}(,|$)`));
}

export async function addItem(phone: Phone, text: string): Promise<void> {
  await phone.fillField('Add anything', text);
  await phone.tapButton('Add to the list');
  await expect(phone.getByRole('textbox', 'Add anything')).toHaveValue('');
}

/** Plans avocado, banana and bread for tomorrow. */
export function createShoppingAccount(seed: AccountSeed = {}): Promise<string> {
  const meal = buildPlannedMeal({
    date: getPastDate({ days: -1 }),
    foodIds: ['avocado', 'banana', 'bread'],
    isChosen: true,
  });
  return createAccount({ plannedMeals: [meal], ...seed });
}
