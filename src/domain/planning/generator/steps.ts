import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { getFood, isSelectableFood, type FoodSummary } from '@/domain/foods/catalog';
import { hasEatenLog } from '@/domain/foods/feedingHistory';
import { findAllergenInProgress } from '@/domain/foods/feedingProfile';
import type { Allergen, AllergenId, PlanSlot } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { splitLines } from '@/utils/formatText';
import { getStepDayNumber, isNewFood, isStepFood } from '../allergenSteps';
import type { PlanBaby } from '../planContext';
import { createFoodsContent } from '../plannedMeals';
import { findBest, scoreFood } from './dayScores';
import { getDayState, isAllowed, type DayState } from './dayState';
import type { FoodOption } from './options';
import { addMeal, type DraftDay, type WeekDraft } from './weekDraft';

const STEP_DAY_COUNT = 3;

/** Leaves time to buy it, and falls between the cooking days. */
const NEW_SPECIES_DAY_INDEX = 3;

const CARRIER_WEIGHTS = { matchingGroup: 10, mild: 6, allergen: -30 };

type Introduction = { allergen: Allergen; food: FoodSummary };

/** Plans the next steps of the allergen in progress or, without one, a taste of one new species. */
export function addAllergenSteps(draft: WeekDraft): void {
  const introduction = findIntroduction(draft);
  if (!introduction) return;
  const { days, baby } = draft;
  const isInProgress = findAllergenInProgress(baby.profile) !== undefined;
  // A day between steps leaves room for other new foods, unless daycare leaves few days at home.
  const skipsDays = baby.preferences.daycareWeekdays.length === 0;

  for (const day of days.slice(isInProgress ? 0 : NEW_SPECIES_DAY_INDEX)) {
    const tasteCount = days.filter(({ hasAllergenTaste }) => hasAllergenTaste).length;
    if (tasteCount >= (isInProgress ? STEP_DAY_COUNT : 1)) return;
    if (skipsDays && days[day.index - 1]?.hasAllergenTaste) continue;
    if (isFreeForStep(draft, day)) addStep(getDayState(draft, day), introduction);
  }
}

/** An introduction continues with the food that it began with. */
function findIntroduction({ context, baby, days }: WeekDraft): Introduction | undefined {
  const { profile } = baby;
  const allergens = context.allergens.filter(
    ({ id }) => findAllergenInProgress(profile) ?? isReadyForSpecies(baby, id),
  );
  const plannedIds = days.flatMap(({ meals }) =>
    meals.map(({ content }) => content.allergenStep?.foodId),
  );
  const introductions = allergens.flatMap((allergen) =>
    [...allergen.stepFoodIds, ...profile.eatenSpeciesIds]
      .map((foodId, index) => ({ allergen, food: getFood(context.catalog, foodId), index }))
      .filter(({ food }) => isSelectableFood(food) && food.allergenIds.includes(allergen.id))
      .filter(({ food }) => isStepFood(profile, allergen.id, food)),
  );
  return sortByKeys(introductions, ({ food, index }) => [
    Number(!plannedIds.includes(food.id)),
    Number(!hasEatenLog(profile, food.id) && !profile.eatenSpeciesIds.has(food.id)),
    index,
  ])[0];
}

/** A further species waits while any reaction is open, or while a food of its allergen is To Retry. */
function isReadyForSpecies({ profile, retryLogs }: PlanBaby, allergenId: AllergenId): boolean {
  return (
    [...profile.restrictedFoods.values()].every(({ reason }) => reason === 'avoided') &&
    [...retryLogs.keys()].every(
      (id) => !getFood(profile.catalog, id).allergenIds.includes(allergenId),
    )
  );
}

function isFreeForStep({ baby }: WeekDraft, day: DraftDay): boolean {
  const hasNewFood =
    day.firstEatenIds.size > 0 ||
    day.meals.some(({ composition }) =>
      composition.foods.some((food) => isNewFood(baby.profile, food)),
    );
  return !day.isDaycareDay && !day.hasAllergenTaste && !hasNewFood;
}

function addStep(state: DayState, { allergen, food }: Introduction): void {
  const { draft, day } = state;
  const earlySlots: PlanSlot[] =
    food.flavor === 'savory' ? ['lunch', 'breakfast'] : ['breakfast', 'lunch'];
  const slot = earlySlots.find((earlySlot) => day.openSlots.includes(earlySlot));
  const carrier = slot && findCarrier(state, slot, food);
  if (!carrier || (allergen.id === 'fish' && !state.isFishAllowed)) return;

  const stepDates = draft.days
    .filter(({ meals }) => meals.some(({ content }) => content.allergenStep?.foodId === food.id))
    .map(({ date }) => date);
  const dayNumber = getStepDayNumber(draft.baby, food, stepDates, day.date);
  const amount = splitLines(allergen.stepAmounts).slice(0, dayNumber).at(-1);
  if (!amount) return;

  const allergenStep = { allergenId: allergen.id, foodId: food.id, dayNumber, amount };
  addMeal(draft, day, slot, { ...createFoodsContent([food.id, carrier.id]), allergenStep });
}

/** Returns a food that the baby has really eaten: a vegetable for fish, and a fruit for nut butter. */
function findCarrier(
  state: DayState,
  slot: PlanSlot,
  stepFood: FoodSummary,
): FoodOption | undefined {
  const isMatch = ({ food, role }: FoodOption): boolean =>
    stepFood.flavor === 'savory' ? food.group === 'vegetable' : role === 'fruit';
  const options = state.day.menu.foods.filter(
    (option) => option.newFoods.length === 0 && !option.food.isTopping && isAllowed(state, option),
  );
  return findBest(
    options,
    (option) =>
      scoreFood(state, slot, option) +
      (isMatch(option) ? CARRIER_WEIGHTS.matchingGroup : 0) +
      (option.food.minAgeMonths < SOLIDS_START_MONTHS ? CARRIER_WEIGHTS.mild : 0) +
      CARRIER_WEIGHTS.allergen * option.food.allergenIds.length,
  );
}
