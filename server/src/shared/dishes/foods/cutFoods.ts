import { fillPath, strokePath, type Transform } from '../../drawing/primitives.ts';
import {
  brownColor,
  createPiece,
  findIngredient,
  lightenColor,
  listPieces,
  listPlantPieces,
  omitBlendedPieces,
  type Composition,
  type Piece,
} from '../composition.ts';
import {
  pickOption,
  projectPath,
  scaleArea,
  scatterOnItems,
  scatterTransforms,
  traceSlab,
  type Area,
  type Arrangements,
} from '../geometry.ts';
import {
  DOT,
  drawItemSeasonings,
  drawPieces,
  drawSeasonings,
  drawSolids,
  scatterPieces,
} from '../pieces.ts';
import type { Surface } from '../vessels.ts';
import { addDipBowl, drawDipBowl } from './dipBowl.ts';

interface LongCut {
  outline: string;
  /** The lit face. */
  facet: string;
  arrangements: Arrangements;
}

const SPEAR: LongCut = {
  outline:
    'M-24 -5L23 -5.5Q26 -5.5 26 -3L26 3Q26 5.5 23 5.5L-24 5Q-26 5 -26 3L-26 -3Q-26 -5 -24 -5z',
  facet: 'M-24 -4L24 -4.5L24.5 -.5L-24.5 0z',
  arrangements: [
    [
      [-23, -4, -68, 0.92],
      [-8, -3, -64],
      [8, -1, -67],
      [23, 1, -62, 0.92],
    ],
    [
      [-22, -1, -112, 0.92],
      [-7, -3, -97],
      [8, -3, -81],
      [23, -1, -66, 0.92],
    ],
  ],
};

const WEDGE: LongCut = {
  outline: 'M-24 -5Q0 -3 24 -5Q26 -4 24 -1Q15 9 0 9Q-15 9 -24 -1Q-26 -4 -24 -5z',
  facet: 'M-24 -4.5Q0 -2.5 24 -4.5Q12 3 0 3Q-12 3 -24 -4.5z',
  arrangements: [
    [
      [-25, -4, -68, 0.9],
      [-10, -3, -68],
      [6, -2, -68],
      [21, 0, -68, 0.9],
    ],
    [
      [-26, 0, -112, 0.85],
      [-11, -4, -98, 0.95],
      [6, -4, -82, 0.95],
      [21, 0, -64, 0.85],
    ],
  ],
};

const STALK: LongCut = {
  outline: 'M-28 -3L16 -2.4Q20 -6 30 0Q20 6 16 2.4L-28 3z',
  facet: 'M-27 -2.2L15 -1.8L15 0L-27 .2z',
  arrangements: [
    [
      [-20, -6, -52, 0.9],
      [-10, -4, -50],
      [0, -2, -52],
      [10, 0, -49],
      [20, 2, -51, 0.9],
    ],
  ],
};

const MEAT_FIBERS = 'M-22 -2L-4 -2.6M2 -2L21 -2.6M-16 2L8 1.6M13 2.2L22 2';
const FISH_LINES =
  'M-16 -4Q-20 0 -16 4M-7 -4Q-11 0 -7 4M2 -4Q-2 0 2 4M11 -4Q7 0 11 4M20 -4Q16 0 20 4';
const FLORET_STEM = 'M-3 19Q-2 9 -9 1L9 1Q2 9 3 19Q0 21 -3 19z';
const FLORET_CROWN =
  'M-9 4Q-16 4 -14 -3Q-16 -10 -8 -11Q-6 -17 0 -14Q6 -17 8 -11Q16 -10 14 -3Q16 4 9 4Q5 7 2 3Q0 2 -2 3Q-5 7 -9 4z';
const FILLET = 'M-22 -11Q0 -15 21 -10Q25 0 21 10Q0 13 -22 11Q-26 0 -22 -11z';
const FILLET_LINES =
  'M-14 -10Q-21 0 -14 10M-5 -11Q-12 0 -5 10M4 -11Q-3 0 4 10M13 -10Q6 0 13 9M19 -7Q15 0 19 7';

function drawLongCuts({ outline, facet, arrangements }: LongCut, dish: Composition): string {
  const {
    color,
    seed,
    ingredients: [mainFood, secondFood],
  } = dish;
  const items = pickOption(arrangements, seed, 6);
  const layers = [
    drawSolids(outline, items, 4.5, 'tint', 'dark(tint)'),
    fillPath(projectPath(facet, items), 'light(tint)', 0.75),
    mainFood?.form === 'shred'
      ? strokePath(projectPath(MEAT_FIBERS, items), 'dark(tint)', 0.8)
      : '',
    mainFood?.form === 'flake'
      ? strokePath(projectPath(FISH_LINES, items), lightenColor(color, 0.65), 0.9)
      : '',
    secondFood?.form === 'drizzle'
      ? strokePath(
          projectPath('M-18 -2L-11 4L-4 -2L3 5L10 -2L17 2', items),
          lightenColor(secondFood.color, 0.5),
          1.4,
        )
      : '',
    secondFood?.form === 'egg'
      ? scatterPieces([createPiece('mince', secondFood.color)], [0, -2, 26, 6], 9, seed, 0.8)
      : '',
    drawItemSeasonings(dish, items, [0, 1, 19, 3.4]),
  ].join('');
  return addDipBowl(dish, layers, ['dip', 'crushedPea']);
}

export function drawSpears(dish: Composition): string {
  return drawLongCuts(dish.ingredients[0]?.form === 'strip' ? STALK : SPEAR, dish);
}

export function drawWedges(dish: Composition): string {
  return drawLongCuts(WEDGE, dish);
}

export function drawFlorets({ color, seed }: Composition): string {
  const rows: Transform[][] = [
    [[0, -14, 4, 1.1]],
    [
      [-21, -1, -24, 1.1],
      [21, 1, 26, 1.1],
    ],
  ];
  const stemColor = lightenColor(color, 0.5);
  const layers = rows.map(
    (items) =>
      drawSolids(FLORET_STEM, items, 3, stemColor, `dark(${stemColor})`) +
      drawSolids(FLORET_CROWN, items, 4.5, 'tint', 'dark(tint)') +
      strokePath(
        projectPath(DOT, scatterOnItems(items, [0, -5, 11, 7], 8, seed)),
        'light(tint)',
        5,
        0.6,
      ) +
      strokePath(
        projectPath(DOT, scatterOnItems(items, [0, -5, 12, 8], 26, seed)),
        'dark(tint)',
        1,
        0.7,
      ),
  );
  return layers.join('');
}

/** A dish without linked foods shows dice in its own color. */
function listPiecesOrDice(dish: Composition): Piece[] {
  const pieces = listPieces(dish);
  return pieces.length > 0 ? pieces : [createPiece('dice', dish.color)];
}

function drawHeaps(pieces: Piece[], areas: Area[], seed: number): string {
  const heaps = pieces.slice(0, areas.length).map((piece, pieceIndex) => {
    const ownAreas = areas.filter((_area, index) => index % pieces.length === pieceIndex);
    return drawPieces(
      [{ ...piece, scale: 1 }],
      ownAreas.flatMap((area) => scatterTransforms(area, 5, seed + pieceIndex)),
      1.3,
    );
  });
  return heaps.join('');
}

export function drawLoosePieces(dish: Composition, { area }: Surface): string {
  const items = scatterTransforms(scaleArea(area, 0.88), 20, dish.seed).map(
    ([x, y, degrees]): Transform => [x, y - 2, degrees],
  );
  return (
    drawPieces(listPiecesOrDice(dish), items, 1.35) +
    drawItemSeasonings(dish, items, [0, 0, 2.6, 2.6])
  );
}

export function drawMixedPlate(dish: Composition, { area }: Surface): string {
  const areas: Area[] = [
    [-15, -11, 13, 8],
    [17, -10, 13, 8],
    [-18, 9, 13, 8],
    [14, 10, 13, 8],
  ];
  return (
    drawHeaps(listPiecesOrDice(dish), areas, dish.seed) + drawSeasonings(dish, scaleArea(area, 0.7))
  );
}

export function drawDipPlate(dish: Composition): string {
  const bread = findIngredient(dish, 'flatbread', 'bread');
  const strips: Transform[] = [
    [-27, -2, -80, 0.85],
    [-15, 1, -74],
    [-3, 6, -62],
  ];
  const dippers = bread
    ? drawSolids(
        traceSlab(44, 9, 2),
        strips,
        2,
        lightenColor(bread.color, 0.3),
        `dark(${bread.color})`,
      ) +
      strokePath(
        projectPath('M-14 0L-12 1M-2 -1L1 -1M12 1L14 0', strips),
        brownColor(bread.color, 0.4),
        2,
        0.6,
      )
    : drawHeaps(
        omitBlendedPieces(listPieces(dish), dish.color),
        [
          [-12, -15, 11, 7],
          [-27, -1, 9, 9],
          [-9, 11, 11, 8],
          [15, 16, 12, 5],
        ],
        dish.seed,
      );
  return drawDipBowl(dish, dish.color, [18, -10, 0, 1.4]) + dippers;
}

export function drawFillet(dish: Composition): string {
  const items: Transform[] = [[-12, -5, -38, 1.05]];
  return (
    drawSolids(FILLET, items, 6, 'matte(tint)', 'dark(tint)') +
    strokePath(projectPath(FILLET_LINES, items), lightenColor(dish.color, 0.6), 1.1) +
    drawItemSeasonings(dish, items, [0, 0, 18, 9]) +
    drawHeaps(
      listPlantPieces(dish),
      [
        [25, -3, 8, 8],
        [9, 15, 12, 5],
      ],
      dish.seed,
    )
  );
}
