import { indexPhrases, listPhrases } from '../../shared/phraseIndex.js';
import type { AllergenId } from '../vocabulary.js';

/** What some words mean whatever editors do to the label terms and the foods. */
interface FixedTerm {
  allergenIds: AllergenId[];
  minAgeMonths: number;
}

interface AgeFloor {
  minAgeMonths: number;
  /** Starter foods, which keep the floor under any name. Separated by commas, as is `phrases`. */
  foodIds?: string;
  phrases: string;
}

/** Each is the earliest age that an editor can set, which the starter foods may exceed. */
const AGE_FLOORS: AgeFloor[] = [
  // Infant botulism
  { minAgeMonths: 12, foodIds: 'honey', phrases: 'honey, honeyed, honeycomb, hunny' },
  // Salt, added sugar, and drinks that displace breast milk or formula
  {
    minAgeMonths: 12,
    foodIds: `salt, soy-sauce, fish-sauce, ham, bacon, hot-dog, sausage, salami, added-sugar,
      maple-syrup, fruit-juice, milk-drink, goat-milk, soy-milk, oat-drink, almond-drink`,
    phrases: 'stock cube, bouillon cube',
  },
  // Caffeine
  { minAgeMonths: 24, foodIds: 'caffeinated-drinks', phrases: 'energy drink' },
  // Alcohol
  { minAgeMonths: 37, phrases: 'wine, beer, rum, brandy, liqueur' },
  // Mercury
  {
    minAgeMonths: 37,
    foodIds: 'swordfish, shark, marlin, king-mackerel',
    phrases: 'swordfish, shark, marlin, king mackerel, bigeye tuna, orange roughy, tilefish',
  },
  // Infection
  {
    minAgeMonths: 37,
    foodIds: 'raw-egg, raw-milk-cheese, raw-sprouts, smoked-salmon',
    phrases: `raw milk, unpasteurized, unpasteurised, runny egg, runny yolk, soft-boiled egg,
      raw sprouts, raw oyster, smoked salmon, sashimi, ceviche, steak tartare`,
  },
  // Choking, in any form
  {
    minAgeMonths: 48,
    foodIds: 'whole-nuts, whole-peanuts, popcorn, marshmallow, hard-candy, mochi',
    phrases: `whole nut, whole peanut, whole almond, whole cashew, whole hazelnut, whole walnut,
      whole pecan, whole pistachio, whole macadamia, crunchy peanut butter, chunky peanut butter,
      popcorn, marshmallow, hard candy, gummy candy, lollipop, chewing gum, mochi`,
  },
  // Arsenic
  { minAgeMonths: 60, foodIds: 'rice-drink', phrases: 'rice drink, rice milk, hijiki' },
];

/** Words that mean their allergen in any phrase, unlike the milk of "coconut milk". */
const ALLERGEN_PHRASES: [AllergenId, string][] = [
  ['peanut', 'peanut'],
  [
    'treenut',
    'almond, cashew, hazelnut, walnut, pecan, pistachio, macadamia, brazil nut, pine nut',
  ],
  ['sesame', 'sesame, tahini'],
  ['milk', 'cow’s milk, whey, casein, cheddar, parmesan, mozzarella'],
  ['egg', 'egg yolk, egg white'],
  ['soy', 'soy, soya, soybean, edamame'],
  ['wheat', 'wheat, spelt'],
  ['fish', 'salmon, cod, tuna, sardine, anchovy'],
  ['shellfish', 'shellfish, shrimp, prawn'],
];

const HARMLESS_PHRASES =
  'honey dew, honey beans, honey pomelo, honey mango, buck wheat, wine vinegar';

function splitList(list: string): string[] {
  return list.split(',').map((element) => element.trim());
}

function listFixedPhrases(phrases: string, term: Partial<FixedTerm>): [string, FixedTerm][] {
  const defaults: FixedTerm = { allergenIds: [], minAgeMonths: 0 };
  return listPhrases(splitList(phrases), { ...defaults, ...term });
}

export const FIXED_TERM_INDEX = indexPhrases([
  ...ALLERGEN_PHRASES.flatMap(([id, phrases]) => listFixedPhrases(phrases, { allergenIds: [id] })),
  ...AGE_FLOORS.flatMap(({ phrases, minAgeMonths }) => listFixedPhrases(phrases, { minAgeMonths })),
  ...listFixedPhrases(HARMLESS_PHRASES, {}),
]);

export const AGE_FLOORS_BY_FOOD_ID = new Map(
  AGE_FLOORS.flatMap(({ foodIds, minAgeMonths }) =>
    (foodIds ? splitList(foodIds) : []).map((foodId) => [foodId, minAgeMonths] as const),
  ),
);
