import type { SparseFoodInput } from '../../src/content/schemas.js';

export const pastas: SparseFoodInput[] = [
  {
    id: 'pasta',
    name: 'Pasta',
    aliases: [
      'macaroni',
      'spaghetti',
      'penne',
      'fusilli',
      'orzo',
      'pastina',
      'pâtes',
      'coquillettes',
      'plain noodles',
      'fideo',
      'macarrones',
      'macarrão',
      'sopa de fideo',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'pasta',
    color: '#F8CB5C',
    servingColor: '#F2D98D',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Overcook tiny stars and blend them into a vegetable your baby already knows.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Boil large spirals or wide, flat strips a few minutes past the package time.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'soft_grains',
          text: 'Stir very soft pastina into a thick sauce for an easy first lump.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Coat big, tender fusilli in smooth sauce. The grooves give a good grip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'elbows',
          text: 'Spoon up little elbows or coquillettes with finely chopped vegetables.',
        },
        {
          texture: 'finger',
          cut: 'pasta_pieces',
          text: 'Split soft penne lengthwise and cut it into short pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Share the family dish, salted after your toddler’s portion is out. Snip spaghetti short.',
        },
        {
          texture: 'finger',
          cut: 'bow_ties',
          text: 'Soft bow ties with olive oil work warm or cold, by hand or by fork.',
          foodIds: ['olive-oil'],
        },
      ],
    },
    chokingNote:
      'Al dente is too firm for gums. Cook until a piece smears between your fingers, and leave out the hard, baked edges of a gratin.',
    generalNote:
      'Most dried pasta is only wheat. Fresh and filled kinds often add egg or milk, so read the label and log egg pasta as egg noodles.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'couscous',
    name: 'Couscous',
    aliases: [
      'whole wheat couscous',
      'graine de couscous',
      'semoule de couscous',
      'cuscús',
      'seksu',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'fine_grain_bowl',
    color: '#F2D68C',
    servingColor: '#EFD9A0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Soak fine couscous in extra boiling water and blend with stewed carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Once wheat has been tried, mash well-soaked couscous with cooked carrot and squeeze it into soft logs.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'soft_grains',
          text: 'Stir a spoonful into vegetable purée for a fine, even texture.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Press with mashed squash into soft, flat cakes.',
          foodIds: ['butternut-squash'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Drench in unsalted broth and crush in some tender turnip and zucchini.',
          foodIds: ['turnip', 'zucchini'],
        },
        {
          texture: 'finger',
          cut: 'soft_grains',
          text: 'Serve damp enough to clump, so small fingers can gather it.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Share the family couscous, with no merguez, harissa or whole chickpeas.',
        },
      ],
    },
    chokingNote:
      'Dry, fluffy couscous is easy to inhale, so always moisten it. Pearl couscous is round and slippery and needs mashing.',
    generalNote:
      'It looks like a grain of its own but is tiny wheat pasta. Leave out the salty seasoning packet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'semolina',
    name: 'Semolina',
    aliases: [
      'farina',
      'cream of wheat',
      'sooji',
      'rava',
      'semoule fine',
      'semoule de blé',
      'suji',
      'sémola',
      'smeed',
      'semovita',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'flour_sack',
    color: '#F6DA8A',
    servingColor: '#F4E4B4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'spoon_tip',
          text: 'Rain into simmering water and whisk for 4 minutes. About ¼ teaspoon is a first taste.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'After first tastes, cook it thick in water, let it set and cut wide, soft fingers.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook a spoonful in vegetable soup to thicken it, as French parents do.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Chill a stiff batch and slice it into smooth, soft sticks.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Make a moist upma with minced vegetables and no whole spices or nuts.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Set with fruit purée in a dish, then cut into little squares.',
        },
      ],
      4: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve as a warm vanilla pudding, sweetened with ripe banana.',
          foodIds: ['vanilla', 'banana'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake thin, Roman-style semolina rounds, keeping them soft at the edges.',
        },
      ],
    },
    chokingNote:
      'It forms gummy lumps with dry centers if added too fast. Whisk well, and thin it again as it cools.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'egg-noodles',
    name: 'Egg noodles',
    aliases: [
      'egg pasta',
      'fresh pasta',
      'tagliatelle',
      'pâtes aux œufs',
      'pâtes aux oeufs',
      'nouilles aux œufs',
      'jidan mian',
      'fideos de huevo',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg', 'wheat'],
    sourceFoodIds: ['egg', 'wheat-flour'],
    diet: 'vegetarian',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'noodles',
    color: '#F8CF5E',
    servingColor: '#F3D477',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Once egg and wheat have each gone well, boil until very soft and blend with carrot.',
          foodIds: ['carrot'],
        },
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Drape a few wide, well-cooked noodles over the bowl’s edge for grabbing.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop soft noodles to the size of rice and mix into a vegetable mash.',
        },
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Toss broad noodles in a little oil so they come apart one at a time.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Snip into a thick, homemade chicken noodle soup.',
          foodIds: ['chicken'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Cut flat noodles into postage-stamp pieces.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Cut short and serve under a stew, or stir-fried with soft vegetables.',
        },
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Offer finger-length strands of tagliatelle to pick up and slurp.',
        },
      ],
    },
    chokingNote:
      'Long strands can trail down the throat, and cold noodles stick in a lump. Separate them and cut thin ones short.',
    generalNote:
      'These carry two allergens, so introduce egg and wheat separately first. Instant noodle seasoning is far too salty for little ones.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rice-noodles',
    name: 'Rice noodles',
    aliases: [
      'rice vermicelli',
      'pho noodles',
      'rice sticks',
      'nouilles de riz',
      'vermicelles de riz',
      'mifen',
      'bee hoon',
      'bihon',
      'ho fun',
      'banh pho',
      'fideos de arroz',
    ],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['rice'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'noodles',
    color: '#F8F0DE',
    servingColor: '#F7F2E4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil until they break easily and blend with squash and a little water.',
          foodIds: ['butternut-squash'],
        },
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Boil the widest kind until it tears at a touch, and lay out a few finger-length pieces.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Snip cooked vermicelli into tiny lengths and stir into a thick purée.',
        },
        {
          texture: 'finger',
          cut: 'noodles',
          text: 'Offer one wide, flat noodle at a time, boiled until it has no spring.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop into a mild coconut broth with minced greens.',
          foodIds: ['coconut'],
        },
        {
          texture: 'finger',
          cut: 'short_noodles',
          text: 'Rinse soft noodles so they don’t clump, then cut into inch-long bits.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'short_noodles',
          text: 'Set aside a short-cut portion of pad thai before the sauce goes in, with no peanuts.',
        },
        {
          texture: 'finger',
          cut: 'short_noodles',
          text: 'Serve cool, snipped noodles with lime and a drop of oil.',
          foodIds: ['lime'],
        },
      ],
    },
    chokingNote:
      'Noodles that are only soaked stay elastic, and vermicelli tangles into a ball. Boil them soft and use scissors.',
    generalNote:
      'A few brands add wheat starch. As with rice, chill leftovers quickly and use them within a day.',
    reviewerRole: 'dietitian',
  },
];
