import type { SparseFoodInput } from '../../src/content/schemas.js';

export const formulasAndGoatMilk: SparseFoodInput[] = [
  {
    id: 'soy-formula',
    name: 'Soy formula',
    aliases: ['soya formula', 'soy infant formula', 'soy-based formula', 'fórmula de soya'],
    group: 'other',
    minAgeMonths: 0,
    minAgeReason: null,
    allergenIds: ['soy'],
    isStapleDrink: true,
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'soy_formula',
    color: '#8CC663',
    servingColor: '#F5EBD0',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Give the same feeds as before solids began. A spoonful, ready mixed, can thin a first vegetable.',
        },
      ],
      '2': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Bottles still do most of the work. Tip an ounce into a small cup for practice at lunch.',
        },
      ],
      '3': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Try food first and the feed afterward, with some of it from a cup.',
        },
      ],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Ask at the one-year checkup what should come next, and serve it by cup in the meantime.',
        },
      ],
    },
    chokingNote:
      'Use a nipple that drips instead of streams, hold the bottle yourself, and put nothing but formula in it.',
    generalNote:
      'It is complete nutrition for a baby, which soy milk from a carton is not. Some babies with milk allergy react to soy as well. If you suspect a reaction, call the doctor that day, before making any change to feeds.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'hypoallergenic-formula',
    name: 'Extensively hydrolyzed formula',
    aliases: [
      'extensively hydrolysed formula',
      'hydrolysat poussé',
      'Nutramigen',
      'Alimentum',
      'hypoallergenic formula for allergy',
    ],
    group: 'other',
    minAgeMonths: 0,
    minAgeReason: null,
    allergenIds: [],
    isStapleDrink: true,
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'hydrolyzed_formula',
    color: '#F29A5B',
    servingColor: '#F1E6C8',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Mix exactly as the label or your doctor says. Its familiar taste can make a new purée more welcome.',
        },
      ],
      '2': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Keep up the amount that your doctor advised, offering a few sips of it by cup.',
        },
      ],
      '3': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Stir some into mashed vegetables once they are off the heat.',
        },
      ],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Many toddlers with an allergy stay on it past one year. Follow your doctor’s plan, moving to a cup.',
        },
      ],
    },
    chokingNote:
      'It is thinner than standard formula, so watch for gulping. Thicken it only if your doctor tells you to.',
    generalNote:
      'Its milk protein is cut so small that most babies with milk allergy tolerate it, so we don’t count it as milk. A few still react: call the doctor that day. Start, stop or change it only on their advice. “HA,” “gentle,” “comfort” and lactose-free kinds still trigger milk allergy, even if sold as hypoallergenic. Log those as infant formula.',
    reviewerRole: 'allergist',
  },
  {
    id: 'amino-acid-formula',
    name: 'Amino acid formula',
    aliases: [
      'elemental formula',
      'amino acid-based formula',
      'préparation d’acides aminés',
      'Neocate',
      'EleCare',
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
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'amino_acid_formula',
    color: '#A58BDB',
    servingColor: '#F8F3E4',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Use only the scoop from its own can. Once made up, a little can soften foods your doctor has agreed to.',
        },
      ],
      '2': [
        {
          texture: 'puree',
          cut: 'lidded_cup',
          text: 'It remains the mainstay while foods are added slowly. A lidded, valve-free cup hides the strong smell.',
        },
      ],
      '3': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Add it to food just before serving, since it shouldn’t be boiled.',
        },
      ],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Your care team will say how much is needed now. Offer it in a cup, with meals.',
        },
      ],
    },
    chokingNote:
      'If your baby often coughs or sounds wet during feeds, tell the doctor instead of thickening the bottle yourself.',
    generalNote:
      'Doctors prescribe it for severe or multiple allergies, as it is built without any milk protein. Some brands contain refined soy oil. Talk to the prescriber about any symptoms, or if you can’t find your usual brand.',
    reviewerRole: 'allergist',
  },
  {
    id: 'toddler-formula',
    name: 'Toddler formula',
    aliases: [
      'toddler milk',
      'growing-up milk',
      'stage 3 formula',
      'lait de croissance',
      'leche de crecimiento',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'These drinks are not made to meet a baby’s needs, though the cans look much like infant formula. Check the age on the front before you buy.',
    allergenIds: ['milk'],
    sourceFoodIds: ['milk-drink'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'toddler_formula',
    color: '#F4B93E',
    servingColor: '#FAF0D6',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'If you use it, pour it into a cup at mealtimes and count it toward the day’s milk.',
        },
      ],
    },
    chokingNote:
      'Stir until no clumps of powder remain, and don’t send your toddler to bed with it.',
    generalNote:
      'Many brands add sugar or corn syrup, so ask at a checkup whether your toddler needs it. Some contain soy or fish oil. A formula that your doctor prescribed is a different thing: keep to their advice.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'goat-milk',
    name: 'Goat milk',
    aliases: [
      'goat’s milk',
      'goat milk to drink',
      'lait de chèvre',
      'leche de cabra',
      'bakri ka doodh',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Plain goat milk is short of folate and iron, and has more protein and minerals than a baby’s kidneys can manage. It must never replace breast milk or formula.',
    allergenIds: ['milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 60, unit: 'ml' },
    illustrationId: 'goat_milk',
    color: '#7DB86A',
    servingColor: '#FCFAF3',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'puree',
          cut: 'cup',
          text: 'Choose whole and pasteurized, and keep to about 2 cups a day across all kinds.',
        },
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook buckwheat in it until the grains burst and turn soft.',
          foodIds: ['buckwheat'],
        },
      ],
    },
    chokingNote:
      'From 12 months, give it in a cup while your child is seated, skimming off any film from warming.',
    generalNote:
      'Most children with cow’s milk allergy react to goat milk too. Look for added folic acid and vitamin D, and never serve it raw. Goat-based infant formula is a different product: log it as infant formula.',
    reviewerRole: 'pediatrician',
  },
];
