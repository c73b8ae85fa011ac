import type { FoodInput } from '../../src/content/schemas.js';

export const peanutsAndSeeds: FoodInput[] = [
  {
    id: 'peanut-butter',
    name: 'Peanut butter',
    aliases: [
      'peanut',
      'smooth peanut butter',
      'peanut powder',
      'groundnut paste',
      'beurre de cacahuète',
      'beurre d’arachide',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['peanut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut_butter',
    color: '#D28E44',
    servingColor: '#CE9552',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Thin smooth peanut butter with warm water until runny. Start with ¼ teaspoon in a purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Loosen 2 teaspoons with as much warm water or more, and stir into oatmeal.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Thin with fruit purée and spread a see-through layer on a toast strip.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Beat a little smooth peanut butter into mashed sweet potato until no streaks remain.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape very thinly over toast, then cut into small squares.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Keep it smooth and thinly spread, with crushed raspberries in place of jelly.',
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Whisk with warm water and lime into a thin sauce for noodles.',
        },
      ],
    },
    chokingNote:
      'A glob can seal the airway, so never serve it from the spoon or in a thick layer. Use smooth only, thinned or barely spread. Whole peanuts wait until age 5.',
    generalNote:
      'If your baby has severe eczema or an egg allergy, see the doctor before any peanut. At any age, begin with a spoon tip, wait 10 minutes, give the rest slowly and watch for 2 hours. Choose a jar with no honey, sugar or salt.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tahini',
    name: 'Tahini',
    aliases: [
      'sesame',
      'sesame paste',
      'ground sesame seeds',
      'tahina',
      'tahin',
      'purée de sésame',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['sesame'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'sesame',
    color: '#E8D1A0',
    servingColor: '#DCC08F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk with water until pourable, and stir about ¼ teaspoon into a known purée.',
        },
      ],
      2: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin a teaspoon and mix it into mashed banana, which hides the bitterness.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Brush a thin, watered-down coat over roasted carrot sticks.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Blend into soft eggplant with lemon for a salt-free baba ganoush.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Toss small cauliflower pieces, cooked soft, in a thin film of tahini sauce.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Thin with lemon and water and let your toddler drizzle it over dinner.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Spread a very thin layer on toast and top with crushed fruit.',
        },
      ],
    },
    chokingNote:
      'Straight from the jar it glues itself to the palate. It thickens with the first splash of water, so keep adding until it runs.',
    generalNote:
      'Tahini is ground sesame, and an easy way to keep sesame on the menu about twice a week. Stir the oil back in before measuring.',
    reviewerRole: 'dietitian',
  },
];
