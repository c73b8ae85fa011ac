/** Words that describe a food without changing what it is. "Raw" and "smoked" change its risks. */
const PREPARATION_WORDS = createPhrasePattern(`
  baked, blended, boiled, braised, canned, chopped, cold, cooked, crushed, cubed, diced, fresh, fried,
  frozen, grated, grilled, halved, homemade, mashed, melted, minced, organic, peeled, plain, poached,
  pureed, quartered, ripe, roast, roasted, sauteed, scrambled, shredded, sliced, smashed, soft,
  steamed, stewed, thinned, toasted, unsalted, unsweetened, warm, whole, bites, chunks, cubes, fingers,
  florets, halves, mash, pieces, puree, slice, slices, spears, sticks, strips, wedges, of, fat free,
  free range, full fat, lactose free, low fat, sugar free`);

/** Dishes whose name looks like a prepared food, but whose batter or sauce adds allergens. */
const DISH_NAMES = createPhrasePattern(
  'fried rice, fried chicken, fried fish, chicken fingers, mozzarella sticks',
);

const PIECE_WORDS = createPhrasePattern('whole, chopped, sliced, halved, halves, pieces, chunks');

const DENIAL_WORDS = createPhrasePattern(
  'free, no, non, without, vegan, veggie, plant, meatless, eggless, nondairy, imitation, substitute',
);

/** Phrases that name a food that is not there, or not in the form that the library describes. */
const ABSENT_FOODS = createPhrasePattern(
  String.raw`\S+ free, no \S+, non \S+, without \S+, duck sauce, steak sauce, flax egg`,
);

/** Names that a substitute borrows, as "hemp milk" borrows "milk". */
const BORROWED_NAMES = createPhrasePattern(`
  milk, yogurt, yoghurt, kefir, cheese, butter, cream, flour, pasta, noodles, spaghetti, wrap, puffs`);

/** Library foods that substitutes are made from. */
const SUBSTITUTE_BASES = createPhrasePattern(`
  almond, cashew, chestnut, hazelnut, macadamia, pecan, pistachio, walnut, nut, peanut, coconut,
  sesame, soy, soya, oat, rice, corn, buckwheat, millet, quinoa, pea, chickpea, besan, lentil, lupin,
  adzuki, potato, zucchini, flaxseed, egusi, makhana, cassava, yam, cocoa, ragi, sorghum, jowar,
  bajra, amaranth, fonio, tapioca, masa`);

const CONNECTORS = createPhrasePattern('and, with, in, on, or');

/** Returns a pattern for any of the comma-separated `phrases`, as whole words of normalized text. */
function createPhrasePattern(phrases: string): RegExp {
  return new RegExp(`(^| )(${phrases.trim().split(/,\s+/).join('|')})(?= |$)`, 'g');
}

function hasPhrase(text: string, pattern: RegExp): boolean {
  return text.search(pattern) >= 0;
}

export function removePreparation(text: string): string {
  return text.replace(PREPARATION_WORDS, '').trim();
}

/** Returns `text` once for each preparation word that it has, without that word. */
export function listPreparationRemovals(text: string): string[] {
  if (hasPhrase(text, DISH_NAMES)) return [];
  return [...text.matchAll(PREPARATION_WORDS)].map(({ 0: phrase, index }) =>
    (text.slice(0, index) + text.slice(index + phrase.length)).trim(),
  );
}

export function removeAbsentFoods(text: string): string {
  return text.replace(ABSENT_FOODS, '').trim();
}

export function namesPieces(text: string): boolean {
  return hasPhrase(text, PIECE_WORDS);
}

export function deniesIngredient(text: string): boolean {
  return hasPhrase(text, DENIAL_WORDS);
}

/**
 * Whether the word before `name` makes it another food. "Almond yogurt" and "camel milk" are
 * substitutes, while "strawberry yogurt" is yogurt. `isAfterFood` is whether `qualifier` names a food.
 */
export function isSubstitute({
  name,
  qualifier,
  isAfterFood,
}: {
  name: string;
  qualifier: string | undefined;
  isAfterFood: boolean;
}): boolean {
  if (qualifier === undefined || hasPhrase(qualifier, CONNECTORS)) return false;
  return (
    hasPhrase(name, BORROWED_NAMES) && (!isAfterFood || hasPhrase(qualifier, SUBSTITUTE_BASES))
  );
}
