import type { SparseFoodInput } from '../../src/content/schemas.js';

export const oilyFish: SparseFoodInput[] = [
  {
    id: 'salmon',
    name: 'Salmon',
    aliases: [
      'canned salmon',
      'salmon fillet',
      'saumon',
      'fish',
      'poisson',
      'sanwenyu',
      'oily fish',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Salmon fillet',
    illustrationId: 'salmon_fillet',
    color: '#FF8560',
    servingColor: '#F6A083',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam for 10 minutes, bone and blend with potato. A first taste is about ¼ teaspoon.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, offer a skinless, boned strip of baked fillet that flakes at a touch.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash poached salmon with avocado, feeling for bones as you go.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind cooked flakes with sweet potato into soft cakes that fit a fist.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fold small flakes through crushed peas with a pinch of dill.',
          foodIds: ['peas', 'dill'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Slide the cooked fillet apart along its natural layers into little petals.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Serve about an ounce of the family’s baked fillet in moist, boned flakes.',
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stir no-salt-added canned salmon, bones picked out, into a potato chowder.',
          foodIds: ['potato', 'whole-milk'],
        },
      ],
    },
    chokingNote:
      'Pin bones hide along the thickest part of the fillet. Rub the flakes between your fingers, and take off the skin.',
    generalNote:
      'Low in mercury and rich in omega-3 fats. Cook to 145 °F (63 °C). Smoked, cured and raw salmon are not for babies or toddlers.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sardines',
    name: 'Sardines',
    aliases: [
      'canned sardines',
      'tinned sardines',
      'pilchards',
      'sardines à l’huile',
      'fish',
      'poisson',
      'sardinas',
      'oily fish',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 25, unit: 'g' },
    shoppingName: 'Canned sardines',
    illustrationId: 'sardines',
    color: '#8FB2CC',
    servingColor: '#BFA48E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Rinse a canned fillet, lift out the bones and blend with sweet potato. Begin with about ¼ teaspoon of fish.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, rinse a no-salt-added sardine, split it, lift out the backbone and offer one soft half.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with avocado and lemon for salt-free rillettes.',
          foodIds: ['avocado', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix boned sardine with potato and parsley into small, soft cakes.',
          foodIds: ['potato', 'parsley'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Melt a fillet into tomato sauce for tiny pasta.',
          foodIds: ['tomato', 'pasta'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Open the fish flat, remove the bones and break it into little pieces.',
        },
      ],
      4: [
        { texture: 'finger', cut: 'strip', text: 'Offer a boned half fillet to pick up and bite.' },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fork through warm, crushed potatoes with chives.',
          foodIds: ['potato', 'chives'],
        },
      ],
    },
    chokingNote:
      'Canned bones are soft, but the spine can still come away in one piece, so take it out. Fresh sardines have too many fine bones to clear easily.',
    generalNote:
      'Low in mercury, with iron and omega-3 fats. Choose cans in water or olive oil with no salt added.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'atlantic-mackerel',
    name: 'Atlantic mackerel',
    aliases: [
      'Boston mackerel',
      'canned Atlantic mackerel',
      'maquereau commun',
      'oily fish',
      'caballa del Atlántico',
      'Titus mackerel',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Atlantic mackerel fillet',
    illustrationId: 'mackerel',
    color: '#4A9DB5',
    servingColor: '#CDB49A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Poach a fillet for 8 minutes, skin and bone it, and blend with parsnip. Keep a first try to about ¼ teaspoon.',
          foodIds: ['parsnip'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After first tastes, offer a skinless strip of cooked fillet, pressed all over to check for bones.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash the rich flesh with cooked beet or apple to balance its strong taste.',
          foodIds: ['beet', 'apple'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Work into a smooth pâté with lemon and spread lightly on toast.',
          foodIds: ['lemon', 'bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Mix small, boned flakes into moist rice with a little ginger.',
          foodIds: ['rice', 'ginger'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Offer soft pieces from either side of the fillet’s bony center line.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Bake for 12 minutes and serve about an ounce, lifted off the skin.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Drain plain canned fillets and crush them into a potato salad.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'A row of stiff pin bones runs down the middle of each fillet. Cut that strip out entirely, then check the rest by hand.',
    generalNote:
      'Check the name: Atlantic mackerel is low in mercury, but king mackerel is high and not for children. Cook it very fresh, to 145 °F (63 °C), and skip the smoked kind.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'trout',
    name: 'Trout',
    aliases: ['rainbow trout', 'steelhead', 'truite', 'fish', 'poisson', 'trucha', 'oily fish'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Trout fillet',
    illustrationId: 'trout',
    color: '#8FA878',
    servingColor: '#F4B196',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam a fillet for 7 minutes, check it for bones and blend with zucchini. If trout is new, offer about ¼ teaspoon.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Once trout has gone well, bake it in parchment and offer a boned, skinless piece as long as your finger.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the delicate flesh into celeriac or potato mash.',
          foodIds: ['celeriac', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press flakes and mashed peas into tender little cakes.',
          foodIds: ['peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stir through soft, chopped leeks with a squeeze of lemon.',
          foodIds: ['leek', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Spread small flakes on a dark plate, where stray bones are easier to see.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Share a pan-cooked fillet, leaving off any sliced almonds.',
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fold boned flakes into creamy pasta with dill just before serving.',
          foodIds: ['pasta', 'whole-milk', 'dill'],
        },
      ],
    },
    chokingNote:
      'Trout bones are hair-fine and nearly clear. Fillets are easier than whole fish, but still press through every bite.',
    generalNote:
      'Farmed rainbow trout is a low-mercury choice. For fish you catch, check local advisories. Cook until opaque, at 145 °F (63 °C).',
    reviewerRole: 'dietitian',
  },
  {
    id: 'canned-light-tuna',
    name: 'Canned light tuna',
    aliases: [
      'skipjack tuna',
      'chunk light tuna',
      'tinned skipjack',
      'thon listao en conserve',
      'tuna',
      'tuna fish',
      'canned tuna',
      'thon',
      'atún listado',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['fish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    isCommon: true,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'canned_fish',
    color: '#4FA3DE',
    servingColor: '#DDB9A2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Drain, rinse and blend into moist vegetable purée, using about ¼ teaspoon at first.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Once tuna has gone well, mash a spoonful into plenty of moist potato and shape soft fingers.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash finely with avocado, since tuna alone is dry.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Combine with mashed white beans and warm through as soft patties.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Break up well and simmer in a tomato and zucchini sauce.',
          foodIds: ['tomato', 'zucchini'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Dress small flakes with olive oil so they are easy to swallow.',
          foodIds: ['olive-oil'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a moist tuna mash thinly over toast fingers.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Fork about an ounce into a baked potato, with oil to keep it moist.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Dry tuna packs into a dense lump. Break it up, moisten it and look out for the odd bone.',
    generalNote:
      'Choose light or skipjack. Albacore (white) tuna has more mercury, and bigeye is not for children. Keep to about an ounce, once or twice a week, taking turns with other fish. The broth in some cans contains soy.',
    reviewerRole: 'dietitian',
  },
];
