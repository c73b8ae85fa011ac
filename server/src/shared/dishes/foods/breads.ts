import { traceLump } from '../../drawing/outlines.ts';
import { drawShape, fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  findIngredient,
  lightenColor,
  listPieces,
  type Composition,
} from '../composition.ts';
import {
  offsetTransforms,
  pickOption,
  projectPath,
  scaleTransforms,
  traceSlab,
  type Arrangements,
} from '../geometry.ts';
import {
  drawMixIns,
  drawPieces,
  drawSeasonings,
  drawSolids,
  scatterPieces,
  SHADOW_COLOR,
} from '../pieces.ts';
import { drawCrumb, drawGriddleSpots, drawMeltedCheese, drawSoftPeaks } from '../textures.ts';
import { drawLentils } from './starches.ts';

const BREAD_SLICE =
  'M-22 27Q-26 27 -26 23L-25 -9C-36 -26 -14 -31 0 -28C14 -31 36 -26 25 -9L26 23Q26 27 22 27z';
const TORTILLA = traceLump(30, 30, 0.02, 12);
const TRIANGLE = 'M-2 -17Q0 -20 2 -17L18 11Q20 14 16 14L-16 14Q-20 14 -18 11z';
const STRIP_ARRANGEMENTS: Arrangements = [
  [
    [-21, -5, -68],
    [-1, -3, -68],
    [19, -1, -68],
  ],
  [
    [-21, -1, -104],
    [0, -4, -88],
    [21, -1, -72],
  ],
];

interface Bread {
  crumbColor: string;
  crustColor: string;
  isFlat: boolean;
}

/** Without a bread among the ingredients, the dish is its own dough. */
function getBread(dish: Composition): Bread {
  const bread = findIngredient(dish, 'bread', 'flatbread');
  const color = bread?.color ?? dish.color;
  const isFlat = bread?.form === 'flatbread';
  return {
    crumbColor: lightenColor(color, isFlat ? 0.1 : 0.45),
    crustColor: brownColor(color, 0.25),
    isFlat,
  };
}

export function drawToast(dish: Composition): string {
  const { crumbColor, crustColor, isFlat } = getBread(dish);
  const outline = isFlat ? TORTILLA : BREAD_SLICE;
  const items: Transform[] = [[0, -2, pickOption([-16, 12, 24], dish.seed, 6), 1.1]];
  return (
    drawSolids(outline, items, isFlat ? 1.3 : 5, crustColor, `dark(${crustColor})`) +
    fillPath(projectPath(outline, scaleTransforms(items, 0.92)), crumbColor) +
    drawSolids(
      traceLump(21, 22, 0.08, 13),
      offsetTransforms(items, -1),
      1,
      'matte(tint)',
      'dark(tint)',
    ) +
    drawSoftPeaks(dish, [0, -3, 15, 10], 6) +
    drawLentils(dish, [0, -3, 18, 12], 2) +
    drawMeltedCheese(dish, [0, -3, 14, 9], 4) +
    scatterPieces(listPieces(dish), [0, -3, 17, 11], 9, dish.seed, 0.9) +
    drawSeasonings(dish, [0, -3, 18, 12])
  );
}

export function drawToastFingers(dish: Composition): string {
  const { crumbColor, crustColor, isFlat } = getBread(dish);
  const items = pickOption(STRIP_ARRANGEMENTS, dish.seed, 6);
  const fingers =
    drawSolids(traceSlab(50, 16, 2.5), items, isFlat ? 1.3 : 4, crumbColor, crustColor) +
    fillPath(
      projectPath(
        'M-22 -4Q-20 -7 -10 -5.5Q0 -7.5 10 -5.5Q23 -8 22.5 0Q23 7 12 5.5Q0 7.5 -10 5.5Q-24 8 -22 -4z',
        items,
      ),
      'tint',
    ) +
    strokePath(projectPath('M-17 -2Q-8 0 2 -2M-2 2.5Q8 1 17 2', items), 'light(tint)', 1.4, 0.8) +
    drawMixIns(dish, items, [0, 0, 19, 4]);
  return drawShape(fingers, [0, 0, 0, 1.08]);
}

function drawFilledTriangles(dish: Composition, items: Transform[]): string {
  const { crumbColor, crustColor, isFlat } = getBread(dish);
  const height = isFlat ? 1.2 : 3.6;
  const sidePaint = `dark(${lightenColor(crumbColor, 0.3)})`;
  const tops = offsetTransforms(items, -height - 2.6);
  return (
    drawSolids(TRIANGLE, items, height, crumbColor, sidePaint) +
    drawSolids(TRIANGLE, offsetTransforms(items, -2.6), 2.6, 'tint', 'tint') +
    drawSolids(TRIANGLE, scaleTransforms(tops, 0.97), height, `matte(${crumbColor})`, sidePaint) +
    (isFlat
      ? drawGriddleSpots(crumbColor, tops, [0, 3, 8, 8], dish.seed)
      : drawCrumb({ ...dish, color: crustColor }, tops, [0, 3, 9, 9]))
  );
}

export function drawSandwich(dish: Composition): string {
  return (
    drawFilledTriangles(dish, [[-13, -3, 48, 1.25]]) +
    drawFilledTriangles(dish, [[13, 7, -8, 1.25]])
  );
}

/** Filled flatbread or, without a bread among the ingredients, solid wedges such as scones. */
export function drawTriangles(dish: Composition): string {
  const items: Transform[] = [
    [-21, 4, 4, 0.95],
    [0, -5, 180, 0.95],
    [21, 4, -4, 0.95],
  ];
  if (findIngredient(dish, 'bread', 'flatbread'))
    return (
      drawFilledTriangles(dish, items.slice(1, 2)) +
      drawFilledTriangles(
        dish,
        items.filter((_item, index) => index !== 1),
      )
    );
  const tops = offsetTransforms(items, -5);
  return (
    drawSolids(TRIANGLE, tops, 7, 'shade(tint)', 'dark(tint)') +
    drawCrumb(dish, tops, [0, 3, 9, 9]) +
    drawMixIns(dish, tops, [0, 3, 8, 8])
  );
}

export function drawTacos(dish: Composition): string {
  const { crumbColor, crustColor } = getBread(dish);
  const shell = 'M-25 12C-26 -16 22 -18 25 9Q25 12 22 12z';
  const filling: Transform[] = [
    [-22, -1, 20],
    [-17, -8, 80],
    [-10, -13, 150],
    [-2, -15, 10],
    [6, -14, 60],
    [13, -11, 200],
    [19, -5, 50],
  ];
  const taco =
    strokePath('M-24 12H22', SHADOW_COLOR, 4, 0.15) +
    fillPath('M-24 12C-42 -22 16 -36 23 4z', crustColor) +
    fillPath('M-24 11C-34 -20 18 -26 23 6z', 'tint') +
    drawPieces(listPieces(dish), filling, 1.05) +
    fillPath(shell, `matte(${crumbColor})`) +
    drawGriddleSpots(crumbColor, [[0, 3]], [0, 0, 16, 8], dish.seed);
  return drawShape(taco, [-8, -8, -8], [10, 9, -8]);
}

export function drawWraps(dish: Composition): string {
  const { crumbColor, crustColor } = getBread(dish);
  const items: Transform[] = [
    [-26, 5],
    [-4, 10],
    [18, 13],
  ];
  const body = projectPath('M-10 0L2 -27Q12 -33 21 -25L10 2z', items, 1);
  const ends = projectPath(traceSlab(21, 13, 6), items, 1);
  const green = findIngredient(dish, 'herb', 'leaf', 'grated');
  return (
    strokePath(body + ends, SHADOW_COLOR, 2.2, 0.16) +
    fillPath(body, `matte(${crumbColor})`) +
    drawGriddleSpots(
      crumbColor,
      items.map(([x, y]) => [x + 6, y - 17, -72]),
      [0, 0, 12, 5],
      dish.seed,
    ) +
    fillPath(ends, lightenColor(crustColor, 0.3)) +
    fillPath(projectPath(traceSlab(17, 9.5, 4.5), items, 1), 'tint') +
    strokePath(
      projectPath('M-8 1Q-4 -3 3 -1.5Q6 1 0 1.5', items, 1),
      lightenColor(crumbColor, 0.5),
      1.3,
    ) +
    (green
      ? strokePath(
          projectPath('M-5 3L-3 3.2M4 -3.2L5.5 -2.4M4 3L5.5 2.4M-5 -3L-4 -3.2', items, 1),
          `dark(${green.color})`,
          1.3,
        )
      : '')
  );
}
