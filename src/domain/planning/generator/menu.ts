import type { BabyAge } from '@/domain/babies/age';
import type { FoodSummary } from '@/domain/foods/catalog';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import { getProfileAtAge, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict } from '@/domain/foods/verdict';
import { getRecipeSubject } from '@/domain/recipes/recipeListing';
import { findSubstitutions, replaceRecipeFoods } from '@/domain/recipes/recipeVariants';
import { isContentLocked } from '@/domain/subscription/premium';
import type { FoodGroup, Recipe, Substitution } from '@/lib/types';
import { groupBy, indexBy } from '@/utils/collections';
import type { PlanBaby, PlanContext } from '../planContext';
import {
  fitsRecipeTexture,
  isFoodPlannable,
  isPlannable,
  listFittingServings,
} from '../suitability';
import { getRandomFraction } from './baseScores';
import {
  createFamilyDishOption,
  createFoodOption,
  createRecipeOption,
  type DishOption,
  type FoodOption,
  type Option,
  type OptionSource,
} from './options';

/** The texture of a family's dish is not known, so a younger baby must have had it before. */
const FAMILY_DISH_STAGE = 3;

const MIN_ROLE_FOOD_COUNT = 12;

/** Per baby of the household, so that siblings' samples overlap. */
const RECIPE_SAMPLE_SIZE = { min: 12, max: 100 };

/** Everything that one baby can be offered at one age. */
export type Menu = {
  foods: FoodOption[];
  /** The foods from which plates are composed. */
  foodsByRole: Map<FoodGroup, FoodOption[]>;
  /** In descending order of their base scores. */
  dishesById: Map<string, DishOption>;
};

export type MenuSource = (baby: PlanBaby, age: BabyAge) => Menu;

type MenuOptions = Pick<OptionSource, 'seed' | 'listedFoodIds' | 'recipeFraction'>;

type FoodFilter = { profile: FeedingProfile; isPermitted: (foodId: string) => boolean };

/** The source judges each food once per baby, and again only if the week reaches a new stage. */
export function createMenuSource(context: PlanContext, menuOptions: MenuOptions): MenuSource {
  const filters = new Map<string, FoodFilter>();
  const menus = new Map<FoodFilter, Menu>();
  const pastRecipeIds = new Set(
    context.meals.flatMap(({ date, recipeId }) => (date < context.today ? (recipeId ?? []) : [])),
  );

  function getFilter({ profile }: PlanBaby, age = profile.age): FoodFilter {
    const key = `${profile.baby.id}/${age.stage}/${age.phase}`;
    return getOrCreate(filters, key, () => createFoodFilter(getProfileAtAge(profile, age)));
  }

  return (baby, age) =>
    getOrCreate(menus, getFilter(baby, age), (filter) => {
      const siblings = context.babies.flatMap((other) => (other === baby ? [] : getFilter(other)));
      const source = {
        ...menuOptions,
        context,
        baby: { ...baby, profile: filter.profile },
        pastRecipeIds,
      };
      const foods = listFoodOptions(source, filter, siblings);
      const dishes = [
        ...listRecipeOptions(source, filter, siblings),
        ...listFamilyDishes(source, filter, siblings),
      ];
      return {
        foods,
        foodsByRole: groupPlateFoods(foods),
        dishesById: indexBy(rankOptions(dishes), ({ id }) => id),
      };
    });
}

function rankOptions<Item extends Option>(options: Item[]): Item[] {
  return [...options].sort((first, second) => second.baseScore - first.baseScore);
}

/** A plate takes an unusual new food only where its role has few others. */
function groupPlateFoods(foods: FoodOption[]): Map<FoodGroup, FoodOption[]> {
  const entries = [...groupBy(foods, ({ role }) => role)].map(([role, options]) => {
    const shortlist = rankOptions(options).filter(
      ({ food, newFoods, retryIds }, rank) =>
        rank < MIN_ROLE_FOOD_COUNT || food.isCommon || newFoods.length === 0 || retryIds.length > 0,
    );
    return [role, shortlist] as const;
  });
  return new Map(entries);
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
  const checkFood = (foodId: string): boolean => isFoodPlannable(profile, foodId);
  return { profile, isPermitted: (foodId) => getOrCreate(results, foodId, checkFood) };
}

function listFoodOptions(
  source: OptionSource,
  { profile, isPermitted }: FoodFilter,
  siblings: FoodFilter[],
): FoodOption[] {
  const foods = [...source.context.foodsById.values()].filter(
    (food) => isOfferedAlone(profile, food) && isPermitted(food.id),
  );
  return foods.flatMap((food) => {
    const servings = listFittingServings(profile, food, isPermitted);
    if (servings.length === 0) return [];
    const isShared = siblings.some((sibling) => sibling.isPermitted(food.id));
    return createFoodOption(source, food, servings, isShared);
  });
}

/** An unusual food that the baby has never had is worth buying only for its iron or its allergen. */
function isOfferedAlone(profile: FeedingProfile, food: FoodSummary): boolean {
  if (food.mealTypes.length === 0) return false;
  return (
    food.isCommon || food.isIronRich || food.allergenIds.length > 0 || isFoodTried(profile, food.id)
  );
}

/** Takes a seeded sample of the library, which includes the favorite and upcoming recipes. */
function listRecipeOptions(
  source: OptionSource,
  filter: FoodFilter,
  siblings: FoodFilter[],
): DishOption[] {
  const { recipesById, isPremium, favoriteRecipeIds, meals, babies, today } = source.context;
  const upcomingIds = meals.filter(({ date }) => date >= today).map(({ recipeId }) => recipeId);
  const requiredIds = new Set([...favoriteRecipeIds, ...upcomingIds]);
  const rankedRecipes = [...recipesById.values()]
    .filter((recipe) => recipe.ingredients !== null && !isContentLocked(recipe, isPremium))
    .map((recipe) => ({
      recipe,
      priority: requiredIds.has(recipe.id) ? 1 : getRandomFraction(source.seed, recipe.id),
    }))
    .sort((first, second) => second.priority - first.priority);

  const options: DishOption[] = [];
  for (const { recipe, priority } of rankedRecipes) {
    const sampleSize = RECIPE_SAMPLE_SIZE[priority < 1 - source.recipeFraction ? 'min' : 'max'];
    if (priority < 1 && options.length >= sampleSize * babies.length) break;
    const option = findRecipeOption(source, filter, siblings, recipe);
    if (option) options.push(option);
  }
  return options;
}

/** Takes the variant that the siblings can have too, where there is one. */
function findRecipeOption(
  source: OptionSource,
  filter: FoodFilter,
  siblings: FoodFilter[],
  recipe: Recipe,
): DishOption | null {
  if (recipe.mealTypes.length === 0 || !fitsStage(filter, recipe)) return null;
  const eaters = [filter, ...siblings.filter((sibling) => fitsStage(sibling, recipe))];
  const sharedSubstitutions =
    eaters.length > 1
      ? findSubstitutions(recipe, (id) => eaters.every((eater) => eater.isPermitted(id)))
      : null;
  const substitutions = sharedSubstitutions ?? findSubstitutions(recipe, filter.isPermitted);
  if (!substitutions || !meetsRecipeLimits(filter.profile, recipe, substitutions)) return null;
  return createRecipeOption(source, recipe, substitutions, sharedSubstitutions !== null);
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
  siblings: FoodFilter[],
): DishOption[] {
  return [...profile.catalog.values()]
    .filter((food) => isHomemadeDish(food) && isPermitted(food.id))
    .filter(
      ({ id }) =>
        profile.age.phase === 'ready' &&
        (profile.age.stage >= FAMILY_DISH_STAGE || isFoodTried(profile, id)),
    )
    .map((dish) =>
      createFamilyDishOption(
        source,
        dish,
        siblings.some((sibling) => sibling.isPermitted(dish.id)),
      ),
    )
    .filter(({ content }) => content.foodIds.every(isPermitted));
}

/** Traces and "may contain" statements come from a package's label. */
function isHomemadeDish({ custom }: FoodSummary): boolean {
  if (!custom || custom.record.isProduct) return false;
  const { ingredients } = custom.record;
  return ingredients.length > 1 && ingredients.every(({ role }) => role === 'main');
}
