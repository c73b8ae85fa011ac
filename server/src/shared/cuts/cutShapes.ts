/** The heading of each cut, which is true of every food. The editor site lists them in this order. */
const CUT_HEADINGS = {
  puree: 'Smooth, from a spoon',
  spoon_tip: 'Start with the tip of a spoon',
  mash: 'A soft mash',
  soft_grains: 'Soft and moist',
  minced: 'In very fine bits',
  minced_spoonful: 'A little, in very fine bits',
  grated: 'Grated',
  shredded: 'Short, fine shreds',
  flaked: 'Small, soft flakes',
  large_flakes: 'Big, soft flakes',
  spear: 'Spears as long as your finger',
  crinkle_spear: 'Crinkle-cut for grip',
  wedge: 'Wedges to hold and bite',
  slim_wedge: 'Slim wedges',
  strip: 'Strips as long as your finger',
  narrow_strip: 'Short, narrow strips',
  floret: 'Florets with a stem to hold',
  halved_floret: 'Florets cut through the stem',
  triangle: 'Triangles to hold and bite',
  thin_slice: 'Thin slices',
  half_moon: 'Half-moons',
  quartered: 'In quarters, never whole',
  peeled_quarters: 'Peeled and in quarters',
  flattened: 'Pressed flat',
  diced: 'No bigger than your fingernail',
  thin_pieces: 'Small, flat pieces',
  whole: 'Whole, a little at a time',
  pasta: 'Big, soft pasta',
  pasta_pieces: 'Pasta in short pieces',
  elbows: 'Small, soft pasta',
  bow_ties: 'Soft bow ties',
  noodles: 'Soft strands to grab',
  short_noodles: 'Strands cut short',
  log: 'Shaped into soft fingers',
  bar: 'Cut into soft fingers',
  griddled_strip: 'Cooked flat and cut into strips',
  crumbed_strip: 'Strips in a thin crumb coat',
  patty: 'Soft, flat rounds',
  baked_pieces: 'Cooked in, and served in bits',
  thin_spread: 'A thin layer on toast',
  narrow_spread: 'A thin layer on narrow strips',
  filled_strip: 'Strips with a thin filling',
  filled_triangle: 'Triangles with a thin filling',
  coated_spear: 'Long pieces with a thin coat',
  coated_wedge: 'Wedges with a thin coat',
  coated_triangle: 'Triangles with a thin topping',
  coated_slice: 'A little on thin slices',
  coated_pieces: 'With small, soft pieces',
  coated_pasta: 'A light coat on soft pasta',
  dipped_spear: 'Long pieces, dipped at one end',
  dipped_wedge: 'Wedges dipped at one end',
  dusted_spear: 'Big pieces with a light sprinkle',
  dusted_wedge: 'Wedges with a light sprinkle',
  dusted_slice: 'Thin slices with a light sprinkle',
  dusted_pieces: 'Small pieces with a light sprinkle',
  sprinkle: 'A fine sprinkle in the food',
  drizzle: 'A little, added to the food',
  stirred_in: 'Mixed into other food',
  blended_in: 'Mixed in completely',
  dollop: 'A little on the side',
  left_out: 'Kept out of the bowl',
  cup: 'In a cup',
  lidded_cup: 'In a cup with a lid',
};

export type CutShape = keyof typeof CUT_HEADINGS;

/** Content can name a cut that is newer than the app. */
export function isCutShape(value: string): value is CutShape {
  return Object.hasOwn(CUT_HEADINGS, value);
}

export const CUT_SHAPES = Object.keys(CUT_HEADINGS).filter(isCutShape);

export function getCutHeading(cut: string): string {
  return isCutShape(cut) ? CUT_HEADINGS[cut] : 'How to serve it';
}
