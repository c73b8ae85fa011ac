import type { SparseFoodInput } from '../../src/content/schemas.js';

export const flourAndBatters: SparseFoodInput[] = [
  {
    id: 'wheat-flour',
    name: 'Wheat flour',
    aliases: [
      'flour',
      'all-purpose flour',
      'plain flour',
      'whole wheat flour',
      'farine de blé',
      'atta',
      'maida',
      'wholemeal flour',
      'harina de trigo',
      'mianfen',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'flour_sack',
    color: '#FFFAF0',
    servingColor: '#EFDDB4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Cook a little in oil, whisk in vegetable purée and simmer for 5 minutes.',
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Make a simple banana batter, cook it right through and cut into soft strips.',
          foodIds: ['banana', 'egg'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Thicken a sauce with it to hold minced vegetables together.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use a spoonful to bind tender vegetable fritters.',
          foodIds: ['egg'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Knead a spoonful into mashed potato, cook it as soft little cakes and break them up.',
          foodIds: ['potato'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Cut thin crêpes or a soft savory loaf into fingers.',
          foodIds: ['pancake', 'egg'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer little dumplings until cooked through, then chop them into the stew.',
        },
      ],
    },
    chokingNote:
      'Underbaked centers and dense dumplings turn to paste in the mouth. What you bake should crumble rather than ball up.',
    generalNote:
      'Raw flour can carry bacteria, so no tasting dough or batter. Spelt, kamut and durum are all wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'breadcrumbs',
    name: 'Breadcrumbs',
    aliases: ['bread crumbs', 'panko', 'chapelure', 'pan rallado', 'pan molido'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['bread'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 5, unit: 'g' },
    illustrationId: 'fine_grain_bowl',
    color: '#DDA35A',
    servingColor: '#DDB574',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Simmer a teaspoon of fine, plain crumbs in a runny purée to thicken it.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Soak in water and mix into meat or bean fingers to keep them tender.',
          foodIds: ['beef', 'white-beans'],
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Press avocado spears into very fine crumbs so they don’t slip.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir into juicy baked tomato, where they swell and soften.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Use to bind soft fish cakes, then break those into bits.',
          foodIds: ['cod'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'crumbed_strip',
          text: 'Coat thin strips of zucchini lightly and bake until just golden.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'Loose, dry crumbs can be inhaled, and a deep-fried crust is scratchy. Use them soaked, or as a thin coat on moist food.',
    generalNote:
      'Seasoned crumbs are salty and can include milk, egg, soy, sesame or honey. Plain or homemade ones are simpler.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pancake',
    name: 'Pancake',
    aliases: [
      'pancakes',
      'crêpe',
      'pikelet',
      'drop scone',
      'Scotch pancake',
      'hotcake',
      'panqueque',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg', 'milk', 'wheat'],
    sourceFoodIds: ['egg', 'whole-milk', 'wheat-flour'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 1, unit: '' },
    shoppingName: 'Pancakes',
    illustrationId: 'pancakes',
    color: '#E5A755',
    servingColor: '#E9BC6E',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cook a sugar-free pancake right through and cut strips two fingers wide.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Moisten strips with a thin coat of fruit purée in place of syrup.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soak torn pieces in warm applesauce and mash them soft.',
          foodIds: ['applesauce'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut into small squares and offer a few at once, as babies like to stuff them in.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Slice into slim triangles, or cut a crêpe into short ribbons.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Top bite-size pieces with crushed berries for fork practice.',
          foodIds: ['strawberry'],
        },
      ],
    },
    chokingNote:
      'A gummy middle or a tightly rolled crêpe can form a wad. Cook through, serve flat, and crush any berries in the batter.',
    generalNote:
      'A standard batter has egg, milk and wheat, so introduce each one separately first. Mixes and frozen ones often add sugar, salt or soy, and sometimes honey.',
    reviewerRole: 'dietitian',
  },
];
