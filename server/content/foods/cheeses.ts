import type { FoodInput } from '../../src/content/schemas.js';

export const cheeses: FoodInput[] = [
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
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'cheese_block',
    color: '#FFAE38',
    servingColor: '#F6C455',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Melt a small pinch of finely grated cheddar into hot cauliflower purée, then cool.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Stir a little through warm mashed potato until it disappears.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Melt a sparse layer on toast, cool it and slice into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate over crushed beans. A sharp one gives more flavor for less salt.',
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
          cut: 'thin_slice',
          text: 'Shave short, narrow slices with a vegetable peeler.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Melt into a smooth sauce for homemade macaroni and cheese.',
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
    id: 'cottage-cheese',
    name: 'Cottage cheese',
    aliases: ['small-curd cottage cheese', 'fromage cottage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'curd_bowl',
    color: '#FFF9EA',
    servingColor: '#FBF8EE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a teaspoon of a low-sodium one with peach until the curds are gone.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush small curds into avocado for a softly bumpy texture.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend into oat pancake batter and cook until set.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a spoonful as it comes, with minced tomato or melon.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Drain a few soft curds and press them flat for picking up.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Offer a small bowl with diced ripe fruit, or stir it into warm pasta.',
        },
      ],
    },
    chokingNote:
      'Choose small, soft curds and mash any large ones. Squeaky cheese curds are a different, rubbery food and a choking hazard.',
    generalNote:
      'Surprisingly salty, so compare tubs and keep portions small before 12 months. Look for pasteurized, whole-milk versions.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cream-cheese',
    name: 'Cream cheese',
    aliases: ['soft cheese spread', 'fromage à tartiner', 'fromage à la crème'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'dairy_tub',
    color: '#8FA9C9',
    servingColor: '#FCF8EC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Melt half a teaspoon into warm zucchini purée to make it velvety.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'With dairy and wheat both familiar, soften it and spread a sheer layer on light toast.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash a teaspoon into cooked salmon or crushed peas to hold them together.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Beat with crushed raspberries and skim over pancake strips.',
        },
      ],
      3: [
        { texture: 'mixed', cut: 'mash', text: 'Thin with pasta water for a one-minute sauce.' },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Use a scrape to stick minced soft vegetables to toast squares.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Make thin, open toast sandwiches. Bagels are still too dense and chewy.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir a spoonful into chopped spinach for a creamy side.',
        },
      ],
    },
    chokingNote:
      'A cold lump sticks to the palate. Spread it thinly or melt it in, and mash foil-wrapped cubes rather than serving them whole.',
    generalNote:
      'Choose plain, pasteurized and full fat. It has less calcium and protein than most cheeses, and flavored tubs may hide honey, nuts or fish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ricotta',
    name: 'Ricotta',
    aliases: ['ricotta cheese', 'brousse', 'cheese', 'fromage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'ricotta',
    color: '#FFFAEE',
    servingColor: '#FCF9EF',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whip with a little water or pear purée to smooth out the graininess.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread lightly along a soft wedge of cooked pear or sweet potato.',
        },
      ],
      2: [
        { texture: 'mashed', cut: 'mash', text: 'Fold into mashed squash with a hint of nutmeg.' },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Cook soft ricotta and lemon pancakes, small enough to hold.',
        },
      ],
      3: [
        { texture: 'mixed', cut: 'mash', text: 'Dot through tiny pasta with minced spinach.' },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Bake until just set, cool, and crumble into tender little bits.',
        },
      ],
      4: [
        { texture: 'mixed', cut: 'mash', text: 'Chop up a portion of lasagna or stuffed shells.' },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Top toast with a thin layer and some crushed fig or strawberry.',
        },
      ],
    },
    chokingNote:
      'Fresh ricotta is soft and low risk, though it needs moistening if it has dried out. Ricotta salata is hard and salty.',
    generalNote:
      'One of the lowest-salt cheeses, which makes it a good first one. Check that it is pasteurized.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mozzarella',
    name: 'Mozzarella',
    aliases: [
      'fresh mozzarella',
      'string cheese',
      'bocconcini',
      'mozzarella di bufala',
      'cheese',
      'fromage',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'mozzarella',
    color: '#FFFBF0',
    servingColor: '#FBF6E6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Mince a teaspoon of fresh mozzarella and blend it well into tomato and potato.',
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
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with peeled tomato and basil for a spoonable caprese.',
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
          text: 'Pull string cheese into fine threads and cut them short before handing it over.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Scatter thinly over a pasta bake and snip through any stretchy patches.',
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
    id: 'goat-cheese',
    name: 'Fresh goat cheese',
    aliases: ['goat’s cheese', 'chèvre frais', 'fromage de chèvre frais', 'goat cheese'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'cheese_log',
    color: '#FFF9EC',
    servingColor: '#FCFAF3',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend half a teaspoon of pasteurized, rindless cheese into beet purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush a little into warm sweet potato for a gentle tang.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Soften with a drop of water and spread thinly on toast.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Let a spoonful melt through chopped zucchini and pasta.',
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Crumble it while cold, then offer a few tiny, soft bits to pinch.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Serve on a thin tartine with ripe pear, as a first cheese course.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Crumble finely over lentils or into a fully set omelet.',
        },
      ],
    },
    chokingNote: 'It is tacky and clings in a lump, so crumble it finely or spread it thin.',
    generalNote:
      'Use only fresh, pasteurized goat cheese with no rind. Ripened logs with a white rind can carry Listeria unless cooked until steaming. It is not an option for a cow’s milk allergy. Some contain honey or animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'paneer',
    name: 'Paneer',
    aliases: ['panir', 'chenna', 'fromage indien', 'cheese', 'fromage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'paneer',
    color: '#FFF6DF',
    servingColor: '#FAF3DE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for 5 minutes and blend with spinach or peas until smooth.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Rub to fine crumbs between your fingers and mash into a soft dal.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate, mix with potato and pat into tender tikkis.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Scramble the crumbs with tomato and turmeric for a mild bhurji.',
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Soak in hot water to soften, then grate into short shreds.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cut short, narrow strips and warm them gently, without browning.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop the cubes in a family curry down to small crumbs.',
        },
      ],
    },
    chokingNote:
      'Paneer doesn’t melt, so the usual cubes stay firm and springy, more so when fried. Crumble it, grate it or cut thin strips.',
    generalNote:
      'Usually made without salt or rennet. Buy it pasteurized, or make your own from pasteurized whole milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'gruyere',
    name: 'Gruyère, pasteurized',
    aliases: ['Swiss cheese', 'Emmental', 'fromage râpé', 'cheese', 'fromage'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'swiss_cheese',
    color: '#F8D050',
    servingColor: '#F3DC94',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Melt a pinch of a pasteurized Swiss-style cheese into leek purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Grate finely over hot mashed pumpkin and stir until no strings remain.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Add a little to a well-cooked omelet and slice it into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Mix a teaspoon, grated, into coquillettes while they are steaming.',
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
          cut: 'thin_slice',
          text: 'Cut off the rind and plane into thin, narrow ribbons.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Share the soft inside of a gratin, leaving the chewy crust for adults.',
        },
      ],
    },
    chokingNote:
      'Firm when cold and elastic when melted, it should never be served in cubes or thick layers. Grate or shave it.',
    generalNote:
      'Traditional Gruyère and Comté are made with raw milk and animal rennet. Look for a version labeled pasteurized, such as most supermarket Swiss or Emmental, which is also lower in salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'parmesan',
    name: 'Parmesan, pasteurized',
    aliases: ['parmesan cheese', 'grated parmesan', 'parmesan râpé'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'omnivore',
    isIronRich: false,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Season polenta with a pinch, in place of any salt.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Dust lightly over soft broccoli while it is still hot.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Melt about half a teaspoon into a bowl of risotto.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Put a teaspoon in a dish for your toddler to sprinkle on dinner.',
        },
        { texture: 'finger', cut: 'patty', text: 'Grate a little into soft zucchini fritters.' },
      ],
    },
    chokingNote:
      'Chunks, rind and baked parmesan crisps are all too hard. Grate it finely, and remove any rind simmered in soup.',
    generalNote:
      'Very salty, so treat it as a seasoning. Italian Parmigiano-Reggiano is made with raw milk and calf rennet. Choose a parmesan labeled pasteurized, or a rennet-free hard cheese for vegetarians.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'brie',
    name: 'Brie, cooked',
    aliases: [
      'Camembert',
      'Coulommiers',
      'ripened goat cheese',
      'bûche de chèvre',
      'soft blue cheese',
      'soft-ripened cheese',
      'fromage à croûte fleurie',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Soft cheeses with a white rind can carry Listeria even when pasteurized, so young children should have them only cooked through. They are salty too, so we suggest waiting until 12 months.',
    allergenIds: ['milk'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'brie',
    color: '#FBE7A8',
    servingColor: '#F8EBC4',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Only cooked: melt pasteurized brie into a dish until steaming throughout, then cool.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Bake until bubbling in the center, let it cool to warm and spread thinly on toast.',
        },
      ],
    },
    chokingNote:
      'The rind turns leathery in the oven, and melted cheese sets into a sticky lump. Remove the rind and use a thin layer.',
    generalNote:
      'The same cooked-only rule covers Camembert, ripened goat cheese and soft blue cheese. Just warm or runny is not enough.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'raw-milk-cheese',
    name: 'Raw-milk cheese',
    aliases: [
      'unpasteurized cheese',
      'unpasteurised cheese',
      'Comté',
      'Parmigiano-Reggiano',
      'Reblochon',
      'Roquefort',
      'Morbier',
      'fromage au lait cru',
    ],
    group: 'dairy',
    minAgeMonths: 60,
    minAgeReason:
      'Unpasteurized milk can carry E. coli, Listeria and Salmonella, which can make a young child very ill and damage the kidneys. Wait until at least age 5.',
    allergenIds: ['milk'],
    diet: 'omnivore',
    isIronRich: false,
    illustrationId: 'cheese_wheel',
    color: '#E3A852',
    servingColor: '#F3DFA6',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Infection is the concern here, and grating it or cutting off the rind doesn’t help. Offer a pasteurized cheese, grated or in thin strips.',
    generalNote:
      'Look for “raw milk” or “au lait cru” on the label, and ask at markets. Raw milk, cream and yogurt carry the same risk. If your child has had some, call the doctor about any fever, vomiting or diarrhea, and right away if there is blood.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'feta',
    name: 'Feta',
    aliases: ['feta cheese', 'Greek salad cheese'],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Feta is stored in brine and is one of the saltiest cheeses. Ricotta or fresh goat cheese is a gentler choice before 12 months.',
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'feta',
    color: '#FFFDF7',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Rinse, then crumble a teaspoon finely over warm lentils or roasted vegetables.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix a little into soft spinach fritters, where it is the only salt needed.',
        },
      ],
    },
    chokingNote:
      'The cubes sold for salads are firm enough to lodge in the throat. Crush them to small crumbs.',
    generalNote:
      'Check that it is pasteurized. Sheep and goat milk count as the milk allergen, and traditional feta may be set with animal rennet.',
    reviewerRole: 'dietitian',
  },
];
