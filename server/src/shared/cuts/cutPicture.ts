import { drawShape } from '../drawing/primitives.ts';
import { buildSvgDocument, type Canvas } from '../drawing/svgDocument.ts';
import { isCutShape } from './cutShapes.ts';
import { DISH_BUILDERS } from './dishes.ts';
import { resolveServingLooks, type PicturedServing } from './ingredients.ts';
import type { Dish } from './plating.ts';
import { drawFinger, drawPlate, PLATE_RADIUS } from './scenery.ts';

/** One unit is a millimeter, except in a close-up. */
export const CUT_CANVAS: Canvas = { width: 200, height: 126 };
export const PLATE_CANVAS: Canvas = { width: 122, height: 122 };

const CLOSE_UP_SCALE = 1.9;

/** A cut that is newer than this code gives an empty plate. */
export function buildCutDish(serving: PicturedServing): Dish {
  if (!isCutShape(serving.cut)) return { markup: drawPlate(serving.color), isCloseUp: false };
  return DISH_BUILDERS[serving.cut](resolveServingLooks(serving));
}

/** Returns an SVG document of the serving beside an adult's finger. One scale applies to both. */
export function buildCutPicture(serving: PicturedServing): string {
  const { markup, isCloseUp } = buildCutDish(serving);
  const scene = isCloseUp
    ? drawShape(markup, [50 - PLATE_RADIUS * CLOSE_UP_SCALE, 0, 0, CLOSE_UP_SCALE]) +
      drawShape(drawFinger(), [75, -32, 0, CLOSE_UP_SCALE])
    : drawShape(markup, [-22, 0]) + drawShape(drawFinger(), [68, -22]);
  return buildSvgDocument(scene, { canvas: CUT_CANVAS, tint: serving.color });
}
