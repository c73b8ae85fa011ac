import type { CookingDayCount, PlanSettings } from '@/lib/types';

export const COOKING_DAY_COUNTS: CookingDayCount[] = [2, 4, 7];

/** A baby's settings, with a default for each that no parent has set. */
export type PlanPreferences = {
  /** Meals and snacks a day. Null follows the age. */
  mealCount: number | null;
  /** Sunday is 0. */
  daycareWeekdays: number[];
  cookingDayCount: CookingDayCount;
  /** The adults who share the dinner. */
  adultCount: number;
  isReadinessConfirmed: boolean;
  isNewToSolids: boolean;
};

export const UNSET_PLAN_SETTINGS: Omit<PlanSettings, 'babyId' | 'updatedAt'> = {
  mealCount: null,
  daycareWeekdays: null,
  cookingDayCount: null,
  adultCount: null,
  isReadinessConfirmed: null,
  isNewToSolids: null,
};

export function getPlanPreferences(settings: PlanSettings | null): PlanPreferences {
  return {
    mealCount: settings?.mealCount ?? null,
    daycareWeekdays: settings?.daycareWeekdays ?? [],
    cookingDayCount: settings?.cookingDayCount ?? 4,
    adultCount: settings?.adultCount ?? 0,
    isReadinessConfirmed: settings?.isReadinessConfirmed ?? false,
    isNewToSolids: settings?.isNewToSolids ?? false,
  };
}
