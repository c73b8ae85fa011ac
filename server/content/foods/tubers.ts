import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tubers: SparseFoodInput[] = [
  {
    id: 'potato',
    name: 'Potato',
    aliases: [
      'potatoes',
      'pomme de terre',
      'jacket potato',
      'plain mashed potato',
      'aloo',
      'papa',
      'patata',
      'tudou',
      'kentang',
      'Irish potato',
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
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Potatoes',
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
          foodIds: ['olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Pat cooled mash into soft logs and warm them through in the oven.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with cooked leek or peas, keeping it moist and a little lumpy.',
          foodIds: ['leek', 'peas'],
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
          foodIds: ['gruyere', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'Dry potato clumps in the mouth, and whole baby potatoes are too round. Potato chips are sharp and wait until at least age 4.',
    generalNote:
      'Cut away sprouts, and discard potatoes that have turned green. Family and store-bought mash usually contains milk or butter, so log that too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sweet-potato',
    name: 'Sweet potato',
    aliases: [
      'sweet potatoes',
      'garnet yam',
      'patate douce',
      'kumara',
      'camote',
      'boniato',
      'batata doce',
      'shakarkandi',
      'hongshu',
      'kamote',
      'khoai lang',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Sweet potatoes',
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
          foodIds: ['paprika'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush together with mashed black beans and a splash of water.',
          foodIds: ['black-beans'],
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
    id: 'taro',
    name: 'Taro',
    aliases: ['dasheen', 'eddo', 'cocoyam', 'poi', 'arbi', 'yutou', 'gabi', 'khoai mon', 'kolkas'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'taro',
    color: '#94664A',
    servingColor: '#DCCFDC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, boil for 30 minutes and blend with lots of water, as for a thin poi.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Boil right through, mash with coconut milk until moist and shape into soft fingers.',
          foodIds: ['coconut-milk'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash hot taro with coconut milk until loose and no longer gummy.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam thick sticks until they crumble, and moisten them with oil.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush into a brothy soup so that each spoonful is wet.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Offer a few small, thoroughly boiled cubes, with sips of water.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape moist mash into thin cakes and warm them in a pan.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small pieces in a mild curry until their edges dissolve.',
        },
      ],
    },
    chokingNote:
      'Taro is dry and pasty once cooked, and small whole ones are slippery. Cut it up and add plenty of liquid.',
    generalNote:
      'Raw or undercooked taro has crystals that burn the mouth and throat. Cook it right through, and wear gloves to peel it.',
    reviewerRole: 'dietitian',
  },
];
