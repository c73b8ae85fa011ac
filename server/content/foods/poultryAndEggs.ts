import type { FoodInput } from '../../src/content/schemas.js';

export const poultryAndEggs: FoodInput[] = [
  {
    id: 'egg',
    name: 'Egg',
    aliases: ['eggs', 'omelet', 'omelette', 'scrambled egg', 'hard-boiled egg', 'œuf', 'oeuf'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: true,
    illustrationId: 'egg',
    color: '#E3A56E',
    servingColor: '#F9D65C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Hard-boil, then blend white and yolk. Start with ¼ teaspoon in a familiar purée.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Once first tastes have gone well, cut a fully set omelet into wide strips.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'mash',
          text: 'Mash a hard-boiled egg with avocado so the yolk isn’t dry.',
        },
        {
          texture: 'finger',
          cut: 'strip',
          text: 'Cook a thin omelet with minced herbs on both sides and slice it into fingers.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Scramble until no wet patches remain and chop into soft vegetables.',
        },
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Cut a firm, tender frittata into small squares for pinching.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'quartered',
          text: 'Boil for 10–12 minutes and quarter lengthwise. Have some water on hand.',
        },
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop hard-boiled egg with a creamy dressing of mashed avocado and lemon.',
        },
      ],
    },
    chokingNote:
      'Dry yolk is pasty and boiled white is slippery. Moisten the one, cut up the other, and never offer a whole egg, even a quail’s.',
    generalNote:
      'Cook until white and yolk are both firm, and skip raw batter, mousse and homemade mayonnaise. Duck and quail eggs count as the same allergen. Once egg is going well, offer it about twice a week.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chicken',
    name: 'Chicken',
    aliases: ['chicken thigh', 'chicken breast', 'ground chicken', 'roast chicken', 'poulet'],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: [],
    diet: 'omnivore',
    isIronRich: true,
    illustrationId: 'drumstick',
    color: '#DB9566',
    servingColor: '#E8CBA4',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'puree',
          text: 'Poach boneless thigh for 25 minutes and blend with its broth and a carrot.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Shape ground chicken and grated zucchini into soft fingers, then steam through.',
        },
      ],
      2: [
        {
          texture: 'mashed',
          cut: 'minced',
          text: 'Mince braised thigh very finely and fold it into a moist vegetable mash.',
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Bake flat, tender patties with grated apple. They should crumble when pinched.',
        },
      ],
      3: [
        {
          texture: 'mixed',
          cut: 'minced',
          text: 'Chop stewed chicken small and serve it in plenty of unsalted sauce.',
        },
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Pull juicy meat into fine, short shreds and put out a few at a time.',
        },
      ],
      4: [
        {
          texture: 'finger',
          cut: 'shredded',
          text: 'Shred the family roast across the grain, moistening breast meat with its juices.',
        },
        {
          texture: 'mixed',
          cut: 'diced',
          text: 'Simmer pea-size pieces in a mild curry or pot pie filling until tender.',
        },
      ],
    },
    chokingNote:
      'Remove skin, gristle and every bone, including the thin one beside the drumstick. Cubes of dry breast are hard to chew, so shred or mince.',
    generalNote:
      'Cook to 165 °F (74 °C). Dark meat has more iron and stays moister. Nuggets are salty and usually contain wheat, often with egg or milk.',
    reviewerRole: 'dietitian',
  },
];
