import type { FoodInput } from '../../src/content/schemas.js';

export const orchardFruit: FoodInput[] = [
  {
    id: 'apple',
    name: 'Apple',
    aliases: ['apples', 'pomme', 'cooking apple', 'baked apple'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'apple',
    color: '#E5384F',
    servingColor: '#F1DFA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and simmer for 10–12 minutes, then blend until smooth.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, steam thick, peeled wedges until a fork crushes them easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake a cored apple until it slumps, then scoop out and mash the flesh.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Poach peeled wedges with cinnamon for about 10 minutes, until squashable.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stew chopped apple until it collapses and swirl it into porridge.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook small, peeled cubes in a covered pan until no crunch is left.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Keep wedges cooked: 2 minutes in the microwave with water, then cool and squash-test.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Finely grate peeled apple into oatmeal for a fresher taste with no hard pieces.',
        },
      ],
    },
    chokingNote:
      'Raw apple snaps into hard chunks and is a leading choking hazard until at least age 4. Cook slices and pieces until a fork crushes them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'pear',
    name: 'Pear',
    aliases: ['pears', 'poire', 'Bartlett pear', 'Conference pear'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pear',
    color: '#BFCB35',
    servingColor: '#EFE8B8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and blend a juicy pear. Steam a firm one for 6–8 minutes first.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, offer a peeled, cored quarter, very ripe or poached until tender.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush ripe flesh with a fork. Its slight graininess is a gentle first texture.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cut melting-soft, peeled wedges and blot the juice so they are easier to grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop a ripe pear finely and stir it through mashed parsnip or oats.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice soft, peeled fruit, trimming the tough thread that runs up to the stem.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice ripe pear thinly. Tender skin can stay on once your toddler chews well.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Poach with vanilla, chop, and serve in its juice with a spoon.',
        },
      ],
    },
    chokingNote:
      'A crisp pear is as hard as raw apple. Press near the stem: if it doesn’t give, cook it. Asian pears stay crunchy and always need cooking.',
    generalNote:
      'Pear draws water into the gut, which can help when poop turns firm after starting solids.',
    reviewerRole: 'dietitian',
  },
];
