import { describe, expect, it } from 'vitest';
import { isHazardousRecipe } from '../../src/content/rules/recipeRules.js';
import type { RecipeInput } from '../../src/content/schemas.js';
import { buildRecipe } from '../support/contentFactories.js';
import { listStarterFoods } from '../support/starterFoods.js';
import { findPublishingIssues, starterContext } from '../support/starterRules.js';

const AMOUNT = { qty: 1, unit: '', gramsPerCup: null };

function findIssues(overrides: Partial<RecipeInput>, foodIds = 'pear oats') {
  return findPublishingIssues('recipes', buildRecipe(listStarterFoods(foodIds), overrides));
}

describe('an ingredient', () => {
  function findIngredientIssues(name: string, foodId: string) {
    return findIssues({ ingredients: [{ ...AMOUNT, name, foodId }] }, foodId);
  }

  it.each([
    ['Honey', 'pear', '“honey” must wait until 12 months'],
    ['Pears in HONEY', 'pear', '“honey” must wait until 12 months'],
    ['Cashew butter', 'avocado', '“cashew butter” means Tree nuts, which Avocado doesn’t have'],
    ['Ground cashews', 'almond', 'names “cashews”, but is linked to Almond (ground)'],
    ['Egg noodles', 'pasta', 'means Egg'],
    ['Butter', 'peanut-butter', 'means Milk'],
    ['Milk', 'coconut-milk', 'means Milk'],
    ['Whole almonds', 'almond', 'must wait until 48 months'],
    ['Smoked salmon', 'salmon', 'must wait until 37 months'],
    ['Rice milk', 'rice', 'must wait until 60 months'],
    ['Pear or banana', 'pear', 'names “banana”'],
    ['Mango', 'pear', 'names “mango”'],
    ['Hunny', 'pear', 'must wait until 12 months'],
    ['Moonbeams', 'pear', 'doesn’t name its linked food, Pear'],
  ])('named "%s" cannot link to %s', (name, foodId, message) => {
    const issues = findIngredientIssues(name, foodId);

    expect(issues).toMatchObject([{ path: 'ingredients.0.name' }]);
    expect(issues[0]?.message).toContain(message);
  });

  it.each([
    ['Ripe pears, peeled', 'pear'],
    ['Courgettes', 'zucchini'],
    ['Butternut squash', 'butternut-squash'],
    ['Butter beans', 'lima-beans'],
    ['Smooth peanut butter, no added salt or sugar', 'peanut-butter'],
    ['Dairy-free coconut yogurt', 'coconut-yogurt'],
    ['Oat flour', 'oats'],
  ])('named "%s" can link to %s', (name, foodId) => {
    expect(findIngredientIssues(name, foodId)).toEqual([]);
  });
});

it('refuses honey in an ingredient’s unit', () => {
  const ingredients = [{ ...AMOUNT, unit: 'tsp honey', name: 'Pear', foodId: 'pear' }];

  expect(findIssues({ ingredients }, 'pear')).toMatchObject([{ path: 'ingredients.0.unit' }]);
});

it('allows a decimal amount of salt only in the adults’ share', () => {
  const steps = ['For the adults, add 0.5 tsp salt.', 'Add 0.5 tsp salt.'];

  expect(findIssues({ steps })).toMatchObject([{ path: 'steps.1' }]);
});

describe('a step', () => {
  it.each([
    ['Drizzle with honey.', 'honey'],
    ['If you like add honey.', 'honey'],
    ['Use no sugar, just honey.', 'honey'],
    ['Use honey instead of sugar.', 'honey'],
    ['Add no more than a little honey.', 'honey'],
    ['If it is not sweet, add honey.', 'honey'],
    ['Add a sweetener like honey.', 'honey'],
    ['Top with something soft, like yogurt.', 'yogurt'],
    ['Blend until there are no lumps, then add cheese or yogurt.', 'cheese'],
    ['Add a pinch of salt to the baby’s bowl.', 'salt'],
    ['Why not add honey?', 'honey'],
    ['Do not skip the egg.', 'egg'],
    ['Mix to a paste with cream.', 'cream'],
    ['Serve with pear and toast for dipping.', 'toast'],
    ['Add a splash of wine.', 'wine'],
    ['Stir in cashew butter.', 'cashew butter'],
    ['Add sesame as well as pear.', 'sesame'],
    ['Thin with milk.', 'milk'],
    ['Butter a small dish.', 'butter'],
    ['Serve on toast.', 'toast'],
    ['Serve with a pancake.', 'pancake'],
    ['Serve with cake.', 'cake'],
    ['Fold in some banana.', 'banana'],
    ['Add any leftover meat.', 'meat'],
    ['Drizzle with hony.', 'hony'],
    ['Stir in cashwe butter.', 'cashwe butter'],
    ['Spread with peanutbutter.', 'peanutbutter'],
    ['Thin with mlik.', 'mlik'],
    ['Sprinkle with ground wallnuts.', 'wallnuts'],
  ])('"%s" is refused for %s', (step, word) => {
    const issues = findIssues({ steps: [step] });

    expect(issues).toMatchObject([{ path: 'steps.0' }]);
    expect(issues[0]?.message).toContain(`“${word}”`);
  });

  it.each([
    'This is dairy-free and egg free.',
    'Add no honey.',
    'Honey is not safe before 12 months.',
    'Label with the date.',
    'Never sweeten with honey.',
    'Don’t add salt, sugar or honey.',
    'Serve without any maple syrup or runny honey.',
    'Cut into pieces the size of a pea.',
    'Cut into pea-sized pieces, no bigger than a blueberry.',
    'Stir until it is as thick as yogurt.',
    'Rub until it looks like breadcrumbs.',
    'Toast the oats, then squash the pear.',
    'Thin with breast milk, formula or water.',
    'Spoon into a muffin tin.',
    'Take out the baby’s share, then add salt.',
    'It suits a baby with an egg allergy.',
    'Add no hony.',
    'Thin with a splash of your baby’s usual milk.',
    'A mild pear is better than a bitter one, and saves money.',
    'Pass what is left through a food mill or cheesecloth.',
  ])('"%s" passes', (step) => {
    expect(findIssues({ steps: [step] })).toEqual([]);
  });

  it('cannot name another species of a linked allergen', () => {
    expect(findIssues({ steps: ['Add the walnuts.'] }, 'almond')).toHaveLength(1);
  });

  it('can call coconut milk "the milk", but not "milk"', () => {
    const steps = ['Warm the milk.', 'Thin with milk.'];

    expect(findIssues({ steps }, 'coconut-milk')).toMatchObject([{ path: 'steps.1' }]);
  });
});

it.each([
  ['Lentil meatballs', 'green-lentils'],
  ['Oat pancakes', 'oats banana'],
  ['Dairy-free butternut squash soup', 'butternut-squash'],
])('accepts the title "%s" for %s', (title, foodIds) => {
  expect(findIssues({ title, steps: [`Cool the ${title}.`] }, foodIds)).toEqual([]);
});

it.each([
  ['title', { title: 'Peanut porridge' }],
  ['storageNote', { storageNote: 'Loosen leftovers with cream.' }],
  [
    'servingNoteByStage.3',
    { servingNoteByStage: { 1: null, 2: 'Mash.', 3: 'Add egg.', 4: 'Chop.' } },
  ],
  [
    'servingNoteByStage.4',
    { servingNoteByStage: { 1: null, 2: 'Mash.', 3: 'Dice.', 4: 'Add honey.' } },
  ],
])('refuses an unlinked food in %s', (path, overrides) => {
  expect(findIssues(overrides)).toMatchObject([{ path }]);
});

describe('a substitution', () => {
  const substitution = {
    ...AMOUNT,
    replacedFoodId: 'yogurt',
    name: 'Soy yogurt',
    foodId: 'soy-yogurt',
    replacedTerm: 'yogurt',
    term: 'soy yogurt',
    extraStep: null,
  };

  function findSubstitutionIssues(overrides: object, steps = ['Stir in the yogurt.']) {
    return findIssues({ steps, substitutions: [{ ...substitution, ...overrides }] }, 'pear yogurt');
  }

  it('passes when its variant names only its foods', () => {
    expect(findSubstitutionIssues({})).toEqual([]);
  });

  it.each([
    ['replacedFoodId', { replacedFoodId: 'butter' }],
    ['foodId', { name: 'Honey', foodId: 'honey' }],
    ['foodId', { foodId: null }],
    ['name', { name: 'Cashew cream' }],
    ['replacedTerm', { replacedTerm: 'yoghurt' }],
    ['replacedTerm', { term: 'almond butter' }],
    ['extraStep', { extraStep: 'Whisk in an egg.' }],
  ])('is refused at %s for %o', (field, overrides) => {
    expect(findSubstitutionIssues(overrides)).toMatchObject([{ path: `substitutions.0.${field}` }]);
  });

  it('is refused when its extra step names a food that another substitute replaces', () => {
    const eggSubstitution = {
      ...AMOUNT,
      replacedFoodId: 'egg',
      name: 'Banana',
      foodId: 'banana',
      replacedTerm: 'egg',
      term: 'banana',
      extraStep: 'Mash the banana with a little milk.',
    };
    const overrides = {
      steps: ['Mix the egg and yogurt.'],
      substitutions: [substitution, eggSubstitution],
    };

    const issues = findIssues(overrides, 'egg yogurt');

    expect(issues).toMatchObject([{ path: 'substitutions.1.extraStep' }]);
    expect(issues[0]?.message).toContain('with this substitute and soy yogurt');
  });

  it.each([
    ['soy-yogurt', false],
    ['coconut-yogurt', true],
  ])('named for soy and linked to %s makes its recipe hazardous: %s', (foodId, expected) => {
    const substitutions = [{ ...substitution, foodId }];
    const recipe = buildRecipe(listStarterFoods('pear yogurt'), { substitutions });

    expect(isHazardousRecipe(starterContext, recipe)).toBe(expected);
  });

  it('is refused when its variant still names the replaced allergen', () => {
    const [issue] = findSubstitutionIssues({}, ['Stir in the yogurt.', 'Thin with milk.']);

    expect(issue?.message).toContain('Check step 2 with this substitute. This names “milk”');
  });
});

it.each([
  ['chicken', 1],
  ['cod', 1],
  ['egg', 1],
  ['rice-noodles', 1],
  ['carrot', 0],
])('finds for 2 refrigerator days with %s %i issues', (foodId, issueCount) => {
  expect(findIssues({ refrigeratorDays: 2 }, foodId)).toHaveLength(issueCount);
});
