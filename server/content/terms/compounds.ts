import { defineTerms } from './defineTerms.js';

const wheatProducts = defineTerms({ group: 'compound', allergenIds: ['wheat'] }, [
  {
    name: 'Bread',
    foodId: 'bread',
    aliases:
      'toast, bagel, bun, ciabatta, focaccia, flatbread, breadstick, chapati, roti, matzo, matzoh',
  },
  { name: 'Baguette', foodId: 'baguette' },
  { name: 'Pita', foodId: 'pita', aliases: 'pitta, pita bread, pitta bread' },
  { name: 'Flour tortilla', foodId: 'flour-tortilla' },
  {
    name: 'Breadcrumbs',
    foodId: 'breadcrumbs',
    aliases: 'bread crumbs, panko, breading, breaded, crouton, rusk',
  },
  {
    name: 'Pasta',
    foodId: 'pasta',
    aliases: `spaghetti, macaroni, penne, fusilli, farfalle, linguine, orzo, rigatoni, rotini, ziti,
      conchiglie, ditalini, pastina, vermicelli`,
  },
  {
    name: 'Noodles',
    possibleAllergenIds: ['egg'],
    aliases:
      'udon, ramen, soba, fettuccine, tagliatelle, gnocchi, wonton, dumpling, gyoza, tempura',
  },
  { name: 'Egg noodles', foodId: 'egg-noodles', allergenIds: ['egg', 'wheat'], diet: 'vegetarian' },
  { name: 'Cracker', possibleAllergenIds: ['milk'], aliases: 'pretzel, naan, paratha, crumpet' },
  {
    name: 'Pastry',
    possibleAllergenIds: ['egg', 'milk'],
    aliases: 'filo, phyllo, shortcrust, pie crust, batter, battered',
  },
  { name: 'Cookie', possibleAllergenIds: ['egg', 'milk'], aliases: 'biscuit, wafer, gingerbread' },
  {
    name: 'Cake',
    possibleAllergenIds: ['egg', 'milk'],
    aliases: 'sponge, muffin, brownie, cupcake, doughnut, donut, scone',
  },
  { name: 'Ravioli', possibleAllergenIds: ['egg', 'milk'], aliases: 'tortellini, tortelloni' },
  { name: 'Lasagna', possibleAllergenIds: ['egg', 'milk'], aliases: 'lasagne, cannelloni' },
]);

const milkAndEggProducts = defineTerms({ group: 'compound', diet: 'vegetarian' }, [
  { name: 'Pizza', allergenIds: ['wheat'], possibleAllergenIds: ['milk'] },
  { name: 'Shortbread', allergenIds: ['milk', 'wheat'] },
  { name: 'Croissant', allergenIds: ['milk', 'wheat'], possibleAllergenIds: ['egg'] },
  { name: 'Bechamel', allergenIds: ['milk', 'wheat'], aliases: 'white sauce, mornay' },
  {
    name: 'Pancake',
    foodId: 'pancake',
    allergenIds: ['egg', 'milk', 'wheat'],
    aliases: 'crêpe, waffle',
  },
  { name: 'Brioche', allergenIds: ['egg', 'milk', 'wheat'], aliases: 'french toast' },
  { name: 'Quiche', allergenIds: ['egg', 'milk', 'wheat'] },
  { name: 'Cheesecake', allergenIds: ['milk'], possibleAllergenIds: ['egg', 'wheat'] },
  { name: 'Custard', allergenIds: ['milk'], possibleAllergenIds: ['egg'], aliases: 'flan' },
  { name: 'Ice cream', allergenIds: ['milk'], possibleAllergenIds: ['egg'], aliases: 'gelato' },
  { name: 'Hollandaise', allergenIds: ['egg', 'milk'], aliases: 'béarnaise' },
  { name: 'Eggnog', allergenIds: ['egg', 'milk'] },
  { name: 'Ranch', possibleAllergenIds: ['egg', 'milk'] },
  { name: 'Mac and cheese', foodId: 'pasta', allergenIds: ['milk', 'wheat'] },
  { name: 'Tzatziki', allergenIds: ['milk'] },
  { name: 'Alfredo', allergenIds: ['milk'] },
  { name: 'Lemon curd', allergenIds: ['egg'], possibleAllergenIds: ['milk'], foodId: 'lemon' },
  {
    name: 'Mayonnaise',
    foodId: 'mayonnaise',
    allergenIds: ['egg'],
    aliases: 'mayo, aioli, tartar sauce, tartare sauce, remoulade, salad cream',
  },
  { name: 'Pesto', foodId: 'pesto', allergenIds: ['milk', 'treenut'] },
  {
    name: 'Milk chocolate',
    foodId: 'chocolate',
    allergenIds: ['milk'],
    possibleAllergenIds: ['soy'],
    isLowInAllergenProtein: true,
    aliases: 'white chocolate, ganache',
  },
  {
    name: 'Gianduja',
    foodId: 'hazelnut',
    allergenIds: ['treenut'],
    possibleAllergenIds: ['milk', 'soy'],
    isSpecies: true,
    aliases: 'nutella',
  },
  {
    name: 'Frangipane',
    foodId: 'almond',
    allergenIds: ['egg', 'treenut'],
    possibleAllergenIds: ['milk', 'wheat'],
    isSpecies: true,
    aliases: 'amaretti, macaron',
  },
  { name: 'Baklava', allergenIds: ['treenut', 'wheat'], possibleAllergenIds: ['milk'] },
  { name: 'Nougat', possibleAllergenIds: ['egg', 'milk', 'peanut', 'treenut'] },
  { name: 'Korma', possibleAllergenIds: ['milk', 'treenut'] },
]);

const otherProducts = defineTerms({ group: 'compound' }, [
  {
    name: 'Chocolate',
    foodId: 'chocolate',
    possibleAllergenIds: ['milk', 'soy'],
    isLowInAllergenProtein: true,
    aliases: 'choc, chocolat, couverture',
  },
  { name: 'Caramel', possibleAllergenIds: ['milk'], aliases: 'toffee, fudge, butterscotch' },
  { name: 'Margarine', possibleAllergenIds: ['milk', 'soy'], isLowInAllergenProtein: true },
  { name: 'Creamer', possibleAllergenIds: ['milk'], aliases: 'whitener, crème' },
  { name: 'Praline', allergenIds: ['treenut'], possibleAllergenIds: ['milk'] },
  { name: 'Granola', foodId: 'oats', possibleAllergenIds: ['treenut', 'wheat'], aliases: 'muesli' },
  { name: 'Dough', possibleAllergenIds: ['wheat'], aliases: 'sourdough, crust, crumb, crumble' },
  { name: 'Tortilla', possibleAllergenIds: ['wheat'], aliases: 'wrap' },
  { name: 'Stuffing', possibleAllergenIds: ['wheat'] },
  { name: 'Gravy', possibleAllergenIds: ['milk', 'soy', 'wheat'], aliases: 'roux' },
  {
    name: 'Soy sauce',
    foodId: 'soy-sauce',
    allergenIds: ['soy', 'wheat'],
    isLowInAllergenProtein: true,
    aliases: 'soya sauce, shoyu, teriyaki, kecap manis',
  },
  {
    name: 'Hoisin',
    allergenIds: ['soy'],
    possibleAllergenIds: ['sesame', 'wheat'],
    isLowInAllergenProtein: true,
    aliases: 'black bean sauce, gochujang',
  },
  { name: 'Satay', allergenIds: ['peanut'], possibleAllergenIds: ['soy'] },
  { name: 'Hummus', foodId: 'hummus', allergenIds: ['sesame'], aliases: 'houmous, hommus, humous' },
  { name: 'Baba ganoush', foodId: 'eggplant', allergenIds: ['sesame'] },
  { name: 'Halva', allergenIds: ['sesame'], possibleAllergenIds: ['treenut'], aliases: 'halvah' },
  { name: 'Zaatar', foodId: 'zaatar', allergenIds: ['sesame'], isLowInAllergenProtein: true },
  { name: 'Dukkah', allergenIds: ['sesame', 'treenut'], isLowInAllergenProtein: true },
  { name: 'Falafel', foodId: 'chickpeas', possibleAllergenIds: ['sesame', 'wheat'] },
  { name: 'Kimchi', foodId: 'kimchi', possibleAllergenIds: ['fish', 'shellfish'] },
]);

const seafoodProducts = defineTerms({ group: 'compound', diet: 'pescatarian' }, [
  {
    name: 'Worcestershire sauce',
    possibleAllergenIds: ['fish'],
    isLowInAllergenProtein: true,
    aliases: 'worcestershire, worcester sauce',
  },
  { name: 'Caesar dressing', possibleAllergenIds: ['egg', 'fish', 'milk'] },
  {
    name: 'Surimi',
    allergenIds: ['fish'],
    possibleAllergenIds: ['egg', 'shellfish', 'wheat'],
    aliases: 'crab stick, imitation crab',
  },
  {
    name: 'Fish sticks',
    foodId: 'fish-sticks',
    allergenIds: ['fish', 'wheat'],
    aliases: 'fish fingers, fishcake',
  },
  { name: 'Taramasalata', allergenIds: ['fish'], possibleAllergenIds: ['wheat'] },
]);

export const compoundTerms = [
  ...wheatProducts,
  ...milkAndEggProducts,
  ...otherProducts,
  ...seafoodProducts,
];
