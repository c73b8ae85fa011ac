import { drawShape, fillPath, strokePath, type Transform } from '../drawing/primitives.ts';
import { drawPieces, type Piece } from './piece.ts';
import { drawPlate, drawSpoon } from './scenery.ts';

/** A vessel with its food, centered on the origin. */
export type Dish = {
  markup: string;
  /** Small pieces are shown close up. They lie around x = CLOSE_UP_X. */
  isCloseUp: boolean;
};

const CLOSE_UP_X = 15;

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
const WIDE_LAYOUT: Transform[] = [
  [-15, -14, -12],
  [14, -15, 16],
  [-17, 15, 20],
  [12, 14, -8],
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
  if (length <= CLOSE_UP_LENGTH) return width > 18 ? WIDE_LAYOUT : SMALL_LAYOUT;
  if (width > 38)
    return [
      [-22, -12, -10],
      [22, 14, 14],
    ];
  if (length > MEDIUM_LENGTH) return width > 22 ? layOutRow(2, width + 8) : layOutRow(3, width + 6);
  if (width > 18)
    return [
      [-22, -21, 4],
      [15, -23, 12],
      [-16, 24, 6],
      [22, 21, 16],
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
  // Quarters around one center would read as a whole ball or a coin.
  return platePieces(piece, WIDE_LAYOUT);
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

/** Smeared to one side, so that it cannot be mistaken for a cherry tomato or a ball of cheese. */
export function plateDollop(color: string): Dish {
  const outline =
    'M-18 0C-19-11-6-12 2-9Q10-7 16-8Q20-6 16-3Q22-1 17 2Q20 6 14 7Q4 8-5 10Q-17 10-18 0z';
  const ridges = 'M-11-4Q-7-7-1-3T13-1M-13 1Q-7 7 8 5';
  const details =
    drawShape(strokePath(ridges, `dark(${color})`, 1.4, 0.5), [-0.4, 0.9]) +
    strokePath(ridges, `light(${color})`, 1.3);
  return platePieces({ outline, width: 39, length: 20, depth: 0.3, color, details }, [[0, 0]]);
}

export function plateSpoonTip(color: string): Dish {
  const taste = fillPath('M-7-5C-6-15 6-15 7-5Q3-2 0-4T-7-5z', `matte(${color})`);
  return plateFood(drawShape(drawSpoon() + taste, [8, -8, 48]), color, true);
}
