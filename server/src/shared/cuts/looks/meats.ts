import { traceOval } from '../../drawing/outlines.ts';
import { fillPath, strokePath } from '../../drawing/primitives.ts';
import type { FoodLook, FoodLooks, Piece } from '../piece.ts';
import { buildBallQuarter } from '../smallPieces.ts';
import { drawCrumb, drawFibers } from '../surfaces.ts';

/** Slow-cooked meat, which frays along its grain at both ends. */
function buildBraisedStrip({ color }: FoodLook): Piece {
  return {
    outline:
      'M-12-30L-9-36L-6-31L-3-38L1-32L5-37L7-30L11-34Q17-18 16-2Q17 16 12 33L8 29L6 37L2 31L-2 38L-5 30L-9 35L-11 27L-14 29Q-18 10-15-6Q-17-20-12-30z',
    width: 33,
    length: 76,
    depth: 2.2,
    color,
    details:
      fillPath(traceOval(13, 28, 2, -3), 'glow(#A8622A)', 0.45) +
      drawFibers([12, 30], color) +
      strokePath(
        'M-6-31Q-10-12-7 4M1-32Q4-18 2-6M7-30Q12-10 9 8M2 31Q5 18 3 4M-5 30Q-2 20-4 10',
        `dark(${color})`,
        1,
        0.8,
      ),
  };
}

function createMeat(color: string): FoodLook {
  return { color, surface: drawFibers, pieces: { strip: buildBraisedStrip } };
}

export const MEAT_LOOKS: FoodLooks = {
  beef: createMeat('#8F5B43'),
  chicken: createMeat('#E8CBA4'),
  goat: createMeat('#9C6B4E'),
  'ground-beef': { color: '#93624A', surface: drawCrumb },
  lamb: createMeat('#9C6650'),
  pork: createMeat('#DDB59A'),
  rabbit: createMeat('#D9BC9B'),
  turkey: {
    color: '#E2C6A6',
    edgeColor: '#BC8E5C',
    surface: drawCrumb,
    pieces: { strip: buildBraisedStrip, quarter: buildBallQuarter },
  },
};
