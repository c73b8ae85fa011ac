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
          text: 'Offer a half split lengthwise for practice at taking bites, or small pieces with a fork.',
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
          text: 'Soft chunks are easy to stab, which makes them good for a first fork.',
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
          text: 'Blend the ripe cheeks, then sieve if your mango is a stringy kind.',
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
];
