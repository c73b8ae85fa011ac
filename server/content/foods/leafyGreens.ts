import type { FoodInput } from '../../src/content/schemas.js';

export const leafyGreens: FoodInput[] = [
  {
    id: 'spinach',
    name: 'Spinach',
    aliases: ['baby spinach', 'épinards', 'palak'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    illustrationId: 'spinach',
    color: '#3E9E47',
    servingColor: '#3F8444',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wilt for 3 minutes, drain, and blend with potato or pear until no flecks cling.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop cooked leaves very finely and stir through mashed sweet potato.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work minced, squeezed spinach into soft potato cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Drop a cube of frozen chopped spinach into simmering dal and cook it through.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake it into a soft fritter and break that into small bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Snip wilted leaves into curries, sauces or a creamy gratin.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend a handful into batter for bright green pancakes.',
        },
      ],
    },
    chokingNote:
      'Raw leaves stick to the roof of the mouth, and cooked ones gather into a stringy wad. Cook, then chop finely.',
    generalNote:
      'Serve with tomato or citrus to help its iron absorb. Spinach is high in nitrates, which change as leftovers sit, so chill it promptly and use within a day, or freeze.',
    reviewerRole: 'dietitian',
  },
];
