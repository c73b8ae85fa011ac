import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tableCheeses: SparseFoodInput[] = [
  {
    id: 'gouda',
    name: 'Gouda',
    aliases: ['Gouda cheese', 'young Gouda', 'Dutch cheese', 'queso gouda'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['lunch', 'snack'],
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'cheese_wheel',
    color: '#F2B632',
    servingColor: '#F8DE92',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Grate a pinch of young Gouda into hot cauliflower purée and stir until melted.',
          foodIds: ['cauliflower'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Shave one wide, paper-thin slice with a vegetable peeler.',
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Melt a little through potato mashed with finely chopped, cooked kale.',
          foodIds: ['potato', 'kale'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Grate coarsely and let your baby chase the strands around the tray.',
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cut flat, bendy ribbons from a thin slice for a snack plate.',
        },
      ],
    },
    chokingNote:
      'Party cubes and the mini rounds sold in wax are firm enough to block an airway. Peel off every scrap of wax, and slice thinly or grate.',
    generalNote:
      'Young Gouda is softer and milder than aged, though still salty, so keep portions small. Farmhouse boerenkaas is made from raw milk. Some brands use animal rennet, or lysozyme from egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'queso-fresco',
    name: 'Queso fresco',
    aliases: ['queso blanco', 'queso panela', 'queso ranchero', 'Mexican fresh cheese'],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'This moist cheese is salty, and has caused Listeria outbreaks even when made from pasteurized milk. We suggest waiting a year and then serving it heated.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'dairy_eggs',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'queso_fresco',
    color: '#FBF8EF',
    servingColor: '#FAF6EA',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Crumble finely into mashed pinto beans and heat until steaming all the way through.',
          foodIds: ['pinto-beans'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Bake small crumbs on soft, chopped zucchini until piping hot, then let it cool.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'It softens without melting, and panela turns squeaky. After the first birthday, rub it into fine crumbs instead of cutting cubes.',
    generalNote:
      'Buy a sealed pack that says pasteurized, and use it within a few days of opening. Homemade and market-stall cheese is often made with raw milk.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'halloumi',
    name: 'Halloumi',
    aliases: ['haloumi', 'hellim', 'grilling cheese', 'halloumi cheese'],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Halloumi is stored in brine, and a single slice has close to a baby’s whole daily limit of salt. Paneer is a low-salt stand-in until then.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'dairy_eggs',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'halloumi',
    color: '#F7E9C6',
    servingColor: '#F3E2B8',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Soak in cold water for half an hour, then grate a little over vegetables before baking.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate into mashed sweet potato and pan-cook as small, tender rounds.',
          foodIds: ['sweet-potato'],
        },
      ],
    },
    chokingNote:
      'Grilled slabs, cubes and fries become rubbery as they cool and resist chewing. From 12 months to age 4, grating is the way to serve it.',
    generalNote:
      'It is made from sheep’s, goat’s and often cow’s milk, and all three count as milk for an allergy. Supermarket blocks are normally pasteurized.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'string-cheese',
    name: 'String cheese',
    aliases: [
      'cheese stick',
      'cheese string',
      'mozzarella string cheese',
      'queso Oaxaca',
      'quesillo',
    ],
    group: 'dairy',
    minAgeMonths: 9,
    minAgeReason:
      'The stick is a firm cylinder that a young baby could bite a plug from. It works once your baby can pick up fine threads, at around 9 months.',
    allergenIds: ['milk'],
    sourceFoodIds: ['mozzarella'],
    diet: 'vegetarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 0.5, unit: '' },
    illustrationId: 'string_cheese',
    color: '#F6E2A6',
    servingColor: '#F9F0D2',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Peel off a few hair-thin threads yourself and tear them short.',
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull half a stick into fine strings together, and hand them over a few at a time.',
        },
      ],
    },
    chokingNote:
      'Never give the whole stick or cut it into rounds before age 4. Threads suit from 9 months, but a fistful can ball up, so keep the pile small.',
    generalNote:
      'One stick has about half a gram of salt, so a baby needs only a few strands. Choose pasteurized and whole-milk. Breaded mozzarella sticks add wheat and egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'processed-cheese',
    name: 'Processed cheese',
    aliases: [
      'American cheese',
      'cheese singles',
      'cheese slices',
      'cheese triangles',
      'fromage fondu',
      'queso amarillo',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'The melting salts that make it smooth give it about twice the sodium of cheddar. Ricotta or fresh mozzarella is a better fit for a baby.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 0.5, unit: 'slice' },
    illustrationId: 'cheese_slices',
    color: '#FBB938',
    servingColor: '#FAC552',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Tear half a slice into narrow ribbons, for an occasional snack.',
        },
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stir a small piece into hot, crushed broccoli, where it turns into a sauce.',
          foodIds: ['broccoli'],
        },
      ],
    },
    chokingNote:
      'A whole slice can paste itself to the palate. From 12 months, tear it up, and make sure that no clear film or foil is left on it.',
    generalNote:
      'Some slices contain soy lecithin or wheat starch. Those sold as “cheese product” may have less calcium and protein than real cheese.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'blue-cheese',
    name: 'Blue cheese (cooked)',
    aliases: [
      'soft blue cheese',
      'Gorgonzola',
      'Stilton',
      'Danish blue',
      'fromage bleu',
      'queso azul',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Mold-ripened cheese gives Listeria a good place to grow, and blues are among the saltiest of all. We suggest none until 12 months, and from then on only cooked.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'dairy_eggs',
    portion: { qty: 5, unit: 'g' },
    illustrationId: 'blue_cheese',
    color: '#F5EED6',
    servingColor: '#E9E6D2',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Let a teaspoon of a pasteurized blue bubble in hot polenta for a few minutes, and cool before serving.',
          foodIds: ['polenta'],
        },
      ],
    },
    chokingNote:
      'Crumbles are tacky and clump together. After the first birthday, cut off the rind and melt the rest completely into the dish.',
    generalNote:
      'Blue cheese dressing and dip are uncooked, so skip them, along with crumbles on salad. Roquefort is always made from raw milk.',
    reviewerRole: 'pediatrician',
  },
];
