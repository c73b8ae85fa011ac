import { traceLump } from '../drawing/outlines.ts';
import { fillPath, strokePath } from '../drawing/primitives.ts';
import { drawGrains } from './particles.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type Piece,
  type PieceBuilder,
} from './piece.ts';

const SPLIT_SKIN =
  'M1-7C-9.4-8-9.4 8 1.6 7Q6.2 6 7 2L4.4 1L2.6 1.6L1.4 4.6L.6 1.8L-1.4 .4L.6-1L-.4-4zM2.8-6.6Q6.6-5.4 7.2-1.8L4.4-1.2L2.6-1.4L1.6-4z';
const QUARTER_ARC = 'M-13-35C7-37 17-18 17 0S7 37-13 35';

export function buildDice(look: FoodLook): Piece {
  return {
    outline:
      'M-3.2-4.2L3-4.4Q4.4-4.4 4.4-3L4.2 2.8Q4.2 4 3 4L-3 4.2Q-4.4 4.2-4.4 3V-3Q-4.4-4.2-3.2-4.2z',
    width: 9,
    length: 9,
    depth: 2,
    color: look.color,
    details:
      strokePath('M-3.2-3.2L3.3-3.4', look.edgeColor ?? `light(${look.color})`, 1.9, 0.8) +
      drawSurface(look, [2.6, 2.2]),
  };
}

export function buildTile(look: FoodLook): Piece {
  return {
    outline:
      'M-4.8-5.6L5-5.2Q5.7-5.2 5.7-4.4L5.3 4.8Q5.3 5.6 4.5 5.6L-5 5.2Q-5.7 5.2-5.7 4.4L-5.5-4.8z',
    width: 11,
    length: 11,
    depth: 0.7,
    color: look.color,
    sideColor: look.isFlat ? look.edgeColor : undefined,
    details: drawSurface(look, [3.6, 3.4]),
  };
}

/** A piece that is torn or broken off. */
export function buildMorsel(look: FoodLook): Piece {
  return {
    outline: traceLump(5.2, 4.6, 0.2, 11),
    width: 10,
    length: 10,
    depth: 1.6,
    color: look.color,
    details: drawSurface(look, [3, 2.6]),
  };
}

export function buildFlat(look: FoodLook): Piece {
  const { color, grain } = look;
  return {
    outline: traceLump(6, 5.4),
    width: 12,
    length: 12,
    depth: 0.5,
    color,
    details: grain
      ? drawGrains(color, grain, 4.6)
      : strokePath('M-3 1.5Q-3.5-3 1-3', `dark(${color})`, 0.7, 0.6) +
        strokePath('M3-1Q3.5 3-1 3', `light(${color})`, 0.9),
  };
}

export function buildFlake({ color }: FoodLook): Piece {
  return {
    outline: 'M-3.6-5.6Q0-8 3-7Q5.4 0 3.4 5.4Q0 6-3.8 7.4Q-2.2 0-3.6-5.6z',
    width: 9,
    length: 15,
    depth: 0.8,
    color,
    details:
      fillPath('M.8-7.2L3-7Q5.4 0 3.4 5.4L1 5.9Q3 0 .8-7.2z', `light(${color})`, 0.8) +
      strokePath('M-2-3.4l3-.9M-1.6 0l3-.8M-1.8 3.6l2.8-.8', `dark(${color})`, 0.35, 0.45),
  };
}

/**
 * Returns a builder of a lengthwise quarter of the given size. `drawFlesh` draws on the cut face
 * before it is resized, which spans x = -13 to 13 and y = -33 to 33 and has its skin on the right.
 */
export function createQuarter(
  width: number,
  length: number,
  drawFlesh?: () => string,
): PieceBuilder {
  return (look) => {
    const { color, skinColor = look.edgeColor ?? `dark(${color})` } = look;
    const quarter: Piece = {
      outline: `${QUARTER_ARC}Q-21 0-13-35z`,
      width: 34,
      length: 71,
      depth: Math.min(2, width / 9),
      color,
      sideColor: skinColor,
      details: drawFlesh?.() ?? drawSurface(look, [8, 22]),
    };
    const facet = fillPath('M-13-35Q-8 0-13 35Q-21 0-13-35z', `dark(${color})`, 0.4);
    const skin = fillPath(`${QUARTER_ARC}C4 34 13 17 13 0S4-34-13-35z`, skinColor);
    const gloss = strokePath('M3-23Q7-18 8.5-11', '#FFFFFF', 1.6, 0.5);
    return resizePiece(addDetails(quarter, facet, skin, gloss), width, length);
  };
}

/** Returns a builder of a bean or berry that is pressed until its skin splits over `fleshColor`. */
export function createSquashed(
  width: number,
  length: number,
  fleshColor: string,
  drawMarking?: () => string,
): PieceBuilder {
  return ({ color }) => {
    const squashed: Piece = {
      outline: traceLump(7.4, 7, 0.13, 14),
      width: 14,
      length: 14,
      depth: 0.25,
      color,
      sideColor: `dark(${fleshColor})`,
      details:
        fillPath(traceLump(7.4, 7, 0.13, 14), fleshColor) +
        fillPath(SPLIT_SKIN, color) +
        strokePath('M1.6 .2h.1M5.6-.2h.4M1.2-5h.1', `dark(${fleshColor})`, 0.6, 0.8) +
        strokePath('M-5-3Q-4-5-2.4-5.6M-3.4 5Q-2.4 5.6-1.4 5.6', `light(${color})`, 0.6) +
        (drawMarking?.() ?? ''),
    };
    return resizePiece(squashed, width, length);
  };
}
