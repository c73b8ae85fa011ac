import type { FoodInput } from '../../src/content/schemas.js';

export const meats: FoodInput[] = [
  {
    id: 'beef',
    name: 'Beef',
    aliases: ['steak', 'stewing beef', 'pot roast', 'brisket', 'bœuf', 'boeuf'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince slow-cooked beef to crumbs and stir into mashed potato with its juices.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press finely chopped pot roast and sweet potato into soft, flat cakes.',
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
          cut: 'diced',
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
      'hamburger',
      'meatballs',
      'steak haché',
      'bœuf haché',
      'boeuf haché',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    illustrationId: 'ground_meat',
    color: '#DB5560',
    servingColor: '#93624A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer in a little water until cooked through, then blend with tomato or squash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix with soaked oats and bake finger-shaped logs that break apart easily.',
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
          cut: 'strip',
          text: 'Slice a juicy, well-done burger into narrow strips, or quarter soft meatballs.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Tuck it under mashed potato for cottage pie or hachis parmentier.',
        },
      ],
    },
    chokingNote:
      'Small, round meatballs can seal an airway, and overbrowned crumbs go hard. Flatten or quarter meatballs and keep the meat moist.',
    generalNote:
      'Grinding spreads bacteria through the meat, so the center must reach 160 °F (71 °C). Color alone can mislead. Bought meatballs often contain egg, wheat or milk.',
    reviewerRole: 'dietitian',
  },
];
