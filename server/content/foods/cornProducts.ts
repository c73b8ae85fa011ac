import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cornProducts: SparseFoodInput[] = [
  {
    id: 'polenta',
    name: 'Polenta',
    aliases: [
      'cornmeal',
      'grits',
      'maize meal',
      'semoule de maïs',
      'mielie meal',
      'makki ka atta',
      'harina de maíz',
      'fubá',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'fine_grain_bowl',
    color: '#FFCB3D',
    servingColor: '#F6D062',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk fine cornmeal into five times as much water and cook until smooth and loose.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Let a thicker batch set, then cut soft fingers and serve them just warm.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve creamy, with a spoonful of mashed vegetables swirled in.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Brush set sticks with oil and bake for 10 minutes, without crisping them.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Use as a soft bed for finely chopped ragù or ratatouille.',
          foodIds: ['beef', 'eggplant', 'tomato', 'zucchini'],
        },
        { texture: 'finger', cut: 'diced', text: 'Cut cooled polenta into small, tender cubes.' },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'coated_triangle',
          text: 'Top thin triangles with tomato sauce, pizza-style.',
          foodIds: ['tomato'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'A thick bowlful clings to the spoon, which helps new self-feeders.',
        },
      ],
    },
    chokingNote: 'Whisk out lumps, and trim the rubbery skin that forms as it sets.',
    generalNote: 'Polenta holds heat for a long time. Stir and test the center before serving.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'corn-tortilla',
    name: 'Corn tortilla',
    aliases: ['soft corn taco', 'tortilla de maíz', 'tortilla de maïs'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Corn tortillas tear into dry, leathery pieces. They are easier at about 9 months, once your baby can move food around and chew it.',
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Corn tortillas',
    illustrationId: 'tortilla',
    color: '#F7CF63',
    servingColor: '#EFD283',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer torn tortilla in tomato broth until it breaks down, then mash.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Steam until floppy, smear with mashed beans and cut into tiny pieces.',
          foodIds: ['white-beans'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Warm in a damp towel and cut into narrow strips, with fillings on the side.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Chop up a mild, saucy enchilada to eat with a spoon.',
        },
      ],
    },
    chokingNote:
      'Tortilla chips, tostadas and hard taco shells break into sharp shards and wait until at least age 4. Soft, moistened tortillas can start at about 9 months.',
    generalNote:
      'Traditional ones are just corn, water and mineral lime, but some brands blend in wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'popcorn',
    name: 'Popcorn',
    aliases: ['kettle corn', 'pop-corn', 'maïs soufflé', 'maïs éclaté', 'palomitas', 'pipoca'],
    group: 'grain',
    minAgeMonths: 60,
    minAgeReason:
      'Popcorn is light enough to breathe in and doesn’t dissolve. It is a hazard until at least age 4, and we follow the more cautious advice of age 5.',
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'popcorn',
    color: '#FBE7B5',
    servingColor: '#FAF0D0',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Hulls, half-popped kernels and even the fluffy parts can lodge in the airway, and no way of preparing it fixes that. Coughing or wheezing after eating some needs prompt medical care.',
    generalNote:
      'For a shared movie snack, try melt-in-the-mouth puffs or soft fruit, eaten sitting up.',
    reviewerRole: 'pediatrician',
  },
];
