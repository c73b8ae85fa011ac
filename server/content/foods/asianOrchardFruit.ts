import type { SparseFoodInput } from '../../src/content/schemas.js';

export const asianOrchardFruit: SparseFoodInput[] = [
  {
    id: 'asian-pear',
    name: 'Asian pear',
    aliases: [
      'Asian pears',
      'nashi',
      'nashi pear',
      'Korean pear',
      'Chinese pear',
      'apple pear',
      'xue li',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['pear'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Asian pears',
    illustrationId: 'asian_pear',
    color: '#DDB253',
    servingColor: '#F5EBC8',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Peel, core and steam it for 20 minutes, then blend. It makes its own juice.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Poach thick, peeled wedges for 30 minutes or more, until they crush with a light pinch.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Steam a cored half in a bowl until collapsing, and mash the flesh out of its skin.',
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Simmer skinless wedges with a coin of ginger until soft, and serve just the fruit.',
          foodIds: ['ginger'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'grated',
          text: 'Grate it raw on the finest holes, straight into warm rice porridge.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cook small cubes until they are translucent and have lost their crunch.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Shred a chilled, peeled piece and squeeze it lightly into a pile for pinching.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew diced nashi with cinnamon for a warm dessert.',
          foodIds: ['cinnamon'],
        },
      ],
    },
    chokingNote:
      'Unlike other pears, it stays hard when ripe. Treat it like raw apple: cook it soft or grate it until age 4.',
    generalNote:
      'Steamed pear for a cough is traditionally made with honey, which must wait until 12 months, even cooked.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pomelo',
    name: 'Pomelo',
    aliases: ['pummelo', 'shaddock', 'youzi', 'chakotra', 'suha', 'bưởi', 'som o'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['snack'],
    flavor: 'sweet',
    needsCooking: false,
    aisle: 'produce',
    portion: { qty: 40, unit: 'g' },
    illustrationId: 'pomelo',
    color: '#B7D04E',
    servingColor: '#F6D9A6',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Free the pulp from all its membrane and blend a spoonful with ripe banana.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Crush the loose juice sacs with a fork and mix them into avocado.',
          foodIds: ['avocado'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop bare pulp finely and scatter it through mashed mango.',
          foodIds: ['mango'],
        },
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Rub a skinned segment apart into tiny clusters of juicy beads.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'flaked',
          text: 'Break peeled, seeded segments into small, loose flakes for your toddler to pick over.',
        },
      ],
    },
    chokingNote:
      'The membrane is far tougher than an orange’s and can’t be chewed. Strip it off with the pith and seeds, and discard any dry, hard pulp.',
    generalNote:
      'Like grapefruit, pomelo changes how some medicines work. Check with a pharmacist if your child takes any.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'jujube',
    name: 'Jujube (red date)',
    aliases: ['jujubes', 'red dates', 'Chinese date', 'hong zao', 'daechu', 'annab'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'pantry',
    portion: { qty: 2, unit: '' },
    shoppingName: 'Dried jujubes (red dates)',
    illustrationId: 'jujube',
    color: '#B23A2E',
    servingColor: '#B9713F',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer two pitted, dried jujubes for 30 minutes, sieve out the skins, and thin the paste with water.',
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Smear a film of the cooked, sieved paste on a finger of toast.',
          foodIds: ['bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Scrape the flesh from well-steamed ones and mash it into soupy millet.',
          foodIds: ['millet'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Cook pitted jujubes in congee until plump, then skin them and mince them back in.',
          foodIds: ['rice'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Lift one out of the soup, check it for a pit, and chop it finely into the bowl.',
        },
        {
          texture: 'finger',
          cut: 'grated',
          text: 'Grate a crisp, fresh jujube down to its stone and serve the shreds.',
        },
      ],
    },
    chokingNote:
      'The pit is pointed at both ends and can pierce the gut, so get urgent care if one is swallowed. Cut open even those sold pitted. Whole jujubes, fresh or dried, can block the airway.',
    generalNote:
      'Buy plain dried fruit. “Honey dates” are candied, and jujube tea from a jar is made with sugar or honey.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'quince',
    name: 'Quince',
    aliases: ['quinces', 'coing', 'safarjal', 'ayva', 'marmelo'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'snack'],
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 0.25, unit: '' },
    shoppingName: 'Quinces',
    illustrationId: 'quince',
    color: '#EFCB3E',
    servingColor: '#EDB27A',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer peeled, cored slices with a sweet apple for 40 minutes, and blend.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Poach a peeled wedge in plain water for about an hour, until it barely holds together.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash slow-cooked quince with ripe pear, which supplies the sweetness.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Bake cored, skinless wedges under foil with some water until blushing and soft.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Stew small cubes with finely shredded lamb, as in a Persian khoresh.',
          foodIds: ['lamb'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Dice poached fruit, trimming off the gritty part next to the core.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Spoon tender, vanilla-poached pieces over breakfast oatmeal.',
          foodIds: ['vanilla', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'wedge',
          text: 'Roast wedges in a covered dish alongside dinner until a spoon cuts them.',
        },
      ],
    },
    chokingNote:
      'Raw quince is about as hard as wood and is never served to a child. Cut the core out generously, as it stays tough after cooking.',
    generalNote:
      'Discard the seeds, which release cyanide when crushed. Quince paste (membrillo) is about half sugar.',
    reviewerRole: 'dietitian',
  },
];
