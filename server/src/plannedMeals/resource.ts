import { hasChanges, type Side } from '../records/merge.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId, replaceFoodId, type IdResolver } from '../records/transferRules.js';
import { plannedMealKeySchema, plannedMealSchema, type PlannedMeal } from './schemas.js';

/**
 * Returns one side's whole meal, since a merge by field could pair a recipe with another's foods.
 * When both changed it, a parent's choice outranks a generated meal, and then the later edit wins.
 */
function selectWholeMeal(stored: Side<PlannedMeal>, pushed: Side<PlannedMeal>): PlannedMeal {
  if (!hasChanges(pushed)) return stored.record;
  if (!hasChanges(stored)) return pushed.record;
  if (stored.record.isChosen !== pushed.record.isChosen) {
    return stored.record.isChosen ? stored.record : pushed.record;
  }
  return pushed.record.updatedAt > stored.record.updatedAt ? pushed.record : stored.record;
}

function replaceMealIds(meal: PlannedMeal, ids: IdResolver): PlannedMeal {
  return {
    ...replaceBabyId(meal, ids),
    dishId: meal.dishId && ids.getFoodId(meal.dishId),
    foodIds: meal.foodIds.map(ids.getFoodId),
    sideFoodIds: meal.sideFoodIds.map(ids.getFoodId),
    allergenStep: meal.allergenStep && replaceFoodId(meal.allergenStep, ids),
  };
}

export const plannedMealResource: SyncedResource<PlannedMeal> = {
  name: 'PlannedMeal',
  path: '/plannedmeals',
  table: 'planned_meals',
  keySchema: plannedMealKeySchema,
  schema: plannedMealSchema,
  columns: {
    babyId: ['baby_id', 'uuid'],
    date: ['meal_date', 'date'],
    slot: ['slot', 'text'],
    recipeId: ['recipe_id', 'text'],
    dishId: ['dish_id', 'text'],
    foodIds: ['food_ids', 'text[]'],
    sideFoodIds: ['side_food_ids', 'text[]'],
    substitutions: ['substitutions', 'jsonb'],
    cookingDate: ['cooking_date', 'date'],
    storage: ['storage', 'text'],
    allergenStep: ['allergen_step', 'jsonb'],
    isChosen: ['is_chosen', 'boolean'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  getBabyId: (meal) => meal.babyId,
  mergeRules: {
    cautiousFields: {},
    applyRecordRules: (_merged, stored, pushed) => selectWholeMeal(stored, pushed),
  },
  transferRules: { replaceIds: replaceMealIds, combineRecords: null },
};
