import type { SparseFoodInput } from '../../src/content/schemas.js';

export const macadamiasAndChestnuts: SparseFoodInput[] = [
  {
    id: 'macadamia',
    name: 'Macadamia (ground)',
    aliases: [
      'macadamias',
      'macadamia nut',
      'macadamia butter',
      'ground macadamias',
      'noix de macadamia',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Macadamias (unsalted)',
    illustrationId: 'macadamia',
    color: '#8A5433',
    servingColor: '#F1DFB8',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Grind to a smooth paste, loosen ¼ teaspoon with warm water and fold into mango purée.',
          foodIds: ['mango'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'After first tastes, dust a spear of ripe banana with a pinch of macadamia, ground as fine as sand.',
          foodIds: ['banana'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Beat half a teaspoon of the thinned paste into warm sweet potato.',
          foodIds: ['sweet-potato'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rub a kernel over the finest side of a grater and let it fall like snow on porridge.',
          foodIds: ['oats'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape a see-through layer of smooth macadamia butter across toast.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Toss chopped ripe papaya with a teaspoon of finely ground macadamia.',
          foodIds: ['papaya'],
        },
      ],
    },
    chokingNote:
      'A macadamia is a hard, slick ball about as wide as a small child’s airway. Whole, halved and chopped ones all wait until age 5.',
    generalNote:
      'Doing well with another tree nut says little about this one, so give it a first taste of its own. Buy unsalted, and keep dropped bits from the dog: they are toxic to dogs.',
    reviewerRole: 'allergist',
  },
  {
    id: 'brazil-nut',
    name: 'Brazil nut (ground)',
    aliases: [
      'Brazil nuts',
      'ground Brazil nuts',
      'castanha-do-pará',
      'nuez de Brasil',
      'noix du Brésil',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    shoppingName: 'Brazil nuts',
    illustrationId: 'brazil_nut',
    color: '#7A4A30',
    servingColor: '#E9D6B0',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Grate to a fine powder and stir one small pinch into apple purée.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Press a pinch of the powder onto a slice of avocado, which also makes it less slippery.',
          foodIds: ['avocado'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Work no more than ¼ teaspoon, finely ground, into mashed banana.',
          foodIds: ['banana'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Scatter a scant ¼ teaspoon of the powder over oatmeal and mix it in.',
          foodIds: ['oats'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Finely grate about a quarter of one kernel over soft fruit, once or twice a week.',
        },
      ],
    },
    chokingNote:
      'These are big and very hard, and they snap into sharp chunks. Serve only a fine powder until your child is 5.',
    generalNote:
      'A single Brazil nut can hold more selenium than a baby should have in a day. Stay with these small amounts, at most twice a week, instead of building up to a full serving. It is a separate tree nut, so watch the first taste closely.',
    reviewerRole: 'allergist',
  },
  {
    id: 'chestnut',
    name: 'Chestnut',
    aliases: ['chestnuts', 'sweet chestnut', 'chestnut flour', 'châtaigne', 'castaña', 'castagna'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isLowInAllergenProtein: true,
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 20, unit: 'g' },
    shoppingName: 'Cooked chestnuts (plain)',
    illustrationId: 'chestnut',
    color: '#8B4527',
    servingColor: '#C9A074',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer peeled chestnuts until they crumble, then blend with plenty of their cooking water.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Sieve a cooked chestnut into fine crumbs and roll a wedge of soft, ripe pear in a few of them.',
          foodIds: ['pear'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Push cooked chestnuts through a sieve and moisten with mashed pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush to fine crumbs and stir through stewed pear until no dry bits remain.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead sieved chestnut into mashed potato and warm as small, flat cakes.',
          foodIds: ['potato'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Peel a roasted one, flatten it completely with a fork and wet it with a spoonful of soup.',
        },
      ],
    },
    chokingNote:
      'Even a soft, roasted chestnut is round and dry enough to block an airway. Take off the shell and inner skin, and serve none whole or in chunks before age 5.',
    generalNote:
      'US labels no longer have to list chestnut as a tree nut, but it can cause allergy, so we still warn about it. It doesn’t count as tree nut practice. Chestnut spread is very sugary, and horse chestnuts (conkers) are poisonous.',
    reviewerRole: 'allergist',
  },
];
