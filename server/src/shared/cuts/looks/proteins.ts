import { scatterMarks, type Extent } from '../../drawing/outlines.ts';
import { drawShape, fillPath, strokePath } from '../../drawing/primitives.ts';
import { buildBar, buildNarrowStrip, buildStrip } from '../longPieces.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type FoodLooks,
  type Piece,
} from '../piece.ts';
import { buildBallQuarter, buildDice, buildFlake, createQuarter } from '../smallPieces.ts';
import { createSpeckles, drawCrumb, drawFibers, drawFishLayers } from '../surfaces.ts';
import { addCoat } from '../toppings.ts';
import { CRUMB_COAT } from './breads.ts';

const WHITE_FISH_IDS =
  'basa catfish cod flounder haddock hake plaice pomfret sea-bass sea-bream sole tilapia';
const WHITE_FISH: FoodLook = { color: '#F6EEE0', surface: drawFishLayers };

function drawOmelet(extent: Extent): string {
  return (
    strokePath(scatterMarks(extent, 110, 'l3-1', 'l-1 2.4'), '#FFF4C8', 3, 0.6) +
    strokePath(scatterMarks(extent, 63, 'l2 1', 'l-1.4 1'), '#D9922E', 3.2, 0.25) +
    strokePath(scatterMarks(extent, 21, 'l1 .4', 'v.4'), '#D9922E', 1, 0.3)
  );
}

function drawYolk(): string {
  return (
    fillPath('M-15.5-13C8-16 8 24-15.5 21Q-18 4-15.5-13z', '#F8C634') +
    strokePath('M-8-4h.1M-4 4h.1M-8 12h.1', '#FDE484', 3)
  );
}

function buildBoiledEggBit(): Piece {
  return addDetails(
    buildDice({ color: '#FFFDF6' }),
    fillPath('M-4.4-1Q1-1 1.4 4.1H-3Q-4.4 4.2-4.4 3z', '#F8C634'),
  );
}

function createEgg(length: number, dice = buildDice): FoodLook {
  return {
    color: '#F9D860',
    surface: drawOmelet,
    pieces: {
      dice,
      quarter: () =>
        createQuarter(length * 0.39, length, drawYolk)({ color: '#FFFDF6', skinColor: '#EBE4D4' }),
    },
  };
}

function buildSmallFillet(look: FoodLook): Piece {
  return {
    outline: 'M-7-35Q0-38 8-34C12-12 8 18 3 36H-3C-9 18-11-12-7-35z',
    width: 19,
    length: 72,
    depth: 1.6,
    color: look.color,
    details:
      strokePath('M3-33Q5 0 1 30', '#A9836A', 4, 0.35) +
      drawShape(drawFibers([5.5, 28], look.color), [0, -3]),
  };
}

function buildRavioliQuarter({ color }: FoodLook): Piece {
  return {
    outline: `M0 12L-12 0${'v-2.4h2.4'.repeat(5)}${'h2.4v2.4'.repeat(5)}z`,
    width: 24,
    length: 24,
    depth: 1,
    color,
    details:
      fillPath('M0 12L-8 4Q0-8 8 4z', `shade(${color})`) +
      strokePath('M-7 4.6L0 11.4L7 4.6', '#A9B878', 1.4),
  };
}

function buildSplitFishStick(): Piece {
  const flesh =
    fillPath('M-7.5-32h15v64h-15z', WHITE_FISH.color) + drawSurface(WHITE_FISH, [7, 29]);
  return resizePiece(addDetails(buildBar(CRUMB_COAT), flesh), 14, 70);
}

function createSausage(color: string): FoodLook {
  return {
    color,
    surface: drawCrumb,
    pieces: { narrowStrip: (look) => resizePiece(buildNarrowStrip(look), 6, 25) },
  };
}

/** Fish, eggs and cheese, and dishes that are made of them or of meat. */
export const PROTEIN_LOOKS: FoodLooks = {
  ...Object.fromEntries(WHITE_FISH_IDS.split(' ').map((foodId) => [foodId, WHITE_FISH])),
  anchovy: {
    color: '#D6C3AE',
    pieces: { strip: (look) => resizePiece(buildSmallFillet(look), 14, 66) },
  },
  'arctic-char': { color: '#F5B596', surface: drawFishLayers },
  'atlantic-mackerel': {
    color: '#D6C0A6',
    pieces: { strip: (look) => resizePiece(buildSmallFillet(look), 26, 74) },
  },
  cheddar: { color: '#F6BC45', isFlat: true },
  'chicken-nuggets': { color: '#F0DDBC', edgeColor: '#DDA24E', surface: drawFibers },
  'duck-egg': createEgg(54, buildBoiledEggBit),
  egg: createEgg(50),
  falafel: {
    color: '#BDB05E',
    edgeColor: '#8F6230',
    surface: createSpeckles('#5E8A3A', 0.8, 8),
    pieces: { quarter: buildBallQuarter },
  },
  'fish-sticks': { ...WHITE_FISH, pieces: { strip: buildSplitFishStick } },
  gnocchi: {
    color: '#F3DFAC',
    pieces: {
      quarter: createQuarter(9, 25, () =>
        strokePath('M-2-22H8M0-11H12M0 0H13M0 11H12M-2 22H8', '#D9BC7C', 2.6),
      ),
    },
  },
  gouda: {
    color: '#F8DA84',
    isFlat: true,
    pieces: { slice: (look) => ({ ...buildStrip(look), depth: 0.4 }) },
  },
  gruyere: { color: '#F3DC96', isFlat: true },
  meatballs: {
    color: '#B08462',
    edgeColor: '#74452C',
    surface: drawCrumb,
    pieces: { quarter: buildBallQuarter },
  },
  mustard: {
    color: '#DDB53A',
    pieces: { flake: ({ color }) => addCoat(buildFlake(WHITE_FISH), color) },
  },
  'processed-cheese': { color: '#F9C85A', isFlat: true },
  'quail-egg': createEgg(29, buildBoiledEggBit),
  ravioli: { color: '#F1D284', pieces: { quarter: buildRavioliQuarter } },
  salmon: { color: '#F4A282', surface: drawFishLayers },
  sardines: { color: '#C6AC96', pieces: { strip: buildSmallFillet } },
  sausage: createSausage('#C79C7E'),
  'hot-dog': createSausage('#E2A088'),
  tempeh: {
    color: '#E6D2A8',
    surface: createSpeckles('#C49A56', 3.4, 34),
    pieces: { slice: (look) => ({ ...resizePiece(buildBar(look), 18, 56), depth: 0.6 }) },
  },
  trout: { color: '#F4AC8E', surface: drawFishLayers },
};
