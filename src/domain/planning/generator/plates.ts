import { MAIN_FOOD_GROUPS } from '@/domain/foods/catalog';
import { isFoodLiked } from '@/domain/foods/feedingHistory';
import type { FoodGroup, PlanSlot, MealOccasion } from '@/lib/types';
import { createFoodsContent, MEAL_TYPES_BY_SLOT } from '../plannedMeals';
import { CHOPPED_FOOD_STAGE } from '../suitability';
import { findBest, isTastingDay, scoreFood, scoreNeeds } from './dayScores';
import { canRetry, countNewFoods, isAllowed, type DayState } from './dayState';
import type { Candidate } from './dishCandidates';
import type { FoodOption } from './options';
import { isPoorPair, matchesFlavor } from './pairings';
import type { DraftDay } from './weekDraft';

/** A plate takes one food for each row, in one of the row's roles. */
type Template = FoodGroup[][];

const MAIN_COURSE: Template = [['protein'], ['vegetable'], ['grain']];

const TEMPLATES: Record<MealOccasion | 'tasting', Template> = {
  tasting: [MAIN_FOOD_GROUPS, MAIN_FOOD_GROUPS],
  breakfast: [
    ['grain', 'dairy', 'protein'],
    ['fruit', 'vegetable'],
  ],
  lunch: MAIN_COURSE,
  dinner: MAIN_COURSE,
  snack: [
    ['fruit', 'vegetable'],
    ['dairy', 'grain', 'protein'],
  ],
};

/** A snack of fruit is better without a second food that scores less. */
const MIN_SNACK_FOOD_SCORE = 4;

const WEIGHTS = {
  retryWithoutLikedFood: -6,
  retryWithUnfamiliarFood: -15,
  retryAsMainFood: -8,
  poorPair: -12,
  cookedSnack: -3,
  companion: 6,
  repeatedPair: -4,
  missingFood: -3,
};

/** Returns the best meal of single foods for the slot, or null if no food suits it. */
export function composePlate(
  state: DayState,
  slot: PlanSlot,
  excludedIds: string[] = [],
): Candidate | null {
  const template = getTemplate(state.day, slot);
  const plate: FoodOption[] = [];
  let plateState = state;
  let needsScore = 0;
  let foodsScore = 0;
  for (const roles of template) {
    const options = listOptions(plateState, slot, plate, roles).filter(
      ({ id }) => !excludedIds.includes(id),
    );
    const best = findNextFood(plateState, slot, plate, options);
    if (!best) continue;
    plate.push(best);
    needsScore += scoreNeeds(plateState, best);
    foodsScore += scoreFood(plateState, slot, best);
    plateState = {
      ...plateState,
      lacksIron: plateState.lacksIron && !best.composition.isIronRich,
      newFoodAllowance: plateState.newFoodAllowance - countNewFoods(state, best),
    };
  }
  if (plate.length === 0) return null;

  const missingScore = WEIGHTS.missingFood * (template.length - plate.length);
  return {
    content: createFoodsContent(plate.map(({ id }) => id)),
    score: needsScore + foodsScore / plate.length + missingScore,
  };
}

/** Returns any one food that the day permits, for a slot that nothing suits. */
export function findFallbackPlate(state: DayState, slot: PlanSlot): Candidate | null {
  const options = state.day.menu.foods.filter(
    (option) => !option.food.isTopping && isAllowed(state, option),
  );
  const best = findBest(options, (option) => scoreFood(state, slot, option));
  return best ? { content: createFoodsContent([best.id]), score: 0 } : null;
}

function getTemplate(day: DraftDay, slot: PlanSlot): Template {
  const template = TEMPLATES[isTastingDay(day) ? 'tasting' : MEAL_TYPES_BY_SLOT[slot]];
  return day.age.stage < CHOPPED_FOOD_STAGE ? template.slice(0, 2) : template;
}

/** A savory topping, such as hummus or cheese, can be the second food of a snack. */
function listOptions(
  state: DayState,
  slot: PlanSlot,
  plate: FoodOption[],
  roles: FoodGroup[],
): FoodOption[] {
  const { day } = state;
  const mealType = isTastingDay(day) ? null : MEAL_TYPES_BY_SLOT[slot];
  // Fruit goes with a breakfast egg.
  const flavoredFood =
    mealType === 'breakfast' ? undefined : plate.find(({ food }) => food.flavor !== 'neutral');
  const flavor = flavoredFood?.food.flavor ?? 'neutral';
  const isSecondSnackFood = mealType === 'snack' && plate.length > 0;
  const options: FoodOption[] = [];
  for (const role of roles) {
    const sameRoleOption = plate.find((option) => option.role === role);
    if (sameRoleOption && (mealType !== null || !day.needsIron)) continue;
    for (const option of day.menu.foodsByRole.get(role) ?? []) {
      const { food } = option;
      // A first taste of sweet potato can join infant cereal.
      if (food.group === sameRoleOption?.food.group) continue;
      if (mealType !== null && !food.mealTypes.includes(mealType)) continue;
      if (food.isTopping && !(isSecondSnackFood && flavor === 'savory' && food.flavor === flavor))
        continue;
      if (isSecondSnackFood && food.group === 'vegetable') continue;
      if (matchesFlavor(flavor, food.flavor) && isAllowed(state, option)) options.push(option);
    }
  }
  return options;
}

function findNextFood(
  state: DayState,
  slot: PlanSlot,
  plate: FoodOption[],
  options: FoodOption[],
): FoodOption | undefined {
  const isSnack = MEAL_TYPES_BY_SLOT[slot] === 'snack';
  const isOptional = isSnack && plate[0]?.role === 'fruit' && plate[0].retryIds.length === 0;
  const pairedIds = listPairedFoodIds(state, plate);
  return findBest(options, (option) => {
    if (plate.length > 0 && !option.retryIds.every((id) => canRetry(state, id))) return -Infinity;
    let score = scoreFood(state, slot, option) + scoreNeeds(state, option);
    for (const other of plate) {
      score += scorePair(state, other, option) + scorePair(state, option, other);
      if (isPoorPair(option.id, other.id)) score += WEIGHTS.poorPair;
    }
    if (isSnack && option.food.needsCooking) score += WEIGHTS.cookedSnack;
    if (!isSnack && plate.length === 0) score += WEIGHTS.retryAsMainFood * option.retryIds.length;
    if (pairedIds.includes(option.id)) score += WEIGHTS.repeatedPair;
    return isOptional && score < MIN_SNACK_FOOD_SCORE ? -Infinity : score;
  });
}

/** Returns the foods that the week already serves together with the plate's first food. */
function listPairedFoodIds({ draft }: DayState, [first]: FoodOption[]): string[] {
  if (!first) return [];
  return draft.days
    .flatMap(({ meals }) => meals.filter(({ content }) => content.foodIds.includes(first.id)))
    .flatMap(({ content }) => content.foodIds);
}

/** A food belongs beside those that its serving names, and a To Retry food beside a liked one. */
function scorePair({ draft }: DayState, option: FoodOption, other: FoodOption): number {
  const score = option.companionIds.includes(other.id) ? WEIGHTS.companion : 0;
  if (option.retryIds.length === 0) return score;
  if (other.retryIds.length + other.newFoods.length > 0) {
    return score + WEIGHTS.retryWithUnfamiliarFood;
  }
  return score + (isFoodLiked(draft.baby.profile, other.id) ? 0 : WEIGHTS.retryWithoutLikedFood);
}
