import type { SparseFoodInput } from '../../src/content/schemas.js';

export const beans: SparseFoodInput[] = [
  {
    id: 'black-beans',
    name: 'Black beans',
    aliases: [
      'turtle beans',
      'frijoles negros',
      'haricots noirs',
      'beans',
      'caraotas',
      'habichuelas negras',
      'feijão preto',
      'porotos negros',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Canned black beans',
    illustrationId: 'beans',
    color: '#5A5068',
    servingColor: '#54404A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend soft-cooked beans with warm water until the skins are just specks.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mash soft beans smooth with a splash of water, shape into fingers and bake until they just hold.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash in a pan with oil and cumin for salt-free refried beans.',
          foodIds: ['cumin'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Form crushed beans and ground oats into tender patties and bake.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with soft rice and finely chopped tomato.',
          foodIds: ['rice', 'tomato'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pinch each bean until it splits. They are easy to spot on a pale tray.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'filled_strip',
          text: 'Spread mashed beans inside a thin quesadilla and cut it into strips.',
          foodIds: ['cheddar', 'flour-tortilla'],
        },
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Press the beans with a fork before they go into a burrito bowl.',
        },
      ],
    },
    chokingNote:
      'Small, smooth beans can be swallowed or inhaled whole. Cook until creamy inside, then mash or flatten them.',
    generalNote:
      'Soak dried beans and boil them hard for 10 minutes before simmering. Rinsing canned ones washes away some of the salt. Dark flecks in the diaper are only the skins.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'kidney-beans',
    name: 'Kidney beans',
    aliases: [
      'red beans',
      'red kidney beans',
      'rajma',
      'haricots rouges',
      'beans',
      'frijoles rojos',
      'habichuelas rojas',
      'Jamaican red peas',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Canned kidney beans',
    illustrationId: 'kidney_beans',
    color: '#8F3843',
    servingColor: '#9A4440',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend rinsed, canned beans with tomato, then sieve out the thick skins.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Press canned beans through a sieve, mix with ground oats and bake as tender sticks.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Pop the floury insides from their skins and mash with oil.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind with cooked beet into soft, flat burgers.',
          foodIds: ['beet'],
        },
      ],
      3: [
        { texture: 'mixed', cut: 'mash', text: 'Crush into a gentle rajma made without chili.' },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Split each bean lengthwise and press the halves flat.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Take out a portion of chili before the heat goes in, and mash it roughly.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Serve squashed beans with a little lime as a quick snack.',
          foodIds: ['lime'],
        },
      ],
    },
    chokingNote:
      'Large and tough-skinned, a whole kidney bean can block the airway. Flatten or mash every one.',
    generalNote:
      'Undercooked kidney beans cause severe vomiting. Soak dried ones overnight, drain, boil hard for at least 10 minutes, then simmer until soft. A slow cooker alone isn’t hot enough. Canned ones are already cooked.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'white-beans',
    name: 'White beans',
    aliases: [
      'cannellini beans',
      'navy beans',
      'haricot beans',
      'haricots blancs',
      'beans',
      'great northern beans',
      'alubias',
      'frijoles blancos',
      'fasolia',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['lima-beans'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Canned white beans',
    illustrationId: 'beans',
    color: '#F7EBD2',
    servingColor: '#F0E4C8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend well-cooked beans with olive oil. They are the creamiest of all.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Beat to a paste with cooked squash and ground oats, then bake as soft, finger-length bars.',
          foodIds: ['butternut-squash', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork into cauliflower or squash, adding iron with hardly any change in taste.',
          foodIds: ['cauliflower', 'butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat mashed beans and minced rosemary into soft cakes.',
          foodIds: ['rosemary'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush into a thick minestrone with tiny pasta.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Slip the skins off large beans and squash them into flat pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer in plain tomato sauce and half-mash for homemade baked beans.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Warm in garlic oil and press each one flat before serving.',
          foodIds: ['garlic'],
        },
      ],
    },
    chokingNote:
      'Their loose skins and smooth shape let them slide down unchewed. Cook soft, and flatten even the small ones.',
    generalNote:
      'Dried beans need a soak, a hard 10-minute boil and a long simmer. Canned baked beans come with a good deal of sugar and salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mung-beans',
    name: 'Mung beans',
    aliases: [
      'moong dal',
      'split mung beans',
      'green gram',
      'haricots mungo',
      'moong',
      'mung dal',
      'pesara pappu',
      'lüdou',
      'monggo',
      'dau xanh',
      'ndengu',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Split mung beans (moong dal)',
    illustrationId: 'seed_bowl',
    color: '#6E9E45',
    servingColor: '#E6C85A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer split, hulled moong dal for 25 minutes and whisk until smooth.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cook moong dal down to a thick paste, let it set and cut soft bars two fingers wide.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook with rice into a loose homemade khichdi and mash the two together.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Blend soaked dal into a batter, cook it through as a soft pancake and slice.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Boil whole green mung beans until they burst, then crush with pumpkin.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam a moong dal batter into a spongy cake and cut it into tiny squares.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Share a mild mung stew, lightly mashed, with any whole spices removed.',
        },
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Add grated zucchini to a mung pancake and serve it in slim triangles.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'A few whole mung beans in every batch stay as hard as pebbles. Mash to find them, or use the split kind.',
    generalNote:
      'Among the easiest beans to digest. Raw mung bean sprouts are a different matter and are not for young children.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pinto-beans',
    name: 'Pinto beans',
    aliases: [
      'borlotti beans',
      'cranberry beans',
      'frijoles pintos',
      'haricots pinto',
      'beans',
      'feijão carioca',
      'chitra rajma',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Canned pinto beans',
    illustrationId: 'beans',
    color: '#C08A68',
    servingColor: '#B98468',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil soaked beans hard for 10 minutes, simmer until creamy and blend with some broth.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Blend well-cooked beans smooth, stir into thick polenta and slice it into fingers once set.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with avocado while warm. Their thin skins break down easily.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Spread a loose bean mash along a soft polenta finger.',
          foodIds: ['polenta'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Mash into stewed zucchini and tomato with a pinch of oregano.',
          foodIds: ['zucchini', 'tomato', 'oregano'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press plump beans flat under a glass and offer a few at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Top thin toast with mashed beans for a toddler’s mollete.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Serve brothy beans from the pot, crushed in the bowl with a fork.',
        },
      ],
    },
    chokingNote:
      'Cooked pintos swell to about the width of a child’s airway. Make sure each one is broken before it reaches the plate.',
    generalNote:
      'Boil dried beans hard for 10 minutes before simmering. Canned refried beans are often salty and made with lard.',
    reviewerRole: 'dietitian',
  },
];
