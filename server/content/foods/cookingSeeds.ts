import type { SparseFoodInput } from '../../src/content/schemas.js';

export const cookingSeeds: SparseFoodInput[] = [
  {
    id: 'sesame-seeds',
    name: 'Sesame seeds (ground)',
    aliases: [
      'sesame seeds',
      'ground sesame seeds',
      'black sesame',
      'til seeds',
      'ajonjolí',
      'zhima',
      'surigoma',
      'graines de sésame',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    sourceFoodIds: ['tahini'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Sesame seeds',
    illustrationId: 'sesame',
    color: '#E6C88F',
    servingColor: '#E6CFA0',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Pound hulled seeds to a powder and start with ¼ teaspoon in carrot purée.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Once sesame has gone well, coat one end of a steamed sweet potato stick in the finely ground seeds.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Fork half a teaspoon of the powder through ripe avocado.',
          foodIds: ['avocado'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Dress finely chopped, cooked spinach with freshly ground seeds, Japanese style.',
          foodIds: ['spinach'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grind black or white seeds and let your toddler shake them over congee.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'A mouthful of loose, dry seeds can be breathed in, so grind them and add to moist food. Sesame snaps and til laddoo are too hard and sticky.',
    generalNote:
      'Whole seeds mostly pass through undigested, so the few on a bun are not a real taste of sesame. They can still set off a reaction in a child who is allergic.',
    reviewerRole: 'allergist',
  },
  {
    id: 'sunflower-seeds',
    name: 'Sunflower seeds (ground)',
    aliases: [
      'sunflower seeds',
      'ground sunflower seeds',
      'sunflower kernels',
      'semillas de girasol',
      'graines de tournesol',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['sunflower-seed-butter'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Sunflower seeds (shelled, unsalted)',
    illustrationId: 'sunflower_seeds',
    color: '#66616C',
    servingColor: '#CDBB98',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Mill shelled kernels in a spice grinder and whisk a pinch into peach purée.',
          foodIds: ['peach'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Give a slippery strip of ripe mango a light coat of the fine meal.',
          foodIds: ['mango'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Let a teaspoon of the meal soften in hot oatmeal while it cools.',
          foodIds: ['oats'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Tumble small pieces of banana in the ground kernels so they are easier to pinch.',
          foodIds: ['banana'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Brown the kernels lightly, grind them and use as a topping for roasted vegetables.',
        },
      ],
    },
    chokingNote:
      'The kernels are small, hard and easy to inhale, and the striped shells splinter. Keep grinding them until at least age 4.',
    generalNote:
      'Choose unsalted kernels and keep the meal in the fridge, as it turns bitter quickly. Many are packed alongside peanuts and tree nuts, so check the bag if you avoid those.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'egusi',
    name: 'Egusi (ground)',
    aliases: ['egusi seeds', 'ground melon seeds', 'agushi', 'egushi', 'graines d’égousi'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'pantry',
    portion: { qty: 2, unit: 'tsp' },
    shoppingName: 'Ground egusi',
    illustrationId: 'egusi',
    color: '#F3E4BC',
    servingColor: '#E8C66A',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Simmer a teaspoon of finely milled egusi with pumpkin for 15 minutes, then blend.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix a spoonful of the milled seeds into mashed plantain and steam for 20 minutes as a soft cake.',
          foodIds: ['plantain'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the paste with tomato until it sets in soft clumps, and crush them with a spoon.',
          foodIds: ['tomato'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew with finely chopped spinach, breaking it into tiny, moist crumbs.',
          foodIds: ['spinach'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Lift a share from the pot before the hot seasonings go in, and mash in a little soft plantain.',
          foodIds: ['plantain'],
        },
      ],
    },
    chokingNote:
      'The whole seeds are hard and flat, so mill them. A ball of pounded yam or eba on the side is sticky: thin it to a soft mash.',
    generalNote:
      'Egusi soup usually has ground crayfish (shellfish), dried fish and salty stock cubes, so log those too if they went in. Some ground egusi is mixed with peanut or milled on the same machine.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ogbono',
    name: 'Ogbono (ground)',
    aliases: ['ogbono seeds', 'apon', 'bush mango seed', 'African mango seed', 'dika', 'odika'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Ground ogbono',
    illustrationId: 'ogbono',
    color: '#B9834E',
    servingColor: '#A9793F',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Whisk a pinch of the powder into water, simmer for 15 minutes and blend with soft carrot.',
          foodIds: ['carrot'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook it thinner than you would for adults, then stir into mashed ripe plantain.',
          foodIds: ['plantain'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Simmer with minced okra and give half a spoonful at a time, twirling to break the strands.',
          foodIds: ['okra'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Ladle a mild, unsalted share over soft rice, where it clings well to a learner’s spoon.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'It makes food so slippery that a lump can slide back unchewed. Grind the kernels finely, and mince or mash everything served in it.',
    generalNote:
      'The family’s draw soup tends to include crayfish (shellfish), stockfish and hot pepper, so cook your baby’s share apart. Throw out powder that smells soapy or moldy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'poppy-seeds',
    name: 'Poppy seeds',
    aliases: [
      'poppy seed',
      'khus khus',
      'posto',
      'Mohn',
      'semillas de amapola',
      'graines de pavot',
    ],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Poppy seeds can carry traces of opiates from the plant, and the amount varies from bag to bag. We suggest none in the first year, and only a pinch after that.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'poppy_seeds',
    color: '#5A6482',
    servingColor: '#6E7590',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rinse a pinch in hot water, grind it and cook it into a dish for the whole family.',
        },
      ],
    },
    chokingNote:
      'The tiny dry seeds scatter and can be breathed in. Poppy seed bagels are a separate hazard, being dense and chewy.',
    generalNote:
      'Skip dishes made mostly of the seeds, such as poppy seed roll or posto paste. Never give poppy tea or poppy milk to settle a child: it can slow or stop breathing.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'makhana',
    name: 'Makhana',
    aliases: [
      'fox nuts',
      'phool makhana',
      'popped lotus seeds',
      'gorgon nuts',
      'popped water lily seeds',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 5, unit: 'g' },
    shoppingName: 'Makhana (plain)',
    illustrationId: 'makhana',
    color: '#F6ECD8',
    servingColor: '#EFE2C8',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dry-roast until crisp, grind and sift, then simmer the powder in water for five minutes.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Use the sifted powder as a light, grippy coat on a length of ripe papaya.',
          foodIds: ['papaya'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the powder thick and sweeten it with mashed banana.',
          foodIds: ['banana'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush, pick out any black shell and simmer with grated apple until it all collapses.',
          foodIds: ['apple'],
        },
      ],
      '4': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil crushed makhana in whole milk until it melts down into an unsweetened pudding.',
          foodIds: ['whole-milk'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Let them go soggy in a mild vegetable curry, then chop your toddler’s share finely.',
        },
      ],
    },
    chokingNote:
      'Whole puffs are round, don’t melt like baby puffs and can hide sharp bits of shell. Grind them, or soften and chop them, until age 4.',
    generalNote:
      'Fox nuts are the seeds of a water lily, not a tree nut. Snack packs are salted and may have milk. The dried lotus seeds of Chinese soups are another plant: boil those soft and mash them.',
    reviewerRole: 'dietitian',
  },
];
