import type { SparseFoodInput } from '../../src/content/schemas.js';

export const milks: SparseFoodInput[] = [
  {
    id: 'whole-milk',
    name: 'Milk in cooking',
    aliases: [
      'whole milk in cooking',
      'full-fat milk in cooking',
      'lait entier en cuisine',
      'dairy',
      'milk',
      'whole milk',
      'cow’s milk',
      'lait',
      'doodh',
      'leche',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 30, unit: 'ml' },
    shoppingName: 'Whole milk',
    illustrationId: 'milk_carton',
    color: '#58AEEA',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Once dairy has been tried, loosen a vegetable purée with a splash of whole milk.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Simmer porridge in it, or beat a few spoonfuls into mashed potato.',
          foodIds: ['oats', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Use it in a batter for thin, soft pancakes and cut them into ribbons.',
          foodIds: ['egg', 'wheat-flour', 'pancake'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Poach chopped cauliflower in a little, then crush the two together.',
          foodIds: ['cauliflower'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake into a fully set savory flan and cut small, wobbly cubes.',
          foodIds: ['egg'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook into soups or a soft, fruit-sweetened rice pudding.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Lift off the skin that forms on heated milk, as it can cling in the mouth. Whisk lumps out of sauces.',
    generalNote:
      'Pasteurized whole milk is fine in food from 6 months. As a drink it waits until 12 months, because it can’t replace breast milk or formula.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'milk-drink',
    name: 'Cow’s milk as a drink',
    aliases: [
      'milk to drink',
      'cup of milk',
      'whole milk to drink',
      'lait de vache à boire',
      'milk',
      'whole milk',
      'cow’s milk',
      'lait',
      'doodh',
      'leche',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Before the first birthday, cow’s milk has too little iron, is hard on the kidneys and can irritate the gut. The same goes for goat and sheep milk. Yogurt, cheese and milk in cooking are fine from 6 months.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    shoppingName: 'Milk to drink',
    illustrationId: 'milk_glass',
    color: '#F5F3FA',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Offer pasteurized milk in an open or straw cup, about 2 cups over the day. Choose whole milk until age 2.',
        },
      ],
    },
    chokingNote:
      'From 12 months, serve it sitting upright, never from a propped bottle or lying in bed, and don’t thicken a bottle with cereal.',
    generalNote:
      'From 24 months, US advice changes to 1% or skim milk, about 2–2½ cups a day. More than about 3 cups a day can crowd out iron-rich food. Breastfeeding can carry on alongside for as long as you both like.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'kefir',
    name: 'Kefir',
    aliases: ['dairy kefir', 'cultured milk', 'kéfir de lait', 'lait fermenté'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 30, unit: 'ml' },
    shoppingName: 'Plain kefir',
    illustrationId: 'milk_bottle',
    color: '#62C4A8',
    servingColor: '#FAF7EE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Stir a spoonful of plain, whole-milk kefir into cereal or fruit purée.',
          foodIds: ['infant-oat-cereal'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with banana, which balances its sour, faintly fizzy taste.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Use it in batter for especially tender pancake strips.',
          foodIds: ['egg', 'wheat-flour', 'pancake'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Pour over fine oats and leave in the fridge until soft.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Now it can be a drink: a small cup, counted as part of the day’s milk.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Mix with dill as a pourable dressing for cooked vegetables.',
          foodIds: ['dill'],
        },
      ],
    },
    chokingNote:
      'It runs off a spoon quickly and can make a young baby splutter, so thicken it with food.',
    generalNote:
      'Buy it pasteurized and unsweetened. Before 12 months use it in food only, so it doesn’t displace breast milk or formula.',
    reviewerRole: 'dietitian',
  },
];
