import { traceLump } from '../drawing/outlines.ts';
import { drawShape, fillPath, strokePath, type Transform } from '../drawing/primitives.ts';
import { drawPieces, type Piece } from './piece.ts';
import { drawPlate, drawSpoon } from './scenery.ts';

/** A vessel with its food, centered on the origin. */
export type Dish = {
  markup: string;
  /** Small pieces are shown close up. They lie around x = CLOSE_UP_X. */
  isCloseUp: boolean;
};

export const CLOSE_UP_X = 15;

const TINY_LENGTH = 15;
const CLOSE_UP_LENGTH = 30;
const MEDIUM_LENGTH = 44;

const TINY_LAYOUT: Transform[] = [
  [-17, -19, -14],
  [1, -20, 22, 0.92],
  [17, -13, -32],
  [-24, -1, 28, 0.94],
  [-6, -3, -8],
  [11, 3, 42, 0.96],
  [-16, 17, -38],
  [2, 19, 12],
  [24, 13, 70, 0.88],
];
const SMALL_LAYOUT: Transform[] = [
  [-16, -15, -20],
  [11, -16, 35, 0.95],
  [-19, 15, 40, 0.9],
  [4, 14, -30, 0.94],
  [26, 4, 8, 0.88],
];
const HEAP_LAYOUT: Transform[] = [
  [-16, -13],
  [15, -5, 25, 0.95],
  [-9, 16, -30, 0.9],
];

function layOutRow(count: number, spacing: number, y = 0): Transform[] {
  return Array.from({ length: count }, (_value, index) => {
    const offset = index - (count - 1) / 2;
    return [offset * spacing + 1, y + (index % 2 === 0 ? 0.5 : -2.5), 5 + offset * 3];
  });
}

function layOutPieces({ width, length }: Piece): Transform[] {
  if (length <= TINY_LENGTH) return TINY_LAYOUT;
  if (length <= CLOSE_UP_LENGTH) return SMALL_LAYOUT;
  if (width > 38)
    return [
      [-21, -10, -10],
      [22, 11, 14],
    ];
  if (length > MEDIUM_LENGTH) return width > 22 ? layOutRow(2, width + 8) : layOutRow(3, width + 6);
  if (width > 18)
    return [
      [-22, -18, -10],
      [15, -23, 12],
      [-16, 23, -6],
      [22, 18, 16],
    ];
  return width > 10
    ? [
        [-30, 0, -6],
        [-9, -14, 10],
        [9, 15, -4],
        [30, -3, 12],
      ]
    : [
        [-31, -2, -8],
        [-15, -20, 10],
        [-12, 22, -14],
        [4, -2, 6],
        [22, -19, 20],
        [24, 21, -4],
      ];
}

function plateFood(markup: string, color: string, isCloseUp: boolean): Dish {
  return {
    markup: drawPlate(color) + drawShape(markup, [isCloseUp ? CLOSE_UP_X : 0, 0]),
    isCloseUp,
  };
}

export function platePieces(piece: Piece, transforms = layOutPieces(piece)): Dish {
  return plateFood(drawPieces(piece, transforms), piece.color, piece.length <= CLOSE_UP_LENGTH);
}

export function plateQuarters(piece: Piece): Dish {
  const { width, length } = piece;
  if (length > width * 1.2) return platePieces(piece, layOutRow(4, width + 2.5));
  const offset = length / 2 + 4;
  return platePieces(piece, [
    [0, -offset],
    [offset, 0, 90],
    [-offset, 0, 270],
    [0, offset, 180],
  ]);
}

export function plateTriangles(piece: Piece): Dish {
  return platePieces(piece, [
    [-25, -2, 2],
    [1, 1, 180],
    [27, -2, -2],
  ]);
}

export function plateHeaps(heap: string, color: string): Dish {
  return plateFood(drawShape(heap, ...HEAP_LAYOUT), color, true);
}

export function plateDollop(color: string): Dish {
  const swirl = 'M-7 2C-8-8 8-9 7 0C6 6-3 6-2 0';
  const details =
    drawShape(strokePath(swirl, `dark(${color})`, 1.6, 0.5), [-0.4, 0.9]) +
    strokePath(swirl, `light(${color})`, 1.5);
  return platePieces(
    { outline: traceLump(12, 11, 0.07), width: 24, length: 22, depth: 1.2, color, details },
    [[4, 0]],
  );
}

export function plateSpoonTip(color: string): Dish {
  const taste = fillPath('M-7-5C-6-15 6-15 7-5Q3-2 0-4T-7-5z', `matte(${color})`);
  return plateFood(drawShape(drawSpoon() + taste, [8, -8, 48]), color, true);
}
