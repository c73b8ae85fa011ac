import type { SparseFoodInput } from '../../src/content/schemas.js';

export const shellfish: SparseFoodInput[] = [
  {
    id: 'shrimp',
    name: 'Shrimp',
    aliases: [
      'prawn',
      'prawns',
      'crevette',
      'gambas',
      'shellfish',
      'king prawns',
      'camarón',
      'camarones',
      'jhinga',
      'xiaren',
      'hipon',
      'udang',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'shrimp',
    color: '#F7603F',
    servingColor: '#F7B199',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Peel, cook until opaque and blend smooth with squash. Begin with about ¼ teaspoon.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'After first tastes, blend cooked shrimp to a paste and pat it with sweet potato into soft, flat cakes.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince cooked shrimp almost to a paste and mix with mashed avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind with plenty of potato and cook through as soft, flat cakes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop very finely and stir into creamy polenta, like shrimp and grits.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Offer tiny, minced bits, held together with a dab of vegetable mash.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince your toddler’s share before it joins a mild curry or stew.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pan-cook thin, tender fritters of minced shrimp and zucchini.',
          foodIds: ['egg', 'wheat-flour', 'zucchini'],
        },
      ],
    },
    chokingNote:
      'Shrimp is springy and round in cross-section, so whole ones and slices are both hazards. Remove the shell and tail, then mince.',
    generalNote:
      'Low in mercury. Frozen shrimp is often brined, so compare sodium. Doing well with shrimp doesn’t clear other shellfish: treat each as a first taste.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'crab',
    name: 'Crab',
    aliases: [
      'crabmeat',
      'white crab meat',
      'crabe',
      'tourteau',
      'shellfish',
      'cangrejo',
      'jaiba',
      'kekda',
      'pangxie',
      'alimasag',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 20, unit: 'g' },
    shoppingName: 'White crab meat',
    illustrationId: 'crab',
    color: '#F7406B',
    servingColor: '#F7D5C4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Blend fully cooked white meat with corn or potato purée, about ¼ teaspoon at first.',
          foodIds: ['corn', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Once crab has gone well, mince cooked white meat and shape it with sweet potato into soft logs.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Chop the strands short and mash them with avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind picked crab with lots of potato into soft cakes and heat through.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Stir fine shreds into hot congee or a thick soup.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Rub cooked lumps apart into small, soft wisps for picking up.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Flavor soft crab and potato patties with chives and warm them right through.',
          foodIds: ['potato', 'chives'],
        },
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Toss a spoonful through short pasta with lemon.',
          foodIds: ['pasta', 'lemon'],
        },
      ],
    },
    chokingNote:
      'Slivers of shell and clear cartilage hide even in picked crab. Spread it out and go through it twice with your fingertips.',
    generalNote:
      'Use white meat only, in small portions, as it is naturally salty. Imitation crab (surimi) is a different food made from fish, often with wheat and egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mussels',
    name: 'Mussels',
    aliases: ['mussel', 'moules', 'shellfish', 'mejillones', 'tahong'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 60, unit: 'g' },
    illustrationId: 'mussels',
    color: '#454A78',
    servingColor: '#EDA866',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Steam until wide open, then blend one shelled mussel with potato. Offer about ¼ teaspoon to begin.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'After first tastes, blend a well-cooked mussel smooth and work it into a soft parsnip patty.',
          foodIds: ['parsnip'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Trim the dark, rubbery rim and mince the soft middle into a leek mash.',
          foodIds: ['leek'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked mussels very finely and simmer in tomato sauce.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix finely minced mussel into small, soft potato fritters.',
          foodIds: ['potato', 'egg', 'wheat-flour'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince two or three from a pot cooked without wine, and stir into soft rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Offer finely chopped pieces on the plate, with the shells out of reach.',
        },
      ],
    },
    chokingNote:
      'A whole mussel is slippery, chewy and just the wrong size. Pull off the beard, check for shell chips and mince it.',
    generalNote:
      'Buy from a trusted seller, cook thoroughly and discard any that stay shut. Mussels are mollusks: they count as shellfish here, but US labels don’t have to flag them.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'scallops',
    name: 'Scallops',
    aliases: [
      'sea scallops',
      'bay scallops',
      'noix de Saint-Jacques',
      'coquille Saint-Jacques',
      'pétoncle',
      'shellfish',
      'vieiras',
      'shanbei',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['shellfish'],
    isSpecies: true,
    diet: 'pescatarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'scallop',
    color: '#FFB48F',
    servingColor: '#F8EBD8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Poach until opaque to the center and blend with cauliflower. Give about ¼ teaspoon the first time.',
          foodIds: ['cauliflower'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'When scallop is familiar, cook it through, mince to a paste and press with potato into a soft patty.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince cooked scallop finely and fold it into pea purée.',
          foodIds: ['peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop small and mix with slowly melted leeks.',
          foodIds: ['leek'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull a steamed scallop apart along its grain into short, soft threads.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Cook your toddler’s one longer than yours, trim the seared crust and shred it.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stir finely chopped scallop into a creamy risotto.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Round and springy like a marshmallow, and little bay scallops are the riskiest. Remove the tough side muscle, then shred or mince.',
    generalNote:
      'Serve only the white meat, never raw or translucent. Scallops are mollusks, so treat them as a new food even if shrimp went well.',
    reviewerRole: 'dietitian',
  },
];
