import { combinePhrases, defineTerms, listEntries } from './defineTerms.js';

/** The library's names are terms already. These add other forms, and correct misleading ones. */
const libraryProduce = defineTerms({}, [
  { name: 'Apple', foodId: 'apple', aliases: 'apple butter, crab apple, cider, bramley' },
  { name: 'Banana', foodId: 'banana', aliases: 'banana flour' },
  { name: 'Plantain', foodId: 'plantain', aliases: 'plantain flour' },
  { name: 'Bilberry', foodId: 'blueberry' },
  { name: 'Boysenberry', foodId: 'blackberry' },
  { name: 'Marjoram', foodId: 'oregano', aliases: 'marjolaine' },
  { name: 'Raisins', foodId: 'raisins', aliases: 'currant, sultana, vine fruit' },
  { name: 'Potato', foodId: 'potato', aliases: 'potato flour, russet, pomme de terre' },
  { name: 'Sweet potato', foodId: 'sweet-potato', aliases: 'sweet potato flour' },
  {
    name: 'Tomato',
    foodId: 'tomato',
    aliases: 'plum tomato, beef tomato, grape tomato, marinara, passata',
  },
  {
    name: 'Bell pepper',
    foodId: 'bell-pepper',
    aliases: `pimento, pimiento, ${combinePhrases('red, green, yellow, sweet, romano', 'pepper')}`,
  },
  { name: 'Eggplant', foodId: 'eggplant', aliases: 'egg plant' },
  { name: 'Butternut squash', foodId: 'butternut-squash', aliases: 'butter nut squash' },
  { name: 'Lettuce', foodId: 'lettuce', aliases: 'butter lettuce, lamb’s lettuce' },
  {
    name: 'Mushroom',
    foodId: 'mushroom',
    aliases: 'oyster mushroom, chestnut mushroom, button mushroom, porcini, champignon, truffle',
  },
  { name: 'Cilantro', foodId: 'cilantro', aliases: 'coriander' },
  { name: 'Mint', foodId: 'mint', aliases: 'peppermint' },
  { name: 'Mustard', foodId: 'mustard', aliases: 'mustard flour, mustard bran, dijon' },
  { name: 'Curry', foodId: 'curry-powder', aliases: 'masala' },
  { name: 'Canola', foodId: 'canola-oil', aliases: 'rapeseed, rape seed, rapeseed oil, colza' },
  { name: 'Coffee', foodId: 'caffeinated-drinks', aliases: 'coffee bean, espresso, caffeine' },
  { name: 'Tea', foodId: 'caffeinated-drinks', aliases: 'matcha' },
  { name: 'Cola', foodId: 'caffeinated-drinks', aliases: 'kola nut, cola nut, guarana' },
]);

const legumes = defineTerms({}, [
  {
    name: 'Peas',
    foodId: 'peas',
    aliases: 'pea flour, pea milk, pea protein milk, sugar snap, snap pea, marrowfat',
  },
  {
    name: 'Chickpeas',
    foodId: 'chickpeas',
    aliases: `chick pea, garbanzo, garbanzo bean, besan, bengal gram, aquafaba, chana dal,
      chickpea pasta, ${combinePhrases('chickpea, chick pea, garbanzo, garbanzo bean, gram', 'flour')}`,
  },
  {
    name: 'Lentils',
    foodId: 'red-lentils',
    aliases: 'lentil flour, red lentil flour',
  },
  {
    name: 'White beans',
    foodId: 'white-beans',
    aliases: `cannellini,
      ${combinePhrases('cannellini, navy, haricot, great northern', 'bean')}`,
  },
  { name: 'Lima beans', foodId: 'lima-beans', aliases: 'butter bean' },
  { name: 'Kidney beans', foodId: 'kidney-beans', aliases: 'red bean' },
  { name: 'Pinto beans', foodId: 'pinto-beans', aliases: 'borlotti bean, romano bean' },
  { name: 'Mung beans', foodId: 'mung-beans', aliases: 'mung, moong, moong dal' },
  { name: 'Beans', aliases: 'bean flour' },
  {
    name: 'Fava beans',
    foodId: 'fava-beans',
    aliases: `fava, faba, faba bean, broad bean, ${combinePhrases('fava, faba, broad', 'bean flour')}`,
  },
  { name: 'Adzuki beans', foodId: 'adzuki-beans', aliases: 'adzuki, azuki, aduki' },
  {
    name: 'Black-eyed peas',
    foodId: 'black-eyed-peas',
    aliases: 'black-eyed bean, cowpea, honey bean',
  },
  {
    name: 'Urad dal',
    foodId: 'urad-dal',
    aliases: 'urad, urid, black gram, urad flour, urid flour',
  },
  { name: 'Lupin', foodId: 'lupini-beans', aliases: 'lupine, lupini, lupin flour' },
]);

const otherProduce = defineTerms({}, [
  {
    name: 'Cocoa',
    foodId: 'cocoa-powder',
    aliases: 'cacao, cocoa bean, cacao bean, chocolate liquor, unsweetened chocolate',
  },
  { name: 'Cocoa butter', aliases: 'cacao butter, beurre de cacao' },
  {
    name: 'Chili',
    foodId: 'chili-pepper',
    aliases: 'chilli, chile, chilies, chillies, cayenne, jalapeño, chipotle, habanero',
  },
  { name: 'Poblano', foodId: 'poblano', aliases: 'ancho' },
  { name: 'Blackcurrant', aliases: 'black currant' },
  { name: 'Redcurrant', aliases: 'red currant' },
  { name: 'Arugula', foodId: 'arugula', aliases: 'rocket' },
  { name: 'Dragon fruit', foodId: 'dragon-fruit', aliases: 'pitaya' },
  { name: 'Cranberry', foodId: 'cranberry' },
  { name: 'Custard apple', foodId: 'custard-apple', aliases: 'sugar apple' },
  { name: 'Jackfruit', foodId: 'jackfruit' },
  { name: 'Jicama', foodId: 'jicama' },
  { name: 'Kohlrabi', foodId: 'kohlrabi' },
  { name: 'Quince', foodId: 'quince' },
  { name: 'Rhubarb', foodId: 'rhubarb' },
  { name: 'Tamarind', foodId: 'tamarind' },
  { name: 'Tomatillo', foodId: 'tomatillo' },
  { name: 'Watercress', foodId: 'watercress' },
  { name: 'Yam', foodId: 'yam' },
  ...listEntries(`Acai, Aloe vera, Aronia, Bamboo, Baobab, Capers, Elderberry, Elderflower, Gherkin,
    Goji, Gooseberry, Horseradish, Jerusalem artichoke, Lingonberry, Mulberry,
    Spaghetti squash, Wasabi, Yuzu, Mycoprotein`),
  { name: 'Seaweed', aliases: 'kelp, kombu, wakame, dulse' },
  {
    name: 'Alcohol',
    aliases: 'wine, rum, brandy, sherry, whisky, whiskey, vodka, liqueur, sake, mirin, ethanol',
  },
  { name: 'Beer', foodId: 'barley', possibleAllergenIds: ['wheat'], aliases: 'ale, stout, lager' },
]);

const meats = defineTerms({ diet: 'omnivore' }, [
  { name: 'Beef', foodId: 'beef', aliases: 'bovine, tallow, oxtail, pastrami, bresaola' },
  { name: 'Chicken', foodId: 'chicken', aliases: 'chicken breast' },
  { name: 'Turkey', foodId: 'turkey', aliases: 'turkey breast' },
  { name: 'Mutton', foodId: 'lamb' },
  { name: 'Deli meat', foodId: 'ham', aliases: 'lunch meat, luncheon meat' },
  { name: 'Pork', foodId: 'pork', aliases: 'porcine, pig, lard' },
  { name: 'Ham', foodId: 'ham', aliases: 'prosciutto, speck' },
  { name: 'Salami', foodId: 'salami', aliases: 'pepperoni, chorizo' },
  { name: 'Mortadella', group: 'compound', foodId: 'pork', possibleAllergenIds: ['treenut'] },
  { name: 'Meatball', group: 'compound', possibleAllergenIds: ['egg', 'milk', 'wheat'] },
  { name: 'Gelatin', aliases: 'gelatine, collagen' },
  { name: 'Carmine', isLowInAllergenProtein: true, aliases: 'cochineal, e120' },
  { name: 'Bison', foodId: 'bison' },
  { name: 'Goat', foodId: 'goat' },
  { name: 'Rabbit', foodId: 'rabbit' },
  { name: 'Venison', foodId: 'venison' },
  ...listEntries('Goose, Meat, Poultry, Quail'),
]);

export const produceAndMeatTerms = [...libraryProduce, ...legumes, ...otherProduce, ...meats];
