import { getColorDistance, mixColors } from '../drawing/colors.ts';
import { isPaleColor, type Composition } from './composition.ts';
import { pickOption } from './geometry.ts';

export interface Glaze {
  body: string;
  rim: string;
  /** The surface that the food lies on. */
  well: string;
  shadow: string;
  /** The stroke attributes of the decorative band. */
  pattern: string;
}

const TEAL = '#58B2AE';
const BODY_COLORS = [
  TEAL,
  '#F58E70',
  '#7DB4E2',
  '#93BD8C',
  '#F4C353',
  '#AE9BDB',
  '#5C80B8',
  '#F2A3AE',
] as const;
const PORCELAIN = '#FFFCF6';
const PATTERNS = [
  'stroke-width="1.4"',
  'stroke-width="2.8" stroke-dasharray=".1 6.2"',
  'stroke-width="1.5" stroke-dasharray="4 4.4"',
  'stroke-width="4.6" stroke-dasharray="1.3 3.4" stroke-linecap="butt"',
] as const;
const MIN_FOOD_COLOR_DISTANCE = 85;

/** Returns a tableware color that stands out from the food. `index` selects an independent one. */
export function pickTablewareColor({ seed, color }: Composition, index: number): string {
  const [first = TEAL, ...others] = BODY_COLORS.filter(
    (body) => getColorDistance(body, color) > MIN_FOOD_COLOR_DISTANCE,
  );
  return pickOption([first, ...others], seed, index);
}

/** A pale food never lies on white. */
export function pickGlaze(dish: Composition): Glaze {
  const color = pickTablewareColor(dish, 0);
  const isFoodPale = isPaleColor(dish.color);
  const isPorcelain = !isFoodPale && pickOption([true, false, false, false], dish.seed, 1);
  const pattern = `stroke="${isPorcelain ? color : PORCELAIN}" ${pickOption(PATTERNS, dish.seed, 2)}`;
  if (isPorcelain)
    return {
      body: '#FAF5EC',
      rim: mixColors(color, PORCELAIN, 0.2),
      well: PORCELAIN,
      shadow: '#D9CDBD',
      pattern,
    };
  return {
    body: color,
    rim: mixColors(color, PORCELAIN, 0.5),
    well: mixColors(color, PORCELAIN, isFoodPale ? 0.42 : 0.8),
    shadow: mixColors(color, '#3A3350', 0.26),
    pattern,
  };
}
