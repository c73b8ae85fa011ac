import type { AllergenId } from '@/lib/types';
import { rotateItems, sortByKeys } from '@/utils/collections';
import { isReofferDue } from '@/domain/allergens/allergenTimeline';
import { getEpochDay } from '@/utils/dates';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import { isAllergenNotStarted, type FeedingProfile } from '@/domain/foods/feedingProfile';
import type { RecipeListing } from './recipeListing';
import { listStyleTextures } from '@/domain/foods/textures';
import { isRecommendable, type Verdict } from '@/domain/foods/verdict';

const RECOMMENDATION_COUNT = 3;
const SHORT_PREP_MINUTES = 15;

const WEIGHTS = {
  stageDistance: -3,
  feedingStyle: 4,
  shortPrep: 2,
  likedFood: 1,
  dueAllergen: 3,
  /** New allergens come through the timeline, one at a time. */
  newAllergen: -8,
};

/**
 * Returns the recipes best first, and those with a caution last. Among equals, unlocked recipes
 * come first, and the order rotates daily.
 */
export function rankRecipes(profile: FeedingProfile, listings: RecipeListing[]): RecipeListing[] {
  const dueAllergenIds = profile.allergenStatuses
    .filter((status) => isReofferDue(profile, status))
    .map((status) => status.allergenId);
  const offset = getEpochDay(profile.today) * RECOMMENDATION_COUNT;
  return sortByKeys(rotateItems(listings, offset), (listing) => [
    Number(!isRecommendable(listing.verdict)),
    -scoreRecipe(profile, listing, dueAllergenIds),
    Number(listing.isLocked),
  ]);
}

/** Returns the recipes that the baby can have, best first, and the locked ones last. */
export function listSuitableRecipes(
  profile: FeedingProfile,
  listings: RecipeListing[],
): RecipeListing[] {
  const candidates = listings.filter(({ verdict }) => isRecommendable(verdict));
  return sortByKeys(rankRecipes(profile, candidates), ({ isLocked }) => [Number(isLocked)]);
}

/** Returns the Dashboard's cards. */
export function recommendRecipes(
  profile: FeedingProfile,
  listings: RecipeListing[],
): RecipeListing[] {
  return listSuitableRecipes(profile, listings).slice(0, RECOMMENDATION_COUNT);
}

/** Counts the allergens that are not started, and the new species of those that are. */
function countNewAllergens(profile: FeedingProfile, { reasons }: Verdict): number {
  return reasons
    .filter((reason) => reason.type === 'first_allergen')
    .filter(
      ({ allergenId, species }) => species !== null || isAllergenNotStarted(profile, allergenId),
    ).length;
}

function scoreRecipe(
  profile: FeedingProfile,
  { recipe, allergenIds, verdict }: RecipeListing,
  dueAllergenIds: AllergenId[],
): number {
  const { feedingStyle, foodSource } = profile.baby;
  const fitsStyle = recipe.textures.some((texture) =>
    listStyleTextures(feedingStyle).includes(texture),
  );
  const fitsShortPrep = foodSource === 'storebought' && recipe.prepMinutes <= SHORT_PREP_MINUTES;
  const hasLikedFood = recipe.foodIds.some((foodId) => isFoodLiked(profile, foodId));
  const hasDueAllergen = allergenIds.some((allergenId) => dueAllergenIds.includes(allergenId));
  return (
    WEIGHTS.stageDistance * Math.abs(profile.age.stage - recipe.stage) +
    WEIGHTS.feedingStyle * Number(fitsStyle) +
    WEIGHTS.shortPrep * Number(fitsShortPrep) +
    WEIGHTS.likedFood * Number(hasLikedFood) +
    WEIGHTS.dueAllergen * Number(hasDueAllergen) +
    WEIGHTS.newAllergen * countNewAllergens(profile, verdict)
  );
}
