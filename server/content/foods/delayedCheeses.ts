import type { SparseFoodInput } from '../../src/content/schemas.js';

export const delayedCheeses: SparseFoodInput[] = [
  {
    id: 'brie',
    name: 'Brie (cooked)',
    aliases: [
      'Camembert',
      'Coulommiers',
      'ripened goat cheese',
      'bûche de chèvre',
      'soft-ripened cheese',
      'fromage à croûte fleurie',
    ],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Soft cheeses with a white rind can carry Listeria even when pasteurized, so young children should have them only cooked through. They are salty too, so we suggest waiting until 12 months.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'dairy_eggs',
    portion: { qty: 10, unit: 'g' },
    shoppingName: 'Pasteurized brie',
    illustrationId: 'brie',
    color: '#FBE7A8',
    servingColor: '#F8EBC4',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Only cooked: melt pasteurized brie into a dish until steaming throughout, then cool.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Bake until bubbling in the center, let it cool to warm and spread thinly on toast.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'The rind turns leathery in the oven, and melted cheese sets into a sticky lump. After the first birthday, remove the rind and use a thin layer.',
    generalNote:
      'The same cooked-only rule covers Camembert, ripened goat cheese and soft blue cheese. Just warm or runny is not enough.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'feta',
    name: 'Feta',
    aliases: ['feta cheese', 'Greek salad cheese'],
    group: 'dairy',
    minAgeMonths: 12,
    minAgeReason:
      'Feta is stored in brine and is one of the saltiest cheeses. Ricotta or fresh goat cheese is a gentler choice before 12 months.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'dairy_eggs',
    portion: { qty: 5, unit: 'g' },
    shoppingName: 'Pasteurized feta',
    illustrationId: 'feta',
    color: '#FFFDF7',
    servingColor: '#FCFAF2',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Rinse, then crumble a teaspoon finely over warm lentils or roasted vegetables.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix a little into soft spinach fritters, where it is the only salt needed.',
          foodIds: ['spinach', 'egg', 'wheat-flour'],
        },
      ],
    },
    chokingNote:
      'The cubes sold for salads are firm enough to lodge in the throat. From 12 months, crush them to small crumbs.',
    generalNote:
      'Check that it is pasteurized. Sheep and goat milk count as the milk allergen, and traditional feta may be set with animal rennet.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'raw-milk-cheese',
    name: 'Raw-milk cheese',
    aliases: [
      'unpasteurized cheese',
      'unpasteurised cheese',
      'Comté',
      'Parmigiano-Reggiano',
      'Reblochon',
      'Roquefort',
      'Morbier',
      'fromage au lait cru',
      'queso de leche cruda',
    ],
    group: 'dairy',
    minAgeMonths: 60,
    minAgeReason:
      'Unpasteurized milk can carry E. coli, Listeria and Salmonella, which can make a young child very ill and damage the kidneys. Wait until at least age 5.',
    allergenIds: ['milk'],
    sourceFoodIds: ['whole-milk'],
    diet: 'omnivore',
    isIronRich: false,
    needsCooking: false,
    aisle: 'dairy_eggs',
    illustrationId: 'cheese_wheel',
    color: '#E3A852',
    servingColor: '#F3DFA6',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Infection is the concern here, and grating it or cutting off the rind doesn’t help. Offer a pasteurized cheese, grated or in thin strips.',
    generalNote:
      'Look for “raw milk” or “au lait cru” on the label, and ask at markets. Raw milk, cream and yogurt carry the same risk. France exempts hard, cooked cheeses (Comté, Gruyère and Emmental), while US advice makes no exception. If your child has had some, call the doctor about any fever, vomiting or diarrhea, and right away if there is blood.',
    reviewerRole: 'pediatrician',
  },
];
