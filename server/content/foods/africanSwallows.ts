import type { SparseFoodInput } from '../../src/content/schemas.js';

export const africanSwallows: SparseFoodInput[] = [
  {
    id: 'fufu',
    name: 'Fufu',
    aliases: ['foofoo', 'foufou', 'akpu', 'cassava fufu'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Fufu is stretchy, and adults swallow it without chewing. A baby needs it loosened, and enough practice to clear sticky food, at around 9 months.',
    allergenIds: [],
    sourceFoodIds: ['cassava', 'plantain'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'swallow',
    color: '#F6E9C6',
    servingColor: '#F4EACD',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook it much softer than usual and mash a teaspoonful into plenty of mild, unsalted light soup.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Pinch off bits no bigger than a fingernail, press them thin and wet each in soup.',
        },
      ],
    },
    chokingNote:
      'A molded ball of fufu can block the airway completely. Let your child take each piece, sitting upright, and never push food in by hand.',
    generalNote:
      'Cassava has to be properly processed and fully cooked to remove its cyanide. Some fufu has no plantain, and boxed mixes may add potato or sulfites. Soups often contain peanut, fish or crayfish, so log them too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'garri',
    name: 'Garri (eba)',
    aliases: ['eba', 'gari', 'cassava grits'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Eba is dense, grainy and very filling for how little it nourishes. It can be a small part of a meal from about 9 months.',
    allergenIds: [],
    sourceFoodIds: ['cassava'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    illustrationId: 'swallow',
    color: '#F0CB62',
    servingColor: '#EFD382',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Sift out the coarse bits, cook the fine garri in boiling water until slack, and mix with minced okra.',
          foodIds: ['okra'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Make it soft, and lay out small, flat dabs with a mild draw soup to slide them through.',
        },
      ],
    },
    chokingNote:
      'Dry garri can be inhaled and keeps swelling after it is eaten. Soaked garri with groundnuts is not for young children, and neither are rolled lumps of eba.',
    generalNote:
      'Buy well-fermented, well-roasted garri from a source you trust, since those steps remove cassava’s cyanide. It has hardly any protein, so serve beans, egg or fish with it.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pounded-yam',
    name: 'Pounded yam',
    aliases: ['iyan', 'poundo', 'poundo yam', 'igname pilée'],
    group: 'grain',
    minAgeMonths: 9,
    minAgeReason:
      'Pounding turns yam elastic and gluey. Plain boiled yam, mashed, is the easier form until about 9 months.',
    allergenIds: [],
    sourceFoodIds: ['yam'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'swallow',
    color: '#FDF9EE',
    servingColor: '#F8F3E4',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Beat hot water into a spoonful until it no longer stretches, then add finely chopped cooked spinach.',
          foodIds: ['spinach'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Offer thumbnail-size pinches, squeezed flat and well coated in a gentle stew.',
        },
      ],
    },
    chokingNote:
      'It firms up as it cools and can hide unpounded lumps. Feel through each piece, and show your child how to chew it.',
    generalNote:
      'True yam must always be cooked. Instant flours can be cut with potato, rice or wheat, and egusi or other soups usually have ground crayfish, a shellfish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'amala',
    name: 'Amala',
    aliases: ['àmàlà', 'elubo', 'amala isu'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['yam'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'swallow',
    color: '#7A5C4C',
    servingColor: '#86695A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cook the elubo with extra water to a pourable smoothness, and spoon it with blended, unsalted ewedu.',
          foodIds: ['jute-leaves'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Keep it slack enough to drop from a spoon, and mash in skinned black-eyed peas.',
          foodIds: ['black-eyed-peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Cut soft amala through a slippery soup of minced okra until no lump is left.',
          foodIds: ['okra'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Let your toddler pick up small, thin smears of it from a saucer of mild soup.',
        },
      ],
    },
    chokingNote:
      'Though lighter than other swallows, it still forms a sticky lump if made stiff. Feed with your baby sitting up and willing, never lying across a lap.',
    generalNote:
      'Choose sealed, labeled yam flour that smells fresh, with no mold. Make the baby’s ewedu without potash or stock cubes, and log crayfish if you add it.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'ugali',
    name: 'Ugali',
    aliases: ['sadza', 'nshima', 'posho', 'sima', 'stiff pap', 'tuwo masara'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['polenta'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'pantry',
    illustrationId: 'ugali',
    color: '#FBF6E6',
    servingColor: '#F7F1DE',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dip some out once it is cooked but before it is stiffened, and thin it to a smooth uji.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cut a thick finger from a soft batch, checking that it falls apart when you press it.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Break it down with the juices of an unsalted tomato stew.',
          foodIds: ['tomato'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice it and roll the pieces in very finely chopped, well-cooked kale.',
          foodIds: ['kale'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Show your toddler how to flatten a small piece and scoop up sauce with it.',
        },
      ],
    },
    chokingNote:
      'Firm ugali squeezed in the fist becomes a solid ball, and the crust from the pot is hard. Make a child’s share softer and serve it wet.',
    generalNote:
      'Fortified maize flour is the better buy. Throw out any that is damp or musty, and serve beans, greens or meat alongside.',
    reviewerRole: 'dietitian',
  },
];
