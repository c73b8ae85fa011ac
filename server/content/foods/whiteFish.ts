import type { SparseFoodInput } from '../../src/content/schemas.js';

export const whiteFish: SparseFoodInput[] = [
  {
    id: 'cod',
    name: 'Cod',
    aliases: [
      'cod fillet',
      'white fish',
      'Pacific cod',
      'cabillaud',
      'morue fraîche',
      'fish',
      'poisson',
      'bacalao fresco',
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
    shoppingName: 'Cod fillet',
    illustrationId: 'fish_fillet',
    color: '#FBF0E4',
    servingColor: '#F8F2E6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Poach for 8 minutes, bone and blend with carrot. Try about ¼ teaspoon the first time.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'large_flakes',
          text: 'Once tasted, offer one or two of the large, moist flakes from a cooked loin.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Beat with potato and olive oil for a salt-free brandade.',
          foodIds: ['potato', 'olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Shape cod and mash into soft fingers, since the plain fish falls apart.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Simmer in tomato and fennel, then break into small flakes.',
          foodIds: ['tomato', 'fennel'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Halve the big flakes and gloss them with a little oil.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'crumbed_strip',
          text: 'Bake strips in a thin crumb coat for homemade fish fingers.',
          foodIds: ['breadcrumbs'],
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Tuck the flakes under mashed potato with soft leeks, and bake as a pie.',
          foodIds: ['potato', 'leek'],
        },
      ],
    },
    chokingNote:
      'Even boneless loins can hold a stray bone, and overcooked cod turns rubbery. Flake it with your fingers before serving.',
    generalNote:
      'Mild and low in mercury, so a good first fish. Cook to 145 °F (63 °C). Salt cod stays too salty even after soaking.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'haddock',
    name: 'Haddock',
    aliases: ['fresh haddock', 'églefin', 'aiglefin', 'fish', 'poisson', 'white fish'],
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
    shoppingName: 'Unsmoked haddock fillet',
    illustrationId: 'fish_fillet',
    color: '#F7E4CE',
    servingColor: '#F6EFE0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam unsmoked fillet for 6–8 minutes and blend, boned, with leek and potato. Start at about ¼ teaspoon.',
          foodIds: ['leek', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'large_flakes',
          text: 'After first tastes, lift a few big, moist flakes from a poached fillet and feel each for bones.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Its fine flakes mash easily into crushed peas with some poaching water.',
          foodIds: ['peas'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make soft haddock and parsnip cakes, thin enough to bite with bare gums.',
          foodIds: ['parsnip'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Stir into a thick chowder at the end, cooking until opaque.',
          foodIds: ['whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Serve small, skinless flakes while still warm and moist.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Make a mild kedgeree with fresh haddock and soft, saucy rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'On fish and chips night, share the white fish from inside the batter.',
        },
      ],
    },
    chokingNote:
      'Fillets are usually sold with the skin on and a few bones at the thick end. Remove both.',
    generalNote:
      'Low in mercury, and done at 145 °F (63 °C). In France, fish sold as haddock is smoked and salty, so ask for églefin instead.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sole',
    name: 'Sole',
    aliases: [
      'Dover sole',
      'lemon sole',
      'filet de sole',
      'fish',
      'poisson',
      'lenguado',
      'white fish',
    ],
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
    shoppingName: 'Sole fillet',
    illustrationId: 'flatfish',
    color: '#C2A073',
    servingColor: '#FAF5EA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam a thin fillet for 4–5 minutes, bone it and blend with green beans. About ¼ teaspoon is enough on day one.',
          foodIds: ['green-beans'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'When sole is familiar, lift a cooked, boned strip onto the tray. It flakes apart when gummed.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Press with a fork into soft spinach and potato.',
          foodIds: ['spinach', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake with a little oil and offer the fillet in finger-wide lengths.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Crumble into tiny pasta with a drop of lemon.',
          foodIds: ['pasta', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Pinch the tender flesh into small pieces, checking the edges.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Share a gently pan-cooked fillet, cut in strips, without any crisp parts.',
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Serve in a light sauce with soft carrots, for spoon or fork.',
          foodIds: ['carrot'],
        },
      ],
    },
    chokingNote:
      'A fringe of tiny bones runs around the edge of a flatfish. Trim it generously, even when the fish was filleted for you.',
    generalNote:
      'A lean, low-mercury fish. It is ready when opaque all through, at 145 °F (63 °C).',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tilapia',
    name: 'Tilapia',
    aliases: [
      'tilapia fillet',
      'mojarra',
      'filet de tilapia',
      'fish',
      'poisson',
      'luofeiyu',
      'bolti',
      'white fish',
    ],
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
    shoppingName: 'Tilapia fillet',
    illustrationId: 'fish_fillet',
    color: '#FAD9CF',
    servingColor: '#F4EADA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Bake under foil for 12 minutes, bone, and blend with butternut squash. Introduce it with about ¼ teaspoon.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'After a few small tastes, cut along the cooked fillet’s seam for a soft, boned strip.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with ripe plantain or avocado, as the lean flesh needs moisture.',
          foodIds: ['plantain', 'avocado'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Steam boned strips with ginger until they flake when pressed.',
          foodIds: ['ginger'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Poach in coconut milk and crush into the sauce.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Season with cumin, cook through and separate into little bites.',
          foodIds: ['cumin'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Serve taco night in parts: fish flakes, avocado and soft tortilla strips.',
          foodIds: ['corn-tortilla', 'avocado'],
        },
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Simmer boned pieces in a mild tomato and pepper stew until they flake.',
          foodIds: ['tomato', 'bell-pepper'],
        },
      ],
    },
    chokingNote:
      'Feel for a short line of bones near the head end of the fillet, and trim thin edges that have cooked hard.',
    generalNote:
      'Low in mercury and very mild. Thaw frozen fillets in the fridge, out of their vacuum pack, and cook to 145 °F (63 °C).',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pollock',
    name: 'Pollock',
    aliases: [
      'Alaska pollock',
      'coley',
      'saithe',
      'colin d’Alaska',
      'lieu noir',
      'fish',
      'poisson',
      'abadejo',
      'white fish',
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
    shoppingName: 'Pollock fillet',
    illustrationId: 'fish_fillet',
    color: '#EFE6DA',
    servingColor: '#F5EDE0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam a frozen portion for about 12 minutes, check for bones and blend with pumpkin. Build up from about ¼ teaspoon.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'large_flakes',
          text: 'Once pollock is familiar, steam a thick portion and ease it into big flakes, feeling each one for bones.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the short, lean flakes with broccoli and a teaspoon of oil.',
          foodIds: ['broccoli'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Squeeze out the water after cooking and press with carrot mash into soft cakes.',
          foodIds: ['carrot'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Bake under a blanket of ratatouille, then fork the two together.',
          foodIds: ['eggplant', 'tomato', 'zucchini'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Pull a poached portion into small pieces and keep them wet with its broth.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'flaked',
          text: 'Simmer in a mild coconut curry until opaque and falling apart.',
          foodIds: ['coconut'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make soft little fish burgers and serve them without the bun.',
        },
      ],
    },
    chokingNote:
      'Frozen blocks are pressed from many fillets, so a bone can turn up anywhere. Flake the whole portion, and discard dry corners.',
    generalNote:
      'An inexpensive, low-mercury fish. Frozen centers cook slowly, so check for 145 °F (63 °C) in the middle.',
    reviewerRole: 'dietitian',
  },
];
