import type { FoodInput } from '../../src/content/schemas.js';

export const rootVegetables: FoodInput[] = [
  {
    id: 'carrot',
    name: 'Carrot',
    aliases: ['carrots', 'carotte', 'baby carrots'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'carrot',
    color: '#FF8A33',
    servingColor: '#F58A34',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, slice and boil for 15–20 minutes, then blend with water until glossy.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, quarter a fat carrot lengthwise and steam until it squashes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil until very tender and crush with a teaspoon of oil.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast batons under foil for 35 minutes, until the core is as soft as the outside.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop well-cooked carrot finely into lentils or a meat sauce.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut soft-boiled sticks into pea-size cubes rather than coins.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise sticks in a little water and oil until a fork goes through with no push.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate on the finest holes and soften in orange juice for carottes râpées.',
        },
      ],
    },
    chokingNote:
      'Raw sticks, rounds and baby carrots are hard enough to block an airway until at least age 4. Cook pieces until a fork crushes them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'sweet-potato',
    name: 'Sweet potato',
    aliases: ['sweet potatoes', 'patate douce', 'kumara'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'sweet_potato',
    color: '#FF7F3F',
    servingColor: '#F28C42',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam peeled chunks for 15 minutes and blend, thinning well as it is dense.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, bake peeled wedges two fingers wide until soft right through.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake whole for about 50 minutes, then scoop out and fluff with a fork.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Toss skinless wedges in oil and mild paprika and roast until tender, not crisp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush together with mashed black beans and a splash of water.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam little cubes for 8 minutes. They are tacky enough to pick up easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut oven fries and bake until soft in the middle, snapping off any hard tips.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Split a small baked one, let it cool and hand over a spoon for digging.',
        },
      ],
    },
    chokingNote:
      'Roasted skin turns leathery and a thick mash can stick to the palate. Peel it, pull out any long fibers and keep it moist.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'potato',
    name: 'Potato',
    aliases: ['potatoes', 'mashed potato', 'pomme de terre', 'jacket potato'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'potato',
    color: '#D9A77A',
    servingColor: '#F3E3B3',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for 20 minutes, press through a sieve and thin. A blender turns it gluey.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, boil big, peeled wedges until they crumble under light pressure.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash loosely with olive oil and some cooking water, with no salt.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat cooled mash into soft logs and warm them through in the oven.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with cooked leek or peas, keeping it moist and a little lumpy.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer small, peeled cubes of a yellow variety until they smear when pressed.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake wedges until fluffy. Quarter new potatoes lengthwise.',
        },
        {
          texture: 'mixed',
          cut: 'thin_slice',
          text: 'Layer thin slices in a gratin and bake until a spoon cuts through.',
        },
      ],
    },
    chokingNote:
      'Dry potato clumps in the mouth, and whole baby potatoes are too round. Potato chips are sharp and wait until at least age 4.',
    generalNote: 'Cut away sprouts, and discard potatoes that have turned green.',
    reviewerRole: 'dietitian',
  },
];
