import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tropicalAmericanFruit: SparseFoodInput[] = [
  {
    id: 'sapodilla',
    name: 'Sapodilla (chikoo)',
    aliases: ['chikoo', 'chiku', 'sapota', 'naseberry', 'chicozapote', 'sawo', 'sapotille'],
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
    shoppingName: 'Sapodillas (chikoo)',
    illustrationId: 'sapodilla',
    color: '#AE8355',
    servingColor: '#C98F55',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Spoon the flesh from a very soft one, count out the seeds, and blend away the graininess.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Peel a large, fully ripe chikoo and offer a seeded wedge.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'A fork is all it takes to turn the malty, seeded flesh into a mash.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Dust skinless wedges with finely ground oats if they keep sliding away.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Sweeten a bowl of soft millet with a few crushed spoonfuls.',
          foodIds: ['millet'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut peeled, ripe flesh into small pieces just before the meal.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'slim_wedge',
          text: 'Slice it into slim, skinned wedges, checking each for a hidden seed.',
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Mash it into plain yogurt for a spoonable take on a chikoo shake.',
          foodIds: ['yogurt'],
        },
      ],
    },
    chokingNote:
      'Each glossy black seed has a little hook that can catch in the throat. There may be up to a dozen, so open the fruit fully and find them all.',
    generalNote:
      'Wait until it gives like a ripe peach. Unripe fruit has a gummy sap that dries and irritates the mouth.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'custard-apple',
    name: 'Custard apple',
    aliases: [
      'sitaphal',
      'sharifa',
      'sweetsop',
      'sugar apple',
      'cherimoya',
      'chirimoya',
      'atis',
      'pomme cannelle',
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
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Custard apples',
    illustrationId: 'custard_apple',
    color: '#93BF62',
    servingColor: '#F7F0DA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Rub the ripe pulp through a sieve with a spoon, so that every seed stays behind.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Squeeze the seed out of each segment by hand, then mash what is left.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fold a spoonful of seeded, crushed pulp into cooled oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the flesh into small bits, pressing each one to be sure that nothing hard is inside.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Serve seeded pieces in a bowl. A toddler can’t yet spit out seeds the way you do.',
        },
      ],
    },
    chokingNote:
      'It is packed with hard, slippery seeds, each hidden in its own coat of flesh. Never let a child eat from the fruit itself.',
    generalNote:
      'The seeds and skin are toxic, above all when crushed, so never blend it before seeding. The flesh has traces of the same compounds, which makes it a fruit for now and then.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'soursop',
    name: 'Soursop',
    aliases: ['guanábana', 'graviola', 'guyabano', 'corossol', 'sirsak'],
    group: 'fruit',
    minAgeMonths: 12,
    minAgeReason:
      'Soursop contains annonacin, which may harm nerves when eaten often, and no amount has been studied in babies. We suggest waiting until 12 months and keeping it occasional.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'soursop',
    color: '#4F9C4C',
    servingColor: '#F8F4E6',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pick out the seeds, push the ripe pulp through a strainer, and offer a few spoonfuls.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Snip seeded pulp finely across its fibers and mix it with mashed banana.',
          foodIds: ['banana'],
        },
      ],
    },
    chokingNote:
      'The cottony pulp chews into a wad, and dozens of smooth black seeds are buried in it. Go through it with your fingers first.',
    generalNote:
      'Keep the poisonous seeds out of the blender. Don’t give tea made from the leaves, and note that soursop drinks usually add sugar and condensed milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'mamey',
    name: 'Mamey',
    aliases: ['mamey sapote', 'zapote mamey', 'mamey colorado', 'red sapote'],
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
    portion: { qty: 50, unit: 'g' },
    illustrationId: 'mamey',
    color: '#A9784E',
    servingColor: '#EE7443',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Thin the ripe, coral-colored flesh with water and blend it until velvety.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut a thick, peeled finger from a fruit that feels soft from end to end.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash it as you would avocado, adding a spoonful of water if it is stiff.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Slice long wedges off the pit and pare away the sandy rind.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush it into ricotta with a pinch of cinnamon.',
          foodIds: ['ricotta', 'cinnamon'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Its creamy cubes hold their shape, which suits a new pincer grip.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Brighten peeled wedges with a few drops of lime.',
          foodIds: ['lime'],
        },
        {
          texture: 'mashed',
          cut: 'thin_spread',
          text: 'Spread a thin layer over toast where jam would go.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Take out the big, shiny pit and the stiff membrane around it. Flesh that is still firm needs more days on the counter.',
    generalNote:
      'Scratch the skin near the stem: red underneath means mature, and green means not ready. The pit isn’t for eating. Frozen pulp works if it has no added sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'prickly-pear',
    name: 'Prickly pear',
    aliases: [
      'cactus pear',
      'cactus fruit',
      'cactus fig',
      'figue de Barbarie',
      'teen shoki',
      'beles',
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
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Prickly pears',
    illustrationId: 'prickly_pear',
    color: '#D6456B',
    servingColor: '#CF3560',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Press the peeled fruit through a sieve and thicken the seedless pulp with banana.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Stir strained pulp into mashed avocado, and put on a bib that can take a stain.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Swirl a spoonful of sieved pulp through thick oatmeal.',
          foodIds: ['oats'],
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Chill the strained pulp and serve it with a spoon on a hot day.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Trickle the seedless pulp over yogurt as a bright sauce.',
          foodIds: ['yogurt'],
        },
      ],
    },
    chokingNote:
      'The seeds are as hard as gravel and run all through the flesh. Strain them out for babies and toddlers alike.',
    generalNote:
      'Hair-fine spines can remain on store-bought fruit. Peel it in gloves, then rinse the flesh and move to a clean board. A lot of swallowed seeds can block a child’s bowel.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ackee',
    name: 'Ackee',
    aliases: ['akee', 'canned ackee', 'akye'],
    group: 'fruit',
    minAgeMonths: 12,
    minAgeReason:
      'Unripe ackee causes a dangerous drop in blood sugar, and small children are hit hardest. The canned kind is checked for ripeness but packed in brine, so we suggest waiting until 12 months.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    portion: { qty: 30, unit: 'g' },
    shoppingName: 'Canned ackee',
    illustrationId: 'ackee',
    color: '#E8503C',
    servingColor: '#F6D65C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Drain and rinse canned ackee, warm it with tomato and thyme, and crush a spoonful or two lightly.',
          foodIds: ['tomato', 'thyme'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Heat rinsed, canned pieces through and cut a few small, to eat beside boiled yam.',
          foodIds: ['yam'],
        },
      ],
    },
    chokingNote:
      'The yellow flesh is as soft as scrambled egg. Look through it for any piece of the hard black seed, which is also poisonous.',
    generalNote:
      'Use only commercially canned ackee for a young child, and pour away the liquid. Cooking doesn’t remove the poison from unripe or forced-open fruit. Vomiting, unusual sleepiness or a seizure in the two days after eating it is an emergency. Saltfish adds fish and a great deal of salt.',
    reviewerRole: 'pediatrician',
  },
];
