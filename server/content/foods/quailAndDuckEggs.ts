import type { SparseFoodInput } from '../../src/content/schemas.js';

export const quailAndDuckEggs: SparseFoodInput[] = [
  {
    id: 'quail-egg',
    name: 'Quail egg',
    aliases: ['quail eggs', 'œuf de caille', 'huevo de codorniz', 'itlog ng pugo', 'anchun dan'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: true,
    aisle: 'dairy_eggs',
    portion: { qty: 2, unit: '' },
    shoppingName: 'Quail eggs',
    illustrationId: 'quail_eggs',
    color: '#EADCC0',
    servingColor: '#F6DC86',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for five minutes, peel, and blend the whole quail egg with a splash of water.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Beat three together, cook firm in a small pan and slice into strips.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush a hard-boiled one with avocado until no slippery piece of white is left.',
          foodIds: ['avocado'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Chop a firm-cooked one into small bits, and offer sips of water alongside.',
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Cut each boiled one lengthwise into four, including any that come in soup or on a skewer.',
        },
      ],
    },
    chokingNote:
      'A whole peeled quail egg is as smooth and round as a grape, and children have choked on them. Halves are still too big.',
    generalNote:
      'Most children who are allergic to hen’s egg react to quail egg too, so it is no substitute. Cook until the yolk is solid.',
    reviewerRole: 'allergist',
  },
  {
    id: 'duck-egg',
    name: 'Duck egg',
    aliases: ['duck eggs', 'œuf de cane', 'huevo de pato', 'yadan'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: true,
    aisle: 'dairy_eggs',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Duck eggs',
    illustrationId: 'duck_egg',
    color: '#C9E3DA',
    servingColor: '#F7C85E',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Hard-boil for 13 minutes and blend a small wedge, center included, into pumpkin purée.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Whisk with a spoonful of water, cook flat over low heat until fully set and cut into fingers.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Steam with an equal amount of water until firm right through, then break it up with a spoon.',
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Scramble until dry to the touch and chop into little bits.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice half a boiled one into a mild potato curry.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The white sets more rubbery than a hen’s, and the big yolk is dry and sticky. Chop the one and moisten the other.',
    generalNote:
      'Duck eggs carry Salmonella more often, so never serve them runny. Avoid them with any egg allergy. Salted and century eggs have too much salt for young children.',
    reviewerRole: 'allergist',
  },
];
