import type { FoodSummary } from '@/domain/foods/catalog';
import { listSpecies } from '@/domain/foods/foodSources';
import type { AllergenId } from '@/lib/types';
import { addSide } from '../plannedMeals';
import { findBest, fitsSlot, isTastingDay, scoreFood, scoreNeeds } from './dayScores';
import { getDayState, isAllowed, type DayState } from './dayState';
import type { FoodOption } from './options';
import { isGoodSide } from './pairings';
import { createDraftMeal, type DraftDay, type DraftMeal, type WeekDraft } from './weekDraft';

const MAX_SIDE_COUNT = 2;

const WEIGHTS = { wrongSlot: -60, poorPairing: -40, secondSide: -5, repeatedNut: -25 };

type Side = { meal: DraftMeal; option: FoodOption; isSuitable: boolean; score: number };

export function addIronSide(draft: WeekDraft, day: DraftDay): void {
  const state = getDayState(draft, day);
  if (!state.lacksIron) return;
  const options = day.menu.foods.filter(({ composition }) => composition.isIronRich);
  addBestSide(draft, listSides(state, day.meals, options));
}

/** Adds the allergens that are due on the day, where they suit a meal. */
export function addDueAllergenSides(draft: WeekDraft, day: DraftDay): void {
  let state = getDayState(draft, day);
  for (const allergenId of draft.allergenIds) {
    if (!state.urgencyByAllergenId.get(allergenId)) continue;
    const sides = listAllergenSides(state, allergenId).filter(({ isSuitable }) => isSuitable);
    if (addBestSide(draft, sides)) state = getDayState(draft, day);
  }
}

/** Adds each allergen that the week still lacks to the meals that it suits best. */
export function addMissingAllergenSides(draft: WeekDraft): void {
  let states = draft.days.map((day) => getDayState(draft, day));
  for (const allergenId of draft.allergenIds) {
    while (
      addBestSide(
        draft,
        states.flatMap((state) => listAllergenSides(state, allergenId)),
      )
    ) {
      states = draft.days.map((day) => getDayState(draft, day));
    }
  }
}

/** Gives each dish that has no vegetable or fruit one on the side. */
export function addProduceSides(draft: WeekDraft, day: DraftDay): void {
  if (isTastingDay(day)) return;
  for (const meal of day.meals) {
    if (meal.content.cookingDate === null || meal.composition.foods.some(isProduce)) continue;
    const options = day.menu.foods.filter(({ food }) => isProduce(food));
    const sides = listSides(getDayState(draft, day), [meal], options);
    addBestSide(
      draft,
      sides.filter(({ isSuitable }) => isSuitable),
    );
  }
}

/** Leaves out onion, lemon and others that are only ingredients. */
function isProduce({ group, mealTypes }: FoodSummary): boolean {
  return (group === 'vegetable' || group === 'fruit') && mealTypes.length > 0;
}

function listAllergenSides(state: DayState, allergenId: AllergenId): Side[] {
  if (!state.urgencyByAllergenId.has(allergenId)) return [];
  const { meals, menu } = state.day;
  const options = menu.foods.filter(({ composition }) =>
    composition.exposureIds.includes(allergenId),
  );
  return listSides(state, meals, options);
}

function listSides(state: DayState, meals: DraftMeal[], options: FoodOption[]): Side[] {
  const openMeals = meals.filter(
    ({ isEditable, content }) => isEditable && content.sideFoodIds.length < MAX_SIDE_COUNT,
  );
  const sides: Side[] = [];
  for (const option of options.filter((other) => isAllowed(state, other))) {
    const optionScore =
      scoreNeeds(state, option) + (isRepeatedNut(state, option) ? WEIGHTS.repeatedNut : 0);
    for (const meal of openMeals) {
      if (meal.content.foodIds.includes(option.id)) continue;
      const penalty =
        (fitsSlot(state.day, meal.slot, option) ? 0 : WEIGHTS.wrongSlot) +
        (isGoodSide(meal, option.food) ? 0 : WEIGHTS.poorPairing);
      const mealScore =
        scoreFood(state, meal.slot, option) + WEIGHTS.secondSide * meal.content.sideFoodIds.length;
      sides.push({
        meal,
        option,
        isSuitable: penalty === 0,
        score: optionScore + mealScore + penalty,
      });
    }
  }
  return sides;
}

/** Almond butter repeats ground almond. */
function isRepeatedNut({ draft, dayIndexesByFoodId }: DayState, { food }: FoodOption): boolean {
  if (!food.allergenIds.includes('treenut')) return false;
  const { catalog } = draft.context;
  return listSpecies(catalog, food, 'treenut').some(
    ({ id }) =>
      dayIndexesByFoodId.has(id) ||
      [...dayIndexesByFoodId.keys()].some((other) =>
        catalog.get(other)?.sourceFoodIds.includes(id),
      ),
  );
}

/** Returns false if `sides` is empty. */
function addBestSide({ context }: WeekDraft, sides: Side[]): boolean {
  const best = findBest(sides, ({ score }) => score);
  if (!best) return false;
  const { meal, option } = best;
  Object.assign(
    meal,
    createDraftMeal(context.catalog, meal.slot, addSide(meal.content, option.id), true),
  );
  return true;
}
