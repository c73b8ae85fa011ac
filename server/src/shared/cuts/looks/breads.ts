import { scatterMarks, traceBox, traceOval, type Extent } from '../../drawing/outlines.ts';
import { fillPath, strokePath } from '../../drawing/primitives.ts';
import { buildStrip, buildTriangle } from '../longPieces.ts';
import {
  addDetails,
  drawSurface,
  resizePiece,
  type FoodLook,
  type FoodLooks,
  type Piece,
} from '../piece.ts';
import { buildMorsel, buildTile } from '../smallPieces.ts';
import { createSpeckles, drawBrowning, drawCharSpots, drawCrumb, drawStarch } from '../surfaces.ts';

function buildToastStrip(look: FoodLook): Piece {
  return {
    ...addDetails(
      buildStrip(look),
      strokePath(traceBox(27, 73, 2.5), `dark(${look.color})`, 1.2, 0.7),
    ),
    depth: 2.6,
  };
}

function buildBreadRound(look: FoodLook): Piece {
  const outline = traceOval(15, 20);
  return {
    outline,
    width: 30,
    length: 40,
    depth: 0.6,
    color: look.color,
    details: strokePath(outline, look.edgeColor ?? look.color, 1.4) + drawSurface(look, [9, 13]),
  };
}

function buildWafer(look: FoodLook): Piece {
  return {
    ...buildStrip(look),
    outline: traceBox(28, 80, 14),
    length: 80,
    details: drawSurface(look, [10, 31]),
  };
}

function addWafflePockets(piece: Piece, centers: [x: number, y: number][]): Piece {
  const pockets = centers.map(([x, y]) => `M${x - 4} ${y - 4}h8v8h-8z`).join('');
  const shadows = centers.map(([x, y]) => `M${x - 3.5} ${y - 3.5}h7v7`).join('');
  return {
    ...addDetails(piece, fillPath(pockets, '#D59C48'), strokePath(shadows, '#B47A30', 1.3)),
    depth: 2.2,
  };
}

function drawPizzaTopping(extent: Extent): string {
  return (
    strokePath(`M0 ${-extent[1]}V${extent[1]}`, '#D9502E', extent[0] * 2.6) +
    strokePath(scatterMarks([extent[0] / 2, extent[1] - 2], 11, 'l.6 2', 'l-.5 1'), '#FBE6A4', 2.4)
  );
}

function createFlatbread(color: string): FoodLook {
  return { color, isFlat: true, surface: drawCharSpots };
}

function createTornCake(color: string): FoodLook {
  return { color, surface: drawCrumb, pieces: { dice: buildMorsel } };
}

export const TOAST: FoodLook = {
  color: '#EBC88A',
  edgeColor: '#B97C3C',
  isFlat: true,
  surface: drawBrowning,
  pieces: { strip: buildToastStrip },
};
export const CRUMB_COAT: FoodLook = {
  color: '#E5AE58',
  surface: createSpeckles('#B9772C', 0.9, 8),
};

/** Breads, and the other foods that are cut from a sheet or a block. */
export const BREAD_LOOKS: FoodLooks = {
  arepa: { color: '#F3E0A8', surface: drawCrumb },
  bagel: {
    color: '#F0D9A8',
    edgeColor: '#C4853E',
    surface: drawBrowning,
    pieces: { slice: buildBreadRound },
  },
  baguette: TOAST,
  'bakers-yeast': TOAST,
  bread: TOAST,
  cake: { color: '#F0D397', surface: drawCrumb },
  'corn-tortilla': createFlatbread('#EFD283'),
  crackers: { color: '#E8C688', isFlat: true, surface: drawCrumb },
  croissant: createTornCake('#EBC583'),
  dhokla: { color: '#F4D35E', surface: drawCrumb },
  dosa: { color: '#F0D9A4', isFlat: true, surface: drawBrowning },
  doughnut: createTornCake('#E4BA7C'),
  'flour-tortilla': createFlatbread('#F4E4BE'),
  'french-toast': {
    ...TOAST,
    color: '#F2CB6C',
    edgeColor: '#E6C277',
    surface: (extent, color) =>
      drawBrowning(extent, color) +
      strokePath(scatterMarks(extent, 70, 'l1.5 1', 'l-1 2'), '#B9772C', 3.4, 0.3),
  },
  idli: { color: '#F7F1E0', surface: drawCrumb },
  injera: { color: '#C4AA8C', isFlat: true, surface: createSpeckles('#8F7458', 1.4, 12) },
  mantou: { color: '#F7F0DF', surface: drawCrumb, pieces: { slice: buildBreadRound } },
  'masa-harina': { color: '#F0DCA4', surface: drawCrumb },
  matzo: createFlatbread('#EEDDB6'),
  muffin: createTornCake('#E2B672'),
  naan: createFlatbread('#F1DCAE'),
  pancake: {
    color: '#E5AE5C',
    edgeColor: '#F3DCA0',
    isFlat: true,
    surface: drawBrowning,
    pieces: {
      strip: (look) => ({
        ...buildStrip(look),
        outline: 'M-14-33Q0-40 14-37V37Q0 40-14 33z',
        depth: 2.4,
      }),
    },
  },
  paratha: createFlatbread('#E2BA76'),
  pita: createFlatbread('#EDD29E'),
  pizza: { color: '#EDC27A', isFlat: true, surface: drawPizzaTopping },
  polenta: { color: '#F6D062', surface: drawStarch },
  pupusa: createFlatbread('#E9D09C'),
  quesadilla: { ...createFlatbread('#F0D9A2'), edgeColor: '#E8A838' },
  'rice-cakes': { color: '#F1E5CA', isFlat: true, surface: createSpeckles('#FFFCF2', 2.6, 14) },
  roti: createFlatbread('#E2C28E'),
  'rye-bread': { ...TOAST, color: '#B48A62', edgeColor: '#A27850', surface: drawCrumb },
  'teething-wafers': {
    color: '#F3E1BC',
    isFlat: true,
    surface: drawCrumb,
    pieces: { whole: buildWafer, strip: buildWafer },
  },
  tofu: {
    color: '#F8F1DC',
    surface: drawStarch,
    pieces: {
      strip: (look) => ({
        ...resizePiece(buildStrip({ ...look, isFlat: true }), 18, 70),
        depth: 3,
      }),
    },
  },
  waffle: {
    color: '#EFC474',
    isFlat: true,
    pieces: {
      strip: (look) =>
        addWafflePockets(
          buildStrip(look),
          [-30, -18, -6, 6, 18, 30].flatMap((y): [number, number][] => [
            [-6, y],
            [6, y],
          ]),
        ),
      triangle: (look) =>
        addWafflePockets(buildTriangle(look), [
          [-6, -18],
          [6, -18],
          [0, -7],
          [0, 4],
        ]),
      dice: (look) => addWafflePockets(buildTile(look), [[0, 0]]),
    },
  },
};
