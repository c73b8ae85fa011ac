import type { SparseFoodInput } from '../../src/content/schemas.js';

export const onionFamily: SparseFoodInput[] = [
  {
    id: 'onion',
    name: 'Onion',
    aliases: [
      'onions',
      'red onion',
      'oignon',
      'pyaz',
      'cebolla',
      'yangcong',
      'sibuyas',
      'alubosa',
      'basal',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    aisle: 'produce',
    portion: { qty: 0.1, unit: '' },
    shoppingName: 'Onions',
    illustrationId: 'onion',
    color: '#DFA150',
    servingColor: '#EBD3A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Soften a spoonful in oil for 15 minutes and blend into any savory purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cook minced onion slowly until sweet and mash it with lentils.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Start sauces with finely chopped onion, cooked until it melts away.',
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Chop the soft center of a roasted onion into small pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Leave small, tender pieces visible in family dishes so they become familiar.',
        },
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Offer short, jammy strips of slow-cooked onion.',
        },
      ],
    },
    chokingNote:
      'Long cooked strands slide down unchewed, and pearl onions are too round. Chop small, and remove the papery and leathery outer layers.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'leek',
    name: 'Leek',
    aliases: ['leeks', 'poireau', 'blanc de poireau', 'puerro', 'poro'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Leeks',
    illustrationId: 'leek',
    color: '#8FC757',
    servingColor: '#CFE0A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wash well, steam the white part for 15 minutes, blend with cooked potato and sieve out the threads.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'From 6 months, cook the white part until silky, mince it and roll with potato into soft logs.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop finely, sweat under a lid until silky and stir into a mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Fold melted, minced leek into soft potato cakes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook down for 20 minutes into a fondue de poireaux to go with fish.',
          foodIds: ['cod'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Quarter lengthwise, cut into small squares and steam until limp.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Serve a thick leek and potato soup with soft pieces left in.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Bake chopped leek into a firm, crustless quiche and cut it into fingers.',
          foodIds: ['egg', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'Rounds separate into rings, and long pieces into slippery ribbons. Split lengthwise, chop short and leave out the tough green tops.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'garlic',
    name: 'Garlic',
    aliases: [
      'garlic powder',
      'roasted garlic',
      'ail',
      'lahsun',
      'ajo',
      'dasuan',
      'bawang',
      'kitunguu saumu',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    illustrationId: 'garlic',
    color: '#EFDCD0',
    servingColor: '#F0E0B4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Simmer a sliver with the vegetables and blend it all together.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Roast a head for 40 minutes and squeeze one sweet clove into a mash.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Crush and cook gently in oil before adding greens or beans.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Dust soft potato cubes with a little garlic powder before baking.',
          foodIds: ['potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Use it as you normally would in cooked family meals.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread roasted garlic and oil thinly on toast for a soft garlic bread.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'A whole clove is the size and shape of a nut. Crush or mince it, and fish whole ones out of stews.',
    generalNote:
      'Raw garlic is harsh on a baby’s mouth and skin. Check that powder is pure garlic and not garlic salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'shallot',
    name: 'Shallot',
    aliases: ['shallots', 'eschalot', 'échalote', 'chalota', 'bawang merah'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Shallots',
    illustrationId: 'shallot',
    color: '#C8697A',
    servingColor: '#DDB8B4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Steam half a shallot with green beans and blend for a gentle, savory note.',
          foodIds: ['green-beans'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced_spoonful',
          text: 'Soften in oil for 5 minutes without browning, then add to crushed peas.',
          foodIds: ['peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Mince it and let it melt in the pan before making risotto.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Cook until translucent and toss with warm potatoes or lentils.',
          foodIds: ['potato', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Roast in the skin, squeeze out the soft middle and mash it onto toast.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Whole braised shallots are slippery ovals whose centers pop out. Mince or mash them, and skip the crisp fried kind.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
