import type { SparseFoodInput } from '../../src/content/schemas.js';

export const seedButters: SparseFoodInput[] = [
  {
    id: 'tahini',
    name: 'Tahini',
    aliases: [
      'sesame',
      'sesame paste',
      'tahina',
      'tahin',
      'purée de sésame',
      'tehina',
      'til paste',
      'pasta de ajonjolí',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    sourceFoodIds: ['sesame-seeds'],
    diet: 'vegan',
    isIronRich: false,
    isCommon: true,
    mealTypes: ['breakfast', 'lunch', 'dinner', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    portion: { qty: 1.5, unit: 'tsp' },
    illustrationId: 'tahini',
    color: '#E8D1A0',
    servingColor: '#DCC08F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Whisk with water until pourable, and stir about ¼ teaspoon into a known purée.',
        },
        {
          texture: 'finger',
          cut: 'coated_wedge',
          text: 'Once sesame has gone well, thin it with water and wipe a little over a soft sweet potato wedge.',
          foodIds: ['sweet-potato'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Build up to a teaspoon, thinned and mixed into banana to hide the bitterness.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Brush a thin, watered-down coat over roasted carrot sticks.',
          foodIds: ['carrot'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Blend into soft eggplant with lemon for a salt-free dip.',
          foodIds: ['eggplant', 'lemon'],
        },
        {
          texture: 'finger',
          cut: 'coated_pieces',
          text: 'Toss small cauliflower pieces, cooked soft, in a thin film of tahini sauce.',
          foodIds: ['cauliflower'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin with lemon and water and let your toddler drizzle it over dinner.',
          foodIds: ['lemon'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a very thin layer on toast and top with crushed fruit.',
          foodIds: ['bread'],
        },
      ],
    },
    chokingNote:
      'Straight from the jar it glues itself to the palate. It thickens with the first splash of water, so keep adding until it runs. Grind whole sesame seeds finely.',
    generalNote:
      'Tahini is ground sesame, and an easy way to keep sesame on the menu about twice a week. Stir the oil back in before measuring.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sunflower-seed-butter',
    name: 'Sunflower seed butter',
    aliases: ['sunflower butter', 'purée de graines de tournesol'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['sunflower-seeds'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'neutral',
    isTopping: true,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 1, unit: 'tsp' },
    illustrationId: 'sunflower_butter',
    color: '#C4975A',
    servingColor: '#C4A070',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Whisk half a teaspoon with warm water until runny and mix into cereal.',
          foodIds: ['infant-oat-cereal'],
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Water it down until it drips, then paint a little on a soft, steamed parsnip stick.',
          foodIds: ['parsnip'],
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin well and stir through mashed pear or pumpkin.',
          foodIds: ['pear', 'pumpkin'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Cut it with applesauce and brush lightly over a toast strip.',
          foodIds: ['applesauce', 'bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Loosen with coconut milk to dress chopped noodles.',
          foodIds: ['coconut-milk', 'pasta'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mix a spoonful with oats and mashed pear, and bake as small, soft rounds.',
          foodIds: ['oats', 'pear'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread very thinly on toast for a daycare lunch without nuts.',
          foodIds: ['bread'],
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Make a runny dip with lime for steamed vegetables.',
          foodIds: ['lime'],
        },
      ],
    },
    chokingNote:
      'It is every bit as sticky as peanut butter, so no spoonfuls or thick layers. Whole sunflower seeds are a hazard too.',
    generalNote:
      'Look for an unsweetened jar, and check for shared equipment if your child has a nut allergy. It doesn’t count as a peanut or tree nut exposure. It can turn baked goods green, harmlessly.',
    reviewerRole: 'dietitian',
  },
];
