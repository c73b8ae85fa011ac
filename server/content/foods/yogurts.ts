import type { SparseFoodInput } from '../../src/content/schemas.js';

export const yogurts: SparseFoodInput[] = [
  {
    id: 'yogurt',
    name: 'Yogurt',
    aliases: [
      'plain yogurt',
      'full-fat yogurt',
      'natural yoghurt',
      'yoghurt',
      'yaourt',
      'yogourt',
      'dahi',
      'curd',
      'thayir',
      'yogur natural',
      'zabadi',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 60, unit: 'g' },
    shoppingName: 'Plain whole-milk yogurt',
    illustrationId: 'yogurt_cup',
    color: '#6EC1EE',
    servingColor: '#FBF7EC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Start with about ¼ teaspoon of plain, whole-milk yogurt and build up over several days.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Load a spoon and rest it on the bowl for your baby to pick up.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Swirl in crushed ripe fruit to add a few soft lumps.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Go savory, with finely grated cucumber and a little mint.',
          foodIds: ['cucumber', 'mint'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread over strips of toast or pancake for a hand-held version.',
          foodIds: ['bread', 'pancake'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Hand over a small bowl and a short spoon. The mess is part of learning.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Top with finely diced soft fruit for dessert or the afternoon goûter.',
        },
      ],
    },
    chokingNote:
      'Smooth yogurt is low risk. Toppings are what to watch: no granola, whole berries or nut pieces.',
    generalNote:
      'Choose pasteurized, plain and full fat. Flavored cups usually have added sugar, and honey ones must wait until 12 months. Goat and sheep yogurts count as milk too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'greek-yogurt',
    name: 'Greek yogurt',
    aliases: [
      'Greek yoghurt',
      'strained yogurt',
      'yaourt grec',
      'yaourt à la grecque',
      'hung curd',
      'yogur griego',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['yogurt'],
    diet: 'vegetarian',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Plain full-fat Greek yogurt',
    illustrationId: 'yogurt_cup',
    color: '#3F74CF',
    servingColor: '#FCF9F0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Loosen a spoonful of the plain, full-fat kind with fruit purée or water.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Serve it thick. It stays on a self-fed spoon even upside down.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Coat the tip of a soft pear wedge for your baby to lick and gnaw.',
          foodIds: ['pear'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir into lentils or a mild curry to cool it and make it creamy.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Toss soft pasta pieces in a light coat with lemon and dill.',
          foodIds: ['pasta', 'lemon', 'dill'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Set out a dollop as a dip, or use it wherever you would use mayonnaise.',
        },
      ],
    },
    chokingNote:
      'A big, thick spoonful can be hard to clear, so keep them small. Frozen yogurt drops and bark are hard enough to choke on.',
    generalNote:
      'It has about twice the protein of regular yogurt, so a few spoonfuls are enough. Choose pasteurized, and watch for honey flavors before 12 months and gelatin if you are vegetarian.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fromage-blanc',
    name: 'Fromage blanc',
    aliases: ['fromage frais', 'petit-suisse', 'quark', 'faisselle'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    portion: { qty: 50, unit: 'g' },
    shoppingName: 'Plain fromage blanc',
    illustrationId: 'cream_bowl',
    color: '#FFFBF2',
    servingColor: '#FDFBF4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Offer a few teaspoons, plain and smooth. It is less tangy than yogurt.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Marble with unsweetened apple compote for a classic goûter.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smooth half a plain petit-suisse over strips of toast.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Beat with minced chives and spoon over crushed potato.',
          foodIds: ['chives', 'potato'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'End the meal with a small pot, topped with mashed berries instead of sugar.',
          foodIds: ['strawberry'],
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake into a soft, fully set cake and cut into fingers.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote: 'Low risk, as it is smooth. Peel all of the paper wrapper from a petit-suisse.',
    generalNote:
      'Choose pasteurized and full fat, since farm-made pots can be raw milk. Children’s flavored ones are usually sweetened, and some brands use animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sweetened-yogurt',
    name: 'Sweetened yogurt',
    aliases: [
      'flavored yogurt',
      'flavoured yoghurt',
      'yogurt tube',
      'yaourt sucré',
      'yaourt aromatisé',
      'yogur azucarado',
    ],
    group: 'dairy',
    minAgeMonths: 24,
    minAgeReason:
      'One small cup can hold two or three teaspoons of added sugar, which is best left until age 2. Plain yogurt with mashed fruit works from 6 months.',
    allergenIds: ['milk'],
    sourceFoodIds: ['yogurt'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'dairy_eggs',
    isPackaged: true,
    illustrationId: 'yogurt_cup',
    color: '#F2809C',
    servingColor: '#F8C9D2',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'From age 2, try it half and half with plain yogurt. It still tastes sweet.',
        },
      ],
    },
    chokingNote:
      'Skip the crunchy toppers and candy mix-ins, and serve tubes thawed, at the table.',
    generalNote:
      'Some contain honey, which must wait until 12 months, or gelatin. Yogurt flavored only with fruit purée isn’t sweetened in this sense.',
    reviewerRole: 'dietitian',
  },
];
