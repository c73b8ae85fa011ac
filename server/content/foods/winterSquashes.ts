import type { SparseFoodInput } from '../../src/content/schemas.js';

export const winterSquashes: SparseFoodInput[] = [
  {
    id: 'kabocha',
    name: 'Kabocha',
    aliases: ['kabocha squash', 'Japanese pumpkin', 'danhobak', 'courge kabocha'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['pumpkin'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 60, unit: 'g' },
    shoppingName: 'Kabocha squash',
    illustrationId: 'kabocha',
    color: '#3F7548',
    servingColor: '#F4A62E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam seeded chunks for 15 minutes, slice off the skin, and blend with a generous splash of water.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, offer a peeled, steamed crescent about two of your fingers wide.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Its flesh is floury, so mash it with warm water until it turns glossy.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Flatten a spoonful of moist, steamed flesh into a little cake. It holds with no binder.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush it lightly with silken tofu, leaving soft lumps of each.',
          foodIds: ['tofu'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Simmer peeled cubes in a shallow pan of water until their edges round off.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'slim_wedge',
          text: 'Roast slim, oiled crescents, leaving the skin on only if it mashes under a fork.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Add small chunks to a mild curry, where they thicken and sweeten the sauce.',
        },
      ],
    },
    chokingNote:
      'Cooked kabocha is dry, like chestnut, and a big mouthful is hard to swallow. Moisten it and offer a little at a time.',
    generalNote:
      'A few minutes in the microwave, pricked all over, makes a whole one much easier to cut.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'acorn-squash',
    name: 'Acorn squash',
    aliases: ['pepper squash', 'Des Moines squash', 'courge poivrée', 'courgeron'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['butternut-squash'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'acorn_squash',
    color: '#35684A',
    servingColor: '#F5BE48',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Bake seeded halves face down at 400°F (200°C) for 45 minutes, then scoop and blend.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, cut a baked half along its grooves and peel a wedge to hold.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork the baked flesh right in its shell with a dusting of cinnamon.',
          foodIds: ['cinnamon'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Steam the wedges first. The ridged skin then lifts off with a spoon.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Use the roasted flesh to hold cooked quinoa together in scoopable clumps.',
          foodIds: ['quinoa'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Chill baked, skinned slices so that they cut into neat little cubes.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Roast wedges with oil and thyme, and pull off the skin at the table.',
          foodIds: ['thyme'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Fill a half with cooked ground turkey and rice, bake, and dice the flesh into the filling.',
          foodIds: ['turkey', 'rice'],
        },
      ],
    },
    chokingNote:
      'The skin bakes to a leathery shell and the seeds are tough. Remove them along with any stringy pulp.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
