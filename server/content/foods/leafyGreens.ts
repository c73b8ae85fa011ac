import type { SparseFoodInput } from '../../src/content/schemas.js';

export const leafyGreens: SparseFoodInput[] = [
  {
    id: 'spinach',
    name: 'Spinach',
    aliases: ['baby spinach', 'épinards', 'palak', 'espinaca', 'bocai', 'sabanekh'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'spinach',
    color: '#3E9E47',
    servingColor: '#3F8444',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wilt for 3 minutes, drain, and blend with potato or pear until no flecks cling.',
          foodIds: ['potato', 'pear'],
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Mince wilted leaves, mash with banana and ground oats, and bake as soft green fingers.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop cooked leaves very finely and stir through mashed sweet potato.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work minced, squeezed spinach into soft potato cakes.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Drop a cube of frozen chopped spinach into simmering dal and cook it through.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'baked_pieces',
          text: 'Bake it into a soft fritter and break that into small bites.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Snip wilted leaves into curries, sauces or a thick soup.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Blend a handful into batter for bright green pancakes.',
          foodIds: ['egg', 'wheat-flour', 'pancake'],
        },
      ],
    },
    chokingNote:
      'Raw leaves stick to the roof of the mouth, and cooked ones gather into a stringy wad. Cook, then chop finely.',
    generalNote:
      'Serve with tomato or citrus to help its iron absorb. Spinach is high in nitrates, which change as leftovers sit, so chill it promptly and use within a day, or freeze.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'swiss-chard',
    name: 'Swiss chard',
    aliases: ['chard', 'rainbow chard', 'silverbeet', 'blette', 'bette à carde', 'acelga'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 30, unit: 'g' },
    illustrationId: 'swiss_chard',
    color: '#358F4C',
    servingColor: '#4C8A4C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil the green part for 5 minutes, drain and blend with zucchini.',
          foodIds: ['zucchini'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Boil just the leaves, chop them very finely and pat with potato into soft, flat cakes.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop wilted leaves to a paste and stir into soft polenta.',
          foodIds: ['polenta'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind minced, cooked leaves with mashed lentils into tender patties.',
          foodIds: ['red-lentils'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'String the stalks, simmer for 15 minutes and mince with the leaves.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut the colorful stalks crosswise into tiny pieces and cook until soft.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Braise chopped stalks and leaves with tomato until both are soft.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook minced leaves into a thick, soft fritter and slice it into fingers.',
          foodIds: ['egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'The stalks have strings like celery, and big wet leaves can drape over the throat. Pull the strings and chop both parts small.',
    generalNote:
      'Chard is rich in nitrates. Pour off its cooking water, vary your greens, and eat or freeze leftovers within a day.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'endive',
    name: 'Endive',
    aliases: ['Belgian endive', 'chicory', 'witloof', 'chicon', 'endibia'],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Endives',
    illustrationId: 'endive',
    color: '#EEF0B4',
    servingColor: '#EEEBB8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Cut out the bitter cone, braise for 20 minutes and blend with potato.',
          foodIds: ['potato'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Cook with apple until melting, then mince and mash together.',
          foodIds: ['apple'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop braised endive finely into a mild white sauce.',
          foodIds: ['wheat-flour', 'whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'thin_pieces',
          text: 'Slice soft, cooked leaves crosswise into small squares.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Cut up your toddler’s share of an endive gratin into short pieces.',
          foodIds: ['gruyere', 'whole-milk'],
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Offer a few hair-thin shreds from the tender tips as a first salad.',
        },
      ],
    },
    chokingNote:
      'Cooked endive separates into long, slippery strands, and the raw base is stiff. Always cut it across the leaf.',
    generalNote: 'Bitter flavors can take ten or more tries, and a single lick counts.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'lettuce',
    name: 'Lettuce',
    aliases: [
      'romaine',
      'butter lettuce',
      'iceberg',
      'salad leaves',
      'laitue',
      'salade verte',
      'little gem',
      'lechuga',
      'shengcai',
      'khass',
    ],
    group: 'vegetable',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'lettuce',
    color: '#8FD04A',
    servingColor: '#A9D46F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Wilt a few leaves with peas for 5 minutes and blend, as French cooks do.',
          foodIds: ['peas'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Braise a lettuce heart until limp and mince it into mashed potato.',
          foodIds: ['potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop washed butter lettuce to confetti and mix it with avocado.',
          foodIds: ['avocado'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Cut tender leaves into short, fine ribbons and moisten with olive oil.',
          foodIds: ['olive-oil'],
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Stir finely chopped lettuce into a taco bowl with mashed beans.',
          foodIds: ['corn-tortilla', 'white-beans'],
        },
      ],
    },
    chokingNote:
      'Pieces of leaf cling to the tongue and palate and often cause gagging. Shred finely, leave out hard ribs and offer water alongside.',
    generalNote: null,
    reviewerRole: 'dietitian',
  },
  {
    id: 'raw-sprouts',
    name: 'Raw sprouts',
    aliases: [
      'alfalfa sprouts',
      'raw bean sprouts',
      'mung bean sprouts',
      'graines germées',
      'pousses de haricot mungo',
      'sprouts',
    ],
    group: 'vegetable',
    minAgeMonths: 60,
    minAgeReason:
      'Sprouts grow in warm, damp conditions that also suit Salmonella and E. coli, and rinsing doesn’t remove them. Leave raw sprouts off the plate until at least age 5.',
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    illustrationId: 'sprouts',
    color: '#B6D96A',
    servingColor: '#DDE8B8',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'The thin strands tangle into a clump that is hard to chew. Look for them in sandwiches, salads and spring rolls before sharing.',
    generalNote:
      'This is about sprouted seeds and beans, raw or barely cooked. Brussels sprouts are a different food, fine from 6 months.',
    reviewerRole: 'pediatrician',
  },
];
