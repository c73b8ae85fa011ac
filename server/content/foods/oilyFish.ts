import type { FoodInput } from '../../src/content/schemas.js';

export const oilyFish: FoodInput[] = [
  {
    id: 'salmon',
    name: 'Salmon',
    aliases: ['canned salmon', 'salmon fillet', 'saumon'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    diet: 'pescatarian',
    isIronRich: false,
    illustrationId: 'salmon_fillet',
    color: '#FF8560',
    servingColor: '#F6A083',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 10 minutes, bone and blend with potato. A first taste is about ¼ teaspoon.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, offer a skinless, boned strip of baked fillet that flakes at a touch.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash poached salmon with avocado, feeling for bones as you go.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind cooked flakes with sweet potato into soft cakes that fit a fist.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fold small flakes through crushed peas with a pinch of dill.',
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Slide the cooked fillet apart along its natural layers into little petals.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Serve about an ounce of the family’s baked fillet in moist, boned flakes.',
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stir no-salt-added canned salmon, bones picked out, into a potato chowder.',
        },
      ],
    },
    chokingNote:
      'Pin bones hide along the thickest part of the fillet. Rub the flakes between your fingers, and take off the skin.',
    generalNote:
      'Low in mercury and rich in omega-3 fats. Cook to 145 °F (63 °C). Smoked, cured and raw salmon are not for babies or toddlers.',
    reviewerRole: 'dietitian',
  },
];
