import type { SparseFoodInput } from '../../src/content/schemas.js';

export const babyDrinks: SparseFoodInput[] = [
  {
    id: 'breast-milk',
    name: 'Breast milk',
    aliases: [
      'breastmilk',
      'human milk',
      'expressed milk',
      'lait maternel',
      'leche materna',
      'mother’s milk',
    ],
    group: 'other',
    minAgeMonths: 0,
    minAgeReason: null,
    allergenIds: [],
    isStapleDrink: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'other',
    illustrationId: 'baby_bottle',
    color: '#FCF6E4',
    servingColor: '#FCF6E4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Keep feeding as usual. A spoonful also thins a first purée and makes it taste familiar.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'It is still the main food. A little in an open cup is good practice for sipping.',
        },
      ],
      3: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Feeds often space out as meals grow. Expressed feeds can go in a cup now.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Carry on alongside meals, at the breast or from a cup, for as long as you both like.',
        },
      ],
    },
    chokingNote:
      'Hold your baby for every feed from a bottle, and never prop it up or add food to it.',
    generalNote:
      'Keep breastfeeding after a reaction to a food, and ask the doctor before you change what you eat yourself.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'infant-formula',
    name: 'Infant formula',
    aliases: [
      'formula',
      'baby formula',
      'formula milk',
      'follow-on formula',
      'lait infantile',
      'first infant milk',
      'leche de fórmula',
      'HA formula',
      'hypoallergenic formula HA',
      'partially hydrolyzed formula',
      'comfort formula',
    ],
    group: 'other',
    minAgeMonths: 0,
    minAgeReason: null,
    allergenIds: ['milk'],
    isStapleDrink: true,
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'powder_tin',
    color: '#8CC4F0',
    servingColor: '#FBF3DC',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Keep to the usual bottles. Made up as the label says, a splash can loosen a purée.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Most nutrition still comes from it: about 20 fl oz (600 ml) a day in UK advice, and more in US advice. Appetite decides. Try a few sips from an open cup at the table.',
        },
      ],
      3: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Your baby may take less as meals grow. US advice is about 24–32 fl oz (720–960 ml) a day, and UK advice about 13 fl oz (400 ml) from 10 months. Neither is a target. Move one daytime feed to a cup.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Most toddlers no longer need it. If your doctor advises carrying on, use a cup.',
        },
      ],
    },
    chokingNote:
      'Never put cereal or other food in the bottle, and stay with your baby for the whole feed.',
    generalNote:
      'This is standard formula, made from cow’s or goat’s milk. Log a soy or prescribed formula under its own name. After a reaction, call the doctor the same day, and don’t stop or change formula without their advice.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'water',
    name: 'Water',
    aliases: ['tap water', 'drinking water', 'eau', 'agua', 'paani'],
    group: 'other',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    isStapleDrink: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'other',
    illustrationId: 'droplet',
    color: '#8CC4F0',
    servingColor: '#CDE7FA',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Before 6 months, use it only in cooking. After that, offer a few sips with meals.',
        },
      ],
      2: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Help with an open or valve-free cup at mealtimes. Half a cup to one cup a day is plenty.',
        },
      ],
      3: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Pour a little at a time and let your baby lift the cup, up to about one cup a day.',
        },
      ],
      4: [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Make it the drink for thirst between meals, about 1–4 cups over the day.',
        },
      ],
    },
    chokingNote:
      'Some spluttering is normal while learning to sip. Keep your baby upright, and leave out ice cubes.',
    generalNote:
      'In the first year it must not replace feeds, so never use extra water to stretch formula.',
    reviewerRole: 'pediatrician',
  },
];
