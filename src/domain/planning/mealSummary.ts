import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { RecipeVariant } from '@/domain/recipes/recipeVariants';
import type { IsoDate } from '@/utils/dates';
import { formatMinutes } from '@/utils/formatMinutes';
import { getAllergenLabel } from '@/utils/labels';
import { capitalizeText } from '@/utils/text';
import { findMealRecipe } from './mealProblems';
import {
  formatDishTitle,
  formatPlateTitle,
  formatServedName,
  isBaseFood,
  type TitleSource,
} from './mealTitle';
import { listNewFoodIds } from './newFoodLimit';
import { getPlanBaby, getProfileOn, type PlanContext } from './planContext';
import { listSingleFoodIds, type MealContent } from './plannedMeals';
import { findRetryServing } from './retries';

export type MealTag = {
  type: 'allergen_step' | 'retry' | 'new';
  foodId: string;
  /** "Fish, day 2", "Peas, to retry" or "Mango, new". */
  label: string;
  /** The step's amount, or another way to serve a To Retry food. */
  advice: string | null;
};

export type MealSummary = {
  /** "Banana with peanut butter". */
  title: string;
  /** The title without the sides. */
  mainTitle: string;
  /** The foods that `mainTitle` stands for. */
  mainFoods: FoodSummary[];
  recipe: RecipeVariant | null;
  /** The food or family's dish to picture where there is no recipe. */
  leadFood: FoodSummary | null;
  /** "No cooking", "15 min" or "From the fridge". */
  preparation: string | null;
  /** The most important first. */
  tags: MealTag[];
};

type DatedContent = MealContent & { babyId: string; date: IsoDate };

/** Describes a stored meal, or an alternative for a slot. */
export function summarizeMeal(context: PlanContext, meal: DatedContent): MealSummary {
  const recipe = findMealRecipe(context, meal);
  const foods = meal.foodIds.map((foodId) => getFood(context.catalog, foodId));
  const dish = foods.find(({ id }) => id === meal.dishId);
  const dishTitle = recipe?.title ?? dish?.name;
  const ownFoods = foods.filter(({ id }) => !meal.sideFoodIds.includes(id));
  const baseFoods = ownFoods.filter(isBaseFood);
  const mainFoods = dishTitle || baseFoods.length === 0 ? ownFoods : baseFoods;
  const sides = foods.filter((food) => !ownFoods.includes(food));
  const profile = getProfileOn(getPlanBaby(context, meal.babyId).profile, meal.date);
  const source = { meal, profile, foodsById: context.foodsById };
  return {
    title: dishTitle ? formatDishTitle(source, dishTitle, sides) : formatPlateTitle(source, foods),
    mainTitle: dishTitle ?? formatPlateTitle(source, mainFoods),
    mainFoods,
    recipe,
    leadFood: dish ?? mainFoods[0] ?? null,
    preparation: formatPreparation(meal, recipe, foods),
    tags: listTags(context, meal, foods, source),
  };
}

function formatPreparation(
  { storage }: MealContent,
  recipe: RecipeVariant | null,
  foods: FoodSummary[],
): string | null {
  if (storage !== 'none') return storage === 'freezer' ? 'From the freezer' : 'From the fridge';
  if (recipe) return formatMinutes(recipe.prepMinutes);
  return foods.some(({ needsCooking }) => needsCooking) ? null : 'No cooking';
}

function listTags(
  context: PlanContext,
  meal: DatedContent,
  foods: FoodSummary[],
  source: TitleSource,
): MealTag[] {
  const baby = getPlanBaby(context, meal.babyId);
  if (meal.allergenStep) {
    const { allergenId, foodId, dayNumber, amount } = meal.allergenStep;
    const food = getFood(context.catalog, foodId);
    const isNewSpecies = food.isSpecies && dayNumber === 1;
    const name = isNewSpecies ? capitalizeText(formatFoodName(food)) : getAllergenLabel(allergenId);
    const advice = `${capitalizeText(formatServedName(source, food))}: about ${amount}, mixed well into the familiar food. Offer it at home, and watch for 2 hours.`;
    return [{ type: 'allergen_step', foodId, label: `${name}, day ${dayNumber}`, advice }];
  }

  function createTag(type: 'retry' | 'new', food: FoodSummary): MealTag {
    const isServedAlone = listSingleFoodIds(meal).includes(food.id);
    const libraryFood = isServedAlone ? context.foodsById.get(food.id) : undefined;
    const label = `${capitalizeText(formatFoodName(food))}, ${type === 'new' ? 'new' : 'to retry'}`;
    const advice = (libraryFood && findRetryServing(baby, libraryFood)?.text) ?? null;
    return { type, foodId: food.id, label, advice };
  }

  const newIds = listNewFoodIds(context, meal);
  const retryFoods = foods.filter(({ id }) => baby.retryLogs.has(id));
  const newFoods = foods.filter((food) => newIds.includes(food.id) && !retryFoods.includes(food));
  return [
    ...retryFoods.map((food) => createTag('retry', food)),
    ...newFoods.map((food) => createTag('new', food)),
  ];
}
