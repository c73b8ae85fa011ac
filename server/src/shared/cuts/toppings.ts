import { drawShape, fillPath, strokePath } from '../drawing/primitives.ts';
import { drawPowder } from './particles.ts';
import { addDetails, type Piece } from './piece.ts';

export type AddTopping = (piece: Piece, color: string) => Piece;

/** Returns the size in the coordinates of `piece.details`. */
function getUnscaledSize({
  width,
  length,
  scale: [scaleX, scaleY] = [1, 1],
}: Piece): [width: number, length: number] {
  return [width / scaleX, length / scaleY];
}

/** Zigzag brush strokes that fill a rectangle of the given half width and half height. */
function drawSmear(color: string, x: number, y: number, brushWidth: number): string {
  const strokeCount = Math.max(1, Math.round((1.7 * y) / brushWidth));
  const [run, step] = [(2 * x).toFixed(1), (2 * y) / strokeCount];
  const rise = Math.min(step * 0.4, y * 0.3);
  const [stroke, backstroke] = [
    `${run} -${rise.toFixed(1)}`,
    `-${run} ${(step + rise).toFixed(1)}`,
  ];
  const start = `M-${x.toFixed(1)} ${(rise / 2 - y).toFixed(1)}l${stroke}`;
  const ridges = start + `m${backstroke}l${stroke}`.repeat(strokeCount);
  return (
    strokePath(start + `l${backstroke}l${stroke}`.repeat(strokeCount), color, brushWidth, 0.68) +
    strokePath(ridges, color, brushWidth / 2, 0.6) +
    drawShape(strokePath(ridges, `light(${color})`, 0.6, 0.7), [0, -brushWidth / 4])
  );
}

/** The piece shows through, since a thick layer of a sticky food is a choking hazard. */
export function addCoat(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  const smear = drawSmear(color, width * 0.12, length * 0.23, Math.min(5.5, width * 0.4));
  return addDetails(
    piece,
    fillPath(piece.outline, color, 0.18),
    drawShape(smear, [width * 0.03, -length * 0.08]),
  );
}

/** Covers a rectangular piece nearly to its edges. */
export function addSpread(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  return addDetails(piece, drawSmear(color, width * 0.22, length * 0.36, width * 0.38));
}

/** Shows along the cut side. */
export function addFilling(piece: Piece, color: string): Piece {
  return { ...piece, sideColor: color, depth: 2.4 };
}

export function addDip(piece: Piece, color: string): Piece {
  return addDetails(
    piece,
    `<path d="${piece.outline}" fill="dip(${color})" stroke="dip(${color})" stroke-width="1.2"/>`,
  );
}

export function addDusting(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  return addDetails(
    piece,
    drawShape(drawPowder(color, width * 0.34, length * 0.33), [width * 0.04, -length * 0.09]),
  );
}
