import type { FoodInput } from '../../src/content/schemas.js';

export const wholeGrains: FoodInput[] = [
  {
    id: 'oats',
    name: 'Oats',
    aliases: ['oatmeal', 'porridge', 'rolled oats', 'oat flour', 'flocons d’avoine', 'avoine'],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'oats',
    color: '#E6CB98',
    servingColor: '#E6D3AC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind to a powder and simmer in water for 5 minutes, until thin and smooth.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, bake oats with mashed banana and cut into soft, moist fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook quick oats until creamy, thick enough to cling to a preloaded spoon.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Chill thick porridge in a shallow dish, then slice it into soft bars.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Simmer rolled oats for 10 minutes and stir in crushed fruit.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break tender baked oatmeal into small, crumbly bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve warm porridge, or oats soaked overnight in the fridge, with your toddler’s own spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make small oat and banana griddle cakes, and freeze some for busy mornings.',
        },
      ],
    },
    chokingNote:
      'Porridge stiffens as it cools, so loosen it if it turns gluey. Granola, dry muesli and chewy oat bars are choking hazards.',
    generalNote:
      'Oats are not wheat but are often milled beside it, so check the label if your child has a wheat allergy. Rarely, oats cause repeated vomiting 1–4 hours later, which needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice',
    name: 'Rice',
    aliases: ['white rice', 'brown rice', 'basmati', 'risotto', 'baby rice', 'rice cereal', 'riz'],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'rice',
    color: '#F7F2E8',
    servingColor: '#F5F0E1',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer in plenty of water for 30 minutes and blend to a smooth, runny cream.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook as congee, until the grains burst, and mash in a vegetable.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash soft rice with squash and press it into flat, moist cakes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make a loose, unsalted risotto and crush the grains with a fork.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Mash moist rice lightly and offer it in small, flattened clumps.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Moisten the family’s rice with sauce or dal and give it a quick mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Crush fresh risotto into thin patties and warm them without forming a crust.',
        },
      ],
    },
    chokingNote:
      'Loose, dry grains are easy to inhale, and tight balls of sticky rice are hard to clear. Mash and moisten it. Mochi is too chewy at any stage.',
    generalNote:
      'Rice takes up arsenic from soil, so rotate it with other grains. Chill leftovers within an hour and use within 24 hours. Repeated vomiting 1–4 hours after rice is rare and needs emergency care.',
    reviewerRole: 'dietitian',
  },
];
