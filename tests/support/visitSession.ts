import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import { getFoodVerdict } from '@/domain/foods/verdict';
import type { AllergenId, FoodLog } from '@/lib/types';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import { BABY_ID, buildFoodLog, TODAY } from '@tests/support/factories';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

export function buildHivesLog(foodId: string): FoodLog {
  return buildFoodLog({ foodId, reaction: 'moderate', symptoms: ['localized_urticaria'] });
}

export function createSessionAfterHives(
  foodIds: string[],
  seed: SessionSeed = {},
): Promise<Session> {
  return createSeededSession({
    foods: RELATED_FOODS,
    foodLogs: foodIds.map(buildHivesLog),
    ...seed,
  });
}

export async function loadAllergenStatus(session: Session, allergenId: AllergenId) {
  return getAllergenStatus(await loadFeedingProfile(session, BABY_ID, TODAY), allergenId);
}

export async function loadVerdictLevel(session: Session, foodId: string) {
  const profile = await loadFeedingProfile(session, BABY_ID, TODAY);
  return getFoodVerdict(profile, getFood(profile.catalog, foodId)).level;
}
