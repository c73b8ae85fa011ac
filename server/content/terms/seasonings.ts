import { combinePhrases, defineTerms } from './defineTerms.js';

const traceSeasonings = defineTerms({ group: 'additive' }, [
  { name: 'Allspice', foodId: 'allspice' },
  { name: 'Bay leaf', foodId: 'bay-leaf', aliases: 'bay leaves' },
  { name: 'Black pepper', foodId: 'black-pepper', aliases: 'white pepper, black peppercorn' },
  { name: 'Cardamom', foodId: 'cardamom' },
  { name: 'Lemongrass', foodId: 'lemongrass', aliases: 'lemon grass' },
  { name: 'Sumac', foodId: 'sumac' },
  { name: 'Yeast', foodId: 'bakers-yeast' },
  { name: 'Coconut oil', foodId: 'coconut-oil' },
  { name: 'Sunflower oil', foodId: 'sunflower-oil', aliases: 'sunflower seed oil' },
  {
    name: 'Vinegar',
    foodId: 'vinegar',
    aliases: `balsamic, ${combinePhrases('wine, sherry, spirit, alcohol', 'vinegar')}`,
  },
]);

const condiments = defineTerms({ group: 'compound' }, [
  { name: 'Ketchup', foodId: 'ketchup', aliases: 'tomato ketchup' },
  { name: 'Salsa', foodId: 'salsa' },
]);

const allergenicCondiments = defineTerms({ group: 'compound', isLowInAllergenProtein: true }, [
  {
    name: 'Asafoetida',
    foodId: 'asafoetida',
    possibleAllergenIds: ['wheat'],
    aliases: 'asafetida, hing',
  },
  { name: 'Miso', group: 'ingredient', foodId: 'miso', allergenIds: ['soy'] },
  {
    name: 'Mole',
    foodId: 'mole',
    possibleAllergenIds: ['peanut', 'sesame', 'treenut', 'wheat'],
    aliases: 'mole poblano',
  },
  {
    name: 'Oyster sauce',
    foodId: 'oyster-sauce',
    allergenIds: ['shellfish'],
    possibleAllergenIds: ['soy', 'wheat'],
    diet: 'pescatarian',
  },
]);

export const seasoningTerms = [...traceSeasonings, ...condiments, ...allergenicCondiments];
