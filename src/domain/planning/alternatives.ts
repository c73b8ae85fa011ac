import { sortByKeys } from '@/utils/collections';
import { getDayState } from './generator/dayState';
import { listDishCandidates, type Candidate } from './generator/dishCandidates';
import { createMenuSource } from './generator/menu';
import { composePlate } from './generator/plates';
import { addIronSide } from './generator/sides';
import { createDraftMeal, createWeekDraft } from './generator/weekDraft';
import { chooseCookingDays } from './generator/cookingDays';
import type { PlanContext } from './planContext';
import { formatSlotKey, type MealContent, type SlotKey } from './plannedMeals';

const DISH_COUNT = 8;
const MIN_PLATE_COUNT = 4;

/**
 * Returns other meals for a slot of the next seven days, best first. They follow the planner's
 * rules, given the rest of the week.
 */
export function listAlternatives(context: PlanContext, key: SlotKey, seed: number): MealContent[] {
  const current = context.meals.find((meal) => formatSlotKey(meal) === formatSlotKey(key));
  const meals = context.meals.map((meal) => (meal === current ? { ...meal, deleted: true } : meal));
  const getMenu = createMenuSource(context, { seed, listedFoodIds: new Set(), recipeFraction: 1 });
  const draft = createWeekDraft({ ...context, meals }, key.babyId, getMenu);
  const day = draft.days.find(({ date }) => date === key.date);
  if (!day) return [];
  // A parent who swaps a meal knows what is at home, and how much time there is.
  day.isBeforeShopping = false;
  const load = { batchKeys: new Set<string>(), minutes: 0 };
  chooseCookingDays(draft, [day]);
  const state = getDayState(draft, day);

  const currentDishId = current?.recipeId ?? current?.dishId;
  const dishes = listDishCandidates(state, key.slot, load).filter(
    ({ content }) => (content.recipeId ?? content.dishId) !== currentDishId,
  );
  const candidates = rankCandidates(dishes).slice(0, DISH_COUNT);
  const usedFoodIds = currentDishId ? [] : [...(current?.foodIds ?? [])];
  const plateCount = Math.max(MIN_PLATE_COUNT, DISH_COUNT - candidates.length);
  for (let index = 0; index < plateCount; index += 1) {
    const plate = composePlate(state, key.slot, usedFoodIds);
    if (!plate) break;
    candidates.push(plate);
    usedFoodIds.push(...plate.content.foodIds);
  }

  return rankCandidates(candidates).map(({ content }) => {
    const meal = createDraftMeal(context, key.slot, content, true);
    day.meals.push(meal);
    addIronSide(draft, day);
    day.meals.pop();
    return meal.content;
  });
}

function rankCandidates(candidates: Candidate[]): Candidate[] {
  return sortByKeys(candidates, ({ score }) => [-score]);
}
