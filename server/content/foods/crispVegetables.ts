import type { SparseFoodInput } from '../../src/content/schemas.js';

export const crispVegetables: SparseFoodInput[] = [
  {
    id: 'jicama',
    name: 'Jicama',
    aliases: ['Mexican turnip', 'singkamas', 'bangkuang', 'sengkuang', 'shakalu'],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Jicama stays crunchy however long it cooks. We suggest waiting until about 9 months, when your baby can manage it finely grated.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'jicama',
    color: '#CFA56E',
    servingColor: '#F8F4E6',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Peel, grate on the fine side, and fold a spoonful into mashed avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Steam fine, short shreds for 10 minutes and set out a pinch at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Grate it raw into a juicy little heap and add a squeeze of lime.',
          foodIds: ['lime'],
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Braise grated jicama and carrot together until limp, as for popiah filling.',
          foodIds: ['carrot'],
        },
      ],
    },
    chokingNote:
      'Sticks and cubes snap into hard chunks just as raw apple does, even after cooking. Keep grating it until age 4.',
    generalNote:
      'Only the white flesh of the root is food. Peel off the skin and the stringy layer beneath it. The plant’s seeds, pods and leaves are poisonous.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lotus-root',
    name: 'Lotus root',
    aliases: ['renkon', 'lian ou', 'kamal kakdi', 'nadru', 'yeongeun', 'racine de lotus'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'lotus_root',
    color: '#DDBE94',
    servingColor: '#EBDCCB',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grate peeled root to a pulp, simmer it in water for 10 minutes until it thickens, and blend smooth.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam a palm-size cake of finely grated root and mashed sweet potato until it is soft throughout.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Cook a spoonful of the finely grated root into rice porridge.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix the grated pulp with mashed potato and steam as small, flat cakes for 15 minutes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Take a slice from a long-simmered, unsalted soup and mince it into the bowl.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate it into ground chicken and steam a thin, tender patty to 165°F (74°C).',
          foodIds: ['chicken'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise it with carrot for 40 minutes, then chop your toddler’s share finely.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook soft cakes of grated lotus root and crumbled tofu under a lid.',
          foodIds: ['tofu'],
        },
      ],
    },
    chokingNote:
      'The pretty slices usually stay firm, even in soup. Grate or mince them, and leave lotus chips for school age.',
    generalNote:
      'It grows in pond mud, so rinse out the holes and always cook it. Lotus seeds are a different food, round and hard enough to choke on.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'water-chestnut',
    name: 'Water chestnut',
    aliases: [
      'water chestnuts',
      'Chinese water chestnut',
      'ma ti',
      'biqi',
      'apulid',
      'châtaigne d’eau',
    ],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Heat doesn’t soften water chestnuts. From about 9 months, most babies can cope with tiny crisp specks in a soft food.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Canned water chestnuts',
    illustrationId: 'water_chestnut',
    color: '#6E4130',
    servingColor: '#F7F2E0',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Smash one under the flat of a knife, mince it very finely, and simmer it in congee.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Rinse canned slices and chop them to crumbs before they go into a saucy stir-fry.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate two into ground pork and steam a flat, juicy patty to 160°F (71°C).',
          foodIds: ['pork'],
        },
      ],
    },
    chokingNote:
      'Whole ones are hard, round and about the width of a child’s airway, and the coin-shaped slices are risky too. Look for them in takeout and dumpling fillings.',
    generalNote:
      'Despite the name, this is a marsh vegetable and no relation to tree nuts. Peel and cook fresh ones, which can carry parasites from the water.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bamboo-shoots',
    name: 'Bamboo shoots',
    aliases: ['bamboo shoot', 'takenoko', 'zhusun', 'labong', 'juksun', 'pousses de bambou'],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Bamboo is too fibrous to mash or blend well. We suggest about 9 months, once your baby is chewing minced food.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Canned bamboo shoots in water',
    illustrationId: 'bamboo_shoot',
    color: '#B98A4E',
    servingColor: '#F1E2A8',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Rinse canned shoots, boil for 5 minutes, and mince only the tender tips into soft rice.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop canned shoots finely across the grain and simmer them in a mild coconut milk curry.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Tuck a spoonful of minced, canned tips into a soft turkey patty and cook it through.',
          foodIds: ['turkey'],
        },
      ],
    },
    chokingNote:
      'Strips are stringy and the base is woody, and gums can break down neither. Cut across the fibers into very small bits.',
    generalNote:
      'Fresh shoots release cyanide until they are peeled, sliced and boiled uncovered for a long time, up to 2 hours, with the water thrown away. Canned shoots are already cooked and are the easier choice. Those jarred in chili oil are salty and often contain sesame or soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'daikon',
    name: 'Daikon',
    aliases: [
      'mooli',
      'white radish',
      'Chinese radish',
      'Korean radish',
      'luobo',
      'lo bak',
      'labanos',
      'radis blanc',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['radish'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'daikon',
    color: '#F4F1E6',
    servingColor: '#F2EBD6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel the sweeter top end thickly, simmer for 25 minutes, and blend with no extra liquid.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Simmer broad batons until translucent and a chopstick slides through with no push.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush long-simmered daikon into rice porridge, juices and all.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise sticks in unsalted broth and cool them well, as the middle holds its heat.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small cubes with carrot and ground pork until everything is spoon-soft.',
          foodIds: ['carrot', 'pork'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Blot tender cooked cubes on a towel to make them easier to pick up.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Cut a thick, melting round from the soup pot into narrow wedges.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Cook grated mooli with cumin until limp and mellow, and spoon it over dal.',
          foodIds: ['cumin', 'red-lentils'],
        },
      ],
    },
    chokingNote:
      'Raw and pickled daikon are hard enough to break off in chunks. It is ready when it has turned from white to glassy all the way through.',
    generalNote: 'Pickled kinds, such as takuan and danmuji, are high in salt and sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'kohlrabi',
    name: 'Kohlrabi',
    aliases: ['German turnip', 'chou-rave', 'knol khol', 'ganth gobi', 'su hào'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    illustrationId: 'kohlrabi',
    color: '#B5D77A',
    servingColor: '#EEF0CE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam peeled cubes for 20 minutes and blend them with a piece of potato for body.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Pare a small bulb down to its pale center, and steam thick sticks until they squish.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil until very tender, drain well, and go over it with a fork and a little oil.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake peeled wedges in a covered dish with a splash of water for 45 minutes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Fold soft little cubes and chopped dill into a white sauce.',
          foodIds: ['dill', 'wheat-flour', 'whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice it before steaming, so that each mild, sweet piece cooks evenly.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Parboil sticks, then roast them until golden outside and soft within.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate a young, raw bulb finely and stir it into yogurt.',
          foodIds: ['yogurt'],
        },
      ],
    },
    chokingNote:
      'Under the skin is a woody layer that never softens, so peel until you see no fibers. Raw sticks are too hard before age 4.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
