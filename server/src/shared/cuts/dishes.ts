import { mixColors } from '../drawing/colors.ts';
import { traceOval } from '../drawing/outlines.ts';
import { drawShape, fillPath } from '../drawing/primitives.ts';
import {
  drawDrizzle,
  drawGrainBed,
  drawJuices,
  drawMash,
  drawPuree,
  drawScatteredPieces,
  drawSwirl,
  fillBowl,
} from './bowls.ts';
import type { CutShape } from './cutShapes.ts';
import type { Ingredients } from './ingredients.ts';
import { CRUMB_COAT, TOAST } from './looks/breads.ts';
import { WHEAT_PASTA } from './looks/grains.ts';
import { SWEET_POTATO } from './looks/roots.ts';
import { drawBits, drawPowder, drawStrands, type StrandSize } from './particles.ts';
import { addDetails, drawSurface, resizePiece, type Piece, type PieceShape } from './piece.ts';
import { buildPiece } from './pieceShapes.ts';
import {
  plateDollop,
  plateHeaps,
  platePieces,
  plateQuarters,
  plateSpoonTip,
  plateTriangles,
  type Dish,
} from './plating.ts';
import { drawCup, isPale } from './scenery.ts';
import { drawBrowning } from './surfaces.ts';
import { addCoat, addDip, addDusting, addFilling, addSpread, type AddTopping } from './toppings.ts';

type DishBuilder = (ingredients: Ingredients) => Dish;

const PORRIDGE_COLOR = '#F1E0B8';
const BROTH_COLOR = '#EDB866';
const BATTER_COLOR = '#F0D49A';
const DEFAULT_GRAIN = { length: 3.4, width: 2.6 };
const MAX_BOWL_PIECE_LENGTH = 32;

/** Draws `topping` on a bowl of the base food, or of a neutral one that contrasts with the food. */
function serveOnBase({ base, food, texture }: Ingredients, topping: string): Dish {
  const color = base?.color ?? (isPale(food.color) ? BROTH_COLOR : PORRIDGE_COLOR);
  if (texture === 'puree') return fillBowl(color, drawPuree(color), topping);
  return fillBowl(color, base?.grain ? drawGrainBed(color, base.grain) : drawMash(color), topping);
}

/** Pieces with no base food lie in a sauce or juice of their own. */
function serveInSauce(ingredients: Ingredients, pieces: string): Dish {
  const { base, food } = ingredients;
  if (base) return serveOnBase(ingredients, pieces);
  const color = mixColors(food.color, isPale(food.color) ? BROTH_COLOR : PORRIDGE_COLOR, 0.7);
  return fillBowl(color, fillPath(traceOval(41), `matte(${color})`), pieces);
}

/** Finger food and large pieces go on a plate, and the rest in a bowl. */
function isForBowl({ texture }: Ingredients, { length }: Piece): boolean {
  return texture !== 'finger' && length <= MAX_BOWL_PIECE_LENGTH;
}

function servePiece(ingredients: Ingredients, piece: Piece, shape: PieceShape): Dish {
  if (isForBowl(ingredients, piece)) {
    return serveInSauce(ingredients, drawScatteredPieces(piece));
  }
  if (shape === 'quarter') return plateQuarters(piece);
  return shape === 'triangle' ? plateTriangles(piece) : platePieces(piece);
}

function createCutDish(shape: PieceShape, source: 'food' | 'dough' = 'food'): DishBuilder {
  return (ingredients) => servePiece(ingredients, buildPiece(ingredients[source], shape), shape);
}

function createToppedDish(
  shape: PieceShape,
  addTopping: AddTopping,
  defaultCarrier = SWEET_POTATO,
): DishBuilder {
  return (ingredients) => {
    const { carrier = defaultCarrier, toppingColor } = ingredients;
    const barePiece = buildPiece(carrier, shape);
    // In a bowl, the pieces lie in the topping.
    const piece = isForBowl(ingredients, barePiece)
      ? barePiece
      : addTopping(barePiece, toppingColor);
    return servePiece({ ...ingredients, base: { color: toppingColor } }, piece, shape);
  };
}

function createToastDish(shape: PieceShape): DishBuilder {
  return ({ food, isBread, pulpColor, toppingColor }) =>
    platePieces(
      isBread
        ? addSpread(buildPiece(food, shape), toppingColor)
        : addSpread(buildPiece(TOAST, shape), pulpColor),
    );
}

function createStrandDish(size: StrandSize): DishBuilder {
  return (ingredients) => {
    const { color } = ingredients.food;
    return ingredients.texture === 'finger'
      ? plateHeaps(drawStrands(color, size, 8, 28 / size.width), color)
      : serveInSauce(ingredients, drawStrands(color, size, 29, 90 / size.width));
  };
}

function serveMinced(ingredients: Ingredients): Dish {
  const { color } = ingredients.food;
  return ingredients.texture === 'finger'
    ? plateHeaps(drawBits(color, 9, 34), color)
    : serveInSauce(
        ingredients,
        drawJuices(color) + drawShape(drawBits(color, 36, 180), [0, 0, 0, 0.8]),
      );
}

function serveGrains({ food, base, blendColor: color, texture }: Ingredients): Dish {
  const grain = food.grain ?? base?.grain ?? DEFAULT_GRAIN;
  return texture === 'finger'
    ? platePieces(buildPiece({ color, grain }, 'flat'))
    : fillBowl(color, drawGrainBed(color, grain));
}

function serveSlimWedges({ food }: Ingredients): Dish {
  const wedge = buildPiece(food, 'wedge');
  return platePieces(resizePiece(wedge, wedge.width * 0.65, wedge.length));
}

function serveGriddledStrips({ dough }: Ingredients): Dish {
  const color = mixColors(dough.color, BATTER_COLOR, 0.5);
  const strip = buildPiece({ color, surface: drawBrowning, isFlat: true }, 'strip');
  return platePieces(addDetails(strip, drawSurface(dough, [11, 31])));
}

export const DISH_BUILDERS: Record<CutShape, DishBuilder> = {
  puree: ({ blendColor }) => fillBowl(blendColor, drawPuree(blendColor)),
  spoon_tip: ({ blendColor }) => plateSpoonTip(blendColor),
  mash: ({ blendColor, base }) =>
    fillBowl(blendColor, drawMash(blendColor, base && mixColors(blendColor, base.color, 0.7))),
  soft_grains: serveGrains,
  minced: serveMinced,
  minced_spoonful: (ingredients) =>
    serveOnBase(ingredients, drawBits(ingredients.food.color, 15, 40)),
  grated: createStrandDish({ length: 9, width: 1 }),
  shredded: createStrandDish({ length: 11, width: 1.9 }),
  flaked: createCutDish('flake'),
  large_flakes: ({ food }) => platePieces(resizePiece(buildPiece(food, 'flake'), 24, 40)),
  spear: createCutDish('spear'),
  crinkle_spear: createCutDish('crinkleSpear'),
  wedge: createCutDish('wedge'),
  slim_wedge: serveSlimWedges,
  strip: createCutDish('strip'),
  narrow_strip: createCutDish('narrowStrip'),
  floret: createCutDish('floret'),
  halved_floret: createCutDish('halvedFloret'),
  triangle: createCutDish('triangle'),
  thin_slice: createCutDish('slice'),
  half_moon: createCutDish('halfMoon'),
  quartered: createCutDish('quarter'),
  peeled_quarters: ({ food }) =>
    plateQuarters(buildPiece({ ...food, skinColor: undefined }, 'quarter')),
  flattened: createCutDish('flat'),
  diced: createCutDish('dice'),
  thin_pieces: createCutDish('tile'),
  whole: createCutDish('whole'),
  pasta: createCutDish('pasta'),
  pasta_pieces: createCutDish('pastaPiece'),
  elbows: createCutDish('elbow'),
  bow_ties: createCutDish('bowTie'),
  noodles: createCutDish('noodle'),
  short_noodles: createCutDish('shortNoodle'),
  log: createCutDish('log', 'dough'),
  bar: createCutDish('bar', 'dough'),
  griddled_strip: serveGriddledStrips,
  crumbed_strip: () => platePieces(buildPiece(CRUMB_COAT, 'log')),
  patty: createCutDish('patty', 'dough'),
  baked_pieces: createCutDish('morsel', 'dough'),
  thin_spread: createToastDish('strip'),
  narrow_spread: createToastDish('narrowStrip'),
  filled_strip: createToppedDish('strip', addFilling, TOAST),
  filled_triangle: createToppedDish('triangle', addFilling, TOAST),
  coated_spear: createToppedDish('spear', addCoat),
  coated_wedge: createToppedDish('wedge', addCoat),
  coated_triangle: createToppedDish('triangle', addCoat, TOAST),
  coated_slice: createToppedDish('slice', addCoat),
  coated_pieces: createToppedDish('dice', addCoat),
  coated_pasta: ({ pulpColor }) =>
    platePieces(buildPiece({ color: mixColors(WHEAT_PASTA.color, pulpColor, 0.45) }, 'pasta')),
  dipped_spear: createToppedDish('spear', addDip),
  dipped_wedge: createToppedDish('wedge', addDip),
  dusted_spear: createToppedDish('spear', addDusting),
  dusted_wedge: createToppedDish('wedge', addDusting),
  dusted_slice: createToppedDish('slice', addDusting),
  dusted_pieces: createToppedDish('dice', addDusting),
  sprinkle: (ingredients) =>
    serveOnBase(
      ingredients,
      drawShape(drawPowder(ingredients.food.color, 16, 15), [1, -3, 0, 1.4]),
    ),
  drizzle: (ingredients) => serveOnBase(ingredients, drawDrizzle(ingredients.food.color)),
  stirred_in: (ingredients) => serveOnBase(ingredients, drawSwirl(ingredients.pulpColor)),
  blended_in: (ingredients) =>
    serveOnBase(ingredients, fillPath(traceOval(39), `glow(${ingredients.pulpColor})`, 0.6)),
  dollop: ({ food }) => plateDollop(food.color),
  left_out: (ingredients) => serveOnBase(ingredients, ''),
  cup: ({ food }) => ({ markup: drawCup(food.color, false), isCloseUp: false }),
  lidded_cup: ({ food }) => ({ markup: drawCup(food.color, true), isCloseUp: false }),
};
