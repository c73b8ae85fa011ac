import type { SparseFoodInput } from '../../src/content/schemas.js';

export const breakfastBreads: SparseFoodInput[] = [
  {
    id: 'waffle',
    name: 'Waffle',
    aliases: ['toaster waffle', 'Belgian waffle', 'gaufre'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg', 'milk', 'wheat'],
    sourceFoodIds: ['egg', 'whole-milk', 'wheat-flour'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'waffle',
    color: '#E3A64F',
    servingColor: '#E8BC70',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Make one without sugar, take it out while pale but cooked through, and cut along the grid into wide strips.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Press mashed raspberries into the pockets of a long, soft piece.',
          foodIds: ['raspberry'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Snip it into single squares, each dampened with a dab of fruit purée.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Serve a quarter for biting, with crushed peach where the syrup would go.',
          foodIds: ['peach'],
        },
      ],
    },
    chokingNote:
      'Overtoasted ridges are hard enough to scratch, and the pearl sugar in Liège waffles stays in solid lumps. It should bend without cracking.',
    generalNote:
      'Freezer waffles are usually sweetened and fairly salty, and may add soy. A homemade batch freezes just as well. Wait until egg, milk and wheat have each been tried alone.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'french-toast',
    name: 'French toast',
    aliases: ['eggy bread', 'pain perdu'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg', 'milk', 'wheat'],
    sourceFoodIds: ['bread', 'egg', 'whole-milk'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    aisle: 'bakery',
    illustrationId: 'french_toast',
    color: '#EDB95A',
    servingColor: '#E8BB68',
    servingByStage: {
      1: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Fry a thin, unsweetened slice until set in the center, remove the crusts and cut it in three.',
        },
      ],
      2: [
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Add cinnamon to the soak, and serve fingers that are cool to the touch.',
          foodIds: ['cinnamon'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cube a slice and spread the pieces out, so that they go in one by one.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'triangle',
          text: 'Cut corner to corner into triangles, with warm crushed strawberries for dipping.',
          foodIds: ['strawberry'],
        },
      ],
    },
    chokingNote:
      'Thick slices stay wet and gluey inside. Use seedless sandwich bread, and tear one piece open to see that it has cooked.',
    generalNote:
      'The egg must be firm right through. Brioche and challah are sweetened, sometimes with honey, so plain bread is the one for babies. Offer it after its three allergens are known.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bagel',
    name: 'Bagel',
    aliases: ['plain bagel', 'mini bagel', 'beigel'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Boiling makes a bagel far denser and chewier than bread, and a whole one can hold more than a baby’s salt for the day.',
    allergenIds: ['wheat'],
    sourceFoodIds: ['wheat-flour'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'bagel',
    color: '#DDA25A',
    servingColor: '#E6C48C',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'thin_slice',
          text: 'Shave into slices as thin as a coin, toast them lightly and moisten with avocado.',
          foodIds: ['avocado'],
        },
      ],
    },
    chokingNote:
      'A gnawed bagel, fresh or frozen, releases a gummy wad that is hard to cough up. Don’t use one for teething, and avoid seeded tops.',
    generalNote:
      'Even plain ones pick up sesame at the bakery. Some doughs have egg, honey or barley malt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'croissant',
    name: 'Croissant',
    aliases: ['butter croissant', 'crescent roll', 'cuernito'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'The layers squash into a greasy lump that babies find hard to move around, and the dough has salt and a little sugar. It is an occasional taste from 12 months.',
    allergenIds: ['egg', 'milk', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['wheat-flour', 'butter', 'egg'],
    diet: 'vegetarian',
    isIronRich: false,
    flavor: 'neutral',
    needsCooking: false,
    aisle: 'bakery',
    isPackaged: true,
    illustrationId: 'croissant',
    color: '#E3A04C',
    servingColor: '#EBC583',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Brush off the loose flakes and tear part of a plain one into small bits.',
        },
      ],
    },
    chokingNote:
      'Flakes can tickle the airway and the stretchy middle wads up. The pointed ends are often baked hard, so keep those for yourself.',
    generalNote:
      'The shine is usually egg. Almond and chocolate versions add tree nuts or soy, along with much more sugar.',
    reviewerRole: 'dietitian',
  },
];
