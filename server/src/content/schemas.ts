import { z } from '@hono/zod-openapi';
import { cutShapeSchema, dishShapeSchema, illustrationIdSchema } from './illustrationIds.js';
import {
  aisleSchema,
  allergenIdSchema,
  articleTopicSchema,
  dietSchema,
  flavorSchema,
  foodGroupSchema,
  mealTypeSchema,
  reviewerRoleSchema,
  stageSchema,
  textureSchema,
} from './vocabulary.js';

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
export const conditionCodeSchema = z
  .string()
  .regex(/^[A-Z]\d[0-9A-Z](\.[0-9A-Z]{1,4})?$/, 'Enter an ICD-10-CM code, such as Z91.010.');

export const MAX_FOOD_LINK_COUNT = 8;

const foodLinksSchema = z.array(slugSchema).max(MAX_FOOD_LINK_COUNT).default([]);

const amountSchema = z.object({
  qty: z
    .number('Enter a number, such as 2, 0.5 or ½.')
    .positive('Enter more than 0.')
    .max(10_000, 'Enter no more than 10,000.'),
  /** Empty for a count, such as 2 pears. */
  unit: z.string().trim().max(20),
});

const servingSchema = z
  .object({
    texture: textureSchema,
    cut: cutShapeSchema,
    text: createTextSchema(240),
    /** The other foods that `text` names. */
    foodIds: foodLinksSchema,
  })
  .openapi('Serving');

const servingsSchema = z.array(servingSchema).max(textureSchema.options.length);

export const foodInputSchema = z.object({
  id: slugSchema,
  name: createTextSchema(60),
  aliases: z.array(createTextSchema(60)).max(20),
  group: foodGroupSchema,
  /** A value above 36 marks a food to avoid throughout the app's age range. */
  minAgeMonths: z.int().min(0).max(216),
  /** Required for publishing when minAgeMonths is above 6. */
  minAgeReason: createTextSchema(300).nullable(),
  allergenIds: z.array(allergenIdSchema),
  /** The food warns of its allergens, but never counts as an exposure to them, like butter. */
  isLowInAllergenProtein: z.boolean().default(false),
  /** The food is one species of tree nut, fish or shellfish. */
  isSpecies: z.boolean().default(false),
  /** The foods that it is directly made from. Two foods that count as one list each other. */
  sourceFoodIds: foodLinksSchema,
  /** An oil, herb or spice. */
  isSeasoning: z.boolean().default(false),
  /** Breast milk, formula or water: a baby depends on it, so no reaction pauses it. */
  isStapleDrink: z.boolean().default(false),
  /** The most restrictive diet that permits the food. */
  diet: dietSchema,
  isIronRich: z.boolean(),
  /** Most supermarkets sell it and most families know it, so lists and plans lead with it. */
  isCommon: z.boolean().default(false),
  /** The meals for which a plan may offer it without a recipe. Empty for flour, lemon or candy. */
  mealTypes: z.array(mealTypeSchema).default([]),
  /** A plan pairs sweet with sweet and savory with savory. Neutral goes with both. */
  flavor: flavorSchema.default('savory'),
  /** A spread or sprinkle, which is served on another food. */
  isTopping: z.boolean().default(false),
  /** False if a baby can have it as bought, at most peeled, mashed or cut. */
  needsCooking: z.boolean().default(true),
  aisle: aisleSchema.default('other'),
  /** Its ingredients differ by brand, so the shopping list says what to look for on the label. */
  isPackaged: z.boolean().default(false),
  /** How much to buy for one baby's serving without a recipe. */
  portion: amountSchema.nullable().default(null),
  /** The name on a shopping list, where it differs: "Onions". */
  shoppingName: createTextSchema(60).nullable().default(null),
  illustrationId: illustrationIdSchema,
  /** Tint of a drawn illustration. */
  color: colorSchema,
  /** Tint of the cut pictures: the color of the prepared food. */
  servingColor: colorSchema,
  /** At most one serving per texture. A stage that ends before minAgeMonths is empty. */
  servingByStage: z.object({
    1: servingsSchema,
    2: servingsSchema,
    3: servingsSchema,
    4: servingsSchema,
  }),
  chokingNote: createTextSchema(400),
  /** Advice on labels, hygiene or nutrition that applies at every stage. */
  generalNote: createTextSchema(400).nullable(),
  reviewerRole: reviewerRoleSchema,
});

export const allergenInputSchema = z.object({
  id: allergenIdSchema,
  name: createTextSchema(30),
  order: z.int().min(1).max(9),
  minAgeMonths: z.int().min(4).max(36),
  /** The most restrictive diet that permits the allergen. */
  diet: dietSchema,
  /** One step per line. */
  howTo: createTextSchema(1500),
  startAmount: createTextSchema(300),
  /** The foods with which a plan introduces it, or a further species of it, best first. */
  stepFoodIds: foodLinksSchema,
  /** One line per day of the introduction, as `startAmount` says. The last line repeats. */
  stepAmounts: createTextSchema(100).default('¼ tsp'),
  maintenanceInstructions: createTextSchema(500),
  conditionCode: conditionCodeSchema,
  reviewerRole: reviewerRoleSchema,
});

export const healthInfoInputSchema = z.object({
  /** The ICD-10-CM condition code. */
  id: conditionCodeSchema,
  title: createTextSchema(100),
  /** Plain text. A blank line separates paragraphs. */
  summary: createTextSchema(2500),
  sourceName: createTextSchema(100),
  url: z
    .url({ protocol: /^https$/, error: 'Enter a web address that starts with https://.' })
    .max(500),
  reviewerRole: reviewerRoleSchema,
});

const ingredientSchema = z
  .object({
    name: createTextSchema(100),
    ...amountSchema.shape,
    /** The weight of one US cup, prepared as `name` says. Null shows grams as ounces. */
    gramsPerCup: z.number().positive().max(1000).nullable().default(null),
    /** Null only for water. */
    foodId: slugSchema.nullable(),
  })
  .openapi('Ingredient');

const substitutionSchema = z
  .object({
    /** The food of exactly one ingredient, which this row replaces. */
    replacedFoodId: slugSchema,
    ...ingredientSchema.shape,
    /** What the title, steps and serving notes call the replaced food: "milk". */
    replacedTerm: createTextSchema(60),
    /** What they call the substitute instead: "oat drink". */
    term: createTextSchema(60),
    /** A step that precedes the others, such as soaking flaxseed. */
    extraStep: createTextSchema(500).nullable().default(null),
  })
  .openapi('Substitution');

const servingNoteSchema = createTextSchema(300).nullable();

export const RECIPE_LIST_LIMITS = {
  ingredients: 30,
  substitutions: 6,
  steps: 20,
  featuredFoodIds: 2,
};

export const recipeInputSchema = z.object({
  id: slugSchema,
  title: createTextSchema(80),
  /** The earliest stage that the recipe suits. */
  stage: stageSchema,
  textures: z.array(textureSchema).min(1),
  audience: z.enum(['baby', 'family']).openapi('Audience'),
  /** Empty for a recipe that no plan should offer, such as an allergen's first taste. */
  mealTypes: z.array(mealTypeSchema).default([]),
  baseServings: z.int().min(1).max(8),
  /** Total time, cooking included. */
  prepMinutes: z.int().min(1).max(600),
  /** False if no step needs a stove, oven or microwave. */
  needsCooking: z.boolean().default(true),
  ingredients: z.array(ingredientSchema).min(1).max(RECIPE_LIST_LIMITS.ingredients),
  /** Each works alone and together with the others. For one food, the first that fits applies. */
  substitutions: z.array(substitutionSchema).max(RECIPE_LIST_LIMITS.substitutions).default([]),
  steps: z.array(createTextSchema(500)).min(1).max(RECIPE_LIST_LIMITS.steps),
  /** Null for the stages before `stage`. */
  servingNoteByStage: z.object({
    1: servingNoteSchema,
    2: servingNoteSchema,
    3: servingNoteSchema,
    4: servingNoteSchema,
  }),
  storageNote: createTextSchema(300),
  /** How long leftovers keep in the refrigerator, as `storageNote` says. 0 is serve at once. */
  refrigeratorDays: z.int().min(0).max(2).default(0),
  isFreezable: z.boolean(),
  dishShape: dishShapeSchema,
  color: colorSchema,
  /** The main ingredients, pictured on each side of the dish. */
  featuredFoodIds: z.array(slugSchema).max(RECIPE_LIST_LIMITS.featuredFoodIds),
  reviewerRole: reviewerRoleSchema,
  premium: z.boolean(),
});

export const tipInputSchema = z.object({
  id: slugSchema,
  stage: stageSchema,
  dayIndex: z.int().min(0).max(100_000),
  body: createTextSchema(280),
  reviewerRole: reviewerRoleSchema,
  premium: z.boolean(),
});

export const ARTICLE_LIST_LIMITS = { foodIds: 50, recipeIds: 10 };

export const articleInputSchema = z.object({
  id: slugSchema,
  stage: stageSchema,
  topic: articleTopicSchema,
  title: createTextSchema(80),
  /** The answer in brief. It opens the article, a locked one too. */
  summary: createTextSchema(200),
  /** Markdown. */
  body: createTextSchema(20_000),
  /** The foods that `body` names, whether it suggests them or warns of them. */
  foodIds: z.array(slugSchema).max(ARTICLE_LIST_LIMITS.foodIds).default([]),
  /** The recipes that `body` names. */
  recipeIds: z.array(slugSchema).max(ARTICLE_LIST_LIMITS.recipeIds).default([]),
  illustrationId: illustrationIdSchema,
  reviewerRole: reviewerRoleSchema,
  premium: z.boolean(),
});

export type FoodInput = z.infer<typeof foodInputSchema>;
/** A food that may omit the fields with a default. */
export type SparseFoodInput = z.input<typeof foodInputSchema>;
export type AllergenInput = z.infer<typeof allergenInputSchema>;
export type HealthInfoInput = z.infer<typeof healthInfoInputSchema>;
export type RecipeInput = z.infer<typeof recipeInputSchema>;
/** A recipe that may omit the fields with a default. */
export type SparseRecipeInput = z.input<typeof recipeInputSchema>;
export type TipInput = z.infer<typeof tipInputSchema>;
export type ArticleInput = z.infer<typeof articleInputSchema>;
