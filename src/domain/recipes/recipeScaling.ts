import type { Ingredient } from '@/lib/types';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;
const SIGNIFICANT_DIGITS = 2;

/** Makes a decimal half, such as 1.15 (stored as 1.1499…), round up. */
const ROUNDING_BIAS = 1 + 1e-12;

/** Returns the quantity for `servings` as a plain decimal with its unit, such as "250 g". */
export function formatScaledQuantity(
  { qty, unit }: Pick<Ingredient, 'qty' | 'unit'>,
  baseServings: number,
  servings: number,
): string {
  const quantity = (qty * servings) / baseServings;
  // Number() removes the exponent and trailing zeros of `toPrecision` ("2.5e+2", "0.90").
  const roundedQuantity = Number((quantity * ROUNDING_BIAS).toPrecision(SIGNIFICANT_DIGITS));
  return `${roundedQuantity} ${unit}`.trim();
}
