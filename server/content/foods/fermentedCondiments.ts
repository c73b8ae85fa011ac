import type { SparseFoodInput } from '../../src/content/schemas.js';

export const fermentedCondiments: SparseFoodInput[] = [
  {
    id: 'miso',
    name: 'Miso',
    aliases: ['miso paste', 'white miso', 'red miso', 'shiro miso', 'pâte miso'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'One teaspoon has well over half of the salt that a baby can have in a day. Ladle out their soup before the miso goes in until 12 months.',
    allergenIds: ['soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['edamame', 'rice'],
    isSeasoning: true,
    diet: 'vegan',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'miso',
    color: '#C98F48',
    servingColor: '#C99A58',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Dissolve ¼ teaspoon in a small bowl of hot vegetable soup, so that it tastes far weaker than yours.',
        },
        {
          texture: 'finger',
          cut: 'coated_spear',
          text: 'Thin a dab with water and brush it on strips of eggplant before roasting them soft.',
          foodIds: ['eggplant'],
        },
      ],
    },
    chokingNote:
      'Whisk out any salty lumps. In miso soup, watch for slippery sheets of seaweed and rings of scallion, and chop them up.',
    generalNote:
      'Miso is soy fermented with rice, or sometimes barley or wheat. Tubs marked “dashi” and most miso soup contain fish. Tofu is a better way to introduce soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'kimchi',
    name: 'Kimchi',
    aliases: ['kimchee', 'gimchi', 'baechu kimchi', 'cabbage kimchi'],
    group: 'vegetable',
    minAgeMonths: 12,
    minAgeReason:
      'The cabbage is salted right through and coated in hot pepper. Rinsing removes only some of each, so wait until after the first birthday.',
    allergenIds: ['fish', 'shellfish'],
    isLowInAllergenProtein: true,
    sourceFoodIds: [
      'napa-cabbage',
      'daikon',
      'chili-pepper',
      'garlic',
      'scallion',
      'fish-sauce',
      'shrimp',
    ],
    diet: 'pescatarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'produce',
    isPackaged: true,
    portion: { qty: 10, unit: 'g' },
    illustrationId: 'kimchi',
    color: '#E2552F',
    servingColor: '#E58A55',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'minced_spoonful',
          text: 'Rinse one small piece, soak it for 10 minutes, and mince it into rice as it fries.',
          foodIds: ['rice'],
        },
        {
          texture: 'finger',
          cut: 'patty',
          text: 'Cook a teaspoon of washed, minced kimchi in a soft potato cake.',
          foodIds: ['potato'],
        },
      ],
    },
    chokingNote:
      'The ribs are crunchy and the leaves are long and hard to bite through, so snip them tiny. Cubed radish kimchi is too hard for this age.',
    generalNote:
      'Most kimchi is made with fish sauce and salted shrimp, and rinsing doesn’t remove those allergens. Some has wheat, oysters, sesame or sugar. Vegan kinds often use soy.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'fish-sauce',
    name: 'Fish sauce',
    aliases: ['nam pla', 'nước mắm', 'patis', 'aekjeot', 'sauce de poisson'],
    group: 'other',
    minAgeMonths: 12,
    minAgeReason:
      'It is saltier even than soy sauce: a teaspoon is more than a baby’s limit for the entire day. Leave it out for the first year.',
    allergenIds: ['fish'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['anchovy'],
    isSeasoning: true,
    diet: 'pescatarian',
    isIronRich: false,
    needsCooking: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'fish_sauce',
    color: '#B5652A',
    servingColor: '#B0702F',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'Two or three drops season a toddler’s bowl. Add the rest to the pot once that bowl is filled.',
        },
      ],
    },
    chokingNote:
      'The liquid can’t block the airway, but dipping sauces made from it carry rings of hot pepper and chopped peanuts. Keep those dishes out of reach.',
    generalNote:
      'It is usually made from anchovies, and some brands add shellfish, wheat or sugar. It turns up unannounced in curries, broths and dressings. A few drops don’t count as introducing fish.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'oyster-sauce',
    name: 'Oyster sauce',
    aliases: ['oyster-flavored sauce', 'hao you', 'dầu hào', 'sauce d’huître'],
    group: 'other',
    minAgeMonths: 24,
    minAgeReason:
      'Sugar and salt are its main ingredients after water, so it belongs with the foods that wait until age 2.',
    allergenIds: ['shellfish', 'wheat', 'soy'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['oysters', 'soy-sauce', 'wheat-flour', 'added-sugar'],
    isSeasoning: true,
    diet: 'pescatarian',
    isIronRich: false,
    aisle: 'pantry',
    isPackaged: true,
    illustrationId: 'oyster_sauce',
    color: '#4F2E22',
    servingColor: '#553424',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'mixed',
          cut: 'drizzle',
          text: 'From age 2, cook about ¼ teaspoon into your child’s serving of soft, chopped greens.',
        },
      ],
    },
    chokingNote:
      'Its glossy coat makes stir-fried pieces slippery. Cut the meat and vegetables under it small, and cook them tender.',
    generalNote:
      'It is made with oyster extract, and most bottles also have wheat, soy or both. The vegetarian kind swaps the oysters for mushrooms. Refrigerate it once opened.',
    reviewerRole: 'dietitian',
  },
];
