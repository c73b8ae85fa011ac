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

/** Overlapping translucent strokes within a rectangle of the given half width and half height. */
function drawSmear(color: string, x: number, y: number, brushWidth: number): string {
  function traceStroke(column: number, top: number, bottom: number): string {
    const length = y * (top + bottom);
    return `M${(x * column).toFixed(1)} -${(y * top).toFixed(1)}q1.5 ${(length / 2).toFixed(1)} 0 ${length.toFixed(1)}`;
  }
  const film = traceStroke(-1, 0.9, 1) + traceStroke(0, 1.04, 0.88) + traceStroke(1, 0.8, 0.96);
  const streaks =
    traceStroke(-0.8, 0.7, 0.1) + traceStroke(0, 0.1, 0.75) + traceStroke(0.9, 0.6, 0.3);
  return (
    strokePath(film, color, brushWidth * 1.25, 0.25) +
    strokePath(film, color, brushWidth, 0.55) +
    strokePath(streaks, color, brushWidth / 3, 0.6) +
    strokePath(streaks, `light(${color})`, 0.6, 0.6)
  );
}

/** The piece shows through, since a thick layer of a sticky food is a choking hazard. */
export function addCoat(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  const smear = drawSmear(color, width * 0.1, length * 0.25, width * 0.22);
  return addDetails(
    piece,
    fillPath(piece.outline, color, 0.22),
    drawShape(smear, [0, -length * 0.06]),
  );
}

/** Covers a rectangular piece nearly to its edges. */
export function addSpread(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  return addDetails(piece, drawSmear(color, width * 0.21, length * 0.37, width * 0.36));
}

/** Shows along the cut side. */
export function addFilling(piece: Piece, color: string): Piece {
  return { ...piece, sideColor: color, depth: 2.4 };
}

export function addDip(piece: Piece, color: string): Piece {
  return addDetails(
    piece,
    `<path d="${piece.outline}" fill="dip(${color})" stroke="dip(${color})" stroke-width="1.2"/>`,
    strokePath(piece.outline, `dark(${color})`, 0.6, 0.7),
  );
}

export function addDusting(piece: Piece, color: string): Piece {
  const [width, length] = getUnscaledSize(piece);
  return addDetails(
    piece,
    drawShape(drawPowder(color, width * 0.34, length * 0.33), [width * 0.04, -length * 0.09]),
  );
}
