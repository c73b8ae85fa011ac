import type { FoodInput } from '../../src/content/schemas.js';

export const oilsAndFats: FoodInput[] = [
  {
    id: 'olive-oil',
    name: 'Olive oil',
    aliases: ['extra-virgin olive oil', 'huile d’olive'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'olive_oil',
    color: '#B9BC35',
    servingColor: '#CDBE4A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Stir up to a teaspoon into vegetable purée after cooking.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Rub a light film over vegetable sticks before roasting so they stay soft.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Mash a little into beans or potato to make them easier to swallow.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Use it to soften onion and garlic as the base of a shared sauce.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Finish soups and cooked vegetables with a thread of oil at the table.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Brush on toast fingers and rub with ripe tomato.',
        },
      ],
    },
    chokingNote:
      'Oil makes finger foods slippery, so use a light coat. Always mix it into food rather than giving it by the spoonful.',
    generalNote:
      'Babies need plenty of fat, and French guidance adds some to every homemade dish. If a peppery oil makes your baby cough, try a milder one.',
    reviewerRole: 'dietitian',
  },
];
