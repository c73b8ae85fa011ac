import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tropicalRoots: SparseFoodInput[] = [
  {
    id: 'yam',
    name: 'Yam (true yam)',
    aliases: [
      'yams',
      'true yam',
      'African yam',
      'white yam',
      'yellow yam',
      'puna yam',
      'ñame',
      'igname',
      'isu',
      'doya',
      'Chinese yam',
      'shan yao',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    shoppingName: 'True yam (not sweet potato)',
    illustrationId: 'yam',
    color: '#8F6544',
    servingColor: '#F5EDD6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, boil for about 25 minutes, and blend with plenty of fresh water until it slides off the spoon.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Boil thick fingers until they crush easily, and dip them in warm water so that they are not floury.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Break up boiled yam in a soft tomato sauce with a drop of red palm oil for a mild asaro.',
          foodIds: ['tomato', 'red-palm-oil'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Gloss well-boiled sticks with oil and offer them warm, before they dry out.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush boiled chunks into soup, leaving a few tender lumps.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Boil fingertip-size cubes until the corners blur, then moisten them with a little sauce.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut the family’s boiled slices into sticks to dunk in a mild stew.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Serve small, soft-boiled cubes under egg scrambled firm with tomato.',
          foodIds: ['egg', 'tomato'],
        },
      ],
    },
    chokingNote:
      'Boiled yam is dry and can pack in the mouth, so keep it moist. Pounded yam is stretchy and sticky: thin it with soup to a loose mash, and never give a ball to swallow.',
    generalNote:
      'This is the starchy, bark-skinned tuber. What US stores label “yams” is usually sweet potato. Always peel and cook it, and oil your hands first, as the raw sap itches.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cassava',
    name: 'Cassava',
    aliases: ['yuca', 'manioc', 'mandioca', 'aipim', 'kappa', 'mogo', 'singkong', 'kamoteng kahoy'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    shoppingName: 'Sweet cassava (yuca)',
    illustrationId: 'cassava',
    color: '#96603C',
    servingColor: '#F6EFD8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, boil uncovered for 30 minutes, and drain. Pull out the core and blend thin with fresh water.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Boil peeled lengths until they split open, drain, and offer a moist, cored finger that crushes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork fully boiled, drained cassava with olive oil and enough fresh water to stop it being gluey.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pat boiled, drained and mashed cassava and as much cooked pumpkin into a soft round.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Boil and drain it separately, then crush it into runny mashed black beans.',
          foodIds: ['black-beans'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'After boiling and draining, cut the softest parts into tiny cubes and coat them with oil.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Dress boiled, cored sticks with gently cooked garlic and lime for yuca con mojo.',
          foodIds: ['garlic', 'lime'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Mash boiled, drained pieces loosely with turmeric and coconut milk, Kerala style.',
          foodIds: ['turmeric', 'coconut-milk'],
        },
      ],
    },
    chokingNote:
      'A woody cord runs down the middle and must come out. The flesh turns dense and gummy as it cools, so serve it warm and loosened. Fries and chips are too hard.',
    generalNote:
      'Raw or undercooked cassava releases cyanide. Buy only the sweet kind, fresh or frozen. Peel it thickly, cut it up, boil it uncovered in plenty of water until fully soft, and pour that water away. Throw out any that tastes bitter. It has little protein, so rotate it with other starches.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'malanga',
    name: 'Malanga',
    aliases: ['yautía', 'tannia', 'new cocoyam', 'macabo', 'ocumo', 'tiquisque'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'malanga',
    color: '#85593B',
    servingColor: '#EFE4D8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil peeled chunks for 25 minutes, drain, and whirl with fresh water for a Cuban first purée.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Simmer long, thick pieces until a fork meets no resistance, and hand one over still damp.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash it hot with boiled pumpkin, which lightens the starch.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape the boiled, mashed flesh into a thin, moist cake and warm it in a covered pan.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Let boiled malanga fall apart in unsalted soup with finely shredded chicken.',
          foodIds: ['chicken'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Turn little boiled cubes in olive oil so that they don’t clump.',
          foodIds: ['olive-oil'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Lift the softest pieces from the pot before seasoning it, and dice them into some of the liquid.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Brush boiled wedges with oil and bake briefly, stopping before a crust forms.',
        },
      ],
    },
    chokingNote:
      'The purée sets into a thick paste as it stands. Stir in more liquid just before the meal, and check pieces for a firm center.',
    generalNote:
      'Raw malanga has needle-like crystals that burn the mouth, so peel it and cook it all the way. Try a bite yourself: if it prickles, it needs longer. It is a cousin of taro, and both are sold as cocoyam.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ube',
    name: 'Ube',
    aliases: ['purple yam', 'ratalu', 'khoai mỡ', 'igname violette'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['yam'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 50, unit: 'g' },
    shoppingName: 'Ube (fresh or plain frozen)',
    illustrationId: 'ube',
    color: '#8B4FB8',
    servingColor: '#9462BE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam peeled pieces for half an hour and blend with water into a loose violet purée.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cook a fat, peeled wedge in the steamer until your thumb sinks straight in.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer plain frozen grated ube in coconut milk for 20 minutes, stirring until soft.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Boil sticks until tender and smear them with a little oil. Expect purple hands.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Ripple a spoonful of the cooked, crushed flesh through oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Scatter a few steamed cubes on the tray, where the color makes them easy to spot.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind cooked ube with ripe banana and oat flour, and pan-cook small, soft cakes.',
          foodIds: ['banana', 'oats'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small cubes with ripe plantain in coconut milk for an unsweetened ginataan.',
          foodIds: ['plantain', 'coconut-milk'],
        },
      ],
    },
    chokingNote:
      'Ube is denser than sweet potato and can stick to the palate. Cook it until it crumbles, then add moisture.',
    generalNote:
      'Never serve it raw. Ube halaya, ice cream and cakes are sweetened and usually contain milk, so look for a pack with ube as its only ingredient.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'breadfruit',
    name: 'Breadfruit',
    aliases: ['ulu', 'panapén', 'buen pan', 'fruit à pain', 'sukun', 'rimas'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'produce',
    portion: { qty: 60, unit: 'g' },
    illustrationId: 'breadfruit',
    color: '#8DBB45',
    servingColor: '#F3E5B0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel and core a mature one, boil it for 25 minutes, and blend with lots of liquid.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Steam a skinless, cored wedge until it is soft enough to dent with your lips.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Work warm coconut milk into the boiled flesh until it is fluffy.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut boiled breadfruit into stout fingers and rub them with oil to keep them moist.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cook tiny cubes down with pumpkin until the pot turns thick and soft.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Pinch the tender inside of a roasted one into small bits, and dampen them with water.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Share a slice of roast breadfruit with the charred skin trimmed off and a sauce for dipping.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush it roughly with cooked onion and thyme as a side for the whole table.',
          foodIds: ['onion', 'thyme'],
        },
      ],
    },
    chokingNote:
      'Cut away the spongy core and any seeds. Roasted flesh can be dry and fried slices are hard, so boil or steam it for a young baby.',
    generalNote:
      'It is cooked and eaten like a potato. People with a latex or fig allergy sometimes react to it.',
    reviewerRole: 'dietitian',
  },
];
