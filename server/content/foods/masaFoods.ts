import type { SparseFoodInput } from '../../src/content/schemas.js';

export const masaFoods: SparseFoodInput[] = [
  {
    id: 'masa-harina',
    name: 'Masa harina',
    aliases: ['masa', 'corn masa flour', 'nixtamalized corn flour', 'harina de maíz nixtamalizado'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'masa_harina',
    color: '#F6E3A8',
    servingColor: '#F0DCA4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk a tablespoon into half a cup of water and let it bubble for 5 minutes, to eat from a spoon.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mix with mashed pumpkin and a little oil, then steam finger-length logs until set but tender.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook it thicker, with cinnamon and crushed banana.',
          foodIds: ['cinnamon', 'banana'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Griddle a plump gordita and dice its soft inside.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'coated_triangle',
          text: 'Make a soft sope, top it with mashed black beans and cut it into sixths.',
          foodIds: ['black-beans'],
        },
      ],
    },
    chokingNote:
      'Undercooked masa is pasty and sticks to the palate, while fried masa is hard. Aim for something that crumbles moistly.',
    generalNote:
      'Treating corn with lime adds calcium and frees up its niacin. Buy the plain kind, because prepared tamal masa already has lard and salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'arepa',
    name: 'Arepa',
    aliases: ['arepas', 'arepita', 'arepa de maíz'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'arepa',
    color: '#F3D68A',
    servingColor: '#F3E0A8',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cook an unsalted one through, peel away the crust and offer a thick, moistened strip of the inside.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scoop out the warm middle and thin it with breast milk or formula.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Work the soft center into ripe avocado with a fork.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Knead grated zucchini into the dough, then cube it once cooked.',
          foodIds: ['zucchini'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'filled_triangle',
          text: 'Split it, fill thinly with crushed black beans and cut small triangles.',
          foodIds: ['black-beans'],
        },
      ],
    },
    chokingNote:
      'The griddled shell can be tough, and the dough inside is heavy in large bites. Deep-fried arepitas are too hard for young children.',
    generalNote:
      'The plain dough is just precooked corn flour and water. Many cooks add cheese, butter or milk, and some flours warn of traces of wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tamal',
    name: 'Tamal',
    aliases: ['tamale', 'tamales', 'pork tamal'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'The masa is beaten with salt, stock and lard, and the filling is often hot with chili. For a younger baby, steam a little plain masa in its own husk.',
    allergenIds: [],
    sourceFoodIds: ['masa-harina', 'pork'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'tamale',
    color: '#EBC77A',
    servingColor: '#EBCF92',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Unwrap it, cut the soft masa into small cubes and mince any filling that is mild enough to share.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Revive a dry one by mashing it with warm water and a little tomato.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'Remove every strip of husk, leaf and string. Look inside for olives, raisins, bones and long strands of meat.',
    generalNote:
      'Cheese tamales contain milk, and mole fillings commonly have peanut, sesame, almond and wheat. The pink, sweet ones are made with sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pupusa',
    name: 'Pupusa',
    aliases: ['pupusas', 'pupusa de frijol con queso', 'bean and cheese pupusa'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Dense masa with melted cheese inside needs some chewing skill. A homemade one works from about 9 months, and saltier bought ones after 12.',
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['masa-harina', 'mozzarella', 'kidney-beans'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'pupusa',
    color: '#EFD49A',
    servingColor: '#E9D09C',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Make it unsalted and mostly filled with frijoles, cool it until nothing stretches and cut it small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Slice into narrow strips and serve with a spoonful of mild cooked tomato.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'Cheese that leaks onto the griddle sets hard, and the cheese within pulls into strings. Curtido is raw and crunchy, so leave it off.',
    generalNote:
      'Revueltas have pork as well. Make sure that the quesillo or other fresh cheese is pasteurized.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'atole',
    name: 'Atole',
    aliases: ['atol', 'atole de maíz', 'atol de elote'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Atole is a filling drink sweetened with piloncillo or sugar, so it waits until age 2. Babies can have masa cooked as an unsweetened porridge.',
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['masa-harina', 'whole-milk', 'cinnamon', 'added-sugar'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'pantry',
    illustrationId: 'atole',
    color: '#F1DFBC',
    servingColor: '#EFDFC0',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'After age 2, pour a small, barely sweet serving into an open cup once it is lukewarm.',
        },
      ],
    },
    chokingNote:
      'Thick drinks stay scalding under the surface, so stir well and take out the cinnamon stick. Never give it in a bottle.',
    generalNote:
      'Some families make it with water and others with milk. Champurrado adds chocolate, and there are peanut and pecan versions too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'hominy',
    name: 'Hominy',
    aliases: ['pozole corn', 'posole corn', 'maíz pozolero', 'mote', 'nixtamal'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['corn'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'hominy',
    color: '#F8EBC0',
    servingColor: '#F4E8C2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rinse canned kernels, boil them until they burst and blend with fresh water.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind the cooked kernels with sweet potato and warm through as a soft, flat round.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Put it through a food mill and soften the result with avocado.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pinch off the hard tip of each kernel and press it flat.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Lift some out of the pozole, rinse off the salty liquid and chop it up.',
        },
      ],
    },
    chokingNote:
      'The kernels are big, round and chewy, much like a chickpea but tougher. Flatten or chop them until age 4.',
    generalNote:
      'Cans are salty, and dried hominy needs hours of simmering. Pozole also has pork or chicken, and its radish and tostada toppings are too hard for toddlers.',
    reviewerRole: 'dietitian',
  },
];
