import type { PlannedMeal } from '../../src/plannedMeals/schemas.js';
import type { PlanSettings } from '../../src/planSettings/schemas.js';
import type { ShoppingRecord } from '../../src/shoppingItems/schemas.js';
import { BABY_ID, DEFAULT_INSTANT } from './records.js';

export function buildPlannedMeal(overrides: Partial<PlannedMeal> = {}): PlannedMeal {
  return {
    babyId: BABY_ID,
    date: '2027-01-05',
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
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
    ...overrides,
  };
}

export function buildPlanSettings(overrides: Partial<PlanSettings> = {}): PlanSettings {
  return {
    babyId: BABY_ID,
    mealCount: null,
    daycareWeekdays: null,
    cookingDayCount: null,
    adultCount: null,
    isReadinessConfirmed: null,
    isNewToSolids: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export const ONION_STOCK = {
  startDate: '2027-01-05',
  lots: [{ tickNumber: 1, qty: 2.5, unit: '', endDate: '2027-01-12' }],
};

export function buildShoppingRecord(overrides: Partial<ShoppingRecord> = {}): ShoppingRecord {
  return {
    id: 'text:wipes',
    text: 'Wipes',
    status: 'open',
    stock: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}
