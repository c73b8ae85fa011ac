import type { SparseFoodInput } from '../../src/content/schemas.js';

export const tropicalStaples: SparseFoodInput[] = [
  {
    id: 'banana',
    name: 'Banana',
    aliases: [
      'bananas',
      'banane',
      'kela',
      'guineo',
      'banano',
      'cambur',
      'xiangjiao',
      'saging',
      'pisang',
      'ndizi',
    ],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'banana',
    color: '#FFD45A',
    servingColor: '#F6E7B0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a spotty, ripe banana until silky, loosening it with breast milk or formula.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, split a peeled half lengthwise into its three natural spears.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush with a fork just before the meal. A little browning does no harm.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Roll ripe spears in finely ground oats so they stay put in a small fist.',
          foodIds: ['oats'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Chop roughly and fold through warm oatmeal, where it turns soft and sweet.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break the spears into fingertip-size bits. Broken edges slip less than cut ones.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Offer long, ripe spears for practice at taking bites, or small pieces with a fork.',
        },
        {
          texture: 'mashed',
          cut: 'thin_spread',
          text: 'Squash onto toast fingers for a breakfast your toddler can help make.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Coin-shaped slices and firm, green-tipped fruit can plug a small throat. Use ripe banana and split it lengthwise.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'plantain',
    name: 'Plantain',
    aliases: [
      'cooking banana',
      'plátano macho',
      'maduros',
      'banane plantain',
      'dodo',
      'plátano verde',
      'plátano maduro',
      'ogede agbagba',
      'nendran',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'plantain',
    color: '#A9C63F',
    servingColor: '#F0CB6A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil a black-skinned plantain for 15 minutes, peel, and blend with plenty of water.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Quarter a very ripe one lengthwise and steam until it squashes easily.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash while hot with oil and cooking water, like a loose mangú.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Bake ripe spears under foil for 25 minutes so they stay moist.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crush boiled plantain into soupy mashed beans.',
          foodIds: ['white-beans'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Pan-cook small, sweet cubes with a lid on until soft all through.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Sauté long, ripe slices gently and trim any chewy, caramelized edges.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Simmer diced yellow plantain in a stew until it starts to break up.',
        },
      ],
    },
    chokingNote:
      'Always cook it. Plantain firms up as it cools, so test it again before serving. Chips and crisp tostones are too hard.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'avocado',
    name: 'Avocado',
    aliases: [
      'avocados',
      'avocado pear',
      'avocat',
      'aguacate',
      'palta',
      'abacate',
      'zaboca',
      'parachichi',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'avocado',
    color: '#A8CF45',
    servingColor: '#C5DB7A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend ripe flesh with a splash of water until it drops easily off the spoon.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel and cut a thick spear. A dusting of ground oats makes it easier to hold.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Fork-mash, leaving a few soft lumps for your baby to explore.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Ripe spears, as long as your finger, with all of the skin removed.',
        },
      ],
      3: [
        {
          texture: 'mashed',
          cut: 'thin_spread',
          text: 'Crush with a squeeze of lime and spread thinly on strips of toast.',
          foodIds: ['lime', 'bread'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Score small cubes in the shell, then scoop them out for finger-and-thumb practice.',
        },
      ],
      4: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make a mild guacamole with minced tomato, and skip the salt and chili.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Small, ripe pieces are easy to stab, which makes them good for a first fork.',
        },
      ],
    },
    chokingNote:
      'It should squash easily between your finger and thumb. Firm avocado is slippery and hard to gum, so give it another day.',
    generalNote:
      'Rich in the fats a growing brain needs. Leave the pit in the unused half, cover it tightly and chill for up to a day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'coconut',
    name: 'Coconut',
    aliases: [
      'shredded coconut',
      'desiccated coconut',
      'noix de coco',
      'coco râpée',
      'nariyal',
      'thengai',
      'coco rallado',
      'niyog',
      'kelapa',
      'agbon',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'coconut',
    color: '#8B5E4B',
    servingColor: '#FAF6EC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Simmer a pinch of finely ground, unsweetened coconut in smooth porridge.',
          foodIds: ['oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Soak fine coconut in warm water, then mash it with banana.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Dust mango spears lightly with finely ground coconut for grip.',
          foodIds: ['mango'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Cook finely grated coconut into dal until it softens.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake fine shreds into moist banana bites and break them up.',
          foodIds: ['banana'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a spoonful of fine shreds into overnight oats.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add to soft sweet potato cakes for a little chew.',
          foodIds: ['sweet-potato'],
        },
      ],
    },
    chokingNote:
      'Fresh chunks and toasted chips are as hard as nuts, and dry shreds can be inhaled. Use it finely grated, on or in moist food.',
    generalNote:
      'US labels no longer count coconut as a tree nut, though older packs may. Allergy to it is uncommon.',
    reviewerRole: 'dietitian',
  },
];
