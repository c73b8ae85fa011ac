import type { FoodInput } from '../../src/content/schemas.js';

export const tropicalFruit: FoodInput[] = [
  {
    id: 'banana',
    name: 'Banana',
    aliases: ['bananas', 'banane'],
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
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Chop roughly and fold through warm oatmeal, where it turns soft and sweet.',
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
        },
      ],
    },
    chokingNote:
      'Coin-shaped slices and firm, green-tipped fruit can plug a small throat. Use ripe banana and split it lengthwise.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'avocado',
    name: 'Avocado',
    aliases: ['avocados', 'avocado pear', 'avocat'],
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
    id: 'mango',
    name: 'Mango',
    aliases: ['mangoes', 'mangue'],
    group: 'fruit',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'mango',
    color: '#FFB52E',
    servingColor: '#FDB933',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel the ripe cheeks and blend until smooth, sieving if your mango is a stringy kind.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'From 6 months, offer a wide, peeled slice of very ripe fruit, patted dry.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scrape the flesh from the skin with a spoon and crush it to a juicy pulp.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Coat soft slices in dry infant oat cereal, since mango slides out of wet hands.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and stir into mashed lentils for a sweet, mild dal.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut buttery-ripe flesh into flat pieces the size of your little fingernail.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Serve thin, ripe slices to bite from. Thaw frozen mango completely first.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Mince with avocado and cilantro as a gentle salsa for family tacos.',
        },
      ],
    },
    chokingNote:
      'Underripe mango is firm and slick, and dried mango is too leathery. Choose fruit that dents under your thumb.',
    generalNote: 'The sap in the peel can irritate skin, so peel it before handing it over.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'papaya',
    name: 'Papaya',
    aliases: ['papaye'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'papaya',
    color: '#FF8A3D',
    servingColor: '#FA8A50',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Scrape out every seed and blend the ripe, orange flesh on its own.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Peel a wide spear from a mostly yellow fruit. It should be as soft as avocado.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash with a drop of lime, which lifts its musky flavor.',
        },
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Use a crinkle cutter on ripe spears to make them less slippery.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop into coconut porridge for a breakfast full of vitamin C.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Offer small, melting cubes, two or three at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Lay out thin, peeled slices to cut with the side of a fork.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve a seeded quarter as a boat and help your toddler scoop.',
        },
      ],
    },
    chokingNote:
      'The round, slick seeds must all come out. Green papaya is hard and needs cooking until soft.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'pineapple',
    name: 'Pineapple',
    aliases: ['canned pineapple', 'crushed pineapple', 'ananas'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'pineapple',
    color: '#FFC247',
    servingColor: '#FADB5F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend ripe, cored flesh, sieve out the fibers and mix with banana.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Drain crushed pineapple canned in juice, mince it and stir into a mash.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Roast for 20 minutes to tame the tingle, then chop finely into oatmeal.',
        },
        { texture: 'finger', cut: 'minced', text: 'Cut across the fibers into tiny, tender bits.' },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Slice ripe fruit thinly across the grain, with the core and eyes removed.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Simmer small pieces until soft in a mild sweet-and-sour dish.',
        },
      ],
    },
    chokingNote:
      'The core is woody and even ripe flesh is stringy. Canned chunks are firm and slippery, so cut those small too.',
    generalNote:
      'Fresh pineapple has an enzyme that can sting the mouth and redden the skin it touches. Cooked or canned is gentler.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'guava',
    name: 'Guava',
    aliases: ['pink guava', 'goyave', 'guayaba'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'guava',
    color: '#9CCB45',
    servingColor: '#F59A94',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, simmer for 10 minutes and push through a sieve to remove the seeds.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scoop out the seedy center and mash the soft flesh around it.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Poach a peeled, seeded quarter until it bends and squashes.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'puree',
          text: 'Stir sieved pulp into lumpy porridge for a floral change.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the ripe, seedless shell into small pieces.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Thinly slice soft, perfumed guava once the seeds are out.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew seeded pieces with cinnamon and serve them in their juice.',
        },
      ],
    },
    chokingNote:
      'The seeds are as hard as grit and survive a blender. Sieve or scoop them out, and cook crunchy green varieties until soft.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'passion-fruit',
    name: 'Passion fruit',
    aliases: ['passionfruit', 'maracuja', 'granadilla', 'fruit de la passion'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'passion_fruit',
    color: '#7B3462',
    servingColor: '#F6BE3C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Sieve the pulp and stir half a teaspoon into mango or banana purée.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Trickle strained pulp over a mild mash. Wrinkled fruit is the sweetest.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Warm the pulp to free it from the seeds, strain, and mix into oats.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Spoon seedless pulp over diced soft fruit as a tangy dressing.',
        },
      ],
    },
    chokingNote:
      'The crunchy seeds come in a slippery clump that can slide back all at once. Strain them out, and keep the shell off the tray.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'plantain',
    name: 'Plantain',
    aliases: ['cooking banana', 'plátano macho', 'maduros', 'banane plantain'],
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
        { texture: 'mixed', cut: 'mash', text: 'Crush boiled plantain into soupy mashed beans.' },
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
    id: 'coconut',
    name: 'Coconut',
    aliases: ['shredded coconut', 'desiccated coconut', 'noix de coco', 'coco râpée'],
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
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Soak fine coconut in warm water, then mash it with banana.',
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Dust mango spears lightly with finely ground coconut for grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Cook finely grated coconut into dal until it softens.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake fine shreds into moist banana bites and break them up.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a spoonful of fine shreds into overnight oats.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Add to soft sweet potato cakes for a little chew.',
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
