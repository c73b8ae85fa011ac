import {
  selectIsFoodUsed,
  selectLogsOfMealsWithFood,
  selectPlannedMealsWithFood,
} from '@/db/customFoodQueries';
import type { Queryable } from '@/db/database';
import { selectBabies, selectCustomFoods, selectFoodStates } from '@/db/recordQueries';
import type { RecordChanges } from '@/db/recordTypes';
import { writeLocalChanges } from '@/db/recordWrites';
import { selectShoppingRecords } from '@/db/shoppingQueries';
import {
  moveFoodState,
  moveIngredients,
  moveLogs,
  movePlannedMeal,
  moveStock,
  type FoodMerge,
} from '@/domain/dishes/foodMerge';
import type { CustomFood } from '@/lib/types';

/**
 * Moves the records of each merged food to its library food, and restores a deleted food that is in
 * use after all. Each record keeps its `updatedAt`, so that this outranks no parent's edit.
 * Returns whether anything changed.
 */
export async function reconcileCustomFoods(transaction: Queryable): Promise<boolean> {
  let hasChanges = false;
  for (const food of await selectCustomFoods(transaction)) {
    const changes = await buildFoodChanges(transaction, food);
    await writeLocalChanges(transaction, changes);
    if (Object.values(changes).some((records) => records.length > 0)) hasChanges = true;
  }
  return hasChanges;
}

async function buildFoodChanges(transaction: Queryable, food: CustomFood): Promise<RecordChanges> {
  if (food.mergedIntoFoodId) {
    return buildMergeChanges(transaction, { sourceId: food.id, targetId: food.mergedIntoFoodId });
  }
  const isRestored = food.status === 'deleted' && (await selectIsFoodUsed(transaction, food.id));
  return isRestored ? { customFoods: [{ ...food, status: 'active' }] } : {};
}

async function buildMergeChanges(transaction: Queryable, merge: FoodMerge): Promise<RecordChanges> {
  const foodStates = [];
  for (const baby of await selectBabies(transaction)) {
    foodStates.push(...moveFoodState(await selectFoodStates(transaction, baby.id), merge));
  }
  const plannedMeals = await selectPlannedMealsWithFood(transaction, merge.sourceId);
  return {
    customFoods: moveIngredients(await selectCustomFoods(transaction), merge),
    foodLogs: moveLogs(await selectLogsOfMealsWithFood(transaction, merge.sourceId), merge),
    foodStates,
    plannedMeals: plannedMeals.map((meal) => movePlannedMeal(meal, merge)),
    shoppingItems: moveStock(await selectShoppingRecords(transaction), merge),
  };
}
