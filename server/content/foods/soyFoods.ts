import type { FoodInput } from '../../src/content/schemas.js';

export const soyFoods: FoodInput[] = [
  {
    id: 'tofu',
    name: 'Tofu',
    aliases: ['bean curd', 'silken tofu', 'firm tofu', 'tofu soyeux'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['soy'],
    diet: 'vegan',
    isIronRich: true,
    illustrationId: 'tofu',
    color: '#FBF3DE',
    servingColor: '#F6EFD9',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam silken tofu, cool, and blend about ¼ teaspoon into a familiar fruit to start.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, steam finger-wide strips of medium tofu and pat them dry.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Warm soft tofu through and crush it with pumpkin or avocado.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Pan-warm firm strips in a little oil, stopping before a chewy skin forms.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Crumble and scramble with turmeric and finely chopped tomato.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer, then cut into small, flat tiles that squash between your fingers.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake thin strips with ginger and garlic, keeping the middle tender.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Slip tiny, soft cubes into noodles or a mild coconut curry.',
        },
      ],
    },
    chokingNote:
      'Deep-fried and pressed tofu are rubbery, and big slippery cubes can go down whole. Keep it tender, in strips or small flat pieces.',
    generalNote:
      'US advice is to offer soy early like other allergens, while France discourages it before age 3 because of its isoflavones. Your doctor can help you choose.',
    reviewerRole: 'dietitian',
  },
];
