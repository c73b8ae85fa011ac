import type { FoodInput } from '../../src/content/schemas.js';

export const cashewsAndPistachios: FoodInput[] = [
  {
    id: 'cashew',
    name: 'Cashew (ground)',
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
    id: 'pistachio',
    name: 'Pistachio (ground)',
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
];
