import type { SparseFoodInput } from '../../src/content/schemas.js';

export const almondsAndOtherNuts: SparseFoodInput[] = [
  {
    id: 'almond',
    name: 'Almond (ground)',
    aliases: [
      'almond butter',
      'ground almonds',
      'almond flour',
      'almond meal',
      'poudre d’amande',
      'purée d’amande',
      'ground tree nuts',
      'tree nut butter',
      'badam',
      'almendra molida',
      'xingren fen',
      'loz',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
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
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook fine almond flour into porridge, working up from a pinch to a teaspoon.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Roll slippery peach wedges in finely ground almond for a better grip.',
          foodIds: ['peach'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Water down smooth almond butter and trickle it over stewed apricot.',
          foodIds: ['apricot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake soft, unsweetened muffins with almond flour and crumble them small.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread smooth almond butter very thinly over slices of ripe pear.',
          foodIds: ['pear'],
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
  {
    id: 'hazelnut',
    name: 'Hazelnut (ground)',
    aliases: [
      'hazelnut butter',
      'ground hazelnuts',
      'filbert',
      'poudre de noisette',
      'purée de noisette',
      'ground tree nuts',
      'tree nut butter',
      'avellana molida',
      'cobnut',
      'findik',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'hazelnut',
    color: '#B26A38',
    servingColor: '#C99A66',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dilute about ¼ teaspoon of pure hazelnut butter and blend it into apple purée.',
          foodIds: ['apple'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rub off the skins, grind to a flour and stir a little into warm porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Pat a little hazelnut flour onto ripe pear wedges.',
          foodIds: ['pear'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin the butter and stir it into parsnip or pumpkin soup.',
          foodIds: ['parsnip', 'pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake finely ground hazelnut into a soft banana cake and crumble it small.',
          foodIds: ['egg', 'wheat-flour', 'banana'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Mash smooth hazelnut butter with banana for a thinly spread tartine.',
          foodIds: ['banana', 'bread'],
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Shake a teaspoon of the fine powder over stewed fruit and mix it in.',
        },
      ],
    },
    chokingNote:
      'A hazelnut is a hard, airway-size ball, and chopped ones are risky too. Until age 5, grind finely and sift out any nibs.',
    generalNote:
      'Chocolate hazelnut spreads are mostly sugar and usually contain milk and soy. Count hazelnut as a new food, whichever other nuts have gone well.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pine-nut',
    name: 'Pine nut (ground)',
    aliases: [
      'ground pine nuts',
      'pine kernels',
      'pignoli',
      'pignons de pin moulus',
      'ground tree nuts',
      'piñones molidos',
      'snobar',
      'chilgoza',
      'songzi',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pine_nut',
    color: '#F5DFAE',
    servingColor: '#EFDDB0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pound to a smooth paste, thin with water and add about ¼ teaspoon to zucchini purée.',
          foodIds: ['zucchini'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with olive oil and stir a little into mashed white beans.',
          foodIds: ['olive-oil', 'white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Toast lightly, grind fine and mix into chopped spinach.',
          foodIds: ['spinach'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Coat soft pasta pieces in a thin sauce of blended pine nuts and basil.',
          foodIds: ['pasta', 'basil'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grind your toddler’s share before it goes on pilaf or couscous.',
          foodIds: ['rice', 'couscous'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead finely ground pine nuts into soft, flat lamb kofta.',
          foodIds: ['lamb'],
        },
      ],
    },
    chokingNote:
      'Their small size makes them easy to inhale, so no whole pine nuts before age 5. Look for them on hummus and in rustic pesto.',
    generalNote:
      'Pine nuts count as tree nuts on US labels, but European labels don’t have to highlight them.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'whole-nuts',
    name: 'Whole nuts',
    aliases: [
      'mixed nuts',
      'chopped nuts',
      'trail mix',
      'fruits à coque entiers',
      'nuts',
      'nut',
      'noix',
      'frutos secos enteros',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'Young children can’t grind nuts with their teeth, and a piece can block the airway or be breathed into a lung. Whole and chopped nuts wait until age 5.',
    allergenIds: ['peanut', 'treenut'],
    sourceFoodIds: ['whole-peanuts'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'mixed_nuts',
    color: '#C27A43',
    servingColor: '#C89B62',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Chopping doesn’t remove the risk. Watch for nuts in granola, cookies and party bowls. Coughing or wheezing after eating one needs prompt medical care, even days later.',
    generalNote:
      'There is no need to delay the nuts themselves: finely ground nuts and thinned smooth butters can start at about 6 months. This entry counts as both peanut and tree nut, since mixes usually hold both.',
    reviewerRole: 'pediatrician',
  },
];
