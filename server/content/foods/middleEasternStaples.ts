import type { SparseFoodInput } from '../../src/content/schemas.js';

export const middleEasternStaples: SparseFoodInput[] = [
  {
    id: 'falafel',
    name: 'Falafel',
    aliases: ['felafel', 'falafel balls'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['chickpeas', 'onion', 'garlic', 'parsley', 'cumin'],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'falafel',
    color: '#A9703A',
    servingColor: '#B79A55',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape unsalted mixture into a flat patty and bake it covered, until cooked through but easy to squish.',
        },
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scoop the middle from a homemade one and wet it with water until it is a soft paste.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the inside with a spoonful of ripe tomato pulp.',
          foodIds: ['tomato'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'minced',
          text: 'Pull off the crust and pinch the rest into damp little crumbles.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Split each ball into four, with thinned tahini for dunking.',
          foodIds: ['tahini'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop one up and toss it with grated cucumber to keep it moist.',
          foodIds: ['cucumber'],
        },
      ],
    },
    chokingNote:
      'The balls are round, with a hard shell and a dry, gritty center. Grind the mixture fine, open them up and add moisture.',
    generalNote:
      'Shop falafel is salty, often contains sesame or wheat, and nearly always comes with tahini. Egyptian ta’ameya is made from fava beans, which children with G6PD deficiency must avoid.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'baba-ghanoush',
    name: 'Baba ghanoush',
    aliases: ['baba ganoush', 'baba ghanouj', 'moutabal', 'mutabbal'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['eggplant', 'tahini', 'lemon', 'garlic'],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    isPackaged: true,
    illustrationId: 'baba_ghanoush',
    color: '#D9C39A',
    servingColor: '#D5C19C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Take out a spoonful before salting, with only a hint of garlic, and blend it smooth.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Wipe a little along a wide strip of toast.',
          foodIds: ['bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Leave it fork-textured and pass it over on a loaded spoon.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Fold in soft quinoa so that it can be scooped by hand.',
          foodIds: ['quinoa'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'dipped_spear',
          text: 'Set out a dollop with sticks of well-steamed zucchini to drag through it.',
          foodIds: ['zucchini'],
        },
      ],
    },
    chokingNote:
      'Pick out flakes of charred skin and cut across any long, stringy flesh. Leave off the pomegranate seeds and pine nuts on top.',
    generalNote:
      'The amount of tahini varies too much to rely on for sesame. Moutabal often has yogurt, which adds milk. Deli tubs are salty and may be stretched with mayonnaise, which adds egg.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'freekeh',
    name: 'Freekeh',
    aliases: ['frikeh', 'farik', 'roasted green wheat'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Cracked freekeh',
    illustrationId: 'grain_bowl',
    color: '#A9A263',
    servingColor: '#B3AA72',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil the cracked kind for 30 minutes, then blend it with carrot and some of the water.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Pulse the cooked grains with sweet potato and pat into a soft, palm-size round.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Overcook it in an unsalted soup and crush it against the side of the bowl.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve it wet and lightly mashed, with a thread of olive oil.',
          foodIds: ['olive-oil'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Share the family’s pot of the cracked kind, moistened and served before the garnish goes on.',
        },
      ],
    },
    chokingNote:
      'Rinse it and look for small stones and chaff. Whole freekeh stays chewy, and the toasted nuts that usually top it are a hazard.',
    generalNote:
      'This is durum wheat, picked green and smoked, so it counts as wheat and has gluten. Skip the seasoning sachet in boxed kinds.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'matzo',
    name: 'Matzo',
    aliases: ['matzah', 'matzoh', 'matzo meal', 'pain azyme'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'matzo',
    color: '#F1DDB0',
    servingColor: '#EEDDB6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Grind a piece to meal and cook it in water until it is a smooth, thin cream of spooning thickness.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Soak until limp, mash with egg, fry until firm and slice into soft fingers.',
          foodIds: ['egg'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Steep broken pieces in hot unsalted soup, and mash when they have cooled.',
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Hold a sheet in warm water until floppy, then tear it into stamp-size scraps.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Soften it well and chop it into stewed apple for a Passover breakfast.',
          foodIds: ['apple'],
        },
      ],
    },
    chokingNote:
      'Dry matzo cracks into stiff, jagged shards, so wet it for the whole of toddlerhood. Matzo balls need chopping.',
    generalNote:
      'The plain kind is only flour and water. Egg matzo, matzo balls and matzo brei contain egg, and charoset usually has walnuts and wine or honey.',
    reviewerRole: 'dietitian',
  },
];
