import { mixColors } from '../drawing/colors.ts';
import { traceScallops } from '../drawing/outlines.ts';
import { drawShape, fillPath, scatterSegments, strokePath } from '../drawing/primitives.ts';
import { addDetails, resizePiece, type FoodLook, type Piece } from './piece.ts';

const OUTLINE =
  'M-6 33Q0 35 6 33C5 18 7 10 17 0C28-8 20-22 12-24C6-33-8-32-13-24C-22-21-27-7-17 0C-7 10-5 18-6 33z';

function getStemColor({ color, coreColor }: FoodLook): string {
  return coreColor ?? mixColors(color, '#F4F6D0', 0.5);
}

function buildStem(look: FoodLook): Piece {
  const color = getStemColor(look);
  return {
    outline: OUTLINE,
    width: 46,
    length: 66,
    depth: 2,
    color,
    details:
      fillPath('M-10-2L-3 13L-3-2zM3-2L2.5 15L10-2z', `dark(${color})`) +
      strokePath('M2.5 20V31', `light(${color})`, 1.6),
  };
}

export function buildFloret(look: FoodLook): Piece {
  const { color } = look;
  const cluster =
    fillPath(traceScallops(9.5, 8.5, 10), `shade(${color})`) +
    strokePath(scatterSegments(15, 8.4, 7.4), `dark(${color})`, 1.1, 0.65) +
    drawShape(strokePath(scatterSegments(12, 7.5, 6.5), `light(${color})`, 1.3), [0.6, -0.6, 70]);
  return addDetails(
    buildStem(look),
    drawShape(cluster, [-7, -22], [7, -22], [-15, -9], [15, -9], [0, -10, 0, 1.15]),
  );
}

export function buildHalvedFloret(look: FoodLook): Piece {
  const stemColor = mixColors(getStemColor(look), '#FFFFF0', 0.35);
  const crown =
    fillPath(traceScallops(23, 15, 15), `shade(${look.color})`) +
    strokePath(scatterSegments(70, 22, 14), `dark(${look.color})`, 1.1, 0.7);
  const branches = 'M0 14V-19M0 14Q-3 0-15-9M0 14Q3 0 15-9M0-2L-8-17M0-2L8-17';
  return addDetails(
    buildStem(look),
    drawShape(crown, [0, -14]),
    strokePath(branches, `dark(${stemColor})`, 4.6),
    strokePath(branches, stemColor, 3.6),
    fillPath('M-5 32.5Q0 34 5 32.5Q4 14 7 1H-7Q-4 14-5 32.5z', stemColor),
  );
}

export function buildTinyFloret(look: FoodLook): Piece {
  const crown =
    fillPath(traceScallops(24, 17, 8), `shade(${look.color})`) +
    strokePath(scatterSegments(16, 21, 14), `dark(${look.color})`, 3.4, 0.7);
  return {
    ...resizePiece(addDetails(buildStem(look), drawShape(crown, [0, -13])), 10.5, 13),
    depth: 0.7,
  };
}
