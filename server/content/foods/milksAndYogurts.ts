import type { FoodInput } from '../../src/content/schemas.js';

export const milksAndYogurts: FoodInput[] = [
  {
    id: 'yogurt',
    name: 'Yogurt',
    aliases: [
      'plain yogurt',
      'whole-milk yogurt',
      'natural yoghurt',
      'yoghurt',
      'yaourt',
      'yogourt',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'yogurt_cup',
    color: '#6EC1EE',
    servingColor: '#FBF7EC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Start with about ¼ teaspoon of plain, whole-milk yogurt and build up over several days.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Load a spoon and rest it on the bowl for your baby to pick up.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Swirl in crushed ripe fruit to add a few soft lumps.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Go savory, with finely grated cucumber and a little mint.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread over strips of toast or pancake for a hand-held version.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Hand over a small bowl and a short spoon. The mess is part of learning.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Top with finely diced soft fruit for dessert or the afternoon goûter.',
        },
      ],
    },
    chokingNote:
      'Smooth yogurt is low risk. Toppings are what to watch: no granola, whole berries or nut pieces.',
    generalNote:
      'Choose pasteurized, plain and full fat. Flavored cups usually have added sugar, and honey ones must wait until 12 months. Goat and sheep yogurts count as milk too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'whole-milk',
    name: 'Milk in cooking',
    aliases: ['whole milk in cooking', 'full-fat milk in cooking', 'lait entier en cuisine'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'milk_carton',
    color: '#58AEEA',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once dairy has been tried, loosen a vegetable purée with a splash of whole milk.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer porridge in it, or beat a few spoonfuls into mashed potato.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Use it in a batter for thin, soft pancakes and cut them into ribbons.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make an unsalted white sauce to coat chopped vegetables or fish.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake into a fully set savory flan and cut small, wobbly cubes.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook into soups, gratins and fruit-sweetened semolina pudding.',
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
      'cup of milk',
      'whole milk to drink',
      'goat milk to drink',
      'growing-up milk',
      'lait de vache à boire',
      'lait de croissance',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Before the first birthday, cow’s milk has too little iron, is hard on the kidneys and can irritate the gut. The same goes for goat and sheep milk. Yogurt, cheese and milk in cooking are fine from 6 months.',
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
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
          text: 'Offer pasteurized whole milk in an open or straw cup, about 2 cups over the day.',
        },
      ],
    },
    chokingNote:
      'Serve it sitting upright, never from a propped bottle or lying in bed, and don’t thicken a bottle with cereal.',
    generalNote:
      'More than about 3 cups a day can crowd out iron-rich food. Breastfeeding can carry on alongside for as long as you both like.',
    reviewerRole: 'pediatrician',
  },
];
