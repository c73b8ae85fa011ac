import type { SparseFoodInput } from '../../src/content/schemas.js';

export const southeastAsianFruit: SparseFoodInput[] = [
  {
    id: 'jackfruit',
    name: 'Jackfruit',
    aliases: ['jack fruit', 'kathal', 'chakka', 'langka', 'nangka', 'jaca', 'fenesi', 'jacquier'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Ripe jackfruit',
    illustrationId: 'jackfruit',
    color: '#9DB23F',
    servingColor: '#F7C93F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Seed a few ripe pods, steam them for 10 minutes, then blend and sieve out the strings.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Steam a thin layer of the sieved ripe pulp mixed with ground oats, and slice it into soft fingers.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince the softest ripe flesh and mash it into banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend ripe pods with oat flour and steam the paste as thin, tender cakes.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stew young green jackfruit in coconut milk until it falls apart, and chop it finely.',
          foodIds: ['coconut-milk'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Open a ripe pod flat and chop it across the grain into tiny bits.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Tear ripe, seeded pods into short, thread-thin pieces.',
        },
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Rinse canned green jackfruit, simmer it in tomato sauce, and pull it into short shreds.',
          foodIds: ['tomato'],
        },
      ],
    },
    chokingNote:
      'The pods are rubbery and slippery, and each holds a large seed in a tough jacket. Take out both, and never offer a whole pod or jackfruit chips.',
    generalNote:
      'Ripe jackfruit is canned in syrup and green jackfruit often in brine, so look for fresh, frozen or water-packed. It can cross-react with latex or birch pollen. Though used like meat, it has little protein.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dragon-fruit',
    name: 'Dragon fruit',
    aliases: ['dragonfruit', 'pitaya', 'pitahaya', 'thanh long', 'huo long guo', 'fruit du dragon'],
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
    portion: { qty: 0.25, unit: '' },
    illustrationId: 'dragon_fruit',
    color: '#EC3F86',
    servingColor: '#F3ECEE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Scoop out the ripe flesh and blend for a few seconds. The tiny seeds can stay.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Peel back the skin and cut a big, ripe wedge that crushes between your fingertips.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Halve it and mash the inside with a fork, using the skin as the bowl.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Cut thick bars and blot off the juice so that they don’t shoot out of a fist.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stir small pieces into yogurt. The red kind turns it bright pink.',
          foodIds: ['yogurt'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Score the flesh in a fine grid and spoon the little cubes onto the tray.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Let your toddler pull the peel off a wedge, then take the peel away.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Mix cubes with ripe mango for easy fork practice.',
          foodIds: ['mango'],
        },
      ],
    },
    chokingNote:
      'Ripe flesh is soft and its seeds are too small to block anything. Don’t scoop it into balls, and remove all the leathery peel.',
    generalNote:
      'The red-fleshed kind can color diapers pink or red for a day or two, and the black seeds pass through whole.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'longan',
    name: 'Longan',
    aliases: ['longans', 'dragon eye fruit', 'long yan', 'lamyai', 'nhãn', 'longane'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 2, unit: '' },
    shoppingName: 'Longans',
    illustrationId: 'longan',
    color: '#C99B5A',
    servingColor: '#F1EBDA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Shell and pit two ripe longans and blend them thoroughly with soft pear.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop the pitted flesh to a pulp and stir it into rice porridge.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince a couple, feeling for chips of shell, and fold them into mashed papaya.',
          foodIds: ['papaya'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Tear the flesh off the seed and cut it into scraps too small to hold their curve.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Peel, pit and quarter each one lengthwise, well away from reaching hands.',
        },
      ],
    },
    chokingNote:
      'A longan is slick, springy and just the size to block a child’s airway, with a hard seed inside. Never give one whole, even pitted. Dried ones are too chewy.',
    generalNote:
      'Offer only a few ripe ones, with a meal. The seeds and unripe fruit of this family, which includes lychee, hold a substance that lowers blood sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rambutan',
    name: 'Rambutan',
    aliases: ['rambutans', 'chôm chôm', 'mamón chino', 'ramboutan'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 1, unit: '' },
    shoppingName: 'Rambutans',
    illustrationId: 'rambutan',
    color: '#E23D45',
    servingColor: '#F6F0E2',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pare the flesh of a ripe one off its seed, blend it with mango, and strain.',
          foodIds: ['mango'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince it very finely and let mashed banana hold the bits together.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Add finely chopped flesh to oatmeal once the bowl has cooled.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Trim away the papery seed coat, then chop the rest into specks.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the flesh from the seed with a knife and dice it small, since it is firmer than it looks.',
        },
      ],
    },
    chokingNote:
      'The slippery flesh clings to its seed, and a child who sucks on one can inhale it whole. Always cut it off and chop it, until at least age 4.',
    generalNote:
      'Choose fully colored fruit and throw away the seed, which isn’t edible raw. Canned rambutan comes in heavy syrup.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'star-fruit',
    name: 'Star fruit',
    aliases: ['starfruit', 'carambola', 'kamrakh', 'balimbing', 'yang tao', 'carambole'],
    group: 'fruit',
    minAgeMonths: 12,
    minAgeReason:
      'Star fruit has a lot of oxalate and a natural nerve toxin that the kidneys must clear. We suggest none before 12 months, and only an occasional slice or two after.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    illustrationId: 'star_fruit',
    color: '#EFC93A',
    servingColor: '#F2DC72',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Shave the ridges off a ripe, yellow one, cut a wafer-thin slice or two, and flick out the seeds.',
        },
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Chop one seeded slice finely and mix it with other soft fruit as part of a meal.',
        },
      ],
    },
    chokingNote:
      'It is crisp, with waxy skin and tough edges, so thick stars break into firm chunks. Slice it thin enough to bend.',
    generalNote:
      'Never give it to a child with a kidney problem, or one who is dehydrated, and skip the juice. Ask the doctor first if your child takes medicine. Hiccups that won’t stop, vomiting, confusion or a seizure after eating it need emergency care.',
    reviewerRole: 'pediatrician',
  },
];
