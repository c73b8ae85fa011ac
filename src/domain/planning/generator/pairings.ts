import type { FoodSummary } from '@/domain/foods/catalog';
import { isMeatOrSeafood } from '@/domain/foods/diets';
import type { FoodGroup } from '@/lib/types';
import type { DraftMeal } from './weekDraft';

/** These take the place of a grain in a meal. */
const STARCHY_FOOD_IDS = [
  'potato',
  'sweet-potato',
  'taro',
  'yam',
  'cassava',
  'plantain',
  'breadfruit',
];

const LATIN_BEAN_IDS = ['black-beans', 'kidney-beans', 'pinto-beans'];

/** Foods whose roles and flavors match, but that make an odd plate. Each pair is listed once. */
const POOR_PAIRS: Record<string, string[]> = {
  pasta: [...LATIN_BEAN_IDS, 'egg', 'tofu', 'avocado', 'cucumber', 'corn', 'tahini'],
  bread: ['tofu', 'shrimp', 'beef', 'cod', 'corn', 'green-beans', 'clementine', 'orange'],
  potato: ['tofu', 'avocado'],
  tofu: ['tomato', 'cheddar', 'gruyere', 'hummus'],
  oats: ['avocado', 'clementine', 'orange'],
  tahini: LATIN_BEAN_IDS,
  hummus: [...LATIN_BEAN_IDS, 'chickpeas'],
};

export function isPoorPair(firstId: string, secondId: string): boolean {
  return Boolean(
    POOR_PAIRS[firstId]?.includes(secondId) || POOR_PAIRS[secondId]?.includes(firstId),
  );
}

/** Returns the group whose part the food plays in a meal. */
export function getMealRole({ id, group, flavor }: FoodSummary): FoodGroup {
  if (STARCHY_FOOD_IDS.includes(id)) return 'grain';
  return group === 'fruit' && flavor !== 'sweet' ? 'vegetable' : group;
}

export function matchesFlavor(
  first: FoodSummary['flavor'],
  second: FoodSummary['flavor'],
): boolean {
  return first === second || first === 'neutral' || second === 'neutral';
}

export function isGoodSide(meal: DraftMeal, side: FoodSummary): boolean {
  const { foods } = meal.composition;
  if (meal.content.allergenStep && side.allergenIds.length > 0) return false;
  const flavor = getMealFlavor(meal);
  if (!matchesFlavor(flavor, side.flavor)) return false;
  // Nut butter and yogurt are neutral, but do not belong on a savory breakfast.
  if (flavor === 'savory' && !side.mealTypes.includes('lunch')) return false;
  const role = getMealRole(side);
  if (!side.isTopping && (role === 'vegetable' || role === 'fruit')) return true;

  const isMeatless = !foods.some(isMeatOrSeafood);
  if (side.isTopping) {
    const hasSeafood = foods.some(({ diet }) => diet === 'pescatarian');
    // Cheese goes on meat with pasta or bread, and not in a chicken soup.
    const hasWheat = foods.some(({ allergenIds }) => allergenIds.includes('wheat'));
    const suitsProtein = isMeatless || (side.flavor === 'savory' && hasWheat && !hasSeafood);
    return suitsProtein && !foods.some(({ isTopping }) => isTopping);
  }
  // Egg goes with beans, unlike any other second protein.
  if (role === 'protein' && side.allergenIds.includes('egg')) return isMeatless;
  if (hasRole(meal, [role])) return false;
  // Bread and rice go with any dish, and noodles do not.
  return role === 'grain' ? side.flavor === 'neutral' : isMeatless;
}

/** Leaves out toppings, and vegetables and fruits that only add flavor, such as onion and lemon. */
export function hasRole({ composition }: DraftMeal, roles: FoodGroup[]): boolean {
  return composition.foods.some(
    (food) =>
      (roles.includes(food.group) || roles.includes(getMealRole(food))) &&
      !food.isTopping &&
      (food.mealTypes.length > 0 || food.sourceFoodIds.length > 0 || food.group === 'protein'),
  );
}

/** Fruit makes pancakes sweet in spite of their egg, but not a pork stew or a plain egg. */
function getMealFlavor({
  slot,
  content,
  composition: { foods },
}: DraftMeal): FoodSummary['flavor'] {
  const isSavory = foods.some(({ flavor, isSeasoning }) => flavor === 'savory' && !isSeasoning);
  const isMainMeal = slot === 'lunch' || slot === 'dinner';
  if (isSavory && (isMainMeal || content.cookingDate === null)) return 'savory';
  if (foods.some(({ flavor, isSeasoning }) => flavor === 'sweet' && !isSeasoning)) return 'sweet';
  return isSavory ? 'savory' : 'neutral';
}
