import type { SparseFoodInput } from '../../src/content/schemas.js';

export const southAsianTiffin: SparseFoodInput[] = [
  {
    id: 'idli',
    name: 'Idli',
    aliases: ['idly', 'iddli', 'rice idli'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice', 'urad-dal'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'frozen',
    illustrationId: 'idli',
    color: '#FBF5E6',
    servingColor: '#F7F1E0',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Steam one before the salt goes in, cut it into thick fingers and sprinkle them with warm water.',
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend a fresh one with breast milk or formula until there are no grains left.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Drown it in plain dal and squash it with your fingers.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice it and toss the pieces in a little thin, unsalted vegetable soup.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Quarter it and add a spoonful of finely ground coconut, made into a mild dip.',
          foodIds: ['coconut'],
        },
      ],
    },
    chokingNote:
      'Dry idli swells and sticks to the palate, so keep it moist. Button idlis can go in whole and should be cut up.',
    generalNote:
      'Ready-made batter is already salted. Rava idli is another dish, with wheat, yogurt and cashews, and the podi or chutney alongside often has sesame or peanut.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dosa',
    name: 'Dosa',
    aliases: ['dosai', 'thosai', 'plain dosa', 'uttapam'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice', 'urad-dal'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'frozen',
    illustrationId: 'dosa',
    color: '#E2A650',
    servingColor: '#EBCB8E',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Pour a small, thick, unsalted one, cook it under a lid so it stays spongy, and slice it into wide ribbons.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Stir finely grated carrot in before cooking, and offer long, floppy pieces.',
          foodIds: ['carrot'],
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Let torn bits sit in warm dal until they can be pressed to a mush.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Tear the soft middle into scraps that your baby can pinch.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'coated_triangle',
          text: 'Cover it lightly with mild mashed potato and cut it as you would a pie.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Paper dosa breaks into sharp splinters. Pick curry leaves and hard fried lentils out of any filling.',
    generalNote:
      'Restaurants often cook it in ghee or butter, and their chutneys may be thickened with peanut or cashew. Rava dosa is made with wheat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sambar',
    name: 'Sambar',
    aliases: ['sambhar', 'saambar', 'sambaar'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['pigeon-peas', 'tamarind', 'tomato', 'onion', 'asafoetida'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'sambar',
    color: '#DE8A34',
    servingColor: '#DC9444',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Ladle out the cooked toor dal and vegetables before salt and chili are added, and purée them.',
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Simmer a long piece of carrot in the unseasoned pot until very soft, and offer it with its coating.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash a thick, mild spoonful into overcooked rice.',
          foodIds: ['rice'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Lift out tender pumpkin from an unsalted portion and cut it into small cubes.',
          foodIds: ['pumpkin'],
        },
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Keep it lumpy, and soak crumbled idli in it.',
          foodIds: ['idli'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Thin out the heat of the family’s pot with extra plain toor dal, crushing the vegetables as you serve.',
        },
      ],
    },
    chokingNote:
      'Drumstick pods split into woody fibers, so scrape out the pulp and discard the rest. Remove whole shallots, curry leaves and dried chilies.',
    generalNote:
      'Asafoetida (hing) and sambar powder are usually blended with wheat flour, hence the warning. Without them, log toor dal and the vegetables. The tempering has mustard seed and may be fried in ghee or sesame oil.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'upma',
    name: 'Upma',
    aliases: ['uppittu', 'uppuma', 'rava upma'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['semolina', 'onion'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'upma',
    color: '#F0DCA0',
    servingColor: '#EFDDA8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook the roasted rava with four times as much water and no seasoning, whisking it smooth.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Spread a thick, plain batch on a plate, let it set and cut soft bars.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Keep it loose, with grated carrot simmered in from the start.',
          foodIds: ['carrot'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Add squashed peas and leave it in moist clumps for grabbing.',
          foodIds: ['peas'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve the family’s version, lightly seasoned, after going through it for anything crunchy.',
        },
      ],
    },
    chokingNote:
      'The usual tempering of fried chana dal, cashews or peanuts stays rock hard. Fry it separately and add it to the adults’ plates.',
    generalNote:
      'Rava is wheat. Log ghee or nuts as well if they went into the pan. Instant mixes are heavily salted.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dhokla',
    name: 'Dhokla',
    aliases: ['khaman', 'khaman dhokla', 'besan dhokla'],
    group: 'protein',
    minAgeMonths: 9,
    minAgeReason:
      'The sponge is crumbly and drinks up saliva, and the fruit salt that raises it is high in sodium. A little homemade dhokla suits babies from about 9 months.',
    allergenIds: ['milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['chickpea-flour', 'yogurt', 'semolina'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'dhokla',
    color: '#F7CE45',
    servingColor: '#F4D35E',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam it without salt, sugar or chili, wet one square with plain water and cut it small.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Slice a moist, unsweetened piece into fingers and wipe the tempering off the top.',
        },
      ],
    },
    chokingNote:
      'A dry square can clog the mouth, so it should feel damp when pressed. Take away slit chilies, leaves and coconut shreds.',
    generalNote:
      'Many recipes add yogurt and a spoonful of semolina, so both are counted here. Shop khaman is soaked in sugar water and often sprinkled with sesame.',
    reviewerRole: 'dietitian',
  },
];
