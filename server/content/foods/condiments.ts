import type { SparseFoodInput } from '../../src/content/schemas.js';

export const condiments: SparseFoodInput[] = [
  {
    id: 'baking-powder',
    name: 'Baking powder',
    aliases: [
      'raising agent',
      'levure chimique',
      'poudre à lever',
      'poudre à pâte',
      'polvo de hornear',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'powder_tin',
    color: '#E8584F',
    servingColor: '#EFD9A6',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'A small pinch makes baked banana and oat strips lighter and easier to gum.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Use about ¼ teaspoon in a batch of mashed chickpea patties to keep them airy.',
          foodIds: ['chickpeas'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Mix it well into little sweet potato cakes, and serve one, broken up.',
          foodIds: ['sweet-potato'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'A teaspoon lifts a whole tray of baked oatmeal. Cut a square into fingers.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Use it only in food that gets cooked. The dry powder foams in the mouth, so keep the can away from little helpers.',
    generalNote:
      'It is high in sodium, so use only what the recipe needs. French levure chimique often contains wheat flour or starch. Baking soda is much stronger and is not a straight swap.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mustard',
    name: 'Mustard',
    aliases: ['Dijon mustard', 'yellow mustard', 'mustard powder', 'moutarde', 'mostaza'],
    group: 'other',
    minAgeMonths: 9,
    minAgeReason:
      'Prepared mustard is salty and sharp enough to sting. From about 9 months, a little cooked into a shared dish is plenty.',
    allergenIds: [],
    sourceFoodIds: ['mustard-greens'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'mustard',
    color: '#F2BE24',
    servingColor: '#DDB53A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Cook a knife tip of smooth mustard with soft leeks, which tames its heat.',
          foodIds: ['leek'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Whisk a dab into vinaigrette for soft leeks or green beans.',
          foodIds: ['leek', 'green-beans'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Brush a trace over fish or chicken before baking, then flake or shred.',
          foodIds: ['cod', 'chicken'],
        },
      ],
    },
    chokingNote:
      'From about 9 months, choose smooth over whole-grain. A lick of strong mustard can make a child gasp with food in their mouth, so always mix it in.',
    generalNote:
      'Mustard is a labeled allergen in Europe and Canada, so start small. Honey mustard must wait until 12 months, and some jars contain wheat or egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pesto',
    name: 'Pesto',
    aliases: ['basil pesto', 'green pesto', 'pesto alla genovese', 'pesto au basilic'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['treenut', 'milk'],
    sourceFoodIds: ['basil', 'parmesan', 'garlic'],
    diet: 'omnivore',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 0.5, unit: 'tsp' },
    illustrationId: 'pesto',
    color: '#6DA33C',
    servingColor: '#6FA043',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Once its nuts and milk have each been tried, blend ¼ teaspoon into potato purée.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'coated_wedge',
          text: 'When each of its allergens is familiar, wipe a trace of smooth pesto over a soft potato wedge.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Stir a little smooth, low-salt pesto through mashed beans.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'coated_pasta',
          text: 'Thin with oil and lightly coat large pasta spirals.',
          foodIds: ['pasta'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Swirl half a teaspoon into a thick vegetable soup.',
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Toss with small flakes of fish or soft zucchini cubes.',
          foodIds: ['cod', 'zucchini'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Stretch a spoonful from the jar with puréed peas for less salt per bowl.',
          foodIds: ['peas'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Skim over toast and top with finely chopped tomato.',
          foodIds: ['bread', 'tomato'],
        },
      ],
    },
    chokingNote:
      'Rustic pesto can hold whole pine nuts or chunks of cashew. Blend until it feels smooth between your fingers.',
    generalNote:
      'Jars often swap pine nuts for cashews, and some contain peanut or egg, so read the label each time. The cheese is usually made with animal rennet and may be raw milk: look for pasteurized, or make your own.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'soy-sauce',
    name: 'Soy sauce',
    aliases: [
      'soya sauce',
      'shoyu',
      'sauce soja',
      'jiangyou',
      'toyo',
      'salsa de soya',
      'sillao',
      'nuoc tuong',
    ],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'A single teaspoon holds close to a baby’s whole daily salt limit, and reduced-sodium kinds are still very salty. Wait until after the first birthday.',
    allergenIds: ['soy', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['edamame', 'wheat-flour'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'soy_sauce',
    color: '#55301F',
    servingColor: '#5E3A26',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Best added after your toddler’s share is out. Otherwise, keep to a few drops of a reduced-sodium kind.',
        },
      ],
    },
    chokingNote:
      'It is a thin liquid with little choking risk, but the caps of takeout bottles and torn packet corners are hazards.',
    generalNote:
      'It is brewed from both soy and wheat, and is not a good way to introduce either. France discourages soy foods before age 3. Keep the bottle out of reach, as drinking it can cause salt poisoning.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'salt',
    name: 'Salt',
    aliases: ['table salt', 'sea salt', 'sel', 'namak', 'sal de mesa'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Young kidneys need salt kept under 1 g a day, and babies get all they need from milk and plain food. Add none before the first birthday.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'salt',
    color: '#C9CFE0',
    servingColor: '#F4F1EA',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'left_out',
          text: 'Toddlers need none added. Take out their portion first, then salt the rest.',
        },
      ],
    },
    chokingNote:
      'Salt is not a choking risk, but a mouthful can poison a small child, so keep the shaker and salt dough out of reach.',
    generalNote:
      'From 1 to 3 years the limit is 2 g a day (800 mg of sodium), counting bread and cheese. Stock cubes, gravy and takeout use it up fast. Herbs, lemon and mild spices bring flavor instead.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'mayonnaise',
    name: 'Mayonnaise (store-bought)',
    aliases: ['mayo', 'jarred mayonnaise', 'mayonnaise en pot', 'mayonesa'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'Jarred mayonnaise has added salt and often sugar, so we suggest saving it for after 12 months. Mashed avocado does the same job until then.',
    allergenIds: ['egg'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    shoppingName: 'Mayonnaise',
    illustrationId: 'spread_jar',
    color: '#FBF1C9',
    servingColor: '#F9F0CC',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Use a teaspoon from a jar to moisten crushed potato or chopped hard-boiled egg.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a thin film on toast so that finely chopped fillings stay put.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Smooth and low risk, but deli salads made with it often hide raw celery, grapes or nuts.',
    generalNote:
      'Choose one made with pasteurized egg. Homemade and restaurant mayonnaise or aioli often uses raw egg and is not for babies or toddlers. Jars may also contain mustard or soy.',
    reviewerRole: 'dietitian',
  },
];
