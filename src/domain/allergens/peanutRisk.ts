import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isFoodAllergy } from '@/domain/foods/restrictions';
import type { AllergenId } from '@/lib/types';

/** Reports whether the allergen is peanut, not yet tolerated, with severe eczema or an egg allergy. */
export function hasPeanutRisk(profile: FeedingProfile, allergenId: AllergenId): boolean {
  if (allergenId !== 'peanut' || getAllergenStatus(profile, 'peanut').isTolerated) return false;
  const egg = getAllergenStatus(profile, 'egg');
  return (
    profile.baby.eczemaSeverity === 'severe' ||
    isFoodAllergy(egg) ||
    egg.pauseCause === 'reaction' ||
    profile.allergyFoods.some((food) => food.allergenIds.includes('egg'))
  );
}
