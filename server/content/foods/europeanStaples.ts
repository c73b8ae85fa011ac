import type { SparseFoodInput } from '../../src/content/schemas.js';

export const europeanStaples: SparseFoodInput[] = [
  {
    id: 'ravioli',
    name: 'Cheese ravioli',
    aliases: ['filled pasta', 'ravioles', 'cheese tortellini', 'cheese tortelloni'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'The sealed edges are double thickness and the parcels are slippery, so they suit babies who already chew lumps, from about 9 months.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['egg-noodles', 'ricotta'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    illustrationId: 'ravioli',
    color: '#F3D07E',
    servingColor: '#F1D692',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Boil two low-sodium ones well past the packet time, trim the rims and chop the rest finely.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Cut each parcel in four and let the steam out of the filling.',
        },
      ],
    },
    chokingNote:
      'Tortellini and mini ravioli are small enough to be swallowed whole. Cut every one, however soft.',
    generalNote:
      'Fillings are often salty, and can hide walnuts, pine nuts, cashews, ham or seafood. The cheese may be made with animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'gnocchi',
    name: 'Gnocchi',
    aliases: ['potato gnocchi', 'ñoquis', 'kopytka'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Gnocchi are round, gummy and about as wide as a baby’s throat, and packaged ones are salty. They are for confident chewers, from 12 months.',
    allergenIds: ['egg', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['potato', 'wheat-flour', 'egg'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'gnocchi',
    color: '#F4DCA0',
    servingColor: '#F3DFAC',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Boil until pillowy, quarter each one lengthwise and coat in olive oil so the pieces stay separate.',
          foodIds: ['olive-oil'],
        },
      ],
    },
    chokingNote:
      'Keep cutting them until age 4. Vacuum-packed ones are more rubbery than homemade, and pan-frying gives them a tough skin.',
    generalNote:
      'Homemade dough generally has egg, while shelf packs may leave it out and add milk powder.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pierogi',
    name: 'Pierogi',
    aliases: ['perogies', 'varenyky', 'vareniki', 'pirohy'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'The boiled wrapper is too chewy for a beginner. Until about 9 months, set aside some of the potato filling before it is seasoned.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'potato', 'cottage-cheese', 'egg', 'onion'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'pierogi',
    color: '#F3D9A0',
    servingColor: '#F1DDAE',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Open an unsalted one, mash the filling and mix in a little finely chopped wrapper.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Serve boiled rather than fried, with the crimped seam cut away and the rest in small pieces.',
        },
      ],
    },
    chokingNote:
      'The pinched edge is the densest part. Scrape off toppings of crisp bacon or long strands of onion.',
    generalNote:
      'This is the potato and cheese kind. Sauerkraut and meat fillings are saltier, fruit ones are sugared, and frozen packs may list soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rye-bread',
    name: 'Rye bread',
    aliases: ['pumpernickel', 'pain de seigle', 'Roggenbrot', 'chleb żytni'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'rye_bread',
    color: '#9A6A44',
    servingColor: '#A87C55',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Choose a smooth, seedless loaf, toast a slice slightly and offer one broad, crustless strip.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Give a toasted finger a light smear of avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook crumbled slices with water and apple into a thick, tangy spoon food.',
          foodIds: ['apple'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dry a thin slice in the toaster, dampen it with soup and dice it.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Make a small open-faced toast with a film of puréed beet, cut into fingers.',
          foodIds: ['beet'],
        },
      ],
    },
    chokingNote:
      'Dark, heavy loaves are often packed with whole kernels and seeds, and the moist crumb is sticky. Finely milled rye, sliced thin, is the one to use.',
    generalNote:
      'Most rye loaves are part wheat flour. Rye itself isn’t wheat, but it does have gluten. It can be salty, and some bakers add honey, which rules a loaf out before 12 months.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'spelt',
    name: 'Spelt',
    aliases: ['spelt flour', 'spelt flakes', 'dinkel', 'épeautre', 'espelta'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Spelt flakes',
    illustrationId: 'wheat',
    color: '#C9924E',
    servingColor: '#D2B07C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer the flakes in water for 10 minutes and blend until no husky bits remain.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Bake soaked flakes with mashed banana in a thin slab, and slice it into soft bars.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook the flakes with grated apple until both have collapsed.',
          foodIds: ['apple'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Boil pearled grains until they split, then chop them and moisten with soup.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Stir well-cooked, lightly crushed grains through roasted pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
    },
    chokingNote:
      'Whole spelt berries keep a springy skin even after an hour in the pot. Flakes and flour are easier, and any kernels need crushing.',
    generalNote:
      'Spelt is a kind of wheat, whatever the packet suggests. It is no alternative for a child with wheat allergy or celiac disease.',
    reviewerRole: 'dietitian',
  },
];
