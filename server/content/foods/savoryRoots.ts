import type { SparseFoodInput } from '../../src/content/schemas.js';

export const savoryRoots: SparseFoodInput[] = [
  {
    id: 'celeriac',
    name: 'Celeriac',
    aliases: ['celery root', 'céleri-rave', 'apionabo'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'celeriac',
    color: '#E3CD9C',
    servingColor: '#EFE6C8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pare thickly, boil cubes for 20 minutes and blend with a little pear.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut chunky sticks from the center and steam until soft, about 18 minutes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash half and half with potato for a mild celery flavor.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise batons in a covered dish with oil and water until they bend.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked celeriac into soft lentils with thyme.',
          foodIds: ['red-lentils', 'thyme'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Boil small cubes with a squeeze of lemon to keep them pale and tender.',
          foodIds: ['lemon'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'slim_wedge',
          text: 'Bake it whole until a knife slides in, then peel and cut slim wedges.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Blanch grated celeriac until limp and dress it for a soft rémoulade.',
          foodIds: ['mayonnaise'],
        },
      ],
    },
    chokingNote:
      'Raw celeriac, including the deli salad, is tough and wiry. Trim off all the knobbly skin and any spongy center, then cook it soft.',
    generalNote:
      'It is a form of celery, which European labels list as an allergen. Reactions in babies are uncommon.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'turnip',
    name: 'Turnip',
    aliases: ['turnips', 'white turnip', 'navet', 'shalgam', 'nabo'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Turnips',
    illustrationId: 'turnip',
    color: '#FBF3E4',
    servingColor: '#F4EEDC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Choose small, young turnips. Peel, steam for 15 minutes and blend with carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Simmer big, peeled wedges until translucent and easy to crush.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Drain very well, as turnip is watery, and mash with a starchy potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Braise wedges in oil and a splash of water to mellow the peppery taste.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Lift one from an unsalted stew and chop it finely with some broth.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam little cubes for 10 minutes and blot them dry.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter baby turnips lengthwise and roast, covered, until melting.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cook in small pieces with the other vegetables for couscous.',
          foodIds: ['couscous'],
        },
      ],
    },
    chokingNote:
      'A fibrous layer lies just under the skin, so peel deeply. Baby turnips are too round to serve whole.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'rutabaga',
    name: 'Rutabaga',
    aliases: ['swede', 'neeps', 'yellow turnip', 'chou-navet', 'colinabo'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'turnip',
    color: '#F3D183',
    servingColor: '#F2C46B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cut off the waxed skin, boil for 30 minutes and blend with sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Boil thick fingers until deep gold and soft. They take longer than carrots.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush well with carrot and oil, hunting down any firm lumps.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam sticks until tender, then warm them in the oven with rosemary.',
          foodIds: ['rosemary'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fold rough mash through saucy ground meat or lentils.',
          foodIds: ['beef', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut pea-size cubes and simmer for 20 minutes before the squash test.',
        },
      ],
      4: [
        { texture: 'finger', cut: 'spear', text: 'Parboil and bake as soft, golden oven fries.' },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Use it as a sweeter topping on the family’s shepherd’s pie.',
          foodIds: ['lamb', 'potato'],
        },
      ],
    },
    chokingNote:
      'One of the densest roots, it can seem done outside while still hard within. Squash a piece from the middle of the pot to be sure.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'radish',
    name: 'Radish',
    aliases: ['radishes', 'radis', 'rábano', 'fijl'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Radishes',
    illustrationId: 'radish',
    color: '#EE3A62',
    servingColor: '#F5CFD4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 15 minutes, which takes away the heat, and blend with potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Simmer until very soft, mash thoroughly with potato and roll into pale pink logs.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Roast red radishes under foil until soft, then mash them thoroughly.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate, steam until limp and press with mashed carrot into soft, flat cakes.',
          foodIds: ['carrot'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked radish finely into rice porridge.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice braised radish small. It turns juicy and mild, like turnip.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter lengthwise and cook in a covered pan until no crunch remains.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate finely, blanch until limp and stir into mashed avocado for a peppery taste.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'A raw radish is hard and round, a risky pair. Don’t serve it whole or in chunks, even for teething.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
