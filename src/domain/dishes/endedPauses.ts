import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { getFoodReactionLogs, type FeedingHistory } from '@/domain/foods/feedingHistory';
import { indexSourceRestrictions, listRestrictedFoods } from '@/domain/foods/restrictions';
import { getEndedPauses, getPauses, type Pauses } from '@/domain/reactions/pauses';
import type { FoodMerge } from './foodMerge';

/** Returns the pauses that would end if an edit of a custom food resulted in `catalog`. */
export function getPausesEndedByEdit(history: FeedingHistory, catalog: Catalog): Pauses {
  const editedHistory = { ...history, catalog };
  const keptAllergenIds = getPauses(editedHistory).allergenIds;
  const keptFoodIds = listPausedSources(editedHistory).map(({ id }) => id);
  return {
    allergenIds: getPauses(history).allergenIds.filter((id) => !keptAllergenIds.includes(id)),
    foods: listPausedSources(history).filter(({ id }) => !keptFoodIds.includes(id)),
  };
}

/** The food's own pause moves to the target, unless that is a staple drink, which never pauses. */
export function getPausesEndedByMerge(
  history: FeedingHistory,
  { sourceId, targetId }: FoodMerge,
): Pauses {
  const movedLogs = getFoodReactionLogs(history, sourceId).map((log) => ({
    ...log,
    foodId: targetId,
  }));
  const { allergenIds, foods } = getEndedPauses(history, movedLogs);
  return { allergenIds, foods: getFood(history.catalog, targetId).isStapleDrink ? foods : [] };
}

function listPausedSources(history: FeedingHistory): FoodSummary[] {
  return [...indexSourceRestrictions(history, listRestrictedFoods(history)).values()].flatMap(
    (restrictions) =>
      restrictions.find(({ restriction }) => restriction === 'paused')?.source ?? [],
  );
}
