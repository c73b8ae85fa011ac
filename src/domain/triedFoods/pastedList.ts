import { normalizeText } from '@shared/words';
import type { FoodSummary } from '@/domain/foods/catalog';
import { removeAmount, splitFoodList } from '@/domain/foods/foodList';
import { matchFoodName } from '@/domain/foods/foodNameMatch';
import { indexBy, removeDuplicates } from '@/utils/collections';
import { type SearchIndex } from '@/utils/search';

export const MAX_LIST_LENGTH = 5000;

const BULLETS = /[•·▪◦●☐☑✓✔✅\t]\uFE0F?|\[[ x]\]/gi;
const EDGE_PUNCTUATION = /^[-–*\s]+|[.!\s]+$/g;
const CONJUNCTION = /(?:^|\s)(?:and|&|\+)(?:\s|$)/i;

export type PastedList = {
  /** The distinct names in the text. */
  names: string[];
  /** The foods that a name matches exactly. */
  foodIds: string[];
  unmatchedNames: string[];
};

type NameMatch = { name: string; food: FoodSummary | null };

/** Returns null for a text above MAX_LIST_LENGTH, and for one name, which is a search. */
export function parsePastedList(index: SearchIndex<FoodSummary>, text: string): PastedList | null {
  if (text.length > MAX_LIST_LENGTH) return null;
  const allMatches = splitFoodList(text.replace(BULLETS, '\n'))
    .map(removeHeading)
    .flatMap((entry) => matchEntry(index, entry.replace(EDGE_PUNCTUATION, '')));
  const matches = [...indexBy(allMatches, ({ name }) => normalizeText(name)).values()];
  if (allMatches.length < 2) return null;

  return {
    names: matches.map(({ name }) => name),
    foodIds: removeDuplicates(matches.flatMap(({ food }) => food?.id ?? [])),
    unmatchedNames: removeDuplicates(
      matches.filter(({ food }) => !food).map(({ name }) => removeAmount(name)),
    ),
  };
}

/** Returns "apple" for "Fruit: apple", and keeps an amount as in "Pear: 2 tsp". */
function removeHeading(entry: string): string {
  return entry.replace(/^[^:]*:(?! ?\d)/, '');
}

/** Splits at "and" only if the whole is no food and one of its parts is. */
function matchEntry(index: SearchIndex<FoodSummary>, entry: string): NameMatch[] {
  const matchName = (name: string): NameMatch => ({ name, food: matchFoodName(index, name) });
  const parts = entry
    .split(CONJUNCTION)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map(matchName);
  if (parts.length < 2) return parts;

  const whole = matchName(entry);
  return whole.food || parts.every(({ food }) => !food) ? [whole] : parts;
}
