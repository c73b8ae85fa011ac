import type { SparseFoodInput } from '../../src/content/schemas.js';

export const bakingSpices: SparseFoodInput[] = [
  {
    id: 'cinnamon',
    name: 'Cinnamon',
    aliases: ['ground cinnamon', 'Ceylon cinnamon', 'cannelle', 'dalchini', 'canela', 'qirfa'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    shoppingName: 'Ground cinnamon',
    illustrationId: 'cinnamon',
    color: '#B5642F',
    servingColor: '#B9743F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Mix a tiny pinch thoroughly into apple or pear purée.',
          foodIds: ['apple', 'pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook into oatmeal, where it suggests sweetness without sugar.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Blend with oil and rub over sweet potato wedges before baking.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Try it in savory food, such as a lamb and carrot stew.',
          foodIds: ['lamb', 'carrot'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Toss pear wedges in a pinch of it and bake them until soft and fragrant.',
          foodIds: ['pear'],
        },
      ],
    },
    chokingNote:
      'Dry powder can be breathed in and cause a coughing fit, so stir it in. Remove sticks and splinters of bark.',
    generalNote:
      'It can leave flat redness where it touches the skin. If you use it daily, Ceylon cinnamon is a better choice than cassia.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ginger',
    name: 'Ginger',
    aliases: [
      'fresh ginger',
      'ground ginger',
      'root ginger',
      'gingembre',
      'adrak',
      'jengibre',
      'sheng jiang',
      'luya',
      'tangawizi',
      'zanjabil',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'produce',
    illustrationId: 'ginger',
    color: '#E8A462',
    servingColor: '#E0BC72',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Cook one thin slice with pear or carrot and lift it out before blending.',
          foodIds: ['pear', 'carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'blended_in',
          text: 'Grate a speck to a paste and simmer it in rice porridge.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Soften a little with garlic as the start of a mild stir-fry.',
          foodIds: ['garlic'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Add a pinch of ground ginger to pumpkin pancakes, torn small.',
          foodIds: ['pumpkin', 'pancake'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'blended_in',
          text: 'Build up slowly in broths and curries, as it can taste hot.',
        },
      ],
    },
    chokingNote:
      'Slices stay woody and look like potato in a stew, so remove them. Candied ginger is too chewy.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'nutmeg',
    name: 'Nutmeg',
    aliases: ['ground nutmeg', 'muscade', 'noix de muscade', 'jaiphal', 'nuez moscada'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'nutmeg',
    color: '#A06C45',
    servingColor: '#A06E48',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'One light stroke of the grater seasons a whole batch of spinach purée.',
          foodIds: ['spinach'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Add the barest dusting to mashed potato or pumpkin and mix well.',
          foodIds: ['potato', 'pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grate a trace over crushed cauliflower and stir it in while it is hot.',
          foodIds: ['cauliflower'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'A small pinch is enough for the family’s whole pot of pumpkin soup.',
          foodIds: ['pumpkin'],
        },
      ],
    },
    chokingNote:
      'A whole nutmeg is a hard ball that could block the airway. Put it away as soon as you have grated it.',
    generalNote:
      'Nutmeg is a seed, not a tree nut. A pinch in cooking is fine, but spoonfuls are poisonous, so store the jar out of reach.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'vanilla',
    name: 'Vanilla',
    aliases: ['vanilla bean', 'vanilla pod', 'vanilla extract', 'vanille', 'vainilla'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'vanilla',
    color: '#7D5440',
    servingColor: '#EAD9B0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'left_out',
          text: 'Poach pears with a piece of split pod, and remove it before blending.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Scrape a few seeds into plain yogurt or porridge.',
          foodIds: ['yogurt', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Add a drop of alcohol-free vanilla to baked oat fingers.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Simmer the seeds with millet for a pudding that needs no sugar.',
          foodIds: ['millet'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use a little extract in soft banana and oat rounds, baked right through.',
          foodIds: ['banana', 'oats'],
        },
      ],
    },
    chokingNote: 'The seeds are as fine as dust, but the pod is leathery. Always take it out.',
    generalNote:
      'Extract is about one-third alcohol, so keep it for baking and store it out of reach. Vanilla paste and vanilla sugar are sweetened.',
    reviewerRole: 'dietitian',
  },
];
