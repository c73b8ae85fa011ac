import type { SparseFoodInput } from '../../src/content/schemas.js';

export const sourAndDriedFruit: SparseFoodInput[] = [
  {
    id: 'cranberry',
    name: 'Cranberry',
    aliases: ['cranberries', 'canneberge', 'arándano rojo'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 15, unit: 'g' },
    shoppingName: 'Cranberries (fresh or frozen)',
    illustrationId: 'cranberry',
    color: '#C9273F',
    servingColor: '#C13450',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer a small handful with a chopped apple until they burst, then blend and strain.',
          foodIds: ['apple'],
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Stir stewed, blended cranberries into banana and oats, and bake as soft bars.',
          foodIds: ['banana', 'oats'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'stirred_in',
          text: 'Crush a few well-stewed cranberries into sweet potato, breaking up the skins.',
          foodIds: ['sweet-potato'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Cook them down with ripe pear to a jammy mash and dab it on oatmeal.',
          foodIds: ['pear', 'oats'],
        },
        {
          texture: 'finger',
          cut: 'flattened',
          text: 'Stew until soft, cool, and press each one completely flat. They are very sour.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make a holiday sauce of cranberries simmered and crushed with chopped orange.',
          foodIds: ['orange'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake finely chopped ones into soft, flat banana and oat rounds.',
          foodIds: ['banana', 'oats'],
        },
      ],
    },
    chokingNote:
      'Raw cranberries are firm little balls, and dried ones are tough and tacky. Cook and crush fresh ones. Soak and mince any dried.',
    generalNote: 'Dried cranberries, canned sauce and juice drinks nearly always have added sugar.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'rhubarb',
    name: 'Rhubarb',
    aliases: ['rhubarbe', 'ruibarbo', 'rivas', 'Rhabarber'],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'produce',
    portion: { qty: 20, unit: 'g' },
    illustrationId: 'rhubarb',
    color: '#DE4560',
    servingColor: '#E58A8C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Stew a little chopped stalk with three times as much sweet pear, and blend.',
          foodIds: ['pear'],
        },
        {
          texture: 'finger',
          cut: 'thin_spread',
          text: 'Blend stewed rhubarb with apple and spread it sparingly on a toast strip.',
          foodIds: ['apple', 'bread'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook thin slices until they dissolve, and soften the sourness with mashed banana.',
          foodIds: ['banana'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Simmer it with strawberries into a lumpy compote.',
          foodIds: ['strawberry'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'stirred_in',
          text: 'Marble a spoonful of stewed rhubarb through thick yogurt for an unsweetened fool.',
          foodIds: ['yogurt'],
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Bake small pieces with diced apple under foil until both are soft.',
          foodIds: ['apple'],
        },
      ],
    },
    chokingNote:
      'Raw stalks are hard, and cooked ones separate into long strings. Slice thinly across the stalk before cooking.',
    generalNote:
      'The leaves are poisonous, so trim off every bit and keep children away from the plant. The stalks have some oxalate too: serve small amounts now and then, and ask the doctor first if your child has kidney trouble.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'dried-apricot',
    name: 'Dried apricots',
    aliases: ['dried apricot', 'abricots secs', 'orejones', 'sukhi khubani'],
    group: 'fruit',
    minAgeMonths: 9,
    minAgeReason:
      'They are leathery, and much sweeter than the fresh fruit. We suggest about 9 months, simmered soft and cut very small.',
    allergenIds: [],
    sourceFoodIds: ['apricot'],
    diet: 'vegan',
    isIronRich: false,
    flavor: 'sweet',
    aisle: 'pantry',
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'dried_apricot',
    color: '#F2922E',
    servingColor: '#E8963A',
    servingByStage: {
      1: [],
      2: [],
      3: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Simmer one for 15 minutes until swollen, and mince it into a lentil stew.',
          foodIds: ['red-lentils'],
        },
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Blend stewed ones with their cooking water into a loose, tangy sauce.',
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Let finely chopped pieces melt into a slow-cooked lamb tagine.',
          foodIds: ['lamb'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Soak, mince and bake them in soft oat and applesauce rounds.',
          foodIds: ['oats', 'applesauce'],
        },
      ],
    },
    chokingNote:
      'A whole or halved one is too tough to chew and molds itself to the throat. Cook and mince it, and check for a pit.',
    generalNote:
      'Bright orange ones are preserved with sulfites, which bother some children with asthma. Brown ones usually aren’t. Serve them at meals, as they stick to teeth. Apricot kernels are poisonous.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'tamarind',
    name: 'Tamarind',
    aliases: [
      'imli',
      'tamarindo',
      'tamarind paste',
      'tamarind pulp',
      'puli',
      'sampalok',
      'tamr hindi',
      'tamarin',
    ],
    group: 'fruit',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    shoppingName: 'Plain tamarind pulp',
    illustrationId: 'tamarind',
    color: '#A8744A',
    servingColor: '#8A5232',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'drizzle',
          text: 'Soak a dab of pulp in hot water, strain, and cook a few drops into lentil purée.',
          foodIds: ['red-lentils'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'drizzle',
          text: 'Sharpen mashed pumpkin with half a teaspoon of the strained, simmered liquid.',
          foodIds: ['pumpkin'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Moisten soft rice with a mild rasam of tamarind, tomato and cumin.',
          foodIds: ['rice', 'tomato', 'cumin'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Sour a vegetable soup with strained pulp for sinigang, and ladle out your toddler’s bowl before seasoning.',
        },
      ],
    },
    chokingNote:
      'Pods and even “seedless” blocks hide hard seeds, strings and bits of shell. Soak and strain the pulp, and never give a sticky lump to suck.',
    generalNote:
      'Concentrates and soup mixes can be salty, and chutneys are sweetened. Skip tamarind candy: some imported kinds have been found to contain lead.',
    reviewerRole: 'dietitian',
  },
];
