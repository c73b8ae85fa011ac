import type { SparseFoodInput } from '../../src/content/schemas.js';

export const breakfastCereals: SparseFoodInput[] = [
  {
    id: 'oat-ring-cereal',
    name: 'Oat ring cereal',
    aliases: ['Cheerios', 'toasted oat rings', 'cereal hoops', 'multigrain hoops'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'The rings are small and dry, so they wait for a pincer grasp and some munching practice, which come at about 9 months.',
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['oats'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 8, unit: 'g' },
    illustrationId: 'oat_rings',
    color: '#E2B269',
    servingColor: '#DFB673',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Scatter four or five plain rings on the tray, dampened with water for the first few tries.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Let a spoonful go soggy in applesauce, then press it down with a fork.',
          foodIds: ['applesauce'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'whole',
          text: 'Soften a small bowlful in whole milk and let your toddler chase the rings with a spoon.',
          foodIds: ['whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Pour a few dry rings into a dish at the table, topping it up as they go.',
        },
      ],
    },
    chokingNote:
      'Some brands stay hard much longer than others, so see how fast one softens in your mouth. Keep snack cups out of the car seat.',
    generalNote:
      'Honey flavors wait until 12 months, and may contain almond. Choose the plain box with the least sugar. Rings are all oat in some countries and part wheat in others, so they carry a wheat warning here.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'corn-flakes',
    name: 'Corn flakes',
    aliases: ['cornflakes', 'hojuelas de maíz', 'pétales de maïs'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'The flakes are scratchy until soaked, and they are made with salt and usually some sugar. From 12 months, look for an unsweetened box.',
    allergenIds: [],
    sourceFoodIds: ['corn', 'barley'],
    diet: 'vegan',
    isIronRich: true,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'corn_flakes',
    color: '#F2B13F',
    servingColor: '#EEBE5C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush a handful and leave it in whole milk until limp all the way through.',
          foodIds: ['whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'dusted_pieces',
          text: 'Grind to a fine dust and shake over slippery pieces of mango.',
          foodIds: ['mango'],
        },
      ],
    },
    chokingNote:
      'Dry flakes have stiff edges that catch in the throat. Thin liquid with floating bits is also tricky, so keep the bowl thick.',
    generalNote:
      'Most are flavored with barley malt, which has gluten. Frosted kinds are candy-sweet, and the honey nut ones contain peanut. Not every brand adds iron.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'wheat-biscuits',
    name: 'Wheat cereal biscuits',
    aliases: ['Weetabix', 'Weet-Bix', 'wheat biscuits', 'wheat bisks'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour', 'barley'],
    diet: 'vegan',
    isIronRich: true,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'wheat_biscuits',
    color: '#C99552',
    servingColor: '#CDA56C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dissolve a corner of one in warm breast milk or formula and stir until no flakes are left.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Crush one with half a banana, shape it into two fingers and bake briefly, so that they stay soft.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soak half of one in warm water and work in some ripe peach.',
          foodIds: ['peach'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Collapse a whole one in whole milk, then add flattened blueberries.',
          foodIds: ['whole-milk', 'blueberry'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Mix with applesauce, bake until just set and cut into soft little cubes.',
          foodIds: ['applesauce'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Let your toddler crumble it into the bowl, then wet it well and top with grated ripe pear.',
          foodIds: ['pear'],
        },
      ],
    },
    chokingNote:
      'A dry biscuit soaks up saliva and turns to cement, so always soften it first. Bite-size and shredded versions keep a tough center.',
    generalNote:
      'Most have a little sugar and salt as well as barley malt: compare boxes and take the plainest. They are high in fiber, so one a day is plenty for a small stomach.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'granola',
    name: 'Granola',
    aliases: ['granola clusters', 'crunchy muesli', 'granola bar'],
    group: 'grain',
    minAgeMonths: 24,
    minAgeReason:
      'Granola is baked hard with sugar or honey and usually holds nuts and dried fruit. Even ground up, it is a sweet food for after age 2.',
    allergenIds: ['wheat', 'treenut'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['oats', 'honey', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'granola',
    color: '#CB8F48',
    servingColor: '#C99B5E',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'From age 2, pick out the dried fruit, grind the rest as fine as sand and dust it over fruit purée.',
        },
      ],
    },
    chokingNote:
      'Clusters, bars, seeds and chewy fruit are hazards until at least 4, and whole nuts until 5. Soaking doesn’t soften a nut, so only grinding will do.',
    generalNote:
      'The nuts differ from bag to bag, and peanut, sesame, soy or milk may be in there too. Oatmeal with one ground nut gives a younger child much the same flavor.',
    reviewerRole: 'dietitian',
  },
];
