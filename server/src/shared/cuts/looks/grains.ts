import { traceOval, traceScallops } from '../../drawing/outlines.ts';
import { strokePath } from '../../drawing/primitives.ts';
import { buildLog } from '../longPieces.ts';
import {
  buildPastaTube,
  buildSplitPenne,
  createNoodle,
  createShortNoodle,
  createSpiral,
} from '../pastaPieces.ts';
import { drawSurface, resizePiece, type FoodLook, type FoodLooks, type Piece } from '../piece.ts';
import { drawCrumb } from '../surfaces.ts';

const LONG_GRAIN = { length: 6.4, width: 2.4 };
const PLUMP_GRAIN = { length: 5.6, width: 3.4 };
const FINE_GRAIN = { length: 2.2, width: 2 };

function buildCerealRing({ color }: FoodLook): Piece {
  return {
    // The hole runs in the opposite direction, which leaves it unfilled.
    outline: `${traceOval(5.8)}M-2 0a2 2 0 1 1 4 0a2 2 0 1 1-4 0z`,
    width: 12,
    length: 12,
    depth: 1.3,
    color,
    details:
      strokePath(traceOval(4), `light(${color})`, 1.3, 0.7) +
      strokePath('M-4-1h.1M1-4.4h.1M4 2h.1M-1.4 4h.1M3.4-2.4h.1', `dark(${color})`, 0.6),
  };
}

function buildStarPuff(look: FoodLook): Piece {
  return {
    outline: traceScallops(4.6, 4.6, 5),
    width: 12,
    length: 12,
    depth: 1.5,
    color: look.color,
    details: drawSurface(look, [3, 3]),
  };
}

export const WHEAT_PASTA: FoodLook = {
  color: '#F0CE74',
  grain: { length: 8, width: 4 },
  pieces: { dice: buildSplitPenne },
};

export const PASTA_LOOKS: FoodLooks = {
  'egg-noodles': { color: '#F3D477', pieces: { shortNoodle: createShortNoodle(6) } },
  'lentil-pasta': {
    color: '#EDA070',
    pieces: { pastaPiece: (look) => resizePiece(createSpiral(3)(look), 9, 14) },
  },
  'macaroni-and-cheese': { color: '#F5C24E', pieces: { pasta: buildPastaTube } },
  pasta: WHEAT_PASTA,
  'rice-noodles': {
    color: '#F7F2E4',
    grain: { length: 13, width: 3 },
    pieces: { noodle: createNoodle(12), shortNoodle: createShortNoodle(5) },
  },
  udon: {
    color: '#F6EDD5',
    pieces: { noodle: createNoodle(6), shortNoodle: createShortNoodle(4.5) },
  },
};

export const GRAIN_LOOKS: FoodLooks = {
  amaranth: { color: '#DCC590', grain: FINE_GRAIN },
  'baby-puffs': { color: '#EFD29A', surface: drawCrumb, pieces: { whole: buildStarPuff } },
  barley: { color: '#DFCBA0', grain: PLUMP_GRAIN },
  buckwheat: { color: '#BFA184', grain: { length: 4, width: 3.2 } },
  bulgur: { color: '#D5B27A', grain: FINE_GRAIN },
  congee: { color: '#F5F0E2' },
  couscous: { color: '#EFD9A0', grain: FINE_GRAIN },
  fonio: { color: '#EDE0C0', grain: FINE_GRAIN },
  'infant-oat-cereal': { color: '#EADBB8' },
  'jollof-rice': { color: '#E57A42', grain: LONG_GRAIN },
  khichdi: { color: '#EDCD66', grain: LONG_GRAIN },
  millet: { color: '#EED68E', grain: FINE_GRAIN, surface: drawCrumb },
  'oat-ring-cereal': { color: '#DFB06A', pieces: { whole: buildCerealRing } },
  oats: { color: '#E6D3AC' },
  'peanut-puffs': {
    color: '#E2A650',
    surface: drawCrumb,
    pieces: { whole: (look) => resizePiece(buildLog(look), 13, 34) },
  },
  poha: { color: '#F3E8C6', grain: LONG_GRAIN },
  quinoa: { color: '#E6D5A8', grain: FINE_GRAIN },
  rice: { color: '#F7F2E4', grain: LONG_GRAIN },
  'rice-and-peas': { color: '#CFAE92', grain: LONG_GRAIN },
  spelt: { color: '#D2B07C', grain: PLUMP_GRAIN },
  'sticky-rice': { color: '#F6F2E4', grain: LONG_GRAIN },
};
