/** Absorbs floating-point error, and a third that is written as 0.33. */
const QUANTITY_TOLERANCE = 0.005;

const KITCHEN_FRACTIONS: [value: number, symbol: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];
const STEPS = [0, ...KITCHEN_FRACTIONS.map(([value]) => value), 1];
const MIN_FRACTION = 1 / 8;

/** Returns the nearest amount that measuring spoons and cups have, and never 0. */
export function roundToFraction(qty: number): number {
  const remainder = qty % 1;
  const nearestStep = STEPS.reduce((nearest, step) =>
    Math.abs(step - remainder) < Math.abs(nearest - remainder) ? step : nearest,
  );
  return Math.max(MIN_FRACTION, Math.floor(qty) + nearestStep);
}

/** Returns at least `step`. */
export function roundToStep(qty: number, step: number): number {
  return Math.max(1, Math.round(qty / step)) * step;
}

/** Returns at least `step`. */
export function roundUpToStep(qty: number, step: number): number {
  return Math.max(1, Math.ceil((qty - QUANTITY_TOLERANCE) / step)) * step;
}

export function isMultipleOf(qty: number, step: number): boolean {
  return Math.abs(roundToStep(qty, step) - qty) < QUANTITY_TOLERANCE;
}

/** Returns "1½". A quantity that is no kitchen fraction stays a decimal. */
export function formatFraction(qty: number): string {
  const fraction = KITCHEN_FRACTIONS.find(
    ([value]) => Math.abs(value - (qty % 1)) < QUANTITY_TOLERANCE,
  );
  return fraction ? `${Math.floor(qty) || ''}${fraction[1]}` : String(qty);
}
