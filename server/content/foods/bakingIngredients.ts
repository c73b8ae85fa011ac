import type { SparseFoodInput } from '../../src/content/schemas.js';

export const bakingIngredients: SparseFoodInput[] = [
  {
    id: 'nutritional-yeast',
    name: 'Nutritional yeast',
    aliases: ['nooch', 'nutritional yeast flakes', 'savory yeast flakes', 'levure nutritionnelle'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'yeast_flakes',
    color: '#E9C257',
    servingColor: '#E3BE5C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Dissolve a pinch of flakes in warm broccoli purée for a savory note.',
          foodIds: ['broccoli'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Beat ¼ teaspoon into soft polenta until it disappears.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Press avocado spears lightly into crushed flakes to make them less slippery.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Blend a little with cooked cauliflower for a cheesy-tasting sauce.',
          foodIds: ['cauliflower'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Shake half a teaspoon over saucy pasta and toss.',
          foodIds: ['pasta'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Coat oiled, soft-cooked green beans in a thin layer.',
          foodIds: ['green-beans'],
        },
      ],
    },
    chokingNote:
      'Dry flakes cake on the tongue and can bring on a coughing fit. Let them melt into something moist.',
    generalNote:
      'Fortified brands are very high in B vitamins, so a small sprinkle is plenty. It doesn’t replace the B12 supplement that a vegan baby’s doctor advises. Yeast extract spread is a different, very salty food.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bakers-yeast',
    name: 'Baker’s yeast',
    aliases: [
      'yeast',
      'active dry yeast',
      'instant yeast',
      'fresh yeast',
      'levure boulangère',
      'levadura',
      'khameer',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Instant yeast',
    illustrationId: 'yeast_packet',
    color: '#E9B23C',
    servingColor: '#EBD6A8',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Use a pinch to raise ground rice and coconut milk for appam, cooked through and cut into soft strips.',
          foodIds: ['rice', 'coconut-milk'],
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Let oat flour, water and a little yeast bubble for an hour, then griddle small, spongy rounds.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook yeast-raised buckwheat blini until dry in the middle, and cut them into little pieces.',
          foodIds: ['buckwheat'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake your own low-salt bread with it, and toast a slice to cut into fingers.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cut a steamed, yeast-raised cake of ground rice into small cubes and soak them in stew.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Raw yeast dough is sticky and goes on swelling after it is swallowed. Keep it from little bakers, and cook everything until no gummy center remains.',
    generalNote:
      'It is used only in food that gets cooked. It can’t be swapped with nutritional yeast or sprinkled on a meal.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cocoa-powder',
    name: 'Cocoa powder',
    aliases: ['cocoa', 'unsweetened cocoa', 'cacao powder', 'cacao en poudre', 'cacao en polvo'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Even unsweetened cocoa has caffeine and a related stimulant, theobromine. Caffeine is best left until age 2.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    shoppingName: 'Unsweetened cocoa powder',
    illustrationId: 'cocoa',
    color: '#74452F',
    servingColor: '#6E4431',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'From age 2, cook half a teaspoon into morning oatmeal, with banana for sweetness.',
          foodIds: ['oats', 'banana'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'After the second birthday, mash a little with avocado and ripe pear for a pudding.',
          foodIds: ['avocado', 'pear'],
        },
      ],
    },
    chokingNote:
      'A mouthful of the dry powder puffs into the airway. Stir it to a paste with liquid first.',
    generalNote:
      'Plain cocoa has no milk in it, but drinking chocolate and malted mixes add sugar and often milk, soy or barley. Offer it early in the day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'vinegar',
    name: 'Vinegar',
    aliases: [
      'apple cider vinegar',
      'rice vinegar',
      'white vinegar',
      'wine vinegar',
      'balsamic vinegar',
      'vinaigre',
      'vinagre',
      'sirka',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'vinegar',
    color: '#D9993E',
    servingColor: '#D9B070',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Cook two or three drops into beets to lift their earthy taste before blending.',
          foodIds: ['beet'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Add a few drops to a pan of green lentils as they finish, then mash.',
          foodIds: ['green-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Braise finely chopped cabbage with a teaspoonful until the sharpness has cooked off.',
          foodIds: ['cabbage'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'A splash at the end makes an unsalted family stew taste brighter.',
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Shake one part with four parts oil and trickle it over soft-cooked vegetables.',
        },
      ],
    },
    chokingNote:
      'A sip of it straight can make a child splutter and burns the throat. Always dilute it in food.',
    generalNote:
      'Chinese black vinegar usually contains wheat, malt vinegar is made from barley, and seasoned rice vinegar has salt and sugar. Lock away vinegar essence and cleaning vinegar, which are strong enough to cause burns.',
    reviewerRole: 'dietitian',
  },
];
