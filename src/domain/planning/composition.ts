import { isAllergenExposure, type FoodSummary } from '@/domain/foods/catalog';
import type { AllergenId, FoodGroup } from '@/lib/types';

/** Later than any edit of a dish, so that all of its present ingredients count. */
const MAX_INSTANT = '9999-12-31T23:59:59.999Z';

export const PRODUCE_GROUPS: FoodGroup[] = ['vegetable', 'fruit'];

/** What foods that are served together contribute to the week. */
export type Composition = {
  foods: FoodSummary[];
  isIronRich: boolean;
  /** The allergens of which there is enough to keep them up. */
  exposureIds: AllergenId[];
  hasFish: boolean;
};

export function getComposition(foods: FoodSummary[]): Composition {
  const composition: Composition = { foods, isIronRich: false, exposureIds: [], hasFish: false };
  const { exposureIds } = composition;
  for (const food of foods) {
    if (food.isIronRich && !food.isSeasoning) composition.isIronRich = true;
    for (const id of food.allergenIds) {
      if (id === 'fish') composition.hasFish = true;
      if (isAllergenExposure(food, id, MAX_INSTANT) && !exposureIds.includes(id)) {
        exposureIds.push(id);
      }
    }
  }
  return composition;
}

export function isSubstantial({ isSeasoning, isStapleDrink }: FoodSummary): boolean {
  return !isSeasoning && !isStapleDrink;
}

/** A ground nut or seed is dry, and needs a moist food to go in. */
export function isGround({ name }: FoodSummary): boolean {
  return name.endsWith('(ground)');
}
