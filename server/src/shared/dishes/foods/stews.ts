import { traceLump } from '../../drawing/outlines.ts';
import { fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  createPiece,
  filterIngredients,
  findIngredient,
  lightenColor,
  listPieces,
  listPlantPieces,
  type Composition,
} from '../composition.ts';
import {
  fitPath,
  getSubarea,
  projectPath,
  scaleArea,
  scaleTransforms,
  scatterOnItems,
  scatterTransforms,
  type Area,
} from '../geometry.ts';
import {
  DOT,
  drawMixIns,
  drawSeasonings,
  drawSolids,
  scatterPieces,
  SHADOW_COLOR,
} from '../pieces.ts';
import {
  drawGrains,
  drawGriddleSpots,
  drawMeltedCheese,
  drawRipple,
  drawSoftPeaks,
  MOUND,
} from '../textures.ts';
import type { Surface } from '../vessels.ts';
import { drawPuree } from './spoonFoods.ts';
import { drawLentils, drawNoodles, drawPlainGrain } from './starches.ts';

const EGG_WHITE = traceLump(11, 11, 0.14);
const MEATBALL_CRUST = 'M-10 3Q-11 -2 -7.6 -4.6Q-6 -9 -1 -8.6Q4 -10 7 -5.6Q11 -3 10 3Q0 7 -10 3z';
const MEATBALL_CUT_FACE = 'M-9.6 3Q0 -2.6 9.6 3Q0 9.6 -9.6 3z';
const FLATBREAD_PIECE = 'M-12 0L10 -11Q15 0 10 11z';

function drawStarch(dish: Composition, area: Area): string {
  const { color, seed } = dish;
  const starch = findIngredient(dish, 'noodle', 'pasta', 'longGrain', 'smallGrain');
  if (!starch) return '';
  if (starch.form === 'noodle')
    return drawNoodles(lightenColor(starch.color, 0.4), color, area, seed, 4);
  if (starch.form === 'pasta')
    return scatterPieces(
      [createPiece('ridgedPasta', starch.color)],
      scaleArea(area, 0.8),
      11,
      seed + 7,
    );
  return drawGrains(starch.form, lightenColor(color, 0.6), color, scaleArea(area, 0.88), seed, 0.5);
}

function drawSetEggs({ seed }: Composition, area: Area): string {
  const eggs = scatterTransforms(scaleArea(area, 0.68), 4, seed).slice(1);
  return (
    drawSolids(EGG_WHITE, eggs, 1, '#FFFBF0', '#F0DCC0') +
    drawSolids(MOUND, scaleTransforms(eggs, 0.12), 1, '#FAD35E', '#EDB23E')
  );
}

function drawFlatbreadPieces(dish: Composition, [x, y, radiusX]: Area): string {
  const bread = findIngredient(dish, 'flatbread');
  if (!bread) return '';
  const items: Transform[] = [
    [x - radiusX + 17, y - 11, 215, 1.25],
    [x - radiusX + 13, y, 178, 1.25],
  ];
  const pieces = items.map((item) =>
    drawSolids(FLATBREAD_PIECE, [item], 1.3, lightenColor(bread.color, 0.35), bread.color),
  );
  return pieces.join('') + drawGriddleSpots(bread.color, items, [4, 0, 5, 4], dish.seed);
}

export function drawStew(dish: Composition, surface: Surface): string {
  if (dish.isSmooth) return drawPuree(dish, surface);
  const { area, outline } = surface;
  const hasEggs = findIngredient(dish, 'egg')?.isFeatured;
  const pieces = hasEggs ? listPlantPieces(dish) : listPieces(dish);
  return (
    fillPath(outline, 'matte(tint)') +
    drawSoftPeaks(dish, scaleArea(area, 0.8), 10) +
    drawLentils(dish, scaleArea(area, 0.9), 1) +
    drawStarch(dish, area) +
    drawRipple(dish, area, 'drizzle') +
    scatterPieces(
      pieces,
      scaleArea(area, 0.8),
      Math.round((area[2] * area[3]) / 50),
      dish.seed,
      1.15,
    ) +
    (hasEggs ? drawSetEggs(dish, area) : '') +
    drawMeltedCheese(dish, scaleArea(area, 0.72), 7) +
    drawSeasonings(dish, scaleArea(area, 0.78)) +
    drawFlatbreadPieces(dish, area)
  );
}

export function drawSoup(dish: Composition, surface: Surface): string {
  if (dish.isSmooth) return drawPuree(dish, surface);
  const { area, outline } = surface;
  return (
    fillPath(outline, 'shade(tint)') +
    strokePath(fitPath('M-35 -6Q-30 -30 -4 -35M35 6Q31 27 12 33', area), '#FFFFFF', 1.4, 0.45) +
    drawLentils(dish, scaleArea(area, 0.8), 0.6) +
    drawStarch(dish, area) +
    scatterPieces(listPieces(dish), scaleArea(area, 0.76), 14, dish.seed, 1.05) +
    drawSeasonings(dish, scaleArea(area, 0.8))
  );
}

export function drawGrainWithStew(dish: Composition, surface: Surface): string {
  const [x, y, radiusX, radiusY] = getSubarea(surface.area, 0.31, 0.02, 0.66);
  const area: Area = [x, y, radiusX, radiusY * 1.24];
  const stew = filterIngredients(dish, ({ form }) => form !== 'longGrain' && form !== 'smallGrain');
  return drawPlainGrain(dish, surface) + drawStew(stew, { area, outline: fitPath(MOUND, area) });
}

/** Cut open, since a whole meatball is a choking shape. */
function drawCutMeatballs(color: string, items: Transform[], seed: number): string {
  const crusts = projectPath(MEATBALL_CRUST, items, 1);
  return (
    strokePath(crusts, SHADOW_COLOR, 1.8, 0.35) +
    fillPath(crusts, brownColor(color, 0.25)) +
    strokePath(
      projectPath(DOT, scatterOnItems(items, [0, -5, 6.5, 5], 7, seed)),
      `light(${color})`,
      2.2,
      0.6,
    ) +
    fillPath(projectPath(MEATBALL_CUT_FACE, items, 1), lightenColor(color, 0.28)) +
    strokePath(
      projectPath(DOT, scatterOnItems(items, [0, 0, 8, 8], 14, seed)),
      `dark(${color})`,
      1,
      0.6,
    )
  );
}

function arrangeMeatballs([x, y]: Area): Transform[] {
  return [
    [x - 11, y - 12, -20],
    [x + 12, y - 12, 25],
    [x - 25, y, -35],
    [x, y - 1, 8],
    [x + 25, y, 30],
    [x - 12, y + 11, 15],
    [x + 13, y + 11, -18],
  ];
}

export function drawMeatballs(dish: Composition, { area }: Surface): string {
  const items = arrangeMeatballs(area);
  return drawCutMeatballs(dish.color, items, dish.seed) + drawMixIns(dish, items, [0, 0, 6, 6]);
}

export function drawMeatballsInSauce(dish: Composition, { area, outline }: Surface): string {
  const meatColor = dish.ingredients.find(({ group }) => group === 'protein')?.color ?? dish.color;
  return (
    fillPath(outline, 'shade(tint)') +
    drawSoftPeaks(dish, scaleArea(area, 0.82), 12) +
    scatterPieces(listPlantPieces(dish), scaleArea(area, 0.88), 22, dish.seed, 0.9) +
    drawCutMeatballs(
      brownColor(meatColor, 0.15),
      scaleTransforms(arrangeMeatballs(area), 0.9),
      dish.seed,
    ) +
    drawSeasonings(dish, scaleArea(area, 0.8))
  );
}
