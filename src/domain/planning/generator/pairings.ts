import type { FoodSummary } from '@/domain/foods/catalog';
import { isMeatOrSeafood } from '../composition';
import type { DraftMeal } from './weekDraft';

/** Two foods of a plate differ in group, and are not a sweet and a savory one. */
export function isGoodPair(first: FoodSummary, second: FoodSummary): boolean {
  return first.group !== second.group && matchesFlavor(first.flavor, second.flavor);
}

export function isGoodSide(meal: DraftMeal, side: FoodSummary): boolean {
  const { foods } = meal.composition;
  const flavor = getMealFlavor(meal);
  if (meal.content.allergenStep || !matchesFlavor(flavor, side.flavor)) return false;
  if (side.isTopping) {
    const suitsMeat = side.flavor === 'savory' || !foods.some(isMeatOrSeafood);
    return suitsMeat && !foods.some(({ isTopping }) => isTopping);
  }
  if (side.group === 'vegetable' || side.group === 'fruit') return true;
  return !foods.some(({ group, isTopping }) => group === side.group && !isTopping);
}

function matchesFlavor(first: FoodSummary['flavor'], second: FoodSummary['flavor']): boolean {
  return first === second || first === 'neutral' || second === 'neutral';
}

/** Fruit makes pancakes sweet in spite of their egg, but not a pork stew. */
function getMealFlavor({ slot, composition }: DraftMeal): FoodSummary['flavor'] {
  const flavors = composition.foods.flatMap((food) => (food.isSeasoning ? [] : food.flavor));
  const isSavory = flavors.includes('savory');
  if (isSavory && (slot === 'lunch' || slot === 'dinner')) return 'savory';
  if (flavors.includes('sweet')) return 'sweet';
  return isSavory ? 'savory' : 'neutral';
}
