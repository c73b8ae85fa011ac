import type { SparseFoodInput } from '../../src/content/schemas.js';

export const africanAndCaribbeanGreens: SparseFoodInput[] = [
  {
    id: 'amaranth-leaves',
    name: 'Amaranth leaves (callaloo)',
    aliases: [
      'callaloo',
      'amaranth greens',
      'efo tete',
      'mchicha',
      'chaulai',
      'thotakura',
      'yin choy',
      'bayam',
      'quintoniles',
      'vlita',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'amaranth_leaves',
    color: '#4C9E4A',
    servingColor: '#4B7D3E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil tender leaves for 5 minutes, pour off the water, and blend with cooked ripe plantain.',
          foodIds: ['plantain'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook minced leaves into thick cornmeal, cool it on a plate, and cut tender bars.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince the boiled leaves and mash them into dal for keerai paruppu.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix cooked, chopped callaloo into moist mashed yam and pat out a small cake.',
          foodIds: ['yam'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Steam it down with tomato, scallion and thyme, and chop it all finely.',
          foodIds: ['tomato', 'scallion', 'thyme'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Spoon chopped, cooked leaves over rice. The red-leaf kind turns the grains pink.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Serve little mounds of minced, boiled greens with olive oil and lemon.',
          foodIds: ['olive-oil', 'lemon'],
        },
      ],
    },
    chokingNote:
      'Older stalks have a stringy skin, and the seed heads are gritty. Keep to the leaves and soft tips, cut small.',
    generalNote:
      'Canned callaloo is salted, so rinse it. In Trinidad, callaloo is a dish of taro leaves that often contains crab. Like spinach, these leaves are high in nitrates: chill leftovers quickly and use them within a day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'jute-leaves',
    name: 'Jute leaves (ewedu, molokhia)',
    aliases: [
      'ewedu',
      'molokhia',
      'mulukhiyah',
      'mloukhia',
      'jute mallow',
      'saluyot',
      'ayoyo',
      'mrenda',
      'lalo',
      'corète',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'produce',
    portion: { qty: 25, unit: 'g' },
    shoppingName: 'Jute leaves (fresh or frozen)',
    illustrationId: 'jute_leaves',
    color: '#4AA044',
    servingColor: '#44742F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil picked leaves in a little water for 7 minutes and blend. The slippery soup goes down easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Use blended ewedu to loosen mashed yam until it drops from the spoon.',
          foodIds: ['yam'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer frozen minced molokhia with garlic in unsalted broth and ladle it over soft rice.',
          foodIds: ['garlic', 'rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Serve the finely chopped soup with shreds of chicken and a squeeze of lemon.',
          foodIds: ['chicken', 'lemon'],
        },
      ],
    },
    chokingNote:
      'The soup is so slick that anything in it can slide down unchewed. Keep meat finely shredded, and mash amala or other swallows into it instead of giving lumps.',
    generalNote:
      'Leave out potash (kaun) and stock cubes for a baby. Family pots of ewedu often have ground crayfish, which is shellfish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ugu',
    name: 'Ugu (fluted pumpkin leaves)',
    aliases: ['ugwu', 'fluted pumpkin leaves', 'ikong ubong', 'okongobong'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'produce',
    portion: { qty: 25, unit: 'g' },
    shoppingName: 'Ugu leaves (fresh or frozen)',
    illustrationId: 'ugu',
    color: '#2F8A48',
    servingColor: '#3D763C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer young leaves for 8 minutes and blend them with boiled carrot until no specks catch.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Moisten mashed yam well, add boiled, minced ugu, and flatten it into a soft round.',
          foodIds: ['yam'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cook finely cut ugu in a pot of soupy yam, and mash it smooth enough to scoop.',
          foodIds: ['yam'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soften minced leaves in a plain soup of finely chopped okra.',
          foodIds: ['okra'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam a soft cake of mashed ripe plantain flecked with minced ugu.',
          foodIds: ['plantain'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew chopped leaves with tomato and red palm oil, a few minutes longer than for adults.',
          foodIds: ['tomato', 'red-palm-oil'],
        },
      ],
    },
    chokingNote:
      'Pull off the curly tendrils and tough leaf stalks. Market-sliced ugu comes in long ribbons, so chop it again at home.',
    generalNote:
      'Serve it cooked, not as a raw juice or tonic. Soups made with it commonly include crayfish, periwinkles or bony dried fish, so ask what went in.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bitter-leaf',
    name: 'Bitter leaf',
    aliases: ['bitterleaf', 'onugbu', 'ewuro', 'shuwaka', 'vernonia', 'mululuza'],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Even after washing, the leaves are chewy and strong. We suggest a little in soup from about 9 months.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 5, unit: 'g' },
    shoppingName: 'Washed bitter leaf',
    illustrationId: 'bitter_leaf',
    color: '#3F7F45',
    servingColor: '#3E6236',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Squeeze-wash until the foam is gone, boil and drain, then mince a teaspoonful into mashed cocoyam.',
          foodIds: ['taro'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer washed, finely chopped leaves in a mild soup with shredded beef, and serve before seasoning.',
          foodIds: ['beef'],
        },
      ],
    },
    chokingNote:
      'Washing twists the leaves into tight, ropy clumps. Tease them apart and chop them before they go in the pot.',
    generalNote:
      'Never give the squeezed juice or a tea as a remedy, since it is concentrated and may lower blood sugar. Ndolé is made with peanuts and often shrimp, and ofe onugbu usually has crayfish and stockfish.',
    reviewerRole: 'dietitian',
  },
];
