import type { SparseFoodInput } from '../../src/content/schemas.js';

export const southAsianSpices: SparseFoodInput[] = [
  {
    id: 'cardamom',
    name: 'Cardamom',
    aliases: ['ground cardamom', 'green cardamom', 'elaichi', 'elakkai', 'cardamomo', 'cardamome'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Ground cardamom',
    illustrationId: 'cardamom',
    color: '#9DBB62',
    servingColor: '#9A9468',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Perfume stewed pear with the smallest pinch of the powder before you blend it.',
          foodIds: ['pear'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Mix a trace into mashed mango, where a little goes a long way.',
          foodIds: ['mango'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook a pinch with rice and coconut milk until thick and fragrant.',
          foodIds: ['rice', 'coconut-milk'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add it to grated carrot as it simmers soft, for a hint of halwa.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Rub a little over peeled peach wedges and bake them tender.',
          foodIds: ['peach'],
        },
      ],
    },
    chokingNote:
      'Whole pods hide in biryani and pulao and are easy to miss. Count them into the pot and out again, or use it ground.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'coriander-seed',
    name: 'Coriander seed',
    aliases: [
      'ground coriander',
      'coriander powder',
      'dhania powder',
      'malli podi',
      'coriandre moulue',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['cilantro'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Ground coriander',
    illustrationId: 'coriander_seed',
    color: '#C7A262',
    servingColor: '#AE8A52',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'A pinch of ground coriander, cooked with carrots, gives the purée a lemony warmth.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Let the powder sizzle briefly in oil, and tip that into mashed dal.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'dusted_spear',
          text: 'Season zucchini spears with a little before steaming them soft.',
          foodIds: ['zucchini'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Cook ¼ teaspoon into a pan of finely crumbled lamb for a mild keema.',
          foodIds: ['lamb'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Use it freely to thicken and flavor a family curry, since it has no heat.',
        },
      ],
    },
    chokingNote:
      'The round seeds split into sharp husks that catch in the throat. Grind them finely and sift out the chaff.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'black-pepper',
    name: 'Black pepper',
    aliases: [
      'ground black pepper',
      'black peppercorns',
      'kali mirch',
      'milagu',
      'pimienta negra',
      'poivre',
      'poivre noir',
    ],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    illustrationId: 'pepper_mill',
    color: '#9A6540',
    servingColor: '#54463E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Blend a few specks, finely ground, into cauliflower purée.',
          foodIds: ['cauliflower'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Cook a tiny pinch with rice and moong dal for a soft pongal.',
          foodIds: ['rice', 'mung-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Half a turn of the mill, stirred in well, wakes up an unsalted stew.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Let your toddler help twist the grinder over the pot, on its finest setting.',
        },
        {
          texture: 'finger',
          cut: 'dusted_wedge',
          text: 'Mix a light dusting with oil for soft-baked potato wedges.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Pick whole or cracked peppercorns out of your child’s food. The powder is dangerous to breathe in, so keep the shaker out of reach.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'garam-masala',
    name: 'Garam masala',
    aliases: ['garam masala powder', 'gorom moshla'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['cumin', 'coriander-seed', 'cardamom', 'cinnamon', 'black-pepper'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'spice_jar',
    color: '#8A5634',
    servingColor: '#8A5A38',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Warm a knife tip of it with cooked sweet potato, then blend.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Add a pinch to peas for their last minute in the pan, and mash them well.',
          foodIds: ['peas'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Finish crushed kidney beans and tomato with a little, for a first rajma.',
          foodIds: ['kidney-beans', 'tomato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work a pinch into mashed potato for soft tikki.',
          foodIds: ['potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir it into chicken curry near the end, and serve your toddler before anything hot goes in.',
          foodIds: ['chicken'],
        },
      ],
    },
    chokingNote:
      'Whole garam masala means cloves, bark and pods, all hard and sharp. Use the ground blend in anything that your child will share.',
    generalNote:
      'Blends differ, and some add hot pepper, salt or mustard. Choose a sealed, labeled brand, as loose spices are more often contaminated with lead.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'asafoetida',
    name: 'Asafoetida (hing)',
    aliases: ['hing', 'asafetida', 'perungayam', 'inguva', 'ase fétide'],
    group: 'other',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'powder_tin',
    color: '#E6B93A',
    servingColor: '#D9B860',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'sprinkle',
          text: 'Once wheat has been tried, fry a few grains’ worth in oil and blend it into moong dal.',
          foodIds: ['mung-beans'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'sprinkle',
          text: 'Bloom a speck in hot oil, where its smell turns mellow, and mash that into pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Add a small pinch to the cumin tadka for a mung and rice khichdi.',
          foodIds: ['cumin', 'rice', 'mung-beans'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'One pinch, cooked in oil first, makes a whole pan of vegetables taste savory.',
        },
      ],
    },
    chokingNote:
      'Pure hing comes as rock-hard lumps of resin. Use the powder, and only cooked into food.',
    generalNote:
      'Most hing powder is cut with wheat flour, though some brands use rice. Keep to a pinch in a dish. Never give it in water or as a colic remedy: in young babies it can stop the blood from carrying oxygen.',
    reviewerRole: 'dietitian',
  },
];
