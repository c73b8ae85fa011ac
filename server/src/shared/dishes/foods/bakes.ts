import { fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  createPiece,
  filterIngredients,
  isPaleColor,
  lightenColor,
  listPieces,
  listPlantPieces,
  omitBlendedPieces,
  type Composition,
} from '../composition.ts';
import { fitPath, getSubarea, projectPath, scaleArea, scatterTransforms } from '../geometry.ts';
import { drawSeasonings, scatterPieces } from '../pieces.ts';
import { drawRelief, MOUND } from '../textures.ts';
import type { Surface } from '../vessels.ts';
import { drawStew } from './stews.ts';

const FORK_RIDGES =
  'M-20 -27Q-10 -33 0 -27Q10 -21 20 -27M-30 -14Q-15 -22 0 -14Q15 -6 30 -14M-33 0Q-16 -8 0 0Q16 8 33 0M-30 14Q-15 6 0 14Q15 22 30 14M-20 27Q-10 21 0 27Q10 33 20 27';
const HALF_SLICE = 'M2 -9C-9 -9 -9 9 2 9Q-1 0 2 -9z';
const CRUMB_COLOR = '#E2B873';

function drawBrownedEdge({ color }: Composition, outline: string): string {
  return strokePath(outline, brownColor(color, 0.45), 1.8, 0.7);
}

/** A mashed top, with one serving removed to show the filling. */
export function drawToppedBake(dish: Composition, { area, outline }: Surface): string {
  const { color, seed } = dish;
  const ridges = fitPath(FORK_RIDGES, area);
  const opening = getSubarea(area, 0.36, 0.26, 0.46);
  const fillingColor = dish.ingredients.find(({ group }) => group === 'protein')?.color ?? color;
  return (
    fillPath(outline, 'matte(tint)') +
    drawBrownedEdge(dish, outline) +
    drawRelief(ridges, lightenColor(color, 0.3), color, 3) +
    `<path d="${ridges}" stroke="${brownColor(color, 0.5)}" stroke-width="1.3" stroke-dasharray="7 9 3 12" stroke-opacity=".7"/>` +
    drawSeasonings(dish, scaleArea(area, 0.8)) +
    fillPath(
      fitPath(MOUND, opening),
      isPaleColor(fillingColor) ? 'dark(tint)' : brownColor(fillingColor, 0.35),
    ) +
    scatterPieces(
      omitBlendedPieces(listPieces(dish), color),
      scaleArea(opening, 0.75),
      8,
      seed,
      0.85,
    )
  );
}

export function drawCasserole(dish: Composition, surface: Surface): string {
  const filling = filterIngredients(dish, ({ form }) => form !== 'egg');
  return drawStew(filling, surface) + drawBrownedEdge(dish, surface.outline);
}

/** Rows of overlapping slices that alternate between the dish's vegetables. */
export function drawGratin(dish: Composition, { area, outline }: Surface): string {
  const [x, y] = area;
  const slices = [9, 12, 9].flatMap((count, rowIndex) =>
    Array.from({ length: count }, (_value, index): Transform => [
      x + 2 + (index - (count - 1) / 2) * 5.8,
      y + (rowIndex - 1) * 13,
    ]),
  );
  const vegetables = listPlantPieces(dish);
  const pieces = vegetables.length > 0 ? vegetables : [createPiece('dice', dish.color)];
  const layers = pieces.map(({ form, color, accent }, pieceIndex) => {
    const pathData = projectPath(
      HALF_SLICE,
      slices.filter((_slice, index) => index % pieces.length === pieceIndex),
    );
    return (
      fillPath(pathData, color) +
      strokePath(pathData, form === 'quarter' ? accent : brownColor(color, 0.4), 0.9)
    );
  });
  return (
    fillPath(outline, 'matte(tint)') +
    drawBrownedEdge(dish, outline) +
    layers.join('') +
    drawSeasonings(dish, scaleArea(area, 0.8))
  );
}

export function drawCrumble(dish: Composition, { area, outline }: Surface): string {
  const crumbs = [
    createPiece('mince', CRUMB_COLOR),
    createPiece('mince', lightenColor(CRUMB_COLOR, 0.35)),
  ];
  return (
    fillPath(outline, 'matte(tint)') +
    drawBrownedEdge(dish, outline) +
    fillPath(
      projectPath(MOUND, scatterTransforms(scaleArea(area, 0.66), 9, dish.seed, 0.32)),
      brownColor(CRUMB_COLOR, 0.12),
    ) +
    scatterPieces(crumbs, scaleArea(area, 0.8), 24, dish.seed + 1, 1.25) +
    scatterPieces(listPlantPieces(dish), scaleArea(area, 0.8), 7, dish.seed)
  );
}
