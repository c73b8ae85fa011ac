import type { SparseFoodInput } from '../../src/content/schemas.js';

export const firmCheeses: SparseFoodInput[] = [
  {
    id: 'cheddar',
    name: 'Cheddar',
    aliases: [
      'cheddar cheese',
      'mild cheddar',
      'Colby',
      'Monterey Jack',
      'Red Leicester',
      'cheese',
      'fromage',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    isTopping: true,
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 5, unit: 'g' },
    illustrationId: 'cheese_block',
    color: '#FFAE38',
    servingColor: '#F6C455',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Melt a small pinch of finely grated cheddar into hot cauliflower purée, then cool.',
          foodIds: ['cauliflower'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate a pinch finely into crushed potato and warm it as soft, flat cakes.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Stir a little through warm mashed potato until it disappears.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Melt a sparse layer on toast, cool it and slice into fingers.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate over crushed beans. A sharp one gives more flavor for less salt.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Put out a small, loose pile of shreds for pincer practice.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Shave short, narrow slices with a vegetable peeler.',
        },
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Grate and melt into a smooth sauce for a homemade macaroni dinner.',
          foodIds: ['pasta'],
        },
      ],
    },
    chokingNote:
      'Cubes and cheese sticks are firm enough to block an airway until at least age 4. Grate it or cut thin strips, and break up melted clumps.',
    generalNote:
      'Fairly salty, so a pinch is plenty before 12 months. Look for pasteurized milk on the label, and microbial rennet if you are vegetarian.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mozzarella',
    name: 'Mozzarella',
    aliases: ['fresh mozzarella', 'bocconcini', 'mozzarella di bufala', 'cheese', 'fromage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Fresh mozzarella',
    illustrationId: 'mozzarella',
    color: '#FFFBF0',
    servingColor: '#FBF6E6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Mince a teaspoon of fresh mozzarella and blend it well into tomato and potato.',
          foodIds: ['tomato', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mince a teaspoon very finely, mix with cooled sweet potato and shape it into soft fingers.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop very finely and stir into a cooled mash, so it doesn’t turn stringy.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Melt a few shreds on toast, let them cool and cut right through into strips.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with peeled tomato and basil for a spoonable caprese.',
          foodIds: ['tomato', 'basil'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Tear fresh mozzarella into short, feathery wisps.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull a piece into fine threads and cut them short before handing it over.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Scatter thinly over a pasta bake and snip through any stretchy patches.',
          foodIds: ['pasta'],
        },
      ],
    },
    chokingNote:
      'Mozzarella balls, cubes and whole or coin-cut string cheese are hazards until at least age 4. A thick melted layer also forms a rubbery wad.',
    generalNote:
      'Fresh mozzarella is lower in salt than the block kind. Check for pasteurized milk, and for the type of rennet if you are vegetarian. Buffalo milk is the same allergen.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'gruyere',
    name: 'Gruyère (pasteurized)',
    aliases: ['Swiss cheese', 'Emmental', 'fromage râpé', 'cheese', 'fromage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'omnivore',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    isTopping: true,
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 5, unit: 'g' },
    shoppingName: 'Pasteurized Swiss cheese or Gruyère',
    illustrationId: 'swiss_cheese',
    color: '#F8D050',
    servingColor: '#F3DC94',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Melt a pinch of a pasteurized Swiss-style cheese into leek purée.',
          foodIds: ['leek'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Melt a finely grated pinch into thick polenta and cut soft sticks when it has set.',
          foodIds: ['polenta'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Grate finely over hot mashed pumpkin and stir until no strings remain.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Add a little to a well-cooked omelet and slice it into fingers.',
          foodIds: ['egg'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Mix a teaspoon, grated, into coquillettes while they are steaming.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Serve fine, short shreds, fluffed so they don’t clump.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cut off the rind and plane into thin, narrow ribbons.',
        },
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Share the soft inside of a gratin, leaving the chewy crust for adults.',
        },
      ],
    },
    chokingNote:
      'Firm when cold and elastic when melted, it should never be served in cubes or thick layers. Grate or shave it.',
    generalNote:
      'Traditional Gruyère and Comté are made with raw milk and animal rennet. France exempts them and Emmental from its raw-milk rule for young children, but US advice does not. We suggest a version labeled pasteurized, such as most supermarket Swiss or Emmental, which is also lower in salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'parmesan',
    name: 'Parmesan (pasteurized)',
    aliases: ['parmesan cheese', 'grated parmesan', 'parmesan râpé', 'queso parmesano'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'omnivore',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    isTopping: true,
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 2, unit: 'g' },
    shoppingName: 'Pasteurized parmesan',
    illustrationId: 'parmesan',
    color: '#F5DB94',
    servingColor: '#F4E2A8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Stir a tiny pinch of finely grated, pasteurized parmesan into warm purée.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Let a few fine specks melt onto a zucchini spear, steamed until soft.',
          foodIds: ['zucchini'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Season polenta with a pinch, in place of any salt.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Dust lightly over soft broccoli while it is still hot.',
          foodIds: ['broccoli'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Melt about half a teaspoon into a bowl of risotto.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Put a teaspoon in a dish for your toddler to sprinkle on dinner.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate a little into soft zucchini fritters.',
          foodIds: ['zucchini', 'egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Chunks, rind and baked parmesan crisps are all too hard. Grate it finely, and remove any rind simmered in soup.',
    generalNote:
      'Very salty, so treat it as a seasoning. Italian Parmigiano-Reggiano is made with raw milk and calf rennet. Choose a parmesan labeled pasteurized, or a rennet-free hard cheese for vegetarians.',
    reviewerRole: 'dietitian',
  },
];
