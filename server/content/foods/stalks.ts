import type { SparseFoodInput } from '../../src/content/schemas.js';

export const stalks: SparseFoodInput[] = [
  {
    id: 'asparagus',
    name: 'Asparagus',
    aliases: ['green asparagus', 'white asparagus', 'asperge', 'espárragos', 'lusun'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'asparagus',
    color: '#74B843',
    servingColor: '#8DB757',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the top halves for 10 minutes, blend with potato and sieve.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel a fat spear, split it lengthwise and steam until it droops.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash just the tender tips with olive oil and a drop of lemon.',
          foodIds: ['olive-oil', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast peeled, halved spears under foil and offer them tip first.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cut cooked stalks finely across the fibers and stir into risotto.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Split soft spears down the middle, then chop so that no piece is round.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Serve soft, lengthwise halves as dippers, with the woody ends snapped off.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Toss short, split pieces through spring pasta once fully tender.',
          foodIds: ['pasta'],
        },
      ],
    },
    chokingNote:
      'The lower stalk chews into a ball of string, and crosswise pieces are little cylinders. Trim well, peel and split lengthwise.',
    generalNote: 'Strong-smelling pee afterward is harmless.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'celery',
    name: 'Celery',
    aliases: ['celery stalk', 'celery stick', 'céleri branche', 'apio', 'qincai', 'karafs'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'celery',
    color: '#A5D45C',
    servingColor: '#BCD68C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel off the strings, simmer for 20 minutes and blend into a root purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince and soften with onion and carrot as the base of a lentil mash.',
          foodIds: ['onion', 'carrot', 'red-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook finely chopped celery in soup until it has no crunch at all.',
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Cut peeled stalks into thin crescents and braise until limp.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice small and give it a long simmer in stew or bolognese.',
          foodIds: ['beef'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Serve soft-cooked slivers from the pale heart, which has the fewest strings.',
        },
      ],
    },
    chokingNote:
      'Raw celery is both hard and stringy, so sticks wait until at least age 4. Peel it, cut across the fibers and cook it soft.',
    generalNote:
      'Celery is not among the nine main allergens, but UK and EU labels flag it because some people react to it.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fennel',
    name: 'Fennel',
    aliases: ['fennel bulb', 'Florence fennel', 'fenouil', 'hinojo'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Fennel bulbs',
    illustrationId: 'fennel',
    color: '#DDEDB8',
    servingColor: '#E3EBC0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the inner bulb for 20 minutes, blend with pear and sieve if stringy.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Peel one wide inner layer and braise it until it tears with no effort.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Chop soft fennel across the grain and mash it with potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Roast peeled strips, covered, for 35 minutes. The anise flavor turns sweet.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Melt minced fennel in olive oil and spoon it over flaked fish.',
          foodIds: ['olive-oil', 'cod'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut braised layers into small squares that squash easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice thinly crosswise and cook until golden and floppy.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Bake chopped fennel with tomato until it can be cut with a spoon.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'The outer layer, stalks and core are fibrous, and raw fennel is as hard as celery. Use the inner bulb, well cooked.',
    generalNote:
      'This is the vegetable. Fennel tea and fennel oil are far more concentrated and are not for babies or toddlers.',
    reviewerRole: 'dietitian',
  },
];
