import { starterLibrary } from '../../content/index.js';
import type { FoodInput } from '../../src/content/schemas.js';
import { getStarterFood } from './starterFoods.js';

/** Dishes and general words, by the ids of the foods that they stand for. */
const GENERAL_TERMS: Record<string, string> = {
  apple: 'apple purée, stewed apple',
  beef: 'meat, ground meat, meatball, ragù, bolognese',
  'beef creme-fraiche': 'stroganoff',
  'bell-pepper': 'pepper',
  bread: 'sandwich, tartine',
  'bread egg whole-milk': 'French toast, bread pudding',
  breadcrumbs: 'crumb coat',
  cheddar: 'cheese',
  'cheddar flour-tortilla': 'quesadilla',
  cod: 'fish, white fish',
  'cod whole-milk': 'fish pie',
  'corn-tortilla': 'taco, tortilla',
  egg: 'frittata',
  'egg wheat-flour':
    'batter, fritter, muffin, family loaves, savory loaf, soft cake with, set cake',
  'egg wheat-flour banana': 'banana bread, banana cake',
  'egg wheat-flour whole-milk': 'clafoutis',
  'egg whole-milk': 'flan, quiche, spoon bread',
  'eggplant tomato zucchini': 'ratatouille',
  'flour-tortilla': 'fajita, roti',
  'gruyere whole-milk': 'gratin',
  'infant-oat-cereal': 'cereal, oat cereal',
  'lamb potato': 'shepherd’s pie',
  'lamb whole-milk': 'moussaka',
  mayonnaise: 'rémoulade',
  mint: 'minted',
  oats: 'oat',
  pasta: 'lasagna, noodles, noodle',
  'pasta whole-milk': 'creamy pasta',
  'red-lentils': 'lentil',
  rice: 'congee, lugaw, khichdi, pilaf, rice porridge, risotto',
  'rice whole-milk': 'kheer, rice pudding',
  strawberry: 'berries',
  tomato: 'tomato purée, crushed tomato',
  'wheat-flour whole-milk': 'white sauce',
  'white-beans': 'bean',
  'whole-milk': 'chowder, creamy sauce, milk, whole milk',
  yogurt: 'raita, tzatziki',
};

/** Names of foods that a serving uses for a shape, a texture or its own homemade version. */
const PREPARATION_TERMS = 'cake, crisp, jam, jollof, pap';

/** Words that mean the food itself in its own servings, by food id. */
const OWN_TERMS: Record<string, RegExp> = {
  'chickpeas barley millet teff': /porridge|flour/g,
  'buckwheat teff': /flour|pancake/g,
  hazelnut: /flour/g,
  cashew: /cream/g,
  'cottage-cheese': /curd/g,
  'bagel baguette pita pine-nut rye-bread': /toast|tartine/g,
  'green-lentils': /lentil/g,
  'edamame tempeh soy-yogurt': /soy/g,
  'sesame-oil': /sesame/g,
  'peanut-puffs': /peanut|puff/g,
  'black-beans kidney-beans pinto-beans green-beans edamame tempeh': /(?<!white )beans?/g,
  'mung-beans': /beans?|dal|batter|pancake/g,
  'blueberry raspberry blackberry': /\bberries/g,
  'veal lamb chicken turkey duck crab': /meat(balls?)?/g,
  'sardines haddock tilapia pollock': /fish/g,
  'mozzarella gruyere goat-cheese': /cheese/g,
  'egg-noodles rice-noodles': /noodles?/g,
  'soy-yogurt fromage-blanc': /yogurt/g,
  honeydew: /melon/g,
  cod: /fish fingers/g,
  'brussels-sprouts': /sprouts/g,
};

/** Negations, comparisons, verbs, and the drinks that a baby has whatever else is avoided. */
const NON_INGREDIENT_PATTERNS = [
  /\b(without|in place of|instead of|minus|leaving off|as soft as|as you would|wherever you would)\b[^.,]*/g,
  /\blike [^.,]*|\w+-(free|like)|\w+ (flavor|taste)\b/g,
  /\b(salt|sugar|breast milk|formula|water|purée|whole-milk|pea-size|(of|than) a pea|egg cup|squash.test|squashes)\b/g,
  /\b(and|then|to|that|already) squash\b|(^|\. )squash\b/g,
  /\b(the|smooth) butter|(runny|malty) cream|\bnuts|its nuts and milk|day’s milk/g,
  /bagels are still|and whole chickpeas|and peanuts go in|inside the batter|the grit|potato masher|onion note|orange (flesh|rounds)|size of rice|turns with olive oil/g,
];

function toSingular(term: string): string {
  return term.toLowerCase().replace(/(?<=o)es$|(?<![sue])s$|(?<=le)s$/, '');
}

const foodIdsByTerm = new Map<string, readonly string[]>([
  ...starterLibrary.foods.flatMap(({ id, aliases }) =>
    aliases.map((alias) => [toSingular(alias), [id]] as const),
  ),
  ...starterLibrary.foods.map(
    ({ id, name }) => [toSingular(name.replace(/ \(.*/, '')), [id]] as const,
  ),
  ...Object.entries(GENERAL_TERMS).flatMap(([ids, terms]) =>
    terms.split(', ').map((term) => [toSingular(term), ids.split(' ')] as const),
  ),
  ...PREPARATION_TERMS.split(', ').map((term) => [term, []] as const),
]);

const longestTermsFirst = [...foodIdsByTerm.keys()].toSorted((a, b) => b.length - a.length);
const TERM_PATTERN = new RegExp(
  `(?<!\\p{L})(${longestTermsFirst.join('|')})(?=(e?s)?(?!\\p{L}))`,
  'gu',
);

function listOwnIds(food: FoodInput): string[] {
  return [food.id, ...food.sourceFoodIds.map(getStarterFood).flatMap(listOwnIds)];
}

/** Returns the foods that a serving text adds to `food`, its sources and the dishes made from it. */
export function listNamedFoodIds(food: FoodInput, text: string): string[] {
  const ownPatterns = Object.entries(OWN_TERMS)
    .filter(([ids]) => ids.split(' ').includes(food.id))
    .map(([, pattern]) => pattern);
  const ingredientText = [...NON_INGREDIENT_PATTERNS, ...ownPatterns].reduce(
    (result, pattern) => result.replace(pattern, ''),
    text.toLowerCase(),
  );
  const terms = ingredientText.match(TERM_PATTERN) ?? [];
  const ids = new Set(terms.flatMap((term) => foodIdsByTerm.get(term) ?? []));
  return [...ids].filter(
    (id) => !listOwnIds(food).includes(id) && !getStarterFood(id).sourceFoodIds.includes(food.id),
  );
}
