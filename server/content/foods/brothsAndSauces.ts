import type { SparseFoodInput } from '../../src/content/schemas.js';

export const brothsAndSauces: SparseFoodInput[] = [
  {
    id: 'pasta-sauce',
    name: 'Tomato pasta sauce',
    aliases: ['marinara', 'marinara sauce', 'spaghetti sauce', 'sugo al pomodoro', 'sauce tomate'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['canned-tomato', 'onion', 'garlic', 'olive-oil'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 2, unit: 'tbsp' },
    illustrationId: 'pasta_sauce',
    color: '#D8452F',
    servingColor: '#D9553A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a homemade or no-salt-added one smooth, and mellow it with cooked carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'coated_pasta',
          text: 'Toss big, very soft pasta spirals in just enough to color them.',
          foodIds: ['pasta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Swirl a spoonful through soft polenta.',
          foodIds: ['polenta'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'coated_pieces',
          text: 'Simmer finely chopped zucchini in it until tender.',
          foodIds: ['zucchini'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'dollop',
          text: 'Spoon some beside the meal as a dip, for a toddler who likes foods kept apart.',
        },
      ],
    },
    chokingNote:
      'Chunky jars can hold curls of tomato skin, olive pieces or a bay leaf. Look through it as you serve.',
    generalNote:
      'Ordinary jars have plenty of salt and often sugar. Creamy, cheese, pesto and puttanesca styles add milk, nuts or fish. Tomato can leave flat redness where it touches the skin.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'vegetable-broth',
    name: 'Vegetable broth (unsalted)',
    aliases: ['vegetable stock', 'veggie broth', 'caldo de verduras', 'bouillon de légumes'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['onion', 'carrot', 'celery'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'vegetable_broth',
    color: '#E2B04E',
    servingColor: '#E4BC6A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Add a splash to the blender to loosen a stiff vegetable purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Boil potato in it and crush the two together.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Use it as the cooking liquid for very soft quinoa.',
          foodIds: ['quinoa'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Pour a little, lukewarm, into an open cup to sip with dinner.',
        },
      ],
    },
    chokingNote:
      'Strain out peppercorns, herb stems and celery strings. Thin liquid runs back fast, so go slowly from a spoon.',
    generalNote:
      'Cubes, powders and even reduced-sodium cartons are too salty for babies, and may have wheat, soy or milk. It has almost no calories and never replaces a milk feed.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chicken-broth',
    name: 'Chicken broth (unsalted)',
    aliases: ['chicken stock', 'chicken bone broth', 'caldo de pollo', 'bouillon de volaille'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['chicken', 'onion', 'carrot', 'celery'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'chicken_broth',
    color: '#F0C95C',
    servingColor: '#EDCB76',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend cooked chicken with a few spoonfuls to take away its graininess.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Simmer rice in it until the grains burst, then mash.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Spoon it warm over short, fine shreds of chicken to keep them juicy.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'coated_pieces',
          text: 'Make a thick soup with small cubes of carrot cooked until they squish.',
          foodIds: ['carrot'],
        },
      ],
    },
    chokingNote:
      'Tiny bones and gristle sink to the bottom of the pot. Pass it through a fine sieve every time.',
    generalNote:
      'Take out your baby’s share before salt or a bouillon cube goes in. Chill it within 2 hours and use it the next day, or freeze it in small portions. It is a cooking liquid, never one for the bottle.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cornstarch',
    name: 'Cornstarch',
    aliases: ['corn starch', 'cornflour', 'maizena', 'fécule de maïs'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'cornstarch',
    color: '#FFFDF6',
    servingColor: '#F6F0E0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Mix a pinch with cold water and simmer it into a runny fruit purée until glossy.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Thicken the juices of a mashed stew so that they cling to the spoon.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Bind finely chopped vegetables in a light, unsalted sauce made with half a teaspoon.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Cook it with blended mango for a soft, spoonable pudding.',
          foodIds: ['mango'],
        },
      ],
    },
    chokingNote:
      'The dry powder puffs up and is easily inhaled. Keep puddings loose, because firmly set cubes slide down whole.',
    generalNote:
      'It adds texture and next to no nourishment. In Britain it is called cornflour, but Australian “wheaten cornflour” is made from wheat.',
    reviewerRole: 'dietitian',
  },
];
