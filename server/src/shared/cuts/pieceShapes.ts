import { buildFloret, buildHalvedFloret } from './florets.ts';
import {
  buildBar,
  buildCrinkleSpear,
  buildHalfMoon,
  buildLog,
  buildNarrowStrip,
  buildPatty,
  buildSlice,
  buildSpear,
  buildStrip,
  buildTriangle,
  buildWedge,
} from './longPieces.ts';
import {
  buildBowTie,
  buildElbow,
  buildSplitPenne,
  createNoodle,
  createShortNoodle,
  createSpiral,
} from './pastaPieces.ts';
import type { FoodLook, Piece, PieceBuilder, PieceShape } from './piece.ts';
import {
  buildDice,
  buildFlake,
  buildFlat,
  buildMorsel,
  buildTile,
  createQuarter,
} from './smallPieces.ts';

const GENERIC_BUILDERS: Record<PieceShape, PieceBuilder> = {
  spear: (look) => (look.isFlat ? buildPiece(look, 'strip') : buildSpear(look)),
  crinkleSpear: buildCrinkleSpear,
  wedge: (look) => (look.isFlat ? buildPiece(look, 'triangle') : buildWedge(look)),
  strip: buildStrip,
  narrowStrip: buildNarrowStrip,
  floret: buildFloret,
  halvedFloret: buildHalvedFloret,
  triangle: buildTriangle,
  slice: buildSlice,
  halfMoon: buildHalfMoon,
  quarter: createQuarter(17, 38),
  flat: buildFlat,
  dice: (look) => (look.isFlat ? buildTile(look) : buildDice(look)),
  tile: buildTile,
  flake: buildFlake,
  morsel: buildMorsel,
  whole: buildMorsel,
  log: buildLog,
  bar: buildBar,
  patty: buildPatty,
  pasta: createSpiral(6),
  pastaPiece: buildSplitPenne,
  elbow: buildElbow,
  bowTie: buildBowTie,
  noodle: createNoodle(9),
  shortNoodle: createShortNoodle(2.4),
};

export function buildPiece(look: FoodLook, shape: PieceShape): Piece {
  return (look.pieces?.[shape] ?? GENERIC_BUILDERS[shape])(look);
}
