import { isMeatOrSeafood } from '@/domain/foods/diets';
import type { AllergenId, Diet } from '@/lib/types';
import { groupBy, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';
import type { LabelEntry, LabelIndex } from './labelIndex';
import type { Mention } from './labelMentions';

/** By term id, the phrases of the meats that it can be made from. */
const POSSIBLE_MEATS = new Map([['gelatin', ['pork', 'beef']]]);

export type LabelIngredient = {
  /** The library food that it is or is made from, or null for a term such as whey. */
  foodId: string | null;
  /** The term's name: "Oats". */
  name: string;
  /** The label's own words, in lower case: "oat flour". */
  text: string;
  allergenIds: AllergenId[];
  /** Allergens that the label leaves open, such as soy in a lecithin of unnamed source. */
  possibleAllergenIds: AllergenId[];
  /** One species of tree nut, fish or shellfish. If false, those allergens mean every species. */
  isSpecies: boolean;
  /** It warns, but never counts as an exposure. */
  isTrace: boolean;
  diet: Diet;
};

/** Lists each term once, in the label's order, without salt, sugar and harmless additives. */
export function listIngredients(mentions: Mention[]): LabelIngredient[] {
  const ingredients = mentions.flatMap((mention) => resolveMention(mention) ?? []);
  return [...groupBy(ingredients, ({ name }) => name).values()].map(mergeIngredients);
}

/** Returns a precautionary mention of each meat that an ingredient of unnamed source may be. */
export function listPossibleMeats(index: LabelIndex, mention: Mention): Mention[] {
  const phrases = POSSIBLE_MEATS.get(mention.entry.id);
  if (!phrases || listSourceEntries(mention).some(isMeatOrSeafood)) return [];
  return phrases.flatMap((phrase) => {
    const entry = index.phrases.get(phrase);
    return typeof entry === 'object' ? { ...mention, entry, isPrecautionary: true } : [];
  });
}

function resolveMention(mention: Mention): LabelIngredient | null {
  const { entry, text, isTrace } = mention;
  const { foodId, name, allergenIds, possibleAllergenIds, isSpecies, diet } = entry;
  const ingredient = {
    foodId,
    name,
    text,
    allergenIds,
    possibleAllergenIds,
    isSpecies,
    isTrace,
    diet,
  };

  if (entry.group === 'compound') return applySublist(ingredient, mention);
  if (isSpeciesGroup(entry)) return hasNamedSpecies(mention) ? null : ingredient;
  if (foodId !== null || allergenIds.length > 0) return ingredient;
  if (possibleAllergenIds.length > 0) return hasNamedSource(mention) ? null : ingredient;
  return entry.group === 'ingredient' ? ingredient : null;
}

/**
 * A compound's own list overrides its usual recipe. An allergen that the name implies and the list
 * omits stays possible, since "ravioli (ricotta, spinach)" may list only the filling.
 */
function applySublist(ingredient: LabelIngredient, { sublist }: Mention): LabelIngredient {
  if (!sublist?.hasSeparator || sublist.isPartial) return ingredient;
  const { foodId, allergenIds, possibleAllergenIds } = ingredient;
  const isListed = (allergenId: AllergenId): boolean => sublist.allergenIds.has(allergenId);
  return {
    ...ingredient,
    foodId: [...allergenIds, ...possibleAllergenIds].every(isListed) ? foodId : null,
    allergenIds: [],
    possibleAllergenIds: allergenIds.filter((allergenId) => !isListed(allergenId)),
  };
}

/** Such as "nuts", "fish" and "crustaceans". */
function isSpeciesGroup({ isSpecies, allergenIds }: LabelEntry): boolean {
  return !isSpecies && allergenIds.some(isMultiSpeciesAllergen);
}

/** As in "nuts (almonds, pecans)" and "cod (fish)". */
function hasNamedSpecies(mention: Mention): boolean {
  if (mention.sublist?.hasUnknownWord) return false;
  return listBracketPartners(mention).some(
    ({ entry }) =>
      entry.isSpecies &&
      entry.allergenIds.some((allergenId) => mention.entry.allergenIds.includes(allergenId)),
  );
}

/** As in "sunflower lecithin", "lecithin (soy)" and "barley (gluten)". */
function hasNamedSource(mention: Mention): boolean {
  return listSourceEntries(mention).some(({ group }) => group === 'ingredient');
}

function listSourceEntries(mention: Mention): LabelEntry[] {
  return [mention.previous, ...listBracketPartners(mention)].flatMap(
    (partner) => partner?.entry ?? [],
  );
}

/** Returns the mentions in the brackets after `mention`, and the head of brackets that it fills. */
function listBracketPartners({ list, sublist }: Mention): Mention[] {
  const heads = list.head && list.mentions.length === 1 && !list.isPartial ? [list.head] : [];
  return sublist && !sublist.isPartial ? [...heads, ...sublist.mentions] : heads;
}

function mergeIngredients(ingredients: NonEmptyArray<LabelIngredient>): LabelIngredient {
  return {
    ...(ingredients.find(({ foodId }) => foodId !== null) ?? ingredients[0]),
    allergenIds: removeDuplicates(ingredients.flatMap(({ allergenIds }) => allergenIds)),
    possibleAllergenIds: removeDuplicates(
      ingredients.flatMap(({ possibleAllergenIds }) => possibleAllergenIds),
    ),
    isTrace: ingredients.every(({ isTrace }) => isTrace),
  };
}
