import type { SparseFoodInput } from '../../src/content/schemas.js';

export const dairyFats: SparseFoodInput[] = [
  {
    id: 'butter',
    name: 'Butter',
    aliases: [
      'unsalted butter',
      'beurre',
      'beurre doux',
      'makhan',
      'mantequilla',
      'manteiga',
      'zebda',
    ],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    isSeasoning: true,
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 0.5, unit: 'tsp' },
    shoppingName: 'Unsalted butter',
    illustrationId: 'butter',
    color: '#F8CE52',
    servingColor: '#F9E48E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Melt a pea-size dab of unsalted butter into hot vegetable purée.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'After dairy and wheat have each been tried, let a thin scrape soak into toast strips.',
          foodIds: ['bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Mash a little into potato, carrot or rutabaga.',
          foodIds: ['potato', 'carrot', 'rutabaga'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Stir through tiny pasta so that it doesn’t clump.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Gloss soft vegetable cubes with a few melted drops.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Hand over a blunt spreader and let your toddler butter the toast.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Melt with lemon and parsley as a simple sauce for soft vegetables.',
          foodIds: ['lemon', 'parsley'],
        },
      ],
    },
    chokingNote: 'A cold chunk is firm and slippery, so melt it or spread it.',
    generalNote:
      'Butter has enough milk protein to cause a reaction, but too little to be a good way of introducing milk. Choose unsalted and pasteurized.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ghee',
    name: 'Ghee',
    aliases: ['clarified butter', 'desi ghee', 'beurre clarifié', 'neyyi', 'tuppa', 'samneh'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['butter'],
    isSeasoning: true,
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 0.5, unit: 'tsp' },
    illustrationId: 'spread_jar',
    color: '#FBCB45',
    servingColor: '#F2CC58',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Melt ¼ teaspoon into smooth dal or rice porridge.',
          foodIds: ['red-lentils', 'rice'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Stir a little through soft khichdi just before serving.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'coated_wedge',
          text: 'Brush over sweet potato wedges before they go in the oven.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Warm ground cumin in it, then mix into chopped vegetables.',
          foodIds: ['cumin'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Use it as the cooking fat for mild family curries.',
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Soften a warm roti with a thin smear and tear it into small pieces.',
          foodIds: ['flour-tortilla'],
        },
      ],
    },
    chokingNote:
      'Ghee itself is low risk. Strain out whole spices and curry leaves that were fried in it.',
    generalNote:
      'Clarifying leaves traces of milk protein, so ghee is not suitable with a milk allergy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'creme-fraiche',
    name: 'Crème fraîche',
    aliases: ['crème épaisse'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 1, unit: 'tsp' },
    illustrationId: 'dairy_tub',
    color: '#F2909C',
    servingColor: '#FDF8E8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Round out a bitter vegetable purée with half a teaspoon.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Use a small spoonful to moisten finely minced chicken or a dry mash.',
          foodIds: ['chicken'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Warm with minced mushrooms for a sauce that won’t split.',
          foodIds: ['mushroom'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Dab onto bits of potato pancake so they are less dry.',
          foodIds: ['potato', 'pancake'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Swirl into soup, which also helps to cool it down.',
        },
      ],
    },
    chokingNote:
      'Smooth and low risk. A creamy sauce can hide bones or big pieces, so check the food before you coat it.',
    generalNote:
      'Pick a pasteurized tub, not one marked “crue.” It counts as a fat rather than a serving of dairy.',
    reviewerRole: 'dietitian',
  },
];
