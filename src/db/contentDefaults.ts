import type { Food, Serving } from '@/lib/types';

const ADDED_FOOD_FIELDS = {
  isLowInAllergenProtein: false,
  isSpecies: false,
  sourceFoodIds: [],
  isSeasoning: false,
  isStapleDrink: false,
} satisfies Partial<Food>;

const ADDED_SERVING_FIELDS = { foodIds: [] } satisfies Partial<Serving>;

function addServingDefaults(servings: Serving[]): Serving[] {
  return servings.map((serving) => ({ ...ADDED_SERVING_FIELDS, ...serving }));
}

/** A food that release 1.0 cached lacks the fields added since, until it is downloaded again. */
export function addFoodDefaults({ servingByStage, ...food }: Food): Food {
  return {
    ...ADDED_FOOD_FIELDS,
    ...food,
    servingByStage: {
      1: addServingDefaults(servingByStage[1]),
      2: addServingDefaults(servingByStage[2]),
      3: addServingDefaults(servingByStage[3]),
      4: addServingDefaults(servingByStage[4]),
    },
  };
}
