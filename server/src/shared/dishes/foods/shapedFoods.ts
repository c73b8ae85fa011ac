import { traceLump } from '../../drawing/outlines.ts';
import { drawShape, fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  findIngredient,
  lightenColor,
  listPlantPieces,
  omitBlendedPieces,
  type Composition,
} from '../composition.ts';
import {
  offsetTransforms,
  pickOption,
  projectPath,
  scaleTransforms,
  scatterOnItems,
  traceSlab,
  type Area,
  type Arrangements,
} from '../geometry.ts';
import { pickTablewareColor } from '../glazes.ts';
import { drawMixIns, drawPieces, drawSolids, SHADOW_COLOR } from '../pieces.ts';
import { drawCrumb } from '../textures.ts';
import { addDipBowl } from './dipBowl.ts';

const FINGER_ARRANGEMENTS: Arrangements = [
  [
    [-20, -6, -62],
    [-1, -4, -62],
    [18, -2, -62],
  ],
  [
    [-3, -16, -10],
    [0, -3, -8],
    [3, 10, -11],
  ],
  [
    [-20, -2, -106],
    [0, -5, -88],
    [20, -2, -70],
  ],
];
const PATTY_ARRANGEMENTS: Arrangements = [
  [
    [-17, -11, 0],
    [17, -11, 100],
    [-1, 9, 200],
  ],
  [
    [1, -15, 40],
    [-19, 3, 140],
    [16, 6, 260],
  ],
  [
    [-9, -14, 0, 0.85],
    [20, -8, 80, 0.85],
    [-20, 4, 160, 0.85],
    [9, 10, 240, 0.85],
  ],
];
const PATTY = traceLump(15.5, 15.5, 0.05, 11);
const MUFFIN_CUP = 'M-13 0L-10 15Q0 20 10 15L13 0z';
const MUFFIN_TOP = 'M-14 3Q-18 -2 -13 -7Q-9 -15 0 -14Q9 -15 13 -7Q18 -2 14 3Q0 10 -14 3z';

export function drawFingers(dish: Composition): string {
  const items = pickOption(FINGER_ARRANGEMENTS, dish.seed, 6);
  const area: Area = [0, 0, 22, 4.6];
  const fingers =
    drawSolids(traceSlab(52, 14, 7), items, 4.5, 'tint', `dark(${brownColor(dish.color, 0.08)})`) +
    strokePath(projectPath('M-18 0L18 0', offsetTransforms(items, -0.8)), 'light(tint)', 5, 0.55) +
    drawCrumb(dish, items, area) +
    drawMixIns(dish, items, area);
  return addDipBowl(dish, fingers);
}

export function drawBars(dish: Composition): string {
  const items = pickOption(FINGER_ARRANGEMENTS, dish.seed, 6);
  const area: Area = [0, 0, 21, 4.2];
  const bars = drawSolids(
    traceSlab(49, 12.5, 2),
    items,
    5,
    `matte(${lightenColor(dish.color, 0.12)})`,
    'dark(tint)',
  );
  return addDipBowl(dish, bars + drawCrumb(dish, items, area) + drawMixIns(dish, items, area));
}

export function drawSquares(dish: Composition): string {
  const items: Transform[] = [
    [-7, -16, 24],
    [20, -8, 24],
    [-19, 2, 24],
    [8, 10, 24],
  ];
  const area: Area = [0, 0, 9, 9];
  const toppings = omitBlendedPieces(listPlantPieces(dish).slice(0, 1), dish.color);
  return (
    drawSolids(traceSlab(24, 24, 2.5), items, 6.5, 'matte(tint)', 'dark(tint)') +
    drawCrumb(dish, items, area) +
    (toppings.length > 0
      ? drawPieces(toppings, scatterOnItems(items, [0, 0, 7, 7], 2, dish.seed), 0.9)
      : drawMixIns(dish, items, area))
  );
}

export function drawPatties(dish: Composition): string {
  const items = pickOption(PATTY_ARRANGEMENTS, dish.seed, 6);
  const area: Area = [0, 0, 12.5, 12.5];
  const patties =
    drawSolids(PATTY, items, 5, lightenColor(dish.color, 0.12), 'dark(tint)') +
    fillPath(projectPath(traceLump(11, 11, 0.16), items), brownColor(dish.color, 0.5), 0.3) +
    fillPath(projectPath(traceLump(7, 6, 0.3), items), brownColor(dish.color, 0.6), 0.2) +
    drawCrumb(dish, items, area) +
    drawMixIns(dish, items, area);
  return addDipBowl(dish, patties);
}

export function drawMuffins(dish: Composition): string {
  const cupColor = lightenColor(pickTablewareColor(dish, 5), 0.25);
  const rows: Transform[][] = [
    [[4, -17, 0, 0.95]],
    [
      [-19, -2, 0, 1.08],
      [17, 5, 0, 1.08],
    ],
  ];
  const layers = rows.map((items) => {
    const cups = projectPath(MUFFIN_CUP, items, 1);
    const tops = projectPath(MUFFIN_TOP, items, 1);
    return (
      strokePath(cups + tops, SHADOW_COLOR, 1.8, 0.14) +
      fillPath(cups, cupColor) +
      strokePath(
        projectPath('M-8 6L-7 15M-3 7L-2.5 16M3 7L2.5 16M8 6L7 15', items, 1),
        `dark(${cupColor})`,
        1,
      ) +
      items.map((item) => fillPath(projectPath(MUFFIN_TOP, [item], 1), 'shade(tint)')).join('')
    );
  });
  const tops = offsetTransforms(rows.flat(), -4);
  return (
    layers.join('') + drawCrumb(dish, tops, [0, 0, 12, 11]) + drawMixIns(dish, tops, [0, 0, 12, 11])
  );
}

export function drawLoaf(dish: Composition): string {
  const face = 'M-15 11L-16 -6Q-18 -15 0 -15Q18 -15 16 -6L15 11Q0 13 -15 11z';
  const crustColor = brownColor(dish.color, 0.35);
  const crumbPaint = `matte(${lightenColor(dish.color, 0.4)})`;
  const glaze = dish.ingredients.find(({ form, group }) => form === 'dip' && group === 'vegetable');
  const sections = Array.from({ length: 16 }, (_value, index): Transform => [
    -4 + index * 1.6,
    -3 - index * 0.8,
  ]);
  const slices: Transform[] = [[-17, 10, -18, 1.05]];
  return (
    fillPath(projectPath(face, sections, 1), `matte(${crustColor})`) +
    fillPath(
      'M-16 -15L8 -28Q26 -33 36 -25L12 -12Q4 -20 -16 -15z',
      glaze?.color ?? dish.color,
      0.85,
    ) +
    fillPath(projectPath(face, [[-4, -3, 0, 0.9]], 1), crumbPaint) +
    drawSolids(face, slices, 4, crustColor, `dark(${crustColor})`) +
    fillPath(projectPath(face, scaleTransforms(slices, 0.9)), crumbPaint) +
    drawCrumb(dish, [[-3, -7], ...slices], [0, -1, 11, 10]) +
    drawMixIns(dish, [[-3, -7], ...slices], [0, -1, 11, 10])
  );
}

export function drawIcePops(dish: Composition): string {
  const items: Transform[] = [
    [-13, -8, -72],
    [14, -6, -66],
  ];
  const handleColor = pickTablewareColor(dish, 5);
  const cream = findIngredient(dish, 'dip', 'drizzle');
  const pops =
    drawSolids(
      'M-34 -4L-19 -3L-19 -12L-14 -12L-14 12L-19 12L-19 3L-34 4Q-39 0 -34 -4z',
      offsetTransforms(items, 3),
      2.5,
      handleColor,
      `dark(${handleColor})`,
    ) +
    drawSolids(
      'M-13 -10L14 -9Q25 -8 25 0Q25 8 14 9L-13 10z',
      items,
      4.5,
      'shade(tint)',
      'dark(tint)',
    ) +
    strokePath(
      projectPath('M-7 -4L15 -3.5M-7 4L15 3.5', items),
      cream?.color ?? 'light(tint)',
      2,
      0.55,
    );
  return drawShape(pops, [0, -1, 0, 1.15]);
}
