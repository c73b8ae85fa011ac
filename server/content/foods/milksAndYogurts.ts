import type { FoodInput } from '../../src/content/schemas.js';

export const milksAndYogurts: FoodInput[] = [
  {
    id: 'yogurt',
    name: 'Yogurt',
    aliases: ['plain yogurt', 'full-fat yogurt', 'natural yoghurt', 'yoghurt', 'yaourt', 'yogourt'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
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
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread over strips of toast or pancake for a hand-held version.',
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
    id: 'whole-milk',
    name: 'Milk in cooking',
    aliases: [
      'whole milk in cooking',
      'full-fat milk in cooking',
      'lait entier en cuisine',
      'milk',
      'whole milk',
      'cow’s milk',
      'lait',
    ],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'milk_carton',
    color: '#58AEEA',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once dairy has been tried, loosen a vegetable purée with a splash of whole milk.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Simmer porridge in it, or beat a few spoonfuls into mashed potato.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Use it in a batter for thin, soft pancakes and cut them into ribbons.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make an unsalted white sauce to coat chopped vegetables or fish.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake into a fully set savory flan and cut small, wobbly cubes.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook into soups, gratins and fruit-sweetened semolina pudding.',
        },
      ],
    },
    chokingNote:
      'Lift off the skin that forms on heated milk, as it can cling in the mouth. Whisk lumps out of sauces.',
    generalNote:
      'Pasteurized whole milk is fine in food from 6 months. As a drink it waits until 12 months, because it can’t replace breast milk or formula.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'milk-drink',
    name: 'Cow’s milk as a drink',
    aliases: [
      'milk to drink',
      'cup of milk',
      'whole milk to drink',
      'goat milk to drink',
      'growing-up milk',
      'lait de vache à boire',
      'lait de croissance',
      'milk',
      'whole milk',
      'cow’s milk',
      'lait',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Before the first birthday, cow’s milk has too little iron, is hard on the kidneys and can irritate the gut. The same goes for goat and sheep milk. Yogurt, cheese and milk in cooking are fine from 6 months.',
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'milk_glass',
    color: '#F5F3FA',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Offer pasteurized whole milk in an open or straw cup, about 2 cups over the day.',
        },
      ],
    },
    chokingNote:
      'Serve it sitting upright, never from a propped bottle or lying in bed, and don’t thicken a bottle with cereal.',
    generalNote:
      'More than about 3 cups a day can crowd out iron-rich food. Breastfeeding can carry on alongside for as long as you both like.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'greek-yogurt',
    name: 'Greek yogurt',
    aliases: ['Greek yoghurt', 'strained yogurt', 'yaourt grec', 'yaourt à la grecque'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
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
          cut: 'thin_spread',
          text: 'Coat the tip of a soft pear wedge for your baby to lick and gnaw.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stir into lentils or a mild curry to cool it and make it creamy.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Toss soft pasta pieces in a light coat with lemon and dill.',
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
    diet: 'vegetarian',
    isIronRich: false,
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
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smooth half a plain petit-suisse over strips of toast.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Beat with minced chives and spoon over crushed potato.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'End the meal with a small pot, topped with mashed berries instead of sugar.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Bake into a soft, fully set cake and cut into fingers.',
        },
      ],
    },
    chokingNote: 'Low risk, as it is smooth. Peel all of the paper wrapper from a petit-suisse.',
    generalNote:
      'Choose pasteurized and full fat, since farm-made pots can be raw milk. Children’s flavored ones are usually sweetened, and some brands use animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'kefir',
    name: 'Kefir',
    aliases: ['dairy kefir', 'cultured milk', 'kéfir de lait', 'lait fermenté'],
    group: 'dairy',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    illustrationId: 'milk_bottle',
    color: '#62C4A8',
    servingColor: '#FAF7EE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stir a spoonful of plain, whole-milk kefir into cereal or fruit purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with banana, which balances its sour, faintly fizzy taste.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Use it in batter for especially tender pancake strips.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Pour over fine oats and leave in the fridge until soft.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Now it can be a drink: a small cup, counted as part of the day’s milk.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Mix with dill as a pourable dressing for cooked vegetables.',
        },
      ],
    },
    chokingNote:
      'It runs off a spoon quickly and can make a young baby splutter, so thicken it with food.',
    generalNote:
      'Buy it pasteurized and unsweetened. Before 12 months use it in food only, so it doesn’t displace breast milk or formula.',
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
    ],
    group: 'dairy',
    minAgeMonths: 24,
    minAgeReason:
      'One small cup can hold two or three teaspoons of added sugar, which is best left until age 2. Plain yogurt with mashed fruit works from 6 months.',
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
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
