import type { SparseFoodInput } from '../../src/content/schemas.js';

export const melons: SparseFoodInput[] = [
  {
    id: 'cantaloupe',
    name: 'Cantaloupe',
    aliases: [
      'melon',
      'rockmelon',
      'muskmelon',
      'melon charentais',
      'kharbuja',
      'shammam',
      'melón chino',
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
    portion: { qty: 80, unit: 'g' },
    illustrationId: 'melon_slice',
    color: '#FFA24F',
    servingColor: '#FBB072',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend the soft inner flesh and thicken it with a little oat cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Cut a wide, thin slice of very ripe melon, with no rind or seeds.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Grate ripe flesh into a bowl and crush it with banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Offer long, bendy slabs, trimming away the firm green edge.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with a leaf of basil and serve cool on a spoon.',
          foodIds: ['basil'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Chop thin slices into small, flat pieces that squash easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Serve slim, rindless crescents for taking bites.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend into a chilled soup as a starter on a hot day.',
        },
      ],
    },
    chokingNote:
      'Melon balls and firm cubes are slippery and airway-shaped. Choose fragrant, soft fruit and keep the pieces thin and flat.',
    generalNote:
      'The netted rind traps bacteria. Scrub it before cutting, and refrigerate cut melon right away.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'honeydew',
    name: 'Honeydew',
    aliases: [
      'honeydew melon',
      'green melon',
      'Galia melon',
      'melon vert',
      'melon miel',
      'melón verde',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 80, unit: 'g' },
    shoppingName: 'Honeydew melon',
    illustrationId: 'melon_slice',
    color: '#C4E582',
    servingColor: '#CFE6A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Purée the sweetest flesh, nearest the seeds, with avocado for body.',
          foodIds: ['avocado'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'From a very ripe melon, cut a wide, rindless slice thin enough to flop over your finger.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Grate finely, pour off some juice and fold into thick cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Shave broad ribbons from a ripe melon with a vegetable peeler.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely with peeled cucumber for a cooling spoonful.',
          foodIds: ['cucumber'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Tear paper-thin shavings into stamp-size pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice thinly enough to bend without snapping, and skip the pre-cut chunks.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with kiwi and a squeeze of lime for a green fruit salad.',
          foodIds: ['kiwi', 'lime'],
        },
      ],
    },
    chokingNote:
      'Honeydew stays firmer than other melons, even when ripe. Shave or thinly slice it, and never serve balls or cubes.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'watermelon',
    name: 'Watermelon',
    aliases: [
      'seedless watermelon',
      'pastèque',
      'melon d’eau',
      'tarbooz',
      'sandía',
      'xigua',
      'pakwan',
      'batikh',
      'melancia',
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
    portion: { qty: 100, unit: 'g' },
    illustrationId: 'watermelon',
    color: '#F4436A',
    servingColor: '#F7707A',
    servingByStage: {
      1: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush seeded flesh to a slush and stir in cereal so it stays on the spoon.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cut a flat, rindless slab two fingers wide, and pick out all the seeds.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork it up with strawberry and drain off the extra juice.',
          foodIds: ['strawberry'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Serve thin, fridge-cool planks, which can soothe teething gums.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely with a little mint and offer from a spoon.',
          foodIds: ['mint'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Cut thin pieces about as wide as a fingernail from the tender heart.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Offer thin, seeded triangles with the hard rind trimmed away.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop thin slices finely with ripe tomato for a juicy summer salad.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'Remove the seeds and avoid balls or big cubes. A rush of juice can make a baby cough, so offer one piece at a time.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
