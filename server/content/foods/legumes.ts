import type { FoodInput } from '../../src/content/schemas.js';

export const legumes: FoodInput[] = [
  {
    id: 'red-lentils',
    name: 'Red lentils',
    aliases: ['split red lentils', 'masoor dal', 'dal', 'dhal', 'lentilles corail'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    illustrationId: 'seed_bowl',
    color: '#F58545',
    servingColor: '#EDA650',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse, simmer for 20 minutes until they dissolve, and blend with carrot.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Cook down to a paste and spread thinly along a soft vegetable stick.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve a thick, mild dal straight from the pot, cooled. It needs no blending.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix cooked lentils with ground oats and bake into soft fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer with tomato and chopped spinach for a lumpier, iron-rich bowl.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break a moist lentil patty into bits that are easy to pinch.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Ladle out thick lentil soup, which stays on a wobbly spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook tender lentil and carrot fritters for dipping.',
        },
      ],
    },
    chokingNote:
      'They cook down to a low-risk mush but set stiff in the fridge. Stir in water until the paste is loose again.',
    generalNote:
      'Begin with a spoonful or two while the gut gets used to the fiber. Lentils are outside the nine main allergens, but reactions do occur.',
    reviewerRole: 'dietitian',
  },
];
