import type { SparseFoodInput } from '../../src/content/schemas.js';

export const legumePastas: SparseFoodInput[] = [
  {
    id: 'lentil-pasta',
    name: 'Lentil pasta',
    aliases: ['red lentil pasta', 'pâtes de lentilles', 'pasta de lentejas'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['red-lentils'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['lunch', 'dinner'],
    aisle: 'pantry',
    isPackaged: true,
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'pasta',
    color: '#EE8A4E',
    servingColor: '#EDB083',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Boil a few pieces until they start to fall apart, and blend them smooth with some of their cooking water.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Pick the biggest spirals, cook them soft and rinse off the foam. They crumble in a tight fist, so have spares.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush well-cooked pieces with a fork, adding warm water until the mash stops feeling dry.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Turn tender spirals in a few drops of olive oil, since they dry out quickly on the tray.',
          foodIds: ['olive-oil'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'pasta_pieces',
          text: 'Chop soft spirals into plenty of cooked, crushed tomato, which helps the body absorb their iron.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'pasta_pieces',
          text: 'Break moist, cooked spirals in two or three and set out several at a time.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'pasta_pieces',
          text: 'Use more sauce than you think it needs, because it keeps soaking it up in the bowl.',
        },
        {
          texture: 'finger',
          cut: 'pasta',
          text: 'Serve whole spirals while they are still warm and tender, to eat by hand or spear.',
        },
      ],
    },
    chokingNote:
      'It firms up and turns crumbly as it cools. Check that a piece still flattens easily, and soften leftovers in boiling water.',
    generalNote:
      'Look for a box that lists only lentil flour. Some blends add wheat, rice, pea protein or egg.',
    reviewerRole: 'dietitian',
  },
];
