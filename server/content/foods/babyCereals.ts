import type { SparseFoodInput } from '../../src/content/schemas.js';

export const babyCereals: SparseFoodInput[] = [
  {
    id: 'infant-oat-cereal',
    name: 'Infant oat cereal',
    aliases: [
      'baby oatmeal',
      'fortified oat cereal',
      'céréales infantiles à l’avoine',
      'plain baby porridge',
    ],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['oats'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'cereal_box',
    color: '#5DB8E8',
    servingColor: '#EADBB8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Mix 1 tablespoon with about 4 of breast milk, formula or water, until runny.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'From 6 months, stiffen mashed sweet potato with a spoonful and bake it as soft fingers.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Use less liquid for a thicker bowl, and add crushed fruit for vitamin C.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Roll slippery fruit spears in the dry flakes for grip and extra iron.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stir a spoonful into thin soups or stews so they stay on the spoon.',
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Swap it for half the flour in soft pancakes, torn into bits.',
          foodIds: ['wheat-flour', 'pancake'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Keep adding it to regular oatmeal if your toddler eats little meat.',
          foodIds: ['beef'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use up the box as a binder in tender, flat meatballs.',
          foodIds: ['beef'],
        },
      ],
    },
    chokingNote: 'Serve it from a spoon. Cereal in a bottle is a choking risk.',
    generalNote:
      'Choose an iron-fortified, unsweetened one. Some brands include wheat, milk or soy, so read the label before the first bowl.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'infant-wheat-cereal',
    name: 'Infant wheat cereal',
    aliases: [
      'baby wheat cereal',
      'multigrain baby cereal',
      'céréales infantiles au blé',
      'farine infantile',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'cereal_box',
    color: '#F7B23B',
    servingColor: '#E5CC9C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'For a first taste of wheat, stir about ¼ teaspoon into a purée your baby knows.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'After first tastes of wheat, roll a very ripe pear wedge in the flakes so it is easier to grip.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Build up to a small bowl, made thick and mixed with mashed pear.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Bake with banana into soft fingers that dissolve as they are gummed.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Top with minced berries or stewed fruit for something to chew.',
          foodIds: ['strawberry'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Serve warm as a quick breakfast that keeps both wheat and iron on the menu.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Stir into fritter batter to soak up the juice from grated vegetables.',
          foodIds: ['egg'],
        },
      ],
    },
    chokingNote:
      'It keeps thickening as it stands, so stir out dry lumps and thin it again. Never add it to a bottle.',
    generalNote:
      'Many contain milk or soy as well. Look for added iron, and pass over honey or cookie flavors.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'baby-puffs',
    name: 'Baby puffs',
    aliases: ['puffs', 'cereal puffs', 'melty puffs', 'soufflés pour bébé'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Puffs are small and dry. They suit babies who can pick up little pieces and mash with their jaws, usually at around 9 months.',
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['rice', 'wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'star_puffs',
    color: '#F7CF8A',
    servingColor: '#EFD29A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Put out two or three at a time, after checking that one melts in your own mouth.',
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Crush a few over fruit purée and let them soften.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Offer a small handful at the table, next to something more filling.',
        },
      ],
    },
    chokingNote:
      'Puffs wait until about 9 months. Stale ones turn chewy and stop dissolving, so seal the tub and test one. Don’t hand them out in the car or stroller.',
    generalNote:
      'Many brands contain wheat, so they are counted as wheat here, and some add milk or soy. If your label differs, add that brand as your own food with its allergens.',
    reviewerRole: 'dietitian',
  },
];
