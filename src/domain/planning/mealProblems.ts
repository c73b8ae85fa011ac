import { getFood, isSelectableFood } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict, isCaution, type Verdict } from '@/domain/foods/verdict';
import { createFoodItem } from '@/domain/logging/mealItems';
import type { Meal } from '@/domain/logging/meals';
import { getRecipeSubject } from '@/domain/recipes/recipeListing';
import { findPlannedVariant, type RecipeVariant } from '@/domain/recipes/recipeVariants';
import { isContentLocked } from '@/domain/subscription/premium';
import type { PlannedMeal } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import { findStepProblem, type StepProblem } from './allergenSteps';
import { findStorage } from './leftovers';
import { matchLoggedMeals } from './loggedMeals';
import { exceedsNewFoodLimit } from './newFoodLimit';
import { getPlanBaby, getProfileOn, type PlanContext } from './planContext';
import {
  formatSlotKey,
  getBatchKey,
  listSingleFoodIds,
  sortBySlot,
  type MealContent,
} from './plannedMeals';
import {
  fitsRecipeTexture,
  isFoodPlannable,
  isPlannable,
  listFittingServings,
} from './suitability';

/** Why a stored meal should be replaced. With `verdict`, the meal's verdict gives the reason. */
export type MealProblem =
  | 'verdict'
  | 'recipe_withdrawn'
  | 'recipe_locked'
  | 'recipe_changed'
  | 'dish_changed'
  | 'food_withdrawn'
  | 'texture'
  | 'leftover_not_cooked'
  | 'leftover_expired'
  | 'new_food_limit'
  | StepProblem;

export type CheckedMeal = {
  meal: PlannedMeal;
  /** The recipe with the planned substitutions. Null too if it was withdrawn or has lost one. */
  recipe: RecipeVariant | null;
  /** For the planned foods, and those that the recipe or dish has now. */
  verdict: Verdict;
  /** Null for a meal that is past or logged. */
  problem: MealProblem | null;
  loggedMeal: Meal | null;
};

/** Checks every baby's meals from `startDate` on against today's data, in the order of the days. */
export function checkPlan(context: PlanContext, startDate = context.today): CheckedMeal[] {
  const loggedMeals = matchLoggedMeals(context);
  const meals = sortBySlot(context.meals.filter((meal) => !meal.deleted && meal.date >= startDate));
  const days = groupBy(meals, ({ babyId, date }) => `${babyId}/${date}`);
  return [...days.values()].flatMap((dayMeals) => {
    const [{ babyId, date }] = dayMeals;
    const profile = getProfileOn(getPlanBaby(context, babyId).profile, date);
    return dayMeals.map((meal) =>
      checkMeal(context, profile, meal, loggedMeals.get(formatSlotKey(meal)) ?? null),
    );
  });
}

/** Checks one meal that is not logged. */
export function findMealProblem(context: PlanContext, meal: PlannedMeal): MealProblem | null {
  const profile = getProfileOn(getPlanBaby(context, meal.babyId).profile, meal.date);
  return checkMeal(context, profile, meal, null).problem;
}

/** `profile` has the baby's age on the meal's date. */
function checkMeal(
  context: PlanContext,
  profile: FeedingProfile,
  meal: PlannedMeal,
  loggedMeal: Meal | null,
): CheckedMeal {
  const { catalog, today } = context;
  const recipe = findMealRecipe(context, meal);
  const foodIds = removeDuplicates([...meal.foodIds, ...(recipe?.foodIds ?? [])]);
  const verdict = getVerdict(profile, {
    ...(recipe && getRecipeSubject(catalog, recipe)),
    foods: foodIds.map((foodId) => getFood(catalog, foodId)),
  });
  const checkedMeal = { meal, recipe, verdict, loggedMeal, problem: null };
  if (loggedMeal || meal.date < today) return checkedMeal;
  return { ...checkedMeal, problem: findProblem(context, profile, checkedMeal) };
}

export function findMealRecipe(
  { catalog, recipesById }: PlanContext,
  { recipeId, substitutions }: MealContent,
): RecipeVariant | null {
  const recipe = recipeId === null ? undefined : recipesById.get(recipeId);
  return recipe ? findPlannedVariant(catalog, recipe, substitutions) : null;
}

function findProblem(
  context: PlanContext,
  profile: FeedingProfile,
  checkedMeal: CheckedMeal,
): MealProblem | null {
  const { meal, verdict } = checkedMeal;
  if (isCaution(verdict.level)) return 'verdict';
  const problem = findContentProblem(context, checkedMeal) ?? findLeftoverProblem(context, meal);
  if (problem) return problem;
  if (meal.allergenStep) return findStepProblem(context, profile, meal, meal.allergenStep);
  // A parent may choose a first taste or another texture.
  if (!meal.isChosen && !isPlannable(verdict)) return 'verdict';
  if (!meal.isChosen && !fitsMealTexture(context, profile, checkedMeal)) return 'texture';
  return exceedsNewFoodLimit(context, meal) ? 'new_food_limit' : null;
}

function findContentProblem(
  { catalog, recipesById, isPremium }: PlanContext,
  { meal, recipe }: CheckedMeal,
): MealProblem | null {
  if (meal.recipeId !== null) {
    const writtenRecipe = recipesById.get(meal.recipeId);
    if (!writtenRecipe) return 'recipe_withdrawn';
    if (isContentLocked(writtenRecipe, isPremium)) return 'recipe_locked';
    if (!recipe || !hasIngredients(meal, recipe.foodIds)) return 'recipe_changed';
  }
  if (meal.dishId !== null && !hasIngredients(meal, createFoodItem(catalog, meal.dishId).foodIds)) {
    return 'dish_changed';
  }
  const isListed = meal.foodIds.every((foodId) => isSelectableFood(getFood(catalog, foodId)));
  return isListed ? null : 'food_withdrawn';
}

function hasIngredients({ foodIds, sideFoodIds }: PlannedMeal, ingredientIds: string[]): boolean {
  return (
    ingredientIds.every((id) => foodIds.includes(id)) &&
    foodIds.every((id) => ingredientIds.includes(id) || sideFoodIds.includes(id))
  );
}

export function findLeftoverProblem(context: PlanContext, meal: PlannedMeal): MealProblem | null {
  if (meal.storage === 'none') return null;
  const batchKey = getBatchKey(meal);
  const isCooked = context.meals.some(
    (other) => !other.deleted && other.date === meal.cookingDate && getBatchKey(other) === batchKey,
  );
  if (!isCooked) return 'leftover_not_cooked';
  const storage = findStorage(context, meal, meal.date);
  return storage === meal.storage || storage === 'refrigerator' ? null : 'leftover_expired';
}

function fitsMealTexture(
  { foodsById }: PlanContext,
  profile: FeedingProfile,
  { meal, recipe }: CheckedMeal,
): boolean {
  if (recipe && !fitsRecipeTexture(profile, recipe)) return false;
  return listSingleFoodIds(meal)
    .flatMap((foodId) => foodsById.get(foodId) ?? [])
    .every(
      (food) => listFittingServings(profile, food, (id) => isFoodPlannable(profile, id)).length > 0,
    );
}
