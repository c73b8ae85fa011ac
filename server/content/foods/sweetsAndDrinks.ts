import type { FoodInput } from '../../src/content/schemas.js';

export const sweetsAndDrinks: FoodInput[] = [
  {
    id: 'honey',
    name: 'Honey',
    aliases: ['raw honey', 'manuka honey', 'miel'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Honey can carry spores that cause infant botulism, a rare but serious illness. Cooking and baking don’t destroy them, so even a taste waits until the first birthday.',
    allergenIds: [],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'honey',
    color: '#F2AE2E',
    servingColor: '#E9AE35',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'It is an added sugar, so best kept for after age 2. Then stir a few drops into food.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'If you do use it, a faint scrape of runny honey on toast is enough.',
        },
      ],
    },
    chokingNote:
      'A spoonful of thick or set honey is sticky and hard to swallow, and honeycomb forms a waxy lump. Use only a little of the runny kind.',
    generalNote:
      'Check bread, cereal, graham crackers and cough syrups for it. If your baby had some before 12 months, call the doctor for advice. Weak sucking, a weak cry, floppiness or trouble breathing needs emergency care.',
    reviewerRole: 'pediatrician',
  },
];
