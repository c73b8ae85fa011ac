import type { SparseFoodInput } from '../../src/content/schemas.js';

export const sweetTropicalFruit: SparseFoodInput[] = [
  {
    id: 'mango',
    name: 'Mango',
    aliases: ['mangoes', 'mangue', 'aam', 'mangga', 'mangguo', 'embe'],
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
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Mangoes',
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
          cut: 'dusted_spear',
          text: 'Coat soft slices in dry infant oat cereal, since mango slides out of wet hands.',
          foodIds: ['infant-oat-cereal'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop finely and stir into mashed lentils for a sweet, mild dal.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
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
          text: 'Mince with avocado and cilantro as a gentle topping for family tacos.',
          foodIds: ['avocado', 'cilantro', 'corn-tortilla'],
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
    aliases: ['papaye', 'papita', 'lechosa', 'fruta bomba', 'mamão', 'ibepe'],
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
    portion: { qty: 70, unit: 'g' },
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
          foodIds: ['lime'],
        },
        {
          texture: 'finger',
          cut: 'crinkle_spear',
          text: 'Use a crinkle cutter on ripe spears to make them less slippery.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop into coconut porridge for a breakfast full of vitamin C.',
          foodIds: ['coconut', 'oats'],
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
    id: 'guava',
    name: 'Guava',
    aliases: ['pink guava', 'goyave', 'guayaba', 'amrood', 'goiaba', 'bayabas', 'fanshiliu'],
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
    shoppingName: 'Guavas',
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
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Peel a large, ripe one, scoop out every seed and simmer a wide wedge until very soft.',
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
          cut: 'stirred_in',
          text: 'Stir sieved pulp into lumpy porridge for a floral change.',
          foodIds: ['oats'],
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
          foodIds: ['cinnamon'],
        },
      ],
    },
    chokingNote:
      'The seeds are as hard as grit and survive a blender. Sieve or scoop them out, and cook crunchy green varieties until soft.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'lychee',
    name: 'Lychee',
    aliases: ['litchi', 'lichee', 'letchi', 'lizhi', 'lichi'],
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
    shoppingName: 'Lychees',
    illustrationId: 'lychee',
    color: '#EE5468',
    servingColor: '#F7EEE4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel and pit one fully ripe lychee and blend it into another fruit.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince the flesh to a pulp and stir it into rice porridge.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop very finely with mango, since the pieces are too slick to pick up.',
          foodIds: ['mango'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Pit, open flat and cut lengthwise into thin slivers.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Rinse canned lychees of their syrup and dice finely into fruit salad.',
        },
      ],
    },
    chokingNote:
      'Round, springy and slippery, with a smooth pit: never serve one whole or halved. Lychee jelly cups are a serious hazard too.',
    generalNote:
      'Offer only a little ripe fruit, with a meal. The seeds and unripe fruit contain a substance that can lower a child’s blood sugar.',
    reviewerRole: 'dietitian',
  },
];
