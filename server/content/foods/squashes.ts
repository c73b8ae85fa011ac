import type { FoodInput } from '../../src/content/schemas.js';

export const squashes: FoodInput[] = [
  {
    id: 'zucchini',
    name: 'Zucchini',
    aliases: ['courgette', 'courgettes', 'summer squash', 'yellow squash', 'marrow'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'zucchini',
    color: '#3C8F47',
    servingColor: '#BFD98A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 8 minutes and blend with no added water. It has plenty of its own.',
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
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast finger-length spears in olive oil for 20 minutes, until limp and golden.',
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
    aliases: ['butternut', 'winter squash', 'acorn squash', 'courge butternut', 'doubeurre'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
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
          cut: 'spear',
          text: 'Steam crinkle-cut sticks until tender. The ridges help little fingers hold on.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush roughly into well-cooked red lentils with a pinch of cumin.',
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
          cut: 'wedge',
          text: 'Roast peeled half-moons with thyme, stopping before the edges turn chewy.',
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
];
