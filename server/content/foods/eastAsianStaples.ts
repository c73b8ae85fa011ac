import type { SparseFoodInput } from '../../src/content/schemas.js';

export const eastAsianStaples: SparseFoodInput[] = [
  {
    id: 'congee',
    name: 'Congee',
    aliases: ['jook', 'zhou', 'okayu', 'lugaw', 'cháo', 'juk'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'congee',
    color: '#F8F3E4',
    servingColor: '#F5F0E2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer one part rice in ten parts water for an hour, and push it through a sieve.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Go down to seven parts water and stir in mashed pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make a meal of it with finely minced, fully cooked pork and soft greens.',
          foodIds: ['pork'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fill your toddler’s bowl from the plain pot and add short shreds of chicken.',
          foodIds: ['chicken'],
        },
      ],
    },
    chokingNote:
      'It holds heat far longer than its surface suggests, so stir and test it. Leave off peanuts, fried dough and ginger slivers, and check fish congee for bones.',
    generalNote:
      'On its own it is mostly water, so add meat, lentils or another iron-rich food early on. Restaurant pots may contain dried scallop, egg, soy or sesame. Like all rice, it keeps one day in the fridge.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mantou',
    name: 'Mantou (steamed bun)',
    aliases: ['steamed bun', 'plain bao', 'bao bun', 'huajuan'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Steamed bread is fluffy in the hand but turns gummy in the mouth. Hold off until about 9 months, and dry or soak it first.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'mantou',
    color: '#FBF4E4',
    servingColor: '#F7F0DF',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Slice an unsweetened one, dry the slices in a pan and cut them into small cubes.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Drop torn pieces into unsalted soup and stir until they dissolve.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Offer one thin, lightly pan-dried slice at a time, with a drink nearby.',
        },
      ],
    },
    chokingNote:
      'A bite from a whole bun compresses into a plug, and mini buns invite stuffing. Peel off the skin if it has toughened.',
    generalNote:
      'Frozen buns frequently have milk and sugar. Filled baozi add soy, sesame and often oyster sauce, so enter those as your own dish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dumplings',
    name: 'Filled dumplings',
    aliases: ['jiaozi', 'gyoza', 'potstickers', 'mandu', 'pork dumplings'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'The filling is seasoned with soy sauce and packed into a springy lump inside a slippery skin. Both the salt and the texture are better after 12 months.',
    allergenIds: ['wheat', 'sesame', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'pork', 'cabbage', 'soy-sauce', 'sesame-oil'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'dumpling',
    color: '#F3DDB4',
    servingColor: '#EBD5B0',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Steam or boil until the center reaches 165 °F (74 °C), snip wrapper and filling into small bits, and skip the dip.',
        },
      ],
    },
    chokingNote:
      'The filling pops out as one firm ball, so cut through it more than once. Soup dumplings squirt scalding liquid, and fried bottoms are hard.',
    generalNote:
      'Shrimp, egg and oyster sauce turn up in many fillings without being in the name, and wonton skins are made with egg. Ask, or read the bag.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'wontons',
    name: 'Wontons',
    aliases: ['wonton soup', 'wantan', 'huntun'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Both the filling and its soup are salty, and the silky wrapper lets a whole one slip down unchewed. They suit toddlers, cut up.',
    allergenIds: ['egg', 'wheat', 'sesame', 'soy', 'shellfish'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['egg-noodles', 'pork', 'shrimp', 'soy-sauce', 'sesame-oil'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'dumpling',
    color: '#F3DDB4',
    servingColor: '#EFD9A6',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Boil until the middle reaches 165°F (74°C), lift one or two out of the soup and chop them finely.',
        },
      ],
    },
    chokingNote:
      'Many hold a whole, springy shrimp or crunchy water chestnut. Open each one, and cut the trailing wrapper short.',
    generalNote:
      'This is the pork and shrimp kind, in an egg wrapper. The soup is often made with dried fish. Fried wontons are too hard for young children.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sticky-rice',
    name: 'Sticky rice',
    aliases: ['glutinous rice', 'sweet rice', 'khao niao', 'nuomi', 'xôi', 'malagkit'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Glutinous rice binds into a dense, chewy mass that a baby can’t break apart. Ordinary rice is the one for the first year.',
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'sticky_rice',
    color: '#FBF7EA',
    servingColor: '#F6F2E4',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook it wetter than usual and rake a spoonful through soup until the grains separate.',
        },
      ],
    },
    chokingNote:
      'Don’t roll it into balls for a child. Tightly packed zongzi and bánh chưng are as hard to clear as mochi, and may hide peanuts or chestnuts.',
    generalNote:
      'Despite the name, glutinous rice has no gluten. Dessert versions are cooked with a lot of sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mochi',
    name: 'Mochi',
    aliases: ['daifuku', 'dango', 'tteok', 'nian gao', 'chewy rice cakes'],
    group: 'grain',
    minAgeMonths: 72,
    minAgeReason:
      'Mochi stretches instead of breaking, and seals the airway so tightly that first aid may not shift it. We suggest waiting until age 6.',
    allergenIds: [],
    sourceFoodIds: ['sticky-rice'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'other',
    isPackaged: true,
    illustrationId: 'mochi',
    color: '#F8C4D0',
    servingColor: '#F8E6E4',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'It gets firmer and stickier as it cools in the mouth, and small pieces join up again. The same goes for tangyuan, tteokbokki and the skin of mochi ice cream.',
    generalNote:
      'Fillings and coatings often contain soy, sesame, peanut or milk. At New Year gatherings, let relatives know before they offer a bite.',
    reviewerRole: 'pediatrician',
  },
];
