import type { SparseFoodInput } from '../../src/content/schemas.js';

export const nightshades: SparseFoodInput[] = [
  {
    id: 'tomato',
    name: 'Tomato',
    aliases: [
      'tomatoes',
      'beefsteak tomato',
      'Roma tomato',
      'tomate',
      'tamatar',
      'jitomate',
      'fanqie',
      'xihongshi',
      'kamatis',
      'banadora',
      'nyanya',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Tomatoes',
    illustrationId: 'tomato',
    color: '#EE3345',
    servingColor: '#EE5A45',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, seed and simmer for 10 minutes, then blend with a mild vegetable.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Offer a skinned quarter of a big, very ripe tomato to suck and squish.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Rub a cut half on a grater and stir the pulp into mashed beans.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smear ripe pulp and a little oil over toast, Catalan style.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop peeled tomato finely and warm it with basil for a quick sauce.',
          foodIds: ['basil'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut skinless flesh into small pieces and drain them for a better grip.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'slim_wedge',
          text: 'Slice a large tomato into thin wedges, cutting out the hard core.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice into couscous, which soaks up the juice.',
          foodIds: ['couscous'],
        },
      ],
    },
    chokingNote:
      'Loose skin can stick at the back of the mouth, so peel it for babies. Small tomatoes must always be quartered lengthwise.',
    generalNote:
      'A flat red patch where the juice touched is usually irritation and soon fades. Hives, swelling or vomiting need medical advice.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cherry-tomato',
    name: 'Cherry tomato',
    aliases: [
      'cherry tomatoes',
      'grape tomatoes',
      'baby plum tomatoes',
      'tomate cerise',
      'tomate cherry',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['tomato'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner', 'snack'],
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Cherry tomatoes',
    illustrationId: 'cherry_tomato',
    color: '#F43F3B',
    servingColor: '#EF5340',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Roast for 20 minutes until they burst, then blend and sieve out the skins.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook until collapsed, pinch off the skins and crush into polenta.',
          foodIds: ['polenta'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and stir through mashed avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter ripe ones lengthwise, and cut again if the skin is thick.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Cut into four from top to bottom, including at picnics and in the garden.',
        },
        {
          texture: 'mixed',
          cut: 'quartered',
          text: 'Quarter before they go in the pan, since cooked ones can stay whole.',
        },
      ],
    },
    chokingNote:
      'Smooth, round and airway-size, whole or halved cherry tomatoes are a serious hazard. Quarter them lengthwise until at least age 4.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'canned-tomato',
    name: 'Canned tomatoes',
    aliases: [
      'tinned tomatoes',
      'crushed tomatoes',
      'passata',
      'tomato purée',
      'coulis de tomate',
      'tomates concassées',
      'chopped tomatoes in juice',
      'tomate triturado',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['tomato'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'canned_tomato',
    color: '#E5384F',
    servingColor: '#D9452F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer passata for 15 minutes and blend a spoonful with meat or lentils.',
          foodIds: ['beef', 'red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook crushed tomatoes with grated carrot to soften their sharpness.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'coated_pasta',
          text: 'Reduce to a thick sauce and coat large, soft pasta spirals with it.',
          foodIds: ['pasta'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Break chopped tomatoes down in a stew until no big pieces remain.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Make one salt-free sauce for everyone and freeze the extra in cubes.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread thinly on strips of toasted pita, with a pinch of oregano.',
          foodIds: ['pita', 'oregano'],
        },
      ],
    },
    chokingNote:
      'Whole peeled tomatoes hide firm stem ends and scraps of skin, and diced ones keep their shape. Crush them well.',
    generalNote:
      'Look for no salt added, and skip dented, bulging or home-canned ones. Ready-made pasta sauces often have salt, sugar or cheese.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bell-pepper',
    name: 'Bell pepper',
    aliases: [
      'sweet pepper',
      'red pepper',
      'capsicum',
      'poivron',
      'shimla mirch',
      'pimiento',
      'chile morrón',
      'tianjiao',
      'tatashe',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Bell peppers',
    illustrationId: 'bell_pepper',
    color: '#3F9C57',
    servingColor: '#EE5B3E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Roast a red pepper for 30 minutes, peel, seed and blend with sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Offer a wide, floppy piece of roasted pepper with the skin pulled off.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Chop peeled, roasted flesh to a pulp and mash it with chickpeas.',
          foodIds: ['chickpeas'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Pare with a vegetable peeler, then steam strips for 12 minutes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew finely chopped pepper with tomato for a mild piperade.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut soft, skinless pepper into little squares. Any color will do.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Sauté thin strips until limp for your toddler’s share of fajitas.',
          foodIds: ['flour-tortilla'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Chop up a baked stuffed pepper, lifting away the loosened skin.',
        },
      ],
    },
    chokingNote:
      'Raw pepper breaks into hard pieces, and cooked skin peels off like film. Cook it soft and remove the skin and seeds.',
    generalNote: 'Red and yellow ones are sweeter than green, and all are rich in vitamin C.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'eggplant',
    name: 'Eggplant',
    aliases: [
      'aubergine',
      'brinjal',
      'baingan',
      'berenjena',
      'qiezi',
      'talong',
      'melongene',
      'batinjan',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Eggplants',
    illustrationId: 'eggplant',
    color: '#6B35D1',
    servingColor: '#CDB888',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Prick and bake whole for 45 minutes, then scoop out and blend with oil.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel, oil and roast thick batons until they are custardy inside.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Chop roasted flesh across its strands and mash with a little lemon.',
          foodIds: ['lemon'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam skinless spears for 15 minutes and brush them with cumin oil.',
          foodIds: ['cumin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer in tomato until it melts, then chop into a sauce.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook small, peeled cubes until no white, spongy center is left.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake slices until very soft and cut into strips, trimming chewy skin.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cut up a portion of mild moussaka or eggplant curry.',
          foodIds: ['lamb', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'Undercooked eggplant is spongy and its skin stays tough. Peel it for babies and cook until it collapses.',
    generalNote:
      'There is no egg in eggplant. It can leave brief, flat redness on the skin it touches.',
    reviewerRole: 'dietitian',
  },
];
