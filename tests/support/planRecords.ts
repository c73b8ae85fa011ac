import type { PlannedMeal } from '@/lib/types';
import { BABY_ID, TODAY } from '@tests/support/factories';

export function buildPlannedMeal(overrides: Partial<PlannedMeal> = {}): PlannedMeal {
  return {
    babyId: BABY_ID,
    date: TODAY,
    slot: 'lunch',
    recipeId: null,
    dishId: null,
    foodIds: ['banana'],
    sideFoodIds: [],
    substitutions: [],
    cookingDate: null,
    storage: 'none',
    allergenStep: null,
    isChosen: false,
    updatedAt: '2027-01-01T12:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}
