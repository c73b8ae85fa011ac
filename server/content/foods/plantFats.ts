import type { SparseFoodInput } from '../../src/content/schemas.js';

export const plantFats: SparseFoodInput[] = [
  {
    id: 'olive-oil',
    name: 'Olive oil',
    aliases: ['extra-virgin olive oil', 'huile d’olive', 'aceite de oliva', 'zeit zaytoun'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    illustrationId: 'olive_oil',
    color: '#B9BC35',
    servingColor: '#CDBE4A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Stir up to a teaspoon into vegetable purée after cooking.',
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Rub a light film over vegetable sticks before roasting so they stay soft.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Mash a little into beans or potato to make them easier to swallow.',
          foodIds: ['white-beans', 'potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Use it to soften onion and garlic as the base of a shared sauce.',
          foodIds: ['onion', 'garlic'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Finish soups and cooked vegetables with a thread of oil at the table.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Brush on toast fingers and rub with ripe tomato.',
          foodIds: ['bread', 'tomato'],
        },
      ],
    },
    chokingNote:
      'Oil makes finger foods slippery, so use a light coat. Always mix it into food rather than giving it by the spoonful.',
    generalNote:
      'Babies need plenty of fat, and French guidance adds some to every homemade dish. If a peppery oil makes your baby cough, try a milder one.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'canola-oil',
    name: 'Canola oil',
    aliases: ['rapeseed oil', 'huile de colza', 'aceite de canola'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tsp' },
    illustrationId: 'oil_bottle',
    color: '#FBD13F',
    servingColor: '#EDD064',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Add up to a teaspoon to a homemade purée. Its taste is barely noticeable.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Enrich a lean vegetable mash with a little just before serving.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Wipe a film over the pan so fritters cook without a hard crust.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Take turns with other oils in daily meals for a wider mix of fats.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Whisk with lemon for a mild first vinaigrette.',
          foodIds: ['lemon'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Use it to keep homemade muffins moist, and serve them in pieces.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Stir it in thoroughly so that it doesn’t pool on the spoon, as plain oil can go down the wrong way.',
    generalNote: 'A good everyday source of omega-3 fat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sesame-oil',
    name: 'Sesame oil',
    aliases: [
      'toasted sesame oil',
      'gingelly oil',
      'huile de sésame',
      'til oil',
      'zhima you',
      'aceite de ajonjolí',
    ],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    isLowInAllergenProtein: true,
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 0.25, unit: 'tsp' },
    illustrationId: 'oil_bottle',
    color: '#D2852E',
    servingColor: '#C98F3C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Once sesame has been tried, add a drop or two to carrot purée.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Scent congee with a few drops after cooking.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Toss chopped noodles and greens in about ¼ teaspoon.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Rub a trace over small, steamed broccoli pieces.',
          foodIds: ['broccoli'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Finish a stir-fry with it for big flavor and no added salt.',
        },
      ],
    },
    chokingNote:
      'A few drops pose little risk, but oiled noodles slide down fast, so cut them short.',
    generalNote:
      'It is usually unrefined and can trigger a sesame allergy. It has too little protein to introduce or keep up sesame, so use thinned tahini for that.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'coconut-milk',
    name: 'Coconut milk',
    aliases: [
      'canned coconut milk',
      'coconut cream',
      'lait de coco',
      'crème de coco',
      'leche de coco',
      'santan',
      'gata',
      'nariyal doodh',
    ],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['coconut'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 30, unit: 'ml' },
    shoppingName: 'Canned coconut milk',
    illustrationId: 'coconut_milk',
    color: '#4FBFB0',
    servingColor: '#FBF8F1',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend a spoonful of the canned, unsweetened kind into pumpkin or mango.',
          foodIds: ['pumpkin', 'mango'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Simmer red lentils in half coconut milk and half water.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Use it in dairy-free baked oatmeal, cut into soft bars.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook rice in it until collapsing, then mash with ripe fruit.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Stir extra into your toddler’s curry to calm the spices.',
        },
      ],
    },
    chokingNote: 'The cream sets into waxy lumps in a cool can. Warm and stir until smooth.',
    generalNote:
      'This is a cooking ingredient and can’t replace breast milk, formula or dairy as a drink. Powdered coconut milk often contains cow’s milk protein.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'olives',
    name: 'Olives',
    aliases: [
      'black olives',
      'green olives',
      'Kalamata olives',
      'olives noires',
      'olives vertes',
      'olive',
      'aceitunas',
      'zaytoun',
    ],
    group: 'fat',
    minAgeMonths: 12,
    minAgeReason:
      'Olives are cured in brine and stay very salty even after rinsing, so they wait until the first birthday.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    shoppingName: 'Pitted olives',
    illustrationId: 'olives',
    color: '#8FAE3A',
    servingColor: '#7F8A45',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Pit, rinse and mince one or two into a sauce or grain salad.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Scatter finely chopped olive over toast spread with ricotta or avocado.',
          foodIds: ['bread', 'ricotta', 'avocado'],
        },
      ],
    },
    chokingNote:
      'Whole olives are a hazard with or without the pit, and so are rings. From 12 months, check for pit fragments and mince them, and keep doing so until at least age 4.',
    generalNote: 'Stuffed olives and tapenade can contain anchovy, almond or cheese.',
    reviewerRole: 'dietitian',
  },
];
