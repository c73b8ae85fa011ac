import type { FoodSummary } from '@/domain/foods/catalog';
import type { CustomFood } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import type { SearchIndex } from '@/utils/search';
import { parsePastedList, type PastedList } from './pastedList';
import {
  addReportedFoods,
  listReportedFoodIds,
  removeReportedFoods,
  subtractIds,
  type TriedReport,
} from './triedReport';

export type TriedDraft = {
  /** The report as the form opened it. Only the differences from it are saved. */
  baseReport: TriedReport;
  report: TriedReport;
  /** The family's own foods that were created in the form. */
  newFoods: CustomFood[];
  /** The other babies that the report is copied to. */
  siblingIds: string[];
  /** Their tiles stay in the grid, so that a wrong tap can be corrected. */
  deselectedFoodIds: string[];
  query: string;
  /** Null unless `query` is a list. */
  list: PastedList | null;
  /** The foods that are selected only because `list` names them. */
  listSelectedIds: string[];
};

export function createTriedDraft(report: TriedReport): TriedDraft {
  return {
    baseReport: report,
    report,
    newFoods: [],
    siblingIds: [],
    deselectedFoodIds: [],
    query: '',
    list: null,
    listSelectedIds: [],
  };
}

export function setFoodsSelected(
  draft: TriedDraft,
  foodIds: string[],
  isSelected: boolean,
): TriedDraft {
  if (isSelected) return { ...draft, report: addReportedFoods(draft.report, foodIds) };
  return {
    ...draft,
    report: removeReportedFoods(draft.report, foodIds),
    deselectedFoodIds: removeDuplicates([...draft.deselectedFoodIds, ...foodIds]),
  };
}

export function addOwnFood(draft: TriedDraft, food: CustomFood): TriedDraft {
  return { ...setFoodsSelected(draft, [food.id], true), newFoods: [...draft.newFoods, food] };
}

/** Records that the unmatched `name` of the list means `foodId`. */
export function resolveListName(draft: TriedDraft, name: string, foodId: string): TriedDraft {
  const { list } = draft;
  if (!list) return draft;
  const foodIds = removeDuplicates([...list.foodIds, foodId]);
  return {
    ...draft,
    list: { ...list, foodIds, unmatchedNames: subtractIds(list.unmatchedNames, [name]) },
  };
}

/**
 * Selects the exact matches of a list. An edit of the list deselects what it no longer names, so
 * typing "pear" leaves no peas behind. Clearing or replacing the list keeps its foods.
 */
export function setDraftQuery(
  draft: TriedDraft,
  query: string,
  index: SearchIndex<FoodSummary>,
): TriedDraft {
  const list = parsePastedList(index, query);
  const namedIds = list?.foodIds ?? [];
  const editedList = draft.list && isListEdit(draft.list, query) ? draft.list : null;
  const earlierIds = editedList ? draft.listSelectedIds : [];
  const removedIds = subtractIds(earlierIds, namedIds);
  const addedIds = subtractIds(namedIds, [
    ...(editedList?.foodIds ?? []),
    ...listReportedFoodIds(draft.report),
  ]);
  return {
    ...draft,
    query,
    list,
    report: addReportedFoods(removeReportedFoods(draft.report, removedIds), addedIds),
    listSelectedIds: [...subtractIds(earlierIds, removedIds), ...addedIds],
  };
}

/** An edit changes one name at a time. */
function isListEdit({ names }: PastedList, query: string): boolean {
  return names.filter((name) => !query.includes(name)).length <= 1 && query !== '';
}
