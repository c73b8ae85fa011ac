import { matchesDiet } from '@/domain/foods/diets';
import type { AllergenId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { listUnlinkedAllergenIds, listUnlinkedNames } from '@/domain/foods/dishIngredients';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict, type Verdict } from '@/domain/foods/verdict';
import type { LabelFindings } from './labelCheck';
import type { LabelIngredient } from './labelIngredients';

export function getLabelVerdict(profile: FeedingProfile, findings: LabelFindings): Verdict {
  const { catalog, baby } = profile;
  const { ingredients, precautionaryIngredients, unknownWords } = findings;
  const possibleAllergenIds = [...ingredients, ...precautionaryIngredients].flatMap(
    (ingredient) => ingredient.possibleAllergenIds,
  );
  const diet = ingredients.find((ingredient) => !matchesDiet(ingredient, baby.diet))?.diet;
  const verdict = getVerdict(profile, {
    foods: listFoods(catalog, ingredients),
    allergenIds: listOtherAllergenIds(catalog, ingredients),
    precautionaryFoods: listFoods(catalog, precautionaryIngredients),
    precautionaryAllergenIds: [
      ...listOtherAllergenIds(catalog, precautionaryIngredients),
      ...possibleAllergenIds,
    ],
    otherIngredients: listUnlinkedNames([...ingredients, ...precautionaryIngredients]),
    unknownIngredients: unknownWords,
    limits: diet && { diet, minAgeMonths: 0, minAgeReason: null },
  });

  // No log can show that the baby has eaten an ingredient outside the library, such as elderberry.
  const hasUntrackedIngredient = ingredients.some(
    ({ foodId, allergenIds }) => foodId === null && allergenIds.length === 0,
  );
  return verdict.level === 'eats_already' && hasUntrackedIngredient
    ? { ...verdict, level: 'new' }
    : verdict;
}

function listFoods(catalog: Catalog, ingredients: LabelIngredient[]): FoodSummary[] {
  const foodIds = removeDuplicates(ingredients.flatMap(({ foodId }) => foodId ?? []));
  return foodIds.map((foodId) => getFood(catalog, foodId));
}

/** Returns the allergens of `ingredients` that their library foods do not account for. */
function listOtherAllergenIds(catalog: Catalog, ingredients: LabelIngredient[]): AllergenId[] {
  return ingredients.flatMap((ingredient) => listUnlinkedAllergenIds(catalog, ingredient));
}
