import { traceOval } from '../../drawing/outlines.ts';
import { fillPath, strokePath } from '../../drawing/primitives.ts';
import { buildCrescent, buildHalfMoon, buildSpear, buildWedge } from '../longPieces.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type FoodLooks,
  type Piece,
} from '../piece.ts';
import { createQuarter } from '../smallPieces.ts';
import { createSpeckles, drawBrowning, drawFibers, drawStarch } from '../surfaces.ts';

const BEET_RING_COLOR = '#D4588A';

/** A lengthwise quarter, with cut ends and its core along one side, unlike a whole root. */
function buildTaperedSpear({ color, coreColor = color }: FoodLook): Piece {
  return {
    outline: 'M-8-37L10-35.5C9.5-8 7.5 16 5 36L-6 37z',
    width: 19,
    length: 74,
    depth: 2.8,
    color,
    details:
      fillPath('M-8-37L0-36.3L-2 36.6L-6 37z', coreColor) +
      strokePath('M9.4-26h-4M8.8-13h-3M7.8 2h-3.6M6.6 16h-2.6M5.6 27h-2.6', `dark(${color})`, 0.8) +
      strokePath('M0-35L-2 35', `light(${coreColor})`, 0.7, 0.8),
  };
}

function buildRoastedWedge(look: FoodLook): Piece {
  return addDetails(
    buildWedge(look),
    strokePath('M-10-34.5Q-2-32 3-27M11.5-8Q13 2 11 11M-10 34.5Q-3 32 1 29', '#B8692A', 1.8, 0.4),
  );
}

function buildPotatoSlice(look: FoodLook): Piece {
  return {
    outline: traceOval(12, 15),
    width: 24,
    length: 30,
    depth: 0.7,
    color: look.color,
    details: strokePath(traceOval(11.5, 14.5), '#DDB260', 1, 0.8) + drawSurface(look, [7, 9]),
  };
}

const SQUASH = {
  surface: drawStarch,
  coreColor: '#E07A1E',
  pieces: {
    wedge: (look) =>
      resizePiece(
        addDetails(
          buildCrescent(look),
          strokePath(
            'M-6-16l5-1M-5-8l4-.5M-5 0h5M-5 8l4 .5M-6 16l5 1',
            `light(${look.color})`,
            0.7,
          ),
        ),
        31,
        76,
      ),
    halfMoon: (look) => ({ ...buildHalfMoon(look), depth: 2.2 }),
  },
} satisfies Partial<FoodLook>;

export const SWEET_POTATO: FoodLook = {
  color: '#F2883A',
  surface: (extent, color) => drawFibers(extent, color) + drawStarch(extent, color),
  pieces: { wedge: buildRoastedWedge },
};

/** Roots, tubers and winter squashes. */
export const ROOT_LOOKS: FoodLooks = {
  'acorn-squash': { ...SQUASH, color: '#F5BE48', coreColor: '#E8A02E' },
  beet: {
    color: '#A32454',
    surface: drawFibers,
    pieces: {
      wedge: ({ color }) =>
        addDetails(
          buildWedge({ color }),
          strokePath(
            'M-10-27C9-18 9 18-10 27M-9-18C2-11 2 11-9 18M-9-9C-4-5-4 5-9 9',
            BEET_RING_COLOR,
            1.3,
            0.7,
          ),
        ),
      halfMoon: ({ color }) =>
        addDetails(
          buildHalfMoon({ color }),
          strokePath(
            'M-9.4-14C9-14 9 14-9.4 14M-9.4-9C2-9 2 9-9.4 9M-9.4-4C-4-4-4 4-9.4 4',
            BEET_RING_COLOR,
            1.1,
            0.7,
          ),
        ),
    },
  },
  breadfruit: { color: '#F3E5B0', surface: drawFibers, pieces: { wedge: buildCrescent } },
  'butternut-squash': { ...SQUASH, color: '#F7A436', coreColor: '#F0922A' },
  carrot: { color: '#F47E26', coreColor: '#FAA94E', pieces: { spear: buildTaperedSpear } },
  cassava: { color: '#F6EFD8', surface: drawFibers },
  celeriac: { color: '#EFE6C8', surface: createSpeckles('#D9C79A', 1.2, 40) },
  daikon: { color: '#F2EBD6', surface: drawFibers },
  'french-fries': {
    color: '#F3D276',
    surface: drawBrowning,
    pieces: { spear: (look) => resizePiece(buildSpear(look), 13, 70) },
  },
  kabocha: { ...SQUASH, color: '#F4A62E' },
  parsnip: { color: '#F2E2B4', coreColor: '#F9F0D2', pieces: { spear: buildTaperedSpear } },
  potato: {
    color: '#F5E2A6',
    edgeColor: '#EDCD7C',
    surface: drawStarch,
    pieces: { slice: buildPotatoSlice },
  },
  pumpkin: { ...SQUASH, color: '#F59433' },
  radish: { color: '#FAEDEC', skinColor: '#E0587A', pieces: { quarter: createQuarter(12, 26) } },
  rutabaga: { color: '#F2C46B', surface: drawStarch },
  'sweet-potato': SWEET_POTATO,
  taro: { color: '#E6DCE4', surface: createSpeckles('#9C7AA0', 0.6, 11) },
  turnip: { color: '#F4EEDC', surface: drawFibers },
  ube: { color: '#9462BE', surface: drawStarch },
  yam: { color: '#F5EDD6', surface: drawStarch },
};
