import type { SparseFoodInput } from '../../src/content/schemas.js';

export const berries: SparseFoodInput[] = [
  {
    id: 'strawberry',
    name: 'Strawberry',
    aliases: ['strawberries', 'fraise', 'fresa', 'frutilla', 'morango', 'caomei', 'farawla'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Strawberries',
    illustrationId: 'strawberry',
    color: '#EE2B57',
    servingColor: '#EE5A62',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Hull and blend ripe berries, alone or with banana to soften the tang.',
          foodIds: ['banana'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush a deep red berry to a pulp, leaving out any firm white core.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Hull a large berry so ripe that it squashes at a touch, and press it completely flat for your baby to grab.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork-crush and ripple through oatmeal. The tiny seeds can stay.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smear crushed berry over a toast finger, like a fresh jam.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and leave for 5 minutes to turn juicy, then spoon over cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice soft berries thinly from top to tip, so each piece lies flat.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter ripe berries lengthwise, and slice big or firm ones thinner.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice small with a shred of mint for a spoonable fruit salad.',
          foodIds: ['mint'],
        },
      ],
    },
    chokingNote:
      'A whole strawberry, especially a small or firm one, can lodge in the airway. Mash it or cut it lengthwise into thin pieces.',
    generalNote:
      'The juice often leaves flat redness where it touched, which fades on its own. Raised hives, swelling or vomiting are different: stop and get medical advice.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'blueberry',
    name: 'Blueberry',
    aliases: ['blueberries', 'myrtille', 'bleuet', 'arándano azul', 'lanmei'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Blueberries',
    illustrationId: 'blueberry',
    color: '#6B55C4',
    servingColor: '#6B5CA5',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for 5 minutes until they burst, then blend well to break down the skins.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Cook until jammy, crush every berry and stir into smooth porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Cook until burst, mash with banana and ground oats, and pan-cook as soft, palm-size rounds.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Thaw or warm the berries and crush them into banana, leaving none whole.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash with ground oats and cook as soft little cakes to hold.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Spoon a crushed, unsweetened compote over breakfast. Expect purple hands.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press each ripe berry into a flat disk between your finger and thumb.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter the big ones and keep flattening the small ones, in lunch boxes too.',
        },
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Squash a handful into oatmeal. Toddlers love to help with the popping.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Round, smooth and just the size of an airway. Flatten or quarter every berry until at least age 4, and never serve them frozen.',
    generalNote: 'Dark blue poop and bits of skin in the diaper are normal the next day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'raspberry',
    name: 'Raspberry',
    aliases: ['raspberries', 'framboise', 'frambuesa'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Raspberries',
    illustrationId: 'raspberry',
    color: '#EE3B6A',
    servingColor: '#E24A72',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Press through a sieve for a seedless coulis and mix with a sweeter fruit.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Ripe ones collapse under a fork, with no cooking needed.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press a large, very ripe berry completely flat and let your baby scoop it up in a fist.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush into thick porridge, leaving the seeds for a new sensation.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Squash several into a little heap that can be raked up by hand.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Warm frozen raspberries until bubbling, then cool for a quick sauce.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Tear each berry open and lay it flat for pincer practice.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press soft berries lightly, and pull large or firm ones in half first.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush with ripe peach for a no-sugar take on peach Melba.',
          foodIds: ['peach'],
        },
      ],
    },
    chokingNote:
      'Softer than most berries, but a firm one can still go down whole. Flatten or tear them, and thaw frozen ones fully.',
    generalNote: 'Red specks in the diaper are usually just the berries.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'blackberry',
    name: 'Blackberry',
    aliases: ['blackberries', 'bramble', 'mûre', 'zarzamora'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Blackberries',
    illustrationId: 'blackberry',
    color: '#5F3F8A',
    servingColor: '#5B3470',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stew with apple for 8 minutes, blend, and sieve out the coarse seeds.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Sieve stewed berries into thick polenta, leave it to set and cut soft purple sticks.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash dull-black, fully ripe berries and pick out any hard centers.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Simmer to a pulp and paint thinly over toast. A bib is wise.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and streak through warm semolina or oats.',
          foodIds: ['semolina', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Halve from top to bottom, then squash each half.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Cut lengthwise into quarters, straight through the core.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Bake with pear until the berries burst, then crush and serve warm.',
          foodIds: ['pear'],
        },
      ],
    },
    chokingNote:
      'Unlike a raspberry, it has a solid core and keeps its plug-like shape. Mash, flatten or quarter each one.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'grape',
    name: 'Grapes',
    aliases: [
      'seedless grapes',
      'red grapes',
      'green grapes',
      'raisin frais',
      'grape',
      'uvas',
      'angoor',
      'putao',
      'enab',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Seedless grapes',
    illustrationId: 'grape',
    color: '#7A4BB0',
    servingColor: '#B8D070',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend seedless grapes, strain out the skins and stir into thick cereal.',
          foodIds: ['infant-oat-cereal'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Peel, mince to a pulp and fold into a mashed fruit.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Roast until they burst, then chop finely into soft grains.',
        },
        {
          texture: 'finger',
          cut: 'peeled_quarters',
          text: 'Peel and quarter lengthwise. Cut large or crisp grapes into eighths.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter from stem end to tip. Halves and crosswise rounds are still too big.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice the quarters into a moist chicken or couscous salad.',
          foodIds: ['chicken', 'couscous'],
        },
      ],
    },
    chokingNote:
      'A whole grape can seal a child’s airway completely. Remove seeds and quarter lengthwise until at least age 4, and never serve them frozen.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
