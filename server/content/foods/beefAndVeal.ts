import type { SparseFoodInput } from '../../src/content/schemas.js';

export const beefAndVeal: SparseFoodInput[] = [
  {
    id: 'beef',
    name: 'Beef',
    aliases: [
      'steak',
      'stewing beef',
      'pot roast',
      'brisket',
      'bœuf',
      'meat',
      'braising steak',
      'carne de res',
      'niurou',
      'thit bo',
      'eran malu',
    ],
    group: 'protein',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Stewing beef',
    illustrationId: 'steak',
    color: '#D9405A',
    servingColor: '#8F5B43',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Braise chuck for 2–3 hours and blend with cooking liquid and a root vegetable.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, offer a strip of slow-braised chuck, two fingers wide, with no gristle. It should fall apart when you pinch it.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince slow-cooked beef to crumbs and stir into mashed potato with its juices.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press finely chopped pot roast and sweet potato into soft, flat cakes.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop unsalted stew finely, crushing the vegetables in to keep it moist.',
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Tease fall-apart beef into threads and snip them short.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Offer moist shreds of brisket or roast. Steak is still hard work, so mince it.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cut spoon-tender stew meat to the size of a pea and serve it in sauce.',
        },
      ],
    },
    chokingNote:
      'Chunks of steak are too tough for a child to grind down. Trim fat and gristle, cook until the meat falls apart and cut across the grain.',
    generalNote:
      'One of the best sources of easily absorbed iron and zinc. Cook to at least 160 °F (71 °C), with no rare meat at this age.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ground-beef',
    name: 'Ground beef',
    aliases: [
      'beef mince',
      'minced beef',
      'steak haché',
      'bœuf haché',
      'boeuf haché',
      'hamburger meat',
      'carne molida de res',
      'beef keema',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['beef'],
    diet: 'omnivore',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'ground_meat',
    color: '#DB5560',
    servingColor: '#93624A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer in a little water until cooked through, then blend with tomato or squash.',
          foodIds: ['tomato', 'butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Work in a spoonful of water, shape loose, finger-length logs and steam to 160°F (71°C). Check that one crumbles easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Break into fine crumbs as it cooks and stir into a smooth vegetable sauce.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Poach large, flattened meatballs in tomato so they stay tender.',
          foodIds: ['tomato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Spoon up a slow-simmered bolognese made without salt.',
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Scatter soft, saucy crumbles on the tray for picking up.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Slice a juicy, well-done burger into narrow strips, or quarter soft meatballs.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Tuck it under mashed potato for cottage pie or hachis parmentier.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Small, round meatballs can seal an airway, and overbrowned crumbs go hard. Flatten or quarter meatballs and keep the meat moist.',
    generalNote:
      'Grinding spreads bacteria through the meat, so the center must reach 160 °F (71 °C). Color alone can mislead. Bought meatballs often contain egg, wheat or milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'veal',
    name: 'Veal',
    aliases: ['ground veal', 'veal cutlet', 'veau', 'escalope de veau', 'ternera'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['beef'],
    diet: 'omnivore',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'cutlet',
    color: '#EE9A98',
    servingColor: '#D8B49C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer a small piece for 20 minutes and blend 2 teaspoons with green beans.',
          foodIds: ['green-beans'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Pat ground veal lightly into fingers and poach them to 160°F (71°C), so that they stay easy to crush.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Grind cooked veal finely and fold it into carrot mash with a little oil.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Poach soft, flat patties of ground veal and grated zucchini.',
          foodIds: ['zucchini'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop meat from an unsalted blanquette with its leeks and carrots.',
          foodIds: ['leek', 'carrot'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Flake long-braised shoulder into small, silky pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cut tender veal stew into pea-size bits and serve with soft noodles.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Bake a moist veal loaf and slice it into narrow fingers.',
        },
      ],
    },
    chokingNote:
      'A quickly fried cutlet is too chewy unless minced. Stewing cuts have slippery pockets of gristle, so pick those out.',
    generalNote: 'Milder than beef, with somewhat less iron. Cook it to 160 °F (71 °C).',
    reviewerRole: 'dietitian',
  },
];
