import type { PlanSlot, PlannedMeal } from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';
import { getPlanBaby, type PlanContext } from '../planContext';
import { createPlannedMeal, type SlotKey } from '../plannedMeals';
import { chooseCookingDays } from './cookingDays';
import { findBest } from './dayScores';
import { getDayState } from './dayState';
import { openDependentSlots } from './dependentSlots';
import { listDishCandidates } from './dishCandidates';
import { createMenuSource } from './menu';
import { composePlate, findFallbackPlate } from './plates';
import { reserveNewFoods } from './reservations';
import {
  addDueAllergenSides,
  addIronSide,
  addLikedSides,
  addReservedSide,
  addMissingAllergenSides,
  addRotatedNutSide,
  addBalancingSides,
} from './sides';
import { addAllergenSteps } from './steps';
import {
  addMeal,
  createWeekDraft,
  type DraftDay,
  type DraftMeal,
  type WeekDraft,
} from './weekDraft';

/** The main meals choose first, since new foods and cooking time are limited. */
const FILL_ORDER: PlanSlot[] = ['dinner', 'lunch', 'breakfast', 'afternoon_snack', 'morning_snack'];

/** With the whole library, the only recipe that has a needed allergen would be in every plan. */
const RECIPE_FRACTION = 0.4;

export type PlanOptions = {
  /** An integer. Another seed gives another plan. */
  seed: number;
  now: Date;
};

export type OpenSlot = SlotKey & {
  /** The slot keeps this meal, and only gets new sides. */
  mainMeal?: PlannedMeal;
};

/**
 * Returns a record for each of `slots`, and for each generated meal that depended on what they held.
 * The oldest baby is planned first, and the others join those meals where they can.
 */
export function fillSlots(
  context: PlanContext,
  slots: OpenSlot[],
  { seed, now }: PlanOptions,
  listedFoodIds = new Set<string>(),
): PlannedMeal[] {
  const getMenu = createMenuSource(context, {
    seed,
    listedFoodIds,
    recipeFraction: RECIPE_FRACTION,
  });
  const { openSlots, keptMeals } = openDependentSlots(context, slots);
  const slotsByBaby = sortByKeys([...groupBy(openSlots, ({ babyId }) => babyId)], ([babyId]) => [
    -getPlanBaby(context, babyId).profile.age.feedingMonths,
  ]);

  // The open slots belong to the plan, and so determine its dates.
  const emptyMeals = openSlots.map((key) => createPlannedMeal(key, null, { isChosen: false, now }));
  const records: PlannedMeal[] = [];
  for (const [babyId, babySlots] of slotsByBaby) {
    const draft = createWeekDraft(
      { ...context, meals: [...keptMeals, ...emptyMeals, ...records] },
      babyId,
      getMenu,
    );
    for (const key of babySlots) {
      const meal = findMeal(draft, key);
      if (meal) meal.isEditable = true;
      else findDay(draft, key)?.openSlots.push(key.slot);
    }
    fillWeek(draft);
    for (const key of babySlots) {
      const isChosen = key.mainMeal?.isChosen ?? false;
      records.push(
        createPlannedMeal(key, findMeal(draft, key)?.content ?? null, { isChosen, now }),
      );
    }
  }
  return records;
}

/** Like `fillSlots`, but prefers the foods of the upcoming meals, which may be bought already. */
export function refillSlots(
  context: PlanContext,
  slots: OpenSlot[],
  options: PlanOptions,
): PlannedMeal[] {
  const foodIds = context.meals.flatMap((meal) => (meal.date >= context.today ? meal.foodIds : []));
  return fillSlots(context, slots, options, new Set(foodIds));
}

function findDay({ days }: WeekDraft, { date }: SlotKey): DraftDay | undefined {
  return days.find((day) => day.date === date);
}

function findMeal(draft: WeekDraft, key: SlotKey): DraftMeal | undefined {
  return findDay(draft, key)?.meals.find(({ slot }) => slot === key.slot);
}

function fillWeek(draft: WeekDraft): void {
  addAllergenSteps(draft);
  chooseCookingDays(
    draft,
    draft.days.filter(({ openSlots }) => openSlots.length > 0),
  );
  for (const day of draft.days) {
    reserveNewFoods(draft, day);
    for (const slot of FILL_ORDER) if (day.openSlots.includes(slot)) fillSlot(draft, day, slot);
    addIronSide(draft, day);
    addDueAllergenSides(draft, day);
    day.reservedIds = [];
  }
  addMissingAllergenSides(draft);
  addRotatedNutSide(draft);
  for (const day of draft.days) {
    addBalancingSides(draft, day);
    addLikedSides(draft, day);
  }
}

function fillSlot(draft: WeekDraft, day: DraftDay, slot: PlanSlot): void {
  const state = getDayState(draft, day);
  const candidates = listDishCandidates(state, slot)
    .map((candidate) => addReservedSide(state, slot, candidate))
    .concat(composePlate(state, slot) ?? []);
  const best = findBest(candidates, ({ score }) => score) ?? findFallbackPlate(state, slot);
  if (best) addMeal(draft, day, slot, best.content);
}
