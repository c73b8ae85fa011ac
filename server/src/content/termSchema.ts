import { z } from '@hono/zod-openapi';
import { createTextSchema, slugSchema } from './schemas.js';
import { allergenIdSchema, dietSchema, reviewerRoleSchema } from './vocabulary.js';

/**
 * - `ingredient`: a food or a derivative of one.
 * - `compound`: a food whose recipe varies. Its own list in brackets overrides its allergens.
 * - `additive`: present in traces, as is the food that it follows ("almond extract").
 * - `descriptor`: a harmless word, listed so that it is not reported as unknown.
 */
const termGroupSchema = z
  .enum(['ingredient', 'compound', 'additive', 'descriptor', 'salt', 'sugar', 'honey'])
  .openapi('TermGroup');

/** A term of ingredient labels. `name` and each alias match whole words, singular or plural. */
export const termInputSchema = z.object({
  id: slugSchema,
  name: createTextSchema(60),
  aliases: z.array(createTextSchema(60)).max(500),
  group: termGroupSchema,
  /** The library food that it is, or is made from. */
  foodId: slugSchema.nullable(),
  allergenIds: z.array(allergenIdSchema),
  /** Allergens that only some products of this name have, reported as precautionary. */
  possibleAllergenIds: z.array(allergenIdSchema),
  /** One species of tree nut, fish or shellfish. Any other term of these means every species. */
  isSpecies: z.boolean(),
  /** The term warns of its allergens, but never counts as an exposure to them. */
  isLowInAllergenProtein: z.boolean(),
  /** The most restrictive diet that permits it. */
  diet: dietSchema,
  reviewerRole: reviewerRoleSchema,
});

export type TermGroup = z.infer<typeof termGroupSchema>;
export type TermInput = z.infer<typeof termInputSchema>;
