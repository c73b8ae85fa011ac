import type { SparseFoodInput } from '../../src/content/schemas.js';

export const heritageGrains: SparseFoodInput[] = [
  {
    id: 'ragi',
    name: 'Ragi (finger millet)',
    aliases: ['finger millet', 'nachni', 'ragi flour', 'kezhvaragu', 'wimbi'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['millet'],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tbsp' },
    shoppingName: 'Ragi flour',
    illustrationId: 'fine_grain_bowl',
    color: '#94503A',
    servingColor: '#9C7262',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Whisk a tablespoon of ragi flour into half a cup of cold water, then stir over low heat until dark and shiny.',
        },
        {
          texture: 'finger',
          cut: 'bar',
          text: 'Cook it extra thick with banana, cool it in a shallow dish and cut wobbly fingers.',
          foodIds: ['banana'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Serve a thicker kanji with crushed papaya, whose vitamin C helps with the iron.',
          foodIds: ['papaya'],
        },
      ],
      3: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Steam it with mashed sweet potato until set, and cut into tender cubes.',
          foodIds: ['sweet-potato'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Make a morning bowl with chopped ripe fig and no jaggery.',
          foodIds: ['fig'],
        },
      ],
    },
    chokingNote:
      'Ragi mudde is meant to be swallowed in unchewed balls, which young children must not try. Break it down in plenty of liquid.',
    generalNote:
      'Ragi malt and sathu maavu mixes commonly add sugar, milk powder, wheat, peanut or cashew. Start with the plain flour. It is rich in calcium, but has only about as much iron as oats.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'sorghum',
    name: 'Sorghum (jowar)',
    aliases: ['jowar', 'jowar flour', 'sorghum flour', 'guinea corn', 'mabele', 'cholam'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tbsp' },
    shoppingName: 'Sorghum flour',
    illustrationId: 'sorghum',
    color: '#C9743F',
    servingColor: '#DCC49C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Dry-roast a spoonful of jowar flour, add water gradually and boil gently for 8 minutes.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Work the cooked paste into mashed pumpkin and steam it as a small, flat round.',
          foodIds: ['pumpkin'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Make it thick enough to hold a ridge, with soft pear crushed in.',
          foodIds: ['pear'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Crumble a fresh bhakri into dal and wait until it has gone mushy.',
          foodIds: ['red-lentils'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Pressure-cook the cracked grain until tender and serve it moist, with vegetables.',
        },
      ],
    },
    chokingNote:
      'The whole grains are firm little beads even when boiled, and popped jowar is as risky as popcorn. Bhakri hardens within hours.',
    generalNote:
      'Sorghum has no gluten, though cooks sometimes add wheat flour to make it easier to roll. Don’t sprout it at home: the shoots produce cyanide.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'bajra',
    name: 'Bajra (pearl millet)',
    aliases: ['pearl millet', 'bajra flour', 'bajri', 'kambu', 'mahangu'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    sourceFoodIds: ['millet'],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 1, unit: 'tbsp' },
    shoppingName: 'Bajra flour',
    illustrationId: 'pearl_millet',
    color: '#A9A484',
    servingColor: '#B5AB8E',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Make a thin raab from bajra flour and water, simmered for 10 minutes with nothing to sweeten it.',
        },
        {
          texture: 'finger',
          cut: 'log',
          text: 'Stir it over the heat with grated apple until stiff, then shape soft logs once cool.',
          foodIds: ['apple'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Pressure-cook the cracked grain with moong dal and mash well.',
          foodIds: ['mung-beans'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'mash',
          text: 'Rub a piece of rotla to crumbs and soak them in mashed cooked eggplant.',
          foodIds: ['eggplant'],
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'griddled_strip',
          text: 'Pat out a thin bajra flatbread with boiled potato in the dough to keep it tender, and cut it in strips.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'Bajra breads are thick and dry, and come apart in hard-edged chunks. Soak them, or soften the dough with a vegetable.',
    generalNote:
      'It is one of the better grains for iron. The flour turns bitter quickly, so buy a small bag and keep it cold. Rotate it with other grains, as a lot every day can work against iodine.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'amaranth',
    name: 'Amaranth grain',
    aliases: ['amaranto', 'rajgira', 'kiwicha', 'amaranth flour'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: true,
    mealTypes: ['breakfast'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'amaranth',
    color: '#B8325A',
    servingColor: '#DCC590',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Give the seeds 25 minutes in three times their volume of water, then blend with peach.',
          foodIds: ['peach'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bind the cooked seeds with mashed plantain and bake a soft, flat round.',
          foodIds: ['plantain'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Offer it just as it cooks, thick and clingy, on a spoon your baby can take.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Mix with crushed black beans for a bowl with two sources of iron.',
          foodIds: ['black-beans'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'sprinkle',
          text: 'Stir a spoonful of the popped kind into moist fruit, so none stays dry.',
        },
      ],
    },
    chokingNote:
      'It turns gluey when cold and needs loosening. Alegría bars and rajgira chikki are hard, sticky sweets that wait until at least 4.',
    generalNote:
      'Always cook or pop it, since the raw seeds pass straight through. It is unrelated to wheat. The bars are often bound with honey.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fonio',
    name: 'Fonio',
    aliases: ['acha', 'fundi', 'findi'],
    group: 'grain',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'vegan',
    isIronRich: false,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    flavor: 'neutral',
    aisle: 'pantry',
    portion: { qty: 15, unit: 'g' },
    illustrationId: 'fine_grain_bowl',
    color: '#EADBB6',
    servingColor: '#EDE0C0',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Simmer one part in six parts water for a few minutes, until it is as smooth as a thin gruel.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Squeeze the warm grains together with mashed carrot into a flat, tender round.',
          foodIds: ['carrot'],
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Cook it soft and beat in ripe mango.',
          foodIds: ['mango'],
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Wet the fluffy grains with an unsalted stew of finely chopped okra.',
          foodIds: ['okra'],
        },
      ],
      4: [
        {
          texture: 'mixed',
          cut: 'soft_grains',
          text: 'Serve a small mound under whatever mild sauce the family is having.',
        },
      ],
    },
    chokingNote:
      'Steamed dry, the tiny grains scatter and can set off coughing. Unwashed fonio may also carry sand, so rinse it until the water is clear.',
    generalNote:
      'This West African grain is free of gluten and cooks in about 5 minutes. It is often served with groundnut sauce, which is peanut.',
    reviewerRole: 'dietitian',
  },
];
