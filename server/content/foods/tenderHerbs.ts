import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tenderHerbs: SparseFoodInput[] = [
  {
    id: 'basil',
    name: 'Basil',
    aliases: ['sweet basil', 'Thai basil', 'basilic', 'albahaca', 'rayhan'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'basil',
    color: '#4DB045',
    servingColor: '#4F9E4C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Blend one washed leaf into zucchini or tomato purée after cooking.',
          foodIds: ['zucchini', 'tomato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Chop to specks and crush into white beans with olive oil.',
          foodIds: ['white-beans', 'olive-oil'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir into pasta sauce at the last minute to keep its perfume.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'dusted_slice',
          text: 'Fleck thin strawberry or peach pieces with a little minced leaf.',
          foodIds: ['strawberry', 'peach'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Let your toddler pick and sniff the leaves, then chop them over dinner.',
        },
      ],
    },
    chokingNote:
      'A whole wet leaf can plaster itself to the palate. Chop finely and leave out the stems.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'chives',
    name: 'Chives',
    aliases: ['ciboulette', 'cebollino'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'chives',
    color: '#55AE48',
    servingColor: '#5BA552',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Blend two or three blades into potato purée for a mild, onion-like taste.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Snip as finely as you can into mashed avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Add a pinch to omelet or fritter strips before cooking.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a pinch through crushed peas once they are off the heat.',
          foodIds: ['peas'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Offer a pinch of green confetti to scatter on soup.',
        },
      ],
    },
    chokingNote:
      'Long blades act like threads in the throat. Snip them into tiny rings with scissors.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'cilantro',
    name: 'Cilantro',
    aliases: [
      'fresh coriander',
      'coriander leaves',
      'dhania',
      'coriandre',
      'kothamalli',
      'xiangcai',
      'coentro',
      'kuzbara',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'cilantro',
    color: '#5DB848',
    servingColor: '#56A653',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Whirl a few well-rinsed leaves into carrot purée.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Mince and mash with black beans and a drop of lime.',
          foodIds: ['black-beans', 'lime'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add finely chopped leaves to dal just as it comes off the heat.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Mix into soft fish cakes and break them into bites.',
          foodIds: ['cod'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Serve it chopped on the side, so your toddler can choose how much.',
        },
      ],
    },
    chokingNote: 'Sprigs wilt into long strings in hot food. Chop leaves and stems very short.',
    generalNote: 'It tastes soapy to some people, so a firm refusal may simply be in the genes.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dill',
    name: 'Dill',
    aliases: ['dill weed', 'fresh dill', 'aneth', 'eneldo', 'shepu', 'shevid'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'dill',
    color: '#68B24F',
    servingColor: '#6BAA5C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Blend one small frond into pea or potato purée.',
          foodIds: ['peas', 'potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Chop the feathery tips finely and fold a pinch into mashed beet.',
          foodIds: ['beet'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Roll steamed carrot sticks in oil and a pinch of minced dill.',
          foodIds: ['carrot'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a little, minced, through finely grated cucumber.',
          foodIds: ['cucumber'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add to warm potatoes or a vegetable soup right before serving.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The fronds can mat together, and the stalks are wiry. Use only the tips, finely chopped.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'mint',
    name: 'Mint',
    aliases: ['spearmint', 'fresh mint', 'menthe', 'pudina', 'hierbabuena', 'menta', 'na’na'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'mint',
    color: '#45BD72',
    servingColor: '#58B072',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'One spearmint leaf is enough to freshen a batch of pea purée.',
          foodIds: ['peas'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Mince very finely and add to crushed melon or zucchini.',
          foodIds: ['cantaloupe', 'zucchini'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Mix a pinch into moist couscous or ground lamb.',
          foodIds: ['couscous', 'lamb'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Toss small, flat watermelon pieces with a few green specks.',
          foodIds: ['watermelon'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Let your toddler smell a leaf, then chop it finely into fruit salad.',
        },
      ],
    },
    chokingNote:
      'The slightly furry leaves catch on the tongue. Strip them from the stem and mince.',
    generalNote:
      'Use the leaf only. Peppermint oil and menthol can affect a young child’s breathing, and mint candies are a choking hazard.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'parsley',
    name: 'Parsley',
    aliases: ['flat-leaf parsley', 'curly parsley', 'persil', 'perejil', 'baqdounis'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'parsley',
    color: '#389C45',
    servingColor: '#4A9A48',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Drop a few leaves into the steamer for the last minute and blend them in.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Chop almost to a paste and stir into lentils or mashed carrot.',
          foodIds: ['red-lentils', 'carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead a spoonful, minced, into soft meat or bean patties.',
          foodIds: ['beef', 'white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Soften with garlic in oil for a gentle persillade on vegetables.',
          foodIds: ['garlic'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Use it often and visibly, so green specks become an ordinary sight.',
        },
      ],
    },
    chokingNote:
      'Curly sprigs are scratchy and tickle the throat. Flat-leaf is softer, and both need fine chopping.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
