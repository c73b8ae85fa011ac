import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool.js';
import { normalizeName } from '../names.js';
import { listRows } from '../records/queries.js';
import { removeNameLabel } from '../shared/words.js';
import type { User } from '../user.js';
import { customFoodResource, replaceDishIds } from './resource.js';
import { MAX_FOOD_NAME_LENGTH, type CustomFood } from './schemas.js';

interface FoodTransfer {
  foodIds: Record<string, string>;
  /** By former id, for the foods whose name another food of the household has. */
  newNames: Map<string, string>;
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trim();
}

/** Omits the parentheses of `label`, which removeNameLabel would take for the label's own. */
function appendLabel(name: string, label: string): string {
  const suffix = ` (${truncateText(label.replaceAll(/[()]/g, ''), MAX_FOOD_NAME_LENGTH / 3)})`;
  return truncateText(name, MAX_FOOD_NAME_LENGTH - suffix.length) + suffix;
}

/** Returns what a past meal of the food consisted of. */
function getComposition(food: CustomFood): object {
  const ingredients = food.ingredients.map(({ name, foodId, role, allergenIds, addedAt }) =>
    JSON.stringify([name, foodId, role, allergenIds.toSorted(), addedAt]),
  );
  return {
    allergenIds: new Set(food.allergenIds),
    ingredients: new Set(ingredients),
    mergedIntoFoodId: food.mergedIntoFoodId,
  };
}

/** After a restore, `stored` can be the food as an earlier transfer labelled it. */
function isSameFood(stored: CustomFood, food: CustomFood): boolean {
  const unlabelledName = stored.id === food.id ? stored.name : removeNameLabel(stored.name);
  const storedNames = [stored.name, unlabelledName].map(normalizeName);
  if (!storedNames.includes(normalizeName(food.name))) return false;
  return isDeepStrictEqual(getComposition(stored), getComposition(food));
}

/** Gives each food the first of its id, id~2, id~3 and so on that is free or names an equal food. */
function assignFoodIds(
  foods: CustomFood[],
  storedById: Map<string, CustomFood>,
  knownIds: Record<string, string>,
): Map<string, string> {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const newIds = new Map(Object.entries(knownIds));

  function isAvailable(id: string, food: CustomFood): boolean {
    if (id !== food.id && foodsById.has(id)) return false;
    const stored = storedById.get(id);
    return !stored || isSameFood(stored, food);
  }

  function getFoodId(foodId: string): string {
    const food = foodsById.get(foodId);
    if (!food || newIds.has(foodId)) return newIds.get(foodId) ?? foodId;

    // The provisional entry ends the recursion for dishes that contain each other.
    newIds.set(foodId, foodId);
    const movedFood = replaceDishIds(food, { getFoodId, getBabyId: (babyId) => babyId });
    let newId = foodId;
    for (let suffix = 2; !isAvailable(newId, movedFood); suffix += 1) newId = `${foodId}~${suffix}`;
    newIds.set(foodId, newId);
    return newId;
  }

  for (const { id } of foods) getFoodId(id);
  return newIds;
}

function isListed({ status, mergedIntoFoodId }: CustomFood): boolean {
  return status !== 'deleted' && mergedIntoFoodId === null;
}

/**
 * Decides the ids and names that `foods` get in the household of `user`, who brings them. Two foods
 * become one only if they are equal, since a union of ingredients would falsify past meals.
 * `knownIds` are those of the foods that have already moved.
 */
export async function planFoodTransfer(
  client: Queryable,
  user: Pick<User, 'householdId' | 'displayName'>,
  foods: CustomFood[],
  knownIds: Record<string, string> = {},
): Promise<FoodTransfer> {
  const rows = await listRows(client, customFoodResource, user.householdId);
  const storedById = new Map(rows.map(({ record }) => [record.id, record]));
  const newIds = assignFoodIds(foods, storedById, knownIds);

  const listedFoods = [...storedById.values()].filter(isListed);
  const takenNames = new Set(listedFoods.map(({ name }) => normalizeName(name)));
  const newNames = foods
    .filter(({ id }) => !storedById.has(newIds.get(id) ?? id))
    .filter(({ name }) => takenNames.has(normalizeName(name)))
    .map(({ id, name }) => [id, appendLabel(name, user.displayName ?? '2')] as const);
  return { foodIds: Object.fromEntries(newIds), newNames: new Map(newNames) };
}
