import type { SparseFoodInput } from '../../src/content/schemas.js';

export const walnutsAndPecans: SparseFoodInput[] = [
  {
    id: 'walnut',
    name: 'Walnut (ground)',
    aliases: [
      'ground walnuts',
      'walnut butter',
      'noix moulues',
      'noix de Grenoble en poudre',
      'ground tree nuts',
      'tree nut butter',
      'akhrot',
      'nuez de Castilla molida',
      'hetao',
      'gerdoo',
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
    shoppingName: 'Walnuts, to grind',
    illustrationId: 'walnut',
    color: '#CB9456',
    servingColor: '#BE9668',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Grind to a fine meal and stir about ¼ teaspoon into banana purée.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'After it has been tasted a few times, turn a banana spear in walnut ground as fine as dust.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Once it is familiar, mix a teaspoon of finely ground walnut into apple oatmeal.',
          foodIds: ['apple', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work the fine meal into soft lentil patties.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with roasted pepper and water into a smooth, thin sauce.',
          foodIds: ['bell-pepper'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Dust moist bits of cooked beet with walnut powder.',
          foodIds: ['beet'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir finely ground walnut through a loose risotto to make it richer.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use it ground, never chopped, in small pancakes sweetened with banana.',
          foodIds: ['pancake', 'banana'],
        },
      ],
    },
    chokingNote:
      'Craggy walnut pieces turn up in breads, brownies and salads, and are hazards until age 5. Serve it only as fine meal or thinned butter.',
    generalNote:
      'Walnut and pecan allergies often go together. Keep the ground nut in the freezer, since its omega-3 oils spoil quickly.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pecan',
    name: 'Pecan (ground)',
    aliases: [
      'ground pecans',
      'pecan butter',
      'noix de pécan moulues',
      'pacane',
      'ground tree nuts',
      'tree nut butter',
      'nuez pecana molida',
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
    shoppingName: 'Pecans, to grind',
    illustrationId: 'pecan',
    color: '#A3562E',
    servingColor: '#B57F52',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend to a smooth butter, thin it, and try about ¼ teaspoon in sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Once pecan is familiar, press a moist sweet potato wedge into a little of the fine meal.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Pulse with a spoonful of oats to get a powder, then cook it into porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Coat soft squash sticks in a little finely ground pecan.',
          foodIds: ['butternut-squash'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Run watered-down pecan butter over chopped baked apple.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add finely ground pecan to soft little pumpkin pancakes.',
          foodIds: ['pumpkin', 'pancake'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir the fine meal into warm peaches for the taste of cobbler without the crunch.',
          foodIds: ['peach'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Give toast the thinnest layer of smooth pecan butter and some cinnamon.',
          foodIds: ['bread', 'cinnamon'],
        },
      ],
    },
    chokingNote:
      'Pecans crumble unevenly, so rub the meal between your fingers to find hard bits. Halves, pieces and pralines wait until age 5.',
    generalNote:
      'A close cousin of walnut. After a reaction to any tree nut, try no others until the doctor has advised.',
    reviewerRole: 'dietitian',
  },
];
