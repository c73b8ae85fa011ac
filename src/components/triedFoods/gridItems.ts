import { createOptions } from '@/components/ui/forms/option';
import { matchFoodName } from '@/domain/foods/foodNameMatch';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import type { FoodOption, FoodOptions } from '@/domain/triedFoods/foodOptions';
import { MAX_LIST_LENGTH, type PastedList } from '@/domain/triedFoods/pastedList';
import type { TriedDraft } from '@/domain/triedFoods/triedDraft';
import { listReportedFoodIds } from '@/domain/triedFoods/triedReport';
import type { FoodGroup } from '@/lib/types';
import { splitIntoChunks } from '@/utils/collections';
import { formatCount } from '@/utils/formatText';
import { FOOD_GROUP_LABELS } from '@/utils/labels';

/** One row of the virtualized grid. */
export type GridItem = { key: string } & (
  | { type: 'groupHeading'; title: string; options: FoodOption[] }
  | { type: 'heading'; title: string }
  | { type: 'tiles'; options: FoodOption[] }
  | { type: 'showAll' | 'collapsedGroup'; group: FoodGroup; foodCount: number }
  | { type: 'unmatchedName' | 'ownFood'; name: string }
);

export function listGridItems(
  foodOptions: FoodOptions,
  draft: TriedDraft,
  expandedGroups: FoodGroup[],
  columnCount: number,
): GridItem[] {
  const query = draft.query.trim();
  if (draft.query.length > MAX_LIST_LENGTH) return [];
  if (draft.list) return listPastedItems(foodOptions, draft.list, columnCount);
  if (query !== '') return listSearchItems(foodOptions, query, columnCount);

  const pinnedIds = new Set([...listReportedFoodIds(draft.report), ...draft.deselectedFoodIds]);
  return createOptions(FOOD_GROUP_LABELS).flatMap(({ value: group, label }): GridItem[] => {
    const allOptions = foodOptions.optionsByGroup.get(group);
    if (!allOptions) return [];
    const options = expandedGroups.includes(group)
      ? allOptions
      : allOptions.filter(({ food, isFeatured }) => isFeatured || pinnedIds.has(food.id));
    const foodCount = allOptions.length;
    if (options.length === 0) return [{ type: 'collapsedGroup', key: group, group, foodCount }];

    const items: GridItem[] = [
      { type: 'groupHeading', key: group, title: label, options },
      ...listTileRows(group, options, columnCount),
    ];
    return options.length < foodCount
      ? [...items, { type: 'showAll', key: `${group}:all`, group, foodCount }]
      : items;
  });
}

/** The names that need a decision come first, since a long list would push them off the screen. */
function listPastedItems(
  foodOptions: FoodOptions,
  { foodIds, unmatchedNames }: PastedList,
  columnCount: number,
): GridItem[] {
  return [
    ...addHeading(
      `${formatCount(unmatchedNames.length, 'name')} to check`,
      unmatchedNames.map((name) => ({ type: 'unmatchedName', key: `name:${name}`, name })),
    ),
    ...addHeading(
      `${formatCount(foodIds.length, 'food')} from your list`,
      listTileRows('list', findOptions(foodOptions, foodIds), columnCount),
    ),
  ];
}

function listSearchItems(foodOptions: FoodOptions, query: string, columnCount: number): GridItem[] {
  const { index } = foodOptions;
  const { matches, nearMatches } = searchFoodIndex(index, query, (food) => food.allergenIds);
  const foodIds = [...matches, ...nearMatches].map(({ id }) => id);
  const rows = listTileRows('search', findOptions(foodOptions, foodIds), columnCount);
  const title =
    nearMatches.length > 0 ? 'Did you mean' : formatCount(matches.length, 'match', 'matches');
  const items: GridItem[] = [
    { type: 'heading', key: 'search', title: rows.length > 0 ? title : 'Not in our guide' },
    ...rows,
  ];
  return matchFoodName(index, query)
    ? items
    : [...items, { type: 'ownFood', key: 'ownFood', name: query }];
}

function findOptions({ optionsById }: FoodOptions, foodIds: string[]): FoodOption[] {
  return foodIds.flatMap((foodId) => optionsById.get(foodId) ?? []);
}

function listTileRows(keyPrefix: string, options: FoodOption[], columnCount: number): GridItem[] {
  return splitIntoChunks(options, columnCount).map((row, rowIndex) => ({
    type: 'tiles',
    key: `${keyPrefix}:${rowIndex}`,
    options: row,
  }));
}

function addHeading(title: string, items: GridItem[]): GridItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...items];
}
