import { removeNameQualifier } from '@shared/phraseIndex';
import type { AllergenId, CustomFood, Food, FoodGroup, FoodLog } from '@/lib/types';
import { indexBy, removeDuplicates, sortByKeys } from '@/utils/collections';
import { capitalizeText } from '@/utils/text';
import { EARLIEST_SOLIDS_MONTHS } from '@/domain/babies/age';
import { memoizeByIdentity } from '@/utils/memoize';
import { CUSTOM_FOOD_ID_PREFIX, isCustomFoodListed } from './customFood';
import { combineDiets } from './diets';
import {
  createIngredient,
  listIngredientFoodIds,
  listNestedIngredients,
  listOwnAllergens,
  omitIngredients,
  type OwnAllergen,
} from './dishIngredients';

/** The fields of a food that lists and rules need. */
export type FoodSummary = Omit<
  Food,
  'status' | 'servingByStage' | 'chokingNote' | 'generalNote' | 'reviewerRole' | 'reviewedAt'
> & {
  /** `unknown` is a logged food that this device has not received: its allergens are unknown. */
  status: Food['status'] | 'custom' | 'unknown';
  /** Present for a family's own food, also an archived one. */
  custom?: { record: CustomFood; ownAllergens: OwnAllergen[] };
};

/** Every content food and custom food, by id. */
export type Catalog = Map<string, FoodSummary>;

export const MAIN_FOOD_GROUPS: FoodGroup[] = ['fruit', 'vegetable', 'grain', 'protein', 'dairy'];

/** Each illustration suggests its group without depicting a specific food. */
const GROUP_ILLUSTRATIONS: Record<FoodGroup, Pick<Food, 'illustrationId' | 'color'>> = {
  fruit: { illustrationId: 'puree_bowl', color: '#F2607A' },
  vegetable: { illustrationId: 'puree_bowl', color: '#7DBF48' },
  grain: { illustrationId: 'grain_bowl', color: '#E6C27F' },
  protein: { illustrationId: 'curd_bowl', color: '#C27A52' },
  dairy: { illustrationId: 'cream_bowl', color: '#FFFBF2' },
  fat: { illustrationId: 'oil_bottle', color: '#F2C53D' },
  other: { illustrationId: 'puree_bowl', color: '#F8A04B' },
};

const GENERIC_FOOD: Omit<FoodSummary, 'id' | 'name' | 'status'> = {
  aliases: [],
  group: 'other',
  minAgeMonths: EARLIEST_SOLIDS_MONTHS,
  minAgeReason: null,
  allergenIds: [],
  isLowInAllergenProtein: false,
  isSpecies: false,
  sourceFoodIds: [],
  isSeasoning: false,
  isStapleDrink: false,
  isCommon: false,
  mealTypes: [],
  flavor: 'savory',
  isTopping: false,
  needsCooking: true,
  aisle: 'other',
  isPackaged: false,
  portion: null,
  shoppingName: null,
  diet: 'vegan',
  isIronRich: false,
  servingColor: GROUP_ILLUSTRATIONS.other.color,
  ...GROUP_ILLUSTRATIONS.other,
};

const nameCollator = new Intl.Collator();

export function buildCatalog(foods: FoodSummary[], customFoods: CustomFood[]): Catalog {
  return addCustomFoods(
    indexBy(foods, (food) => food.id),
    customFoods,
  );
}

/** Returns a copy of `baseCatalog` with `customFoods` added or replaced. */
export function addCustomFoods(baseCatalog: Catalog, customFoods: CustomFood[]): Catalog {
  const catalog = new Map(baseCatalog);
  const records = customFoods.map((food) => addMergeTarget(baseCatalog, food));
  // A dish can have another as an ingredient, so all must be present before any is complete.
  for (const record of records) catalog.set(record.id, summarizeCustomFood(record));
  for (const record of records) catalog.set(record.id, addIngredientValues(catalog, record));
  return catalog;
}

export const listCustomFoods = memoizeByIdentity((catalog: Catalog): CustomFood[] =>
  [...catalog.values()].flatMap((food) => food.custom?.record ?? []),
);

export function findMergeTargetId(catalog: Catalog, foodId: string): string | null {
  return catalog.get(foodId)?.custom?.record.mergedIntoFoodId ?? null;
}

/** Until a late log of a merged food has moved, it has the restrictions of the library food. */
function addMergeTarget(catalog: Catalog, food: CustomFood): CustomFood {
  if (!food.mergedIntoFoodId) return food;
  const target = createIngredient(getFood(catalog, food.mergedIntoFoodId));
  return { ...food, ingredients: [...food.ingredients, { ...target, role: 'trace' }] };
}

/** Returns `other` for a group that a later release added. */
export function getKnownGroup({ group }: CustomFood): FoodGroup {
  return group in GROUP_ILLUSTRATIONS ? group : 'other';
}

export function summarizeCustomFood(record: CustomFood): FoodSummary {
  const { id, name, allergenIds } = record;
  const group = getKnownGroup(record);
  return {
    ...GENERIC_FOOD,
    ...GROUP_ILLUSTRATIONS[group],
    id,
    name,
    group,
    allergenIds,
    status: isCustomFoodListed(record) && record.status === 'active' ? 'custom' : 'archived',
    custom: { record, ownAllergens: [] },
  };
}

function addIngredientValues(catalog: Catalog, record: CustomFood): FoodSummary {
  const food = getFood(catalog, record.id);
  const ingredients = listNestedIngredients(catalog, food).filter(
    ({ role }) => role !== 'precautionary',
  );
  const sourceFoodIds = listIngredientFoodIds(ingredients, ['main', 'trace']);
  const foods = [food, ...sourceFoodIds.map((foodId) => getFood(catalog, foodId))];
  const [{ minAgeMonths, minAgeReason } = food] = sortByKeys(foods, (item) => [-item.minAgeMonths]);
  return {
    ...food,
    allergenIds: removeDuplicates(foods.flatMap((item) => item.allergenIds)),
    sourceFoodIds,
    minAgeMonths,
    minAgeReason,
    diet: combineDiets([...foods, ...ingredients]),
    custom: { record, ownAllergens: listOwnAllergens(catalog, record) },
  };
}

/** The log of a dish whose ingredients have logs of their own stands only for the rest of it. */
export function getLoggedFood(catalog: Catalog, { foodId, dishId }: FoodLog): FoodSummary {
  const food = getFood(catalog, foodId);
  return dishId ? omitIngredients(food) : food;
}

/** An id that is not in the catalog gives an `unknown` food named after it, so no log is hidden. */
export function getFood(catalog: Catalog, foodId: string): FoodSummary {
  const food = catalog.get(foodId);
  if (food) return food;
  const words = foodId.replace(CUSTOM_FOOD_ID_PREFIX, '').replace(/-/g, ' ');
  return { ...GENERIC_FOOD, id: foodId, name: capitalizeText(words), status: 'unknown' };
}

/** An unknown food may contain any allergen. */
export function mayContainAllergen(food: FoodSummary, allergenId: AllergenId): boolean {
  return food.status === 'unknown' || food.allergenIds.includes(allergenId);
}

/** Leaves out a dish's traces, its catalog ingredients, and ingredients added after `eatenAt`. */
export function hasAllergenAt(food: FoodSummary, allergenId: AllergenId, eatenAt: string): boolean {
  if (!food.custom) return food.allergenIds.includes(allergenId);
  return food.custom.ownAllergens.some(
    (own) => own.allergenId === allergenId && !own.isTrace && (own.addedAt ?? eatenAt) <= eatenAt,
  );
}

/** Butter contains milk, but too little of its protein to introduce it or keep it up. */
export function isAllergenExposure(
  food: FoodSummary,
  allergenId: AllergenId,
  eatenAt: string,
): boolean {
  return hasAllergenAt(food, allergenId, eatenAt) && !food.isLowInAllergenProtein;
}

/** Archived and unknown foods appear only in a baby's history. */
export function isSelectableFood(food: FoodSummary): boolean {
  return food.status === 'published' || food.status === 'custom';
}

export function sortFoodsByName(foods: FoodSummary[]): FoodSummary[] {
  return [...foods].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** In name order. */
export const listSelectableFoods = memoizeByIdentity((catalog: Catalog): FoodSummary[] =>
  sortFoodsByName([...catalog.values()].filter(isSelectableFood)),
);

/** Returns "Cashew" for "Cashew (ground)". */
export function getPlainFoodName({ name }: FoodSummary): string {
  return removeNameQualifier(name);
}

export const getFoodSearchTerms = memoizeByIdentity((food: FoodSummary): string[] =>
  removeDuplicates([food.name, getPlainFoodName(food), ...food.aliases]),
);
