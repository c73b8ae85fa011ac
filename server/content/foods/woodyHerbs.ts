import type { SparseFoodInput } from '../../src/content/schemas.js';

export const woodyHerbs: SparseFoodInput[] = [
  {
    id: 'oregano',
    name: 'Oregano',
    aliases: ['dried oregano', 'origan'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Dried oregano',
    illustrationId: 'oregano',
    color: '#6CA852',
    servingColor: '#7A9A58',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Rub a few dried flakes to dust and simmer them in tomato purée.',
          foodIds: ['tomato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook a small pinch with eggplant before mashing.',
          foodIds: ['eggplant'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Season potato wedges with powdered oregano and lemon, then bake soft.',
          foodIds: ['potato', 'lemon'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add early to meat sauce or beans, so the flakes have time to soften.',
          foodIds: ['beef', 'white-beans'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Crumble over zucchini sticks before roasting for a familiar pizzeria smell.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'Dried oregano often includes sharp bits of stalk. Rub it through your fingers or a sieve first.',
    generalNote: 'Oil of oregano is a concentrated supplement and is not for young children.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rosemary',
    name: 'Rosemary',
    aliases: ['fresh rosemary', 'romarin', 'romero'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    illustrationId: 'rosemary',
    color: '#4E9470',
    servingColor: '#63896A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Simmer a sprig with squash, then remove it and any loose needles before blending.',
          foodIds: ['butternut-squash'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'left_out',
          text: 'Warm a sprig in olive oil, strain, and mash the oil into beans right away.',
          foodIds: ['olive-oil', 'white-beans'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Dust root vegetable sticks with a little ground rosemary before roasting.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Mince a few young leaves to powder and cook them in a lamb stew.',
          foodIds: ['lamb'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Bake very finely chopped leaves onto soft potato wedges.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The needles stay stiff and sharp even after cooking, especially when dried. Grind them or take them out.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'thyme',
    name: 'Thyme',
    aliases: ['lemon thyme', 'fresh thyme', 'thym', 'tomillo'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    illustrationId: 'thyme',
    color: '#74A05C',
    servingColor: '#7C9A68',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Lay a sprig in the steamer with carrots or apple, and discard it before blending.',
          foodIds: ['carrot', 'apple'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Strip a few tiny leaves into parsnip as it cooks, then mash.',
          foodIds: ['parsnip'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Simmer the leaves in lentils or ratatouille.',
          foodIds: ['red-lentils', 'eggplant', 'tomato', 'zucchini'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Roast peach or squash with a pinch and cut into soft bits.',
          foodIds: ['peach', 'butternut-squash'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Show your toddler how to slide the leaves off the stem into the pot, before heating.',
        },
      ],
    },
    chokingNote:
      'The leaves are tiny, but the twigs are like splinters. Count sprigs in and out of the pot, along with any bay leaf.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
