import type { SparseFoodInput } from '../../src/content/schemas.js';

export const latinAmericanSides: SparseFoodInput[] = [
  {
    id: 'refried-beans',
    name: 'Refried beans',
    aliases: ['frijoles refritos', 'refritos', 'frijoles machacados'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['pinto-beans', 'onion', 'pork'],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'refried_beans',
    color: '#9C6448',
    servingColor: '#A06E52',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Take some from the pan before salting and thin it with the cooking liquid until it slides off a spoon.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Skim an unsalted spoonful over a long piece of toast.',
          foodIds: ['bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Leave them rough and thick, for scooping up by the handful.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir in soft rice and a little diced ripe tomato.',
          foodIds: ['rice', 'tomato'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'filled_triangle',
          text: 'Smear inside a warm corn tortilla, fold once and cut thin triangles.',
          foodIds: ['corn-tortilla'],
        },
      ],
    },
    chokingNote:
      'They dry to a stiff paste within minutes on the plate. Add water as needed, and crush any that escaped the masher.',
    generalNote:
      'They are traditionally fried in lard, so pork is counted here: with oil, log pinto beans instead. Canned ones are too salty for the first year unless marked no salt added.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'guacamole',
    name: 'Guacamole',
    aliases: ['guac', 'guacamol'],
    group: 'fat',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['avocado', 'lime', 'onion', 'tomato', 'cilantro'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    isPackaged: true,
    illustrationId: 'guacamole',
    color: '#9CC254',
    servingColor: '#A6C662',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Set aside a smooth spoonful with a drop of lime, before the salt and chili go in.',
        },
        {
          texture: 'finger',
          cut: 'dipped_spear',
          text: 'Coat the tip of a soft-roasted stick of sweet potato with it.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Keep small lumps, and add cilantro chopped as fine as you can.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Mix in skinned, minced tomato and a scrape of grated onion.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Give your toddler a mild bowlful of their own, and a spoon to dip with.',
        },
      ],
    },
    chokingNote:
      'Chunks of raw onion are hard, and the tortilla chips that come with it are a hazard until age 4.',
    generalNote:
      'Tubs from the store are salted and can be fiery, and some “guacamole-style” dips contain milk. Lime juice on skin can cause a burn in sunshine, so wash hands and face afterward.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'quesadilla',
    name: 'Quesadilla',
    aliases: ['quesadillas', 'cheese quesadilla'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Soft tortilla and melted cheese are both sticky. Together they call for the chewing that develops at about 9 months.',
    allergenIds: ['milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['flour-tortilla', 'cheddar'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'bakery',
    illustrationId: 'quesadilla',
    color: '#F1D49A',
    servingColor: '#F0D596',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Use only a scattering of cheese, let it cool until firm and scissor it into tiny squares.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Add a layer of mashed pinto beans, press it flat and cut it into eight.',
          foodIds: ['pinto-beans'],
        },
      ],
    },
    chokingNote:
      'A thick, hot layer of cheese forms a rope that is hard to bite through. Keep it sparse, and stop cooking before the tortilla turns brittle.',
    generalNote:
      'Tortilla and cheese are both salty, so a quarter is a baby’s portion. Use pasteurized cheese. One made on a corn tortilla has no wheat: log its two parts.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice-and-peas',
    name: 'Rice and peas',
    aliases: ['Jamaican rice and peas', 'coconut rice and beans'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice', 'kidney-beans', 'coconut-milk', 'thyme'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'rice_and_peas',
    color: '#D9B89A',
    servingColor: '#CFAE92',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend an unsalted scoop with extra coconut milk until the skins disappear.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mash it thoroughly and press into a moist, flat round.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush it all with a fork, adding warm water to keep it from clumping.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Flatten every kidney bean, then mix them back into the damp rice.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a lightly seasoned share of Sunday’s pot, kidney beans squashed, beside soft plantain.',
          foodIds: ['plantain'],
        },
      ],
    },
    chokingNote:
      'Search the portion for pimento berries, thyme stalks and the whole Scotch bonnet. The beans need squashing through the toddler years.',
    generalNote:
      'Dried kidney beans must be soaked and then boiled hard for 10 minutes to destroy a natural toxin. Coconut milk powder usually contains cow’s milk protein.',
    reviewerRole: 'dietitian',
  },
];
