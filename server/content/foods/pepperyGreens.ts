import type { SparseFoodInput } from '../../src/content/schemas.js';

export const pepperyGreens: SparseFoodInput[] = [
  {
    id: 'collard-greens',
    name: 'Collard greens',
    aliases: ['collards', 'sukuma wiki', 'couve', 'gomen', 'haak', 'berza', 'chou cavalier'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['kale'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'collard_greens',
    color: '#3C8556',
    servingColor: '#45733F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Strip out the ribs, simmer the leaves for 25 minutes, and blend with baked sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Let polenta set with minced, long-cooked collards in it, and slice it into soft fingers.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince slow-cooked collards and swirl them into soft grits.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Hold finely chopped, cooked leaves together with mashed white beans in a tender cake.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew them with tomato and onion, sukuma style, and chop until no ribbon is left.',
          foodIds: ['tomato', 'onion'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Put small, moist pinches of minced, long-simmered greens on the tray.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise with smoked paprika for a Sunday-dinner taste, and cut them up small.',
          foodIds: ['paprika'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Roll the leaves, shave them hair-thin, cut the threads short, and sauté until soft.',
        },
      ],
    },
    chokingNote:
      'These leaves are leathery and need far longer than spinach. They are done when a piece tears with no tug.',
    generalNote:
      'Collards cooked with ham hock or smoked turkey are salty, and so is their pot liquor. Simmer your baby’s share in plain water.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mustard-greens',
    name: 'Mustard greens',
    aliases: [
      'sarson',
      'mustard leaves',
      'gai choy',
      'jie cai',
      'mustasa',
      'cải xanh',
      'feuilles de moutarde',
    ],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'The leaves are as pungent as the seeds of the same plant, so we suggest starting both at about 9 months. Spinach is the milder green for a first saag.',
    allergenIds: [],
    sourceFoodIds: ['mustard'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'mustard_greens',
    color: '#72B843',
    servingColor: '#5F8C3A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer gai choy with sweet potato until mellow, then mince the leaves into it.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Stir cooked, minced leaves into thick polenta and shape a soft round once it cools.',
          foodIds: ['polenta'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop well-stewed greens and finish them with a little ginger cooked in oil.',
          foodIds: ['ginger'],
        },
      ],
    },
    chokingNote:
      'The thick stalks are stringy and the ruffled edges bunch together. Cook until dull green and limp, then chop in both directions.',
    generalNote:
      'They come from the same plant as mustard seed, so leave them out for a child with a mustard allergy. Pickled mustard greens are very salty.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'watercress',
    name: 'Watercress',
    aliases: ['cresson', 'berro', 'agrião', 'sai yeung choy'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'watercress',
    color: '#3F9C4A',
    servingColor: '#4C8C44',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Drop a handful into a pan of leek and potato for the last 5 minutes, then blend.',
          foodIds: ['leek', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Whisk wilted, minced leaves into an egg, cook it flat until set, and slice it two fingers wide.',
          foodIds: ['egg'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cooking takes away the bite, so wilt it well and mince it into crushed peas.',
          foodIds: ['peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Take soft sprigs from a slow-cooked, unsalted soup and chop them finely into rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Speckle a soft salmon and potato cake with the cooked, minced leaves.',
          foodIds: ['salmon', 'potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Blend wilted sprigs with olive oil into a green sauce for vegetables.',
          foodIds: ['olive-oil'],
        },
      ],
    },
    chokingNote:
      'Cooked sprigs knot together like thread. Pinch off the thicker stalks and cut the rest very short.',
    generalNote:
      'Buy farmed watercress and wash it. Never use any picked from a stream, which can carry liver fluke.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'arugula',
    name: 'Arugula',
    aliases: ['rocket', 'roquette', 'rucola', 'rúcula', 'jarjeer'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'arugula',
    color: '#4E9F42',
    servingColor: '#528A3E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wilt a few leaves over steaming zucchini and blend the two until smooth.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat mashed potato and a few wilted, minced leaves into a cake as wide as your baby’s hand.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Sauté for a minute to calm its sharpness, then mince into mashed cannellini beans.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Melt finely chopped leaves into a pan of soft risotto.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake minced arugula into a frittata and cut that into little cubes.',
          foodIds: ['egg'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop washed raw leaves to confetti and toss them through warm crushed potato.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The thin raw leaves plaster themselves to the tongue and set off gagging. Chop them finely until your child chews salad well.',
    generalNote:
      'Arugula is among the vegetables highest in nitrates. Use a few leaves at a time, and serve them on the day that they are cooked.',
    reviewerRole: 'dietitian',
  },
];
