import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cookingOils: SparseFoodInput[] = [
  {
    id: 'coconut-oil',
    name: 'Coconut oil',
    aliases: ['virgin coconut oil', 'huile de coco', 'aceite de coco', 'nariyal tel', 'velichenna'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['coconut'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'coconut_oil',
    color: '#F6F2E8',
    servingColor: '#F3ECD6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Melt half a teaspoon into warm carrot purée.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Let a little run through hot mashed plantain to keep it supple.',
          foodIds: ['plantain'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Turn sweet potato sticks in the melted oil and bake them soft.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Finish finely chopped, stewed vegetables with a few drops, as for avial.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Soften the onion for a mild curry in a spoonful of it.',
          foodIds: ['onion'],
        },
      ],
    },
    chokingNote:
      'It sets into hard, waxy lumps in cold food. Melt it, and mix it into something warm.',
    generalNote:
      'It is mostly saturated fat with no omega-3, so take turns with canola or olive oil. US labels no longer count coconut as a tree nut.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'red-palm-oil',
    name: 'Red palm oil',
    aliases: ['palm oil', 'epo pupa', 'mmanu nri', 'zomi', 'dendê', 'huile de palme rouge'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'oil_bottle',
    color: '#DD5522',
    servingColor: '#E2672A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Heat ¼ teaspoon through yam purée until it turns golden.',
          foodIds: ['yam'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Simmer a little with very soft black-eyed peas and mash them for ewa.',
          foodIds: ['black-eyed-peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Stew minced spinach and tomato in a teaspoon of it for a gentle efo riro.',
          foodIds: ['spinach', 'tomato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Warm it, short of smoking, as the base for a pot of soft rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Spoon a thread of the warmed oil over fingers of boiled plantain.',
          foodIds: ['plantain'],
        },
      ],
    },
    chokingNote:
      'The oil itself is no choking risk, but it floats on soup and holds heat. Stir well and test a spoonful.',
    generalNote:
      'Its color is carotene, which the body turns into vitamin A. Buy a sealed, labeled bottle, since unlabeled oil is sometimes dyed with colors that are banned in food.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sunflower-oil',
    name: 'Sunflower oil',
    aliases: ['sunflower seed oil', 'huile de tournesol', 'aceite de girasol', 'surajmukhi tel'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['sunflower-seeds'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'sunflower_oil',
    color: '#F5CE48',
    servingColor: '#EFD470',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Enrich green bean purée with a small spoonful. It adds no taste of its own.',
          foodIds: ['green-beans'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Loosen soft buckwheat with a teaspoon of it as you mash.',
          foodIds: ['buckwheat'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Film parsnip sticks with it so that they roast tender, not dry.',
          foodIds: ['parsnip'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Sweat finely diced vegetables in it to begin a thick soup.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Reach for it when a family dish needs an oil that stays in the background.',
        },
      ],
    },
    chokingNote:
      'Oiled pieces slide around the mouth more quickly, so make sure that they are soft and use a light coat.',
    generalNote:
      'It has vitamin E but almost no omega-3, so don’t make it your only oil. Cold-pressed kinds keep more seed protein, which matters with a sunflower allergy.',
    reviewerRole: 'dietitian',
  },
];
