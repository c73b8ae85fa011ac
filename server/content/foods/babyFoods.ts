import type { SparseFoodInput } from '../../src/content/schemas.js';

export const babyFoods: SparseFoodInput[] = [
  {
    id: 'applesauce',
    name: 'Applesauce',
    aliases: [
      'apple sauce',
      'apple purée',
      'stewed apple',
      'compote de pommes',
      'puré de manzana',
      'compota de manzana',
    ],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['apple'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 60, unit: 'g' },
    shoppingName: 'Unsweetened applesauce',
    illustrationId: 'applesauce',
    color: '#F2D27C',
    servingColor: '#EBD48E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Spoon a little smooth, unsweetened applesauce into a dish and start with tastes.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'From 6 months, mix with ground oats and bake into moist, finger-length bars.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Thicken with oats or crushed fruit to move on from perfectly smooth.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Moisten toast strips with a thin layer, which makes them easier to gum.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Try a chunky style, pressing the pieces to check that they are soft.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Serve in a small bowl for dessert, and let your toddler work the spoon.',
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake it into muffins in place of sugar and serve them in pieces.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Smooth applesauce is low risk. Chunky and homemade kinds can hide firm bits, peel or slivers of core.',
    generalNote:
      'The label needs only apples, and perhaps vitamin C. Once opened, refrigerate and use within 2–3 days.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fruit-pouch',
    name: 'Fruit pouch',
    aliases: [
      'squeeze pouch',
      'fruit purée pouch',
      'baby food pouch',
      'gourde de compote',
      'compote à boire',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    shoppingName: 'Fruit pouches',
    illustrationId: 'pouch',
    color: '#FF8A65',
    servingColor: '#F3B45E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Squeeze onto a spoon or into a bowl, so your baby can see and smell it.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stir into lumpy porridge or mashed banana to add some texture.',
          foodIds: ['oats', 'banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Use as a sauce over soft grains, with finger food on the side.',
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Spread a little on pancake pieces for an easy meal away from home.',
          foodIds: ['pancake'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Handy on busy days. Pack a spoon, as sipping from the spout is hard on teeth.',
        },
      ],
    },
    chokingNote:
      'The twist-off cap is a choking hazard, so put it out of reach. Serve seated and watched, not in a car seat or stroller.',
    generalNote:
      'Read the back: blends can include milk, wheat or other allergens that the front doesn’t mention. Pick ones with no added sugar, and discard a swollen or leaking pouch.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'vegetable-puree-jar',
    name: 'Vegetable purée jar',
    aliases: [
      'purée',
      'baby food jar',
      'jarred baby food',
      'petit pot de légumes',
      'purée de légumes',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    shoppingName: 'Vegetable purée jars',
    illustrationId: 'baby_food_jar',
    color: '#F8973C',
    servingColor: '#EFA04A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Start with a single vegetable. Move a few spoonfuls to a dish and serve from that.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Add fork-crushed potato or lentils, plus a little oil if the jar has none.',
          foodIds: ['potato', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread on a toast finger so your baby can self-feed it.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix with well-cooked quinoa to keep textures moving along.',
          foodIds: ['quinoa'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Turn spare jars into an instant sauce or soup base.',
        },
      ],
    },
    chokingNote:
      'Purée is low risk from a spoon, with your baby upright. Never put it in a bottle, and check the jar’s rim for chips.',
    generalNote:
      'Listen for the lid to pop. Mixed recipes can contain milk, wheat or meat, so read the label. An opened vegetable jar keeps 2–3 days in the fridge if the feeding spoon never went in. After warming, stir and test for hot spots.',
    reviewerRole: 'dietitian',
  },
];
