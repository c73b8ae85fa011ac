import type { SparseFoodInput } from '../../src/content/schemas.js';

export const floretsAndMushrooms: SparseFoodInput[] = [
  {
    id: 'broccoli',
    name: 'Broccoli',
    aliases: [
      'brocoli',
      'broccolini',
      'tenderstem',
      'calabrese',
      'brécol',
      'xilanhua',
      'hari gobhi',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'broccoli',
    color: '#3BAA62',
    servingColor: '#6FAE55',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the florets for 10 minutes and blend with water until no buds can be felt.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'From 6 months, steam a large floret until soft. Its peeled stalk is the handle.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the tender tops with olive oil, leaving the little buds for texture.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'halved_floret',
          text: 'Halve big florets down the stem and steam until the stem squashes too.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked tops finely and fold into a soft grain or mash.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Pinch well-steamed broccoli into tiny trees for picking up one by one.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Roast oiled florets with garlic for 20 minutes, covered at first so they soften.',
          foodIds: ['garlic'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook until collapsing and chop into a green sauce for family dinners.',
        },
      ],
    },
    chokingNote:
      'Raw broccoli is too hard, and a round stem can act as a plug. Peel stems, split them lengthwise and cook until soft.',
    generalNote:
      'Loose buds on the tongue may cause a little gagging at first. Its vitamin C helps the body take up iron from beans and lentils.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cauliflower',
    name: 'Cauliflower',
    aliases: ['romanesco', 'chou-fleur', 'gobi', 'phool gobhi', 'coliflor', 'huacai', 'arnabeet'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'cauliflower',
    color: '#FBF1D8',
    servingColor: '#F6F0DA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 12 minutes and blend. It turns creamy with only a splash of water.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'From 6 months, offer a fist-size floret, steamed until the stem is soft.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with a fork and season with a pinch of cumin or turmeric.',
          foodIds: ['cumin', 'turmeric'],
        },
        {
          texture: 'finger',
          cut: 'halved_floret',
          text: 'Halve large florets and roast under foil until they give way easily.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop into a mild cheese sauce or a soft potato curry.',
          foodIds: ['cheddar', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Crumble well-cooked florets into fingertip-size pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'halved_floret',
          text: 'Slice florets flat and roast until golden and tender, with a dip on the side.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Simmer riced cauliflower in sauce until it loses its bite.',
        },
      ],
    },
    chokingNote:
      'Small, firm florets are shaped like a stopper. Split them through the stem and cook until soft, rather than serving them raw.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'artichoke',
    name: 'Artichoke',
    aliases: [
      'artichoke heart',
      'artichoke bottom',
      'globe artichoke',
      'artichaut',
      'alcachofa',
      'kharshouf',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'frozen',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Artichoke bottoms',
    illustrationId: 'artichoke',
    color: '#7FAE55',
    servingColor: '#C2C588',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil frozen artichoke bottoms for 15 minutes and blend with potato and oil.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cut a wide strip from a very tender bottom, scraped clean of its fuzz.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the cooked heart with white beans and a little lemon.',
          foodIds: ['white-beans', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend to a soft pâté and spread it thinly on toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop only the softest inner part and stir it into small pasta.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice a well-cooked bottom into small, fudgy pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Rinse canned hearts, pull off any papery layers and slice thinly.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Braise chopped hearts with carrot and thyme until spoon-tender.',
          foodIds: ['carrot', 'thyme'],
        },
      ],
    },
    chokingNote:
      'The hairy choke, thorny tips and outer leaves can’t be chewed. Serve only the heart and bottom.',
    generalNote:
      'Its fiber can be gassy, so begin with a spoonful. Marinated artichokes are high in salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mushroom',
    name: 'Mushroom',
    aliases: [
      'mushrooms',
      'cremini',
      'portobello',
      'champignon de Paris',
      'button mushroom',
      'champiñones',
      'hongos',
      'mogu',
      'khumb',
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
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Mushrooms',
    illustrationId: 'mushroom',
    color: '#C7966B',
    servingColor: '#B99B7C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Sauté for 10 minutes, then blend with potato and water until smooth.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook through and mince to specks, then stir into thick polenta and cut fingers when it sets.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince to crumbs, cook until the pan is dry and stir into polenta.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work cooked, minced mushroom into soft bean or beef patties.',
          foodIds: ['white-beans', 'beef'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer finely chopped caps in a sauce for savory depth without salt.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook thin slices until tender and chop them into small bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Halve the caps, slice thinly and sauté until completely soft.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop small for a creamy stroganoff or risotto.',
          foodIds: ['beef', 'creme-fraiche', 'rice'],
        },
      ],
    },
    chokingNote:
      'Cooked mushrooms are rubbery and slick, and whole buttons or stems can plug the airway. Slice thinly or mince, and discard any tough stems.',
    generalNote:
      'Use cultivated mushrooms and always cook them through. Wild-picked ones are not for young children.',
    reviewerRole: 'dietitian',
  },
];
