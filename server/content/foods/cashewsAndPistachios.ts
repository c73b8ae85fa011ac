import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cashewsAndPistachios: SparseFoodInput[] = [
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
      'kaju',
      'anacardo',
      'marañón molido',
      'castanha de caju',
      'yaoguo',
      'kasoy',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut'],
    isSpecies: true,
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Smooth cashew butter',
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
          foodIds: ['mango', 'bread'],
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
          foodIds: ['banana'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with roasted squash into a silky sauce to spoon over dinner.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape smooth cashew butter thinly across toast and slice it into fingers.',
          foodIds: ['bread'],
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
      'pista',
      'pistacho molido',
      'fustuq halabi',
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
    shoppingName: 'Unsalted pistachios, to grind',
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
          foodIds: ['apricot', 'rice'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Press one end of a banana spear into finely ground pistachio.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with basil, oil and water until perfectly smooth, for pasta.',
          foodIds: ['basil', 'pasta'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Scatter a pinch of the powder on thin strawberry slices.',
          foodIds: ['strawberry'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir ground pistachio into warm stewed peaches, so the powder is moist.',
          foodIds: ['peach'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Turn toast strips pale green with the thinnest layer of pure, smooth pistachio butter.',
          foodIds: ['bread'],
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
