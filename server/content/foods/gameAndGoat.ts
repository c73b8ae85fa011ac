import type { SparseFoodInput } from '../../src/content/schemas.js';

export const gameAndGoat: SparseFoodInput[] = [
  {
    id: 'goat',
    name: 'Goat meat',
    aliases: ['goat', 'chevon', 'cabrito', 'chivo', 'bakra', 'ogunfe', 'mbuzi', 'mutton'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'goat_meat',
    color: '#C4525A',
    servingColor: '#9C6B4E',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pressure-cook shoulder until it slips off the bone, then blend with strained broth and pumpkin.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Give a long, boneless, slow-cooked strip for sucking. Take it back when it frays.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop stewed goat very finely and mash into thick red lentils.',
          foodIds: ['red-lentils'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Tease into short threads and wet them with the cooking juices.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Take a tender piece from a mild curry, bone it and shred over rice.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Goat is usually chopped through the bone, which leaves splinters in the pot. Strain the broth, and cut away the skin and gristle.',
    generalNote:
      'Lean and rich in iron, it needs about two hours of gentle simmering. In South Asian and Caribbean shops, “mutton” often means goat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'venison',
    name: 'Venison',
    aliases: ['deer meat', 'ground venison', 'chevreuil', 'cerf', 'venado'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'venison',
    color: '#962F42',
    servingColor: '#7E5240',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Braise until it shreds, and blend with stewed plum to soften the gamey taste.',
          foodIds: ['plum'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix ground venison with grated apple and cook a soft, palm-size patty to 160°F (71°C).',
          foodIds: ['apple'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Simmer it ground, breaking it up small, and fold into mashed celeriac.',
          foodIds: ['celeriac'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Cut slow-cooked shoulder across the grain, so it falls into short, damp shreds.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook it ground in a long-simmered sauce of tomato and carrot.',
          foodIds: ['tomato', 'carrot'],
        },
      ],
    },
    chokingNote:
      'With almost no fat, it dries into hard lumps. Use ground or braised venison, and give no steak cubes or jerky.',
    generalNote:
      'Choose farmed venison, or deer taken without lead ammunition. Lead breaks into specks too small to see or trim, and any amount harms a child’s brain. Never serve it pink.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rabbit',
    name: 'Rabbit',
    aliases: ['rabbit meat', 'lapin', 'conejo', 'coniglio', 'krolik'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Rabbit legs',
    illustrationId: 'rabbit_leg',
    color: '#EBA79B',
    servingColor: '#D9BC9B',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer a hind leg for an hour, strip it from the bone and blend with carrot and broth.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Pull a thick, boneless strip from a braised thigh and dip it in the pan juices.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince finely and loosen with mashed turnip and a little olive oil.',
          foodIds: ['turnip', 'olive-oil'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Offer wisps of stewed leg, no longer than your fingernail.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Stew with chopped prunes until both melt, then shred and serve on polenta.',
          foodIds: ['prune', 'polenta'],
        },
      ],
    },
    chokingNote:
      'The ribs and spine break into tiny, sharp pieces. Hind legs are the easiest part to bone completely.',
    generalNote:
      'Cook to at least 160°F (71°C). Buy farmed rabbit, as wild ones may hold lead shot.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bison',
    name: 'Bison',
    aliases: ['ground bison', 'bison meat', 'American buffalo', 'bisonte'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Ground bison',
    illustrationId: 'ground_meat',
    color: '#A63A45',
    servingColor: '#80553F',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer ground bison in a little water until browned through, and blend with butternut squash.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Shape it loosely with mashed sweet potato into a finger-length log, and bake until done but soft.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Crumble it finely as it cooks, then mash with pinto beans.',
          foodIds: ['pinto-beans'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Spread a spoonful of small, juicy crumbles on the tray.',
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate zucchini into the mix for a thin little burger that stays tender.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'It cooks faster than beef and firms up when packed tight. Handle it lightly, and test that a piece crushes between your fingers.',
    generalNote:
      'Ground bison needs 160°F (71°C), whatever its color. It is closely related to beef, so ask the doctor first if beef has caused a reaction.',
    reviewerRole: 'dietitian',
  },
];
