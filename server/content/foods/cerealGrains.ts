import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cerealGrains: SparseFoodInput[] = [
  {
    id: 'oats',
    name: 'Oats',
    aliases: [
      'oatmeal',
      'porridge',
      'rolled oats',
      'oat flour',
      'flocons d’avoine',
      'avoine',
      'porridge oats',
      'avena',
      'aveia',
      'yanmai',
      'shufan',
    ],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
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
          cut: 'bar',
          text: 'From 6 months, cook quick oats very thick, cool them in a shallow dish and cut soft, moist fingers.',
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
          cut: 'bar',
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
          cut: 'baked_pieces',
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
          foodIds: ['banana'],
        },
      ],
    },
    chokingNote:
      'Porridge stiffens as it cools, so loosen it if it turns gluey. Granola, dry muesli and chewy oat bars are choking hazards.',
    generalNote:
      'If you make porridge with milk, log the milk too. Oats are not wheat but are often milled beside it, so check the label if your child has a wheat allergy. Rarely, oats cause repeated vomiting 1–4 hours later, which needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice',
    name: 'Rice',
    aliases: [
      'white rice',
      'brown rice',
      'basmati',
      'riz',
      'jasmine rice',
      'chawal',
      'arroz',
      'mifan',
      'kanin',
      'nasi',
      'iresi',
      'wali',
      'tuwo shinkafa',
    ],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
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
        {
          texture: 'finger',
          cut: 'log',
          text: 'From 6 months, overcook it, crush the grains and shape moist fingers that fall apart when gummed.',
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
          foodIds: ['butternut-squash'],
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
          foodIds: ['red-lentils'],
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
      'Rice takes up arsenic from soil, so rotate it with other grains. Boxed rice cereal can contain milk or soy. Chill leftovers within an hour and use within 24 hours. Repeated vomiting 1–4 hours after rice is rare and needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'barley',
    name: 'Barley',
    aliases: ['pearl barley', 'barley flakes', 'orge', 'orge perlé', 'jau', 'cebada', 'damai'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'grain_bowl',
    color: '#DDBE85',
    servingColor: '#DFCBA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer barley flakes for 15 minutes and blend into a smooth porridge.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook the flakes to a thick porridge, blend it, then chill and cut into soft bars.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook pearl barley for an hour, then pulse with vegetables until no grain is whole.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind cooked barley with mushroom and shape into soft, flat cakes.',
          foodIds: ['mushroom'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush swollen grains into a thick soup with a potato masher.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press very soft, saucy grains flat and offer them in little clumps.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook like risotto until the grains split, and mash your toddler’s share.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind mashed barley and beans into tender burgers.',
          foodIds: ['white-beans'],
        },
      ],
    },
    chokingNote:
      'The kernels stay plump and chewy, and are a choking hazard when whole. Cook them very soft, then mash or grind and moisten.',
    generalNote:
      'Barley is not wheat, but it does contain gluten. If your child has a wheat allergy or celiac disease, ask the doctor first.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bulgur',
    name: 'Bulgur',
    aliases: [
      'bulgur wheat',
      'bulghur',
      'cracked wheat',
      'boulgour',
      'burghul',
      'dalia',
      'trigo burgol',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Fine bulgur',
    illustrationId: 'grain_bowl',
    color: '#D6A45C',
    servingColor: '#D5B27A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer fine bulgur with red lentils for 20 minutes and blend into a thick soup.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Once wheat is familiar, mash well-boiled fine bulgur with pumpkin and bake as soft, flat cakes.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil the fine grade until mushy, rather than just soaking it, and mash with squash.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Knead soft bulgur with cooked lentils into moist, finger-shaped köfte.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook in plenty of tomato sauce and crush with the back of a spoon.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Break a tender bulgur and vegetable patty into small bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make a juicy tabbouleh with well-cooked fine bulgur and minced herbs.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake with ground lamb as flat, soft kibbeh, with no pine nuts.',
          foodIds: ['lamb'],
        },
      ],
    },
    chokingNote:
      'Coarse or soaked-only bulgur is gritty and scatters in the mouth. Choose a fine grade, boil it soft and keep it moist.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
