import type { RecipeInput } from '../../src/content/schemas.js';
import { listNamedFoodIds } from './namedFoods.js';
import { getStarterFood } from './starterFoods.js';

const WORD_PATTERN = /[\p{L}-]+/gu;

/** Dishes, shapes, food groups, verbs and idioms, none of which adds a food to a recipe. */
const NON_INGREDIENT_PATTERNS = [
  /\b(batter|broth|cake|cereal|crêpe|curd|custard|fries|fritter|meatball|muffin|pancake|porridge)s?\b/gi,
  /\b(meat|fish|shellfish|berries|melon balls|egg allergy)\b/gi,
  /\b(wrap|they squash|their grit|au lait)\b/gi,
  // listNamedFoodIds reads "the butter" as a nut's own butter.
  /\bthe(?= butter)/gi,
];

export function listRecipeTexts(recipe: RecipeInput): string[] {
  const notes = Object.values(recipe.servingNoteByStage).flatMap((note) => note ?? []);
  return [...recipe.steps, ...notes, recipe.storageNote];
}

function toStem(word: string): string {
  return word.toLowerCase().replace(/(ies|es|s|e|y)$/, '');
}

/** Returns the foods that `text` names and that are neither an ingredient nor the dish itself. */
export function listUnlinkedFoodIds(
  { title, ingredients }: Pick<RecipeInput, 'title' | 'ingredients'>,
  text: string,
): string[] {
  const ownNames = [title, ...ingredients.map(({ name }) => name)]
    .join('\n')
    .replace(/\b(without|no|not|never) .*|\w+-free/gi, '');
  const ownStems = new Set(ownNames.match(WORD_PATTERN)?.map(toStem));
  const foodText = NON_INGREDIENT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ''),
    text,
  );
  const textWithoutOwnNames = foodText.replace(WORD_PATTERN, (word) =>
    ownStems.has(toStem(word)) ? '' : word,
  );
  return ingredients
    .flatMap(({ foodId }) => (foodId === null ? [] : getStarterFood(foodId)))
    .flatMap((food) =>
      [foodText, textWithoutOwnNames].map((candidate) => listNamedFoodIds(food, candidate)),
    )
    .reduce((commonIds, ids) => commonIds.filter((id) => ids.includes(id)));
}
