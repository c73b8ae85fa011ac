import type { FoodInput } from '../../src/content/schemas.js';

export const cheeses: FoodInput[] = [
  {
    id: 'cheddar',
    name: 'Cheddar',
    aliases: ['cheddar cheese', 'mild cheddar', 'Colby', 'Monterey Jack', 'Red Leicester'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'cheese_block',
    color: '#FFAE38',
    servingColor: '#F6C455',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Melt a small pinch of finely grated cheddar into hot cauliflower purée, then cool.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Stir a little through warm mashed potato until it disappears.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Melt a sparse layer on toast, cool it and slice into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate over crushed beans. A sharp one gives more flavor for less salt.',
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Put out a small, loose pile of shreds for pincer practice.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Shave short, narrow slices with a vegetable peeler.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Melt into a smooth sauce for homemade macaroni and cheese.',
        },
      ],
    },
    chokingNote:
      'Cubes and cheese sticks are firm enough to block an airway until at least age 4. Grate it or cut thin strips, and break up melted clumps.',
    generalNote:
      'Fairly salty, so a pinch is plenty before 12 months. Look for pasteurized milk on the label, and microbial rennet if you are vegetarian.',
    reviewerRole: 'dietitian',
  },
];
