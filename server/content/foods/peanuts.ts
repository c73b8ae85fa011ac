import type { SparseFoodInput } from '../../src/content/schemas.js';

export const peanuts: SparseFoodInput[] = [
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
      'ground peanuts',
      'groundnut',
      'crema de cacahuate',
      'mantequilla de maní',
      'huasheng jiang',
      'moongphali powder',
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
          text: 'After first tastes, thin 2 teaspoons with 2–3 of warm water and stir into oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Thin with fruit purée and spread a see-through layer on a toast strip.',
          foodIds: ['bread'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Beat a little smooth peanut butter into mashed sweet potato until no streaks remain.',
          foodIds: ['sweet-potato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Scrape very thinly over toast, then cut into small squares.',
          foodIds: ['bread'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Keep it smooth and thinly spread, with crushed raspberries in place of jelly.',
          foodIds: ['raspberry'],
        },
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Whisk with warm water and lime into a thin sauce for noodles.',
          foodIds: ['lime', 'pasta'],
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
    id: 'peanut-puffs',
    name: 'Peanut puffs',
    aliases: ['Bamba', 'peanut butter puffs', 'soufflés à la cacahuète'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['peanut'],
    sourceFoodIds: ['peanut-butter', 'corn'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut_puffs',
    color: '#F0B458',
    servingColor: '#E2AE62',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dissolve in warm water to a smooth paste. Offer a spoon tip, then wait 10 minutes.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Soften in water and mash into banana, building up from one puff to a handful.',
          foodIds: ['banana'],
        },
        {
          texture: 'finger',
          cut: 'sprinkle',
          text: 'Once peanut is going well, crush a few to a powder and roll a ripe banana spear in it.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Crumble to a powder and stir into oatmeal.',
          foodIds: ['oats'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Break into short pieces, pinch them flat and offer one at a time, with sips of water.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Serve a small bowl at the table as an easy way to keep up peanut.',
        },
      ],
    },
    chokingNote:
      'Use only the kind that dissolves quickly, with no nut pieces. Several at once can pack into a sticky lump.',
    generalNote:
      'With severe eczema or an egg allergy, see the doctor before your baby has any peanut. Watch for 2 hours after a first taste. Party-snack versions are much saltier and can contain milk.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'whole-peanuts',
    name: 'Whole peanuts',
    aliases: [
      'peanuts',
      'chopped peanuts',
      'crunchy peanut butter',
      'chunky peanut butter',
      'cacahuètes entières',
      'monkey nuts',
      'whole groundnuts',
      'cacahuates enteros',
      'maní entero',
      'sabut moongphali',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'A peanut, or half of one, can block a small airway or be breathed into a lung. Whole and chopped peanuts wait until age 5, and so do the pieces in crunchy peanut butter.',
    allergenIds: ['peanut'],
    diet: 'vegan',
    isIronRich: false,
    illustrationId: 'peanut',
    color: '#D9A566',
    servingColor: '#D9A566',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'Look for pieces on noodles and in satay sauce, snack bars and cookies. A cough or wheeze that starts after eating one needs prompt medical care, and trouble breathing is an emergency.',
    generalNote:
      'Peanut itself needn’t wait: smooth peanut butter, thinned, can start at about 6 months. With severe eczema or an egg allergy, see the doctor first.',
    reviewerRole: 'pediatrician',
  },
];
