import type { SparseFoodInput } from '../../src/content/schemas.js';

export const chiliesAndCactus: SparseFoodInput[] = [
  {
    id: 'nopales',
    name: 'Nopales',
    aliases: ['nopal', 'nopalitos', 'cactus pads', 'cactus paddles', 'cactus'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Nopales (fresh, cleaned)',
    illustrationId: 'nopal',
    color: '#62AE5A',
    servingColor: '#7E9E4E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil a cleaned young pad for 20 minutes, rinse it, and blend with avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Boil a wide, spine-free strip until limp, then rinse and pat it dry for a better hold.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince boiled nopales and stir them into mashed pinto beans.',
          foodIds: ['pinto-beans'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Dry tender boiled strips in a hot pan for a minute, which takes away the slipperiness.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked nopalitos finely and scramble them with egg until set.',
          foodIds: ['egg'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut a soft-cooked pad into squares no bigger than your little fingernail.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Toss boiled, diced nopales with finely chopped tomato and cilantro for a first ensalada.',
          foodIds: ['tomato', 'cilantro'],
        },
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cook a pad on the comal until soft and dull green, and slice it into narrow ribbons.',
        },
      ],
    },
    chokingNote:
      'Check both sides and the rim for spines under a bright light, even on pads sold cleaned. Trim off the thick, fibrous base.',
    generalNote:
      'Jarred nopalitos sit in salty brine, often with hot peppers, so start with fresh.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tomatillo',
    name: 'Tomatillo',
    aliases: ['tomatillos', 'tomate verde', 'miltomate', 'husk tomato'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Tomatillos',
    illustrationId: 'tomatillo',
    color: '#8CC63F',
    servingColor: '#A9B955',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer a husked one for 10 minutes and blend it with avocado to round off the tartness.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Roast a large one until soft to the center, slip off its skin, and offer a wedge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the cooked, skinned pulp into mashed black beans.',
          foodIds: ['black-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Blend cooked tomatillos with cilantro and use the sauce to moisten finely shredded chicken.',
          foodIds: ['cilantro', 'chicken'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Peel a roasted one and chop it into small, soft pieces. A puckered face is normal.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew diced tomatillos with pork until both fall apart, with nothing hot added.',
          foodIds: ['pork'],
        },
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter small ones lengthwise and roast them until they slump.',
        },
      ],
    },
    chokingNote:
      'Small tomatillos are round, and much firmer than a tomato. Never serve one whole: cook it, and cut or crush it.',
    generalNote:
      'The papery husk, stem and leaves aren’t edible. Choose fruit that has filled its husk, and wash off the sticky film. The acid may briefly redden skin that it touches.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'poblano',
    name: 'Poblano',
    aliases: ['poblano pepper', 'chile poblano', 'poblanos', 'piment poblano'],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Most poblanos are mild, but some have a real sting. We suggest waiting until about 9 months, when your baby is settled with solids.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Poblano peppers',
    illustrationId: 'poblano',
    color: '#2F7443',
    servingColor: '#56803C',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Char, peel and seed it, then mince a teaspoonful into mashed potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'If your own bite has no burn, offer a few tiny squares of the roasted, skinned flesh.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Slice a roasted, peeled poblano into short, silky rajas.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Blend the roasted flesh with water and cook rice in it for arroz verde.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Blistered skin comes away in papery sheets that cling to the throat. Rub off every patch, and don’t serve it raw.',
    generalNote:
      'The heat is in the pale ribs, so cut them out and taste each pepper. Wash your hands before touching your baby.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chili-pepper',
    name: 'Chili pepper',
    aliases: [
      'chilli',
      'chile',
      'chilies',
      'hot pepper',
      'jalapeño',
      'serrano pepper',
      'cayenne',
      'Scotch bonnet',
      'habanero',
      'mirchi',
      'ata rodo',
      'piment',
    ],
    group: 'vegetable',
    minAgeMonths: 12,
    minAgeReason:
      'The burn is real pain to a baby and can put them off a meal. We suggest taking their share out before adding chilies until about 12 months.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    shoppingName: 'Chili peppers',
    illustrationId: 'chili_pepper',
    color: '#E23B32',
    servingColor: '#D5482F',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Cook a seeded, finely minced sliver into the family pot, and build up only if your toddler enjoys it.',
        },
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Tame a spoonful of a spicy family dish by mashing it with plenty of plain yogurt.',
          foodIds: ['yogurt'],
        },
      ],
    },
    chokingNote:
      'A sudden burn can make a child gasp with a full mouth. Pick out whole chilies, rings and pieces of dried skin.',
    generalNote:
      'If it stings, your child’s usual milk or yogurt soothes better than water. Keep very hot kinds such as Scotch bonnet off their plate, keep them away from frying fumes, and scrub your hands before wiping eyes or changing a diaper.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'garden-egg',
    name: 'Garden egg',
    aliases: [
      'garden eggs',
      'African eggplant',
      'igba',
      'anara',
      'nyaadewa',
      'ntula',
      'jiló',
      'aubergine africaine',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['eggplant'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 1, unit: '' },
    shoppingName: 'Garden eggs',
    illustrationId: 'garden_egg',
    color: '#F4EDCB',
    servingColor: '#E3D8A8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for 15 minutes, peel, and blend with ripe cooked plantain to balance the slight bitterness.',
          foodIds: ['plantain'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Boil a big one until soft, pull off the skin, and cut it into long wedges.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash the boiled, peeled flesh with a few drops of red palm oil.',
          foodIds: ['red-palm-oil'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Steam peeled wedges until they sag when you lift them.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush it into a mild tomato and onion sauce to go over soft yam.',
          foodIds: ['tomato', 'onion', 'yam'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Skin a cooked one and chop it into small, squishy pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice it into a Ghanaian-style stew with tomato and boned, flaked sardines.',
          foodIds: ['tomato', 'sardines'],
        },
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter it from stem to tip, then roast with oil until creamy inside.',
        },
      ],
    },
    chokingNote:
      'Adults crunch them raw, but they are too firm and round for a small child. Cook them soft and cut them lengthwise.',
    generalNote:
      'This is a small eggplant and has nothing to do with hen’s eggs. The paste often served with it, ose oji, is made of peanuts.',
    reviewerRole: 'dietitian',
  },
];
