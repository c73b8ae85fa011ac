import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';

export function getRecipeCard(phone: Phone, title: string): Locator {
  return phone.getByRole('button', new RegExp(`^${title}, `));
}

export async function searchRecipes(phone: Phone, query: string): Promise<void> {
  await phone.tap('tab', 'Recipes');
  await phone.fillField('Recipe or ingredient', query);
}

export async function openRecipe(phone: Phone, title: string): Promise<void> {
  await searchRecipes(phone, title);
  await getRecipeCard(phone, title).click();
  await expect(phone.getByRole('heading', 'Ingredients')).toBeVisible();
}
