import { normalizeText } from '@shared/words';
import { getFoodSearchTerms } from '@/domain/foods/catalog';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import type { MealType, Recipe } from '@/lib/types';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import type { RecipeListing } from './recipeListing';

type Category = MealType | 'finger food';

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['breakfast', /\b(breakfasts?|brunch)\b/g],
  ['lunch', /\blunch(es|time| ?box(es)?)?\b/g],
  ['dinner', /\b(dinner|supper)s?\b/g],
  ['snack', /\bsnacks?\b/g],
  ['finger food', /\b(finger ?foods?|baby led( weaning)?|blw)\b/g],
];

/** What a query has around a category, as in "ideas for lunch with lentils". */
const STOP_WORDS = /\b(a|and|baby|for|ideas?|or|recipes?|with)\b/g;

/** Indexes the title, the ingredients' foods and the categories, which a locked recipe also has. */
export function buildRecipeIndex(listings: RecipeListing[]): SearchIndex<RecipeListing> {
  return buildSearchIndex(listings, ({ recipe, foods, originalTitle }) => [
    recipe.title,
    ...(originalTitle === recipe.title ? [] : [originalTitle]),
    ...foods.flatMap(getFoodSearchTerms),
    ...listCategories(recipe),
  ]);
}

/** Returns the matches of `query` or, if it has none, its near matches. */
export function searchRecipes(
  index: SearchIndex<RecipeListing>,
  query: string,
): { listings: RecipeListing[]; isNearMatch: boolean } {
  const { categories, text } = parseQuery(query);
  const { matches, nearMatches } = searchFoodIndex(index, text, ({ allergenIds }) => allergenIds);
  const isNearMatch = nearMatches.length > 0;
  const listings = (isNearMatch ? nearMatches : matches).filter(({ recipe }) =>
    categories.every(
      (category) =>
        listCategories(recipe).includes(category) || recipe.title.toLowerCase().includes(category),
    ),
  );
  return { listings, isNearMatch };
}

/** Separates the categories, so that "dinner" does not find bread by its alias "dinner roll". */
function parseQuery(query: string): { categories: Category[]; text: string } {
  const normalizedQuery = normalizeText(query);
  const matches = CATEGORY_PATTERNS.filter(([, pattern]) => normalizedQuery.search(pattern) >= 0);
  if (matches.length === 0) return { categories: [], text: query };
  const text = matches.reduce((rest, [, pattern]) => rest.replace(pattern, ''), normalizedQuery);
  return {
    categories: matches.map(([category]) => category),
    text: text.replace(STOP_WORDS, '').replace(/[.!?]/g, ''),
  };
}

function listCategories({ mealTypes, textures }: Recipe): Category[] {
  return textures.includes('finger') ? [...mealTypes, 'finger food'] : mealTypes;
}
