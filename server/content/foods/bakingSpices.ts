import type { FoodInput } from '../../src/content/schemas.js';

export const bakingSpices: FoodInput[] = [
  {
    id: 'cinnamon',
    name: 'Cinnamon',
    aliases: ['ground cinnamon', 'Ceylon cinnamon', 'cannelle'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'cinnamon',
    color: '#B5642F',
    servingColor: '#B9743F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Mix a tiny pinch thoroughly into apple or pear purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook into oatmeal, where it suggests sweetness without sugar.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Blend with oil and rub over sweet potato wedges before baking.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Try it in savory food, such as a lamb and carrot stew.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Whisk into the egg for well-cooked French toast fingers.',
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
    aliases: ['fresh ginger', 'ground ginger', 'root ginger', 'gingembre'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'ginger',
    color: '#E8A462',
    servingColor: '#E0BC72',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook one thin slice with pear or carrot and lift it out before blending.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'grated',
          text: 'Grate a speck to a paste and simmer it in rice porridge.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Soften a little with garlic as the start of a mild stir-fry.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Add a pinch of ground ginger to pumpkin pancakes, torn small.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'grated',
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
    aliases: ['ground nutmeg', 'muscade', 'noix de muscade'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'nutmeg',
    color: '#A06C45',
    servingColor: '#A06E48',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'One light stroke of the grater seasons a whole batch of spinach purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Add the barest dusting to mashed potato or pumpkin and mix well.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Grate a trace into white sauce for cauliflower.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'A small pinch is enough for the family’s gratin or rice pudding.',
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
    aliases: ['vanilla bean', 'vanilla pod', 'vanilla extract', 'vanille'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'vanilla',
    color: '#7D5440',
    servingColor: '#EAD9B0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach pears with a piece of split pod, and remove it before blending.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Scrape a few seeds into plain yogurt or porridge.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Add a drop of alcohol-free vanilla to baked oat fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Simmer the seeds in semolina for a pudding that needs no sugar.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use a little extract in fully baked muffins, served in pieces.',
        },
      ],
    },
    chokingNote: 'The seeds are as fine as dust, but the pod is leathery. Always take it out.',
    generalNote:
      'Extract is about one-third alcohol, so keep it for baking and store it out of reach. Vanilla paste and vanilla sugar are sweetened.',
    reviewerRole: 'dietitian',
  },
];
