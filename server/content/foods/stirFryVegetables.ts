import type { SparseFoodInput } from '../../src/content/schemas.js';

export const stirFryVegetables: SparseFoodInput[] = [
  {
    id: 'snow-peas',
    name: 'Snow peas',
    aliases: [
      'mangetout',
      'Chinese pea pods',
      'pois gourmands',
      'he lan dou',
      'sitsaro',
      'tirabeques',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['peas'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'snow_peas',
    color: '#84C84E',
    servingColor: '#7DB84A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'String the pods, boil them for 8 minutes, blend with water, and sieve out the fibers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince soft-boiled pods almost to a paste and mix them into mashed potato.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Shave stringed pods crosswise into specks and simmer them in congee.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam well past crisp, then snip into small squares, pressing any peas flat.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cut flat, stringed pods into narrow, slanted strips and cook until they droop.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Give your toddler’s chopped share of a stir-fry 3 more minutes with water and a lid.',
        },
      ],
    },
    chokingNote:
      'Pull the string from both seams, and don’t serve the pods raw or whole. Plumper sugar snaps hide round peas, which need flattening.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'scallion',
    name: 'Scallion',
    aliases: [
      'scallions',
      'spring onion',
      'green onion',
      'salad onion',
      'escallion',
      'cebollín',
      'negi',
      'hara pyaz',
      'oignon vert',
      'cébette',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['onion'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Scallions',
    illustrationId: 'scallion',
    color: '#55AE48',
    servingColor: '#8CC063',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'blended_in',
          text: 'Soften the chopped white part in oil and blend it into pea purée.',
          foodIds: ['peas'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Flavor a soft cake of mashed white beans with a teaspoon of the minced, cooked stalk.',
          foodIds: ['white-beans'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced_spoonful',
          text: 'Cook minced scallion until sweet and beat it into mashed potato, for a gentle savory taste.',
          foodIds: ['potato'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Set finely minced greens in a thin, well-cooked omelet and slice it into fingers.',
          foodIds: ['egg'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Split the stalk, chop it finely, and give it the last 5 minutes in a pot of congee.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Start a stew with minced scallion and thyme, the Jamaican way.',
          foodIds: ['thyme'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Stir it, finely chopped, into batter for small, soft savory cakes.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'Long cooked greens turn into slippery strings, and the raw bulb is firm and round. Slit it lengthwise before chopping.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'shiitake',
    name: 'Shiitake',
    aliases: [
      'shiitake mushroom',
      'Chinese black mushroom',
      'xianggu',
      'donggu',
      'pyogo',
      'lentin du chêne',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['mushroom'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 20, unit: 'g' },
    shoppingName: 'Shiitake mushrooms',
    illustrationId: 'shiitake',
    color: '#85553A',
    servingColor: '#9A7352',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer a sliced, stemless cap for 15 minutes and blend it very smooth with sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind a fully cooked cap to a paste, mix it with mashed potato, and pat it into a round to grab.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cook a finely minced cap right through, then stir it into mashed rice.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soak a dried one in the refrigerator overnight, mince it, and stew it with ground chicken.',
          foodIds: ['chicken'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix well-cooked, minced caps with crushed tofu and steam as a soft patty.',
          foodIds: ['tofu'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Braise caps with bok choy for 15 minutes and chop both small.',
          foodIds: ['bok-choy'],
        },
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice fresh caps very thinly, halve the slices, and sauté until completely tender.',
        },
      ],
    },
    chokingNote:
      'Whole caps are rubbery and slick, and can seal off the throat. The stems never soften, so save those for stock.',
    generalNote:
      'Raw or undercooked shiitake can bring on an itchy, streaky rash a day or two later. Always cook it thoroughly.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'moringa',
    name: 'Moringa (drumstick)',
    aliases: [
      'drumstick pods',
      'drumstick leaves',
      'murungakkai',
      'sahjan',
      'malunggay',
      'zogale',
      'moringa leaves',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    shoppingName: 'Moringa pods or leaves',
    illustrationId: 'moringa',
    color: '#6BA648',
    servingColor: '#8FAE5A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil lengths of pod for 15 minutes, split them, and scrape the pulp through a sieve into dal.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape the sieved pulp of boiled pods and some mashed potato into a soft, fist-size tikki.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Spoon the soft pulp out of cooked pods, leave the seeds behind, and mash it with rice.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Strip the leaflets from their stalks, simmer them with chicken and chayote, and mince it all.',
          foodIds: ['chicken', 'chayote'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Knead a spoonful of cooked, chopped leaves into a soft sweet potato cake.',
          foodIds: ['sweet-potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer the pods in a mild toor dal, then scrape them for your toddler and mash the pulp back in.',
          foodIds: ['pigeon-peas'],
        },
      ],
    },
    chokingNote:
      'The pod’s shell chews down to a wad of sharp fibers, so never hand over a piece to suck. Remove the round seeds and the wiry leaf stalks too.',
    generalNote:
      'Use the pods and leaves as a cooked vegetable. The root and bark are toxic, and concentrated powders and supplements aren’t meant for babies.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'nori',
    name: 'Nori (seaweed)',
    aliases: ['sushi seaweed', 'dried laver', 'yaki nori', 'zicai', 'algue nori'],
    group: 'vegetable',
    minAgeMonths: 9,
    minAgeReason:
      'Seaweed is rich in iodine, and a young baby’s thyroid is sensitive to too much. We suggest an occasional pinch from about 9 months.',
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    shoppingName: 'Plain nori sheets',
    illustrationId: 'nori',
    color: '#35523F',
    servingColor: '#35493A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Crumble a stamp-size piece of plain nori to dust and let it dissolve in hot rice porridge.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a pinch of fine flakes into soup until they go soft.',
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Shake finely crushed nori over moist sticks of steamed sweet potato.',
          foodIds: ['sweet-potato'],
        },
      ],
    },
    chokingNote:
      'A sheet turns to a clinging film in the mouth, and is hard to bite through when wrapped around rice. Crumble it, even for a toddler.',
    generalNote:
      'Keep to small amounts once or twice a week. Snack packs add salt and often sesame oil, and nori can hold traces of tiny shellfish. Other seaweeds differ: kelp (kombu) has far more iodine, and hijiki is high in arsenic and should not be given.',
    reviewerRole: 'dietitian',
  },
];
