import { getDishShapeFields } from '@shared/dishes/dishShapes';
import { RECORD_TYPES, type RecordChanges } from '@/db/recordTypes';
import { upsertRecordData } from '@/db/recordWrites';
import type { Allergen, Recipe } from '@/lib/types';
import { selectPlanContext } from '@/services/planContextService';
import { indexBy } from '@/utils/collections';
import { NOW } from '@tests/support/factories';
import { createTestSession } from '@tests/support/testSession';
import { STARTER_FOODS } from '../../scripts/starterContent';
import { starterAllergens } from '../../server/content/allergens';
import { starterRecipes } from '../../server/content/recipes';
import { computeRecipeFields } from '../../server/src/content/computedFields';

export const STARTER_FOODS_BY_ID = indexBy(STARTER_FOODS, ({ id }) => id);

/** As a premium account receives them. */
export const STARTER_RECIPES: Recipe[] = starterRecipes.map((recipe) => ({
  ...recipe,
  ...getDishShapeFields(recipe.dishShape),
  ...computeRecipeFields(recipe, STARTER_FOODS_BY_ID),
  reviewedAt: null,
}));

export const STARTER_RECIPES_BY_ID = indexBy(STARTER_RECIPES, ({ id }) => id);

export const STARTER_ALLERGENS: Allergen[] = starterAllergens.map((allergen) => ({
  ...allergen,
  reviewedAt: null,
}));

/** Returns the plan context of a household with `records` and the starter library, on TODAY. */
export async function loadStarterPlanContext(records: RecordChanges, isPremium = false) {
  const { database } = await createTestSession();
  for (const type of RECORD_TYPES) await upsertRecordData(database, type, records[type] ?? []);
  const library = {
    foodsById: STARTER_FOODS_BY_ID,
    recipesById: STARTER_RECIPES_BY_ID,
    allergens: STARTER_ALLERGENS,
    isPremium,
    favoriteRecipeIds: [],
  };
  return selectPlanContext(database, library, NOW);
}
