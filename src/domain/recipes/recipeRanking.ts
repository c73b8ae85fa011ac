import type { AllergenId } from '@/lib/types';
import { rotateItems, sortByKeys } from '@/utils/collections';
import { hasPeanutRisk } from '@/domain/allergens/allergenActions';
import { isReofferDue } from '@/domain/allergens/allergenTimeline';
import { matchesDiet } from '@/domain/foods/catalog';
import { getEpochDay } from '@/utils/dates';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import type { RecipeListing } from './recipeListing';
import { STYLE_TEXTURES } from '@/domain/foods/textures';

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
 * Returns the recipes best first, and those with a warning last. Among equals, unlocked recipes
 * come first, and the order rotates daily.
 */
export function rankRecipes(profile: FeedingProfile, listings: RecipeListing[]): RecipeListing[] {
  const dueAllergenIds = profile.allergenStatuses
    .filter((status) => isReofferDue(profile, status))
    .map((status) => status.allergenId);
  const offset = getEpochDay(profile.today) * RECOMMENDATION_COUNT;
  return sortByKeys(rotateItems(listings, offset), (listing) => [
    Number(listing.warnings.length > 0),
    -scoreRecipe(profile, listing, dueAllergenIds),
    Number(listing.isLocked),
  ]);
}

/** Returns the Dashboard's cards. A locked recipe appears only when too few others qualify. */
export function recommendRecipes(
  profile: FeedingProfile,
  listings: RecipeListing[],
): RecipeListing[] {
  const candidates = listings.filter((listing) => isRecommendable(profile, listing));
  const ranked = sortByKeys(rankRecipes(profile, candidates), ({ isLocked }) => [Number(isLocked)]);
  return ranked.slice(0, RECOMMENDATION_COUNT);
}

function isRecommendable(profile: FeedingProfile, listing: RecipeListing): boolean {
  return (
    listing.warnings.length === 0 &&
    matchesDiet(listing.recipe, profile.baby.diet) &&
    !listing.newAllergenIds.some((allergenId) => hasPeanutRisk(profile, allergenId))
  );
}

function scoreRecipe(
  profile: FeedingProfile,
  { recipe, allergenIds, newAllergenIds }: RecipeListing,
  dueAllergenIds: AllergenId[],
): number {
  const { feedingStyle, foodSource } = profile.baby;
  const fitsStyle = recipe.textures.some((texture) =>
    STYLE_TEXTURES[feedingStyle].includes(texture),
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
    WEIGHTS.newAllergen * newAllergenIds.length
  );
}
