import type { SparseFoodInput } from '../../src/content/schemas.js';

export const lentilsAndChickpeas: SparseFoodInput[] = [
  {
    id: 'red-lentils',
    name: 'Red lentils',
    aliases: [
      'split red lentils',
      'masoor dal',
      'dal',
      'dhal',
      'lentilles corail',
      'lentils',
      'masoor',
      'lentejas rojas',
      'adas ahmar',
      'misir',
    ],
    group: 'protein',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['green-lentils'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'seed_bowl',
    color: '#F58545',
    servingColor: '#EDA650',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse, simmer for 20 minutes until they dissolve, and blend with carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'From 6 months, cook down to a paste and spread thinly along a soft vegetable stick.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve a thick, mild dal straight from the pot, cooled. It needs no blending.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mix cooked lentils with ground oats and bake into soft fingers.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer with tomato and chopped spinach for a lumpier, iron-rich bowl.',
          foodIds: ['tomato', 'spinach'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Break a moist lentil patty into bits that are easy to pinch.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Ladle out thick lentil soup, which stays on a wobbly spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook tender lentil and carrot fritters for dipping.',
          foodIds: ['carrot', 'egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'They cook down to a low-risk mush but set stiff in the fridge. Stir in water until the paste is loose again.',
    generalNote:
      'Begin with a spoonful or two while the gut gets used to the fiber. Lentils are outside the nine main allergens, but reactions do occur.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'green-lentils',
    name: 'Green lentils',
    aliases: [
      'brown lentils',
      'Puy lentils',
      'French lentils',
      'lentilles vertes',
      'sabut masoor',
      'lentejas',
      'adas',
    ],
    group: 'protein',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'seed_bowl',
    color: '#85904F',
    servingColor: '#8E8552',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for 35–40 minutes, blend with carrot and sieve if the skins are coarse.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'From 6 months, mash very soft lentils to a damp paste and press it into finger-length logs that smear easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush very soft lentils with their cooking water and a little oil.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pulse with cooked mushroom and bake as moist, flat patties.',
          foodIds: ['mushroom'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stew with shallot and thyme, then half-mash so they hold together.',
          foodIds: ['shallot', 'thyme'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press tender lentils under a fork and offer them in small clusters.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a warm, saucy lentil salad, cooked extra soft and lightly crushed.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Bake mashed lentils and grated carrot into a tender loaf, cut in fingers.',
          foodIds: ['carrot'],
        },
      ],
    },
    chokingNote:
      'They keep their shape and can stay beady, especially if cooked with tomato from the start. Simmer until one smears under your finger.',
    generalNote:
      'Add tomato, pepper or lemon at the end, as vitamin C helps the body use their iron. Canned ones only need a good rinse.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'split-peas',
    name: 'Split peas',
    aliases: [
      'yellow split peas',
      'green split peas',
      'pease pudding',
      'pois cassés',
      'matar dal',
      'chícharos secos',
      'ater kik',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['peas'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'seed_bowl',
    color: '#9CC453',
    servingColor: '#B5BC5C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for about an hour, until they dissolve, then blend and thin.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Cook to a thick paste, soften it with mashed carrot and roll into fingers that smear when pressed.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Beat into a soft mash with carrot. They have no skins to strain out.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a thin layer of the purée and olive oil on toast.',
          foodIds: ['olive-oil', 'bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Serve a thick, ham-free soup with soft bits of potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake leftover split pea mash as little cakes and break them into bites.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Offer purée de pois cassés as a side that sticks to the spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook soft fritters of mashed split peas and mint.',
          foodIds: ['egg', 'wheat-flour', 'mint'],
        },
      ],
    },
    chokingNote:
      'Old split peas can stay hard however long they boil, so check for gritty ones. Leftovers set solid and need thinning.',
    generalNote:
      'Peas are related to peanuts. Most children with a peanut allergy eat them without trouble, but ask your doctor if that applies.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chickpeas',
    name: 'Chickpeas',
    aliases: [
      'chick peas',
      'garbanzo beans',
      'chana',
      'pois chiches',
      'garbanzos',
      'kabuli chana',
      'channa',
      'grão-de-bico',
      'nohut',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Canned chickpeas',
    illustrationId: 'chickpeas',
    color: '#EBC27C',
    servingColor: '#E3C183',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse canned chickpeas, simmer for 10 minutes and blend with water and oil.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook chickpea flour into a thick porridge, let it set and cut soft panisse sticks.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Rub off the loose skins and mash well with roasted pepper.',
          foodIds: ['bell-pepper'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Crush with sweet potato and cumin and bake like a soft, flat falafel.',
          foodIds: ['sweet-potato', 'cumin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Mash into a mild spinach curry, leaving none whole.',
          foodIds: ['spinach'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Squash each soft chickpea flat and discard the skin that slips off.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Go on flattening them one by one, and toss with oil and paprika.',
          foodIds: ['paprika'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Run a masher through your toddler’s bowl of chickpea stew.',
        },
      ],
    },
    chokingNote:
      'Round and firm, a whole chickpea is a hazard until at least age 4. Mash or flatten them, and skip the crunchy roasted kind.',
    generalNote:
      'Not one of the nine main allergens, but children who react to lentils or peas sometimes react to chickpeas too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hummus',
    name: 'Hummus',
    aliases: ['houmous', 'hoummos', 'humous', 'hommus'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    sourceFoodIds: ['chickpeas', 'tahini', 'lemon', 'garlic'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    isTopping: true,
    needsCooking: false,
    aisle: 'produce',
    isPackaged: true,
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'hummus',
    color: '#E9C98E',
    servingColor: '#E3C795',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once sesame has been tried, thin smooth, unsalted hummus with water for the spoon.',
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Dab a thin coat on a soft-cooked carrot stick.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mix half and half with mashed beet or avocado.',
          foodIds: ['beet', 'avocado'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread lightly on toast fingers, right to the edges.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Loosen with lemon and use as a sauce for soft grains.',
        },
        {
          texture: 'finger',
          cut: 'coated_pasta',
          text: 'Coat pasta spirals in a little for a no-cook lunch.',
          foodIds: ['pasta'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'dipped_spear',
          text: 'Teach dipping with steamed vegetables or soft pita, rather than raw sticks.',
          foodIds: ['pita'],
        },
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Mash a spoonful into the soft middle of a baked potato.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Thick hummus can be pasty, so thin it. Take off toppings such as whole chickpeas, pine nuts and olives.',
    generalNote:
      'The tahini in it is sesame. Store-bought tubs are saltier, so keep to a spoonful or so before 12 months, and check flavored ones for nuts or milk.',
    reviewerRole: 'dietitian',
  },
];
