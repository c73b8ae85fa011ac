import type { FoodSummary } from '@/domain/foods/catalog';
import { MILLILITERS_PER_TEASPOON, toBaseAmount } from '@/domain/measures/amounts';
import { UNKNOWN_AMOUNT } from './purchaseAmounts';

/** The approximate weight of one piece, for the foods that recipes both count and weigh. */
const PIECE_GRAMS: Partial<Record<string, number>> = {
  apple: 180,
  apricot: 35,
  avocado: 150,
  banana: 120,
  beet: 80,
  carrot: 60,
  'cherry-tomato': 15,
  cucumber: 300,
  date: 20,
  'dried-apricot': 8,
  eggplant: 400,
  fennel: 230,
  leek: 150,
  mango: 300,
  onion: 110,
  parsnip: 130,
  peach: 150,
  pear: 180,
  plum: 65,
  potato: 170,
  prune: 10,
  shallot: 30,
  shiitake: 20,
  strawberry: 15,
  'sweet-potato': 200,
  tomato: 120,
  turnip: 120,
  'wheat-biscuits': 20,
  zucchini: 200,
};

/** A volume counts at the density of water. */
const UNIT_GRAMS = new Map([
  ['g', 1],
  ['ml', 1],
  ['tsp', MILLILITERS_PER_TEASPOON],
]);

/**
 * Returns how much of `neededUnit` one `boughtUnit` of `food` covers, or null if the two cannot be
 * compared. A tick without an amount covers one portion.
 */
export function getConversionFactor(
  food: FoodSummary,
  boughtUnit: string,
  neededUnit: string,
): number | null {
  const bought =
    boughtUnit === UNKNOWN_AMOUNT.unit && food.portion
      ? toBaseAmount(food.portion)
      : { qty: 1, unit: boughtUnit };
  if (bought.unit === neededUnit) return bought.qty;
  const boughtGrams = getUnitGrams(food, bought.unit);
  const neededGrams = getUnitGrams(food, neededUnit);
  return boughtGrams && neededGrams ? (bought.qty * boughtGrams) / neededGrams : null;
}

function getUnitGrams({ id }: FoodSummary, unit: string): number | undefined {
  return unit === '' ? PIECE_GRAMS[id] : UNIT_GRAMS.get(unit);
}
