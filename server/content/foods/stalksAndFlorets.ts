import type { FoodInput } from '../../src/content/schemas.js';

export const stalksAndFlorets: FoodInput[] = [
  {
    id: 'broccoli',
    name: 'Broccoli',
    aliases: ['brocoli', 'broccolini', 'tenderstem', 'calabrese'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'broccoli',
    color: '#3BAA62',
    servingColor: '#6FAE55',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the florets for 10 minutes and blend with water or a little potato.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'From 6 months, steam a large floret until soft. Its peeled stalk is the handle.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the tender tops with olive oil, leaving the little buds for texture.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Halve big florets down the stem and steam until the stem squashes too.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked tops finely and fold into a soft grain or mash.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Pinch well-steamed broccoli into tiny trees for picking up one by one.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Roast oiled florets with garlic for 20 minutes, covered at first so they soften.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook until collapsing and chop into a green sauce for family dinners.',
        },
      ],
    },
    chokingNote:
      'Raw broccoli is too hard, and a round stem can act as a plug. Peel stems, split them lengthwise and cook until soft.',
    generalNote:
      'Loose buds on the tongue may cause a little gagging at first. Its vitamin C helps the body take up iron from beans and lentils.',
    reviewerRole: 'dietitian',
  },
];
