import { formatFraction } from '@shared/fractions';
/** `unit` is empty for a count. */
export type Measure = { qty: number; unit: string };

export type MeasurementSystem = 'us' | 'metric';

export const TEASPOONS_PER_TABLESPOON = 3;
export const TEASPOONS_PER_CUP = 48;
export const MILLILITERS_PER_TEASPOON = 5;
export const GRAMS_PER_OUNCE = 28.35;
export const OUNCES_PER_POUND = 16;

const BASE_AMOUNTS = new Map<string, Measure>([
  ['kg', { qty: 1000, unit: 'g' }],
  ['oz', { qty: GRAMS_PER_OUNCE, unit: 'g' }],
  ['lb', { qty: GRAMS_PER_OUNCE * OUNCES_PER_POUND, unit: 'g' }],
  ['l', { qty: 1000, unit: 'ml' }],
  ['tbsp', { qty: TEASPOONS_PER_TABLESPOON, unit: 'tsp' }],
  ['cup', { qty: TEASPOONS_PER_CUP, unit: 'tsp' }],
]);

const PLURAL_UNITS = new Map([
  ['bunch', 'bunches'],
  ['clove', 'cloves'],
  ['cup', 'cups'],
  ['slice', 'slices'],
]);
const SINGULAR_UNITS = new Map([...PLURAL_UNITS].map(([singular, plural]) => [plural, singular]));

/** Editors type units freely, as in "Tbsp" or "slices". */
export function normalizeUnit(unit: string): string {
  const lowerCaseUnit = unit.toLowerCase();
  return SINGULAR_UNITS.get(lowerCaseUnit) ?? lowerCaseUnit;
}

/** Converts weights to g, metric volumes to ml, and spoons and cups to tsp. */
export function toBaseAmount({ qty, unit }: Measure): Measure {
  const base = BASE_AMOUNTS.get(normalizeUnit(unit)) ?? { qty: 1, unit: normalizeUnit(unit) };
  return { qty: qty * base.qty, unit: base.unit };
}

/** Returns one total per unit, in order of first occurrence. */
export function sumAmounts(amounts: Measure[]): Measure[] {
  const totals = new Map<string, number>();
  for (const { qty, unit } of amounts) totals.set(unit, (totals.get(unit) ?? 0) + qty);
  return [...totals].map(([unit, qty]) => ({ qty, unit }));
}

function formatUnit({ qty, unit }: Measure): string {
  return (qty > 1 && PLURAL_UNITS.get(unit)) || unit;
}

/** `measurementSystem` is the phone's own setting, which a browser does not report. */
export function getLocaleSystem(locale: {
  measurementSystem: string | null;
  regionCode: string | null;
}): MeasurementSystem {
  if (locale.measurementSystem) return locale.measurementSystem === 'us' ? 'us' : 'metric';
  return locale.regionCode === 'US' ? 'us' : 'metric';
}

/** Returns "1½ cups". */
export function formatKitchenAmount(amount: Measure): string {
  return `${formatFraction(amount.qty)} ${formatUnit(amount)}`.trim();
}
