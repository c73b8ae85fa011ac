import type { Extent } from '../drawing/outlines.ts';
import { fillPath, type Transform } from '../drawing/primitives.ts';

/** One piece of food seen from above, upright and centered. All lengths are millimeters. */
export type Piece = {
  /** Path data. */
  outline: string;
  width: number;
  length: number;
  /** The height of the side face that shows below the outline. */
  depth: number;
  color: string;
  /** Defaults to a shadow tone of `color`. */
  sideColor?: string;
  /** Markup that is drawn over the outline. */
  details: string;
  /** Applies to `outline` and `details`. `width` and `length` include it. */
  scale?: readonly [x: number, y: number];
};

export type PieceShape =
  | 'spear'
  | 'crinkleSpear'
  | 'wedge'
  | 'strip'
  | 'narrowStrip'
  | 'floret'
  | 'halvedFloret'
  | 'triangle'
  | 'slice'
  | 'halfMoon'
  | 'quarter'
  | 'flat'
  | 'dice'
  | 'tile'
  | 'flake'
  | 'morsel'
  | 'whole'
  | 'log'
  | 'bar'
  | 'patty'
  | 'pasta'
  | 'pastaPiece'
  | 'elbow'
  | 'bowTie'
  | 'noodle'
  | 'shortNoodle';

/** Draws fibers, crumb or seeds within `extent`, for flesh of `color`. */
export type Surface = (extent: Extent, color: string) => string;

export type PieceBuilder = (look: FoodLook) => Piece;

/** How a food looks once it is prepared. */
export type FoodLook = {
  color: string;
  /** The flesh just under the skin, or a crust. */
  edgeColor?: string;
  /** The flesh next to the pit or core. */
  coreColor?: string;
  /** Shows only on quarters and thin slices. All other cuts are peeled. */
  skinColor?: string;
  surface?: Surface;
  /** A sheet or slice, such as bread: its spear is a strip, and its dice is a square. */
  isFlat?: boolean;
  grain?: { length: number; width: number };
  /** The shapes in which it differs from a generic piece. */
  pieces?: Partial<Record<PieceShape, PieceBuilder>>;
};

export type FoodLooks = Record<string, FoodLook>;

export const SHADOW_COLOR = '#4A3826';

export function resizePiece(piece: Piece, width: number, length: number): Piece {
  const [scaleX, scaleY] = piece.scale ?? [1, 1];
  return {
    ...piece,
    width,
    length,
    scale: [(scaleX * width) / piece.width, (scaleY * length) / piece.length],
  };
}

export function addDetails(piece: Piece, ...markup: string[]): Piece {
  return { ...piece, details: piece.details + markup.join('') };
}

export function drawSurface({ surface, color }: FoodLook, extent: Extent): string {
  return surface?.(extent, color) ?? '';
}

/** Draws a copy for each transform. The side face and the shadow fall downward at any rotation. */
export function drawPieces(piece: Piece, transforms: readonly Transform[]): string {
  const {
    outline,
    color,
    depth,
    sideColor = `dark(${color})`,
    scale: [scaleX, scaleY] = [1, 1],
  } = piece;
  const face = fillPath(outline, `matte(${color})`) + piece.details;

  const copies = transforms.map(([x, y, degrees = 0, scale = 1]) => {
    function formatTransform(offset: number): string {
      const position = `${(x - offset * 0.5).toFixed(1)} ${(y + offset).toFixed(1)}`;
      const factors = `${(scale * scaleX).toFixed(2)} ${(scale * scaleY).toFixed(2)}`;
      return `transform="translate(${position}) rotate(${degrees}) scale(${factors})"`;
    }
    return (
      `<path d="${outline}" ${formatTransform(depth + 1.1)} fill="${SHADOW_COLOR}" fill-opacity=".14"/>` +
      `<path d="${outline}" ${formatTransform(depth)} fill="${sideColor}" stroke="${sideColor}" stroke-width=".5"/>` +
      `<g ${formatTransform(0)}>${face}</g>`
    );
  });
  return copies.join('');
}
