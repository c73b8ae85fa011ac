import { FOOD_DEFAULTS } from '@/domain/foods/catalog';
import type { Allergen, Article, Food, Ingredient, Recipe, Serving } from '@/lib/types';

const ADDED_SERVING_FIELDS = { foodIds: [] } satisfies Partial<Serving>;

const ADDED_RECIPE_FIELDS = {
  mealTypes: [],
  needsCooking: true,
  substitutions: [],
  refrigeratorDays: 0,
} satisfies Partial<Recipe>;

const ADDED_INGREDIENT_FIELDS = { gramsPerCup: null } satisfies Partial<Ingredient>;

const ADDED_ALLERGEN_FIELDS = { stepFoodIds: [], stepAmounts: '¼ tsp' } satisfies Partial<Allergen>;

const ADDED_ARTICLE_FIELDS = { foodIds: [], recipeIds: [] } satisfies Partial<Article>;

function addServingDefaults(servings: Serving[]): Serving[] {
  return servings.map((serving) => ({ ...ADDED_SERVING_FIELDS, ...serving }));
}

/** A food that an earlier release cached lacks the fields added since, until it is downloaded again. */
export function addFoodDefaults({ servingByStage, ...food }: Food): Food {
  return {
    ...FOOD_DEFAULTS,
    ...food,
    servingByStage: {
      1: addServingDefaults(servingByStage[1]),
      2: addServingDefaults(servingByStage[2]),
      3: addServingDefaults(servingByStage[3]),
      4: addServingDefaults(servingByStage[4]),
    },
  };
}

export function addRecipeDefaults({ ingredients, ...recipe }: Recipe): Recipe {
  return {
    ...ADDED_RECIPE_FIELDS,
    ...recipe,
    ingredients:
      ingredients?.map((ingredient) => ({ ...ADDED_INGREDIENT_FIELDS, ...ingredient })) ?? null,
  };
}

export function addArticleDefaults(article: Article): Article {
  return { ...ADDED_ARTICLE_FIELDS, ...article };
}

export function addAllergenDefaults(allergen: Allergen): Allergen {
  return { ...ADDED_ALLERGEN_FIELDS, ...allergen };
}
