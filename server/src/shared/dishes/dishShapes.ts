/** The shapes that every release draws. Release 1.0 shows an empty plate for any other. */
export const BASIC_DISH_SHAPES = [
  'puree_bowl',
  'chunky_bowl',
  'porridge',
  'grain_bowl',
  'patties',
  'meatballs',
  'fingers',
  'pancakes',
  'crepes',
  'muffins',
  'pasta',
  'stew_pot',
  'baking_dish',
  'toast',
  'omelet',
  'tart',
  'loaf',
  'fillet_plate',
  'ramekin',
  'wedges',
  'cup',
  'ice_pops',
] as const;

export type BasicDishShape = (typeof BASIC_DISH_SHAPES)[number];

/** Each further shape, with the basic shape that an app without it draws instead. */
const FALLBACK_SHAPES = {
  soup: 'stew_pot',
  rice_and_stew: 'grain_bowl',
  topped_rice: 'grain_bowl',
  noodles: 'pasta',
  macaroni: 'pasta',
  pasta_shells: 'pasta',
  pasta_stars: 'pasta',
  meatballs_in_sauce: 'meatballs',
  casserole: 'baking_dish',
  gratin: 'baking_dish',
  crumble: 'baking_dish',
  scramble: 'omelet',
  frittata: 'omelet',
  pizza: 'tart',
  flatbread: 'crepes',
  tacos: 'crepes',
  wrap: 'crepes',
  toast_fingers: 'toast',
  sandwich: 'toast',
  triangles: 'wedges',
  squares: 'fingers',
  bars: 'fingers',
  spears: 'fingers',
  florets: 'fingers',
  loose_pieces: 'chunky_bowl',
  mixed_plate: 'fillet_plate',
  dip_plate: 'ramekin',
} satisfies Record<string, BasicDishShape>;

type SpecificDishShape = keyof typeof FALLBACK_SHAPES;

export type DishShape = BasicDishShape | SpecificDishShape;

function isSpecificDishShape(value: string): value is SpecificDishShape {
  return Object.hasOwn(FALLBACK_SHAPES, value);
}

/** Each basic shape precedes the shapes that fall back to it. */
export const DISH_SHAPES: DishShape[] = BASIC_DISH_SHAPES.flatMap((basicShape) => [
  basicShape,
  ...Object.keys(FALLBACK_SHAPES)
    .filter(isSpecificDishShape)
    .filter((shape) => FALLBACK_SHAPES[shape] === basicShape),
]);

export function isDishShape(value: string | undefined): value is DishShape {
  return DISH_SHAPES.some((shape) => shape === value);
}

/** Returns the API's fields for a stored `shape`. */
export function getDishShapeFields(shape: DishShape): {
  dishShape: BasicDishShape;
  specificDishShape?: DishShape;
} {
  if (!isSpecificDishShape(shape)) return { dishShape: shape };
  return { dishShape: FALLBACK_SHAPES[shape], specificDishShape: shape };
}
