import type { FeedingStyle, Food, Serving, Stage } from '@/lib/types';
import { SOLIDS_START_MONTHS, STAGE_MONTHS } from '@/domain/babies/age';
import { sortByKeys } from '@/utils/collections';
import { getFood } from './catalog';
import { getProfileAtAge, type FeedingProfile } from './feedingProfile';
import { isSpoonTexture, isTextureSuggestible, listStyleTextures } from './textures';
import {
  getFoodVerdict,
  getVerdict,
  isRecommendable,
  listFirstTastes,
  type Verdict,
} from './verdict';

export type ServingAdvice = Serving & {
  /** For the other foods that the serving names. */
  verdict: Verdict;
};

export type StageServings = {
  servings: ServingAdvice[];
  /** The servings left out because they name a food that the baby cannot have. */
  hiddenCount: number;
};

/** A food's content as it applies to one baby. */
export type FoodGuide = Omit<Food, 'servingByStage'> & { stages: Record<Stage, StageServings> };

export function buildFoodGuide(profile: FeedingProfile, food: Food): FoodGuide {
  return {
    ...food,
    stages: {
      1: getGuideServings(profile, food, 1),
      2: getGuideServings(profile, food, 2),
      3: getGuideServings(profile, food, 3),
      4: getGuideServings(profile, food, 4),
    },
  };
}

/** If every idea of `stage` is hidden, the first stage's spoon foods still suit an older baby. */
function getGuideServings(profile: FeedingProfile, food: Food, stage: Stage): StageServings {
  const { servings, hiddenCount } = getStageServings(profile, food, stage);
  if (servings.length > 0 || hiddenCount === 0) return { servings, hiddenCount };

  const firstServings = getStageServings(profile, food, 1).servings;
  return { servings: firstServings.filter(({ texture }) => isSpoonTexture(texture)), hiddenCount };
}

/**
 * There are no servings while the baby could be in `stage` and still below the food's minimum age,
 * as with a hot dog at 13 months.
 */
export function getStageServings(profile: FeedingProfile, food: Food, stage: Stage): StageServings {
  const { age, catalog } = profile;
  const stageMonths = Math.max(age.feedingMonths, STAGE_MONTHS[stage].start);
  if (food.minAgeMonths > Math.max(stageMonths, SOLIDS_START_MONTHS)) {
    return { servings: [], hiddenCount: 0 };
  }

  // The named foods are judged at the age at which the baby can first have this serving.
  const feedingMonths = Math.max(stageMonths, food.minAgeMonths);
  const servingProfile = getProfileAtAge(profile, { ...age, feedingMonths });
  const candidates = food.servingByStage[stage]
    .filter(({ texture }) => stage !== age.stage || isTextureSuggestible(texture, age))
    .map((serving) => {
      const foods = serving.foodIds.map((foodId) => getFood(catalog, foodId));
      return { ...serving, verdict: getVerdict(servingProfile, { foods }) };
    });
  // A food that is a first taste itself must not be served with a second one.
  const isFirstTaste = listFirstTastes(getFoodVerdict(profile, food)).length > 0;
  const servings = candidates
    .filter(({ verdict }) => isRecommendable(verdict))
    .filter(
      ({ verdict }) =>
        !isFirstTaste ||
        listFirstTastes(verdict).every(({ allergenId }) => food.allergenIds.includes(allergenId)),
    );
  return { servings, hiddenCount: candidates.length - servings.length };
}

/** Those that fit `feedingStyle` come first. Among them finger food leads, since its cut matters most. */
export function sortServings(
  servings: ServingAdvice[],
  feedingStyle: FeedingStyle,
): ServingAdvice[] {
  return sortByKeys(servings, ({ texture }) => [
    Number(!listStyleTextures(feedingStyle).includes(texture)),
    Number(texture !== 'finger'),
  ]);
}
