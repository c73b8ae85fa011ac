import { getStageServings } from '@/domain/foods/servings';
import { readFoodValues } from '@/domain/logging/recordedValues';
import type { Food, Serving } from '@/lib/types';
import type { PlanBaby } from './planContext';
import { fitsTexture, isPlannable } from './suitability';

/** Returns a way to serve a To Retry food by itself that differs from its last offer. */
export function findRetryServing({ profile, retryLogs }: PlanBaby, food: Food): Serving | null {
  const log = retryLogs.get(food.id);
  if (!log) return null;
  const wasInDish = log.recipeId !== null || log.dishId !== null;
  const serving = getStageServings(profile, food, profile.age.stage).servings.find(
    ({ texture, verdict }) =>
      (wasInDish || texture !== readFoodValues(log).form) &&
      fitsTexture(profile, texture) &&
      isPlannable(verdict),
  );
  return serving ?? null;
}
