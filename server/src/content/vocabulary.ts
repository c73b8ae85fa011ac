import { z } from '@hono/zod-openapi';

export const allergenIdSchema = z
  .enum(['egg', 'peanut', 'milk', 'wheat', 'sesame', 'treenut', 'soy', 'fish', 'shellfish'])
  .openapi('AllergenId');

export const foodGroupSchema = z
  .enum(['fruit', 'vegetable', 'grain', 'protein', 'dairy', 'fat', 'other'])
  .openapi('FoodGroup');

/** Ordered from the most to the least restrictive. */
export const dietSchema = z
  .enum(['vegan', 'vegetarian', 'pescatarian', 'omnivore'])
  .openapi('Diet');

export const textureSchema = z.enum(['puree', 'mashed', 'finger', 'mixed']).openapi('Texture');

export const mealTypeSchema = z
  .enum(['breakfast', 'lunch', 'dinner', 'snack'])
  .openapi('MealOccasion');

export const flavorSchema = z.enum(['sweet', 'savory', 'neutral']).openapi('Flavor');

/** In the order of the shopping list. */
export const aisleSchema = z
  .enum(['produce', 'meat_fish', 'dairy_eggs', 'bakery', 'pantry', 'frozen', 'baby', 'other'])
  .openapi('Aisle');

export const reviewerRoleSchema = z
  .enum(['pediatrician', 'dietitian', 'allergist', 'feeding_therapist'])
  .openapi('ReviewerRole');

export const articleTopicSchema = z
  .enum([
    'starting_solids',
    'gagging_choking',
    'allergens',
    'picky_eating',
    'french_american',
    'nutrition',
    'everyday_feeding',
  ])
  .openapi('ArticleTopic');

export const STAGES = [1, 2, 3, 4] as const;
export const stageSchema = z
  .literal(STAGES)
  .openapi('Stage', { type: 'integer', enum: [...STAGES] });

export type AllergenId = z.infer<typeof allergenIdSchema>;
export type FoodGroup = z.infer<typeof foodGroupSchema>;
export type Diet = z.infer<typeof dietSchema>;
export type Texture = z.infer<typeof textureSchema>;
export type MealOccasion = z.infer<typeof mealTypeSchema>;
export type Flavor = z.infer<typeof flavorSchema>;
export type Aisle = z.infer<typeof aisleSchema>;
export type ReviewerRole = z.infer<typeof reviewerRoleSchema>;
export type ArticleTopic = z.infer<typeof articleTopicSchema>;
export type Stage = z.infer<typeof stageSchema>;

/** Returns whether `limit` permits a food whose most restrictive diet is `diet`. */
export function isDietWithin(diet: Diet, limit: Diet): boolean {
  return dietSchema.options.indexOf(diet) <= dietSchema.options.indexOf(limit);
}
