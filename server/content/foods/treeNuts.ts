import type { FoodInput } from '../../src/content/schemas.js';

export const treeNuts: FoodInput[] = [
  {
    id: 'almond',
    name: 'Almond, ground or butter',
    aliases: [
      'almond butter',
      'ground almonds',
      'almond flour',
      'almond meal',
      'poudre d’amande',
      'purée d’amande',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'almond',
    color: '#C27A43',
    servingColor: '#DDBB8B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Thin about ¼ teaspoon of smooth almond butter with water and mix into pear purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook a teaspoon of fine almond flour into porridge.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Roll slippery peach wedges in finely ground almond for a better grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Water down smooth almond butter and trickle it over stewed apricot.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake soft, unsweetened muffins with almond flour and crumble them small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread smooth almond butter very thinly over slices of ripe pear.',
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Thicken a mild korma with a spoonful of finely ground almonds.',
        },
      ],
    },
    chokingNote:
      'Whole, slivered and flaked almonds are all hazards until age 5. Use a fine flour, or smooth butter that is thinned or barely spread.',
    generalNote:
      'Each tree nut is its own first taste, so doing well with almond doesn’t clear the others. Almond drink can’t stand in for breast milk, formula or dairy.',
    reviewerRole: 'dietitian',
  },
];
