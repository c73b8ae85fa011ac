import type { FoodInput } from '../../src/content/schemas.js';

export const breads: FoodInput[] = [
  {
    id: 'bread',
    name: 'Bread',
    aliases: [
      'toast',
      'sandwich bread',
      'whole wheat bread',
      'wholemeal bread',
      'sourdough',
      'pain de mie',
      'tartine',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'bread',
    color: '#E3AE6B',
    servingColor: '#D9A866',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Toast lightly and cut strips two fingers wide, trimming any hard crust.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak a crustless piece in warm vegetable soup and blend it smooth.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Top toast fingers with a thin layer of avocado or fruit purée.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer stale bread with tomato until it falls apart into a soft pap.',
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut moistened toast into small squares and offer a few at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Make thin toasted sandwiches with a moist filling and slice them into fingers.',
        },
      ],
    },
    chokingNote:
      'Fresh, doughy bread packs into a sticky ball. Toast it lightly, and skip loaves with whole seeds, grains or nut pieces.',
    generalNote:
      'Loaves can also contain milk, egg, soy or sesame, and some have honey, which must wait until 12 months even when baked. Compare labels for the lowest sodium.',
    reviewerRole: 'dietitian',
  },
];
