import {
  formatKitchenAmount,
  normalizeUnit,
  toBaseAmount,
  type MeasurementSystem,
} from '@/domain/measures/amounts';
import { roundToFraction } from '@shared/fractions';
import { formatSpoons, formatUsMeasure } from '@/domain/measures/kitchenMeasures';
import type { Audience, Ingredient } from '@/lib/types';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;
const SIGNIFICANT_DIGITS = 2;

/** The servings of a recipe that one baby's meal takes. A family recipe's are adult-size. */
export const BABY_PORTION_SERVINGS: Record<Audience, number> = { baby: 1, family: 1 / 3 };

const METRIC_UNITS = ['g', 'kg', 'ml', 'l'];
const SPOON_UNITS = ['tsp', 'tbsp'];

/** Makes a decimal half, such as 1.15 (stored as 1.1499…), round up. */
const ROUNDING_BIAS = 1 + 1e-12;

export type ScaledQuantity = {
  text: string;
  /** The metric amount that `text` was converted from. */
  metricText: string | null;
};

/** At `baseServings`, an amount is as written. */
export function formatScaledQuantity(
  ingredient: Pick<Ingredient, 'qty' | 'unit' | 'gramsPerCup'>,
  baseServings: number,
  servings: number,
  system: MeasurementSystem,
): ScaledQuantity {
  const isScaled = servings !== baseServings;
  const qty = isScaled ? (ingredient.qty * servings) / baseServings : ingredient.qty;
  const unit = normalizeUnit(ingredient.unit);
  const baseAmount = toBaseAmount({ qty, unit });

  if (METRIC_UNITS.includes(unit)) {
    const metricText = `${isScaled ? roundMetricQuantity(qty) : qty} ${ingredient.unit}`;
    return system === 'metric'
      ? { text: metricText, metricText: null }
      : { text: formatUsMeasure(baseAmount, ingredient.gramsPerCup), metricText };
  }
  const text =
    isScaled && SPOON_UNITS.includes(unit)
      ? formatSpoons(baseAmount.qty)
      : formatKitchenAmount({ qty: isScaled ? roundToFraction(qty) : qty, unit });
  return { text, metricText: null };
}

/** Number() removes the exponent and trailing zeros of `toPrecision` ("2.5e+2", "0.90"). */
function roundMetricQuantity(qty: number): number {
  return Number((qty * ROUNDING_BIAS).toPrecision(SIGNIFICANT_DIGITS));
}
