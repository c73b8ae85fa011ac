import { traceBox, traceLump, traceOval, traceSector } from '../drawing/outlines.ts';
import { drawShape, fillPath, strokePath } from '../drawing/primitives.ts';
import { addDetails, drawSurface, resizePiece, type FoodLook, type Piece } from './piece.ts';

const TWO_FINGER_WIDTH = 33;
const WEDGE_ARC = 'M-12-36C6-33 13-16 13 0S6 33-12 36';
const WEDGE_EDGE = `${WEDGE_ARC}C2 30 8.5 15 8.5 0S2-30-12-36z`;

function drawEdge(pathData: string, { edgeColor, color }: FoodLook): string {
  return edgeColor ? fillPath(pathData, edgeColor) : fillPath(pathData, `light(${color})`, 0.6);
}

function drawForkMarks(color: string): string {
  return strokePath('M-6-8v15M-2-10v19M2-10v19M6-8v15', `dark(${color})`, 1.4, 0.4);
}

export function buildSpear(look: FoodLook): Piece {
  return {
    outline:
      'M-6-36L5-37Q8-37 8-34Q9 0 7.5 33Q7.5 36 5 36L-5 37Q-8 37-8 34Q-7 0-8.5-33Q-8.5-36-6-36z',
    width: 17,
    length: 74,
    depth: 3,
    color: look.color,
    details:
      drawEdge('M4.5-37Q8-37 8-34Q9 0 7.5 33Q7.5 36 4.5 36Q5.5 0 4.5-37z', look) +
      (look.coreColor ? strokePath('M-5.5-33Q-4.5 0-5.5 34', look.coreColor, 4, 0.8) : '') +
      drawSurface(look, [5.5, 32]),
  };
}

export function buildCrinkleSpear({ color }: FoodLook): Piece {
  const ridges = 'h14m-14 9'.repeat(8);
  return {
    outline: `M-7-36H7${'q4 4.5 0 9'.repeat(8)}H-7${'q-4-4.5 0-9'.repeat(8)}z`,
    width: 18,
    length: 72,
    depth: 3,
    color,
    details:
      strokePath(`M-7-33${ridges}`, `light(${color})`, 2.6, 0.8) +
      strokePath(`M-7-28.2${ridges}`, `dark(${color})`, 1.8, 0.5),
  };
}

/** A wedge of a food that is solid to its center. */
export function buildWedge(look: FoodLook): Piece {
  return {
    outline: `${WEDGE_ARC}Q-17 0-12-36z`,
    width: 27,
    length: 72,
    depth: 2.2,
    color: look.color,
    details:
      drawEdge(WEDGE_EDGE, look) +
      fillPath('M-12-36Q-5 0-12 36Q-17 0-12-36z', look.coreColor ?? `dark(${look.color})`, 0.45) +
      drawShape(drawSurface(look, [5.5, 22]), [-1.5, 0]),
  };
}

/** A wedge of a food whose pit, core or seeds are removed. */
export function buildCrescent(look: FoodLook): Piece {
  const core = 'M-12-31C-5-15-5 15-12 31C2 17 2-17-12-31z';
  return {
    outline: `${WEDGE_ARC}Q-14.5 35-12.5 31C-5.5 15-5.5-15-12.5-31Q-14.5-35-12-36z`,
    width: 25,
    length: 72,
    depth: 2.8,
    color: look.color,
    details:
      drawEdge(WEDGE_EDGE, look) +
      fillPath(core, look.coreColor ?? `dark(${look.color})`, look.coreColor ? 0.8 : 0.3) +
      drawShape(drawSurface(look, [4, 21]), [1.5, 0]),
  };
}

export function buildSlice(look: FoodLook): Piece {
  const skin = look.skinColor ? strokePath(WEDGE_ARC, look.skinColor, 1.6) : '';
  return { ...resizePiece(addDetails(buildCrescent(look), skin), 20, 62), depth: 0.6 };
}

export function buildHalfMoon(look: FoodLook): Piece {
  const arc = 'M-10-21C18-22 18 22-10 21';
  return {
    outline: `${arc}z`,
    width: 21,
    length: 42,
    depth: 0.6,
    color: look.color,
    details:
      drawEdge(`${arc}v-2.5C14.5 19 14.5-19-10-18.5z`, look) +
      drawShape(drawSurface(look, [5, 12]), [-2, 0]),
  };
}

export function buildStrip(look: FoodLook): Piece {
  const strip: Piece = {
    outline: look.isFlat
      ? traceBox(28, 74, 2.5)
      : 'M-10-35Q0-39 10-36Q14-35 13.5-28Q15 0 13 31Q13 36 8 36Q0 38-9 36Q-13 36-13 30Q-15 0-13-29Q-13-34-10-35z',
    width: 28,
    length: 74,
    depth: look.isFlat ? 1.5 : 2.4,
    color: look.color,
    sideColor: look.isFlat ? look.edgeColor : undefined,
    details: drawSurface(look, [11.5, 32]),
  };
  return resizePiece(strip, TWO_FINGER_WIDTH, strip.length);
}

export function buildNarrowStrip(look: FoodLook): Piece {
  return {
    outline: 'M-3-19L3-19.5Q4-19 4-18Q5 0 3.5 18Q3.5 19 2.5 19L-3 19.5Q-4 19-4 18Q-2.5 0-4-18z',
    width: 8,
    length: 39,
    depth: look.isFlat ? 0.3 : 1.1,
    color: look.color,
    details:
      drawEdge('M2.4-19.4L4-19Q5 0 3.5 19H2Q3.4 0 2.4-19.4z', look) + drawSurface(look, [2, 16]),
  };
}

export function buildTriangle(look: FoodLook): Piece {
  return {
    outline: traceSector(32, 54),
    width: 32,
    length: 54,
    depth: look.isFlat ? 1.4 : 2.4,
    color: look.color,
    sideColor: look.isFlat ? look.edgeColor : undefined,
    details:
      drawShape(drawSurface(look, [9, 8]), [0, -15]) +
      drawShape(drawSurface(look, [3.5, 9]), [0, 3]),
  };
}

/** Blunt, uneven and ridged by a fork, so that it cannot be mistaken for a sausage. */
export function buildLog(look: FoodLook): Piece {
  return {
    outline:
      'M-6-35Q0-34 6-35Q11-34.5 10.8-27Q11.8-14 10.6-2Q11.8 14 10.8 28Q10.6 35 5 35Q0 34.2-6 35Q-11 34.5-10.8 27Q-11.8 12-10.6 0Q-11.8-14-10.8-28Q-10.6-35-6-35z',
    width: 22,
    length: 71,
    depth: 1.8,
    color: look.color,
    details:
      fillPath(traceOval(11, 34), 'glow(#DD9A3C)', 0.3) +
      drawSurface(look, [8, 30]) +
      drawShape(drawForkMarks(look.color), [0, -16, 90, 0.8], [0, 16, 90, 0.8]),
  };
}

export function buildBar(look: FoodLook): Piece {
  return {
    outline: traceBox(21, 70, 3),
    width: 21,
    length: 70,
    depth: 3,
    color: look.color,
    details:
      strokePath('M-7-33.5H7Q9-33.5 9-31V31', `light(${look.color})`, 1.2, 0.7) +
      drawSurface(look, [8, 31]),
  };
}

/** Pressed by a fork, so that it cannot be mistaken for a ball or a whole fruit. */
export function buildPatty(look: FoodLook): Piece {
  return {
    outline: traceLump(23, 22, 0.06, 27),
    width: 47,
    length: 47,
    depth: 1.6,
    color: look.color,
    details:
      fillPath(traceOval(23), 'glow(#DD9A3C)', 0.75) +
      drawShape(drawSurface(look, [17, 9]), [0, 0]) +
      drawShape(drawSurface(look, [10, 4]), [0, -14], [0, 14, 180]) +
      drawShape(drawForkMarks(look.color), [0, 0, 30, 1.4]),
  };
}
