import type { SparseFoodInput } from '../../src/content/schemas.js';

export const savorySpices: SparseFoodInput[] = [
  {
    id: 'cumin',
    name: 'Cumin',
    aliases: ['ground cumin', 'jeera', 'cumin moulu', 'comino', 'kamoun', 'ziran'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Ground cumin',
    illustrationId: 'spice_jar',
    color: '#A87C42',
    servingColor: '#A9803F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Simmer a small pinch of ground cumin with carrots before blending.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Warm in oil for 30 seconds, then stir into mashed chickpeas.',
          foodIds: ['chickpeas'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Season oiled cauliflower florets lightly and roast until soft.',
          foodIds: ['cauliflower'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Use it to give beans or ground meat a taco flavor with no heat.',
          foodIds: ['white-beans', 'beef'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir toasted, ground cumin into the family’s soup for a deeper flavor.',
        },
      ],
    },
    chokingNote: 'Whole seeds are hard and pointed and can catch in the throat. Use it ground.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'paprika',
    name: 'Paprika',
    aliases: ['sweet paprika', 'smoked paprika', 'pimentón dulce', 'paprika doux'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    shoppingName: 'Sweet paprika',
    illustrationId: 'spice_jar',
    color: '#DE4328',
    servingColor: '#D4532F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Cook a pinch of the sweet kind into squash or lentil purée.',
          foodIds: ['butternut-squash', 'red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Stir into mashed white beans with oil for color and gentle warmth.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Mix with oil and coat soft potato sticks before baking.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Simmer with chicken and peppers for a finely chopped paprikash.',
          foodIds: ['chicken', 'bell-pepper'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Try mild smoked paprika in beans for a bacon-like taste without salt.',
          foodIds: ['white-beans'],
        },
      ],
    },
    chokingNote:
      'Loose powder on top of food can make a baby cough or rub it into their eyes. Mix it with oil or sauce.',
    generalNote: 'Taste it first, since hot and sweet paprika look alike.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'turmeric',
    name: 'Turmeric',
    aliases: ['ground turmeric', 'haldi', 'curcuma', 'manjal', 'kunyit', 'kurkum'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Ground turmeric',
    illustrationId: 'turmeric',
    color: '#F9A51A',
    servingColor: '#EDA91F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Add a knife tip to lentils as they simmer, then blend.',
          foodIds: ['red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook a pinch with cauliflower and potato for a golden mash.',
          foodIds: ['cauliflower', 'potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Tint soft rice with a little as it cooks. Too much turns bitter.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Whisk a trace into an omelet, cook it firm and cut it small.',
          foodIds: ['egg'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Use in everyday curries and soups, with a bib you don’t mind staining.',
        },
      ],
    },
    chokingNote:
      'Cook the powder into moist food. The fresh root is hard and must be finely grated.',
    generalNote:
      'Buy a well-known packaged brand, since some loose turmeric has been found to contain lead. Keep to cooking amounts, with no supplements.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'curry-powder',
    name: 'Mild curry powder',
    aliases: ['curry spice', 'curry doux', 'poudre de curry', 'curry en polvo'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'spice_jar',
    color: '#DDA226',
    servingColor: '#D49A2E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Warm a pinch of a chili-free blend in oil and add to sweet potato purée.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Simmer with split peas and coconut milk, then mash.',
          foodIds: ['split-peas', 'coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Season soft vegetable cakes with just enough to smell.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook into minced chicken and apple for a first curry.',
          foodIds: ['chicken', 'apple'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Make one mild pot for everyone, and add chili to the adults’ plates.',
        },
      ],
    },
    chokingNote:
      'Use a finely ground blend, and pick whole cardamom pods, cloves and leaves out of any curry.',
    generalNote:
      'Blends vary: look for salt, chili, mustard and wheat on the label. Curry pastes can also contain shrimp, fish or peanut.',
    reviewerRole: 'dietitian',
  },
];
