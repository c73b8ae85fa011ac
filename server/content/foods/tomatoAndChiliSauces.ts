import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tomatoAndChiliSauces: SparseFoodInput[] = [
  {
    id: 'tomato-paste',
    name: 'Tomato paste',
    aliases: ['tomato concentrate', 'double concentrate', 'concentré de tomate', 'domates salçası'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['canned-tomato'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 1, unit: 'tsp' },
    shoppingName: 'Tomato paste (no salt added)',
    illustrationId: 'tomato_paste',
    color: '#D93A2E',
    servingColor: '#C23A28',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Simmer ¼ teaspoon with red lentils and blend, for color and depth.',
          foodIds: ['red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Fry a dab in oil until brick red, add water, and mash in soft white beans.',
          foodIds: ['white-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook rice until very soft with a spoonful and some blended bell pepper, for a baby’s jollof.',
          foodIds: ['rice', 'bell-pepper'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin a spoonful with hot water and olive oil for a two-minute sauce.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape a very thin layer over toast and top it with oregano.',
          foodIds: ['bread', 'oregano'],
        },
      ],
    },
    chokingNote:
      'Straight from the tube it is thick and clingy. Thin it or spread it sparingly, and keep the small cap away from your child.',
    generalNote:
      'Look for tomatoes as the only ingredient, since many tubes are salted. Leftovers freeze well in teaspoon-size blobs.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ketchup',
    name: 'Ketchup',
    aliases: ['tomato ketchup', 'catsup'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'A tablespoon holds about a teaspoon of sugar, plus a good deal of salt. Added sugar waits until age 2.',
    allergenIds: [],
    sourceFoodIds: ['tomato', 'vinegar', 'added-sugar'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'ketchup',
    color: '#D9302B',
    servingColor: '#C9302A',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'dollop',
          text: 'From age 2, put a teaspoonful on the plate yourself and leave the bottle in the kitchen.',
        },
      ],
    },
    chokingNote:
      'Ketchup is smooth, but it helps hot dogs and hard fries slip down half chewed. Cut what gets dipped with the usual care.',
    generalNote:
      'For a younger child, thin some tomato paste with applesauce. “No added sugar” bottles often use sweeteners, and some brands contain celery.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'salsa',
    name: 'Salsa',
    aliases: ['tomato salsa', 'salsa roja', 'pico de gallo', 'salsa fresca', 'salsa mexicana'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Jarred and restaurant salsas are salty, and even mild ones can sting. Until 12 months, crushed ripe tomato with cilantro makes a good stand-in.',
    allergenIds: [],
    sourceFoodIds: ['tomato', 'onion', 'chili-pepper', 'cilantro'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 1, unit: 'tbsp' },
    shoppingName: 'Mild salsa',
    illustrationId: 'salsa',
    color: '#D9432F',
    servingColor: '#D04A32',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Blend a mild one smooth and stir a teaspoon into mashed pinto beans.',
          foodIds: ['pinto-beans'],
        },
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince fresh pico de gallo very finely and cushion it in avocado.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'Chunky salsa has hard bits of raw onion, and the tortilla chips that come with it are too sharp before age 4. Chop it fine and offer it on soft food.',
    generalNote:
      'Ask what is in an unfamiliar one. Salsa macha is made with peanuts and sesame, and creamy taqueria salsas may contain milk or nuts.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mole',
    name: 'Mole',
    aliases: ['mole poblano', 'mole negro', 'mole rojo', 'mole sauce', 'mole paste'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Dark moles are made with sweetened chocolate, salt and chilies. The sugar and caffeine put them after the second birthday.',
    allergenIds: ['peanut', 'treenut', 'sesame', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: [
      'chili-pepper',
      'peanut-butter',
      'almond',
      'sesame-seeds',
      'bread',
      'cocoa-powder',
      'raisins',
      'added-sugar',
    ],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    shoppingName: 'Mole paste',
    illustrationId: 'mole',
    color: '#63352A',
    servingColor: '#63382A',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'From age 2, once each of its allergens has been tried alone, thin a teaspoon over finely shredded chicken.',
          foodIds: ['chicken'],
        },
      ],
    },
    chokingNote:
      'The paste is as sticky as nut butter. Thin it until it pours, and leave off the garnish of whole seeds.',
    generalNote:
      'Every recipe is different. Most have peanuts, almonds, sesame and bread or crackers, with lard or chicken broth, and some add pecans, walnuts, soy, milk or egg. With any food allergy, ask the cook or read the jar.',
    reviewerRole: 'allergist',
  },
];
