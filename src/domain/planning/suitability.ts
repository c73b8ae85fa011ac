import { TODDLER_STAGE } from '@/domain/babies/age';
import { getFood, isSelectableFood } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listStyleTextures } from '@/domain/foods/textures';
import { getFoodVerdict, isRecommendable, type Verdict } from '@/domain/foods/verdict';
import type { Food, Recipe, Serving, Texture } from '@/lib/types';

export const CHOPPED_FOOD_STAGE = 3;

/** An allergen that is not introduced is planned only as a step of its introduction. */
export function isPlannable(verdict: Verdict): boolean {
  return verdict.level !== 'first_allergen' && isRecommendable(verdict);
}

export function isFoodPlannable(profile: FeedingProfile, foodId: string): boolean {
  const food = getFood(profile.catalog, foodId);
  return isSelectableFood(food) && isPlannable(getFoodVerdict(profile, food));
}

/** Every style has purées before 6 months, chopped food from 9, and finger food from 12. */
export function fitsTexture({ age, baby }: FeedingProfile, texture: Texture): boolean {
  if (age.phase !== 'ready') return texture === 'puree';
  if (texture === 'mixed' && age.stage >= CHOPPED_FOOD_STAGE) return true;
  if (age.stage === TODDLER_STAGE && texture !== 'mashed') return texture === 'finger';
  return listStyleTextures(baby.feedingStyle).includes(texture);
}

export function fitsRecipeTexture(profile: FeedingProfile, { textures }: Recipe): boolean {
  if (profile.age.stage === TODDLER_STAGE && textures.includes('puree')) return false;
  return textures.some((texture) => fitsTexture(profile, texture));
}

/**
 * A topping takes the texture of the food that it is served on.
 * `isPermitted` judges the foods that a serving names.
 */
export function listFittingServings(
  profile: FeedingProfile,
  food: Food,
  isPermitted: (foodId: string) => boolean,
): Serving[] {
  return food.servingByStage[profile.age.stage].filter(
    ({ texture, foodIds }) =>
      (food.isTopping || fitsTexture(profile, texture)) && foodIds.every(isPermitted),
  );
}
