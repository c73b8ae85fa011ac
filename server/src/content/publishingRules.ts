import type { AllergenInput, ArticleInput, FoodInput, RecipeInput } from './schemas.js';
import { isStageBeforeAge, STAGE_AGE_RANGES } from './stages.js';
import { STAGES, type ArticleTopic, type Stage } from './vocabulary.js';

export interface FieldIssue {
  /** The field's dotted path, such as `ingredients.2.foodId`. */
  path: string;
  /** Addressed to the editor. */
  message: string;
}

/** The published foods, by id. */
type PublishedFoods = ReadonlyMap<string, Pick<FoodInput, 'name' | 'minAgeMonths'>>;

const DEFAULT_MIN_AGE_MONTHS = 6;
const SAFETY_TOPICS: ArticleTopic[] = ['gagging_choking', 'allergens'];

/** Matches "Warm water, to thin", but not "Coconut water", "Water chestnut" or "Water or milk". */
const WATER_PATTERN =
  /^((cold|cool|cooled|lukewarm|warm|hot|boiled|boiling|filtered|tap),? )*water(,? (for|to|as|plus more) [a-z ]+)?$/i;

export function listIssues(path: string, message: string | null): FieldIssue[] {
  return message === null ? [] : [{ path, message }];
}

function checkServings(food: FoodInput, stage: Stage): string | null {
  const textures = food.servingByStage[stage].map((serving) => serving.texture);
  if (isStageBeforeAge(stage, food.minAgeMonths)) {
    return textures.length === 0
      ? null
      : `Remove these: the stage ends before the minimum age of ${food.minAgeMonths} months.`;
  }
  if (textures.length === 0) return 'Add at least one way to serve it at this stage.';
  if (new Set(textures).size < textures.length) return 'Use each texture only once in a stage.';
  return null;
}

function checkMinAgeReason(food: FoodInput): string | null {
  if (food.minAgeMonths <= DEFAULT_MIN_AGE_MONTHS || food.minAgeReason !== null) return null;
  return `Tell parents why this food waits until ${food.minAgeMonths} months.`;
}

function checkMinAge({ minAgeMonths, isStapleDrink }: FoodInput): string | null {
  const { firstMonth } = STAGE_AGE_RANGES[1];
  if (minAgeMonths >= firstMonth || isStapleDrink) return null;
  return `Enter at least ${firstMonth}. Only breast milk and formula come earlier.`;
}

export function findFoodIssues(food: FoodInput): FieldIssue[] {
  return [
    ...listIssues('minAgeMonths', checkMinAge(food)),
    ...listIssues('minAgeReason', checkMinAgeReason(food)),
    ...STAGES.flatMap((stage) => listIssues(`servingByStage.${stage}`, checkServings(food, stage))),
  ];
}

function checkIngredient(
  { name, foodId }: RecipeInput['ingredients'][number],
  stage: Stage,
  foods: PublishedFoods,
): string | null {
  if (foodId === null) {
    if (WATER_PATTERN.test(name)) return null;
    return `Link “${name}” to a food, so that its allergens are counted. Only water needs no link.`;
  }
  const food = foods.get(foodId);
  if (!food) return `The food linked to “${name}” isn’t published. Publish it or choose another.`;
  if (isStageBeforeAge(stage, food.minAgeMonths)) {
    return `${food.name} must wait until ${food.minAgeMonths} months, so it can’t be in a stage ${stage} recipe.`;
  }
  return null;
}

function checkServingNote(recipe: RecipeInput, stage: Stage): string | null {
  const hasNote = recipe.servingNoteByStage[stage] !== null;
  if (stage < recipe.stage) {
    return hasNote ? `Leave this empty: the recipe starts at stage ${recipe.stage}.` : null;
  }
  return hasNote ? null : 'Say how to serve the recipe at this stage.';
}

function checkFeaturedFood(recipe: RecipeInput, foodId: string): string | null {
  const isIngredient = recipe.ingredients.some((ingredient) => ingredient.foodId === foodId);
  return isIngredient ? null : 'Choose a food that is among the ingredients.';
}

export function findRecipeIssues(recipe: RecipeInput, foods: PublishedFoods): FieldIssue[] {
  return [
    ...recipe.ingredients.flatMap((ingredient, index) =>
      listIssues(`ingredients.${index}.foodId`, checkIngredient(ingredient, recipe.stage, foods)),
    ),
    ...STAGES.flatMap((stage) =>
      listIssues(`servingNoteByStage.${stage}`, checkServingNote(recipe, stage)),
    ),
    ...recipe.featuredFoodIds.flatMap((foodId, index) =>
      listIssues(`featuredFoodIds.${index}`, checkFeaturedFood(recipe, foodId)),
    ),
  ];
}

export function findArticleIssues(article: ArticleInput): FieldIssue[] {
  if (!article.premium || !SAFETY_TOPICS.includes(article.topic)) return [];
  return listIssues('premium', 'Articles on choking, allergies and reactions are always free.');
}

export function findAllergenIssues(
  allergen: AllergenInput,
  publishedConditionCodes: readonly string[],
): FieldIssue[] {
  if (publishedConditionCodes.includes(allergen.conditionCode)) return [];
  return listIssues('conditionCode', 'Choose a published health summary.');
}
