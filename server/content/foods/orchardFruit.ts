import type { SparseFoodInput } from '../../src/content/schemas.js';

export const orchardFruit: SparseFoodInput[] = [
  {
    id: 'apple',
    name: 'Apple',
    aliases: [
      'apples',
      'pomme',
      'cooking apple',
      'baked apple',
      'seb',
      'manzana',
      'pingguo',
      'mansanas',
      'tuffah',
    ],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Apples',
    illustrationId: 'apple',
    color: '#E5384F',
    servingColor: '#F1DFA0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and simmer for 10–12 minutes, then blend until smooth.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, steam thick, peeled wedges until a fork crushes them easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Bake a cored apple until it slumps, then scoop out and mash the flesh.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Poach peeled wedges with cinnamon for about 10 minutes, until squashable.',
          foodIds: ['cinnamon'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stew chopped apple until it collapses and swirl it into porridge.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook small, peeled cubes in a covered pan until no crunch is left.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Keep wedges cooked: 2 minutes in the microwave with water, then cool and squash-test.',
        },
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Finely grate peeled apple into oatmeal as it simmers, so the shreds cook soft.',
          foodIds: ['oats'],
        },
      ],
    },
    chokingNote:
      'Raw apple snaps into hard chunks and is a leading choking hazard until at least age 4. Cook slices and pieces until a fork crushes them.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'pear',
    name: 'Pear',
    aliases: ['pears', 'poire', 'Bartlett pear', 'Conference pear', 'nashpati', 'pera', 'ijas'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Pears',
    illustrationId: 'pear',
    color: '#BFCB35',
    servingColor: '#EFE8B8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and blend a juicy pear. Steam a firm one for 6–8 minutes first.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'From 6 months, offer a peeled, cored quarter, very ripe or poached until tender.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush ripe flesh with a fork. Its slight graininess is a gentle first texture.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Cut melting-soft, peeled wedges and blot the juice so they are easier to grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop a ripe pear finely and stir it through mashed parsnip or oats.',
          foodIds: ['parsnip', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice soft, peeled fruit, trimming the tough thread that runs up to the stem.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice ripe pear thinly. Tender skin can stay on once your toddler chews well.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Poach with vanilla, chop, and serve in its juice with a spoon.',
          foodIds: ['vanilla'],
        },
      ],
    },
    chokingNote:
      'A crisp pear is as hard as raw apple. Press near the stem: if it doesn’t give, cook it. Asian pears stay crunchy and always need cooking.',
    generalNote:
      'Pear draws water into the gut, which can help when poop turns firm after starting solids.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fig',
    name: 'Fig',
    aliases: ['figs', 'fresh fig', 'figue', 'anjeer', 'higo', 'wuhuaguo'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Fresh figs',
    illustrationId: 'fig',
    color: '#7C4287',
    servingColor: '#C9647A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Scoop the jammy center from a ripe fresh fig and blend it with pear.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Peel a large, very soft half and press it flat for your baby to gum.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the pulp into porridge. The crackly seeds are fine to leave in.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Use ripe fig as a spread, in a thin layer over a toast strip.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Roast for 15 minutes, chop finely and spoon over soft grains.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut off the stem and dice small, peeling first if the skin is thick.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Quarter a soft fig from stem to base, and halve the quarters of a big one.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Simmer a dried fig until plump, then mince it into a stew.',
        },
      ],
    },
    chokingNote:
      'The stem is woody, and dried figs are too tough to chew unless cooked soft and minced.',
    generalNote:
      'Figs loosen stools, so half of one is a good start. The white sap of unripe fruit can irritate lips and skin.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'persimmon',
    name: 'Persimmon',
    aliases: [
      'kaki',
      'Sharon fruit',
      'Fuyu',
      'Hachiya',
      'plaquemine',
      'caqui',
      'shizi',
      'khormaloo',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Persimmons',
    illustrationId: 'persimmon',
    color: '#FF8324',
    servingColor: '#F7923A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wait until it feels like a water balloon, then scoop out the pulp and blend.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Offer a thick, peeled and seeded wedge of Fuyu, ripe enough to crush between your fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Break up the jelly-like lobes with a fork and stir into oat cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Peel a squat Fuyu, cut wide wedges and steam unless they already squash easily.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fold ripe pulp through warm millet with a dusting of cinnamon.',
          foodIds: ['millet', 'cinnamon'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut a soft, peeled Fuyu into little cubes, checking for seeds.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'half_moon',
          text: 'Slice fully ripe, peeled fruit into thin half-moons.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Halve a custardy one, lift out any seeds and let your toddler spoon it up.',
        },
      ],
    },
    chokingNote:
      'Fuyu persimmons are often sold as hard as apples. Ripen or cook them, and remove the tough skin and slick, flat seeds.',
    generalNote:
      'An unripe, acorn-shaped Hachiya dries the mouth and is hard to digest. Serve that kind only when completely soft.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pomegranate',
    name: 'Pomegranate',
    aliases: [
      'pomegranate seeds',
      'pomegranate arils',
      'grenade',
      'anar',
      'granada',
      'shiliu',
      'rumman',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    shoppingName: 'Pomegranates',
    illustrationId: 'pomegranate',
    color: '#DB2A48',
    servingColor: '#C92F4E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Crush the arils through a sieve and stir a little of the pulp into apple purée.',
          foodIds: ['apple'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Color mashed banana with a spoonful of sieved pulp, discarding the seeds.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Press a few arils through a strainer over soft eggplant or lentils.',
          foodIds: ['eggplant', 'red-lentils'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop soft-seeded arils very finely and mix them into a moist grain dish.',
        },
      ],
    },
    chokingNote:
      'Each aril is a small, slippery bead with a hard seed. Sieve them for babies and mince them for toddlers, rather than serving them whole.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
];
