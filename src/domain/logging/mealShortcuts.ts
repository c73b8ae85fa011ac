import type { Recipe } from '@/lib/types';
import { groupBy, mapFirstMatches, type NonEmptyArray } from '@/utils/collections';
import { getFood, isSelectableFood, listCustomFoods } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getVerdict } from '@/domain/foods/verdict';
import { createFoodItem, getCurrentItem, isWholeDish, type MealItem } from './mealItems';
import { listMealItems, type Meal } from './meals';

const SHORTCUT_COUNT = 8;

/** A dish, a recipe or the items of a past meal, which one tap adds. */
export type MealShortcut = { key: string; items: NonEmptyArray<MealItem> };

/**
 * Returns the dishes and recipes of `recentMeals` (newest first), then the meals of several items,
 * then the family's other dishes. A dish has the ingredients that it has today.
 */
export function listMealShortcuts(
  profile: FeedingProfile,
  recipes: Recipe[],
  recentMeals: Meal[],
): MealShortcut[] {
  const { catalog } = profile;

  function isAvailable({ items }: MealShortcut): boolean {
    const foods = items.flatMap(({ foodIds }) => foodIds.map((id) => getFood(catalog, id)));
    const namedFoods = items.flatMap(({ key }) => catalog.get(key) ?? []);
    return (
      namedFoods.every(isSelectableFood) && getVerdict(profile, { foods }).level !== 'dont_give'
    );
  }

  function selectShortcuts(itemLists: MealItem[][]): MealShortcut[] {
    const shortcuts = removeRepeats(itemLists.flatMap(createShortcuts));
    return mapFirstMatches(shortcuts, SHORTCUT_COUNT, (shortcut) =>
      isAvailable(shortcut) ? shortcut : null,
    );
  }

  const meals = recentMeals.map((meal) =>
    listMealItems(meal).map((item) => getCurrentItem({ catalog, recipes }, item)),
  );
  const ownItems = listCustomFoods(catalog).map(({ id }) => createFoodItem(catalog, id));
  return removeRepeats([
    ...selectShortcuts(listDishes(meals.flat())),
    ...selectShortcuts(meals.filter((items) => items.length > 1)),
    ...selectShortcuts(listDishes(ownItems)),
  ]);
}

function listDishes(items: MealItem[]): MealItem[][] {
  return items.filter(isWholeDish).map((item) => [item]);
}

function createShortcuts([firstItem, ...otherItems]: MealItem[]): MealShortcut[] {
  if (!firstItem) return [];
  const items: NonEmptyArray<MealItem> = [firstItem, ...otherItems];
  return [{ key: items.map((item) => item.key).join(), items }];
}

function removeRepeats(shortcuts: MealShortcut[]): MealShortcut[] {
  return [...groupBy(shortcuts, ({ key }) => key).values()].map(([first]) => first);
}
