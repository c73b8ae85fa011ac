import type { SparseFoodInput } from '../../src/content/schemas.js';

export const citrus: SparseFoodInput[] = [
  {
    id: 'orange',
    name: 'Orange',
    aliases: [
      'oranges',
      'navel orange',
      'blood orange',
      'orange sanguine',
      'naranja',
      'laranja',
      'chengzi',
      'burtuqal',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Oranges',
    illustrationId: 'citrus',
    color: '#FF9421',
    servingColor: '#FDA130',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cut the flesh free of its membranes and blend a little into carrot purée.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cut a long, wide wedge from a big fruit, with the peel, seeds and all the membrane removed.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush skinless segments and stir the pulp into mashed sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Offer a large segment with the membrane cut away, pressed until it loosens.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop the bare flesh into lentils, where it helps the iron absorb.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break membrane-free segments into small, juicy nuggets.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut each seeded segment into three or four, peeling off any thick membrane.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Toss small pieces with a little cinnamon for a Moroccan-style dessert.',
          foodIds: ['cinnamon'],
        },
      ],
    },
    chokingNote:
      'The membrane turns into a tough wad once the juice is sucked out. Remove it for babies, along with pith and seeds.',
    generalNote:
      'Citrus can leave flat redness around the mouth or a sore bottom. Juice as a drink waits until 12 months.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'clementine',
    name: 'Clementine',
    aliases: [
      'mandarin',
      'tangerine',
      'satsuma',
      'mandarine',
      'easy peeler',
      'mandarina',
      'santra',
      'juzi',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Clementines',
    illustrationId: 'clementine',
    color: '#FF9A2E',
    servingColor: '#FD9A38',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend seedless segments, sieve, and use the pulp to thin mashed banana.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Nick each segment, slip off its skin and crush the inside with a fork.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Drain mandarins canned in juice and chop them finely into cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Peel the thin skin from each segment and pull the flesh into bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Let your toddler help with the peel, then snip each segment into thirds.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely over soft cooked beets for a sweet winter salad.',
          foodIds: ['beet'],
        },
      ],
    },
    chokingNote:
      'A whole segment is just small enough to swallow and big enough to stick. Cut them up, canned ones too, and check for stray seeds.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'grapefruit',
    name: 'Grapefruit',
    aliases: ['pink grapefruit', 'pamplemousse', 'toronja'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    illustrationId: 'grapefruit',
    color: '#FF6F6A',
    servingColor: '#F78B7B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend a teaspoon of pink flesh, free of all pith, with ripe pear.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Free one large segment from its membrane and seeds, and press it until it starts to come apart.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scrape out some pulp and mash it with avocado to round off the bitterness.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Tease the flesh into its tiny juice sacs and scatter them over oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Lift the flesh out of its membranes and cut it small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Serve bare pieces with no sugar on top. A puckered face isn’t always a no.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop with orange and mint for a fruit cup to eat with a spoon.',
          foodIds: ['orange', 'mint'],
        },
      ],
    },
    chokingNote:
      'Its membranes are thicker than an orange’s and can’t be chewed through. Remove them and the seeds at every stage.',
    generalNote:
      'Grapefruit changes how some medicines work. If your child takes any, ask the pharmacist first.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lemon',
    name: 'Lemon',
    aliases: ['lemon juice', 'lemon zest', 'citron', 'citron jaune', 'limón amarillo', 'ningmeng'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'produce',
    shoppingName: 'Lemons',
    illustrationId: 'lemon',
    color: '#FFDB3D',
    servingColor: '#F9E763',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Add two or three drops of strained juice to a vegetable purée.',
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Squeeze a few strained drops over a soft zucchini spear, and keep the rind off the tray.',
          foodIds: ['zucchini'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Squeeze a little over mashed beans to brighten them without salt.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grate a touch of washed zest very finely into porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Sprinkle a little juice on small pieces of soft broccoli.',
          foodIds: ['broccoli'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Squeeze some into a spoon and let your toddler season their own plate.',
        },
      ],
    },
    chokingNote:
      'Strain out the slippery seeds. Rind can be bitten off a wedge, so stick to juice and fine zest.',
    generalNote:
      'The acid stings chapped skin and is hard on new teeth, so use it in food rather than for sucking.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lime',
    name: 'Lime',
    aliases: ['lime juice', 'key lime', 'citron vert', 'limette', 'limón verde', 'nimbu', 'dayap'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'produce',
    shoppingName: 'Limes',
    illustrationId: 'citrus',
    color: '#7CC433',
    servingColor: '#BCD95F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'A few drops wake up a mild purée of papaya or avocado.',
          foodIds: ['papaya', 'avocado'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Put a drop or two on a ripe papaya spear just before handing it over.',
          foodIds: ['papaya'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Stir a small squeeze through mashed black beans or sweet potato.',
          foodIds: ['black-beans', 'sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Finish a coconut dal with juice once it is off the heat.',
          foodIds: ['coconut', 'red-lentils'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add finely grated zest and a little juice to noodles or soft rice.',
          foodIds: ['pasta', 'rice'],
        },
        {
          texture: 'finger',
          cut: 'coated_slice',
          text: 'Squeeze over thin slices of ripe mango for a tangy snack.',
          foodIds: ['mango'],
        },
      ],
    },
    chokingNote:
      'Use only the juice and finely grated zest. The thin, hard rind tears into pieces that can’t be chewed.',
    generalNote:
      'Lime juice on skin can cause a burn-like rash in sunlight. Wash hands and face before going outside.',
    reviewerRole: 'dietitian',
  },
];
