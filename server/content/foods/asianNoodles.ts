import type { SparseFoodInput } from '../../src/content/schemas.js';

export const asianNoodles: SparseFoodInput[] = [
  {
    id: 'udon',
    name: 'Udon and wheat noodles',
    aliases: ['udon', 'wheat noodles', 'somen', 'miantiao'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    shoppingName: 'Udon',
    illustrationId: 'udon',
    color: '#FAF0D6',
    servingColor: '#F6EDD5',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Boil thick strands until they crush between two fingers, rinse well and offer a few as long as your palm.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Overcook thin somen, rinse it and blend with soft carrot.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop very soft strands to the size of grains and moisten with vegetable purée.',
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'short_noodles',
          text: 'Cut them into half-inch lengths and drain well, so they are less slithery.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Snip into short pieces in the bowl, with minced bok choy and only a splash of the soup.',
          foodIds: ['bok-choy'],
        },
      ],
    },
    chokingNote:
      'Udon is prized for its bounce, which is just what a baby can’t chew. Cook it well beyond that, and don’t teach slurping yet.',
    generalNote:
      'The dough is made with salt. Much of it leaves in a big pot of water and a rinse, and salt-free baby noodles exist. The usual soup has fish and soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'soba',
    name: 'Soba',
    aliases: ['soba noodles', 'buckwheat noodles', 'memil guksu'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'The strands are thin, firm and hard to gum, so they go better once your baby handles chopped food, at around 9 months.',
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['buckwheat', 'wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'soba',
    color: '#AE9578',
    servingColor: '#B29C82',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook 3 minutes longer than the packet says, rinse and chop finely into mashed avocado.',
          foodIds: ['avocado'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'short_noodles',
          text: 'Serve cool, in inch-long pieces, without the dipping sauce.',
        },
      ],
    },
    chokingNote:
      'Drained soba knits into a clump, so loosen it with water. Korean naengmyeon is far more elastic and isn’t for young children.',
    generalNote:
      'Most soba is partly wheat, but some has none, so it doesn’t count as wheat practice. Buckwheat can itself cause serious allergic reactions, so begin with a small amount at home, on a day with no other new food.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'glass-noodles',
    name: 'Glass noodles',
    aliases: ['cellophane noodles', 'bean thread noodles', 'fensi', 'sotanghon', 'harusame'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'These noodles stay stretchy however long they cook, and slide down unchewed. They are easier for a toddler than for a baby.',
    allergenIds: [],
    sourceFoodIds: ['mung-beans'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'noodles',
    color: '#E4E2DA',
    servingColor: '#E6E3D8',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Boil until fully clear and limp, then cut into half-inch bits and mix with soft vegetables.',
        },
      ],
    },
    chokingNote:
      'A long strand can be half swallowed while the rest is still in the mouth. Go through the tangle with scissors in several directions.',
    generalNote:
      'They are nearly pure starch, from mung beans or, in Korea, sweet potato. Japchae is dressed with soy sauce and sesame.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'instant-noodles',
    name: 'Instant noodles',
    aliases: [
      'instant ramen',
      'ramen',
      'ramyeon',
      'cup noodles',
      'two-minute noodles',
      'Indomie',
      'Maggi noodles',
    ],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'One packet has about twice the salt that a toddler should have in a day, and some is in the noodles themselves. They aren’t for babies.',
    allergenIds: ['wheat', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'instant_noodles',
    color: '#F3CE72',
    servingColor: '#F1D588',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Break up a corner of the block, boil and drain it, and stir in squashed peas in place of the sachet.',
          foodIds: ['peas'],
        },
      ],
    },
    chokingNote:
      'The dry block is hard and sharp, so no nibbling it raw. Tall cups tip easily and are a common cause of scalds.',
    generalNote:
      'Flavor sachets usually contain soy and meat extract, and can have fish, shellfish, milk, sesame or peanut. Some noodles are made with egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice-paper',
    name: 'Rice paper',
    aliases: ['bánh tráng', 'rice paper wrappers', 'summer roll wrappers'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Wet rice paper is a clingy, stretchy film that gums can’t tear. Before 12 months, offer soft fillings without the wrapper.',
    allergenIds: [],
    sourceFoodIds: ['rice', 'tapioca'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'rice_paper',
    color: '#F3EEE0',
    servingColor: '#F0EBDD',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soak a single sheet until very limp, chop it into confetti and toss with mashed avocado.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'The folded ends of a roll are many layers thick, and a sheet can stick across the back of the throat. Dry or grilled, it cracks into sharp pieces.',
    generalNote:
      'Summer rolls typically hold shrimp and come with peanut or fish sauce. Wrappers for fried spring rolls are often wheat.',
    reviewerRole: 'dietitian',
  },
];
