import type { SparseFoodInput } from '../../src/content/schemas.js';

export const southAsianBreads: SparseFoodInput[] = [
  {
    id: 'roti',
    name: 'Roti',
    aliases: ['chapati', 'chapatti', 'phulka', 'rotli'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'roti',
    color: '#E3BC80',
    servingColor: '#DFBD88',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak half of an unsalted one in warm dal for 10 minutes, then blend.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Tear a broad strip from a thin, fully cooked one and dampen it for your baby to suck and gnaw.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Shred it into warm water or breast milk and rub it to a pulp with ripe banana.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Pinch off small pieces and dip each in a mild, unsalted vegetable gravy.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Cut it into triangles and show your toddler how to pick up soft sabzi with them.',
        },
      ],
    },
    chokingNote:
      'Raw patches go pasty and a cold roti goes leathery. Serve it fresh and in a single layer, never rolled up.',
    generalNote:
      'Atta is whole wheat flour. A smear of ghee adds milk, so log that too. Packaged rotis have much more salt than homemade, and sometimes soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'naan',
    name: 'Naan',
    aliases: ['naan bread', 'nan bread', 'butter naan', 'garlic naan'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Naan is thick and elastic, and takes more jaw work than roti or toast. Most babies are ready for small bits at about 9 months.',
    allergenIds: ['milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'yogurt', 'ghee'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'naan',
    color: '#F1D39B',
    servingColor: '#EFD8A8',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Take a thin part, snip a few tiny squares and soften them in dal.',
          foodIds: ['red-lentils'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Warm it until the surface is dry, and slice narrow strips for dipping in a mild curry.',
        },
      ],
    },
    chokingNote:
      'The puffy rim compresses into a dough ball, and blistered spots can be brittle. Stay with the flat center, without seeds on top.',
    generalNote:
      'It is salty, so keep portions small. Many restaurants put egg in the dough, some recipes use honey, and Peshwari naan is stuffed with nuts.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'paratha',
    name: 'Paratha',
    aliases: ['parantha', 'plain paratha', 'porota'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Its fried layers are both crisp and chewy, which is easier at around 9 months. Soft roti can come first.',
    allergenIds: ['milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'ghee'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'paratha',
    color: '#E6B565',
    servingColor: '#E2BA76',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook an unsalted one gently, rest it under a cloth to soften and cut it into little squares.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crumble it into plain yogurt and leave it until it mashes easily.',
          foodIds: ['yogurt'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Stuff one thinly with mashed potato, leaving out the chili, and cut slim wedges.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Trim the crackly edges. Whole coriander seeds, peas and raw onion in a stuffing should be ground, mashed or left out.',
    generalNote:
      'Made with oil in place of ghee, it has no milk. Frozen ones are salty and may use soy, and flaky Malabar parotta often includes egg.',
    reviewerRole: 'dietitian',
  },
];
