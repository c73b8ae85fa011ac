import type { SparseFoodInput } from '../../src/content/schemas.js';

export const stoneFruit: SparseFoodInput[] = [
  {
    id: 'peach',
    name: 'Peach',
    aliases: [
      'peaches',
      'pêche',
      'canned peaches',
      'tinned peaches',
      'aadu',
      'durazno',
      'melocotón',
      'taozi',
    ],
    group: 'fruit',
    minAgeMonths: 4,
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
    shoppingName: 'Peaches',
    illustrationId: 'peach',
    color: '#FF9466',
    servingColor: '#FBC16E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel and pit a ripe peach, steam for 5 minutes and blend until completely smooth.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, hand over a big, peeled wedge so ripe that it bruises at a touch.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush peeled flesh and thicken the juice with a spoonful of oat cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cut fat, skinless wedges. Roast firm peaches for 20 minutes to soften them.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop peeled peach into cooled porridge, juice and all.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut small, soft pieces, trimming the rough red patch that touched the pit.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Offer thin, ripe slices. Rub off the fuzz, or peel if the skin gets spat out.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Drain peaches canned in juice, chop them small and serve with a spoon.',
        },
      ],
    },
    chokingNote:
      'Remove the pit and check for splinters of it. Canned slices are slick enough to slide down whole, so chop or mash them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'apricot',
    name: 'Apricot',
    aliases: ['apricots', 'abricot', 'khubani', 'chabacano', 'albaricoque', 'mishmish'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 1, unit: '' },
    shoppingName: 'Apricots',
    illustrationId: 'stone_fruit',
    color: '#FFA53A',
    servingColor: '#FAA94A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pit, poach for 5–8 minutes, blend and sieve out the skins. Add pear if it is tart.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'From 6 months, flatten a large, poached half after slipping off its skin.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stew until the halves collapse, lift out the skins and crush.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Cook down to a thick, sugar-free compote and spread thinly on toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely into a lamb or lentil stew for a gentle sweetness.',
          foodIds: ['lamb', 'red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut fragrant, squashy fruit into bits no bigger than a pea.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Twist open, discard the pit and cut ripe fruit into slim lengthwise quarters.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Roast pitted halves for 15 minutes, then mince them into oatmeal.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'The pit is small enough to swallow, so never hand over a whole apricot. Dried ones must be cooked soft and minced.',
    generalNote:
      'The kernel inside the pit is poisonous. Bright orange dried apricots contain sulfites, while brown ones usually don’t.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'nectarine',
    name: 'Nectarine',
    aliases: ['nectarines', 'brugnon', 'nectarina'],
    group: 'fruit',
    minAgeMonths: 4,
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
    shoppingName: 'Nectarines',
    illustrationId: 'stone_fruit',
    color: '#EE4B3C',
    servingColor: '#FBB85A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel with a knife, cut the flesh from the pit and blend, steaming it first if firm.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, cut a wide wedge of very ripe fruit, peel it and let your baby gnaw.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake pitted halves for 15 minutes, pull off the skin and mash.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Choose fruit that gives along its seam, and cut broad, peeled wedges.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop with its juices into cooled quinoa for a summer breakfast.',
          foodIds: ['quinoa'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Make small, skinless cubes and set them on a dry tray so they don’t skate.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Cut slim crescents, so that each has only a thread of skin.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Soften diced nectarine in a pan with ginger and spoon it over pancakes.',
          foodIds: ['ginger', 'pancake'],
        },
      ],
    },
    chokingNote:
      'Nectarines are often sold crunchy, and their smooth skin comes off in sheets. Ripen until soft, remove the pit, and peel for babies.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'plum',
    name: 'Plum',
    aliases: [
      'plums',
      'greengage',
      'mirabelle',
      'quetsche',
      'reine-claude',
      'prune fraîche',
      'aloo bukhara',
      'ciruela',
    ],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 1, unit: '' },
    shoppingName: 'Plums',
    illustrationId: 'stone_fruit',
    color: '#83358C',
    servingColor: '#D9605E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stew pitted plums for 10 minutes, then sieve out the sour skins.',
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'From 6 months, pit and peel half of a large, very ripe plum and press it flat.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Roast until bubbling, cool, and crush the flesh into mashed apple.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Peel and cut thick wedges from a plum soft enough to drip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook with cinnamon and chop, skins too, into breakfast cereal.',
          foodIds: ['cinnamon', 'infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice peeled, ripe flesh small, feeling for the pit’s sharp tip.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Pit small plums such as mirabelles and quarter lengthwise. Slice big ones thinly.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Serve a chunky plum compote beside pork or on its own.',
          foodIds: ['pork'],
        },
      ],
    },
    chokingNote:
      'Little plums are as risky as grapes when whole or halved. Always take out the pit, and cook any fruit that is still firm.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'cherry',
    name: 'Cherry',
    aliases: ['cherries', 'cerise', 'griotte', 'cereza', 'yingtao', 'karaz'],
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
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Cherries',
    illustrationId: 'cherry',
    color: '#D61F4A',
    servingColor: '#A82846',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pit, simmer for 5 minutes and blend until the skins disappear.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince pitted cherries and crush them into mashed banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Pit, cook to a pulp, mash well and smear over a strip of toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Thaw frozen sweet cherries and chop finely into oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pit, quarter, then press each piece flat with your thumb.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Remove the pit and cut lengthwise into four, every time.',
        },
        {
          texture: 'mixed',
          cut: 'quartered',
          text: 'Bake pitted quarters into a fully set, fruit-sweetened clafoutis.',
          foodIds: ['egg', 'wheat-flour', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'Both the round fruit and its pit are hazards until at least age 4. Check even bags labeled pitted, since a few pits slip through.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
