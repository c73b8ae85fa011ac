import type { BabyAge } from '@/domain/babies/age';
import { getFood, isSelectableFood, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, getVerdict } from '@/domain/foods/verdict';
import { getRecipeSubject } from '@/domain/recipes/recipeListing';
import { findSubstitutions, replaceRecipeFoods } from '@/domain/recipes/recipeVariants';
import { isContentLocked } from '@/domain/subscription/premium';
import type { Recipe, Substitution } from '@/lib/types';
import type { PlanBaby, PlanContext } from '../planContext';
import { fitsRecipeTexture, isPlannable, listFittingServings } from '../suitability';
import {
  createFamilyDishOption,
  createFoodOption,
  createRecipeOption,
  type DishOption,
  type FoodOption,
  type OptionSource,
} from './options';

/** The texture of a family's dish is not known, so a younger baby must have had it before. */
const FAMILY_DISH_STAGE = 3;

/** Everything that one baby can be offered at one age. */
export type Menu = { foods: FoodOption[]; dishes: DishOption[] };

export type MenuSource = (baby: PlanBaby, age: BabyAge) => Menu;

type FoodFilter = { profile: FeedingProfile; isPermitted: (foodId: string) => boolean };

/** The source judges each food once per baby and month of age. */
export function createMenuSource(context: PlanContext, seed: number): MenuSource {
  const filters = new Map<string, FoodFilter>();
  const menus = new Map<FoodFilter, Menu>();

  function getFilter({ profile }: PlanBaby, age = profile.age): FoodFilter {
    const key = `${profile.baby.id}/${age.feedingMonths}`;
    return getOrCreate(filters, key, () => createFoodFilter({ ...profile, age }));
  }

  return (baby, age) =>
    getOrCreate(menus, getFilter(baby, age), (filter) => {
      const siblings = context.babies.flatMap((other) => (other === baby ? [] : getFilter(other)));
      const source = { context, baby: { ...baby, profile: filter.profile }, seed };
      return {
        foods: listFoodOptions(source, filter, siblings),
        dishes: [
          ...listRecipeOptions(source, filter, siblings),
          ...listFamilyDishes(source, filter),
        ],
      };
    });
}

function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  create: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = create(key);
    cache.set(key, value);
  }
  return value;
}

function createFoodFilter(profile: FeedingProfile): FoodFilter {
  const results = new Map<string, boolean>();

  function judgeFood(foodId: string): boolean {
    const food = getFood(profile.catalog, foodId);
    return isSelectableFood(food) && isPlannable(getFoodVerdict(profile, food));
  }

  return { profile, isPermitted: (foodId) => getOrCreate(results, foodId, judgeFood) };
}

function listFoodOptions(
  source: OptionSource,
  { profile, isPermitted }: FoodFilter,
  siblings: FoodFilter[],
): FoodOption[] {
  return [...source.context.foodsById.values()].flatMap((food) => {
    if (food.mealTypes.length === 0 || !isPermitted(food.id)) return [];
    const servings = listFittingServings(profile, food).filter(({ foodIds }) =>
      foodIds.every(isPermitted),
    );
    if (servings.length === 0) return [];
    const isShared = siblings.some((sibling) => sibling.isPermitted(food.id));
    return createFoodOption(source, food, servings, isShared);
  });
}

/** Takes the variant that the siblings can have too, where there is one. */
function listRecipeOptions(
  source: OptionSource,
  filter: FoodFilter,
  siblings: FoodFilter[],
): DishOption[] {
  const { recipesById, isPremium } = source.context;
  return [...recipesById.values()].flatMap((recipe) => {
    const isOpen = recipe.ingredients !== null && !isContentLocked(recipe, isPremium);
    if (!isOpen || recipe.mealTypes.length === 0 || !fitsStage(filter, recipe)) return [];

    const eaters = [filter, ...siblings.filter((sibling) => fitsStage(sibling, recipe))];
    const sharedSubstitutions =
      eaters.length > 1
        ? findSubstitutions(recipe, (id) => eaters.every((eater) => eater.isPermitted(id)))
        : null;
    const substitutions = sharedSubstitutions ?? findSubstitutions(recipe, filter.isPermitted);
    if (!substitutions || !meetsRecipeLimits(filter.profile, recipe, substitutions)) return [];
    return createRecipeOption(source, recipe, substitutions, sharedSubstitutions !== null);
  });
}

function fitsStage({ profile }: FoodFilter, recipe: Recipe): boolean {
  return recipe.stage <= profile.age.stage && fitsRecipeTexture(profile, recipe);
}

/** Judges what the recipe adds to its foods, which the filter has judged one by one. */
function meetsRecipeLimits(
  profile: FeedingProfile,
  recipe: Recipe,
  substitutions: Substitution[],
): boolean {
  const variant = replaceRecipeFoods(profile.catalog, recipe, substitutions);
  const { allergenIds, limits } = getRecipeSubject(profile.catalog, variant);
  return isPlannable(getVerdict(profile, { foods: [], allergenIds, limits }));
}

function listFamilyDishes(
  source: OptionSource,
  { profile, isPermitted }: FoodFilter,
): DishOption[] {
  return [...profile.catalog.values()]
    .filter((food) => isHomemadeDish(food) && isPermitted(food.id))
    .filter(
      ({ id }) =>
        profile.age.phase === 'ready' &&
        (profile.age.stage >= FAMILY_DISH_STAGE || isFoodTried(profile, id)),
    )
    .map((dish) => createFamilyDishOption(source, dish))
    .filter(({ content }) => content.foodIds.every(isPermitted));
}

/** Traces and "may contain" statements come from a package's label. */
function isHomemadeDish({ custom }: FoodSummary): boolean {
  if (!custom) return false;
  const { ingredients } = custom.record;
  return ingredients.length > 1 && ingredients.every(({ role }) => role === 'main');
}
