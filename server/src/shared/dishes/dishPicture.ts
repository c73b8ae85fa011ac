import { buildSvgDocument, DISH_CANVAS } from '../drawing/svgDocument.ts';
import {
  composeDish,
  type Composition,
  type PicturedFood,
  type PicturedRecipe,
} from './composition.ts';
import { isDishShape, type DishShape } from './dishShapes.ts';
import { drawCasserole, drawCrumble, drawGratin, drawToppedBake } from './foods/bakes.ts';
import {
  drawSandwich,
  drawTacos,
  drawToast,
  drawToastFingers,
  drawTriangles,
  drawWraps,
} from './foods/breads.ts';
import {
  drawDipPlate,
  drawFillet,
  drawFlorets,
  drawLoosePieces,
  drawMixedPlate,
  drawSpears,
  drawWedges,
} from './foods/cutFoods.ts';
import {
  drawCrepes,
  drawFlatbreads,
  drawOmelet,
  drawPancakes,
  drawScramble,
  drawSlicedRound,
} from './foods/panFoods.ts';
import {
  drawBars,
  drawFingers,
  drawIcePops,
  drawLoaf,
  drawMuffins,
  drawPatties,
  drawSquares,
} from './foods/shapedFoods.ts';
import { drawCream, drawMash, drawPuree } from './foods/spoonFoods.ts';
import { drawMixedGrains, drawPasta, drawToppedGrain } from './foods/starches.ts';
import {
  drawGrainWithStew,
  drawMeatballs,
  drawMeatballsInSauce,
  drawSoup,
  drawStew,
} from './foods/stews.ts';
import { pickOption } from './geometry.ts';
import { pickGlaze } from './glazes.ts';
import { VESSEL_SETS, type Surface, type VesselBuilder } from './vessels.ts';

type Layout = readonly [
  vesselSet: keyof typeof VESSEL_SETS,
  drawFood: (dish: Composition, surface: Surface) => string,
];

const LAYOUTS: Record<DishShape, Layout> = {
  puree_bowl: ['bowls', drawPuree],
  chunky_bowl: ['bowls', drawMash],
  porridge: ['bowls', drawCream],
  soup: ['bowls', drawSoup],
  ramekin: ['ramekins', drawCream],
  cup: ['cups', drawCream],
  grain_bowl: ['wideBowls', drawMixedGrains],
  rice_and_stew: ['wideBowls', drawGrainWithStew],
  topped_rice: ['wideBowls', drawToppedGrain],
  pasta: ['wideBowls', (dish, surface) => drawPasta('spiral', dish, surface)],
  noodles: ['wideBowls', (dish, surface) => drawPasta('noodle', dish, surface)],
  macaroni: ['wideBowls', (dish, surface) => drawPasta('elbow', dish, surface)],
  pasta_shells: ['wideBowls', (dish, surface) => drawPasta('shell', dish, surface)],
  pasta_stars: ['bowls', (dish, surface) => drawPasta('star', dish, surface)],
  stew_pot: ['pots', drawStew],
  meatballs_in_sauce: ['pots', drawMeatballsInSauce],
  baking_dish: ['bakers', drawToppedBake],
  casserole: ['bakers', drawCasserole],
  gratin: ['bakers', drawGratin],
  crumble: ['bakers', drawCrumble],
  meatballs: ['plates', drawMeatballs],
  patties: ['plates', drawPatties],
  fingers: ['plates', drawFingers],
  bars: ['plates', drawBars],
  squares: ['plates', drawSquares],
  muffins: ['plates', drawMuffins],
  loaf: ['plates', drawLoaf],
  ice_pops: ['plates', drawIcePops],
  pancakes: ['plates', drawPancakes],
  flatbread: ['plates', drawFlatbreads],
  crepes: ['plates', drawCrepes],
  omelet: ['plates', drawOmelet],
  scramble: ['plates', drawScramble],
  frittata: ['plates', (dish) => drawSlicedRound(dish, 7, 0)],
  tart: ['plates', (dish) => drawSlicedRound(dish, 6, 4)],
  pizza: ['plates', (dish) => drawSlicedRound(dish, 2, 3)],
  toast: ['plates', drawToast],
  toast_fingers: ['plates', drawToastFingers],
  sandwich: ['plates', drawSandwich],
  triangles: ['plates', drawTriangles],
  tacos: ['plates', drawTacos],
  wrap: ['plates', drawWraps],
  spears: ['plates', drawSpears],
  wedges: ['plates', drawWedges],
  florets: ['plates', drawFlorets],
  loose_pieces: ['plates', drawLoosePieces],
  mixed_plate: ['plates', drawMixedPlate],
  dip_plate: ['plates', drawDipPlate],
  fillet_plate: ['plates', drawFillet],
};

/** Returns an SVG document of `recipe` that shows no food other than `foods`. */
export function buildDishPicture(recipe: PicturedRecipe, foods: readonly PicturedFood[]): string {
  const shape = isDishShape(recipe.specificDishShape) ? recipe.specificDishShape : recipe.dishShape;
  const [vesselSet, drawFood] = LAYOUTS[shape];
  const dish = composeDish(recipe, foods);
  const vessel = pickOption<VesselBuilder>(VESSEL_SETS[vesselSet], dish.seed, 3)(pickGlaze(dish));
  const scaleX = pickOption([1, -1], dish.seed, 4);
  const markup = `<g transform="scale(${scaleX} 1)">${vessel.markup}${drawFood(dish, vessel)}</g>`;
  return buildSvgDocument(markup, { canvas: DISH_CANVAS, tint: recipe.color });
}

/** Arguments with equal keys give equal pictures. */
export function getDishPictureKey(recipe: PicturedRecipe, foods: readonly PicturedFood[]): string {
  return JSON.stringify([recipe.dishShape, recipe.specificDishShape, composeDish(recipe, foods)]);
}
