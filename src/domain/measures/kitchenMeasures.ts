import {
  formatKitchenAmount,
  GRAMS_PER_OUNCE,
  MILLILITERS_PER_TEASPOON,
  OUNCES_PER_POUND,
  TEASPOONS_PER_CUP,
  TEASPOONS_PER_TABLESPOON,
  type Measure,
} from './amounts';
import { isMultipleOf, roundToFraction, roundToStep } from '@shared/fractions';

const MAX_PINCH_TEASPOONS = 3 / 32;
const MAX_TEASPOONS = 9;
/** A cup measure that is further from the exact volume gives way to tablespoons. */
const MAX_CUP_ERROR = 0.08;

/** Returns a volume in the largest of cups, tablespoons and teaspoons that measures it closely. */
function formatVolume(teaspoons: number): string {
  const exactCups = teaspoons / TEASPOONS_PER_CUP;
  const cups = roundToFraction(exactCups);
  if (exactCups > 1 || (cups >= 1 / 4 && Math.abs(cups / exactCups - 1) <= MAX_CUP_ERROR)) {
    return formatKitchenAmount({ qty: cups, unit: 'cup' });
  }
  if (exactCups > 1 / 2) {
    const wholeQuarters = Math.floor(exactCups * 4) / 4;
    const remainder = formatVolume(teaspoons - wholeQuarters * TEASPOONS_PER_CUP);
    return `${formatKitchenAmount({ qty: wholeQuarters, unit: 'cup' })} + ${remainder}`;
  }
  return formatSpoons(teaspoons > TEASPOONS_PER_TABLESPOON ? Math.round(teaspoons) : teaspoons);
}

export function formatSpoons(exactTeaspoons: number): string {
  if (exactTeaspoons < MAX_PINCH_TEASPOONS) return 'a pinch';
  const teaspoons = roundToFraction(exactTeaspoons);
  const tablespoons = teaspoons / TEASPOONS_PER_TABLESPOON;
  if (teaspoons > MAX_TEASPOONS || (tablespoons >= 1 && isMultipleOf(tablespoons, 1 / 2))) {
    return formatKitchenAmount({ qty: roundToStep(tablespoons, 1 / 2), unit: 'tbsp' });
  }
  return formatKitchenAmount({ qty: teaspoons, unit: 'tsp' });
}

/** Converts an amount in g or ml. A weight without `gramsPerCup` stays a weight. */
export function formatUsMeasure({ qty, unit }: Measure, gramsPerCup: number | null): string {
  if (unit === 'ml') return formatVolume(qty / MILLILITERS_PER_TEASPOON);
  if (gramsPerCup) return formatVolume((qty / gramsPerCup) * TEASPOONS_PER_CUP);

  const ounces = qty / GRAMS_PER_OUNCE;
  if (Math.round(ounces) >= OUNCES_PER_POUND) {
    return formatKitchenAmount({ qty: roundToFraction(ounces / OUNCES_PER_POUND), unit: 'lb' });
  }
  return formatKitchenAmount({ qty: roundToStep(ounces, ounces < 4 ? 1 / 4 : 1 / 2), unit: 'oz' });
}
