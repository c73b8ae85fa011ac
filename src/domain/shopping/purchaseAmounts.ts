import {
  formatKitchenAmount,
  GRAMS_PER_OUNCE,
  MILLILITERS_PER_TEASPOON,
  OUNCES_PER_POUND,
  sumAmounts,
  toBaseAmount,
  type Measure,
  type MeasurementSystem,
} from '@/domain/measures/amounts';
import { roundUpToStep } from '@shared/fractions';
import { formatSpoons } from '@/domain/measures/kitchenMeasures';
import type { Ingredient } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { isCookedFromDry, type Product } from './products';

/** One use in a family's dish, or of a food without a portion size. */
export const UNKNOWN_AMOUNT: Measure = { qty: 1, unit: 'use' };

/** In the order of a line's text, after the counts. */
const UNCOUNTED_UNITS = ['g', 'ml', 'tsp', UNKNOWN_AMOUNT.unit];

const COOKED_TO_DRY_RATIO = 2.5;
const MILLILITERS_PER_FLUID_OUNCE = 30;
const PRODUCE_GRAMS_PER_TEASPOON = 5;
const PRODUCE_TEASPOONS_PER_PIECE = 32;

const HERBS = /\b(basil|chives|cilantro|dill|mint|parsley|rosemary|sage|tarragon|thyme)\b/i;

/** `yields` gives, by a recipe's unit, how much one bought `unit` provides. The first match applies. */
const PURCHASE_UNITS: { name: RegExp; unit: string; yields: Record<string, number> }[] = [
  { name: /garlic clove|cloves? of garlic/i, unit: 'clove', yields: { '': 1 } },
  { name: /\bslices? of\b|sliced bread/i, unit: 'slice', yields: { '': 1, g: 30 } },
  { name: /(lemon|lime|orange) zest/i, unit: '', yields: { tsp: 3 } },
  { name: /lime juice/i, unit: '', yields: { tsp: 6, ml: 30 } },
  { name: /lemon juice/i, unit: '', yields: { tsp: 9, ml: 45 } },
  { name: HERBS, unit: 'bunch', yields: { tsp: 24, g: 30 } },
];

/** Converts a recipe's amount to the unit that `product` is sold in. It is not rounded yet. */
export function getPurchaseAmount(ingredient: Ingredient, { food, aisle }: Product): Measure {
  const { qty, unit } = toBaseAmount(ingredient);
  if (food && isCookedFromDry(food, ingredient.name))
    return { qty: qty / COOKED_TO_DRY_RATIO, unit };
  if (aisle !== 'produce' && aisle !== 'bakery') return { qty, unit };

  const purchaseUnit = PURCHASE_UNITS.find(({ name }) => name.test(ingredient.name));
  const yieldQuantity = purchaseUnit?.yields[unit];
  if (yieldQuantity) return { qty: qty / yieldQuantity, unit: purchaseUnit.unit };
  if (unit !== 'tsp') return { qty, unit };
  return food?.portion?.unit === ''
    ? { qty: qty / PRODUCE_TEASPOONS_PER_PIECE, unit: '' }
    : { qty: qty * PRODUCE_GRAMS_PER_TEASPOON, unit: 'g' };
}

/** Such an amount is bought in whole pieces. */
export function isCountUnit({ unit }: Measure): boolean {
  return !UNCOUNTED_UNITS.includes(unit);
}

/** Returns the total, rounded up, as in "1 whole + 200 g". It is empty if no amount is known. */
export function formatPurchaseAmounts(amounts: Measure[], system: MeasurementSystem): string {
  if (amounts.every(({ unit }) => unit === UNKNOWN_AMOUNT.unit)) return '';
  const isLiquid = amounts.some(({ unit }) => unit === 'ml');
  const totals = sumAmounts(
    amounts.map(({ qty, unit }) =>
      isLiquid && unit === 'tsp'
        ? { qty: qty * MILLILITERS_PER_TEASPOON, unit: 'ml' }
        : { qty, unit },
    ),
  );
  // In "2 + 2 oz", the count would read as ounces.
  const hasOtherUnit = totals.some(({ unit }) => unit !== '' && unit !== UNKNOWN_AMOUNT.unit);
  const countUnit = hasOtherUnit ? 'whole' : '';
  return sortByKeys(totals, ({ unit }) => [UNCOUNTED_UNITS.indexOf(unit)])
    .map(({ qty, unit }) => formatTotal({ qty, unit: unit || countUnit }, system))
    .join(' + ');
}

function formatTotal({ qty, unit }: Measure, system: MeasurementSystem): string {
  if (isCountUnit({ qty, unit })) return formatKitchenAmount({ qty: roundUpToStep(qty, 1), unit });
  if (unit === UNKNOWN_AMOUNT.unit) return 'extra';
  if (unit === 'tsp') return formatSpoons(roundUpToStep(qty, qty < 3 ? 1 / 4 : 1.5));
  if (system === 'metric') {
    const roundedQuantity = roundUpToStep(qty, qty < 500 ? 10 : 50);
    if (roundedQuantity < 1000) return `${roundedQuantity} ${unit}`;
    return `${roundedQuantity / 1000} ${unit === 'g' ? 'kg' : 'l'}`;
  }
  if (unit === 'ml') return `${roundUpToStep(qty / MILLILITERS_PER_FLUID_OUNCE, 1)} fl oz`;
  const ounces = roundUpToStep(qty / GRAMS_PER_OUNCE, 1);
  if (ounces < OUNCES_PER_POUND) return `${ounces} oz`;
  return formatKitchenAmount({ qty: roundUpToStep(ounces / OUNCES_PER_POUND, 1 / 4), unit: 'lb' });
}
