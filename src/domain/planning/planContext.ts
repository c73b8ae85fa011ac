import { getBabyAge } from '@/domain/babies/age';
import type { Catalog } from '@/domain/foods/catalog';
import { getProfileAtAge, type FeedingProfile } from '@/domain/foods/feedingProfile';
import type { Allergen, Food, FoodLog, PlannedMeal, Recipe } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { memoizeByIdentity } from '@/utils/memoize';
import type { PlanPreferences } from './planSettings';

/** The content, and what the account can open of it. */
export type PlanLibrary = {
  foodsById: Map<string, Food>;
  recipesById: Map<string, Recipe>;
  allergens: Allergen[];
  isPremium: boolean;
  favoriteRecipeIds: string[];
};

export type PlanBaby = {
  profile: FeedingProfile;
  preferences: PlanPreferences;
  /** The date of the first log of a solid food. */
  firstLogDate: IsoDate | null;
  /** The logs of the last 7 days, newest first. */
  recentLogs: FoodLog[];
  /** The latest log of each To Retry food, by food id. */
  retryLogs: Map<string, FoodLog>;
  /** The days that count toward the allergen in progress. */
  exposureDates: IsoDate[];
};

/** Everything that planning, and reading a plan, depend on. */
export type PlanContext = PlanLibrary & {
  today: IsoDate;
  catalog: Catalog;
  /** Every baby of the household. */
  babies: PlanBaby[];
  /** Their stored records of the last two weeks and the future, emptied slots included. */
  meals: PlannedMeal[];
};

export function getPlanBaby({ babies }: PlanContext, babyId: string): PlanBaby {
  const baby = babies.find(({ profile }) => profile.baby.id === babyId);
  if (!baby) throw new Error(`babyId must be a baby of the plan context, received ${babyId}`);
  return baby;
}

/** Returns today's history with the age in months that the baby has on `date`. */
export const getProfileOn = memoizeByIdentity(
  (profile: FeedingProfile, date: IsoDate): FeedingProfile =>
    date === profile.today ? profile : getProfileAtAge(profile, getBabyAge(profile.baby, date)),
);

/** Leaves out the emptied slots. */
export function listBabyMeals({ meals }: PlanContext, babyId: string): PlannedMeal[] {
  return meals.filter((meal) => meal.babyId === babyId && !meal.deleted);
}
