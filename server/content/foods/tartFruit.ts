import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tartFruit: SparseFoodInput[] = [
  {
    id: 'kiwi',
    name: 'Kiwi',
    aliases: ['kiwifruit', 'kiwi fruit', 'golden kiwi', 'kiwi jaune', 'mihoutao'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Kiwis',
    illustrationId: 'kiwi',
    color: '#9BD133',
    servingColor: '#9CCB4A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel a soft kiwi and blend briefly with banana. Golden ones are the mildest.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Offer a long, peeled wedge of a large, very ripe kiwi with the white core cut out.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the flesh, seeds included, and mellow it with avocado.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Cut long, yielding wedges and dip one end in oat cereal as a handle.',
          foodIds: ['infant-oat-cereal'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince over iron-fortified cereal, where its vitamin C does the most good.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice the soft outer flesh into little pieces for pinching.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Quarter lengthwise, then slice thinly into small fans.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stand a ripe half in an egg cup, loosen the flesh and offer a spoon.',
        },
      ],
    },
    chokingNote:
      'Look for the hard spike under the stem end, and cut out a firm core. Grape-size kiwi berries need quartering lengthwise.',
    generalNote:
      'Its acid can redden the skin it touches. Kiwi can also cause true allergy, so start small and get medical advice for hives, swelling or vomiting.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pineapple',
    name: 'Pineapple',
    aliases: [
      'canned pineapple',
      'crushed pineapple',
      'ananas',
      'piña',
      'abacaxi',
      'boluo',
      'pinya',
      'nanasi',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'pineapple',
    color: '#FFC247',
    servingColor: '#FADB5F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend ripe, cored flesh, sieve out the fibers and mix with banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Mince ripe flesh to a pulp and bake it with ground oats as soft, moist bars.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Drain crushed pineapple canned in juice, mince it and stir into a mash.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Roast for 20 minutes to tame the tingle, then chop finely into oatmeal.',
          foodIds: ['oats'],
        },
        { texture: 'finger', cut: 'minced', text: 'Cut across the fibers into tiny, tender bits.' },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice ripe fruit thinly across the grain, with the core and eyes removed.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Simmer small pieces until soft in a mild sweet-and-sour dish.',
        },
      ],
    },
    chokingNote:
      'The core is woody and even ripe flesh is stringy. Canned chunks are firm and slippery, so cut those small too.',
    generalNote:
      'Fresh pineapple has an enzyme that can sting the mouth and redden the skin it touches. Cooked or canned is gentler.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'passion-fruit',
    name: 'Passion fruit',
    aliases: [
      'passionfruit',
      'maracuja',
      'granadilla',
      'fruit de la passion',
      'maracuyá',
      'parcha',
      'chinola',
      'baixiangguo',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    illustrationId: 'passion_fruit',
    color: '#7B3462',
    servingColor: '#F6BE3C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Sieve the pulp and stir half a teaspoon into mango or banana purée.',
          foodIds: ['mango', 'banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Trickle strained pulp over a mild mash. Wrinkled fruit is the sweetest.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Warm the pulp to free it from the seeds, strain, and mix into oats.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Spoon seedless pulp over diced soft fruit as a tangy dressing.',
        },
      ],
    },
    chokingNote:
      'The crunchy seeds come in a slippery clump that can slide back all at once. Strain them out, and keep the shell off the tray.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
