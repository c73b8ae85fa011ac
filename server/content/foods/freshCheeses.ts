import type { SparseFoodInput } from '../../src/content/schemas.js';

export const freshCheeses: SparseFoodInput[] = [
  {
    id: 'cottage-cheese',
    name: 'Cottage cheese',
    aliases: ['small-curd cottage cheese', 'fromage cottage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['breakfast', 'lunch', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'curd_bowl',
    color: '#FFF9EA',
    servingColor: '#FBF8EE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a teaspoon of a low-sodium one with peach until the curds are gone.',
          foodIds: ['peach'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Blend a spoonful smooth with banana and ground oats, then bake as tender fingers.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush small curds into avocado for a softly bumpy texture.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend into oat pancake batter and cook until set.',
          foodIds: ['oats', 'pancake', 'egg', 'wheat-flour'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a spoonful as it comes, with minced tomato or melon.',
          foodIds: ['tomato', 'cantaloupe'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Drain a few soft curds and press them flat for picking up.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Offer a small bowl with diced ripe fruit. The curds cling well to a spoon.',
        },
      ],
    },
    chokingNote:
      'Choose small, soft curds and mash any large ones. Squeaky cheese curds are a different, rubbery food and a choking hazard.',
    generalNote:
      'Surprisingly salty, so compare tubs and keep portions small before 12 months. Look for pasteurized, whole-milk versions.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cream-cheese',
    name: 'Cream cheese',
    aliases: ['soft cheese spread', 'fromage à tartiner', 'fromage à la crème', 'queso crema'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'lunch', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'dairy_tub',
    color: '#8FA9C9',
    servingColor: '#FCF8EC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Melt half a teaspoon into warm zucchini purée to make it velvety.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'With dairy and wheat both familiar, soften it and spread a sheer layer on light toast.',
          foodIds: ['bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Mash a teaspoon into crushed peas to hold them together.',
          foodIds: ['peas'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Beat with crushed raspberries and skim over pancake strips.',
          foodIds: ['raspberry', 'pancake'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Melt into chopped vegetables with some of their cooking water for a one-minute sauce.',
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Use a scrape to stick minced soft vegetables to toast squares.',
          foodIds: ['bread'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Make thin, open toast sandwiches. Bagels are still too dense and chewy.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stir a spoonful into chopped spinach for a creamy side.',
          foodIds: ['spinach'],
        },
      ],
    },
    chokingNote:
      'A cold lump sticks to the palate. Spread it thinly or melt it in, and mash foil-wrapped cubes rather than serving them whole.',
    generalNote:
      'Choose plain, pasteurized and full fat. It has less calcium and protein than most cheeses, and flavored tubs may hide honey, nuts or fish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ricotta',
    name: 'Ricotta',
    aliases: ['ricotta cheese', 'brousse', 'cheese', 'fromage', 'requesón'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'lunch', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'ricotta',
    color: '#FFFAEE',
    servingColor: '#FCF9EF',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whip with a little water or pear purée to smooth out the graininess.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'coated_wedge',
          text: 'Spread lightly along a soft wedge of cooked pear or sweet potato.',
          foodIds: ['pear', 'sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Fold into mashed squash with a hint of nutmeg.',
          foodIds: ['butternut-squash', 'nutmeg'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Cook soft ricotta and lemon pancakes, small enough to hold.',
          foodIds: ['lemon', 'pancake'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Dot through tiny pasta with minced spinach.',
          foodIds: ['pasta', 'spinach'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Bake until just set, cool, and crumble into tender little bits.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stir a spoonful into tomato sauce to make the family’s dinner milder.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Top toast with a thin layer and some crushed fig or strawberry.',
          foodIds: ['bread', 'fig', 'strawberry'],
        },
      ],
    },
    chokingNote:
      'Fresh ricotta is soft and low risk, though it needs moistening if it has dried out. Ricotta salata is hard and salty.',
    generalNote:
      'One of the lowest-salt cheeses, which makes it a good first one. Check that it is pasteurized.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'goat-cheese',
    name: 'Fresh goat cheese',
    aliases: [
      'goat’s cheese',
      'chèvre frais',
      'fromage de chèvre frais',
      'goat cheese',
      'queso de cabra fresco',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner', 'snack'],
    isTopping: true,
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 10, unit: 'g' },
    shoppingName: 'Pasteurized fresh goat cheese',
    illustrationId: 'cheese_log',
    color: '#FFF9EC',
    servingColor: '#FCFAF3',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend half a teaspoon of pasteurized, rindless cheese into beet purée.',
          foodIds: ['beet'],
        },
        {
          texture: 'finger',
          cut: 'coated_wedge',
          text: 'Loosen a little with water and smear it thinly on a wedge of soft-baked pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Crush a little into warm sweet potato for a gentle tang.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Soften with a drop of water and spread thinly on toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Let a spoonful melt through chopped zucchini and pasta.',
          foodIds: ['zucchini', 'pasta'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Crumble it while cold, then offer a few tiny, soft bits to pinch.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Serve on a thin tartine with ripe pear, as a first cheese course.',
          foodIds: ['bread', 'pear'],
        },
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Crumble finely over warm lentils and let it soften.',
          foodIds: ['red-lentils'],
        },
      ],
    },
    chokingNote: 'It is tacky and clings in a lump, so crumble it finely or spread it thin.',
    generalNote:
      'Use only fresh, pasteurized goat cheese with no rind. Ripened logs with a white rind can carry Listeria unless cooked until steaming. It is not an option for a cow’s milk allergy. Some contain honey or animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'paneer',
    name: 'Paneer',
    aliases: ['panir', 'chenna', 'fromage indien', 'cheese', 'fromage', 'chhena'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'dairy_eggs',
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'paneer',
    color: '#FFF6DF',
    servingColor: '#FAF3DE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for 5 minutes and blend with spinach or peas until smooth.',
          foodIds: ['spinach', 'peas'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Grate finely, knead with sweet potato and shape soft logs. Plain sticks are too springy for now.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Rub to fine crumbs between your fingers and mash into a soft dal.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate, mix with potato and pat into tender tikkis.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Scramble the crumbs with tomato and turmeric for a mild bhurji.',
          foodIds: ['tomato', 'turmeric'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Soak in hot water to soften, then grate into short shreds.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cut short, narrow strips and warm them gently, without browning.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop the cubes in a family curry down to small crumbs.',
        },
      ],
    },
    chokingNote:
      'Paneer doesn’t melt, so the usual cubes stay firm and springy, more so when fried. Crumble it, grate it or cut thin strips.',
    generalNote:
      'Usually made without salt or rennet. Buy it pasteurized, or make your own from pasteurized whole milk.',
    reviewerRole: 'dietitian',
  },
];
