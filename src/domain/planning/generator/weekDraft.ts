import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import { getVerdict } from '@/domain/foods/verdict';
import type { AllergenId, PlanSlot, PlannedMeal } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { getEpochDay, listDates } from '@/utils/dates';
import { listMaintainedAllergenIds } from '../allergenDays';
import { getComposition, type Composition } from '../composition';
import { groupEatenFoods, listFirstEatenFoods } from '../loggedMeals';
import { getMealComposition } from '../mealComposition';
import { getPlanBaby, listBabyMeals, type PlanBaby, type PlanContext } from '../planContext';
import { PLAN_DAY_COUNT, type MealContent } from '../plannedMeals';
import { findPlannedDates, getDaySchedule, type DaySchedule } from '../schedule';
import type { Menu, MenuSource } from './menu';

export type DraftMeal = {
  slot: PlanSlot;
  content: MealContent;
  composition: Composition;
  /** False for a stored meal that stays as it is. */
  isEditable: boolean;
};

export type DraftDay = DaySchedule & {
  /** Today is 0. */
  index: number;
  menu: Menu;
  meals: DraftMeal[];
  /** The slots that are still to be filled. */
  openSlots: PlanSlot[];
  siblingMeals: PlannedMeal[];
  /** What the diary has for the day. */
  eaten: Composition;
  /** The foods of `eaten` that the baby had never had before, without seasonings. */
  firstEatenIds: Set<string>;
  /** New foods for which the day keeps room. */
  reservedIds: string[];
  /** An allergen or species is being introduced, so all else must be food that was eaten before. */
  hasAllergenTaste: boolean;
  isCookingDay: boolean;
  /** The meals should need only what is likely to be at home. */
  isBeforeShopping: boolean;
};

/** One baby's next seven days, which the generator's steps fill in. */
export type WeekDraft = {
  context: PlanContext;
  baby: PlanBaby;
  days: DraftDay[];
  /** The meals of the same plan before today, which count toward the week's limits. */
  pastMeals: PlannedMeal[];
  pastFishDayCount: number;
  /** The allergens to keep up, least recently offered first. */
  allergenIds: AllergenId[];
};

/** Starts with the meals of `context`, and no open slot. */
export function createWeekDraft(
  context: PlanContext,
  babyId: string,
  getMenu: MenuSource,
): WeekDraft {
  const baby = getPlanBaby(context, babyId);
  const { profile } = baby;
  const eatenFoodsByDate = groupEatenFoods(baby);
  const days = listDates(context.today, PLAN_DAY_COUNT).map((date, index): DraftDay => {
    const schedule = getDaySchedule(baby, date);
    const storedMeals = context.meals.filter((meal) => meal.date === date && !meal.deleted);
    const meals = storedMeals
      .filter((meal) => meal.babyId === babyId)
      .map((meal) => createDraftMeal(context, meal.slot, meal, false));
    const eatenFoods = eatenFoodsByDate.get(date) ?? [];
    const firstEatenFoods = listFirstEatenFoods(profile, eatenFoods);
    const foods = [...eatenFoods, ...meals.flatMap(({ composition }) => composition.foods)];
    return {
      ...schedule,
      index,
      menu: getMenu(baby, schedule.age),
      meals,
      openSlots: [],
      siblingMeals: storedMeals.filter((meal) => meal.babyId !== babyId),
      eaten: getComposition(eatenFoods),
      firstEatenIds: new Set(firstEatenFoods.map(({ id }) => id)),
      reservedIds: [],
      hasAllergenTaste:
        firstEatenFoods.some(({ isSpecies }) => isSpecies) ||
        getVerdict(profile, { foods }).reasons.some(({ type }) => type === 'first_allergen'),
      isCookingDay: false,
      isBeforeShopping: index === 0,
    };
  });
  const allergenIds = sortByKeys(listMaintainedAllergenIds(profile, context.allergens), (id) => {
    const { lastOfferedDate } = getAllergenStatus(profile, id);
    return [lastOfferedDate === null ? 0 : getEpochDay(lastOfferedDate)];
  });
  const startDate = findPlannedDates(context, babyId)?.[0] ?? context.today;
  const pastMeals = listBabyMeals(context, babyId).filter(
    ({ date }) => date >= startDate && date < context.today,
  );
  const pastFishDates = pastMeals
    .filter(({ foodIds }) =>
      foodIds.some((id) => getFood(context.catalog, id).allergenIds.includes('fish')),
    )
    .map(({ date }) => date);
  return {
    context,
    baby,
    days,
    pastMeals,
    pastFishDayCount: new Set(pastFishDates).size,
    allergenIds,
  };
}

export function createDraftMeal(
  context: PlanContext,
  slot: PlanSlot,
  content: MealContent,
  isEditable: boolean,
): DraftMeal {
  return { slot, content, composition: getMealComposition(context, content), isEditable };
}

export function addMeal(
  { context }: WeekDraft,
  day: DraftDay,
  slot: PlanSlot,
  content: MealContent,
): void {
  day.meals.push(createDraftMeal(context, slot, content, true));
  day.openSlots = day.openSlots.filter((openSlot) => openSlot !== slot);
  if (content.allergenStep) day.hasAllergenTaste = true;
}

/** Reports whether anything eaten or planned on the day meets `predicate`. */
export function hasOnDay(day: DraftDay, predicate: (composition: Composition) => boolean): boolean {
  return predicate(day.eaten) || day.meals.some((meal) => predicate(meal.composition));
}
