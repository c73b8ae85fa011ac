import type { FoodInput } from '../../src/content/schemas.js';

export const pastas: FoodInput[] = [
  {
    id: 'pasta',
    name: 'Pasta',
    aliases: [
      'macaroni',
      'spaghetti',
      'penne',
      'fusilli',
      'orzo',
      'pastina',
      'pâtes',
      'coquillettes',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pasta',
    color: '#F8CB5C',
    servingColor: '#F2D98D',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Overcook tiny stars and blend them into a vegetable your baby already knows.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Boil large spirals or wide, flat strips a few minutes past the package time.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'soft_grains',
          text: 'Stir very soft pastina into a thick sauce for an easy first lump.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Coat big, tender fusilli in smooth sauce. The grooves give a good grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'pasta',
          text: 'Spoon up little elbows or coquillettes with finely chopped vegetables.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Split soft penne lengthwise and cut it into short pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'pasta',
          text: 'Share the family dish, salted after your toddler’s portion is out. Snip spaghetti short.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Soft bow ties with olive oil work warm or cold, by hand or by fork.',
        },
      ],
    },
    chokingNote:
      'Al dente is too firm for gums. Cook until a piece smears between your fingers, and leave out the hard, baked edges of a gratin.',
    generalNote:
      'Most dried pasta is only wheat. Fresh and filled kinds often add egg or milk, so read the label and log egg pasta as egg noodles.',
    reviewerRole: 'dietitian',
  },
];
