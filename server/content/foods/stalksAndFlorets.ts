import type { FoodInput } from '../../src/content/schemas.js';

export const stalksAndFlorets: FoodInput[] = [
  {
    id: 'broccoli',
    name: 'Broccoli',
    aliases: ['brocoli', 'broccolini', 'tenderstem', 'calabrese'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'broccoli',
    color: '#3BAA62',
    servingColor: '#6FAE55',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the florets for 10 minutes and blend with water until no buds can be felt.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'From 6 months, steam a large floret until soft. Its peeled stalk is the handle.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the tender tops with olive oil, leaving the little buds for texture.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Halve big florets down the stem and steam until the stem squashes too.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop cooked tops finely and fold into a soft grain or mash.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Pinch well-steamed broccoli into tiny trees for picking up one by one.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Roast oiled florets with garlic for 20 minutes, covered at first so they soften.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook until collapsing and chop into a green sauce for family dinners.',
        },
      ],
    },
    chokingNote:
      'Raw broccoli is too hard, and a round stem can act as a plug. Peel stems, split them lengthwise and cook until soft.',
    generalNote:
      'Loose buds on the tongue may cause a little gagging at first. Its vitamin C helps the body take up iron from beans and lentils.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'cauliflower',
    name: 'Cauliflower',
    aliases: ['romanesco', 'chou-fleur'],
    group: 'vegetable',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'cauliflower',
    color: '#FBF1D8',
    servingColor: '#F6F0DA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam for 12 minutes and blend. It turns creamy with only a splash of water.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'From 6 months, offer a fist-size floret, steamed until the stem is soft.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with a fork and season with a pinch of cumin or turmeric.',
        },
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Halve large florets and roast under foil until they give way easily.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop into a mild cheese sauce or a soft potato curry.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Crumble well-cooked florets into fingertip-size pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'floret',
          text: 'Slice florets flat and roast until golden and tender, with a dip on the side.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Simmer riced cauliflower in sauce until it loses its bite.',
        },
      ],
    },
    chokingNote:
      'Small, firm florets are shaped like a stopper. Split them through the stem and cook until soft, rather than serving them raw.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'asparagus',
    name: 'Asparagus',
    aliases: ['green asparagus', 'white asparagus', 'asperge'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'asparagus',
    color: '#74B843',
    servingColor: '#8DB757',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the top halves for 10 minutes, blend with potato and sieve.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel a fat spear, split it lengthwise and steam until it droops.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash just the tender tips with olive oil and a drop of lemon.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roast peeled, halved spears under foil and offer them tip first.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cut cooked stalks finely across the fibers and stir into risotto.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Split soft spears down the middle, then chop so that no piece is round.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Serve soft, lengthwise halves as dippers, with the woody ends snapped off.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Toss short, split pieces through spring pasta once fully tender.',
        },
      ],
    },
    chokingNote:
      'The lower stalk chews into a ball of string, and crosswise pieces are little cylinders. Trim well, peel and split lengthwise.',
    generalNote: 'Strong-smelling pee afterward is harmless.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'artichoke',
    name: 'Artichoke',
    aliases: ['artichoke heart', 'artichoke bottom', 'globe artichoke', 'artichaut'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'artichoke',
    color: '#7FAE55',
    servingColor: '#C2C588',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil frozen artichoke bottoms for 15 minutes and blend with potato and oil.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cut a wide strip from a very tender bottom, scraped clean of its fuzz.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the cooked heart with white beans and a little lemon.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend to a soft pâté and spread it thinly on toast.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop only the softest inner part and stir it into small pasta.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice a well-cooked bottom into small, fudgy pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Rinse canned hearts, pull off any papery layers and slice thinly.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Braise chopped hearts with carrot and thyme until spoon-tender.',
        },
      ],
    },
    chokingNote:
      'The hairy choke, thorny tips and outer leaves can’t be chewed. Serve only the heart and bottom.',
    generalNote:
      'Its fiber can be gassy, so begin with a spoonful. Marinated artichokes are high in salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'celery',
    name: 'Celery',
    aliases: ['celery stalk', 'celery stick', 'céleri branche'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'celery',
    color: '#A5D45C',
    servingColor: '#BCD68C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel off the strings, simmer for 20 minutes and blend into a root purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince and soften with onion and carrot as the base of a lentil mash.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook finely chopped celery in soup until it has no crunch at all.',
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Cut peeled stalks into thin crescents and braise until limp.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Dice small and give it a long simmer in stew or bolognese.',
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Serve soft-cooked slivers from the pale heart, which has the fewest strings.',
        },
      ],
    },
    chokingNote:
      'Raw celery is both hard and stringy, so sticks wait until at least age 4. Peel it, cut across the fibers and cook it soft.',
    generalNote:
      'Celery is not among the nine main allergens, but UK and EU labels flag it because some people react to it.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fennel',
    name: 'Fennel',
    aliases: ['fennel bulb', 'Florence fennel', 'fenouil'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'fennel',
    color: '#DDEDB8',
    servingColor: '#E3EBC0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Steam the inner bulb for 20 minutes, blend with pear and sieve if stringy.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Peel one wide inner layer and braise it until it tears with no effort.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Chop soft fennel across the grain and mash it with potato.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Roast peeled strips, covered, for 35 minutes. The anise flavor turns sweet.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Melt minced fennel in olive oil and spoon it over flaked fish.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut braised layers into small squares that squash easily.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice thinly crosswise and cook until golden and floppy.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Bake chopped fennel with tomato until it can be cut with a spoon.',
        },
      ],
    },
    chokingNote:
      'The outer layer, stalks and core are fibrous, and raw fennel is as hard as celery. Use the inner bulb, well cooked.',
    generalNote:
      'This is the vegetable. Fennel tea and fennel oil are far more concentrated and are not for babies or toddlers.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mushroom',
    name: 'Mushroom',
    aliases: ['mushrooms', 'cremini', 'portobello', 'shiitake', 'champignon de Paris'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'mushroom',
    color: '#C7966B',
    servingColor: '#B99B7C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Sauté for 10 minutes, then blend with potato and water until smooth.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince to crumbs, cook until the pan is dry and stir into polenta.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work cooked, minced mushroom into soft bean or beef patties.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer finely chopped caps in a sauce for savory depth without salt.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook thin slices until tender and chop them into small bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Halve the caps, slice thinly and sauté until completely soft.',
        },
        { texture: 'mixed', cut: 'minced', text: 'Chop small for a creamy stroganoff or risotto.' },
      ],
    },
    chokingNote:
      'Cooked mushrooms are rubbery and slick, and whole buttons or stems can plug the airway. Slice thinly or mince, and discard shiitake stems.',
    generalNote:
      'Use cultivated mushrooms and always cook them through. Wild-picked ones are not for young children.',
    reviewerRole: 'dietitian',
  },
];
