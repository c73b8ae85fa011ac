import type { SparseFoodInput } from '../../src/content/schemas.js';

export const sweetBakes: SparseFoodInput[] = [
  {
    id: 'cookies',
    name: 'Cookies',
    aliases: ['sweet biscuits', 'shortbread', 'animal crackers', 'galletas dulces', 'petit-beurre'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Cookies are one of the main ways that added sugar reaches toddlers, and it is best kept for after age 2. That includes the ones sold for babies.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'butter', 'egg', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'cookie',
    color: '#D9A05B',
    servingColor: '#D9AB6C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'From age 2, crush a plain one into stewed fruit and let it go completely soft.',
        },
      ],
    },
    chokingNote:
      'Whole cookies break into hard or doughy chunks, a hazard until age 4. Pass over any with nuts, raisins, candy or chocolate pieces.',
    generalNote:
      'Recipes vary: some have no egg, while many add soy, peanut or tree nuts. If you bake your own from banana and oats, log those ingredients instead.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cake',
    name: 'Cake',
    aliases: ['birthday cake', 'sponge cake', 'cupcake', 'gâteau', 'bizcocho'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Cake and frosting are full of added sugar, so they aren’t everyday food before age 2. A few fistfuls on a first birthday are fine if your child already tolerates what is in it.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'egg', 'butter', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'cake_slice',
    color: '#F3D08A',
    servingColor: '#F0D397',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Once your child is 2, cut a thin, moist slice into small cubes and scrape off most of the frosting.',
        },
      ],
    },
    chokingNote:
      'Take off candles, toppers, sugar pearls, fondant shapes and nuts first. Have children sit down for it, even in the middle of a party.',
    generalNote:
      'A party is a poor place to meet egg, milk or wheat for the first time. Ask the baker about almond, soy and honey, and about uncooked egg in mousse or icing.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'muffin',
    name: 'Sweet muffin',
    aliases: ['blueberry muffin', 'bakery muffin', 'mini muffins', 'magdalena'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'A bought muffin has about as much sugar as a slice of cake, even the bran and fruit ones. Save it for age 2 and up.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'egg', 'whole-milk', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'muffin',
    color: '#DDA257',
    servingColor: '#E2B672',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'After the second birthday, break a quarter of one into small bits and flatten any fruit inside.',
        },
      ],
    },
    chokingNote:
      'The sticky top and a big mouthful of crumb can ball up. Check inside for nuts, seeds and whole berries.',
    generalNote:
      'Packaged ones often list soy, and banana ones may have walnuts. Homemade muffins sweetened only with fruit suit babies much earlier: log them as a recipe or as your own dish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'doughnut',
    name: 'Doughnut',
    aliases: ['donut', 'glazed doughnut', 'dona', 'beignet'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Fried, glazed dough brings a lot of sugar and little else, so it can wait until your child has turned 2.',
    allergenIds: ['egg', 'milk', 'wheat', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'egg', 'whole-milk', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'doughnut',
    color: '#C98A4B',
    servingColor: '#E4BA7C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'At 2 or older, share a few small, torn pieces of a light, plain one.',
        },
      ],
    },
    chokingNote:
      'Doughnut holes are just the size to plug an airway, and the dough compresses as it is chewed. Never hand one over whole.',
    generalNote:
      'Shops fry and display every flavor together, so traces of peanut and tree nuts are likely. Most mixes include soy flour.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'graham-crackers',
    name: 'Graham crackers',
    aliases: ['honey grahams', 'graham sticks'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Most contain honey, which can cause botulism before 12 months even when baked. They are also as sweet as a cookie, so they wait until age 2.',
    allergenIds: ['wheat', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'honey', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'graham_crackers',
    color: '#D39B55',
    servingColor: '#D3A565',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'For a child of 2 or more, snap a section into small squares and dunk each in water or fruit purée.',
        },
      ],
    },
    chokingNote:
      'The corners are sharp until moistened, and the little bear shapes are harder than the flat sheets.',
    generalNote:
      'Soy lecithin is in most brands. They are a common day care snack, so tell caregivers about the honey if your baby is under 1.',
    reviewerRole: 'dietitian',
  },
];
