import type { SparseFoodInput } from '../../src/content/schemas.js';

export const babyAisle: SparseFoodInput[] = [
  {
    id: 'infant-rice-cereal',
    name: 'Infant rice cereal',
    aliases: ['baby rice', 'rice cereal', 'fortified rice cereal', 'céréales infantiles au riz'],
    group: 'grain',
    minAgeMonths: 4,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    portion: { qty: 2, unit: 'tbsp' },
    illustrationId: 'cereal_box',
    color: '#7CC7A0',
    servingColor: '#F4EEDF',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Sprinkle a spoonful into breast milk or formula and stir until it drips slowly from the spoon.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'From 6 months, press a pinch of the flakes onto a wet piece of ripe pear, so that it is easier to hold.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make it stiff enough to mound, then fold in fork-crushed peach.',
          foodIds: ['peach'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Use it to firm up a watery vegetable mash, leaving the soft lumps in.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Finish the box by beating some into mashed sweet potato for extra iron.',
          foodIds: ['sweet-potato'],
        },
      ],
    },
    chokingNote:
      'Loose, dry flakes can be breathed in, so see that they are all damp. It belongs in a bowl, never in a bottle.',
    generalNote:
      'Rice takes up more arsenic than other grains, so alternate with oat or barley cereal. Some boxes add milk or soy. Rarely, rice causes repeated vomiting 1–4 hours later, which needs emergency care.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'teething-wafers',
    name: 'Teething wafers',
    aliases: ['rice rusks', 'baby wafers', 'teething crackers', 'teethers'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'teething_wafers',
    color: '#F5DDB0',
    servingColor: '#F3E1BC',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Once your baby sits steadily, hand over one whole wafer of the kind that melts on your own tongue.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'dipped_spear',
          text: 'Dip the end of a wafer in vegetable purée and let it double as a spoon.',
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Break one into fingertip pieces for practice with thumb and forefinger.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'whole',
          text: 'Put a whole one beside a proper snack, since it is mostly air.',
        },
      ],
    },
    chokingNote:
      'A wet wafer can cling to the roof of the mouth and cause gagging. Hard teething biscuits are a different thing: solid chunks break off them.',
    generalNote:
      'They offer little nourishment and don’t treat sore gums. Look for no added sugar. Traditional rusks are made with wheat and often milk, so add those as your own food.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'yogurt-melts',
    name: 'Yogurt melts',
    aliases: ['freeze-dried yogurt drops', 'yoghurt melts', 'yogurt bites'],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'The drops turn tacky before they dissolve, and most brands add sugar, which is best left until age 2. From 12 months, choose a kind sweetened only with fruit.',
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['yogurt'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'baby',
    isPackaged: true,
    illustrationId: 'yogurt_melts',
    color: '#F7B3C6',
    servingColor: '#F6C3D0',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Halve the drops and set out a few, waiting for each mouthful to disappear.',
        },
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Rub two or three to a powder over mashed pear.',
          foodIds: ['pear'],
        },
      ],
    },
    chokingNote:
      'In an opened bag they absorb moisture and go rubbery, and a fistful fuses into one lump. Try one yourself before each serving.',
    generalNote:
      'A serving holds very little yogurt, so it doesn’t keep milk in the diet the way a bowl of plain yogurt does. Some contain gelatin or soy.',
    reviewerRole: 'dietitian',
  },
];
