import type { FoodInput, RecipeInput } from './schemas.js';
import { STAGE_AGE_RANGES } from './stages.js';
import { allergenIdSchema, dietSchema, type AllergenId, type Diet } from './vocabulary.js';

const WORDS_PER_MINUTE = 200;

export interface RecipeComputedFields {
  foodIds: string[];
  allergenIds: AllergenId[];
  diet: Diet;
  minAgeMonths: number;
}

type IngredientFood = Pick<FoodInput, 'allergenIds' | 'diet' | 'minAgeMonths'>;

export interface RecipeOutline {
  stage: RecipeInput['stage'];
  ingredients: { foodId: string | null }[];
}

export function listFoodIds(recipe: Pick<RecipeOutline, 'ingredients'>): string[] {
  return [...new Set(recipe.ingredients.flatMap(({ foodId }) => foodId ?? []))];
}

/** For each replaced food, the first of `substitutions` applies. */
export function replaceIngredients<Row extends { foodId: string | null }>(
  ingredients: Row[],
  substitutions: (NoInfer<Row> & { replacedFoodId: string })[],
): Row[] {
  return ingredients.map(
    (row) => substitutions.find(({ replacedFoodId }) => replacedFoodId === row.foodId) ?? row,
  );
}

/** Throws on a linked food that `foodsById` lacks, since skipping it would drop its allergens. */
export function computeRecipeFields(
  recipe: RecipeOutline,
  foodsById: ReadonlyMap<string, IngredientFood>,
): RecipeComputedFields {
  const foodIds = listFoodIds(recipe);
  const foods = foodIds.map((foodId) => {
    const food = foodsById.get(foodId);
    if (!food) throw new Error(`foodId must refer to a stored food, received "${foodId}"`);
    return food;
  });
  return {
    foodIds,
    allergenIds: allergenIdSchema.options.filter((allergenId) =>
      foods.some((food) => food.allergenIds.includes(allergenId)),
    ),
    diet:
      dietSchema.options.findLast((diet) => foods.some((food) => food.diet === diet)) ?? 'vegan',
    minAgeMonths: Math.max(
      STAGE_AGE_RANGES[recipe.stage].firstMonth,
      ...foods.map((food) => food.minAgeMonths),
    ),
  };
}

export function computeReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}
