import { defineTerms } from './defineTerms.js';

/** Foods whose names, read word by word, would mean an allergen, an animal food or a hazard. */
export const misleadingNameTerms = defineTerms({}, [
  {
    name: 'Breast milk',
    foodId: 'breast-milk',
    aliases: 'human milk, expressed milk, mother’s milk, lait maternel, leche materna',
  },
  {
    name: 'Coconut yogurt',
    foodId: 'coconut-yogurt',
    aliases: 'coconut yoghurt, coconut milk yogurt, yaourt au lait de coco',
  },
  {
    name: 'Soy formula',
    foodId: 'soy-formula',
    allergenIds: ['soy'],
    aliases: 'soy infant formula',
  },
  { name: 'Garden egg', foodId: 'garden-egg' },
  {
    name: 'Glass noodles',
    foodId: 'glass-noodles',
    aliases: 'cellophane noodles, bean thread noodles',
  },
  { name: 'Pho noodles', foodId: 'rice-noodles' },
  { name: 'Lentil pasta', foodId: 'lentil-pasta', aliases: 'red lentil pasta, pasta de lentejas' },
  {
    name: 'Teething wafers',
    foodId: 'teething-wafers',
    group: 'compound',
    possibleAllergenIds: ['wheat'],
    aliases: 'rice rusk, baby wafer, teething cracker',
  },
  { name: 'Makhana', foodId: 'makhana', aliases: 'fox nut, gorgon nut' },
  { name: 'Honeydew', foodId: 'honeydew', aliases: 'honey dew, melon miel' },
  { name: 'Quail egg', foodId: 'quail-egg', allergenIds: ['egg'], diet: 'vegetarian' },
]);
