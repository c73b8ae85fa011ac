import type { DishIngredient } from '@/lib/types';
import { getFood, type Catalog, type FoodSummary } from './catalog';
import {
  listIngredientFoodIds,
  listNestedIngredients,
  listUnlinkedAllergenIds,
  listUnlinkedNames,
  omitIngredients,
} from './dishIngredients';
import type { VerdictSubject } from './verdict';

/** Adds the ingredients of the subject's dishes to the subject, each in its role. */
export function expandDishes(catalog: Catalog, subject: VerdictSubject): VerdictSubject {
  if (!subject.foods.some((food) => food.custom)) return subject;
  const ingredients = subject.foods.flatMap((food) => listNestedIngredients(catalog, food));

  function listByRole(role: DishIngredient['role']): DishIngredient[] {
    return ingredients.filter((ingredient) => ingredient.role === role);
  }

  function listFoods(role: DishIngredient['role']): FoodSummary[] {
    return listIngredientFoodIds(ingredients, [role]).map((foodId) => getFood(catalog, foodId));
  }

  const { foods, traceFoods = [], otherIngredients = [], unknownIngredients = [] } = subject;
  const { precautionaryFoods = [], precautionaryAllergenIds = [] } = subject;
  return {
    ...subject,
    foods: [...foods, ...listFoods('main')].map(omitIngredients),
    traceFoods: [...traceFoods, ...listFoods('trace')],
    precautionaryFoods: [...precautionaryFoods, ...listFoods('precautionary')],
    precautionaryAllergenIds: [
      ...precautionaryAllergenIds,
      ...listByRole('precautionary').flatMap((item) => listUnlinkedAllergenIds(catalog, item)),
    ],
    otherIngredients: [...otherIngredients, ...listUnlinkedNames(ingredients)],
    unknownIngredients: [...unknownIngredients, ...listByRole('unknown').map(({ name }) => name)],
  };
}
