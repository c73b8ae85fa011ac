import type { FoodInput } from '../../src/content/schemas.js';

export const babyFoods: FoodInput[] = [
  {
    id: 'applesauce',
    name: 'Applesauce',
    aliases: ['apple sauce', 'apple purée', 'stewed apple', 'compote de pommes'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'applesauce',
    color: '#F2D27C',
    servingColor: '#EBD48E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Spoon a little smooth, unsweetened applesauce into a dish and start with tastes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Thicken with oats or crushed fruit to move on from perfectly smooth.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Moisten toast strips with a thin layer, which makes them easier to gum.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Try a chunky style, pressing the pieces to check that they are soft.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Serve in a small bowl for dessert, or as a dip for pork or pancakes.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake it into muffins in place of sugar and serve them in pieces.',
        },
      ],
    },
    chokingNote:
      'Smooth applesauce is low risk. Chunky and homemade kinds can hide firm bits, peel or slivers of core.',
    generalNote:
      'The label needs only apples, and perhaps vitamin C. Once opened, refrigerate and use within 2–3 days.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fruit-pouch',
    name: 'Fruit pouch',
    aliases: [
      'squeeze pouch',
      'fruit purée pouch',
      'baby food pouch',
      'gourde de compote',
      'compote à boire',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pouch',
    color: '#FF8A65',
    servingColor: '#F3B45E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Squeeze onto a spoon or into a bowl, so your baby can see and smell it.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stir into lumpy porridge or mashed banana to add some texture.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Use as a sauce over soft grains, with finger food on the side.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a little on pancake pieces for an easy meal away from home.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Handy on busy days. Pack a spoon, as sipping from the spout is hard on teeth.',
        },
      ],
    },
    chokingNote:
      'The twist-off cap is a choking hazard, so put it out of reach. Serve seated and watched, not in a car seat or stroller.',
    generalNote:
      'Read the back: blends can include milk, wheat or other allergens that the front doesn’t mention. Pick ones with no added sugar, and discard a swollen or leaking pouch.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'vegetable-puree-jar',
    name: 'Vegetable purée jar',
    aliases: [
      'purée',
      'baby food jar',
      'jarred baby food',
      'petit pot de légumes',
      'purée de légumes',
    ],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'baby_food_jar',
    color: '#F8973C',
    servingColor: '#EFA04A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Start with a single vegetable. Move a few spoonfuls to a dish and serve from that.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Add fork-crushed potato or lentils, plus a little oil if the jar has none.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread on a toast finger so your baby can self-feed it.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix with tiny pasta or quinoa to keep textures moving along.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Turn spare jars into an instant sauce or soup base.',
        },
      ],
    },
    chokingNote:
      'Purée is low risk from a spoon, with your baby upright. Never put it in a bottle, and check the jar’s rim for chips.',
    generalNote:
      'Listen for the lid to pop. Mixed recipes can contain milk, wheat or meat, so read the label. An opened vegetable jar keeps 2–3 days in the fridge if the feeding spoon never went in. After warming, stir and test for hot spots.',
    reviewerRole: 'dietitian',
  },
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
    diet: 'vegan',
    isIronRich: true,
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
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Use less liquid for a thicker bowl, and add crushed fruit for vitamin C.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Roll slippery fruit spears in the dry flakes for grip and extra iron.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir a spoonful into thin soups or stews so they stay on the spoon.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Swap it for half the flour in soft pancakes, torn into bits.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Keep adding it to regular oatmeal if your toddler eats little meat.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use up the box as a binder in tender, flat meatballs.',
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
    diet: 'vegan',
    isIronRich: true,
    illustrationId: 'cereal_box',
    color: '#F7B23B',
    servingColor: '#E5CC9C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'For a first taste of wheat, stir about ¼ teaspoon into a purée your baby knows.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Build up to a small bowl, made thick and mixed with mashed pear.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake with banana into soft fingers that dissolve as they are gummed.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Top with minced berries or stewed fruit for something to chew.',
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
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'star_puffs',
    color: '#F7CF8A',
    servingColor: '#EFD29A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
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
          cut: 'diced',
          text: 'Offer a small handful at the table, next to something more filling.',
        },
      ],
    },
    chokingNote:
      'Stale puffs turn chewy and stop dissolving, so seal the tub and test one. Don’t hand them out in the car or stroller.',
    generalNote:
      'Many brands contain wheat, so they are counted as wheat here, and some add milk or soy. If your label differs, add that brand as your own food with its allergens.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'peanut-puffs',
    name: 'Peanut puffs',
    aliases: ['Bamba', 'peanut butter puffs', 'soufflés à la cacahuète'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['peanut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut_puffs',
    color: '#F0B458',
    servingColor: '#E2AE62',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dissolve in warm water to a smooth paste. Offer a spoon tip, then wait 10 minutes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soften in water and mash into banana, building up from one puff to a handful.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Once peanut is going well, crush a few to a powder and roll a ripe banana spear in it.',
        },
      ],
      3: [
        { texture: 'mixed', cut: 'sprinkle', text: 'Crumble to a powder and stir into oatmeal.' },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Break into short pieces, pinch them flat and offer one at a time, with sips of water.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Serve a small bowl at the table as an easy way to keep up peanut.',
        },
      ],
    },
    chokingNote:
      'Use only the kind that dissolves quickly, with no nut pieces. Several at once can pack into a sticky lump.',
    generalNote:
      'With severe eczema or an egg allergy, see the doctor before your baby has any peanut. Watch for 2 hours after a first taste. Party-snack versions are much saltier and can contain milk.',
    reviewerRole: 'dietitian',
  },
];
