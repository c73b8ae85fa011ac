import type { PlannedMeal } from '../../src/plannedMeals/schemas.js';
import type { PlanSettings } from '../../src/planSettings/schemas.js';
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
