import type { SparseFoodInput } from '../../src/content/schemas.js';

export const asianGreens: SparseFoodInput[] = [
  {
    id: 'napa-cabbage',
    name: 'Napa cabbage',
    aliases: [
      'Chinese cabbage',
      'Chinese leaf',
      'wombok',
      'da baicai',
      'hakusai',
      'baechu',
      'chou chinois',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['cabbage'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'napa_cabbage',
    color: '#9CCB55',
    servingColor: '#DDE6A8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer the pale inner leaves for 10 minutes and blend them with a little cooked rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mince a boiled leaf and mold it with mashed kabocha into a flat cake that your baby can hold.',
          foodIds: ['kabocha'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Stew the frilly tops until sweet, mince them, and mix with mashed kabocha.',
          foodIds: ['kabocha'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Wring out cooked, minced leaves and steam them in a soft tofu cake.',
          foodIds: ['tofu'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook it, finely chopped, with ground pork and ginger for a spoonable filling.',
          foodIds: ['pork', 'ginger'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Braise the white ribs until see-through and cut them into little tiles.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Slice across the leaf into short shreds and let them wilt completely in soup.',
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Lift soft pieces out of a plain hot pot, cool them, and cut them bite-size.',
        },
      ],
    },
    chokingNote:
      'Fibers run the length of each rib, so a long cooked piece can be half swallowed and half still in the mouth. Always cut across the leaf.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'gai-lan',
    name: 'Gai lan',
    aliases: [
      'Chinese broccoli',
      'Chinese kale',
      'kai lan',
      'jie lan',
      'kailan',
      'brocoli chinois',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'gai_lan',
    color: '#3B8A5A',
    servingColor: '#4F9450',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil peeled stems and young leaves until soft, and blend with pear to take the edge off.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel a thick stem, split it lengthwise, and boil until you can flatten it between two fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop the boiled leaves to flecks and stir them into mashed millet.',
          foodIds: ['millet'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam halved, peeled stalks for 12 minutes, with the leaves trimmed away.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince stems and leaves and simmer them with ground beef until tender.',
          foodIds: ['ground-beef'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Quarter soft-cooked stalks the long way, then chop them small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Dress split, tender stems with a drop of sesame oil.',
          foodIds: ['sesame-oil'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook it with garlic a good deal longer than you would for yourself, and chop it over rice.',
          foodIds: ['garlic', 'rice'],
        },
      ],
    },
    chokingNote:
      'The stems are round and tough-skinned, and crosswise slices make firm plugs. Peel and split them. Restaurant gai lan is too crunchy.',
    generalNote:
      'At dim sum it comes with oyster sauce, which contains shellfish, so ask for it plain.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'choy-sum',
    name: 'Choy sum',
    aliases: [
      'choi sum',
      'yu choy',
      'cai xin',
      'Chinese flowering cabbage',
      'cải ngọt',
      'sawi hijau',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'choy_sum',
    color: '#5DB347',
    servingColor: '#66A648',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil a few stalks, flowers and all, for 6 minutes and blend them with cooked carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend boiled leaves, mix them into mashed potato, and form a soft green round.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince the blanched leaves and cook them into congee for a few minutes more.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press finely chopped, cooked choy sum into a small cake of moist mashed taro.',
          foodIds: ['taro'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Scatter minced greens into beaten egg and water, and steam until firmly set.',
          foodIds: ['egg'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Slit the slender stems, boil them soft, and cut them into tiny lengths.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Snip wilted greens finely with scissors, straight into a bowl of cut-up rice noodles.',
          foodIds: ['rice-noodles'],
        },
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Offer short, split stems cooked until they no longer snap.',
        },
      ],
    },
    chokingNote:
      'A whole stalk with its leaf attached can trail down the throat. Separate the two, and chop the leaves small.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'water-spinach',
    name: 'Water spinach',
    aliases: [
      'kangkong',
      'kangkung',
      'ong choy',
      'kong xin cai',
      'rau muống',
      'pak boong',
      'kalmi saag',
      'liseron d’eau',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'water_spinach',
    color: '#4BA648',
    servingColor: '#4A8842',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pick off the leaves, boil them for 4 minutes, and blend with steamed pumpkin.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Cook boiled, minced leaves into an omelet until firm, and offer a wide strip.',
          foodIds: ['egg'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Add minced leaves to mung beans as they finish cooking, and mash, for a baby’s monggo.',
          foodIds: ['mung-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook leaves and the thinnest tips with garlic, then chop them finely into rice.',
          foodIds: ['garlic', 'rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Fold cooked, minced kangkong into a soft cake of mashed sweet potato.',
          foodIds: ['sweet-potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Split the hollow stems, simmer until limp, and cut everything very short.',
        },
      ],
    },
    chokingNote:
      'The tubular stems stay crunchy and tangle with the leaves into a clump. Use only the leaves at first, and never serve long strands.',
    generalNote:
      'It often grows in standing water that can carry parasites, so wash it well and never serve it raw. Menus call it morning glory, but the garden flower of that name is poisonous.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'methi',
    name: 'Methi (fenugreek leaves)',
    aliases: [
      'fenugreek leaves',
      'kasuri methi',
      'vendhaya keerai',
      'menthya soppu',
      'shanbalileh',
      'feuilles de fenugrec',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 10, unit: 'g' },
    shoppingName: 'Methi (fresh fenugreek leaves)',
    illustrationId: 'methi',
    color: '#5CA84E',
    servingColor: '#567F3E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook five or six leaves with sweet potato and blend. A few are enough, as they are bitter.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Speckle a palm-size cake of mashed carrot and potato with a few cooked, minced leaves.',
          foodIds: ['carrot', 'potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Wilt minced leaves in oil and mash them with potato for a soft aloo methi.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer a spoonful of finely chopped leaves in moong dal.',
          foodIds: ['mung-beans'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam flat, moist cakes of chickpea flour, grated zucchini and chopped methi.',
          foodIds: ['chickpea-flour', 'zucchini'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rub a pinch of the dried leaves to powder between your palms, over a simmering curry.',
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Knead chopped leaves with whole wheat flour and yogurt for soft thepla, and tear it into ribbons.',
          foodIds: ['wheat-flour', 'yogurt'],
        },
      ],
    },
    chokingNote: 'The stalks are wiry, and dried methi often has twiggy bits. Use just the leaves.',
    generalNote:
      'Fenugreek is a legume, and some children with a peanut or chickpea allergy react to it, so ask the doctor first if yours has one. Ask too if your baby has G6PD deficiency. It can give urine a harmless maple smell.',
    reviewerRole: 'dietitian',
  },
];
