import { combinePhrases, defineTerms } from './defineTerms.js';

const milkTerms = defineTerms({ allergenIds: ['milk'], diet: 'vegetarian' }, [
  {
    name: 'Milk',
    foodId: 'whole-milk',
    aliases: `dairy, cow’s milk, skimmilk, wholemilk, lait, leche, latte, milch, vollmilch,
      magermilch, milchpulver, vollmilchpulver, magermilchpulver, melk, leite, khoa, khoya, mawa,
      dulce de leche, colostrum`,
  },
  { name: 'Goat milk', aliases: 'goat’s milk' },
  { name: 'Sheep milk', aliases: 'sheep’s milk, ewe’s milk' },
  { name: 'Buffalo milk' },
  { name: 'Buttermilk', foodId: 'buttermilk', aliases: 'butter milk, babeurre' },
  {
    name: 'Whey',
    aliases: 'lactoserum, lactalbumin, lactoglobulin, lactoferrin, molke, molkenpulver',
  },
  { name: 'Casein', aliases: 'caseinate, caseine, recaldent' },
  { name: 'Curds', aliases: 'dahi' },
  {
    name: 'Cream',
    foodId: 'creme-fraiche',
    aliases: 'crème fraîche, crema, half and half, smetana, malai, sahne, panna, chantilly',
  },
  {
    name: 'Yogurt',
    foodId: 'yogurt',
    aliases: 'yoghurt, yogourt, yoghourt, yaourt, yogur, joghurt, skyr, lassi, raita, ayran',
  },
  { name: 'Labneh', foodId: 'labneh' },
  { name: 'Kefir', foodId: 'kefir' },
  { name: 'Fromage blanc', foodId: 'fromage-blanc', aliases: 'fromage frais, quark' },
  {
    name: 'Cheese',
    aliases: `fromage, queso, formaggio, käse, asiago, beaufort, burrata, caerphilly, cantal,
      cheshire, comté, cotija, double gloucester, edam, fontal, fontina,
      grana padano, havarti, jarlsberg, kashkaval, kasseri, kefalotyri, limburger, maasdam,
      manchego, mimolette, morbier, muenster, munster, neufchâtel, pecorino, pepper jack,
      provolone, raclette, reblochon, romano, roquefort, scamorza, taleggio, tilsit,
      wensleydale`,
  },
  {
    name: 'Cheddar',
    foodId: 'cheddar',
    aliases: 'cheddar cheese, colby, monterey jack, red leicester',
  },
  { name: 'Mozzarella', foodId: 'mozzarella', aliases: 'mozzarella cheese, bocconcini' },
  { name: 'Gruyere', foodId: 'gruyere', aliases: 'swiss cheese, emmental, emmenthal, emmentaler' },
  {
    name: 'Parmesan',
    foodId: 'parmesan',
    aliases: 'parmesan cheese, parmigiano, parmigiano reggiano',
  },
  { name: 'Brie', foodId: 'brie', aliases: 'camembert' },
  { name: 'Blue cheese', foodId: 'blue-cheese', aliases: 'gorgonzola, stilton' },
  { name: 'Gouda', foodId: 'gouda', aliases: 'gouda cheese' },
  { name: 'Halloumi', foodId: 'halloumi', aliases: 'halloumi cheese' },
  { name: 'Mascarpone', foodId: 'mascarpone', aliases: 'mascarpone cheese' },
  { name: 'Feta', foodId: 'feta', aliases: 'feta cheese' },
  { name: 'Ricotta', foodId: 'ricotta', aliases: 'ricotta cheese' },
  { name: 'Paneer', foodId: 'paneer' },
  { name: 'Cottage cheese', foodId: 'cottage-cheese' },
  { name: 'Cream cheese', foodId: 'cream-cheese' },
  { name: 'Goat cheese', foodId: 'goat-cheese', aliases: 'goat’s cheese, chèvre' },
]);

const milkFatsAndSugars = defineTerms(
  { allergenIds: ['milk'], diet: 'vegetarian', isLowInAllergenProtein: true },
  [
    {
      name: 'Butter',
      foodId: 'butter',
      aliases: 'butterfat, butteroil, buttercream, buttered, milkfat, beurre, mantequilla, burro',
    },
    { name: 'Ghee', foodId: 'ghee', aliases: 'clarified butter' },
    {
      name: 'Lactose',
      aliases: 'lactulose, lactitol, e966, galactooligosaccharides, galacto-oligosaccharides',
    },
  ],
);

const eggTerms = defineTerms({ allergenIds: ['egg'], diet: 'vegetarian' }, [
  {
    name: 'Egg',
    foodId: 'egg',
    aliases: `yolk, albumen, albumin, ovalbumin, ovomucoid, ovomucin, ovoglobulin, ovovitellin,
      livetin, vitellin, omelet, omelette, frittata, œuf, d’œuf, huevo, uova, eier, vollei, eigelb`,
  },
  { name: 'Meringue', aliases: 'pavlova, royal icing' },
  { name: 'Lysozyme', group: 'additive', aliases: 'e1105' },
]);

const substitutes = defineTerms({ group: 'compound' }, [
  {
    name: 'Dairy alternative',
    possibleAllergenIds: ['soy', 'treenut'],
    aliases: combinePhrases(
      'vegan, plant, plant-based, dairy-free',
      'milk, cream, butter, cheese, yogurt, yoghurt, ice cream, chocolate, margarine',
    ),
  },
  {
    name: 'Vegan mayonnaise',
    possibleAllergenIds: ['soy'],
    aliases: 'vegan mayo, egg-free mayonnaise, egg-free mayo',
  },
]);

export const milkAndEggTerms = [...milkTerms, ...milkFatsAndSugars, ...eggTerms, ...substitutes];
