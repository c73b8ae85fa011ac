import type { SparseFoodInput } from '../../src/content/schemas.js';

export const seeds: SparseFoodInput[] = [
  {
    id: 'pumpkin-seeds',
    name: 'Pumpkin seeds (ground)',
    aliases: [
      'pepitas',
      'pumpkin seed butter',
      'graines de courge moulues',
      'semillas de calabaza molidas',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Hulled pumpkin seeds, to grind',
    illustrationId: 'seeds',
    color: '#7FA04A',
    servingColor: '#93A65E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Mill hulled, unsalted seeds to a powder and stir a pinch into purée.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Grind to a powder and dab it on a ripe mango spear, which makes it less slippery.',
          foodIds: ['mango'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Add a teaspoon of the meal to porridge for extra iron and zinc.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Roll avocado spears in the fine green powder.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend with cooked tomato into a smooth, mild pipián sauce.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use the ground seeds to firm up small, soft bean patties.',
          foodIds: ['white-beans'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Keep a jar of it ground for your toddler to stir into soup.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Try smooth pumpkin seed butter, barely spread, on toast.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Whole seeds are flat, hard and easy to inhale, and the white shells splinter. Use hulled seeds, finely ground.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'chia-seeds',
    name: 'Chia seeds',
    aliases: ['chia', 'ground chia', 'graines de chia', 'semillas de chía'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 0.5, unit: 'tsp' },
    illustrationId: 'seed_scoop',
    color: '#5C5763',
    servingColor: '#9A948C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Soak ½ teaspoon of ground chia in runny fruit purée for 15 minutes.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Soak a little ground chia until it gels, then bake it with banana and oats as soft fingers.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Stir ground chia into crushed berries and wait until it sets like jam.',
          foodIds: ['strawberry'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a little well-soaked chia jam on toast fingers.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Soak milled chia overnight in coconut milk and offer a few loose spoonfuls.',
          foodIds: ['coconut-milk'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a small pudding of milled chia and mango, whisked free of clumps.',
          foodIds: ['mango'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use ground, soaked chia to bind soft oat cakes, in place of egg.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Dry chia swells on contact with saliva and can clump in the throat. Grind it and soak it fully before serving.',
    generalNote: 'Very high in fiber, so a teaspoon or so a day is plenty for a baby.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'flaxseed',
    name: 'Flaxseed (ground)',
    aliases: [
      'linseed',
      'flax meal',
      'milled flax',
      'graines de lin moulues',
      'alsi',
      'linaza',
      'telba',
    ],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    isTopping: true,
    aisle: 'pantry',
    portion: { qty: 0.5, unit: 'tsp' },
    shoppingName: 'Ground flaxseed',
    illustrationId: 'seeds',
    color: '#A3622F',
    servingColor: '#B48A56',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Cook a pinch of finely ground flax into cereal, adding water as it thickens.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Work a pinch of the meal into mashed sweet potato and bake it as soft logs.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Simmer half a teaspoon with stewed fruit to thicken its juices.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Soak the meal in three times as much water to bind soft fritters.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a little into hot lentils or a vegetable stew.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake into moist muffins and offer them in small pieces.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add up to a teaspoon to the morning porridge as it cooks.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Whole flaxseeds are slick and hard, and pass through undigested. Use them finely ground, mixed into wet food or as a thin coat on it.',
    generalNote:
      'A plant source of omega-3 fats that also loosens stools. Keep amounts small, preferably cooked, and store the meal in the fridge.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hemp-seeds',
    name: 'Hemp seeds',
    aliases: ['hemp hearts', 'hulled hemp', 'graines de chanvre'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Hulled hemp seeds',
    illustrationId: 'seed_scoop',
    color: '#CFC592',
    servingColor: '#D5CFA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend half a teaspoon of hulled hearts into a purée until creamy.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Mill the hearts finely and pat a thin layer onto a peeled, very ripe peach wedge.',
          foodIds: ['peach'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Crush the hearts finely and mash them into banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Give slippery kiwi or mango a light coat of ground hemp.',
          foodIds: ['kiwi', 'mango'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grind and stir into tomato sauce, where they all but vanish.',
          foodIds: ['tomato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Let your toddler pinch ground hemp over oatmeal and mix it in.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add a spoonful of milled hearts to soft veggie burgers.',
        },
      ],
    },
    chokingNote:
      'Buy hulled hearts, since whole hemp seeds have a hard shell. Grind them and serve on or in moist food.',
    generalNote:
      'They bring protein, fat and some iron. Hemp hearts sold as food are not intoxicating.',
    reviewerRole: 'dietitian',
  },
];
