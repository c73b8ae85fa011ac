import { buildCatalog } from '@/domain/foods/catalog';
import {
  applySubstitutions,
  findPlannedVariant,
  getVariantForBabies,
} from '@/domain/recipes/recipeVariants';
import type { Baby, Substitution } from '@/lib/types';
import { buildFood, buildFoodState, buildRecipe } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';

const FOODS = [
  buildFood({ id: 'milk', allergenIds: ['milk'], diet: 'vegetarian' }),
  buildFood({ id: 'egg', allergenIds: ['egg'], diet: 'vegetarian' }),
  buildFood({ id: 'soy-milk', allergenIds: ['soy'] }),
  buildFood({ id: 'oat-drink' }),
  buildFood({ id: 'flaxseed', minAgeMonths: 8 }),
  buildFood({ id: 'eggplant' }),
];
const CATALOG = buildCatalog(FOODS, []);

function buildIngredient(foodId: string | null) {
  return { name: foodId ?? 'Water', qty: 1, unit: '', gramsPerCup: null, foodId };
}

function buildSubstitution(replacedFoodId: string, foodId: string | null, term: string) {
  const names = { replacedFoodId, replacedTerm: replacedFoodId, term };
  return { ...buildIngredient(foodId), ...names, qty: 2, extraStep: null } satisfies Substitution;
}

const OAT_DRINK = buildSubstitution('milk', 'oat-drink', 'oat drink');
const SOY_MILK = buildSubstitution('milk', 'soy-milk', 'soy milk');
const FLAXSEED = { ...buildSubstitution('egg', 'flaxseed', 'flax gel'), extraStep: 'Soak it.' };

const FRITTERS = buildRecipe({
  title: 'Milk and eggplant fritters',
  ingredients: ['milk', 'egg', 'eggplant'].map(buildIngredient),
  substitutions: [OAT_DRINK, SOY_MILK, FLAXSEED],
  steps: ['Whisk the egg and milk.', 'Add the eggplant.'],
  servingNoteByStage: { 1: null, 2: 'Moisten with milk.', 3: 'Slice.', 4: 'Serve whole.' },
  storageNote: 'Reheat with milk.',
  featuredFoodIds: ['eggplant', 'milk'],
  foodIds: ['milk', 'egg', 'eggplant'],
  allergenIds: ['egg', 'milk'],
  diet: 'vegetarian',
  minAgeMonths: 7,
});

function loadProfile(baby: Partial<Baby>, avoidedFoodIds: string[] = []) {
  const foodStates = avoidedFoodIds.map((foodId) => buildFoodState({ foodId, isAvoided: true }));
  return loadSeededProfile({
    foods: FOODS,
    baby: { birthDate: '2026-03-01', ...baby },
    foodStates,
  });
}

describe('applySubstitutions', () => {
  it('gives the variant its own foods, limits and texts', () => {
    expect(applySubstitutions(CATALOG, FRITTERS, [OAT_DRINK, FLAXSEED])).toMatchObject({
      title: 'Oat drink and eggplant fritters',
      foodIds: ['oat-drink', 'flaxseed', 'eggplant'],
      featuredFoodIds: ['eggplant', 'oat-drink'],
      allergenIds: [],
      diet: 'vegan',
      minAgeMonths: 8,
      ingredients: [{ foodId: 'oat-drink', qty: 2 }, { foodId: 'flaxseed' }, { qty: 1 }],
      steps: ['Soak it.', 'Whisk the flax gel and oat drink.', 'Add the eggplant.'],
      servingNoteByStage: { 1: null, 2: 'Moisten with oat drink.' },
      storageNote: 'Reheat with oat drink.',
    });
  });

  it('drops a food that water replaces', () => {
    const water = buildSubstitution('milk', null, 'water');

    expect(applySubstitutions(CATALOG, FRITTERS, [water]).foodIds).toEqual(['egg', 'eggplant']);
  });

  it('keeps an allergen of the recipe that no downloaded food has yet', () => {
    const recipe = buildRecipe({ ...FRITTERS, allergenIds: ['egg', 'milk', 'sesame'] });

    expect(applySubstitutions(CATALOG, recipe, [OAT_DRINK]).allergenIds).toEqual(['egg', 'sesame']);
  });

  it('leaves the body of a locked recipe null', () => {
    const preview = { ...FRITTERS, ingredients: null, steps: null };

    expect(applySubstitutions(CATALOG, preview, [FLAXSEED])).toMatchObject({
      allergenIds: ['milk'],
      ingredients: null,
      steps: null,
    });
  });
});

describe('getVariantForBabies', () => {
  it.each<[string, Partial<Baby>, string[], Substitution[]]>([
    ['nothing for a baby who can have the recipe', {}, [], []],
    ['only the excluded food', { knownAllergenIds: ['milk'] }, [], [OAT_DRINK]],
    ['with the first permitted food', { knownAllergenIds: ['milk'] }, ['oat-drink'], [SOY_MILK]],
    ['the foods outside the diet', { diet: 'vegan' }, [], [OAT_DRINK, FLAXSEED]],
    ['nothing if a food without a substitute is excluded', { diet: 'vegan' }, ['eggplant'], []],
  ])('replaces %s', async (_, baby, avoidedFoodIds, expected) => {
    const profile = await loadProfile(baby, avoidedFoodIds);

    expect(getVariantForBabies([profile], FRITTERS).appliedSubstitutions).toEqual(expected);
  });

  it('suits twins with different allergies', async () => {
    const first = await loadProfile({ knownAllergenIds: ['milk'] });
    const second = await loadProfile({ knownAllergenIds: ['egg'] }, ['oat-drink']);

    expect(getVariantForBabies([first, second], FRITTERS).allergenIds).toEqual(['soy']);
  });
});

describe('findPlannedVariant', () => {
  const planned = [{ replacedFoodId: 'milk', foodId: 'soy-milk' }];

  it('applies the stored substitutions', () => {
    expect(findPlannedVariant(CATALOG, FRITTERS, planned)?.allergenIds).toEqual(['soy', 'egg']);
  });

  it('returns null once the recipe has lost one of them', () => {
    expect(findPlannedVariant(CATALOG, { ...FRITTERS, substitutions: [] }, planned)).toBeNull();
  });
});
