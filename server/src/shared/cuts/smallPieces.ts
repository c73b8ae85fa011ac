import { traceSector } from '../drawing/outlines.ts';
import { drawShape, fillPath, strokePath } from '../drawing/primitives.ts';
import { drawGrains } from './particles.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type Piece,
  type PieceBuilder,
} from './piece.ts';

const PULP_OUTLINE =
  'M-7.6-2Q-7-6-3.6-5.6Q-1.6-5.8-.4-4.6Q1.4-5.8 3.6-5Q7.6-4.4 7.8-.8L6.8 .3L7.6 1.2Q7.6 5 4 5.4Q2 6.6 0 5.2Q-1.6 5.8-3.4 5Q-8 4-7.6-2z';
const SPLIT_SKIN =
  'M-3.4-5.6C-9-5.6-9 4.4-3.6 4.8L-2.2 3L-3 1.6L-1.4-.2L-2.8-1.6L-1.8-3.6zM3.8-4.8Q7.4-4 7.8-.8L5.4-.2L2.4-1.2L3.2-2.6zM7.6 1.2Q7.4 4.8 4 5.2L2.4 3.4L3 1.2L5.2 1.8z';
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
    outline:
      'M-5-3Q-3-4.4-1-3.6Q2-4.6 4.4-3.8Q5.2-2 4.6-.4Q5.4 2 4 3.4Q2 3 0 3.8Q-2 3.2-4.4 3.6Q-5.4 1.6-4.6 0z',
    width: 10,
    length: 10,
    depth: 1,
    color: look.color,
    details: drawSurface(look, [3, 2.6]),
  };
}

/** Has no oval outline, which would read as a whole nut or bean. */
export function buildFlat(look: FoodLook): Piece {
  const { color, grain } = look;
  const details = grain
    ? drawGrains(color, grain, 3.2)
    : strokePath('M-2.4-2v4M0-2.4v4.8M2.4-2v4', `dark(${color})`, 0.7, 0.4);
  return { ...resizePiece(buildMorsel(look), 12, 12), depth: 0.2, details };
}

export function buildFlake({ color }: FoodLook): Piece {
  return {
    outline:
      'M-2.4-7.6Q1.6-7 3.4-3.6L3.2-2.6L4.2-1.6Q4.8 2 2.6 4.6L1.6 4.8L1.2 6Q-1 7.4-3.6 7.4L-2.8 5L-3.6 4.2Q-2.2 0-3.4-3.6L-2.4-4.4z',
    width: 9,
    length: 15,
    depth: 0.5,
    color,
    details:
      strokePath('M-1.6-6Q1.6 0-2 6.2M.4-5.6Q4.2 0 .2 5.4', `dark(${color})`, 0.3, 0.6) +
      strokePath('M-1-5.6Q2.4 0-1.2 5.6M2-3.6Q4.2 0 2 3.6', `light(${color})`, 0.6, 0.8),
  };
}

export function buildBallQuarter(look: FoodLook): Piece {
  return {
    outline: traceSector(21, 15),
    width: 21,
    length: 15,
    depth: 2,
    color: look.color,
    sideColor: look.edgeColor,
    details:
      drawShape(drawSurface(look, [4.5, 3]), [0, -2]) +
      strokePath('M-10-3.2A14.5 14.5 0 0 1 10-3.2', look.edgeColor ?? look.color, 1.6),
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
      outline: PULP_OUTLINE,
      width: 14,
      length: 14,
      depth: 0.1,
      color,
      sideColor: `dark(${fleshColor})`,
      details:
        fillPath(PULP_OUTLINE, fleshColor) +
        fillPath(SPLIT_SKIN, color) +
        strokePath('M-.4-4.2v1.2M.8-2v1.4M-.4 1.4v1.2M1 3.8v1', `dark(${fleshColor})`, 0.5, 0.8) +
        (drawMarking?.() ?? ''),
    };
    return resizePiece(squashed, (width + length) / 2, length);
  };
}
