import type { FoodInput } from '../../src/content/schemas.js';

export const stoneFruit: FoodInput[] = [
  {
    id: 'peach',
    name: 'Peach',
    aliases: ['peaches', 'pêche', 'canned peaches', 'tinned peaches'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peach',
    color: '#FF9466',
    servingColor: '#FBC16E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dip in boiling water for 30 seconds, slip off the skin, pit and blend.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, hand over a pitted, peeled half so ripe that it bruises at a touch.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush peeled flesh and thicken the juice with a spoonful of oat cereal.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cut fat, skinless wedges. Roast firm peaches for 20 minutes to soften them.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop peeled peach into cooled porridge, juice and all.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut small, soft pieces, trimming the rough red patch that touched the pit.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Offer thin, ripe slices. Rub off the fuzz, or peel if the skin gets spat out.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Drain peaches canned in juice, chop them small and serve with a spoon.',
        },
      ],
    },
    chokingNote:
      'Remove the pit and check for splinters of it. Canned slices are slick enough to slide down whole, so chop or mash them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
