import type { FoodSummary } from '@/domain/foods/catalog';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import { listSpecies } from '@/domain/foods/foodSources';
import type { AllergenId, FoodGroup, PlanSlot } from '@/lib/types';
import { isNewFood } from '../allergenSteps';
import { isGround, isSubstantial, PRODUCE_GROUPS } from '../composition';
import { addSide, MEAL_TYPES_BY_SLOT } from '../plannedMeals';
import { CHOPPED_FOOD_STAGE } from '../suitability';
import { findBest, fitsSlot, isTastingDay, scoreFood, scoreNeeds } from './dayScores';
import { canRetry, getDayState, isAllowed, type DayState } from './dayState';
import type { Candidate } from './dishCandidates';
import type { FoodOption } from './options';
import { hasRole, isGoodSide, isPoorPair } from './pairings';
import { createDraftMeal, type DraftDay, type DraftMeal, type WeekDraft } from './weekDraft';

const MAX_SIDE_COUNT = 2;

const WEIGHTS = {
  needsCooking: -3,
  uneaten: -4,
  toppingOnMainDish: -6,
  toppingOnFingerFood: -4,
  wrongSlot: -60,
  poorPairing: -40,
  secondSide: -5,
  secondUnfamiliarFood: -12,
  repeatedNut: -25,
};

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
    if (addSuitableSide(draft, listAllergenSides(state, allergenId)))
      state = getDayState(draft, day);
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

/** Adds a second nut to a week that has only one, as when a dish and its leftover supply both days. */
export function addRotatedNutSide(draft: WeekDraft): void {
  if (new Set(listPlannedNutIds(draft)).size !== 1) return;
  const sides = draft.days.flatMap((day) => {
    const options = day.menu.foods.filter(
      ({ food, composition }) =>
        composition.exposureIds.includes('treenut') && !isRepeatedNut(draft, food),
    );
    return listSides(getDayState(draft, day), day.meals, options);
  });
  addSuitableSide(draft, sides);
}

/** Rounds out the day's dishes and allergen step with the food groups that they lack. */
export function addBalancingSides(draft: WeekDraft, day: DraftDay): void {
  if (isTastingDay(day)) return;
  for (const meal of day.meals) {
    for (const roles of listExpectedRoles(day, meal)) {
      if (hasRole(meal, roles)) continue;
      const state = getDayState(draft, day);
      const options = roles
        .flatMap((role) => day.menu.foodsByRole.get(role) ?? [])
        .filter((option) => !option.food.isTopping && fitsSlot(day, meal.slot, option))
        .filter(({ retryIds }) => retryIds.every((id) => canRetry(state, id)));
      addSuitableSide(draft, listSides(state, [meal], options));
    }
  }
}

/** Gives each meal a food that the baby likes. One that is never served alone, like flour, does not count. */
export function addLikedSides(draft: WeekDraft, day: DraftDay): void {
  if (isTastingDay(day)) return;
  const isLiked = ({ id, mealTypes }: FoodSummary): boolean =>
    mealTypes.length > 0 && isFoodLiked(draft.baby.profile, id);
  for (const meal of day.meals.filter(({ composition }) => !composition.foods.some(isLiked))) {
    const options = day.menu.foods.filter(({ food }) => !food.isTopping && isLiked(food));
    addSuitableSide(draft, listSides(getDayState(draft, day), [meal], options));
  }
}

/** Serves the next of a baby's first foods beside a leftover, which could not be used otherwise. */
export function addReservedSide(state: DayState, slot: PlanSlot, candidate: Candidate): Candidate {
  const { draft, day, dayIndexesByFoodId } = state;
  const { content, score } = candidate;
  if (!isTastingDay(day) || content.storage === 'none') return candidate;
  // The allergens have priority for the meal's sides.
  if (state.urgencyByAllergenId.size > 0) return candidate;
  const meal = createDraftMeal(draft.context, slot, content, true);
  if (state.lacksIron && !meal.composition.isIronRich) return candidate;
  const options = day.menu.foods.filter(
    ({ id, food }) =>
      day.reservedIds.includes(id) &&
      !dayIndexesByFoodId.has(id) &&
      PRODUCE_GROUPS.includes(food.group),
  );
  const option = listSides(state, [meal], options).find(({ isSuitable }) => isSuitable)?.option;
  if (!option) return candidate;
  return { content: addSide(content, option.id), score: score + scoreNeeds(state, option) };
}

/** A meal should have a food in one role of each row. */
function listExpectedRoles(
  { age }: DraftDay,
  { slot, content, composition }: DraftMeal,
): FoodGroup[][] {
  const isOnFullMeals = age.stage >= CHOPPED_FOOD_STAGE;
  if (content.allergenStep) return isOnFullMeals ? [['grain']] : [];
  if (content.cookingDate === null || MEAL_TYPES_BY_SLOT[slot] === 'snack') return [];
  if (slot === 'breakfast') return [['grain', 'dairy', 'protein'], PRODUCE_GROUPS];
  const hasProtein = composition.foods.some(
    ({ group }) => group === 'protein' || group === 'dairy',
  );
  return isOnFullMeals && !hasProtein ? [['protein'], PRODUCE_GROUPS] : [PRODUCE_GROUPS];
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
  const allowedOptions = options.filter((option) => isAllowed(state, option));
  return openMeals.flatMap((meal) =>
    allowedOptions
      .filter(({ id }) => !meal.content.foodIds.includes(id))
      .map((option) => rateSide(state, meal, option)),
  );
}

function rateSide(state: DayState, meal: DraftMeal, option: FoodOption): Side {
  const { food } = option;
  const { recipeId, cookingDate, foodIds, sideFoodIds } = meal.content;
  const textures = state.draft.context.recipesById.get(recipeId ?? '')?.textures;
  const isFingerFood = textures?.every((texture) => texture === 'finger') ?? false;
  const isMainDish = cookingDate !== null && (meal.slot === 'lunch' || meal.slot === 'dinner');
  const isGoodPairing =
    isGoodSide(meal, food) &&
    !(isFingerFood && isGround(food)) &&
    !foodIds.some((id) => isPoorPair(id, food.id));
  const isUnfamiliar = option.newFoods.length + option.retryIds.length > 0;
  const penalty =
    (fitsSlot(state.day, meal.slot, option) ? 0 : WEIGHTS.wrongSlot) +
    (isGoodPairing ? 0 : WEIGHTS.poorPairing);
  const score =
    scoreFood(state, meal.slot, option) +
    scoreNeeds(state, option) +
    WEIGHTS.secondSide * sideFoodIds.length +
    WEIGHTS.uneaten * option.newFoods.length +
    (isUnfamiliar && hasUnfamiliarFood(state.draft, meal) ? WEIGHTS.secondUnfamiliarFood : 0) +
    (food.needsCooking ? WEIGHTS.needsCooking : 0) +
    (food.isTopping && isMainDish ? WEIGHTS.toppingOnMainDish : 0) +
    (food.isTopping && isFingerFood ? WEIGHTS.toppingOnFingerFood : 0) +
    (isRepeatedNut(state.draft, food) ? WEIGHTS.repeatedNut : 0);
  return { meal, option, isSuitable: penalty === 0, score: score + penalty };
}

function hasUnfamiliarFood({ baby }: WeekDraft, { composition }: DraftMeal): boolean {
  return composition.foods.some(
    (food) => isSubstantial(food) && (baby.retryLogs.has(food.id) || isNewFood(baby.profile, food)),
  );
}

/** Almond butter and ground almond are one nut. */
function listNutIds({ context }: WeekDraft, foods: FoodSummary[]): string[] {
  return foods
    .filter(({ allergenIds }) => allergenIds.includes('treenut'))
    .flatMap((food) => listSpecies(context.catalog, food, 'treenut'))
    .map(({ id }) => id);
}

function listPlannedNutIds(draft: WeekDraft): string[] {
  return draft.days
    .flatMap(({ meals }) =>
      meals.filter((meal) => meal.composition.exposureIds.includes('treenut')),
    )
    .flatMap(({ composition }) => listNutIds(draft, composition.foods));
}

function isRepeatedNut(draft: WeekDraft, food: FoodSummary): boolean {
  return listNutIds(draft, [food]).some((id) => listPlannedNutIds(draft).includes(id));
}

function addSuitableSide(draft: WeekDraft, sides: Side[]): boolean {
  return addBestSide(
    draft,
    sides.filter(({ isSuitable }) => isSuitable),
  );
}

/** Returns false if `sides` is empty. */
function addBestSide({ context }: WeekDraft, sides: Side[]): boolean {
  const best = findBest(sides, ({ score }) => score);
  if (!best) return false;
  const { meal, option } = best;
  Object.assign(meal, createDraftMeal(context, meal.slot, addSide(meal.content, option.id), true));
  return true;
}
