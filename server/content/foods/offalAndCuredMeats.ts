import type { SparseFoodInput } from '../../src/content/schemas.js';

export const offalAndCuredMeats: SparseFoodInput[] = [
  {
    id: 'beef-liver',
    name: 'Beef liver',
    aliases: ['calf’s liver', 'ox liver', 'foie de veau', 'foie de bœuf', 'hígado de res'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['beef'],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'liver',
    color: '#7E3238',
    servingColor: '#84573F',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'stirred_in',
          text: 'Cook until no pink is left and blend one teaspoon into a bowl of parsnip purée.',
          foodIds: ['parsnip'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Purée a teaspoon of cooked beef liver with water and wipe it over a strip of toast.',
          foodIds: ['bread'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Grate a teaspoon from a frozen piece into simmering red lentils, and cook it through.',
          foodIds: ['red-lentils'],
        },
      ],
      '3': [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Mince a teaspoonful with slowly softened onion, which tames the bitterness.',
          foodIds: ['onion'],
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Hide two teaspoons, finely chopped, in your toddler’s share of a tomato stew.',
          foodIds: ['tomato'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend two teaspoons of cooked beef liver with olive oil and smear it thinly on toast.',
          foodIds: ['olive-oil', 'bread'],
        },
      ],
    },
    chokingNote:
      'Peel off the outer membrane and cut out the tubes, which don’t soften. On its own it is pasty, so mix it with something wet.',
    generalNote:
      'It has far more vitamin A than chicken liver, and too much builds up in the body. Keep to these amounts once a week at most, with no other liver that week. If your child takes vitamin A drops, ask the doctor first.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'oxtail',
    name: 'Oxtail',
    aliases: ['oxtails', 'rabo de res', 'rabo de toro', 'queue de bœuf', 'kkori'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['beef'],
    diet: 'omnivore',
    isIronRich: true,
    aisle: 'meat_fish',
    portion: { qty: 70, unit: 'g' },
    illustrationId: 'oxtail',
    color: '#BE4650',
    servingColor: '#80503A',
    servingByStage: {
      '1': [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer for three hours, skim the fat and blend the picked flesh with rutabaga.',
          foodIds: ['rutabaga'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Mince the tender, boned flesh and squeeze it together with mashed plantain into a soft cake.',
          foodIds: ['plantain'],
        },
      ],
      '2': [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Chop the silky strands small and mash with skinned lima beans.',
          foodIds: ['lima-beans'],
        },
      ],
      '3': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Snip fall-apart oxtail into short shreds and serve barely warm.',
        },
      ],
      '4': [
        {
          texture: 'mixed',
          cut: 'shredded',
          text: 'Spoon boned shreds and a little unsalted broth over soft rice.',
          foodIds: ['rice'],
        },
      ],
    },
    chokingNote:
      'Each joint has a round cap of cartilage that comes loose, and the small tail bones fit in a mouth. Never give it on the bone.',
    generalNote:
      'Chill the pot overnight and the fat lifts off in a sheet. Take your baby’s share out before browning sauce, soy sauce or stock cubes go in. Kare-kare is made with peanut.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sausage',
    name: 'Sausage',
    aliases: [
      'sausages',
      'pork sausage',
      'breakfast sausage',
      'chipolata',
      'bratwurst',
      'longaniza',
      'saucisse',
    ],
    group: 'protein',
    minAgeMonths: 24,
    minAgeReason:
      'One link can hold half a toddler’s salt for the day, and its shape makes it a leading cause of choking. Plain ground pork with herbs gives the same taste from 6 months.',
    allergenIds: [],
    sourceFoodIds: ['pork', 'beef'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'meat_fish',
    isPackaged: true,
    portion: { qty: 25, unit: 'g' },
    illustrationId: 'sausage',
    color: '#B9623A',
    servingColor: '#B07A58',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Squeeze the filling out of its casing, brown it fully in fine crumbs and mix a little with vegetables.',
        },
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Cook through, peel and quarter lengthwise, then cut into short, narrow strips.',
        },
      ],
    },
    chokingNote:
      'Never slice it into coins, which seal an airway like a cork. Once your child is 2, serve it without the chewy casing until age 4.',
    generalNote:
      'British sausages usually contain wheat rusk, and others add milk, soy or egg, so read each pack. Pork and beef are both counted here, since blends and beef casings are common. For a chicken one, log chicken as well.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'deli-meat',
    name: 'Deli turkey',
    aliases: [
      'sliced turkey',
      'lunch meat',
      'cold cuts',
      'sandwich meat',
      'blanc de dinde',
      'deli meat',
    ],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Sliced meats are brined with a lot of salt, often with nitrites, and can pick up Listeria from the slicer. Home-roasted turkey or chicken suits babies better.',
    allergenIds: [],
    sourceFoodIds: ['turkey'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'meat_fish',
    isPackaged: true,
    portion: { qty: 0.5, unit: 'slice' },
    illustrationId: 'deli_meat',
    color: '#F2C2AE',
    servingColor: '#EFC7B4',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Heat half a wafer-thin slice until steaming, cool it and tear into small shreds.',
        },
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Chop finely and cook into a hash of soft potato, as a once-in-a-while meal.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'A whole slice can drape over the throat, and a rolled one wads up. From 12 months, shred it small and avoid thick cubes.',
    generalNote:
      'Many other cold cuts are pork: see ham and salami. Some brands add milk, soy or wheat, mortadella has pistachios, and counter slicers are shared with cheese.',
    reviewerRole: 'pediatrician',
  },
  {
    id: 'salami',
    name: 'Salami and pepperoni',
    aliases: ['salami', 'pepperoni', 'cured chorizo', 'saucisson sec', 'salchichón', 'soppressata'],
    group: 'protein',
    minAgeMonths: 24,
    minAgeReason:
      'Dry sausages are among the saltiest meats, and most are cured without ever being cooked. We suggest none before age 2, and then only a little, heated through.',
    allergenIds: [],
    sourceFoodIds: ['pork'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'meat_fish',
    isPackaged: true,
    illustrationId: 'salami',
    color: '#B8404A',
    servingColor: '#B9504E',
    servingByStage: {
      '1': [],
      '2': [],
      '3': [],
      '4': [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Peel one thin slice, mince it and cook until sizzling before it goes into a dish.',
        },
      ],
    },
    chokingNote:
      'The slices are leathery, with a stringy ring of casing. Snack sticks and bite-size salami are firm and round, and unsuitable before age 4.',
    generalNote:
      'Straight from the pack it can carry Salmonella or E. coli. Look on the label for milk powder, and for the walnuts or hazelnuts in some French kinds.',
    reviewerRole: 'pediatrician',
  },
];
