import { expect } from '@playwright/test';
import type { Liking, Reaction } from '@/lib/types';
import { LIKING_LABELS, REACTION_LABELS } from '@/utils/labels';
import type { Phone } from './phone';

interface FoodLogInput {
  foodName: string;
  liking?: Liking;
  reaction?: Reaction;
  isYesterday?: boolean;
}

/** Waits for the opening animation, during which a click would scroll the sheet's container. */
export async function openLogSheet(phone: Phone): Promise<void> {
  await phone.tapButton('Log food');
  await expect(phone.getByRole('button', 'Save')).toBeInViewport({ ratio: 1 });
}

/** Adds the food with exactly this name to the open Log sheet, through its search. */
export async function selectFood(phone: Phone, foodName: string): Promise<void> {
  await phone.fillField('Search or add a food', foodName);
  const nameText = phone.page.getByText(foodName, { exact: true });
  await phone.page.getByRole('button').filter({ has: nameText }).click();
}

/** Saves the open Log sheet and waits until it has closed. */
export async function saveLogSheet(phone: Phone): Promise<void> {
  await phone.tapButton('Save');
  await expect(phone.page.getByPlaceholder('Search or add a food')).toHaveCount(0);
}

/** Starts on a tab that has the Log food button. */
export async function logFood(
  phone: Phone,
  { foodName, liking, reaction, isYesterday }: FoodLogInput,
): Promise<void> {
  await openLogSheet(phone);
  await selectFood(phone, foodName);
  if (liking) await phone.tap('radio', LIKING_LABELS[liking]);
  if (reaction) await phone.tap('radio', REACTION_LABELS[reaction]);
  if (isYesterday) {
    await phone.tapButton('Meal time: Now');
    await phone.tapButton('Yesterday');
  }
  await saveLogSheet(phone);
}

/** Drags the first log of a history to the left. */
export async function swipeLogRow(phone: Phone): Promise<void> {
  const menuButton = phone.getByRole('button', /^Edit or delete/).first();
  await menuButton.hover();
  const { x, y } = await menuButton.evaluate((element) => element.getBoundingClientRect());
  await phone.page.mouse.move(x - 10, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x - 200, y, { steps: 10 });
  await phone.page.mouse.up();
}
