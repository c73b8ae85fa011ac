import { traceLump } from '../../drawing/outlines.ts';
import { fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  createPiece,
  filterIngredients,
  lightenColor,
  listPlantPieces,
  type Composition,
} from '../composition.ts';
import {
  pickOption,
  projectPath,
  scaleArea,
  scaleTransforms,
  scatterOnItems,
  type Area,
  type Arrangements,
} from '../geometry.ts';
import {
  drawItemSeasonings,
  drawMixIns,
  drawPieces,
  drawSeasonings,
  drawSolids,
  scatterPieces,
} from '../pieces.ts';
import { drawGriddleSpots, drawMeltedCheese } from '../textures.ts';
import type { Surface } from '../vessels.ts';

const PANCAKE = traceLump(24, 24, 0.025, 12);
const PANCAKE_ARRANGEMENTS: Arrangements = [
  [
    [0, 3, 0, 1.25],
    [-2, -3, 70, 1.2],
    [1, -9, 140, 1.14],
  ],
  [
    [-17, -7, 0, 0.9],
    [-1, -4, 90, 0.92],
    [15, 1, 180, 0.95],
  ],
];
const FOLDED_CREPE = 'M0 20L-23 -10Q-14 -21 0 -21Q14 -21 23 -10z';
const ROUND_WITHOUT_WEDGE =
  'M0 0L8 31C-12 36 -32 22 -32 0C-32 -18 -18 -32 0 -32C20 -32 36 -14 31 8z';
const ROUND_WEDGE = 'M0 0L31 8Q26 26 8 31z';
const ROUND_EDGES = [
  'M8 31C-12 36 -32 22 -32 0C-32 -18 -18 -32 0 -32C20 -32 36 -14 31 8',
  'M31 8Q26 26 8 31',
] as const;
const CRUST_COLOR = '#E2B068';

export function drawPancakes(dish: Composition): string {
  const items = pickOption(PANCAKE_ARRANGEMENTS, dish.seed, 6);
  const edgeColor = lightenColor(dish.color, 0.42);
  const pancakes = items.map(
    (item) =>
      drawSolids(PANCAKE, [item], 3.8, edgeColor, lightenColor(dish.color, 0.18)) +
      fillPath(
        projectPath(PANCAKE, scaleTransforms([item], 0.88)),
        `matte(${brownColor(dish.color, 0.08)})`,
      ) +
      drawGriddleSpots(dish.color, [item], [0, 0, 15, 15], dish.seed),
  );
  const topItems = items.slice(-1);
  const fruit = listPlantPieces(
    filterIngredients(dish, ({ group, form }) => group === 'fruit' && form !== 'pulp'),
  );
  const batter = filterIngredients(dish, ({ group }) => group !== 'fruit' && group !== 'grain');
  return (
    pancakes.join('') +
    drawMixIns(batter, topItems, [0, 0, 18, 18]) +
    drawPieces(fruit, scatterOnItems(topItems, [0, -2, 11, 11], 4, dish.seed), 1.1)
  );
}

export function drawFlatbreads(dish: Composition): string {
  const items: Transform[] = [
    [-9, -5, 0, 1.16],
    [8, 2, 120, 1.2],
  ];
  const area: Area = [0, 0, 19, 19];
  const breads = items.map(
    (item) =>
      drawSolids(PANCAKE, [item], 1.3, 'matte(tint)', 'dark(tint)') +
      drawGriddleSpots(dish.color, [item], area, dish.seed),
  );
  return breads.join('') + drawMixIns(dish, items.slice(-1), area);
}

export function drawCrepes(dish: Composition): string {
  const items: Transform[] = [
    [-14, -4, -38, 1.1],
    [0, -1, -20, 1.1],
    [13, 4, -2, 1.1],
  ];
  const crepes = items.map(
    ([x, y, degrees, scale]) =>
      drawSolids(
        FOLDED_CREPE,
        [[x, y, degrees, scale]],
        1.3,
        lightenColor(dish.color, 0.25),
        'dark(tint)',
      ) +
      fillPath(projectPath(FOLDED_CREPE, [[x, y + 1.5, degrees]]), 'matte(tint)') +
      drawGriddleSpots(dish.color, [[x, y, degrees]], [0, -4, 11, 10], dish.seed),
  );
  return crepes.join('') + scatterPieces(listPlantPieces(dish), [0, 0, 20, 10], 7, dish.seed);
}

export function drawOmelet(dish: Composition): string {
  const items: Transform[] = [[0, 0, -14, 1.12]];
  const strips =
    'M-33 14Q-33 -4 -20 -14L-20 15zM-17 -16Q-10 -21 -1.5 -21L-1.5 16L-17 15zM1.5 -21Q10 -21 17 -16L17 15L1.5 16zM20 -14Q33 -4 33 14L20 15z';
  return (
    drawSolids(strips, items, 4.5, 'shade(tint)', 'dark(tint)') +
    drawMixIns(dish, items, [0, 0, 25, 13])
  );
}

export function drawScramble(dish: Composition, { area }: Surface): string {
  const { color, seed } = dish;
  const curds = [createPiece('curd', color), createPiece('curd', lightenColor(color, 0.25))];
  return (
    scatterPieces(curds, scaleArea(area, 0.74), 22, seed + 1, 1.6) +
    scatterPieces(listPlantPieces(dish), scaleArea(area, 0.66), 9, seed, 0.85) +
    drawSeasonings(dish, scaleArea(area, 0.6))
  );
}

/** A round bake with one wedge pulled out. A `crustWidth` of 0 gives no crust, and sunken pieces. */
export function drawSlicedRound(dish: Composition, height: number, crustWidth: number): string {
  const round: Transform = [-3, -1 - height / 2];
  const wedge: Transform = [4, 3.5 - height / 2];
  const sidePaint = `dark(${crustWidth > 0 ? CRUST_COLOR : dish.color})`;
  const edges = projectPath(ROUND_EDGES[0], [round]) + projectPath(ROUND_EDGES[1], [wedge]);
  const toppingArea: Area = [-5, -7, 21, 18];
  const toppings = [
    ...scatterOnItems([round], toppingArea, 9, dish.seed),
    ...scatterOnItems([wedge, [-27, 0]], [15, 15, 5, 5], 2, dish.seed),
  ];
  return (
    drawSolids(ROUND_WITHOUT_WEDGE, [round], height, 'shade(tint)', sidePaint) +
    drawSolids(ROUND_WEDGE, [wedge], height, 'shade(tint)', sidePaint) +
    drawGriddleSpots(dish.color, [round], toppingArea, dish.seed) +
    drawMeltedCheese(dish, [-7, -8, 19, 10], 6) +
    (crustWidth > 0
      ? strokePath(edges, CRUST_COLOR, crustWidth) +
        strokePath(edges, `light(${CRUST_COLOR})`, 1.2, 0.7)
      : '') +
    drawPieces(listPlantPieces({ ...dish, isMashed: crustWidth === 0 }), toppings) +
    drawItemSeasonings(dish, [round], toppingArea)
  );
}
