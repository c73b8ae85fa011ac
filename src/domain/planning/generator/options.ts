import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import type { Food, FoodGroup, MealOccasion, Recipe, Serving, Substitution } from '@/lib/types';
import { isNewFood } from '../allergenSteps';
import { getComposition, isSubstantial, type Composition } from '../composition';
import { createDishContent, createRecipeContent } from '../dishContent';
import { getMealComposition } from '../mealComposition';
import type { PlanBaby, PlanContext } from '../planContext';
import type { MealContent } from '../plannedMeals';
import { scoreFamilyDish, scoreRecipe, scoreSingleFood } from './baseScores';
import { getMealRole } from './pairings';

export const FAMILY_DISH_MINUTES = 30;

export type OptionSource = {
  context: PlanContext;
  baby: PlanBaby;
  seed: number;
  /** The part of the library to choose from, from 0 to 1. */
  recipeFraction: number;
  pastRecipeIds: Set<string>;
  /** The foods that the shopping list had before this change. */
  listedFoodIds: Set<string>;
};

/** Something that the baby can be offered. */
export type Option = {
  /** The id of the food, recipe or family's dish. */
  id: string;
  composition: Composition;
  /** The foods that the baby has never eaten, seasonings included. */
  newFoods: FoodSummary[];
  /** Its To Retry foods. */
  retryIds: string[];
  mealTypes: MealOccasion[];
  /** The part of the score that does not depend on the rest of the week. */
  baseScore: number;
};

export type FoodOption = Option & {
  food: Food;
  role: FoodGroup;
  /** The other foods that its simplest serving needs, such as the potato that binds minced beef. */
  companionIds: string[];
  /** Every serving is a coating on another food, which is what the baby holds. */
  isCoating: boolean;
};

/** A recipe's variant, or a family's dish. */
export type DishOption = Option & {
  /** As if it were cooked today. */
  content: MealContent;
  /** The foods that characterize it, which should vary from meal to meal. */
  featuredIds: string[];
  prepMinutes: number;
  keepsOvernight: boolean;
  isFreezable: boolean;
  isForFamily: boolean;
};

export function createFoodOption(
  source: OptionSource,
  food: Food,
  servings: Serving[],
  isShared: boolean,
): FoodOption {
  const foodIdsByServing = servings.map(({ foodIds }) =>
    foodIds.filter((id) => isSubstantial(getFood(source.context.catalog, id))),
  );
  const companionIds = foodIdsByServing.reduce((fewest, ids) =>
    ids.length < fewest.length ? ids : fewest,
  );
  const { newFoods, retryIds } = classifyFoods(source, [food]);
  return {
    composition: getComposition([food]),
    newFoods,
    retryIds,
    id: food.id,
    food,
    role: getMealRole(food),
    companionIds,
    isCoating: servings.every(({ cut }) => cut === 'coated_spear'),
    mealTypes: food.mealTypes,
    baseScore: scoreSingleFood(source, food, companionIds, isShared),
  };
}

export function createRecipeOption(
  source: OptionSource,
  recipe: Recipe,
  substitutions: Substitution[],
  isShared: boolean,
): DishOption {
  const content = createRecipeContent(recipe, substitutions, source.context.today);
  const composition = getMealComposition(source.context, content);
  const { foods } = composition;
  const { newFoods, retryIds } = classifyFoods(source, foods);
  return {
    id: recipe.id,
    content,
    composition,
    newFoods,
    retryIds,
    mealTypes: recipe.mealTypes,
    baseScore: scoreRecipe(source, recipe, foods, isShared),
    featuredIds: recipe.featuredFoodIds,
    prepMinutes: recipe.prepMinutes,
    keepsOvernight: recipe.refrigeratorDays > 0,
    isFreezable: recipe.isFreezable,
    isForFamily: recipe.audience === 'family',
  };
}

export function createFamilyDishOption(
  source: OptionSource,
  { id }: FoodSummary,
  isShared: boolean,
): DishOption {
  const { catalog, today } = source.context;
  const content = createDishContent(catalog, id, today);
  const composition = getMealComposition(source.context, content);
  const { foods } = composition;
  const isMainCourse = foods.some(
    ({ mealTypes }) => mealTypes.includes('dinner') && !mealTypes.includes('breakfast'),
  );
  const { newFoods, retryIds } = classifyFoods(source, foods);
  return {
    id,
    content,
    composition,
    newFoods,
    retryIds,
    mealTypes: isMainCourse ? ['lunch', 'dinner'] : ['breakfast', 'snack'],
    baseScore: scoreFamilyDish(source, id, foods, isShared),
    featuredIds: foods.filter(({ group }) => group === 'protein').map((food) => food.id),
    prepMinutes: FAMILY_DISH_MINUTES,
    keepsOvernight: true,
    isFreezable: false,
    isForFamily: true,
  };
}

function classifyFoods(
  { baby }: OptionSource,
  foods: FoodSummary[],
): Pick<Option, 'newFoods' | 'retryIds'> {
  return {
    newFoods: foods.filter((food) => isNewFood(baby.profile, food)),
    retryIds: foods
      .filter((food) => baby.retryLogs.has(food.id) && isSubstantial(food))
      .map(({ id }) => id),
  };
}
