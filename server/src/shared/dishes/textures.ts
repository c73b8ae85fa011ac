import { traceLump } from '../drawing/outlines.ts';
import { fillPath, strokePath, type Transform } from '../drawing/primitives.ts';
import { brownColor, findIngredient, lightenColor, type Composition } from './composition.ts';
import type { FoodForm } from './foodLooks.ts';
import { fitPath, projectPath, scatterOnItems, scatterTransforms, type Area } from './geometry.ts';
import { DOT } from './pieces.ts';

const LONG_GRAIN = { mark: 'M-1.2 0L1.2 0', width: 2.1, areaPerMark: 7 };

/** Pasta that is cooked like a grain is orzo. */
const GRAINS: Partial<Record<FoodForm, typeof LONG_GRAIN>> = {
  longGrain: LONG_GRAIN,
  pasta: { ...LONG_GRAIN, width: 2.4, areaPerMark: 10 },
  smallGrain: { mark: DOT, width: 1.7, areaPerMark: 6 },
  flatGrain: { mark: 'M-.8 0L.8 0', width: 2.7, areaPerMark: 18 },
  lentil: { mark: 'M-.3 0L.3 0', width: 2.6, areaPerMark: 13 },
};

export const MOUND = traceLump(40, 40, 0.07, 15);

const RIPPLE = 'M-30 6C-28 -26 26 -30 28 -2C28 22 -14 24 -14 2C-12 -12 10 -12 10 0';
const MELTED_PATCH = 'M-8 0Q-8 -5 -3 -3Q1 -7 4 -3Q10 -3 7 2Q6 6 1 3Q-5 7 -8 0z';

/** Strokes `pathData` as ridges that rise from a surface of `baseColor`. */
export function drawRelief(
  pathData: string,
  paint: string,
  baseColor: string,
  width: number,
  opacity = 1,
): string {
  const shadow = `<path d="${pathData}" stroke="dark(${baseColor})" stroke-width="${width * 1.15}" stroke-opacity="${opacity * 0.6}" transform="translate(0 ${(width * 0.4).toFixed(1)})"/>`;
  return shadow + strokePath(pathData, paint, width, opacity);
}

export function drawGrains(
  form: FoodForm,
  color: string,
  baseColor: string,
  area: Area,
  seed: number,
  density = 1,
): string {
  const { mark, width, areaPerMark } = GRAINS[form] ?? LONG_GRAIN;
  const count = Math.round((area[2] * area[3] * density) / areaPerMark);
  return drawRelief(
    projectPath(mark, scatterTransforms(area, count, seed)),
    color,
    baseColor,
    width,
  );
}

export function drawSoftPeaks({ color, seed }: Composition, area: Area, count: number): string {
  const peaks = scatterTransforms(area, count, seed + 3).map(
    ([x, y, degrees = 0, scale]) => [x, y, (degrees % 50) - 25, scale] as const,
  );
  return (
    fillPath(projectPath('M-6 1.6Q0 -3.6 6 1.6Q0 .6 -6 1.6z', peaks, 1), `dark(${color})`, 0.4) +
    fillPath(projectPath('M-6 1.6Q-1 -7 6 1.6Q0 -3.6 -6 1.6z', peaks, 1), `light(${color})`, 0.7)
  );
}

/** A thin ripple of the dish's first food with one of `forms`. */
export function drawRipple(dish: Composition, area: Area, ...forms: FoodForm[]): string {
  const sauce = findIngredient(dish, ...forms);
  return sauce ? strokePath(fitPath(RIPPLE, area, dish.seed % 360), sauce.color, 2.6, 0.5) : '';
}

export function drawMeltedCheese(dish: Composition, area: Area, count: number): string {
  const cheese = findIngredient(dish, 'cheese');
  if (!cheese) return '';
  const patches = scatterTransforms(area, count, dish.seed + 4);
  return (
    fillPath(projectPath(MELTED_PATCH, patches), lightenColor(cheese.color, 0.25), 0.95) +
    strokePath(projectPath('M-3 0L-2 0M3 -.6L3.2 -.6', patches), '#D9953C', 1.6, 0.55)
  );
}

export function drawCrumb(
  { color, seed }: Composition,
  items: readonly Transform[],
  area: Area,
): string {
  const pores = scatterOnItems(items, area, Math.ceil(42 / items.length), seed + 30);
  return strokePath(projectPath(DOT, pores), `dark(${brownColor(color, 0.2)})`, 0.9, 0.45);
}

export function drawGriddleSpots(
  color: string,
  items: readonly Transform[],
  area: Area,
  seed: number,
): string {
  const spots = scatterOnItems(items, area, Math.ceil(2 + (area[2] * area[3]) / 36), seed + 40);
  return strokePath(projectPath('M-1 0L.6 0M3 3L3.1 3', spots), brownColor(color, 0.55), 2.2, 0.4);
}
