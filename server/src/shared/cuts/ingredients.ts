import { getLuma, mixColors } from '../drawing/colors.ts';
import { CLEAR_FOOD_IDS, FLECK_FOOD_IDS } from './looks/accents.ts';
import { BASE_LOOKS } from './looks/bases.ts';
import { BREAD_LOOKS } from './looks/breads.ts';
import { FRUIT_LOOKS } from './looks/fruits.ts';
import { GRAIN_LOOKS, PASTA_LOOKS } from './looks/grains.ts';
import { LEGUME_LOOKS } from './looks/legumes.ts';
import { MEAT_LOOKS } from './looks/meats.ts';
import { PROTEIN_LOOKS } from './looks/proteins.ts';
import { ROOT_LOOKS } from './looks/roots.ts';
import { ROUND_FRUIT_LOOKS } from './looks/roundFruits.ts';
import { VEGETABLE_LOOKS } from './looks/vegetables.ts';
import type { FoodLook } from './piece.ts';
import { isPale } from './scenery.ts';
import { createMottling, createSpeckles, drawStarch } from './surfaces.ts';

export type PicturedServing = {
  foodId: string;
  /** The food's `servingColor`. */
  color: string;
  cut: string;
  texture: string;
  /** The other foods that the serving's text names. */
  foodIds: readonly string[];
};

/** What a serving's picture is made of. */
export type Ingredients = {
  texture: string;
  food: FoodLook;
  isBread: boolean;
  /** The first named food that has a look, into which the food is mixed. */
  base: FoodLook | undefined;
  /** The color of the food when it is crushed. */
  pulpColor: string;
  /** The color of the food when it is blended with `base`. */
  blendColor: string;
  /** The food when it is bound with `base` and shaped. */
  dough: FoodLook;
  /** The solid food under a coat, dip or dusting: the food itself, or else a named one. */
  carrier: FoodLook | undefined;
  toppingColor: string;
};

const DARK_LUMA = 0.45;
const DOUGH_COLOR = '#EDCF8E';
const SHEEN_COLOR = '#F9DC84';
const DEFAULT_TOPPING_COLOR = '#E9A24E';

const CARRIER_LOOKS = new Map(
  Object.entries({
    ...BREAD_LOOKS,
    ...FRUIT_LOOKS,
    ...PASTA_LOOKS,
    ...ROOT_LOOKS,
    ...ROUND_FRUIT_LOOKS,
    ...VEGETABLE_LOOKS,
  }),
);
export const FOOD_LOOKS = new Map([
  ...CARRIER_LOOKS,
  ...Object.entries({
    ...BASE_LOOKS,
    ...GRAIN_LOOKS,
    ...LEGUME_LOOKS,
    ...MEAT_LOOKS,
    ...PROTEIN_LOOKS,
  }),
]);

function listLooks(looks: Map<string, FoodLook>, foodIds: readonly string[]): FoodLook[] {
  return foodIds.flatMap((foodId) => looks.get(foodId) ?? []);
}

function isDark(color: string): boolean {
  return getLuma(color) < DARK_LUMA;
}

function getDough({ foodId, color }: PicturedServing, base: FoodLook | undefined): FoodLook {
  const baseColor = base?.color;
  if (FLECK_FOOD_IDS.has(foodId)) {
    return { color: baseColor ?? DOUGH_COLOR, surface: createSpeckles(`dark(${color})`, 1.2) };
  }
  if (base && Object.values(MEAT_LOOKS).includes(base)) {
    return { color: base.color, surface: createMottling(color, base.color) };
  }
  // A dark and a light color would mix to gray.
  if (baseColor && isDark(baseColor) && isPale(color)) {
    return { color: DOUGH_COLOR, surface: createSpeckles(baseColor, 1.4) };
  }
  const binderColor = mixColors(baseColor ?? color, DOUGH_COLOR, 0.33);
  return {
    color: mixColors(color, binderColor, isDark(color) ? 0.2 : 0.5),
    surface: createMottling(color, baseColor ?? DOUGH_COLOR),
  };
}

/** A named bread wins, since the other named foods go on it. */
function findCarrier({ foodId, foodIds }: PicturedServing): FoodLook | undefined {
  const namedLooks = listLooks(CARRIER_LOOKS, foodIds);
  return CARRIER_LOOKS.get(foodId) ?? namedLooks.find((look) => look.isFlat) ?? namedLooks[0];
}

function getToppingColor(
  { foodId, color }: PicturedServing,
  baseColor = DEFAULT_TOPPING_COLOR,
): string {
  if (CARRIER_LOOKS.has(foodId)) return baseColor;
  return CLEAR_FOOD_IDS.has(foodId) ? SHEEN_COLOR : color;
}

export function resolveServingLooks(serving: PicturedServing): Ingredients {
  const { foodId, color, texture, foodIds } = serving;
  const [base] = listLooks(FOOD_LOOKS, foodIds);
  return {
    texture,
    food: FOOD_LOOKS.get(foodId) ?? { color, surface: drawStarch },
    isBread: Object.hasOwn(BREAD_LOOKS, foodId),
    base,
    pulpColor: color,
    blendColor: base ? mixColors(color, base.color, isPale(color) ? 0.45 : 0.12) : color,
    dough: getDough(serving, base),
    carrier: findCarrier(serving),
    toppingColor: getToppingColor(serving, base?.color),
  };
}
