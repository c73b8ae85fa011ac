import { traceOval } from '../../drawing/outlines.ts';
import { drawShape, fillPath, type Transform } from '../../drawing/primitives.ts';
import { lightenColor, type Composition } from '../composition.ts';
import type { FoodForm } from '../foodLooks.ts';
import { pickTablewareColor } from '../glazes.ts';
import { SHADOW_COLOR } from '../pieces.ts';
import { drawRelief } from '../textures.ts';

export function drawDipBowl(dish: Composition, color: string, transform: Transform): string {
  const bowlColor = pickTablewareColor(dish, 5);
  const bowl =
    fillPath(traceOval(12, 6, 0, 9), SHADOW_COLOR, 0.16) +
    fillPath('M-14 0C-14 18 14 18 14 0z', bowlColor) +
    fillPath(traceOval(14, 9), lightenColor(bowlColor, 0.4)) +
    fillPath(traceOval(11.8, 7.2, 0, 0.3), color) +
    drawRelief('M-7 1C-7-5 7-5 7 0C7 4-2 4-2 0', lightenColor(color, 0.3), color, 1.5);
  return drawShape(bowl, transform);
}

/** Puts a bowl beside `markup` if the dish's second featured food has one of `forms`. */
export function addDipBowl(dish: Composition, markup: string, forms: FoodForm[] = ['dip']): string {
  const [, dip] = dish.ingredients;
  if (!dip?.isFeatured || !forms.includes(dip.form)) return drawShape(markup, [0, 0, 0, 1.1]);
  return drawShape(markup, [-9, -1, 0, 0.9]) + drawDipBowl(dish, dip.color, [27, 7]);
}
