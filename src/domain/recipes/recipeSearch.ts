import { normalizeText } from '@shared/words';
import { getFoodSearchTerms, type FoodSummary } from '@/domain/foods/catalog';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import type { MealOccasion, Recipe } from '@/lib/types';
import { memoizeByIdentity } from '@/utils/memoize';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import { hasFeature, type RecipeFeature } from './recipeFeatures';
import type { RecipeListing } from './recipeListing';

type Category = MealOccasion | 'finger food';

type ListingPredicate = (listing: RecipeListing) => boolean;

const CATEGORY_PATTERNS: [ListingPredicate, RegExp][] = [
  [createCategoryPredicate('breakfast'), /\b(breakfasts?|brunch)\b/g],
  [createCategoryPredicate('lunch'), /\blunch(es|time| ?box(es)?)?\b/g],
  [createCategoryPredicate('dinner'), /\b(dinner|supper)s?\b/g],
  [createCategoryPredicate('snack'), /\bsnacks?\b/g],
  [createCategoryPredicate('finger food'), /\b(finger ?foods?|baby led( weaning)?|blw)\b/g],
  [createFeaturePredicate('ironRich'), /\biron( rich)?\b/g],
  [createFeaturePredicate('freezable'), /\bfreez(able|er|es?)( friendly| well)?\b/g],
  [createFeaturePredicate('noCooking'), /\bno cook(ing)?\b/g],
];

/** What a query has around a category, as in "ideas for lunch with lentils". */
const STOP_WORDS = /\b(a|and|baby|for|ideas?|or|recipes?|with)\b/g;

const listSearchTerms = memoizeByIdentity(
  (recipe: Recipe, foods: FoodSummary[], originalTitle: string): string[] => [
    recipe.title,
    ...(originalTitle === recipe.title ? [] : [originalTitle]),
    ...foods.flatMap((food) => getFoodSearchTerms(food)),
    ...listCategories(recipe),
  ],
);

/** Indexes the title, the ingredients' foods and the categories, which a locked recipe also has. */
export function buildRecipeIndex(listings: RecipeListing[]): SearchIndex<RecipeListing> {
  return buildSearchIndex(listings, ({ recipe, foods, originalTitle }) =>
    listSearchTerms(recipe, foods, originalTitle),
  );
}

/** Returns the matches of `query` or, if it has none, its near matches. */
export function searchRecipes(
  index: SearchIndex<RecipeListing>,
  query: string,
): { listings: RecipeListing[]; isNearMatch: boolean } {
  const { predicates, text } = parseQuery(query);
  const { matches, nearMatches } = searchFoodIndex(index, text, ({ allergenIds }) => allergenIds);
  const isNearMatch = nearMatches.length > 0;
  const listings = (isNearMatch ? nearMatches : matches).filter((listing) =>
    predicates.every((predicate) => predicate(listing)),
  );
  return { listings, isNearMatch };
}

function createCategoryPredicate(category: Category): ListingPredicate {
  return ({ recipe }) =>
    listCategories(recipe).includes(category) || recipe.title.toLowerCase().includes(category);
}

function createFeaturePredicate(feature: RecipeFeature): ListingPredicate {
  return (listing) => hasFeature(listing, feature);
}

/** Separates the categories, so that "dinner" does not find bread by its alias "dinner roll". */
function parseQuery(query: string): { predicates: ListingPredicate[]; text: string } {
  const normalizedQuery = normalizeText(query);
  const matches = CATEGORY_PATTERNS.filter(([, pattern]) => normalizedQuery.search(pattern) >= 0);
  if (matches.length === 0) return { predicates: [], text: query };
  const text = matches.reduce((rest, [, pattern]) => rest.replace(pattern, ''), normalizedQuery);
  return {
    predicates: matches.map(([predicate]) => predicate),
    text: text.replace(STOP_WORDS, '').replace(/[.!?]/g, ''),
  };
}

function listCategories({ mealTypes, textures }: Recipe): Category[] {
  return textures.includes('finger') ? [...mealTypes, 'finger food'] : mealTypes;
}
