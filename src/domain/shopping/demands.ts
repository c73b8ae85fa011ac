import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { listNestedIngredients } from '@/domain/foods/dishIngredients';
import { toBaseAmount, type Measure } from '@/domain/measures/amounts';
import { countBatchServings } from '@/domain/planning/batchServings';
import type { CheckedMeal } from '@/domain/planning/mealProblems';
import type { PlanContext } from '@/domain/planning/planContext';
import { getBatchKey, listSingleFoodIds } from '@/domain/planning/plannedMeals';
import { isContentLocked } from '@/domain/subscription/premium';
import type { Ingredient, PlannedMeal } from '@/lib/types';
import { groupBy, type NonEmptyArray } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { getFoodProduct, getIngredientProduct, getUnlinkedProduct, type Product } from './products';
import { getPurchaseAmount, UNKNOWN_AMOUNT } from './purchaseAmounts';

/** One batch, or the single foods and sides of one meal. */
type DemandSource = {
  /** The day on which the food is cooked or served. */
  date: IsoDate;
  /** The first meal of a batch. */
  meal: PlannedMeal;
  /** Null for a single food or a side. */
  dishTitle: string | null;
  /** How many servings of a recipe to make. */
  servings: number | null;
  /** It is cooked or eaten already. */
  isUsed: boolean;
  /** All of its meals should be replaced. */
  isAffected: boolean;
};

/** How much of a product one source takes. */
export type Demand = DemandSource & { product: Product; amount: Measure };

export function listDemands(context: PlanContext, meals: CheckedMeal[]): Demand[] {
  const cookedMeals = meals.filter(({ meal }) => meal.cookingDate !== null);
  const batches = [...groupBy(cookedMeals, ({ meal }) => getBatchKey(meal)).values()];
  return [
    ...batches.flatMap((batch) => listBatchDemands(context, batch, meals)),
    ...meals.flatMap((meal) => listPortionDemands(context, meal)),
  ].filter(({ product }) => !product.food?.isStapleDrink);
}

function listPortionDemands(
  { catalog, today }: PlanContext,
  { meal, problem, loggedMeal }: CheckedMeal,
): Demand[] {
  return listSingleFoodIds(meal).map((foodId) => {
    const food = getFood(catalog, foodId);
    return {
      date: meal.date,
      meal,
      dishTitle: null,
      servings: null,
      isUsed: meal.date < today || loggedMeal !== null,
      isAffected: problem !== null,
      product: getFoodProduct(food),
      amount: food.portion ? toBaseAmount(food.portion) : UNKNOWN_AMOUNT,
    };
  });
}

function listBatchDemands(
  context: PlanContext,
  batch: NonEmptyArray<CheckedMeal>,
  allMeals: CheckedMeal[],
): Demand[] {
  const { catalog, today, isPremium } = context;
  const [{ meal, recipe }] = batch;
  const date = meal.cookingDate ?? meal.date;
  const source = {
    date,
    meal,
    isUsed: date < today || batch.some(({ loggedMeal }) => loggedMeal !== null),
    isAffected: batch.every(({ problem }) => problem !== null),
  };

  if (meal.dishId !== null) {
    const dish = getFood(catalog, meal.dishId);
    const dishTitle = dish.custom?.record.isProduct ? null : dish.name;
    const dishFields = { dishTitle, servings: null, amount: UNKNOWN_AMOUNT };
    return listDishProducts(catalog, dish).map((product) => ({
      ...source,
      ...dishFields,
      product,
    }));
  }
  if (!recipe?.ingredients || isContentLocked(recipe, isPremium)) return [];

  const servings = countBatchServings(context, allMeals, meal, recipe);
  return recipe.ingredients.flatMap((ingredient) => {
    if (ingredient.foodId === null) return [];
    const product = getIngredientProduct(getFood(catalog, ingredient.foodId), ingredient.name);
    const amount = getPurchaseAmount(
      scaleIngredient(ingredient, servings / recipe.baseServings),
      product,
    );
    return { ...source, dishTitle: recipe.title, servings, product, amount };
  });
}

/** Part of a recipe still takes a whole onion, since the rest may not keep until another day. */
function scaleIngredient(ingredient: Ingredient, factor: number): Ingredient {
  const minQuantity = ingredient.unit === '' ? Math.min(1, ingredient.qty) : 0;
  return { ...ingredient, qty: Math.max(minQuantity, ingredient.qty * factor) };
}

/** A family's food that is ready-made, or has no listed ingredients, is itself the product. */
function listDishProducts(catalog: Catalog, dish: FoodSummary): Product[] {
  if (dish.custom?.record.isProduct) return [getFoodProduct(dish)];
  const products = listNestedIngredients(catalog, dish)
    .filter(({ role }) => role === 'main' || role === 'unknown')
    .map(({ foodId, name }) =>
      foodId === null ? getUnlinkedProduct(name) : getFoodProduct(getFood(catalog, foodId)),
    )
    .filter(({ food }) => !food?.custom?.record.ingredients.length);
  return products.length > 0 ? products : [getFoodProduct(dish)];
}
