import { traceSector } from '../../drawing/outlines.ts';
import { drawShape, fillPath, radiateSegments, strokePath } from '../../drawing/primitives.ts';
import { buildCrescent, buildHalfMoon, buildSlice, buildWedge } from '../longPieces.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type FoodLooks,
  type Piece,
} from '../piece.ts';
import { buildDice, buildMorsel } from '../smallPieces.ts';
import { createSpeckles, drawFibers, drawJuice, drawJuiceSacs, drawStarch } from '../surfaces.ts';

const KIWI_SEED_COLOR = '#2E2A1C';
const PEAR_BACK = 'M-9-37C0-37-1-20 5-9C20 10 16 36-9 36';

function buildBananaSpear({ color }: FoodLook): Piece {
  return {
    outline: 'M-7-37C4-36 12-8 8 35Q1 38-7 35C-4 12-6-8-11-28Q-12-36-7-37z',
    width: 18,
    length: 74,
    depth: 2.6,
    color,
    sideColor: '#E2C67E',
    details:
      fillPath('M-7-37C4-36 12-8 8 35L3.5 36.3C7 0 2-26-7-37z', '#F3D98A') +
      strokePath('M-3-33C5-22 8 4 5.8 34', '#DDBE6C', 0.5) +
      strokePath('M-7-29C-2-12 0 10-2 33', '#FFF8DC', 3.6) +
      strokePath(
        'M-5.4-22v.8M-3.6-14v.5M-2.6-7v1M-1.6 1v.5M-1.4 9v1M-1.2 17v.5M-1.6 25v.8',
        '#8A6A44',
        0.9,
        0.8,
      ),
  };
}

function buildBananaBit({ color }: FoodLook): Piece {
  return {
    outline: 'M-6.5-.5C-4-6.5 4-6.5 6.5-.5Q4 3 0 4.6Q-4 3-6.5-.5z',
    width: 13,
    length: 10,
    depth: 2.2,
    color,
    sideColor: '#E2C67E',
    details:
      strokePath('M-5.6-.8C-3.4-5.4 3.4-5.4 5.6-.8', '#F3D98A', 1.3) +
      strokePath('M0 3.4L-2.6-.6M0 3.4V-2M0 3.4L2.6-.6', '#EBD7A0', 0.7) +
      strokePath('M0 2.8v.3', '#8A6A44', 0.8),
  };
}

function buildAvocadoSpear(look: FoodLook): Piece {
  const back = 'M-9-38C2-35 5-22 10-8C18 14 10 36-10 38';
  const front = 'Q-13 34-10 27C1 22 1-2-9-7Q-12-24-9-38z';
  return {
    outline: back + front,
    width: 25,
    length: 76,
    depth: 2.8,
    color: look.color,
    sideColor: '#B4BF5E',
    details:
      fillPath(back + front, '#E9EC9C') +
      fillPath(`${back}C6 30 8 12 2-6Q-2-24-9-38z`, look.color) +
      fillPath(`${back}C8 33 13.5 13 6.5-7Q1-30-9-38z`, '#7DAE42') +
      strokePath('M-8 27C2.5 21 2.5-2-7-7.5', '#D9CE78', 1.2) +
      strokePath('M-6-27Q-5.5-20-4-15', '#FFFFFF', 1.2, 0.55),
  };
}

function buildMangoSlab(look: FoodLook): Piece {
  return {
    outline: 'M-3-38C12-32 16-8 13 10S2 36-7 38C-12 24-13-24-3-38z',
    width: 25,
    length: 76,
    depth: 2.6,
    color: look.color,
    details:
      fillPath('M-3-38C12-32 16-8 13 10S2 36-7 38C8 22 12-16-3-38z', '#FB9E24', 0.8) +
      drawSurface(look, [7, 26]) +
      strokePath('M-5-22Q-7-12-7-4', '#FFFFFF', 1.3, 0.55),
  };
}

function buildPearWedge(look: FoodLook): Piece {
  return {
    outline: `${PEAR_BACK}Q-12 32-10 26C-1 22-1 6-10 2Q-12-20-9-37z`,
    width: 26,
    length: 73,
    depth: 2.6,
    color: look.color,
    details:
      fillPath(`${PEAR_BACK}C12 32 14 11 1-8C-4-18-3-32-9-37z`, '#E2E29A') +
      strokePath('M-8-32Q-8-12-7 0C2 5 2 23-8 28', '#D9CD8E', 0.8) +
      drawShape(drawSurface(look, [3, 13]), [4, 12]),
  };
}

function buildAppleWedge(look: FoodLook): Piece {
  const back = 'M-11-31C6-40 16-18 16-2S6 36-11 32';
  return {
    outline: `${back}Q-13 22-11 13C-2 9-2-9-11-13Q-13-22-11-31z`,
    width: 28,
    length: 67,
    depth: 2.8,
    color: look.color,
    details:
      fillPath(`${back}C3 30 11 14 11-2S4-33-11-31z`, '#EBCB74') +
      strokePath('M-9.5-17C2-11 2 11-9.5 17', '#D8C276', 0.9) +
      drawShape(drawSurface(look, [3, 18]), [4, 0]),
  };
}

function addPitFringe(piece: Piece): Piece {
  return addDetails(
    piece,
    strokePath(
      'M-8-19l4-1.6M-7-14l5-1.4M-6.5-9l4-.6M-6-4.5l5.5-.4M-6 0h4M-6 4.5l5.5 .4M-6.5 9l4 .6M-7 14l5 1.4M-8 19l4 1.6',
      '#D9482F',
      1.1,
      0.6,
    ),
  );
}

const STONE_FRUIT = {
  coreColor: '#F08A4B',
  surface: drawJuice,
  pieces: {
    wedge: (look) => resizePiece(addPitFringe(buildCrescent(look)), 30, 66),
    slice: (look) => addPitFringe(buildSlice(look)),
  },
} satisfies Partial<FoodLook>;

function buildKiwiWedge(look: FoodLook): Piece {
  const wedge = addDetails(
    buildWedge(look),
    fillPath('M-13-27C0-18 0 18-13 27Q-16 0-13-27z', '#CFE486'),
    strokePath(
      'M-8-18L1-25M-6-12L6-17M-5-6L8-8M-5 0H9M-5 6L8 8M-6 12L6 17M-8 18L1 25',
      '#D5EA96',
      0.8,
    ),
    strokePath(
      'M-7-22l1-1M-5-17l1.2-.8M-2-12l1.3-.5M-5-9l1.3-.4M-1-4.5h1.4M-4-2h1.4M-1 2.5h1.4M-4 7.5l1.3 .4M-1.5 10.5l1.3 .5M-5 15.5l1.2 .8M-7 21l1 1',
      KIWI_SEED_COLOR,
      1.4,
    ),
  );
  return resizePiece(wedge, 26, 66);
}

function buildKiwiFan({ color }: FoodLook): Piece {
  return {
    outline: traceSector(24, 18),
    width: 24,
    length: 18,
    depth: 0.5,
    color,
    details:
      strokePath('M0 7L-8-4M0 7L-4-6.5M0 7V-7.5M0 7L4-6.5M0 7L8-4', '#D5EA96', 0.6) +
      fillPath('M0 9L-3.6 5Q0 2 3.6 5z', '#F3F4CC') +
      strokePath(
        'M-4.4 2.2l-.4-.6M-2.6 .6l-.3-.7M-.9 1v-.8M1 .2v-.8M2.6 1l.3-.7M4.4 2.2l.4-.6',
        KIWI_SEED_COLOR,
        0.9,
      ),
  };
}

function buildPineappleFan({ color }: FoodLook): Piece {
  return {
    outline: 'M-17-10Q0-22 17-10L6 15Q0 12-6 15z',
    width: 34,
    length: 32,
    depth: 0.7,
    color,
    details:
      strokePath('M-4 11L-13-9M-2 9L-7-12M0 10V-13M2 9L7-12M4 11L13-9', '#FFF3B0', 1.2) +
      strokePath('M-6 1L-10-11M-2-1L-3.5-14M2-1L3.5-14M6 1L10-11', '#E5B232', 0.7),
  };
}

function buildStarSlice({ color }: FoodLook): Piece {
  const outline =
    'M0-24Q4-18 6.5-9Q16-10 23-7Q18-1 10.5 3.5Q14 12 14 20Q6 17 0 11Q-6 17-14 20Q-14 12-10.5 3.5Q-18-1-23-7Q-16-10-6.5-9Q-4-18 0-24z';
  return {
    outline,
    width: 46,
    length: 45,
    depth: 0.5,
    color,
    details:
      strokePath(outline, '#E2BE38', 1.4) +
      drawShape(strokePath(radiateSegments(5, 2, 14), '#FCF3BE', 2), [0, 0, -90]),
  };
}

function buildMelonSlice(look: FoodLook): Piece {
  return resizePiece(buildSlice(look), 30, 80);
}

const CITRUS = {
  surface: drawJuiceSacs,
  pieces: {
    dice: buildMorsel,
    flake: buildMorsel,
    flat: (look) => ({ ...resizePiece(buildWedge(look), 32, 62), depth: 0.6 }),
  },
} satisfies Partial<FoodLook>;

const CORED_FRUIT = {
  surface: drawJuice,
  pieces: { wedge: buildCrescent },
} satisfies Partial<FoodLook>;

export const FRUIT_LOOKS: FoodLooks = {
  apple: { color: '#F4E2A2', surface: drawJuice, pieces: { wedge: buildAppleWedge } },
  'asian-pear': { color: '#F5EBC8', surface: drawStarch, pieces: { wedge: buildAppleWedge } },
  avocado: {
    color: '#C3DA6E',
    edgeColor: '#7DAE42',
    pieces: {
      spear: buildAvocadoSpear,
      dice: (look) => addDetails(buildDice(look), strokePath('M-2.8 2.4H2.6', '#E9EC9C', 2.8)),
    },
  },
  banana: { color: '#FAEDBC', pieces: { spear: buildBananaSpear, dice: buildBananaBit } },
  cantaloupe: {
    color: '#FBAA62',
    edgeColor: '#FBC888',
    coreColor: '#F5924A',
    surface: drawJuice,
    pieces: { slice: buildMelonSlice },
  },
  clementine: { ...CITRUS, color: '#FD9A38' },
  'dragon-fruit': {
    color: '#F7F1F2',
    edgeColor: '#F3C4DA',
    surface: createSpeckles('#2F2830', 0.9, 10),
  },
  grapefruit: { ...CITRUS, color: '#F67F6E' },
  guava: { ...CORED_FRUIT, color: '#F58C88', edgeColor: '#F8D2B0', surface: drawStarch },
  honeydew: {
    color: '#D3E8A4',
    edgeColor: '#AED47C',
    coreColor: '#EAF2C4',
    surface: drawJuice,
    pieces: { slice: buildMelonSlice },
  },
  kiwi: {
    color: '#93C63E',
    edgeColor: '#7DB432',
    pieces: {
      wedge: buildKiwiWedge,
      slice: buildKiwiFan,
      dice: (look) =>
        addDetails(
          buildDice(look),
          strokePath('M-2 3V-1M0 3V-2M2 3V-1', '#D5EA96', 0.5),
          strokePath('M-1 2.8v-.7M1.2 2.6v-.7', KIWI_SEED_COLOR, 0.8),
        ),
    },
  },
  mamey: { ...CORED_FRUIT, color: '#EE7443' },
  mango: {
    color: '#FDBB30',
    surface: drawFibers,
    pieces: {
      spear: buildMangoSlab,
      slice: (look) => ({ ...resizePiece(buildMangoSlab(look), 19, 68), depth: 0.6 }),
    },
  },
  nectarine: { ...STONE_FRUIT, color: '#FBB84E', skinColor: '#C9302E' },
  orange: { ...CITRUS, color: '#FD9F26' },
  papaya: {
    color: '#F9804A',
    edgeColor: '#FBAE54',
    coreColor: '#E9602F',
    surface: drawJuice,
    pieces: { spear: (look) => resizePiece(buildCrescent(look), 25, 78) },
  },
  peach: { ...STONE_FRUIT, color: '#FBBE62', skinColor: '#EC7450' },
  pear: {
    color: '#F3EDC2',
    surface: drawStarch,
    pieces: {
      wedge: buildPearWedge,
      spear: buildPearWedge,
      slice: (look) => ({
        ...resizePiece(
          addDetails(buildPearWedge(look), strokePath(PEAR_BACK, '#A3BC48', 1.3)),
          22,
          66,
        ),
        depth: 0.6,
      }),
    },
  },
  persimmon: {
    color: '#F78E30',
    surface: drawJuice,
    pieces: {
      halfMoon: (look) =>
        addDetails(
          buildHalfMoon(look),
          strokePath('M-8.5-4L-5-12M-6-1.5L2-5M-6 1.5L2 5M-8.5 4L-5 12', '#D96A1C', 1.8, 0.8),
        ),
    },
  },
  pineapple: { color: '#FAD850', surface: drawFibers, pieces: { slice: buildPineappleFan } },
  plantain: {
    color: '#F2C95E',
    surface: drawFibers,
    pieces: { spear: buildBananaSpear, strip: buildBananaSpear },
  },
  pomelo: { ...CITRUS, color: '#F6D9A6' },
  quince: { ...CORED_FRUIT, color: '#EDB27A' },
  sapodilla: { ...CORED_FRUIT, color: '#C98F55' },
  'star-fruit': { color: '#F4E07A', pieces: { slice: buildStarSlice } },
  watermelon: {
    color: '#F55F6A',
    isFlat: true,
    surface: drawStarch,
  },
};
