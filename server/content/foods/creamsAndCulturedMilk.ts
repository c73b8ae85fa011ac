import type { SparseFoodInput } from '../../src/content/schemas.js';

export const creamsAndCulturedMilk: SparseFoodInput[] = [
  {
    id: 'labneh',
    name: 'Labneh',
    aliases: ['labne', 'labna', 'lebneh', 'yogurt cheese'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['yogurt'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 1, unit: 'tbsp' },
    illustrationId: 'labneh',
    color: '#FBF7EC',
    servingColor: '#FAF6EA',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Slacken a teaspoon of unsalted labneh with water and swirl into apricot purée.',
          foodIds: ['apricot'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Wipe a thin coat onto a spear of steamed zucchini.',
          foodIds: ['zucchini'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with roasted beet, load a spoon and let your baby steer. It won’t slide off.',
          foodIds: ['beet'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread sparingly on strips of lightly browned toast.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir in peeled, grated cucumber and a pinch of dried mint.',
          foodIds: ['cucumber', 'mint'],
        },
      ],
      '4': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make a shallow dish of it with a puddle of olive oil, for dipping cooked vegetables.',
          foodIds: ['olive-oil'],
        },
      ],
    },
    chokingNote:
      'It is thick enough to stick to the roof of the mouth. The balls sold in oil need to be flattened and thinned.',
    generalNote:
      'Store-bought labneh is salted. For a baby, drain plain whole-milk yogurt in a cloth overnight in the fridge. Za’atar on top brings sesame.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'buttermilk',
    name: 'Buttermilk',
    aliases: ['cultured buttermilk', 'chaas', 'mattha', 'lait ribot', 'babeurre', 'suero de leche'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 30, unit: 'ml' },
    illustrationId: 'milk_bottle',
    color: '#F0BE45',
    servingColor: '#FBF6E4',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Add a spoonful to sweet potato purée for a gentle tang.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Pour a little over warm, overcooked rice and mash to a soft pulp.',
          foodIds: ['rice'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Whisk into cooked cornmeal at the end, to cool and loosen it.',
          foodIds: ['polenta'],
        },
      ],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Pour a few unsalted sips to go with lunch, with a pinch of roasted cumin if you like.',
          foodIds: ['cumin'],
        },
      ],
    },
    chokingNote:
      'Being thin, it is easiest for a baby when mixed into food. Strain curry leaves and whole spices out of chaas.',
    generalNote:
      'Pick a pasteurized one, whole-milk if you can find it, and compare labels for salt. It is an ingredient in the first year and a drink only after that.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sour-cream',
    name: 'Sour cream',
    aliases: ['soured cream', 'crema', 'crema mexicana', 'crema agria', 'smetana', 'crème aigre'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 2, unit: 'tsp' },
    illustrationId: 'dairy_tub',
    color: '#5DB56E',
    servingColor: '#FBF8EF',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Blend half a teaspoon into beet purée and watch it turn bright pink.',
          foodIds: ['beet'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Smooth out mashed black beans with a small spoonful.',
          foodIds: ['black-beans'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Fork a teaspoon through the inside of a baked potato, with finely snipped chives.',
          foodIds: ['potato', 'chives'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin with water and zigzag over a spiced stew to calm the heat.',
        },
      ],
    },
    chokingNote:
      'It poses little risk by itself. The chips and raw vegetable sticks that get dipped in it are the hazard.',
    generalNote:
      'Choose plain, full-fat and pasteurized. Mexican and Central American cremas are saltier, and homemade ones may be raw. It is mostly fat, so use yogurt to introduce milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'heavy-cream',
    name: 'Heavy cream',
    aliases: [
      'double cream',
      'whipping cream',
      'single cream',
      'heavy whipping cream',
      'crème liquide',
      'malai',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 2, unit: 'tsp' },
    illustrationId: 'cream_jug',
    color: '#7FB2E8',
    servingColor: '#FCF6E2',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Round off a bitter green purée, such as broccoli, with one teaspoon.',
          foodIds: ['broccoli'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Warm a splash with cooked leek and crush until soft and spoonable.',
          foodIds: ['leek'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Trickle a little over chopped baked peach.',
          foodIds: ['peach'],
        },
      ],
      '4': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Whip it unsweetened and fold in crushed raspberries for a quick fool.',
          foodIds: ['raspberry'],
        },
      ],
    },
    chokingNote:
      'Cream is no choking risk when stirred into food. Never squirt the canned kind into a child’s mouth.',
    generalNote:
      'It adds energy but hardly any protein or iron, so use spoonfuls, and never as a drink. Buy pasteurized. Spray cream and whipped toppings are sweetened.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mascarpone',
    name: 'Mascarpone',
    aliases: ['mascarpone cheese', 'queso mascarpone'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 2, unit: 'tsp' },
    illustrationId: 'dairy_tub',
    color: '#3F6FC2',
    servingColor: '#FBF3DC',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Melt a teaspoon into warm pear purée until it disappears.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Skim a very thin layer over a finger of toast.',
          foodIds: ['bread'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with very ripe strawberries, whose juice will loosen it.',
          foodIds: ['strawberry'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Finish a soft pumpkin risotto with a small dollop.',
          foodIds: ['pumpkin', 'rice'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'coated_slice',
          text: 'Dab onto thin slices of ripe, peeled fig.',
          foodIds: ['fig'],
        },
      ],
    },
    chokingNote:
      'Cold from the tub, it is dense and gluey. Soften or thin it instead of offering a blob.',
    generalNote:
      'It has less salt than nearly any other cheese, but too little protein to count as milk practice. Tiramisu is not for children: it has raw egg, coffee and often alcohol.',
    reviewerRole: 'dietitian',
  },
];
