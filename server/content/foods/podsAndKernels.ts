import type { SparseFoodInput } from '../../src/content/schemas.js';

export const podsAndKernels: SparseFoodInput[] = [
  {
    id: 'peas',
    name: 'Peas',
    aliases: [
      'green peas',
      'garden peas',
      'frozen peas',
      'petits pois',
      'pea',
      'matar',
      'chícharos',
      'guisantes',
      'arvejas',
      'wandou',
      'bazella',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pea_pod',
    color: '#6FB83C',
    servingColor: '#8CC152',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil for 5 minutes, blend, and push through a sieve to catch the skins.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush thoroughly with a drop of oil and a little mint, leaving none whole.',
          foodIds: ['mint'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind mashed peas with potato and shape into soft, flat cakes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Roughly mash and stir into polenta or any other thick, spoonable dish.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Press cooked peas flat with the back of a fork and scatter a few on the tray.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Keep squashing them, and invite your toddler to flatten each one with you.',
        },
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Give them a quick press with a masher before they go into stews and pies.',
        },
      ],
    },
    chokingNote:
      'Whole peas are small, round and quick to roll backward. Cook and flatten them. Raw pods and crunchy dried peas are too hard.',
    generalNote:
      'Frozen peas are as nourishing as fresh. Peas are not one of the nine main allergens, though a few children do react to them.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'green-beans',
    name: 'Green beans',
    aliases: [
      'string beans',
      'French beans',
      'haricots verts',
      'fine beans',
      'ejotes',
      'judías verdes',
      'vainitas',
      'sijidou',
      'loubieh',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'green_beans',
    color: '#5DB044',
    servingColor: '#7DB25A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil extra-fine beans for 12 minutes, blend at length and sieve out any threads.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'From 6 months, split a long bean lengthwise, remove the seeds and cook until limp.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Pulse soft beans with potato, since a fork alone won’t break the pods.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Offer a few floppy, split pods in a bundle, which is easier to grab than one.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer in crushed tomato for 25 minutes, then chop finely.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Halve tender beans along the seam and snip into short bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Serve soft, split beans tossed in garlic oil, cooked well past the squeaky stage.',
          foodIds: ['garlic'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Chop small and let them go tender in a thick vegetable soup.',
        },
      ],
    },
    chokingNote:
      'Trim the ends and pull off strings. Crisp beans break into firm little tubes, so cook them soft and flatten any large seeds.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'corn',
    name: 'Corn',
    aliases: [
      'sweetcorn',
      'sweet corn',
      'corn on the cob',
      'maize',
      'maïs',
      'elote',
      'choclo',
      'mazorca',
      'bhutta',
      'makai',
      'yumi',
      'agbado',
      'mealie',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'corn',
    color: '#FFCE3D',
    servingColor: '#F8D64E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil kernels for 5 minutes, blend with water and sieve out the hulls.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Grate a cooked cob on a box grater for a naturally creamy mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend kernels into a batter and cook as soft, smooth fritters.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Pulse until every kernel is broken and stir into a thick potato soup.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake puréed corn into a moist spoon bread and cut it small.',
          foodIds: ['egg', 'whole-milk'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush or blend the kernels before adding them to chili or rice.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Make tender griddle cakes with mashed corn and chives.',
          foodIds: ['chives'],
        },
      ],
    },
    chokingNote:
      'Whole kernels are a choking hazard even when cooked, so purée or mash them until at least age 4. Baby corn is too firm and round.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'okra',
    name: 'Okra',
    aliases: [
      'lady’s fingers',
      'bhindi',
      'gombo',
      'okro',
      'ochro',
      'bamia',
      'quimbombó',
      'quiabo',
      'vendakkai',
      'qiukui',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'okra',
    color: '#68B244',
    servingColor: '#7FAE58',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer small pods for 12 minutes and blend with tomato until the seeds vanish.',
          foodIds: ['tomato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince cooked okra into a mash. Its slippery juice helps things go down.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Split a large pod, scrape out the seeds and steam until limp.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew finely chopped pods with onion until very soft.',
          foodIds: ['onion'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Quarter lengthwise, cook until tender and chop into short bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Roast lengthwise quarters until soft, which makes them less slimy.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Split, chop and simmer in a mild, sausage-free gumbo.',
        },
      ],
    },
    chokingNote:
      'Cut off the hard cap and discard woody pods. Split okra lengthwise, since rounds and small whole pods slide back easily.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
