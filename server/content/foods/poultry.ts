import type { SparseFoodInput } from '../../src/content/schemas.js';

export const poultry: SparseFoodInput[] = [
  {
    id: 'chicken',
    name: 'Chicken',
    aliases: [
      'chicken thigh',
      'chicken breast',
      'ground chicken',
      'roast chicken',
      'poulet',
      'meat',
      'murgh',
      'pollo',
      'frango',
      'jirou',
      'manok',
      'ayam',
      'dajaj',
      'kuku',
      'chicken drumstick',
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
    illustrationId: 'drumstick',
    color: '#DB9566',
    servingColor: '#E8CBA4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach boneless thigh for 25 minutes and blend with its broth and a carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, stew a skinless, boneless thigh until it shreds at a touch, and hand over a moist strip two fingers wide.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince braised thigh very finely and fold it into a moist vegetable mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake flat, tender patties with grated apple. They should crumble when pinched.',
          foodIds: ['apple'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop stewed chicken small and serve it in plenty of unsalted sauce.',
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull juicy meat into fine, short shreds and put out a few at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Shred the family roast across the grain, moistening breast meat with its juices.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer pea-size pieces in a mild curry or pot pie filling until tender.',
        },
      ],
    },
    chokingNote:
      'Remove skin, gristle and every bone, including the thin one beside the drumstick. Cubes of dry breast are hard to chew, so shred or mince.',
    generalNote:
      'Cook to 165 °F (74 °C). Dark meat has more iron and stays moister. Nuggets are salty and usually contain wheat, often with egg or milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'turkey',
    name: 'Turkey',
    aliases: [
      'ground turkey',
      'turkey mince',
      'roast turkey',
      'dinde',
      'escalope de dinde',
      'meat',
      'pavo',
      'guajolote',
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
    illustrationId: 'roast_turkey',
    color: '#D98A45',
    servingColor: '#E2C6A6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer thigh meat until tender and blend with sweet potato and extra broth.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, braise dark meat until it gives way under your thumb, and offer one long, juicy strip with the tendons removed.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cook ground turkey in a little water, crumble finely and add to mashed squash.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Steam flat patties with a spoonful of oil mixed in, since the meat is lean.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew ground turkey with tomato, cumin and well-crushed beans.',
          foodIds: ['tomato', 'cumin', 'white-beans'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Snip dark roast meat into short wisps and dampen them with broth.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter soft turkey meatballs lengthwise and serve with a dipping sauce.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop leftovers finely into a creamy sauce with vegetables.',
          foodIds: ['whole-milk'],
        },
      ],
    },
    chokingNote:
      'Turkey dries out fast and then balls up in the mouth. Keep it moist, and remove the skin and the needle-like tendons in the leg.',
    generalNote:
      'It is done at 165 °F (74 °C). Deli slices and brined holiday birds carry a lot of salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'duck',
    name: 'Duck',
    aliases: ['duck leg', 'duck breast', 'canard', 'magret', 'pato', 'yarou', 'bebek'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'meat_fish',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Duck leg',
    illustrationId: 'duck_breast',
    color: '#D9737B',
    servingColor: '#A87358',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Braise a skinned leg for 90 minutes, bone it and blend with turnip or pear.',
          foodIds: ['turnip', 'pear'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mince braised leg meat very finely and roll it with mashed parsnip into soft fingers.',
          foodIds: ['parsnip'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince the tender leg meat into parsnip mash with a little of its juice.',
          foodIds: ['parsnip'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat finely chopped duck and potato into soft cakes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Layer minced duck under mash for a baby parmentier.',
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull slow-cooked leg into fine threads and cut them short.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Serve moist shreds with soft noodles or strips of pancake.',
          foodIds: ['pasta', 'pancake'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook a slice of breast well done, then mince it into stewed plum.',
          foodIds: ['plum'],
        },
      ],
    },
    chokingNote:
      'The skin and fat are rubbery, and well-done breast is tough unless minced. Feel through leg meat for small, sharp bones.',
    generalNote:
      'Pink duck is for adults: cook your child’s to 165 °F (74 °C). Confit and smoked duck are cured in salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chicken-liver',
    name: 'Chicken liver',
    aliases: [
      'liver',
      'foie de volaille',
      'foie de poulet',
      'chicken kaleji',
      'hígado de pollo',
      'atay ng manok',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['chicken'],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 10, unit: 'g' },
    shoppingName: 'Chicken livers',
    illustrationId: 'liver',
    color: '#8F3B40',
    servingColor: '#8E5E4E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Trim, simmer for 10 minutes and blend a teaspoon into carrot or apple purée.',
          foodIds: ['carrot', 'apple'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Blend cooked liver with oil and spread a very thin layer on a soft carrot stick.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Mash a teaspoon with soft onion and potato to mellow the flavor.',
          foodIds: ['onion', 'potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Hide a little minced liver in a batch of soft beef patties.',
          foodIds: ['beef'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Chop a small piece finely and cook it into tomato sauce.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Crumble a teaspoon of moist, fully cooked liver onto the tray.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Stir a couple of teaspoons through soft, saucy rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Offer a homemade, well-cooked liver spread on toast fingers.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Trim away the stringy connective tissue. Cooked liver is dense and pasty, so mash or crumble it with something wet.',
    generalNote:
      'Very rich in iron, and so rich in vitamin A that too much is harmful: keep to 1–2 teaspoons, no more than once a week. Cook to 165 °F (74 °C), and skip store-bought pâté.',
    reviewerRole: 'dietitian',
  },
];
