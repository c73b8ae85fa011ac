import { getFood } from '@/domain/foods/catalog';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import { getVerdict, type Verdict } from '@/domain/foods/verdict';
import { VERDICT_LEVELS } from '@/domain/foods/verdictReasons';
import { createFoodItem } from '@/domain/logging/mealItems';
import { getRecipeSubject } from '@/domain/recipes/recipeListing';
import { getVariantForBabies } from '@/domain/recipes/recipeVariants';
import { isContentLocked } from '@/domain/subscription/premium';
import type { Recipe } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { PRODUCE_GROUPS } from './composition';
import { createDishContent, createRecipeContent } from './dishContent';
import { findMealRecipe } from './mealProblems';
import { summarizeMeal, type MealSummary } from './mealSummary';
import { getPlanBaby, getProfileOn, type PlanContext } from './planContext';
import {
  createFoodsContent,
  MEAL_TYPES_BY_SLOT,
  type MealContent,
  type SlotKey,
} from './plannedMeals';
import { findSlotMeal, listSlotKeys, type SlotTarget } from './slotRecords';
import { isFoodPlannable } from './suitability';

const SIDE_CHOICE_COUNT = 10;

/** An alternative or a search result, as it applies to the baby with the strictest verdict. */
export type MealChoice = {
  key: SlotKey;
  content: MealContent;
  summary: MealSummary;
  verdict: Verdict;
  isLocked: boolean;
};

export function listMealChoices(
  context: PlanContext,
  target: SlotTarget,
  contents: MealContent[],
): MealChoice[] {
  return contents.flatMap((content) => {
    const verdicts = listSlotKeys(target).map((key) => ({
      key,
      verdict: getContentVerdict(context, key, content),
    }));
    const [strictest] = sortByKeys(verdicts, ({ verdict }) => [
      VERDICT_LEVELS.indexOf(verdict.level),
    ]);
    if (!strictest) return [];
    const summary = summarizeMeal(context, { ...content, ...strictest.key });
    return { ...strictest, content, summary, isLocked: isMealLocked(context, content) };
  });
}

/** Returns liked foods that the meal lacks and that suit its time of day, fruit and vegetables first. */
export function listSideChoices(
  context: PlanContext,
  babyId: string,
  target: SlotTarget,
): MealChoice[] {
  const { profile } = getPlanBaby(context, babyId);
  const meal = findSlotMeal(context, { ...target, babyId });
  const foods = profile.recordedFoods
    .filter(({ mealTypes }) => mealTypes.includes(MEAL_TYPES_BY_SLOT[target.slot]))
    .filter(({ id }) => isFoodLiked(profile, id) && !meal?.foodIds.includes(id))
    .filter(({ id }) => isFoodPlannable(profile, id));
  const contents = sortByKeys(foods, ({ group }) => [Number(!PRODUCE_GROUPS.includes(group))])
    .slice(0, SIDE_CHOICE_COUNT)
    .map(({ id }) => createFoodsContent([id]));
  return listMealChoices(context, target, contents);
}

/** Judges `content` at the age that the baby has on the date of `key`. */
export function getContentVerdict(
  context: PlanContext,
  { babyId, date }: SlotKey,
  content: MealContent,
): Verdict {
  const recipe = findMealRecipe(context, content);
  return getVerdict(getProfileOn(getPlanBaby(context, babyId).profile, date), {
    ...(recipe && getRecipeSubject(context.catalog, recipe)),
    foods: content.foodIds.map((foodId) => getFood(context.catalog, foodId)),
  });
}

export function isMealLocked(
  { recipesById, isPremium }: PlanContext,
  { recipeId }: MealContent,
): boolean {
  const recipe = recipeId === null ? undefined : recipesById.get(recipeId);
  return recipe !== undefined && isContentLocked(recipe, isPremium);
}

/** Returns the variant of `recipe` that all babies of `target` can have. */
export function createVariantContent(
  context: PlanContext,
  { babyIds, date }: SlotTarget,
  recipe: Recipe,
): MealContent {
  const [profile, ...otherProfiles] = babyIds.map((babyId) =>
    getProfileOn(getPlanBaby(context, babyId).profile, date),
  );
  const variant = profile && getVariantForBabies([profile, ...otherProfiles], recipe);
  return createRecipeContent(recipe, variant?.appliedSubstitutions ?? [], date);
}

/** `foodId` is a single food or a family's dish. */
export function createFoodContent(
  { catalog }: PlanContext,
  foodId: string,
  date: IsoDate,
): MealContent {
  const isDish = createFoodItem(catalog, foodId).origin.dishId !== null;
  return isDish ? createDishContent(catalog, foodId, date) : createFoodsContent([foodId]);
}
