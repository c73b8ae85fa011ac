import { z } from '@hono/zod-openapi';
import { allergenIdSchema } from '../content/vocabulary.js';
import { recipeIdSchema } from '../favorites/schemas.js';
import { foodIdSchema } from '../foodLogs/schemas.js';
import {
  createArraySchema,
  dateSchema,
  instantSchema,
  textSchema,
  uuidSchema,
} from '../http/schemas.js';

/** Above the ingredient limit of a family's dish. */
const MAX_FOOD_COUNT = 600;
const MAX_SUBSTITUTION_COUNT = 30;

const foodIdsSchema = createArraySchema(foodIdSchema, MAX_FOOD_COUNT);

/** In the order of the day. */
const mealSlotSchema = z
  .enum(['breakfast', 'morning_snack', 'lunch', 'afternoon_snack', 'dinner'])
  .openapi('PlanSlot');

const plannedSubstitutionSchema = z
  .object({
    replacedFoodId: foodIdSchema,
    foodId: foodIdSchema.nullable().describe('Null for water.'),
  })
  .openapi('PlannedSubstitution');

const plannedAllergenStepSchema = z
  .object({
    allergenId: allergenIdSchema,
    foodId: foodIdSchema,
    dayNumber: z.int().min(1).max(99).describe('1 for the first taste.'),
    amount: textSchema.min(1).max(100).describe('As the guide words it, such as "¼ tsp".'),
  })
  .openapi('PlannedAllergenStep');

export const plannedMealKeySchema = z.object({
  babyId: uuidSchema,
  date: dateSchema,
  slot: mealSlotSchema,
});

export const plannedMealSchema = plannedMealKeySchema
  .extend({
    recipeId: recipeIdSchema.nullable(),
    dishId: foodIdSchema.nullable().describe('The custom food of a family’s dish.'),
    foodIds: foodIdsSchema.describe('Every food served: the ingredients as planned, and sides.'),
    sideFoodIds: foodIdsSchema.describe('The foods of foodIds that are served on the side.'),
    substitutions: createArraySchema(plannedSubstitutionSchema, MAX_SUBSTITUTION_COUNT),
    cookingDate: dateSchema
      .nullable()
      .describe('When the recipe or dish is made. Null for a meal of single foods.'),
    storage: z
      .enum(['none', 'refrigerator', 'freezer'])
      .openapi('MealStorage')
      .describe('Where the portion is kept from cookingDate to date.'),
    allergenStep: z.union([plannedAllergenStepSchema, z.null()]),
    isChosen: z.boolean().describe('True if a parent chose the meal or emptied the slot.'),
    updatedAt: instantSchema,
    deleted: z.boolean().describe('True for an empty slot.'),
  })
  .openapi('PlannedMeal');

export type PlannedMeal = z.infer<typeof plannedMealSchema>;
