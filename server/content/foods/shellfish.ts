import type { FoodInput } from '../../src/content/schemas.js';

export const shellfish: FoodInput[] = [
  {
    id: 'shrimp',
    name: 'Shrimp',
    aliases: ['prawn', 'prawns', 'crevette', 'gambas'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    diet: 'pescatarian',
    isIronRich: false,
    illustrationId: 'shrimp',
    color: '#F7603F',
    servingColor: '#F7B199',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, cook until opaque and blend smooth with squash. Begin with about ¼ teaspoon.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince cooked shrimp almost to a paste and mix with mashed avocado.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind with plenty of potato and cook through as soft, flat cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop very finely and stir into creamy polenta, like shrimp and grits.',
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Offer tiny, minced bits, held together with a dab of vegetable mash.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince your toddler’s share before it joins the noodles or mild curry.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook tender fritters of minced shrimp and zucchini, then tear them up.',
        },
      ],
    },
    chokingNote:
      'Shrimp is springy and round in cross-section, so whole ones and slices are both hazards. Remove the shell and tail, then mince.',
    generalNote:
      'Low in mercury. Frozen shrimp is often brined, so compare sodium. Doing well with shrimp doesn’t clear other shellfish: treat each as a first taste.',
    reviewerRole: 'dietitian',
  },
];
