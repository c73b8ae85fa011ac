import type { SparseFoodInput } from '../../src/content/schemas.js';

export const breads: SparseFoodInput[] = [
  {
    id: 'bread',
    name: 'Bread',
    aliases: [
      'toast',
      'sandwich bread',
      'whole wheat bread',
      'wholemeal bread',
      'sourdough',
      'pain de mie',
      'brown bread',
      'white bread',
      'pan de molde',
      'pan tostado',
      'mianbao',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'lunch', 'dinner', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 0.5, unit: 'slice' },
    illustrationId: 'bread',
    color: '#E3AE6B',
    servingColor: '#D9A866',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Toast lightly and cut strips two fingers wide, trimming any hard crust.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak a crustless piece in warm vegetable soup and blend it smooth.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Top toast fingers with a thin layer of avocado or fruit purée.',
          foodIds: ['avocado'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer stale bread with tomato until it falls apart into a soft pap.',
          foodIds: ['tomato'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut moistened toast into small squares and offer a few at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'filled_strip',
          text: 'Make thin toasted sandwiches with a moist filling and slice them into fingers.',
        },
      ],
    },
    chokingNote:
      'Fresh, doughy bread packs into a sticky ball. Toast it lightly, and skip loaves with whole seeds, grains or nut pieces.',
    generalNote:
      'Loaves can also contain milk, egg, soy or sesame, and some have honey, which must wait until 12 months even when baked. Compare labels for the lowest sodium.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'baguette',
    name: 'Baguette',
    aliases: [
      'French bread',
      'French stick',
      'crusty bread',
      'ficelle',
      'quignon de pain',
      'barra de pan',
    ],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'A baguette has a sharp crust and a stretchy middle, both harder to manage than toast. It is easier from about 9 months, with some chewing practice.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 1, unit: 'slice' },
    illustrationId: 'baguette',
    color: '#E8AA66',
    servingColor: '#E3B872',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Trim the crust, toast thin slices lightly, moisten and tear into small pieces.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Soak yesterday’s slices in soup until they fall apart.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Make thin, lightly toasted tartines with a moist topping, cutting off hard edges.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Bake stale cubes into a soft, fully set savory bread pudding.',
          foodIds: ['bread', 'egg', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'The traditional heel of bread softens as it is gnawed, and a large gummy piece can break away. From about 9 months, thin, toasted slices are easier to handle.',
    generalNote:
      'Baguette is saltier than it tastes, so a slice is enough. Seeded ones may carry sesame.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pita',
    name: 'Pita',
    aliases: [
      'pitta',
      'pita bread',
      'pocket bread',
      'pain pita',
      'pain libanais',
      'khubz',
      'Arabic bread',
      'aish baladi',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Pitas',
    illustrationId: 'flatbread',
    color: '#EFC08E',
    servingColor: '#E8C88E',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Split into a single layer, toast lightly and cut a strip two fingers wide.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Cover a thin, toasted strip with a film of bean purée to soften it.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soak torn scraps in warm lentil soup and mash them in.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Snip one layer into small squares and dab with something moist.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Serve warm, thin triangles for scooping up dips.',
        },
      ],
    },
    chokingNote:
      'A double layer is dense and chewy, and pita chips are sharp. Open the pocket and toast it only until it is no longer doughy.',
    generalNote:
      'Check for sesame, and compare sodium. Naan and other flatbreads often contain milk or egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'flour-tortilla',
    name: 'Flour tortilla',
    aliases: ['wrap', 'tortilla wrap', 'wheat tortilla', 'tortilla de blé', 'tortilla de harina'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Soft wraps turn gummy and stick to the roof of the mouth. Wait until about 9 months, when your baby is better at clearing sticky food.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'bakery',
    isPackaged: true,
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Flour tortillas',
    illustrationId: 'tortilla',
    color: '#F6E2BA',
    servingColor: '#F2E0B6',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Warm in a dry pan until no longer doughy, add a thin topping and cut small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Make a thin quesadilla with little cheese, let it cool and slice it into narrow wedges.',
          foodIds: ['cheddar'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Snip into small squares and stir through a bowl of mashed beans and avocado.',
          foodIds: ['white-beans', 'avocado'],
        },
      ],
    },
    chokingNote:
      'Rolled pinwheels and folded burrito ends make a thick plug of dough. From about 9 months, serve it flat and lightly toasted.',
    generalNote:
      'Wraps can be high in sodium. Some are made with lard, soy or milk, so check the label for your child’s diet and allergies.',
    reviewerRole: 'dietitian',
  },
];
