import { createOptions } from '@/components/ui/forms/option';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import { searchRecipes } from '@/domain/recipes/recipeSearch';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { filterTracker, type Tracker, type TrackerFilter } from '@/domain/tracker/tracker';
import type { FoodGroup } from '@/lib/types';
import { splitIntoChunks } from '@/utils/collections';
import { FOOD_GROUP_LABELS } from '@/utils/labels';
import type { SearchIndex } from '@/utils/search';
import type { RowPosition } from './CardRow';

/** One row of the virtualized list. */
export type TrackerItem = { key: string } & (
  | { type: 'groupHeading'; title: string; triedCount: number }
  | { type: 'tiles'; statuses: FoodStatus[] }
  | { type: 'resultHeading'; title: string }
  | { type: 'food'; status: FoodStatus; position: RowPosition }
  | { type: 'recipe'; listing: RecipeListing; position: RowPosition }
);

export function listGridItems(
  tracker: Tracker,
  selectedGroup: FoodGroup | null,
  columnCount: number,
): TrackerItem[] {
  return createOptions(FOOD_GROUP_LABELS).flatMap(({ value: group, label }): TrackerItem[] => {
    const statuses = tracker.statusesByGroup.get(group);
    if (!statuses || (selectedGroup !== null && selectedGroup !== group)) return [];
    const triedCount = statuses.filter((status) => status.isTried).length;
    const tileRows = splitIntoChunks(statuses, columnCount).map((row, rowIndex): TrackerItem => ({
      type: 'tiles',
      key: `${group}:${rowIndex}`,
      statuses: row,
    }));
    return [{ type: 'groupHeading', key: group, title: label, triedCount }, ...tileRows];
  });
}

/** Lists a tab's foods, followed by the other results of `filter.query`. */
export function listRowItems(
  tracker: Tracker,
  filter: TrackerFilter,
  recipeIndex: SearchIndex<RecipeListing> | undefined,
): TrackerItem[] {
  const { rows, otherMatches, nearMatches, dishes } = filterTracker(tracker, filter);
  const foodItems = [
    ...listFoodItems(rows),
    ...addHeading('Outside this list', listFoodItems(otherMatches)),
    ...addHeading('Did you mean', listFoodItems(nearMatches)),
    ...addHeading('Your dishes and products', listFoodItems(dishes)),
  ];
  if (!recipeIndex) return foodItems;

  const { listings, isNearMatch } = searchRecipes(recipeIndex, filter.query);
  const hasFoodMatch = rows.length > 0 || otherMatches.length > 0;
  if (isNearMatch && hasFoodMatch) return foodItems;
  const recipesTitle = isNearMatch ? 'Similar recipes' : 'Recipes';
  return [...foodItems, ...addHeading(recipesTitle, listRecipeItems(listings))];
}

function listFoodItems(statuses: FoodStatus[]): TrackerItem[] {
  return statuses.map((status, index) => ({
    type: 'food',
    key: `food:${status.food.id}`,
    status,
    position: getRowPosition(index, statuses.length),
  }));
}

function listRecipeItems(listings: RecipeListing[]): TrackerItem[] {
  return listings.map((listing, index) => ({
    type: 'recipe',
    key: `recipe:${listing.recipe.id}`,
    listing,
    position: getRowPosition(index, listings.length),
  }));
}

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function addHeading(title: string, items: TrackerItem[]): TrackerItem[] {
  return items.length === 0 ? [] : [{ type: 'resultHeading', key: title, title }, ...items];
}
