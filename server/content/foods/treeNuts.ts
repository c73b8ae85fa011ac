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
      'ground tree nuts',
      'tree nut butter',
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
          text: 'Cook fine almond flour into porridge, working up from a pinch to a teaspoon.',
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
          cut: 'patty',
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
  {
    id: 'cashew',
    name: 'Cashew, ground or butter',
    aliases: [
      'cashew butter',
      'ground cashews',
      'cashew cream',
      'purée de noix de cajou',
      'ground tree nuts',
      'tree nut butter',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'cashew',
    color: '#F1D09A',
    servingColor: '#EBD3A4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stir warm water into about ¼ teaspoon of smooth cashew butter and add to a known food.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Soak, then blend to a thin, grit-free cream and swirl into vegetable mash.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Loosen the butter with mango purée and wipe a film over toast.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Enrich a mild curry with a spoonful of cashew cream.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Toss small banana pieces in cashews ground to a powder.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with roasted squash into a silky pasta sauce.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape smooth cashew butter thinly across a pancake and slice it.',
        },
      ],
    },
    chokingNote:
      'Cashews feel soft to adults, but halves and pieces can block a child’s airway until age 5. The butter is stiff, so thin it well.',
    generalNote:
      'Cashew reactions can be strong even with a small amount, so start tiny, at home, and watch for 2 hours. It is closely related to pistachio.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hazelnut',
    name: 'Hazelnut, ground or butter',
    aliases: [
      'hazelnut butter',
      'ground hazelnuts',
      'filbert',
      'poudre de noisette',
      'purée de noisette',
      'ground tree nuts',
      'tree nut butter',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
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
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rub off the skins, grind to a flour and stir a little into warm porridge.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Pat a little hazelnut flour onto ripe pear wedges.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin the butter and stir it into parsnip or pumpkin soup.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake finely ground hazelnut into a soft banana cake and crumble it small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Mash smooth hazelnut butter with banana for a thinly spread tartine.',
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
    id: 'walnut',
    name: 'Walnut, ground or butter',
    aliases: [
      'ground walnuts',
      'walnut butter',
      'noix moulues',
      'noix de Grenoble en poudre',
      'ground tree nuts',
      'tree nut butter',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'walnut',
    color: '#CB9456',
    servingColor: '#BE9668',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind to a fine meal and stir about ¼ teaspoon into banana purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Once it is familiar, mix a teaspoon of finely ground walnut into apple oatmeal.',
        },
        { texture: 'finger', cut: 'patty', text: 'Work the fine meal into soft lentil patties.' },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with roasted pepper and water into a smooth, thin sauce.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Dust moist bits of cooked beet with walnut powder.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir finely ground walnut through saucy pasta, as you would grated cheese.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use it ground, never chopped, in banana bread cut into fingers.',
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
    name: 'Pecan, ground or butter',
    aliases: [
      'ground pecans',
      'pecan butter',
      'noix de pécan moulues',
      'pacane',
      'ground tree nuts',
      'tree nut butter',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pecan',
    color: '#A3562E',
    servingColor: '#B57F52',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend to a smooth butter, thin it, and try about ¼ teaspoon in sweet potato.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Pulse with a spoonful of oats to get a powder, then cook it into porridge.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Coat soft squash sticks in a little finely ground pecan.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Run watered-down pecan butter over chopped baked apple.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add finely ground pecan to pumpkin pancakes and tear them small.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir the fine meal into warm peaches for the taste of cobbler without the crunch.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Give toast the thinnest layer of smooth pecan butter and some cinnamon.',
        },
      ],
    },
    chokingNote:
      'Pecans crumble unevenly, so rub the meal between your fingers to find hard bits. Halves, pieces and pralines wait until age 5.',
    generalNote:
      'A close cousin of walnut. After a reaction to any tree nut, try no others until the doctor has advised.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pistachio',
    name: 'Pistachio, ground or butter',
    aliases: [
      'ground pistachios',
      'pistachio butter',
      'poudre de pistache',
      'purée de pistache',
      'ground tree nuts',
      'tree nut butter',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pistachio',
    color: '#9CC24E',
    servingColor: '#AFC46E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind unsalted kernels to dust and mix about ¼ teaspoon into a familiar fruit.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Fold the green powder through mashed apricot or rice porridge.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Press one end of a banana spear into finely ground pistachio.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with basil, oil and water until perfectly smooth, for pasta.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Scatter a pinch of the powder on thin strawberry slices.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook ground pistachio into a creamy, fruit-sweetened kheer.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread pure, smooth pistachio butter very thinly on a crêpe.',
        },
      ],
    },
    chokingNote:
      'Both the kernels and their shells are hazards until age 5. Keep the adults’ snack bowl, and the empty shells, out of reach.',
    generalNote:
      'Children allergic to cashew often react to pistachio too. Pistachio cream is a sweet spread that usually contains milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pine-nut',
    name: 'Pine nut, ground',
    aliases: [
      'ground pine nuts',
      'pine kernels',
      'pignoli',
      'pignons de pin moulus',
      'ground tree nuts',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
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
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with olive oil and stir a little into mashed white beans.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Toast lightly, grind fine and mix into chopped spinach.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Coat soft pasta pieces in a thin sauce of blended pine nuts and basil.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grind your toddler’s share before it goes on pilaf or couscous.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead finely ground pine nuts into soft, flat lamb kofta.',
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
      'whole almonds',
      'trail mix',
      'fruits à coque entiers',
      'nuts',
      'nut',
      'noix',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'Young children can’t grind nuts with their teeth, and a piece can block the airway or be breathed into a lung. Whole and chopped nuts wait until age 5.',
    allergenIds: ['peanut', 'treenut'],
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
