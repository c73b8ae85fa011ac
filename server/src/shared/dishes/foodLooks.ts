import type { PieceForm } from './pieceShapes.ts';

/** How a food appears in a finished dish. A `dissolved` food does not appear. */
export type FoodForm =
  | PieceForm
  | 'longGrain'
  | 'smallGrain'
  | 'flatGrain'
  | 'lentil'
  | 'pasta'
  | 'noodle'
  | 'bread'
  | 'flatbread'
  | 'egg'
  | 'cheese'
  | 'herb'
  | 'powder'
  | 'dip'
  | 'drizzle'
  | 'dissolved';

export interface FoodLook {
  form: FoodForm;
  /** Replaces the food's serving color. */
  color?: string;
  /** The color of a skin, stem or core. */
  accent?: string;
}

const FOOD_IDS_BY_FORM: [FoodForm, string][] = [
  ['slice', 'peach nectarine apricot cantaloupe honeydew'],
  ['crushedPea', 'peas edamame chickpeas pigeon-peas corn'],
  ['crushedBean', 'white-beans lima-beans fava-beans baked-beans'],
  ['crushedBerry', 'raspberry blackberry clementine pomegranate cranberry'],
  ['flake', 'sardines atlantic-mackerel canned-light-tuna crab'],
  ['shred', 'chicken beef goat duck'],
  ['mince', 'ground-beef lamb turkey tempeh egusi paneer cottage-cheese dried-apricot'],
  ['leaf', 'spinach kale swiss-chard bok-choy jute-leaves moringa collard-greens'],
  ['strip', 'bell-pepper cabbage napa-cabbage celery leek fennel green-beans asparagus'],
  ['grated', 'cucumber'],
  ['pulp', 'apple'],
  ['longGrain', 'rice poha'],
  ['smallGrain', 'couscous quinoa bulgur millet amaranth buckwheat semolina polenta'],
  ['flatGrain', 'oats wheat-biscuits barley'],
  ['lentil', 'red-lentils green-lentils split-peas mung-beans urad-dal chana-dal'],
  ['pasta', 'pasta lentil-pasta'],
  ['noodle', 'rice-noodles egg-noodles udon soba glass-noodles'],
  ['bread', 'bread rye-bread baguette'],
  ['flatbread', 'pita flour-tortilla corn-tortilla roti injera naan'],
  ['egg', 'egg'],
  ['cheese', 'cheddar mozzarella gruyere gouda'],
  ['herb', 'basil chives cilantro dill mint parsley oregano rosemary thyme scallion methi'],
  ['powder', 'almond hazelnut cashew pistachio walnut pecan macadamia pine-nut brazil-nut coconut'],
  ['powder', 'sesame-seeds sunflower-seeds pumpkin-seeds chia-seeds flaxseed hemp-seeds'],
  ['powder', 'cinnamon cardamom nutmeg cumin paprika breadcrumbs parmesan'],
  ['dip', 'yogurt greek-yogurt soy-yogurt coconut-yogurt fromage-blanc ricotta canned-tomato'],
  ['drizzle', 'tahini peanut-butter sunflower-seed-butter coconut-milk creme-fraiche'],
  ['dissolved', 'onion shallot lemon lime orange date raisins prune applesauce hummus'],
  ['dissolved', 'tomato-paste pasta-sauce vegetable-puree-jar fruit-pouch chickpea-flour'],
];

const WHITE_FISH: FoodLook = { form: 'flake', color: '#FFFCF4', accent: '#E3D3BA' };
const TOMATO: FoodLook = { form: 'quarter', color: '#F5705A', accent: '#DE3F2C' };
const MUSHROOM: FoodLook = { form: 'mushroomSlice', color: '#D9C0A0', accent: '#87603F' };

const COLORED_LOOKS: Record<string, FoodLook> = {
  avocado: { form: 'quarter', color: '#D6E388', accent: '#8DB84A' },
  banana: { form: 'quarter', color: '#FCF0BE', accent: '#EFD27E' },
  'black-beans': { form: 'crushedBean', color: '#463440', accent: '#8C7078' },
  'black-eyed-peas': { form: 'crushedBean', color: '#EBD7B2', accent: '#F8ECD2' },
  blueberry: { form: 'quarter', color: '#8F6DB4', accent: '#454085' },
  broccoli: { form: 'floret', color: '#559E45', accent: '#B5D884' },
  cauliflower: { form: 'floret', accent: '#E6E2B4' },
  cherry: { form: 'quarter', color: '#C63D58', accent: '#861B38' },
  'cherry-tomato': TOMATO,
  cod: WHITE_FISH,
  eggplant: { form: 'quarter', color: '#E2CD9A', accent: '#5E3868' },
  grape: { form: 'quarter' },
  haddock: WHITE_FISH,
  'kidney-beans': { form: 'crushedBean', color: '#862F30', accent: '#C98C78' },
  kiwi: { form: 'quarter', color: '#B4D95E', accent: '#78B236' },
  mushroom: MUSHROOM,
  'pinto-beans': { form: 'crushedBean', color: '#A96E54', accent: '#DDB896' },
  plantain: { form: 'quarter', accent: '#DFA03C' },
  plum: { form: 'slice', accent: '#F6B26E' },
  pollock: WHITE_FISH,
  pork: { form: 'shred', color: '#DDB07E' },
  salmon: { form: 'flake', color: '#F7906E', accent: '#FFD9C6' },
  shiitake: MUSHROOM,
  shrimp: { form: 'mince', accent: '#F47C58' },
  sole: WHITE_FISH,
  strawberry: { form: 'strawberrySlice', color: '#EE4852', accent: '#FFC4BC' },
  tilapia: WHITE_FISH,
  tomato: TOMATO,
  trout: { form: 'flake', accent: '#FFE2D2' },
  veal: { form: 'shred', color: '#CFA47A' },
  zucchini: { form: 'quarter', color: '#DDE9A8', accent: '#5C9A45' },
};

export const FOOD_LOOKS = new Map<string, FoodLook>([
  ...FOOD_IDS_BY_FORM.flatMap(([form, foodIds]) =>
    foodIds.split(' ').map((foodId) => [foodId, { form }] as const),
  ),
  ...Object.entries(COLORED_LOOKS),
]);
