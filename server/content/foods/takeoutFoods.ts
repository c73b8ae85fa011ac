import type { SparseFoodInput } from '../../src/content/schemas.js';

export const takeoutFoods: SparseFoodInput[] = [
  {
    id: 'french-fries',
    name: 'French fries',
    aliases: ['oven chips', 'frites', 'papas fritas'],
    group: 'vegetable',
    minAgeMonths: 12,
    minAgeReason:
      'Restaurant and freezer fries come salted, with crisp ends. Before 12 months, bake plain potato wedges until soft instead.',
    allergenIds: [],
    sourceFoodIds: ['potato'],
    diet: 'vegan',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'french_fries',
    color: '#F4C452',
    servingColor: '#F0CF78',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'spear',
          text: 'Ask for them unsalted, and choose a few thick, fluffy ones with the hard tips pinched off.',
        },
      ],
    },
    chokingNote:
      'Skinny, overcooked fries are as stiff as twigs, and cold ones turn dense. Don’t pass them to the back seat.',
    generalNote:
      'Coatings can contain wheat or milk, and a shared fryer also cooks fish and shrimp. Some are fried in peanut oil or beef fat.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'pizza',
    name: 'Pizza',
    aliases: ['cheese pizza', 'margherita pizza'],
    group: 'grain',
    minAgeMonths: 12,
    minAgeReason:
      'Crust, sauce and cheese are each salted, and one slice can pass a baby’s limit for a whole day. Stretchy melted cheese also takes practiced chewing.',
    allergenIds: ['milk', 'wheat'],
    sourceFoodIds: ['wheat-flour', 'mozzarella', 'canned-tomato'],
    diet: 'vegetarian',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'pizza',
    color: '#F0B24A',
    servingColor: '#EDB565',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'narrow_strip',
          text: 'Let it cool, lift off any thick patches of topping and use scissors to cut the soft middle into narrow strips.',
        },
      ],
    },
    chokingNote:
      'Melted cheese can slide off in one rubbery sheet. Remove pepperoni, sausage rounds, olives and the hard rim.',
    generalNote:
      'Dough sometimes includes soy, egg, sesame or honey. Toppings such as pesto or anchovy bring their own allergens, so log them as well.',
    reviewerRole: 'dietitian',
  },
  {
    id: 'chicken-nuggets',
    name: 'Chicken nuggets',
    aliases: ['chicken tenders', 'chicken goujons', 'breaded chicken', 'nuggets de poulet'],
    group: 'protein',
    minAgeMonths: 12,
    minAgeReason:
      'Bought nuggets are brined and seasoned, which makes them too salty for the first year. Plain chicken can start at 6 months.',
    allergenIds: ['egg', 'wheat'],
    isLowInAllergenProtein: true,
    sourceFoodIds: ['chicken', 'breadcrumbs', 'egg'],
    diet: 'omnivore',
    isIronRich: false,
    aisle: 'frozen',
    isPackaged: true,
    illustrationId: 'chicken_nuggets',
    color: '#DE9A3E',
    servingColor: '#E2B26A',
    servingByStage: {
      1: [],
      2: [],
      3: [],
      4: [
        {
          texture: 'finger',
          cut: 'diced',
          text: 'Heat to 165 °F (74 °C), peel away any hard coating and chop into pieces no bigger than your little fingernail.',
        },
      ],
    },
    chokingNote:
      'A whole nugget fits in a toddler’s mouth, and the meat is springy. Popcorn chicken is round as well, so it always needs cutting.',
    generalNote:
      'Egg holds the coating on in homemade ones and some brands, while others use milk or soy. Some frozen nuggets look browned but are raw inside.',
    reviewerRole: 'dietitian',
  },
];
