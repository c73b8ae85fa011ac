import { mixColors } from '../../drawing/colors.ts';
import { drawShape, fillPath, strokePath } from '../../drawing/primitives.ts';
import {
  filterIngredients,
  findIngredient,
  lightenColor,
  listPieces,
  type Composition,
} from '../composition.ts';
import { fitPath, getSubarea, pickOption, scaleArea, type Area } from '../geometry.ts';
import { pickTablewareColor } from '../glazes.ts';
import { drawSeasonings, scatterPieces } from '../pieces.ts';
import { drawGrains, drawRipple, drawSoftPeaks } from '../textures.ts';
import type { Surface } from '../vessels.ts';

/** Tapered ridges, as the back of a spoon leaves them. */
const SWIRLS = [
  'M-33 6C-34 -38 28 -42 32 -6C22 -29 -25 -28 -33 6zM28 -4C30 36 -22 38 -23 4C-14 27 22 24 28 -4zM-17 6C-20 -24 18 -25 17 2C11 -13 -12 -13 -17 6zM9 -2C10 16 -9 15 -8 2C-4 7 5 7 9 -2z',
  'M-6 2C-16 -24 14 -42 30 -18C12 -28 -6 -18 -6 2zM2 -7C30 -12 40 20 10 33C24 16 20 0 2 -7zM7 4C-2 34 -38 24 -31 -10C-26 12 -10 17 7 4z',
  'M-34 2C-30 -38 22 -42 31 -12C16 -29 -22 -27 -34 2zM-23 9C-22 -24 18 -26 24 0C12 -14 -14 -12 -23 9zM-11 12C-10 -8 12 -8 14 8C7 1 -5 2 -11 12zM-27 17C-12 40 26 36 33 6C20 27 -8 29 -27 17z',
] as const;

function drawSpoon(dish: Composition, [x, y, radiusX, radiusY]: Area): string {
  const color = pickTablewareColor(dish, 5);
  const spoon =
    fillPath(
      'M-6.5 1C-7 -4 -3 -7 -2 -9L-3.4 -24C-3.4 -29 3.4 -29 3.4 -24L2 -9C3 -7 7 -6 6.5 -4Q2 2 -6.5 1z',
      color,
    ) +
    strokePath('M.6 -24L.2 -13', '#FFFFFF', 1.2, 0.5) +
    strokePath('M-7.5 1.6Q2 2.6 7.5 -4', `light(${dish.color})`, 2);
  return drawShape(spoon, [x + radiusX * 0.56, Math.max(y - radiusY * 0.2, -16), 38]);
}

export function drawPuree(dish: Composition, { area, outline }: Surface): string {
  const { color, seed } = dish;
  const swirl = fitPath(pickOption(SWIRLS, seed, 6), area, seed % 40);
  return (
    fillPath(outline, 'matte(tint)') +
    drawShape(fillPath(swirl, 'dark(tint)', 0.5), [0, 1.5]) +
    fillPath(swirl, `light(${mixColors(color, '#FFFFFF', 0.04)})`, 0.85) +
    (pickOption([true, true, false], seed, 7) ? drawSpoon(dish, area) : '')
  );
}

export function drawMash(dish: Composition, surface: Surface): string {
  if (dish.isSmooth) return drawPuree(dish, surface);
  const area = scaleArea(surface.area, 0.8);
  return (
    fillPath(surface.outline, 'shade(tint)') +
    drawSoftPeaks(dish, area, 15) +
    scatterPieces(listPieces(dish), scaleArea(area, 0.96), 16, dish.seed) +
    drawSeasonings(dish, area)
  );
}

/** A porridge, yogurt or custard, with its pieces heaped on top. */
export function drawCream(dish: Composition, surface: Surface): string {
  if (dish.isSmooth) return drawPuree(dish, surface);
  const { color, seed } = dish;
  const { area, outline } = surface;
  const grain = findIngredient(dish, 'flatGrain', 'longGrain', 'smallGrain');
  const texture = grain
    ? drawGrains(
        grain.form,
        lightenColor(mixColors(color, grain.color, 0.25), 0.26),
        color,
        scaleArea(area, 0.92),
        seed,
        1.15,
      )
    : drawSoftPeaks(dish, scaleArea(area, 0.76), 8);
  const mainPieces = listPieces(
    filterIngredients(dish, ({ isFeatured, form }) => isFeatured || form === 'leaf'),
  );
  const pieces = mainPieces.length > 0 ? mainPieces : listPieces(dish);
  const heap = getSubarea(area, pickOption([-0.26, -0.1], seed, 6), 0, 0.54);
  return (
    fillPath(outline, 'matte(tint)') +
    texture +
    drawRipple(dish, area, 'drizzle', 'dip') +
    (pieces.length === 0 || pickOption([true, false], seed, 7) ? drawSpoon(dish, area) : '') +
    scatterPieces(pieces, heap, Math.round(area[2] / 3.8), seed, 1.12) +
    drawSeasonings(dish, getSubarea(area, 0.1, 0.1, 0.72))
  );
}
