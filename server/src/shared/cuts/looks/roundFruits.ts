import { mixColors } from '../../drawing/colors.ts';
import { scatterMarks, traceLump, traceOval } from '../../drawing/outlines.ts';
import {
  drawShape,
  fillPath,
  radiateSegments,
  scatterSegments,
  strokePath,
} from '../../drawing/primitives.ts';
import { buildCrescent, buildSlice } from '../longPieces.ts';
import {
  addDetails,
  resizePiece,
  type FoodLook,
  type FoodLooks,
  type Piece,
  type PieceBuilder,
} from '../piece.ts';
import { createQuarter, createSquashed } from '../smallPieces.ts';
import { createSpeckles, drawJuice } from '../surfaces.ts';

function drawDrupelets(centers: string, color: string, size: number): string {
  return (
    strokePath(centers, `dark(${color})`, size * 1.2) +
    strokePath(centers, color, size * 0.92) +
    drawShape(strokePath(centers, '#FFFFFF', size * 0.24, 0.55), [size * 0.15, -size * 0.18])
  );
}

function buildFlatBerry({ color }: FoodLook): Piece {
  const juiceColor = mixColors(color, '#F8B4C0', 0.5);
  return {
    outline: traceLump(11, 12, 0.13, 15),
    width: 22,
    length: 24,
    depth: 0.2,
    color: juiceColor,
    details:
      drawDrupelets(scatterSegments(28, 8.4, 9.8), color, 3.2) +
      fillPath('M-4-11L-1-5L-2-1L0 4L1.6-1L1.2-5L3.4-11z', juiceColor),
  };
}

function buildStrawberrySlice({ color }: FoodLook): Piece {
  const outline = 'M0-15C8-20 17-14 15-3C13 7 5 18 0 18S-13 7-15-3C-17-14-8-20 0-15z';
  return {
    outline,
    width: 31,
    length: 36,
    depth: 0.6,
    color,
    details:
      drawShape(fillPath(outline, '#F9A3A0'), [0, -1, 0, 0.68]) +
      strokePath(
        'M-3-9L-11-11M-3-5L-12-3M-3 0L-9 5M-1 4L-5 11M3-9L11-11M3-5L12-3M3 0L9 5M1 4L5 11',
        '#FDE0D8',
        0.8,
      ) +
      fillPath('M0-15C5-9 4 3 0 9C-4 3-5-9 0-15z', '#FEEDE4') +
      strokePath(outline, '#D92B3A', 1.4) +
      strokePath(
        'M-15-9v.6M-14 0v.6M-10 8v.6M-5 15v.6M15-9v.6M14 0v.6M10 8v.6M5 15v.6',
        '#F8DC7A',
        0.9,
      ),
  };
}

/** A large, hulled berry that is pressed until it splits. */
function buildFlatStrawberry({ color }: FoodLook): Piece {
  return {
    outline:
      'M0-21Q8-27 17-22Q24-17 22-8L18-5L22-1Q20 9 13 16L9 15L9 21Q4 27-1 26Q-9 23-15 13L-13 8L-19 7Q-25-5-22-15Q-18-25-8-24z',
    width: 45,
    length: 51,
    depth: 0.3,
    color,
    details:
      drawShape(strokePath(scatterMarks([16, 10], 24, 'v.9'), '#F8DC7A', 0.9), [0, -8]) +
      drawShape(strokePath(scatterMarks([8, 7], 22, 'v.9'), '#F8DC7A', 0.9), [-1, 11]) +
      fillPath(
        'M-6-23L0-21L5-23L3-13L5-7L1 0L1 9L-3 0L-2-7L-5-13zM18-5L9-3L19-2zM-13 8L-7 4L-16 6z',
        '#F9A3A0',
      ),
  };
}

function buildStrawberryQuarter({ color }: FoodLook): Piece {
  const back = 'M-5-13C1-17 7.6-13 7-5C6.4 3 0 13-5 15';
  return {
    outline: `${back}Q-6.4 0-5-13z`,
    width: 13,
    length: 30,
    depth: 1.4,
    color,
    details:
      fillPath('M-5-13C4-13 2 3-5 12z', '#F9A3A0') +
      fillPath('M-5-13C0-9-1 2-5 8Q-6.4-2-5-13z', '#FEEDE4') +
      strokePath('M-2-8L2-10M-2-4H3M-3 1L1 3M-4 5L-2 8', '#FDE0D8', 0.6) +
      fillPath(`${back}C4 4 7-14-5-13z`, '#D92B3A') +
      strokePath(
        'M2-13v.4M5-10v.4M4.4-6v.4M5.4-2.4v.4M3.2 1.4v.4M2.4 5.4v.4M-.4 9.6v.4',
        '#F8DC7A',
        0.7,
      ),
  };
}

function createSeedChamber(gelColor: string): () => string {
  return () =>
    fillPath('M-7-25C12-22 12 22-7 25C-1 12-1-12-7-25z', gelColor) +
    strokePath(
      'M-1-17l2-1.6M1.5-10l2.6-1M1-3h2.8M2 4l2.6 .6M.5 11l2.4 1.2M-2 17l2 1.8',
      '#FBDD82',
      2.4,
    );
}

function drawGrapeFlesh(): string {
  return (
    fillPath(traceOval(13, 30, -2, 0), 'glow(#F6F9DC)') +
    strokePath('M-11-33Q-8-20-9-8', '#B9C878', 1.4) +
    strokePath('M-12-34h1', '#9A8450', 3)
  );
}

function createPitHollow(color: string): () => string {
  return () =>
    fillPath('M-14-16C3-16 3 16-14 16z', color) +
    strokePath('M-9-16C4-11 4 11-9 16', '#FFFFFF', 1.2, 0.3);
}

function drawFigFlesh(): string {
  return (
    strokePath('M-11-32C4-31 11-16 11 0S4 31-11 32', '#F6E8C6', 6) +
    drawShape(strokePath(scatterMarks([7, 20], 19, 'h.8', 'l.5 .5'), '#F5D48A', 1.4), [-3, 0])
  );
}

/** A peeled half that is pressed until its edge splits. */
function createFlatHalf(drawCenter: (color: string) => string): PieceBuilder {
  return ({ color }) => ({
    outline: traceLump(21, 24, 0.06, 14),
    width: 43,
    length: 49,
    depth: 0.8,
    color,
    details:
      strokePath(radiateSegments(17, 11, 18), `light(${color})`, 1, 0.7) +
      strokePath(radiateSegments(5, 16, 21), `dark(${color})`, 1) +
      drawCenter(color) +
      strokePath('M7-18Q13-15 15-9', '#FFFFFF', 1.3, 0.55),
  });
}

// The hollow is lighter than the flesh, since a dark one would read as the pit.
const buildPittedHalf = createFlatHalf(
  (color) =>
    fillPath(traceLump(8, 10), `light(${color})`, 0.6) +
    strokePath('M1-23L-1-14L2-7L-1 1L1 7', `dark(${color})`, 1, 0.7),
);
const buildCherryQuarter = createQuarter(11, 21, createPitHollow('#8A1830'));
const buildTomatoWedge = createQuarter(30, 64, createSeedChamber('#D8492A'));

function drawBlueberryCrown(): string {
  return drawShape(
    fillPath(traceOval(1.9), '#8A93CC') + strokePath(radiateSegments(5, 0, 1.4), '#262648', 0.9),
    [-5, -0.4],
  );
}

export const ROUND_FRUIT_LOOKS: FoodLooks = {
  apricot: {
    color: '#FAAB48',
    skinColor: '#F0822E',
    surface: drawJuice,
    pieces: { flat: buildPittedHalf, quarter: createQuarter(17, 42, createPitHollow('#E88A30')) },
  },
  blackberry: {
    color: '#4E2A5E',
    pieces: {
      flat: buildFlatBerry,
      quarter: (look) =>
        addDetails(
          createQuarter(10.5, 26)(look),
          drawDrupelets(
            'M-7-30h.1M3-26h.1M10-17h.1M13-6h.1M13 6h.1M10 17h.1M3 26h.1M-7 30h.1M-2-16h.1M1-5h.1M1 6h.1M-2 17h.1',
            look.color,
            11,
          ),
          fillPath('M-14-26C-3-18-3 18-14 24Q-18 0-14-26z', '#D9A3B4'),
        ),
    },
  },
  blueberry: {
    color: '#515A9E',
    pieces: {
      flat: createSquashed(17, 17, '#B592B4', drawBlueberryCrown),
      quarter: () =>
        createQuarter(8.5, 16, () => strokePath('M-5-10h1M-1 0h1M-5 10h1', '#8A5A52', 4))({
          color: '#C9C9A0',
          skinColor: '#454C92',
        }),
    },
  },
  cherry: {
    color: '#C22F48',
    skinColor: '#6E1028',
    pieces: {
      quarter: buildCherryQuarter,
      flat: (look) => ({ ...resizePiece(buildCherryQuarter(look), 13, 21), depth: 0.4 }),
    },
  },
  'cherry-tomato': {
    color: '#F4705A',
    skinColor: '#D92E20',
    pieces: { quarter: createQuarter(12, 26, createSeedChamber('#D8562A')) },
  },
  fig: {
    color: '#CC566C',
    skinColor: '#63406A',
    surface: createSpeckles('#F5D48A', 0.6, 6),
    pieces: {
      quarter: createQuarter(19, 46, drawFigFlesh),
      slice: (look) => ({
        ...createQuarter(21, 44, drawFigFlesh)({ ...look, skinColor: '#F6E8C6' }),
        depth: 0.6,
      }),
      flat: createFlatHalf(
        () =>
          strokePath(traceLump(21, 24, 0.06, 14), '#F3E2BE', 3.4) +
          strokePath(scatterSegments(60, 15, 18, 0.6), '#F5D48A', 0.9),
      ),
    },
  },
  grape: {
    color: '#D3DE94',
    edgeColor: '#C2CE7C',
    skinColor: '#8A3A6A',
    surface: drawJuice,
    pieces: { quarter: createQuarter(10, 26, drawGrapeFlesh) },
  },
  longan: {
    color: '#F1EBDA',
    pieces: { quarter: createQuarter(10, 22, createPitHollow('#D9CDB0')) },
  },
  lychee: {
    color: '#F7EEE4',
    coreColor: '#DDBFA4',
    pieces: { slice: (look) => resizePiece(buildSlice(look), 7, 26) },
  },
  plum: {
    color: '#EC9048',
    skinColor: '#7E2A4E',
    edgeColor: '#E8744C',
    surface: drawJuice,
    pieces: {
      flat: (look) =>
        addDetails(
          buildPittedHalf(look),
          strokePath(traceLump(21, 24, 0.06, 14), '#E8744C', 2, 0.8),
        ),
      wedge: (look) => resizePiece(buildCrescent(look), 26, 54),
      quarter: createQuarter(13, 29, createPitHollow('#CF6A34')),
    },
  },
  raspberry: { color: '#E63E68', pieces: { flat: buildFlatBerry } },
  strawberry: {
    color: '#EE5058',
    skinColor: '#D92B3A',
    edgeColor: '#D92B3A',
    surface: drawJuice,
    pieces: {
      flat: buildFlatStrawberry,
      slice: buildStrawberrySlice,
      quarter: buildStrawberryQuarter,
    },
  },
  tomatillo: { color: '#BAC765', skinColor: '#8FA63C', surface: createSpeckles('#F3EBB0', 0.9) },
  tomato: {
    color: '#F0624C',
    edgeColor: '#F4806A',
    surface: drawJuice,
    pieces: { wedge: buildTomatoWedge },
  },
};
