import type { SparseFoodInput } from '../../src/content/schemas.js';

export const sweetRoots: SparseFoodInput[] = [
  {
    id: 'carrot',
    name: 'Carrot',
    aliases: [
      'carrots',
      'carotte',
      'baby carrots',
      'gajar',
      'zanahoria',
      'cenoura',
      'huluobo',
      'jazar',
      'karoti',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner', 'snack'],
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Carrots',
    illustrationId: 'carrot',
    color: '#FF8A33',
    servingColor: '#F58A34',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, slice and boil for 15–20 minutes, then blend with water until glossy.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, quarter a fat carrot lengthwise and steam until it squashes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil until very tender and crush with a teaspoon of oil.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast batons under foil for 35 minutes, until the core is as soft as the outside.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop well-cooked carrot finely into lentils or a meat sauce.',
          foodIds: ['red-lentils', 'beef'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut soft-boiled sticks into pea-size cubes rather than coins.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Braise sticks in a little water and oil until a fork goes through with no push.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate finely, steam for 3 minutes until limp and dress with oil for soft carottes râpées.',
        },
      ],
    },
    chokingNote:
      'Raw sticks, rounds and baby carrots are hard enough to block an airway until at least age 4. Cook pieces until a fork crushes them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'parsnip',
    name: 'Parsnip',
    aliases: ['parsnips', 'panais', 'chirivía'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Parsnips',
    illustrationId: 'parsnip',
    color: '#F4DFAC',
    servingColor: '#F2E4BC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and steam for 15 minutes, then blend to a sweet, creamy purée.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, steam batons from the thick end until they crush between fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Boil with a piece of apple and mash the two together.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Parboil cored sticks, then roast for 15 minutes without letting them crisp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush coarsely with carrot and a scrape of nutmeg.',
          foodIds: ['carrot', 'nutmeg'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer small cubes of the outer flesh for about 10 minutes.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast in oil until soft. They turn sweet with no glaze at all.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Let chopped parsnip soften in a winter stew or pot-au-feu.',
        },
      ],
    },
    chokingNote:
      'Large parsnips have a woody core that never softens, and thin tips roast hard. Cut both away.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'beet',
    name: 'Beet',
    aliases: [
      'beets',
      'beetroot',
      'golden beet',
      'betterave',
      'chukandar',
      'betabel',
      'remolacha',
      'shamandar',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Beets',
    illustrationId: 'beet',
    color: '#A3225C',
    servingColor: '#B02A5B',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil whole for about 45 minutes, rub off the skin and blend with potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cook a large beet until truly squashable and cut a thick, peeled wedge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Finely grate cooked beet into a mash and watch it turn pink.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast in foil for an hour or more, then peel and cut into soft sticks.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince tender beet and stir it through soft quinoa with dill.',
          foodIds: ['quinoa', 'dill'],
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Coarsely grate cooked beet into small heaps for grabbing.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'half_moon',
          text: 'Cut well-cooked beets into thin half-moons and dress with olive oil.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice finely and simmer in a thick, mild borscht.',
        },
      ],
    },
    chokingNote:
      'Beets stay firm and slippery longer than other roots, and vacuum-packed ones often need more cooking. Never serve baby beets whole.',
    generalNote:
      'Pink pee or red poop for a day or two is normal after beets. They are high in nitrates, so keep portions small at first, chill leftovers promptly and use them within a day.',
    reviewerRole: 'dietitian',
  },
];
