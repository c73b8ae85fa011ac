import { traceSector } from '../../drawing/outlines.ts';
import { fillPath, strokePath } from '../../drawing/primitives.ts';
import { buildFloret, buildTinyFloret } from '../florets.ts';
import { buildCrescent, buildHalfMoon, buildSlice } from '../longPieces.ts';
import { addDetails, resizePiece, type FoodLook, type FoodLooks, type Piece } from '../piece.ts';
import { buildDice, buildTile, createQuarter } from '../smallPieces.ts';
import { createSpeckles, drawFibers, drawJuice } from '../surfaces.ts';

function buildAsparagusSpear({ color }: FoodLook): Piece {
  return {
    outline: 'M0-41C6-36 6.5-28 4.5-22Q6.5 8 5 40H-5Q-3 8-4.5-22C-6.5-28-6-36 0-41z',
    width: 12,
    length: 81,
    depth: 1.4,
    color,
    details:
      strokePath('M0-17Q2 8 0 38', '#DCEBAE', 4.6) +
      fillPath('M0-41C6-36 6.5-28 4.5-22L0-18L-4.5-22C-6.5-28-6-36 0-41z', '#5E8E3E') +
      strokePath('M-3-36L0-33L3-36M-4.6-31L0-27L4.6-31M-4.4-25L0-21L4.4-25', '#A9CB72', 0.9) +
      fillPath('M5-10l-3 5 3.4 1zM-4 4l3 5-3 1zM5.6 18l-3 5 3 1z', '#5E8E3E'),
  };
}

function buildSplitBean({ color }: FoodLook): Piece {
  return {
    outline: 'M-4-41C5-34 8-10 6 10S2 36-4 41C-4 30-2 20-2 4S-6-28-4-41z',
    width: 11,
    length: 82,
    depth: 1.2,
    color,
    details: strokePath('M-1.5-33C3-16 3.5 10-.5 33', '#BFDD92', 3.4),
  };
}

function buildSplitOkra({ color }: FoodLook): Piece {
  return {
    outline: 'M-7-36H7C10-10 7 20-1 39C-7 20-10-10-7-36z',
    width: 17,
    length: 75,
    depth: 1.6,
    color,
    details:
      fillPath('M-5-34.5H5C7.5-10 5 16-1 32C-5 16-7.5-10-5-34.5z', '#DDE9B4') +
      strokePath('M-3.2-30Q-4.6-6-2.4 16M3.2-30Q4.4-6 1.4 16', '#A9C77C', 2.2),
  };
}

function buildPepperStrip({ color }: FoodLook): Piece {
  return {
    outline:
      'M-14-30Q-12-40-1-34Q11-40 14-30C17-8 14 16 12 31Q9 39 1 34Q-8 39-11 31C-14 16-17-8-14-30z',
    width: 30,
    length: 73,
    depth: 1.2,
    color,
    details:
      strokePath('M-1-32Q2 0 1 32', '#F79A6A', 2.6, 0.7) +
      drawFibers([11, 30], color) +
      strokePath('M-9-24l1 4M9-6v5M-8 14l.6 3', '#8F2E1A', 3, 0.25) +
      strokePath('M9-28Q11-21 10.6-14', '#FFFFFF', 1.1, 0.6),
  };
}

function buildMushroomSlice({ color }: FoodLook): Piece {
  const cap = 'M-10 2C-12-12 12-12 10 2';
  return {
    outline: `${cap}Q7 4 3.4 2L4 9.5H-4L-3.4 2Q-7 4-10 2z`,
    width: 21,
    length: 19,
    depth: 0.5,
    color,
    details:
      fillPath('M-8 1.6Q-5-3-3 1.4Q-5 3-8 1.6zM8 1.6Q5-3 3 1.4Q5 3 8 1.6z', '#6A4C38') +
      strokePath(cap, '#8A6444', 1.2) +
      strokePath('M0-4V8', `light(${color})`, 2.6, 0.7),
  };
}

/** A crosswise slice of a grooved stalk. */
function buildStalkSlice({ color }: FoodLook): Piece {
  const back = 'M-4-9C9-10 9 10-4 9';
  return {
    outline: `${back}Q-6.5 7-4 4.6C1 4 1-4-4-4.6Q-6.5-7-4-9z`,
    width: 11,
    length: 18,
    depth: 0.6,
    color,
    details:
      strokePath(back, `dark(${color})`, 0.8) +
      strokePath('M-1-6.8h.1M2.2-4h.1M3.4 0h.1M2.2 4h.1M-1 6.8h.1', `dark(${color})`, 0.9),
  };
}

function buildSplitBit({ color }: FoodLook): Piece {
  return {
    ...resizePiece(
      addDetails(buildTile({ color }), strokePath('M0-3.4V3.4', '#D3E6A6', 4.4)),
      7,
      10,
    ),
    depth: 1.1,
  };
}

function buildZucchiniQuarter({ color }: FoodLook): Piece {
  return {
    outline: traceSector(19, 14),
    width: 19,
    length: 14,
    depth: 2,
    color,
    details:
      strokePath('M-9.2-3.3A13.6 13.6 0 0 1 9.2-3.3', '#4F8A3A', 1.4) +
      strokePath('M-2.4 1.6l-.5-.9M0 .6v-1M2.4 1.6l.5-.9', '#FAF8DC', 1),
  };
}

function drawLeafLayers(): string {
  return (
    fillPath('M-13-16C0-12 0 22-13 32z', '#F0F2C0') +
    strokePath(
      'M-12-27C12-24 12 22-8 29M-12-19C5-16 6 16-8 23M-12-10C-2-8-1 10-9 16',
      '#7FA84A',
      1.6,
    )
  );
}

const FLORET_PIECES = { spear: buildFloret, dice: buildTinyFloret };
const STALK = {
  surface: drawFibers,
  pieces: { slice: buildStalkSlice, dice: buildTile },
} satisfies Partial<FoodLook>;

export const VEGETABLE_LOOKS: FoodLooks = {
  artichoke: {
    color: '#C9CA90',
    surface: drawFibers,
    pieces: { slice: (look) => ({ ...createQuarter(19, 38, drawLeafLayers)(look), depth: 0.6 }) },
  },
  asparagus: { color: '#8DB757', pieces: { spear: buildAsparagusSpear, dice: buildSplitBit } },
  'bell-pepper': {
    color: '#E84A30',
    surface: drawJuice,
    pieces: { strip: buildPepperStrip, dice: buildTile },
  },
  'bitter-melon': { ...STALK, color: '#A5C46C' },
  'bok-choy': {
    ...STALK,
    color: '#B9D89A',
    pieces: { ...STALK.pieces, dice: (look) => buildTile({ ...look, color: '#E9F1D6' }) },
  },
  broccoli: { color: '#4E9440', coreColor: '#A9CF78', pieces: FLORET_PIECES },
  'brussels-sprouts': {
    color: '#BBD47C',
    skinColor: '#5E9440',
    surface: drawFibers,
    pieces: { quarter: createQuarter(13, 29, drawLeafLayers) },
  },
  cauliflower: { color: '#F6EED6', coreColor: '#E6E8BE', pieces: FLORET_PIECES },
  celery: { ...STALK, color: '#BCD68C' },
  chayote: { color: '#D9E8AE', surface: drawJuice, pieces: { wedge: buildCrescent } },
  'choy-sum': { color: '#7DB556', surface: drawFibers, pieces: { dice: buildSplitBit } },
  cucumber: {
    color: '#DCEDBC',
    edgeColor: '#AED584',
    coreColor: '#EEF6DA',
    surface: drawJuice,
    pieces: {
      halfMoon: (look) =>
        addDetails(
          buildHalfMoon(look),
          fillPath('M-10-12C5-12 5 12-10 12z', '#C6E0A0'),
          strokePath('M-8-6l1-2.4M-5.5-2.6l2.4-1.4M-5.5 2.6l2.4 1.4M-8 6l1 2.4', '#FAFCEA', 1.5),
        ),
    },
  },
  eggplant: { color: '#DCC590', edgeColor: '#B8935A', surface: createSpeckles('#96703E', 0.9, 44) },
  fennel: { ...STALK, color: '#E3EBC0' },
  'gai-lan': {
    color: '#7DB45E',
    pieces: { spear: (look) => resizePiece(buildSplitBit(look), 13, 72), dice: buildSplitBit },
  },
  'green-beans': {
    color: '#68A446',
    pieces: { strip: buildSplitBean, spear: buildSplitBean, dice: buildSplitBit },
  },
  mushroom: {
    color: '#C9AC8A',
    edgeColor: '#8A6444',
    pieces: { slice: buildMushroomSlice, dice: (look) => ({ ...buildDice(look), depth: 0.7 }) },
  },
  nopales: { color: '#7E9E4E', surface: createSpeckles('#95B266', 3, 140) },
  okra: {
    color: '#6FA34A',
    pieces: {
      strip: buildSplitOkra,
      dice: buildSplitBit,
      quarter: (look) => resizePiece(buildSplitOkra(look), 11, 68),
    },
  },
  shiitake: {
    color: '#D2B896',
    skinColor: '#5E4028',
    edgeColor: '#7A5638',
    pieces: { slice: (look) => resizePiece(buildSlice(look), 9, 22) },
  },
  'snow-peas': { color: '#7DB84A', isFlat: true, surface: drawJuice },
  'swiss-chard': {
    color: '#4C8A4C',
    surface: drawFibers,
    pieces: { dice: (look) => buildTile({ ...look, color: '#D9607A' }) },
  },
  zucchini: {
    color: '#DFE7A6',
    edgeColor: '#5E9842',
    coreColor: '#F1F1C8',
    surface: drawJuice,
    pieces: { quarter: buildZucchiniQuarter },
  },
};
