import type { AllergenId, CustomFood, Diet, Food, FoodGroup } from '@/lib/types';
import { indexBy, removeDuplicates } from '@/utils/collections';
import { EARLIEST_SOLIDS_MONTHS } from '@/domain/babies/age';
import { CUSTOM_FOOD_ID_PREFIX } from './customFood';

/** The fields of a food that lists and rules need. */
export type FoodSummary = Pick<
  Food,
  | 'id'
  | 'name'
  | 'aliases'
  | 'group'
  | 'minAgeMonths'
  | 'minAgeReason'
  | 'allergenIds'
  | 'isLowInAllergenProtein'
  | 'isSpecies'
  | 'sourceFoodIds'
  | 'isSeasoning'
  | 'isStapleDrink'
  | 'diet'
  | 'isIronRich'
  | 'illustrationId'
  | 'color'
> & {
  /** `unknown` is a logged food that this device has not received: its allergens are unknown. */
  status: Food['status'] | 'custom' | 'unknown';
};

/** Every content food and custom food, by id. */
export type Catalog = Map<string, FoodSummary>;

export const MAIN_FOOD_GROUPS: FoodGroup[] = ['fruit', 'vegetable', 'grain', 'protein', 'dairy'];

const DIET_RANKS: Record<Diet, number> = { vegan: 0, vegetarian: 1, pescatarian: 2, omnivore: 3 };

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
  diet: 'vegan',
  isIronRich: false,
  ...GROUP_ILLUSTRATIONS.other,
};

const nameCollator = new Intl.Collator();

export function buildCatalog(foods: FoodSummary[], customFoods: CustomFood[]): Catalog {
  return indexBy([...foods, ...customFoods.map(summarizeCustomFood)], (food) => food.id);
}

function summarizeCustomFood({ id, name, group, allergenIds }: CustomFood): FoodSummary {
  return {
    ...GENERIC_FOOD,
    ...GROUP_ILLUSTRATIONS[group],
    id,
    name,
    group,
    allergenIds,
    status: 'custom',
  };
}

/** An id that is not in the catalog gives an `unknown` food named after it, so no log is hidden. */
export function getFood(catalog: Catalog, foodId: string): FoodSummary {
  const food = catalog.get(foodId);
  if (food) return food;
  const words = foodId.replace(CUSTOM_FOOD_ID_PREFIX, '').replace(/-/g, ' ');
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  return { ...GENERIC_FOOD, id: foodId, name, status: 'unknown' };
}

/** An unknown food may contain any allergen. */
export function mayContainAllergen(food: FoodSummary, allergenId: AllergenId): boolean {
  return food.status === 'unknown' || food.allergenIds.includes(allergenId);
}

/** Butter contains milk, but too little of its protein to introduce it or keep it up. */
export function isAllergenExposure(food: FoodSummary, allergenId: AllergenId): boolean {
  return food.allergenIds.includes(allergenId) && !food.isLowInAllergenProtein;
}

/** Archived and unknown foods appear only in a baby's history. */
export function isSelectableFood(food: FoodSummary): boolean {
  return food.status === 'published' || food.status === 'custom';
}

/** `item.diet` is the most restrictive diet that permits the food, allergen or recipe. */
export function matchesDiet(item: { diet: Diet }, diet: Diet): boolean {
  return DIET_RANKS[item.diet] <= DIET_RANKS[diet];
}

export function sortFoodsByName(foods: FoodSummary[]): FoodSummary[] {
  return [...foods].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns "Cashew" for "Cashew (ground)". */
export function getPlainFoodName({ name }: FoodSummary): string {
  return name.replace(/ \(.*\)$/, '');
}

export function getFoodSearchTerms(food: FoodSummary): string[] {
  return removeDuplicates([food.name, getPlainFoodName(food), ...food.aliases]);
}
