import type { SparseFoodInput } from '../../src/content/schemas.js';

export const familyDinners: SparseFoodInput[] = [
  {
    id: 'macaroni-and-cheese',
    name: 'Macaroni and cheese',
    aliases: ['mac and cheese', 'macaroni cheese', 'mac n cheese'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk', 'wheat'],
    sourceFoodIds: ['pasta', 'cheddar', 'whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'macaroni_and_cheese',
    color: '#F7BF45',
    servingColor: '#F5CB62',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a spoonful of a homemade, unsalted batch with warm water until silky.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Make it with large tubes, boiled very soft and barely coated, for your baby to grab.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the elbows with a fork, along with some steamed cauliflower.',
          foodIds: ['cauliflower'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'elbows',
          text: 'Separate the elbows on the tray so that they can be picked up singly.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'elbows',
          text: 'Loosen the sauce with puréed butternut squash and hand over a small fork.',
          foodIds: ['butternut-squash'],
        },
      ],
    },
    chokingNote:
      'It sets into clumps as it cools, and a baked top is tough. Serve from underneath, thinned until the pieces fall apart.',
    generalNote:
      'Boxed and ready-made kinds are very salty, so keep them for after 12 months and use half the packet. Some contain egg or mustard.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'meatballs',
    name: 'Meatballs',
    aliases: ['beef meatballs', 'albóndigas', 'polpette', 'boulettes de viande'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['ground-beef', 'breadcrumbs', 'egg', 'whole-milk'],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    isPackaged: true,
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'meatballs',
    color: '#96583A',
    servingColor: '#9A6244',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press unsalted mixture into a flat patty as wide as your baby’s hand, and cook to 160 °F (71 °C).',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a cooked, unsalted one with some of its simmering liquid.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Break one down with a fork and wet it with cooked tomato.',
          foodIds: ['tomato'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Crumble a tender one into small, moist morsels.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Cut each into quarters, or smaller if it is firm, before it reaches the plate.',
        },
      ],
    },
    chokingNote:
      'A small, whole meatball is round and compressible, exactly the shape that blocks an airway. Flatten or cut them until age 4.',
    generalNote:
      'Frozen ones are bouncy and salty, often with soy and pork, so make your own in the first year. Poultry versions need 165 °F (74 °C).',
    reviewerRole: 'dietitian',
  },
  {
    id: 'baked-beans',
    name: 'Baked beans',
    aliases: ['beans in tomato sauce', 'tinned baked beans'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'The sauce is made with a good deal of salt and sugar. From 12 months, pick a reduced-salt can with no added sugar or sweeteners.',
    allergenIds: [],
    sourceFoodIds: ['white-beans', 'canned-tomato'],
    diet: 'vegan',
    isIronRich: true,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'baked_beans',
    color: '#E07B3C',
    servingColor: '#DE8447',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Drain off most of the sauce, warm them and crush with a fork over baked potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Rinse a spoonful and press each one flat for picking up.',
        },
      ],
    },
    chokingNote:
      'They are soft but slick, and can slip down whole. Squash them, and take out any sausage or bacon pieces.',
    generalNote:
      'American cans often include pork and mustard, and a few use Worcestershire sauce, which has fish. White beans simmered in crushed tomato work from 6 months.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lasagna',
    name: 'Lasagna',
    aliases: ['lasagne', 'lasaña', 'lasagne al forno'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Slippery sheets, meat and melted cheese in one bite are a lot to sort out. By about 9 months most babies can handle it chopped.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['egg-noodles', 'ground-beef', 'canned-tomato', 'whole-milk', 'mozzarella'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'lasagna',
    color: '#F2C866',
    servingColor: '#E39A58',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Bake a small, unsalted portion in its own dish, then chop the soft center finely.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cut down through the layers in both directions to make small squares, and pull them apart to cool.',
        },
      ],
    },
    chokingNote:
      'The browned corners and cheese lid are leathery, and a wide sheet can drape over the throat. The middle also stays scalding for a long time.',
    generalNote:
      'Store-bought trays are too salty before 12 months. Egg may be in the sheets or the ricotta, and the meat is often part pork.',
    reviewerRole: 'dietitian',
  },
];
