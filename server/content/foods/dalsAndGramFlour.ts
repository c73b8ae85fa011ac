import type { SparseFoodInput } from '../../src/content/schemas.js';

export const dalsAndGramFlour: SparseFoodInput[] = [
  {
    id: 'pigeon-peas',
    name: 'Pigeon peas (toor dal)',
    aliases: [
      'toor dal',
      'tuvar dal',
      'arhar dal',
      'gandules',
      'gungo peas',
      'mbaazi',
      'pois d’Angole',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Toor dal',
    illustrationId: 'split_dal',
    color: '#EDB63E',
    servingColor: '#E9BE55',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Pressure-cook the split kind with a pinch of turmeric and whisk until it pours.',
          foodIds: ['turmeric'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Cook toor dal down thick, mash with soft rice and press into a flat, squashy cake.',
          foodIds: ['rice'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scoop some from the pot before any seasoning goes in, and mash with cooked pumpkin.',
          foodIds: ['pumpkin'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Boil whole green ones until creamy inside, and press each one flat.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Cook with rice and coconut milk, crushing the gandules in your toddler’s bowl.',
          foodIds: ['rice', 'coconut-milk'],
        },
      ],
    },
    chokingNote:
      'Whole pigeon peas are round with a sturdy skin, so flatten them. Lift any whole spices out of a tempered dal.',
    generalNote:
      'Wash oiled toor dal in warm water, and rinse canned ones. The hing (asafoetida) in many dals is usually cut with wheat flour, and ghee adds milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'urad-dal',
    name: 'Urad dal',
    aliases: ['black gram', 'urid dal', 'ulundu', 'maash dal', 'kali dal', 'split black gram'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'urad_dal',
    color: '#3B3840',
    servingColor: '#E8DDC4',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak the white, skinned kind, boil until it dissolves and thin well with carrot purée.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Grind it soaked with rice, let it ferment and steam as unsalted idli. Cut into strips and moisten.',
          foodIds: ['rice'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook one part with three parts rice, and mash with enough water to stop it being gluey.',
          foodIds: ['rice'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer with tomato and a little ginger, leaving some soft texture.',
          foodIds: ['tomato', 'ginger'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'flattened',
          text: 'Slow-cook the whole black kind for hours, then crush it against the side of the pot.',
        },
      ],
    },
    chokingNote:
      'It cooks up stickier than other dals and thickens as it stands. Loosen it again just before serving.',
    generalNote:
      'It can be gassy, so begin with a spoonful or two. Dal makhani adds butter and cream, and papad made from urad is salty and sharp.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chana-dal',
    name: 'Chana dal',
    aliases: [
      'split chickpeas',
      'Bengal gram',
      'split Bengal gram',
      'cholar dal',
      'kadalai paruppu',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['chickpeas'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'chana_dal',
    color: '#F2C552',
    servingColor: '#EDC765',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak for two hours, boil until it smears between your fingers and blend with zucchini.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Grind the cooked chana dal with sweet potato and warm it as a soft tikki.',
          foodIds: ['sweet-potato'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash thoroughly while hot, with cooking water and a pinch of cumin.',
          foodIds: ['cumin'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Stew with finely chopped spinach and give it a rough crush.',
          foodIds: ['spinach'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Serve tender, thumb-pressed pieces as a snack, brightened with lemon.',
          foodIds: ['lemon'],
        },
      ],
    },
    chokingNote:
      'It holds its shape long after other dals have melted, so test a few. The fried or roasted bits in snack mixes and tempering are as hard as nuts.',
    generalNote:
      'These are small chickpeas, skinned and split, so a reaction to one applies to the other. Yellow split peas look alike but are a different plant.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chickpea-flour',
    name: 'Chickpea flour',
    aliases: [
      'besan',
      'gram flour',
      'garbanzo flour',
      'farine de pois chiche',
      'harina de garbanzo',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['chickpeas'],
    diet: 'vegan',
    isIronRich: true,
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'chickpea_flour',
    color: '#F2D688',
    servingColor: '#EBC873',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk a spoonful into cold water, then simmer for ten minutes with mashed carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Mix with water, cook as a soft, thin chilla until set in the middle and cut into wide strips.',
        },
      ],
      '2': [
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Stir over heat until very thick, chill, slice into fingers and bake briefly to make panisse.',
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam a thick mix with grated zucchini until firm, and cut into tiny, moist cubes.',
          foodIds: ['zucchini'],
        },
      ],
      '4': [
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind grated vegetables with it and pan-cook small, soft rounds right through.',
        },
      ],
    },
    chokingNote:
      'The dry powder makes babies cough, and an underdone middle is pasty. Crunchy sev and pakora edges are too hard.',
    generalNote:
      'Always cook it fully: raw, it is bitter and upsets the stomach. It binds without egg or wheat, but some mills also handle wheat, so check the bag.',
    reviewerRole: 'dietitian',
  },
];
