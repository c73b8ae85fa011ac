import type { SparseFoodInput } from '../../src/content/schemas.js';

export const squashes: SparseFoodInput[] = [
  {
    id: 'zucchini',
    name: 'Zucchini',
    aliases: [
      'courgette',
      'courgettes',
      'summer squash',
      'yellow squash',
      'marrow',
      'calabacita',
      'calabacín',
      'kousa',
      'xihulu',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    illustrationId: 'zucchini',
    color: '#3C8F47',
    servingColor: '#BFD98A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 8 minutes and blend until no flecks of skin are left. It needs no added water.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, steam thick spears until tender, peeling any tough skin.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook, drain well and crush with a little potato to give it body.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast finger-length spears in olive oil for 20 minutes, until limp and golden.',
          foodIds: ['olive-oil'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate and melt down in a pan for 10 minutes to make a soft sauce.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Sauté small cubes under a lid until they turn translucent and squash easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter lengthwise, chop and roast until soft for easy fork practice.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew with tomato and eggplant for a share of the family ratatouille.',
          foodIds: ['tomato', 'eggplant'],
        },
      ],
    },
    chokingNote:
      'Raw zucchini is firm, and rounds of cooked skin can come away in a ring. Cut it lengthwise and cook until soft.',
    generalNote:
      'Taste a sliver before cooking, especially if it is homegrown. Throw out any that is very bitter, as it can upset the stomach badly.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'butternut-squash',
    name: 'Butternut squash',
    aliases: [
      'butternut',
      'winter squash',
      'courge butternut',
      'doubeurre',
      'squash',
      'zapallo anco',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['acorn-squash'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'butternut_squash',
    color: '#F3BC72',
    servingColor: '#F5A63C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam peeled cubes for 15 minutes and blend to a velvety purée.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, roast thick batons from the neck for 30 minutes, until soft.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake a seeded half face down, then scoop and mash with a little oil.',
        },
        {
          texture: 'finger',
          cut: 'crinkle_spear',
          text: 'Steam crinkle-cut sticks until tender. The ridges help little fingers hold on.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush roughly into well-cooked red lentils with a pinch of cumin.',
          foodIds: ['red-lentils', 'cumin'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook small cubes until creamy inside. Frozen ones save you the peeling.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'half_moon',
          text: 'Roast peeled half-moons with thyme, stopping before the edges turn chewy.',
          foodIds: ['thyme'],
        },
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Thin the purée into a golden sauce for the whole family’s dinner.',
        },
      ],
    },
    chokingNote:
      'Take off the rind and scrape out every seed. Cubes cook unevenly, so test the thickest one with a fork.',
    generalNote: 'Despite the name, it is no relation to nuts.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pumpkin',
    name: 'Pumpkin',
    aliases: [
      'canned pumpkin',
      'red kuri squash',
      'potiron',
      'potimarron',
      'citrouille',
      'kaddu',
      'calabaza',
      'zapallo',
      'auyama',
      'nangua',
      'kalabasa',
      'elegede',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'pumpkin',
    color: '#FF8A24',
    servingColor: '#F59433',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Roast a seeded pie pumpkin for 45 minutes and blend just the flesh, or thin plain canned purée.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, steam a peeled crescent of a dense, sweet kind until it crushes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stir mashed pumpkin into oatmeal with a pinch of cinnamon.',
          foodIds: ['oats', 'cinnamon'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake rindless wedges until soft but still able to hold their shape.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush into a loose risotto or a coconut lentil stew.',
          foodIds: ['rice', 'coconut', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam small cubes for only 8–10 minutes, or they fall apart when pinched.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Make a thick velouté to spoon up or sip from a little cup.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add purée to pancake batter for soft, golden rounds.',
          foodIds: ['pancake', 'egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Scrape out the stringy center and all the seeds. Whole pumpkin seeds are a hazard even when roasted.',
    generalNote: 'Check that a can says 100% pumpkin. Pie filling looks the same but is sweetened.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cucumber',
    name: 'Cucumber',
    aliases: [
      'cucumbers',
      'English cucumber',
      'concombre',
      'kheera',
      'pepino',
      'huanggua',
      'pipino',
      'khiyar',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.15, unit: '' },
    shoppingName: 'Cucumbers',
    illustrationId: 'cucumber',
    color: '#62AB45',
    servingColor: '#D3E8B0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, seed and blend with avocado for a cool, no-cook purée.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Quarter lengthwise, remove the peel and seeds, and steam until it crushes easily. Raw spears can snap.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Grate peeled flesh finely, squeeze it and stir into a creamy mash.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel and seed a long spear, steam until squashable, then chill.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with mint for a mild raita or tzatziki.',
          foodIds: ['mint', 'yogurt'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Coarsely grate peeled cucumber and offer it in small pinches.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'half_moon',
          text: 'Cut peeled half-moons so thin that they fold over.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop very finely with tomato and oil for a spoonable salad.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'Raw cucumber snaps into firm chunks, especially once teeth arrive. Avoid rounds, cubes and whole mini cucumbers. Grate it, shave it or cook it.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
