import type { SparseFoodInput } from '../../src/content/schemas.js';

export const gourds: SparseFoodInput[] = [
  {
    id: 'bottle-gourd',
    name: 'Bottle gourd',
    aliases: [
      'lauki',
      'dudhi',
      'ghiya',
      'sorakaya',
      'suraikkai',
      'opo squash',
      'upo',
      'calabash gourd',
      'calebasse',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 60, unit: 'g' },
    illustrationId: 'bottle_gourd',
    color: '#A9D06A',
    servingColor: '#DDE8B4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Check that it isn’t bitter, then peel, seed, steam for 12 minutes and blend.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Steam peeled, seedless fingers of a mild-tasting gourd until they look glassy and bend.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Taste for bitterness, then pressure-cook it with moong dal and mash the two together.',
          foodIds: ['mung-beans'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Simmer sticks from a gourd that passed the taste test, with a pinch of cumin, until limp.',
          foodIds: ['cumin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Add small cubes of sweet-tasting lauki to a mung and rice khichdi at the start, so that they melt in.',
          foodIds: ['rice', 'mung-beans'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Once you know it has no bitterness, cook little cubes under a lid in their own juice.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Sample it raw for bitterness, then dice it for a gentle sabzi with tomato and turmeric.',
          foodIds: ['tomato', 'turmeric'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grate a mild one, squeeze it, bind with chickpea flour, and steam as soft, flat cakes.',
          foodIds: ['chickpea-flour'],
        },
      ],
    },
    chokingNote:
      'Older gourds have tough skin and hard seeds. Remove both, and cook the flesh until no squeak is left.',
    generalNote:
      'Touch a raw sliver of every gourd to your tongue. If it is bitter, spit it out and throw the whole gourd away: the bitterness is a toxin that cooking doesn’t remove. Never give the juice. Vomiting after a bitter-tasting one needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bitter-melon',
    name: 'Bitter melon',
    aliases: ['bitter gourd', 'karela', 'ampalaya', 'ku gua', 'pavakkai', 'caraili', 'margose'],
    group: 'vegetable',
    minAgeMonths: 12,
    minAgeReason:
      'Bitter melon can lower blood sugar and has hardly been studied in babies. We suggest waiting until 12 months, then keeping to small, cooked tastes.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'bitter_melon',
    color: '#62AE45',
    servingColor: '#93B65A',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Scrape out the pith and seeds, boil the green flesh until soft, and mince a teaspoonful into potato.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Blanch a few paper-thin, seeded slices and cook them limp with egg, as in ginisang ampalaya.',
          foodIds: ['egg'],
        },
      ],
    },
    chokingNote:
      'The seeds are hard, and crisp-fried karela breaks into sharp bits. Serve only the soft-cooked wall of the gourd.',
    generalNote:
      'Use firm, green ones. The red coating on the seeds of a ripe, orange one is poisonous to children. Never give bitter melon juice, supplements or tea (cerasee), which can make a child’s blood sugar drop dangerously.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ridge-gourd',
    name: 'Ridge gourd',
    aliases: [
      'turai',
      'tori',
      'beerakaya',
      'peerkangai',
      'jhinge',
      'angled luffa',
      'Chinese okra',
      'patola',
      'sin qua',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 60, unit: 'g' },
    illustrationId: 'ridge_gourd',
    color: '#5E9E48',
    servingColor: '#CFE0A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pare off all the skin and cook the spongy flesh for 8 minutes. It blends to a light, sweet purée.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Quarter a peeled length of a young gourd and steam it just until floppy.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Let chopped turai collapse into simmering red lentils, then mash.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Soften peeled sticks in a covered pan with oil, and drain them before serving.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small pieces with tomato and mix them, with their juices, into soft rice.',
          foodIds: ['tomato', 'rice'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the cubes a little large, since they shrink by half as they soften.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Braise bite-size pieces with garlic until silky, Cantonese style.',
          foodIds: ['garlic'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Keep a few tender lengths back from the family’s pan before the hot spices go in.',
        },
      ],
    },
    chokingNote:
      'The ridges are sharp and stay wiry when cooked. Peel them off completely, and don’t use a gourd that has gone stringy inside.',
    generalNote:
      'It should taste faintly sweet. Try a scrap before cooking and discard a bitter one, which can cause severe vomiting.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'winter-melon',
    name: 'Winter melon',
    aliases: [
      'ash gourd',
      'wax gourd',
      'white gourd',
      'dong gua',
      'kundol',
      'kumbalanga',
      'bí đao',
      'courge cireuse',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'winter_melon',
    color: '#4F9160',
    servingColor: '#E8F0D4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer the white flesh until clear, then blend it with a spoonful of cooked rice to thicken.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut wide, rindless bars and steam them for 15 minutes, until juicy and yielding.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Press soft-cooked pieces with a fork and tip off the extra juice.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Poach thick sticks with a slice of ginger, which you then take out.',
          foodIds: ['ginger'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Make a thick, unsalted soup of tiny cubes and crumbled ground pork.',
          foodIds: ['pork'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Drain see-through simmered cubes and let them cool right to the center.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cook small chunks in coconut milk for a mild olan.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Braise thin slices until they drape over a fork.',
        },
      ],
    },
    chokingNote:
      'Cut off the hard, waxy rind with the firm green layer under it, and scoop out the seeds. Cooked pieces are slick, so they must be soft enough to crush with the tongue.',
    generalNote:
      'Winter melon tea and petha are mostly sugar. As with any gourd, throw it out if it tastes bitter.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chayote',
    name: 'Chayote',
    aliases: [
      'chayotes',
      'cho cho',
      'choko',
      'christophine',
      'mirliton',
      'chuchu',
      'sayote',
      'güisquil',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Chayotes',
    illustrationId: 'chayote',
    color: '#A6CF5E',
    servingColor: '#D9E8AE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil peeled, cored chayote for 20 minutes and blend it on its own. It is watery enough already.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Steam skinless wedges for 25 minutes, and pinch one to be sure that it gives.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash boiled cho cho with pumpkin, a Jamaican favorite for babies.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'crinkle_spear',
          text: 'Slice sticks with a crinkle cutter for grip, and boil them until tender.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Simmer it, finely diced, in a thick caldo with carrot and shreds of chicken.',
          foodIds: ['carrot', 'chicken'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Sprinkle soft boiled cubes with a little crumbled oregano.',
          foodIds: ['oregano'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cook wedges with garlic in a lidded skillet until they lose all their crunch.',
          foodIds: ['garlic'],
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew cubes in tomato sauce and let your toddler spear them with a fork.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'It is hard and slippery when raw, and slow to soften. Take off the skin, including any in the creases, and the tough pocket around the seed.',
    generalNote: 'The raw sap can make your hands tight or numb, so peel it under running water.',
    reviewerRole: 'dietitian',
  },
];
