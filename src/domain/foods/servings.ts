import type { Food, Serving, Stage } from '@/lib/types';
import { SOLIDS_START_MONTHS, STAGE_MONTHS, type BabyAge } from '@/domain/babies/age';
import { isTextureSuggestible } from './textures';

/**
 * Returns the servings to show for `stage`. The list is empty while the baby could be in that stage
 * and still below the food's minimum age, as with a hot dog at 13 months.
 */
export function listServings(food: Food, stage: Stage, age: BabyAge): Serving[] {
  const earliestMonths = Math.max(
    age.feedingMonths,
    STAGE_MONTHS[stage].start,
    SOLIDS_START_MONTHS,
  );
  if (food.minAgeMonths > earliestMonths) return [];

  const servings = food.servingByStage[stage];
  if (stage !== age.stage) return servings;
  return servings.filter(({ texture }) => isTextureSuggestible(texture, age));
}
