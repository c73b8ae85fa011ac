import type { SparseFoodInput } from '../../src/content/schemas.js';

export const driedFruit: SparseFoodInput[] = [
  {
    id: 'raisins',
    name: 'Raisins',
    aliases: [
      'sultanas',
      'golden raisins',
      'dried currants',
      'raisins secs',
      'kishmish',
      'pasas',
      'zabib',
    ],
    group: 'fruit',
    minAgeMonths: 9,
    minAgeReason:
      'Dried fruit is chewy and clumps together. From about 9 months, when your baby manages lumps, it can go into food once cooked soft and minced.',
    allergenIds: [],
    sourceFoodIds: ['grape'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'pantry',
    portion: { qty: 5, unit: 'g' },
    illustrationId: 'raisins',
    color: '#8A4B4B',
    servingColor: '#7A4A3C',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Simmer for 10 minutes until swollen, then mince a few into porridge.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Cook until plump and chop finely before adding to a moist pilaf.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Stir softened, minced raisins into small, tender pancakes before they cook.',
          foodIds: ['pancake'],
        },
      ],
    },
    chokingNote:
      'Straight from the box, raisins are a choking hazard until at least age 4, and so are the coated kinds. From about 9 months, cook them soft and mince.',
    generalNote: 'Their sugar sticks to teeth, so they are better in a meal than as a snack.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'prune',
    name: 'Prunes',
    aliases: ['dried plum', 'prune purée', 'pruneau', 'pruneaux', 'ciruela pasa'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['plum'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    aisle: 'pantry',
    portion: { qty: 10, unit: 'g' },
    shoppingName: 'Pitted prunes',
    illustrationId: 'prune',
    color: '#6E4470',
    servingColor: '#6E4140',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer pitted prunes for 10 minutes, blend with water until runny and sieve. A teaspoon is plenty.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'From 6 months, stir a teaspoon of the sieved purée into thick porridge, and cut soft fingers once it sets.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Stir a teaspoon or two of stewed, mashed prune into porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Loosen prune purée and spread a thin layer on a finger of toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Stew until plump, mince, and mix with crushed pear.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Blend into a soft oat bake and break off small pieces.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Let minced prunes melt into a slow-cooked tagine.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix stewed, finely chopped prunes through small breakfast pancakes.',
          foodIds: ['pancake'],
        },
      ],
    },
    chokingNote:
      'Whole prunes are sticky and chewy, and pitted ones can still hide fragments. Open each one, cook it soft, then mince or blend.',
    generalNote:
      'A little often helps with firm stools. Call the doctor if constipation lasts, hurts or comes with blood.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'date',
    name: 'Dates',
    aliases: [
      'Medjool date',
      'Deglet Noor',
      'date paste',
      'datte',
      'khajoor',
      'dátil',
      'tamr',
      'khorma',
      'dabino',
    ],
    group: 'fruit',
    minAgeMonths: 9,
    minAgeReason:
      'Dates are very sticky and intensely sweet. We suggest waiting until about 9 months, when your baby handles thicker textures and knows plenty of plainer flavors.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'pantry',
    portion: { qty: 0.5, unit: '' },
    illustrationId: 'date',
    color: '#96502B',
    servingColor: '#8C5A36',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Pit, simmer until soft and blend to a thin paste. Stir a little into cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use smooth date paste to flavor small, moist oat patties.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Peel, cook until soft and mince into porridge or a carrot stew.',
          foodIds: ['oats', 'carrot'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Thin date paste with water and spread it sparingly on toast.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Whole dates, chopped dried dates and date energy balls all form a dense, gummy lump. From about 9 months, remove the long pit, cook soft, and mince or blend.',
    generalNote: 'They cling to teeth, so serve them with a meal and some water.',
    reviewerRole: 'dietitian',
  },
];
