import type { SparseFoodInput } from '../../src/content/schemas.js';

export const eggs: SparseFoodInput[] = [
  {
    id: 'egg',
    name: 'Egg',
    aliases: [
      'eggs',
      'omelet',
      'omelette',
      'scrambled egg',
      'hard-boiled egg',
      'egg yolk',
      'egg white',
      'œuf',
      'boiled egg',
      'anda',
      'huevo',
      'jidan',
      'itlog',
      'eyin',
      'mayai',
    ],
    group: 'protein',
    minAgeMonths: 6,
    minAgeReason: null,
    allergenIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: true,
    isCommon: true,
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    aisle: 'dairy_eggs',
    portion: { qty: 0.5, unit: '' },
    shoppingName: 'Eggs',
    illustrationId: 'egg',
    color: '#E3A56E',
    servingColor: '#F9D65C',
    servingByStage: {
      1: [
        {
          texture: 'puree',
          cut: 'stirred_in',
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
          foodIds: ['avocado'],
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
          foodIds: ['avocado', 'lemon'],
        },
      ],
    },
    chokingNote:
      'Dry yolk is pasty and boiled white is slippery. Moisten the one, cut up the other, and never offer a whole egg, even a quail’s.',
    generalNote:
      'Cook until white and yolk are both firm, and skip raw batter, mousse and homemade mayonnaise. Duck and quail eggs count as the same allergen. Once egg is going well, offer it about twice a week. If an omelet or scramble has milk, butter or cheese in it, log that too.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'raw-egg',
    name: 'Raw or runny egg',
    aliases: [
      'raw egg',
      'runny yolk',
      'soft-boiled egg',
      'poached egg',
      'homemade mayonnaise',
      'œuf à la coque',
      'dippy egg',
      'huevo crudo',
    ],
    group: 'protein',
    minAgeMonths: 60,
    minAgeReason:
      'Egg that isn’t cooked firm can carry Salmonella, which hits young children hardest. We suggest waiting until age 5. Egg with a firm yolk and white can start at about 6 months.',
    allergenIds: ['egg'],
    sourceFoodIds: ['egg'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'dairy_eggs',
    illustrationId: 'cooking',
    color: '#F6C445',
    servingColor: '#F6C445',
    servingByStage: { 1: [], 2: [], 3: [], 4: [] },
    chokingNote:
      'The concern is infection rather than choking, and mixing raw egg into other food doesn’t remove it.',
    generalNote:
      'Mousse, tiramisu, hollandaise and uncooked batter usually contain it too. The UK makes an exception for hen eggs with the British Lion stamp. If your child has had some, call the doctor about any fever, vomiting or diarrhea.',
    reviewerRole: 'pediatrician',
  },
];
